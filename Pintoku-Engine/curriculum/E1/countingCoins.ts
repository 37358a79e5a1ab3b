import type {Figure} from '@pintoku/common';
import {getSum, listIntegers} from '../../math/integers';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const PATTERN =
  /^((?:[15]0{0,3}円が[1-9]こ,?){2,5})あります。ぜんぶでなん円ですか$/;

const formatProblem = (groups: number[][]) =>
  `${groups.map(([value, count]) => `${value}円が ${count}こ`).join('、')} あります。ぜんぶで なん円ですか。`;

export const countingCoins = defineUnit({
  id: 'E1/countingCoins',
  grade: 'E1',
  topic: 'おかねを かぞえる',
  prerequisiteId: 'E1/placeValue',
  keywords: ['おかね'],
  examples: [
    formatProblem([
      [10, 3],
      [5, 1],
      [1, 3],
    ]),
  ],
  parentGuide: {
    method: '同じお金ごとにまとめて数え、大きいお金から順にあわせます。',
    commonMistake: '金額ではなく、枚数を数えてしまいがちです。',
    questions: ['「同じお金を集めてみようか」', '「このまとまりで何円？」'],
  },

  recognizeProblem({sentence}) {
    return (
      PATTERN.exec(sentence)?.[1]
        .match(/\d+円が\d/g)!
        .map(group => ({
          value: parseInt(group, 10),
          count: Number(group.at(-1)),
        })) ?? null
    );
  },

  buildExplanation(groups) {
    const amounts = groups.map(({value, count}) => value * count);
    const total = getSum(amounts);
    const drawFigure = (markedIndex = -1): Figure => ({
      type: 'counters',
      rows: groups.map(({value, count}, index) => ({
        label: `${value}円`,
        runs: [{count, tone: 'accent', isHighlighted: index === markedIndex}],
      })),
    });
    return {
      grade: total > 120 ? 'E2' : 'E1',
      hints: [
        {
          title: 'おかねの しゅるい',
          body: 'どんな おかねが あるかな。',
          narration: '同じお金どうしを、集めてみよう。',
          figure: drawFigure(),
        },
        {
          title: 'まとまりで かぞえる',
          body: `${groups[0].value}円の おかねだけで、なん円かな。`,
          narration: '大きいお金から数えるといいよ。',
          figure: drawFigure(0),
        },
      ],
      steps: [
        ...groups.flatMap(({value, count}, index) =>
          count === 1
            ? []
            : {
                title: `${value}円を かぞえる`,
                body: `${value}円が ${count}こで、${amounts[index]}円だね。`,
                narration: `${value}ずつ数えるよ。${listIntegers(1, count)
                  .map(factor => factor * value)
                  .join('、')}。`,
                reason: `1こ ふえると、${value}円 ふえるからだよ。`,
                figure: drawFigure(index),
              },
        ),
        {
          title: 'あわせる',
          body: `ぜんぶ あわせよう。\n$${amounts.join('+')}=□$`,
          narration: '大きいほうから、順にあわせよう。',
          reason: 'わけて かぞえた おかねを、もとに もどすからだよ。',
          figure: drawFigure(),
        },
      ],
      answer: buildAnswer(total, '円'),
      conclusion: {
        check: `$${amounts.toReversed().join('+')}=${total}$`,
        takeaway: 'おなじ おかねごとに かぞえて、あわせよう。',
        narration: `答えは${total}円。まとまりにすると、数えやすいね。`,
      },
      mistakes: [
        {
          name: '枚数を答える',
          answerText: `${getSum(groups.map(({count}) => count))}円`,
          hint: 'それは おかねの こすうだね。1こは なん円かな。',
        },
      ],
      simplerExplanations: [
        '10円 1こは、1円 10こと おなじだよ。',
        'ほんものの おかねを ならべて かぞえよう。',
      ],
      alternativeMethod:
        '大きい おかねから、1こずつ つづけて かぞえても いいよ。',
    };
  },

  generateSimilarProblems(_groups, {pickInteger}) {
    const pickProblem = (...values: number[]) =>
      formatProblem(
        values.map(value => [
          value,
          `${value}`.startsWith('5') ? 1 : pickInteger(2, 4),
        ]),
      );
    return [
      pickProblem(10, 1),
      pickProblem(10, 5, 1),
      pickProblem(50, 10, 5, 1),
    ];
  },
});
