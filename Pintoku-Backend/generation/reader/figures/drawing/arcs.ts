import {groupBy, maxBy, range, uniq} from 'es-toolkit';
import {splitRuns} from '../../image/clusters';
import {
  getDirection,
  getDistance,
  movePoint,
  normalizeDegrees,
  solveLeastSquares,
  type Point,
} from './geometry';

const TRIAL_COUNT = 120;
const MAX_ARC_COUNT = 8;
/** In pixels. */
const TOLERANCE = 1.8;
const MAX_GAP = 12;
const MIN_SAGITTA = 7;

/** A circle or part of one, which perspective may have flattened slightly. */
export interface Arc {
  center: Point;
  radius: number;
  startDegrees: number;
  /** Clockwise; 360 for a circle. */
  sweepDegrees: number;
  /** The distance of `point` from the complete circle. */
  getResidual(point: Point): number;
  /** The point at `share` of the way from the centre to the circle. */
  getPoint(degrees: number, share?: number): Point;
}

export type Circle = Omit<Arc, 'startDegrees' | 'sweepDegrees'>;

function fitCircle(points: Point[], origin: Point, isElliptic = false): Circle {
  const offsets = points.map(({x, y}) => [x - origin.x, y - origin.y]);
  const [xTerm, yTerm, constant, stretch = 0, shear = 0] = solveLeastSquares(
    offsets.map(([x, y]) =>
      isElliptic ? [x, y, 1, x * x - y * y, 2 * x * y] : [x, y, 1],
    ),
    offsets.map(([x, y]) => x * x + y * y),
  );
  const radius =
    Math.hypot(stretch, shear) < 0.13
      ? Math.sqrt(constant + (xTerm ** 2 + yTerm ** 2) / 4)
      : NaN;
  const center = {x: origin.x + xTerm / 2, y: origin.y + yTerm / 2};
  return {
    center,
    radius,
    getPoint(degrees, share = 1) {
      const {x: cosine, y: sine} = movePoint({x: 0, y: 0}, 2 * degrees, 1);
      return movePoint(
        center,
        degrees,
        (share * radius) / Math.sqrt(1 - stretch * cosine - shear * sine),
      );
    },
    getResidual(point) {
      const x = point.x - origin.x;
      const y = point.y - origin.y;
      return (
        Math.abs(
          x * x +
            y * y -
            xTerm * x -
            yTerm * y -
            constant -
            stretch * (x * x - y * y) -
            2 * shear * x * y,
        ) /
        (2 * radius)
      );
    },
  };
}

const listInliers = (circle: Circle, points: Point[], tolerance = TOLERANCE) =>
  points.filter(point => circle.getResidual(point) < tolerance);

/** Returns the longest part of `circle` that `points` cover. */
function measureArc(circle: Circle, points: Point[]): Arc {
  const directions = uniq(
    listInliers(circle, points).map(to =>
      Math.floor(getDirection({from: circle.center, to})),
    ),
  ).sort((first, second) => first - second);
  const runs = splitRuns(
    [...directions, ...directions.map(degrees => degrees + 360)],
    1 + (MAX_GAP * 180) / (Math.PI * circle.radius),
  );
  const run = maxBy(runs, ({length}) => length) ?? [0];
  return {
    ...circle,
    startDegrees: run[0],
    sweepDegrees: Math.min(run.at(-1)! - run[0], 360),
  };
}

/** Returns the circle through the outermost of `points`, or null when their outline is not round. */
export function fitOuterCircle(points: Point[], center: Point): Circle | null {
  const outline = Object.values(
    groupBy(points, to => Math.floor(getDirection({from: center, to}) / 4)),
  ).map(ray => maxBy(ray, point => getDistance(center, point))!);
  const circle = fitCircle(outline, center, true);
  return listInliers(circle, outline, 3).length > 80 ? circle : null;
}

export function isOnArc(arc: Arc, point: Point, tolerance: number): boolean {
  return (
    arc.getResidual(point) < tolerance &&
    normalizeDegrees(
      getDirection({from: arc.center, to: point}) - arc.startDegrees + 5,
    ) <=
      arc.sweepDegrees + 10
  );
}

/** RANSAC with fixed strides, so that a photo always gives one result. Samples come from `seeds`, a subset of `points`. */
export function findArcs(
  points: Point[],
  seeds: Point[],
  minRadius: number,
  maxRadius: number,
): Arc[] {
  const arcs: Arc[] = [];
  const hasValidRadius = ({radius}: Circle) =>
    radius > minRadius && radius < maxRadius;
  let pool = seeds;
  while (arcs.length < MAX_ARC_COUNT && pool.length > minRadius) {
    const candidates = range(TRIAL_COUNT).map(trial => {
      const first = pool[(trial * 7919) % pool.length];
      const neighbors = pool.filter(
        point => getDistance(first, point) < (2 + (trial % 3)) * minRadius,
      );
      return fitCircle(
        [
          first,
          ...[104729, 1299709].map(
            stride => neighbors[((trial + 1) * stride) % neighbors.length],
          ),
        ],
        first,
      );
    });
    const best = maxBy(
      candidates.filter(hasValidRadius),
      circle => listInliers(circle, pool).length,
    );
    if (!best) {
      break;
    }
    let arc = measureArc(best, points);
    for (const tolerance of [4, 4, 3, 3, 2, 2]) {
      const inliers = listInliers(arc, pool, tolerance);
      if (inliers.length > 5) {
        arc = measureArc(
          fitCircle(inliers, arc.center, inliers.length > 3.6 * arc.radius),
          points,
        );
      }
    }
    const sagitta =
      arc.radius * (1 - Math.cos((arc.sweepDegrees * Math.PI) / 360));
    const density =
      points.filter(point => isOnArc(arc, point, TOLERANCE)).length /
      ((arc.radius * arc.sweepDegrees * Math.PI) / 180);
    if (
      !hasValidRadius(arc) ||
      sagitta < MIN_SAGITTA ||
      density < 0.75 ||
      arc.radius * arc.sweepDegrees < 100 * minRadius
    ) {
      break;
    }
    arcs.push(arc);
    pool = pool.filter(point => !isOnArc(arc, point, 3));
  }
  return arcs;
}
