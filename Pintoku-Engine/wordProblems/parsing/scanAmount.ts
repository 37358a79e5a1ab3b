import Fraction from 'fraction.js';
import {parsePolynomial} from '../../math/evaluatePolynomial';
import {parseJapaneseNumeral} from '../../math/japaneseNumerals';
import {Polynomial} from '../../math/Polynomial';
import {
  getUnit,
  NATIVE_NUMERALS,
  NO_UNIT,
  STORY_UNITS,
  type Unit,
} from '../lexicon/counters';
import type {Amount} from './types';

export const CLOCK_UNIT: Unit = {...NO_UNIT, dimension: 'clock'};
const RATIO_UNIT: Unit = {...NO_UNIT, dimension: 'ratio'};
export const MINUTES_PER_HALF_DAY = 720;

export interface AmountMatch {
  endOffset: number;
  amount: Amount;
}

const DECIMAL = String.raw`\d{1,16}(?:\.\d{1,7})?(?![\d.])`;
const FRACTION = String.raw`(?:(\d{1,4})と?)?\\frac\{(\d{1,7})\}\{([1-9]\d{0,6})\}`;
const SLASH_FRACTION = String.raw`(?:(\d{1,4})と)?(\d{1,7})/([1-9]\d{0,6})`;
const SPOKEN_FRACTION = String.raw`([1-9]\d{0,6}(?:万(?:\d千|\d{4})?|千)?)(?:分|ぶん)の(\d{1,7})(?![\d.])`;
const LARGE_NUMBER = `(?:${DECIMAL}(?:[千百]?[万億兆]|千))+(?:\\d{1,4})?`;
const KANJI_NUMBER =
  '(?<![何数])(?!一(?:度|部|体|人[一ひ])|十分[なに])[一二三四五六七八九十百千][〇一二三四五六七八九十百千万億]*';
const ROOT = String.raw`\\sqrt\{\d{1,4}\}`;
const COEFFICIENT = String.raw`(?:${DECIMAL}|\\frac\{\d{1,3}\}\{[1-9]\d{0,2}\})`;
/** Leaves out the letters that begin a unit, so 3bcm is 3b cm. */
const POWER = String.raw`[abhnprtxy](?:\^[23])?`;
const TERM = `${COEFFICIENT}?(?:${ROOT}|π|${POWER}){1,3}`;
const SUM = `(?:${TERM}|${COEFFICIENT})(?:[-+](?:${TERM}|${COEFFICIENT})){1,2}`;
const EXPRESSION = String.raw`\((${SUM})\)|(${SUM}(?![!-+\--~])|${TERM})`;
const QUESTION_WORD = '何|なん';
const BARE_QUESTION_WORD = 'いくつ|いくら|どれだけ|ど[のれ][くぐ]らい';
const CLOCK = String.raw`(午前|午後|ごぜん|ごご)?(\d{1,2}|何|なん)(?:時|じ)(?!間|かん)(?:(\d{1,2}|何|なん)(?:分|ふん|ぷん)|(半|はん))?`;
const RATIO = `(?:${DECIMAL}:)+${DECIMAL}`;
/** After a question word, か means "some" unless it ends the question. */
const INDEFINITE_SUFFIX =
  'か(?![。,]|$|を?(?:求|もと|答|こた|計算|考)|か[るりっ]|った|な。)';

const AMOUNT_START_PATTERN = new RegExp(
  String.raw`[-+(\\\da-z□○△一二三四五六七八九十百千何ないど数午ご正時分秒毎${Object.keys(
    NATIVE_NUMERALS,
  )
    .map(word => word[0])
    .join('')}]`,
);

const PER_UNIT_SYMBOLS: Record<string, string> = {
  時: '時間',
  分: '分',
  秒: '秒',
};
const UNITS_BY_LENGTH = STORY_UNITS.toSorted(
  (left, right) => right.spelling.length - left.spelling.length,
);

const stickyPatterns = new Map<string, RegExp>();

