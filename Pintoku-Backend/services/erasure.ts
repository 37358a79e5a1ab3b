import {stat} from 'node:fs/promises';
import {sql} from 'kysely';
import {BUSY_TIMEOUT_MS, getDatabasePath} from '../db/openDatabase';
import {DAY_MS, getJapanHour, HOUR_MS} from '../utils/time';
import {getTimestamp, type Context} from './context';

const VACUUM_JAPAN_HOUR = 4;
const MAX_ERASURE_DELAY_MS = 7 * DAY_MS;

/** `secure_delete` zeroes deleted rows in the database file, but the WAL keeps earlier copies of their pages. */
export function truncateWriteAheadLog({database}: Context): Promise<void> {
  return database.connection().execute(async connection => {
    const setBusyTimeout = (timeoutMs: number) =>
      sql`PRAGMA busy_timeout = ${sql.lit(timeoutMs)}`.execute(connection);
    // Waiting for a backup's read lock would block every request; a later call truncates.
    await setBusyTimeout(0);
    await sql`PRAGMA wal_checkpoint(TRUNCATE)`
      .execute(connection)
      .finally(() => setBusyTimeout(BUSY_TIMEOUT_MS));
  });
}

/** Call in the transaction that deletes an account or a profile. */
export async function requestErasure(transaction: Context): Promise<void> {
  await transaction.database
    .insertInto('pendingErasures')
    .values({deletedAt: getTimestamp(transaction)})
    .execute();
}

/** A small database is rewritten at once, and a large one at night. */
async function isVacuumDue(
  context: Context,
  deletedAt: string,
): Promise<boolean> {
  const isNightlyRun =
    getJapanHour(context.getCurrentTime()) === VACUUM_JAPAN_HOUR &&
    deletedAt < getTimestamp(context, -HOUR_MS);
  if (
    isNightlyRun ||
    deletedAt < getTimestamp(context, -MAX_ERASURE_DELAY_MS)
  ) {
    return true;
  }
  const {size} = await stat(getDatabasePath(context.dataDirectory));
  return context.rateLimiter
    .consumePoints('vacuumedMegabytes', 'server', Math.ceil(size / 1e6))
    .then(
      () => true,
      () => false,
    );
}

/** Page splits leave stale copies of rows that `secure_delete` does not reach; only VACUUM removes them. */
export async function eraseDeletedData(context: Context): Promise<void> {
  const {database} = context;
  const oldest = await database
    .selectFrom('pendingErasures')
    .select('deletedAt')
    .orderBy('deletedAt')
    .executeTakeFirst();
  if (oldest && (await isVacuumDue(context, oldest.deletedAt))) {
    await database.connection().execute(async connection => {
      await sql`VACUUM`.execute(connection);
      await connection.deleteFrom('pendingErasures').execute();
    });
  }
  await truncateWriteAheadLog(context);
}
