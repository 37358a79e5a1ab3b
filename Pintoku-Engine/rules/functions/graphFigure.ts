import type {FigureOf} from '@pintoku/common';
import {formatPoint, type Point, type SchoolFunction} from './schoolFunction';

type Graph = FigureOf<'coordinatePlane'>;

const CURVE_KINDS = {
  proportional: 'line',
  linear: 'line',
  inverse: 'hyperbola',
  quadratic: 'parabola',
} as const;

export function getPosition({x, y}: Point): [number, number] {
  return [x.toNumber(), y.toNumber()];
}

function getAxisRange(
  coordinates: number[],
  isSymmetric: boolean,
): [number, number] {
  const covered = [
    -2,
    2,
    ...coordinates,
    ...(isSymmetric ? coordinates.map(value => -value) : []),
  ];
  const [min, max] = [Math.min(...covered), Math.max(...covered)];
  const margin = Math.max(1, (max - min) / 6);
  return [Math.floor(min - margin), Math.ceil(max + margin)];
}

/** A plane that fits `points`. A point without `label` shows its coordinates. */
export function buildGraph(
  functions: SchoolFunction[],
  points: (Point & {label?: string})[],
): Graph {
  const positions = points.map(getPosition);
  // A hyperbola needs room for both of its tails.
  const reaches = functions.flatMap(({kind, a}) =>
    kind === 'inverse' ? 2.4 * Math.sqrt(a.abs().toNumber()) : [],
  );
  const kinds = functions.map(({kind}) => kind);
  return {
    type: 'coordinatePlane',
    xRange: getAxisRange(
      [...positions.map(([x]) => x), ...reaches],
      kinds.includes('inverse') || kinds.includes('quadratic'),
    ),
    yRange: getAxisRange(
      [...positions.map(([, y]) => y), ...reaches],
      kinds.includes('inverse'),
    ),
    curves: functions.map(({kind, a, b}, index) => ({
      kind: CURVE_KINDS[kind],
      a: a.toNumber(),
      b: b.toNumber(),
      tone: index ? 'secondary' : 'primary',
    })),
    points: points.map((point, index) => ({
      at: positions[index],
      label: point.label ?? formatPoint(point),
      tone: 'accent',
      isHighlighted: point.label === '?',
    })),
  };
}

/** For a hint, whose grid would let the answer be read off. */
export function buildSketch(graph: Graph): Graph {
  return {...graph, isSketch: true};
}

/** The horizontal and the vertical move from `start` to `end`. */
export function listStepSegments(
  start: Point,
  end: Point,
  labels: [string, string],
): Graph['segments'] {
  const corner = getPosition({x: end.x, y: start.y});
  return [
    {
      from: getPosition(start),
      to: corner,
      label: labels[0],
      tone: 'secondary',
      isDashed: true,
    },
    {
      from: corner,
      to: getPosition(end),
      label: labels[1],
      tone: 'secondary',
      isDashed: true,
    },
  ];
}

export function buildValueTable(
  points: {x: unknown; y: unknown}[],
): FigureOf<'table'> {
  return {
    type: 'table',
    hasHeaderColumn: true,
    rows: (['x', 'y'] as const).map(axis => [
      `$${axis}$`,
      ...points.map(point =>
        point[axis] === '?'
          ? {text: '?', isHighlighted: true}
          : `$${point[axis]}$`,
      ),
    ]),
  };
}
