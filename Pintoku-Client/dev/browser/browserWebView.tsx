import {Asset} from 'expo-asset';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import documentAssetId from '../../components/slide/slideDocument.generated.html';
import type {
  WebViewProps,
  WebViewService,
} from '../../services/webView/WebViewService';

type DocumentWindow = Window & {receiveMessage?(message: string): void};

const POINTER_EVENT_TYPES = [
  'pointerdown',
  'pointermove',
  'pointerup',
  'pointercancel',
] as const;
const FRAME_STYLE = {
  flex: 1,
  minHeight: 0,
  width: '100%',
  border: 0,
  colorScheme: 'light',
};

// Fetched at start-up and kept in memory, so that it opens offline as a bundled asset does.
const documentUrlPromise = fetch(Asset.fromModule(documentAssetId).uri)
  .then(response => response.blob())
  .then(blob => URL.createObjectURL(blob));

/** A native web view shares its touches with the gesture handlers around it; an iframe does not. */
function forwardPointerEvents(frame: HTMLIFrameElement): void {
  // The pointer belongs to the frame's document, so this one cannot capture it.
  frame.setPointerCapture = frame.releasePointerCapture = () => {};
  for (const type of POINTER_EVENT_TYPES) {
    frame.contentWindow!.addEventListener(
      type,
      ({pointerId, pointerType, button, buttons, clientX, clientY}) => {
        const {left, top} = frame.getBoundingClientRect();
        frame.dispatchEvent(
          new PointerEvent(type, {
            bubbles: true,
            pointerId,
            pointerType,
            button,
            buttons,
            clientX: left + clientX,
            clientY: top + clientY,
          }),
        );
      },
    );
  }
}

const WebView = ({ref, label, onMessage, onError}: WebViewProps) => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [documentUrl, setDocumentUrl] = useState<string>();

  useEffect(() => {
    documentUrlPromise.then(setDocumentUrl, onError);
  }, [onError]);
  useEffect(() => {
    const handleMessage = ({source, data}: MessageEvent<string>) =>
      source === frameRef.current?.contentWindow && onMessage(data);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);
  useImperativeHandle(ref, () => ({
    postMessage: message =>
      (
        frameRef.current?.contentWindow as DocumentWindow | null
      )?.receiveMessage?.(message),
  }));

  return documentUrl ? (
    <iframe
      ref={frameRef}
      title={label}
      src={documentUrl}
      style={FRAME_STYLE}
      onLoad={({currentTarget}) => forwardPointerEvents(currentTarget)}
    />
  ) : null;
};

export const browserWebView: WebViewService = {WebView};
