import {createHash} from 'node:crypto';
import {WaveFile} from 'wavefile';
import {readVoice, type OpenJTalk, type Waveform} from '../openJTalk';
import {postJson} from '../postJson';

const VOICEVOX_TIMEOUT_MS = 25_000;

export interface Voice {
  /** Differs between voices, so that cached clips are never mixed. */
  id: string;
  /** `speed` is a factor; 1 is the voice's own pace. */
  synthesizeWaveform(text: string, speed: number): Waveform | Promise<Waveform>;
}

export async function createOpenJTalkVoice(
  {synthesizeWaveform}: OpenJTalk,
  voiceFile?: string,
): Promise<Voice> {
  const voiceData = await readVoice(voiceFile);
  const id = createHash('sha256').update(voiceData).digest('hex');
  return {id, synthesizeWaveform};
}

/** `styleId` is one of those that the engine lists at GET /speakers. */
export function createVoicevoxVoice(baseUrl: string, styleId: number): Voice {
  const postRequest = (route: string, query: object, body?: object) =>
    postJson(
      `${baseUrl}/${route}?${new URLSearchParams({...query, speaker: `${styleId}`})}`,
      body,
      {timeoutMs: VOICEVOX_TIMEOUT_MS},
    );
  return {
    id: `voicevox:${styleId}`,
    async synthesizeWaveform(text, speed) {
      const audioQuery: {outputSamplingRate: number} = JSON.parse(
        (await postRequest('audio_query', {text})).toString(),
      );
      const wave = new WaveFile(
        await postRequest(
          'synthesis',
          {},
          {...audioQuery, speedScale: speed, outputStereo: false},
        ),
      );
      return {
        samples: Float32Array.from(wave.getSamples(true)),
        sampleRate: audioQuery.outputSamplingRate,
      };
    },
  };
}
