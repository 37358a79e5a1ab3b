import {convertToHiragana} from '@pintoku/common';
import {type Tag} from '../../lexicon/lexicon';
import {EVENT_SYNONYMS} from '../../lexicon/predicates';
import {CATEGORY_TAGS, COMPLEMENTS, THINGS} from '../../lexicon/things';
import {
  containsLemma,
  hasLemma,
  hasTag,
  isPerson,
  isPredicate,
  listLemmas,
} from '../../parsing/tokens';
import type {Token} from '../../parsing/types';

const PUPIL_LEMMAS = [
  '子ども',
  '生徒',
  '児童',
  '学生',
  '小学生',
  '中学生',
  '園児',
  '幼児',
  '赤ちゃん',
];
/** Words for people whom sex or age divides further. */
const GROUP_LEMMAS = [
  ...PUPIL_LEMMAS,
  '客',
  '友達',
  'プレイヤー',
  'メンバー',
  '選手',
  '部員',
  '会員',
  '参加者',
  '観客',
  '入場者',
  '入館者',
  '入園者',
  '来場者',
];
/** Times of one series exclude each other; 今日 and 午後 do not. */
// prettier-ignore
const TIME_SERIES_PATTERNS = [
  /曜日$/, /^(?:[今昨明翌前初]日|最終日|おととい|あさって|\d+日目)$/, /^(?:[朝昼夜]|夕方|午[前後]|[朝昼夕]食|昼休み|放課後)$/,
  /週目?$/, /月$/, /年$|おととし/, /^[春夏秋冬]$/, /半$/, /^(?:行き|帰り)$/, /[^日週][目め]$/,
];

/** Nouns whose kinds the lexicon does not list. */
const BROAD_LEMMAS =
  '小鳥 ぺっと 本 紙 おもちゃ 服 車 玉 木 いも ぺん 荷物 飲み物 料理 材料 道具 用品 消耗品 品物 商品 ぷれぜんと お土産 食事 家族'.split(
    ' ',
  );

export function isBroadNoun(noun: Token): boolean {
  return hasLemma(noun, ...BROAD_LEMMAS) || findCategory(noun) !== undefined;
}

export function findCategory(noun: Token): Tag | undefined {
  return CATEGORY_TAGS.find(tag => THINGS[tag].startsWith(`${noun.lemma}|`));
}

/** True for a content word that the analyzer supplied and the lexicon lacks. */
export function isUnknownWord(token: Token): boolean {
  return (
    (token.kind === 'noun' || isPredicate(token)) && token.tags.length === 0
  );
}

/** True when `other` is known to be a kind of `noun`: 果物 and りんご, カード and ポケモンカード. */
export function isHypernym(
  noun: Token | undefined,
  other: Token | undefined,
): boolean {
  if (
    noun?.kind !== 'noun' ||
    other?.kind !== 'noun' ||
    noun.lemma === other.lemma ||
    hasTag(noun, 'name', 'label') ||
    hasTag(other, 'name')
  ) {
    return false;
  }
  if (
    isUnknownWord(other) &&
    other.lemma.endsWith(convertToHiragana(noun.surface))
  ) {
    return true;
  }
  const category = findCategory(noun);
  if (category) {
    return hasTag(other, category);
  }
  return hasLemma(noun, '人')
    ? isPerson(other)
    : hasLemma(noun, ...GROUP_LEMMAS) &&
        (hasLemma(other, '男子', '女子', '友達', ...PUPIL_LEMMAS) ||
          (hasLemma(other, '大人') && !hasLemma(noun, ...PUPIL_LEMMAS)));
}

/** True when the lexicon shows that no `left` is a `right`. */
export function areDisjointNouns(left: Token, right: Token): boolean {
  return (
    left.lemma !== right.lemma &&
    [left, right].every(noun => !isUnknownWord(noun)) &&
    !(
      containsLemma([left, right], ...BROAD_LEMMAS) &&
      left.tags[0] === right.tags[0]
    ) &&
    !left.lemma.endsWith(right.lemma) &&
    !right.lemma.endsWith(left.lemma) &&
    !isHypernym(left, right) &&
    !isHypernym(right, left)
  );
}

export function areInOneTimeSeries(left: Token, right: Token): boolean {
  return TIME_SERIES_PATTERNS.some(
    pattern => pattern.test(left.lemma) && pattern.test(right.lemma),
  );
}

export function isSameEvent(
  left: Token | undefined,
  right: Token | undefined,
): boolean {
  return (
    left !== undefined &&
    right !== undefined &&
    (left.lemma === right.lemma ||
      EVENT_SYNONYMS.some(
        group => group.includes(left.lemma) && group.includes(right.lemma),
      ))
  );
}

/** True when whatever `other` names, `word` names too. */
export function coversWord(word: Token, other: Token): boolean {
  return isSameEvent(word, other) || isHypernym(word, other);
}

export function areComplements(left: Token[], right: Token[]): boolean {
  const [leftLemmas, rightLemmas] = [left, right].map(listLemmas);
  return COMPLEMENTS.some(pair =>
    [pair, pair.toReversed()].some(
      ([one, other]) => leftLemmas.includes(one) && rightLemmas.includes(other),
    ),
  );
}

export function isQuality(token: Token): boolean {
  return token.kind === 'adjective' || hasTag(token, 'colour', 'denomination');
}

/** 1 for a verb by which money comes in, -1 for one by which it goes out, and 0 for any other. */
export function getCashDirection(verb: Token | undefined): number {
  return (
    Number(
      hasTag(verb, 'acquire', 'sell') &&
        !hasLemma(verb, '注文する', '発注する', '借りる', '仕入れる'),
    ) - Number(hasTag(verb, 'buy', 'pay') || hasLemma(verb, '使う'))
  );
}

export function sharesWord(words: Token[], others: Token[]): boolean {
  return containsLemma(words, ...listLemmas(others));
}
