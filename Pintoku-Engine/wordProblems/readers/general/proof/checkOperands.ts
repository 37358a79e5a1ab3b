import {requireThat} from '../../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
} from '../../../parsing/tokens';
import type {FrameWord, Slot, Story, Token} from '../../../parsing/types';
import {
  getParticle,
  hasMarker,
  isAsked,
  isGiven,
  isNegated,
} from '../../mentions';
import {
  areDistinctItems,
  findConflict,
  getStatedFrame,
  isAttested,
  listWords,
  matchesFrame,
  subtractFrame,
} from '../frames';
import {isMinimalStory} from '../redundantMentions';
import {TOTAL_SLOTS} from '../relateTotal';
import {
  dependsOnQuestion,
  hasRole,
  isChange,
  isJoint,
  isMoney,
  isQuestion,
  isState,
  type Term,
} from '../terms';
import {
  areComplements,
  areDisjointNouns,
  areInOneTimeSeries,
  coversWord,
  isSameEvent,
} from '../wordRelations';

/** True when each of the two says something that the other does not. */
function areContrasted(left: Term, right: Term): boolean {
  const hasOwnWord = (term: Term, other: Term) =>
    subtractFrame(term.frame, other.frame).some(
      ({slot, token, isInherited}) =>
        slot !== 'event' &&
        !hasTag(token, 'pronoun') &&
        (!isInherited || listWords(other.frame, 'party').length > 0),
    );
  return hasOwnWord(left, right) && hasOwnWord(right, left);
}

/** さらに, 別の and も present an amount as a new one. */
function isAdditional(term: Term): boolean {
  return (
    hasMarker(term, 'other', 'loose', 'further') ||
    containsLemma(
      [...term.before, ...term.after],
      'さらに',
      'また',
      'もう',
      'も',
      'あとから',
      'すでに',
      '追加',
    )
  );
}

function areDisjoint(earlier: Term, later: Term, story: Story): boolean {
  const pair = [earlier, later];
  if (
    areContrasted(earlier, later) ||
    pair.some(isAdditional) ||
    pair.every(term => hasRole(term, 'subset') && term.kind === 'mass')
  ) {
    return true;
  }
  const asked = pair.find(dependsOnQuestion);
  const given = asked === earlier ? later : earlier;
  if (asked && (isChange(asked) || !isQuestion(asked)) && isChange(given)) {
    const isAnnounced =
      asked.token !== asked.sources[0].token && !asked.isDerived;
    const isRestated =
      listWords(asked.frame, 'event').some(verb =>
        isSameEvent(verb, given.verb),
      ) ||
      (isQuestion(asked) &&
        asked.role === given.role &&
        !isAttested(asked.verb!, asked.clause, story));
    return (
      isAnnounced ||
      !isRestated ||
      subtractFrame(getStatedFrame(asked.frame), given.frame).some(
        ({slot}) =>
          slot !== 'event' &&
          slot !== 'measure' &&
          (slot !== 'item' || isMoney(asked.kind)),
      )
    );
  }
  if (
    pair.some(isChange) ||
    earlier.role !== later.role ||
    pair.some(term => term.isDerived)
  ) {
    return true;
  }
  return (
    (!asked && earlier.clause === later.clause) ||
    findConflict(earlier.frame, later.frame, ['event']) !== undefined ||
    listWords(later.frame, 'source').some(place =>
      containsLemma(listWords(earlier.frame, 'goal'), place.lemma),
    ) ||
    isNegated(earlier) !== isNegated(later)
  );
}

/** No operand may restate or contain another. */
export function checkDisjoint(terms: Term[], story: Story): void {
  terms.forEach((term, index) => {
    const overlapping = terms
      .slice(0, index)
      .find(earlier => !areDisjoint(earlier, term, story));
    requireThat(
      !overlapping,
      `"${overlapping?.token.surface}" and "${term.token.surface}" may count the same things`,
    );
  });
}

