import {ANIMAL_COUNTERS} from '../../lexicon/counters';
import {FALL_LEMMAS, RISE_LEMMAS} from '../../lexicon/predicates';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {
  findAttribute,
  findComparative,
  findPreviousClause,
  getParticle,
  hasMarker,
  isAsked,
  isGiven,
  isNegated,
  listLeadingTokens,
  listOwnTokens,
} from '../mentions';
import {
  actsOnRemainder,
  isCash,
  isConditional,
  isMoney,
  isRemainderWord,
  isState,
  type Role,
} from './terms';

function isWholeOfSubset({after, modified}: Mention): boolean {
  return containsTag(after.slice(0, modified.length + 2), 'among');
}

function isTotal(mention: Mention, story: Story): boolean {
  const {clause, token} = mention;
  const previous = findPreviousClause(mention, story);
  const isTogether = clause.tokens.some(
    (word, index) =>
      word.offset < token.offset &&
      isParticle(clause.tokens[index + 1], 'で') &&
      (hasTag(word, 'everyone') ||
        /^(?:ふたり|二人)$/.test(word.surface) ||
        (word.surface === '2人' &&
          mention.amount.unit.isCounter &&
          !containsTag(story.tokens, 'divide', 'distributive'))),
  );
  return (
    containsTag(listOwnTokens(mention), 'total', 'combine') ||
    containsLemma(mention.before, '和') ||
    (isTogether &&
      !hasTag(mention.verb, 'divide') &&
      (isAsked(mention) || !hasTag(mention.verb, 'consume'))) ||
    (hasTag(previous?.predicate, 'combine') && isConditional(previous))
  );
}

/** The amount that 「あと何個」 counts up to: 100個まで, 1000羽にするには, 55人乗れるバス. */
function isLimit(mention: Mention, {mentions}: Story): boolean {
  const {verb, after, clause, amount} = mention;
  const isCapacity =
    (hasInflection(verb, 'potential') ||
      hasMarker(mention, 'capacity') ||
      hasLemma(after[0], '乗り') ||
      (hasLemma(verb, '入る') && clause.head.length > 0)) &&
    !hasInflection(after[0], 'past', 'progressive') &&
    mentions[0] === mention;
  const isFilled = mentions.some(
    other =>
      other !== mention &&
      isGiven(other) &&
      other.amount.unit.dimension === amount.unit.dimension &&
      hasTag(other.verb, 'put') &&
      hasInflection(other.verb, 'past'),
  );
  return (
    isGiven(mention) &&
    (mentions.some(other => isAsked(other) && hasMarker(other, 'further'))
      ? (isParticle(after[0], 'まで') && !hasInflection(verb, 'past')) ||
        (isParticle(after[0], 'に') && hasLemma(after[1], 'する')) ||
        (mentions[0] === mention &&
          amount.unit.isCounter &&
          (hasInflection(verb, 'obligation', 'planned') ||
            containsLemma(clause.sentence, '目標')) &&
          !hasTag(verb, 'divide')) ||
        isCapacity
      : isCapacity && isFilled)
  );
}

