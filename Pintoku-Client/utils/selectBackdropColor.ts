const MID_LUMA = 128;
/** With more of the image opaque than this, the opaque part is paper, not ink. */
const MAX_INK_COVERAGE = 0.5;

/**
 * The colour that fills an image's transparent pixels: the opposite of its ink
 * or, when the image has paper of its own, the same as that paper.
 */
export function selectBackdropColor(
  rgbaPixels: ArrayLike<number>,
): 'white' | 'black' {
  let lumaSum = 0;
  let alphaSum = 0;
  for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
    const alpha = rgbaPixels[offset + 3] / 255;
    const luma =
      0.299 * rgbaPixels[offset] +
      0.587 * rgbaPixels[offset + 1] +
      0.114 * rgbaPixels[offset + 2];
    lumaSum += luma * alpha;
    alphaSum += alpha;
  }
  const isLight = lumaSum > MID_LUMA * alphaSum;
  const isPaper = alphaSum > (MAX_INK_COVERAGE * rgbaPixels.length) / 4;
  return isLight === isPaper ? 'white' : 'black';
}
