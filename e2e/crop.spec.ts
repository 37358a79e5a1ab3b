import sharp from 'sharp';
import {expect, test} from './support/fixtures';
import {drawGradientPhoto, drawTransparentImage} from './support/photos';

/** Of 255. A crop that is off by 3% of the photo exceeds it. */
const MAX_CHANNEL_DIFFERENCE = 7;
const SAMPLE_POSITIONS = [0.05, 0.5, 0.95];
/** Hides the handles and the outline, which overlap the rectangle. */
const SCREENSHOT_OPTIONS = {style: '[data-testid^=crop-] {opacity: 0}'};

async function sampleColors(image) {
  const {data, info} = await sharp(image)
    .autoOrient()
    .raw()
    .toBuffer({resolveWithObject: true});
  return SAMPLE_POSITIONS.flatMap(y =>
    SAMPLE_POSITIONS.flatMap(x => {
      const offset =
        (Math.floor(y * info.height) * info.width +
          Math.floor(x * info.width)) *
        info.channels;
      return [...data.subarray(offset, offset + 3)];
    }),
  );
}

async function expectSameColors(actualImage, expectedImage) {
  const actual = await sampleColors(actualImage);
  const expected = await sampleColors(expectedImage);
  expect(
    Math.max(
      ...actual.map((value, index) => Math.abs(value - expected[index])),
    ),
  ).toBeLessThan(MAX_CHANNEL_DIFFERENCE);
}

let account;

/** Sends the crop and returns the image that the server stored. */
async function sendCrop(app) {
  await app.pressButton('おくる');
  await expect(app.getHeading('とりなおそう')).toBeVisible();
  const {explanations} = await app.callApi(account, 'GET', '/explanations');
  const response = await fetch(app.apiUrl + explanations[0].imageUrl, {
    headers: {Authorization: `Bearer ${account.token}`},
  });
  return Buffer.from(await response.arrayBuffer());
}

test.beforeEach(async ({app, backend}) => {
  account = await app.openNewAccount();
  await backend.setGeneratorMode('reject', account.accountId);
});

test('the upload is what the rectangle showed, for every EXIF orientation and rotation', async ({
  app,
  page,
}) => {
  const rectangle = page.getByTestId('crop-rectangle');
  for (let orientation = 1; orientation <= 8; orientation++) {
    await test.step(`orientation ${orientation}`, async () => {
      const photo = await drawGradientPhoto(orientation);
      await app.pickPhoto(photo);
      await page
        .getByAltText('とった しゃしん')
        .evaluate(image => image.decode());
      await expectSameColors(
        await rectangle.screenshot(SCREENSHOT_OPTIONS),
        photo,
      );
      await app.dragBy(page.getByTestId('crop-right-bottom'), -110, -70);
      await app.dragBy(rectangle, 30, 20);
      for (let turnCount = 0; turnCount < orientation % 4; turnCount++) {
        await app.pressButton('まわす');
      }
      const shown = await rectangle.screenshot(SCREENSHOT_OPTIONS);
      const sent = await sendCrop(app);
      await expectSameColors(sent, shown);
      const {width, height} = await sharp(sent).metadata();
      expect(width * height).toBeLessThan(0.6 * 800 * 600);
    });
  }
});

test('ink on a transparent PNG stays legible, and a file that is no image is refused', async ({
  app,
}) => {
  for (const inkColor of ['black', 'white']) {
    await app.pickPhoto(await drawTransparentImage(inkColor));
    const [{min, max}] = (await sharp(await sendCrop(app)).stats()).channels;
    expect(max - min).toBeGreaterThan(200);
  }
  await app.pickPhoto(Buffer.from('not an image'));
  await expect(app.getText('この しゃしんは ひらけないよ')).toBeVisible();
});
