import type {AudioService} from './audio/AudioService';
import type {BillingService} from './billing/BillingService';
import type {CameraService} from './camera/CameraService';
import type {ConnectivityService} from './connectivity/ConnectivityService';
import type {FileStore} from './files/FileStore';
import type {ImageEditor} from './imageEditor/ImageEditor';
import type {PhotoLibrary} from './photoLibrary/PhotoLibrary';
import type {Printer} from './printer/Printer';
import type {PushService} from './push/PushService';
import type {SharingService} from './sharing/SharingService';
import type {SecureTokenStore} from './tokenStore/SecureTokenStore';
import type {WebViewService} from './webView/WebViewService';

/** Everything that an entry point hands to the app. */
export interface Services {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  audio: AudioService;
  billing: BillingService;
  camera: CameraService;
  connectivity: ConnectivityService;
  files: FileStore;
  imageEditor: ImageEditor;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  push: PushService;
  sharing: SharingService;
  tokenStore: SecureTokenStore;
  webView: WebViewService;
}
