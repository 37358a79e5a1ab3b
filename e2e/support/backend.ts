import {ENDPOINTS} from '@pintoku/common';
import {expect} from '@playwright/test';
import getPort from 'get-port';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {spawnDevBackend, waitUntilServing} from '../../dev/processes';
import {connectDevControls} from '../../Pintoku-Backend/dev/remoteControls';

export interface BackendPorts {
  apiPort: number;
  controlPort: number;
}

/** Starts a dev backend on an empty data directory. `succeed` is the timer generator, which starts faster. */
export async function startBackend(generator: 'real' | 'succeed') {
  const ports: BackendPorts = {
    apiPort: await getPort(),
    controlPort: await getPort(),
  };
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'pintoku-e2e-'));
  const server = spawnDevBackend(ports.apiPort, [
    `--control-port=${ports.controlPort}`,
    `--data-directory=${dataDirectory}`,
    `--generator=${generator}`,
  ]);
  const exit = once(server, 'exit');
  server.stdout.resume();
  await waitUntilServing(
    `http://127.0.0.1:${ports.apiPort}${ENDPOINTS.getHealth.path}`,
    server,
  );
  // The controls start listening after the API does.
  await expect(() =>
    connectDevControls(ports.controlPort).getResetCode(''),
  ).toPass();
  return {
    ports,
    async stop() {
      server.kill();
      await exit;
      await rm(dataDirectory, {recursive: true, force: true, maxRetries: 5});
    },
  };
}
