import {hasTag} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {hasMarker, isAsked, isDistributive} from '../mentions';
import {isComparison} from './comparisonPhrases';
import type {Rate} from './findRates';
import {getRole} from './getRole';
import {assignKinds} from './kinds';
import type {KindedRate} from './linkRates';
import {isChange, isMoney} from './terms';

// prettier-ignore
const PARTS_BY_PERIOD: Record<string, RegExp> = {日: /^(?:午[前後]|[朝昼夜]|夕方)$/, 週間: /曜日$/, 年: /^(?:[春夏秋冬]|[去今]年)$/};

/** 「かきは1個何円」 after a comparison of prices, or 「1日の入館者」 after the morning and the afternoon. */
function asksPlainAmount(
  {kind, denominator: {unit}}: KindedRate,
  rates: KindedRate[],
  story: Story,
): boolean {
  if (rates.length === 1) {
    const parts = PARTS_BY_PERIOD[unit?.symbol ?? ''];
    return (
      story.tokens.filter(
        token => hasTag(token, 'time') && parts?.test(token.lemma),
      ).length > 1
    );
  }
  return (
    isMoney(kind) &&
    story.mentions.some(other => isComparison(other, story)) &&
    rates.every(rate => rate.denominatorKind === 'unlinked')
  );
}

/** True when the story has just one of the things that `rate` is an amount for each of. */
function isOfSingleThing(
  {mention, kind, denominator: {unit}}: KindedRate,
  [first, second]: Mention[],
  story: Story,
): boolean {
  const role = getRole(mention, kind, story);
  const opensAccount =
    first === mention &&
    !(
      second?.clause === mention.clause &&
      hasTag(mention.verb, 'buy', 'acquire')
    );
  return (
    (unit?.isCounter !== false ||
      (isChange({role}) && unit.dimension === 'time')) &&
    !mention.amount.perUnit &&
    !hasMarker(mention, 'each', 'daily') &&
    !hasTag(mention.after[0], 'distributive') &&
    (opensAccount || (!isDistributive(mention) && role !== 'stock'))
  );
}

/** A rate with nothing to multiply is a plain amount: the one 「1冊50円の雑誌」, or 「それぞれ4個ずつ」 of two priced goods. */
export function sortAmounts(
  mentions: Mention[],
  candidates: Rate[],
  story: Story,
): ReturnType<typeof assignKinds> {
  const sorted = assignKinds(mentions, candidates);
  const plain = sorted.rates.filter(
    rate =>
      rate.denominatorKind === 'unlinked' &&
      (sorted.rates.filter(other => other.denominatorKind === rate.kind)
        .length > 1 ||
        (isAsked(rate.mention)
          ? asksPlainAmount(rate, sorted.rates, story)
          : isOfSingleThing(
              rate,
              mentions.filter(other => sorted.kinds.get(other) === rate.kind),
              story,
            ))),
  );
  const isPlain = (mention: Mention) =>
    plain.some(rate => rate.mention === mention);
  return plain.length === 0
    ? sorted
    : assignKinds(
        mentions.filter(
          mention => !plain.some(rate => rate.unitMention === mention),
        ),
        candidates.filter(rate => !isPlain(rate.mention)),
      );
}
