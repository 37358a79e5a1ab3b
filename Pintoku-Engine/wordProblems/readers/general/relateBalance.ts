import {CATEGORY_TAGS} from '../../lexicon/things';
import {buildSignedSum, type SignedTerm} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {isLightVerb} from '../../parsing/readFrames';
import {
  containsLemma,
  hasInflection,
  hasLemma,
  hasTag,
} from '../../parsing/tokens';
import type {Slot, Story, Token} from '../../parsing/types';
import {getMeasureNoun} from '../labels';
import {hasMarker, isNegated} from '../mentions';
import {
  areDistinctItems,
  findConflict,
  getStatedFrame,
  listWords,
} from './frames';
import {getSign} from './getSign';
import {isGivenEverything} from './ledger';
import {checkCloserWords, checkRest} from './proof/checkCloserWords';
import {checkDisjoint} from './proof/checkDisjoint';
import {checkLaterStates, checkPooling} from './proof/checkPooling';
import {checkTimeline} from './proof/checkTimeline';
import {isMinimalStory} from './redundantMentions';
import {keepTerms, selectTerms} from './selectTerms';
import {
  compareValues,
  hasRole,
  isCash,
  isChange,
  isJoint,
  isMoney,
  isQuestion,
  isState,
  type Term,
} from './terms';
import {isSameEvent} from './wordRelations';

/** The one unknown change between two known states goes the way that they differ. */
function inferSign(
  term: Term,
  terms: Term[],
  closer: Term,
): number | undefined {
  const isOnlyChange =
    terms.length === 2 && term === terms[1] && !term.quantity.value;
  return isOnlyChange &&
    hasRole(term, 'moved', 'activity') &&
    !hasRole(closer, 'shortage')
    ? compareValues(closer, terms[0]) || undefined
    : undefined;
}

const HOLDER_SLOTS: Slot[] = ['party', 'goal', 'setting', 'time', 'measure'];

/** The terms of the item that `closer` counts, without the stocks of other holders. */
function selectBalanceTerms(closer: Term, all: Term[], story: Story): Term[] {
  const question = all.find(isQuestion);
  const itemFrame =
    listWords(closer.frame, 'item').length > 0
      ? closer.frame
      : (question ?? closer).frame;
  const ofItem = isMoney(closer.kind)
    ? all
    : selectTerms(itemFrame, all, ['item', 'quality'], story);
  const stocks = ofItem.filter(term => hasRole(term, 'stock'));
  const held =
    isJoint(closer) || isGivenEverything(closer)
      ? stocks
      : selectTerms(closer.frame, stocks, HOLDER_SLOTS, story);
  return ofItem.filter(term => !stocks.includes(term) || held.includes(term));
}

/** A change is of what the balance starts with. Only people may arrive under another name. */
function checkChangedItems([first, ...others]: Term[], story: Story): void {
  const openings = [
    first,
    ...others.filter(
      term =>
        hasRole(term, 'stock') ||
        (term.role === first.role && isSameEvent(term.verb, first.verb)),
    ),
  ];
  for (const term of first.quantity.unit.isCounter
    ? others.filter(isChange)
    : []) {
    const [item, opening] = [term, first].map(
      ({frame}) => listWords(frame, 'item')[0],
    );
    const isForeign =
      openings.every(({frame}) => findConflict(frame, term.frame, ['item'])) &&
      !(
        hasRole(term, 'gain') &&
        (term.kind === '人' ||
          (item.tags[0] === opening.tags[0] && hasTag(item, ...CATEGORY_TAGS)))
      );
    requireThat(
      !isForeign ||
        (isMinimalStory(story) &&
          (hasRole(term, 'gain') || !areDistinctItems(opening, item, story))),
      `"${term.token.surface}" changes another item`,
    );
  }
}

