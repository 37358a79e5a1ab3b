import {clamp} from 'es-toolkit';
import sharp from 'sharp';
import {
  createPlane,
  dilatePlane,
  erodePlane,
  poolPlane,
  resizePlane,
  type Plane,
} from './plane';

const MAX_SIDE = 1600;
const MAX_PIXEL_COUNT = 1_000_000;
/** Smaller crops are enlarged, so that a stroke is several pixels wide. */
const MIN_SHORT_SIDE = 96;
const MAX_ENLARGEMENT = 3;
/** In cells: wider than any stroke. */
const PAPER_RADIUS = 3;

export interface Photo {
  /** Luminance from 0 to 255, with dark text on a light ground. */
  grey: Plane;
  /** The share of the paper's brightness that each pixel lacks: 0 is paper, in light or shadow. */
  ink: Plane;
}

/** Puts bare text on a contrasting ground, and extends an opaque sheet in its own shade. */
function flattenAlpha(grey: Plane, alpha: Buffer): void {
  const lightness = grey.data.reduce(
    (total, value, index) => total + (value - 128) * alpha[index],
    0,
  );
  const isMostlyOpaque =
    alpha.reduce((total, value) => total + value, 0) > 128 * alpha.length;
  const ground = (isMostlyOpaque ? lightness : -lightness) >= 0 ? 255 : 0;
  grey.data = grey.data.map(
    (value, index) => ground + ((value - ground) * alpha[index]) / 255,
  );
}

function measureVariation({width, data}: Plane): number {
  let variation = 0;
  for (let index = width + 1; index < data.length; index++) {
    if (index % width > 0) {
      variation +=
        (data[index] - data[index - 1]) ** 2 +
        (data[index] - data[index - width]) ** 2;
    }
  }
  return variation;
}

/** A maximum filter removes dark text but spreads light text. Shadows affect both filters alike. */
function hasLightText(cells: Plane): boolean {
  return (
    measureVariation(dilatePlane(cells, PAPER_RADIUS)) >
    2 * measureVariation(erodePlane(cells, PAPER_RADIUS))
  );
}

/** Estimates the paper by a morphological closing, which removes strokes and keeps shadows. */
function extractInk(grey: Plane, cells: Plane): Plane {
  const paperCells = erodePlane(
    dilatePlane(cells, PAPER_RADIUS),
    PAPER_RADIUS + 1,
  );
  const ink = resizePlane(paperCells, grey.width, grey.height);
  for (let index = 0; index < ink.data.length; index++) {
    const paper = ink.data[index];
    // The lower bound keeps sensor noise in near-black areas from becoming ink.
    ink.data[index] = Math.max(
      0,
      (paper - grey.data[index]) / Math.max(paper, 60),
    );
  }
  return ink;
}

/** Rejects when `image` is not in a format that sharp decodes. */
export async function decodePhoto(image: Buffer): Promise<Photo> {
  const source = sharp(image, {autoOrient: true, failOn: 'error'});
  const {
    autoOrient: {width, height},
    hasAlpha,
  } = await source.metadata();
  const scale = Math.min(
    clamp(MIN_SHORT_SIDE / Math.min(width, height), 1, MAX_ENLARGEMENT),
    MAX_SIDE / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  const grey = createPlane(Math.ceil(width * scale), Math.ceil(height * scale));
  source.resize(grey.width, grey.height, {fit: 'fill'});
  grey.data.set(await source.clone().greyscale().raw().toBuffer());
  if (hasAlpha) {
    flattenAlpha(grey, await source.extractChannel('alpha').raw().toBuffer());
  }
  const cells = poolPlane(
    grey,
    Math.max(5, 3 * scale, Math.max(grey.width, grey.height) / 100),
  ).means;
  if (hasLightText(cells)) {
    for (const plane of [grey, cells]) {
      plane.data = plane.data.map(value => 255 - value);
    }
  }
  return {grey, ink: extractInk(grey, cells)};
}
