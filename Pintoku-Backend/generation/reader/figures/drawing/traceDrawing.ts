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
import {ANSWER_FIELD_PATTERN} from '../../text/fields';
import {parseLine} from '../../text/parseLine';
import {eraseLines} from './eraseLines';
import {flattenCurl} from './flattenCurl';
import {getCenter, getSpanDistance, isHorizontal, type Span} from './geometry';
import {findGrid, getCellIndexes, isInsideGrid, type Grid} from './grid';
import {groupWords, mergeLabels, recognizeLabels, type Label} from './labels';
import {traceStrokes, type Strokes} from './strokes';

/** Bounds the time spent on a detailed illustration. */
const MAX_WORD_COUNT = 90;
/** On squared paper, labels touch the lines. */
const MIN_SQUARED_LINE_COUNT = 7;

/** A figure as strokes and labels. */
export interface Drawing extends Strokes {
  page: Page;
  /** Of the question's text; the unit of every distance threshold. */
  glyphHeight: number;
  components: Component[];
  /** The bounds of the components that are larger than a character. */
  box: Box;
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

/** Touching characters are wide but dense, unlike a short stroke or an arc. */
function isGlyphSized(component: Component, glyphHeight: number): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  return (
    height < 1.35 * glyphHeight &&
    width < Math.min(3.5 * glyphHeight, glyphHeight + 4 * height) &&
    (width < 1.3 * glyphHeight ||
      component.pixelIndexes.length > 0.25 * width * height)
  );
}

function traceFigure(scan: Scan, questionLines: Line[], glyphHeight: number) {
  const components = findFigureComponents(scan, questionLines, glyphHeight);
  const [glyphs, graphics] = partition(components, component =>
    isGlyphSized(component, glyphHeight),
  );
  const box = mergeBoxes(graphics.length > 0 ? graphics : components);
  const strokes =
    components.length > 0 && traceStrokes(scan.page, box, glyphs, glyphHeight);
  return strokes ? {components, glyphs, graphics, box, strokes} : null;
}

/** Returns null when the photo has no figure, or one with too much detail to be a diagram. */
export async function traceDrawing(
  scan: Scan,
  questionLines: Line[],
  isTable: boolean,
  models: Models,
): Promise<Drawing | null> {
  const {glyphHeight} = maxBy(questionLines, getWidth)!;
  const draft = traceFigure(scan, questionLines, glyphHeight);
  const reference = draft?.strokes.edges.find(isHorizontal);
  const page = (reference && flattenCurl(scan.page, reference)) ?? scan.page;
  const figure =
    page === scan.page
      ? draft
      : traceFigure({...scan, page}, questionLines, glyphHeight);
  if (!figure) {
    return null;
  }
  const {components, glyphs, graphics, box, strokes} = figure;
  const grid = findGrid(strokes.segments);

  // Thresholding breaks a faint rule into pieces of a character's size.
  const textInk = getQuantile(
    components.map(component => component.peakInk),
    0.9,
  );
  const characters = glyphs.filter(
    glyph =>
      glyph.peakInk > 0.4 * textInk &&
      (Math.min(getWidth(glyph), getHeight(glyph)) > 5 ||
        strokes.segments.every(
          segment => getSpanDistance(segment, getCenter(glyph)) > 2.5,
        )),
  );
  const isSquared =
    !isTable &&
    Math.min(grid.rowLines.length, grid.columnLines.length) >=
      MIN_SQUARED_LINE_COUNT;
  const graphicLabels = new Set(graphics.map(graphic => graphic.label));
  const wasTouching = (piece: Component) =>
    getHeight(piece) > 0.45 * glyphHeight &&
    piece.pixelIndexes.some(index => graphicLabels.has(page.labels[index]));
  const recognizeWithout = (lines: Span[]) => {
    const erasedPage = eraseLines(page, lines);
    const region = mergeBoxes(components);
    const pieces = erasedPage.components.filter(
      piece =>
        containsCenter(region, piece) &&
        isGlyphSized(piece, glyphHeight) &&
        piece.peakInk > 0.4 * textInk &&
        piece.pixelIndexes.length > 6,
    );
    const freedWords = groupWords(pieces, page, glyphHeight).filter(
      word => isSquared || (word.length > 1 && word.some(wasTouching)),
    );
    return recognizeLabels(
      freedWords.slice(0, MAX_WORD_COUNT),
      erasedPage,
      models,
    );
  };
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
    ...groupWords(outside, page, glyphHeight),
  ].filter(word => getHeight(mergeBoxes(word)) > 0.3 * glyphHeight);
  if (words.length > MAX_WORD_COUNT) {
    return null;
  }
  let labels = await (isSquared
    ? recognizeWithout([...grid.rowLines, ...grid.columnLines])
    : recognizeLabels(words, page, models));
  // A digit that touches a side is part of that stroke's component, and would be missing from its label.
  const nearEdges = strokes.edges.filter(edge =>
    characters.some(
      glyph => getSpanDistance(edge, getCenter(glyph)) < glyphHeight,
    ),
  );
  if (!isSquared && !isTable && nearEdges.length > 0) {
    labels = mergeLabels(labels, await recognizeWithout(nearEdges));
  }
  return {
    ...strokes,
    page,
    glyphHeight,
    components,
    box,
    grid,
    isTable,
    labels,
  };
}
