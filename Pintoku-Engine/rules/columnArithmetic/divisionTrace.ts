import type {DigitRow, FigureOf} from '@pintoku/common';
import Fraction from 'fraction.js';
import {
  countDecimalPlaces,
  formatFixed,
  removeDecimalPoint,
  roundDown,
} from '../../math/decimals';
import {buildDigitCells, HIGHLIGHT} from './digitCells';

/** One round of たてる・かける・ひく. */
export interface DivisionRound {
  /** Of the dividend digit that the quotient digit stands above, counted from the left. */
  digitIndex: number;
  exponent: number;
  partialDividend: number;
  quotientDigit: number;
  product: number;
  remainder: number;
}

export interface DivisionTrace {
  dividend: string;
  divisor: string;
  /** How far both decimal points move to make the divisor whole. */
  shift: number;
  wholeDivisor: number;
  /** The dividend's digits, with the zeros that the working appends. */
  digits: string;
  /** The index in `digits` of the ones column after the shift. */
  onesIndex: number;
  rounds: DivisionRound[];
  quotient: Fraction;
  remainder: Fraction;
}

/** Divides decimals as written, down to `decimalPlaces` of the quotient. */
export function traceDivision(
  dividend: string,
  divisor: string,
  decimalPlaces: number,
): DivisionTrace {
  const shift = countDecimalPlaces(divisor);
  const wholeDivisor = Number(removeDecimalPoint(divisor));
  const onesIndex = dividend.split('.')[0].length - 1 + shift;
  const lastIndex = onesIndex + decimalPlaces;
  const digits = dividend.replace('.', '').padEnd(lastIndex + 1, '0');
  const rounds: DivisionRound[] = [];
  let remainder = 0;
  for (let digitIndex = 0; digitIndex <= lastIndex; digitIndex++) {
    const partialDividend = remainder * 10 + Number(digits[digitIndex]);
    const quotientDigit = Math.floor(partialDividend / wholeDivisor);
    remainder = partialDividend % wholeDivisor;
    if (quotientDigit > 0 || rounds.length > 0 || digitIndex === lastIndex) {
      rounds.push({
        digitIndex,
        exponent: onesIndex - digitIndex,
        partialDividend,
        quotientDigit,
        product: quotientDigit * wholeDivisor,
        remainder,
      });
    }
  }
  const quotient = roundDown(
    new Fraction(dividend).div(divisor),
    -decimalPlaces,
  );
  return {
    dividend,
    divisor,
    shift,
    wholeDivisor,
    digits,
    onesIndex,
    rounds,
    quotient,
    remainder: new Fraction(dividend).sub(quotient.mul(divisor)),
  };
}

function buildOperandCells(
  trace: DivisionTrace,
  usedDigitCount: number,
  isShifted: boolean,
) {
  const {dividend, divisor, digits, onesIndex, shift} = trace;
  const printedCount = dividend.replace('.', '').length;
  const visibleCount = Math.max(
    printedCount,
    Math.min(usedDigitCount, digits.length),
    isShifted ? onesIndex + 1 : 0,
  );
  const dividendCells = buildDigitCells(
    digits.slice(0, visibleCount).padEnd(digits.length),
    index => index < digits.length - printedCount && {tone: 'muted'},
  );
  const divisorCells = buildDigitCells(divisor);
  const isPointMoved = isShifted && shift > 0;
  if (dividend.includes('.')) {
    dividendCells[onesIndex - shift].point = isPointMoved ? 'crossed' : 'shown';
  }
  if (isPointMoved) {
    divisorCells[divisorCells.length - 1 - shift].point = 'crossed';
  }
  if (isShifted && visibleCount > onesIndex + 1) {
    dividendCells[onesIndex].point = 'shown';
  }
  return {dividend: dividendCells, divisor: divisorCells};
}

/** A round whose quotient digit is 0 has no rows: the next digit joins the row above. */
function buildWorkingRows(
  trace: DivisionTrace,
  roundCount: number,
  hasRemainderPoint: boolean,
): DigitRow[] {
  const {rounds, digits, remainder, onesIndex, shift} = trace;
  const buildRow = (text: string, endIndex: number, isHighlighted: boolean) => {
    const gap = digits.length - 1 - endIndex;
    return {
      cells: buildDigitCells(
        text + ' '.repeat(gap),
        index => isHighlighted && index >= gap && HIGHLIGHT,
      ),
    };
  };
  const subtractions = rounds
    .slice(0, roundCount)
    .filter(round => round.product > 0);
  return subtractions.flatMap((round, index) => {
    const isLatest = index === subtractions.length - 1;
    const next = isLatest ? rounds.at(roundCount) : subtractions[index + 1];
    const remainderText = remainder.equals(0)
      ? '0'
      : formatFixed(remainder, digits.length - 1 - onesIndex + shift);
    return [
      {
        ...buildRow(`${round.product}`, round.digitIndex, false),
        hasRuleBelow: true,
      },
      next
        ? buildRow(`${next.partialDividend}`, next.digitIndex, isLatest)
        : buildRow(
            hasRemainderPoint
              ? remainderText
              : removeDecimalPoint(remainderText),
            digits.length - 1,
            isLatest,
          ),
    ];
  });
}

/**
 * Draws the first `roundCount` rounds. `pendingDigit` stands in the quotient
 * above the next round; `isShifted: false` leaves the points where they are printed.
 */
export function buildDivisionFigure(
  trace: DivisionTrace,
  {
    roundCount = trace.rounds.length,
    pendingDigit = '',
    isShifted = true,
    hasRemainderPoint = false,
  } = {},
): FigureOf<'longDivision'> {
  const {rounds, digits, onesIndex} = trace;
  const writtenDigits =
    rounds
      .slice(0, roundCount)
      .map(round => round.quotientDigit)
      .join('') + pendingDigit;
  const firstIndex = rounds[0].digitIndex;
  const endIndex = firstIndex + writtenDigits.length - 1;
  const leadingZeros = writtenDigits
    ? '0'.repeat(Math.max(0, firstIndex - onesIndex))
    : '';
  const quotient = buildDigitCells(
    (leadingZeros + writtenDigits).padStart(endIndex + 1).padEnd(digits.length),
    index =>
      writtenDigits !== '' &&
      index === digits.length - 1 - endIndex &&
      HIGHLIGHT,
  );
  if (writtenDigits && endIndex > onesIndex) {
    quotient[onesIndex].point = 'shown';
  }
  const usedDigitCount = writtenDigits ? firstIndex + roundCount + 1 : 0;
  return {
    type: 'longDivision',
    ...buildOperandCells(trace, usedDigitCount, isShifted),
    quotient,
    rows: buildWorkingRows(trace, roundCount, hasRemainderPoint),
  };
}
