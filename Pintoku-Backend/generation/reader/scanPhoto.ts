import {maxBy, sumBy} from 'es-toolkit';
import {getHeight, getWidth, type Box} from './image/box';
import {findComponents, type Component} from './image/components';
import type {Photo} from './image/decodePhoto';
import {createPage, type Page} from './image/page';
import {createPlane} from './image/plane';
import {analyzeLayout} from './layout/analyzeLayout';
import type {Models} from './recognition/models';
import {recognizeLine, type RecognizedLine} from './recognition/recognizeLine';
import {selectLines, type LineSelection} from './text/selectLines';

/** More ink than any single problem has; the limits bound the time spent on a page or on noise. */
const MAX_COMPONENT_COUNT = 2500;
const MAX_LINE_COUNT = 120;
const CLEAR_LEGIBILITY = 0.93;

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
  const recognizedLines: RecognizedLine[] = [];
  for (const line of lines) {
    recognizedLines.push(await recognizeLine(page, line, models));
  }
  const selection = selectLines(recognizedLines, graphics, page);
  const countCharacters = (group: RecognizedLine[]) =>
    sumBy(group, line => line.characterCount);
  // A lone character says nothing about the orientation.
  const longLines = selection.problemLines.filter(
    line => line.characterCount > 1,
  );
  const isClear =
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

async function scanOrientations(
  photo: Photo,
  orientations: number[],
  models: Models,
): Promise<Scan[]> {
  const {components} = findComponents(photo.ink);
  const scans: Scan[] = [];
  for (const degrees of components.length > 0 &&
  components.length <= MAX_COMPONENT_COUNT
    ? orientations
    : []) {
    const scan = await scanPage(createPage(photo, components, degrees), models);
    if (scan) {
      // 6+9 is as legible upside down, so another orientation has to be clearly better.
      scans.push(degrees === 0 ? {...scan, score: scan.score * 1.5} : scan);
      if (scan.isClear && (degrees === 0 || scan.score > 8)) {
        break;
      }
    }
  }
  return scans;
}

/** Returns the areas that the detector takes for text, with room for fractions and stray operators. */
async function detectTextRegions(
  {grey}: Photo,
  models: Models,
): Promise<Box[]> {
  const probabilities = await models.detectText(grey);
  const xScale = grey.width / probabilities.width;
  const yScale = grey.height / probabilities.height;
  return findComponents(probabilities)
    .components.filter(
      core =>
        core.peakInk > 0.6 && Math.min(getWidth(core), getHeight(core)) > 2,
    )
    .map(core => {
      const margin =
        (3 * core.pixelIndexes.length) /
        Math.max(getWidth(core), getHeight(core));
      return {
        left: (core.left - margin) * xScale,
        top: (core.top - margin) * yScale,
        right: (core.right + margin) * xScale,
        bottom: (core.bottom + margin) * yScale,
      };
    });
}

function keepRegions({grey, ink}: Photo, regions: Box[]): Photo {
  const result = createPlane(ink.width, ink.height);
  for (const region of regions) {
    const left = Math.max(Math.floor(region.left), 0);
    const right = Math.min(Math.ceil(region.right), ink.width);
    for (
      let y = Math.max(Math.floor(region.top), 0);
      y < Math.min(region.bottom, ink.height);
      y++
    ) {
      result.data.set(
        ink.data.subarray(y * ink.width + left, y * ink.width + right),
        y * ink.width + left,
      );
    }
  }
  return {grey, ink: result};
}

/**
 * Scans the photo as it stands. Only if that is unclear does it pay for the
 * detector, which removes the desk and other clutter, and for other orientations.
 */
export async function scanPhoto(
  photo: Photo,
  models: Models,
): Promise<{scan?: Scan; hasText: boolean}> {
  const scans = await scanOrientations(photo, [0], models);
  if (scans[0]?.isClear) {
    return {scan: scans[0], hasText: true};
  }
  const regions = await detectTextRegions(photo, models);
  const isSideways =
    sumBy(regions, region => getHeight(region) - getWidth(region)) > 0;
  scans.push(
    ...(await scanOrientations(
      keepRegions(photo, regions),
      isSideways ? [90, 270, 0, 180] : [0, 180, 90, 270],
      models,
    )),
  );
  return {scan: maxBy(scans, scan => scan.score), hasText: regions.length > 0};
}
