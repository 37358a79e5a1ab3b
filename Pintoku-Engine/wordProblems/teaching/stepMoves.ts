import {isGradeAtLeast, type SingleFigure} from '@pintoku/common';
import type {StepDraft} from '../../explanation/types';
import {isTerminating} from '../../math/decimals';
import {createOperation, parseNumeral} from '../../math/numeral';
import {buildOperationFigure} from '../../rules/arithmetic/operationFigure';
import {
  buildDivisionFigure,
  traceDivision,
} from '../../rules/columnArithmetic/divisionTrace';
import {buildAnswer, buildQuotientAnswer} from '../../rules/wording/answers';
import {
  buildSum,
  isOperation,
  isQuantity,
  listQuantities,
  listRelatedQuantities,
} from '../model/formula';
import type {Formula, Step} from '../model/types';
import {buildDiagram} from './diagrams/buildDiagram';
import {formatClockTime} from './formatAmount';
import type {Move} from './finishingMoves';
import {formatWordFormula, getOperationName, type Presenter} from './Presenter';
import {fitBody} from './slideParts';
import {buildTargetAnswer} from './storyAnswer';
import {describeStep} from './wording/describeStep';

const MAX_COLUMN_DIGIT_COUNT = 8;

/** Draws the relation of `step` with 「?」 for it and for everything found after it. */
export function buildStepDiagram(
  presenter: Presenter,
  step: Step,
  stage: 'hint' | 'open' | 'solved',
): SingleFigure {
  const {steps} = presenter.solution;
  const pending = steps
    .slice(steps.indexOf(step) + Number(stage === 'solved'))
    .map(({quantity}) => quantity);
  const getText = (formula: Formula) =>
    isQuantity(formula) && pending.includes(formula)
      ? presenter.formatValue(formula, '?')
      : presenter.formatValue(formula);
  return buildDiagram({
    relation: step.relation,
    presenter,
    getText,
    isHint: stage === 'hint',
  });
}

/** The left side of the step's 式. First grade adds equal groups instead of multiplying. */
export function formatStepExpression(
  presenter: Presenter,
  {formula}: Step,
): string {
  const isRepeatedAddition =
    presenter.grade === 'E1' &&
    isOperation(formula) &&
    formula.operator === '×';
  return presenter.write(
    isRepeatedAddition
      ? buildSum(
          ...Array<Formula>(presenter.getSize(formula.right)).fill(
            formula.left,
          ),
        )
      : formula,
  ).latex;
}

export function hasExpression({relation, formula}: Step): boolean {
  return (
    isOperation(formula) &&
    !['clock', 'commonMultiple', 'commonDivisor'].includes(relation.meaning)
  );
}

/** The 式 of a step with its result, as markup. */
export function formatStepStatement(presenter: Presenter, step: Step): string {
  const {division, quantity} = step;
  const result = division
    ? `${division.quotient}\\text{あまり}${division.remainder}`
    : presenter.write(quantity).latex;
  const expression = formatStepExpression(presenter, step);
  return expression === result ? `$${result}$` : `$${expression}=${result}$`;
}

/** The written method of the calculation units, when the step is one operation on plain numbers. */
function buildCalculationFigure(
  presenter: Presenter,
  step: Step,
  showsResult: boolean,
): SingleFigure | undefined {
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
  return buildOperationFigure(
    createOperation(left, formula.operator, right),
    showsResult,
  );
}

/** Splits a span of time at the full hour that it passes: 「10時まで 20分だね。」 */
function formatHourSplit(
  presenter: Presenter,
  {relation, quantity}: Step,
): string {
  const clocks =
    relation.meaning === 'clock'
      ? listRelatedQuantities(relation).filter(
          ({unit}) => unit.dimension === 'clock',
        )
      : [];
  const [start, end] = clocks
    .map(clock => presenter.getSize(clock))
    .sort((left, right) => left - right);
  const isBackward =
    clocks.includes(quantity) && presenter.getSize(quantity) === start;
  const hour = isBackward
    ? Math.floor(end / 60) * 60
    : Math.ceil(start / 60) * 60;
  return hour > start && hour < end
    ? `${formatClockTime(hour)}まで ${isBackward ? `${end - hour}分 もどして` : `${hour - start}分 すすめて`}、のこりを 考えよう。\n`
    : '';
}

function formatCalculation(
  presenter: Presenter,
  step: Step,
  isLast: boolean,
): string {
  const {quantity, division} = step;
  const {value} = presenter.write(quantity);
  const expression = formatStepExpression(presenter, step);
  if (isLast && value.letters.length > 0 && !presenter.isJuniorHigh) {
    return '数や 文字を あてはめた 式は □';
  }
  if (!hasExpression(step) || (isLast && value.letters.length > 0)) {
    const lead = hasExpression(step)
      ? `$${expression}$ を 文字式の きまりで 書くと`
      : `${formatHourSplit(presenter, step)}「${quantity.label}」は`;
    return `${lead} ${isLast ? '□' : presenter.formatValue(quantity)}`;
  }
  if (
    presenter.solution.model.story.directions.rounding &&
    !isTerminating(value.coefficient)
  ) {
    return `$${expression}$`;
  }
  return isLast
    ? `$${expression}=\\square${division ? '\\text{あまり}\\square' : ''}$`
    : formatStepStatement(presenter, step);
}