/** True when `event`, a word of `closer`, asks for one change: 「入れた水は」, 「何個配りましたか」. */
function namesChange(
  event: Token,
  closer: Term,
  [opening, ...gains]: Term[],
  removed: Term[],
): boolean {
  const isEventOf = (term: Term) => isSameEvent(event, term.verb);
  if (closer.isDerived) {
    return (
      gains.filter(isChange).some(isEventOf) &&
      (!isEventOf(opening) ||
        (isState(opening) && event.lemma !== opening.verb?.lemma))
    );
  }
  const isRelative =
    event !== closer.clause.predicate &&
    hasInflection(event, 'past') &&
    !hasInflection(event, 'progressive') &&
    event.lemma !== opening.verb?.lemma;
  return (
    isQuestion(closer) &&
    !hasRole(closer, 'remainder', 'shortage') &&
    !hasInflection(event, 'negative') &&
    !hasLemma(
      closer.clause.sentence[closer.clause.sentence.indexOf(event) + 1],
      '後',
      'あと',
    ) &&
    (isRelative || removed.some(isEventOf))
  );
}

/** A balance is a state. An event in its clause is what is left to do, or what has put the things there. */
function checkCloserEvent(closer: Term, added: Term[], removed: Term[]): void {
  const {verb} = closer;
  const namedEvent = listWords(closer.frame, 'event').find(event =>
    namesChange(event, closer, added, removed),
  );
  requireThat(
    !namedEvent,
    `the question is about "${namedEvent?.surface}", not the balance`,
  );
  if (
    closer.isDerived ||
    isLightVerb(verb) ||
    containsLemma(closer.after, '余分') ||
    (isMoney(closer.kind) && hasRole(closer, 'remainder', 'shortage'))
  ) {
    return;
  }
  const changes = [...added.slice(1), ...removed].filter(isChange);
  const matches = changes.filter(term => isSameEvent(term.verb, verb));
  requireThat(
    hasRole(closer, 'remainder', 'shortage')
      ? [0, changes.length].includes(matches.length) &&
          !(
            isChange(added[0]) &&
            isSameEvent(added[0].verb, verb) &&
            matches.length < changes.length
          )
      : (isState(closer) &&
          hasTag(verb, 'exist', 'finish', 'arrive', 'put', 'stand') &&
          !removed.some(term => isSameEvent(term.verb, verb))) ||
          (!isChange(added[0]) &&
            isSameEvent(added[0].verb, verb) &&
            !hasTag(verb, 'ask', 'need')),
    `the event "${verb?.surface}" is not a balance`,
  );
}

