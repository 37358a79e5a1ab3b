import {clamp} from 'es-toolkit';
import type {Anchor, Drawing} from './Drawing';
import {stackSpans} from './layout';
import {
  applyDefaultTone,
  getInkColor,
  getLabelStyle,
  getStrokePaint,
  INK_PAINT,
  type Paint,
  type PartStyle,
} from './paints';
import {
  getDegrees,
  getDirection,
  getDistance,
  getNormal,
  getOutwardNormal,
  getUnitVector,
  interpolatePoints,
  movePoint,
  negateVector,
  sampleCurve,
  type Box,
  type Point,
} from './vectors';

type LabelledPart = PartStyle & {label?: string};
type LabelledSpan = LabelledPart & {from: number; to: number};

const ARROW_HEAD_LENGTH = 8;
const ANNOTATION_FONT_SIZE = 15;
const MIN_BRACE_LABEL_WIDTH = 60;

/** Returns anchors on every side of `at`, nearest to `direction` first. */
export function listAnchorsAround(
  at: Point,
  direction: Point,
  radius = 3,
): Anchor[] {
  return [0, 45, -45, 90, -90, 135, -135, 180].map(degrees => {
    const side = getUnitVector(getDegrees(direction) + degrees);
    return {at: movePoint(at, side, radius), direction: side};
  });
}

/** Returns anchors on both sides of a segment, first on the side away from `center`. */
export function listAnchorsAlong(
  from: Point,
  to: Point,
  center: Point,
  ratios = [0.5, 0.35, 0.65],
): Anchor[] {
  const outward = getOutwardNormal(from, to, center);
  return ratios.flatMap(ratio =>
    [outward, negateVector(outward)].map(direction => ({
      at: movePoint(interpolatePoints(from, to, ratio), direction, 1),
      direction,
      cost: direction === outward ? 0 : 8,
    })),
  );
}

export function drawArrow(
  drawing: Drawing,
  points: Point[],
  paint: Paint,
): void {
  const tip = points[points.length - 1];
  const shaft = points.filter(
    (point, index) =>
      index === 0 || getDistance(point, tip) > ARROW_HEAD_LENGTH,
  );
  const tail = shaft[shaft.length - 1];
  const base = movePoint(tip, getDirection(tip, tail), ARROW_HEAD_LENGTH);
  const normal = getNormal(tail, tip);
  drawing.addLine([...shaft, base], paint);
  drawing.addPolygon(
    [tip, movePoint(base, normal, 4), movePoint(base, normal, -4)],
    {fill: paint.stroke},
  );
}

function sampleBow(
  from: Point,
  to: Point,
  side: Point,
  depth: number,
): Point[] {
  // A deep bow rises steeply, to clear the labels that it arches over.
  const steepness = clamp((depth - 12) / 24, 0, 1);
  return sampleCurve(ratio => {
    const progress = ratio + steepness * (ratio ** 2 * (3 - 2 * ratio) - ratio);
    return movePoint(
      interpolatePoints(from, to, progress),
      side,
      4 * depth * ratio * (1 - ratio),
    );
  });
}

/** Draws an arrow that bows towards the unit vector `side`, labelled at its apex. */
export function drawCurvedArrow(
  drawing: Drawing,
  [from, to]: [Point, Point],
  side: Point,
  part: LabelledPart,
  depth = clamp(getDistance(from, to) / 5, 9, 18),
): Box {
  const style = applyDefaultTone(part, 'secondary');
  drawArrow(drawing, sampleBow(from, to, side, depth), {
    ...getStrokePaint(style),
    strokeWidth: 2,
  });
  const apex = movePoint(interpolatePoints(from, to), side, depth);
  return drawing.placeLabel(
    part.label,
    [{at: apex, direction: side}],
    getLabelStyle(style, ANNOTATION_FONT_SIZE),
  );
}

/**
 * Draws the arc with which textbooks mark a length, `clearance` pixels further
 * out than usual. The label interrupts the arc when it fits. Returns the
 * distance from the measured segment to the outer edge of the label.
 */
