import {createRandom} from '../../math/random';
import {listPointNames, type AngleFigure} from './parseAngleFigure';

export type Layout = Record<string, [number, number]>;

interface Constraint {
  points: string;
  /** 0 when the constraint holds; in radians or in lengths near 1. */
  getError(): number;
}

const MAX_ITERATION_COUNT = 50;
const DAMPING = 0.01;
const TOLERANCE = 4e-4;
const MAX_STEP = 0.25;
const DELTA = 1e-6;
const FULL_TURN = 2 * Math.PI;

export const getDistance = (layout: Layout, points: string) =>
  Math.sqrt(
    (layout[points[0]][0] - layout[points[1]][0]) ** 2 +
      (layout[points[0]][1] - layout[points[1]][1]) ** 2,
  );

/** In radians. */
export const getDirection = (layout: Layout, from: string, to: string) =>
  Math.atan2(layout[to][1] - layout[from][1], layout[to][0] - layout[from][0]);

/** Radians counterclockwise around the middle of `points`, from the first to the last. */
const getTurn = (layout: Layout, points: string) =>
  (getDirection(layout, points[1], points[2]) -
    getDirection(layout, points[1], points[0]) +
    FULL_TURN) %
  FULL_TURN;

/** From 0 to 180 degrees. */
export const measureAngle = (layout: Layout, points: string) =>
  180 - (Math.abs(getTurn(layout, points) - Math.PI) * 180) / Math.PI;

/** Returns each point of the closed `polygon` between its neighbours, the following one first. */
export const listCorners = (polygon: string) =>
  [...polygon].map(
    (point, index) =>
      polygon[(index + 1) % polygon.length] + point + polygon.at(index - 1),
  );

function listConstraints(figure: AngleFigure, layout: Layout): Constraint[] {
  const {kind, basePoints, specialPoint, freePoints} = figure;
  const limit = (
    points: string,
    getValue: () => number,
    min: number,
    max = min,
  ): Constraint => ({
    points: [...new Set(points)].join(''),
    getError() {
      const value = getValue();
      // Aiming inside a range keeps a satisfied bound from being crossed again by the next step.
      const margin = max > min ? 0.03 : 0;
      return value < min
        ? value - min - margin
        : value > max
          ? value - max + margin
          : 0;
    },
  });
  const limitTurn = (points: string, min: number, max?: number) =>
    limit(points, () => getTurn(layout, points), min, max);
  const limitDistance = (points: string, min: number, max = Infinity) =>
    limit(points, () => getDistance(layout, points), min, max);
  const limitRadius = (point: string, min: number, max?: number) =>
    limit(point, () => Math.hypot(...layout[point]), min, max);
  const getRadians = (points: string) =>
    (measureAngle(layout, points) * Math.PI) / 180;
  const corners = basePoints.length > 2 ? listCorners(basePoints) : [];
  const rows = [basePoints[0], ...freePoints, basePoints[2]];
  const listBaseConstraints = {
    polygon: () =>
      corners.flatMap(corner => [
        figure.isRegular
          ? limitTurn(corner, Math.PI - FULL_TURN / corners.length)
          : corner[1] === specialPoint
            ? limitTurn(corner, 3.3, 6)
            : limitTurn(corner, 0.15, 3.05),
        limitDistance(
          corner.slice(1),
          figure.isRegular ? 1 : 0.7,
          figure.isRegular ? 1 : Infinity,
        ),
      ]),
    circle: () => [
      ...[...basePoints].map(point => limitRadius(point, 1)),
      ...[...freePoints].map(point => limitRadius(point, 1.1, Infinity)),
      ...corners.flatMap(corner => [
        limitTurn(corner, 0.1, 3.05),
        limitDistance(corner.slice(1), 0.3),
      ]),
    ],
    parallels: () => [
      ...[...basePoints].map((point, index) =>
        limit(point, () => layout[point][1], index < 2 ? 0.8 : -0.8),
      ),
      ...[0, 2].map(index =>
        limit(
          basePoints.slice(index, index + 2),
          () => layout[basePoints[index + 1]][0] - layout[basePoints[index]][0],
          3,
          Infinity,
        ),
      ),
      ...rows
        .slice(1)
        .map((point, index) =>
          limit(
            point + rows[index],
            () => layout[rows[index]][1] - layout[point][1],
            1.1 / rows.length,
            Infinity,
          ),
        ),
    ],
    rays: () =>
      [...basePoints].flatMap((point, index) => {
        const getPosition = (end?: string) =>
          end ? getTurn(layout, basePoints[0] + specialPoint + end) : FULL_TURN;
        return [
          limitRadius(point, 1),
          limit(
            basePoints,
            () => getPosition(basePoints[index + 1]) - getPosition(point),
            0.1,
            Infinity,
          ),
        ];
      }),
  }[kind];
  return [
    ...listBaseConstraints(),
    ...figure.alignments.flatMap(points => [
      limitTurn(points, Math.PI),
      limitDistance(points.slice(0, 2), 0.15),
      limitDistance(points.slice(1), 0.15),
    ]),
    ...figure.equalSides.flatMap(([first, ...others]) =>
      others.map(side =>
        limit(
          first + side,
          () => getDistance(layout, first) - getDistance(layout, side),
          0,
        ),
      ),
    ),
    ...figure.parallelSides.map(([first, second]) =>
      limit(
        first + second,
        () =>
          Math.sin(
            getDirection(layout, first[0], first[1]) -
              getDirection(layout, second[0], second[1]),
          ),
        0,
      ),
    ),
    ...figure.equalAngles.map(([first, second]) =>
      limit(first + second, () => getRadians(first) - getRadians(second), 0),
    ),
    ...figure.givens.map(({points, degrees, isReflex}) =>
      limit(
        points,
        () => getRadians(points),
        ((isReflex ? 360 - degrees : degrees) * Math.PI) / 180,
      ),
    ),
  ];
}

