import {clamp, maxBy, sortBy, sumBy} from 'es-toolkit';
import {
  containsCenter,
  getCenterX,
  getCenterY,
  getGap,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  mergeBoxes,
  type Box,
} from '../image/box';
import {findClusters} from '../image/clusters';
import {getQuantile} from '../image/plane';
import type {Glyph, Item, Line} from './types';

/** In glyph heights; a wider gap separates two lines on the same row. */
const MAX_GAP = 2.2;

export const isGlyph = (item: Item): item is Glyph => item.kind === 'glyph';

export function listGlyphs(line: Line): Glyph[] {
  return line.items.flatMap(item =>
    isGlyph(item) ? [item] : item.rows.flatMap(listGlyphs),
  );
}

/** A structure takes part in a line as if it were one character high. */
function getBand(item: Item): Box {
  if (isGlyph(item)) {
    return item;
  }
  const {left, right, axisY, glyphHeight} = item;
  return {
    left,
    right,
    top: axisY - glyphHeight / 2,
    bottom: axisY + glyphHeight / 2,
  };
}

/** Merges boxes that lie above each other, such as the parts of ÷ or 三. */
export function mergeStackedBoxes(boxes: readonly Box[]): Box[] {
  const stacks: Box[] = [];
  for (const box of sortBy(boxes, ['left'])) {
    const previous = stacks.at(-1);
    if (
      previous &&
      -getHorizontalGap(previous, box) >
        0.5 * Math.min(getWidth(previous), getWidth(box))
    ) {
      stacks[stacks.length - 1] = mergeBoxes([previous, box]);
    } else {
      stacks.push(box);
    }
  }
  return stacks;
}

/** Locally weighted regression through the centres of `anchors`. */
function fitAxisY(anchors: Box[], glyphHeight: number, x: number): number {
  const points = anchors.map(anchor => ({
    x: getCenterX(anchor) - x,
    y: getCenterY(anchor),
    weight:
      (getHeight(anchor) > 1.5 * glyphHeight
        ? 0.2
        : Math.max(1, getWidth(anchor) / glyphHeight)) /
      (1 + ((getCenterX(anchor) - x) / (4 * glyphHeight)) ** 4),
  }));
  const totalWeight = sumBy(points, point => point.weight);
  const meanX = sumBy(points, point => point.weight * point.x) / totalWeight;
  const meanY = sumBy(points, point => point.weight * point.y) / totalWeight;
  const covariance = sumBy(
    points,
    point => point.weight * (point.x - meanX) * (point.y - meanY),
  );
  const variance = sumBy(
    points,
    point => point.weight * (point.x - meanX) ** 2,
  );
  return meanY - (meanX * covariance) / (variance + 6 * glyphHeight ** 2);
}

export function createLine(items: Item[]): Line {
  const bands = items.map(getBand);
  // A radical or long-division bracket is taller than the digits that set the scale.
  const isEnclosure = (outer: Box) =>
    getWidth(outer) > 1.2 * getHeight(outer) &&
    bands.some(
      inner =>
        containsCenter(outer, inner) &&
        getHeight(inner) > 0.4 * getHeight(outer) &&
        getHeight(inner) < getHeight(outer),
    );
  const stacks = mergeStackedBoxes(bands.filter(band => !isEnclosure(band)));
  // The problem's start sets the scale, since a handwritten answer at its end may be much larger.
  const leadingHeight = Math.max(
    ...stacks
      .slice(0, Math.max(3, Math.ceil(0.6 * stacks.length)))
      .map(getHeight),
  );
  // Furigana and the pieces of a frame make stacks taller than any character of a long line.
  const maxHeight =
    bands.length < 20
      ? Infinity
      : 1.15 * getQuantile(bands.map(getHeight), 0.94);
  const glyphHeight = Math.min(
    maxHeight,
    Math.max(
      Math.min(getQuantile(stacks.map(getHeight), 0.75), 1.15 * leadingHeight),
      0.64 *
        Math.max(leadingHeight, ...bands.filter(isEnclosure).map(getHeight)),
      0.4 * Math.max(...bands.map(getHeight)),
    ),
  );
  const anchors = mergeStackedBoxes(bands).filter(
    stack => getHeight(stack) >= 0.55 * glyphHeight,
  );
  return {
    ...mergeBoxes(items),
    items: sortBy(items, [getCenterX]),
    glyphHeight,
    getAxisY: x => fitAxisY(anchors, glyphHeight, x),
  };
}