export function matchAt(
  source: string,
  text: string,
  offset: number,
): RegExpExecArray | null {
  const pattern = stickyPatterns.get(source) ?? new RegExp(source, 'y');
  stickyPatterns.set(source, pattern);
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

interface NumberMatch extends Pick<Amount, 'status' | 'latex'> {
  length: number;
  needsUnit?: boolean;
}

function scanNumber(text: string, offset: number): NumberMatch | null {
  const scanForm = (
    source: string,
    formatLatex: (match: string[]) => string | undefined,
    options: Partial<NumberMatch> = {},
  ): NumberMatch | null => {
    const match = matchAt(source, text, offset);
    return (
      match && {
        status: 'given',
        length: match[0].length,
        latex: formatLatex(match),
        ...options,
      }
    );
  };
  const formatFraction = ([, whole = '', top, bottom]: string[]) =>
    `${whole}\\frac{${top}}{${bottom}}`;
  const formatNumeral = ([numeral]: string[]) =>
    parseJapaneseNumeral(numeral)?.toString();
  const omitLatex = () => undefined;

  return (
    scanForm(FRACTION, formatFraction) ??
    scanForm(SLASH_FRACTION, formatFraction) ??
    scanForm(
      SPOKEN_FRACTION,
      ([, bottom, top]) =>
        `\\frac{${top}}{${formatNumeral([bottom]) ?? bottom}}`,
    ) ??
    scanForm(LARGE_NUMBER, formatNumeral) ??
    scanForm(
      `(?:\\+|(-))?(${DECIMAL})`,
      ([, sign = '', digits]) => sign + digits,
    ) ??
    scanForm(KANJI_NUMBER, formatNumeral, {needsUnit: true}) ??
    scanForm('[a-z]', ([letter]) => letter) ??
    scanForm(BARE_QUESTION_WORD, omitLatex, {status: 'asked'}) ??
    scanForm(QUESTION_WORD, omitLatex, {status: 'asked', needsUnit: true}) ??
    scanForm('[□○△]', omitLatex, {status: 'indefinite'}) ??
    scanForm('数(?=[個人本枚冊匹台分日])', omitLatex, {status: 'indefinite'})
  );
}

/** A word that follows both a number and 何 is a counter, even one that the lexicon lacks. */
function listRepeatedCounters(text: string, offset: number): Unit[] {
  const [word] =
    matchAt('[ァ-ヴー]{2,}|(?![万億兆千時番曜月])[一-鿿]', text, offset) ?? [];
  return word &&
    text.includes(`何${word}`) &&
    new RegExp(`\\d${word}`).test(text)
    ? [{...getUnit('個'), symbol: word, spelling: word, dimension: word}]
    : [];
}

function listUnitsAt(text: string, offset: number): Unit[] {
  const units = UNITS_BY_LENGTH.filter(
    ({spelling}) =>
      text.startsWith(spelling, offset) &&
      // "m" is not the unit of "mL", nor "m2" that of "1m20cm".
      !(
        /[a-z]$/i.test(spelling) &&
        /[a-z^]/i.test(text[offset + spelling.length] ?? '')
      ) &&
      !(
        /\d$/.test(spelling) &&
        /[\da-z]/.test(text[offset + spelling.length] ?? '')
      ),
  );
  if (units.length === 0) {
    return listRepeatedCounters(text, offset);
  }
  // ばい is 杯 in a story about cups, and otherwise 倍.
  return /コップ|カップ|\d[はぱ]い|ばい(?:ぶん|分)/.test(text)
    ? units.filter(unit => unit.symbol !== '倍' || unit.spelling === '倍')
    : units;
}

/** 何万人 asks for the answer in ten thousands. */
function listLargeUnitsAt(text: string, offset: number): Unit[] {
  const multiplier = /[万億兆]/.test(text[offset] ?? '')
    ? parseJapaneseNumeral(text[offset])
    : null;
  return multiplier
    ? listUnitsAt(text, offset + 1).map(unit => ({
        ...unit,
        symbol: text[offset] + unit.symbol,
        spelling: text[offset] + unit.spelling,
        size: unit.size.mul(multiplier),
      }))
    : [];
}

/** 2a, 6π, √3 and (x+3). A plain number with a unit wins, so 5a is five ares. */
function scanExpression(
  text: string,
  offset: number,
  plain: NumberMatch | null,
): NumberMatch | null {
  const match = matchAt(EXPRESSION, text, offset);
  const isPlain =
    plain &&
    (plain.length === match?.[0].length ||
      listUnitsAt(text, offset + plain.length).length > 0);
  return match && !isPlain && /[a-zπ]/.test(match[0].replaceAll('frac', ''))
    ? {status: 'given', length: match[0].length, latex: match[1] ?? match[2]}
    : plain;
}

function scanSimpleAmounts(text: string, offset: number): AmountMatch[] {
  const number = scanExpression(text, offset, scanNumber(text, offset));
  const value = number?.latex ? parsePolynomial(number.latex) : undefined;
  if (!number || value === null || (number.status === 'given' && !value)) {
    return [];
  }
  const unitOffset = offset + number.length;
  const hasBareQuestionWord = number.status === 'asked' && !number.needsUnit;
  const units = hasBareQuestionWord
    ? []
    : [
        ...listUnitsAt(text, unitOffset),
        ...(number.status === 'asked'
          ? listLargeUnitsAt(text, unitOffset)
          : []),
      ];
  const isWordInitial = /[a-z]{2}/i.test(
    text.slice(unitOffset - 1, unitOffset + 1),
  );
  return [
    ...units,
    ...(number.needsUnit || isWordInitial ? [] : [NO_UNIT]),
  ].map(unit => ({
    endOffset: unitOffset + unit.spelling.length,
    amount: {
      status: number.status,
      value,
      latex: number.latex,
      unit,
      printedUnits: [unit],
    },
  }));
}

/** Extends 1m to 1m20cm, 何L to 何L何dL and 1時間 to 1時間半. */
function extendWithSmallerUnits(text: string, match: AmountMatch): AmountMatch {
  const {amount, endOffset} = match;
  const hundredths =
    amount.unit.symbol === '割' &&
    matchAt(String.raw`(\d)分(?:(\d)厘)?`, text, endOffset);
  if (hundredths && amount.value?.isInteger) {
    return {
      endOffset: endOffset + hundredths[0].length,
      amount: {
        ...amount,
        latex: undefined,
        value: parsePolynomial(
          `${amount.value}.${hundredths[1]}${hundredths[2] ?? ''}`,
        )!,
      },
    };
  }
  const isHalfHour =
    amount.unit.symbol === '時間' && text.startsWith('半', endOffset);
  const minute = getUnit('分');
  const next: AmountMatch | undefined = isHalfHour
    ? {
        endOffset: endOffset + 1,
        amount: {...amount, value: Polynomial.from(30), unit: minute},
      }
    : scanSimpleAmounts(text, endOffset).find(
        ({amount: {unit, status}}) =>
          status === amount.status &&
          unit.dimension === amount.unit.dimension &&
          unit.size.lt(amount.unit.size) &&
          // 1日30分 is a rate.
          !['日', '週間'].includes(amount.unit.symbol),
      );
  if (!next) {
    return match;
  }
  const {unit, value} = next.amount;
  return extendWithSmallerUnits(text, {
    endOffset: next.endOffset,
    amount: {
      status: amount.status,
      value:
        value && amount.value?.mul(amount.unit.size.div(unit.size)).add(value),
      unit,
      printedUnits: [...amount.printedUnits, unit],
    },
  });
}

function extendWithSuffix(text: string, match: AmountMatch): AmountMatch {
  const {amount, endOffset} = match;
  if (
    amount.status === 'asked' &&
    matchAt(INDEFINITE_SUFFIX, text, endOffset)
  ) {
    return {
      endOffset: endOffset + 1,
      amount: {...amount, status: 'indefinite'},
    };
  }
  const suffix = matchAt('(?:/|毎)([時分秒])間?', text, endOffset);
  return suffix
    ? {
        endOffset: endOffset + suffix[0].length,
        amount: {...amount, perUnit: getUnit(PER_UNIT_SYMBOLS[suffix[1]])},
      }
    : match;
}

function scanClock(text: string, offset: number): AmountMatch[] {
  const isNoon = text.startsWith('正午', offset);
  const match = isNoon ? ['正午', '午後', '0'] : matchAt(CLOCK, text, offset);
  if (!match) {
    return [];
  }
  const [source, period, hour, minute, half] = match;
  const isAfternoon = /午後|ごご/.test(period ?? '') && Number(hour) < 12;
  const minutes =
    Number(hour) * 60 +
    (half ? 30 : Number(minute ?? 0)) +
    (isAfternoon ? MINUTES_PER_HALF_DAY : 0);
  const amount: Amount = {
    status: Number.isNaN(minutes) ? 'asked' : 'given',
    value: Number.isNaN(minutes) ? undefined : Polynomial.from(minutes),
    unit: CLOCK_UNIT,
    printedUnits: [CLOCK_UNIT],
  };
  return [{endOffset: offset + source.length, amount}];
}

function scanRatio(text: string, offset: number): AmountMatch[] {
  const [source] = matchAt(RATIO, text, offset) ?? [];
  return source
    ? [
        {
          endOffset: offset + source.length,
          amount: {
            status: 'given',
            unit: RATIO_UNIT,
            printedUnits: [RATIO_UNIT],
            ratioTerms: source.split(':').map(term => new Fraction(term)),
          },
        },
      ]
    : [];
}

function scanNativeNumerals(text: string, offset: number): AmountMatch[] {
  return Object.entries(NATIVE_NUMERALS)
    .filter(([word]) => text.startsWith(word, offset))
    .map(([word, [value, counter]]) => ({
      endOffset: offset + word.length,
      amount: {
        status: 'given',
        value: Polynomial.from(value),
        latex: `${value}`,
        unit: getUnit(counter),
        printedUnits: [getUnit(counter)],
      },
    }));
}

/** Returns every reading of an amount that starts at `offset`; the tokenizer chooses among them. */
export function scanAmounts(text: string, offset: number): AmountMatch[] {
  const isInsideNumberOrWord =
    offset > 0 &&
    /^(?:[\d.]\d|[a-z]{2})/i.test(text.slice(offset - 1, offset + 1));
  if (isInsideNumberOrWord || !AMOUNT_START_PATTERN.test(text[offset])) {
    return [];
  }
  const prefix = matchAt(
    '(?:([時分秒])速|毎([時分秒]))(?:約|およそ)?',
    text,
    offset,
  );
  const perUnit = prefix
    ? getUnit(PER_UNIT_SYMBOLS[prefix[1] ?? prefix[2]])
    : undefined;
  return [
    ...scanClock(text, offset),
    ...scanRatio(text, offset),
    ...scanNativeNumerals(text, offset),
    ...scanSimpleAmounts(text, offset + (prefix?.[0].length ?? 0))
      .map(match => extendWithSuffix(text, extendWithSmallerUnits(text, match)))
      .map(match => ({...match, amount: {perUnit, ...match.amount}})),
  ];
}
