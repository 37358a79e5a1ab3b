import {maxBy, range, sortBy, sumBy} from 'es-toolkit';
import type {Box} from '../../image/box';
import {splitRuns} from '../../image/clusters';
import {getQuantile, samplePlane, type Plane} from '../../image/plane';
import {
  getCentroid,
  getDistance,
  getLength,
  getOffsets,
  getPointAt,
  getSpanDistance,
  movePoint,
  type Point,
  type Span,
} from './geometry';

const MIN_RIDGE_INK = 0.07;
const DIRECTION_COUNT = 180;
const BIN_WIDTH = 2;
const MAX_PEAK_COUNT = 140;
/** In pixels; the edge of a shadow can interrupt a stroke. */
const MAX_BREAK_LENGTH = 7;
const NORMALS = range(DIRECTION_COUNT).map(degrees =>
  movePoint({x: 0, y: 0}, degrees, 1),
);

/** A straight, unbroken stroke. */
export interface Segment extends Span {
  /** Ink per unit of length, which tells outlines from grid and dimension lines. */
  weight: number;
}

export const sampleInk = (ink: Plane, {x, y}: Point) => samplePlane(ink, x, y);

/** Returns the pixels in `box` that lie on the centre line of a stroke. */
export function findRidgePoints(
  {width, height, data}: Plane,
  box: Box,
): Point[] {
  const isRidge = (index: number, step: number) =>
    data[index] >= data[index - step] &&
    data[index] > data[index + step] &&
    data[index - 3 * step] + data[index + 3 * step] < 1.2 * data[index] &&
    Math.max(data[index - 3 * step], data[index + 3 * step]) <
      0.8 * data[index];
  const points: Point[] = [];
  for (
    let y = Math.max(box.top, 3);
    y < Math.min(box.bottom, height - 3);
    y++
  ) {
    for (
      let x = Math.max(box.left, 3);
      x < Math.min(box.right, width - 3);
      x++
    ) {
      const index = y * width + x;
      if (
        data[index] > MIN_RIDGE_INK &&
        (isRidge(index, 1) || isRidge(index, width))
      ) {
        points.push({x, y});
      }
    }
  }
  return points;
}

function fitLine(points: Point[]): Span {
  const from = getCentroid(points);
  const radians =
    Math.atan2(
      2 * sumBy(points, ({x, y}) => (x - from.x) * (y - from.y)),
      sumBy(points, ({x, y}) => (x - from.x) ** 2 - (y - from.y) ** 2),
    ) / 2;
  return {
    from,
    to: {x: from.x + Math.cos(radians), y: from.y + Math.sin(radians)},
  };
}

/** The line from `from` to `to` has length 1. */
function listNearPoints(
  points: Point[],
  {from, to}: Span,
  tolerance: number,
): Point[] {
  return points.filter(
    ({x, y}) =>
      Math.abs(
        (y - from.y) * (to.x - from.x) - (x - from.x) * (to.y - from.y),
      ) <= tolerance,
  );
}

function findLongestRun(points: Point[], line: Span, maxGap: number): Point[] {
  const positioned = listNearPoints(points, line, 1.5).map(point => ({
    point,
    along: getOffsets(line, point).along,
  }));
  const runs = splitRuns(
    positioned.sort((first, second) => first.along - second.along),
    maxGap,
    ({along}) => along,
  );
  return maxBy(runs, run => run.length)?.map(({point}) => point) ?? [];
}

function measureWeight(ink: Plane, span: Span): number {
  const weights = range(0, Math.floor(getLength(span)), 2).map(along => {
    const sampleAtOffset = (across: number) =>
      sampleInk(ink, getPointAt(span, along, across));
    return (
      sumBy([-2, -1, 0, 1, 2], sampleAtOffset) -
      5 * Math.min(sampleAtOffset(-5), sampleAtOffset(5))
    );
  });
  // A low quantile keeps a dotted line light even where blur has joined its dots.
  return getQuantile(weights, 0.3);
}

