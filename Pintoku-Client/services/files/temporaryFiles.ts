import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {listDirectory, removeFile} from './fileSystem';

/** Where the camera, the picker and the image libraries write. The first two are the same on Android. */
const TEMPORARY_DIRECTORIES = new Set([
  TemporaryDirectoryPath,
  CachesDirectoryPath,
  `${CachesDirectoryPath}/ImageManipulator`,
]);
const TEMPORARY_FILE_PATTERN = /\.(jpe?g|png|hei[cf]|webp|gif|zip|download)$/i;

let downloadCount = 0;

export function createDownloadPath(): string {
  return `${CachesDirectoryPath}/${Date.now()}-${downloadCount++}.download`;
}

/** Removes the photos, exports and partial downloads that were in use when the app was last terminated. */
export async function removeOrphanedFiles(): Promise<void> {
  for (const directory of TEMPORARY_DIRECTORIES) {
    const entries = await listDirectory(directory);
    await Promise.all(
      entries
        .filter(({name}) => TEMPORARY_FILE_PATTERN.test(name))
        .map(({path}) => removeFile(path)),
    );
  }
}
