import {minBy, partition, uniqBy} from 'es-toolkit';
import {
  containsCenter,
  getGap,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  mergeBoxes,
  type Box,
} from '../../image/box';
import {findClusters} from '../../image/clusters';
import type {Component} from '../../image/components';
import {isSolidStroke} from '../../image/dashes';
import type {Page} from '../../image/page';
import {createLine} from '../../layout/lines';
import {isFramePiece} from '../../layout/shapes';
import {groupStacks} from '../../layout/stacks';
import {crossCheckLines} from '../../recognition/crossCheck';
import type {Models} from '../../recognition/models';
import {recognizeLines} from '../../recognition/recognizeLine';
import {
  normalizeCandidates,
  NOT_TEXT,
  type Candidate,
  type Token,
} from '../../recognition/tokens';
import {getCenter, type Point} from './geometry';

const MIN_READING_PROBABILITY = 0.03;
const MIN_DASH_COUNT = 4;

/** A word or number in a figure; `x` and `y` are its centre. */
export interface Label extends Box, Point {
  text: string;
  /** From the likeliest, which is `text`. */
  readings: Candidate[];
  components: Component[];
}

/** NaN unless `text` is a decimal number and nothing else. */
export const parseValue = (text: string) =>
  /^-?(?:0|[1-9]\d*)(?:\.\d+)?$/.test(text) ? Number(text) : NaN;

export const UNIT_LABEL_PATTERN = /\(([^()]+)\)$/;

/** Returns the unit that one of `labels` gives in brackets, or ''. */
export const findBracketedUnit = (labels: Label[]) =>
  labels.map(({text}) => UNIT_LABEL_PATTERN.exec(text)?.[1]).find(Boolean) ??
  '';

/** Groups character-sized `components` into words, leaving out the dashes of broken lines. */
export function groupWords(
  components: Component[],
  {ink}: Page,
  glyphHeight: number,
): Component[][] {
  const dashes = new Set(
    findClusters(
      components.filter(
        mark =>
          Math.max(getWidth(mark), getHeight(mark)) < 0.48 * glyphHeight &&
          getWidth(mark) + getHeight(mark) < 0.68 * glyphHeight &&
          isSolidStroke(mark, ink.width),
      ),
      (first, second) => getGap(first, second) < 0.3 * glyphHeight,
    )
      .filter(cluster => cluster.length >= MIN_DASH_COUNT)
      .flat(),
  );
  const pieces = components.filter(component => !dashes.has(component));
  const words = findClusters(
    pieces,
    (first, second) =>
      (getHorizontalGap(first, second) < 0.42 * glyphHeight &&
        -getVerticalGap(first, second) >
          0.4 * Math.min(getHeight(first), getHeight(second))) ||
      (getHorizontalGap(first, second) < 0 &&
        getVerticalGap(first, second) < 0.25 * glyphHeight &&
        getHeight(mergeBoxes([first, second])) < glyphHeight),
  ).filter(word => getHeight(mergeBoxes(word)) > 0.3 * glyphHeight);
  for (const dash of dashes) {
    minBy(
      words.filter(word => containsCenter(mergeBoxes(word), dash)),
      word => word.length,
    )?.push(dash);
  }
  return words;
}

function normalizeLabel(text: string): string {
  return text
    .replace(/ /g, '')
    .replace('⑦', '㋐')
    .replace(/^[−ー一](?=\d)/, '-')
    .replace(/(?<=\d)[Oo](?=\d|[cmk]?m|°)|^[Oo](?=\.\d|以上|[〜~−])/g, '0')
    .replace(/(?<=\d)[。º]$/, '°')
    .replace(/(?<=[\dx])[Cc][mM]/, 'cm')
    .replace(/^[×X](?=$|°|c?m)/, 'x')
    .replace(/(?<=[m°])[.,、・'…]+$/, '');
}

function listReadings(tokens: Token[]): Candidate[] {
  const readings = tokens.reduce<Candidate[]>(
    (prefixes, {candidates}) =>
      normalizeCandidates(
        prefixes.flatMap(prefix =>
          candidates.map(({text, probability}) => ({
            text: prefix.text + text,
            probability: prefix.probability * probability,
          })),
        ),
      ).slice(0, 6),
    [{text: '', probability: 1}],
  );
  return normalizeCandidates(
    readings.map(reading => ({...reading, text: normalizeLabel(reading.text)})),
  )
    .filter(reading => reading.probability >= MIN_READING_PROBABILITY)
    .slice(0, 3);
}

/** Thresholding breaks a faint rule or brace into slivers, which would be read as 1 or as a row of digits. */
function isLinePiece(word: Component[], page: Page): boolean {
  const box = mergeBoxes(word);
  return (
    word.every(component => isFramePiece(component, page)) ||
    (word.every(component => component.peakInk < 0.65 * page.glyphInk) &&
      (getWidth(box) < 0.2 * page.glyphHeight ||
        getHeight(box) < 0.42 * page.glyphHeight))
  );
}

/** Recognizes and cross-checks each of `words`, and drops those that are not text. */
export async function recognizeLabels(
  candidates: Component[][],
  page: Page,
  models: Models,
): Promise<Label[]> {
  const words = candidates.filter(word => !isLinePiece(word, page));
  const lines = words.map(word =>
    createLine(
      groupStacks(
        word.map(component => ({...component, kind: 'glyph'})),
        page,
      ),
    ),
  );
  const recognizedLines = await crossCheckLines(
    await recognizeLines(page, lines, models),
    models,
  );
  return recognizedLines
    .map(({tokens}, index) => {
      const box = mergeBoxes(words[index]);
      const readings = listReadings(tokens);
      return {
        ...box,
        ...getCenter(box),
        text: readings[0].text,
        readings,
        components: words[index],
      };
    })
    .filter(label => label.text.replaceAll(NOT_TEXT, '') !== '');
}

/** Adds the measurements among `rereadLabels`. Where one covers a label, both readings are kept for the drawing to decide. */
export function mergeLabels(labels: Label[], rereadLabels: Label[]): Label[] {
  return rereadLabels
    .filter(({text}) => /^[1-9][\d.]*(?:°|c?m)$/.test(text))
    .reduce((merged, reread) => {
      const [covered, others] = partition(merged, label =>
        containsCenter(reread, label),
      );
      return [
        ...others,
        {
          ...reread,
          readings: uniqBy(
            [reread, ...covered].flatMap(label => label.readings),
            ({text}) => text,
          ),
        },
      ];
    }, labels);
}
