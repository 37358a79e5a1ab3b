import {useEffect, useEffectEvent, useRef} from 'react';
import type {AudioService, SoundProps} from '../../services/audio/AudioService';

const Sound = ({
  uri,
  startSec = 0,
  rate,
  isPaused,
  onProgress,
  onEnd,
  onInterrupt,
  onError,
}: SoundProps) => {
  const ref = useRef<HTMLAudioElement>(null);
  const handleRefusal = useEffectEvent(
    (error: Error) => error.name === 'NotAllowedError' && onInterrupt(),
  );

  useEffect(() => {
    ref.current!.currentTime = startSec;
  }, [startSec]);
  useEffect(() => {
    ref.current!.playbackRate = rate;
  }, [rate]);
  useEffect(() => {
    const audio = ref.current!;
    if (!isPaused) {
      audio.play().catch(error => handleRefusal(error));
      return () => audio.pause();
    }
  }, [isPaused]);

  return (
    <audio
      ref={ref}
      src={uri}
      onTimeUpdate={({currentTarget}) =>
        onProgress?.(currentTarget.currentTime)
      }
      onEnded={onEnd}
      onError={onError}
    />
  );
};

export const browserAudio: AudioService = {Sound};
