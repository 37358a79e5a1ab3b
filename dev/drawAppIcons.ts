import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  listMascotPaths,
  type MascotColors,
} from '../Pintoku-Client/config/mascot';
import {colorSchemes} from '../Pintoku-Client/config/theme';

const CLIENT_DIRECTORY = path.join(__dirname, '../Pintoku-Client');
const IOS_ASSETS = 'ios/Pintoku/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];
const MARK_SIZE = 100;

const colors = colorSchemes.light;

const drawMark = (markColors: MascotColors) =>
  listMascotPaths(markColors)
    .map(
      ({d, fill, stroke, strokeWidth}) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`,
    )
    .join('');

const LAUNCH_MARK = drawMark(colors);
const ICON_MARK = drawMark({...colors, primary: colors.onStrong});
/** Android reads only its alpha channel, so the face is cut out. */
const MONOCHROME_MARK = `
  <mask id="mark">${drawMark({accent: 'white', secondary: 'white', onBright: 'black', primary: 'white'})}</mask>
  <rect width="${MARK_SIZE}" height="${MARK_SIZE}" fill="white" mask="url(#mark)"/>`;

interface Artwork {
  mark: string;
  /** In points, as is `markSize`. */
  size: number;
  markSize: number;
  background?: string;
}

// Android's sizes keep the viewfinder inside the circle that the system may mask to.
const ANDROID_ARTWORK: Record<string, Artwork> = {
  'mipmap/ic_launcher_foreground': {mark: ICON_MARK, size: 108, markSize: 48},
  'mipmap/ic_launcher_monochrome': {
    mark: MONOCHROME_MARK,
    size: 108,
    markSize: 48,
  },
  'drawable/ic_notification': {mark: MONOCHROME_MARK, size: 24, markSize: 22},
  'drawable/splash_screen_logo': {mark: LAUNCH_MARK, size: 288, markSize: 128},
};

async function writeArtwork(
  relativePath: string,
  {mark, size, markSize, background}: Artwork,
  scale = 1,
): Promise<void> {
  const viewSize = (MARK_SIZE * size) / markSize;
  const origin = (MARK_SIZE - viewSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size * scale}" height="${size * scale}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${mark}</svg>`;
  const outputPath = path.join(CLIENT_DIRECTORY, `${relativePath}.png`);
  await mkdir(path.dirname(outputPath), {recursive: true});
  await sharp(Buffer.from(svg))
    .flatten(background ? {background} : false)
    .png({compressionLevel: 9})
    .toFile(outputPath);
}

async function drawAppIcons(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  await writeArtwork(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon`, {
    mark: ICON_MARK,
    size: 1024,
    markSize: 760,
    background: colors.header,
  });
  for (const scale of IOS_SCALES) {
    await writeArtwork(
      `${IOS_ASSETS}/SplashScreenLogo.imageset/SplashScreenLogo@${scale}x`,
      {mark: LAUNCH_MARK, size: 128, markSize: 128},
      scale,
    );
  }
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [resourceName, artwork] of Object.entries(ANDROID_ARTWORK)) {
      await writeArtwork(
        `${ANDROID_RESOURCES}/${resourceName.replace('/', `-${density}/`)}`,
        artwork,
        scale,
      );
    }
  }
}

drawAppIcons();
