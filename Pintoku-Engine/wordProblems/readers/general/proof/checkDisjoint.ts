import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {containsLemma, hasTag} from '../../../parsing/tokens';
import type {Story} from '../../../parsing/types';
import {getParticle, isGiven, isNegated} from '../../mentions';
import {
  findConflict,
  getStatedFrame,
  isAttested,
  isListedPart,
  listWords,
  subtractFrame,
} from '../frames';
import {
  dependsOnQuestion,
  hasRole,
  isAdditional,
  isChange,
  isMoney,
  isQuestion,
  isState,
  type Term,
} from '../terms';
import {isHypernym, isSameEvent} from '../wordRelations';

/** True when each of the two says something that the other does not. */
export function areContrasted(left: Term, right: Term): boolean {
  const hasOwnWord = (term: Term, other: Term) =>
    subtractFrame(term.frame, other.frame).some(
      ({slot, token, isInherited}) =>
        slot !== 'event' &&
        (slot !== 'item' ||
          !other.isItemElided ||
          term.clause.sentence === other.clause.sentence ||
          !isState(other) ||
          isLightVerb(other.verb)) &&
        !hasTag(token, 'pronoun') &&
        (!isInherited || listWords(other.frame, 'party').length > 0),
    );
  return hasOwnWord(left, right) && hasOwnWord(right, left);
}

function areDisjoint(earlier: Term, later: Term, story: Story): boolean {
  const pair = [earlier, later];
  if (
    isListedPart(later, earlier) ||
    (later.whole === earlier.quantity && hasRole(earlier, 'subset', 'loss')) ||
    (pair.every(term => isGiven(term) && hasRole(term, 'stock')) &&
      isHypernym(earlier.item, later.item) &&
      !areContrasted(earlier, later))
  ) {
    return false;
  }
  if (
    areContrasted(earlier, later) ||
    pair.some(isAdditional) ||
    pair.every(term => hasRole(term, 'subset') && term.kind === 'mass')
  ) {
    return true;
  }
  // 「1200mの道を5分歩く」 covers a part of the 1200m.
  if (
    later.isProduct &&
    earlier.clause === later.clause &&
    !earlier.isDerived &&
    getParticle(earlier) === 'を' &&
    earlier.modified.length > 0 &&
    !isMoney(earlier.kind)
  ) {
    return false;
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
  // 「5枚もらって、12枚持っています」
  if (
    hasRole(earlier, 'gain') &&
    hasRole(later, 'stock') &&
    isGiven(later) &&
    !later.isDerived &&
    !earlier.isDerived
  ) {
    return false;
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
