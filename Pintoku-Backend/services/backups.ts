import fs from 'node:fs/promises';
import path from 'node:path';
import {sql} from 'kysely';
import {getDatabasePath, openDatabase} from '../db/openDatabase';
import {addMilliseconds, DAY_MS} from '../utils/time';
import type {Context} from './context';
import {ignoreMissingPath, MediaStore} from './MediaStore';
import {removeOrphanedMedia} from './ownedMedia';

/** A day short of the 30 within which a deleted account must be gone. */
const BACKUP_LIFETIME_MS = 29 * DAY_MS;
const BACKUP_NAME_PATTERN = /^pintoku-\d{8}T\d{9}Z(?:\.partial)?$/;

type BackupSource = Pick<
  Context,
  'database' | 'dataDirectory' | 'backupDirectory' | 'getCurrentTime'
>;

function getBackupName(instant: Date): string {
  return `pintoku-${instant.toISOString().replace(/[-:.]/g, '')}`;
}

export async function removeExpiredBackups({
  backupDirectory,
  getCurrentTime,
}: BackupSource): Promise<void> {
  const oldestKeptName = getBackupName(
    addMilliseconds(getCurrentTime(), -BACKUP_LIFETIME_MS),
  );
  const names = await fs.readdir(backupDirectory).catch(ignoreMissingPath);
  for (const name of names ?? []) {
    if (BACKUP_NAME_PATTERN.test(name) && name < oldestKeptName) {
      await fs.rm(path.join(backupDirectory, name), {
        recursive: true,
        force: true,
      });
    }
  }
}

/** Copies file by file, since the server may delete any of them meanwhile. */
async function copyMedia(source: MediaStore, target: MediaStore, key = '') {
  const entries = await fs
    .readdir(source.getPath(key), {withFileTypes: true})
    .catch(ignoreMissingPath);
  await fs.mkdir(target.getPath(key), {recursive: true});
  for (const entry of entries ?? []) {
    const entryKey = path.join(key, entry.name);
    await (entry.isDirectory()
      ? copyMedia(source, target, entryKey)
      : fs
          .copyFile(source.getPath(entryKey), target.getPath(entryKey))
          .catch(ignoreMissingPath));
  }
}

/** Drops from the snapshot what the server deleted, files included, while they were being copied. */
async function reconcileSnapshot(
  snapshotDirectory: string,
  dataDirectory: string,
): Promise<void> {
  const database = openDatabase(snapshotDirectory);
  try {
    await sql`ATTACH ${getDatabasePath(dataDirectory)} AS live`.execute(
      database,
    );
    for (const table of ['accounts', 'explanations', 'images']) {
      await sql`DELETE FROM ${sql.id('main', table)}
        WHERE id NOT IN (SELECT id FROM ${sql.id('live', table)})`.execute(
        database,
      );
    }
    await removeOrphanedMedia({
      database,
      media: new MediaStore(snapshotDirectory),
    });
  } finally {
    await database.destroy();
  }
}

/**
 * Copies a running server's data into a new directory that is itself a data
 * directory, and returns its path. Files are immutable and are written before
 * they are acknowledged, so copying them after the database snapshot misses none.
 */
export async function createBackup(source: BackupSource): Promise<string> {
  const {database, dataDirectory, backupDirectory, getCurrentTime} = source;
  const outputDirectory = path.resolve(
    backupDirectory,
    getBackupName(getCurrentTime()),
  );
  const partialDirectory = `${outputDirectory}.partial`;
  await fs.mkdir(partialDirectory, {recursive: true, mode: 0o700});
  try {
    await sql`VACUUM INTO ${getDatabasePath(partialDirectory)}`.execute(
      database,
    );
    await copyMedia(
      new MediaStore(dataDirectory),
      new MediaStore(partialDirectory),
    );
    await reconcileSnapshot(partialDirectory, dataDirectory);
    await fs.rename(partialDirectory, outputDirectory);
  } finally {
    await fs.rm(partialDirectory, {recursive: true, force: true});
  }
  await removeExpiredBackups(source);
  return outputDirectory;
}
