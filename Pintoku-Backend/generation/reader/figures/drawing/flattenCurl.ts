import {clamp, maxBy, range, sumBy} from 'es-toolkit';
import {segmentInk, type Page} from '../../image/page';
import {
  getQuantile,
  resampleColumns,
  samplePlane,
  type Plane,
} from '../../image/plane';
import {
  getLength,
  getMidpoint,
  getPointAt,
  solveLeastSquares,
  type Point,
  type Span,
} from './geometry';

/** In pixels. */
const STEP = 4;
const MAX_RESIDUAL = 0.8;
const MIN_BEND = 1.2;
/** Relative to the stroke's length; more is a curve of the drawing itself. */
const MAX_BEND = 0.025;

/** Follows a nearly horizontal stroke from the middle of `span` until its ink ends. */
function followStroke(ink: Plane, span: Span, direction: number): Point[] {
  const minInk =
    0.4 *
    getQuantile(
      range(0, Math.floor(getLength(span)), STEP).map(along => {
        const {x, y} = getPointAt(span, along);
        return samplePlane(ink, x, y);
      }),
      0.5,
    );
  const points: Point[] = [];
  let {x, y} = getMidpoint(span);
  let rise =
    (direction * STEP * (span.to.y - span.from.y)) / (span.to.x - span.from.x);
  const getInk = (offset: number) => samplePlane(ink, x, y + offset);
  while (getInk(0) > minInk) {
    points.push({x, y});
    x += direction * STEP;
    y += rise;
    const correction = maxBy(
      [0, -0.5, 0.5],
      offset => getInk(offset - 1) + getInk(offset) + getInk(offset + 1),
    )!;
    y += correction;
    rise += 0.05 * correction;
  }
  return points;
}

/** Returns `page` with its columns shifted so that the stroke along `span` is straight, or null if it already is. */
export function flattenCurl(page: Page, span: Span): Page | null {
  const points = [-1, 1].flatMap(direction =>
    followStroke(page.ink, span, direction),
  );
  const xs = points.map(({x}) => x);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  if (!(right - left > 8 * page.glyphHeight)) {
    return null;
  }
  // The last two terms vanish at both ends, and so are the bend alone.
  const listTerms = (x: number) => {
    const position = clamp(
      (2 * x - left - right) / (right - left),
      -1.15,
      1.15,
    );
    return [1, position, position ** 2 - 1, position ** 3 - position];
  };
  const coefficients = solveLeastSquares(
    xs.map(listTerms),
    points.map(({y}) => y),
  );
  const sumTerms = (x: number, firstIndex: number) =>
    sumBy(
      range(firstIndex, 4),
      index => coefficients[index] * listTerms(x)[index],
    );
  const bends = range(page.ink.width).map(x => sumTerms(x, 2));
  const maxBend = Math.max(...bends.slice(left, right).map(Math.abs));
  if (
    getQuantile(
      points.map(({x, y}) => Math.abs(y - sumTerms(x, 0))),
      0.9,
    ) > MAX_RESIDUAL ||
    maxBend < MIN_BEND ||
    maxBend > MAX_BEND * (right - left)
  ) {
    return null;
  }
  const shiftColumns = (plane: Plane) =>
    resampleColumns(plane, bends, plane.height, 1);
  return {
    ...page,
    ...segmentInk(shiftColumns(page.ink)),
    createGreyPlane: () => shiftColumns(page.createGreyPlane()),
  };
}
