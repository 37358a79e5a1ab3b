import path from 'node:path';
import {Command, Option} from 'commander';
import {stopOnSignal} from '../utils/stopOnSignal';
import {serveDevControls} from './remoteControls';
import {seedTestLogins, TEST_LOGINS_TEXT} from './seed/testLogins';
import {
  GENERATOR_MODES,
  startDevBackend,
  type DevBackendOptions,
} from './startDevBackend';

async function runDevBackend({
  controlPort,
  ...options
}: DevBackendOptions & {controlPort?: number}): Promise<void> {
  const backend = await startDevBackend({...options, printText: console.log});
  stopOnSignal(backend.close);
  console.log(`Backend listening on ${backend.url}`);
  if (controlPort) {
    await serveDevControls(backend.controls, controlPort);
    return;
  }
  console.log(TEST_LOGINS_TEXT);
  await seedTestLogins(backend.context).catch(error =>
    console.error('Seeding stopped:', error.message),
  );
  backend.warmCaches();
}

new Command()
  .description('The backend with a fake store, printed mail and test logins.')
  .addOption(
    new Option('--port <number>').env('PORT').argParser(Number).default(8080),
  )
  .option(
    '--host <address>',
    '0.0.0.0 admits a phone on the same network',
    '127.0.0.1',
  )
  .option(
    '--data-directory <path>',
    'never the production one',
    path.join(__dirname, 'data'),
  )
  .addOption(
    new Option(
      '--generator <mode>',
      'the real pipeline, or a timer with that outcome',
    )
      .choices(GENERATOR_MODES)
      .default('real'),
  )
  .option(
    '--control-port <number>',
    'serve the controls for tests there, and seed nothing',
    Number,
  )
  .action(runDevBackend)
  .parseAsync();
