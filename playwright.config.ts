import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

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
      args: ['--use-fake-device-for-media-stream'],
    },
  },
});
