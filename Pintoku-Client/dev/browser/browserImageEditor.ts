import type {ImageEditor} from '../../services/imageEditor/ImageEditor';
import {rotateSize} from '../../utils/cropGeometry';
import {selectBackdropColor} from '../../utils/selectBackdropColor';
import {createCanvasContext, createJpegUri} from './canvas';

/** Applies the EXIF orientation. */
async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

export const browserImageEditor: ImageEditor = {
  async normalizePhoto(uri) {
    const image = await decodeImage(uri);
    const {width, height} = image;
    const context = createCanvasContext(image);
    context.drawImage(image, 0, 0);
    context.fillStyle = selectBackdropColor(
      context.getImageData(0, 0, width, height).data,
    );
    context.globalCompositeOperation = 'destination-over';
    context.fillRect(0, 0, width, height);
    return {uri: await createJpegUri(context.canvas), width, height};
  },

  async cropPhoto(photo, {region, rotation, outputSize}) {
    const context = createCanvasContext(outputSize);
    const {width, height} = rotateSize(outputSize, rotation);
    context.translate(outputSize.width / 2, outputSize.height / 2);
    context.rotate((rotation * Math.PI) / 180);
    // prettier-ignore
    context.drawImage(
      await decodeImage(photo.uri),
      region.x, region.y, region.width, region.height,
      -width / 2, -height / 2, width, height,
    );
    return createJpegUri(context.canvas);
  },
};