function areNeighbors(first: Box, second: Box): boolean {
  const minHeight = Math.min(getHeight(first), getHeight(second));
  const maxHeight = Math.max(getHeight(first), getHeight(second));
  return (
    -getVerticalGap(first, second) >= 0.6 * minHeight &&
    maxHeight <= 2 * minHeight &&
    getHorizontalGap(first, second) <= 1.5 * maxHeight
  );
}

/** Texture piles up into stacks far taller than any of its pieces, and must not swallow the text. */
function getReach({glyphHeight, items}: Line): number {
  return items.length < 8
    ? glyphHeight
    : Math.min(glyphHeight, 1.2 * Math.max(...items.map(getHeight)));
}

function continuesLine(line: Line, fragment: Line): boolean {
  if (getVerticalGap(line, fragment) > line.glyphHeight) {
    return false;
  }
  // Thin strokes break a short line into an upper and a lower row of pieces.
  if (
    getGap(line, fragment) < 0 &&
    getHeight(mergeBoxes([line, fragment])) < 1.5 * line.glyphHeight
  ) {
    return true;
  }
  // An illustration beside a paragraph must not gather its lines into one.
  const wider = maxBy([line, fragment], getWidth);
  const glyphHeight = Math.min(
    Math.max(getReach(line), getReach(fragment)),
    wider.items.length < 12 ? Infinity : 1.5 * getReach(wider),
  );
  const isSpeck =
    Math.max(getWidth(fragment), getHeight(fragment)) < 0.2 * glyphHeight;
  if (
    getHorizontalGap(line, fragment) >
    (isSpeck ? 0.6 : MAX_GAP) * glyphHeight
  ) {
    return false;
  }
  const lineX = clamp(getCenterX(fragment), line.left, line.right);
  const offset =
    fragment.getAxisY(clamp(lineX, fragment.left, fragment.right)) -
    line.getAxisY(lineX);
  return offset > -0.62 * glyphHeight && offset < 0.7 * glyphHeight;
}

/** Returns the lines that `items` form, from the top and then from the left. */
export function groupLines(items: Item[]): Line[] {
  const maxHeight = 1.3 * getQuantile(items.map(getBand).map(getHeight), 0.9);
  // Text gathers its fragments before an illustration can.
  const getWeight = (line: Line) =>
    sumBy(
      line.items,
      item => Math.min(getHeight(getBand(item)), maxHeight) ** 2,
    );
  const chains = findClusters(items, (first, second) =>
    areNeighbors(getBand(first), getBand(second)),
  );
  const fragments = new Set(
    sortBy(chains.map(createLine), [line => -getWeight(line)]),
  );
  const lines: Line[] = [];
  for (let line of fragments) {
    fragments.delete(line);
    for (;;) {
      const continuations = [...fragments].filter(fragment =>
        continuesLine(line, fragment),
      );
      if (continuations.length === 0) {
        break;
      }
      continuations.forEach(fragment => fragments.delete(fragment));
      line = createLine(
        [line, ...continuations].flatMap(fragment => fragment.items),
      );
    }
    lines.push(line);
  }
  return lines.sort((first, second) =>
    areOnSameRow(first, second)
      ? first.left - second.left
      : getCenterY(first) - getCenterY(second),
  );
}

export function areOnSameRow(first: Box, second: Box): boolean {
  return (
    getHorizontalGap(first, second) > 0 &&
    -getVerticalGap(first, second) >
      0.4 * Math.min(getHeight(first), getHeight(second))
  );
}
