import {inRange} from 'es-toolkit';
import {
  containsCenter,
  getCenterY,
  getGap,
  getHeight,
  getWidth,
  mergeBoxes,
} from '../image/box';
import type {Page} from '../image/page';
import {isGlyph} from '../layout/lines';
import type {Item} from '../layout/types';
import {type RecognizedLine} from '../recognition/recognizeLine';
import {joinBestTexts, type Token} from '../recognition/tokens';
import {HIRAGANA_PATTERN, JAPANESE_PATTERN} from './characters';
import {isAnnotation, isBareScore} from './fields';
import {arePenTokens} from './handwriting';
import {NUMBER_CONTINUATION_PATTERN} from './parseLine';
import {MIN_GAP, type LinePart, type Split} from './splits';

const CREDIBLE_PROBABILITY = 0.9;

const PICTORIAL_PATTERN = /[�|●◎★☆▲■①-⑳]/;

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

export function endsInIllustration(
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
export function endsInAnnotation(
  {head, tail, gap}: Split,
  isLastLine: boolean,
): boolean {
  const isHeadComplete =
    /[。?]$/.test(head.text) ||
    (!/[ぁ-ん、,点]$/.test(head.text) && /[+−×÷=]/.test(head.text)) ||
    head.items.slice(-3).some(item => !isGlyph(item));
  return (
    gap > 0.55 &&
    isAnnotation(tail.text.replace(/^�/, '')) &&
    tail.items.every(isGlyph) &&
    (isBareScore(tail.text)
      ? isHeadComplete && isLastLine
      : isHeadComplete || isLastLine)
  );
}

const isThinStroke = (
  {items, characters}: LinePart,
  {glyphHeight}: RecognizedLine,
) =>
  getWidth(mergeBoxes(items)) < 0.3 * glyphHeight &&
  /^[1Iil|:!'[\]⟦⟧」�]+$/.test(joinBestTexts(characters));

/** A thin stroke that is much fainter than its `neighbors`, or is read as a mark that prose does not use. */
export function isFrameEdge(
  edge: LinePart,
  neighbors: Item[],
  line: RecognizedLine,
): boolean {
  const getInk = (items: Item[]) =>
    Math.max(...items.filter(isGlyph).map(glyph => glyph.peakInk));
  return (
    isThinStroke(edge, line) &&
    (getInk(edge.items) < 0.6 * getInk(neighbors) || /^[i|⟦⟧]$/.test(edge.text))
  );
}

/** The recognizer does not see the gap before a box or fraction, which tells a problem number from a whole part. */
export const startsWithDetachedNumber = ({head, tail, gap}: Split) =>
  gap > 0.65 &&
  /^[1-9]\d?$/.test(head.text) &&
  head.items.every(isGlyph) &&
  !isGlyph(tail.items[0]) &&
  !arePenTokens(head.characters) &&
  // 7 □ 5 asks for a sign.
  (tail.items[0].kind !== 'box' || !/^[\d(−]|^$/.test(tail.text));

/** A problem number, in whatever design, stands in the margin left of the next line. */
export function startsWithHangingNumber(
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

function isSetLikeDigit({items}: LinePart, line: RecognizedLine): boolean {
  const box = mergeBoxes(items);
  return (
    inRange(getHeight(box) / line.glyphHeight, 0.65, 1.05) &&
    Math.abs(getCenterY(box) - line.getAxisY(box.left)) <
      0.15 * line.glyphHeight
  );
}

/** The side of a frame stands in the margin left of a neighbouring line of the paragraph. */
export function startsWithFrameEdge(
  {head, tail}: Split,
  line: RecognizedLine,
  proseLines: RecognizedLine[],
): boolean {
  const isInMargin = proseLines.some(
    other =>
      other !== line &&
      getGap(other, line) < 1.5 * line.glyphHeight &&
      mergeBoxes(head.items).right < other.left - 0.25 * line.glyphHeight &&
      Math.abs(tail.items[0].left - other.left) < 0.3 * line.glyphHeight,
  );
  return (
    (isInMargin && isThinStroke(head, line) && !isSetLikeDigit(head, line)) ||
    isFrameEdge(head, tail.items.slice(0, 2), line)
  );
}

/** A full-width digit leaves almost as wide a gap as a problem number, before a fraction or another digit. */
export function mayBeginNumber({head, tail, gap}: Split): boolean {
  const [next] = tail.items;
  const sizeRatio = getHeight(mergeBoxes(head.items)) / getHeight(next);
  return (
    gap < 1 &&
    /^\d$/.test(head.text) &&
    head.items.every(isGlyph) &&
    (next.kind === 'fraction' ||
      (gap < 0.8 && /^\d/.test(tail.text) && inRange(sizeRatio, 0.88, 1.12)))
  );
}
