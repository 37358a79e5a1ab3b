import {convertToHiragana} from '@pintoku/common';
import {isLightVerb} from '../../parsing/readFrames';
import {
  containsLemma,
  containsTag,
  hasTag,
  isParticle,
} from '../../parsing/tokens';
import type {
  Clause,
  Frame,
  Mention,
  Slot,
  Story,
  Token,
} from '../../parsing/types';
import {
  areDisjointNouns,
  coversWord,
  findCategory,
  isSameEvent,
} from './wordRelations';

/** The slots that tell one amount from another, apart from its event. */
// prettier-ignore
export const DESCRIPTIVE_SLOTS: Slot[] = ['item', 'quality', 'party', 'goal', 'source', 'setting', 'object', 'time', 'measure'];

/** The words of `frame` in `slots`, or all of them when no slot is given. */
export function listWords(frame: Frame, ...slots: Slot[]): Token[] {
  return frame
    .filter(({slot}) => slots.length === 0 || slots.includes(slot))
    .map(({token}) => token);
}

/** The words that the clause itself has, and that stand for no other word. */
export function getStatedFrame(frame: Frame): Frame {
  return frame.filter(
    ({token, isInherited}) =>
      !isInherited && !hasTag(token, 'pronoun', 'everyone'),
  );
}

export function matchesFrame(word: Token, frame: Frame): boolean {
  return frame.some(({token}) => coversWord(word, token));
}

/** The words of `frame` that `other` has no counterpart of. */
export function subtractFrame(frame: Frame, other: Frame): Frame {
  return frame.filter(({token}) => !matchesFrame(token, other));
}

/** Returns one of `slots` that both frames fill, each with words that the other lacks. */
export function findConflict(
  left: Frame,
  right: Frame,
  slots: Slot[],
): Slot | undefined {
  const isForeign = (slot: Slot, frame: Frame, other: Frame) => {
    const words = listWords(frame, slot);
    return (
      words.length > 0 &&
      !containsTag(words, 'pronoun', 'everyone') &&
      !words.some(word => matchesFrame(word, other))
    );
  };
  return slots.find(
    slot => isForeign(slot, left, right) && isForeign(slot, right, left),
  );
}

/** Returns `frame` with `words` in place of what it has in their slots. */
export function overrideFrame(frame: Frame, words: Frame): Frame {
  return [
    ...frame.filter(({slot}) => !words.some(word => word.slot === slot)),
    ...words,
  ];
}

/** True when the story has `word`, or a word that it covers, outside `clause`. */
export function isAttested(
  word: Token,
  clause: Clause,
  {tokens}: Story,
): boolean {
  return tokens.some(
    token =>
      !clause.tokens.includes(token) &&
      token !== word &&
      (coversWord(word, token) ||
        [token.amount?.unit.symbol, `${token.lemma}する`].includes(
          convertToHiragana(word.lemma),
        )),
  );
}

/** Two nouns name different things when the lexicon says so, or when one sentence lists both. */
export function areDistinctItems(
  left: Token,
  right: Token,
  {mentions}: Story,
): boolean {
  const listCounting = ({lemma}: Token) =>
    mentions.filter(({frame}) =>
      containsLemma(listWords(frame, 'item'), lemma),
    );
  const areListed = listCounting(left).some(one =>
    listCounting(right).some(
      other =>
        one.clause === other.clause ||
        (one.clause.sentence === other.clause.sentence &&
          (isSameEvent(one.verb, other.verb) ||
            one.amount.unit.dimension !== other.amount.unit.dimension ||
            !one.amount.unit.isCounter)),
    ),
  );
  return (
    areDisjointNouns(left, right) ||
    (areListed &&
      ![left, right].some(findCategory) &&
      !coversWord(left, right) &&
      !coversWord(right, left))
  );
}

/** True when `whole` lists several parties, items or places, and `part` repeats one of them. */
export function isListedPart(part: Mention, whole: Mention): boolean {
  const {sentence} = whole.clause;
  const listed = listWords(whole.frame).filter(token =>
    [-1, 1].some(
      step =>
        isParticle(sentence[sentence.indexOf(token) + step], 'と') &&
        !sentence[sentence.indexOf(token) + 2 * step]?.amount,
    ),
  );
  return (
    part.clause !== whole.clause &&
    listed.length > 1 &&
    (isLightVerb(part.verb) || isSameEvent(part.verb, whole.verb)) &&
    subtractFrame(part.frame, whole.frame).length === 0 &&
    listed.some(word => matchesFrame(word, getStatedFrame(part.frame))) &&
    subtractFrame(whole.frame, part.frame).length > 0
  );
}
