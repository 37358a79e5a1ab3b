/** Pixel bounds; `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const getWidth = (box: Box) => box.right - box.left;
export const getHeight = (box: Box) => box.bottom - box.top;
export const getCenterX = (box: Box) => (box.left + box.right) / 2;
export const getCenterY = (box: Box) => (box.top + box.bottom) / 2;

/** Negative when the boxes overlap horizontally. */
export const getHorizontalGap = (first: Box, second: Box) =>
  Math.max(first.left, second.left) - Math.min(first.right, second.right);

/** Negative when the boxes overlap vertically. */
export const getVerticalGap = (first: Box, second: Box) =>
  Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);

export const getGap = (first: Box, second: Box) =>
  Math.max(getHorizontalGap(first, second), getVerticalGap(first, second));

export function mergeBoxes(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map(box => box.left)),
    top: Math.min(...boxes.map(box => box.top)),
    right: Math.max(...boxes.map(box => box.right)),
    bottom: Math.max(...boxes.map(box => box.bottom)),
  };
}

export function containsCenter(outer: Box, inner: Box): boolean {
  const x = getCenterX(inner);
  const y = getCenterY(inner);
  return x > outer.left && x < outer.right && y > outer.top && y < outer.bottom;
}

export const containsBox = (outer: Box, inner: Box) =>
  outer.left <= inner.left &&
  outer.top <= inner.top &&
  outer.right >= inner.right &&
  outer.bottom >= inner.bottom;
