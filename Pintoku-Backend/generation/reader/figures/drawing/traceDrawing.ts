import {groupBy, maxBy, partition, sumBy} from 'es-toolkit';
import {
  containsCenter,
  getGap,
  getHeight,
  getVerticalGap,
  getWidth,
  mergeBoxes,
  type Box,
} from '../../image/box';
import {findClusters} from '../../image/clusters';
import type {Component} from '../../image/components';
import type {Page} from '../../image/page';
import {getQuantile} from '../../image/plane';
import type {Line} from '../../layout/types';
import type {Models} from '../../recognition/models';
import type {Scan} from '../../scanPhoto';
import {parseLine} from '../../text/parseLine';
import {ANSWER_FIELD_PATTERN} from '../../text/selectLines';
import {findArcs, isOnArc, type Arc} from './arcs';
import {
  getCenter,
  getLength,
  getMidpoint,
  getSpanDistance,
  type Point,
} from './geometry';
import {findGrid, getCellIndexes, isInsideGrid, type Grid} from './grid';
import {groupWords, recognizeLabels, type Label} from './labels';
import {
  findRidgePoints,
  findSegments,
  sampleInk,
  type Segment,
} from './segments';

/** These bound the time spent on a texture or a detailed illustration. */
const MAX_RIDGE_POINT_COUNT = 40_000;
const MAX_WORD_COUNT = 90;

/** A figure as strokes and labels. */
export interface Drawing {
  page: Page;
  /** Of the question's text; the unit of every distance threshold. */
  glyphHeight: number;
  components: Component[];
  /** The bounds of the components that are larger than a character. */
  box: Box;
  /** Longest first. */
  segments: Segment[];
  /** The `segments` that are drawn as heavily as an outline. */
  edges: Segment[];
  arcs: Arc[];
  /** Centre-line points of dark, unbroken strokes that are neither straight nor circular. */
  curvePoints: Point[];
  grid: Grid;
  /** Whether the question calls the figure a table. */
  isTable: boolean;
  /** In a table, one per filled cell. */
  labels: Label[];
}

/** Returns the largest cluster of ink outside the question, the answer field and the photo's edge. */
function findFigureComponents(
  {page, answerLines}: Scan,
  questionLines: Line[],
  glyphHeight: number,
): Component[] {
  const textBoxes = [
    ...questionLines.map(line => ({
      ...line,
      top: line.top - 0.6 * glyphHeight,
    })),
    ...answerLines
      .filter(line => ANSWER_FIELD_PATTERN.test(parseLine(line.tokens).text))
      .map(line => ({
        left: line.left,
        top: line.top - 0.2 * glyphHeight,
        right: Infinity,
        bottom: Infinity,
      })),
  ];
  const components = page.components.filter(
    component =>
      !textBoxes.some(box => containsCenter(box, component)) &&
      page.getEdgeDistance(component) > 1.5,
  );
  const clusters = findClusters(
    components,
    (first, second) =>
      getGap(first, second) < 2 * glyphHeight ||
      getVerticalGap(first, second) < -2 * glyphHeight,
  );
  return (
    maxBy(clusters, cluster =>
      sumBy(cluster, component => getWidth(component) * getHeight(component)),
    ) ?? []
  );
}

function traceStrokes(
  page: Page,
  box: Box,
  glyphs: Component[],
  glyphHeight: number,
) {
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
  );
  const segments = chords.filter(
    chord =>
      !arcs.some(arc =>
        [chord.from, getMidpoint(chord), chord.to].every(point =>
          isOnArc(arc, point, 5),
        ),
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
    curvePoints: excludeSegments(segments).filter(
      point => !arcs.some(arc => isOnArc(arc, point, 3)),
    ),
  };
}

/** Returns null when the photo has no figure, or one with too much detail to be a diagram. */
export async function traceDrawing(
  scan: Scan,
  questionLines: Line[],
  isTable: boolean,
  models: Models,
): Promise<Drawing | null> {
  const {page} = scan;
  const {glyphHeight} = maxBy(questionLines, getWidth)!;
  const components = findFigureComponents(scan, questionLines, glyphHeight);
  const [glyphs, graphics] = partition(
    components,
    component =>
      getHeight(component) < 1.35 * glyphHeight &&
      getWidth(component) <
        Math.min(3.5 * glyphHeight, glyphHeight + 4 * getHeight(component)) &&
      (getWidth(component) < 1.3 * glyphHeight ||
        component.pixelIndexes.length >
          0.25 * getWidth(component) * getHeight(component)),
  );
  const box = mergeBoxes(graphics.length > 0 ? graphics : components);
  const strokes =
    components.length > 0 && traceStrokes(page, box, glyphs, glyphHeight);
  if (!strokes) {
    return null;
  }
  const grid = findGrid(strokes.segments);
  // Thresholding breaks a faint rule into pieces of a character's size.
  const characters = glyphs.filter(
    glyph =>
      Math.min(getWidth(glyph), getHeight(glyph)) > 5 ||
      strokes.segments.every(
        segment => getSpanDistance(segment, getCenter(glyph)) > 2.5,
      ),
  );
  const [inCells, outside] = partition(
    characters,
    glyph => isTable && isInsideGrid(grid, getCenter(glyph)),
  );
  const words = [
    ...Object.values(
      groupBy(inCells, glyph =>
        JSON.stringify(getCellIndexes(grid, getCenter(glyph))),
      ),
    ),
    ...groupWords(outside, glyphHeight),
  ].filter(word => getHeight(mergeBoxes(word)) > 0.3 * glyphHeight);
  return words.length > MAX_WORD_COUNT
    ? null
    : {
        ...strokes,
        page,
        glyphHeight,
        components,
        box,
        grid,
        isTable,
        labels: await recognizeLabels(words, page, models),
      };
}
