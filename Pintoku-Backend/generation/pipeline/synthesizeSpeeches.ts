import {replaceRubyWithReading} from '@pintoku/common';
import {orderBy} from 'es-toolkit';
import {assembleSpeech, type Sentence} from '../speech/sentences';
import type {Speech} from '../types';
import type {TaskRunner} from './tasks';

/** A digit, a letter or a comma lasts about three morae. */
function estimateMoraCount({spokenMarkup}: Sentence): number {
  return replaceRubyWithReading(spokenMarkup).replace(/[\w、]/g, '$&$&$&')
    .length;
}

/** Spreads all sentences over the workers and returns one speech for each list of sentences. */
export async function synthesizeSpeeches(
  sentenceLists: Sentence[][],
  runTask: TaskRunner,
  onError: (error: unknown) => void,
): Promise<Speech[]> {
  const clipByMarkup = new Map<string, Promise<Uint8Array | null>>();
  // Longest first, so that the workers finish together.
  const sentences = orderBy(
    sentenceLists.flat(),
    [estimateMoraCount],
    ['desc'],
  );
  for (const sentence of sentences) {
    if (!clipByMarkup.has(sentence.spokenMarkup)) {
      const clip = runTask('synthesizeSentence', sentence).catch(error => {
        onError(error);
        return null;
      });
      clipByMarkup.set(sentence.spokenMarkup, clip);
    }
  }
  return Promise.all(
    sentenceLists.map(async list => {
      const clips = list.map(({spokenMarkup}) =>
        clipByMarkup.get(spokenMarkup)!,
      );
      return assembleSpeech(list, await Promise.all(clips));
    }),
  );
}
