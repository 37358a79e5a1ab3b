import {requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isPerson,
  listDescriptors,
  listLemmas,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention, Token} from '../../parsing/types';
import {hasRole, isMoney, type Term} from './terms';

/** The terms that `closer` is the balance of. */
export interface Timeline {
  closer: Term;
  terms: Term[];
}

function listMarkedWords({clause}: Term, ...particles: string[]): Token[] {
  return listDescriptors(listMarkedPhrases(clause.tokens, ...particles).flat());
}

/** 「BがAに全部あげると、Aは…」 pools what both have. */
export function isGivenEverything({lead, owner}: Mention): boolean {
  return (
    containsLemma(lead, '全部') &&
    containsTag(lead, 'give') &&
    listMarkedPhrases(lead, 'に').some(phrase =>
      containsLemma(phrase, owner?.lemma ?? ''),
    )
  );
}

/** The person whose amount the closer is; absent when the amounts are pooled or nobody's. */
function findHolder({closer, terms}: Timeline): Token | undefined {
  const holders = terms
    .filter((term, index) => index === 0 || hasRole(term, 'stock'))
    .flatMap(term => term.owner ?? []);
  const isInvolved = terms.some(
    term =>
      term.owner?.lemma === closer.owner?.lemma ||
      listLemmas(listMarkedWords(term, 'に', 'から')).includes(
        closer.owner?.lemma ?? '',
      ),
  );
  if (
    isGivenEverything(closer) ||
    hasTag(closer.owner, 'everyone') ||
    holders.length === 0
  ) {
    return undefined;
  }
  if (closer.owner && isInvolved && !closer.isDerived) {
    return closer.owner;
  }
  const isPooled = terms.some(
    term =>
      term.owner?.lemma !== holders[0].lemma &&
      term.role === terms[0].role &&
      hasRole(term, 'stock', 'gain', 'activity'),
  );
  return isPooled ? undefined : holders[0];
}

/** 「姉は15ドル使いました」 may be of her own money, which the story does not state. */
function mayConsumeOwnStock(term: Term): boolean {
  const {verb, kind, owner} = term;
  return (
    hasTag(verb, 'consume', 'pay', 'sell') &&
    !hasLemma(verb, '盗む', '奪う', '持ち去る', '取り上げる', '取り去る') &&
    (isMoney(kind) ||
      hasLemma(verb, 'なくす', '失う', '紛失する') ||
      containsLemma(listMarkedWords(term, 'は'), owner?.lemma ?? ''))
  );
}

/** Returns 0 when what another person does leaves the amount of `holder` alone. */
function getSignOfOtherParty(
  term: Term,
  holder: Token,
  {terms}: Timeline,
): number | undefined {
  const refersToHolder = (word: Token) =>
    word.lemma === holder.lemma || hasTag(word, 'pronoun');
  const hasOwnStock = terms.some(
    other =>
      other !== term &&
      other.owner?.lemma === term.owner?.lemma &&
      hasRole(other, 'stock', 'gain'),
  );
  if (hasRole(term, 'stock')) {
    return 0;
  }
  if (hasTag(term.verb, 'give', 'receive')) {
    const recipients = listMarkedWords(term, 'に', 'へ').filter(
      word => isPerson(word) || refersToHolder(word),
    );
    return recipients.length === 0 || recipients.some(refersToHolder) ? 1 : 0;
  }
  if (hasTag(term.verb, 'acquire', 'buy', 'take')) {
    if (listMarkedWords(term, 'から', 'の').some(refersToHolder)) {
      return -1;
    }
    requireThat(
      hasOwnStock ||
        hasTag(term.verb, 'take') ||
        term.verb?.lemma === terms[0].verb?.lemma,
      `the source of "${term.token.surface}" is unknown`,
    );
    return hasTag(term.verb, 'take') && !hasOwnStock ? undefined : 0;
  }
  requireThat(
    hasOwnStock || !mayConsumeOwnStock(term),
    `the source of "${term.token.surface}" is unknown`,
  );
  return hasOwnStock ? 0 : undefined;
}

