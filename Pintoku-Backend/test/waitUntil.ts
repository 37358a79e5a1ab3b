import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;
const TIMEOUT_MS = 50_000;

/** Polls until `getValue` resolves with something truthy, and returns that. */
export async function waitUntil<Value>(
  getValue: () =>
    Promise<Value | false | undefined> | Value | false | undefined,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`condition not met within ${TIMEOUT_MS} ms: ${getValue}`);
}
