import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, else a Chromium on PATH, else undefined for Playwright's own. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name => which.sync(name, {nothrow: true}) ?? [])[0]
  );
}
