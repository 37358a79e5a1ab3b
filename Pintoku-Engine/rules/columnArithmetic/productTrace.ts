import type {DigitRow, FigureOf} from '@pintoku/common';
import Fraction from 'fraction.js';
import {countDecimalPlaces, removeDecimalPoint} from '../../math/decimals';
import {buildDigitCells, HIGHLIGHT, insertDecimalPoint} from './digitCells';

/** One 九九 of a row: a digit of the multiplicand times the row's multiplier digit. */
export interface DigitProduct {
  digit: number;
  carry: number;
  /** Includes `carry`. */
  total: number;
  /** The digits of the row so far. */
  digits: string;
}

export interface PartialProduct {
  /** Of the multiplier digit, counted from the right. */
  columnIndex: number;
  multiplierDigit: number;
  digitProducts: DigitProduct[];
  digits: string;
}

export interface ProductTrace {
  left: string;
  right: string;
  decimalPlaces: number;
  /** One for each non-zero digit of `right`. */
  partials: PartialProduct[];
  /** The product without its decimal point. */
  digits: string;
  result: Fraction;
}

function traceRow(
  multiplicand: string,
  multiplierDigit: number,
): DigitProduct[] {
  let total = 0;
  let digits = '';
  return Array.from(multiplicand, Number)
    .reverse()
    .map((digit, index) => {
      const carry = Math.floor(total / 10);
      total = digit * multiplierDigit + carry;
      digits =
        (index === multiplicand.length - 1 ? total : total % 10) + digits;
      return {digit, carry, total, digits};
    });
}

/** `left` and `right` are non-zero decimals as written. */
export function traceProduct(left: string, right: string): ProductTrace {
  const [multiplicand, multiplier] = [left, right].map(removeDecimalPoint);
  const partials = Array.from(multiplier, Number)
    .reverse()
    .flatMap((multiplierDigit, columnIndex) => {
      const digitProducts = traceRow(multiplicand, multiplierDigit);
      const {digits} = digitProducts.at(-1)!;
      return multiplierDigit === 0
        ? []
        : {columnIndex, multiplierDigit, digitProducts, digits};
    });
  return {
    left,
    right,
    decimalPlaces: countDecimalPlaces(left) + countDecimalPlaces(right),
    partials,
    digits: `${BigInt(multiplicand) * BigInt(multiplier)}`,
    result: new Fraction(left).mul(right),
  };
}

/** Draws the operands above `rows`. The indexes, from the right, are of the digits in use. */
export function buildProductFigure(
  {left, right}: ProductTrace,
  rows: DigitRow[],
  active: {leftIndex?: number; rightIndex?: number} = {},
): FigureOf<'column'> {
  return {
    type: 'column',
    rows: [
      {
        cells: buildDigitCells(
          left,
          index => index === active.leftIndex && HIGHLIGHT,
        ),
      },
      {
        operator: '×',
        cells: buildDigitCells(
          right,
          index => index === active.rightIndex && HIGHLIGHT,
        ),
        hasRuleBelow: true,
      },
      ...rows,
    ],
  };
}

export function buildPartialRow(
  {left}: ProductTrace,
  {digits, columnIndex, multiplierDigit}: PartialProduct,
  isHighlighted = false,
): DigitRow {
  return {
    cells: buildDigitCells(
      digits + ' '.repeat(columnIndex),
      index => isHighlighted && index >= columnIndex && HIGHLIGHT,
    ),
    note: `$${removeDecimalPoint(left)}×${multiplierDigit * 10 ** columnIndex}$`,
  };
}

/** Every partial product, above `resultText`. */
export function buildFinishedProductFigure(
  trace: ProductTrace,
  resultText = insertDecimalPoint(trace.digits, trace.decimalPlaces),
): FigureOf<'column'> {
  const {partials} = trace;
  const partialRows = partials.map(partial => ({
    ...buildPartialRow(trace, partial),
    hasRuleBelow: partial === partials.at(-1),
  }));
  return buildProductFigure(trace, [
    ...(partials.length > 1 ? partialRows : []),
    {cells: buildDigitCells(resultText, () => HIGHLIGHT)},
  ]);
}
