import {
  getUnit,
  isClassifier,
  NO_UNIT,
  type Unit,
} from '../../lexicon/counters';
import type {Tag} from '../../lexicon/lexicon';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
  isPerson,
  listLemmas,
  listMarkedPhrases,
  readPhraseAfter,
} from '../../parsing/tokens';
import type {Denominator, Mention, Story, Token} from '../../parsing/types';
import {
  findAttribute,
  getDimension,
  getParticle,
  hasValue,
  isAsked,
  isDistributive,
  isGiven,
  listLeadingTokens,
} from '../mentions';

// prettier-ignore
const PERIODS: [Tag, string][] = [
  ['daily', '日'], ['weekly', '週間'], ['monthly', 'か月'], ['yearly', '年'], ['wage', '時間'], ['density', 'km^2'], ['stride', '歩'], ['eachTime', '回'],
];

/** The unit that a word such as 毎日 or 時給 among `tokens` divides by. */
export function findPeriod(tokens: Token[]): Unit | undefined {
  const period = PERIODS.find(([tag]) => containsTag(tokens, tag));
  return period && getUnit(period[1]);
}

/** 「80円のえんぴつ」 is a rate when the story also counts pencils. */
function findCountedNoun(
  mention: Mention,
  mentions: Mention[],
): Denominator | undefined {
  const {item, amount, modified} = mention;
  const isAdnominal =
    item !== undefined &&
    (modified.includes(item) || mention.clause.head.includes(item));
  const isStatedPrice =
    getDimension(mention) === 'money' &&
    !mention.isItemElided &&
    findAttribute(mention)?.lemma !== '代金';
  const isCapacity =
    hasTag(item, 'container') &&
    !['個', '枚', '本', '脚', '台'].includes(amount.unit.symbol);
  // The 30cm of 「30cmのテープから6cmのテープは何本」 is the whole that is cut up.
  const isCutUp = mentions.some(
    other =>
      other.token.offset > mention.token.offset &&
      getDimension(other) === getDimension(mention) &&
      getDimension(mention) !== 'money' &&
      (isDistributive(other) ||
        getParticle(mention) === 'から' ||
        (other.item?.lemma === item?.lemma &&
          other.modified.length > 0 &&
          !mentions.some(
            between =>
              between.amount.unit.isCounter &&
              between.token.offset < other.token.offset,
          ))),
  );
  // 「10本で850円のえんぴつ」 is the price of all ten.
  const previous = mentions[mentions.indexOf(mention) - 1];
  const isBulk =
    previous?.clause === mention.clause &&
    previous.amount.unit.isCounter &&
    (previous.after.length === 0 ||
      (previous.after.length === 1 &&
        ['で', 'が', '入り'].includes(previous.after[0].lemma)));
  if (
    !item ||
    isAsked(mention) ||
    amount.unit === NO_UNIT ||
    isCutUp ||
    isBulk ||
    !(isAdnominal || isStatedPrice)
  ) {
    return undefined;
  }
  const count = mentions
    .slice(mentions.indexOf(mention) + 1)
    .find(
      other =>
        ((other.item?.lemma === item.lemma && !other.isItemElided) ||
          (!amount.unit.isCounter &&
            other.amount.unit.dimension === item.lemma)) &&
        !(
          other.clause === mention.clause && mention.clause.head.includes(item)
        ) &&
        !(hasTag(mention.verb, 'buy') && hasTag(other.verb, 'hold', 'exist')) &&
        (other.amount.unit.isCounter || other.token.surface === 'いくつ') &&
        (other.amount.unit.spelling !== amount.unit.spelling ||
          !amount.unit.isCounter) &&
        !isDistributive(other) &&
        !(
          hasTag(other.verb, 'copula') &&
          isGiven(other) &&
          !isClassifier(other.amount.unit)
        ) &&
        (other.amount.unit.symbol !== '人' ||
          isPerson(item) ||
          hasLemma(other.after[0], '分')) &&
        !hasTag(other.verb, 'divide') &&
        getParticle(other) !== 'に',
    );
  const isContainer =
    isCapacity ||
    (hasTag(item, 'container') &&
      count?.amount.unit.spelling !== amount.unit.spelling);
  return count && (!amount.unit.isCounter || isContainer)
    ? {noun: item, unit: count.amount.unit}
    : undefined;
}

