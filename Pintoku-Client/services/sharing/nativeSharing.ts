import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {shareAsync} from 'expo-sharing';
import {downloadToPath} from '../files/nativeFileStore';
import type {SharingService} from './SharingService';

export const nativeSharing: SharingService = {
  async shareArchive(request) {
    // The receiving app may read it after the sheet has closed, so it stays until `removeOrphanedFiles`.
    const path = `${CachesDirectoryPath}/${request.fileName}`;
    const status = await downloadToPath(request, path);
    if (status !== 200) {
      throw new Error(
        `Download of ${request.fileName} failed with HTTP status ${status}`,
      );
    }
    await shareAsync(`file://${path}`, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    });
  },
};
