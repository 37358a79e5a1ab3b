import {CATEGORY_TAGS, COMPLEMENTS, THINGS} from '../../lexicon/things';
import {requireThat} from '../../model/ReadingFailure';
import {
  hasLemma,
  hasTag,
  isPerson,
  listDescriptors,
  listLemmas,
} from '../../parsing/tokens';
import type {Token} from '../../parsing/types';

import {hasRole, isMoney, type Term} from './terms';

const GENERAL_PERSON_LEMMAS = ['人', '子ども', '生徒', '児童', '客', '学生'];

/** True when `noun` names a category that `other` may belong to: 果物 and りんご. */
export function isHypernym(
  noun: Token | undefined,
  other: Token | undefined,
): boolean {
  if (!noun || !other || noun.lemma === other.lemma) {
    return false;
  }
  if (
    (other.lemma.endsWith(noun.lemma) ||
      (noun.lemma.length > 2 && other.lemma.startsWith(noun.lemma))) &&
    !hasTag(other, 'thing')
  ) {
    return true;
  }
  const category = CATEGORY_TAGS.find(tag =>
    THINGS[tag].startsWith(`${noun.lemma}|`),
  );
  return category
    ? hasTag(other, category) || other.tags.length === 0
    : hasLemma(noun, ...GENERAL_PERSON_LEMMAS) &&
        !areComplements([noun], [other]) &&
        other.lemma !== '先生';
}

export function areComplements(left: Token[], right: Token[]): boolean {
  const [leftLemmas, rightLemmas] = [left, right].map(listLemmas);
  return COMPLEMENTS.some(pair =>
    [pair, pair.toReversed()].some(
      ([one, other]) => leftLemmas.includes(one) && rightLemmas.includes(other),
    ),
  );
}

export function isQuality(token: Token): boolean {
  return token.kind === 'adjective' || hasTag(token, 'colour', 'denomination');
}

export function listOwnWords(term: Term): Token[] {
  return [
    ...term.descriptors,
    ...term.after,
    ...(term.verb ? [term.verb] : []),
  ];
}

type Facet = (term: Term) => Token[];

const getItem: Facet = ({item}) => (item ? [item] : []);
const getOwner: Facet = ({owner}) =>
  owner && !hasTag(owner, 'everyone') ? [owner] : [];
const getQualities: Facet = ({modifiers}) =>
  modifiers.filter(word => isQuality(word) && !hasTag(word, 'quality'));
const getTimes: Facet = ({descriptors}) =>
  descriptors.filter(word => hasTag(word, 'time', 'label'));
const getContext: Facet = term =>
  term.descriptors.filter(
    word =>
      !isQuality(word) &&
      !listLemmas(
        [getItem, getOwner, getTimes].flatMap(facet => facet(term)),
      ).includes(word.lemma),
  );

/** The words by which `term` picks out other terms, without any that it only inherits. */
export function listNamedLemmas(term: Term): string[] {
  const inherited = term.isItemElided ? [term.item, ...term.modifiers] : [];
  return listLemmas([
    ...term.descriptors.filter(word => !inherited.includes(word)),
    ...(term.descriptors.length === 0 && term.isItemElided
      ? []
      : listDescriptors([...term.lead, ...term.before]).filter(
          word => !hasTag(word, 'pronoun'),
        )),
  ]);
}

/** True when `named` has all that sets another term apart from `term` in `facet`, and nothing of its own. */
function isOutnamed(
  term: Term,
  terms: Term[],
  facet: Facet,
  named: string[],
): boolean {
  const own = listLemmas(facet(term));
  return terms.some(other => {
    const theirs = listLemmas(facet(other));
    const [ownOnly, theirsOnly] = [
      own.filter(lemma => !theirs.includes(lemma)),
      theirs.filter(lemma => !own.includes(lemma)),
    ];
    return (
      ownOnly.length > 0 &&
      theirsOnly.length > 0 &&
      (facet !== getContext || theirsOnly.length <= ownOnly.length) &&
      theirsOnly.every(lemma => named.includes(lemma)) &&
      !ownOnly.some(lemma => named.includes(lemma))
    );
  });
}

/**
 * Returns the terms that `closer` is about: asked for blue marbles, it drops the
 * red ones. In a timeline, who acts when and where does not set a change apart.
 */
export function selectTerms(
  closer: Term,
  terms: Term[],
  isTimeline: boolean,
): Term[] {
  const named = listNamedLemmas(closer);
  requireThat(
    !closer.before.some(
      (token, index) =>
        hasTag(token, 'time') && hasLemma(closer.before[index + 1], 'から'),
    ),
    'a total covers a span of time',
  );
  const stocks = terms.filter(term => hasRole(term, 'stock'));
  const isJoint = closer.clause.tokens.some(
    token =>
      hasTag(token, 'everyone') ||
      (token.amount?.unit.symbol === '人' && token !== closer.token),
  );
  const circumstances =
    isJoint || isTimeline
      ? [getTimes, getContext]
      : [getOwner, getTimes, getContext];
  return terms.filter(term => {
    const isMember =
      isHypernym(closer.item, term.item) ||
      term.modifiers.some(word => word.lemma === closer.item?.lemma) ||
      (isTimeline &&
        (isMoney(term.kind) ||
          (isPerson(term.item) &&
            !hasRole(term, 'stock') &&
            stocks.length < 2)));
    const rivals = isTimeline ? stocks : terms;
    return !(
      (!isMember && isOutnamed(term, terms, getItem, named)) ||
      isOutnamed(term, terms, getQualities, named) ||
      (rivals.includes(term) &&
        circumstances.some(facet => isOutnamed(term, rivals, facet, named)))
    );
  });
}
