import {createIntegrations} from './createIntegrations';
import {createServer} from './createServer';
import {
  createExplanationGenerator,
  createTextAnalyzer,
  generationSettingsSchema,
  getSpeechCacheDirectory,
  getVoiceCredit,
} from './generation';
import {
  loadSettings,
  serverSettingsSchema,
  storageSettingsSchema,
} from './settings';
import {createLogger} from './utils/logger';
import {stopOnSignal} from './utils/stopOnSignal';

const storage = loadSettings(storageSettingsSchema);
const settings = loadSettings(
  serverSettingsSchema.and(generationSettingsSchema),
);
const logger = createLogger(settings.LOG_LEVEL);

async function startBackend(): Promise<void> {
  // BullMQ takes 10 MB, so it is loaded only when used.
  const createGenerator = settings.REDIS_URL
    ? (await import('./generation/remote/createRemoteGenerator'))
        .createRemoteGenerator
    : createExplanationGenerator;
  const [generator, textAnalyzer] = await Promise.all([
    createGenerator({
      ...settings,
      cacheDirectory: getSpeechCacheDirectory(storage.dataDirectory),
      onError: err => logger.warn({err}, 'generation error'),
    }),
    createTextAnalyzer(),
  ]);
  const server = await createServer(
    {
      ...storage,
      ...createIntegrations(settings),
      generator,
      textAnalyzer,
      logger,
      getCurrentTime: () => new Date(),
      voiceCredit: getVoiceCredit(settings),
      maxQueueLength: settings.MAX_QUEUE_LENGTH,
      corsOrigins: settings.CORS_ORIGINS,
      proxyCount: settings.PROXY_COUNT,
    },
    {port: settings.PORT, host: settings.LISTEN_ADDRESS},
  );
  stopOnSignal(server.close);
  logger.info({port: server.port}, 'listening');
  server.warmCaches();
}

startBackend().catch(error => {
  console.error(error);
  process.exit(1);
});
