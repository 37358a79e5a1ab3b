import {meanBy, sortBy} from 'es-toolkit';
import {getHeight, getWidth} from '../image/box';
import type {Page} from '../image/page';
import {joinColumns, type Plane} from '../image/plane';
import {isGlyph, mergeStackedBoxes} from '../layout/lines';
import type {Line, Structure} from '../layout/types';
import type {Models} from './models';
import {renderStrip, STRIP_GLYPH_HEIGHT, type InkRun} from './strip';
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

/** Returns a NOT_TEXT token for each sizeable piece of ink that no character accounts for. */
function findUnreadInk(
  run: InkRun,
  tokens: Token[],
  getColumn: (x: number) => number,
): Token[] {
  // The strokes of a full-width character such as い lie up to half its width from its centre.
  const getReach = (token: Token) =>
    STRIP_GLYPH_HEIGHT * (/[\d.+−×÷=()]/.test(getBestText(token)) ? 0.3 : 0.7);
  const characters = tokens.filter(token => getBestText(token).trim());
  return mergeStackedBoxes(run.components)
    .filter(
      box => Math.max(getWidth(box), getHeight(box)) > 0.4 * run.glyphHeight,
    )
    .map(box => [getColumn(box.left), getColumn(box.right)])
    .filter(
      ([left, right]) =>
        !characters.some(
          token =>
            token.column > left - getReach(token) &&
            token.column < right + getReach(token),
        ),
    )
    .map(([left, right]) => createToken(NOT_TEXT, (left + right) / 2));
}

export async function recognizeLine(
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
      const unread = findUnreadInk(
        run,
        tokens,
        x => offsets[index] + strips[index].getColumn(x),
      );
      return [run, sortBy([...tokens, ...unread], ['column'])];
    }),
  );
  const characters = [...tokensByRun.values()]
    .flat()
    .filter(token => getBestText(token).trim());
  return {
    ...line,
    strip,
    tokens: parts.flatMap(part =>
      typeof part === 'string'
        ? createToken(part, NaN)
        : tokensByRun.get(part)!,
    ),
    characterCount: characters.length,
    legibility:
      characters.length === 0
        ? 1
        : meanBy(characters, ({candidates: [best]}) =>
            best.text === NOT_TEXT ? 0 : best.probability,
          ),
  };
}