/** 「ミツバチには6本の足があります。2匹のミツバチには…」 speaks of any one bee. */
function findGenericHolder(
  mention: Mention,
  mentions: Mention[],
): Denominator | undefined {
  const holders = listMarkedPhrases(mention.before, 'に', 'は').flatMap(
    phrase =>
      listLemmas(hasTag(mention.verb, 'copula') ? phrase : phrase.slice(-1)),
  );
  const count = mentions.find(
    other =>
      other.token.offset > mention.token.offset &&
      other.amount.unit.isCounter &&
      other.item?.lemma !== mention.item?.lemma &&
      other.item &&
      !other.isItemElided &&
      other.amount.unit.symbol !== '回' &&
      holders.includes(other.item!.lemma),
  );
  const isStative =
    hasTag(mention.verb, 'exist', 'hold', 'need') ||
    (hasTag(mention.verb, 'copula') &&
      mention.amount.unit.isCounter &&
      mention.amount.unit.symbol !== count?.amount.unit.symbol) ||
    hasInflection(mention.verb, 'potential', 'progressive');
  const isOneOfSeveral = mentions.some(
    other =>
      other !== mention &&
      isGiven(other) &&
      other.item?.lemma === mention.item?.lemma &&
      containsLemma(other.before, count?.item?.lemma ?? ''),
  );
  return count &&
    isStative &&
    (count.clause.isQuestion || mentions.filter(isGiven).length === 2) &&
    !isOneOfSeveral &&
    !isAsked(mention) &&
    !containsTag(mention.before, 'total') &&
    !hasTag(count.verb, 'divide')
    ? {noun: count.item, unit: count.amount.unit}
    : undefined;
}

/** Returns what `mention` is an amount for each of, when no 1 names it. */
export function findDenominator(
  mention: Mention,
  mentions: Mention[],
  story: Story,
): Denominator | undefined {
  const leading = listLeadingTokens(mention);
  const period = mention.amount.perUnit ?? findPeriod(mention.before);
  if (period) {
    return {unit: period};
  }
  if (getDimension(mention) === 'speed') {
    return {
      unit: story.mentions.find(other => getDimension(other) === 'time')?.amount
        .unit,
    };
  }
  const eachIndex = leading.findLastIndex(token => hasTag(token, 'each'));
  if (eachIndex >= 0) {
    const phrase = readPhraseAfter(leading, eachIndex);
    const isAdverb =
      phrase[0]?.lemma === 'それぞれ' && !isParticle(phrase[1], 'の');
    return {noun: isAdverb ? undefined : phrase.find(isEntity)};
  }
  if (hasTag(mention.after[0], 'holding')) {
    return {noun: mention.modified.findLast(isEntity)};
  }
  // 「10個入った袋が4つ」 and 「25Lの水を4L入るバケツで」
  const vessel = mention.clause.head.at(-1);
  const next = mentions[mentions.indexOf(mention) + 1];
  const previous = mentions[mentions.indexOf(mention) - 1];
  if (
    hasLemma(mention.after[0], '入る') &&
    hasTag(vessel, 'container') &&
    ((next?.item === vessel &&
      next.clause !== mention.clause &&
      !hasValue(next, 1)) ||
      (!hasInflection(mention.after[0], 'past', 'progressive') &&
        previous?.clause === mention.clause &&
        getDimension(previous) === getDimension(mention)))
  ) {
    return {noun: vessel};
  }
  if (isDistributive(mention)) {
    // 「4人ずつの組」 names the group; 「4個ずつのあめ」 names what was counted before.
    const noun = mention.modified.findLast(isEntity);
    const isGroup =
      mentions.findIndex(other => other.item?.lemma === noun?.lemma) ===
        mentions.indexOf(mention) &&
      (mentions.indexOf(mention) > 0 || hasTag(noun, 'container')) &&
      mentions.some(
        other =>
          other !== mention &&
          other.amount.unit.dimension === mention.amount.unit.dimension &&
          isGiven(other),
      );
    return {noun: isGroup ? noun : undefined};
  }
  if (containsLemma(leading, 'たび')) {
    return {unit: getUnit('回')};
  }
  return (
    findCountedNoun(mention, mentions) ??
    (containsTag(story.tokens, 'each', 'distributive', 'divide') ||
    containsLemma(story.tokens, 'より') ||
    story.mentions.some(other => hasValue(other, 1))
      ? undefined
      : findGenericHolder(mention, mentions))
  );
}
