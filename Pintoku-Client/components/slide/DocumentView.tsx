import {useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useReadingLevel} from '../../screens/Contexts/ReadingLevelContext';
import {useServices} from '../../screens/Contexts/ServicesContext';
import type {WebViewHandle} from '../../services/webView/WebViewService';
import {layout} from '../layout';
import {ErrorView, LoadingView} from '../StateView';
import {getPlainText} from '../text/plainText';
import type {DocumentContent} from './content';
import {documentLayout} from './documentLayout';
import {serializeProps, type DocumentMessage} from './messages';

interface DocumentViewProps {
  /** Markup of the accessible name. */
  label: string;
  content: DocumentContent;
  onReady?: () => void;
}

/** Shows `content` in one web view. New content is a message to the document, never a reload. */
const DocumentView = ({label, content, onReady}: DocumentViewProps) => {
  const {WebView} = useServices().webView;
  const {grade, furiganaMode} = useReadingLevel();
  const {fontScale} = useWindowDimensions();
  const appearance = {
    colorScheme: useTheme().scheme,
    grade,
    furiganaMode,
    fontScale,
  };
  const {json, callbacks} = serializeProps({appearance, content});
  const webViewRef = useRef<WebViewHandle>(null);
  // The system may end the web view's process; the restarted document needs the content again.
  const [loadCount, setLoadCount] = useState(0);
  const [error, setError] = useState<Error>();

  useEffect(() => {
    if (loadCount > 0) {
      webViewRef.current?.postMessage(json);
    }
  }, [json, loadCount]);

  const handleMessage = (messageJson: string) => {
    const message: DocumentMessage = JSON.parse(messageJson);
    if (message.type === 'ready') {
      setLoadCount(count => count + 1);
      onReady?.();
    } else {
      callbacks.get(message.path)?.(message.argument);
    }
  };

  if (error) {
    return (
      <View style={[layout.column, layout.fill]}>
        <ErrorView error={error} onRetry={() => setError(undefined)} />
      </View>
    );
  }
  return (
    <View style={documentLayout.document}>
      <WebView
        ref={webViewRef}
        label={getPlainText(label)}
        onMessage={handleMessage}
        onError={setError}
      />
      {loadCount === 0 && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingView />
        </View>
      )}
    </View>
  );
};

export default DocumentView;
