import type {ApiClient} from '../api/ApiClient';
import type {FileStore} from '../services/files/FileStore';

const EXTENSIONS = {audio: 'mp3', image: 'jpg'};

export interface Media {
  /** The file is removed with this explanation. */
  explanationId: string;
  /** A path on the API server. */
  path: string | null;
  type: keyof typeof EXTENSIONS;
}

const OWNER_SEPARATOR = '.';

function getFileName({explanationId, path, type}: Media): string {
  return [explanationId, path?.replace(/[^\w-]/g, '_'), EXTENSIONS[type]].join(
    OWNER_SEPARATOR,
  );
}

/** Photos and audio, downloaded with the bearer token and kept for offline use. */
export class MediaCache {
  private readonly api: ApiClient;
  private readonly files: FileStore;
  private readonly pendingLoads = new Map<string, Promise<string | null>>();
  private isCleared = false;

  constructor(api: ApiClient, files: FileStore) {
    this.api = api;
    this.files = files;
  }

  /** Never downloads. */
  async findUri(media: Media): Promise<string | null> {
    return media.path && this.files.getFileUri(getFileName(media));
  }

  /** Downloads when needed. Null when the server has no such file; rejects when a later try may succeed. */
  loadUri(media: Media): Promise<string | null> {
    const fileName = getFileName(media);
    const load =
      this.pendingLoads.get(fileName) ??
      this.findUri(media)
        .then(
          uri => uri ?? (media.path && this.downloadFile(media.path, fileName)),
        )
        .finally(() => this.pendingLoads.delete(fileName));
    this.pendingLoads.set(fileName, load);
    return load;
  }

  async getByteCountsByExplanation(): Promise<Map<string, number>> {
    const byteCounts = new Map<string, number>();
    for (const {fileName, byteCount} of await this.files.listFiles()) {
      const [explanationId] = fileName.split(OWNER_SEPARATOR);
      byteCounts.set(
        explanationId,
        (byteCounts.get(explanationId) ?? 0) + byteCount,
      );
    }
    return byteCounts;
  }

  async removeFiles(
    shouldRemove: (explanationId: string) => boolean,
  ): Promise<void> {
    const files = await this.files.listFiles();
    await Promise.all(
      files
        .filter(({fileName}) =>
          shouldRemove(fileName.split(OWNER_SEPARATOR)[0]),
        )
        .map(({fileName}) => this.files.removeFile(fileName)),
    );
  }

  /** Removes every file, including those whose download is still in flight. */
  clear(): Promise<void> {
    this.isCleared = true;
    return this.removeFiles(() => true);
  }

  private async downloadFile(
    path: string,
    fileName: string,
  ): Promise<string | null> {
    const status = await this.files.downloadFile(
      this.api.createDownloadRequest(path, fileName),
    );
    if (this.isCleared) {
      await this.files.removeFile(fileName);
    }
    if (status !== 200 && status !== 404) {
      throw new Error(`Download of ${path} failed with HTTP status ${status}`);
    }
    return this.files.getFileUri(fileName);
  }
}
