import {meanBy, range} from 'es-toolkit';
import {splitRuns} from '../../image/clusters';
import {type Component} from '../../image/components';
import {getQuantile, type Plane} from '../../image/plane';
import {
  getAngle,
  getDirection,
  getLength,
  getPointAt,
  movePoint,
  SHEAR_TOLERANCE,
  type Point,
  type Span,
} from './geometry';
import {sampleInk} from './segments';
import type {Drawing} from './traceDrawing';

const strokeInkByPage = new WeakMap<Drawing['page'], number>();

/** The ink at the core of a dark stroke. */
function getStrokeInk({page, components}: Drawing): number {
  const strokeInk =
    strokeInkByPage.get(page) ??
    getQuantile(
      components.map(component => component.peakInk),
      0.9,
    );
  strokeInkByPage.set(page, strokeInk);
  return strokeInk;
}

/** True on a stroke, and false on paper or a tinted fill. */
export const hasInk = (drawing: Drawing, point: Point) =>
  sampleInk(drawing.page.ink, point) > 0.42 * getStrokeInk(drawing);

/** The share of `points` that have ink within a pixel. */
export function measureCoverage(drawing: Drawing, points: Point[]): number {
  return meanBy(points, point =>
    Number(
      hasInk(drawing, point) ||
        [0, 90, 180, 270].some(degrees =>
          hasInk(drawing, movePoint(point, degrees, 1)),
        ),
    ),
  );
}

const listPoints = (span: Span) =>
  range(Math.ceil(getLength(span))).map(along => getPointAt(span, along));

/** True when a solid or dashed line follows `span`, whose end `to` may be off by `endTolerance` pixels sideways. */
export function isDrawn(
  drawing: Drawing,
  span: Span,
  endTolerance = 3,
): boolean {
  const length = getLength(span);
  return (
    length > 0.8 * drawing.glyphHeight &&
    [0, -2, 2].some(startOffset =>
      range(-Math.round(endTolerance), Math.round(endTolerance) + 1).some(
        endOffset => {
          const line = {
            from: getPointAt(span, 0, startOffset),
            to: getPointAt(span, length, endOffset),
          };
          let inkedCount = 0;
          for (let along = 0, lastInked = 0; along < length; along++) {
            if (hasInk(drawing, getPointAt(line, along))) {
              inkedCount++;
              lastInked = along;
            } else if (along - lastInked > 0.45 * drawing.glyphHeight) {
              return false;
            }
          }
          return inkedCount > 0.4 * length;
        },
      ),
    )
  );
}

export const isRightAngle = (first: Point, vertex: Point, second: Point) =>
  Math.abs(getAngle(first, vertex, second) - 90) < SHEAR_TOLERANCE;

/** True when a small square, sheared like the corner, is drawn in it. */
export function hasCornerMark(
  drawing: Drawing,
  first: Point,
  vertex: Point,
  second: Point,
): boolean {
  const directions = [first, second].map(to =>
    getDirection({from: vertex, to}),
  );
  return range(
    Math.max(7, Math.round(0.25 * drawing.glyphHeight)),
    Math.round(drawing.glyphHeight),
  ).some(size => {
    const ends = directions.map(degrees => movePoint(vertex, degrees, size));
    const corner = movePoint(ends[0], directions[1], size);
    return (
      hasInk(drawing, corner) &&
      measureCoverage(
        drawing,
        ends.flatMap(from => listPoints({from, to: corner})),
      ) > 0.95
    );
  });
}

export const hasRightAngleMark = (
  drawing: Drawing,
  ...corner: [Point, Point, Point]
) => isRightAngle(...corner) && hasCornerMark(drawing, ...corner);

/** Counts the short strokes across the middle of `span` that mark equal lengths. */
export function countEqualityTicks(drawing: Drawing, span: Span): number {
  const reach = Math.round(0.6 * drawing.glyphHeight);
  const crossings = range(-reach, reach).filter(
    offset =>
      measureCoverage(
        drawing,
        [-4.5, -3, 3, 4.5].map(across =>
          getPointAt(span, getLength(span) / 2 + offset, across),
        ),
      ) === 1,
  );
  return splitRuns(crossings, 1).length;
}

/** True when a filled dot, wider than a stroke, lies within two pixels of `point`. */
export function hasDot(drawing: Drawing, point: Point): boolean {
  const offsets = range(-2, 3);
  return offsets.some(xOffset =>
    offsets.some(yOffset =>
      range(0, 360, 30).every(
        degrees =>
          sampleInk(
            drawing.page.ink,
            movePoint({x: point.x + xOffset, y: point.y + yOffset}, degrees, 3),
          ) >
          0.6 * getStrokeInk(drawing),
      ),
    ),
  );
}

export const listPixels = (
  {page: {ink}}: Drawing,
  {pixelIndexes}: Component,
): Point[] =>
  Array.from(pixelIndexes, index => ({
    x: index % ink.width,
    y: Math.floor(index / ink.width),
  }));

const greyByPage = new WeakMap<Drawing['page'], Plane>();

/** True when `point` is darker than `reference`, which must be near it because of shadows. */
export function isTinted(
  {page}: Drawing,
  point: Point,
  reference: Point,
): boolean {
  const grey = greyByPage.get(page) ?? page.createGreyPlane();
  greyByPage.set(page, grey);
  const getBrightness = (center: Point) =>
    getQuantile(
      range(0, 360, 30).map(degrees =>
        sampleInk(grey, movePoint(center, degrees, 3)),
      ),
      0.7,
    );
  return getBrightness(point) < 0.92 * getBrightness(reference);
}

/** True when a bowed line, usually dotted, joins the ends of `span` to show what a label measures. */
export function hasBrace(drawing: Drawing, span: Span): boolean {
  const length = getLength(span);
  const shares = [...range(15, 36, 3), ...range(65, 86, 3)].map(
    percent => percent / 100,
  );
  const isOnBow = (bow: number, share: number) => {
    const sampleAtOffset = (shift: number, offset = 0) =>
      sampleInk(
        drawing.page.ink,
        getPointAt(
          span,
          share * length + shift,
          4 * bow * share * (1 - share) + offset,
        ),
      );
    return (
      Math.max(sampleAtOffset(-2), sampleAtOffset(0), sampleAtOffset(2)) -
        sampleAtOffset(0, 4 * Math.sign(bow)) >
      0.2 * getStrokeInk(drawing)
    );
  };
  return range(7, Math.round(1.2 * drawing.glyphHeight)).some(depth =>
    [depth, -depth].some(
      bow =>
        shares.filter(share => isOnBow(bow, share)).length >
        0.8 * shares.length,
    ),
  );
}
