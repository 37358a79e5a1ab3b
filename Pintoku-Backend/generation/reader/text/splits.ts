import {sortBy} from 'es-toolkit';
import type {Item} from '../layout/types';
import {type RecognizedLine} from '../recognition/recognizeLine';
import {getBestText, joinBestTexts, type Token} from '../recognition/tokens';
import {correctLookAlikes} from './spelling';

/** In glyph heights; characters of one word are closer. */
export const MIN_GAP = 0.3;

export interface LinePart {
  items: Item[];
  characters: Token[];
  text: string;
}

/** A line divided at a gap. */
export interface Split {
  head: LinePart;
  tail: LinePart;
  /** In glyph heights. */
  gap: number;
}

export function listSplits(line: RecognizedLine): Split[] {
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
