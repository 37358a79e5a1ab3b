import {inRange, sumBy} from 'es-toolkit';
import {getHeight, getWidth, type Box} from '../../image/box';
import type {Component} from '../../image/components';
import type {Page} from '../../image/page';
import {getQuantile} from '../../image/plane';
import {findArcs, isOnArc, type Arc} from './arcs';
import {
  getDirection,
  getLength,
  getMidpoint,
  getOffsets,
  getSpanDistance,
  hasOrientation,
  type Point,
  type Span,
} from './geometry';
import {
  findRidgePoints,
  findSegments,
  sampleInk,
  type Segment,
} from './segments';

/** Bounds the time spent on a texture or a detailed illustration. */
const MAX_RIDGE_POINT_COUNT = 40_000;

export interface Strokes {
  /** Longest first. */
  segments: Segment[];
  /** The `segments` that are drawn as heavily as an outline. */
  edges: Segment[];
  arcs: Arc[];
  /** Centre-line points of dark, unbroken strokes. */
  darkPoints: Point[];
  /** The `darkPoints` that are neither straight nor circular. */
  curvePoints: Point[];
}

const listEndsAndMidpoint = (span: Span) => [
  span.from,
  getMidpoint(span),
  span.to,
];

/** True when `points` lie on one shallow bow between the ends of `span`, as the brace of its label does. */
function isOnBrace(points: Point[], span: Span, glyphHeight: number): boolean {
  const offsets = points.map(point => {
    const {along, across} = getOffsets(span, point);
    const share = along / getLength(span);
    return {across, bowShare: 4 * share * (1 - share)};
  });
  const depth =
    sumBy(offsets, ({across}) => across) /
    sumBy(offsets, ({bowShare}) => bowShare);
  return (
    inRange(Math.abs(depth), 4, glyphHeight) &&
    Math.abs(depth) < 0.13 * getLength(span) &&
    offsets.every(
      ({across, bowShare}) =>
        bowShare > -0.2 && Math.abs(across - depth * bowShare) < 3.5,
    )
  );
}

export function traceStrokes(
  page: Page,
  box: Box,
  glyphs: Component[],
  glyphHeight: number,
): Strokes | null {
  const {ink, labels} = page;
  const glyphLabels = new Set(glyphs.map(glyph => glyph.label));
  const points = findRidgePoints(ink, box).filter(
    ({x, y}) => !glyphLabels.has(labels[y * ink.width + x]),
  );
  if (points.length > MAX_RIDGE_POINT_COUNT) {
    return null;
  }
  const chords = findSegments(points, ink, 1.1 * glyphHeight);
  const strokeInk = getQuantile(
    points.map(point => sampleInk(ink, point)),
    0.9,
  );
  const darkPoints = points.filter(
    point => sampleInk(ink, point) > 0.55 * strokeInk,
  );
  const excludeSegments = (excluded: Segment[]) =>
    darkPoints.filter(point =>
      excluded.every(segment => getSpanDistance(segment, point) > 2.5),
    );
  const arcs = findArcs(
    darkPoints,
    excludeSegments(
      chords.filter(chord => getLength(chord) > 4.5 * glyphHeight),
    ),
    1.7 * glyphHeight,
    1.1 * Math.max(getWidth(box), getHeight(box)),
  ).filter(arc => {
    const arcPoints = [0.1, 0.5, 0.9].map(share =>
      arc.getPoint(arc.startDegrees + share * arc.sweepDegrees),
    );
    return !chords.some(chord => isOnBrace(arcPoints, chord, glyphHeight));
  });
  const isBrace = (chord: Segment) =>
    chords.some(
      side =>
        (chord.weight < 0.85 * side.weight ||
          !hasOrientation(chord, getDirection(side), 1.5)) &&
        isOnBrace(listEndsAndMidpoint(chord), side, glyphHeight),
    );
  const segments = chords.filter(
    chord =>
      !isBrace(chord) &&
      !arcs.some(arc =>
        listEndsAndMidpoint(chord).every(point => isOnArc(arc, point, 5)),
      ),
  );
  const outlineWeight = Math.max(
    0,
    ...segments
      .filter(segment => getLength(segment) > 2.5 * glyphHeight)
      .map(segment => segment.weight),
  );
  return {
    segments,
    edges: segments.filter(
      segment =>
        segment.weight > 0.55 * outlineWeight &&
        getLength(segment) > 1.4 * glyphHeight,
    ),
    arcs,
    darkPoints,
    curvePoints: excludeSegments([
      ...segments,
      ...chords.filter(isBrace),
    ]).filter(point => !arcs.some(arc => isOnArc(arc, point, 3))),
  };
}
