import type {Answer, StepDraft} from '../../explanation/types';
import {getLeadingExponent, roundDown} from '../../math/decimals';
import {findMeasurementUnit} from '../../math/measurementUnits';
import type {Target} from '../model/types';
import {getConversionFactor} from '../model/workingUnits';
import {formatAmount} from './formatAmount';
import type {Presenter} from './Presenter';
import {describeUnitSize} from './slideParts';
import {
  buildStoryAnswer,
  buildTargetAnswer,
  getTargetValue,
  listAnswerUnits,
} from './storyAnswer';

/** Slides that state a result, or stop at a □ for it when they are the last. */
export interface Move {
  result: Answer;
  /** A compact move takes as few slides as it can. */
  buildSlides(isLast: boolean, isCompact?: boolean): StepDraft[];
}

function listConversionMoves(presenter: Presenter, target: Target): Move[] {
  const {solution} = presenter;
  const {quantity} = target;
  const units = listAnswerUnits(solution, target);
  const result = buildTargetAnswer(solution, target);
  if (
    solution.model.story.directions.rounding ||
    solution.model.story.directions.askedSymbol === 'y' ||
    (units.length === 1 &&
      getConversionFactor(
        {...quantity, unit: units[0]},
        solution.workingUnits,
      ).equals(1))
  ) {
    return [];
  }
  const blanks = units
    .map(unit =>
      formatAmount(
        '□',
        unit,
        quantity.label.endsWith('速さ') ? quantity.perUnit : undefined,
      ),
    )
    .join('');
  const reason = `計算で 出たのは ${presenter.formatValue(quantity)}だけれど、聞かれて いるのは「${blanks.replaceAll('$', '').replaceAll('□', '何')}」だからだよ。${quantity.perUnit ? describeUnitSize(quantity.perUnit, presenter.getUnit(quantity.perUnit)) : ''}${
    quantity.unit.dimension === 'proportion'
      ? `もとに する 量の 1が、${units[0].size.inverse()}${units[0].spelling}に あたるね。`
      : describeUnitSize(units[0], presenter.getUnit(quantity.unit))
  }`;
  const buildSlides = (isLast: boolean) => [
    {
      title: '答えの 単位に なおす',
      body: `聞かれて いる 単位に なおそう。\n${presenter.formatValue(quantity)}${findMeasurementUnit(units[0].spelling) ? '＝' : 'は '}${isLast ? blanks : result.text}`,
      narration: reason,
      reason,
    },
  ];
  return [{result, buildSlides}];
}

/** The quotient to one digit past the one that is kept: 1.37…. */
function formatUnroundedValue({solution}: Presenter, target: Target): string {
  const {exponent, significantDigits = 1} =
    solution.model.story.directions.rounding!;
  const {coefficient} = getTargetValue(solution, target);
  const shown = roundDown(
    coefficient,
    (exponent ?? getLeadingExponent(coefficient) - significantDigits + 1) - 1,
  );
  return `${shown}${shown.equals(coefficient) ? '' : '…'}`;
}

function listRoundingMoves(presenter: Presenter, target: Target): Move[] {
  const {solution} = presenter;
  const {rounding} = solution.model.story.directions;
  if (!rounding || rounding.roundsOperands) {
    return [];
  }
  const result = buildTargetAnswer(solution, target);
  const {coefficient} = getTargetValue(solution, target);
  const exact =
    coefficient.d === 1n
      ? `${coefficient}`
      : formatUnroundedValue(presenter, target);
  const buildSlides = (isLast: boolean) => [
    {
      title: '四捨五入する',
      body: `計算すると ${exact}${formatAmount('', target.units[0]).replaceAll('$', '')}。\n求める 位の 1つ 下の 数字を 四捨五入して、${isLast ? '□' : result.text}`,
      narration:
        '答えは がい数で 聞かれて いるね。残したい 位の、すぐ 下の 数字に 注目しよう。',
      reason: `「${target.quantity.label}」は がい数で 答えるからだよ。${exact}の、求める 位の 1つ 下が 0から 4なら 切り捨て、5から 9なら 切り上げるんだ。`,
    },
  ];
  return [{result, buildSlides}];
}

function createChoiceMove(presenter: Presenter): Move {
  const {targets, choice} = presenter.solution.model;
  const slide: StepDraft = {
    title: 'くらべる',
    body: `同じ 量あたりに そろえたから、くらべられるね。\n数が ${choice === 'larger' ? '大きい' : '小さい'} ほうは どちらかな。`,
    narration:
      '2つの 量が 両方 ちがうと くらべられないけれど、一方を 1に そろえれば、もう一方の 数だけで くらべられるんだ。',
    reason: `${targets.map(({quantity}) => presenter.formatValue(quantity)).join('と ')}は、どちらも 同じ 量あたりの 数だからだよ。`,
    figure: {
      type: 'table',
      hasHeaderColumn: true,
      rows: targets.map(({quantity}) => [
        quantity.label,
        presenter.formatValue(quantity),
      ]),
    },
  };
  return {
    result: buildStoryAnswer(presenter.solution),
    buildSlides: () => [slide],
  };
}

/** Puts each computed value into the unit and precision that the question asks for. */
export function listFinishingMoves(presenter: Presenter): Move[] {
  if (presenter.solution.model.choice) {
    return [createChoiceMove(presenter)];
  }
  return presenter.solution.model.targets.flatMap(target => [
    ...listConversionMoves(presenter, target),
    ...listRoundingMoves(presenter, target),
  ]);
}

/** Two hints and the answer leave this many of the usual eight slides. */
export const MAX_STEP_COUNT = 5;

/** Returns `leading` and the slides of `moves`, which are compact when they would exceed MAX_STEP_COUNT. */
export function buildMoveSlides(
  leading: StepDraft[],
  moves: Move[],
): StepDraft[] {
  const buildSlides = (isCompact: boolean) => [
    ...leading,
    ...moves.flatMap(move =>
      move.buildSlides(move === moves.at(-1), isCompact),
    ),
  ];
  const slides = buildSlides(false);
  return slides.length <= MAX_STEP_COUNT ? slides : buildSlides(true);
}
