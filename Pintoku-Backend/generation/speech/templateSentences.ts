import {groupBy} from 'es-toolkit';
import type {Sentence} from './sentences';

/** Sentences with the same key sound the same. */
export function getSentenceKey({spokenMarkup, speed}: Sentence): string {
  return `${speed} ${spokenMarkup}`;
}

/**
 * Picks the fixed sentences, the most frequent first, from the narration of the
 * units' examples. One with a number is fixed only if several examples share it.
 */
export function selectTemplateSentences(sentences: Sentence[]): Sentence[] {
  return Object.values(groupBy(sentences, getSentenceKey))
    .filter(group => group.length > 1 || !/\d/.test(group[0].spokenMarkup))
    .sort((left, right) => right.length - left.length)
    .map(([sentence]) => sentence);
}
