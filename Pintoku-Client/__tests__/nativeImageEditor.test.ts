import {Buffer} from 'node:buffer';
import sharp from 'sharp';
import {nativeImageEditor} from '../services/imageEditor/nativeImageEditor';
import {createCropRequest} from '../utils/cropGeometry';

// The libraries' native halves are modelled on sharp, after their sources.
const mockFiles = new Map();
let mockFileCount = 0;
let mockBitmapLayout;

async function mockSaveImage(image) {
  const {data, info} = await image.toBuffer({resolveWithObject: true});
  const path = `/cache/${mockFileCount++}`;
  const uri = `file://${path}`;
  mockFiles.set(uri, data);
  return {uri, path, width: info.width, height: info.height};
}

const mockOpenImage = uri => sharp(mockFiles.get(uri));

const mockCreateImage = (width, height, background) =>
  sharp({create: {width, height, channels: 4, background}});

async function mockReadPixels(uri) {
  const {pixelFormat, isPremultiplied} = mockBitmapLayout;
  const rgba = await mockOpenImage(uri).ensureAlpha().raw().toBuffer();
  const {buffer} = Uint8Array.from(rgba, (_, index) => {
    const offset = index - (index % 4);
    const channelIndex = 'RGBA'.indexOf(pixelFormat[index % 4]);
    const isScaled = isPremultiplied && channelIndex < 3;
    return (
      rgba[offset + channelIndex] * (isScaled ? rgba[offset + 3] / 255 : 1)
    );
  });
  return {buffer, pixelFormat};
}

async function mockResizeImage(uri, width, height, format, ...options) {
  const [quality, rotation, , keepMeta, {onlyScaleDown}] = options;
  const bounds = {
    width,
    height,
    fit: 'inside',
    withoutEnlargement: onlyScaleDown,
  };
  const applyMetadata = image => (keepMeta ? image.keepExif() : image);
  // iOS fits the image to the bounds as it decodes, and again after rotating.
  const decoded = await applyMetadata(mockOpenImage(uri).autoOrient())
    .resize(bounds)
    .png()
    .toBuffer();
  return mockSaveImage(
    applyMetadata(sharp(decoded))
      .rotate(rotation)
      .resize(bounds)
      .toFormat(format.toLowerCase(), format === 'JPEG' ? {quality} : {}),
  );
}

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: (...parameters) => mockResizeImage(...parameters),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  unlink: async uri => mockFiles.delete(uri),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {JPEG: 'jpeg'},
  ImageManipulator: {
    manipulate: uri => ({
      release() {},
      crop: ({originX: left, originY: top, ...size}) => ({
        renderAsync: async () => ({
          release() {},
          saveAsync: () =>
            mockSaveImage(mockOpenImage(uri).extract({left, top, ...size})),
        }),
      }),
    }),
  },
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async uri => ({
      input: mockFiles.get(uri),
      toRawPixelDataAsync: () => mockReadPixels(uri),
    }),
    createBlankImageAsync: async (width, height, _, {r, g, b}) => ({
      renderIntoAsync: async ({input}) => ({
        async saveToTemporaryFileAsync() {
          const color = {r: r * 255, g: g * 255, b: b * 255};
          const image = mockCreateImage(width, height, color);
          return (await mockSaveImage(image.composite([{input}]).jpeg())).path;
        },
      }),
    }),
  },
}));

const WHOLE_PHOTO = {left: 0, top: 0, right: 1, bottom: 1};
const COLOR_NAMES = {
  '1,0,0': 'red',
  '0,1,0': 'lime',
  '0,0,1': 'blue',
  '1,1,1': 'white',
  '0,0,0': 'black',
};

