import {randomUUID} from 'node:crypto';
import {MAX_IMAGE_EDGE_PIXELS} from '@pintoku/common';
import sharp from 'sharp';
import {ApiError} from '../utils/ApiError';
import {getTimestamp, runTransaction, type Context} from './context';
import {MAX_UNUSED_UPLOAD_COUNT, MAX_UPLOAD_PIXELS} from './limits';
import {writeOwnedFiles} from './ownedMedia';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
/** Optimized Huffman tables would double the encoding time. */
const PHOTO_JPEG_OPTIONS = {quality: 92, optimizeCoding: false};
const THUMBNAIL_EDGE_PIXELS = 240;
/** Both black and white text on a transparent image show against this grey. */
const THUMBNAIL_BACKGROUND = '#cbd5e0';

// The operation cache would keep children's photos in memory and never be hit.
sharp.cache(false);

function shrinkImage(bytes: Buffer, edgePixels: number) {
  return sharp(bytes, {autoOrient: true, failOn: 'error'}).resize(
    edgePixels,
    edgePixels,
    {fit: 'inside', withoutEnlargement: true},
  );
}

/** Returns the photo upright, within the size limit and without metadata. */
async function normalizePhoto(bytes: Buffer) {
  const {format, width, height, hasAlpha, exif, xmp, iptc} = await sharp(
    bytes,
    {limitInputPixels: false},
  ).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new TypeError(`unsupported format ${format}`);
  }
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new ApiError(
      'PAYLOAD_TOO_LARGE',
      `image of ${width}x${height} exceeds ${MAX_UPLOAD_PIXELS} pixels`,
    );
  }
  // Compressing a JPEG again blurs small print, so one that needs no change is kept.
  if (
    format === 'jpeg' &&
    !(exif ?? xmp ?? iptc) &&
    Math.max(width, height) <= MAX_IMAGE_EDGE_PIXELS
  ) {
    return {data: bytes, info: {format, width, height}};
  }
  const photo = shrinkImage(bytes, MAX_IMAGE_EDGE_PIXELS);
  // The reader chooses the background of a transparent image by its ink.
  return (hasAlpha ? photo.png() : photo.jpeg(PHOTO_JPEG_OPTIONS)).toBuffer({
    resolveWithObject: true,
  });
}

export async function encodeUpload(bytes: Buffer) {
  try {
    const {data, info} = await normalizePhoto(bytes);
    const thumbnail = await shrinkImage(data, THUMBNAIL_EDGE_PIXELS)
      .flatten({background: THUMBNAIL_BACKGROUND})
      .jpeg()
      .toBuffer();
    return {...info, photo: data, thumbnail};
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          'INVALID_IMAGE',
          `image must be an intact file in one of ${ACCEPTED_FORMATS.join(', ')}`,
        );
  }
}

export function buildImageRow(
  accountId: string,
  {format, width, height}: {format: string; width: number; height: number},
  uploadedAt: string,
) {
  const id = randomUUID();
  return {
    id,
    accountId,
    storageKey: `${accountId}/${id}/photo.${format}`,
    thumbnailKey: `${accountId}/${id}/thumbnail.jpeg`,
    width,
    height,
    uploadedAt,
  };
}

/** Returns the new image's id. The bytes decide the format, not the declared type. */
export async function saveUpload(
  context: Context,
  accountId: string,
  bytes: Buffer,
): Promise<string> {
  const upload = await encodeUpload(bytes);
  const image = buildImageRow(accountId, upload, getTimestamp(context));
  await runTransaction(context, async ({database}) => {
    const unusedImages = await database
      .selectFrom('images')
      .select('id')
      .where('accountId', '=', accountId)
      .where('isUsed', '=', 0)
      .execute();
    if (unusedImages.length >= MAX_UNUSED_UPLOAD_COUNT) {
      throw new ApiError(
        'RATE_LIMITED',
        `the account has ${MAX_UNUSED_UPLOAD_COUNT} uploads that no explanation uses`,
      );
    }
    await database.insertInto('images').values(image).execute();
  });
  try {
    await writeOwnedFiles(context, 'images', image, [
      [image.storageKey, upload.photo],
      [image.thumbnailKey, upload.thumbnail],
    ]);
  } catch (error) {
    await context.database
      .deleteFrom('images')
      .where('id', '=', image.id)
      .execute();
    throw error;
  }
  return image.id;
}

export function getImage(context: Context, accountId: string, imageId: string) {
  return context.database
    .selectFrom('images')
    .selectAll()
    .where('id', '=', imageId)
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
}
