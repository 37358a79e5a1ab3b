import type {DigitCell, FigureOf} from '@pintoku/common';
import Fraction from 'fraction.js';
import {countDecimalPlaces, formatFixed} from '../../math/decimals';
import {getSum, listIntegers} from '../../math/integers';
import {getPlaceLabel} from '../wording/places';
import {buildDigitCells, HIGHLIGHT, insertDecimalPoint} from './digitCells';

/** The state of the written sum after one column. Columns are counted from the right. */
export interface SumColumn {
  columnIndex: number;
  /** The numbers combined in this column, after any carry or borrowing. */
  terms: number[];
  total: number;
  /** The carry that came in, or 1 when this column lent to the previous one. */
  carry: number;
  /** The nearest non-zero column that this one borrows from. */
  lenderIndex?: number;
  /** True for a 0 that received ten from the left and passed one of them on. */
  isRelay?: boolean;
  /** What is written above the top row, by column. */
  marks: Partial<DigitCell>[];
  /** The digits of the result so far. */
  digits: string;
}

export interface SumTrace {
  operator: '+' | '-';
  operands: string[];
  decimalPlaces: number;
  /** Each operand's digits from the right, aligned at the decimal point. */
  digitRows: number[][];
  columns: SumColumn[];
  result: Fraction;
}

function traceAdditionColumns(digitRows: number[][]): SumColumn[] {
  const columnCount = Math.max(...digitRows.map(row => row.length));
  const marks: SumColumn['marks'] = [];
  let nextCarry = 0;
  let digits = '';
  return listIntegers(0, columnCount - 1).map(columnIndex => {
    const carry = nextCarry;
    const terms = [
      ...(carry ? [carry] : []),
      ...digitRows.flatMap(row => row[columnIndex] ?? []),
    ];
    const total = getSum(terms);
    const isLast = columnIndex === columnCount - 1;
    digits = (isLast ? total : total % 10) + digits;
    nextCarry = Math.floor(total / 10);
    if (nextCarry && !isLast) {
      marks[columnIndex + 1] = {carry: `${nextCarry}`};
    }
    return {columnIndex, terms, total, carry, marks: [...marks], digits};
  });
}

function traceSubtractionColumns([top, bottom]: number[][]): SumColumn[] {
  const values = [...top];
  let digits = '';
  const columns = top.map((digit, columnIndex) => {
    const carry = values[columnIndex] === digit ? 0 : 1;
    const subtrahend = bottom[columnIndex] ?? 0;
    let lenderIndex: number | undefined;
    if (values[columnIndex] < subtrahend) {
      lenderIndex = values.findIndex(
        (value, index) => index > columnIndex && value > 0,
      );
      values[lenderIndex]--;
      values.fill(9, columnIndex + 1, lenderIndex);
      values[columnIndex] += 10;
    }
    const total = values[columnIndex] - subtrahend;
    digits = total + digits;
    return {
      columnIndex,
      terms: [values[columnIndex]].concat(bottom[columnIndex] ?? []),
      total,
      carry,
      lenderIndex,
      isRelay: digit === 0 && carry === 1,
      marks: values.map((value, index) =>
        value === top[index] ? {} : {carry: `${value}`, isCrossed: true},
      ),
      digits,
    };
  });
  // A leading 1 that was lent leaves nothing to compute.
  const {terms, total} = columns.at(-1)!;
  return terms.length === 1 && total === 0 ? columns.slice(0, -1) : columns;
}

/** `operands` are decimals as written. A subtraction has two, the larger first. */
export function traceSum(operator: '+' | '-', operands: string[]): SumTrace {
  const decimalPlaces = Math.max(...operands.map(countDecimalPlaces));
  const digitRows = operands.map(operand =>
    Array.from(
      formatFixed(new Fraction(operand), decimalPlaces).replace('.', ''),
      Number,
    ).reverse(),
  );
  const columns =
    operator === '+'
      ? traceAdditionColumns(digitRows)
      : traceSubtractionColumns(digitRows);
  const result = new Fraction(
    insertDecimalPoint(columns.at(-1)!.digits, decimalPlaces),
  );
  return {operator, operands, decimalPlaces, digitRows, columns, result};
}

/** Draws the operands above `resultText`, with the marks of `column` and that column highlighted. */
export function buildSumFigure(
  {operator, operands, decimalPlaces, digitRows}: SumTrace,
  resultText: string,
  column: Partial<SumColumn> = {},
): FigureOf<'column'> {
  const getHighlight = (columnIndex: number) =>
    columnIndex === column.columnIndex && HIGHLIGHT;
  const columnCount = Math.max(...digitRows.map(row => row.length));
  return {
    type: 'column',
    placeLabels:
      columnCount <= 5
        ? listIntegers(1, columnCount).map(offset =>
            getPlaceLabel(columnCount - offset - decimalPlaces),
          )
        : undefined,
    rows: [
      ...operands.map((operand, rowIndex) => ({
        ...(rowIndex === operands.length - 1 && {operator, hasRuleBelow: true}),
        cells: buildDigitCells(
          formatFixed(new Fraction(operand), decimalPlaces),
          columnIndex => ({
            ...(columnIndex < decimalPlaces - countDecimalPlaces(operand) && {
              tone: 'muted',
            }),
            ...(rowIndex === 0 && column.marks?.[columnIndex]),
            ...getHighlight(columnIndex),
          }),
        ),
      })),
      {cells: buildDigitCells(resultText, getHighlight)},
    ],
  };
}

export function buildFinishedSumFigure(trace: SumTrace): FigureOf<'column'> {
  return buildSumFigure(trace, formatFixed(trace.result, trace.decimalPlaces), {
    marks: trace.columns.at(-1)!.marks,
  });
}
