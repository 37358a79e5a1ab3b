import type Fraction from 'fraction.js';

const DIGITS = '〇一二三四五六七八九';
const DIGIT_UNITS = ['', '十', '百', '千'];
const GROUP_UNITS = ['', '万', '億', '兆', '京'];

/** The four-digit groups of a whole number, from the highest, with zero groups included. */
export function listMyriadGroups(
  value: Fraction,
): {digits: string; unit: string}[] {
  const groups = `${value}`.match(/\d{1,4}(?=(?:\d{4})*$)/g)!;
  return groups.map((digits, index) => ({
    digits,
    unit: GROUP_UNITS[groups.length - 1 - index],
  }));
}

function joinGroups(
  value: Fraction,
  formatGroup: (digits: string) => string,
): string {
  return listMyriadGroups(value)
    .filter(({digits}) => Number(digits) > 0)
    .map(({digits, unit}) => formatGroup(`${Number(digits)}`) + unit)
    .join('');
}

/** 350000000 gives 3億5000万. A decimal or 0 is left as it is. */
export function formatWithMyriads(value: Fraction): string {
  return value.d === 1n && value.n > 0n
    ? joinGroups(value, digits => digits)
    : `${value}`;
}

/** 3052 gives 三千五十二. `value` is a positive whole number. */
export function formatKanjiNumeral(value: Fraction): string {
  return joinGroups(value, digits =>
    Array.from(digits, (digit, index) => {
      const unit = DIGIT_UNITS[digits.length - 1 - index];
      return digit === '0'
        ? ''
        : (digit === '1' && unit ? '' : DIGITS[Number(digit)]) + unit;
    }).join(''),
  );
}
