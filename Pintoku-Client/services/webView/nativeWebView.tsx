import {useAssets} from 'expo-asset';
import {useEffect, useImperativeHandle, useReducer, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView as NativeWebView} from 'react-native-webview';
import documentAssetId from '../../components/slide/slideDocument.generated.html';
import type {WebViewProps, WebViewService} from './WebViewService';

const WebView = ({ref, label, onMessage, onError}: WebViewProps) => {
  const webViewRef = useRef<NativeWebView>(null);
  // Android's web view cannot open a release build's raw resource; expo-asset copies it to a file.
  const [assets, assetError] = useAssets(documentAssetId);
  const [restartCount, restartWebView] = useReducer(count => count + 1, 0);
  const uri = assets?.[0].localUri;

  useEffect(() => assetError && onError(assetError), [assetError, onError]);
  useImperativeHandle(ref, () => ({
    postMessage: message =>
      webViewRef.current?.injectJavaScript(
        `receiveMessage(${JSON.stringify(message)});true;`,
      ),
  }));

  return uri ? (
    <NativeWebView
      key={restartCount}
      ref={webViewRef}
      source={{uri}}
      accessibilityLabel={label}
      originWhitelist={['file://*']}
      allowFileAccess
      // The document applies the system's text size itself, and scrolls inside its own elements.
      textZoom={100}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      dataDetectorTypes={['none']}
      onMessage={({nativeEvent}) => onMessage(nativeEvent.data)}
      onError={({nativeEvent}) => onError(new Error(nativeEvent.description))}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      style={styles.webView}
    />
  ) : null;
};

export const nativeWebView: WebViewService = {WebView};

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});
