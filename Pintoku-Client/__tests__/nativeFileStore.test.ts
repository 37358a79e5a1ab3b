import {downloadFile, mkdir, unlink} from '@dr.pogodin/react-native-fs';
import {nativeFileStore} from '../services/files/nativeFileStore';
import {removeOrphanedFiles} from '../services/files/temporaryFiles';

/** The byte count of each file, by path. */
const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const {basename, dirname} = require('node:path');
  const listPaths = directory =>
    [...mockFiles.keys()].filter(path => dirname(path) === directory);
  return {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    TemporaryDirectoryPath: '/temporary',
    downloadFile: jest.fn(),
    mkdir: jest.fn(),
    exists: async path => mockFiles.has(path) || listPaths(path).length > 0,
    readDir: async directory =>
      listPaths(directory).map(path => ({
        path,
        name: basename(path),
        size: mockFiles.get(path),
      })),
    async moveFile(source, destination) {
      if (mockFiles.has(destination)) {
        throw new Error('EEXIST');
      }
      mockFiles.set(destination, mockFiles.get(source)).delete(source);
    },
    unlink: jest.fn(async path => {
      if (!mockFiles.delete(path)) {
        throw new Error('ENOENT');
      }
    }),
  };
});

const REQUEST = {
  url: 'https://pintoku.invalid/audio/1',
  headers: {Authorization: 'Bearer token'},
  timeoutMs: 15_000,
  fileName: 'slide.mp3',
};

/** Writes 42 bytes, then settles as `getResult` does. */
function stubDownload(getResult) {
  downloadFile.mockImplementation(options => {
    mockFiles.set(options.toFile, 42);
    return {promise: getResult(options)};
  });
}

beforeEach(() => mockFiles.clear());

it('stores a download outside backups and the URL cache, replacing an older file', async () => {
  mockFiles.set('/documents/media/slide.mp3', 7);
  stubDownload(async () => ({statusCode: 200}));

  expect(await nativeFileStore.downloadFile(REQUEST)).toBe(200);
  expect(await nativeFileStore.listFiles()).toEqual([
    {fileName: 'slide.mp3', byteCount: 42},
  ]);
  expect(await nativeFileStore.getFileUri('slide.mp3')).toBe(
    'file:///documents/media/slide.mp3',
  );
  expect(mkdir).toHaveBeenCalledWith('/documents/media', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    headers: REQUEST.headers,
    cacheable: false,
    connectionTimeout: 15_000,
    readTimeout: 15_000,
  });
});

it('stores nothing for a status other than 200', async () => {
  stubDownload(async () => ({statusCode: 404}));
  expect(await nativeFileStore.downloadFile(REQUEST)).toBe(404);
  expect(await nativeFileStore.getFileUri('slide.mp3')).toBeNull();
  expect(mockFiles.size).toBe(0);
});

it.each([
  ['Android', () => Promise.reject(new Error('interrupted'))],
  ['iOS', ({resumable}) => new Promise(() => resumable())],
])(
  'rejects and keeps no partial file when a transfer breaks off on %s',
  async (_, getResult) => {
    stubDownload(getResult);
    await expect(nativeFileStore.downloadFile(REQUEST)).rejects.toThrow(
      'interrupted',
    );
    expect(mockFiles.size).toBe(0);
  },
);

it('ignores a missing file, but reports one that it cannot remove', async () => {
  await expect(
    nativeFileStore.removeFile('slide.mp3'),
  ).resolves.toBeUndefined();
  mockFiles.set('/documents/media/slide.mp3', 7);
  unlink.mockRejectedValueOnce(new Error('EACCES'));
  await expect(nativeFileStore.removeFile('slide.mp3')).rejects.toThrow(
    'EACCES',
  );
});

it('removes orphaned photos and downloads, and keeps media and assets', async () => {
  const keptPaths = [
    '/caches/ExponentAsset-1.html',
    '/documents/media/photo.jpg',
  ];
  const orphanedPaths = [
    '/temporary/a.heic',
    '/caches/b.JPEG',
    '/caches/1-0.download',
    '/caches/ImageManipulator/c.jpg',
  ];
  [...keptPaths, ...orphanedPaths].forEach(path => mockFiles.set(path, 1));
  await removeOrphanedFiles();
  expect([...mockFiles.keys()]).toEqual(keptPaths);
});