/** Relates `closer` to the amount that a holder starts with and the changes to it. */
export function relateBalance(
  builder: ModelBuilder,
  closer: Term,
  all: Term[],
): void {
  const {story} = builder;
  const selected = selectBalanceTerms(closer, all, story);
  const signs = new Map(
    selected.map(term => [
      term,
      inferSign(term, selected, closer) ??
        getSign(term, {
          closer,
          terms: selected,
          excludedTerms: all.filter(other => !selected.includes(other)),
          story,
        }),
    ]),
  );
  const terms = keepTerms(
    builder,
    all,
    selected.filter(term => signs.get(term) !== 0),
  );
  requireThat(terms.length >= 2, 'a balance needs 2 terms');
  const omitted = all.find(
    term =>
      !terms.includes(term) &&
      isChange(term) &&
      !findConflict(getStatedFrame(term.frame), closer.frame, [
        'item',
        'quality',
        'party',
        'goal',
      ]),
  );
  requireThat(
    !omitted || !isQuestion(closer),
    `nothing in the question leaves out the change "${omitted?.token.surface}"`,
  );
  const [added, removed] = [1, -1].map(sign =>
    terms.filter(term => signs.get(term) === sign),
  );
  requireThat(added.length > 0, 'a balance needs a positive term');
  requireThat(
    !hasRole(closer, 'remainder') ||
      !isChange(added[0]) ||
      !removed.some(
        term =>
          isQuestion(term) &&
          term.verb?.lemma === added[0].verb?.lemma &&
          !isNegated(term) &&
          term.clause !== added[0].clause,
      ),
    'the question is about the opening event, not a removal',
  );
  const price = added.find(
    term =>
      isMoney(term.kind) &&
      hasRole(term, 'stock') &&
      !isQuestion(term) &&
      (term.isProduct
        ? !listWords(term.frame).some(isCash) &&
          !hasTag(term.verb, 'hold', 'take', 'divide')
        : !term.isDerived && hasTag(term.verb, 'need', 'sell')),
  );
  requireThat(
    !price,
    `"${price?.token.surface}" is a price, not money in hand`,
  );
  requireThat(
    !containsLemma(closer.before, 'おつり') ||
      new Set(
        added
          .filter(term => hasRole(term, 'stock'))
          .map(({clause}) => clause.sentence),
      ).size <= 1,
    'change is given from one payment',
  );
  checkTimeline(terms, closer, story);
  [added, removed].forEach(side => checkDisjoint(side, story));
  checkChangedItems(terms, story);
  checkPooling(closer, added, story);
  checkLaterStates(closer, terms, story);
  if (
    hasRole(closer, 'remainder') &&
    (closer.isDerived ||
      isNegated(closer) ||
      removed.some(term => hasRole(term, 'subset')))
  ) {
    checkRest(closer, removed, added, story);
  } else {
    checkCloserWords(closer, terms, story);
    checkCloserEvent(closer, added, removed);
  }
  requireThat(
    !hasRole(closer, 'shortage') ||
      !terms.some(
        term =>
          term.isProduct &&
          term.sources.some(({before}) => containsLemma(before, 'もう')),
      ),
    'one more group needs the remainder of a division',
  );
  requireThat(
    closer.kind !== 'time' ||
      !terms[0].isDerived ||
      !removed.some(({verb}) => hasLemma(verb, '休む')),
    'a rest adds to the time of a trip',
  );
  const goal = terms.find(term => hasRole(term, 'goal'));
  requireThat(
    !goal || hasRole(closer, 'remainder', 'shortage'),
    'a goal is not an amount in hand',
  );
  const hasRemoval =
    !terms.some(term => hasRole(term, 'stock')) &&
    terms.some(term => signs.get(term)! < 0 && terms[0] === goal);
  requireThat(
    !hasRemoval || !terms.some(term => hasRole(term, 'gain')),
    'a goal has both gains and removals',
  );
  // 「あと何ページ」 is what is left of a whole; 「あと何円」 is what a cost exceeds the stock by.
  const isShortage =
    (goal !== undefined && !hasRemoval) ||
    (hasRole(closer, 'shortage') &&
      (!hasMarker(closer, 'further') ||
        (terms.some(term => hasRole(term, 'cost')) &&
          !hasInflection(closer.verb, 'potential'))));
  const signedTerms = terms.map((term): SignedTerm => {
    const isPositive = isShortage
      ? term === goal ||
        (signs.get(term)! < 0 && !hasRole(term, 'activity', 'moved'))
      : signs.get(term)! > 0;
    return {formula: term.quantity, sign: isPositive ? 1 : -1};
  });
  const isMixed = signedTerms.some(({sign}) => sign < 0);
  requireThat(
    signedTerms.some(({sign}) => sign > 0),
    'a balance needs a positive term',
  );
  requireThat(
    isMixed || !hasRole(closer, 'remainder', 'shortage'),
    'a remainder needs a removal',
  );
  const isChanged = terms.slice(1).some(isChange);
  if (
    isChanged &&
    hasRole(terms[0], 'stock') &&
    isChange(terms[1]) &&
    !terms[0].isDerived &&
    !isMoney(closer.kind)
  ) {
    terms[0].quantity.label = `${hasRole(terms[1], 'activity') ? '全体' : 'はじめ'}の ${getMeasureNoun(terms[0], terms[0].quantity.unit)}`;
  }
  const meaning = isMixed || isChanged ? 'change' : 'combine';
  builder.addRelation(
    isShortage ? 'shortage' : meaning,
    closer.quantity,
    buildSignedSum(signedTerms),
  );
}
