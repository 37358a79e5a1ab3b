import type {FigureOf} from '@pintoku/common';
import type {SlideDraft, StepDraft} from '../../explanation/types';
import {findMeasurementUnit} from '../../math/measurementUnits';
import {typesetNotation} from '../../problem/notationRuns';
import {
  estimateNarrationSeconds,
  getMaxBodyLength,
  MAX_NARRATION_SECONDS,
  measureBodyLength,
} from '../../verification/textLength';
import type {Unit} from '../lexicon/counters';
import {listQuantities} from '../model/formula';
import type {Quantity, Relation} from '../model/types';
import {getConversionFactor} from '../model/workingUnits';
import {joinSurfaces} from '../parsing/tokens';
import {
  formatPrintedAmount,
  getDistinctName,
  qualifyNoun,
} from '../readers/labels';
import {formatUnit} from './formatAmount';
import type {Presenter} from './Presenter';

/** Returns the first of `bodies` that fits a slide, since a story's own nouns can be long. */
export function fitBody({grade}: Presenter, ...bodies: string[]): string {
  // Kana spelling lengthens a text after it is measured here.
  const maxLength = getMaxBodyLength(grade) - (grade === 'E1' ? 8 : 3);
  return (
    bodies.find(body => measureBodyLength(body) <= maxLength) ?? bodies.at(-1)!
  );
}

/** Drops sentences from the end of `text` until it can be spoken on one slide. */
export function fitNarration(
  {grade}: Pick<Presenter, 'grade'>,
  text: string,
): string {
  const shorter = text.replace(/(?<=。)[^。]+。$/, '');
  return shorter !== text &&
    estimateNarrationSeconds(text, grade) > MAX_NARRATION_SECONDS
    ? fitNarration({grade}, shorter)
    : text;
}

export function formatAskedLabels({solution}: Presenter): string {
  return solution.model.targets
    .map(({quantity}) => `「${quantity.label}」`)
    .join('と');
}

/** A multiple is named by what it multiplies. */
function getFactName(quantity: Quantity, relations: Relation[]): string {
  const [standard] = relations.flatMap(({formula}) =>
    listQuantities(formula)[1] === quantity ? listQuantities(formula)[0] : [],
  );
  return quantity.label === '倍' && standard
    ? `${standard.label}の 何倍か`
    : quantity.label;
}

/** The numbers of a puzzle mean nothing apart from its sentences, so those are listed instead. */
function listFactRows(presenter: Presenter): string[][] {
  const {story, relations} = presenter.solution.model;
  if (relations.some(({meaning}) => meaning === 'phrase')) {
    const sentences = new Set(
      presenter
        .listGivens()
        .flatMap(({mention}) => (mention ? [mention.clause.sentence] : [])),
    );
    return Array.from(sentences, sentence => [
      'じょうけん',
      typesetNotation(joinSurfaces(sentence)).replaceAll(',', '、'),
    ]);
  }
  const equation = story.tokens.find(token => token.kind === 'equation');
  return [
    ...(equation
      ? [['関係の 式', `$${equation.surface.replace(/m$/, '')}$`]]
      : []),
    ...presenter
      .listGivens()
      .filter(
        ({label}) =>
          (!label.startsWith('$') || label.includes(' ')) &&
          !/^円周率$| 1つ分$/.test(label),
      )
      .map(quantity => [
        getFactName(quantity, relations),
        presenter.formatGiven(quantity),
      ]),
  ];
}

/** The first hint: what is known and what is asked. */
export function buildFactsHint(
  presenter: Presenter,
  question: string,
): SlideDraft {
  const asked = formatAskedLabels(presenter);
  const figure: FigureOf<'table'> = {
    type: 'table',
    hasHeaderColumn: true,
    rows: [
      ...listFactRows(presenter),
      ...presenter.solution.model.targets.map(({quantity}) => [
        quantity.label,
        {text: '?', tone: 'accent' as const, isHighlighted: true},
      ]),
    ],
  };
  return {
    title: 'わかって いる こと',
    body: fitBody(presenter, `求めるのは${asked}だね。\n${question}`, question),
    narration: `わかって いる ことを、表に 整理したよ。はてなの ところが、聞かれて いる ことだね。${question}`,
    figure,
  };
}

function buildDistractorSteps(presenter: Presenter): StepDraft[] {
  const distractors = presenter.solution.model.distractors.filter(
    ({amount}) => amount.status === 'given',
  );
  const usedMentions = presenter
    .listGivens()
    .flatMap(({mention}) => mention ?? []);
  const amounts = [
    ...new Set(
      distractors.map(mention =>
        qualifyNoun(
          getDistinctName(mention, usedMentions),
          formatPrintedAmount(mention),
        ),
      ),
    ),
  ]
    .slice(0, 3)
    .join('と ');
  const asked = formatAskedLabels(presenter);
  return amounts
    ? [
        {
          title: '使わない 数',
          body: fitBody(
            presenter,
            `${amounts}は、${asked}に かんけいが ないね。\n式には 使わないよ。`,
            `${amounts}は、式には 使わないよ。`,
          ),
          narration:
            '問題に 出て くる 数を、全部 使うとは かぎらないよ。聞かれて いる ことに 関係の ある 数だけを 選ぼう。',
          reason: `${amounts}が ほかの 数に かわっても、${asked}は かわらないからだよ。`,
        },
      ]
    : [];
}

