import {memoize} from 'es-toolkit';
import {createMp3Encoder} from 'wasm-media-encoders';
import type {Waveform} from '../openJTalk';

/*
 * At a constant bit rate, clips join by concatenating their bytes, a byte count
 * is a duration, and a player seeks to a sentence exactly.
 */
const BITRATE_KBPS = 96;
const OUTPUT_SAMPLE_RATE = 48_000;
/** The silence that the encoder adds around its input. */
const ENCODER_PADDING_SECONDS = 0.04;

/** Amplitudes, as shares of full scale. */
const TARGET_RMS = 0.13;
const LIMITER_THRESHOLD = 0.7;
const LIMITER_CEILING = 0.89;
/** Shares of a waveform's peak: below the first is silence, below the second is not voice. */
const SILENCE_LEVEL = 0.003;
const VOICE_LEVEL = 0.01;
const EDGE_MARGIN_SECONDS = 0.03;

export type ClipEncoder = (
  waveform: Waveform,
  pauseSeconds: number,
) => Uint8Array;

export function getDurationSeconds(byteCount: number): number {
  return (byteCount * 8) / (BITRATE_KBPS * 1000);
}

function limitPeak(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_THRESHOLD;
  const headroom = LIMITER_CEILING - LIMITER_THRESHOLD;
  return excess <= 0
    ? sample
    : Math.sign(sample) *
        (LIMITER_THRESHOLD + headroom * Math.tanh(excess / headroom));
}

function measurePeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak;
}

/** Returns the root mean square of the samples whose amplitude exceeds `minAmplitude`. */
function measureRms(samples: Float32Array, minAmplitude: number): number {
  let squareSum = 0;
  let sampleCount = 0;
  for (let index = 0; index < samples.length; index++) {
    if (Math.abs(samples[index]) > minAmplitude) {
      squareSum += samples[index] * samples[index];
      sampleCount++;
    }
  }
  return Math.sqrt(squareSum / sampleCount);
}

/** Trims the silence at both ends and sets the loudness. */
export function masterWaveform({samples, sampleRate}: Waveform): Float32Array {
  const peak = measurePeak(samples);
  if (!(peak > 0)) {
    throw new Error(`waveform of ${samples.length} samples has peak ${peak}`);
  }
  const gain = TARGET_RMS / measureRms(samples, peak * VOICE_LEVEL);
  const isAudible = (sample: number) => Math.abs(sample) > peak * SILENCE_LEVEL;
  const margin = Math.round(EDGE_MARGIN_SECONDS * sampleRate);
  const speech = samples.slice(
    Math.max(0, samples.findIndex(isAudible) - margin),
    samples.findLastIndex(isAudible) + margin,
  );
  for (let index = 0; index < speech.length; index++) {
    speech[index] = limitPeak(speech[index] * gain);
  }
  return speech;
}

export async function createClipEncoder(): Promise<ClipEncoder> {
  const encoder = await createMp3Encoder();
  const encodeSamples = (samples: Float32Array, sampleRate: number) => {
    encoder.configure({
      channels: 1,
      sampleRate,
      bitrate: BITRATE_KBPS,
      outputSampleRate: OUTPUT_SAMPLE_RATE,
    });
    // The encoder reuses its output buffer.
    const body = encoder.encode([samples]).slice();
    return Buffer.concat([body, encoder.finalize()]);
  };
  const encodePause = memoize((pauseSeconds: number) => {
    const seconds = Math.max(0, pauseSeconds - ENCODER_PADDING_SECONDS);
    return encodeSamples(
      new Float32Array(Math.round(seconds * OUTPUT_SAMPLE_RATE)),
      OUTPUT_SAMPLE_RATE,
    );
  });
  return (waveform, pauseSeconds) =>
    Buffer.concat([
      encodeSamples(masterWaveform(waveform), waveform.sampleRate),
      encodePause(pauseSeconds),
    ]);
}
