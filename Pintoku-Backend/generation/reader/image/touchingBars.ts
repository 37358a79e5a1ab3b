import {compact, groupBy, inRange, mapValues, range} from 'es-toolkit';
import {
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  mergeBoxes,
} from './box';
import type {Component, Segmentation} from './components';

const MAX_PIXEL_COUNT = 20_000;

/** Returns the parts of `component` above, on and below the stroke that joins its left and right ends. */
function cutAlongBar(
  component: Component,
  width: number,
  glyphHeight: number,
): Partial<Record<number, Component>> {
  const pixels = Array.from(component.pixelIndexes, index => {
    const [left, top] = [index % width, Math.floor(index / width)];
    return {index, left, top, right: left + 1, bottom: top + 1};
  });
  const tipWidth = 0.08 * glyphHeight;
  const leftTip = mergeBoxes(
    pixels.filter(pixel => pixel.left < component.left + tipWidth),
  );
  const rightTip = mergeBoxes(
    pixels.filter(pixel => pixel.right > component.right - tipWidth),
  );
  const thickness = Math.max(getHeight(leftTip), getHeight(rightTip));
  const slope =
    (getCenterY(rightTip) - getCenterY(leftTip)) / getWidth(component);
  const sides = groupBy(pixels, pixel => {
    const offset =
      getCenterY(pixel) -
      getCenterY(leftTip) -
      slope * (pixel.left - component.left);
    return Math.abs(offset) <= thickness / 2 + 1 ? 0 : Math.sign(offset);
  });
  const barColumns = new Set(sides[0]?.map(pixel => pixel.left));
  if (
    thickness > 0.26 * glyphHeight ||
    Math.abs(slope) > 0.2 ||
    !range(component.left, component.right).every(x => barColumns.has(x))
  ) {
    return {};
  }
  return mapValues(sides, side => ({
    ...component,
    ...mergeBoxes(side),
    pixelIndexes: Int32Array.from(side, pixel => pixel.index),
  }));
}

function splitComponent(
  component: Component,
  components: Component[],
  width: number,
  glyphHeight: number,
): Component[] {
  // A character such as 土 has the same shape, but stands in a line.
  const isInLine = (other: Component) =>
    other !== component &&
    getHorizontalGap(component, other) < 0.3 * glyphHeight &&
    getHorizontalGap(component, other) > -0.2 * glyphHeight &&
    Math.abs(getCenterY(other) - getCenterY(component)) < 0.25 * glyphHeight;
  // No character is as wide as a long bar, whose terms may therefore be small.
  const minTermHeight =
    (getWidth(component) > 1.8 * glyphHeight ? 0.48 : 0.6) * glyphHeight;
  const counterparts = components.filter(
    other =>
      getCenterX(other) > component.left &&
      getCenterX(other) < component.right &&
      Math.abs(getVerticalGap(component, other)) < 0.45 * glyphHeight &&
      getHeight(other) > minTermHeight,
  );
  const height = getHeight(component) / glyphHeight;
  const isCandidate =
    height > 1.6 ||
    (getHeight(component) > minTermHeight &&
      counterparts.length > 0 &&
      !components.some(isInLine));
  if (
    !isCandidate ||
    height > 3 ||
    !inRange(getWidth(component) / glyphHeight, 0.8, 8) ||
    component.pixelIndexes.length > MAX_PIXEL_COUNT
  ) {
    return [component];
  }
  const parts = cutAlongBar(component, width, glyphHeight);
  const terms = [-1, 1].map(side =>
    [
      parts[side],
      ...counterparts.filter(
        other => Math.sign(getCenterY(other) - getCenterY(component)) === side,
      ),
    ].find(term => term && getHeight(term) > minTermHeight),
  );
  // Two thin arms make a large plus sign.
  const isFraction =
    parts[0] &&
    terms.every(Boolean) &&
    terms.some(term => getWidth(term!) > 0.35 * glyphHeight);
  return isFraction ? compact(Object.values(parts)) : [component];
}

/** Separates a fraction bar from digits that touch it, as handwritten ones often do. */
export function splitTouchingBars(
  {components, labels}: Segmentation,
  width: number,
  glyphHeight: number,
): Segmentation {
  let lastLabel = Math.max(...components.map(component => component.label));
  const parts = components.flatMap(component =>
    splitComponent(component, components, width, glyphHeight).map(part => {
      if (part === component) {
        return part;
      }
      const label = ++lastLabel;
      part.pixelIndexes.forEach(index => (labels[index] = label));
      return {...part, label};
    }),
  );
  return {components: parts, labels};
}
