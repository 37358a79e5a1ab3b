import {
  containsLemma,
  containsTag,
  isEntity,
  isParticle,
  splitTokens,
} from '../../parsing/tokens';
import type {Denominator, Mention, Story} from '../../parsing/types';
import {getDimension, hasValue, isAsked, isGiven} from '../mentions';
import {findDenominator} from './findDenominator';
import {isInSameList, isUnitAmount, listNumerators} from './listNumerators';

/** An amount for each one of something: 1箱に6個, 80円のえんぴつ, 時速40km. */
export interface Rate {
  mention: Mention;
  denominator: Denominator;
  /** The 1 that names the denominator. */
  unitMention?: Mention;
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
