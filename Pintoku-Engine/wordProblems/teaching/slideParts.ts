import type {FigureOf} from '@pintoku/common';
import type {SlideDraft, StepDraft} from '../../explanation/types';
import {findMeasurementUnit} from '../../math/measurementUnits';
import {typesetNotation} from '../../problem/notationRuns';
import {
  getMaxBodyLength,
  measureBodyLength,
} from '../../verification/textLength';
import type {Quantity} from '../model/types';
import {getConversionFactor} from '../model/workingUnits';
import {joinSurfaces} from '../parsing/tokens';
import {
  formatPrintedAmount,
  getDistinctName,
  qualifyNoun,
} from '../readers/labels';

import type {Presenter} from './Presenter';

/** Returns the first of `bodies` that fits a slide, since a story's own nouns can be long. */
export function fitBody({grade}: Presenter, ...bodies: string[]): string {
  // Kana spelling lengthens a text after it is measured here.
  const maxLength = getMaxBodyLength(grade) - (grade === 'E1' ? 8 : 3);
  return (
    bodies.find(body => measureBodyLength(body) <= maxLength) ?? bodies.at(-1)!
  );
}

export function formatAskedLabels({solution}: Presenter): string {
  return solution.model.targets
    .map(({quantity}) => `「${quantity.label}」`)
    .join('と');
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
      .filter(({label}) => !label.startsWith('$') || label.includes(' '))
      .map(quantity => [quantity.label, presenter.formatGiven(quantity)]),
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
    narration: `わかって いる ことと、聞かれて いる ことを、表に 整理したよ。場面を 思いうかべて みよう。${question}`,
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

function buildConversionSteps(presenter: Presenter): StepDraft[] {
  const isEstimate =
    presenter.solution.model.story.directions.rounding?.roundsOperands;
  const converted = listConvertedGivens(presenter);
  const lines = converted.map(
    quantity =>
      `${presenter.formatGiven(quantity)}${isEstimate ? '→約' : [quantity.unit, presenter.getUnit(quantity.unit)].every(({spelling}) => !spelling || findMeasurementUnit(spelling)) ? '＝' : 'は '}${presenter.formatValue(quantity)}`,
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
  if (isEstimate) {
    return createStep(
      'がい数に する',
      'およその 数で いいから、先に 四捨五入するよ。',
      '見積もりでは、先に がい数に して おくと、計算が かんたんに なるんだ。',
    );
  }
  return converted.every(({unit}) => unit.dimension === 'proportion')
    ? createStep(
        '割合を 小数に する',
        'もとに する 量を 1と みた 数に なおすよ。',
        '百分率や 歩合の ままでは、計算に 使えないんだ。100%が 1に あたるよ。',
      )
    : createStep(
        '単位を そろえる',
        '単位が ちがうと 計算できないから、そろえよう。',
        '単位が ちがうと、同じ 1でも 大きさが ちがうね。だから、先に 同じ 単位に なおすんだ。',
      );
}

/** What has to be settled before any calculation: irrelevant numbers and mixed units. */
export function buildPreparationSteps(presenter: Presenter): StepDraft[] {
  return [
    ...buildDistractorSteps(presenter),
    ...buildConversionSteps(presenter),
  ];
}
