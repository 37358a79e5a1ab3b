import {difference, inRange, minBy, partition, union} from 'es-toolkit';
import {
  containsBox,
  getCenterX,
  getCenterY,
  getGap,
  getHeight,
  getHorizontalGap,
  getWidth,
  mergeBoxes,
} from '../image/box';
import type {Page} from '../image/page';
import {findCrossedGlyphs} from './crossedGlyphs';
import {createLine, groupLines, isGlyph} from './lines';
import type {Glyph, Item, Line} from './types';

function isRuby(line: Line, base: Line, page: Page): boolean {
  if (
    // The top stroke of う.
    getHeight(mergeBoxes([line, base])) < 1.3 * page.glyphHeight ||
    line.glyphHeight >
      Math.min(0.68 * base.glyphHeight, 0.8 * page.glyphHeight) ||
    getHorizontalGap(line, base) > 0.3 * base.glyphHeight
  ) {
    return false;
  }
  const elevation =
    (base.getAxisY(getCenterX(line)) - getCenterY(line)) / base.glyphHeight;
  return elevation > 0.5 && elevation < 1.2;
}

/** Drops the piece of a neighbouring problem that the left edge of the crop has cut off. */
function trimLeadingSliver(line: Line, page: Page): Line {
  const [first, second] = line.items;
  const isSliver =
    line.items.length > 3 &&
    isGlyph(first) &&
    getWidth(first) < 0.4 * line.glyphHeight &&
    getHorizontalGap(first, second) >
      0.4 * line.glyphHeight +
        Math.max(0, getHorizontalGap(second, line.items[2])) &&
    page.getEdgeDistance(first) < 1;
  return isSliver
    ? trimLeadingSliver(createLine(line.items.slice(1)), page)
    : line;
}

/** The last characters of a wrapped sentence, such as う。, are too few to show their own size, and so fall apart. */
function joinLastCharacters(lines: Line[], previous: Line): Line[] {
  const {glyphHeight} = previous;
  const fragments = lines.filter(
    line =>
      getWidth(line) < 3 * glyphHeight &&
      inRange((line.left - previous.left) / glyphHeight, -2, 4.5) &&
      inRange(
        (getCenterY(line) - previous.getAxisY(line.left)) / glyphHeight,
        0.8,
        3,
      ),
  );
  const first = minBy(
    fragments.filter(
      line => Math.max(getWidth(line), getHeight(line)) > 0.5 * glyphHeight,
    ),
    line => line.top,
  );
  if (!first) {
    return lines;
  }
  const parts = fragments.filter(
    line =>
      line === first ||
      (getGap(line, first) < glyphHeight &&
        getHeight(mergeBoxes([line, first])) < 1.2 * glyphHeight),
  );
  const joined = createLine(parts.flatMap(part => part.items));
  joined.glyphHeight = Math.max(joined.glyphHeight, glyphHeight);
  return difference(lines.with(lines.indexOf(first), joined), parts);
}

/** Furigana, a kanji's top stroke and the rest of it pass for a fraction, but one that sits above its line. */
function findRaisedFractions(line: Line): Item[] {
  const [glyphs, structures] = partition(line.items, isGlyph);
  if (glyphs.length < 8 || structures.length === 0) {
    return [];
  }
  const {getAxisY, glyphHeight} = createLine(glyphs);
  return structures.filter(
    structure =>
      structure.kind === 'fraction' &&
      structure.bottom < getAxisY(getCenterX(structure)) + 0.65 * glyphHeight,
  );
}

/** Ends a line of prose where the figure beside it, or that figure's labels, begin. */
function splitAtFigures(line: Line, figures: Glyph[]): Line[] {
  const {items, glyphHeight} = line;
  const index = items.findIndex((item, itemIndex) => {
    const head = mergeBoxes(items.slice(Math.max(itemIndex - 4, 0), itemIndex));
    return (
      head.right - line.left > 5 * glyphHeight &&
      item.left - head.right > 1.1 * glyphHeight &&
      figures.some(
        figure =>
          getHeight(figure) > 2.3 * glyphHeight &&
          figure.left > head.right &&
          getGap(figure, item) < 1.5 * glyphHeight &&
          line.right - figure.right < 3 * glyphHeight,
      )
    );
  });
  return index < 0
    ? [line]
    : [items.slice(0, index), items.slice(index)].map(createLine);
}

/** Groups `items` into lines without furigana. `glyphs` are all of the page's, and `strokes` its graphics and underlines. */
export function groupTextLines(
  items: Item[],
  glyphs: Glyph[],
  strokes: Glyph[],
  page: Page,
): Line[] {
  const draftLines = groupLines(items);
  const falseFractions = draftLines.flatMap(findRaisedFractions);
  const freedGlyphs = [
    ...findCrossedGlyphs(strokes, draftLines, page),
    ...glyphs.filter(glyph =>
      falseFractions.some(fraction => containsBox(fraction, glyph)),
    ),
  ];
  const lines =
    freedGlyphs.length > 0
      ? groupLines(union(difference(items, falseFractions), freedGlyphs))
      : draftLines;
  const isTextSized = (line: Line) =>
    line.glyphHeight > Math.max(6, 0.35 * page.glyphHeight);
  const bases = lines.filter(isTextSized);
  const baseLines = lines.filter(
    line => !bases.some(base => isRuby(line, base, page)),
  );
  return baseLines
    .filter(
      line =>
        line.glyphHeight > 0.8 * page.glyphHeight &&
        getWidth(line) > 8 * line.glyphHeight,
    )
    .reduce(joinLastCharacters, baseLines)
    .flatMap(line => splitAtFigures(line, strokes))
    .filter(isTextSized)
    .map(line => trimLeadingSliver(line, page));
}
