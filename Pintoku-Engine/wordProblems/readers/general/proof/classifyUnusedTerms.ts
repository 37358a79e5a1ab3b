import {isCalendarUnit, isClassifier, NO_UNIT} from '../../../lexicon/counters';
import {listQuantities} from '../../../model/formula';
import type {ModelBuilder} from '../../../model/ModelBuilder';
import {
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
} from '../../../parsing/tokens';
import type {Story, Token} from '../../../parsing/types';
import {
  getParticle,
  hasMarker,
  hasValue,
  isAsked,
  isGiven,
} from '../../mentions';
import {
  areDistinctItems,
  DESCRIPTIVE_SLOTS,
  findConflict,
  listWords,
  matchesFrame,
} from '../frames';
import {DAYS_KIND, getNounKind, type RateTerm} from '../linkRates';
import {
  hasRole,
  introducesItem,
  isChange,
  isQuestion,
  type Term,
} from '../terms';
import {isBroadNoun, sharesWord} from '../wordRelations';
import {hasMeaning, type Reading} from './Reading';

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

/**
 * A clause of its own about another dimension cannot enter a comparison, nor a
 * product whose count is named. A sum of counts takes no duration and no price.
 */
function isIndependentAmount(
  term: Term,
  rate: RateTerm | undefined,
  reading: Reading,
): boolean {
  const {terms, rates, story} = reading;
  const {unit} = term.amount;
  if (
    term.clause.isQuestion ||
    unit === NO_UNIT ||
    ['parts', 'proportion'].includes(term.kind) ||
    terms.some(other => other.clause === term.clause)
  ) {
    return false;
  }
  const isTemporal = (kind: string) =>
    ['time', 'months', DAYS_KIND].includes(kind);
  if (isTemporal(term.kind)) {
    return (
      !isCalendarUnit(unit) && !terms.some(other => isTemporal(other.kind))
    );
  }
  if (rate) {
    return !hasAskedItem(term, story) || !unit.isCounter;
  }
  const hasNamedCount = rates.some(
    ({denominator: {unit: perUnit, noun}, denominatorKind}) =>
      perUnit?.dimension === denominatorKind ||
      (noun && getNounKind(noun) === denominatorKind),
  );
  const items = listWords(term.frame, 'item');
  return (
    unit.isCounter &&
    !terms.some(other => items.some(item => matchesFrame(item, other.frame))) &&
    (hasMeaning(reading, 'compare') ||
      (hasNamedCount &&
        !(isClassifier(unit) && story.mentions[0].token === term.token) &&
        hasRole(term, 'stock') &&
        items.length > 0 &&
        (term.kind !== '人' ||
          !story.mentions.some(
            mention =>
              isAsked(mention) &&
              mention.clause.sentence.some(
                token =>
                  hasTag(token, 'everyone', 'total') ||
                  sharesWord([token], items),
              ),
          )) &&
        !containsTag(items, 'container')))
  );
}

/** 「60の座席があります…あと何人」 counts up to the first amount, whatever its counter. */
function mayBeGoal(
  {token, amount}: Term,
  {story: {mentions}}: Reading,
): boolean {
  return (
    amount.unit.isCounter &&
    mentions[0].token === token &&
    mentions.some(
      mention =>
        isAsked(mention) &&
        hasMarker(mention, 'further') &&
        hasInflection(mention.verb, 'potential'),
    )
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
function isUnusedPackSize(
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
export function classifyUnusedTerms(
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
      (rate && isUnusedPackSize(rate, reading)) ||
      (isSameKind
        ? !rate && isOutsideComparison(term, reading)
        : reading.model.relations.length === 1 &&
          !mayBeGoal(term, reading) &&
          (isOfAnotherKind(term, reading) ||
            isIndependentAmount(term, rate, reading)))
    ) {
      builder.markDistractor(term);
    }
  }
}
