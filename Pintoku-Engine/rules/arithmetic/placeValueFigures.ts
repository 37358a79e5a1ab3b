import type {FigureOf} from '@pintoku/common';
import type Fraction from 'fraction.js';
import {
  countDecimalPlaces,
  getDigit,
  getLeadingExponent,
  getPowerOfTen,
} from '../../math/decimals';
import {listIntegers} from '../../math/integers';
import {buildDigitCells, HIGHLIGHT} from '../columnArithmetic/digitCells';
import {getPlaceLabel} from '../wording/places';

/** The columns that `values` need, from the highest; the ones column is always among them. */
export function listExponents(values: Fraction[]): number[] {
  return listIntegers(
    -Math.max(...values.map(countDecimalPlaces)),
    Math.max(0, ...values.map(getLeadingExponent)),
  ).reverse();
}

/** One row of blocks per value. Undefined past four columns. */
export function buildBlocksFigure(
  values: Fraction[],
  highlightedExponent?: number,
): FigureOf<'placeValueBlocks'> | undefined {
  const exponents = listExponents(values);
  if (exponents.length > 4) {
    return undefined;
  }
  return {
    type: 'placeValueBlocks',
    places: exponents.map(exponent => ({
      value: getPowerOfTen(exponent).valueOf(),
      label: `${getPlaceLabel(exponent)}の位`,
    })),
    rows: values.map((value, rowIndex) => ({
      cells: exponents.map(exponent => [
        {
          count: getDigit(value, exponent),
          tone: rowIndex === 0 ? 'primary' : 'secondary',
          isHighlighted: exponent === highlightedExponent,
        },
      ]),
    })),
  };
}

/** 位取り表. A row that is `{hidden}` shows a □ for each digit of that value. */
export function buildPlaceChart(
  rows: (Fraction | {hidden: Fraction})[],
  highlightedExponents: number[] = [],
): FigureOf<'column'> {
  const values = rows.map(row => ('hidden' in row ? row.hidden : row));
  const exponents = listExponents(values);
  const decimalPlaces = -exponents.at(-1)!;
  return {
    type: 'column',
    // Narrow columns get one character each: 億, 千, 百, 十, 万.
    placeLabels: exponents.map(exponent =>
      exponents.length > 8 && exponent >= 4
        ? getPlaceLabel(exponent)[exponent % 4 === 0 ? 1 : 0]
        : getPlaceLabel(exponent),
    ),
    rows: values.map((value, rowIndex) => ({
      cells: buildDigitCells(
        (value === rows[rowIndex]
          ? `${value}`
          : `${value}`.replace(/\d/g, '□')) +
          ' '.repeat(decimalPlaces - countDecimalPlaces(value)),
        columnIndex =>
          highlightedExponents.includes(columnIndex - decimalPlaces) &&
          HIGHLIGHT,
      ),
    })),
  };
}
