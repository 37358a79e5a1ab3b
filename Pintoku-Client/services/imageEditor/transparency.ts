import {Images, type RawPixelData} from 'react-native-nitro-image';
import {selectBackdropColor} from '../../utils/selectBackdropColor';
import {JPEG_QUALITY, type Photo} from './ImageEditor';

const BACKDROP_COLORS = {white: {r: 1, g: 1, b: 1}, black: {r: 0, g: 0, b: 0}};
const CHANNEL_COUNT = 4;
const ALPHA_INDEX = 3;
const OPAQUE = 255;

type BackdropColor = keyof typeof BACKDROP_COLORS;

/** Returns straight RGBA, or null when every pixel is opaque. */
function getTranslucentPixels({buffer, pixelFormat}: RawPixelData) {
  const bytes = new Uint8Array(buffer);
  const channelOffsets = [...'RGBA'].map(name => pixelFormat.indexOf(name));
  const isTranslucent = bytes.some(
    (value, index) =>
      index % CHANNEL_COUNT === channelOffsets[ALPHA_INDEX] && value < OPAQUE,
  );
  if (!isTranslucent) {
    return null;
  }
  const getChannel = (index: number, channelIndex: number) =>
    bytes[index - (index % CHANNEL_COUNT) + channelOffsets[channelIndex]];
  // `pixelFormat` does not say which; premultiplied colour never exceeds its alpha.
  const isPremultiplied = bytes.every(
    (value, index) => value <= getChannel(index, ALPHA_INDEX),
  );
  return bytes.map((_, index) => {
    const channelIndex = index % CHANNEL_COUNT;
    const value = getChannel(index, channelIndex);
    return isPremultiplied && channelIndex !== ALPHA_INDEX && value > 0
      ? (value * OPAQUE) / getChannel(index, ALPHA_INDEX)
      : value;
  });
}

/** Returns null when the image is opaque. Reads every pixel, so pass a thumbnail. */
export async function findBackdropColor(
  uri: string,
): Promise<BackdropColor | null> {
  const image = await Images.loadFromFileAsync(uri);
  const pixels = getTranslucentPixels(await image.toRawPixelDataAsync());
  return pixels && selectBackdropColor(pixels);
}

/** Returns the URI of a new temporary JPEG. */
export async function fillTransparency(
  {uri, width, height}: Photo,
  color: BackdropColor,
): Promise<string> {
  const [image, backdrop] = await Promise.all([
    Images.loadFromFileAsync(uri),
    // Without an alpha channel, Android's bitmap would have 16-bit colour.
    Images.createBlankImageAsync(width, height, true, BACKDROP_COLORS[color]),
  ]);
  const result = await backdrop.renderIntoAsync(image, 0, 0, width, height);
  return `file://${await result.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100)}`;
}
