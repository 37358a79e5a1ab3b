import type {Counter} from './counters';
import {DIGIT} from './kana';

/** Pattern source for 1250, 1,250 and 1,250.5. */
export const NUMBER = `(?:${DIGIT}{1,3}(?:,${DIGIT}{3})+(?!${DIGIT})|${DIGIT}+)(?:[.．]${DIGIT}+)?`;
export const KANJI_NUMERAL = '[一二三四五六七八九十百千万億兆何]';

const KANJI_DIGITS = '〇一二三四五六七八九何';
// prettier-ignore
const DIGIT_READINGS = ['れい', 'いち', 'に', 'さん', 'よん', 'ご', 'ろく', 'なな', 'はち', 'きゅう', 'なん'];
const MULTIPLIERS: Record<string, Counter> = {
  十: {reading: 'じゅう'},
  百: {reading: 'ひゃく', afterNasal: 'びゃく'},
  千: {reading: 'せん', afterNasal: 'ぜん'},
  万: {reading: 'まん'},
  億: {reading: 'おく'},
  兆: {reading: 'ちょう'},
};
const MAX_INTEGER_LENGTH = 16;

/** Which number endings shorten to っ before which first sound: いっこ, はっさつ, ろっぽん. */
const GEMINATION_RULES: [RegExp, RegExp][] = [
  [/^[かきくけこはひふへほぱぴぷぺぽ]/, /(?:いち|ろく|はち|じゅう|ゃく)$/],
  [/^[さしすせそたちつてと]/, /(?:いち|はち|じゅう)$/],
];

/** Applies the sound changes between a number and its counter, and returns both readings. */
export function joinCounter(
  numberReading: string,
  counter: Counter,
): [string, string] {
  const {reading, afterNasal, afterFour, digitReadings, isNative} = counter;
  if (isNative && /^(?:いち|に)$/.test(numberReading)) {
    return [numberReading === 'に' ? 'ふた' : 'ひと', reading];
  }
  const geminationPattern =
    counter.geminationPattern ??
    GEMINATION_RULES.find(([initial]) => initial.test(reading))?.[1];
  if (geminationPattern?.test(numberReading)) {
    return [
      `${numberReading.slice(0, -1)}っ`,
      reading.replace(/^[はひふへほ]/, '$&\u309a').normalize(),
    ];
  }
  const isAfterNasal = /[させぜまな]ん$/.test(numberReading);
  return [
    numberReading.replace(
      /(?:よん|なな|きゅう)$/,
      digit => digitReadings?.[digit] ?? digit,
    ),
    (isAfterNasal && afterNasal) ||
      (numberReading.endsWith('よん') && afterFour) ||
      reading,
  ];
}

function readDigits(digits: string): string {
  return digits.replace(/\d/g, digit => DIGIT_READINGS[Number(digit)]);
}

/** `leadingReading` belongs to digits written before the numerals, as in 3千万. */
function readKanjiNumerals(numerals: string, leadingReading = ''): string {
  let reading = '';
  let pendingReading = leadingReading;
  for (const numeral of numerals) {
    if ('万億兆'.includes(numeral)) {
      [reading, pendingReading] = ['', reading + pendingReading];
    }
    if (MULTIPLIERS[numeral]) {
      reading += joinCounter(pendingReading, MULTIPLIERS[numeral]).join('');
      pendingReading = '';
    } else {
      pendingReading += DIGIT_READINGS[KANJI_DIGITS.indexOf(numeral)];
    }
  }
  return reading + pendingReading;
}

function convertToKanjiNumerals(digits: string): string {
  const groups = digits.padStart(MAX_INTEGER_LENGTH, '0').match(/.{4}/g)!;
  return groups
    .map((group, groupIndex) => {
      const numerals = Array.from(group, (digit, index) =>
        digit === '0' ? '' : KANJI_DIGITS[+digit] + '千百十'.charAt(index),
      ).join('');
      return numerals && numerals + '兆億万'.charAt(groupIndex);
    })
    .join('')
    .replace(/一(?=[十百]|千(?![万億兆]))/g, '');
}

function readArabicNumber(source: string): string {
  const [integer, decimals] = source.replaceAll(',', '').split('.');
  const integerReading =
    integer.startsWith('0') || integer.length > MAX_INTEGER_LENGTH
      ? readDigits(integer)
      : readKanjiNumerals(convertToKanjiNumerals(integer));
  return decimals
    ? joinCounter(integerReading, {reading: 'てん'}).join('') +
        readDigits(decimals)
    : integerReading;
}

/** Returns the hiragana of 1,250.5, 三百六十, 3千万 or 何百. */
export function readNumber(source: string): string {
  const [, digits, numerals] = /^([\d,.]*)(.*)$/.exec(
    source.normalize('NFKC'),
  )!;
  return readKanjiNumerals(numerals, readArabicNumber(digits));
}
