import {ENDPOINTS} from '@pintoku/common';
import getPort, {portNumbers} from 'get-port';
import {spawnDevBackend, spawnExpo, waitUntilServing} from './processes';

const FIRST_PORT = 8080;
const LAST_PORT = 8179;
const PROGRESS_INTERVAL_MS = 2_000;

const reservePort = () => getPort({port: portNumbers(FIRST_PORT, LAST_PORT)});

/** Requests the page's script, so that the browser finds it already built. */
async function buildBundle(appUrl: string, pageHtml: string): Promise<void> {
  const bundlePath = pageHtml.match(/<script src="([^"]+)"/)?.[1];
  const response = await fetch(appUrl + bundlePath);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Metro could not build ${bundlePath}: ${body}`);
  }
}

/** Starts the dev backend, which gets this command's arguments, and the app's browser build. */
async function startDevelopment(): Promise<void> {
  const apiPort = await reservePort();
  const appPort = await reservePort();
  const appUrl = `http://localhost:${appPort}`;
  const backend = spawnDevBackend(apiPort, process.argv.slice(2));
  const metro = spawnExpo(['start', '--localhost', '--port', String(appPort)]);
  metro.stdout.resume();
  for (const child of [backend, metro]) {
    child.on('exit', exitCode => process.exit(exitCode ?? 1));
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => process.exit(0));
  }

  process.stdout.write(
    'Starting the backend and building the app. The first build takes about a minute.',
  );
  const progressTimer = setInterval(
    () => process.stdout.write('.'),
    PROGRESS_INTERVAL_MS,
  );
  await Promise.all([
    waitUntilServing(
      `http://127.0.0.1:${apiPort}${ENDPOINTS.getHealth.path}`,
      backend,
    ),
    waitUntilServing(appUrl, metro).then(pageHtml =>
      buildBundle(appUrl, pageHtml),
    ),
  ]);
  clearInterval(progressTimer);

  console.log(
    `\n\nPintoku is ready (Ctrl+C stops it). Open\n\n  ${appUrl}/?apiPort=${apiPort}\n`,
  );
  // Held back until now, so that the test logins appear beside the URL.
  backend.stdout.pipe(process.stdout);
}

startDevelopment();