function createInitialLayout(figure: AngleFigure, seed: number): Layout {
  const {kind, basePoints, specialPoint, freePoints, alignments} = figure;
  const {pickInteger} = createRandom(seed);
  const pickOffset = () => pickInteger(-100, 100) / 100;
  const placeOnCircle = (radians: number, radius: number): [number, number] => [
    radius * Math.cos(radians),
    radius * Math.sin(radians),
  ];
  const layout: Layout = specialPoint ? {[specialPoint]: [0, 0]} : {};
  [...basePoints].forEach((point, index) => {
    layout[point] =
      kind === 'parallels'
        ? [index % 2 ? 1.7 : -1.7, index < 2 ? 0.8 : -0.8]
        : placeOnCircle(
            Math.PI / 2 +
              (FULL_TURN * (index + Math.min(seed / 4, 0.95) * pickOffset())) /
                basePoints.length,
            1,
          );
  });
  for (const point of freePoints) {
    layout[point] =
      kind === 'circle'
        ? placeOnCircle(Math.PI * pickOffset(), 2)
        : [pickOffset(), 0];
  }
  const interpolatePoint = (from: string, to: string, share: number) =>
    layout[from]?.map(
      (value, axis) => value + share * ((layout[to]?.[axis] ?? 0) - value),
    ) as [number, number];
  for (const [first, middle, last] of alignments) {
    layout[middle] ??= interpolatePoint(first, last, 0.5 + 0.3 * pickOffset());
    layout[last] ??= interpolatePoint(first, middle, 1.45);
  }
  listPointNames(figure).forEach(
    point => (layout[point] ??= [pickOffset(), pickOffset()]),
  );
  return layout;
}

const getDotProduct = (first: number[], second: number[]) =>
  first.reduce((total, value, index) => total + value * second[index], 0);
const addScaled = (vector: number[], factor: number, other: number[]) =>
  vector.map((value, index) => value + factor * other[index]);

/** Returns the damped Gauss-Newton step that reduces `errors`, by conjugate gradients. */
function findStep(jacobian: number[][], errors: number[]): number[] {
  const columns = jacobian[0].map((_, index) =>
    jacobian.map(row => row[index]),
  );
  const matrix = columns.map(column =>
    columns.map(
      other => getDotProduct(column, other) + (column === other ? DAMPING : 0),
    ),
  );
  let step = columns.map(() => 0);
  let residual = columns.map(column => -getDotProduct(column, errors));
  let direction = residual;
  for (
    let index = 0;
    index < columns.length && Math.hypot(...residual) > DELTA;
    index++
  ) {
    const product = matrix.map(row => getDotProduct(row, direction));
    const norm = getDotProduct(residual, residual);
    const factor = norm / getDotProduct(direction, product);
    step = addScaled(step, factor, direction);
    residual = addScaled(residual, -factor, product);
    direction = addScaled(
      residual,
      getDotProduct(residual, residual) / norm,
      direction,
    );
  }
  return step;
}

/** Returns coordinates that satisfy the description, or null. Different seeds may reach different configurations. */
export function layOutFigure(figure: AngleFigure, seed: number): Layout | null {
  const layout = createInitialLayout(figure, seed);
  const origin = figure.kind === 'polygon' ? '' : figure.specialPoint;
  const constraints = listConstraints(figure, layout);
  const variables = Object.keys(layout)
    .filter(point => point !== origin)
    .flatMap(point => [0, 1].map(axis => ({point, axis})));
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const errors = constraints.map(({getError}) => getError());
    if (errors.every(error => Math.abs(error) < TOLERANCE)) {
      // Valid corners alone would also allow a star.
      const corners =
        ['polygon', 'circle'].includes(figure.kind) &&
        figure.basePoints.length > 3
          ? listCorners(figure.basePoints)
          : [];
      const turning = corners.reduce(
        (total, corner) => total + Math.PI - getTurn(layout, corner),
        0,
      );
      return corners.length === 0 || Math.abs(turning - FULL_TURN) < 1
        ? layout
        : null;
    }
    const jacobian = constraints.map(({points, getError}, index) =>
      variables.map(({point, axis}) => {
        if (!points.includes(point)) {
          return 0;
        }
        layout[point][axis] += DELTA;
        const slope = (getError() - errors[index]) / DELTA;
        layout[point][axis] -= DELTA;
        return slope;
      }),
    );
    const step = findStep(jacobian, errors);
    const scale = Math.min(1, MAX_STEP / Math.max(...step.map(Math.abs)));
    variables.forEach(
      ({point, axis}, index) => (layout[point][axis] += scale * step[index]),
    );
  }
  return null;
}
