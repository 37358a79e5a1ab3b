import {range} from 'es-toolkit';
import sharp from 'sharp';
import {MAX_UNUSED_UPLOAD_COUNT, MAX_UPLOAD_BYTES} from '../../services/limits';
import {createBlankImage} from '../../test/ApiClient';
import {backend, user} from './setUpBackend';

async function fetchMetadata(path) {
  const response = await user.fetchPath(path);
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

function getUploadCode(bytes, type = 'image/jpeg') {
  return user.getCode('uploadImage', {image: new Blob([bytes], {type})});
}

it('turns a photo upright and stores none of its EXIF tags', async () => {
  const photo = await createBlankImage(80, 40)
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD0: {Artist: 'secret-owner'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1'},
    })
    .jpeg()
    .toBuffer();
  const {width, height, exif} = await fetchMetadata(
    `/images/${await user.uploadImage(photo)}`,
  );

  expect([width, height, exif]).toEqual([40, 80, undefined]);
  expect(backend.findStoredTexts(['secret-owner'])).toEqual([]);
});

it('shrinks a photo to 1600 px and makes a thumbnail', async () => {
  const imageId = await user.uploadImage(
    await createBlankImage(3200, 800).jpeg().toBuffer(),
  );

  expect(await fetchMetadata(`/images/${imageId}`)).toMatchObject({
    width: 1600,
    height: 400,
  });
  expect(await fetchMetadata(`/images/${imageId}/thumbnail`)).toMatchObject({
    format: 'jpeg',
    width: 240,
    height: 60,
  });
});

it('keeps transparency for the reader', async () => {
  const imageId = await user.uploadImage(
    await createBlankImage().ensureAlpha(0.5).png().toBuffer(),
  );

  expect(await fetchMetadata(`/images/${imageId}`)).toMatchObject({
    hasAlpha: true,
    width: 64,
  });
});

it('decides the format by the bytes and not by the declared type', async () => {
  const jpeg = await createBlankImage(400, 400).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  for (const type of ['image/jpg', 'application/octet-stream']) {
    expect(await getUploadCode(jpeg, type)).toBe('OK');
  }
  for (const bytes of [
    'not an image',
    '',
    svg,
    jpeg.subarray(0, jpeg.length / 2),
  ]) {
    expect(await getUploadCode(bytes)).toBe('INVALID_IMAGE');
  }
  expect(await user.getCode('uploadImage')).toBe('VALIDATION_FAILED');
});

it('refuses too many bytes or pixels', async () => {
  const jpeg = await createBlankImage().jpeg().toBuffer();
  const sizeOffset = jpeg.indexOf(Buffer.from('ffc0', 'hex')) + 5;
  jpeg.writeUInt16BE(20_000, sizeOffset);
  jpeg.writeUInt16BE(20_000, sizeOffset + 2);

  expect(await getUploadCode(jpeg)).toBe('PAYLOAD_TOO_LARGE');
  expect(await getUploadCode(Buffer.alloc(MAX_UPLOAD_BYTES + 1))).toBe(
    'PAYLOAD_TOO_LARGE',
  );
  expect(backend.listMediaFiles()).toEqual([]);
});

it('limits the uploads that no explanation uses', async () => {
  const jpeg = await createBlankImage().jpeg().toBuffer();
  const [imageId] = await Promise.all(
    range(MAX_UNUSED_UPLOAD_COUNT).map(() => user.uploadImage(jpeg)),
  );

  expect(await getUploadCode(jpeg)).toBe('RATE_LIMITED');
  await user.sendProblem({imageId});
  expect(await getUploadCode(jpeg)).toBe('OK');
});
