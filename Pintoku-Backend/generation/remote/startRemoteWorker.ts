import {Worker, type Job} from 'bullmq';
import type {ExplanationGenerator, GenerationOptions} from '../types';
import {
  decodePayload,
  encodePayload,
  QUEUE_NAME,
  type JobData,
  type JobName,
} from './jobs';

/** A killed worker's job fails within twice this time. The CPU-bound work runs in child processes, so locks renew on time. */
const LOCK_DURATION_MS = 10_000;

async function processJob(
  generator: ExplanationGenerator,
  job: Job<JobData, void, JobName>,
): Promise<void> {
  let lastUpdate = Promise.resolve();
  const options: GenerationOptions = {
    signal: new AbortController().signal,
    onProgress(progress) {
      lastUpdate = lastUpdate
        .then(() => job.updateData({payload: '', progress}))
        .then(() => job.updateProgress(progress.stage));
      // Awaited below, after the attempt.
      lastUpdate.catch(() => {});
    },
  };
  const result = await Reflect.apply(generator[job.name], generator, [
    ...decodePayload<unknown[]>(job.data.payload),
    options,
  ]);
  await lastUpdate;
  await job.updateData({payload: encodePayload(result)});
}

/** Serves the jobs of createRemoteGenerator with `generator`. */
export function startRemoteWorker(
  redisUrl: string,
  generator: ExplanationGenerator,
) {
  return new Worker<JobData, void, JobName>(
    QUEUE_NAME,
    job => processJob(generator, job),
    {
      connection: {url: redisUrl},
      concurrency: generator.concurrency,
      lockDuration: LOCK_DURATION_MS,
      stalledInterval: LOCK_DURATION_MS / 2,
      // The API counts attempts and retries, so a stalled job fails.
      maxStalledCount: 0,
    },
  );
}
