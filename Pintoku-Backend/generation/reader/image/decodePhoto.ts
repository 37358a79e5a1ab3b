import {clamp} from 'es-toolkit';
import sharp from 'sharp';
import {extractInk} from './extractInk';
import {createPlane, type Plane} from './plane';

const MAX_SIDE = 1600;
const MAX_PIXEL_COUNT = 1_000_000;
/** Smaller crops are enlarged, so that a stroke is several pixels wide. */
const MIN_SHORT_SIDE = 96;
const MAX_ENLARGEMENT = 3;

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
  const cellSize = Math.max(
    5,
    3 * scale,
    Math.max(grey.width, grey.height) / 100,
  );
  return {grey, ink: extractInk(grey, cellSize)};
}
