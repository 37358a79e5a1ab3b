import {findKanjiWithoutRuby, formatRuby} from '@pintoku/common';
import {omit} from 'es-toolkit';
import {loadOpenJTalk, type OpenJTalk} from '../openJTalk';
import type {TextAnalyzer} from '../types';
import {analyzeReadings} from './analyzeReadings';
import {KANJI_PATTERN} from './kana';
import {moveWordsOutOfMath} from './moveWordsOutOfMath';
import {tokenizeText} from './tokenizeText';

export function annotateRuby(
  openJTalk: OpenJTalk,
  markup: string,
  topicText?: string,
): string {
  if (findKanjiWithoutRuby(markup).length === 0) {
    return markup;
  }
  return analyzeReadings(openJTalk, moveWordsOutOfMath(markup), topicText)
    .map(({text, kana, isAuthored}) =>
      kana && (isAuthored || KANJI_PATTERN.test(text))
        ? formatRuby(text, kana)
        : text,
    )
    .join('');
}

export function buildTextAnalyzer(openJTalk: OpenJTalk): TextAnalyzer {
  return {
    annotateRuby: markup => annotateRuby(openJTalk, markup),
    analyzeMorphemes: text =>
      tokenizeText(openJTalk, text).map(token =>
        omit(token, ['offset', 'pronunciation']),
      ),
  };
}

/** Loads the dictionary, which takes about 120 MB: create one analyzer for each process. */
export async function createTextAnalyzer(): Promise<TextAnalyzer> {
  return buildTextAnalyzer(await loadOpenJTalk());
}
