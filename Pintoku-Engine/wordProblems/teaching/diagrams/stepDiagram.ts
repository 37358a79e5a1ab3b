import type {Figure, SingleFigure} from '@pintoku/common';
import {isOperation, isQuantity, listQuantities} from '../../model/formula';
import type {Formula, Quantity, Step} from '../../model/types';
import type {Presenter} from '../Presenter';
import {buildDiagram} from './buildDiagram';

type Stage = 'hint' | 'open' | 'solved';

const BLANK = '（　）';

/** Draws the relation of `step` with 「?」 for it and for everything found after it. */
export function buildStepDiagram(
  presenter: Presenter,
  step: Step,
  stage: Stage,
  formatKnown = (quantity: Quantity) => presenter.formatValue(quantity),
): SingleFigure {
  const {steps} = presenter.solution;
  const found = steps
    .slice(0, steps.indexOf(step) + Number(stage === 'solved'))
    .flatMap(({quantity, relation}) => [quantity, relation.remainder]);
  const getText = (formula: Formula) => {
    const isKnown = listQuantities(formula).every(
      quantity => quantity.value ?? found.includes(quantity),
    );
    if (!isQuantity(formula)) {
      return isKnown ? presenter.formatValue(formula) : '?';
    }
    return isKnown ? formatKnown(formula) : presenter.formatValue(formula, '?');
  };
  return buildDiagram({
    relation: step.relation,
    presenter,
    getText,
    sought: step.quantity,
    isHint: stage === 'hint',
  });
}

/** The second hint's drawing. A tape or a row of counters leaves blanks for the `hidden` values, which the first step fills. */
export function buildHintDiagram(presenter: Presenter): {
  figure: SingleFigure;
  hidden: Quantity[];
} {
  const [step] = presenter.solution.steps;
  const drawn = new Set<Quantity>();
  const figure = buildStepDiagram(
    presenter,
    step,
    'hint',
    quantity => drawn.add(quantity) && BLANK,
  );
  const hidden = presenter.listGivens().filter(quantity => drawn.has(quantity));
  return ['tapeDiagram', 'counters'].includes(figure.type) &&
    [2, 3].includes(hidden.length) &&
    JSON.stringify(figure).split(BLANK).length > hidden.length
    ? {figure, hidden}
    : {figure: buildStepDiagram(presenter, step, 'hint'), hidden: []};
}

/** Adds the step's 式 to a drawing that would only repeat the hint's. */
export function extendHintDiagram(
  presenter: Presenter,
  step: Step,
  figure: SingleFigure,
): Figure {
  if (
    step !== presenter.solution.steps[0] ||
    !isOperation(step.formula) ||
    JSON.stringify(figure) !==
      JSON.stringify(buildHintDiagram(presenter).figure)
  ) {
    return figure;
  }
  const line = {
    text: `$${presenter.write(step.formula).latex}$`,
    note: `${step.quantity.label}を 求める 式`,
    isHighlighted: true,
  };
  return figure.type === 'expression'
    ? {...figure, lines: [...figure.lines, line]}
    : {
        type: 'stack',
        figures: [
          figure,
          {type: 'expression', lines: [{...line, note: undefined}]},
        ],
      };
}
