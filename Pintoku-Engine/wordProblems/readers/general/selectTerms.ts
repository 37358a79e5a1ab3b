import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsTag, hasTag, isPerson} from '../../parsing/tokens';
import type {Frame, Slot, Story, Token} from '../../parsing/types';
import {
  areDistinctItems,
  findConflict,
  getStatedFrame,
  listWords,
  matchesFrame,
  subtractFrame,
} from './frames';
import {isMinimalStory} from './redundantMentions';
import {
  hasRole,
  introducesItem,
  isChange,
  isQuestion,
  type Term,
} from './terms';
import {
  areInOneTimeSeries,
  coversWord,
  isBroadNoun,
  isUnknownWord,
} from './wordRelations';

/** Whether an amount is among those that a total or balance is about. */
type Scope = 'inside' | 'outside' | 'unknown';

/** A word in any of these slots may replace a word in another: 「朝に」, then 「学校で」. */
const CIRCUMSTANCE_SLOTS: Slot[] = ['time', 'setting', 'goal', 'source'];

interface Selection {
  /** The words by which the closer restricts `slot`. */
  named: Token[];
  slot: Slot;
  terms: Term[];
  story: Story;
}

/** The earlier terms that may supply what `term` leaves out. */
export function listAntecedents(term: Term, terms: Term[]): Term[] {
  const earlier = terms.filter(({token}) => token.offset < term.token.offset);
  const clause = earlier.at(-1)?.clause;
  const ofParty = earlier.filter(
    other => !findConflict(other.frame, term.frame, ['party']),
  );
  return clause?.sentence === term.clause.sentence
    ? earlier.filter(other => other.clause === clause)
    : ofParty.length > 0
      ? ofParty
      : earlier;
}

/** The terms that have every named word that `term` has, and another. */
function listBetterMatches(
  term: Term,
  {named, slot, terms}: Selection,
): Term[] {
  const listMatches = ({frame}: Term) => {
    const hasItem = slot === 'item' && listWords(frame, slot).length > 0;
    return named.filter(word =>
      matchesFrame(
        word,
        frame.filter(
          other => !hasItem || ['item', 'quality'].includes(other.slot),
        ),
      ),
    );
  };
  const own = listMatches(term);
  return terms.filter(other => {
    const otherWords = listMatches(other);
    return (
      otherWords.length > own.length &&
      own.every(word => otherWords.includes(word))
    );
  });
}

function areExclusive(
  word: Token,
  conflictingWord: Token,
  {slot, story}: Selection,
): boolean {
  switch (slot) {
    case 'item':
      return areDistinctItems(word, conflictingWord, story);
    case 'time':
      return areInOneTimeSeries(word, conflictingWord);
    case 'event':
      return (
        !isUnknownWord(word) &&
        !isUnknownWord(conflictingWord) &&
        !conflictingWord.tags.some(tag => word.tags.includes(tag))
      );
    case 'quality':
      return (
        hasTag(word, 'colour') === hasTag(conflictingWord, 'colour') &&
        word.kind === conflictingWord.kind
      );
    default:
      return (
        isPerson(word) === isPerson(conflictingWord) &&
        !hasTag(conflictingWord, 'pronoun', 'everyone')
      );
  }
}

function getSlotScope(term: Term, selection: Selection): Scope {
  const {named, slot, terms} = selection;
  const better = listBetterMatches(term, selection);
  if (better.length === 0) {
    return 'inside';
  }
  const isNamed = (token: Token) => named.some(word => coversWord(word, token));
  for (const other of better) {
    const conflictingWords = listWords(
      subtractFrame(
        term.frame,
        other.frame.filter(word => slot !== 'item' || word.slot !== 'party'),
      ),
      slot,
    ).filter(
      conflictingWord =>
        !hasTag(conflictingWord, 'quality') || containsTag(named, 'quality'),
    );
    const otherWords = listWords(subtractFrame(other.frame, term.frame), slot);
    if (conflictingWords.length > 0 && otherWords.every(isNamed)) {
      return conflictingWords.some(conflictingWord =>
        named.some(word => areExclusive(word, conflictingWord, selection)),
      ) ||
        (slot === 'item' &&
          !named.some(isBroadNoun) &&
          ((introducesItem(term) && terms.some(isChange)) ||
            (better.length > 1 &&
              better.every(({frame}) =>
                findConflict(frame, term.frame, ['party']),
              ))))
        ? 'outside'
        : 'unknown';
    }
  }
  const scopes = new Set(
    listAntecedents(term, terms).map(antecedent =>
      getSlotScope(antecedent, selection),
    ),
  );
  // 「兄は3冊、弟は2冊の本を」 names the item once.
  const isIntroduced = selection.story.tokens.some(
    token => token.offset < term.token.offset && isNamed(token),
  );
  const sharesSentence = better.some(
    other => other.clause.sentence === term.clause.sentence,
  );
  if (
    scopes.size === 0 &&
    slot === 'item' &&
    listWords(term.frame, slot).length === 0 &&
    (sharesSentence || term.isDerived || isIntroduced)
  ) {
    return 'inside';
  }
  const ownFrame = subtractFrame(
    getStatedFrame(term.frame),
    slot === 'party' && listWords(getStatedFrame(term.frame), slot).length > 0
      ? []
      : better[0].frame,
  );
  const hasOwnWords =
    slot !== 'quality' &&
    listWords(
      ownFrame,
      slot,
      ...(CIRCUMSTANCE_SLOTS.includes(slot) ||
      (slot === 'party' && hasRole(term, 'stock'))
        ? CIRCUMSTANCE_SLOTS
        : []),
    ).length > 0;
  if (slot === 'measure' && !hasOwnWords) {
    return 'inside';
  }
  return scopes.size === 1 && !hasOwnWords ? [...scopes][0] : 'unknown';
}

/**
 * Returns the terms that a closer with `frame` is about: asked for blue marbles,
 * it drops the red ones. Every term must be shown inside or outside in `slots`,
 * unless `admitsUnknown`.
 */
export function selectTerms(
  frame: Frame,
  terms: Term[],
  slots: Slot[],
  story: Story,
  admitsUnknown = isMinimalStory(story),
): Term[] {
  const termWords = terms.flatMap(term => term.frame);
  const selections = slots.map(slot => ({
    slot,
    terms,
    story,
    named: listWords(
      getStatedFrame(frame).filter(word => {
        const counterparts = termWords.filter(({token}) =>
          coversWord(word.token, token),
        );
        return (
          (
            counterparts.find(other => other.slot === word.slot) ??
            counterparts[0]
          )?.slot === slot
        );
      }),
    ),
  }));
  return terms.filter(term => {
    const scopes = selections.map(selection => getSlotScope(term, selection));
    requireThat(
      scopes.includes('outside') ||
        !scopes.includes('unknown') ||
        admitsUnknown,
      `the ${slots[scopes.indexOf('unknown')]} of "${term.token.surface}" may not be the asked one`,
    );
    return !scopes.includes('outside');
  });
}

/** Marks the terms that are not among `kept` as distractors. */
export function keepTerms(
  builder: ModelBuilder,
  terms: Term[],
  kept: Term[],
): Term[] {
  const dropped = terms.filter(term => !kept.includes(term));
  requireThat(
    !dropped.some(isQuestion),
    'the asked amount is outside its account',
  );
  builder.markDistractor(...dropped.flatMap(term => term.sources));
  return kept;
}
