import {isGradeAtLeast} from '@pintoku/common';
import {readRateQuestion} from '../../rules/shortQuestions/rateQuestion';
import {buildAnswer} from '../../rules/wording/answers';
import {buildFractionBars} from '../../rules/fractions/figures';
import {defineUnit} from '../unit';

export const simpleFractions = defineUnit({
  id: 'E2/simpleFractions',
  grade: 'E2',
  topic: '分けた 大きさ',
  prerequisiteId: 'E2/timesTables',
  keywords: ['分の一', '半分', 'もとの大きさ'],
  examples: [
    '12この $\\frac{1}{3}$は 何こですか。',
    '16cmの 半分の 長さは 何cmですか。',
  ],
  parentGuide: {
    method:
      '「同じ大きさに○つに分けた1つ分」が○分の1です。おはじきやテープを実際に等しく分けて、もとの大きさとの関係をたしかめます。',
    commonMistake:
      '「3分の1」を「3こ」や「3をひく」と考えてしまうことがあります。',
    questions: [
      '「いくつに分ける？」',
      '「それをいくつ集めると、もとにもどる？」',
    ],
  },

  recognizeProblem(problem) {
    const question = isGradeAtLeast(problem.grade, 'E6')
      ? null
      : readRateQuestion(
          problem,
          String.raw`\\frac\{1\}\{[2-9]\}|半分|はんぶん`,
        );
    const partCount = Number(/[2-9]/.exec(question?.rateText ?? '')?.[0] ?? 2);
    const total = Number(question?.base?.value);
    return question?.asked === 'compared' && total % partCount === 0
      ? {total, partCount, unit: question.unit, conversion: question.conversion}
      : null;
  },

  buildExplanation({total, partCount, unit, conversion}) {
    const part = total / partCount;
    const fraction = `$\\frac{1}{${partCount}}$`;
    const buildTape = (label: string) => ({
      type: 'tapeDiagram' as const,
      tapes: [
        {
          segments: Array.from({length: partCount}, (_, index) =>
            index === 0
              ? {length: 1, label, isHighlighted: true}
              : {length: 1, tone: 'muted' as const},
          ),
          braces: [
            {
              side: 'above' as const,
              from: 0,
              to: partCount,
              label: `${total}${unit}`,
            },
          ],
        },
      ],
    });
    return {
      hints: [
        {
          title: `${fraction}の いみ`,
          body: `${conversion}${fraction}は、もとの 大きさを いくつに 分けた 1つ分かな。`,
          narration:
            '分数の下の数は、同じ大きさにいくつに分けたかを表しているよ。',
          figure: buildFractionBars([
            {whole: 0, numerator: 1, denominator: partCount},
          ]),
        },
        {
          title: '同じ 大きさに 分けよう',
          body: `${total}${unit}を ${partCount}つに 分けたよ。\n同じ 数を ${partCount}つ あつめて ${total}に するには、いくつずつかな。`,
          narration: 'どの部分も同じ大きさになるように分けるのが、大切だよ。',
          figure: buildTape('?'),
        },
      ],
      steps: [
        {
          title: '1つ分を 見つける',
          body: `${fraction}の 大きさを ${partCount}ばいすると、もとに もどるよ。\n$□×${partCount}=${total}$`,
          narration: `${partCount}倍して${total}になる数をさがそう。`,
          reason: `${partCount}つに 分けた ものを ${partCount}つ あつめると、はじめの ${total}${unit}に なるからだよ。`,
          figure:
            part <= 9
              ? {
                  type: 'groups',
                  groupCount: partCount,
                  itemCount: part,
                  highlightedGroupCount: 1,
                }
              : buildTape('□'),
        },
      ],
      answer: buildAnswer(part, unit),
      conclusion: {
        check: `$${part}×${partCount}=${total}$`,
        takeaway: `${fraction}は、同じ 大きさに ${partCount}つに 分けた 1つ分だよ。`,
        narration: `答えは${part}${unit}。${partCount}倍すると、もとの${total}${unit}に戻るね。`,
        figure: buildTape(`${part}`),
      },
      mistakes: [
        {
          name: '分ける数を答える',
          answerText: `${partCount}${unit}`,
          hint: `${partCount}は、いくつに 分けるかの 数だよ。1つ分は いくつかな。`,
        },
        {
          name: '分ける数をひく',
          answerText: `${total - partCount}${unit}`,
          hint: `${partCount}を ひくのでは なく、${partCount}つに 分けるよ。`,
        },
      ],
      simplerExplanations: [
        `${total}${unit}を ${partCount}人で なかよく 分けると、1人分は どれだけかな。`,
        `紙の テープを ${partCount}つに おって、1つ分に 色を ぬって みよう。`,
      ],
      alternativeMethod: `${partCount}まいの おさらに 1つずつ、なくなるまで くばっても いいよ。`,
    };
  },

  generateSimilarProblems({partCount, unit}, {pickInteger}) {
    const pickProblem = (count: number, chosenUnit: string) =>
      `${count * pickInteger(2, 9)}${chosenUnit}の $\\frac{1}{${count}}$は □${chosenUnit}です。`;
    return [
      pickProblem(partCount, unit),
      pickProblem(pickInteger(2, 4), unit === 'cm' ? 'こ' : 'cm'),
      pickProblem(8, unit),
    ];
  },
});
