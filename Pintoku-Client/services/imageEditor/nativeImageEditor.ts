import ImageResizer, {
  type ResizeFormat,
} from '@bam.tech/react-native-image-resizer';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {Rectangle} from '../../utils/cropGeometry';
import {removeFile} from '../files/fileSystem';
import {JPEG_QUALITY, type ImageEditor, type Photo} from './ImageEditor';
import {fillTransparency, findBackdropColor} from './transparency';

/** Keeps a 12-megapixel photo whole, and a larger one within a phone's memory. */
const MAX_PHOTO_EDGE_PIXELS = 4096;
const THUMBNAIL_EDGE_PIXELS = 192;

/** Applies the EXIF orientation and then `rotation`, drops all metadata, and never enlarges. */
async function resizeImage(
  sourceUri: string,
  maxEdgePixels: number,
  format: ResizeFormat,
  rotation = 0,
): Promise<Photo> {
  // The bounds are square because iOS also applies them before rotating.
  const {uri, width, height} = await ImageResizer.createResizedImage(
    sourceUri,
    maxEdgePixels,
    maxEdgePixels,
    format,
    JPEG_QUALITY * 100,
    rotation,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
  return {uri, width, height};
}

async function cropImage(
  uri: string,
  {x, y, width, height}: Rectangle,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context
    .crop({originX: x, originY: y, width, height})
    .renderAsync()
    .finally(() => context.release());
  const result = await image
    .saveAsync({format: SaveFormat.JPEG, compress: 1})
    .finally(() => image.release());
  return result.uri;
}

export const nativeImageEditor: ImageEditor = {
  async normalizePhoto(uri) {
    const thumbnail = await resizeImage(uri, THUMBNAIL_EDGE_PIXELS, 'PNG');
    const backdropColor = await findBackdropColor(thumbnail.uri).finally(() =>
      removeFile(thumbnail.uri),
    );
    if (!backdropColor) {
      return resizeImage(uri, MAX_PHOTO_EDGE_PIXELS, 'JPEG');
    }
    const png = await resizeImage(uri, MAX_PHOTO_EDGE_PIXELS, 'PNG');
    try {
      return {...png, uri: await fillTransparency(png, backdropColor)};
    } finally {
      await removeFile(png.uri);
    }
  },

  async cropPhoto(photo, {region, rotation, outputSize: {width, height}}) {
    const cropUri = await cropImage(photo.uri, region);
    try {
      const maxEdgePixels = Math.max(width, height);
      return (await resizeImage(cropUri, maxEdgePixels, 'JPEG', rotation)).uri;
    } finally {
      await removeFile(cropUri);
    }
  },
};
