import {isGradeAtLeast} from '@pintoku/common';
import type {ExplanationDraft} from '../../explanation/types';
import {isTerminating} from '../../math/decimals';
import {getResultForm} from '../../math/numeral';
import {formatFraction, formatMixedNumber} from '../../math/rational';
import type {Problem} from '../../problem/types';
import {INVERSE_OPERATORS} from '../arithmetic/checks';
import {buildWorkingFigure} from '../arithmetic/figures';
import {listRunningValues, recognizeChain} from '../arithmetic/recognize';
import {buildAnswer} from '../wording/answers';
import {
  formatChain,
  getFractionParts,
  joinTerms,
  listFractionMoves,
  type Chain,
  type FractionMove,
} from './moves';
import {buildFractionSteps, describeFractionMove} from './steps';

export interface FractionCalculation extends Chain {
  moves: FractionMove[];
  /** The distinct denominators of the operands that are not whole numbers. */
  denominators: number[];
}

/** A sum or a product that has a fraction in it, or that must be computed in fractions. */
export function recognizeFractionCalculation(
  problem: Problem,
  kind: 'sum' | 'product',
): FractionCalculation | null {
  const chain = recognizeChain(problem, {
    method: ['asFractions'],
    answerForm: ['fraction', 'mixedNumber', 'improperFraction'],
  });
  if (!chain || '+-'.includes(chain.operators[0]) !== (kind === 'sum')) {
    return null;
  }
  const {method, answerForm} = problem.calculation!.instruction;
  const {operands, operators} = chain;
  // A division of two decimals gets here only when no decimal ending fits it.
  const needsFractions =
    getResultForm(operands) !== 'decimal' ||
    method === 'asFractions' ||
    answerForm ||
    operators.join() === '÷' ||
    !listRunningValues(chain).every(value => isTerminating(value));
  if (
    !needsFractions ||
    (kind === 'product' && operands.some(({value}) => value.equals(0)))
  ) {
    return null;
  }
  const fractions = operands
    .map(getFractionParts)
    .filter(parts => parts.denominator > 1);
  const denominators = [...new Set(fractions.map(parts => parts.denominator))];
  const moves = listFractionMoves(chain, {
    reduces:
      denominators.length > 1 ||
      isGradeAtLeast(problem.grade, 'E5') ||
      problem.sentence.includes('約分'),
    prefersMixed:
      answerForm && answerForm !== 'fraction'
        ? answerForm === 'mixedNumber'
        : undefined,
  });
  return {...chain, moves, denominators};
}

/** The solution slides and the answer slide. */
export function buildFractionSolution(
  calculation: FractionCalculation,
  takeaway: string,
): Pick<ExplanationDraft, 'steps' | 'answer' | 'conclusion'> {
  const {moves, operands, operators} = calculation;
  const expression = formatChain(calculation);
  const result = moves.at(-1)!.latex;
  const value = listRunningValues(calculation).at(-1)!;
  const [improper, mixed] = [formatFraction(value), formatMixedNumber(value)];
  const otherForm =
    improper === mixed
      ? undefined
      : {[improper]: mixed, [mixed]: improper}[result];
  const undoing = joinTerms(
    [
      result,
      ...operands
        .slice(1)
        .map(operand => operand.latex)
        .reverse(),
    ],
    operators.map(operator => INVERSE_OPERATORS[operator]).reverse(),
  );
  const lines = moves.map((move): [string, string] => [
    move.latex,
    describeFractionMove(move).note,
  ]);
  return {
    steps: buildFractionSteps(expression, moves),
    answer: buildAnswer(result),
    conclusion: {
      result: `$${expression}=${result}$${otherForm ? `（$${otherForm}$）` : ''}`,
      check: `$${undoing}=${operands[0].latex}$`,
      takeaway,
      narration: `答えは$${result}$。${otherForm ? `$${otherForm}$と同じ大きさだよ。` : ''}逆の計算をすると、はじめの数に戻るね。`,
      figure:
        lines.length === 2
          ? buildWorkingFigure(expression, ...lines)
          : undefined,
    },
  };
}
