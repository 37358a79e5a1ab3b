import type {Figure} from '@pintoku/common';
import {getSum} from '../../math/integers';
import {createNumeral} from '../../math/numeral';
import {buildPartWholeFigure} from '../../rules/arithmetic/figures';
import {pickCoprimePair} from '../../rules/arithmetic/variation';
import {ANY_UNIT, formatUnit} from '../../rules/quantities/quantity';
import {
  DECIMAL,
  matchQuestion,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const MAX_SEGMENT_COUNT = 20;
const PATTERN = String.raw`(?<total>${DECIMAL})(?<unit>${ANY_UNIT})?を(?<ratio>[1-9]\d*(?::[1-9]\d*){1,2})(?:の(?:比|割合))?(?:[にで]|になるように)分け(?:なさい|ます。|ると|たとき)(?:(?:(?<larger>大きい|長い|多い)|(?<smaller>小さい|短い|少ない))ほう|□\k<unit>(?:と□\k<unit>)+)?`;

export const sharingByRatio = defineUnit({
  id: 'E6/sharingByRatio',
  grade: 'E6',
  topic: '全体を比で分ける',
  prerequisiteId: 'E6/equalRatios',
  keywords: ['比', 'に分け'],
  examples: [
    '120cmを3：5に分けると、何cmと何cmになりますか。',
    '1400円を4：3に分けます。多いほうは何円ですか。',
  ],
  parentGuide: {
    method:
      '線分図で、全体が比のいくつ分にあたるかを先に求め、1つ分の大きさから部分を求めます。',
    commonMistake: '全体を、比の数の和ではなく片方の数でわってしまいがちです。',
    questions: ['「全体は、いくつ分？」', '「1つ分はいくつ？」'],
  },

  recognizeProblem(problem) {
    const groups = matchQuestion(problem, PATTERN, `□${ANY_UNIT}`);
    const counts = groups?.ratio.split(':').map(Number) ?? [];
    const askedUnit =
      new RegExp(`(?:何|□)(${ANY_UNIT})`).exec(problem.sentence)?.[1] ??
      groups?.unit;
    const askedCounts = groups?.larger
      ? [Math.max(...counts)]
      : groups?.smaller
        ? [Math.min(...counts)]
        : counts;
    return groups && askedUnit === groups.unit
      ? {
          total: parseNumber(groups.total).value,
          unit: formatUnit({symbol: groups.unit ?? ''}),
          counts,
          askedCounts,
        }
      : null;
  },

  buildExplanation({total, unit, counts, askedCounts}) {
    const totalCount = getSum(counts);
    const getShare = (count: number, divisor = totalCount) =>
      createNumeral(total.mul(count).div(divisor)).latex;
    const formatShares = (divisor: number) =>
      askedCounts
        .map(count => formatValue(getShare(count, divisor)) + unit)
        .join('、');
    const figure: Figure =
      totalCount > MAX_SEGMENT_COUNT
        ? buildPartWholeFigure(
            `${total}${unit}`,
            counts.map(count => [count, `${count}つ分`]),
          )
        : {
            type: 'tapeDiagram',
            tapes: [
              {
                segments: counts.flatMap((count, index) =>
                  Array(count).fill({
                    length: 1,
                    tone: index % 2 ? 'secondary' : 'primary',
                  }),
                ),
                braces: [
                  {
                    side: 'above',
                    from: 0,
                    to: totalCount,
                    label: `${total}${unit}`,
                  },
                  ...counts.map((count, index) => ({
                    side: 'below' as const,
                    from: getSum(counts.slice(0, index)),
                    to: getSum(counts.slice(0, index + 1)),
                    label: `${count}`,
                  })),
                ],
              },
            ],
          };
    return {
      hints: [
        {
          title: '比の数の意味',
          body: `$${counts.join(':')}$は、同じ大きさの${counts.join('つ分と')}つ分ということだよ。\n全体は、いくつ分かな。`,
          narration: '図にかいて、全体が何ますになるかを考えよう。',
          figure,
        },
        {
          title: '1つ分はいくつ？',
          body: `全体の${total}${unit}を、同じ大きさに分けるよ。\n1つ分は、どんな式で求められるかな。`,
          narration: '1つ分が分かれば、どの部分も求められるね。',
        },
      ],
      steps: [
        {
          title: '1つ分を求める',
          body: `全体は$${counts.join('+')}=${totalCount}$で${totalCount}つ分だから、${totalCount}等分するよ。\n$${total}÷${totalCount}=${getShare(1)}$`,
          narration: `${total}${unit}は全体の量だから、比の数を全部合わせた数で割ろう。`,
          reason: `${total}${unit}は、${counts.join('つ分と')}つ分を合わせた量だからだよ。`,
          figure,
        },
        {
          title: 'いくつ分かをかける',
          body: `1つ分に、求める部分の比の数をかけよう。\n${askedCounts.map(count => `${count}つ分は□${unit}`).join('、')}`,
          narration: `1つ分は${formatValue(getShare(1))}${unit}。それが何個分かを見よう。`,
          reason: `比の${askedCounts[0]}は、1つ分が${askedCounts[0]}こあることを表すからだよ。`,
          figure: buildPartWholeFigure(
            `${total}${unit}`,
            counts.map(count => [count, `$${getShare(1)}×${count}$`]),
          ),
        },
      ],
      answer: {
        text: formatShares(totalCount),
        values: askedCounts.map(count => getShare(count)),
      },
      conclusion: {
        check: `$${counts.map(count => getShare(count)).join('+')}=${total}$`,
        takeaway: '全体が比のいくつ分かを、先に考えよう。',
        narration: `答えは${formatShares(totalCount)}。分けたものを合わせると、全体に戻るね。`,
      },
      mistakes: [
        {
          name: '全体を片方の比でわる',
          answerText: formatShares(Math.max(...counts)),
          hint: `${total}${unit}は全体だよ。比のいくつ分にあたるかな。`,
        },
      ],
      simplerExplanations: [
        `${counts.join('こ、')}こと順に配るのを、なくなるまでくり返すと考えよう。1回に配る数はいくつかな。`,
        'あめ6こを$1:2$に分けるなら、3つの山にして、1山と2山に分けるね。',
      ],
      alternativeMethod: `全体を1とみて、$${total}×\\frac{${askedCounts[0]}}{${totalCount}}$と計算してもいいよ。`,
    };
  },

  generateSimilarProblems({unit}, random) {
    const pickProblem = (counts: number[], chosenUnit: string, scale: number) =>
      `${getSum(counts) * random.pickInteger(3, 9) * scale}${chosenUnit}を$${counts.join(':')}$に分け`;
    return [
      `${pickProblem(pickCoprimePair(random, 7), unit, 1)}ましょう。`,
      `${pickProblem(pickCoprimePair(random, 7), '円', 100)}ます。多いほうは何円ですか。`,
      `${pickProblem([1, ...pickCoprimePair(random, 5)], unit, 10)}ましょう。`,
    ];
  },
});
