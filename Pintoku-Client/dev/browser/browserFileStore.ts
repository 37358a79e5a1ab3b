import type {FileStore} from '../../services/files/FileStore';

const openCache = () => caches.open('pintoku-media');
const objectUrlByFileName = new Map<string, string>();

async function readFile(fileName: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(`/${fileName}`))?.blob();
}

export const browserFileStore: FileStore = {
  async downloadFile({url, headers, timeoutMs, fileName}) {
    const response = await fetch(url, {
      headers,
      cache: 'no-store',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status === 200) {
      await (
        await openCache()
      ).put(`/${fileName}`, new Response(await response.blob()));
    }
    return response.status;
  },

  async getFileUri(fileName) {
    const blob = await readFile(fileName);
    if (!blob) {
      return null;
    }
    const uri = objectUrlByFileName.get(fileName) ?? URL.createObjectURL(blob);
    objectUrlByFileName.set(fileName, uri);
    return uri;
  },

  async listFiles() {
    const requests = await (await openCache()).keys();
    return Promise.all(
      requests.map(async ({url}) => {
        const fileName = new URL(url).pathname.slice(1);
        return {fileName, byteCount: (await readFile(fileName))?.size ?? 0};
      }),
    );
  },

  async removeFile(fileName) {
    URL.revokeObjectURL(objectUrlByFileName.get(fileName) ?? '');
    objectUrlByFileName.delete(fileName);
    await (await openCache()).delete(`/${fileName}`);
  },

  removeTemporaryFile: async uri => URL.revokeObjectURL(uri),

  createUploadPart: async jpegUri => (await fetch(jpegUri)).blob(),
};
