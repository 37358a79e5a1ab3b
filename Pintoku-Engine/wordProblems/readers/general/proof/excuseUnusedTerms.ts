import {isCalendarUnit, NO_UNIT} from '../../../lexicon/counters';
import {listQuantities} from '../../../model/formula';
import type {ModelBuilder} from '../../../model/ModelBuilder';
import {hasLemma, hasTag} from '../../../parsing/tokens';
import type {Story, Token} from '../../../parsing/types';
import {getParticle, hasValue, isAsked, isGiven} from '../../mentions';
import {
  areDistinctItems,
  DESCRIPTIVE_SLOTS,
  findConflict,
  listWords,
  matchesFrame,
} from '../frames';
import {DAYS_KIND, type RateTerm} from '../linkRates';
import {
  hasRole,
  introducesItem,
  isChange,
  isQuestion,
  type Term,
} from '../terms';
import {isBroadNoun} from '../wordRelations';
import type {Reading} from './Reading';

/** 「3人合わせて」 or 「2日間の合計」 only says how many amounts are added. */
function isHeadcount(term: Term, {model, terms}: Reading): boolean {
  const partCounts = [
    ...model.relations
      .filter(({meaning}) => meaning === 'combine' || meaning === 'compare')
      .map(({formula}) => listQuantities(formula).length),
    new Set(terms.flatMap(other => other.owner?.lemma ?? [])).size,
    terms.filter(other => other.role === 'stock' && isGiven(other)).length,
  ];
  return (
    !hasTag(term.verb, 'divide') &&
    ((term.amount.unit.symbol === '人' &&
      term.modified.length === 0 &&
      ['は', 'が'].includes(getParticle(term) ?? '')) ||
      terms.every(other => other.token.offset > term.token.offset) ||
      terms.some(
        other =>
          (isQuestion(other) || hasRole(other, 'total')) &&
          other.clause.sentence === term.clause.sentence,
      )) &&
    !hasLemma(term.after[0], '分') &&
    model.relations.every(
      ({meaning}) => !['groups', 'perUnit', 'speed'].includes(meaning),
    ) &&
    partCounts.some(count => count > 1 && hasValue(term, count))
  );
}

/** The 1 of 「1冊買う」 is an article, unless its unit converts to another of the story, as 1週間 does. */
function isArticle(term: Term, {story}: Reading): boolean {
  return (
    hasValue(term, 1) &&
    (!isCalendarUnit(term.amount.unit) ||
      !story.mentions.some(
        ({amount: {unit}}) =>
          unit.symbol !== term.amount.unit.symbol && isCalendarUnit(unit),
      ))
  );
}

function hasAskedItem({frame}: Term, {mentions}: Story): boolean {
  return mentions.some(
    mention =>
      isAsked(mention) &&
      listWords(mention.frame, 'item').some(item => matchesFrame(item, frame)),
  );
}

/** An amount of another kind is irrelevant when it measures what the working only counts, or counts another item. */
function isOfAnotherKind(term: Term, {terms, story}: Reading): boolean {
  if (
    ['age', 'temperature'].includes(term.kind) ||
    hasTag(term.after[0], 'later')
  ) {
    return !terms.some(other => other.kind === 'age');
  }
  if (!term.amount.unit.isCounter) {
    return (
      term.amount.unit !== NO_UNIT &&
      terms.every(other => other.quantity.unit.isCounter) &&
      !['time', 'months', 'parts', DAYS_KIND].includes(term.kind)
    );
  }
  const frame = terms.flatMap(other => other.frame);
  const [items, usedItems] = [term.frame, frame].map(words =>
    listWords(words, 'item'),
  );
  const isCountedAlike = (item: Token) =>
    usedItems.some(
      used =>
        !areDistinctItems(item, used, story) &&
        (!introducesItem(term) || isBroadNoun(used)),
    );
  const isRecipient =
    ['に', 'で'].includes(getParticle(term) ?? '') ||
    (term.amount.unit.symbol === '人' &&
      terms.some(other => other.clause === term.clause));
  return (
    items.length > 0 &&
    !items.some(
      item =>
        isCountedAlike(item) ||
        matchesFrame(item, frame) ||
        hasTag(item, 'container'),
    ) &&
    !isRecipient &&
    !hasAskedItem(term, story) &&
    terms.every(other => other.quantity.unit.isCounter || !isChange(term))
  );
}

/** Of several like amounts, a comparison needs only those that it names. */
function isOutsideComparison(term: Term, {model, terms}: Reading): boolean {
  const compared = terms.filter(
    other => other.kind === term.kind && isGiven(other),
  );
  return (
    model.relations.every(({meaning}) =>
      ['compare', 'times', 'percent'].includes(meaning),
    ) &&
    compared.every(
      other =>
        other.role === term.role &&
        findConflict(term.frame, other.frame, DESCRIPTIVE_SLOTS),
    )
  );
}

/** 「カードは10枚入りの箱に入っています」 in a story that never counts boxes. */
function isIdlePackSize(
  {term, denominatorKind, denominator: {noun}}: RateTerm,
  {terms, story}: Reading,
): boolean {
  return (
    (!hasAskedItem(term, story) ||
      terms.some(other => isGiven(other) && hasAskedItem(other, story))) &&
    denominatorKind === 'unlinked' &&
    term.role === 'stock' &&
    (hasTag(noun, 'container')
      ? !terms.some(other => matchesFrame(noun!, other.frame))
      : hasTag(term.after[0], 'holding') &&
        ['に', 'で'].includes(getParticle(term) ?? '') &&
        terms.every(other => other.kind === terms[0].kind))
  );
}

/** Marks those of `unused` that can be shown not to matter. A chain of relations leaves no amount out. */
export function excuseUnusedTerms(
  builder: ModelBuilder,
  reading: Reading,
  unused: Term[],
  statedRates: RateTerm[],
): void {
  for (const term of unused.filter(isGiven)) {
    const rate = statedRates.find(other => other.term === term);
    const isSameKind = reading.terms.some(other => other.kind === term.kind);
    if (
      !isSameKind &&
      ((!rate && isHeadcount(term, reading)) || isArticle(term, reading))
    ) {
      builder.markStructural(term);
    } else if (
      (rate && isIdlePackSize(rate, reading)) ||
      (isSameKind
        ? !rate && isOutsideComparison(term, reading)
        : reading.model.relations.length === 1 &&
          isOfAnotherKind(term, reading))
    ) {
      builder.markDistractor(term);
    }
  }
}
