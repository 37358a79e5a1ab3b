import {stat} from 'node:fs/promises';
import {UNFINISHED_STATUSES} from '@pintoku/common';
import {sql} from 'kysely';
import {getDatabasePath} from '../db/openDatabase';
import type {Row} from '../db/schema';
import {ApiError} from '../utils/ApiError';
import {DAY_MS, getJapanHour} from '../utils/time';
import {getProfile, listProfiles} from './accounts/profiles';
import {endAccountSessions} from './accounts/sessions';
import {getTimestamp, runTransaction, type Context} from './context';
import {getExplanationRow} from './explanations/records';
import {removeMediaIfDeleted, removeOrphanedAccountMedia} from './ownedMedia';

/** VACUUM blocks every request, so a larger file waits for the night. */
const MAX_IMMEDIATE_VACUUM_BYTES = 64 * 1024 * 1024;
const VACUUM_JAPAN_HOUR = 4;
const MAX_ERASURE_DELAY_MS = 7 * DAY_MS;

type DeletedExplanation = Pick<
  Row<'explanations'>,
  'id' | 'accountId' | 'imageId'
>;

/** Foreign keys and a trigger take along everything that belongs to the rows. */
export async function deleteExplanationRows(
  context: Context,
  rows: DeletedExplanation[],
): Promise<void> {
  await context.database
    .deleteFrom('explanations')
    .where(
      'id',
      'in',
      rows.map(row => row.id),
    )
    .execute();
}

/** Stops the jobs and removes the files of explanations whose deletion is committed. */
export async function releaseExplanations(
  context: Context,
  rows: DeletedExplanation[],
): Promise<void> {
  rows.forEach(({id}) => context.queue.cancelJob(id));
  for (const {id, accountId, imageId} of rows) {
    await removeMediaIfDeleted(context, 'explanations', {id, accountId});
    if (imageId) {
      await removeMediaIfDeleted(context, 'images', {id: imageId, accountId});
    }
  }
}

/** `secure_delete` zeroes deleted rows in the database file, but the WAL keeps earlier copies of their pages. */
async function truncateWriteAheadLog({database}: Context): Promise<void> {
  // Waiting for a backup's read lock would block every request; a later call truncates.
  await sql`PRAGMA busy_timeout = 0`.execute(database);
  try {
    await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
  } finally {
    await sql`PRAGMA busy_timeout = 5000`.execute(database);
  }
}

/**
 * Page splits leave stale copies of rows that `secure_delete` does not reach,
 * so the file is rewritten after an account is deleted.
 */
export async function eraseDeletedData(context: Context): Promise<void> {
  const {database} = context;
  const oldest = await database
    .selectFrom('pendingErasures')
    .select('deletedAt')
    .orderBy('deletedAt')
    .executeTakeFirst();
  const {size} = await stat(getDatabasePath(context.dataDirectory));
  if (
    oldest &&
    (size <= MAX_IMMEDIATE_VACUUM_BYTES ||
      getJapanHour(context.getCurrentTime()) === VACUUM_JAPAN_HOUR ||
      oldest.deletedAt < getTimestamp(context, -MAX_ERASURE_DELAY_MS))
  ) {
    await database.connection().execute(async connection => {
      await sql`VACUUM`.execute(connection);
      await connection.deleteFrom('pendingErasures').execute();
    });
  }
  await truncateWriteAheadLog(context);
}

/** Deletes the explanation with its pending corrections. Usage stays. */
export async function deleteExplanation(
  context: Context,
  accountId: string,
  id: string,
): Promise<void> {
  await getExplanationRow(context, accountId, id);
  const rows = await context.database
    .deleteFrom('explanations')
    .where(build => build.or({id, replacesId: id}))
    .returning(['id', 'accountId', 'imageId'])
    .execute();
  await releaseExplanations(context, rows);
  await truncateWriteAheadLog(context);
}

/** Calls `deleteRows` in a transaction, then stops the jobs and removes the files that lost their rows. */
async function deleteAccountRows(
  context: Context,
  accountId: string,
  deleteRows: (transaction: Context) => Promise<unknown>,
): Promise<void> {
  const listJobIds = async ({database}: Context) => {
    const rows = await database
      .selectFrom('explanations')
      .select('id')
      .where('status', 'in', UNFINISHED_STATUSES)
      .where('accountId', '=', accountId)
      .execute();
    return rows.map(row => row.id);
  };
  const deletedJobIds = await runTransaction(context, async transaction => {
    const jobIds = await listJobIds(transaction);
    await deleteRows(transaction);
    const remainingIds = await listJobIds(transaction);
    return jobIds.filter(id => !remainingIds.includes(id));
  });
  deletedJobIds.forEach(id => context.queue.cancelJob(id));
  await removeOrphanedAccountMedia(context, accountId);
  // The deletion is committed; on a full disk, maintenance erases later.
  await eraseDeletedData(context).catch(err =>
    context.logger.error({err}, 'deleted data was not erased'),
  );
}

export function deleteProfile(
  context: Context,
  accountId: string,
  profileId: string,
): Promise<void> {
  return deleteAccountRows(context, accountId, async transaction => {
    await getProfile(transaction, accountId, profileId);
    if ((await listProfiles(transaction, accountId)).length === 1) {
      throw new ApiError(
        'PROFILE_REQUIRED',
        'the last profile cannot be deleted',
      );
    }
    await transaction.database
      .deleteFrom('profiles')
      .where('id', '=', profileId)
      .execute();
  });
}

export function deleteAccount(
  context: Context,
  accountId: string,
): Promise<void> {
  return deleteAccountRows(context, accountId, async transaction => {
    await endAccountSessions(transaction, accountId);
    await transaction.database
      .deleteFrom('accounts')
      .where('id', '=', accountId)
      .execute();
    await transaction.database
      .insertInto('pendingErasures')
      .values({deletedAt: getTimestamp(transaction)})
      .execute();
  });
}
