import {mkdirSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
} from 'kysely';
import {MIGRATIONS} from './migrations';
import type {Database} from './schema';

/** How long a write waits for the admin command's lock. */
export const BUSY_TIMEOUT_MS = 5000;

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'pintoku.sqlite');
}

/** A deferred transaction that reads and then writes fails when the admin command writes in between. */
class ImmediateTransactionDriver extends SqliteDriver {
  async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('BEGIN IMMEDIATE'));
  }
}

function applyMigrations(connection: Sqlite.Database): void {
  const version = Number(connection.pragma('user_version', {simple: true}));
  if (version > MIGRATIONS.length) {
    throw new RangeError(
      `database version ${version} is newer than this release's ${MIGRATIONS.length}`,
    );
  }
  MIGRATIONS.slice(version).forEach((script, offset) => {
    connection.exec(script);
    connection.pragma(`user_version = ${version + offset + 1}`);
  });
}

function openConnection(dataDirectory: string): Sqlite.Database {
  mkdirSync(dataDirectory, {recursive: true, mode: 0o700});
  const connection = new Sqlite(getDatabasePath(dataDirectory), {
    timeout: BUSY_TIMEOUT_MS,
  });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  connection.transaction(applyMigrations).immediate(connection);
  return connection;
}

/** The first query opens the file in `dataDirectory`, creating and migrating it as needed. */
export function openDatabase(dataDirectory: string): Database {
  const config = {database: async () => openConnection(dataDirectory)};
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateTransactionDriver(config);
  return new Kysely({dialect});
}

export async function checkDatabase(database: Database): Promise<void> {
  await database.executeQuery(CompiledQuery.raw('SELECT 1'));
}
