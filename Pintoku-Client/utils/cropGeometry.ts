import {MAX_IMAGE_EDGE_PIXELS} from '@pintoku/common';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rectangle = Point & Size;

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** The crop rectangle's edges, as fractions (0 to 1) of the photo as displayed. */
export interface Selection {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type Corner = ['left' | 'right', 'top' | 'bottom'];

export const FULL_SELECTION: Selection = {left: 0, top: 0, right: 1, bottom: 1};

/** The full-width band of the photo that a preview, which the photo covers, showed in the middle `heightRatio` of its height. */
export function createBandSelection(
  photoSize: Size,
  previewSize: Size,
  heightRatio: number,
): Selection {
  const visibleHeight = fitSize(previewSize, photoSize).height;
  const top = (1 - (heightRatio * visibleHeight) / photoSize.height) / 2;
  return {...FULL_SELECTION, top, bottom: 1 - top};
}

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Resizes inside the photo, down to `minSize`. Every value is a fraction of the photo. */
export function dragCorner(
  {left, top, right, bottom}: Selection,
  corner: Corner,
  offset: Point,
  minSize: Size,
): Selection {
  'worklet';
  const dragged = {
    left: Math.min(left + offset.x, right - minSize.width),
    top: Math.min(top + offset.y, bottom - minSize.height),
    right: Math.max(right + offset.x, left + minSize.width),
    bottom: Math.max(bottom + offset.y, top + minSize.height),
  };
  const selection = {left, top, right, bottom};
  for (const edge of corner) {
    selection[edge] = clampValue(dragged[edge], 0, 1);
  }
  return selection;
}

/**
 * A drag on the photo from `origin`. Inside the rectangle it moves it; outside,
 * or while the whole photo is selected, it draws a new one.
 */
export function dragOnPhoto(
  start: Selection,
  origin: Point,
  offset: Point,
  minSize: Size,
): Selection {
  'worklet';
  const {left, top, right, bottom} = start;
  const isInside =
    origin.x >= left &&
    origin.x <= right &&
    origin.y >= top &&
    origin.y <= bottom;
  if (isInside && (right - left) * (bottom - top) < 1) {
    const x = clampValue(offset.x, -left, 1 - right);
    const y = clampValue(offset.y, -top, 1 - bottom);
    return {left: left + x, top: top + y, right: right + x, bottom: bottom + y};
  }
  if (
    Math.abs(offset.x) < minSize.width &&
    Math.abs(offset.y) < minSize.height
  ) {
    return start;
  }
  return dragCorner(
    {left: origin.x, top: origin.y, right: origin.x, bottom: origin.y},
    [offset.x < 0 ? 'left' : 'right', offset.y < 0 ? 'top' : 'bottom'],
    offset,
    minSize,
  );
}

/** The same part of the photo after a quarter turn clockwise. */
export function rotateSelection({
  left,
  top,
  right,
  bottom,
}: Selection): Selection {
  return {left: 1 - bottom, top: left, right: 1 - top, bottom: right};
}

export function getNextRotation(rotation: Rotation): Rotation {
  return ((rotation + 90) % 360) as Rotation;
}

export function rotateSize({width, height}: Size, rotation: Rotation): Size {
  return rotation % 180 === 0
    ? {width, height}
    : {width: height, height: width};
}

/** The largest size inside `bounds` with the aspect ratio of `size`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return {width: size.width * scale, height: size.height * scale};
}

/** Converts a selection on the rotated photo to pixels of the photo itself. A small crop is not enlarged. */
export function createCropRequest(
  photoSize: Size,
  selection: Selection,
  rotation: Rotation,
) {
  let unrotated = selection;
  for (let angle = rotation; angle !== 0; angle = getNextRotation(angle)) {
    unrotated = rotateSelection(unrotated);
  }
  const getPixelRange = (start: number, end: number, length: number) => {
    const origin = Math.min(Math.round(start * length), length - 1);
    return [origin, Math.max(Math.round(end * length) - origin, 1)];
  };
  const [x, width] = getPixelRange(
    unrotated.left,
    unrotated.right,
    photoSize.width,
  );
  const [y, height] = getPixelRange(
    unrotated.top,
    unrotated.bottom,
    photoSize.height,
  );
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(width, height));
  const scaleLength = (length: number) =>
    Math.max(Math.round(length * scale), 1);
  return {
    region: {x, y, width, height},
    rotation,
    outputSize: rotateSize(
      {width: scaleLength(width), height: scaleLength(height)},
      rotation,
    ),
  };
}
