import {randomUUID} from 'node:crypto';
import {
  UNFINISHED_STATUSES,
  type ChildProfile,
  type ENDPOINTS,
  type RequestOf,
} from '@pintoku/common';
import type {Row} from '../../db/schema';
import {ApiError} from '../../utils/ApiError';
import {getUsageMonth} from '../../utils/time';
import {getProfile} from '../accounts/profiles';
import {runTransaction, type Context} from '../context';
import {deleteExplanationRows, releaseExplanations} from '../deletion';
import {getImage} from '../images';
import {MAX_UNFINISHED_EXPLANATION_COUNT} from '../limits';
import {emitStatus} from '../push/notifications';
import {requireQuota} from '../quota';
import {getUnit} from '../units';
import {findRepeatedExplanation, planSubmission} from './planSubmission';
import {getExplanationRow, isUnsuccessful} from './records';

type ExplanationRow = Row<'explanations'>;

const QUEUE_RETRY_AFTER_SEC = 60;

type SubmissionResult =
  | {existing: ExplanationRow}
  | {created: ExplanationRow; discardedRows: ExplanationRow[]};

async function requireQueueCapacity(context: Context, accountId: string) {
  const unfinishedRows = await context.database
    .selectFrom('explanations')
    .select('accountId')
    .where('status', 'in', UNFINISHED_STATUSES)
    .execute();
  const ownRows = unfinishedRows.filter(row => row.accountId === accountId);
  if (
    unfinishedRows.length >= context.maxQueueLength ||
    ownRows.length >= MAX_UNFINISHED_EXPLANATION_COUNT
  ) {
    throw new ApiError(
      'QUEUE_FULL',
      `at most ${context.maxQueueLength} explanations can be unfinished, and ${MAX_UNFINISHED_EXPLANATION_COUNT} for one account`,
      {retryAfterSec: QUEUE_RETRY_AFTER_SEC},
    );
  }
}

/** Inserts a queued row in place of `discardedRows`, or throws a refusal that rolls both back. */
async function insertQueuedRow(
  transaction: Context,
  profile: ChildProfile,
  columns: Partial<ExplanationRow> & Pick<ExplanationRow, 'chargeId'>,
  discardedRows: ExplanationRow[],
): Promise<SubmissionResult> {
  const {database, rateLimiter} = transaction;
  const {accountId} = profile;
  const currentTime = transaction.getCurrentTime();
  const values = {
    id: randomUUID(),
    accountId,
    profileId: profile.id,
    grade: profile.grade,
    createdAt: currentTime.toISOString(),
    usageMonth: getUsageMonth(currentTime),
    ...columns,
  };
  // Their reservations end now; deleting them first would delete the image too.
  await database
    .updateTable('explanations')
    .set({status: 'failed'})
    .where(
      'id',
      'in',
      discardedRows.map(row => row.id),
    )
    .execute();
  await requireQuota(transaction, values);
  await requireQueueCapacity(transaction, accountId);
  await rateLimiter.consumePoints('uncountedGenerations', accountId);
  const created = await database
    .insertInto('explanations')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  await deleteExplanationRows(transaction, discardedRows);
  return {created, discardedRows};
}

/** Runs `submit` in a transaction, starts the job that it created, and returns the explanation's id. */
async function runSubmission(
  context: Context,
  submit: (transaction: Context) => Promise<SubmissionResult>,
): Promise<string> {
  const result = await runTransaction(context, submit);
  if ('existing' in result) {
    return result.existing.id;
  }
  emitStatus(context, result.created);
  context.queue.addJob(result.created);
  await releaseExplanations(context, result.discardedRows);
  return result.created.id;
}

export function submitExplanation(
  context: Context,
  accountId: string,
  request: RequestOf<typeof ENDPOINTS.createExplanation>,
): Promise<string> {
  const {imageId, profileId, problemText = null, correctedId} = request;
  return runSubmission(context, async transaction => {
    const image = await getImage(transaction, accountId, imageId);
    const siblings = await transaction.database
      .selectFrom('explanations')
      .selectAll()
      .where('imageId', '=', imageId)
      .orderBy('sequence', 'desc')
      .execute();
    const newest = siblings.at(0);
    const profile = await getProfile(
      transaction,
      accountId,
      profileId ?? newest?.profileId,
    );
    const submission = {image, siblings, correctedId, sourceText: problemText};
    const existing = findRepeatedExplanation(submission);
    if (existing) {
      return {existing};
    }
    // Sending the photo again after a failure keeps the choice or the typed text.
    const sourceText =
      problemText ?? (newest?.status === 'failed' ? newest.sourceText : null);
    const {columns, discardedRows} = planSubmission({
      ...submission,
      sourceText,
    });
    await transaction.database
      .updateTable('images')
      .set({isUsed: 1})
      .where('id', '=', imageId)
      .execute();
    return insertQueuedRow(
      transaction,
      profile,
      {...columns, imageId, sourceText},
      discardedRows,
    );
  });
}

export function submitExample(
  context: Context,
  accountId: string,
  {profileId, unitId}: RequestOf<typeof ENDPOINTS.createExample>,
): Promise<string> {
  return runSubmission(context, async transaction => {
    const profile = await getProfile(transaction, accountId, profileId);
    const [sourceText] = getUnit(unitId).examples;
    const earlierRows = await transaction.database
      .selectFrom('explanations')
      .selectAll()
      .where('profileId', '=', profileId)
      .where('sourceText', '=', sourceText)
      .where('chargeId', 'is', null)
      .execute();
    const existing = earlierRows.find(row => !isUnsuccessful(row));
    return existing
      ? {existing}
      : insertQueuedRow(
          transaction,
          profile,
          {chargeId: null, unitId, sourceText},
          earlierRows,
        );
  });
}

export async function retryExplanation(
  context: Context,
  accountId: string,
  id: string,
): Promise<string> {
  const {status, imageId, profileId, unitId, sourceText} =
    await getExplanationRow(context, accountId, id);
  if (status !== 'failed') {
    return id;
  }
  return imageId
    ? submitExplanation(context, accountId, {
        imageId,
        profileId,
        problemText: sourceText,
        correctedId: id,
      })
    : submitExample(context, accountId, {profileId, unitId: unitId ?? ''});
}
