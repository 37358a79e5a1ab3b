import {exists, readDir, unlink} from '@dr.pogodin/react-native-fs';

/** Takes a path or a file URI. Succeeds also when the file does not exist. */
export async function removeFile(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Returns no entries when the directory does not exist. */
export async function listDirectory(path: string) {
  return (await exists(path)) ? readDir(path) : [];
}