function buildStepSlides(
  presenter: Presenter,
  step: Step,
  isLast: boolean,
): StepDraft[] {
  const {quantity, formula, relation} = step;
  const {why, elaboration} = describeStep(step, presenter);
  const calculation = formatCalculation(presenter, step, isLast);
  const figure = buildStepDiagram(presenter, step, 'open');
  const isOnlyStep = presenter.solution.steps.length === 1;
  const explanation: StepDraft = {
    title:
      isOnlyStep &&
      hasExpression(step) &&
      relation.meaning !== 'geometry' &&
      presenter.grade !== 'E1'
        ? `なぜ ${getOperationName(formula)}？`
        : quantity.label,
    body: fitBody(
      presenter,
      why,
      `図から、${getOperationName(formula)}だと わかるね。`,
    ),
    narration: elaboration,
    reason: elaboration,
    figure,
  };
  const merged = `${why}\n${calculation}`;
  if (
    step !== presenter.solution.steps.at(-1) &&
    fitBody(presenter, merged, '') !== ''
  ) {
    return [
      {
        ...explanation,
        body: merged,
        figure: buildStepDiagram(presenter, step, 'solved'),
      },
    ];
  }
  const words = formatWordFormula(formula);
  const hasWords =
    hasExpression(step) &&
    !['phrase', 'function'].includes(relation.meaning) &&
    !(presenter.grade === 'E1' && words.includes('×'));
  return [
    explanation,
    {
      title: hasExpression(step) ? '式に して 計算する' : '図から 見つける',
      body: fitBody(
        presenter,
        ...(hasWords ? [`${words}\n${calculation}`] : []),
        calculation,
      ),
      narration: `図で 考えた ことを、数に あてはめたよ。${isLast ? `「${quantity.label}」は どう なるかな。` : `これで「${quantity.label}」が わかるね。`}`,
      reason: `${listQuantities(formula)
        .slice(0, 3)
        .map(
          operand => `${presenter.formatValue(operand)}は「${operand.label}」`,
        )
        .join('、')}だね。これで「${quantity.label}」が きまるよ。`,
      figure:
        (hasExpression(step)
          ? buildCalculationFigure(presenter, step, !isLast)
          : undefined) ?? figure,
    },
  ];
}

/** What the story does with a remainder that it does not ask for. */
function listRemainderMoves(
  presenter: Presenter,
  {relation, quantity, division}: Step,
): Move[] {
  if (!division || relation.remainder) {
    return [];
  }
  const remainder = presenter.formatValue(
    relation.result,
    `${division.remainder}`,
  );
  const {latex} = presenter.write(quantity);
  const buildSlides = (isLast: boolean) => [
    relation.quotientRounding === 'up'
      ? {
          title: 'あまりを どう する？',
          body: `あまりの ${remainder}の ぶんも いるから、1 ふやすよ。\n$${division.quotient}+1=${isLast ? '\\square' : latex}$`,
          narration:
            '計算の 答えが、そのまま 問題の 答えに なるとは かぎらないよ。あまった ぶんを、どう するか 考えよう。',
          reason: `${division.quotient}の ままだと、${remainder}が のこって しまうからだよ。`,
        }
      : {
          title: 'あまりを どう する？',
          body: `あまりの ${remainder}では 1つ分に たりないから、数えないよ。\n「${quantity.label}」は ${isLast ? '□' : latex}`,
          narration:
            '計算すると あまりが 出たね。あまった ぶんで、もう 1つ できるか 考えよう。',
          reason: `${remainder}だけでは、もう 1つ分には ならないからだよ。`,
        },
  ];
  return [{result: buildAnswer(latex), buildSlides}];
}

export function listStepMoves(presenter: Presenter, step: Step): Move[] {
  const {solution} = presenter;
  const {division, quantity} = step;
  const clockTarget = solution.model.targets.find(
    target =>
      target.quantity === quantity && quantity.unit.dimension === 'clock',
  );
  const plainResult = division
    ? buildQuotientAnswer(`${division.quotient}`, `${division.remainder}`)
    : buildAnswer(presenter.write(quantity).latex);
  return [
    {
      result: clockTarget
        ? buildTargetAnswer(solution, clockTarget)
        : plainResult,
      buildSlides: isLast => buildStepSlides(presenter, step, isLast),
    },
    ...listRemainderMoves(presenter, step),
  ];
}
