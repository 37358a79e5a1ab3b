export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
  /** Letters, digits, `.`, `-` and `_`; no directories. */
  fileName: string;
}

interface StoredFile {
  fileName: string;
  byteCount: number;
}

/** What the platform's FormData accepts as a file. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

/** One private directory of downloaded media, kept across restarts. */
export interface FileStore {
  /**
   * Returns the HTTP status. Only a complete 200 response is stored. Rejects on
   * a network failure or a timeout.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** A URI that images and the audio player can load; null when the file is not stored. */
  getFileUri(fileName: string): Promise<string | null>;
  listFiles(): Promise<StoredFile[]>;
  /** Succeeds also when the file does not exist, as does `removeTemporaryFile`. */
  removeFile(fileName: string): Promise<void>;
  /** Removes a file made by the camera, the photo library or the image editor. */
  removeTemporaryFile(uri: string): Promise<void>;
  createUploadPart(jpegUri: string): Promise<UploadPart>;
}
