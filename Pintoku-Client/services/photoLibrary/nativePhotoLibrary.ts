import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoLibrary} from './PhotoLibrary';

/** The system's picker, which needs no permission. */
export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const {assets, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: 'photo',
      // iOS converts HEIC and RAW itself. On Android the library would decode them at full size.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    return assets?.[0]?.uri ?? null;
  },
};
