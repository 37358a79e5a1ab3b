import type {SingleFigure} from '@pintoku/common';
import {listIntegers} from '../../math/integers';
import type {Problem} from '../../problem/types';
import {
  formatDivision,
  formatDivisionCheck,
} from '../../rules/arithmetic/checks';
import {recognizeDivision} from '../../rules/arithmetic/divisionEnding';
import {buildAnswer, buildQuotientAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

/** A division that one row of the 九九 answers. */
function recognizeTableDivision(
  problem: Problem,
  ending: 'exact' | 'remainder',
) {
  const division = recognizeDivision(problem);
  if (division?.ending !== ending || !division.isWhole || division.isColumn) {
    return null;
  }
  const [dividend, divisor] = [division.dividend, division.divisor].map(Number);
  const quotient = Math.floor(dividend / divisor);
  return dividend > 0 && Math.max(divisor, quotient) <= 9
    ? {dividend, divisor, quotient, remainder: dividend % divisor}
    : null;
}

function buildTimesTable(
  divisor: number,
  counts: number[],
  highlightedCount?: number,
): SingleFigure {
  return {
    type: 'expression',
    lines: counts.map(count => ({
      text: `$${divisor}×${count}=${divisor * count}$`,
      isHighlighted: count === highlightedCount,
    })),
  };
}

export const division = defineUnit({
  id: 'E3/division',
  grade: 'E3',
  topic: 'わり算',
  prerequisiteId: 'E2/timesTables',
  keywords: ['わり算', '同じ数ずつ', '分ける'],
  examples: ['$24÷6$', '$7÷7$', '$8÷1$'],
  parentGuide: {
    method:
      'わり算は「同じ数ずつ分ける」計算で、答えはわる数のだんの九九で見つけます。かけ算の□を求める計算だと分かることが大切です。',
    commonMistake:
      '九九の答えのほうを書いたり、ひき算をしたりすることがあります。',
    questions: ['「何のだんの九九を使う？」', '「かけ算でたしかめると？」'],
  },

  recognizeProblem: problem => recognizeTableDivision(problem, 'exact'),

  buildExplanation({dividend, divisor, quotient}) {
    return {
      hints: [
        {
          title: '分ける計算',
          body: `${dividend}こを${divisor}人で同じ数ずつ分けると考えよう。\n1人に1こずつ配ると、何こ使うかな。`,
          narration: `お皿を${divisor}枚用意したよ。まず1個ずつ配ると、全部で何個使うかな。`,
          figure: {type: 'groups', groupCount: divisor, itemCount: 1},
        },
        {
          title: '九九でさがそう',
          body: `1回配るたびに${divisor}こ使うね。\n何のだんの九九でさがせるかな。`,
          narration: `${divisor}個ずつ使っていって、ちょうど${dividend}個になるところを見つけたいね。`,
        },
      ],
      steps: [
        {
          title: 'かけ算になおす',
          body: `□回配ると${dividend}こになるから、$${divisor}×□=${dividend}$の□が答えだよ。`,
          narration: `配った回数が、1人分の数になるね。${divisor}の段を唱えて、${dividend}をさがそう。`,
          reason: `分けたものを全部集めると、もとの${dividend}こにもどるからだよ。わり算は、かけ算のぎゃくなんだ。`,
          figure:
            quotient > 1
              ? buildTimesTable(
                  divisor,
                  listIntegers(1, quotient - 1).slice(-3),
                )
              : undefined,
        },
        {
          title: '1人分はいくつ？',
          body: `${divisor}のだんで、答えが${dividend}になるときのかける数を見つけよう。\n$${dividend}÷${divisor}=□$`,
          narration: `${dividend}個を、全部配り終わったよ。1枚のお皿に、何個のっているかな。`,
          reason: `${divisor}まいの皿に同じ数ずつのっているから、1まい分の数が答えだよ。`,
          figure: {
            type: 'groups',
            groupCount: divisor,
            itemCount: quotient,
            highlightedGroupCount: 1,
          },
        },
      ],
      answer: buildAnswer(quotient),
      conclusion: {
        result: formatDivision(dividend, divisor, quotient, 0),
        check: formatDivisionCheck(dividend, divisor, quotient, 0),
        takeaway: 'わり算の答えは、わる数のだんの九九で見つけよう。',
        narration: `答えは${quotient}。$${divisor}×${quotient}$で、ちゃんと${dividend}に戻るね。`,
      },
      mistakes: [
        {
          name: 'わり算とひき算のとりちがえ',
          answerText: `${dividend - divisor}`,
          hint: `${divisor}を1回ひいただけかな。${dividend}の中に${divisor}が何こ分あるかを考えよう。`,
        },
        ...[quotient - 1, quotient + 1].map(count => ({
          name: '九九のまちがい',
          answerText: `${count}`,
          hint: `$${divisor}×${count}=${divisor * count}$で、${dividend}にならないね。`,
        })),
      ],
      simplerExplanations: [
        `${dividend}このあめを${divisor}こずつふくろに入れると、何ふくろできるかな。`,
        `○を${dividend}こかいて、${divisor}こずつ線でかこんでみよう。かこみはいくつできるかな。`,
      ],
      alternativeMethod: `${dividend}から${divisor}をくり返しひいて、何回で0になるかを数えてもいいよ。`,
    };
  },

  generateSimilarProblems({divisor}, random) {
    const other = random.pickInteger(6, 9);
    return [
      `$${divisor * random.pickInteger(2, 9)}÷${divisor}$`,
      `$${other}×□=${other * random.pickInteger(3, 9)}$`,
      `あまりももとめましょう。\n$${other * random.pickInteger(3, 8) + random.pickInteger(1, 5)}÷${other}$`,
    ];
  },
});

export const divisionWithRemainder = defineUnit({
  id: 'E3/divisionWithRemainder',
  grade: 'E3',
  topic: 'あまりのあるわり算',
  prerequisiteId: 'E3/division',
  keywords: ['あまり', 'わり算'],
  examples: ['$47÷6$', '$3÷5$'],
  parentGuide: {
    method:
      'わられる数をこえない、いちばん大きい九九を見つけ、残りをあまりとします。「あまりはわる数より小さい」ことを毎回たしかめます。',
    commonMistake:
      'まだ分けられるのにやめて、あまりがわる数以上になりがちです。',
    questions: [
      '「そのあまりで、もう1ふくろ作れない？」',
      '「たしかめの式は？」',
    ],
  },

  recognizeProblem: problem => recognizeTableDivision(problem, 'remainder'),

  buildExplanation({dividend, divisor, quotient, remainder}) {
    const used = dividend - remainder;
    const figure: SingleFigure = {
      type: 'groups',
      groupCount: quotient,
      itemCount: divisor,
      remainderCount: remainder,
      remainderLabel: 'あまり',
    };
    return {
      hints: [
        {
          title: 'ぴったり分けられる？',
          body: `${dividend}こを${divisor}こずつふくろに入れると考えよう。\n${divisor}のだんの九九に、${dividend}はあるかな。`,
          narration: `${divisor}の段を唱えてみよう。ちょうど${dividend}になる九九は、見つかるかな。`,
        },
        {
          title: 'こえない九九をさがそう',
          body: `ぴったりの九九はないね。\n${dividend}をこえないで、いちばん近い${divisor}のだんの九九はどれかな。`,
          narration: `${dividend}個しかないから、それより多くは使えないね。${divisor}個ずつ、何回まで取れるかな。`,
          figure: {
            type: 'numberLine',
            range: [0, used + 2 * divisor],
            tickStep: divisor,
            ticks: [0, divisor].map(value => ({value, label: `${value}`})),
            points: [
              {value: dividend, label: `${dividend}`, isHighlighted: true},
            ],
          },
        },
      ],
      steps: [
        {
          title: 'できるだけ多く分ける',
          body: `${quotient + 1}ふくろ作るには${used + divisor}こいるから、たりないね。\n作れるのは${quotient}ふくろで、${used}こ使うよ。`,
          narration: `${used + divisor}だと、${dividend}をこえてしまうね。だから、その1つ前の九九を使うよ。`,
          reason: `${dividend}は、${used}と${used + divisor}の間にあるからだよ。分けられるだけ分けるのがわり算なんだ。`,
          figure: buildTimesTable(divisor, [quotient, quotient + 1], quotient),
        },
        {
          title: 'のこりがあまり',
          body: `のこりは$${dividend}-${used}$こ。${divisor}こより少なくて、もう分けられないから、これがあまりだよ。\n${formatDivision(dividend, divisor, '□', '□')}`,
          narration: 'できた袋の数と、袋に入らなかった数を答えよう。',
          reason: `あまりは、全部の${dividend}こから、ふくろに入れた${used}こをひいたのこりだからだよ。`,
          figure,
        },
      ],
      answer: buildQuotientAnswer(quotient, remainder),
      conclusion: {
        result: formatDivision(dividend, divisor, quotient, remainder),
        check: formatDivisionCheck(dividend, divisor, quotient, remainder),
        takeaway: 'あまりは、いつもわる数より小さくなるよ。',
        narration: `答えは、${quotient}あまり${remainder}。あまりが${divisor}より小さいことも、確かめておこう。`,
        figure,
      },
      mistakes: [
        {
          name: 'あまりがわる数より大きい',
          answerText: buildQuotientAnswer(
            Math.max(0, quotient - 1),
            remainder + divisor,
          ).text,
          hint: `あまりが${divisor}より大きいね。もう1ふくろ作れないかな。`,
        },
        {
          name: '九九がわられる数をこえる',
          answerText: buildQuotientAnswer(quotient + 1, divisor - remainder)
            .text,
          hint: `${used + divisor}こは、${dividend}こより多いよ。本当に作れるかな。`,
        },
        {
          name: 'あまりの書き忘れ',
          answerText: `${quotient}`,
          hint: `全部使いきれたかな。${dividend}こののこりも答えよう。`,
        },
      ],
      simplerExplanations: [
        `${dividend}人が${divisor}人ずつチームを作るよ。何チームできて、何人のこるかな。`,
        `○を${dividend}こかいて、${divisor}こずつかこもう。かこめなかった○があまりだよ。`,
      ],
      alternativeMethod: `${dividend}から${divisor}を、ひけなくなるまでひいてもいいよ。ひいた回数と、のこった数を見よう。`,
    };
  },

  generateSimilarProblems({divisor}, random) {
    const pickProblem = (chosen: number) =>
      `あまりももとめましょう。\n$${chosen * random.pickInteger(3, 9) + random.pickInteger(1, chosen - 1)}÷${chosen}$`;
    return [
      pickProblem(divisor),
      `$□÷${divisor}=${random.pickInteger(3, 8)}\\text{ あまり }${random.pickInteger(1, divisor - 1)}$`,
      pickProblem(random.pickInteger(7, 9)),
    ];
  },
});
