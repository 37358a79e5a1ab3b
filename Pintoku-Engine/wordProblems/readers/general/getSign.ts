import {requireThat} from '../../model/ReadingFailure';
import {isLightVerb} from '../../parsing/readFrames';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isParticle,
} from '../../parsing/tokens';
import type {Slot} from '../../parsing/types';
import {findAttribute, getParticle, hasMarker, isNegated} from '../mentions';
import {getStatedFrame, listWords} from './frames';
import {getLedger, type Ledger, type Timeline} from './ledger';
import {checkChangeForm} from './proof/checkChangeForm';
import {
  checkHolder,
  checkInternalTransfer,
  checkSource,
  checkSubset,
} from './proof/checkHolder';
import {
  hasRole,
  isAdditional,
  isChange,
  isMoney,
  isOutflow,
  isQuestion,
  isState,
  type Term,
} from './terms';
import {isSameEvent, sharesWord} from './wordRelations';
import {getSignOfMove, getSignOfActivity} from './ambiguousVerbs';

const BUILDING_LEMMAS = ['建てる', '建設する'];
const SEIZURE_LEMMAS = ['盗む', '奪う', '持ち去る', '取り上げる', '取り去る'];

/** The sign of a change that names the holder as its source or its goal. */
function findSignByDirection(
  term: Term,
  {holders, foreignHolders}: Ledger,
  isOwnAct: boolean,
): number | undefined {
  const namesHolder = (slot: Slot) =>
    !sharesWord(listWords(term.frame, slot), foreignHolders) &&
    listWords(term.frame, slot).some(
      word =>
        sharesWord([word], holders) || (!isOwnAct && hasTag(word, 'pronoun')),
    );
  const [isFrom, isTo] = [namesHolder('source'), namesHolder('goal')];
  requireThat(
    !isFrom || !isTo,
    `"${term.token.surface}" moves between two places`,
  );
  requireThat(
    !(isFrom || isTo) ||
      isOwnAct ||
      !isMoney(term.kind) ||
      !hasTag(term.verb, 'buy', 'sell'),
    `"${term.token.surface}" moves against the goods`,
  );
  requireThat(
    !isTo || !hasLemma(term.verb, '落とす', '捨てる', '降ろす'),
    `"${term.token.surface}" is removed into its own holder`,
  );
  if (isFrom && !(isOwnAct && hasTag(term.verb, 'acquire', 'buy'))) {
    return -1;
  }
  return isTo &&
    !hasLemma(term.verb, '移す') &&
    (hasTag(term.verb, 'put', 'add', 'receive') ||
      hasLemma(term.verb, '運ぶ', '行く') ||
      (hasTag(term.verb, 'give') && !isOwnAct && !isMoney(term.kind)))
    ? 1
    : undefined;
}

/** Returns 0 when what another party does leaves the balance alone. */
function findSignOfOtherParty(
  term: Term,
  {foreignHolders}: Ledger,
  {terms}: Timeline,
): number | undefined {
  const {verb, frame, kind} = term;
  const hasOwnStock = sharesWord(listWords(frame, 'party'), foreignHolders);
  if (
    hasTag(verb, 'receive') ||
    (hasTag(verb, 'give') &&
      !hasTag(verb, 'sell') &&
      !hasOwnStock &&
      (isMoney(kind) || listWords(frame, 'goal').length === 0))
  ) {
    return 1;
  }
  if (hasOwnStock) {
    requireThat(
      !hasTag(verb, 'give', 'take') ||
        listWords(frame, 'goal', 'source').length > 0,
      `the other party of "${term.token.surface}" is unknown`,
    );
    return 0;
  }
  // 「姉は15ドル使いました」 may be of her own money, which the story does not state.
  const isTopic = frame.some(
    ({slot, marker}) => slot === 'party' && isParticle(marker, 'は'),
  );
  const actsOnHolder =
    hasLemma(verb, ...SEIZURE_LEMMAS, ...BUILDING_LEMMAS) ||
    hasTag(verb, 'take', 'leave', 'arrive', 'add') ||
    (hasRole(term, 'activity', 'moved') && (!isTopic || terms.length === 2)) ||
    hasInflection(verb, 'away', 'toward') ||
    (hasTag(verb, 'consume') &&
      !isMoney(kind) &&
      !hasLemma(verb, 'なくす', '失う', '紛失する') &&
      (!isTopic || terms.length === 2));
  requireThat(
    actsOnHolder || (hasRole(term, 'cost') && isLightVerb(verb)),
    `the source of "${term.token.surface}" is unknown`,
  );
  return undefined;
}

