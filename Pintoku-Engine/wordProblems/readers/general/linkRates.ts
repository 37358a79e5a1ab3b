import {COUNTER_BY_NOUN, findUnit} from '../../lexicon/counters';
import {hasLemma, hasTag, isPerson} from '../../parsing/tokens';
import type {Mention, Token} from '../../parsing/types';
import {getDimension, hasMarker, isAsked} from '../mentions';
import {countListedParties, type Rate} from './findRates';
import type {Term} from './terms';

export interface KindedRate extends Rate {
  kind: string;
  denominatorKind: string;
}

export interface RateTerm extends KindedRate {
  term: Term;
}

/** The people listed by name before それぞれ, who are counted although no amount says how many. */
export const PARTIES_KIND = 'parties';
/** The groups of 「4個ずつ分けると何個あまりますか」, which the story never counts. */
export const IMPLIED_COUNT_KIND = 'groups';
export const GENERIC_COUNTER = '個';

/** In 「1日に30分」 days count the minutes, so they are a kind of their own. */
export const DAYS_KIND = 'days';

export function isDailyDuration({mention, denominator: {unit}}: Rate): boolean {
  return getDimension(mention) === 'time' && unit?.dimension === 'time';
}

/** 箱 is one kind whether the story says 3箱 or 3つの箱. */
export function getNounKind(noun: Token): string {
  return isPerson(noun) ? '人' : (COUNTER_BY_NOUN[noun.lemma] ?? noun.lemma);
}

export function listDistinctKinds(
  mentions: Mention[],
  kinds: Map<Mention, string>,
): string[] {
  return [...new Set(mentions.map(mention => kinds.get(mention)!))];
}

/** The kinds that the words of a denominator may mean. */
export function listNamedKinds({denominator: {noun, unit}}: Rate): string[] {
  return [
    unit?.isCounter === false ? unit.dimension : undefined,
    noun && getNounKind(noun),
    unit?.dimension,
  ].filter(kind => kind !== undefined);
}

/** Finds the two kinds that each rate connects. An unnamed denominator is the one kind of `plain` that is left over. */
export function linkRates(
  rates: Rate[],
  kinds: Map<Mention, string>,
  plain: Mention[],
): KindedRate[] {
  const listKinds = (list: Mention[]) => listDistinctKinds(list, kinds);
  const numeratorKinds = listKinds(rates.map(rate => rate.mention));
  const [question] = plain.filter(isAsked);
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
    const asksOnlyRemainder =
      rates.length === 1 &&
      plain.length === 2 &&
      hasTag(rate.mention.after[0], 'distributive') &&
      hasLemma(question?.verb, 'あまる') &&
      kinds.get(question) === kind;
    // The 1つ of 「1つの棚に」 does not count eggs just because they are counted in 個 too.
    const countsOtherThings = (named: string) =>
      named === GENERIC_COUNTER &&
      hasTag(rate.denominator.noun, 'container') &&
      [...kinds.keys()].every(
        mention =>
          kinds.get(mention) !== named ||
          (mention.item && !mention.isItemElided),
      );
    const isShared = (named: string) =>
      rates.some(
        other =>
          named !== GENERIC_COUNTER &&
          kinds.get(other.mention) !== kind &&
          listNamedKinds(other).includes(named),
      );
    const denominatorKind =
      (isDailyDuration(rate) ? DAYS_KIND : undefined) ??
      listNamedKinds(rate).find(
        named => available.includes(named) && !countsOtherThings(named),
      ) ??
      listNamedKinds(rate).find(isShared) ??
      (isMeasured ? 'unlinked' : undefined) ??
      kindedRates.find(
        earlier =>
          earlier.kind === kind &&
          listNamedKinds(rate).length === 0 &&
          local.length !== 1,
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
      (hasMarker(rate.mention, 'each') && countListedParties(rate.mention) > 1
        ? PARTIES_KIND
        : asksOnlyRemainder
          ? IMPLIED_COUNT_KIND
          : 'unlinked');
    kindedRates.push({...rate, kind, denominatorKind});
  }
  return kindedRates;
}
