import type {FigureOf, GeometryElement} from '@pintoku/common';
import {listIntegers} from '../../math/integers';
import {getPolarPosition} from '../formulas/planeFigures';

export type Point = [number, number];
type Segment = Extract<GeometryElement, {kind: 'segment'}>;
type Polygon = Extract<GeometryElement, {kind: 'polygon'}>;

/** Scales `sizes` so that the largest is 10 and none is too thin to label. */
export function fitSizes(sizes: number[]): number[] {
  return sizes.map(size => Math.max(4, (10 * size) / Math.max(...sizes)));
}

export function buildDrawing(
  ...elements: (GeometryElement | GeometryElement[] | false)[]
): FigureOf<'geometry'> {
  return {
    type: 'geometry',
    elements: elements.flatMap(element => element || []),
  };
}

export function drawSegment(
  from: Point,
  to: Point,
  label?: string,
  style: Partial<Segment> = {},
): Segment {
  return {kind: 'segment', from, to, label, ...style};
}

export function drawPolygon(
  points: Point[],
  style: Partial<Polygon> = {tone: 'primary'},
): Polygon {
  return {kind: 'polygon', points, ...style};
}

/** A dashed height from the x axis, with its right angle. */
export function drawHeight([x, y]: Point, label: string): GeometryElement[] {
  return [
    drawSegment([x, 0], [x, y], label, {isDashed: true}),
    {
      kind: 'angle',
      vertex: [x, 0],
      from: [x + 1, 0],
      to: [x, y],
      isRight: true,
    },
  ];
}

/** Counterclockwise around the origin, with the last side level at the bottom. */
export function listRegularVertices(sideCount: number, radius = 5): Point[] {
  return listIntegers(0, sideCount - 1).map(index =>
    getPolarPosition(radius, -90 + (360 * (index + 0.5)) / sideCount),
  );
}
