import {getUnit} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {createMeasure, createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Insight} from '../../model/types';
import {getDimension, isAsked} from '../mentions';
import {getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

interface PairCount {
  trigger: RegExp;
  words: string;
  /** The counter and the label of the total, then of the number that it follows from. */
  total: [string, string];
  size: [string, string];
  /** The total is size × (size + offset) ÷ 2. */
  offset: number;
  insight: Insight;
}

const PAIR_COUNTS: PairCount[] = [
  {
    trigger: /^(?=.*総当たり).*\d試合/,
    words:
      '総当たり戦?|(?:どのチームとも|ほかのチームと)?1(?:回|試合)ずつ|参加|何チームか',
    total: ['試合', '試合の 数'],
    size: ['チーム', 'チームの 数'],
    offset: -1,
    insight: {
      notice: '1つの チームは、何チームと 試合を するかな。',
      fact: 'どの チームも 自分以外の 全部と 戦い、同じ 試合を 2回ずつ 数えるから 2で わるね。',
      reason:
        'AとBの 試合を、Aの 側からも Bの 側からも 数えて しまうからだよ。',
    },
  },
  {
    trigger: /対角線が(?:全部で)?\d+本.*多角形|^n角形の対角線.*対角線が\d+本/,
    words: String.raw`n角形の対角線[^。]*\\frac\{n\(n-3\)\}\{2\}[^。]*|対角線|多角形|[ひ引]ける`,
    total: ['本', '対角線の 数'],
    size: ['個', '頂点の 数'],
    offset: -3,
    insight: {
      notice: '1つの 頂点から、対角線は 何本 ひけるかな。',
      fact: 'どの 頂点からも 自分と 両どなり以外へ ひけて、同じ 線を 2回ずつ 数えるから 2で わるね。',
      reason:
        '1本の 対角線を、両はしの 頂点から 1回ずつ 数えて しまうからだよ。',
    },
  },
  {
    trigger: /全員.*1回ずつ(?:握手|あく手).*\d回/,
    words: '全員|(?:お?たが|お?互)いに|1回ずつ|握手|あく手|参加|ほか|他',
    total: ['回', '握手の 回数'],
    size: ['人', '人数'],
    offset: -1,
    insight: {
      notice: '1人は、何人と 握手を するかな。',
      fact: 'どの 人も 自分以外の 全員と 握手し、同じ 握手を 2回ずつ 数えるから 2で わるね。',
      reason:
        'AとBの 握手を、Aの 側からも Bの 側からも 数えて しまうからだよ。',
    },
  },
  {
    trigger: /に1[個本こ],2段目に2[個本こ],3段目に3[個本こ]/,
    words:
      '(?:いちばん上の段|最上段|1段目)に1[個本こ],2段目に2[個本こ],3段目に3[個本こ]|…|積|つ[みむん]|丸太',
    total: ['[個本]', '全部の 数'],
    size: ['段', '段の 数'],
    offset: 1,
    insight: {
      notice:
        '同じ 山を さかさまに して ならべると、どの 段も いくつに なるかな。',
      fact: '同じ 山を さかさまに して あわせると、どの 段も 段の 数より 1 多く なり、その 半分が 全部の 数だね。',
      reason:
        '上から 1ずつ ふえる 山と 1ずつ へる 山を あわせると、どの 段も 同じ 数に なるんだ。',
    },
  },
];

/** Counts of the form n(n+k)÷2: games of a league, diagonals of a polygon, a triangular stack. */
export const PAIR_COUNT_READERS = PAIR_COUNTS.map(
  ({
    trigger,
    words,
    total: [totalCounter, totalLabel],
    size: [sizeCounter, sizeLabel],
    offset,
    insight,
  }): StoryReader => ({
    vocabulary: defineVocabulary(words),
    questionWords: defineVocabulary('多?角形|対角線|辺|参加した'),
    isApplicable: ({text}) => trigger.test(text),
    buildModel(builder) {
      const {story, model} = builder;
      const amounts = story.mentions.filter(
        mention =>
          isAsked(mention) || !model.structuralMentions.includes(mention),
      );
      const total = requireOne(
        amounts.filter(({amount}) =>
          new RegExp(totalCounter).test(amount.unit.symbol),
        ),
        totalLabel,
      );
      const sizeMention = requireOne(
        amounts.filter(mention => mention !== total),
        sizeLabel,
      );
      requireThat(
        getDimension(sizeMention) === sizeCounter ||
          story.directions.askedSymbol === 'n' ||
          /(?:チーム|頂点|辺|段|人)の?数/.test(getQuestionText(story)),
        `the other amount is not ${sizeLabel}`,
      );
      const size = createMeasure(sizeMention, sizeLabel, getUnit(sizeCounter));
      const partner = (offset > 0 ? buildSum : buildDifference)(
        size,
        Math.abs(offset),
      );
      builder.addRelation(
        'pattern',
        createQuantity(total, totalLabel),
        buildQuotient(buildProduct(size, partner), 2),
        {insight},
      );
      builder.addAskedTargets();
    },
  }),
);
