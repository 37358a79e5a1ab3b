import type {DigitCell} from '@pintoku/common';

export const HIGHLIGHT = {tone: 'primary', isHighlighted: true} as const;

/**
 * One cell per character of `text`; a space is an empty cell, and a decimal
 * point joins the digit before it. `getStyle` gets the index from the right.
 */
export function buildDigitCells(
  text: string,
  getStyle?: (columnIndex: number) => Partial<DigitCell> | false | undefined,
): DigitCell[] {
  const characters = text.match(/[^.]\.?/g) ?? [];
  return characters.map(([digit, point], index) => ({
    digit: digit.trim(),
    ...(point && {point: 'shown' as const}),
    ...getStyle?.(characters.length - 1 - index),
  }));
}

/** Writes a point before the last `decimalPlaces` digits, with leading zeros as needed. */
export function insertDecimalPoint(
  digits: string,
  decimalPlaces: number,
): string {
  const padded = digits.padStart(decimalPlaces + 1, '0');
  return decimalPlaces === 0
    ? digits
    : `${padded.slice(0, -decimalPlaces)}.${padded.slice(-decimalPlaces)}`;
}
