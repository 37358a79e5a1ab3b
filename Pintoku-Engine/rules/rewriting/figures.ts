import type {FigureOf} from '@pintoku/common';
import {addBrackets, Polynomial, ZERO} from '../../math/Polynomial';
import {markLatex, markTerms} from '../algebra/display';
import {formatMultiplier} from '../algebra/structure';

const MAX_UNIT_TICK_COUNT = 24;

/** A number line that covers 0 and `values`, with a labelled tick at 0. */
export function buildNumberLine(values: Polynomial[]): FigureOf<'numberLine'> {
  const positions = [0, ...values.map(value => value.toNumber())];
  const [min, max] = [Math.min(...positions), Math.max(...positions)];
  const hasUnitTicks = max - min >= 2 && max - min <= MAX_UNIT_TICK_COUNT;
  const margin = (max - min) / 8 || 1;
  return {
    type: 'numberLine',
    range: hasUnitTicks
      ? [Math.floor(min) - 1, Math.ceil(max) + 1]
      : [min - margin, max + margin],
    ...(hasUnitTicks && {tickStep: 1}),
    ticks: [{value: 0, label: '0'}],
  };
}

/** Each term as a move along the number line, starting from 0. */
export function buildMovesFigure(
  terms: Polynomial[],
  hidesResult: boolean,
): FigureOf<'numberLine'> {
  const stops = terms.map((_, index) =>
    Polynomial.sum(terms.slice(0, index + 1)),
  );
  const result = stops.at(-1)!;
  const {tickStep, ticks, ...line} = buildNumberLine(stops);
  const turningPoints = stops
    .slice(0, -1)
    .filter(stop => !stop.isZero && !stop.equals(result));
  return {
    ...line,
    // Unit ticks would let a hidden result be counted off.
    ...(!hidesResult && {tickStep}),
    ticks: [
      ...ticks,
      ...turningPoints.map(stop => ({
        value: stop.toNumber(),
        label: `$${stop}$`,
      })),
    ],
    arrows: terms
      .map((term, index) => ({
        from: (stops[index - 1] ?? ZERO).toNumber(),
        to: stops[index].toNumber(),
        label: `$${term.toSigned()}$`,
        tone: (terms.length === 2 ? index === 1 : term.hasMinusSign)
          ? ('secondary' as const)
          : ('primary' as const),
      }))
      .filter(({from, to}) => from !== to),
    points: [
      {
        value: result.toNumber(),
        label: hidesResult ? '?' : `$${result}$`,
        tone: 'accent',
        isHighlighted: true,
      },
    ],
  };
}

/** The distance from 0 to each value. */
export function buildDistanceFigure(
  values: Polynomial[],
  distanceLabel: string,
  formatPoint = (value: Polynomial) => `$${value}$`,
): FigureOf<'numberLine'> {
  const figure = buildNumberLine(values);
  return {
    ...figure,
    ...(formatPoint(values[0]) === '?' && {tickStep: undefined}),
    ticks: [
      ...figure.ticks,
      ...values.map(value => ({
        value: value.toNumber(),
        label: formatPoint(value),
      })),
    ],
    points: values.map(value => ({value: value.toNumber(), tone: 'primary'})),
    arrows: values.map(value => ({
      from: 0,
      to: value.toNumber(),
      label: distanceLabel,
      isHighlighted: true,
    })),
  };
}

/** An arc from the multiplier to every term in the bracket. */
export function buildDistributionFigure(
  multiplier: Polynomial,
  terms: Polynomial[],
): FigureOf<'expression'> {
  const prefix = markLatex(formatMultiplier(multiplier) || '+');
  return {
    type: 'expression',
    lines: [
      {
        text: `$${prefix}${addBrackets(markTerms(terms, () => 'B'))}$`,
        arcs: terms.map((_, index) => ({fromIndex: 0, toIndex: index + 1})),
      },
    ],
  };
}

/** A square of area `radicand`, cut into equal squares whose area has no square factor. */
export function buildRootSquareFigure(
  radicand: Polynomial,
  hidesResult: boolean,
): FigureOf<'areaModel'> {
  const root = radicand.sqrt();
  const outside = root.coefficient.valueOf();
  const tileCount = root.hasRoot && [2, 3, 4].includes(outside) ? outside : 1;
  const tileSide = root.div(tileCount);
  const side = Array(tileCount).fill({
    length: 1,
    label: hidesResult && tileCount === 1 ? '?' : `$${tileSide}$`,
  });
  const label = `${tileCount === 1 ? '面積' : ''}$${tileSide.pow(2)}$`;
  return {
    type: 'areaModel',
    rows: side,
    columns: side,
    cells: side.map(() => side.map(() => ({label, tone: 'secondary'}))),
  };
}