export function drawBrace(
  drawing: Drawing,
  [from, to]: [Point, Point],
  side: Point,
  part: LabelledPart,
  clearance = 0,
): number {
  const length = getDistance(from, to);
  const fullStyle = getLabelStyle(part, ANNOTATION_FONT_SIZE);
  const maxWidth = Math.max(
    side[0] === 0 ? length - 6 : 0,
    MIN_BRACE_LABEL_WIDTH,
  );
  const style =
    drawing.measureLabel(part.label, fullStyle).width > maxWidth
      ? {...fullStyle, fontSize: 13, maxWidth}
      : fullStyle;
  const {width, height} = drawing.measureLabel(part.label, style);
  const [labelLength, labelDepth] =
    side[0] === 0 ? [width, height] : [height, width];
  const isInline = labelLength + 30 < length && labelDepth < 34;
  const depth = clearance + (isInline ? Math.max(labelDepth / 2 + 6, 10) : 9);
  const shoulderLength = Math.min(
    (length - (isInline ? labelLength + 8 : 0)) / 2,
    26 + depth,
  );
  const paint: Paint = {
    stroke: part.tone ? getInkColor(part) : 'textMuted',
    strokeWidth: part.isHighlighted ? 2 : 1.4,
  };

  const apex = movePoint(interpolatePoints(from, to), side, depth);
  const gap = isInline && part.label ? labelLength / 2 + 4 : 0;
  for (const [start, end] of [
    [from, to],
    [to, from],
  ]) {
    const along = getDirection(start, end);
    const shoulder = sampleCurve(
      ratio =>
        movePoint(
          movePoint(start, along, shoulderLength * ratio * (0.4 + 0.6 * ratio)),
          side,
          depth * ratio * (2 - ratio),
        ),
      10,
    );
    drawing.addLine([...shoulder, movePoint(apex, along, -gap)], paint);
  }
  const at = isInline ? movePoint(apex, side, -labelDepth / 2 - 3) : apex;
  const box = drawing.placeLabel(part.label, [{at, direction: side}], style);
  return Math.max(
    depth,
    (box.left - from[0]) * side[0] + (box.top - from[1]) * side[1],
    (box.right - from[0]) * side[0] + (box.bottom - from[1]) * side[1],
  );
}

export function drawStrike(
  drawing: Drawing,
  box: Box,
  paint = INK_PAINT,
): void {
  drawing.addLine(
    [
      [box.left, box.top],
      [box.right, box.bottom],
    ],
    {...paint, isBackground: true},
  );
}

export function drawDot(
  drawing: Drawing,
  at: Point,
  part: PartStyle & {isOpen?: boolean},
  radius = 4,
): void {
  const color = getStrokePaint(part).stroke;
  drawing.addCircle(at, part.isHighlighted ? Math.max(radius, 3.6) : radius, {
    stroke: color,
    strokeWidth: 1.8,
    fill: part.isOpen ? 'surface' : color,
    isHighlighted: part.isHighlighted,
  });
}

/** Draws curved arrows between x coordinates on the line `y`; a longer one arches over a shorter one. */
export function drawSpanArrows(
  drawing: Drawing,
  arrows: LabelledSpan[],
  y: number,
  side: Point,
): void {
  stackSpans(arrows, (arrow, clearance) => {
    const inset = Math.sign(arrow.to - arrow.from) * 3;
    const ends: [Point, Point] = [
      [arrow.from + inset, y],
      [arrow.to - inset, y],
    ];
    const {top, bottom} = drawCurvedArrow(
      drawing,
      ends,
      side,
      arrow,
      clearance + 10,
    );
    return Math.max(y - top, bottom - y);
  });
}

/** Draws braces on one horizontal or vertical line, at `offset` on the other axis; a longer one encloses a shorter one. */
export function drawStackedBraces(
  drawing: Drawing,
  braces: LabelledSpan[],
  offset: number,
  side: Point,
): void {
  const getPoint = (position: number): Point =>
    side[0] === 0 ? [position, offset] : [offset, position];
  stackSpans(braces, (brace, clearance) =>
    drawBrace(
      drawing,
      [getPoint(brace.from), getPoint(brace.to)],
      side,
      brace,
      clearance,
    ),
  );
}
