import {difference, inRange, minBy, partition, sortBy, union} from 'es-toolkit';
import {
  containsBox,
  containsCenter,
  getCenterX,
  getCenterY,
  getGap,
  getHeight,
  getHorizontalGap,
  getWidth,
  mergeBoxes,
} from '../image/box';
import type {Component} from '../image/components';
import type {Page} from '../image/page';
import {findCrossedGlyphs} from './crossedGlyphs';
import {createAnswerBox, groupEnclosures} from './enclosures';
import {createLine, groupLines, isGlyph} from './lines';
import {
  isBar,
  isFramePiece,
  isHollowRectangle,
  isOverlineWithHook,
  MAX_BAR_WIDTH,
} from './shapes';
import {groupStacks} from './stacks';
import type {Glyph, Item, Line} from './types';

export interface Layout {
  /** Without furigana and specks. */
  lines: Line[];
  /** Ink that is too large to be text: figures, tables and illustrations. */
  graphics: Component[];
}

/** Smaller rectangles may be 口 or ロ, which the recognizer tells from □. */
function exceedsCharacterSize(glyph: Glyph, {glyphHeight}: Page): boolean {
  const width = getWidth(glyph) / glyphHeight;
  const height = getHeight(glyph) / glyphHeight;
  return height > 0.9 && width > 1.3 && (width > 1.15 * height || height > 1.6);
}

/** Turns each rectangle into an answer box, drops it as a frame, or leaves it as a drawing. */
function groupRectangles(glyphs: Glyph[], page: Page): Item[] {
  const rectangles = glyphs.filter(
    glyph =>
      exceedsCharacterSize(glyph, page) && isHollowRectangle(glyph, page),
  );
  return sortBy(rectangles, [getWidth]).reduce<Item[]>((items, rectangle) => {
    const others = items.filter(item => item !== rectangle);
    const [contents, outside] = partition(
      others,
      item =>
        containsCenter(rectangle, item) && getWidth(item) < getWidth(rectangle),
    );
    const isLarge =
      getHeight(rectangle) > 3.6 * page.glyphHeight ||
      getWidth(rectangle) > 9 * page.glyphHeight;
    const isFrame =
      contents.length >= (isLarge || contents.length > outside.length ? 3 : 10);
    if (isFrame) {
      return others;
    }
    return isLarge
      ? items
      : [...outside, createAnswerBox(rectangle, contents, page)];
  }, glyphs);
}

function isGraphic(glyph: Glyph, page: Page): boolean {
  const width = getWidth(glyph) / page.glyphHeight;
  const height = getHeight(glyph) / page.glyphHeight;
  if (height > 3.2 || (width >= MAX_BAR_WIDTH && isBar(glyph, page))) {
    return true;
  }
  const meanThickness =
    glyph.pixelIndexes.length / getWidth(glyph) / page.glyphHeight;
  return (
    ((height > 2.3 && width > 2.3) || (width > 5 && meanThickness < 0.25)) &&
    !isOverlineWithHook(glyph, page)
  );
}

function isRuby(line: Line, base: Line, page: Page): boolean {
  if (
    // The top stroke of う.
    getHeight(mergeBoxes([line, base])) < 1.15 * page.glyphHeight ||
    line.glyphHeight > 0.68 * base.glyphHeight ||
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

function groupTextLines(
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
    .filter(isTextSized)
    .map(line => trimLeadingSliver(line, page));
}

export function analyzeLayout(page: Page): Layout {
  const glyphs = page.components
    .filter(component => !isFramePiece(component, page))
    .map((component): Glyph => ({
      ...component,
      kind: 'glyph',
    }));
  // The grid behind 筆算 must not be taken for one of its rows.
  const [wideGraphics, textItems] = partition(
    groupRectangles(glyphs, page),
    item =>
      isGlyph(item) &&
      getWidth(item) > 2.3 * page.glyphHeight &&
      !isBar(item, page) &&
      isGraphic(item, page),
  );
  const items = groupEnclosures(
    [...groupStacks(textItems, page), ...wideGraphics],
    page,
  );
  const [underlines, others] = partition(
    items.filter(isGlyph),
    glyph =>
      inRange(getWidth(glyph) / page.glyphHeight, 2.4, MAX_BAR_WIDTH) &&
      isBar(glyph, page),
  );
  // What hugs a fraction may be an unrecognized radical or bracket; dropping it would change the problem.
  const hugsFraction = (glyph: Glyph) =>
    items.some(
      item =>
        item.kind === 'fraction' &&
        getGap(item, glyph) < 0.4 * page.glyphHeight &&
        Math.max(getHeight(glyph), getWidth(glyph) / 2) < 1.6 * getHeight(item),
    );
  const graphics = others.filter(
    glyph => isGraphic(glyph, page) && !hugsFraction(glyph),
  );
  const strokes = [...underlines, ...graphics];
  return {
    lines: groupTextLines(difference(items, strokes), glyphs, strokes, page),
    graphics,
  };
}
