import {act, render, screen} from '@testing-library/react-native';
import {runInNewContext} from 'node:vm';
import {createRef} from 'react';
import {AppState} from 'react-native';
import {nativeAudio} from '../services/audio/nativeAudio';
import {nativeWebView} from '../services/webView/nativeWebView';

jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('expo-asset', () => ({
  useAssets: () => [[{localUri: 'file:///cache/slide.html'}]],
}));
jest.mock('../components/slide/slideDocument.generated.html', () => 1);

const getNativeProps = type => screen.UNSAFE_getByType(type).props;

describe('nativeAudio', () => {
  it('plays from startSec with the silent switch on', () => {
    render(
      <nativeAudio.Sound uri="file:///a.mp3" startSec={1.2345} rate={0.75} />,
    );
    expect(getNativeProps('Video')).toMatchObject({
      source: {uri: 'file:///a.mp3', startPosition: 1235},
      rate: 0.75,
      paused: false,
      ignoreSilentSwitch: 'ignore',
    });
  });

  it('reports lost audio focus, unplugged headphones and an inactive app as interruptions', () => {
    const onInterrupt = jest.fn();
    render(
      <nativeAudio.Sound
        uri="file:///a.mp3"
        rate={1}
        onInterrupt={onInterrupt}
      />,
    );
    const video = getNativeProps('Video');
    video.onAudioFocusChanged({hasAudioFocus: true});
    const emitAppState = AppState.addEventListener.mock.lastCall[1];
    emitAppState('active');
    expect(onInterrupt).not.toHaveBeenCalled();
    video.onAudioFocusChanged({hasAudioFocus: false});
    video.onAudioBecomingNoisy();
    emitAppState('inactive');
    expect(onInterrupt).toHaveBeenCalledTimes(3);
  });
});

describe('nativeWebView', () => {
  function renderWebView() {
    const ref = createRef();
    const receiveMessage = jest.fn();
    const createNodeMock = () => ({
      injectJavaScript: script => runInNewContext(script, {receiveMessage}),
    });
    render(<nativeWebView.WebView ref={ref} label="スライド" />, {
      createNodeMock,
    });
    return {ref, receiveMessage};
  }

  it('opens the bundled file and delivers any text unchanged', () => {
    const {ref, receiveMessage} = renderWebView();
    const message = JSON.stringify({text: '");\\frac{1}{2}\n\u2028`</script>'});
    ref.current.postMessage(message);
    expect(getNativeProps('WebView').source).toEqual({
      uri: 'file:///cache/slide.html',
    });
    expect(receiveMessage.mock.calls).toEqual([[message]]);
  });

  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'mounts a new web view after %s',
    eventName => {
      renderWebView();
      const firstWebView = screen.UNSAFE_getByType('WebView');
      act(() => firstWebView.props[eventName]());
      expect(screen.UNSAFE_getByType('WebView') === firstWebView).toBe(false);
    },
  );
});
