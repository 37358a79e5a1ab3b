import {UNKNOWN} from './contextRules';
import {COUNTERS, KANA_COUNTERS, type Counter} from './counters';
import {KANJI_PATTERN} from './kana';
import {joinCounter, KANJI_NUMERAL, NUMBER, readNumber} from './numerals';
import type {ReadingMap} from './ReadingMap';
import type {Token} from './tokenizeText';

const AMOUNT_PATTERN = new RegExp(
  `(?<digits>${NUMBER})(?<multipliers>[十百千万億兆]*)|(?<numerals>${KANJI_NUMERAL}+)|${UNKNOWN}`,
  'g',
);
const COUNTER_SPELLINGS = [
  ...Object.keys(COUNTERS)
    .sort((left, right) => right.length - left.length)
    .map(spelling => [
      spelling === 'つ' ? 'つ(?![けづぎ]|か[いうえっ]|く[るろっれ])' : spelling,
      spelling,
    ]),
  ...KANA_COUNTERS,
];
const COUNTER_PATTERN = new RegExp(
  COUNTER_SPELLINGS.map(([source]) => `(${source})`).join('|'),
  'y',
);

function findCounter(
  text: string,
  offset: number,
  token: Token | undefined,
): {spelling: string; counter: Counter} | null {
  COUNTER_PATTERN.lastIndex = offset;
  const match = COUNTER_PATTERN.exec(text);
  // In 3km歩く and 2回る, the counter's kanji begins a verb.
  const isVerb =
    token?.partOfSpeech === '動詞' &&
    KANJI_PATTERN.test(token.surface) &&
    token.surface.length > (match?.[0].length ?? 0);
  if (!match || isVerb) {
    return null;
  }
  const [, key] = COUNTER_SPELLINGS[match.indexOf(match[0], 1) - 1];
  return {spelling: match[0], counter: COUNTERS[key]};
}

/** Reads each number together with its counter: 3本 is さんぼん, 2人 is ふたり. */
export function assignQuantityReadings(
  readings: ReadingMap,
  text: string,
  tokenByOffset: Map<number, Token>,
): void {
  const isBoundary = (offset: number) =>
    offset === text.length || tokenByOffset.has(offset);

  for (const match of text.matchAll(AMOUNT_PATTERN)) {
    const {0: amount, index: offset} = match;
    const {digits, multipliers, numerals} = match.groups!;
    const counterOffset = offset + amount.length;
    const {spelling = '', counter} =
      findCounter(text, counterOffset, tokenByOffset.get(counterOffset)) ?? {};
    // 一方 and 統一 are words, not numbers.
    const isWordStart = isBoundary(offset) || '正第'.includes(text[offset - 1]);
    const isInsideWord =
      !isWordStart || !isBoundary(counterOffset + spelling.length);
    if (numerals && !numerals.startsWith('何') && isInsideWord) {
      continue;
    }

    let kana = digits || numerals ? readNumber(amount) : '';
    const assignedKana = readings.getReading(counterOffset)?.kana;
    const irregularKana = counter?.irregularReadings?.[kana];
    if (irregularKana && !readings.isAssigned(offset, amount.length + 1)) {
      readings.assignReading({
        offset,
        text: amount + spelling,
        kana: irregularKana,
      });
      continue;
    }
    if (counter) {
      const [numberKana, counterKana] = joinCounter(kana, counter);
      // Authored ruby or a kana spelling may show that the word is not this counter.
      const writtenKana = assignedKana ?? /^[ぁ-ん]+$/.exec(spelling)?.[0];
      if (
        !writtenKana ||
        writtenKana.slice(0, 2) === counterKana.slice(0, 2) ||
        writtenKana.startsWith(counterKana)
      ) {
        kana = numberKana;
        readings.assignReading({
          offset: counterOffset,
          text: spelling,
          kana: counterKana,
        });
      }
    }

    if (multipliers) {
      // A sound change keeps the length of a reading: はち becomes はっ.
      const digitsLength = readNumber(digits).length;
      readings.assignReading({
        offset,
        text: digits,
        kana: kana.slice(0, digitsLength),
      });
      readings.assignReading({
        offset: offset + digits.length,
        text: multipliers,
        kana: kana.slice(digitsLength),
      });
    } else if (kana) {
      // Schools teach じっ as the written reading of 十.
      readings.assignReading({
        offset,
        text: amount,
        kana: numerals ? kana.replace('じゅっ', 'じっ') : kana,
      });
    }
  }
}
