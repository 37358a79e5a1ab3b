import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {parseProps, type DocumentMessage} from '../messages';
import {applyAppearance} from './applyAppearance';
import Document from './Document';

declare global {
  interface Window {
    ReactNativeWebView?: {postMessage(data: string): void};
  }
}

const PRELOADED_FONT_PATTERN = /Zen|KaTeX_(Main|Math|Size|AMS)/;

function sendMessage(message: DocumentMessage): void {
  (window.ReactNativeWebView ?? window.parent).postMessage(
    JSON.stringify(message),
  );
}

const root = createRoot(document.getElementById('root')!);

Object.assign(window, {
  receiveMessage(json: string) {
    const props = parseProps(json, sendMessage);
    applyAppearance(props.appearance);
    flushSync(() => root.render(<Document {...props} />));
  },
});

// Figures are laid out from measured labels, so the fonts must load first.
Promise.allSettled(
  Array.from(document.fonts)
    .filter(font => PRELOADED_FONT_PATTERN.test(font.family))
    .map(font => font.load()),
).then(() => sendMessage({type: 'ready'}));
