import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {
  hasTag,
  isPerson,
  listLemmas,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {
  getDimension,
  getParticle,
  hasMarker,
  isAsked,
  isGiven,
  isNegated,
} from '../mentions';
import {findBase} from './comparisonPhrases';
import {
  findRemainderBase,
  findTerm,
  insertImpliedBase,
  insertImpliedTerm,
  listKeywords,
} from './findTerm';
import {getRole} from './getRole';
import {checkSameQuantity} from './proof/checkSameQuantity';
import {relateProportion} from './relateProportion';
import {hasRole, isQuestion, isState, type Term} from './terms';
import {areComplements, isSameEvent} from './wordRelations';

/** True for a proportion that is followed by what its part is or does. */
export function describesPart(mention: Mention): boolean {
  return (
    !isAsked(mention) &&
    mention.amount.unit.symbol !== '倍' &&
    (mention.modified.length === 0 ||
      (isPerson(mention.modified.at(-1)) && getParticle(mention) === 'が')) &&
    listKeywords(mention.after).length > 0 &&
    !hasTag(mention.verb, 'hold')
  );
}

function findWhole(
  mention: Mention,
  terms: Term[],
  story: Story,
): Term | undefined {
  const {phrase, term} = findBase(mention, terms, story);
  const isEarlier = (other: Term) => other.token.offset < mention.token.offset;
  const candidates = terms.filter(
    other =>
      isQuestion(other) ||
      isEarlier(other) ||
      hasMarker(other, 'total', 'initial'),
  );
  const named =
    term ??
    findRemainderBase(mention, phrase, terms) ??
    findTerm(
      phrase,
      [],
      candidates.filter(
        other =>
          !hasRole(other, 'remainder') &&
          other.verb?.lemma !== mention.verb?.lemma,
      ),
    );
  requireThat(
    named ?? (phrase.length > 0 || terms.filter(isEarlier).length <= 1),
    `"${mention.token.surface}" may be of several amounts`,
  );
  const isImplied =
    phrase.length > 0 &&
    terms.some(other => hasRole(other, 'remainder') && isGiven(other));
  return (
    named ??
    candidates.find(
      other =>
        hasRole(other, 'stock', 'total', 'gain') &&
        !other.isDerived &&
        !(
          isQuestion(other) &&
          !isState(other) &&
          isSameEvent(other.verb, mention.verb)
        ),
    ) ??
    (isImplied
      ? insertImpliedBase(terms, mention, 'はじめ', {role: 'stock'})
      : undefined)
  );
}

/** 「そのうち45%が女子」, 「3/8を読みました」: the part is described after the proportion. */
function findPart(
  mention: Mention,
  base: Term,
  terms: Term[],
  story: Story,
): Term {
  const description = listKeywords([
    ...mention.after,
    ...listMarkedPhrases(mention.before, 'が').flat(),
  ]).filter(
    word =>
      word.kind === 'verb' ||
      !listLemmas(base.descriptors).includes(word.lemma),
  );
  const others = terms.filter(
    term =>
      term !== base &&
      !term.isDerived &&
      !hasRole(term, 'remainder', 'shortage', 'total') &&
      isNegated(term) === isNegated(mention) &&
      !areComplements(description, term.descriptors),
  );
  const isOnlyShare =
    story.mentions
      .filter(other => getDimension(other) === 'proportion')
      .at(-1) === mention;
  const stated =
    isOnlyShare &&
    ((base.isDerived && hasRole(base, 'stock')) ||
      !terms.some(term => hasRole(term, 'remainder') && !term.isDerived))
      ? findTerm(description, [], others)
      : undefined;
  if (stated) {
    checkSameQuantity(
      stated,
      mention.frame.filter(({token}) => description.includes(token)),
      story,
    );
    return hasRole(stated, 'loss') || isQuestion(stated)
      ? stated
      : Object.assign(stated, {role: 'subset'});
  }
  const part = insertImpliedTerm(terms, base, mention, description);
  const role = getRole({...mention, before: []}, base.kind, story);
  if (role !== 'stock' && mention.verb?.pastForm) {
    part.quantity.label = `${mention.verb.pastForm} ${part.quantity.label.split(' ').at(-1)}`;
  }
  return Object.assign(part, {
    whole: base.quantity,
    verb: mention.verb,
    owner: base.owner,
    item: base.item,
    role: role === 'loss' ? role : 'subset',
  });
}

export function relatePart(
  builder: ModelBuilder,
  mention: Mention,
  terms: Term[],
): void {
  const whole = findWhole(mention, terms, builder.story);
  requireThat(whole, `"${mention.token.surface}" has no base`);
  relateProportion(
    builder,
    mention,
    whole.quantity,
    findPart(mention, whole, terms, builder.story).quantity,
  );
}
