import {useFocusEffect} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import type {Action} from '../components/slide/content';
import {useServices} from '../screens/Contexts/ServicesContext';
import {useSession} from '../screens/Contexts/SessionContext';
import {usePlayerPreferences} from './usePlayerPreferences';
import {useText} from './useText';

/** Reads one of an explanation's stored texts aloud at a time. Render `sound` anywhere in the screen. */
export function useReadAloud(explanationId: string) {
  const t = useText('player');
  const {Sound} = useServices().audio;
  const {media} = useSession();
  const {rate} = usePlayerPreferences();
  const [failedPath, setFailedPath] = useState<string>();
  const {
    data: uri,
    variables: activePath,
    isPending,
    mutate,
    reset,
  } = useMutation({
    mutationFn: (path: string) =>
      media.loadUri({explanationId, path, type: 'audio'}),
    onSettled: (loadedUri, _error, path) =>
      setFailedPath(loadedUri ? undefined : path),
  });
  useFocusEffect(useCallback(() => reset, [reset]));

  const handleError = () => {
    setFailedPath(activePath);
    reset();
  };

  return {
    stopReading: reset,
    /** Returns the button that plays, or stops, the audio at the API path `path`. */
    createReadAloudAction(path: string): Action {
      if (path === activePath && (isPending || uri)) {
        return {icon: 'stop', label: t('readAloud.stop'), onPress: reset};
      }
      const hasFailed = path === failedPath;
      return {
        icon: hasFailed ? 'quiet' : 'speaker',
        label: t(hasFailed ? 'readAloud.failed' : 'readAloud.start'),
        onPress: () => mutate(path),
      };
    },
    sound: uri ? (
      <Sound
        key={uri}
        uri={uri}
        rate={rate}
        onEnd={reset}
        onInterrupt={reset}
        onError={handleError}
      />
    ) : null,
  };
}
