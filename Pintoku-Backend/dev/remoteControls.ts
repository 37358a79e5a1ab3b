import {once} from 'node:events';
import express from 'express';
import type {DevControls} from './startDevBackend';

type Control = (...parameters: unknown[]) => Promise<unknown>;

/** Serves `controls` on a loopback port of their own, whatever address the backend listens on. */
export async function serveDevControls(
  controls: DevControls,
  port: number,
): Promise<void> {
  const server = express()
    .post('/:name', express.json(), async (request, response) => {
      const control = controls[
        request.params.name as keyof DevControls
      ] as Control;
      response.json({result: await control(...request.body)});
    })
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
}

/** Returns the controls of a dev backend that another process started with `--control-port`. */
export function connectDevControls(port: number): DevControls {
  const createControl =
    (name: string): Control =>
    async (...parameters) => {
      const response = await fetch(`http://127.0.0.1:${port}/${name}`, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify(parameters),
      });
      const body = await response.text();
      if (!response.ok) {
        throw new Error(`control ${name} failed: ${body}`);
      }
      return JSON.parse(body).result;
    };
  return new Proxy({} as DevControls, {
    // With a `then`, awaiting the controls themselves would call the server.
    get: (_target, name) =>
      typeof name === 'string' && name !== 'then'
        ? createControl(name)
        : undefined,
  });
}
