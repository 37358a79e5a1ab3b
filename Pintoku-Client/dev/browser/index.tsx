import {registerRootComponent} from 'expo';
import App from '../../App';
import {createNetInfoConnectivity} from '../../services/connectivity/netInfoConnectivity';
import type {Services} from '../../services/Services';
import {FakeBilling} from '../FakeBilling';
import {FakePush} from '../FakePush';
import {browserAudio} from './browserAudio';
import {browserCamera} from './browserCamera';
import {browserFileStore} from './browserFileStore';
import {browserImageEditor} from './browserImageEditor';
import {browserPhotoLibrary} from './browserPhotoLibrary';
import {browserPrinter} from './browserPrinter';
import {browserSharing} from './browserSharing';
import {browserTokenStore} from './browserTokenStore';
import {browserWebView} from './browserWebView';
import {presentNotification} from './presentNotification';

const DEFAULT_API_PORT = 8080;

// `?apiPort=` selects the backend on this host, so one bundle serves any number of them.
const apiPort =
  Number(new URLSearchParams(location.search).get('apiPort')) ||
  DEFAULT_API_PORT;
const apiBaseUrl = `http://${location.hostname}:${apiPort}`;

const services: Services = {
  apiBaseUrl,
  audio: browserAudio,
  // eslint-disable-next-line no-alert -- It stands in for the store's own page.
  billing: new FakeBilling(message => alert(message)),
  camera: browserCamera,
  connectivity: createNetInfoConnectivity(apiBaseUrl),
  files: browserFileStore,
  imageEditor: browserImageEditor,
  photoLibrary: browserPhotoLibrary,
  printer: browserPrinter,
  push: new FakePush(presentNotification),
  sharing: browserSharing,
  tokenStore: browserTokenStore,
  webView: browserWebView,
};

registerRootComponent(() => <App services={services} />);
