import {difference, inRange, partition, sortBy} from 'es-toolkit';
import {containsCenter, getGap, getHeight, getWidth} from '../image/box';
import type {Component} from '../image/components';
import type {Page} from '../image/page';
import {createAnswerBox, groupEnclosures} from './enclosures';
import {isGlyph} from './lines';
import {
  isBar,
  isFramePiece,
  isHollowRectangle,
  isOverlineWithHook,
  MAX_BAR_WIDTH,
} from './shapes';
import {groupStacks} from './stacks';
import {groupTextLines} from './textLines';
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
    ((height > 2.3 && width > 2.3) ||
      (width > (height > 0.9 ? 2.8 : 5) && meanThickness < 0.25)) &&
    !isOverlineWithHook(glyph, page)
  );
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
  // A glyph adjacent to a fraction may be an unrecognized radical or bracket; dropping it would change the problem.
  const isAdjacentToFraction = (glyph: Glyph) =>
    items.some(
      item =>
        item.kind === 'fraction' &&
        getGap(item, glyph) < 0.4 * page.glyphHeight &&
        Math.max(getHeight(glyph), getWidth(glyph) / 2) < 1.6 * getHeight(item),
    );
  const graphics = others.filter(
    glyph => isGraphic(glyph, page) && !isAdjacentToFraction(glyph),
  );
  const strokes = [...underlines, ...graphics];
  return {
    lines: groupTextLines(difference(items, strokes), glyphs, strokes, page),
    graphics,
  };
}
