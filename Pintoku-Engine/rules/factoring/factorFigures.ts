import type {FigureOf} from '@pintoku/common';
import {listDivisors} from '../../math/integers';
import type {Polynomial} from '../../math/Polynomial';

const MAX_PAIR_COUNT = 5;

/** Tiles whose sides are the terms of two factors. A hidden part is shown as "?". */
export function buildAreaFigure(
  rowTerms: Polynomial[],
  columnTerms: Polynomial[],
  hiddenPart?: 'sides' | 'cells',
): FigureOf<'areaModel' | 'table'> {
  const buildSide = (term: Polynomial) => ({
    length: term.isRational ? 2 : 3,
    label: hiddenPart === 'sides' ? '?' : `$${term}$`,
  });
  const tiles: FigureOf<'areaModel'> = {
    type: 'areaModel',
    rows: rowTerms.map(buildSide),
    columns: columnTerms.map(buildSide),
    cells: rowTerms.map((rowTerm, rowIndex) =>
      columnTerms.map((columnTerm, columnIndex) => ({
        label: hiddenPart === 'cells' ? '?' : `$${rowTerm.mul(columnTerm)}$`,
        tone: (['primary', 'secondary', 'accent'] as const)[
          (rowIndex + columnIndex) % 3
        ],
      })),
    ),
  };
  // A side cannot have a negative length.
  return [...rowTerms, ...columnTerms].some(term => term.hasMinusSign)
    ? {
        type: 'table',
        hasHeaderRow: true,
        hasHeaderColumn: true,
        rows: [
          ['×', ...tiles.columns.map(column => column.label)],
          ...tiles.rows.map((row, rowIndex) => [
            row.label,
            ...tiles.cells[rowIndex].map(({label = '', tone}) => ({
              text: label,
              tone,
            })),
          ]),
        ],
      }
    : tiles;
}

/** Integer pairs with the given product, around the one with the given sum; undefined for non-integers. */
export function buildPairTable(
  product: number,
  sum: number,
  {showsSums}: {showsSums: boolean},
): FigureOf<'table'> | undefined {
  if (!Number.isInteger(product) || !Number.isInteger(sum)) {
    return undefined;
  }
  const pairs = listDivisors(Math.abs(product))
    .filter(divisor => divisor ** 2 >= Math.abs(product))
    .map(divisor => (sum < 0 ? -divisor : divisor))
    .map(larger => [product / larger, larger])
    .reverse();
  const matchIndex = pairs.findIndex(([left, right]) => left + right === sum);
  const startIndex = Math.max(0, matchIndex + 2 - MAX_PAIR_COUNT);
  return {
    type: 'table',
    hasHeaderRow: true,
    rows: [
      [`積が$${product}$`, '和'],
      ...pairs
        .slice(startIndex, startIndex + MAX_PAIR_COUNT)
        .map(([left, right]) =>
          [`$${left}$と$${right}$`, showsSums ? `$${left + right}$` : '?'].map(
            text => ({text, isHighlighted: showsSums && left + right === sum}),
          ),
        ),
    ],
  };
}
