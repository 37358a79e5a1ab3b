import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../screens/Contexts/ServicesContext';
import type {LocalSlide} from '../storage/ExplanationStore';
import {useKeyedState} from './useKeyedState';
import {usePlayerPreferences} from './usePlayerPreferences';

interface Playback {
  status: 'playing' | 'paused' | 'ended' | 'failed';
  /** Each start mounts a new Sound, so a replay never depends on seeking an ended one. */
  startCount: number;
  startSec: number;
  /** The index of the sentence being spoken, plus the share of it already spoken. */
  position: number;
}

/** Coarse, so that the screen renders a few times for each sentence. */
const STEPS_PER_SENTENCE = 8;

function getNarrationPosition(
  segments: LocalSlide['narrationSegments'],
  positionSec: number,
): number {
  const index =
    segments.filter(segment => segment.startSec <= positionSec).length - 1;
  if (index < 0) {
    return 0;
  }
  const {startSec, endSec} = segments[index];
  const step = Math.floor(
    ((positionSec - startSec) / (endSec - startSec)) * STEPS_PER_SENTENCE,
  );
  return index + Math.min(step, STEPS_PER_SENTENCE - 1) / STEPS_PER_SENTENCE;
}

const pausePlayback = (playback: Playback): Playback =>
  playback.status === 'playing' ? {...playback, status: 'paused'} : playback;

/** Plays a slide's audio once the slide `isVisible`. Render `sound` anywhere in the screen. */
export function useNarration(
  {id, audioUri, narrationSegments}: LocalSlide,
  isVisible: boolean,
) {
  const {Sound} = useServices().audio;
  const {rate, isQuiet, isLoaded} = usePlayerPreferences();
  const [playback, setPlayback] = useKeyedState<Playback>(
    `${id} ${isQuiet}`,
    () => ({status: 'playing', startCount: 0, startSec: 0, position: 0}),
  );
  const {status, startCount, startSec, position} = playback;
  const hasAudio = audioUri !== null && status !== 'failed';
  const isAudible = hasAudio && !isQuiet;

  const setStatus = (newStatus: Playback['status']) =>
    setPlayback(current => ({...current, status: newStatus}));
  const pause = useCallback(() => setPlayback(pausePlayback), [setPlayback]);
  useFocusEffect(useCallback(() => pause, [pause]));

  const playSentence = (index: number) =>
    setPlayback({
      status: 'playing',
      startCount: startCount + 1,
      startSec: index === 0 ? 0 : (narrationSegments[index]?.startSec ?? 0),
      position: index,
    });
  const handleProgress = (positionSec: number) => {
    const newPosition = getNarrationPosition(narrationSegments, positionSec);
    // A seek may land just before its sentence.
    setPlayback(current =>
      newPosition > current.position
        ? {...current, position: newPosition}
        : current,
    );
  };

  return {
    hasAudio,
    isAudible,
    isPlaying: isAudible && status === 'playing',
    isFinished: !isAudible || status === 'ended',
    position: isAudible && status !== 'ended' ? position : null,
    playSentence,
    pause,
    resume: () => (status === 'ended' ? playSentence(0) : setStatus('playing')),
    sound: isAudible && isLoaded && isVisible && status !== 'ended' && (
      <Sound
        key={`${id} ${startCount}`}
        uri={audioUri}
        startSec={startSec}
        rate={rate}
        isPaused={status === 'paused'}
        onProgress={handleProgress}
        onEnd={() => setStatus('ended')}
        onInterrupt={pause}
        onError={() => setStatus('failed')}
      />
    ),
  };
}

export type Narration = ReturnType<typeof useNarration>;
