import {partition} from 'es-toolkit';
import {
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getWidth,
  type Box,
} from '../image/box';
import {mergeStackedBoxes} from '../layout/lines';
import {
  createToken,
  getBestText,
  joinBestTexts,
  normalizeCandidates,
  type Token,
} from './tokens';

function createOptionalToken(
  text: string,
  probability: number,
  column: number,
): Token {
  const candidates = normalizeCandidates([
    {text, probability},
    {text: '', probability: 1 - probability},
  ]);
  return {...createToken(text, column), candidates};
}

/** `stacks` are those of ink from the digit before the gap to the digit after it. */
interface Gap {
  followsDot: boolean;
  isHandwritten: boolean;
  stacks: Box[];
  /** The distance between the two digits, relative to that from the second to the next character. */
  relativePitch: number;
}

/** Returns the probability of a space in "5. 6" or "2 3/4", from the recognizer's and from the spacing. */
function estimateSpaceProbability(
  {followsDot, isHandwritten, stacks, relativePitch}: Gap,
  readProbability: number,
): number {
  const digitHeight = Math.max(...stacks.map(getHeight));
  const pitch = (getCenterX(stacks[1]) - getCenterX(stacks[0])) / digitHeight;
  const width = getHorizontalGap(stacks.at(-2)!, stacks.at(-1)!) / digitHeight;
  const leadingWidth = getHorizontalGap(stacks[0], stacks[1]) / digitHeight;
  if (isHandwritten) {
    return width > (followsDot ? 0.9 : 1.5) ? 0.5 : 0;
  }
  // Full-width digits have a pitch of 1.4, and a full-width point looks like a point and a space.
  if (!followsDot) {
    if (pitch > 1.65 || (width > 0.6 && relativePitch > 1.75)) {
      return 1;
    }
    // A problem number is often larger than the digits after it.
    const isSetApart =
      (width > 0.6 && relativePitch > 1.45) ||
      (width > 0.35 && getHeight(stacks[0]) > 1.15 * getHeight(stacks.at(-1)!));
    if (isSetApart) {
      return Math.max(readProbability, 0.5);
    }
    return pitch > 1.05 ? readProbability : 0;
  }
  if (width > 0.75) {
    return pitch > 0.76 && leadingWidth > 0.3 && width < 1.4 ? 0.5 : 1;
  }
  // A fixed-width font leaves almost as much room after a decimal point as a space does.
  const digitDistance =
    (getCenterX(stacks.at(-1)!) - getCenterX(stacks[0])) / digitHeight;
  return width < 0.3
    ? 0
    : Math.min(readProbability, digitDistance < 1.5 ? 0.8 : 1);
}

function hasUnreadDot({followsDot, stacks}: Gap): boolean {
  const [digit, dot] = stacks;
  return (
    !followsDot &&
    stacks.length === 3 &&
    [getWidth(dot), getHeight(dot)].every(
      size => size > 0.11 * getHeight(digit) && size < 0.4 * getHeight(digit),
    ) &&
    Math.abs(getCenterY(dot) - digit.bottom) < 0.25 * getHeight(digit)
  );
}

/** Decides from the ink whether a space or an unread dot stands between digits. */
export function checkDigitGaps(
  tokens: Token[],
  characters: Token[],
  boxes: Box[],
): Token[] {
  const text = joinBestTexts(characters);
  return [...text.matchAll(/\d\.?(?=\d)/g)].reduce(
    (checked, {index, 0: {length}}) => {
      const [digit, left, right, next] = [
        0,
        length - 1,
        length,
        length + 1,
      ].map(offset => characters[index + offset]);
      const stacks = mergeStackedBoxes(
        boxes.filter(
          box => box.right > digit.column - 4 && box.left < right.column + 4,
        ),
      );
      const digitHeight = Math.max(...stacks.map(getHeight));
      const areTouching = stacks.some(
        stack => getWidth(stack) > 1.1 * digitHeight,
      );
      if ((areTouching && length === 1) || stacks.length <= length) {
        return checked;
      }
      const gap = {
        followsDot: length > 1,
        isHandwritten:
          Math.min(digit.handwritingProbability, right.handwritingProbability) >
          0.5,
        stacks,
        relativePitch:
          next && !/[.,、。)°²³]/.test(getBestText(next))
            ? (right.column - digit.column) / (next.column - right.column)
            : 1,
      };
      const column = (left.column + right.column) / 2;
      const getSpace = (token: Token) =>
        token.candidates.slice(0, 2).find(candidate => candidate.text === ' ');
      const [spaces, others] = partition(
        checked,
        token =>
          token.column > left.column &&
          token.column < right.column &&
          Boolean(getSpace(token)),
      );
      const readProbability = Math.max(
        0,
        ...spaces.map(token => getSpace(token)!.probability),
      );
      return [
        ...others,
        hasUnreadDot(gap)
          ? createOptionalToken('.', 0.5, column)
          : createOptionalToken(
              ' ',
              estimateSpaceProbability(gap, readProbability),
              column,
            ),
      ];
    },
    tokens,
  );
}
