import {JPEG_QUALITY} from '../../services/imageEditor/ImageEditor';
import type {Size} from '../../utils/cropGeometry';

export function createCanvasContext({width, height}: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a ${width}x${height} canvas`);
  }
  context.imageSmoothingQuality = 'high';
  return context;
}

export async function createJpegUri(canvas: OffscreenCanvas): Promise<string> {
  return URL.createObjectURL(
    await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY}),
  );
}
