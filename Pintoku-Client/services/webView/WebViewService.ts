import type {ComponentType, Ref} from 'react';

export interface WebViewHandle {
  /** Calls the document's `receiveMessage`. */
  postMessage(message: string): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** Plain text: the accessible name. */
  label: string;
  onMessage(message: string): void;
  /** The document could not be opened. */
  onError(error: Error): void;
}

export interface WebViewService {
  /** Fills its parent with the bundled slide document, which needs no network. */
  WebView: ComponentType<WebViewProps>;
}
