import type {FigureOf, SingleFigure} from '@pintoku/common';
import {isOperation, listRelatedQuantities} from '../../model/formula';
import type {Equation, Meaning, Quantity} from '../../model/types';
import type {Presenter} from '../Presenter';
import {
  formatExpression,
  isWrittenTwice,
  writeExpression,
} from '../wording/equationWording';
import {buildDiagram} from './buildDiagram';
import {buildEqualPartsDiagram} from './tapeDiagrams';

export function buildExpressionTable(
  presenter: Presenter,
  showsExpressions: boolean,
): FigureOf<'table'> {
  const {steps, algebra} = presenter.solution;
  const createRow = (quantity: Quantity, isShown: boolean) => [
    quantity.label,
    {
      text: isShown ? formatExpression(presenter, quantity) : '?',
      isHighlighted: !algebra!.unknowns.includes(quantity),
    },
  ];
  return {
    type: 'table',
    hasHeaderColumn: true,
    rows: [
      ...algebra!.unknowns.map(quantity => createRow(quantity, true)),
      ...steps
        .slice(0, 6)
        .map(({quantity}) => createRow(quantity, showsExpressions)),
      ...algebra!.equations
        .filter(({relation}) => isWrittenTwice(relation, presenter))
        .map(({relation: {result, formula}}) => [
          '別の表し方',
          {
            text: showsExpressions
              ? presenter.formatValue(
                  result,
                  writeExpression(presenter, formula),
                )
              : '?',
            isHighlighted: true,
          },
        ]),
    ],
  };
}

const DRAWN_MEANINGS: Meaning[] = [
  'combine',
  'compare',
  'geometry',
  'pythagoras',
  'proportion',
  'change',
];

/** The diagram of the relation behind `equation`, or else its two sides on a balance. */
export function buildEquationDiagram(
  presenter: Presenter,
  {relation, latex}: Equation,
): SingleFigure {
  const isDrawable =
    DRAWN_MEANINGS.includes(relation.meaning) &&
    isOperation(relation.formula) &&
    listRelatedQuantities(relation).every(
      quantity => !presenter.write(quantity).value.hasMinusSign,
    );
  if (isDrawable) {
    return buildDiagram({
      relation,
      presenter,
      getText: formula => formatExpression(presenter, formula),
    });
  }
  const sides = latex.split('=');
  if (
    isWrittenTwice(relation, presenter) &&
    relation.result.label.startsWith('追いつく')
  ) {
    return buildEqualPartsDiagram(
      sides.map((side, index) => ({
        label: `${index + 1}人目の道のり`,
        count: 1,
        text: `$${side}$`,
      })),
    );
  }
  const [left, right] = sides.map(side => [
    {
      label: `$${side}$`,
      shape: /[xy]/.test(side) ? ('box' as const) : ('weight' as const),
    },
  ]);
  return {type: 'balance', balances: [{left, right}]};
}
