import {sumBy} from 'es-toolkit';
import {getHeight, getWidth} from './image/box';
import {findComponents, type Component} from './image/components';
import type {Photo} from './image/decodePhoto';
import {createPage, type Page} from './image/page';
import {findTextRegions, keepRegions} from './image/textRegions';
import {analyzeLayout} from './layout/analyzeLayout';
import type {Models} from './recognition/models';
import {recognizeLines, type RecognizedLine} from './recognition/recognizeLine';
import {joinBestTexts} from './recognition/tokens';
import {isHandwritten} from './text/handwriting';
import {selectLines, type LineSelection} from './text/selectLines';
import {trimMargins} from './text/trimMargins';

/** More ink than any single problem has; the limits bound the time spent on a page or on noise. */
const MAX_COMPONENT_COUNT = 2500;
const MAX_LINE_COUNT = 120;
/** This many illegible lines suggest a desk or other texture around the paper. */
const MAX_CLUTTER_COUNT = 4;
const FIGURE_WORD_PATTERN = /[下右]の.{0,5}(?:図|表|グラフ)|色を ?ぬった/;
const CLEAR_LEGIBILITY = 0.94;
const LABEL_LEGIBILITY = 0.98;

/** A photo's lines, recognized and sorted by role. */
export interface Scan extends LineSelection {
  page: Page;
  /** Ink that is too large to be text. */
  graphics: Component[];
  /** About the number of characters that were read with confidence. */
  score: number;
  /** Whether so much of the ink is legible that no other orientation needs to be tried. */
  isClear: boolean;
}

async function scanPage(page: Page, models: Models): Promise<Scan | null> {
  const {lines, graphics} = analyzeLayout(page);
  if (lines.length > MAX_LINE_COUNT) {
    return null;
  }
  const recognizedLines = await trimMargins(
    await recognizeLines(page, lines, models),
    page,
    models,
  );
  const selection = selectLines(recognizedLines, graphics, page);
  const countCharacters = (group: RecognizedLine[]) =>
    sumBy(group, line => line.characterCount);
  // A lone character says nothing about the orientation.
  const longLines = selection.problemLines.filter(
    line => line.characterCount > 1,
  );
  const isClear =
    selection.clutterCount < MAX_CLUTTER_COUNT &&
    countCharacters(longLines) >
      Math.min(0.5 * countCharacters(recognizedLines), 7) &&
    longLines.every(line => line.legibility >= CLEAR_LEGIBILITY);
  return {
    ...selection,
    page,
    graphics,
    isClear,
    score: sumBy(longLines, line => line.characterCount * line.legibility ** 4),
  };
}

function createScanner(photo: Photo, components: Component[], models: Models) {
  return async (degrees: number) =>
    components.length > 0 && components.length <= MAX_COMPONENT_COUNT
      ? scanPage(createPage(photo, components, degrees), models)
      : null;
}

const isBetter = (scan: Scan | null, other: Scan | null, margin: number) =>
  (scan?.score ?? 0) > margin * (other?.score ?? 0);

/**
 * Scans the photo as it stands. Only if that is unclear does it pay for the
 * detector, which removes the desk and other clutter, and for other orientations.
 */
export async function scanPhoto(
  photo: Photo,
  models: Models,
): Promise<{scan: Scan | null; hasText: boolean}> {
  const {components} = findComponents(photo.ink);
  const scanWholePhoto = createScanner(photo, components, models);
  const uprightScan = await scanWholePhoto(0);
  if (uprightScan?.isClear) {
    return {scan: uprightScan, hasText: true};
  }
  const regions = findTextRegions(await models.detectText(photo.grey), photo);
  const maskedPhoto = keepRegions(
    photo,
    components.length > 3 * MAX_COMPONENT_COUNT ? [] : components,
    regions,
  );
  const scanRegions = createScanner(
    maskedPhoto,
    findComponents(maskedPhoto.ink).components,
    models,
  );
  const isSideways =
    sumBy(regions, region => getHeight(region) - getWidth(region)) > 0;
  let best = {degrees: 0, scan: uprightScan};
  for (const degrees of isSideways ? [90, 270, 0, 180] : [0, 180, 90, 270]) {
    const scan = await scanRegions(degrees);
    // 6+9 is as legible upside down, and most handwritten digits pass for others,
    // so another orientation has to be clearly better.
    const rotationMargin =
      scan?.problemLines.every(line => isHandwritten(line.tokens)) &&
      best.degrees === 0
        ? 8
        : 1.3;
    if (
      isBetter(
        scan,
        best.scan,
        degrees === 0 ? Number(!scan?.isClear) : rotationMargin,
      )
    ) {
      best = {degrees, scan};
    }
    if (best.scan?.isClear && (best.degrees === 0 || best.scan.score > 8)) {
      break;
    }
  }
  // The whole photo is preferred, since it also has the figures.
  const wholeScan =
    best.degrees === 0 ? uprightScan : await scanWholePhoto(best.degrees);
  const hasLabelledFigure = wholeScan?.figureLines.some(
    line => line.characterCount > 0 && line.legibility > LABEL_LEGIBILITY,
  );
  const margin =
    best.scan?.isClear && !wholeScan?.isClear && !hasLabelledFigure ? 0.8 : 1.2;
  // Without its figure, a masked scan counts the labels as problem lines and so scores higher.
  const refersToFigure = wholeScan?.problemLines.some(
    line =>
      line.legibility >= CLEAR_LEGIBILITY &&
      FIGURE_WORD_PATTERN.test(joinBestTexts(line.tokens)),
  );
  return {
    scan:
      !refersToFigure && isBetter(best.scan, wholeScan, margin)
        ? best.scan
        : wholeScan,
    // The detector also fires on a lone eye or button, but text is elongated.
    hasText: regions.some(
      region => Math.abs(Math.log2(getWidth(region) / getHeight(region))) > 1,
    ),
  };
}
