import {difference, sortBy} from 'es-toolkit';
import {
  containsCenter,
  getGap,
  getHeight,
  getWidth,
  mergeBoxes,
} from '../image/box';
import type {Page} from '../image/page';
import {createLine, isGlyph} from '../layout/lines';
import type {Item} from '../layout/types';
import type {Models} from '../recognition/models';
import {recognizeLine, type RecognizedLine} from '../recognition/recognizeLine';
import {
  createToken,
  getBestText,
  joinBestTexts,
  type Token,
} from '../recognition/tokens';
import {HIRAGANA_PATTERN, JAPANESE_PATTERN} from './characters';
import {isAnnotation, isBareScore, isField} from './fields';
import {arePenTokens} from './handwriting';
import {findNextLine} from './paragraphs';
import {NUMBER_CONTINUATION_PATTERN} from './parseLine';
import {correctLookAlikes} from './spelling';

/** In glyph heights; characters of one word are closer. */
const MIN_GAP = 0.3;
const CREDIBLE_PROBABILITY = 0.9;
const PICTORIAL_PATTERN = /[�|●◎★☆▲■①-⑳]/;

interface LinePart {
  items: Item[];
  characters: Token[];
  text: string;
}

/** A line divided at a gap. */
interface Split {
  head: LinePart;
  tail: LinePart;
  /** In glyph heights. */
  gap: number;
}

function listSplits(line: RecognizedLine): Split[] {
  const items = sortBy(line.items, ['left']);
  const createPart = (partItems: Item[], isInPart: (x: number) => boolean) => {
    const characters = line.tokens.filter(
      token =>
        getBestText(token).trim() && isInPart(line.getPageX(token.column)),
    );
    const text = correctLookAlikes(joinBestTexts(characters));
    return {items: partItems, characters, text};
  };
  const splits: Split[] = [];
  let headRight = items[0].right;
  for (const [index, {left, right}] of items.entries()) {
    const gap = (left - headRight) / line.glyphHeight;
    const middle = (left + headRight) / 2;
    if (gap >= MIN_GAP) {
      splits.push({
        head: createPart(items.slice(0, index), x => x < middle),
        tail: createPart(items.slice(index), x => x >= middle),
        gap,
      });
    }
    headRight = Math.max(headRight, right);
  }
  return splits;
}

const isCredible = ({candidates: [best]}: Token) =>
  best.probability > CREDIBLE_PROBABILITY && !PICTORIAL_PATTERN.test(best.text);

const hasCredibleJapanese = ({characters}: LinePart) =>
  JAPANESE_PATTERN.test(joinBestTexts(characters.filter(isCredible)));

/** True when the tail adjoins other ink with which it is far taller than a character. */
function adjoinsPicture(
  {head, tail}: Split,
  line: RecognizedLine,
  {components}: Page,
): boolean {
  const box = mergeBoxes(tail.items);
  const neighbors = components.filter(
    component =>
      getGap(component, box) < MIN_GAP * line.glyphHeight &&
      !containsCenter(component, head.items.at(-1)!),
  );
  return getHeight(mergeBoxes([box, ...neighbors])) > 1.9 * line.glyphHeight;
}

function endsInIllustration(
  split: Split,
  line: RecognizedLine,
  page: Page,
): boolean {
  const {head, tail, gap} = split;
  if (
    head.text.length < 3 ||
    !HIRAGANA_PATTERN.test(head.text) ||
    tail.items.some(item => item.kind === 'fraction')
  ) {
    return false;
  }
  const credibleCount = tail.characters.filter(isCredible).length;
  return adjoinsPicture(split, line, page)
    ? (gap > 1.2 && credibleCount < 2) ||
        (!hasCredibleJapanese(tail) &&
          credibleCount <= 0.5 * tail.characters.length)
    : gap > 0.5 &&
        credibleCount === 0 &&
        tail.items.every(isGlyph) &&
        !/\d/.test(tail.text) &&
        !JAPANESE_PATTERN.test(tail.text);
}

