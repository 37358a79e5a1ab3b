import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {writeFileAtomically} from '../utils/writeFileAtomically';

/** Holds speech for fixed sentences, which belongs to no account. */
export const SHARED_MEDIA_DIRECTORY = 'templates';

/** A `catch` handler for a path that a concurrent deletion may have removed. */
export function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/**
 * Immutable files under keys of the form `accountId/ownerId/fileName`, where
 * the owner is an image or an explanation. The owner's row is committed before
 * its directory is created, so a directory without a row is always garbage.
 */
export class MediaStore {
  readonly rootDirectory: string;

  constructor(dataDirectory: string) {
    this.rootDirectory = path.resolve(dataDirectory, 'media');
  }

  getPath(key: string): string {
    return path.join(this.rootDirectory, key);
  }

  hasFile(key: string): boolean {
    return existsSync(this.getPath(key));
  }

  readFile(key: string): Promise<Buffer> {
    return fs.readFile(this.getPath(key));
  }

  writeFile(key: string, bytes: Uint8Array): Promise<void> {
    return writeFileAtomically(this.getPath(key), bytes);
  }

  async listDirectory(key = ''): Promise<string[]> {
    return (await fs.readdir(this.getPath(key)).catch(ignoreMissingPath)) ?? [];
  }

  /** Retries, since a generation that is being cancelled may still add a file. */
  removeDirectory(key: string): Promise<void> {
    return fs.rm(this.getPath(key), {
      recursive: true,
      force: true,
      maxRetries: 3,
    });
  }
}
