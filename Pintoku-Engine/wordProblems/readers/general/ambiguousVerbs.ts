import {requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
} from '../../parsing/tokens';
import {listWords} from './frames';
import {type Timeline} from './ledger';
import {isMinimalStory} from './redundantMentions';
import {
  hasRole,
  isAdditional,
  isChange,
  isConditional,
  type Term,
} from './terms';
import {isSameEvent, isUnknownWord} from './wordRelations';

/** Without a destination these add to what is there. Other verbs of putting may use it up, as まく does. */
const FILLING_LEMMAS = ['入れる', '注ぐ', 'のせる', '積む', '置く'];
const STACKING_LEMMAS = ['のせる', '積む', '積み上げる'];

/** 取る gathers or removes. True when it removes from a stack; fails when both readings remain. */
function isUnstacked(term: Term, {closer, terms}: Timeline): boolean {
  const earlierVerbs = terms
    .slice(0, terms.indexOf(term))
    .flatMap(({verb}) => verb ?? []);
  const isRepeated = containsLemma(
    term.before,
    'また',
    'さらに',
    'もう',
    'あとから',
  );
  if (
    containsLemma(earlierVerbs, ...STACKING_LEMMAS) &&
    hasRole(closer, 'final') &&
    !isRepeated &&
    listWords(term.frame, 'source', 'setting').length === 0
  ) {
    return true;
  }
  requireThat(
    !containsTag(earlierVerbs, 'put') &&
      (isRepeated ||
        (hasRole(closer, 'total') && !isConditional(term.clause)) ||
        containsLemma(earlierVerbs, '取る') ||
        term.kind === '点'),
    `"${term.token.surface}" may be gathered or removed`,
  );
  return false;
}

/** 入れる and 取る add or remove according to what is asked, when they name no place of the story. */
export function getSignOfMove(term: Term, timeline: Timeline): number {
  const {closer, terms} = timeline;
  const [first] = terms;
  const isRemainder =
    hasRole(closer, 'remainder', 'shortage') ||
    (containsLemma(closer.before, '手元') &&
      listWords(term.frame, 'goal').length > 0);
  if (
    hasLemma(term.verb, '取る') &&
    !isRemainder &&
    isUnstacked(term, timeline)
  ) {
    return -1;
  }
  if (
    isSameEvent(term.verb, first.verb) &&
    hasRole(first, 'moved', 'gain') &&
    !hasRole(closer, 'remainder')
  ) {
    return 1;
  }
  const hasOtherRemoval = terms.some(
    other =>
      hasRole(other, 'loss', 'cost', 'subset') ||
      (other !== first &&
        hasRole(other, 'moved') &&
        hasTag(other.verb, 'take')),
  );
  const hasDestination = listWords(term.frame, 'goal').length > 0;
  if (
    hasLemma(term.verb, '切る', '出す', '出る') ||
    (isRemainder &&
      (!hasOtherRemoval || hasDestination || hasTag(term.verb, 'take')))
  ) {
    return -1;
  }
  requireThat(
    hasTag(term.verb, 'put')
      ? isAdditional(term) ||
          (!hasDestination &&
            (hasLemma(term.verb, ...FILLING_LEMMAS) ||
              (listWords(first.frame, 'goal').length > 0 &&
                hasLemma(
                  term.verb,
                  '植える',
                  'はる',
                  'さす',
                  'かざる',
                  '立てる',
                  'つめる',
                  '積み込む',
                  'もどす',
                ))))
      : hasRole(closer, 'total') || term.kind === '点',
    `the direction of "${term.verb?.surface}" is unknown`,
  );
  return 1;
}

/** 読む uses up a whole. A verb that the lexicon lacks does so only when it is the one thing that happens. */
export function getSignOfActivity(
  term: Term,
  {closer, terms, story}: Timeline,
): number {
  const [first] = terms;
  const isRemainder =
    hasRole(closer, 'remainder', 'shortage') ||
    terms.some(other => hasRole(other, 'goal'));
  if (
    hasRole(first, 'activity') &&
    !terms.some(other => hasRole(other, 'goal')) &&
    (term.clause === first.clause || !isRemainder) &&
    (!isUnknownWord(first.verb!) || isMinimalStory(story)) &&
    (isRemainder ||
      term === first ||
      !terms.some(other => hasRole(other, 'moved', 'gain'))) &&
    isSameEvent(term.verb, first.verb)
  ) {
    return 1;
  }
  requireThat(
    isRemainder &&
      term !== first &&
      terms
        .filter(other => isChange(other) && other.clause !== first.clause)
        .every(
          other =>
            isSameEvent(other.verb, term.verb) ||
            [other, term].every(({verb}) => hasTag(verb, 'move')),
        ),
    `the effect of "${term.verb?.surface}" is unknown`,
  );
  return -1;
}
