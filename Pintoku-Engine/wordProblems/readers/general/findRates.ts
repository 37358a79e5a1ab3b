import {getUnit, type Unit} from '../../lexicon/counters';
import type {Tag} from '../../lexicon/lexicon';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
  listLemmas,
  listMarkedPhrases,
  readPhraseAfter,
  splitTokens,
} from '../../parsing/tokens';
import type {Denominator, Mention, Story, Token} from '../../parsing/types';
import {
  findAttribute,
  findComparative,
  getDimension,
  getParticle,
  hasValue,
  isAsked,
  isGiven,
  listLeadingTokens,
} from '../mentions';
import {isConditional} from './terms';

/** An amount for each one of something: 1箱に6個, 80円のえんぴつ, 時速40km. */
export interface Rate {
  mention: Mention;
  denominator: Denominator;
  /** The 1 that names the denominator. */
  unitMention?: Mention;
}

// prettier-ignore
const PERIODS: [Tag, string][] = [
  ['daily', '日'], ['weekly', '週間'], ['monthly', 'か月'], ['yearly', '年'], ['wage', '時間'], ['density', 'km^2'], ['stride', '歩'], ['eachTime', '回'],
];

/** The unit that a word such as 毎日 or 時給 among `tokens` divides by. */
export function findPeriod(tokens: Token[]): Unit | undefined {
  const period = PERIODS.find(([tag]) => containsTag(tokens, tag));
  return period && getUnit(period[1]);
}

export function isDistributive({after, modified}: Mention): boolean {
  return containsTag(
    after.slice(0, modified.length + 1),
    'distributive',
    'holding',
    'every',
  );
}

function isCoordinated(
  mention: Mention,
  previous: Mention | undefined,
): boolean {
  return (
    previous?.clause === mention.clause &&
    ['と', 'や'].includes(getParticle(previous) ?? '')
  );
}

/** 「各テーブルには女性が7人、男性が3人」: what is said before the list holds for all of it. */
function isInSameList(mention: Mention, previous: Mention): boolean {
  const isAfterComma =
    previous.clause === mention.clause &&
    mention.before.some(token => token.kind === 'comma') &&
    (!containsLemma(mention.before, 'に', 'は', 'で') ||
      [mention, previous].every(({before}) => containsTag(before, 'time')));
  return (
    isCoordinated(mention, previous) ||
    (isAfterComma &&
      !containsTag(mention.before, 'total', 'remainder', 'loose', 'sequence'))
  );
}

function isUnitAmount(mention: Mention): boolean {
  const {value, unit, printedUnits} = mention.amount;
  return (
    value?.equals(1) === true &&
    printedUnits.length === 1 &&
    unit.dimension !== 'proportion' &&
    !hasTag(mention.after[0], 'distributive', 'holding') &&
    !containsLemma(mention.before.slice(-1), 'もう', 'さらに', 'あと') &&
    (!findComparative(mention) || containsTag(mention.after, 'every'))
  );
}

function differsInKind(left: Mention, right: Mention): boolean {
  const [leftUnit, rightUnit] = [left, right].map(
    mention => mention.amount.unit,
  );
  return leftUnit.symbol !== rightUnit.symbol
    ? leftUnit.dimension !== rightUnit.dimension ||
        ['time', 'months'].includes(leftUnit.dimension)
    : leftUnit.isCounter &&
        (['に', 'あたり', 'につき'].includes(getParticle(left) ?? '') ||
          (getParticle(left) === 'は' &&
            leftUnit.spelling !== rightUnit.spelling &&
            hasTag(left.modified.at(-1), 'container')));
}

