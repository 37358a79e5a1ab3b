import {createMp3Encoder} from 'wasm-media-encoders';
import type {Waveform} from '../openJTalk';

/*
 * At a constant bit rate, clips join by concatenating their bytes, a byte count
 * is a duration, and a player seeks to a sentence exactly.
 */
const BITRATE_KBPS = 96;
const OUTPUT_SAMPLE_RATE = 48_000;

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

/** Trims the silence at both ends, sets the loudness and appends the pause. */
export function masterWaveform(
  {samples, sampleRate}: Waveform,
  pauseSeconds: number,
): Float32Array {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  if (!(peak > 0)) {
    throw new Error(`waveform of ${samples.length} samples has peak ${peak}`);
  }
  let squareSum = 0;
  let voicedCount = 0;
  for (let index = 0; index < samples.length; index++) {
    if (Math.abs(samples[index]) > peak * VOICE_LEVEL) {
      squareSum += samples[index] ** 2;
      voicedCount++;
    }
  }
  const gain = TARGET_RMS / Math.sqrt(squareSum / voicedCount);

  const isAudible = (sample: number) => Math.abs(sample) > peak * SILENCE_LEVEL;
  const margin = Math.round(EDGE_MARGIN_SECONDS * sampleRate);
  const speech = samples.subarray(
    Math.max(0, samples.findIndex(isAudible) - margin),
    samples.findLastIndex(isAudible) + margin,
  );
  const output = new Float32Array(
    speech.length + Math.round(pauseSeconds * sampleRate),
  );
  for (let index = 0; index < speech.length; index++) {
    output[index] = limitPeak(speech[index] * gain);
  }
  return output;
}

export async function createClipEncoder(): Promise<ClipEncoder> {
  const encoder = await createMp3Encoder();
  return (waveform, pauseSeconds) => {
    encoder.configure({
      channels: 1,
      sampleRate: waveform.sampleRate,
      bitrate: BITRATE_KBPS,
      outputSampleRate: OUTPUT_SAMPLE_RATE,
    });
    // The encoder reuses its output buffer.
    const body = encoder
      .encode([masterWaveform(waveform, pauseSeconds)])
      .slice();
    return Buffer.concat([body, encoder.finalize()]);
  };
}
