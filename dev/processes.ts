import {spawn, type ChildProcess} from 'node:child_process';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

export const ROOT_DIRECTORY = path.join(__dirname, '..');

const POLL_INTERVAL_MS = 200;

/** Errors go to the terminal; the caller decides what becomes of the standard output. */
function spawnNode(
  nodeArguments: string[],
  workspace: string,
  environment = {},
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: path.join(ROOT_DIRECTORY, workspace),
    env: {...process.env, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => child.kill());
  return child;
}

export function spawnDevBackend(port: number, backendArguments: string[]) {
  return spawnNode(
    [
      '--import',
      'tsx',
      'Pintoku-Backend/dev/index.ts',
      '--port',
      String(port),
      ...backendArguments,
    ],
    '.',
  );
}

/** Runs the Expo CLI without network access, telemetry or a download of its DevTools. */
export function spawnExpo(expoArguments: string[]) {
  return spawnNode(
    [require.resolve('expo/bin/cli'), ...expoArguments],
    'Pintoku-Client/dev/browser',
    {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  );
}

/** Returns the body of `url` once it answers with success; rejects if `server` exits first. */
export async function waitUntilServing(
  url: string,
  server: ChildProcess,
): Promise<string> {
  while (server.exitCode === null && server.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return response.text();
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(
    `The server for ${url} exited with ${server.exitCode ?? server.signalCode}`,
  );
}
