import {
  createExplanationGenerator,
  generationSettingsSchema,
  getSpeechCacheDirectory,
} from './generation';
import {startRemoteWorker} from './generation/remote/startRemoteWorker';
import {loadSettings, storageSettingsSchema} from './settings';
import {createLogger} from './utils/logger';
import {stopOnSignal} from './utils/stopOnSignal';

const {dataDirectory} = loadSettings(storageSettingsSchema);
const settings = loadSettings(
  generationSettingsSchema.required({REDIS_URL: true}),
);
const logger = createLogger('info');

async function startWorker(): Promise<void> {
  const onError = (err: unknown) => logger.warn({err}, 'generation error');
  const generator = await createExplanationGenerator({
    ...settings,
    cacheDirectory: getSpeechCacheDirectory(dataDirectory),
    onError,
  });
  const worker = startRemoteWorker(settings.REDIS_URL, generator).on(
    'error',
    onError,
  );
  stopOnSignal(() => worker.close().then(generator.close));
  await worker.waitUntilReady();
  logger.info('waiting for jobs');
  generator.warmSpeechCache?.();
}

startWorker().catch(error => {
  console.error(error);
  process.exit(1);
});