/** True for words that exclude each other, such as two names or two weekdays. */
function arePeers({token, slot}: FrameWord, other: Token): boolean {
  return slot === 'time'
    ? areInOneTimeSeries(token, other)
    : token.tags[0] === other.tags[0] &&
        !(
          hasTag(token, 'label') && token.lemma.at(-1) !== other.lemma.at(-1)
        ) &&
        areDisjointNouns(token, other);
}

/** A word that only the closer has must name the setting of the story, or be the one name for two amounts. */
export function checkCloserWords(
  closer: Term,
  terms: Term[],
  story: Story,
): void {
  const termFrame = terms.flatMap(term => term.frame);
  for (const word of closer.isDerived
    ? []
    : subtractFrame(getStatedFrame(closer.frame), termFrame)) {
    const {token, slot} = word;
    if (slot === 'event' || slot === 'measure') {
      continue;
    }
    const isHarmless =
      (isAttested(token, closer.clause, story) &&
        (slot !== 'item' ||
          terms.every(
            term =>
              listWords(term.frame, 'item').length > 0 ||
              term.sources.some(source => matchesFrame(token, source.frame)),
          ))) ||
      hasLemma(token, '人', '買い物', '終了') ||
      (slot === 'item' && listWords(termFrame, 'item').length === 0) ||
      (slot === 'setting' &&
        listWords(termFrame, 'setting', 'goal', 'source').length === 0) ||
      (isMinimalStory(story) &&
        (!isAsked(closer) || (slot !== 'quality' && !hasTag(token, 'name'))));
    requireThat(
      (slot === 'time' && isGiven(closer) && hasRole(closer, 'final')) ||
        closer.amount.value?.isZero ||
        (isHarmless &&
          !listWords(termFrame, slot).some(other => arePeers(word, other))),
      `no operand has the ${slot} "${token.surface}"`,
    );
  }
}

/** The words that 「残りは白です」 gives to the rest of a whole. */
function listRestWords({clauses}: Story): Token[] {
  return clauses.flatMap(({tokens}) => {
    const index = tokens.findIndex(token =>
      hasTag(token, 'remainder', 'other'),
    );
    return index < 0 ? [] : tokens.slice(index);
  });
}

/** `rest` must name exactly what `parts` leave of `wholes`. */
export function checkRest(
  rest: Term,
  parts: Term[],
  wholes: Term[],
  story: Story,
): void {
  const wholeFrame = wholes.flatMap(whole => whole.frame);
  if (rest.isDerived) {
    const part = parts.find(
      term =>
        isNegated(term) === story.mentions.filter(isAsked).some(isNegated) &&
        listWords(getStatedFrame(term.frame), 'item', 'quality', 'event').some(
          word =>
            matchesFrame(word, rest.frame) &&
            (!matchesFrame(word, wholeFrame) ||
              wholes.some(
                whole =>
                  !whole.isDerived && listWords(whole.frame, 'item').length > 1,
              )),
        ),
    );
    requireThat(
      !part ||
        containsTag(story.tokens, 'remainder', 'remain', 'other', 'further'),
      `the question is about "${part?.token.surface}", not the rest`,
    );
    return;
  }
  const ownFrame = subtractFrame(getStatedFrame(rest.frame), wholeFrame).filter(
    ({slot, token}) => slot !== 'measure' && !hasLemma(token, '人'),
  );
  const isComplement = (part: Term) =>
    areComplements(listWords(part.frame), listWords(rest.frame)) ||
    (isNegated(part) !== isNegated(rest) &&
      (parts.length === 1 || isSameEvent(part.verb, rest.verb)) &&
      !findConflict(part.frame, ownFrame, ['object', 'goal', 'quality']));
  const distinctFrame = subtractFrame(
    ownFrame,
    parts.flatMap(part => part.frame),
  );
  const isDeclared = distinctFrame.some(({token}) =>
    listRestWords(story).some(word => coversWord(token, word)),
  );
  const isListed = [rest, ...parts].every(term =>
    parts.every(
      part =>
        part === term ||
        listWords(subtractFrame(term.frame, part.frame)).some(word =>
          matchesFrame(word, wholeFrame),
        ),
    ),
  );
  const isOnlyOther =
    parts.length === 1 &&
    isMinimalStory(story) &&
    (distinctFrame.length > 0 ||
      areContrasted(parts[0], rest) ||
      hasMarker(rest, 'other'));
  requireThat(
    (ownFrame.length === 0 && !rest.isUnmarked && !isNegated(rest)) ||
      parts.every(isComplement) ||
      isDeclared ||
      isListed ||
      isOnlyOther,
    `"${rest.token.surface}" may not be the rest of its whole`,
  );
}