const drawImage = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${shapes}</svg>`,
    ),
  );

const drawQuadrants = (width = 160, height = 80) =>
  drawImage(
    width,
    height,
    ['red', 'lime', 'blue', 'white']
      .map(
        (color, index) =>
          `<rect x="${index % 2}" y="${Math.floor(index / 2)}" width="1" height="1" fill="${color}"/>`,
      )
      .join(''),
  );

/** Ignores EXIF, and lists the corners in reading order. */
async function describeImage(uri) {
  const {format, width, height, exif} = await mockOpenImage(uri).metadata();
  const pixels = await mockOpenImage(uri).removeAlpha().raw().toBuffer();
  const corners = [0, width - 1, width * (height - 1), width * height - 1].map(
    index =>
      COLOR_NAMES[
        pixels
          .subarray(index * 3, index * 3 + 3)
          .map(value => Number(value > 127))
          .join()
      ],
  );
  return {format, width, height, exif, corners: corners.join(' ')};
}

const normalizeImage = async image =>
  nativeImageEditor.normalizePhoto((await mockSaveImage(image)).uri);

const cropPhoto = (photo, selection, rotation = 0) =>
  nativeImageEditor.cropPhoto(
    photo,
    createCropRequest(photo, selection, rotation),
  );

beforeEach(() => {
  mockFiles.clear();
  mockBitmapLayout = {pixelFormat: 'RGBA', isPremultiplied: true};
});

it.each([
  [1, false, 0],
  [2, true, 0],
  [3, false, 180],
  [4, true, 180],
  [5, true, 270],
  [6, false, 270],
  [7, true, 90],
  [8, false, 90],
])(
  'crops what the rectangle showed, without metadata, for EXIF orientation %i',
  async (orientation, isMirrored, storedAngle) => {
    const mirrored = await drawQuadrants().flop(isMirrored).toBuffer();
    const photo = await normalizeImage(
      sharp(mirrored).rotate(storedAngle).withMetadata({orientation}).jpeg(),
    );
    const uri = await cropPhoto(photo, {...WHOLE_PHOTO, left: 0.75});

    expect(photo).toMatchObject({width: 160, height: 80});
    expect(await describeImage(uri)).toEqual({
      format: 'jpeg',
      width: 40,
      height: 80,
      corners: 'lime lime white white',
    });
  },
);

it.each([
  [0, 1600, 200, 'red lime blue white'],
  [90, 200, 1600, 'blue red white lime'],
  [180, 1600, 200, 'white blue lime red'],
  [270, 200, 1600, 'lime white red blue'],
])(
  'rotates by %i degrees to %i x %i',
  async (rotation, width, height, corners) => {
    const photo = await normalizeImage(drawQuadrants(2400, 300).jpeg());
    const uri = await cropPhoto(photo, WHOLE_PHOTO, rotation);
    expect(await describeImage(uri)).toMatchObject({width, height, corners});
  },
);

it('converts another format to a JPEG of bounded size', async () => {
  const {uri} = await normalizeImage(drawQuadrants(8192, 128).webp());
  expect(await describeImage(uri)).toMatchObject({
    format: 'jpeg',
    width: 4096,
    height: 64,
  });
});

describe.each([
  {pixelFormat: 'RGBA', isPremultiplied: true},
  {pixelFormat: 'RGBA', isPremultiplied: false},
  {pixelFormat: 'ARGB', isPremultiplied: true},
])('a transparent image decoded as %j', layout => {
  it.each([
    ['#222', 'white'],
    ['#eee', 'black'],
  ])('puts thin %s ink on %s', async (ink, expectedBackdrop) => {
    mockBitmapLayout = layout;
    const {uri} = await normalizeImage(
      drawImage(
        800,
        200,
        `<rect x=".5" y="1" width="1" height=".01" fill="${ink}"/>`,
      ),
    );
    expect(await describeImage(uri)).toMatchObject({
      format: 'jpeg',
      corners: Array(4).fill(expectedBackdrop).join(' '),
    });
    expect(mockFiles.size).toBe(2);
  });
});

it('leaves no intermediate file', async () => {
  const source = await mockSaveImage(drawQuadrants().jpeg());
  const photo = await nativeImageEditor.normalizePhoto(source.uri);
  const cropUri = await cropPhoto(photo, WHOLE_PHOTO);
  expect([...mockFiles.keys()]).toEqual([source.uri, photo.uri, cropUri]);
});

it('rejects a file that is not an image', async () => {
  mockFiles.set('file:///note.jpg', Buffer.from('3 + 4'));
  await expect(
    nativeImageEditor.normalizePhoto('file:///note.jpg'),
  ).rejects.toMatchObject({message: expect.stringContaining('format')});
});
