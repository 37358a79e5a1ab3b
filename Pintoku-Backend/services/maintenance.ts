import {setTimeout} from 'node:timers/promises';
import {noop} from 'es-toolkit';
import {DAY_MS, MINUTE_MS} from '../utils/time';
import {removeExpiredBackups} from './backups';
import {refreshDueSubscriptions} from './billing/subscriptions';
import {getTimestamp, type Context} from './context';
import {releaseExplanations} from './deletion';
import {eraseDeletedData} from './erasure';
import {UNSUCCESSFUL_STATUSES} from './explanations/records';
import {removeMediaIfDeleted, removeOrphanedMedia} from './ownedMedia';

const UNUSED_UPLOAD_LIFETIME_MS = DAY_MS;
const UNSUCCESSFUL_EXPLANATION_LIFETIME_MS = 7 * DAY_MS;

async function deleteExpiredTokens(context: Context): Promise<void> {
  for (const table of ['sessions', 'parentTokens', 'passwordResets'] as const) {
    await context.database
      .deleteFrom(table)
      .where('expiresAt', '<=', getTimestamp(context))
      .execute();
  }
}

async function deleteUnusedUploads(context: Context): Promise<void> {
  const images = await context.database
    .deleteFrom('images')
    .where('isUsed', '=', 0)
    .where('uploadedAt', '<', getTimestamp(context, -UNUSED_UPLOAD_LIFETIME_MS))
    .returning(['id', 'accountId'])
    .execute();
  for (const image of images) {
    await removeMediaIfDeleted(context, 'images', image);
  }
}

async function deleteUnsuccessfulExplanations(context: Context): Promise<void> {
  const cutoff = getTimestamp(context, -UNSUCCESSFUL_EXPLANATION_LIFETIME_MS);
  const rows = await context.database
    .deleteFrom('explanations')
    .where('status', 'in', UNSUCCESSFUL_STATUSES)
    .where('createdAt', '<', cutoff)
    .returning(['id', 'accountId', 'imageId'])
    .execute();
  await releaseExplanations(context, rows);
}

type MaintenanceTask = (
  context: Context,
  signal?: AbortSignal,
) => Promise<void>;

const TASK_INTERVALS_MS = new Map<MaintenanceTask, number>([
  [refreshDueSubscriptions, MINUTE_MS],
  [deleteUnusedUploads, 30 * MINUTE_MS],
  [deleteUnsuccessfulExplanations, 30 * MINUTE_MS],
  [removeExpiredBackups, 30 * MINUTE_MS],
  [deleteExpiredTokens, DAY_MS],
  [removeOrphanedMedia, DAY_MS],
  [eraseDeletedData, 30 * MINUTE_MS],
]);

/** Runs every task once. */
export async function runMaintenance(context: Context): Promise<void> {
  for (const runTask of TASK_INTERVALS_MS.keys()) {
    await runTask(context);
  }
}

/** Runs every task now and then at its interval. Returns a function that stops them. */
export function startMaintenance(context: Context): () => Promise<void> {
  const controller = new AbortController();
  const {signal} = controller;
  const loops = Array.from(TASK_INTERVALS_MS, async ([runTask, intervalMs]) => {
    while (!signal.aborted) {
      await runTask(context, signal).catch(err =>
        context.logger.error({err, task: runTask.name}, 'maintenance failed'),
      );
      await setTimeout(intervalMs, null, {signal}).catch(noop);
    }
  });
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
