import {availableParallelism} from 'node:os';
import path from 'node:path';
import {z} from 'zod';

/** Two workers and the API process stay within 1.5 GB. */
const DEFAULT_MAX_WORKER_COUNT = 2;

const DEFAULT_VOICEVOX_STYLE = {id: 2, credit: 'VOICEVOX:四国めたん'};

const baseUrlSchema = z
  .url({protocol: /^https?$/})
  .overwrite(url => url.replace(/\/+$/, ''));
const secondsSchema = z.coerce.number().positive().max(3600);

/** The environment variables of generation. */
export const generationSettingsSchema = z.object({
  GENERATION_WORKER_COUNT: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.min(availableParallelism(), DEFAULT_MAX_WORKER_COUNT)),
  GENERATION_STAGE_TIMEOUT_SECONDS: secondsSchema.default(60),
  REDIS_URL: z.url({protocol: /^rediss?$/}).optional(),
  REDIS_JOB_CONCURRENCY: z.coerce.number().int().min(1).default(8),
  READER_MODEL_DIRECTORY: z.string().optional(),
  VOICE_FILE: z.string().optional(),
  VOICEVOX_URL: baseUrlSchema.optional(),
  VOICEVOX_STYLE_ID: z.coerce
    .number()
    .int()
    .min(0)
    .default(DEFAULT_VOICEVOX_STYLE.id),
  VOICE_CREDIT: z.string().optional(),
  MODEL_BASE_URL: baseUrlSchema.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_SECONDS: secondsSchema.max(300).default(180),
});

export type GenerationSettings = z.infer<typeof generationSettingsSchema> & {
  /** Holds the speech cache and nothing else; without it nothing is cached. */
  cacheDirectory?: string;
};

export function getSpeechCacheDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'speech-cache');
}

/** What the app's licence screen shows for the operator's voice; null for the built-in one. */
export function getVoiceCredit(settings: GenerationSettings): string | null {
  const voicevoxCredit =
    settings.VOICEVOX_STYLE_ID === DEFAULT_VOICEVOX_STYLE.id
      ? DEFAULT_VOICEVOX_STYLE.credit
      : 'VOICEVOX';
  return (
    settings.VOICE_CREDIT ?? (settings.VOICEVOX_URL ? voicevoxCredit : null)
  );
}

export const WORKER_SETTING_NAMES = [
  'GENERATION_WORKER_COUNT',
  'READER_MODEL_DIRECTORY',
  'VOICE_FILE',
  'VOICEVOX_URL',
  'VOICEVOX_STYLE_ID',
  'cacheDirectory',
] as const;

export type WorkerSettings = Pick<
  GenerationSettings,
  (typeof WORKER_SETTING_NAMES)[number]
>;
