import {maxBy, range, sumBy} from 'es-toolkit';
import {getHeight, getWidth} from './box';
import {findComponents, type Component, type Segmentation} from './components';
import type {Photo} from './decodePhoto';
import {createPlane, samplePlane, type Plane} from './plane';

const MAX_SKEW_DEGREES = 24;
const SKEW_SAMPLE_COUNT = 3000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A photo rotated so that its lines of text are horizontal. */
export interface Page extends Segmentation {
  ink: Plane;
  /** The height of a typical full-size character, in pixels. */
  glyphHeight: number;
  /** Returns the luminance in page coordinates, 0 outside the photo. Unlike `ink`, it keeps filled areas. */
  createGreyPlane(): Plane;
  touchesEdge(component: Component): boolean;
}

/** Weighting by size keeps dots and specks, however many, from deciding the result. */
function estimateGlyphSize(sizes: number[]): number {
  let remainingWeight = sumBy(sizes, Math.sqrt) * 0.68;
  return (
    sizes
      .toSorted((first, second) => first - second)
      .find(size => (remainingWeight -= Math.sqrt(size)) <= 0) ?? 0
  );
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
  const binSize = Math.max(1.5, glyphSize / 10);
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
      (1 - 0.006 * Math.abs(degrees - baseDegrees))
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

/** `components` are those of `photo.ink`; the text runs at about `baseDegrees` clockwise from horizontal. */
export function createPage(
  photo: Photo,
  components: Component[],
  baseDegrees: number,
): Page {
  const source = photo.ink;
  const angle = estimateTextAngle(components, source.width, baseDegrees);
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  const width = Math.round(
    source.width * Math.abs(cosine) + source.height * Math.abs(sine),
  );
  const height = Math.round(
    source.width * Math.abs(sine) + source.height * Math.abs(cosine),
  );
  const originX =
    (source.width - 1 - (width - 1) * cosine + (height - 1) * sine) / 2;
  const originY =
    (source.height - 1 - (width - 1) * sine - (height - 1) * cosine) / 2;
  const getSourceX = (x: number, y: number) => originX + x * cosine - y * sine;
  const getSourceY = (x: number, y: number) => originY + x * sine + y * cosine;

  function rotatePlane(plane: Plane): Plane {
    const result = createPlane(width, height);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        result.data[y * width + x] = samplePlane(
          plane,
          getSourceX(x, y),
          getSourceY(x, y),
        );
      }
    }
    return result;
  }

  function isEdgePixel(index: number): boolean {
    const x = getSourceX(index % width, Math.floor(index / width));
    const y = getSourceY(index % width, Math.floor(index / width));
    return Math.min(x, y, source.width - 1 - x, source.height - 1 - y) < 1.5;
  }

  const ink = rotatePlane(source);
  const segmentation = findComponents(ink);
  return {
    ...segmentation,
    ink,
    glyphHeight: estimateGlyphSize(segmentation.components.map(getHeight)),
    createGreyPlane: () => rotatePlane(photo.grey),
    touchesEdge: component => component.pixelIndexes.some(isEdgePixel),
  };
}