/** The givens that the working writes otherwise than the story does. */
export function listConvertedGivens(presenter: Presenter): Quantity[] {
  const {workingUnits, model} = presenter.solution;
  return presenter
    .listGivens()
    .filter(
      quantity =>
        model.story.directions.rounding?.roundsOperands ||
        !getConversionFactor(quantity, workingUnits).equals(1) ||
        (quantity.mention?.amount.printedUnits.length ?? 1) > 1,
    );
}

/** 「1m20cm＝120cm」, or the same rate for another unit of time. */
export function formatConversion(
  presenter: Presenter,
  quantity: Quantity,
): string {
  const {unit, perUnit, label} = quantity;
  const [given, working] = [
    presenter.formatGiven(quantity),
    presenter.formatValue(quantity),
  ];
  if (presenter.solution.model.story.directions.rounding?.roundsOperands) {
    return `${given}→約${working}`;
  }
  if (
    perUnit &&
    presenter.getUnit(perUnit) !== perUnit &&
    !label.endsWith('速さ')
  ) {
    return `${quantity.mention?.amount.perUnit ? '' : `1${formatUnit(perUnit)}で `}${given}は、1${formatUnit(presenter.getUnit(perUnit))}で ${working}`;
  }
  const isMeasured = [unit, presenter.getUnit(unit)].every(
    ({spelling}) => !spelling || findMeasurementUnit(spelling),
  );
  return `${given}${isMeasured && !/割.*分/.test(given) ? '＝' : 'は '}${working}`;
}

/** 「1mは 100cmだよ。」 for two units of one dimension. */
export function describeUnitSize(...units: Unit[]): string {
  const [small, large] = units.toSorted((left, right) =>
    left.size.compare(right.size),
  );
  return small.spelling && large.spelling && small.size.lt(large.size)
    ? `1${formatUnit(large)}は ${large.size.div(small.size)}${formatUnit(small)}だよ。`
    : '';
}

function buildConversionSteps(presenter: Presenter): StepDraft[] {
  const isEstimate =
    presenter.solution.model.story.directions.rounding?.roundsOperands;
  const converted = listConvertedGivens(presenter);
  const lines = converted.map(quantity =>
    formatConversion(presenter, quantity),
  );
  const createStep = (
    title: string,
    lead: string,
    reason: string,
  ): StepDraft[] => [
    {
      title,
      body: fitBody(presenter, `${lead}\n${lines.join('、')}`, lead),
      narration: reason,
      reason,
      figure: {type: 'expression', lines: lines.map(text => ({text}))},
    },
  ];
  if (converted.length === 0) {
    return [];
  }
  const [first] = converted;
  const given = presenter.formatGiven(first);
  if (isEstimate) {
    const mode = {
      ceil: '切り上げる',
      floor: '切り捨てる',
      round: '四捨五入する',
    }[presenter.solution.model.story.directions.rounding!.mode ?? 'round'];
    return createStep(
      'がい数に する',
      `およその 数で いいから、先に ${mode}よ。`,
      `聞かれて いるのは、およその${formatAskedLabels(presenter)}だね。${given}などを 先に がい数に すると、かんたんな 計算で 見積もれるんだ。`,
    );
  }
  const unit = presenter.getUnit(first.unit);
  const [from, to] =
    first.perUnit && unit === first.unit
      ? [first.perUnit, presenter.getUnit(first.perUnit)]
      : [first.mention?.amount.printedUnits[0] ?? first.unit, unit];
  return converted.every(quantity => quantity.unit.dimension === 'proportion')
    ? createStep(
        '割合を 小数に する',
        'もとに する 量を 1と みた 数に なおすよ。',
        `${given}は、もとに する 量を ${first.unit.symbol === '割' ? 10 : 100}と みた 言い方だね。式では もとに する 量を 1と みるから、${presenter.formatValue(first)}に なおすんだ。`,
      )
    : createStep(
        '単位を そろえる',
        '単位が ちがうと 計算できないから、そろえよう。',
        `${given}の ままでは 単位が そろわず 計算できないから、${formatUnit(to)}に なおすんだ。${describeUnitSize(from, to)}`,
      );
}

/** What has to be settled before any calculation: irrelevant numbers and mixed units. */
export function buildPreparationSteps(presenter: Presenter): StepDraft[] {
  return [
    ...buildDistractorSteps(presenter),
    ...buildConversionSteps(presenter),
  ];
}
