import {UNFINISHED_STATUSES} from '@pintoku/common';
import type {Row} from '../db/schema';
import {ApiError} from '../utils/ApiError';
import {getProfile, listProfiles} from './accounts/profiles';
import {endAccountSessions} from './accounts/sessions';
import {runTransaction, type Context} from './context';
import {
  eraseDeletedData,
  requestErasure,
  truncateWriteAheadLog,
} from './erasure';
import {getExplanationRow} from './explanations/records';
import {removeMediaIfDeleted, removeOrphanedAccountMedia} from './ownedMedia';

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
    await requestErasure(transaction);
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
  });
}
