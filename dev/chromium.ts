import type {LaunchOptions} from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the browser at CHROMIUM_PATH, else the one on PATH, else the installed Google Chrome. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  return executablePath ? {executablePath} : {channel: 'chrome'};
}
