import {difference, meanBy, sortBy} from 'es-toolkit';
import {
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  mergeBoxes,
  type Box,
} from '../image/box';
import type {Page} from '../image/page';
import {createLine, isGlyph} from './lines';
import {isBar, MAX_BAR_WIDTH} from './shapes';
import type {Glyph, Item, Line, Structure} from './types';

const ABOVE = -1;
const BELOW = 1;
const MAX_COLUMN_ROW_COUNT = 4;
const MAX_COLUMN_DIGIT_COUNT = 8;

/** Returns the row of items next to `base` in `direction`, within the horizontal extent of `base`. */
function findAdjacentRow(
  items: Item[],
  base: Box,
  direction: number,
  maxGap: number,
): Item[] {
  const candidates = items.filter(
    item =>
      getCenterX(item) > base.left &&
      getCenterX(item) < base.right &&
      direction * (getCenterY(item) - getCenterY(base)) >
        Math.max(getHeight(base) / 2, 0.4 * getHeight(item)),
  );
  const [seed] = sortBy(
    candidates.filter(
      item =>
        getVerticalGap(item, base) <= maxGap &&
        getHeight(item) > 0.38 * Math.min(maxGap, getWidth(base)),
    ),
    [item => getVerticalGap(item, base)],
  );
  if (!seed) {
    return [];
  }
  const band = mergeBoxes(
    candidates.filter(
      item => getVerticalGap(item, seed) < -0.3 * getHeight(item),
    ),
  );
  // A radical's overline may lie detached between the bar and the row.
  return candidates.filter(
    item =>
      getVerticalGap(item, mergeBoxes([band, base])) < -0.2 * getHeight(item),
  );
}

/** False for part of a line of prose that happens to pass above or below a ー or a minus sign. */
function isFractionTerm(
  term: Item[],
  bar: Glyph,
  items: Item[],
  page: Page,
): boolean {
  if (term.length === 0) {
    return false;
  }
  const box = mergeBoxes(term);
  const overhang = Math.max(bar.left - box.left, box.right - bar.right);
  const isOnOwnBar = (item: Item) =>
    items.some(
      other =>
        other !== bar &&
        isGlyph(other) &&
        getHorizontalGap(other, item) < -0.6 * getWidth(item) &&
        getVerticalGap(other, bar) < 0.2 * page.glyphHeight &&
        isBar(other, page),
    );
  const hasNeighbor = items.some(
    item =>
      isGlyph(item) &&
      getHorizontalGap(item, box) < 0.55 * page.glyphHeight &&
      // Furigana are smaller than a term.
      getHeight(item) >
        Math.max(
          0.3 * page.glyphHeight,
          0.65 * Math.min(getHeight(box), page.glyphHeight),
        ) &&
      -getVerticalGap(item, box) >
        0.6 * Math.min(getHeight(item), getHeight(box)) &&
      getVerticalGap(item, bar) > -0.15 * getHeight(item) &&
      Math.abs(getCenterY(item) - getCenterY(bar)) > 0.35 * getHeight(item) &&
      !term.includes(item) &&
      !isOnOwnBar(item),
  );
  // The top stroke of a kanji under furigana: the bar and the term together are one character of a line.
  const character = mergeBoxes([bar, box]);
  const isCharacterOfLine = items.some(
    item =>
      item !== bar &&
      !term.includes(item) &&
      getHorizontalGap(item, character) < page.glyphHeight &&
      Math.max(
        Math.abs(item.top - character.top),
        Math.abs(item.bottom - character.bottom),
      ) <
        0.17 * page.glyphHeight &&
      !isOnOwnBar(item),
  );
  return (
    !isCharacterOfLine &&
    getHeight(box) >= 0.35 * page.glyphHeight &&
    overhang < 0.3 * page.glyphHeight &&
    !hasNeighbor
  );
}

function createStack(
  kind: 'fraction' | 'column',
  bar: Glyph,
  rows: Line[],
  axisY: number,
): Structure {
  return {
    ...mergeBoxes([bar, ...rows]),
    kind,
    rows,
    axisY,
    glyphHeight: Math.max(...rows.map(row => row.glyphHeight)),
  };
}

