import {clamp, range} from 'es-toolkit';

/** `[x, y]` in CSS pixels, y downward. */
export type Point = [number, number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const UP: Point = [0, -1];
export const DOWN: Point = [0, 1];
export const LEFT: Point = [-1, 0];
export const RIGHT: Point = [1, 0];

/** Returns `lengths.length + 1` offsets, from 0 to the total. */
export function listOffsets(lengths: number[]): number[] {
  const offsets = [0];
  lengths.forEach((length, index) => offsets.push(offsets[index] + length));
  return offsets;
}

export function movePoint(point: Point, vector: Point, factor = 1): Point {
  return [point[0] + vector[0] * factor, point[1] + vector[1] * factor];
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns a unit vector; UP when the points coincide. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to);
  return distance < 1e-6
    ? UP
    : [(to[0] - from[0]) / distance, (to[1] - from[1]) / distance];
}

/** Returns the unit normal on the left of the direction of travel: UP for a rightward segment. */
export function getNormal(from: Point, to: Point): Point {
  const [x, y] = getDirection(from, to);
  return [y, -x];
}

export function negateVector([x, y]: Point): Point {
  return [-x, -y];
}

export function interpolatePoints(from: Point, to: Point, ratio = 0.5): Point {
  return movePoint(from, movePoint(to, from, -1), ratio);
}

/** Returns the segment's unit normal that points away from `center`. */
export function getOutwardNormal(from: Point, to: Point, center: Point): Point {
  const normal = getNormal(from, to);
  const [x, y] = movePoint(from, center, -1);
  return normal[0] * x + normal[1] * y < -0.5 ? negateVector(normal) : normal;
}

export function getCentroid(points: Point[]): Point {
  return points.reduce<Point>(
    (total, point) => movePoint(total, point, 1 / points.length),
    [0, 0],
  );
}

/** Angles are in degrees, counterclockwise on screen from the positive x axis. */
export function getUnitVector(degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), -Math.sin(radians)];
}

export function getDegrees([x, y]: Point): number {
  return (Math.atan2(-y, x) * 180) / Math.PI;
}

export function sampleCurve(
  getPoint: (ratio: number) => Point,
  segmentCount = 24,
): Point[] {
  return range(segmentCount + 1).map(index => getPoint(index / segmentCount));
}

export function sampleArc(
  center: Point,
  radius: number,
  startDegrees: number,
  endDegrees: number,
  verticalRadius = radius,
): Point[] {
  const sweepDegrees = endDegrees - startDegrees;
  return sampleCurve(
    ratio => {
      const [x, y] = getUnitVector(startDegrees + sweepDegrees * ratio);
      return [center[0] + x * radius, center[1] + y * verticalRadius];
    },
    clamp(Math.ceil(Math.abs(sweepDegrees) / 4), 2, 90),
  );
}

export function getBounds(points: Point[]): Box {
  const xValues = points.map(point => point[0]);
  const yValues = points.map(point => point[1]);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

export function createBox([x, y]: Point, width: number, height = width): Box {
  return {
    left: x - width / 2,
    top: y - height / 2,
    right: x + width / 2,
    bottom: y + height / 2,
  };
}

export function getCenter(box: Box): Point {
  return [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
}

export function getSize(box: Box): Size {
  return {width: box.right - box.left, height: box.bottom - box.top};
}

export function listCorners({left, top, right, bottom}: Box): Point[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function padBox(box: Box, padding: number): Box {
  const {width, height} = getSize(box);
  return createBox(getCenter(box), width + 2 * padding, height + 2 * padding);
}

export function moveBox(box: Box, offset: Point): Box {
  return getBounds(listCorners(box).map(corner => movePoint(corner, offset)));
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Separating-axis test on the box's two axes and the segment's normal. */
export function doesSegmentCrossBox(from: Point, to: Point, box: Box): boolean {
  if (
    Math.max(from[0], to[0]) <= box.left ||
    Math.min(from[0], to[0]) >= box.right ||
    Math.max(from[1], to[1]) <= box.top ||
    Math.min(from[1], to[1]) >= box.bottom
  ) {
    return false;
  }
  const [normalX, normalY] = getNormal(from, to);
  const distances = listCorners(box).map(
    ([x, y]) => (x - from[0]) * normalX + (y - from[1]) * normalY,
  );
  return Math.min(...distances) < 0 && Math.max(...distances) > 0;
}
