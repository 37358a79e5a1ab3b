import {difference, inRange} from 'es-toolkit';
import {
  containsCenter,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getWidth,
  mergeBoxes,
  type Box,
} from '../image/box';
import type {Page} from '../image/page';
import {createLine, groupLines, isGlyph} from './lines';
import {isRadical} from './shapes';
import {groupStacks} from './stacks';
import type {Glyph, Item, Line, Structure} from './types';

function createStructure(
  kind: Structure['kind'],
  outline: Box,
  rows: Line[],
  {glyphHeight}: Page,
): Structure {
  return {
    ...mergeBoxes([outline, ...rows]),
    kind,
    rows,
    axisY: getCenterY(outline),
    glyphHeight,
  };
}

const groupRows = (items: Item[], page: Page) =>
  groupLines(items).filter(row => row.glyphHeight > 0.4 * page.glyphHeight);

/** Returns an answer box with whatever is written in it. */
export function createAnswerBox(
  outline: Glyph,
  contents: Item[],
  page: Page,
): Structure {
  return createStructure(
    'box',
    outline,
    groupRows(groupStacks(contents, page), page),
    page,
  );
}

function findSystem(brace: Glyph, items: Item[], page: Page): Structure[] {
  const region = {...brace, left: brace.right, right: Infinity};
  const rows = groupRows(
    items.filter(item => containsCenter(region, item)),
    page,
  ).filter(
    row =>
      row.items.length >= 3 &&
      getHorizontalGap(row, brace) < 2 * page.glyphHeight,
  );
  return inRange(rows.length, 2, 4)
    ? [createStructure('system', brace, rows, page)]
    : [];
}

/** A bracket as tall as a fraction, and the exponent at its top. */
function findTallBracket(
  bracket: Glyph,
  items: Item[],
  page: Page,
): Structure[] {
  const band = {...bracket, left: -Infinity, right: Infinity};
  if (
    !items.some(item => item.kind === 'fraction' && containsCenter(band, item))
  ) {
    return [];
  }
  const structure = createStructure(
    'bracket',
    bracket,
    [createLine([bracket])],
    page,
  );
  const exponentRegion = {
    left: bracket.right - 0.1 * page.glyphHeight,
    right: bracket.right + 0.8 * page.glyphHeight,
    top: bracket.top - 0.4 * page.glyphHeight,
    bottom: bracket.top + 0.25 * getHeight(bracket),
  };
  const exponentRows = groupRows(
    items.filter(item => isGlyph(item) && containsCenter(exponentRegion, item)),
    page,
  );
  return [
    structure,
    ...exponentRows.map(row => ({
      ...createStructure('exponent', row, [row], page),
      axisY: structure.axisY,
    })),
  ];
}

/** The recognizer reads a radical over one line by itself, but not one over a fraction. */
function findTallRoot(radical: Glyph, items: Item[], page: Page): Structure[] {
  const region = {
    ...radical,
    right: Math.max(radical.right, radical.left + 0.75 * getHeight(radical)),
  };
  const contents = items.filter(
    item =>
      item !== radical &&
      containsCenter(region, item) &&
      getCenterY(item) > radical.top + 0.1 * getHeight(radical),
  );
  return contents.some(item => item.kind === 'fraction')
    ? [createStructure('root', radical, [createLine(contents)], page)]
    : [];
}

function findEnclosure(glyph: Glyph, items: Item[], page: Page): Structure[] {
  if (isRadical(glyph, page)) {
    return findTallRoot(glyph, items, page);
  }
  if (getWidth(glyph) > 0.42 * getHeight(glyph)) {
    return [];
  }
  const system = findSystem(glyph, items, page);
  return system.length > 0 ? system : findTallBracket(glyph, items, page);
}

/** Replaces tall braces, brackets and radicals, and what they hold, by structures. */
export function groupEnclosures(items: Item[], page: Page): Item[] {
  const tallGlyphs = items
    .filter(isGlyph)
    .filter(glyph => getHeight(glyph) > 1.7 * page.glyphHeight);
  return tallGlyphs.reduce((remaining, glyph) => {
    const structures = remaining.includes(glyph)
      ? findEnclosure(glyph, remaining, page)
      : [];
    const members = structures.flatMap(({rows}) => [
      glyph,
      ...rows.flatMap(row => row.items),
    ]);
    return [...difference(remaining, members), ...structures];
  }, items);
}