/** After a formula, only the gap tells 58 and 20点 from 5820点. */
function endsInAnnotation(
  {head, tail, gap}: Split,
  isLastLine: boolean,
): boolean {
  const isHeadComplete =
    /[。?]$/.test(head.text) ||
    (!/[ぁ-ん、,点]$/.test(head.text) && /[+−×÷=]/.test(head.text)) ||
    head.items.slice(-3).some(item => !isGlyph(item));
  return (
    gap > 0.55 &&
    isAnnotation(tail.text) &&
    tail.items.every(isGlyph) &&
    (isBareScore(tail.text)
      ? isHeadComplete && isLastLine
      : isHeadComplete || isLastLine)
  );
}

/** A thin stroke that is much fainter than the character beside it, or that is none that a line could begin or end with. */
function isFrameEdge(
  edge: LinePart,
  neighbors: Item[],
  {glyphHeight}: RecognizedLine,
): boolean {
  const getInk = (items: Item[]) =>
    Math.max(...items.filter(isGlyph).map(glyph => glyph.peakInk));
  return (
    getWidth(mergeBoxes(edge.items)) < 0.3 * glyphHeight &&
    /^[1Iil|:!'[\]⟦⟧�]+$/.test(joinBestTexts(edge.characters)) &&
    (getInk(edge.items) < 0.6 * getInk(neighbors) || /^[i|⟦⟧]$/.test(edge.text))
  );
}

/** The recognizer does not see the gap before a box or fraction, which tells a problem number from a whole part. */
const startsWithDetachedNumber = ({head, tail, gap}: Split) =>
  gap > 0.65 &&
  /^[1-9]\d?$/.test(head.text) &&
  head.items.every(isGlyph) &&
  !isGlyph(tail.items[0]) &&
  !arePenTokens(head.characters) &&
  // 7 □ 5 asks for a sign.
  (tail.items[0].kind !== 'box' || !/^[\d(−]|^$/.test(tail.text));

/** A problem number, in whatever design, stands in the margin left of the next line. */
function startsWithHangingNumber(
  {head, tail}: Split,
  nextLine: RecognizedLine,
): boolean {
  const indent = (tail.items[0].left - nextLine.left) / nextLine.glyphHeight;
  return (
    Math.abs(indent) < 0.6 &&
    mergeBoxes(head.items).right < nextLine.left &&
    !hasCredibleJapanese(head) &&
    head.text !== '' &&
    !/\d{3}|\d\.\d|[□a-zA-Z㋐-㋗]/.test(
      joinBestTexts(head.characters.filter(isCredible)),
    ) &&
    !NUMBER_CONTINUATION_PATTERN.test(tail.text)
  );
}

/**
 * Recognizes each line again without what only shares its row: a hanging problem
 * number, a point value, or the edge of an illustration.
 */
export function trimMargins(
  lines: RecognizedLine[],
  page: Page,
  models: Models,
): Promise<RecognizedLine[]> {
  const proseLines = lines.filter(
    ({tokens}) =>
      HIRAGANA_PATTERN.test(joinBestTexts(tokens)) &&
      !isField(joinBestTexts(tokens)) &&
      !isAnnotation(joinBestTexts(tokens)),
  );
  return Promise.all(
    lines.map(async line => {
      const splits = listSplits(line);
      const nextLine = findNextLine(line, proseLines);
      const proseSplits = proseLines.includes(line) ? splits : [];
      const numbered = splits.find(
        split =>
          startsWithDetachedNumber(split) ||
          (nextLine &&
            proseLines.includes(line) &&
            startsWithHangingNumber(split, nextLine)),
      );
      const start =
        numbered ??
        proseSplits.find(({head, tail}) =>
          isFrameEdge(head, tail.items.slice(0, 2), line),
        );
      const end =
        splits.find(split => endsInAnnotation(split, !nextLine)) ??
        proseSplits.find(
          split =>
            endsInIllustration(split, line, page) ||
            isFrameEdge(split.tail, split.head.items.slice(-1), line),
        );
      const items = difference(
        end?.head.items ?? line.items,
        start?.head.items ?? [],
      );
      if (items.length === 0 || items.length === line.items.length) {
        return line;
      }
      const trimmed = await recognizeLine(page, createLine(items), models);
      return numbered
        ? {
            ...trimmed,
            left: line.left,
            tokens: [createToken('①', NaN), ...trimmed.tokens],
          }
        : trimmed;
    }),
  );
}