/** The slots in which one of the two says something that the other does not. */
function listDifferingSlots(left: Term, right: Term): Slot[] {
  return TOTAL_SLOTS.filter(slot =>
    findConflict(left.frame, right.frame, [slot]),
  );
}

/**
 * A state that a later sentence adds is what a distractor looks like. It is an
 * operand only as the parallel of the first, in a sum that the story asks for.
 */
export function checkLaterStates(
  closer: Term,
  terms: Term[],
  story: Story,
): void {
  const [first, ...others] = terms.filter(
    term => !isQuestion(term) && (!term.isDerived || term.isProduct),
  );
  const spansSeveral =
    (closer.isDerived ? story.mentions.filter(isAsked) : [closer]).some(
      mention =>
        containsTag(
          mention.clause.sentence,
          'total',
          'combine',
          'average',
          'everyone',
        ) || isJoint(mention),
    ) || containsTag(story.tokens, 'combine');
  for (const term of others) {
    const isLaterState =
      !dependsOnQuestion(first) &&
      isState(term) &&
      !hasRole(term, 'subset', 'goal') &&
      term.clause.sentence !== first.clause.sentence;
    const isParallel =
      spansSeveral &&
      (isState(first) || (isMoney(term.kind) && first.role === term.role)) &&
      listDifferingSlots(first, term).length <= 1;
    const isReferredTo = listWords(term.frame, 'item').some(
      item =>
        !matchesFrame(item, first.frame) &&
        isAttested(item, term.clause, story),
    );
    requireThat(
      !isLaterState ||
        isParallel ||
        (isMoney(term.kind) && isReferredTo) ||
        dependsOnQuestion(term) ||
        isMinimalStory(story) ||
        hasMarker(term, 'other', 'loose'),
      `the state "${term.token.surface}" is not shown to belong to the others`,
    );
  }
}

/** Amounts of different items or counters are added only when the story lists them alike and the closer names neither alone. */
export function checkPooling(closer: Term, terms: Term[], story: Story): void {
  const [first, ...others] = terms.filter(
    term => !term.isDerived && isGiven(term) && term.quantity.unit.isCounter,
  );
  for (const term of others) {
    const isOtherItem =
      findConflict(first.frame, term.frame, ['item']) &&
      listWords(term.frame, 'item').some(item =>
        listWords(first.frame, 'item').some(other =>
          areDistinctItems(item, other, story),
        ),
      );
    const isNamed = ({frame}: Term) =>
      listWords(getStatedFrame(closer.frame)).some(word =>
        listWords(frame, 'item').some(item => coversWord(word, item)),
      );
    requireThat(
      !isOtherItem || isNamed(first) === isNamed(term),
      `"${term.token.surface}" counts another item than "${first.token.surface}"`,
    );
    // 「3つの水槽に2つの石」 and 「68個の仮面は4色」 do not list their amounts.
    const isNested =
      term.clause === first.clause &&
      term.role === first.role &&
      ['に', 'で', 'の'].includes(getParticle(first) ?? '') !==
        ['に', 'で', 'の'].includes(getParticle(term) ?? '') &&
      getParticle(first) !== 'と' &&
      first.after[first.modified.length]?.kind !== 'comma';
    requireThat(
      !isNested,
      `"${term.token.surface}" is not listed with "${first.token.surface}"`,
    );
  }
}
