import {downloadFile} from '@dr.pogodin/react-native-fs';
import {printAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';
import {nativePrinter} from '../services/printer/nativePrinter';
import {nativeSharing} from '../services/sharing/nativeSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
}));
jest.mock('axios', () => ({get: async url => ({data: `<p>${url}</p>`})}));
jest.mock('expo-print', () => ({printAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

function shareArchive(statusCode) {
  downloadFile.mockReturnValue({promise: Promise.resolve({statusCode})});
  return nativeSharing.shareArchive({url: '/exports/1', fileName: 'data.zip'});
}

beforeEach(() => jest.clearAllMocks());

it('prints the fetched page on A4, and takes a dismissed sheet as success', async () => {
  printAsync.mockRejectedValue({code: 'ERR_PRINT_INCOMPLETE'});
  await nativePrinter.printPage('/worksheets/1');
  expect(printAsync.mock.calls).toMatchObject([
    [{html: '<p>/worksheets/1</p>', width: 595, height: 842}],
  ]);
});

it('rejects when printing fails', async () => {
  printAsync.mockRejectedValue(new Error('no printer'));
  await expect(nativePrinter.printPage('/worksheets/1')).rejects.toThrow(
    'no printer',
  );
});

it('shares the downloaded archive', async () => {
  await shareArchive(200);
  expect(downloadFile.mock.calls).toMatchObject([
    [{toFile: '/caches/data.zip'}],
  ]);
  expect(shareAsync.mock.calls).toMatchObject([
    ['file:///caches/data.zip', {mimeType: 'application/zip'}],
  ]);
});

it('does not share an error page', async () => {
  await expect(shareArchive(404)).rejects.toThrow('404');
  expect(shareAsync).not.toHaveBeenCalled();
});
