import express from 'express';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {ROOT_DIRECTORY, spawnExpo} from '../../dev/processes';
import {startBackend} from './backend';

const EXPORT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'Pintoku-Client/dev/browser/.cache/export',
);

/** Returns the URL of a fresh production build of the browser entry point. */
export async function serveExportedApp(): Promise<string> {
  const exporter = spawnExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    EXPORT_DIRECTORY,
  ]);
  exporter.stdout.resume();
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** One app and one backend serve the whole run. E2E_APP_URL reuses a running app instead of exporting one. */
export default async function setUpServers() {
  const [appUrl, backend] = await Promise.all([
    process.env.E2E_APP_URL ?? serveExportedApp(),
    startBackend('real'),
  ]);
  process.env.E2E_APP_URL = appUrl;
  process.env.E2E_BACKEND_PORTS = JSON.stringify(backend.ports);
  return backend.stop;
}
