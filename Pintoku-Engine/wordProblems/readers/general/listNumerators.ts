import {
  containsLemma,
  containsTag,
  hasTag,
  isParticle,
} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {
  findComparative,
  getDimension,
  getParticle,
  isDistributive,
} from '../mentions';
import {isConditional} from './terms';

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
export function isInSameList(mention: Mention, previous: Mention): boolean {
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

/** True for a 1 that may name a denominator. */
export function isUnitAmount(mention: Mention): boolean {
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
          (getParticle(left) === 'から' &&
            left.modified.length > 0 &&
            !right.isItemElided &&
            right.item !== undefined &&
            right.item.lemma !== left.item?.lemma) ||
          (getParticle(left) === 'は' &&
            leftUnit.spelling !== rightUnit.spelling &&
            hasTag(left.modified.at(-1), 'container')));
}

/** Returns the amounts that `unitMention` is the denominator of. */
export function listNumerators(
  unitMention: Mention,
  mentions: Mention[],
): Mention[] {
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
  // In 「1週間で読むには1日に何ページ」 the week is the span.
  const isNested =
    numerator.clause !== clause &&
    isUnitAmount(numerator) &&
    getParticle(numerator) === 'に';
  return !isNested && differsInKind(unitMention, numerator)
    ? [numerator, ...coordinated]
    : [];
}
