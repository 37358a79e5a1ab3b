import type {DownloadRequest, FileStore} from '../services/files/FileStore';

const FILE_BYTE_COUNT = 100;

export class InMemoryFileStore implements FileStore {
  readonly fileNames = new Set<string>();
  /** Replace it to refuse, fail or delay a download. */
  getStatus: (url: string) => Promise<number> = async () => 200;

  async downloadFile({url, fileName}: DownloadRequest) {
    const status = await this.getStatus(url);
    if (status === 200) {
      this.fileNames.add(fileName);
    }
    return status;
  }

  async getFileUri(fileName: string) {
    return this.fileNames.has(fileName) ? `memory:${fileName}` : null;
  }

  async listFiles() {
    return Array.from(this.fileNames, fileName => ({
      fileName,
      byteCount: FILE_BYTE_COUNT,
    }));
  }

  async removeFile(fileName: string) {
    this.fileNames.delete(fileName);
  }

  async removeTemporaryFile() {}

  async createUploadPart(uri: string) {
    return {uri, name: 'photo.jpg', type: 'image/jpeg'};
  }
}
