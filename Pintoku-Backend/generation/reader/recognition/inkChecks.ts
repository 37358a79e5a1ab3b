import {minBy, sortBy} from 'es-toolkit';
import {
  containsCenter,
  getVerticalGap,
  getCenterX,
  getHeight,
  getWidth,
  mergeBoxes,
  type Box,
} from '../image/box';
import {mergeStackedBoxes} from '../layout/lines';
import {checkDigitGaps} from './digitGaps';
import {STRIP_GLYPH_HEIGHT} from './strip';
import {
  createToken,
  getBestText,
  joinBestTexts,
  NOT_TEXT,
  type Token,
} from './tokens';

const NARROW_PATTERN = /[\d.+−×÷=()⌉]/;

/** Returns the boxes that the character read at `token.column` lies in. */
const findBoxesAt = (boxes: Box[], {column}: Token, reach: number) =>
  boxes.filter(
    box =>
      column > box.left - reach * STRIP_GLYPH_HEIGHT &&
      column < box.right + reach * STRIP_GLYPH_HEIGHT,
  );

/** Returns a NOT_TEXT token for each sizeable piece of ink that no character accounts for. */
function findUnreadInk(boxes: Box[], characters: Token[]): Token[] {
  // The strokes of a full-width character such as い lie up to half its width from its centre.
  const readBoxes = new Set(
    characters
      .filter(token => getBestText(token) !== '⌉')
      .flatMap(token =>
        findBoxesAt(
          boxes,
          token,
          NARROW_PATTERN.test(getBestText(token)) ? 0.3 : 0.75,
        ),
      ),
  );
  return boxes
    .filter(
      box =>
        !readBoxes.has(box) &&
        Math.max(getWidth(box), getHeight(box)) > 0.4 * STRIP_GLYPH_HEIGHT,
    )
    .map(box => createToken(NOT_TEXT, getCenterX(box)));
}

/** Returns a NOT_TEXT token where one digit was read for ink as wide as two. */
function findMergedDigits(boxes: Box[], characters: Token[]): Token[] {
  const tallStacks = mergeStackedBoxes(boxes).filter(
    stack => getHeight(stack) > 0.6 * STRIP_GLYPH_HEIGHT,
  );
  // Blur can break a 0 into its two sides.
  const getReach = (text: string) =>
    text === '0' ? 0.25 : NARROW_PATTERN.test(text) ? 0 : 0.6;
  const owners = tallStacks.map(stack =>
    minBy(characters, token => Math.abs(token.column - getCenterX(stack))),
  );
  return characters
    .filter(token => {
      const stacks = tallStacks.filter((_, index) => owners[index] === token);
      const box = mergeBoxes(stacks);
      const isAlone = characters.every(
        other =>
          other === token ||
          findBoxesAt([box], other, getReach(getBestText(other))).length === 0,
      );
      return (
        /\d/.test(getBestText(token)) &&
        stacks.length > 1 &&
        isAlone &&
        (getBestText(token) === '1' || getWidth(box) > getHeight(box))
      );
    })
    .map(token => createToken(NOT_TEXT, token.column));
}

/** Returns a NOT_TEXT token where digits stand above each other: a fraction whose bar was not found. */
function findStackedDigits(boxes: Box[], characters: Token[]): Token[] {
  return mergeStackedBoxes(boxes)
    .filter(stack => {
      const text = joinBestTexts(
        characters.filter(token => findBoxesAt([stack], token, 0).length > 0),
      );
      const parts = boxes.filter(
        box =>
          containsCenter(stack, box) && getHeight(box) > 0.3 * getHeight(stack),
      );
      return (
        /^[\d⁰¹²³⁴-⁹−]+$/.test(text) &&
        (getHeight(stack) > 1.9 * STRIP_GLYPH_HEIGHT ||
          parts.some(
            part => getVerticalGap(part, parts[0]) > 0.08 * getHeight(stack),
          ))
      );
    })
    .map(stack => createToken(NOT_TEXT, getCenterX(stack)));
}

/** Reconciles the recognizer's tokens with the ink. `boxes` are at the strip's scale. */
export function checkAgainstInk(tokens: Token[], boxes: Box[]): Token[] {
  const characters = tokens.filter(token => getBestText(token).trim());
  return sortBy(
    [
      ...checkDigitGaps(tokens, characters, boxes),
      ...findUnreadInk(boxes, characters),
      ...findMergedDigits(boxes, characters),
      ...findStackedDigits(boxes, characters),
    ],
    ['column'],
  );
}
