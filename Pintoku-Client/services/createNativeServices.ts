import {nativeAudio} from './audio/nativeAudio';
import {nativeCamera} from './camera/nativeCamera';
import {createNetInfoConnectivity} from './connectivity/netInfoConnectivity';
import {nativeFileStore} from './files/nativeFileStore';
import {removeOrphanedFiles} from './files/temporaryFiles';
import {nativeImageEditor} from './imageEditor/nativeImageEditor';
import {nativePhotoLibrary} from './photoLibrary/nativePhotoLibrary';
import {nativePrinter} from './printer/nativePrinter';
import type {Services} from './Services';
import {nativeSharing} from './sharing/nativeSharing';
import {keychainTokenStore} from './tokenStore/keychainTokenStore';
import {nativeWebView} from './webView/nativeWebView';

interface NativeServiceOptions extends Pick<Services, 'billing' | 'push'> {
  apiBaseUrl: string | undefined;
}

/** Call once, at start-up. */
export function createNativeServices(options: NativeServiceOptions): Services {
  const apiBaseUrl = options.apiBaseUrl?.replace(/\/+$/, '');
  if (!apiBaseUrl) {
    throw new Error('EXPO_PUBLIC_API_BASE_URL was not set for the bundler');
  }
  removeOrphanedFiles();
  return {
    ...options,
    apiBaseUrl,
    audio: nativeAudio,
    camera: nativeCamera,
    connectivity: createNetInfoConnectivity(apiBaseUrl),
    files: nativeFileStore,
    imageEditor: nativeImageEditor,
    photoLibrary: nativePhotoLibrary,
    printer: nativePrinter,
    sharing: nativeSharing,
    tokenStore: keychainTokenStore,
    webView: nativeWebView,
  };
}
