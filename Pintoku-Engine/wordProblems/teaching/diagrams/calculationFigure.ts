import {isGradeAtLeast, type Figure} from '@pintoku/common';
import {isTerminating} from '../../../math/decimals';
import {isOperation} from '../../model/formula';
import type {Step} from '../../model/types';
import type {Presenter} from '../Presenter';

import {createOperation, parseNumeral} from '../../../math/numeral';
import {buildOperationFigure} from '../../../rules/arithmetic/operationFigure';
import {
  buildDivisionFigure,
  traceDivision,
} from '../../../rules/columnArithmetic/divisionTrace';

const MAX_COLUMN_DIGIT_COUNT = 8;

/** The written method of the calculation units, when the step is one operation on plain numbers. */
export function buildCalculationFigure(
  presenter: Presenter,
  step: Step,
  showsResult: boolean,
): Figure | undefined {
  const {formula, division, quantity} = step;
  if (
    !isOperation(formula) ||
    formula.operator === 'lcm' ||
    formula.operator === 'gcd' ||
    formula.operator === 'power' ||
    formula.operator === 'root'
  ) {
    return undefined;
  }
  const operands = [formula.left, formula.right].map(
    operand => presenter.write(operand).latex,
  );
  const {value} = presenter.write(quantity);
  const isPlain = operands.every(
    latex =>
      /^(?:[\d.]+|\d*\\frac\{\d+\}\{\d+\})$/.test(latex) &&
      latex.replace(/\D/g, '').length <= MAX_COLUMN_DIGIT_COUNT,
  );
  const isRounded =
    presenter.solution.model.story.directions.rounding &&
    !isTerminating(value.coefficient);
  if (
    !isPlain ||
    value.hasMinusSign ||
    isRounded ||
    presenter.isJuniorHigh ||
    (presenter.grade === 'E1' && formula.operator === '×')
  ) {
    return undefined;
  }
  if (division) {
    return operands.join().includes('frac')
      ? undefined
      : buildDivisionFigure(
          traceDivision(operands[0], operands[1], 0),
          showsResult ? {} : {roundCount: 0, pendingDigit: '□'},
        );
  }
  const significantDigitCounts = operands.map(
    latex => latex.replace(/0+$/, '').length,
  );
  const isMental =
    isGradeAtLeast(presenter.grade, 'E3') &&
    operands.every(latex => /^\d+$/.test(latex)) &&
    (Math.max(...significantDigitCounts) === 1 ||
      (formula.operator === '×' && operands[0].length < operands[1].length));
  if (isMental) {
    return undefined;
  }
  const [left, right] = operands.map(parseNumeral);
  const figure = buildOperationFigure(
    createOperation(left, formula.operator, right),
    showsResult,
  );
  // The column then shows the product's digits without its decimal point, which would read as the answer.
  return !showsResult &&
    formula.operator === '×' &&
    /^[\d.]*\.[\d.]*$/.test(operands.join(''))
    ? {
        type: 'stack',
        figures: [
          figure,
          {type: 'expression', lines: [{text: '小数点は どこに うつかな。'}]},
        ],
      }
    : figure;
}