/** Returns the unbroken stretches of ink on `line` that consist largely of `run`. */
function traceStrokes(
  ink: Plane,
  line: Span,
  run: Point[],
  minLength: number,
): Segment[] {
  const positions = run.map(point => getOffsets(line, point).along);
  const threshold =
    0.5 *
    getQuantile(
      run.map(point => sampleInk(ink, point)),
      0.35,
    );
  const inked = range(
    Math.round(Math.min(...positions) - 3 * minLength),
    Math.round(Math.max(...positions) + 3 * minLength),
  ).filter(along =>
    [-1, 0, 1].some(
      across => sampleInk(ink, getPointAt(line, along, across)) > threshold,
    ),
  );
  const stretches = splitRuns(inked, 1).filter(
    stretch =>
      stretch.length >= minLength &&
      positions.filter(along => along >= stretch[0] && along <= stretch.at(-1)!)
        .length >
        0.4 * stretch.length,
  );
  return splitRuns(stretches.flat(), MAX_BREAK_LENGTH).map(stretch => {
    const [from, to] = [stretch[0] + 1, stretch.at(-1)! - 1].map(along =>
      getPointAt(line, along),
    );
    const span =
      Math.abs(to.y - from.y) > to.x - from.x && to.y < from.y
        ? {from: to, to: from}
        : {from, to};
    return {...span, weight: measureWeight(ink, span)};
  });
}

/** A progressive Hough transform. Segments run rightward, or downward when steep, and come longest first. */
export function findSegments(
  points: Point[],
  ink: Plane,
  minLength: number,
): Segment[] {
  if (points.length === 0) {
    return [];
  }
  const origin = getCentroid(points);
  const radius =
    getDistance(
      origin,
      maxBy(points, point => getDistance(origin, point))!,
    ) + BIN_WIDTH;
  const binCount = Math.ceil((2 * radius) / BIN_WIDTH);
  const votes = new Int16Array(DIRECTION_COUNT * binCount);
  const addVotes = ({x, y}: Point, count: number) => {
    for (let degrees = 0; degrees < DIRECTION_COUNT; degrees++) {
      const offset =
        (x - origin.x) * NORMALS[degrees].x +
        (y - origin.y) * NORMALS[degrees].y;
      votes[degrees * binCount + Math.floor((offset + radius) / BIN_WIDTH)] +=
        count;
    }
  };
  points.forEach(point => addVotes(point, 1));

  const segments: Segment[] = [];
  let remaining = points;
  for (let peakCount = 0; peakCount < MAX_PEAK_COUNT; peakCount++) {
    let peakIndex = 0;
    for (let index = 0; index < votes.length; index++) {
      if (votes[index] > votes[peakIndex]) {
        peakIndex = index;
      }
    }
    if (votes[peakIndex] < 0.6 * minLength) {
      break;
    }
    const degrees = Math.floor(peakIndex / binCount);
    const from = movePoint(
      origin,
      degrees,
      ((peakIndex % binCount) + 0.5) * BIN_WIDTH - radius,
    );
    let line = {from, to: movePoint(from, degrees + 90, 1)};
    const supportingPoints = listNearPoints(remaining, line, BIN_WIDTH / 2);
    let run = findLongestRun(remaining, line, minLength);
    for (let pass = 0; pass < 3 && run.length > 1; pass++) {
      line = fitLine(run);
      run = findLongestRun(remaining, line, minLength);
    }
    const strokes =
      run.length > 1 ? traceStrokes(ink, line, run, minLength) : [];
    const consumed = new Set([
      ...(run.length < 0.3 * minLength ? supportingPoints : run),
      ...listNearPoints(remaining, line, 2).filter(point =>
        strokes.some(stroke => getSpanDistance(stroke, point) < 2),
      ),
    ]);
    consumed.forEach(point => addVotes(point, -1));
    remaining = remaining.filter(point => !consumed.has(point));
    segments.push(...strokes);
  }
  return sortBy(segments, [segment => -getLength(segment)]).filter(
    (segment, index, sorted) =>
      !sorted
        .slice(0, index)
        .some(longer =>
          [segment.from, segment.to].every(
            end => getSpanDistance(longer, end) < 5,
          ),
        ),
  );
}
