import {maxBy, range, sumBy} from 'es-toolkit';
import {getHeight, getWidth} from './box';
import {
  findComponents,
  removeSpecks,
  type Component,
  type Segmentation,
} from './components';
import {mergeDashes} from './dashes';
import type {Photo} from './decodePhoto';
import {createRotation, getQuantile, rotatePlane, type Plane} from './plane';
import {splitTouchingBars} from './touchingBars';

const MAX_SKEW_DEGREES = 24;
/** In pixels. */
const MAX_CROP_HEIGHT = 150;
const SKEW_SAMPLE_COUNT = 2000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A photo rotated so that its lines of text are horizontal. */
export interface Page extends Segmentation {
  ink: Plane;
  /** The height of a typical full-size character, in pixels. */
  glyphHeight: number;
  /** The ink at the core of such a character's strokes. */
  glyphInk: number;
  /** Returns the luminance in page coordinates, 0 outside the photo. Unlike `ink`, it keeps filled areas. */
  createGreyPlane(): Plane;
  /** The distance in pixels from `component` to the nearest edge of the photo. */
  getEdgeDistance(component: Component): number;
}

/** Weighting by size keeps dots and specks, however many, from deciding the result. */
function estimateGlyphSize(sizes: number[]): number {
  const sorted = sizes.toSorted((first, second) => first - second);
  // The cap keeps a few drawings from deciding it instead.
  const getWeight = (size: number) =>
    Math.min(size, sorted.at(-Math.min(Math.ceil(sorted.length / 3), 6))!);
  let remainingWeight = sumBy(sorted, getWeight) * 0.6;
  return sorted.find(size => (remainingWeight -= getWeight(size)) <= 0) ?? 0;
}

/** In a tight crop, a few tall glyphs outweigh many slivers of the neighbouring lines. */
function estimateGlyphHeight(components: Component[], ink: Plane): number {
  const glyphHeight = estimateGlyphSize(components.map(getHeight));
  const countPixels = (component: Component) => component.pixelIndexes.length;
  const tallGlyphs = components.filter(
    component =>
      getHeight(component) > Math.max(0.2 * ink.height, 1.6 * glyphHeight) &&
      countPixels(component) >
        0.25 * getWidth(component) * getHeight(component),
  );
  return tallGlyphs.length >= 2 &&
    sumBy(tallGlyphs, countPixels) > 0.3 * sumBy(components, countPixels) &&
    ink.height <= MAX_CROP_HEIGHT
    ? getQuantile(tallGlyphs.map(getHeight), 0.4)
    : glyphHeight;
}

/** Returns the angle near `baseDegrees` at which the ink of glyphs falls into the fewest rows. */
function estimateTextAngle(
  components: Component[],
  width: number,
  baseDegrees: number,
): number {
  const getSize = baseDegrees % 180 === 0 ? getHeight : getWidth;
  const glyphSize = estimateGlyphSize(components.map(getSize));
  const glyphs = components.filter(
    component => getSize(component) < glyphSize * 2.5,
  );
  const step = Math.ceil(
    sumBy(glyphs, glyph => glyph.pixelIndexes.length) / SKEW_SAMPLE_COUNT,
  );
  const samples = glyphs.flatMap(({pixelIndexes}) =>
    range(0, pixelIndexes.length, step).map(index => pixelIndexes[index]),
  );
  // With few glyphs, fine rows would align single slanted strokes rather than the line.
  const binSize = Math.max(1.5, glyphSize / Math.min(glyphs.length, 10));
  const xs = samples.map(index => (index % width) / binSize);
  const ys = samples.map(index => Math.floor(index / width) / binSize);
  const radius = Math.ceil(Math.max(0, ...xs) + Math.max(0, ...ys)) + 1;

  function scoreAngle(degrees: number): number {
    const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
    const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
    const bins = new Float32Array(2 * radius + 1);
    for (let index = 0; index < samples.length; index++) {
      const position = radius + ys[index] * cosine - xs[index] * sine;
      const binIndex = Math.floor(position);
      bins[binIndex] += binIndex + 1 - position;
      bins[binIndex + 1] += position - binIndex;
    }
    // A few handwritten glyphs line up by chance, so a tilt has to earn its angle.
    return (
      bins.reduce((total, count) => total + count * count, 0) *
      (1 -
        Math.max(0.006, 0.05 / glyphs.length) * Math.abs(degrees - baseDegrees))
    );
  }

  const coarseDegrees = maxBy(
    range(baseDegrees - MAX_SKEW_DEGREES, baseDegrees + MAX_SKEW_DEGREES + 1),
    scoreAngle,
  )!;
  return (
    maxBy(
      range(-3, 4).map(index => coarseDegrees + index / 4),
      scoreAngle,
    )! * RADIANS_PER_DEGREE
  );
}

/** Finds the components of upright `ink`, and the size and darkness of its characters. */
export function segmentInk(ink: Plane) {
  const {width} = ink;
  const segmentation = mergeDashes(findComponents(ink), width);
  const glyphHeight = estimateGlyphHeight(segmentation.components, ink);
  const glyphInk = getQuantile(
    segmentation.components
      .filter(component => getHeight(component) > 0.5 * glyphHeight)
      .map(glyph => glyph.peakInk),
    0.5,
  );
  return {
    ...removeSpecks(
      splitTouchingBars(segmentation, width, glyphHeight),
      glyphHeight,
      glyphInk,
    ),
    ink,
    glyphHeight,
    glyphInk,
  };
}

/** `components` are those of `photo.ink`; the text runs at about `baseDegrees` clockwise from horizontal. */
export function createPage(
  photo: Photo,
  components: Component[],
  baseDegrees: number,
): Page {
  const source = photo.ink;
  const angle = estimateTextAngle(components, source.width, baseDegrees);
  const rotation = createRotation(source, angle);
  const {width, originX, originY, sine, cosine} = rotation;

  function getPixelEdgeDistance(index: number): number {
    const column = index % width;
    const row = (index - column) / width;
    const x = originX + column * cosine - row * sine;
    const y = originY + column * sine + row * cosine;
    return Math.min(x, y, source.width - 1 - x, source.height - 1 - y);
  }

  return {
    ...segmentInk(rotatePlane(source, rotation)),
    createGreyPlane: () => rotatePlane(photo.grey, rotation),
    getEdgeDistance: ({pixelIndexes}) =>
      pixelIndexes.reduce(
        (distance, index) => Math.min(distance, getPixelEdgeDistance(index)),
        Infinity,
      ),
  };
}
