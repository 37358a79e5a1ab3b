import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';
import type {AudioService, SoundProps} from './AudioService';

const PROGRESS_INTERVAL_MS = 100;

const Sound = ({
  uri,
  startSec = 0,
  rate,
  isPaused = false,
  onProgress,
  onEnd,
  onInterrupt,
  onError,
}: SoundProps) => {
  const source = useMemo(
    () => ({uri, startPosition: Math.round(startSec * 1000)}),
    [uri, startSec],
  );
  return (
    <Video
      source={source}
      rate={rate}
      paused={isPaused}
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({currentTime}) => onProgress?.(currentTime)}
      onEnd={onEnd}
      onError={onError}
      onAudioBecomingNoisy={onInterrupt}
      onAudioFocusChanged={({hasAudioFocus}) => hasAudioFocus || onInterrupt()}
      style={styles.hidden}
    />
  );
};

export const nativeAudio: AudioService = {Sound};

const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 0, height: 0},
});
