import {clamp, meanBy, range, sumBy} from 'es-toolkit';
import {getCenterX, getCenterY, type Box} from '../../image/box';

/** In page pixels, y downward. */
export interface Point {
  x: number;
  y: number;
}
export interface Span {
  from: Point;
  to: Point;
}

/** Perspective leaves about this much shear in a deskewed page, in degrees. */
export const SHEAR_TOLERANCE = 7;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const getCenter = (box: Box): Point => ({
  x: getCenterX(box),
  y: getCenterY(box),
});
export const getCentroid = (points: Point[]): Point => ({
  x: meanBy(points, point => point.x),
  y: meanBy(points, point => point.y),
});
export const getDistance = (from: Point, to: Point) =>
  Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
export const getLength = ({from, to}: Span) => getDistance(from, to);
export const getMidpoint = ({from, to}: Span) => getCentroid([from, to]);
export const normalizeDegrees = (degrees: number) =>
  ((degrees % 360) + 360) % 360;

/** Degrees from 0 to 360, clockwise on the page from the positive x axis. */
export const getDirection = ({from, to}: Span) =>
  normalizeDegrees(
    Math.atan2(to.y - from.y, to.x - from.x) / RADIANS_PER_DEGREE,
  );

/** From 0 to 180 degrees. */
export const getDirectionDifference = (first: number, second: number) =>
  Math.abs(normalizeDegrees(first - second + 180) - 180);

export const getAngle = (first: Point, vertex: Point, second: Point) =>
  getDirectionDifference(
    getDirection({from: vertex, to: first}),
    getDirection({from: vertex, to: second}),
  );

export function movePoint(
  {x, y}: Point,
  degrees: number,
  distance: number,
): Point {
  return {
    x: x + distance * Math.cos(degrees * RADIANS_PER_DEGREE),
    y: y + distance * Math.sin(degrees * RADIANS_PER_DEGREE),
  };
}

/** True when `span` runs at `degrees` or opposite to it. */
export function hasOrientation(
  span: Span,
  degrees: number,
  tolerance = SHEAR_TOLERANCE,
): boolean {
  return (
    getDirectionDifference(2 * getDirection(span), 2 * degrees) <= 2 * tolerance
  );
}

export const isHorizontal = (span: Span) => hasOrientation(span, 0);
export const isVertical = (span: Span) => hasOrientation(span, 90);
export const isOblique = (span: Span) =>
  !isHorizontal(span) && !isVertical(span);
export const areParallel = (first: Span, second: Span) =>
  hasOrientation(first, getDirection(second), 5);

/** `along` runs from `from` toward `to`; `across` is positive below a span that runs rightward. */
export function getOffsets(span: Span, point: Point) {
  const {from, to} = span;
  const length = getLength(span);
  const cosine = (to.x - from.x) / length;
  const sine = (to.y - from.y) / length;
  return {
    along: (point.x - from.x) * cosine + (point.y - from.y) * sine,
    across: (point.y - from.y) * cosine - (point.x - from.x) * sine,
  };
}

/** The inverse of getOffsets. */
export function getPointAt(span: Span, along: number, across = 0): Point {
  const {from, to} = span;
  const length = getLength(span);
  const cosine = (to.x - from.x) / length;
  const sine = (to.y - from.y) / length;
  return {
    x: from.x + along * cosine - across * sine,
    y: from.y + along * sine + across * cosine,
  };
}

export const projectPoint = (line: Span, point: Point) =>
  getPointAt(line, getOffsets(line, point).along);
export const getLineDistance = (line: Span, point: Point) =>
  Math.abs(getOffsets(line, point).across);
export const getSpanDistance = (span: Span, point: Point) =>
  getDistance(
    point,
    getPointAt(span, clamp(getOffsets(span, point).along, 0, getLength(span))),
  );

/** The coordinates are not finite when the lines are parallel. */
export function intersectLines(first: Span, second: Span): Point {
  const start = getOffsets(first, second.from).across;
  const end = getOffsets(first, second.to).across;
  return getPointAt(second, (getLength(second) * start) / (start - end));
}

/** Returns the sides of the closed polygon; side `index` starts at `corners[index]`. */
export function listSides<Corner extends Point>(corners: Corner[]) {
  return corners.map((from, index) => ({
    from,
    to: corners[(index + 1) % corners.length],
  }));
}

/** Returns the coefficients that best map each row of `inputs` to its entry in `targets`. */
export function solveLeastSquares(
  inputs: number[][],
  targets: number[],
): number[] {
  const indexes = range(inputs[0].length);
  const samples = inputs.map((input, index) => [...input, targets[index]]);
  let matrix = indexes.map(row =>
    range(indexes.length + 1).map(column =>
      sumBy(samples, sample => sample[row] * sample[column]),
    ),
  );
  for (const pivot of indexes) {
    const pivotRow = matrix[pivot].map(value => value / matrix[pivot][pivot]);
    matrix = matrix.map((row, rowIndex) =>
      rowIndex === pivot
        ? pivotRow
        : row.map((value, column) => value - row[pivot] * pivotRow[column]),
    );
  }
  return matrix.map(row => row.at(-1)!);
}

/** Returns `span` moved so that it starts at `point`. */
export const shiftLine = ({from, to}: Span, point: Point): Span => ({
  from: point,
  to: {x: point.x + to.x - from.x, y: point.y + to.y - from.y},
});
