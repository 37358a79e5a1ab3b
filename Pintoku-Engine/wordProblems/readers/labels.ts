import type {Unit} from '../lexicon/counters';
import {hasTag} from '../parsing/tokens';
import type {Mention, Token} from '../parsing/types';
import {formatAmount} from '../teaching/formatAmount';
import {findAttribute, findRoute, getAttributeDimension} from './mentions';

// prettier-ignore
const NOUN_BY_DIMENSION: Record<string, string> = {
  length: '長さ', mass: '重さ', volume: 'かさ', area: '面積', time: '時間', months: '期間', money: 'お金', dollar: 'お金',
  age: '年れい', temperature: '温度', angle: '角度', proportion: '割合', clock: '時こく', mile: '道のり', inch: '長さ',
  kilo: '量', pound: '重さ', ounce: '量', gallon: 'かさ', energy: '量', 人: '人数', 点: '点数', ページ: 'ページ数', 回: '回数', 回転: '回転数', 歩: '歩数',
};
const MAX_NAME_LENGTH = 12;

export function getUnitNoun({dimension, symbol}: Unit): string {
  return ['日', '週間'].includes(symbol)
    ? '日数'
    : (NOUN_BY_DIMENSION[dimension] ?? '数');
}

/** The story's own word for what `mention` measures, or the usual one for `unit`. */
export function getMeasureNoun(
  mention: Mention,
  unit = mention.amount.unit,
): string {
  const attribute = findAttribute(mention);
  if (attribute && getAttributeDimension(attribute) === unit.dimension) {
    return attribute.surface;
  }
  return unit.dimension === 'length' && hasTag(mention.verb, 'move')
    ? '道のり'
    : getUnitNoun(unit);
}

/** Joins words in story order into a name: 赤い テープ, 算数の 本. */
export function joinName(words: Token[]): string {
  const ordered = words
    .filter(
      (word, index) =>
        words.findIndex(({lemma}) => lemma === word.lemma) === index,
    )
    .sort(
      (left, right) =>
        Number(hasTag(right, 'name')) - Number(hasTag(left, 'name')) ||
        left.offset - right.offset,
    );
  const name = ordered
    .map((word, index) => {
      const next = ordered[index + 1];
      if (!next) {
        return word.surface;
      }
      const isCompound =
        next.offset === word.offset + word.surface.length &&
        !isAdjectival(word.surface);
      return isCompound ? word.surface : qualifyNoun(word.surface, '');
    })
    .join('');
  return name.length > MAX_NAME_LENGTH && ordered.length > 1
    ? joinName(ordered.slice(1))
    : name;
}

export function isAdjectival(name: string): boolean {
  return /(?:[赤青白黒色長短高低古良悪重軽太細]|あか|あお|しろ|くろ|いろ|大き|おおき|小さ|ちいさ|新し|なが|みじか)い$|[きさ]な$/.test(
    name,
  );
}

export function qualifyNoun(name: string | undefined, noun: string): string {
  if (!name) {
    return noun;
  }
  return `${name}${isAdjectival(name) ? '' : 'の'} ${noun}`;
}

/** Names `mention` by the words that tell it from `others`. */
export function getDistinctName(mention: Mention, others: Mention[]): string {
  const {descriptors, item, owner} = mention;
  const [from, to] = findRoute(mention);
  if (from && to) {
    return `${from.surface}から ${to.surface}まで`;
  }
  const distinct = descriptors.filter(
    ({lemma}) =>
      !others.every(
        other =>
          other.descriptors.some(word => word.lemma === lemma) ||
          (lemma === owner?.lemma && !other.owner),
      ),
  );
  const nonLocations = distinct.filter(
    word => word === item || !hasTag(word, 'location'),
  );
  return (
    joinName(nonLocations.length === 0 ? distinct : nonLocations) ||
    (item?.surface ?? '')
  );
}

/** Markup for an amount as the story prints it. */
export function formatPrintedAmount({token, amount}: Mention): string {
  if (amount.value && !amount.value.isRational) {
    return formatAmount(
      amount.latex ?? `${amount.value}`,
      amount.unit,
      amount.perUnit,
    );
  }
  return token.surface
    .replace(
      /\d*と?\\frac\{\d+\}\{\d+\}|^[-+][\d.]+/,
      latex => `$${latex.replace('と', '')}$`,
    )
    .replace(/^([時分秒]速|毎[時分秒])?([a-z])/, '$1$$$2\\,$$')
    .replace(/\^2/g, '²')
    .replace(/\^3/g, '³')
    .replace('°C', '℃');
}
