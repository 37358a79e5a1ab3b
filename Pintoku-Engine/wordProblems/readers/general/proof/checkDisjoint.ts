import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {hasLemma, hasTag} from '../../../parsing/tokens';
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
import {coversEvent} from '../selectByEvent';
import {
  dependsOnQuestion,
  hasRole,
  isAdditional,
  isAnnounced,
  isChange,
  isMoney,
  isOutflow,
  isQuestion,
  isState,
  type Term,
} from '../terms';
import {areInOneTimeSeries, isHypernym, sharesWord} from '../wordRelations';

/** What one of these events affects is often affected again by the next. */
// prettier-ignore
const PRELIMINARY_LEMMAS = ['見つける', '注文する', '招待する', '取り出す', '降ろす', '切り取る', '抜く'];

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

function isContained(part: Term, whole: Term): boolean {
  const areStates = [whole, part].every(
    term => isGiven(term) && hasRole(term, 'stock'),
  );
  return (
    isListedPart(part, whole) ||
    (part.whole === whole.quantity && hasRole(whole, 'subset', 'loss')) ||
    (areStates &&
      isHypernym(whole.item, part.item) &&
      !areContrasted(whole, part))
  );
}

/** 「1200mの道を5分歩く」 covers a part of the 1200m. */
function isActedOn(term: Term, product: Term): boolean {
  return (
    product.isProduct === true &&
    term.clause === product.clause &&
    !term.isDerived &&
    getParticle(term) === 'を' &&
    term.modified.length > 0 &&
    !isMoney(term.kind)
  );
}

/** After 「父が8個追加しました」, 「父は何個入れましたか」 is not another event. */
function restatesEvent(asked: Term, given: Term, story: Story): boolean {
  const {frame, verb, clause} = isAnnounced(asked) ? asked.sources[0] : asked;
  const hasSameEvent =
    listWords(frame, 'event').some(event => coversEvent(event, given)) ||
    (isQuestion(asked) &&
      asked.role === given.role &&
      !isAnnounced(asked) &&
      !(verb && isAttested(verb, clause, story)));
  const hasOwnWord = subtractFrame(getStatedFrame(frame), given.frame).some(
    ({slot, token}) =>
      slot !== 'event' &&
      slot !== 'measure' &&
      (slot !== 'time' ||
        listWords(given.frame, slot).every(time =>
          areInOneTimeSeries(token, time),
        )) &&
      (slot !== 'item' || isMoney(asked.kind)),
  );
  return hasSameEvent && !hasOwnWord;
}

function areDisjoint(earlier: Term, later: Term, story: Story): boolean {
  const pair = [earlier, later];
  const asked = pair.find(dependsOnQuestion);
  const given = asked === earlier ? later : earlier;
  const isAskedEvent =
    asked && (isChange(asked) || !isQuestion(asked)) && isChange(given);
  if (
    isAskedEvent &&
    !isAdditional(asked.sources[0]) &&
    restatesEvent(asked, given, story)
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
  // 「5枚もらって、12枚持っています」
  const isOutcome =
    hasRole(earlier, 'gain') &&
    hasRole(later, 'stock') &&
    isGiven(later) &&
    !pair.some(term => term.isDerived);
  // 「12冊注文し、8冊届いた」 and 「12ドルの本を8ドルで買った」
  const isRevision =
    (hasLemma(earlier.verb, ...PRELIMINARY_LEMMAS) &&
      isOutflow(later) === isOutflow(earlier) &&
      isChange(later) &&
      later.verb?.lemma !== earlier.verb?.lemma &&
      later.clause.sentence === earlier.clause.sentence) ||
    (isMoney(earlier.kind) &&
      !later.isDerived &&
      !later.isItemElided &&
      earlier.modified.includes(later.item!));
  if (isOutcome || isRevision || isActedOn(earlier, later)) {
    return false;
  }
  return (
    pair.some(term => isChange(term) || term.isDerived) ||
    earlier.role !== later.role ||
    (!asked && earlier.clause === later.clause) ||
    findConflict(earlier.frame, later.frame, ['event']) !== undefined ||
    sharesWord(
      listWords(later.frame, 'source'),
      listWords(earlier.frame, 'goal'),
    ) ||
    isNegated(earlier) !== isNegated(later)
  );
}

/** No operand may restate or contain another. */
export function checkDisjoint(terms: Term[], story: Story): void {
  terms.forEach((term, index) => {
    const overlapping = terms
      .slice(0, index)
      .find(
        earlier =>
          isContained(term, earlier) || !areDisjoint(earlier, term, story),
      );
    requireThat(
      !overlapping,
      `"${overlapping?.token.surface}" and "${term.token.surface}" may count the same things`,
    );
  });
}