/** A verb is a gain or loss for its subject, and may be the opposite for a place: 「池の魚を釣る」, 「客がレジに払う」. */
function mayOpposePlace(
  term: Term,
  {holders, parties}: Ledger,
  {terms: [first], closer}: Timeline,
): boolean {
  const {verb, frame} = term;
  const places = listWords(first.frame, 'goal');
  const hasActor = listWords(getStatedFrame(frame), 'party').length > 0;
  if (isQuestion(term) || isAdditional(term) || hasInflection(verb, 'toward')) {
    return false;
  }
  if (hasTag(verb, 'arrive')) {
    const goals = listWords(frame, 'goal');
    return (
      goals.length > 0 &&
      !sharesWord(goals, holders) &&
      !hasLemma(verb, '来る', 'やってくる', '増える', '生まれる') &&
      !(isSameEvent(verb, first.verb) && places.length === 0)
    );
  }
  if (hasLemma(verb, '貯金する', 'ためる', '折る')) {
    return (
      isLightVerb(first.verb) &&
      places.length === 0 &&
      !hasLemma(findAttribute(first), '貯金') &&
      !['羽', '個'].includes(term.kind)
    );
  }
  const isHeldByPlace =
    places.length > 0 &&
    (parties.length === 0 ||
      (hasRole(term, 'gain') &&
        !hasTag(verb, 'buy') &&
        !hasTag(first.verb, 'hold') &&
        isState(first) &&
        sharesWord(listWords(closer.frame, 'goal'), places)));
  if (!isHeldByPlace) {
    return false;
  }
  return hasRole(term, 'gain')
    ? hasTag(verb, 'buy', 'acquire') &&
        !hasLemma(
          verb,
          ...BUILDING_LEMMAS,
          '作る',
          '焼く',
          'もらう',
          '受け取る',
          '産む',
          '入荷する',
          '仕入れる',
          '増やす',
        ) &&
        (hasActor ||
          !(
            hasTag(verb, 'buy') ||
            places.some(
              place =>
                hasTag(place, 'container') && !place.lemma.endsWith('棚'),
            )
          ))
    : hasActor &&
        hasTag(verb, 'give', 'pay', 'buy') &&
        !hasTag(verb, 'sell') &&
        !hasRole(closer, 'remainder');
}

/** Returns 1 when `term` adds to the balance, -1 when it takes from it, and 0 when it is someone else's. */
export function getSign(term: Term, timeline: Timeline): number {
  const {closer, terms} = timeline;
  const ledger = getLedger(timeline);
  const {parties, foreignHolders} = ledger;
  const actors = listWords(term.frame, 'party');
  const isOwnAct =
    parties.length === 0 ||
    actors.length === 0 ||
    sharesWord(actors, parties) ||
    containsTag([...actors, ...parties], 'everyone', 'pronoun');
  if (hasRole(term, 'subset')) {
    checkHolder(term, ledger, timeline);
    checkSubset(term, timeline);
    const isRemoved = hasRole(closer, 'remainder', 'shortage');
    requireThat(
      (isRemoved &&
        !(
          terms[0].modified.length === 0 &&
          (getParticle(terms[0]) === 'は' ||
            (getParticle(terms[0]) === 'が' &&
              isChange(terms[0]) &&
              !hasMarker(term, 'among')))
        )) ||
        (!isRemoved &&
          isState(term) &&
          (isLightVerb(terms[0].verb) || isChange(terms[0]))) ||
        isNegated(term) ||
        (!isOwnAct && findSignByDirection(term, ledger, false) === -1),
      `"${term.verb?.surface}" may not remove "${term.token.surface}"`,
    );
    return isRemoved || !isState(term) ? -1 : 0;
  }
  const isOpening =
    term.clause === terms[0].clause &&
    term.role === terms[0].role &&
    (hasRole(term, 'gain', 'moved') ||
      hasTag(term.verb, 'do', 'hold') ||
      (terms.length === 2 && hasRole(terms[1], 'subset')));
  if (!isChange(term) || isOpening) {
    return Number(isOwnAct || hasRole(term, 'goal'));
  }
  checkChangeForm(term);
  checkInternalTransfer(term, ledger, timeline);
  requireThat(
    !containsLemma(listWords(terms[0].frame, 'measure'), '深さ') ||
      !(hasTag(terms[0].verb, 'exist') || getParticle(terms[0]) === 'から') ||
      !hasLemma(
        term.verb,
        '下がる',
        '上がる',
        '上昇する',
        '下降する',
        '降りる',
      ),
    'a depth grows downward',
  );
  requireThat(
    !containsLemma(term.before, 'さらに') ||
      !hasLemma(term.verb, '降ろす', '落とす') ||
      terms.filter(isOutflow).length > 1,
    `"${term.token.surface}" may be a delivery`,
  );
  const words = listWords(
    getStatedFrame(term.frame),
    'party',
    'goal',
    'source',
    'setting',
  );
  checkHolder(term, ledger, timeline);
  checkSource(term, ledger, terms[0]);
  const isPooledTransfer =
    isOwnAct &&
    parties.length > 0 &&
    actors.length > 0 &&
    sharesWord(
      listWords(term.frame, 'goal', 'source').filter(
        word => !sharesWord([word], actors),
      ),
      parties,
    );
  if (isPooledTransfer) {
    return 0;
  }
  const sign =
    findSignByDirection(term, ledger, isOwnAct && parties.length > 0) ??
    (isOwnAct ? undefined : findSignOfOtherParty(term, ledger, timeline));
  if (sign !== undefined) {
    return sign;
  }
  if (sharesWord(words, foreignHolders) && !sharesWord(actors, parties)) {
    return 0;
  }
  if (mayOpposePlace(term, ledger, timeline)) {
    requireThat(
      hasRole(term, 'gain') &&
        hasRole(closer, 'remainder') &&
        terms.slice(1).every(other => isSameEvent(other.verb, term.verb)),
      `"${term.token.surface}" may be taken from the place or brought to it`,
    );
    return -1;
  }
  if (hasRole(term, 'moved')) {
    return getSignOfMove(term, timeline);
  }
  if (hasRole(term, 'activity')) {
    return getSignOfActivity(term, timeline);
  }
  return hasRole(term, 'loss', 'cost') ? -1 : 1;
}
