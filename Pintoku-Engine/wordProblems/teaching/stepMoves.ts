import type {StepDraft} from '../../explanation/types';
import {isTerminating} from '../../math/decimals';
import {buildAnswer, buildQuotientAnswer} from '../../rules/wording/answers';
import {measureBodyLength} from '../../verification/textLength';
import {
  buildSum,
  isOperation,
  listQuantities,
  listRelatedQuantities,
} from '../model/formula';
import type {Formula, Step} from '../model/types';
import {buildCalculationFigure} from './diagrams/calculationFigure';
import {buildStepDiagram, extendHintDiagram} from './diagrams/stepDiagram';
import type {Move} from './finishingMoves';
import {formatClockTime} from './formatAmount';
import {
  formatWordFormula,
  getOperationName,
  hasName,
  type Presenter,
} from './Presenter';
import {fitBody, fitNarration} from './slideParts';
import {buildTargetAnswer} from './storyAnswer';
import {describeStep} from './wording/describeStep';
import {formatWordEquation} from './wording/formulaWording';

/** A longer text leaves too little room for the figure, so it is shared between two slides. */
const MAX_REASON_LENGTH = 80;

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

/** Says what each number of the 式 stands for. */
function describeOperands(
  presenter: Presenter,
  {quantity, formula}: Step,
): string {
  const operands = [...new Set(listQuantities(formula))]
    .filter(hasName)
    .slice(0, 3);
  const meanings = operands
    .map(operand => `${presenter.formatValue(operand)}は「${operand.label}」`)
    .join('、');
  return isOperation(formula) && meanings
    ? `${meanings}だね。この 計算の 答えが「${quantity.label}」に なるよ。`
    : '';
}

function buildStepSlides(
  presenter: Presenter,
  step: Step,
  isLast: boolean,
  isCompact = false,
): StepDraft[] {
  const {quantity, formula, relation} = step;
  const {fact = '', why, elaboration} = describeStep(step, presenter);
  const calculation = formatCalculation(presenter, step, isLast);
  const figure = buildStepDiagram(presenter, step, 'open');
  const isOnlyStep = presenter.solution.steps.length === 1;
  const isPlainOperation =
    hasExpression(step) &&
    !relation.shape &&
    !['function', 'similarity', 'pattern', 'angle', 'phrase'].includes(
      relation.meaning,
    );
  const conclusion =
    fact && isPlainOperation && quantity === relation.result
      ? `だから、${getOperationName(formula)}だよ。`
      : why;
  const isSplit = measureBodyLength(fact + conclusion) > MAX_REASON_LENGTH;
  const reasons = [...(isSplit ? [] : [fact + conclusion]), fact || why, why];
  const explanation: StepDraft = {
    title:
      isOnlyStep && isPlainOperation && presenter.grade !== 'E1'
        ? `なぜ ${getOperationName(formula)}？`
        : quantity.label,
    body: fitBody(
      presenter,
      ...reasons,
      `図から、${getOperationName(formula)}だと わかるね。`,
    ),
    narration: fitNarration(presenter, elaboration),
    reason:
      relation.shape && !fact
        ? `${elaboration}だから、${formatWordEquation(relation)}だよ。`
        : elaboration,
    figure: extendHintDiagram(presenter, step, figure),
  };
  const shortReasons = isCompact
    ? [`「${quantity.label}」は ${getOperationName(formula)}で 求めるよ。`]
    : [];
  const merged = fitBody(
    presenter,
    ...[...reasons, ...shortReasons].map(text => `${text}\n${calculation}`),
    '',
  );
  if (merged && (isCompact || step !== presenter.solution.steps.at(-1))) {
    return [
      {
        ...explanation,
        body: merged,
        figure: extendHintDiagram(
          presenter,
          step,
          isLast ? figure : buildStepDiagram(presenter, step, 'solved'),
        ),
      },
    ];
  }
  const words = isSplit && fact ? why : formatWordFormula(formula);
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
      reason: describeOperands(presenter, step) || elaboration,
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
  {relation, quantity, formula, division}: Step,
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
          reason: `「${quantity.label}」が ${division.quotient}の ままだと、${remainder}が のこって しまうからだよ。`,
        }
      : {
          title: 'あまりを どう する？',
          body: `あまりの ${remainder}では 1つ分に たりないから、数えないよ。\n「${quantity.label}」は ${isLast ? '□' : latex}`,
          narration:
            '計算すると あまりが 出たね。あまった ぶんで、もう 1つ できるか 考えよう。',
          reason: `あまりの ${remainder}だけでは、${presenter.formatValue(listQuantities(formula).at(-1)!)}に たりず、「${quantity.label}」を ふやせないからだよ。`,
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
      buildSlides: (isLast, isCompact) =>
        buildStepSlides(presenter, step, isLast, isCompact),
    },
    ...listRemainderMoves(presenter, step),
  ];
}
