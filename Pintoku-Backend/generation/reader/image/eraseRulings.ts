import {range} from 'es-toolkit';
import {getQuantile, type Plane} from './plane';

const MIN_RULING_INK = 0.06;
const PROBE_COUNT = 40;
const PROBE_LENGTH = 4;
const MAX_MISSED_PROBE_COUNT = 3;
const MAX_CROSSING_COUNT = 240;
const HALF_WIDTH = 5;
const EDGE_INSET = 2;

/** A view of the plane in which a ruling runs along the first coordinate. */
interface Axis {
  length: number;
  breadth: number;
  getIndex(along: number, across: number): number;
}

/** [along, across] */
type Point = [number, number];

function readInk(
  ink: Plane,
  axis: Axis,
  along: number,
  across: number,
): number {
  return across >= 0 && across < axis.breadth
    ? ink.data[axis.getIndex(along, across)]
    : 0;
}

/** Returns the points where a thin line crosses the edge of the photo. */
function findEdgeCrossings(ink: Plane, axis: Axis): Point[] {
  const edges = [
    ...[EDGE_INSET, axis.length - 1 - EDGE_INSET].map(along =>
      range(axis.breadth).map((across): Point => [along, across]),
    ),
    ...[EDGE_INSET, axis.breadth - 1 - EDGE_INSET].map(across =>
      range(axis.length).map((along): Point => [along, across]),
    ),
  ];
  return edges.flatMap(points => {
    const values = points.map(point => readInk(ink, axis, ...point));
    return points.filter((_, index) => {
      if (!(values[index] >= MIN_RULING_INK)) {
        return false;
      }
      const startIndex = Math.max(index - HALF_WIDTH, 0);
      const window = values.slice(startIndex, index + HALF_WIDTH);
      return startIndex + window.indexOf(Math.max(...window)) === index;
    });
  });
}

function interpolateAcross(start: Point, end: Point, along: number): number {
  return Math.round(
    start[1] + ((end[1] - start[1]) * (along - start[0])) / (end[0] - start[0]),
  );
}

/** Returns the typical ink of the ruling from `start` to `end`, or null if there is none. */
function measureRuling(
  ink: Plane,
  axis: Axis,
  start: Point,
  end: Point,
): number | null {
  const peaks: number[] = [];
  const thinPeaks: number[] = [];
  let missCount = 0;
  for (let probeIndex = 0; probeIndex < PROBE_COUNT; probeIndex++) {
    const along = Math.round(
      start[0] + ((end[0] - start[0]) * (probeIndex + 0.5)) / PROBE_COUNT,
    );
    const across = interpolateAcross(start, end, along);
    const nextAlong = Math.min(along + PROBE_LENGTH, end[0]);
    const nextAcross = interpolateAcross(start, end, nextAlong);
    let peak = 0;
    for (let offset = -2; offset <= 2; offset++) {
      // Unlike a speck of noise, a ruling is as dark a few pixels further on.
      peak = Math.max(
        peak,
        Math.min(
          readInk(ink, axis, along, across + offset),
          readInk(ink, axis, nextAlong, nextAcross + offset),
        ),
      );
    }
    if (peak < MIN_RULING_INK * 0.7 && ++missCount > MAX_MISSED_PROBE_COUNT) {
      return null;
    }
    const flankInk = Math.max(
      ...[-HALF_WIDTH, HALF_WIDTH].map(offset =>
        readInk(ink, axis, along, across + offset),
      ),
    );
    peaks.push(peak);
    if (flankInk < 0.4 * peak) {
      thinPeaks.push(peak);
    }
  }
  // Tightly cropped, blurred text also spans the photo, but not as a thin line.
  return thinPeaks.length >= PROBE_COUNT / 5
    ? // A line through noise and text has no level of its own, and must not erase the text.
      Math.min(getQuantile(thinPeaks, 0.5), 1.6 * getQuantile(peaks, 0.15))
    : null;
}

function eraseRuling(
  ink: Plane,
  result: Plane,
  axis: Axis,
  start: Point,
  end: Point,
  level: number,
): void {
  for (let along = 0; along < axis.length; along++) {
    const center = interpolateAcross(start, end, along);
    // A stroke that crosses the ruling continues on both sides of it.
    const crossingInk = Math.min(
      ...[-HALF_WIDTH, HALF_WIDTH].map(offset =>
        readInk(result, axis, along, center + offset),
      ),
    );
    const lastAcross = Math.min(center + HALF_WIDTH - 1, axis.breadth - 1);
    for (
      let across = Math.max(center - HALF_WIDTH + 1, 0);
      across <= lastAcross;
      across++
    ) {
      const index = axis.getIndex(along, across);
      if (ink.data[index] < level * 1.4) {
        result.data[index] = Math.min(result.data[index], crossingInk);
      }
    }
  }
}

/** A screenshot often includes a pixel or two of the window's border. */
function eraseBorders({data}: Plane, axis: Axis): void {
  for (const across of range(Math.min(EDGE_INSET, axis.breadth)).flatMap(
    inset => [inset, axis.breadth - 1 - inset],
  )) {
    const indexes = range(axis.length).map(along =>
      axis.getIndex(along, across),
    );
    if (indexes.every(index => data[index] > MIN_RULING_INK)) {
      indexes.forEach(index => (data[index] = 0));
    }
  }
}

/** Removes the straight lines that run from edge to edge on ruled and squared paper. */
export function eraseRulings(ink: Plane): Plane {
  const {width, height} = ink;
  const result = {width, height, data: ink.data.slice()};
  const axes: Axis[] = [
    {length: width, breadth: height, getIndex: (x, y) => y * width + x},
    {length: height, breadth: width, getIndex: (y, x) => y * width + x},
  ];
  for (const axis of axes) {
    eraseBorders(result, axis);
    const crossings = findEdgeCrossings(ink, axis);
    if (crossings.length > MAX_CROSSING_COUNT) {
      continue;
    }
    const rulings = crossings.flatMap(start =>
      crossings
        .filter(
          end =>
            end[0] - start[0] >
            Math.max(axis.length * 0.3, 3 * Math.abs(end[1] - start[1])),
        )
        .flatMap(end => {
          const level = measureRuling(ink, axis, start, end);
          return level === null ? [] : [{start, end, level}];
        }),
    );
    // Across a tight crop, a 1 or a bracket also runs from edge to edge, but is darker than a grid.
    const isAcrossCrop = axis.length < axis.breadth / 2;
    for (const {start, end, level} of rulings) {
      if (!isAcrossCrop || (rulings.length >= 3 && level < 0.35)) {
        eraseRuling(ink, result, axis, start, end, level);
      }
    }
  }
  return result;
}
