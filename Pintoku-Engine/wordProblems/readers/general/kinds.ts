import {
  ANIMAL_COUNTERS,
  findUnit,
  isCalendarUnit,
  isClassifier,
  NO_UNIT,
  PROPORTION_UNIT,
  type Unit,
} from '../../lexicon/counters';
import {requireOne} from '../../model/ReadingFailure';
import {isLightVerb} from '../../parsing/readFrames';
import {hasTag, isPerson, listLemmas} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {
  findComparative,
  getDimension,
  getParticle,
  hasMarker,
  isAsked,
  isGiven,
} from '../mentions';
import type {Rate} from './findRates';
import {listWords} from './frames';
import {
  DAYS_KIND,
  GENERIC_COUNTER,
  getNounKind,
  isDailyDuration,
  type KindedRate,
  linkRates,
  listDistinctKinds,
  listNamedKinds,
} from './linkRates';
import {isMoney} from './terms';
import {isSameEvent} from './wordRelations';

function isGeneric(unit: Unit): boolean {
  return unit === NO_UNIT || unit.symbol === GENERIC_COUNTER;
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
  if (hasMarker(mention, 'density')) {
    return '人';
  }
  if (
    dimension === 'time' &&
    isCalendarUnit(amount.unit) &&
    rates.some(isDailyDuration)
  ) {
    return DAYS_KIND;
  }
  if (!amount.unit.isCounter && dimension !== 'none') {
    return dimension === 'speed' ? 'length' : dimension;
  }
  if (amount.unit === NO_UNIT && hasTag(mention.verb, 'cost')) {
    return money ?? 'time';
  }
  // 「どれだけ進む」 and 「どのくらいの水」 measure what their verb or noun measures elsewhere.
  const measured = others.filter(
    other =>
      !other.amount.unit.isCounter &&
      getDimension(other) !== 'proportion' &&
      (item && !isItemElided
        ? other.item?.lemma === item.lemma && !isMoney(getDimension(other))
        : rates.length === 0 &&
          !isLightVerb(mention.verb) &&
          isSameEvent(other.verb, mention.verb)),
  );
  if (
    amount.unit === NO_UNIT &&
    /^ど|^いくらか/.test(token.surface) &&
    new Set(measured.map(getDimension)).size === 1
  ) {
    return getKind(measured[0], mentions, rates);
  }
  const ownRate = rates.find(rate => rate.mention === mention);
  const noun =
    item && ownRate?.denominator.noun?.lemma !== item.lemma ? item : undefined;
  // In 「6個入りのチーズが4箱。5個食べる」 the packs have their own counter.
  const hasOwnCounter = others.some(
    other =>
      (other.item ?? noun)?.lemma === noun?.lemma &&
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
            (!numerator.isItemElided &&
              numerator.item &&
              numerator.item.lemma !== noun.lemma) ||
            (isGeneric(amount.unit) && !hasOwnCounter))),
    );
  if (isGroupNoun) {
    return getNounKind(noun);
  }
  if (!isGeneric(amount.unit)) {
    // 「試合を12回」 counts what 「4試合」 does.
    const isNamedByNoun =
      noun &&
      rates.length === 0 &&
      others.some(other => other.amount.unit.dimension === noun.lemma);
    return isNamedByNoun ? noun.lemma : dimension;
  }
  // 「3個ずつ包みにします。いくつの包みができますか」
  const isNewGroup = rates.some(
    ({denominator, mention: numerator}) =>
      !ownRate &&
      !denominator.noun &&
      isGeneric(numerator.amount.unit) &&
      numerator.item &&
      noun &&
      !isItemElided &&
      noun.lemma !== numerator.item.lemma &&
      isGeneric(denominator.unit ?? NO_UNIT) &&
      (isAsked(mention) || hasTag(noun, 'container')) &&
      others.every(other => other.amount.unit.symbol === GENERIC_COUNTER),
  );
  if (isNewGroup) {
    return getNounKind(noun!);
  }
  const counted = others.find(
    other =>
      noun &&
      other.amount.unit.isCounter &&
      !isGeneric(other.amount.unit) &&
      (other.amount.unit.dimension === getNounKind(noun) ||
        (other.item?.lemma === noun.lemma &&
          other.amount.unit.symbol !== '人' &&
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

/** One item may be counted in 匹 and in 頭, or in 本 and in 個. Such kinds are one unless a rate links them. */
function mergeClassifiers(kinds: Map<Mention, string>, rates: Rate[]): void {
  const counts = [...kinds.keys()].filter(
    mention =>
      (mention.amount.unit !== NO_UNIT ||
        /^いくつ/.test(mention.token.surface)) &&
      isClassifier(findUnit(kinds.get(mention)!) ?? PROPORTION_UNIT) &&
      !rates.some(
        ({denominator}) => denominator.unit?.dimension === kinds.get(mention),
      ),
  );
  // 「バラ3本の花束を4個」 counts two things under one noun.
  if (
    counts.some(mention =>
      counts.some(
        other =>
          other !== mention &&
          other.item === mention.item &&
          mention.item &&
          !other.isItemElided &&
          !mention.isItemElided,
      ),
    )
  ) {
    return;
  }
  const listItems = (kind?: string) =>
    listLemmas(
      counts
        .filter(mention => kinds.get(mention) === kind)
        .flatMap(({frame}) => listWords(frame, 'item')),
    );
  for (const mention of counts) {
    const kind = kinds.get(mention);
    const own = listItems(kind);
    const earlier = counts
      .slice(0, counts.indexOf(mention))
      .map(other => kinds.get(other)!)
      .filter(other => other !== kind);
    const match = earlier.find(other =>
      own.length > 0
        ? listItems(other).some(item => own.includes(item)) ||
          [kind, other].every(counter => ANIMAL_COUNTERS.includes(counter!))
        : (rates.length === 0 ||
            (rates.length === 1 &&
              rates[0].mention === mention &&
              isGiven(mention) &&
              !counts.some(
                member => member !== mention && kinds.get(member) === kind,
              ))) &&
          new Set(earlier).size === 1 &&
          listItems(other).length <= 1,
    );
    for (const member of match
      ? counts.filter(other => kinds.get(other) === kind)
      : []) {
      kinds.set(member, match!);
    }
  }
}

/** Sorts the amounts into kinds that can be added, and links the kinds by `rates`. */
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
  const listKinds = (list: Mention[]) => listDistinctKinds(list, kinds);

  mergeClassifiers(kinds, rates);

  // 「いくつ」 and 「どれだけ」 ask for the one kind that would otherwise be missing.
  for (const rate of rates.filter(
    ({mention}) =>
      mention.amount.unit === NO_UNIT &&
      !listKinds(plain).includes(kinds.get(mention)!),
  )) {
    const candidates = listKinds(plain).filter(
      kind => !listNamedKinds(rate).includes(kind),
    );
    if (candidates.length === 1 && getDimension(rate.mention) === 'none') {
      kinds.set(rate.mention, candidates[0]);
    }
  }
  for (const question of plain.filter(
    mention => isAsked(mention) && isGeneric(mention.amount.unit),
  )) {
    const stated = listKinds(
      plain.filter(
        mention =>
          mention !== question &&
          (isGiven(mention) || mention.amount.unit !== NO_UNIT),
      ),
    );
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
      kinds.set(question, kind ?? kinds.get(question)!);
    }
  }

  // Without rates, 「6羽の鳥と3個の巣のちがい」 and 「3頭と5頭で何匹」 count alike whatever their counters.
  const [question] = plain.filter(isAsked);
  const givens = plain.filter(mention => mention !== question);
  const isCountedAlike =
    rates.length === 0 &&
    question &&
    plain.every(
      ({amount}) => amount.unit.isCounter || amount.unit === NO_UNIT,
    ) &&
    givens.filter(mention => kinds.get(mention) === kinds.get(question))
      .length < 2 &&
    givens.length === 2 &&
    givens[0].verb?.lemma === givens[1].verb?.lemma &&
    givens.every(
      mention =>
        !['に', 'で'].includes(getParticle(mention) ?? '') &&
        !isContainerCounter(mention.amount.unit, []) &&
        (!hasTag(mention.item, 'container') || findComparative(question)),
    ) &&
    (listKinds(givens).length === 1 ||
      findComparative(question) ||
      hasMarker(question, 'difference') ||
      givens.every(({item}) => hasTag(item, 'animal')));
  if (isCountedAlike) {
    plain.forEach(mention => kinds.set(mention, GENERIC_COUNTER));
  }

  return {kinds, rates: linkRates(rates, kinds, plain)};
}