/** The role that words other than the verb's own meaning give. */
function findMarkedRole(mention: Mention, story: Story): Role | undefined {
  const {verb, before, modified, after} = mention;
  if (
    containsTag(listLeadingTokens(mention), 'difference') ||
    hasTag(verb, 'differ') ||
    hasTag(after[0], 'difference')
  ) {
    return 'difference';
  }
  if (hasTag(verb, 'lack') || (hasTag(verb, 'suffice') && isNegated(mention))) {
    return 'shortage';
  }
  if (
    hasTag(verb, 'remain') ||
    ([...before, ...modified, ...after.slice(0, 1)].some(isRemainderWord) &&
      (!actsOnRemainder(before) || containsLemma(before, 'おつり')))
  ) {
    return 'remainder';
  }
  const furtherIndex = before.findLastIndex(token => hasTag(token, 'further'));
  const isAfterwards =
    before[furtherIndex + 1]?.kind === 'comma' ||
    isParticle(before[furtherIndex + 1], 'に', 'の');
  if (
    furtherIndex >= 0 &&
    !isAfterwards &&
    (isAsked(mention) ||
      getParticle(mention) === 'で' ||
      hasTag(verb, 'exist', 'hold', 'need') ||
      (isConditional(mention.clause) && !mention.clause.isQuestion))
  ) {
    return hasTag(verb, 'exist', 'hold') && !isConditional(mention.clause)
      ? 'remainder'
      : 'shortage';
  }
  if (
    containsLemma(after, 'まだ') &&
    hasTag(verb, 'exist') &&
    isGiven(mention) &&
    after.includes(verb!)
  ) {
    return 'remainder';
  }
  if (isNegated(mention) && !isWholeOfSubset(mention)) {
    return isAsked(mention) ? 'remainder' : 'subset';
  }
  if (
    !isAsked(mention) &&
    (hasTag(verb, 'need') || hasInflection(verb, 'obligation', 'desire')) &&
    !hasTag(verb, 'buy', 'give', 'divide') &&
    !(hasTag(verb, 'consume') && story.mentions[0] !== mention)
  ) {
    return 'goal';
  }
  if (isLimit(mention, story)) {
    return 'goal';
  }
  // A tank that holds 80L is full at 80L.
  if (
    hasLemma(verb, '入る') &&
    verb!.inflections.every(form => form === 'plain') &&
    !isAsked(mention) &&
    containsTag(story.tokens, 'full')
  ) {
    return 'final';
  }
  if (isTotal(mention, story)) {
    return 'total';
  }
  const comparative = findComparative(mention);
  if (
    hasTag(verb, 'reduce') ||
    hasTag(after[0], 'discount') ||
    hasLemma(comparative, '安い')
  ) {
    return 'rebate';
  }
  if (comparative) {
    return hasTag(comparative, 'more') ? 'gain' : 'loss';
  }
  const isOutcome =
    hasTag(verb, 'copula') &&
    !before.some(isEntity) &&
    isConditional(findPreviousClause(mention, story));
  // 「85円にふえました」 states the outcome, not the change.
  const isReached =
    ['に', 'まで'].includes(after[0]?.lemma) &&
    containsLemma(mention.clause.sentence, ...RISE_LEMMAS, ...FALL_LEMMAS);
  const isMade =
    isGiven(mention) &&
    isParticle(after[0], 'に') &&
    hasLemma(after[1], 'する') &&
    hasInflection(after[1], 'past');
  return hasTag(verb, 'become') || isOutcome || isReached || isMade
    ? 'final'
    : undefined;
}

function getMoneyRole(
  mention: Mention,
  {tokens, mentions}: Story,
): Role | undefined {
  const {verb, item, isItemElided, modified} = mention;
  const hasGoods =
    item !== undefined &&
    !isItemElided &&
    (!isCash(item) || isParticle(modified[0], 'の'));
  if (
    hasTag(verb, 'sell') ||
    hasLemma(verb, '売れる') ||
    hasLemma(findAttribute(mention), '利益', '収入')
  ) {
    return 'gain';
  }
  if (
    hasLemma(verb, '出す', '出し合う') ||
    (mentions.findLast(
      other => !isAsked(other) && hasTag(other.verb, 'pay', 'give'),
    ) === mention &&
      containsLemma(tokens, 'おつり')) ||
    ((!hasGoods ||
      (mentions[0] === mention &&
        mentions[1]?.clause === mention.clause &&
        ![...mention.before, ...modified].includes(item!) &&
        !mention.clause.head.includes(item!))) &&
      hasTag(verb, 'buy') &&
      getParticle(mention) === 'で')
  ) {
    return 'stock';
  }
  const isPrice =
    (hasGoods &&
      !(hasTag(verb, 'hold') && /かーど$|券$|予算/.test(item.lemma)) &&
      (modified.includes(item) ||
        getParticle(mention) === 'で' ||
        !verb ||
        hasTag(verb, 'copula'))) ||
    hasLemma(findAttribute(mention), '値段', '代金', '費用', '料金');
  return isPrice || hasTag(verb, 'buy', 'pay', 'cost') || hasLemma(verb, '使う')
    ? 'cost'
    : undefined;
}

/** True for the 8個 of 「8個でジャムを作る」. */
export function isMaterial({verb, after, amount: {unit}}: Mention): boolean {
  return (
    hasLemma(verb, '作る') &&
    isParticle(after[0], 'で') &&
    !['人', 'time'].includes(unit.dimension)
  );
}

