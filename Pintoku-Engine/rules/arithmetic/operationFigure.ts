import type {SingleFigure} from '@pintoku/common';
import {countDecimalPlaces, isTerminating} from '../../math/decimals';
import {
  createNumeral,
  formatOperation,
  getResultForm,
  isWholeNumeral,
  type Numeral,
  type Operation,
} from '../../math/numeral';
import {applyOperator} from '../../math/rational';
import {
  buildDivisionFigure,
  traceDivision,
} from '../columnArithmetic/divisionTrace';
import {
  buildFinishedProductFigure,
  traceProduct,
} from '../columnArithmetic/productTrace';
import {
  buildFinishedSumFigure,
  buildSumFigure,
  traceSum,
} from '../columnArithmetic/sumTrace';
import {listFractionMoves} from '../fractions/moves';
import {describeFractionMove} from '../fractions/steps';
import {buildCounterFigure} from './counterFigures';
import {buildDotArray, buildWorkingFigure} from './figures';

export function computeOperation({operator, left, right}: Operation): Numeral {
  return createNumeral(
    applyOperator(operator, left.value, right.value),
    getResultForm([left, right]),
  );
}

function buildCountingFigure(
  operation: Operation,
  result: Numeral,
): SingleFigure | null {
  const numerals = [operation.left, operation.right, result];
  if (!numerals.every(isWholeNumeral)) {
    return null;
  }
  const [left, right, value] = numerals.map(numeral => numeral.value.valueOf());
  switch (operation.operator) {
    case '×':
      return Math.max(left, right) <= 10 ? buildDotArray(left, right) : null;
    case '÷':
      return Math.max(right, value) <= 9
        ? {type: 'groups', groupCount: right, itemCount: value}
        : null;
    default:
      return Math.max(left, value) <= 20
        ? buildCounterFigure(left, operation.operator, right)
        : null;
  }
}

/** True for sums to 20, the 九九 with any zeros, and doubling or halving: they need no written working. */
export function isBasicFact(operation: Operation): boolean {
  const {left, right} = operation;
  const result = computeOperation(operation);
  const roundCount = [left, right, result].filter(({latex}) =>
    /^\d0*$/.test(latex),
  ).length;
  const isMental = '+-'.includes(operation.operator)
    ? roundCount === 3
    : /^\d0*$/.test(right.latex) &&
      (roundCount >= 2 || (right.latex === '2' && left.value.lt(50)));
  return (
    [left, result].every(isWholeNumeral) &&
    (isMental || buildCountingFigure(operation, result) !== null)
  );
}

function buildColumnFigure(
  {operator, left, right}: Operation,
  result: Numeral,
  showsResult: boolean,
): SingleFigure {
  const blanks = result.latex.replace('.', '').replace(/\d/g, '□');
  if (operator === '÷') {
    const trace = traceDivision(
      left.latex,
      right.latex,
      countDecimalPlaces(result.latex),
    );
    return buildDivisionFigure(
      trace,
      showsResult ? {} : {roundCount: 0, pendingDigit: '□'},
    );
  }
  if (operator === '×') {
    const trace = traceProduct(left.latex, right.latex);
    return buildFinishedProductFigure(
      trace,
      // Placing the decimal point is the step that is left to the child.
      showsResult ? undefined : trace.decimalPlaces > 0 ? trace.digits : blanks,
    );
  }
  const trace = traceSum(operator, [left.latex, right.latex]);
  return showsResult
    ? buildFinishedSumFigure(trace)
    : buildSumFigure(trace, trace.decimalPlaces > 0 ? '□' : blanks);
}

/**
 * The whole working of one operation in one figure: counters, an array, 筆算 or
 * fraction steps. The result must not be negative.
 */
export function buildOperationFigure(
  operation: Operation,
  showsResult: boolean,
): SingleFigure {
  const {operator, left, right} = operation;
  const result = computeOperation(operation);
  if (left.value.equals(0) || right.value.equals(0)) {
    return buildWorkingFigure(
      formatOperation(operation),
      showsResult ? result.latex : '□',
    );
  }
  if (left.parts || right.parts || !isTerminating(result.value)) {
    const lines = listFractionMoves({
      operands: [left, right],
      operators: [operator],
    })
      .filter(
        (move, index, moves) =>
          move.kind !== 'join' || moves[index + 1].kind !== 'cancel',
      )
      .map((move, index, moves): [string, string] => [
        showsResult || index < moves.length - 1 ? move.latex : '□',
        describeFractionMove(move).note,
      ]);
    return buildWorkingFigure(formatOperation(operation), ...lines);
  }
  return (
    buildCountingFigure(operation, result) ??
    buildColumnFigure(operation, result, showsResult)
  );
}
