import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

/** The file appears whole or not at all. Missing directories are created. */
export async function writeFileAtomically(
  filePath: string,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await fs.mkdir(path.dirname(filePath), {recursive: true});
  try {
    await fs.writeFile(temporaryPath, bytes, {flush: true});
    await fs.rename(temporaryPath, filePath);
  } catch (error) {
    await fs.rm(temporaryPath, {force: true});
    throw error;
  }
}
