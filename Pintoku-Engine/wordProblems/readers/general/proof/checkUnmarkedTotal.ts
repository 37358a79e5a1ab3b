import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  listDescriptors,
} from '../../../parsing/tokens';
import type {Mention, Story} from '../../../parsing/types';
import {findRoute, isAsked} from '../../mentions';
import {findWholeRoute} from '../assignClosers';
import {DESCRIPTIVE_SLOTS, findConflict, listWords} from '../frames';
import {isMinimalStory} from '../redundantMentions';
import {coversEvent} from '../selectByEvent';
import {
  dependsOnQuestion,
  hasRole,
  isMoney,
  isState,
  type Term,
} from '../terms';
import {coversWord, isSameEvent, sharesWord} from '../wordRelations';

/** True when the story says somewhere that amounts are taken together. */
function hasTotalMarker({tokens}: Story): boolean {
  return containsTag(
    tokens,
    'total',
    'combine',
    'average',
    'everyone',
    'anaphor',
  );
}

/** Addends are of one event, are all bought, or are states in one sentence. */
function haveOneEvent([first, ...others]: Term[]): boolean {
  return others.every(
    term =>
      isSameEvent(term.verb, first.verb) ||
      [first, term].every(
        addend =>
          hasRole(addend, 'cost', 'rebate') || hasTag(addend.verb, 'move'),
      ) ||
      (isState(term) &&
        isState(first) &&
        term.clause.sentence === first.clause.sentence),
  );
}

/** A question that has the words of some addends must have those of all. */
function namesAllOrNone(question: Mention, terms: Term[]): boolean {
  const askedWords = listDescriptors([
    ...question.lead,
    ...question.clause.tokens,
  ]);
  const isNamed = (term: Term) =>
    terms.some(other =>
      DESCRIPTIVE_SLOTS.some(
        slot =>
          findConflict(term.frame, other.frame, [slot]) &&
          sharesWord(listWords(term.frame, slot), askedWords),
      ),
    );
  return new Set(terms.map(isNamed)).size === 1;
}

/** No word such as 全部で asks for this sum, so its addends must leave no other reading. `dropped` are of the same kind. */
export function checkUnmarkedTotal(
  closer: Term,
  terms: Term[],
  dropped: Term[],
  story: Story,
): void {
  const stated = terms.filter(term => !term.isDerived || term.isProduct);
  const question = story.mentions.find(isAsked)!;
  requireThat(
    closer.isDerived ||
      !terms.some(term => term.isDerived && term.frame.length === 0) ||
      !stated.every(term => hasRole(term, 'stock')),
    'the question may be about the quotient alone',
  );
  requireThat(
    closer.isDerived ||
      !isMoney(closer.kind) ||
      !terms.every(term => hasRole(term, 'cost')) ||
      !(
        hasInflection(closer.verb, 'potential') ||
        hasLemma(closer.verb, '節約する', '得する', '浮く')
      ),
    'an allowance or a saving is not a sum of costs',
  );
  if (stated.length < terms.length || terms.some(dependsOnQuestion)) {
    return;
  }
  requireThat(
    !containsLemma(story.tokens, 'だけ'),
    'だけ may leave out an addend',
  );
  requireThat(
    !findRoute(question).every(Boolean) ||
      findWholeRoute([...terms, closer]) === closer ||
      !terms.some(term => containsLemma(term.before, 'から', 'まで')),
    'the ends of a span are asked, not a sum',
  );
  if (
    !closer.isDerived &&
    (isMinimalStory(story) || findRoute(question).every(Boolean))
  ) {
    return;
  }
  const events = closer.isDerived
    ? []
    : [
        ...listWords(closer.frame, 'event'),
        ...question.lead.filter(
          token => token.kind === 'verb' && !isLightVerb(token),
        ),
      ];
  const isAskedEvent = events.every(event =>
    terms.every(term => coversEvent(event, term)),
  );
  requireThat(
    isAskedEvent &&
      (haveOneEvent(terms) || events.length > 0) &&
      (namesAllOrNone(question, terms) ||
        containsTag(question.clause.tokens, 'total')),
    'the question may be about only some of the addends',
  );
  const items = terms.map(({frame}) => listWords(frame, 'item'));
  const areOneItem = items.every(
    own => own.length === 0 || sharesWord(own, items[0]),
  );
  const isCovered = items.every(own =>
    listWords(closer.frame).some(word =>
      own.some(item => coversWord(word, item)),
    ),
  );
  requireThat(
    areOneItem ||
      isCovered ||
      (dropped.length === 0 &&
        (terms.length === 2 || isMoney(closer.kind) || hasTotalMarker(story))),
    'nothing shows that the items are counted together',
  );
}
