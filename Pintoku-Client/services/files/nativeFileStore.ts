import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import type {DownloadRequest, FileStore} from './FileStore';
import {listDirectory, removeFile} from './fileSystem';
import {createDownloadPath} from './temporaryFiles';

/** Not under the caches directory, which the system may empty while the device is offline. */
const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

const getMediaPath = (fileName: string) => `${MEDIA_DIRECTORY}/${fileName}`;

/** Returns the HTTP status. */
export function downloadToPath(
  {url, headers, timeoutMs}: DownloadRequest,
  path: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      // On iOS a transfer that breaks off calls this, and never settles its promise.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    }).promise.then(({statusCode}) => resolve(statusCode), reject);
  });
}

export const nativeFileStore: FileStore = {
  async downloadFile(request) {
    // Android writes as it receives, so only a complete file gets its final name.
    const downloadPath = createDownloadPath();
    try {
      const status = await downloadToPath(request, downloadPath);
      if (status === 200) {
        const mediaPath = getMediaPath(request.fileName);
        await mkdir(MEDIA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
        // moveFile does not overwrite on iOS.
        await removeFile(mediaPath);
        await moveFile(downloadPath, mediaPath);
      }
      return status;
    } finally {
      await removeFile(downloadPath);
    }
  },

  async getFileUri(fileName) {
    const path = getMediaPath(fileName);
    return (await exists(path)) ? `file://${path}` : null;
  },

  async listFiles() {
    const entries = await listDirectory(MEDIA_DIRECTORY);
    return entries.map(({name, size}) => ({fileName: name, byteCount: size}));
  },

  removeFile: fileName => removeFile(getMediaPath(fileName)),

  removeTemporaryFile: removeFile,

  createUploadPart: async uri => ({
    uri,
    name: 'problem.jpg',
    type: 'image/jpeg',
  }),
};
