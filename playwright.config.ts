import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

const DISABLED_FEATURES = [
  // Each context would otherwise start a renderer for an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  // This list replaces Playwright's own, which disables these.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  // Generous, so that a loaded machine is slow rather than red.
  timeout: 180_000,
  expect: {timeout: 60_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-gpu',
        `--disable-features=${DISABLED_FEATURES.join()}`,
      ],
    },
  },
});