function getVerbRole(mention: Mention, story: Story): Role {
  const {verb, before, clause} = mention;
  const whole = story.mentions.find(
    ({token, amount}) =>
      token.offset < mention.token.offset &&
      amount.unit.dimension === mention.amount.unit.dimension &&
      !amount.value?.equals(1),
  );
  // 「6本が当たりでした」 and 「2個はくさっていました」 describe some of an earlier amount.
  const isDescribed =
    whole !== undefined &&
    ['は', 'が'].includes(getParticle(mention) ?? '') &&
    mention.modified.length === 0 &&
    (hasTag(verb, 'copula') ||
      (hasInflection(verb, 'progressive') && hasTag(verb, 'leave')));
  if (isDescribed) {
    return 'subset';
  }
  const isAmong =
    containsTag(before, 'among') ||
    (whole !== undefined && getParticle(mention) === 'は' && !isAsked(mention));
  // 「2Lのジュースを3dL飲む」 acts on part of the first amount.
  const isActedOnInPart =
    (getParticle(mention) === 'を' ||
      (getParticle(mention) === 'が' &&
        ['length', 'volume', 'mass'].includes(
          mention.amount.unit.dimension,
        ))) &&
    mention.modified.length > 0 &&
    story.mentions.some(
      other =>
        other.clause === clause &&
        other.token.offset > mention.token.offset &&
        other.amount.unit.dimension === mention.amount.unit.dimension &&
        other.modified.length === 0 &&
        !other.before.some(
          token =>
            isEntity(token) && !hasTag(token, 'time', 'person', 'container'),
        ) &&
        (!containsLemma(other.before, 'は', 'が') ||
          !containsLemma(mention.before, 'は', 'が')),
    );
  // 「うさぎが5ひき草を食べています」 counts the subject.
  const isScene =
    story.mentions[0] === mention &&
    hasInflection(verb, 'progressive') &&
    hasTag(verb, 'consume') &&
    ['人', ...ANIMAL_COUNTERS].includes(mention.amount.unit.symbol) &&
    (getParticle(mention) === 'が' || isParticle(before.at(-1), 'が'));
  if (
    isScene ||
    isActedOnInPart ||
    getParticle(mention) === 'から' ||
    (getParticle(mention) === 'の' &&
      mention.after.length === mention.modified.length + 1) ||
    isWholeOfSubset(mention)
  ) {
    return 'stock';
  }
  if (
    hasTag(verb, 'consume', 'leave', 'give', 'sell') ||
    (hasTag(verb, 'divide') && whole && whole.clause !== clause)
  ) {
    return 'loss';
  }
  if (hasInflection(verb, 'away') && hasTag(verb, 'move', 'hold', 'take')) {
    return 'loss';
  }
  if (isMaterial(mention)) {
    return 'loss';
  }
  if (isAmong) {
    return 'subset';
  }
  if (
    (hasInflection(verb, 'toward') &&
      (hasTag(verb, 'move', 'hold', 'take', 'put') ||
        hasLemma(verb, '引っ越す'))) ||
    (hasLemma(verb, '到着する') && mention.amount.unit.isCounter)
  ) {
    return 'gain';
  }
  const isOngoing =
    hasInflection(verb, 'progressive') && !hasTag(verb, 'progress');
  // In 「96ページの本を読む」 the amount is the size of the whole book.
  const isSize =
    hasTag(verb, 'progress') &&
    mention.modified.length > 0 &&
    !hasInflection(verb, 'past');
  if (
    !verb ||
    isOngoing ||
    isSize ||
    hasTag(
      verb,
      'exist',
      'hold',
      'copula',
      'divide',
      'observe',
      'ask',
      'stand',
      'combine',
    ) ||
    (hasTag(verb, 'start', 'finish') && getParticle(mention) === 'で')
  ) {
    return hasLemma(verb, '咲く') && !isState ? 'gain' : 'stock';
  }
  if (hasTag(verb, 'acquire', 'buy', 'receive', 'arrive', 'add')) {
    return 'gain';
  }
  if (hasTag(verb, 'put', 'take')) {
    return getParticle(mention) === 'に' &&
      !containsLemma(clause.tokens, 'ずつ')
      ? 'stock'
      : 'moved';
  }
  return 'activity';
}

/** Returns what `mention` does in the account of `kind`. */
export function getRole(mention: Mention, kind: string, story: Story): Role {
  return (
    findMarkedRole(mention, story) ??
    (isMoney(kind) ? getMoneyRole(mention, story) : undefined) ??
    getVerbRole(mention, story)
  );
}
