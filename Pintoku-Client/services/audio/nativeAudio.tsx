import {useEffect, useEffectEvent, useMemo} from 'react';
import {AppState, StyleSheet, type AppStateStatus} from 'react-native';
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
  // On iOS a call or Siri pauses the player, and react-native-video reports no interruption.
  const handleAppState = useEffectEvent(
    (state: AppStateStatus) => state === 'active' || onInterrupt(),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      handleAppState(state),
    );
    return () => subscription.remove();
  }, []);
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