/** Returns the amounts that `unitMention` is the denominator of. */
function listNumerators(unitMention: Mention, mentions: Mention[]): Mention[] {
  const index = mentions.indexOf(unitMention);
  const {clause} = unitMention;
  const previous = mentions[index - 1];
  const particle = getParticle(unitMention);
  const isListed =
    isCoordinated(unitMention, previous) &&
    unitMention.after.length > 0 &&
    !['に', 'あたり', 'につき'].includes(particle ?? '');
  const isActedOn =
    ['を', 'から'].includes(particle ?? '') &&
    hasTag(unitMention.verb, 'divide', 'consume', 'take', 'put', 'do') &&
    !containsLemma(unitMention.after, 'のに', 'ごと');
  const isSpan = containsTag(unitMention.after, 'daily', 'weekly', 'monthly');
  if (isListed || isActedOn || isSpan || particle === 'と') {
    return [];
  }
  const following = mentions
    .slice(index + 1)
    .filter(other => other.clause.sentence === clause.sentence);
  const siblings = following.filter(other => other.clause === clause);
  const nextUnitIndex = siblings.findIndex(isUnitAmount);
  const distributed = siblings
    .slice(0, nextUnitIndex < 0 ? undefined : nextUnitIndex)
    .find(isDistributive);
  const isPurpose =
    containsLemma(unitMention.after, 'のに', 'ため', 'ごと') ||
    (clause.predicate !== undefined &&
      isParticle(
        clause.tokens[clause.tokens.indexOf(clause.predicate) + 1],
        'に',
      )) ||
    ((isConditional(clause) || clause.head.length > 0) &&
      previous?.clause !== clause);
  const numerator =
    (getParticle(unitMention) === 'に' ? distributed : undefined) ??
    siblings[0] ??
    (isPurpose ? following[0] : undefined);
  if (!numerator) {
    // 6個ずつ1つの箱に, 5人で1チーム
    const isReversed =
      previous?.clause === clause &&
      (isDistributive(previous) ||
        (getParticle(previous) === 'で' && getDimension(previous) !== 'money'));
    // タイヤを4個使って、車を1台作ります
    const isMadeFrom =
      previous?.clause.sentence === clause.sentence &&
      previous.verb?.lemma === '使う' &&
      unitMention.verb?.lemma === '作る';
    return (isReversed || isMadeFrom) && unitMention.amount.unit.isCounter
      ? [previous]
      : [];
  }
  const coordinated = siblings.filter(
    other =>
      other.token.offset > numerator.token.offset &&
      isInSameList(other, mentions[mentions.indexOf(other) - 1]) &&
      other.amount.unit.symbol === numerator.amount.unit.symbol &&
      mentions[mentions.indexOf(other) - 1].amount.unit.symbol ===
        other.amount.unit.symbol,
  );
  return differsInKind(unitMention, numerator)
    ? [numerator, ...coordinated]
    : [];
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
        other.item?.lemma === item.lemma &&
        !(
          other.clause === mention.clause && mention.clause.head.includes(item)
        ) &&
        !other.isItemElided &&
        !(hasTag(mention.verb, 'buy') && hasTag(other.verb, 'hold', 'exist')) &&
        (other.amount.unit.isCounter || other.token.surface === 'いくつ') &&
        (other.amount.unit.spelling !== amount.unit.spelling ||
          !amount.unit.isCounter) &&
        !isDistributive(other) &&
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
    (hasTag(mention.verb, 'copula') && mention.amount.unit.isCounter) ||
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

/** The people or things listed before それぞれ: 「姉と妹はそれぞれ」. */
export function countListedParties({before}: Mention): number {
  const endIndex = before.findLastIndex(token =>
    isParticle(token, 'は', 'が', 'を'),
  );
  const list = before.slice(0, Math.max(endIndex, 0));
  return splitTokens(
    list.slice(
      list.findLastIndex(token => isParticle(token, 'は', 'に', 'で')) + 1,
    ),
    token => token.kind === 'comma' || isParticle(token, 'と'),
  ).filter(phrase => phrase.some(isEntity)).length;
}

/** True for 「姉と妹はそれぞれ何まい」, which asks for two amounts rather than for a rate. */
export function asksEachParty(mention: Mention, {tokens}: Story): boolean {
  return (
    isAsked(mention) &&
    containsLemma(mention.clause.tokens, 'それぞれ') &&
    (containsLemma(tokens, 'より', 'ほう') ||
      tokens.some(token => token.amount?.unit.symbol === '倍'))
  );
}

function findDenominator(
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
  // 「25Lの水を4L入るバケツで」
  const vessel = mention.clause.head.at(-1);
  const previous = mentions[mentions.indexOf(mention) - 1];
  if (
    hasLemma(mention.after[0], '入る') &&
    !hasInflection(mention.after[0], 'past', 'progressive') &&
    hasTag(vessel, 'container') &&
    previous?.clause === mention.clause &&
    getDimension(previous) === getDimension(mention)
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
    story.mentions.some(other => hasValue(other, 1))
      ? undefined
      : findGenericHolder(mention, mentions))
  );
}

/** Finds the amounts among `mentions` that are rates. */
export function findRates(mentions: Mention[], story: Story): Rate[] {
  const rates: Rate[] = [];
  const isTaken = (mention: Mention) =>
    rates.some(rate => [rate.mention, rate.unitMention].includes(mention));
  mentions.forEach((unitMention, index) => {
    if (!isUnitAmount(unitMention) || isTaken(unitMention)) {
      return;
    }
    // 200円買うごとに1点
    const previous = mentions[index - 1];
    const isReward =
      previous &&
      isGiven(previous) &&
      !hasValue(previous, 1) &&
      containsTag(previous.after, 'every');
    const {amount, item, isItemElided} = unitMention;
    for (const mention of isReward
      ? [previous]
      : listNumerators(unitMention, mentions)) {
      const isOwnNoun =
        !isItemElided &&
        (unitMention.modified.includes(item!) ||
          !mention.amount.unit.isCounter ||
          unitMention.before.at(-1) === item);
      rates.push({
        mention,
        unitMention,
        denominator: {
          unit: amount.unit,
          noun:
            (isOwnNoun ? item : undefined) ??
            (!mention.amount.unit.isCounter &&
            amount.unit.symbol === '個' &&
            mention.modified.includes(mention.item!) &&
            mentions.some(
              other =>
                other !== unitMention &&
                hasValue(other, 1) &&
                other.item?.lemma === mention.item!.lemma,
            )
              ? mention.item
              : undefined),
        },
      });
    }
  });
  const untaken = mentions.filter(
    mention => !isTaken(mention) && getDimension(mention) !== 'proportion',
  );
  untaken.forEach((mention, index) => {
    const previous = rates.find(rate => rate.mention === untaken[index - 1]);
    const isShared =
      previous &&
      isInSameList(mention, previous.mention) &&
      mention.amount.unit.symbol === previous.mention.amount.unit.symbol;
    const denominator =
      findDenominator(mention, untaken, story) ??
      (isShared ? previous.denominator : undefined);
    if (denominator) {
      rates.push({mention, denominator});
    }
  });
  return rates.sort(
    (left, right) => left.mention.token.offset - right.mention.token.offset,
  );
}
