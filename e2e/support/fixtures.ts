import {test as base, expect} from '@playwright/test';
import {connectDevControls} from '../../Pintoku-Backend/dev/remoteControls';
import type {DevControls} from '../../Pintoku-Backend/dev/startDevBackend';
import {AppDriver} from './AppDriver';
import type {BackendPorts} from './backend';
import {LessonDriver} from './LessonDriver';

interface Fixtures {
  /** The run's shared backend. A spec that moves the clock overrides it with its own, from `startBackend`. */
  backendPorts: BackendPorts;
  /** Seeds data and steers generation. Each test uses an account of its own. */
  backend: DevControls;
  app: AppDriver;
  lesson: LessonDriver;
}

export const test = base.extend<Fixtures>({
  backendPorts: ({}, provide) =>
    provide(JSON.parse(process.env.E2E_BACKEND_PORTS!)),
  backend: ({backendPorts}, provide) =>
    provide(connectDevControls(backendPorts.controlPort)),
  app: async ({page, backend, backendPorts}, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new AppDriver(page, backend, backendPorts.apiPort));
    expect(pageErrors).toEqual([]);
  },
  lesson: ({page, app, backend}, provide) =>
    provide(new LessonDriver(page, app, backend)),
});

export {expect};