/** 入れる and 取る add or remove according to the place that they name and what is asked. */
function getSignOfMove(term: Term, {closer, terms}: Timeline): number {
  const [first] = terms;
  const places = listLemmas(
    [first, closer].flatMap(other =>
      other.isDerived ? [] : other.descriptors,
    ),
  ).filter(lemma => lemma !== term.owner?.lemma);
  const namesPlace = (...particles: string[]) =>
    listLemmas(listMarkedWords(term, ...particles)).some(lemma =>
      places.includes(lemma),
    );
  if (
    term === first ||
    (term.verb?.lemma === first.verb?.lemma &&
      hasRole(first, 'moved') &&
      !hasRole(closer, 'remainder'))
  ) {
    return 1;
  }
  if (
    namesPlace('に', 'へ') !== namesPlace('から') &&
    !hasRole(first, 'moved')
  ) {
    return namesPlace('から') ? -1 : 1;
  }
  requireThat(
    !namesPlace('に', 'へ') || !namesPlace('から'),
    `"${term.token.surface}" moves between two places`,
  );
  const hasOtherRemoval = terms.some(other =>
    hasRole(other, 'loss', 'cost', 'subset'),
  );
  if (
    hasLemma(term.verb, '切る', '出す', '出る') ||
    (hasRole(closer, 'remainder', 'shortage') && !hasOtherRemoval)
  ) {
    return -1;
  }
  const hasDestination = listMarkedWords(term, 'に', 'へ').some(
    word => !hasTag(word, 'time'),
  );
  requireThat(
    hasTag(term.verb, 'put')
      ? !hasDestination ||
          hasRole(closer, 'remainder') ||
          (hasRole(closer, 'total') && !hasLemma(term.verb, '移す'))
      : hasRole(closer, 'total', 'remainder'),
    `the direction of "${term.verb?.surface}" is unknown`,
  );
  return hasRole(closer, 'remainder') &&
    (hasDestination || hasTag(term.verb, 'take'))
    ? -1
    : 1;
}

/** Returns 1 when `term` adds to the balance, -1 when it takes from it, and 0 when it is someone else's. */
export function getSign(term: Term, timeline: Timeline): number {
  const {closer, terms} = timeline;
  const holder = findHolder(timeline);
  requireThat(
    !hasTag(term.owner, 'pronoun') ||
      terms.filter(other => hasRole(other, 'stock')).length < 2,
    `"${term.owner?.surface}" may be either holder`,
  );
  const isOtherParty =
    holder &&
    !hasRole(term, 'subset') &&
    term.owner &&
    term.owner.lemma !== holder.lemma &&
    !hasTag(term.owner, 'everyone');
  const sign = isOtherParty
    ? getSignOfOtherParty(term, holder, timeline)
    : undefined;
  if (sign !== undefined) {
    return sign;
  }
  if (
    hasRole(term, 'subset') &&
    !hasRole(closer, 'remainder', 'shortage') &&
    (hasTag(term.verb, 'copula', 'exist') ||
      hasInflection(term.verb, 'progressive'))
  ) {
    return 0;
  }
  if (hasRole(term, 'moved')) {
    return getSignOfMove(term, timeline);
  }
  if (hasRole(term, 'activity')) {
    if (terms.some(other => hasRole(other, 'goal'))) {
      return -1;
    }
    const [first] = terms;
    const isSupply =
      hasRole(first, 'activity') &&
      (term.clause === first.clause ||
        !hasRole(closer, 'remainder', 'shortage'));
    requireThat(
      isSupply
        ? term.verb?.lemma === first.verb?.lemma
        : hasRole(closer, 'remainder', 'shortage'),
      `the effect of "${term.verb?.surface}" is unknown`,
    );
    requireThat(
      isSupply ||
        term.verb!.tags.length > 0 ||
        !terms.some(other => hasRole(other, 'loss')),
      `"${term.verb?.surface}" may add or remove`,
    );
    return isSupply ? 1 : -1;
  }
  // 「池から上がる」 leaves the pond although 上がる is a rise.
  const places = listLemmas(
    listMarkedWords(terms[0], 'に').filter(
      word => !isPerson(word) && !hasTag(word, 'time'),
    ),
  );
  if (
    hasTag(term.verb, 'arrive') &&
    hasRole(term, 'gain') &&
    containsLemma(listMarkedWords(term, 'から'), ...places)
  ) {
    requireThat(
      !containsLemma(listMarkedWords(term, 'に', 'へ'), ...places),
      `"${term.token.surface}" moves between two places`,
    );
    return containsLemma(
      listMarkedWords(term, 'から'),
      ...listLemmas(terms[0].descriptors),
    )
      ? -1
      : 1;
  }
  const recipients = listLemmas(listMarkedWords(term, 'に'));
  const isWithinPool =
    !holder &&
    hasTag(term.verb, 'give') &&
    terms.some(other => recipients.includes(other.owner?.lemma ?? ''));
  if (isWithinPool) {
    return 0;
  }
  return hasRole(term, 'loss', 'cost', 'subset') ? -1 : 1;
}
