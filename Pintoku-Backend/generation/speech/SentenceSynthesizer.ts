import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {writeFileAtomically} from '../../utils/writeFileAtomically';
import type {OpenJTalk} from '../openJTalk';
import type {ClipEncoder} from './audio';
import {spellForSynthesizer} from './pronunciation';
import type {Sentence} from './sentences';
import type {Voice} from './voices';

/** Raise it when audio.ts changes how a clip sounds. */
const CLIP_FORMAT_VERSION = 1;
export const CLIP_FILE_PATTERN = /^[\da-f]{64}\.mp3/;

/** Only storeSentence writes to the cache, so nothing of a child's problem enters it. */
export class SentenceSynthesizer {
  constructor(
    private readonly openJTalk: OpenJTalk,
    private readonly voice: Voice,
    private readonly encodeClip: ClipEncoder,
    private readonly cacheDirectory?: string,
  ) {}

  /** Returns MP3 frames that end with the sentence's pause. */
  async synthesizeSentence(sentence: Sentence): Promise<Uint8Array> {
    const texts = spellForSynthesizer(this.openJTalk, sentence.spokenMarkup);
    const file = this.cacheDirectory && this.getCacheFile(texts, sentence);
    return file && existsSync(file)
      ? readFile(file)
      : this.synthesizeTexts(texts, sentence);
  }

  /** Returns the name of the sentence's file in the cache. */
  async storeSentence(sentence: Sentence): Promise<string> {
    const texts = spellForSynthesizer(this.openJTalk, sentence.spokenMarkup);
    const file = this.getCacheFile(texts, sentence);
    if (!existsSync(file)) {
      await writeFileAtomically(
        file,
        await this.synthesizeTexts(texts, sentence),
      );
    }
    return path.basename(file);
  }

  private getCacheFile(
    texts: string[],
    {speed, pauseSeconds}: Sentence,
  ): string {
    const key = [
      CLIP_FORMAT_VERSION,
      this.voice.id,
      texts,
      speed,
      pauseSeconds,
    ];
    const hash = createHash('sha256').update(JSON.stringify(key)).digest('hex');
    return path.join(this.cacheDirectory!, `${hash}.mp3`);
  }

  private async synthesizeTexts(
    texts: string[],
    {speed, pauseSeconds}: Sentence,
  ): Promise<Uint8Array> {
    const clips: Uint8Array[] = [];
    for (const text of texts) {
      const waveform = await this.voice.synthesizeWaveform(text, speed);
      clips.push(this.encodeClip(waveform, pauseSeconds));
    }
    return Buffer.concat(clips);
  }
}
