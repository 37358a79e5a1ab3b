import {maxBy} from 'es-toolkit';
import {getCenterX, getHeight, getWidth} from '../image/box';
import type {Component} from '../image/components';
import type {Page} from '../image/page';
import {getQuantile, samplePlane} from '../image/plane';

/** In glyph heights; a longer horizontal line is an axis or a number line. */
export const MAX_BAR_WIDTH = 14;

/** Per column or row of the bounding box: the distance from that side to the first ink. */
type Outline = Record<'top' | 'bottom' | 'left' | 'right', number[]>;

function traceOutline(component: Component, page: Page): Outline {
  const width = getWidth(component);
  const height = getHeight(component);
  const outline: Outline = {
    top: Array(width).fill(height),
    bottom: Array(width).fill(height),
    left: Array(height).fill(width),
    right: Array(height).fill(width),
  };
  for (const index of component.pixelIndexes) {
    const x = (index % page.ink.width) - component.left;
    const y = Math.floor(index / page.ink.width) - component.top;
    outline.top[x] = Math.min(outline.top[x], y);
    outline.bottom[x] = Math.min(outline.bottom[x], height - 1 - y);
    outline.left[y] = Math.min(outline.left[y], x);
    outline.right[y] = Math.min(outline.right[y], width - 1 - x);
  }
  return outline;
}

/** A thin, nearly horizontal stroke: a minus sign, fraction bar, 筆算 rule or underline. */
export function isBar(component: Component, page: Page): boolean {
  const width = getWidth(component);
  const thickness = component.pixelIndexes.length / width;
  return (
    width >= 0.35 * page.glyphHeight &&
    width >= 2 * getHeight(component) &&
    thickness <= 0.28 * page.glyphHeight &&
    getHeight(component) <=
      thickness +
        2 +
        Math.min(0.2 * width, 0.3 * page.glyphHeight + 0.01 * width)
  );
}

export function isHollowRectangle(component: Component, page: Page): boolean {
  const tolerance =
    1 + 0.12 * Math.min(getWidth(component), getHeight(component));
  const inset = 2 * tolerance;
  const interiorIndexes = component.pixelIndexes.filter(index => {
    const x = index % page.ink.width;
    const y = Math.floor(index / page.ink.width);
    return (
      Math.min(
        x - component.left,
        y - component.top,
        component.right - 1 - x,
        component.bottom - 1 - y,
      ) > inset
    );
  });
  return (
    interiorIndexes.length < 0.02 * component.pixelIndexes.length &&
    Object.values(traceOutline(component, page)).every(
      distances => getQuantile(distances, 0.85) <= tolerance,
    )
  );
}

/** A faint, thin, upright stroke whose grey ink runs on above or below: thresholding has broken the side of a frame. */
export function isFramePiece(component: Component, page: Page): boolean {
  const {ink, glyphHeight, glyphInk} = page;
  if (
    component.peakInk > 0.85 * glyphInk ||
    getWidth(component) > 3 + 0.12 * glyphHeight + 0.1 * getHeight(component) ||
    getHeight(component) < 1.3 * getWidth(component)
  ) {
    return false;
  }
  const flankDistance = Math.max(3, 0.18 * glyphHeight);
  const measureExtension = (startY: number, direction: number) => {
    let x = getCenterX(component);
    let missCount = 0;
    let length = 0;
    for (; length < 2 * glyphHeight && missCount < 2; length++) {
      const getInk = (offset: number) =>
        samplePlane(ink, x + offset, startY + direction * length);
      x += maxBy([0, -1, 1], getInk)!;
      const contrast =
        getInk(0) - (getInk(-flankDistance) + getInk(flankDistance)) / 2;
      const isFaintLine =
        contrast > 0.3 * component.peakInk && getInk(0) < glyphInk;
      missCount = isFaintLine ? 0 : missCount + 1;
    }
    return length - missCount;
  };
  const extension =
    measureExtension(component.top - 1, -1) +
    measureExtension(component.bottom, 1);
  return (
    extension > 0.7 * glyphHeight &&
    extension + getHeight(component) > 2.1 * glyphHeight
  );
}

/** A short stroke down to a tip and a long one up from it, whether or not the overline is attached. */
export function isRadical(component: Component, page: Page): boolean {
  const height = getHeight(component);
  const {top, bottom} = traceOutline(component, page);
  const peakX = top.findIndex(distance => distance < 0.12 * height);
  return (
    top[0] > 0.3 * height &&
    peakX > 0.15 * height &&
    peakX < 0.7 * height &&
    bottom.indexOf(0) < 0.75 * peakX
  );
}

/** An overline with a hook at its left end: a radical or a long-division bracket. */
export function isOverlineWithHook(component: Component, page: Page): boolean {
  const height = getHeight(component);
  const {bottom} = traceOutline(component, page);
  const overlineStart =
    bottom.findLastIndex(distance => distance < 0.75 * height) + 1;
  return (
    overlineStart < 1.2 * height &&
    bottom.length - overlineStart > 0.4 * page.glyphHeight
  );
}
