import type Fraction from 'fraction.js';
import {getPowerOfTen} from '../../math/decimals';
import {stackFigures} from '../../rules/arithmetic/figures';
import {
  buildTickLine,
  formatRoundingTarget,
  getKeptExponent,
  ROUNDING_WORDS,
  takeRoundingTarget,
} from '../../rules/shortQuestions/roundingTarget';
import {
  NUMBER,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildListAnswer} from '../../rules/wording/answers';
import {getPlaceName} from '../../rules/wording/places';
import {defineUnit} from '../unit';

const BOUND_LABELS = {
  min: 'いちばん小さい数は□',
  max: 'いちばん大きい整数は□',
  limit: '□未満',
};
type Bound = keyof typeof BOUND_LABELS;

export const roundingRange = defineUnit({
  id: 'E4/roundingRange',
  grade: 'E4',
  topic: 'がい数の表すはんい',
  prerequisiteId: 'E4/rounding',
  keywords: ['はんい', '以上', '未満', '四捨五入'],
  examples: [
    '四捨五入して百の位までのがい数にすると2500になる整数のうち、いちばん小さい数といちばん大きい数を答えましょう。',
    '一の位で四捨五入すると130になる数のはんいを、以上、未満を使って表しましょう。',
    '四捨五入して上から2けたのがい数にしたとき、47000になる整数のうち、いちばん大きい数はいくつですか。',
  ],
  parentGuide: {
    method:
      '数直線にとなりのがい数をかき、そのまん中がさかい目になることから、もとの数のはんいを考えます。',
    commonMistake: '大きいほうのさかい目の数を、はんいに入れてしまいがちです。',
    questions: [
      '「となりのがい数は、いくつといくつ？」',
      '「その数を四捨五入すると、本当にそうなる？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const target =
      problem.sentence.includes('四捨五入') && takeRoundingTarget(reader);
    reader.takeMatches(ROUNDING_WORDS);
    const number =
      target && reader.takeMatch(`(${NUMBER})にな(?:る|りました|ります|った)`);
    const words = reader
      .takeMatches(
        /いちばん[小大][さき]い|最[小大]|以[上下]|未満|(?<=□)(?:から|まで)/,
      )
      .map(([word]) => word);
    if (
      !target ||
      !number ||
      words.length === 0 ||
      !reader.isFullyRead(
        /□|ある|整数|うち|中で|はんい|使って|もの|もと|[「」]/,
      )
    ) {
      return null;
    }
    const bounds = words.map((word): Bound =>
      /小|以上|から/.test(word) ? 'min' : word === '未満' ? 'limit' : 'max',
    );
    const {value} = parseNumber(number[1]);
    const exponent = getKeptExponent(target, value);
    // Just below a power of ten, 上からnけた keeps a different place.
    const isAmbiguous =
      'significantDigits' in target && /^10*$/.test(`${value}`);
    const hasMax = problem.sentence.includes('整数') && exponent > 0;
    return value.gt(0) &&
      value.divisible(getPowerOfTen(exponent)) &&
      !isAmbiguous &&
      (hasMax || !bounds.includes('max'))
      ? {value, exponent, bounds: [...new Set(bounds)]}
      : null;
  },

  buildExplanation({value, exponent, bounds}) {
    const step = getPowerOfTen(exponent);
    const [previous, min, limit, next] = [-1, -0.5, 0.5, 1].map(offset =>
      value.add(step.mul(offset)),
    );
    const values = {min, limit, max: limit.sub(1)};
    const buildBoundsAnswer = (chosen: Record<Bound, Fraction>) => ({
      ...buildListAnswer(bounds.map(bound => chosen[bound])),
      ...(bounds.join() === 'min,limit' && {
        text: `${chosen.min}以上${chosen.limit}未満`,
      }),
    });
    const answer = buildBoundsAnswer(values);
    const sums = ['-', '+'].map(
      operator => `$${value}${operator}${step.div(2)}$`,
    );
    const buildLine = (labels: unknown[]) =>
      buildTickLine([previous, value, next], {
        intervals: [{from: Number(min), to: Number(limit)}],
        points: [min, limit].map((bound, index) => ({
          value: Number(bound),
          label: `${labels[index]}`,
          isOpen: index === 1,
        })),
      });
    return {
      hints: [
        {
          title: 'となりのがい数',
          body: `${getPlaceName(exponent)}までのがい数は、${step}ずつならぶね。\n${value}の両どなりのがい数は、いくつかな。`,
          narration: `${value}より少し小さい数も、少し大きい数も、四捨五入すると${value}になるよ。`,
        },
        {
          title: 'さかい目はどこ？',
          body: `四捨五入すると、近いほうのがい数になるね。\n${previous}になるか${value}になるかの、さかい目はどこかな。`,
          narration:
            '色のついた所が、求める範囲だよ。両はしの目盛りを読んでみよう。',
          figure: buildLine(['?', '?']),
        },
      ],
      steps: [
        {
          title: 'まん中がさかい目',
          body: `近いほうが変わるのは、ちょうどまん中だよ。\nさかい目は、${sums.join('と')}だね。`,
          narration: `${step}の半分は${step.div(2)}。小さいほうにも大きいほうにも、さかい目があるよ。`,
          reason: `${getPlaceName(exponent - 1)}が5になる所で、切り捨てから切り上げに変わるからだよ。`,
          figure: buildLine(['?', '?']),
        },
        {
          title: 'さかい目は入る？',
          body: `さかい目の数は切り上げるから、左はしは入り、右はしは入らないよ。\n${bounds.join() === 'min,limit' ? '□以上□未満' : bounds.map(bound => BOUND_LABELS[bound]).join('、')}`,
          narration: '黒い丸は入る数、白い丸は入らない数だよ。',
          reason: `${limit}を四捨五入すると、${value}ではなく${next}になってしまうからだよ。`,
          figure: stackFigures(buildLine(['?', '?']), {
            type: 'table',
            hasHeaderRow: true,
            rows: [['左はし', '右はし'], sums],
          }),
        },
      ],
      answer,
      conclusion: {
        check: `四捨五入すると、${min}は${value}、${limit}は${next}`,
        takeaway: '「以上」はその数が入り、「未満」は入らないよ。',
        narration: `答えは${answer.text}。はしの数を実際に四捨五入して、確かめよう。`,
        figure: buildLine([min, limit]),
      },
      mistakes: [
        {
          name: 'さかい目のあつかいのまちがい',
          answerText: buildBoundsAnswer({min, max: limit, limit: values.max})
            .text,
          hint: `${limit}と${values.max}を四捨五入してみよう。はんいに入るのはどちらかな。`,
        },
        {
          name: '小さいほうのはんいの見落とし',
          answerText: buildBoundsAnswer({...values, min: value}).text,
          hint: `${value}より小さくても、切り上げて${value}になる数があるよ。`,
        },
      ],
      simplerExplanations: [
        `${previous}、${value}、${next}の3つの駅があるよ。${value}の駅がいちばん近いのは、どこからどこまでかな。`,
        '四捨五入して20になる整数は、15から24までだね。同じように考えよう。',
      ],
      alternativeMethod: `切り上げて${value}になる数と、切り捨てて${value}になる数に分けて考えてもいいよ。`,
    };
  },

  generateSimilarProblems({exponent}, {pickInteger}) {
    const pickProblem = (chosen: number, request: string) =>
      `四捨五入して${formatRoundingTarget({exponent: chosen})}のがい数にすると${getPowerOfTen(chosen).mul(pickInteger(12, 89))}になる${request}`;
    const extremes =
      '整数のうち、いちばん小さい数といちばん大きい数を答えましょう。';
    const wholeExponent = Math.max(1, exponent);
    return [
      pickProblem(wholeExponent, extremes),
      pickProblem(exponent, '数のはんいを、以上、未満を使って表しましょう。'),
      pickProblem(wholeExponent + 1, extremes),
    ];
  },
});
