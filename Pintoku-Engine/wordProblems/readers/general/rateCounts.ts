import {NO_UNIT} from '../../lexicon/counters';
import {requireThat} from '../../model/ReadingFailure';
import {isLightVerb} from '../../parsing/readFrames';
import {
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
} from '../../parsing/tokens';
import type {Story} from '../../parsing/types';
import {getUnitNoun, qualifyNoun} from '../labels';
import {hasMarker, isAsked, isNegated} from '../mentions';
import {listWords} from './frames';
import {type RateTerm} from './linkRates';
import {
  actsOnRemainder,
  hasRole,
  isMoney,
  isQuestion,
  type Role,
  type Term,
} from './terms';
import {isSameEvent} from './wordRelations';

/** Returns the role that the count of a rate has among several amounts of its kind. */
export function getCountRole(
  {term}: RateTerm,
  account: Term[],
  {tokens, mentions}: Story,
): Role {
  const [question] = mentions.filter(isAsked);
  if (account.some(isQuestion)) {
    const hasWhole = account.some(
      other =>
        hasRole(other, 'stock') ||
        (hasRole(other, 'total') &&
          account.some(rest => hasRole(rest, 'remainder'))),
    );
    return hasWhole && account.some(other => hasRole(other, 'remainder'))
      ? 'loss'
      : 'stock';
  }
  const asksRest =
    containsTag(question.clause.sentence, 'remainder', 'remain', 'further') ||
    hasTag(question.verb, 'hold', 'exist');
  if (account.some(other => hasRole(other, 'remainder', 'final'))) {
    requireThat(
      !asksRest && !hasTag(term.verb, 'divide'),
      'the rate may apply to the remainder or to the change',
    );
    return 'moved';
  }
  if (account.filter(other => hasRole(other, 'goal')).length === 1) {
    return 'remainder';
  }
  requireThat(
    !isMoney(term.kind) ||
      !(
        account.some(other => hasTag(other.verb, 'exist', 'hold')) &&
        account.some(other => hasTag(other.verb, 'buy'))
      ),
    'the price may be of what is bought or of all',
  );
  // 「13人に5個ずつ作りました。2人は来ませんでした。何個作りましたか」
  requireThat(
    !hasInflection(question.verb, 'past') ||
      isLightVerb(term.verb) ||
      !isSameEvent(question.verb, term.verb) ||
      account.filter(other => other.clause.sentence === term.clause.sentence)
        .length !== 1 ||
      account[0].clause.sentence !== term.clause.sentence,
    'the asked event has a count of its own',
  );
  const removals = account.filter(other => hasRole(other, 'loss', 'subset'));
  if (removals.length === 0 || removals.length === account.length) {
    return asksRest && containsTag(tokens, 'remainder', 'remain', 'further')
      ? 'remainder'
      : 'total';
  }
  const namesRest =
    !removals.some(isNegated) &&
    (containsTag(question.clause.sentence, 'remainder', 'remain', 'further') ||
      (asksRest &&
        !isMoney(term.kind) &&
        !removals.some(other => hasRole(other, 'subset'))));
  requireThat(
    namesRest ||
      (removals.every(isNegated) &&
        !hasMarker(question, 'further') &&
        ![question, term].some(({frame}) =>
          listWords(frame).some(word => hasInflection(word, 'negative')),
        )) ||
      containsTag(tokens, 'free') ||
      actsOnRemainder(term.clause.sentence),
    'the rate may apply to the remainder or to the removal',
  );
  return 'remainder';
}

/** A count that the story leaves to be worked out from the other amounts of its kind. */
export function createCount(
  rate: RateTerm,
  template: Term | undefined,
  role: Role,
  name: string,
): Term {
  const unit = template?.quantity.unit ?? rate.denominator.unit ?? NO_UNIT;
  return {
    ...rate.term,
    verb: undefined,
    before: [],
    lead: [],
    item: template?.item,
    isItemElided: true,
    descriptors: [],
    frame: [],
    modifiers: [],
    kind: rate.denominatorKind,
    role,
    quantity: {label: qualifyNoun(name, getUnitNoun(unit)), unit},
    isDerived: true,
  };
}

export function findOwnCount(
  rate: RateTerm,
  rates: RateTerm[],
  counts: Term[],
): Term | undefined {
  const {token, clause, item, descriptors} = rate.term;
  const getDistance = (count: Term, {term}: RateTerm) => {
    const distance = count.token.offset - term.token.offset;
    return (
      (count.clause === term.clause ? 0 : 100) +
      (count.clause.sentence === term.clause.sentence ? 0 : 1000) +
      (distance > 0 ? distance : -distance * 3)
    );
  };
  const ownWords = descriptors.filter(
    word =>
      !rates.some(
        other =>
          other !== rate &&
          other.term.descriptors.some(({lemma}) => lemma === word.lemma),
      ),
  );
  const named = counts.filter(
    count =>
      !count.isItemElided &&
      count.descriptors.some(word =>
        hasLemma(word, ...ownWords.map(({lemma}) => lemma)),
      ),
  );
  const nearest = counts
    .filter(
      count =>
        count.clause.sentence === clause.sentence &&
        rates.every(
          other => getDistance(count, rate) <= getDistance(count, other),
        ),
    )
    .filter(
      count =>
        !hasRole(count, 'total') ||
        (count.item?.lemma === item?.lemma &&
          count.token.offset < token.offset),
    );
  return named.length === 1 && !hasRole(named[0], 'total')
    ? named[0]
    : nearest[0];
}
