import type {DownloadRequest} from '../files/FileStore';

export interface SharingService {
  /** Downloads a ZIP file and lets the user save or send it. Resolves also when the user cancels. */
  shareArchive(request: DownloadRequest): Promise<void>;
}
