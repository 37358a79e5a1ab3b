import type Fraction from 'fraction.js';
import {getLeadingExponent, getPowerOfTen} from '../../math/decimals';
import type {Numeral} from '../../math/numeral';
import type {Problem} from '../../problem/types';
import {
  NUMBER,
  NUMBER_OR_BLANK,
  parseNumber,
  ShortQuestionReader,
} from './ShortQuestionReader';

/** Regular expression source for 十の位, 1/10の位 and 小数第二位. */
export const PLACE = String.raw`(?:${NUMBER}の位|小数第[一二三四1-4]位)`;

/** The power of ten that `value` is, or null. */
export function findExponent(value: Fraction): number | null {
  const exponent = getLeadingExponent(value);
  return value.equals(getPowerOfTen(exponent)) ? exponent : null;
}

/** Parses a match of PLACE into its power of ten. */
export function parsePlace(text: string): number {
  const {value} = parseNumber(text.replace(/小数第|の?位/g, ''));
  const exponent = text.startsWith('小数') ? -value : findExponent(value);
  if (exponent === null) {
    throw new RangeError(`text "${text}" does not name a place`);
  }
  return exponent;
}

/** "100を6こ": `count` is null where it is asked for. */
export interface CountTerm {
  unit: Numeral;
  count: Fraction | null;
}

const COUNTER = '(?:こ|つ)分?';
const TERM_PATTERNS = [
  `(?<unit>${NUMBER}|ばら)(?:の(?:まとまり|たば))?[がをの](?<count>${NUMBER_OR_BLANK}(?=${COUNTER})|□)(?:${COUNTER}|分)?`,
  `(?<place>${PLACE})(?:の数字?)?[がは](?<count>\\d)(?!\\d)`,
  `(?<![\\d.×÷])(?<unit>10*|0\\.0*1)×(?<count>[\\d□])(?![\\d.×÷])\\+?`,
];

/** Reads a number described by how many of each unit it has, with its total unless that is asked for. */
export function readCountTerms(
  problem: Problem,
): {terms: CountTerm[]; total: Numeral | null} | null {
  for (const pattern of TERM_PATTERNS) {
    const reader = new ShortQuestionReader(problem);
    const terms = reader.takeMatches(pattern).map(({groups}) => ({
      unit: parseNumber(
        groups!.place
          ? `${getPowerOfTen(parsePlace(groups!.place))}`
          : groups!.unit.replace('ばら', '1'),
      ),
      count: groups!.count === '□' ? null : parseNumber(groups!.count).value,
    }));
    const totalText =
      terms.length > 0 ? reader.takeMatch(NUMBER_OR_BLANK)?.[0] : undefined;
    const total =
      totalText && totalText !== '□' ? parseNumber(totalText) : null;
    const hasUnknownCount = terms.some(term => term.count === null);
    if (
      terms.length > 0 &&
      hasUnknownCount === (total !== null) &&
      reader.isFullyRead(
        /(?:合わせ|集め|集まっ|あつまっ)(?:た|ると|て)|大きさ|[小分]数で?|できる|ある/,
      )
    ) {
      return {terms, total};
    }
  }
  return null;
}