function findFraction(bar: Glyph, items: Item[], page: Page): Structure | null {
  const terms = [ABOVE, BELOW].map(direction =>
    findAdjacentRow(items, bar, direction, 0.95 * page.glyphHeight),
  );
  if (!terms.every(term => isFractionTerm(term, bar, items, page))) {
    return null;
  }
  const fraction = createStack(
    'fraction',
    bar,
    terms.map(createLine),
    getCenterY(bar),
  );
  // Anything lower is one character with a horizontal stroke, such as ÷ or 量.
  return getHeight(fraction) > 1.35 * page.glyphHeight &&
    fraction.glyphHeight >= 0.48 * page.glyphHeight
    ? fraction
    : null;
}

/** 筆算: right-aligned rows above a rule, the last of them beginning with an operator. */
function findColumn(
  rule: Glyph,
  items: Item[],
  {glyphHeight}: Page,
): Structure | null {
  // A fraction bar, unlike a rule, is level with the characters beside it.
  const isInLine = items.some(
    item =>
      item !== rule &&
      getHorizontalGap(item, rule) > 0 &&
      getHorizontalGap(item, rule) < glyphHeight &&
      getVerticalGap(item, rule) < 0,
  );
  if (
    isInLine ||
    getWidth(rule) < 1.3 * glyphHeight ||
    getWidth(rule) > 10 * glyphHeight
  ) {
    return null;
  }
  const right = rule.right + 0.3 * glyphHeight;
  const lastRowItems = findAdjacentRow(
    items,
    {...rule, left: rule.left - 0.7 * glyphHeight, right},
    ABOVE,
    1.3 * glyphHeight,
  );
  const continuesPastRule = (row: Item[]) => {
    const box = mergeBoxes(row);
    return items.some(
      item =>
        !row.includes(item) &&
        getHorizontalGap(item, box) < 0.4 * glyphHeight &&
        getVerticalGap(item, box) < -0.4 * glyphHeight,
    );
  };
  if (
    lastRowItems.length < 2 ||
    !lastRowItems.every(isGlyph) ||
    continuesPastRule(lastRowItems)
  ) {
    return null;
  }
  const rows = [createLine(lastRowItems)];
  const [operator] = rows[0].items;
  while (rows.length < MAX_COLUMN_ROW_COUNT) {
    const row = findAdjacentRow(
      items,
      {...rows[0], left: Math.min(operator.left, rule.left), right},
      ABOVE,
      1.6 * glyphHeight,
    );
    const box = mergeBoxes(row);
    if (
      row.length === 0 ||
      continuesPastRule(row) ||
      Math.abs(box.right - rows[0].right) > 2.5 * glyphHeight ||
      row.length > MAX_COLUMN_DIGIT_COUNT ||
      getHeight(box) < 0.75 * rows[0].glyphHeight
    ) {
      break;
    }
    rows.unshift(createLine(row));
  }
  const startsWithOperator = getWidth(operator) > 0.7 * getHeight(operator);
  return rows.length > 1 && startsWithOperator
    ? createStack('column', rule, rows, meanBy(rows[0].items, getCenterY))
    : null;
}

/** Replaces each bar and the rows on it by a structure, from the narrowest so that fractions nest. */
export function groupStacks(items: Item[], page: Page): Item[] {
  const bars = items
    .filter(isGlyph)
    .filter(
      glyph =>
        isBar(glyph, page) &&
        getWidth(glyph) < MAX_BAR_WIDTH * page.glyphHeight,
    );
  // The main bar of a fraction of fractions may be no wider than the bars above and below it.
  const isBetweenBars = (bar: Glyph) =>
    [ABOVE, BELOW].every(direction =>
      bars.some(other => {
        const distance =
          (direction * (getCenterY(other) - getCenterY(bar))) /
          page.glyphHeight;
        return (
          distance > 0.7 && distance < 2.5 && getHorizontalGap(other, bar) < 0
        );
      }),
    );
  return sortBy(bars, [isBetweenBars, getWidth]).reduce((remaining, bar) => {
    const stack =
      remaining.includes(bar) &&
      (findColumn(bar, remaining, page) ?? findFraction(bar, remaining, page));
    return stack
      ? [
          ...difference(remaining, [
            bar,
            ...stack.rows.flatMap(row => row.items),
          ]),
          stack,
        ]
      : remaining;
  }, items);
}
