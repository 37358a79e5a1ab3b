import {difference} from 'es-toolkit';
import {ApiError} from '../utils/ApiError';
import type {Context} from './context';
import {SHARED_MEDIA_DIRECTORY} from './MediaStore';

type Storage = Pick<Context, 'database' | 'media'>;
type OwnerTable = 'accounts' | 'images' | 'explanations';

interface Owner {
  id: string;
  accountId: string;
}

async function hasRow({database}: Storage, table: OwnerTable, id: string) {
  const row = await database
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

/** Removes the owner's files if its row is gone, and returns whether it was. */
export async function removeMediaIfDeleted(
  storage: Storage,
  table: OwnerTable,
  {id, accountId}: Owner,
): Promise<boolean> {
  if (await hasRow(storage, table, id)) {
    return false;
  }
  const hasAccount = await hasRow(storage, 'accounts', accountId);
  await storage.media.removeDirectory(
    hasAccount ? `${accountId}/${id}` : accountId,
  );
  return true;
}

/** Leaves nothing behind, and throws NOT_FOUND, when the owner is deleted during the write. */
export async function writeOwnedFiles(
  storage: Storage,
  table: OwnerTable,
  owner: Owner,
  files: [key: string, bytes: Uint8Array][],
): Promise<void> {
  const writes = files.map(([key, bytes]) =>
    storage.media.writeFile(key, bytes),
  );
  await Promise.allSettled(writes);
  if (await removeMediaIfDeleted(storage, table, owner)) {
    throw new ApiError('NOT_FOUND', `the row of ${table} was deleted`);
  }
  await Promise.all(writes);
}

export async function removeOrphanedAccountMedia(
  storage: Storage,
  accountId: string,
): Promise<void> {
  const {database, media} = storage;
  if (!(await hasRow(storage, 'accounts', accountId))) {
    await media.removeDirectory(accountId);
    return;
  }
  // Listed before the rows are read, so that a directory made in between is kept.
  const directoryNames = await media.listDirectory(accountId);
  const selectIds = (table: 'images' | 'explanations') =>
    database.selectFrom(table).select('id').where('accountId', '=', accountId);
  const owners = await selectIds('images')
    .unionAll(selectIds('explanations'))
    .execute();
  const ownerIds = owners.map(owner => owner.id);
  for (const name of difference(directoryNames, ownerIds)) {
    await media.removeDirectory(`${accountId}/${name}`);
  }
}

/** Completes the deletions that a crash interrupted between the rows and the files. */
export async function removeOrphanedMedia(storage: Storage): Promise<void> {
  for (const name of await storage.media.listDirectory()) {
    if (name !== SHARED_MEDIA_DIRECTORY) {
      await removeOrphanedAccountMedia(storage, name);
    }
  }
}
