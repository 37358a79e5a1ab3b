import {containsTag, hasTag, listLemmas} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {
  getDimension,
  getParticle,
  hasValue,
  isAsked,
  isDistributive,
  isGiven,
  listMentions,
  listUnitFacts,
} from '../mentions';
import {findRates} from './findRates';

/** 「8cmずつに切ります。8cmのリボンは…」 states one amount twice. */
function isRestatement(mention: Mention, {mentions}: Story): boolean {
  const {amount, clause, modified} = mention;
  return (
    (modified.length > 0 ||
      clause.head.length > 0 ||
      (amount.unit.symbol === '週間' && !hasTag(mention.verb, 'become'))) &&
    isGiven(mention) &&
    (!hasValue(mention, 1) || amount.unit.symbol === '週間') &&
    mentions.some(
      other =>
        isAsked(other) &&
        (other.clause === clause || other.before.includes(clause.head[0])),
    ) &&
    mentions
      .slice(0, mentions.indexOf(mention))
      .some(
        earlier =>
          earlier.clause !== clause &&
          earlier.amount.unit.symbol === amount.unit.symbol &&
          earlier.amount.value?.equals(amount.value!),
      )
  );
}

/** 「2人の合計」 and 「2つの市のちがい」 only say how many parties the story has named. */
function isPartyCount(mention: Mention, {mentions}: Story): boolean {
  const {amount, clause} = mention;
  const others = mentions.filter(other => other !== mention && isGiven(other));
  const isSummary = mentions.some(
    other =>
      (other.clause === clause || hasTag(clause.predicate, 'combine')) &&
      other.token.offset > mention.token.offset &&
      (isAsked(other) || containsTag(other.before, 'total', 'operation')),
  );
  const partyCounts = [
    new Set(
      others.flatMap(({owner}) =>
        owner && !hasTag(owner, 'everyone', 'pronoun') ? [owner.lemma] : [],
      ),
    ).size,
    containsTag(clause.tokens, 'difference', 'operation') ? 2 : 0,
    clause.isQuestion &&
    containsTag(clause.sentence, 'total', 'combine') &&
    new Set(others.map(getDimension)).size === 1 &&
    !others.some(isDistributive)
      ? others.length
      : 0,
  ];
  return (
    (amount.unit.symbol === '人' ||
      amount.unit.spelling === 'つ' ||
      containsTag(clause.tokens, 'difference')) &&
    amount.unit.isCounter &&
    isSummary &&
    getParticle(mention) !== 'に' &&
    !containsTag(clause.sentence, 'divide') &&
    !mentions.some(
      other =>
        other !== mention &&
        other.amount.unit.symbol === amount.unit.symbol &&
        hasValue(other, 1) &&
        amount.unit.symbol === '人',
    ) &&
    partyCounts.some(count => count > 1 && hasValue(mention, count))
  );
}

/** 「この2日間で」 after an amount for each of two named days. */
function isPeriodCount(mention: Mention, {mentions, tokens}: Story): boolean {
  const [period] = /[日週月年]/.exec(mention.amount.unit.symbol) ?? [];
  const periodCount = listLemmas(
    tokens.filter(
      token =>
        hasTag(token, 'time', 'label') && token.lemma.includes(period ?? '日'),
    ),
  ).length;
  return (
    period !== undefined &&
    mention.clause.isQuestion &&
    periodCount > 1 &&
    hasValue(mention, periodCount) &&
    mentions.filter(({descriptors}) =>
      containsTag(descriptors, 'time', 'label'),
    ).length >= periodCount &&
    !containsTag(tokens, 'average')
  );
}

/** 「3種類の箱」 introduces the boxes, and 「30本を1つの箱に入れ、残りを…」 says "a box". */
function isDescriptive(mention: Mention, {mentions, tokens}: Story): boolean {
  const {amount, clause, token} = mention;
  if (amount.unit.symbol === '種類') {
    return (
      isGiven(mention) &&
      !containsTag(tokens, 'distributive', 'each') &&
      mentions.filter(other => other.amount.unit.symbol === '種類').length === 1
    );
  }
  return (
    hasValue(mention, 1) &&
    getParticle(mention) === 'に' &&
    !containsTag(clause.tokens, 'distributive') &&
    mentions.findLast(other => other.clause === clause) === mention &&
    containsTag(
      clause.sentence.filter(word => word.offset > token.offset),
      'remainder',
      'combine',
    )
  );
}

/** Returns the mentions that add no number to the story. */
export function listRedundantMentions(story: Story): Mention[] {
  return [
    ...listUnitFacts(story),
    ...story.mentions.filter(
      mention =>
        isDescriptive(mention, story) ||
        isRestatement(mention, story) ||
        isPartyCount(mention, story) ||
        isPeriodCount(mention, story),
    ),
  ];
}

/**
 * True when the story gives two amounts. Both are then needed, so a word of
 * unknown effect cannot set one aside, and only the operation is in doubt.
 */
export function isMinimalStory(story: Story): boolean {
  const {mentions} = story;
  const isPair = (mention: Mention) =>
    mention.amount.unit.symbol === '人' &&
    hasValue(mention, 2) &&
    getParticle(mention) === 'で' &&
    listMentions(story, '人').length === 1;
  const nonOperands = [
    ...listRedundantMentions(story),
    ...findRates(mentions, story).map(rate => rate.unitMention),
  ];
  return (
    mentions.filter(
      mention =>
        isGiven(mention) && !nonOperands.includes(mention) && !isPair(mention),
    ).length <= 2
  );
}
