import {
  convertToHiragana,
  normalizeNotation,
  parseMarkup,
} from '@pintoku/common';
import type {OpenJTalk} from '../openJTalk';
import {assignQuantityReadings} from './assignQuantityReadings';
import {assignTokenReadings} from './assignTokenReadings';
import {CONTEXT_RULES} from './contextRules';
import {COUNTERS} from './counters';
import {KANA_PATTERN, KANJI} from './kana';
import lexicon from './lexicon.json';
import {ReadingMap, type Reading} from './ReadingMap';
import {tokenizeText, type Token} from './tokenizeText';

/** A piece of markup. `kana` is null for math, symbols and unknown kanji. */
export interface Word {
  text: string;
  kana: string | null;
  /** The markup gave the reading. */
  isAuthored: boolean;
}

const TERMS = new Map(Object.entries(lexicon.terms));
const MAX_TERM_LENGTH = Math.max(...[...TERMS.keys()].map(term => term.length));
/** Such a term is recognized even where the analyzer divides the text differently. */
const DISTINCTIVE_TERM_PATTERN = new RegExp(`^${KANJI}{3}|々|[ぁ-ん].`);
const EVERY_KANJI_PATTERN = new RegExp(KANJI, 'g');
const KANJI_WORD_PATTERN = new RegExp(`${KANJI}+[ぁ-ん]*`, 'g');
const MAX_ENDING_LENGTH = 40;
const MATH_ENDINGS: [RegExp, string][] = [
  [/\\text\{[a-zL]+\}(?:\^\d)?$/, '1m'],
  // A fraction is spoken denominator first.
  [/\\frac\{(\d+)\}\{[^{}]+\}$/, '$1'],
  [/(?<![\^\d.])[\d.]+%?$/, '$&'],
  [/[A-Zℓ]'?$/, 'A'],
  [/$/, 'x'],
];

function assignTermReadings(
  readings: ReadingMap,
  text: string,
  tokenByOffset: Map<number, Token>,
): void {
  for (let offset = 0; offset < text.length; offset++) {
    const maxLength = Math.min(MAX_TERM_LENGTH, text.length - offset);
    for (let length = maxLength; length > 1; length--) {
      const endOffset = offset + length;
      const term = text.slice(offset, endOffset);
      const kana = TERMS.get(term);
      if (!kana || readings.isAssigned(offset, length)) {
        continue;
      }
      const isWholeWord =
        tokenByOffset.has(offset) &&
        (tokenByOffset.has(endOffset) || endOffset === text.length);
      if (isWholeWord || DISTINCTIVE_TERM_PATTERN.test(term)) {
        readings.assignReading({offset, text: term, kana});
      }
    }
  }
}

function assignContextReadings(
  readings: ReadingMap,
  text: string,
  tokens: Token[],
  topicText: string,
): void {
  // The 出 of 抽出する is not the verb 出す.
  const verbalNounEnds = new Set(
    tokens
      .filter(
        ({surface, subcategories}) =>
          surface.length > 1 && subcategories[0] === 'サ変接続',
      )
      .map(({offset, surface}) => offset + surface.length - 1),
  );
  for (const {pattern, kana, topic} of CONTEXT_RULES) {
    const isOffTopic = topic && !topic.test(text) && !topic.test(topicText);
    // matchAll copies the pattern, and V8 compiles the copy again after each full collection.
    if (isOffTopic || text.search(pattern) < 0) {
      continue;
    }
    for (const {0: word, index: offset} of text.matchAll(pattern)) {
      if (!verbalNounEnds.has(offset)) {
        readings.assignReading({offset, text: word, kana});
      }
    }
  }
}

/** Analyzes on their own the kanji that are left where a rule took only part of a token. */
function assignRemainingReadings(
  openJTalk: OpenJTalk,
  readings: ReadingMap,
  text: string,
): void {
  const remainingText = text.replace(
    EVERY_KANJI_PATTERN,
    (kanji, offset: number) => (readings.getReading(offset) ? ' ' : kanji),
  );
  for (const match of remainingText.matchAll(KANJI_WORD_PATTERN)) {
    const parts = match[0] === text ? text.split('') : [match[0]];
    if (text.length > 1) {
      parts.forEach((part, index) => {
        for (const reading of readText(openJTalk, part)) {
          readings.assignReading({
            ...reading,
            offset: match.index + index + reading.offset,
          });
        }
      });
    }
  }
}

function readText(
  openJTalk: OpenJTalk,
  text: string,
  authoredReadings: Reading[] = [],
  topicText = '',
): Reading[] {
  const tokens = tokenizeText(openJTalk, text);
  const tokenByOffset = new Map(tokens.map(token => [token.offset, token]));
  const readings = new ReadingMap();
  authoredReadings.forEach(reading => readings.assignWholeReading(reading));
  assignTermReadings(readings, text, tokenByOffset);
  assignContextReadings(readings, text, tokens, topicText);
  assignQuantityReadings(readings, text, tokenByOffset);
  assignTokenReadings(readings, tokens);
  assignRemainingReadings(openJTalk, readings, text);
  return readings.listReadings();
}

/** What the words around a math span are read against: `$2\times 3$本` ends like 3本. */
function getMathPlaceholder(latex: string): string {
  const ending = normalizeNotation(latex).slice(-MAX_ENDING_LENGTH);
  const [pattern, placeholder] = MATH_ENDINGS.find(([candidate]) =>
    candidate.test(ending),
  )!;
  return pattern.exec(ending)![0].replace(pattern, placeholder);
}

/** Ruby cannot cover a math span, so the 人 after one is にん even where 1人 is ひとり. */
function readUnassignedCharacter(character: string): string | null {
  return KANA_PATTERN.test(character)
    ? convertToHiragana(character)
    : (COUNTERS[character]?.reading ?? null);
}

/**
 * Splits `markup` into words with their readings, for both furigana and speech.
 * Authored ruby wins, then the lexicon's terms, the context rules, the counter
 * rules and Open JTalk's dictionary. `topicText`, the problem, settles words
 * such as 表, which is おもて where coins are tossed.
 */
export function analyzeReadings(
  openJTalk: OpenJTalk,
  markup: string,
  topicText?: string,
): Word[] {
  let text = '';
  const spans = parseMarkup(markup).map(token => {
    const offset = text.length;
    if (token.type === 'math') {
      text += getMathPlaceholder(token.latex);
    } else {
      text += token.type === 'ruby' ? token.base : token.text;
    }
    return {token, offset, endOffset: text.length};
  });
  const authoredReadings = spans.flatMap(({token, offset}) =>
    token.type === 'ruby'
      ? {offset, text: token.base, kana: token.reading}
      : [],
  );
  const readingByOffset = new Map(
    readText(openJTalk, text, authoredReadings, topicText).map(reading => [
      reading.offset,
      reading,
    ]),
  );

  return spans.flatMap(({token, offset, endOffset}): Word[] => {
    if (token.type === 'math') {
      return [{text: `$${token.latex}$`, kana: null, isAuthored: false}];
    }
    if (token.type === 'ruby') {
      return [{text: token.base, kana: token.reading, isAuthored: true}];
    }
    const words: Word[] = [];
    for (let index = offset; index < endOffset;) {
      const reading = readingByOffset.get(index);
      const word = reading?.text.slice(0, endOffset - index) ?? text[index];
      const kana = reading?.kana ?? readUnassignedCharacter(word);
      words.push({text: word, kana, isAuthored: false});
      index += word.length;
    }
    return words;
  });
}
