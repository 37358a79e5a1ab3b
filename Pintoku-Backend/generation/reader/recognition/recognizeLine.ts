import {inRange, mean} from 'es-toolkit';
import {getCenterX, getCenterY, getHeight, type Box} from '../image/box';
import type {Page} from '../image/page';
import {joinColumns, type Plane} from '../image/plane';
import {isGlyph} from '../layout/lines';
import type {Line, Structure} from '../layout/types';
import {checkAgainstInk} from './inkChecks';
import type {Models} from './models';
import {renderStrip, type InkRun} from './strip';
import {createToken, getBestText, NOT_TEXT, type Token} from './tokens';

const RUN_GAP = 12;

/** What stands before, between and after a structure's rows. */
const MARKUP: Record<Structure['kind'], [string, string, string]> = {
  box: ['⟦', '', '⟧'],
  fraction: ['\\frac{', '}{', '}'],
  column: ['\\begin{array}{r}', '\\\\', '\\\\\\hline\\end{array}'],
  system: ['\\begin{cases}', '\\\\', '\\end{cases}'],
  root: ['\\sqrt{', '', '}'],
  bracket: ['', '', ''],
  exponent: ['^{', '', '}'],
};

export interface RecognizedLine extends Line {
  /** The line's runs of ink, side by side on one baseline. */
  strip: Plane;
  /** Maps a column of `strip` to the page. */
  getPageX(column: number): number;
  tokens: Token[];
  characterCount: number;
  /** The mean probability of its characters; ink that is not text counts as 0. */
  legibility: number;
}

function flattenStructure({
  kind,
  rows,
  glyphHeight,
}: Structure): (InkRun | string)[] {
  const [prefix, separator, suffix] = MARKUP[kind];
  const getRowHeight = (row: Line) => {
    // A lone x in a numerator is as small as the denominator's digits make it.
    if (kind === 'fraction') {
      return glyphHeight;
    }
    return kind === 'bracket' ? 0.75 * row.glyphHeight : row.glyphHeight;
  };
  const parts = rows.flatMap(row => [
    separator,
    ...flattenLine({...row, glyphHeight: getRowHeight(row)}),
  ]);
  return [prefix, ...parts.slice(1), suffix];
}

function flattenLine({
  items,
  glyphHeight,
  getAxisY,
}: Line): (InkRun | string)[] {
  const parts: (InkRun | string)[] = [];
  for (const item of items) {
    const previous = parts.at(-1);
    if (!isGlyph(item)) {
      parts.push(...flattenStructure(item));
    } else if (typeof previous === 'object') {
      previous.components.push(item);
    } else {
      parts.push({components: [item], glyphHeight, getAxisY});
    }
  }
  return parts;
}

/** A character that was grouped with the line above or below its own is outside the strip, and would vanish. */
const isOffAxis = (box: Box, {glyphHeight, getAxisY}: InkRun) =>
  getHeight(box) > 0.65 * glyphHeight &&
  Math.abs(getCenterY(box) - getAxisY(getCenterX(box))) >
    0.6 * glyphHeight + getHeight(box) / 2;

/** The child's answer may be a scrawl without making the problem less legible. */
function measureLegibility(characters: Token[]): number {
  const answerIndex =
    characters.findIndex(token => getBestText(token) === '=') + 1;
  const hasAnswer =
    answerIndex > 3 &&
    characters
      .slice(0, answerIndex)
      .every(token => /[\d.+−×÷()=①-⑳]/.test(getBestText(token)));
  const probabilities = (
    hasAnswer ? characters.slice(0, answerIndex) : characters
  ).map(({candidates: [best]}) =>
    best.text === NOT_TEXT ? 0 : best.probability,
  );
  return probabilities.length === 0 ? 1 : mean(probabilities);
}

async function recognizeAtScale(
  page: Page,
  line: Line,
  models: Models,
): Promise<RecognizedLine> {
  const parts = flattenLine(line);
  const runs = parts.filter(part => typeof part === 'object');
  const strips = runs.map(run => renderStrip(page, run));
  const {plane: strip, offsets} = joinColumns(
    strips.map(({plane}) => ({plane, left: 0, right: plane.width})),
    RUN_GAP,
  );
  const stripTokens = runs.length > 0 ? await models.recognizeStrip(strip) : [];

  const tokensByRun = new Map(
    runs.map((run, index) => {
      const left = offsets[index] - RUN_GAP / 2;
      const right = left + strips[index].plane.width + RUN_GAP;
      const tokens = stripTokens.filter(
        token => token.column >= left && token.column < right,
      );
      const boxes = strips[index].boxes.map(box => ({
        ...box,
        left: box.left + offsets[index],
        right: box.right + offsets[index],
      }));
      const strayTokens = boxes
        .filter((_, boxIndex) => isOffAxis(run.components[boxIndex], run))
        .map(box => createToken(NOT_TEXT, box.left));
      return [run, [...checkAgainstInk(tokens, boxes), ...strayTokens]];
    }),
  );
  const characters = [...tokensByRun.values()]
    .flat()
    .filter(token => getBestText(token).trim());
  return {
    ...line,
    strip,
    getPageX(column) {
      const index = offsets.findLastIndex(
        offset => column >= offset - RUN_GAP / 2,
      );
      return strips[index]?.getPageX(column - offsets[index]) ?? NaN;
    },
    tokens: parts.flatMap(part =>
      typeof part === 'string'
        ? createToken(part, NaN)
        : tokensByRun.get(part)!,
    ),
    characterCount: characters.length,
    legibility: measureLegibility(characters),
  };
}

/** Stray ink inflates a line's height, so a doubtful line is read again, enlarged. */
export async function recognizeLine(
  page: Page,
  line: Line,
  models: Models,
): Promise<RecognizedLine> {
  const first = await recognizeAtScale(page, line, models);
  if (first.characterCount < 4 || !inRange(first.legibility, 0.65, 0.97)) {
    return first;
  }
  const second = await recognizeAtScale(
    page,
    {...line, glyphHeight: 0.85 * line.glyphHeight},
    models,
  );
  return second.legibility > first.legibility
    ? {...second, glyphHeight: line.glyphHeight}
    : first;
}

export async function recognizeLines(
  page: Page,
  lines: Line[],
  models: Models,
): Promise<RecognizedLine[]> {
  return Promise.all(lines.map(line => recognizeLine(page, line, models)));
}
