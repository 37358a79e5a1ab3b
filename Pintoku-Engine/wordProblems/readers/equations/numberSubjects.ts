import {NO_UNIT} from '../../lexicon/counters';
import {buildProduct, buildSum} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
} from '../../parsing/tokens';
import type {Token} from '../../parsing/types';
import {hasValue, listMentions} from '../mentions';

const MAX_MEMBER_COUNT = 5;
const DAYS_PER_WEEK = 7;

/** The unknown numbers that a puzzle is about. */
export interface NumberSubjects {
  /** Returns the numbers that a noun phrase names: 「小さいほうの数」, 「もとの数」. */
  findNumbers(phrase: Token[]): Quantity[];
  /** The number with its two digits exchanged. */
  getSwapped?(): Quantity;
}

function createDigitSubjects(builder: ModelBuilder): NumberSubjects {
  requireThat(
    listMentions(builder.story, 'digits').every(mention =>
      hasValue(mention, 2),
    ),
    'the number does not have two digits',
  );
  const [tens, ones] = ['十の位の 数', '一の位の 数'].map(
    (label): Quantity => ({label, unit: NO_UNIT}),
  );
  const deriveNumber = (label: string, first: Formula, second: Formula) =>
    builder.deriveQuantity(
      'phrase',
      label,
      NO_UNIT,
      buildSum(buildProduct(10, first), second),
    );
  const original = deriveNumber('もとの 数', tens, ones);
  let swapped: Quantity | undefined;
  builder.model.preferredUnknowns.push(tens, ones);
  builder.model.orderings.push([tens, 9], [ones, 9], [1, tens], [0, ones]);
  return {
    findNumbers(phrase) {
      if (containsTag(phrase, 'digit')) {
        return [containsLemma(phrase, '十の位') ? tens : ones];
      }
      return containsLemma(phrase, '各', '各位') ? [tens, ones] : [original];
    },
    getSwapped: () => (swapped ??= deriveNumber('入れかえた 数', ones, tens)),
  };
}

function createMembers(builder: ModelBuilder, count: number): Quantity[] {
  const {tokens, text} = builder.story;
  const smallest: Quantity = {
    label: count > 2 ? 'いちばん 小さい 数' : '小さい ほうの 数',
    unit: NO_UNIT,
  };
  const isColumn = /カレンダー/.test(text) && /縦に|たてに/.test(text);
  if (!isColumn && !/連続|続いた|カレンダー.*横に/.test(text)) {
    requireThat(count === 2, `${count} unrelated numbers are too many`);
    const largest = {label: '大きい ほうの 数', unit: NO_UNIT};
    builder.model.preferredUnknowns.push(largest, smallest);
    builder.model.orderings.push([smallest, largest]);
    return [smallest, largest];
  }
  const step = isColumn
    ? DAYS_PER_WEEK
    : containsLemma(tokens, '偶数', '奇数')
      ? 2
      : 1;
  builder.model.preferredUnknowns.push(smallest);
  return Array.from({length: count}, (_, index) =>
    index === 0
      ? smallest
      : builder.deriveQuantity(
          'phrase',
          `${index + 1}番目の 数`,
          NO_UNIT,
          buildSum(smallest, step * index),
        ),
  );
}

export function createNumberSubjects(builder: ModelBuilder): NumberSubjects {
  const {story, model} = builder;
  model.requiresIntegers =
    containsLemma(story.tokens, '整数', '自然数', '偶数', '奇数') ||
    containsTag(story.tokens, 'digit');
  model.allowsNegatives =
    story.grade.startsWith('J') && !containsLemma(story.tokens, '自然数', '正');
  if (containsTag(story.tokens, 'digit')) {
    return createDigitSubjects(builder);
  }
  const count = listMentions(story, '個')[0]?.amount.value?.toNumber() ?? 1;
  requireThat(
    Number.isInteger(count) && count >= 1 && count <= MAX_MEMBER_COUNT,
    `${count} numbers are not a puzzle`,
  );
  const members =
    count === 1
      ? [{label: 'ある数', unit: NO_UNIT}]
      : createMembers(builder, count);
  if (containsLemma(story.tokens, '負')) {
    model.orderings.push([members.at(-1)!, 0]);
  }
  return {
    findNumbers(phrase) {
      if (containsLemma(phrase, '中央', '真ん中', 'まん中', 'まんなか')) {
        return [members[(count - 1) / 2]].filter(Boolean);
      }
      const extreme = phrase.find(
        token =>
          hasTag(token, 'more', 'less') || hasLemma(token, '最大', '最小'),
      );
      requireThat(
        extreme ?? !containsTag(phrase, 'superlative', 'front', 'back'),
        'the phrase selects a member other than by size',
      );
      return extreme
        ? [
            members.at(
              hasTag(extreme, 'less') || extreme.lemma === '最小' ? 0 : -1,
            )!,
          ]
        : members;
    },
  };
}
