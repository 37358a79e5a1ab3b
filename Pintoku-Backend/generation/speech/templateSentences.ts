import {groupBy} from 'es-toolkit';
import type {Sentence} from './sentences';

/**
 * Picks the fixed sentences, the most frequent first, from the narration of the
 * units' examples. One with a number is fixed only if several examples share it.
 */
export function selectTemplateSentences(sentences: Sentence[]): Sentence[] {
  const groups = groupBy(
    sentences,
    ({spokenMarkup, speed}) => `${speed} ${spokenMarkup}`,
  );
  return Object.values(groups)
    .filter(group => group.length > 1 || !/\d/.test(group[0].spokenMarkup))
    .sort((left, right) => right.length - left.length)
    .map(([sentence]) => sentence);
}
