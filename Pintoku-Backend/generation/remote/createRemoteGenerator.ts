import {Queue, QueueEvents} from 'bullmq';
import {randomUUID} from 'node:crypto';
import {aborted} from 'node:util';
import {createModelClient} from '../model/ModelClient';
import {createModelReplier} from '../model/replyWithModel';
import type {GenerationSettings} from '../settings';
import type {ExplanationGenerator, GenerationOptions} from '../types';
import {
  decodePayload,
  encodePayload,
  QUEUE_NAME,
  type JobData,
  type JobName,
} from './jobs';

/** A job waits for a worker and then runs three stages. */
const STAGE_COUNT = 4;
/** Transcription, two tries at the slides and the review of each. */
const MAX_MODEL_REQUEST_COUNT = 5;

interface RemoteGeneratorOptions extends GenerationSettings {
  onError(error: unknown): void;
}

/** Runs each call as a BullMQ job at REDIS_URL. Retries stay with the API's queue, whose rows are the record. */
export async function createRemoteGenerator({
  onError,
  ...settings
}: RemoteGeneratorOptions): Promise<ExplanationGenerator> {
  const connection = {url: settings.REDIS_URL};
  const queue = new Queue<JobData, void, JobName>(QUEUE_NAME, {connection}).on(
    'error',
    onError,
  );
  const events = new QueueEvents(QUEUE_NAME, {connection}).on('error', onError);
  // Each waiting call listens to both.
  queue.setMaxListeners(0);
  events.setMaxListeners(0);
  await events.waitUntilReady();
  // Nothing waits for an earlier process's jobs, and its unfinished rows are queued again.
  await queue.drain();
  await Promise.all([
    queue.clean(0, 0, 'completed'),
    queue.clean(0, 0, 'failed'),
  ]);

  const model = createModelClient(settings);
  const timeoutSeconds =
    STAGE_COUNT * settings.GENERATION_STAGE_TIMEOUT_SECONDS +
    (model ? MAX_MODEL_REQUEST_COUNT * settings.MODEL_TIMEOUT_SECONDS : 0);
  const pendingCalls = new Map<string, GenerationOptions | undefined>();

  const removeAbandonedJob = ({jobId}: {jobId: string}) =>
    pendingCalls.has(jobId) || queue.remove(jobId).catch(onError);
  events.on('completed', removeAbandonedJob).on('failed', removeAbandonedJob);
  events.on('progress', ({jobId}) =>
    queue
      .getJob(jobId)
      .then(
        job =>
          job?.data.progress &&
          pendingCalls.get(jobId)?.onProgress(job.data.progress),
      )
      .catch(onError),
  );

  async function runJob<Result>(
    name: JobName,
    callArguments: unknown[],
    options?: GenerationOptions,
  ): Promise<Result> {
    const jobId = randomUUID();
    pendingCalls.set(jobId, options);
    try {
      // Speech and practice answer an open HTTP request, so they go to the front.
      const job = await queue.add(
        name,
        {payload: encodePayload(callArguments)},
        {jobId, lifo: !options},
      );
      const completion = job.waitUntilFinished(events, timeoutSeconds * 1000);
      await Promise.race(
        options ? [completion, aborted(options.signal, job)] : [completion],
      );
      options?.signal.throwIfAborted();
      return decodePayload((await queue.getJob(jobId))!.data.payload);
    } finally {
      pendingCalls.delete(jobId);
      // A job that is still active is locked; its final event removes it.
      await removeAbandonedJob({jobId});
    }
  }

  return {
    concurrency: settings.REDIS_JOB_CONCURRENCY,
    generateExplanation: (request, options) =>
      runJob('generateExplanation', [request], options),
    synthesizeSpeech: (...callArguments) =>
      runJob('synthesizeSpeech', callArguments),
    generateSimilarProblems: (...callArguments) =>
      runJob('generateSimilarProblems', callArguments),
    replyWithModel: createModelReplier(model, onError),
    async close() {
      await Promise.all([queue.close(), events.close()]);
    },
  };
}
