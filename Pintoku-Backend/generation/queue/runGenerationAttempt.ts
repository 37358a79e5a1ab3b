import {UNFINISHED_STATUSES} from '@pintoku/common';
import type {Row} from '../../db/schema';
import type {Context} from '../../services/context';
import {
  saveFailure,
  saveReadyResult,
  saveRejection,
  saveStatus,
} from '../../services/explanations/results';
import type {GenerationProgress, GenerationResult} from '../types';
import type {QueuedJob} from './FairQueue';

/** The first attempt and two automatic retries. */
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 300;
const DATABASE_RETRY_DELAY_MS = 3000;

function setAttemptCount(context: Context, id: string, attemptCount: number) {
  return context.database
    .updateTable('explanations')
    .set({attemptCount})
    .where('id', '=', id)
    .execute();
}

/** A retry starts from the first stage again, but the status never moves back. */
function createProgressListener(context: Context, row: Row<'explanations'>) {
  let statusIndex = UNFINISHED_STATUSES.findIndex(
    status => status === row.status,
  );
  let savedText = row.problemText;
  return ({stage, problemText = savedText}: GenerationProgress) => {
    const stageIndex = UNFINISHED_STATUSES.indexOf(stage);
    if (stageIndex > statusIndex || problemText !== savedText) {
      statusIndex = Math.max(statusIndex, stageIndex);
      savedText = problemText;
      saveStatus(context, row.id, {
        status: UNFINISHED_STATUSES[statusIndex],
        problemText,
      }).catch(err => context.logger.warn({err}, 'status was not saved'));
    }
  };
}

async function generateResult(
  context: Context,
  row: Row<'explanations'>,
  signal: AbortSignal,
): Promise<GenerationResult> {
  const exampleKey = row.imageId ? null : `${row.unitId}:${row.grade}`;
  const cachedResult = exampleKey && context.exampleResults.get(exampleKey);
  if (cachedResult) {
    return cachedResult;
  }
  const readImage = async () => {
    const {storageKey} = await context.database
      .selectFrom('images')
      .select('storageKey')
      .where('id', '=', row.imageId)
      .executeTakeFirstOrThrow();
    return context.media.readFile(storageKey);
  };
  const source = row.sourceText
    ? {problemText: row.sourceText}
    : {image: await readImage()};
  signal.throwIfAborted();
  const result = await context.generator.generateExplanation(
    {source, grade: row.grade, seed: row.sequence},
    {onProgress: createProgressListener(context, row), signal},
  );
  if (
    exampleKey &&
    result.status === 'ready' &&
    result.speeches.every(speech => speech.audio)
  ) {
    context.exampleResults.set(exampleKey, result);
  }
  return result;
}

/** Returns true when the job should run again. */
async function attemptGeneration(
  context: Context,
  id: string,
  signal: AbortSignal,
): Promise<boolean> {
  const row = await context.database
    .selectFrom('explanations')
    .selectAll()
    .where('id', '=', id)
    .where('status', 'in', UNFINISHED_STATUSES)
    .executeTakeFirst();
  if (!row) {
    return false;
  }
  const attemptCount = row.attemptCount + 1;
  if (attemptCount <= MAX_ATTEMPT_COUNT) {
    // Committed first, so that a job that kills the server cannot do so for ever.
    await setAttemptCount(context, id, attemptCount);
    try {
      const result = await generateResult(context, row, signal);
      await (result.status === 'ready'
        ? saveReadyResult(context, row, result)
        : saveRejection(context, row, result));
      return false;
    } catch (err) {
      if (signal.aborted) {
        await setAttemptCount(context, id, row.attemptCount);
        return false;
      }
      context.logger.warn(
        {err, explanationId: id, attemptCount},
        'generation attempt failed',
      );
    }
  }
  if (attemptCount < MAX_ATTEMPT_COUNT) {
    return true;
  }
  await saveFailure(context, id);
  return false;
}

/** The queue's `runAttempt`. The explanation's row is the durable record of the job. */
export async function runGenerationAttempt(
  context: Context,
  {id}: QueuedJob,
  signal: AbortSignal,
): Promise<number | null> {
  try {
    return (await attemptGeneration(context, id, signal))
      ? RETRY_DELAY_MS
      : null;
  } catch (err) {
    context.logger.error({err, explanationId: id}, 'job state was not saved');
    return DATABASE_RETRY_DELAY_MS;
  }
}

export async function resumeUnfinishedJobs(context: Context): Promise<void> {
  const jobs = await context.database
    .selectFrom('explanations')
    .select(['id', 'accountId'])
    .where('status', 'in', UNFINISHED_STATUSES)
    .orderBy('sequence')
    .execute();
  jobs.forEach(job => context.queue.addJob(job));
}
