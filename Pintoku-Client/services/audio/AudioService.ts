import type {ComponentType} from 'react';

export interface SoundProps {
  /** A local MP3 file. */
  uri: string;
  startSec?: number;
  rate: number;
  isPaused?: boolean;
  onProgress?(positionSec: number): void;
  onEnd(): void;
  /** The system stopped or refused playback: leaving the app, a call, unplugged headphones, a browser's autoplay rule. */
  onInterrupt(): void;
  onError(): void;
}

export interface AudioService {
  /** Plays one file once, for as long as it is mounted. A new `key` starts it again. */
  Sound: ComponentType<SoundProps>;
}
