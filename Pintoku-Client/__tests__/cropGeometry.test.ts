import fc from 'fast-check';
import {
  createBandSelection,
  createCropRequest,
  dragCorner,
  dragOnPhoto,
  FULL_SELECTION,
} from '../utils/cropGeometry';
import {selectBackdropColor} from '../utils/selectBackdropColor';

const PHOTO_SIZE = {width: 400, height: 200};
const MIN_SIZE = {width: 0.125, height: 0.125};
const TOP_LEFT = {left: 0, top: 0, right: 0.5, bottom: 0.25};

describe('createCropRequest', () => {
  it.each([
    [0, {x: 0, y: 0, width: 200, height: 50}, {width: 200, height: 50}],
    [90, {x: 0, y: 100, width: 100, height: 100}, {width: 100, height: 100}],
    [180, {x: 200, y: 150, width: 200, height: 50}, {width: 200, height: 50}],
    [270, {x: 300, y: 0, width: 100, height: 100}, {width: 100, height: 100}],
  ])(
    'maps the displayed top left at rotation %d',
    (rotation, region, outputSize) => {
      expect(createCropRequest(PHOTO_SIZE, TOP_LEFT, rotation)).toEqual({
        region,
        rotation,
        outputSize,
      });
    },
  );

  it('limits the long edge to 1600 px', () => {
    expect(
      createCropRequest({width: 4000, height: 3000}, FULL_SELECTION, 90)
        .outputSize,
    ).toEqual({width: 1200, height: 1600});
  });

  it('keeps a non-empty region inside the photo after any drags', () => {
    const createPoint = (min, max) => {
      const coordinate = fc.double({min, max, noNaN: true});
      return fc.record({x: coordinate, y: coordinate});
    };
    const drag = fc.record({
      corner: fc.option(
        fc.tuple(
          fc.constantFrom('left', 'right'),
          fc.constantFrom('top', 'bottom'),
        ),
      ),
      origin: createPoint(0, 1),
      offset: createPoint(-2, 2),
    });
    fc.assert(
      fc.property(
        fc.array(drag),
        fc.constantFrom(0, 90, 180, 270),
        (drags, rotation) => {
          const selection = drags.reduce(
            (start, {corner, origin, offset}) =>
              corner
                ? dragCorner(start, corner, offset, MIN_SIZE)
                : dragOnPhoto(start, origin, offset, MIN_SIZE),
            FULL_SELECTION,
          );
          const {x, y, width, height} = createCropRequest(
            PHOTO_SIZE,
            selection,
            rotation,
          ).region;
          expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(
            0,
          );
          expect(x + width).toBeLessThanOrEqual(PHOTO_SIZE.width);
          expect(y + height).toBeLessThanOrEqual(PHOTO_SIZE.height);
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('createBandSelection', () => {
  it.each([
    ['wider', {width: 400, height: 200}, 0.25],
    ['taller', {width: 200, height: 400}, 0.375],
  ])(
    'selects the band of a photo that is %s than the preview',
    (_name, photoSize, top) => {
      expect(
        createBandSelection(photoSize, {width: 100, height: 100}, 0.5),
      ).toEqual({left: 0, right: 1, top, bottom: 1 - top});
    },
  );
});

describe('dragOnPhoto', () => {
  it('moves the rectangle up to the edge without resizing it', () => {
    expect(
      dragOnPhoto(TOP_LEFT, {x: 0.1, y: 0.1}, {x: 2, y: 0.25}, MIN_SIZE),
    ).toEqual({left: 0.5, top: 0.25, right: 1, bottom: 0.5});
  });

  it('draws a new rectangle, in any direction, from outside the current one', () => {
    expect(
      dragOnPhoto(TOP_LEFT, {x: 0.75, y: 0.75}, {x: -0.5, y: -0.25}, MIN_SIZE),
    ).toEqual({left: 0.25, top: 0.5, right: 0.75, bottom: 0.75});
  });

  it('keeps the rectangle after a tap outside it', () => {
    expect(
      dragOnPhoto(TOP_LEFT, {x: 0.75, y: 0.75}, {x: 0.01, y: 0}, MIN_SIZE),
    ).toEqual(TOP_LEFT);
  });
});

describe('selectBackdropColor', () => {
  const TRANSPARENT = [0, 0, 0, 0];
  const BLACK = [0, 0, 0, 255];
  const WHITE = [255, 255, 255, 255];
  it.each([
    ['black ink', [BLACK, TRANSPARENT, TRANSPARENT], 'white'],
    ['white ink', [WHITE, TRANSPARENT, TRANSPARENT], 'black'],
    ['yellow ink', [[255, 230, 0, 255], TRANSPARENT, TRANSPARENT], 'black'],
    ['blue ink', [[20, 60, 220, 255], TRANSPARENT, TRANSPARENT], 'white'],
    [
      'white paper with a transparent corner',
      [WHITE, WHITE, WHITE, BLACK, TRANSPARENT],
      'white',
    ],
    ['an empty image', [TRANSPARENT], 'white'],
  ])('fills behind %s', (_name, pixels, expected) => {
    expect(selectBackdropColor(pixels.flat())).toBe(expected);
  });
});
