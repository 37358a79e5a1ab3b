import type {FigureOf} from '@pintoku/common';
import {
  createNumeral,
  createOperation,
  getResultForm,
  type Numeral,
  type Operation,
} from '../../math/numeral';
import {isTerminating} from '../../math/decimals';
import {computeOperation} from '../arithmetic/operationFigure';
import {formatValue} from '../wording/answers';

/** Two pairs in proportion, such as equal fractions or equal ratios, with one value to find. */
export interface Scaling {
  from: Numeral;
  to: Numeral;
  /** What takes `from` to `to`, applied to the partner of `from`. */
  operation: Operation;
  result: Numeral;
  /** 3をかける, 2でわる. */
  action: string;
}

export function findScaling(
  from: Numeral,
  to: Numeral,
  partner: Numeral,
): Scaling {
  const ratio = to.value.div(from.value);
  const isDivision =
    ratio.d > 1n &&
    (ratio.n === 1n ||
      (!isTerminating(ratio) && isTerminating(ratio.inverse())));
  const factor = createNumeral(
    isDivision ? ratio.inverse() : ratio,
    getResultForm([from, to]),
  );
  const operation = createOperation(partner, isDivision ? '÷' : '×', factor);
  return {
    from,
    to,
    operation,
    result: computeOperation(operation),
    action: formatValue(factor.latex) + (isDivision ? 'でわる' : 'をかける'),
  };
}

/** Two rows named by `headers`, with the same arrow on both; the value to find is in row `askedRowIndex`. */
export function buildScalingTable(
  {from, to, operation}: Scaling,
  {
    headers,
    askedRowIndex,
    unknown = '□',
  }: {headers: string[]; askedRowIndex: number; unknown?: string},
  showsFactor: boolean,
): FigureOf<'table'> {
  const label = showsFactor
    ? `$${operation.operator}${operation.right.latex}$`
    : '?';
  const givenRow = [from, to].map(({latex}) => formatValue(latex));
  const askedRow = [
    formatValue(operation.left.latex),
    {text: unknown, isHighlighted: true},
  ];
  return {
    type: 'table',
    hasHeaderColumn: true,
    rows: headers.map((header, index) => [
      header,
      ...(index === askedRowIndex ? askedRow : givenRow),
    ]),
    arrows: (['above', 'below'] as const).map(side => ({
      side,
      fromIndex: 0,
      toIndex: 1,
      label,
    })),
  };
}

/** The value that adding the same number to both, rather than multiplying, would give. */
export function getAdditiveResult({from, to, operation}: Scaling): string {
  return createNumeral(operation.left.value.add(to.value).sub(from.value).abs())
    .latex;
}
