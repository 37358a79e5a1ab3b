import {
  COUNTER_BY_NOUN,
  findUnit,
  NO_UNIT,
  type Unit,
} from '../../lexicon/counters';
import {requireOne} from '../../model/ReadingFailure';
import {hasTag, isPerson} from '../../parsing/tokens';
import type {Mention, Token} from '../../parsing/types';
import {getDimension, isAsked} from '../mentions';
import type {Rate} from './findRates';
import {isMoney} from './terms';

export interface KindedRate extends Rate {
  kind: string;
  denominatorKind: string;
}

const GENERIC_COUNTER = '個';

function isGeneric(unit: Unit): boolean {
  return unit === NO_UNIT || unit.symbol === GENERIC_COUNTER;
}

/** 箱 is one kind whether the story says 3箱 or 3つの箱. */
function getNounKind(noun: Token): string {
  return isPerson(noun) ? '人' : (COUNTER_BY_NOUN[noun.lemma] ?? noun.lemma);
}

function getKind(mention: Mention, mentions: Mention[], rates: Rate[]): string {
  const {amount, item, isItemElided, token} = mention;
  const dimension = getDimension(mention);
  const others = mentions.filter(
    other => other !== mention && other.amount.unit !== NO_UNIT,
  );
  const money = others.map(getDimension).find(isMoney);
  if (
    money &&
    (token.surface === 'いくら' ||
      (dimension === 'money' && amount.unit === NO_UNIT))
  ) {
    return money;
  }
  if (!amount.unit.isCounter && dimension !== 'none') {
    return dimension === 'speed' ? 'length' : dimension;
  }
  if (amount.unit === NO_UNIT && hasTag(mention.verb, 'cost')) {
    return money ?? 'time';
  }
  const ownRate = rates.find(rate => rate.mention === mention);
  const noun =
    item && ownRate?.denominator.noun?.lemma !== item.lemma ? item : undefined;
  // In 「6個入りのチーズが4箱。5個食べる」 the packs have their own counter.
  const hasOwnCounter = others.some(
    other =>
      other.item?.lemma === noun?.lemma &&
      !hasTag(noun, 'container') &&
      isContainerCounter(other.amount.unit, []),
  );
  const isGroupNoun =
    noun &&
    !isPerson(noun) &&
    !(isItemElided && ownRate) &&
    rates.some(
      ({denominator, mention: numerator}) =>
        denominator.unit?.dimension === getNounKind(noun) ||
        (denominator.noun?.lemma === noun.lemma &&
          (numerator.amount.unit.dimension !== dimension ||
            (isGeneric(amount.unit) && !hasOwnCounter))),
    );
  if (isGroupNoun) {
    return getNounKind(noun);
  }
  if (!isGeneric(amount.unit)) {
    return dimension;
  }
  const counted = others.find(
    other =>
      noun &&
      other.amount.unit.isCounter &&
      !isGeneric(other.amount.unit) &&
      (other.amount.unit.dimension === getNounKind(noun) ||
        (other.item?.lemma === noun.lemma &&
          !isContainerCounter(other.amount.unit, rates))),
  );
  return counted?.amount.unit.dimension ?? GENERIC_COUNTER;
}

function isContainerCounter({dimension}: Unit, rates: Rate[]): boolean {
  return (
    [
      '箱',
      '袋',
      '皿',
      '束',
      'パック',
      'ケース',
      'セット',
      '組',
      '列',
      '缶',
      'ページ',
      '回',
      '切れ',
    ].includes(dimension) ||
    rates.some(
      ({denominator}) =>
        denominator.unit?.dimension === dimension && !denominator.noun,
    )
  );
}

/**
 * Sorts the amounts into kinds that can be added, and finds the two kinds that
 * each rate connects. An unnamed denominator is the one kind that is left over.
 */
export function assignKinds(
  mentions: Mention[],
  rates: Rate[],
): {kinds: Map<Mention, string>; rates: KindedRate[]} {
  const amounts = mentions.filter(
    mention => !rates.some(rate => rate.unitMention === mention),
  );
  const kinds = new Map(
    amounts.map(mention => [mention, getKind(mention, amounts, rates)]),
  );
  const plain = amounts.filter(
    mention =>
      !rates.some(rate => rate.mention === mention) &&
      kinds.get(mention) !== 'proportion',
  );
  const listKinds = (list: Mention[]) => [
    ...new Set(list.map(mention => kinds.get(mention)!)),
  ];
  const numeratorKinds = listKinds(rates.map(rate => rate.mention));
  const listNamedKinds = ({denominator: {noun, unit}}: Rate) =>
    [
      unit?.isCounter === false ? unit.dimension : undefined,
      noun && getNounKind(noun),
      unit?.dimension,
    ].filter(kind => kind !== undefined);

  // 「いくつ」 and 「どれだけ」 ask for the one kind that would otherwise be missing.
  for (const question of plain.filter(
    mention => isAsked(mention) && isGeneric(mention.amount.unit),
  )) {
    const stated = listKinds(plain.filter(mention => mention !== question));
    const linked = rates.flatMap(rate => [
      [kinds.get(rate.mention)!],
      listNamedKinds(rate),
    ]);
    if (
      ![...stated, ...linked.flat()].includes(kinds.get(question)!) &&
      question.amount.unit === NO_UNIT
    ) {
      const missing = linked.filter(
        names => !names.some(kind => stated.includes(kind)),
      );
      const [kind] =
        rates.length > 0
          ? missing.flat()
          : [requireOne(stated, 'kind for the question')];
      kinds.set(question, kind ?? GENERIC_COUNTER);
    }
  }

  const kindedRates: KindedRate[] = [];
  for (const rate of rates) {
    const kind = kinds.get(rate.mention)!;
    const available = [...listKinds(plain), ...numeratorKinds].filter(
      other => other !== kind,
    );
    const leftover = listKinds(plain).filter(
      other =>
        !numeratorKinds.includes(other) &&
        !rates.flatMap(listNamedKinds).includes(other),
    );
    const local = listKinds(
      plain.filter(mention => mention.clause === rate.mention.clause),
    ).filter(other => leftover.includes(other));
    const isMeasured = rate.denominator.unit?.isCounter === false;
    const isCount = (other: string) =>
      other === 'parts' ||
      (findUnit(other)?.isCounter ?? !/^[a-z]/.test(other));
    const denominatorKind =
      listNamedKinds(rate).find(
        named => available.includes(named) || isMeasured,
      ) ??
      kindedRates.find(
        earlier => earlier.kind === kind && listNamedKinds(rate).length === 0,
      )?.denominatorKind ??
      [
        local,
        leftover,
        available.filter(
          other =>
            !numeratorKinds.includes(other) &&
            listNamedKinds(rate).length === 0,
        ),
      ]
        .map(list =>
          list.filter(
            other => isCount(other) || listNamedKinds(rate).length === 0,
          ),
        )
        .find(list => list.length === 1)?.[0] ??
      'unlinked';
    kindedRates.push({...rate, kind, denominatorKind});
  }
  return {kinds, rates: kindedRates};
}
