import type {OpenJTalk} from '../openJTalk';
import type {WorkerSettings} from '../settings';
import {createClipEncoder} from '../speech/audio';
import {spellForSynthesizer} from '../speech/pronunciation';
import {SentenceSynthesizer} from '../speech/SentenceSynthesizer';
import type {Sentence} from '../speech/sentences';
import {createOpenJTalkVoice, createVoicevoxVoice} from '../speech/voices';

/** Compiled code replaces the vocoder only between calls, so it takes two. */
const WARM_UP_SENTENCES = ['準備。', '3本ずつ分けると、答えは何人かな。'];

/** The tasks that need neither the reader's models nor the Engine. */
export async function createSpeechTasks(
  openJTalk: OpenJTalk,
  settings: WorkerSettings,
) {
  const encodeClip = await createClipEncoder();
  const synthesizer = new SentenceSynthesizer(
    openJTalk,
    settings.VOICEVOX_URL
      ? createVoicevoxVoice(settings.VOICEVOX_URL, settings.VOICEVOX_STYLE_ID)
      : await createOpenJTalkVoice(openJTalk, settings.VOICE_FILE),
    encodeClip,
    settings.cacheDirectory,
  );
  return {
    warmUp() {
      for (const sentence of WARM_UP_SENTENCES) {
        const [text] = spellForSynthesizer(openJTalk, sentence);
        encodeClip(openJTalk.synthesizeWaveform(text, 1), 0);
      }
    },
    synthesizeSentence: (sentence: Sentence) =>
      synthesizer.synthesizeSentence(sentence),
    storeSentence: (sentence: Sentence) => synthesizer.storeSentence(sentence),
  };
}
