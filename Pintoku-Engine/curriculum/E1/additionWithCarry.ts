import type {Figure, FigureOf} from '@pintoku/common';
import {recognizeWholeOperands} from '../../rules/arithmetic/recognize';
import {defineUnit} from '../unit';

interface Addends {
  left: number;
  right: number;
}

/** The larger addend is filled up to 10 from the smaller one. */
function splitAddends({left, right}: Addends) {
  const larger = Math.max(left, right);
  const smaller = Math.min(left, right);
  return {larger, smaller, moved: 10 - larger, rest: left + right - 10};
}

function buildNumberBond(
  addends: Addends,
  restLabel: string,
): FigureOf<'numberBond'> {
  const {left, right} = addends;
  const parts: FigureOf<'numberBond'>['parts'] = [
    {label: `${splitAddends(addends).moved}`, tone: 'secondary'},
    {label: restLabel, tone: 'accent', isHighlighted: true},
  ];
  return {
    type: 'numberBond',
    terms: [`${left}`, '＋', `${right}`],
    splitIndex: left >= right ? 2 : 0,
    parts: left >= right ? parts : parts.toReversed(),
  };
}

export const additionWithCarry = defineUnit<Addends>({
  id: 'E1/additionWithCarry',
  grade: 'E1',
  topic: 'くり上がりの たしざん',
  prerequisiteId: 'E1/numberBonds',
  keywords: ['たし算', 'あわせて', 'さくらんぼ'],
  examples: ['$8+5$', '$3+9$'],
  parentGuide: {
    method:
      '小さいほうの数を2つに分け、先に10をつくる「さくらんぼ計算」で教えます。10のまとまりで考える力が、2年生の筆算のくり上がりにつながるためです。',
    commonMistake:
      '指で数えたして1つずれたり、10をつくるのに使った分をもう一度たしたりしがちです。',
    questions: [
      '「あといくつで10になる？」',
      '「分けたあと、のこりはいくつ？」',
    ],
  },

  recognizeProblem(problem) {
    const {left = 0, right = 0} = recognizeWholeOperands(problem, ['+']) ?? {};
    return left + right > 10 && Math.max(left, right) < 10
      ? {left, right}
      : null;
  },

  buildExplanation(addends) {
    const {left, right} = addends;
    const {larger, smaller, moved, rest} = splitAddends(addends);
    const sum = left + right;
    const largerRun = {count: larger, tone: 'primary'} as const;
    const buildFilledFrame = (
      highlightedRun: 'moved' | 'rest',
    ): FigureOf<'tenFrame'> => ({
      type: 'tenFrame',
      sets: [
        {
          isFramed: true,
          label: '10',
          runs: [
            largerRun,
            {
              count: moved,
              tone: 'secondary',
              isHighlighted: highlightedRun === 'moved',
            },
          ],
        },
        {
          isFramed: false,
          label: `${rest}`,
          runs: [
            {
              count: rest,
              tone: 'secondary',
              isHighlighted: highlightedRun === 'rest',
            },
          ],
        },
      ],
    });
    const movingFigure: Figure = {
      type: 'stack',
      figures: [
        {
          type: 'tenFrame',
          sets: [
            {isFramed: true, runs: [largerRun]},
            {
              isFramed: false,
              runs: [
                {count: moved, tone: 'secondary', isHighlighted: true},
                {count: rest, tone: 'secondary'},
              ],
            },
          ],
          arrow: {fromIndex: 1, toIndex: 0},
        },
        buildNumberBond(addends, '?'),
      ],
    };
    const countedNumbers = Array.from(
      {length: smaller},
      (_, index) => larger + index + 1,
    );

    return {
      hints: [
        {
          title: '10を つくろう',
          body: `${larger}は、あと いくつで 10に なるかな。`,
          narration: `${larger}個入った箱を見てみよう。空いているところは、いくつあるかな。`,
          figure: {
            type: 'tenFrame',
            sets: [
              {isFramed: true, label: `${larger}`, runs: [largerRun]},
              {
                isFramed: false,
                label: `${smaller}`,
                runs: [{count: smaller, tone: 'secondary'}],
              },
            ],
          },
        },
        {
          title: `${smaller}を わけよう`,
          body: `${larger}は あと ${moved}で 10だね。\n${smaller}は、${moved}と いくつに わけられるかな。`,
          narration: `箱をいっぱいにするために、${smaller}個の中から${moved}個もらおう。外には、いくつ残るかな。`,
          figure: movingFigure,
        },
      ],
      steps: [
        {
          title: '10の まとまり',
          body: `${larger}に ${moved}を たして 10。\nうごかしただけだから、ぜんぶの かずは かわらないよ。`,
          narration: `${moved}個動かすと、箱がいっぱいになったね。増やしても、減らしてもいないから、全部の数は同じだよ。`,
          reason: `${larger}は あと ${moved}で 10に なるから、${smaller}を ${moved}と ${rest}に わけるよ。10の まとまりが できると、かぞえやすいんだ。`,
          figure: {
            type: 'stack',
            figures: [
              buildFilledFrame('moved'),
              buildNumberBond(addends, `${rest}`),
            ],
          },
        },
        {
          title: 'のこりと あわせる',
          body: `10の まとまりと、ばらが ${rest}。\n$10+${rest}=\\square$`,
          narration: `箱の中は、数えなくても10だね。外の${rest}個と合わせると、いくつになるかな。`,
          reason: `${smaller}から ${moved}を あげたから、のこりは ${rest}だよ。のこりも あわせると、ぜんぶの かずに なるね。`,
          figure: buildFilledFrame('rest'),
        },
      ],
      answer: {text: `${sum}`, values: [`${sum}`]},
      conclusion: {
        result: `$${left}+${right}=${sum}$`,
        check: `${larger}の つぎから ${countedNumbers.join('、')}`,
        takeaway: '10の まとまりを つくると かんたんだね。',
        narration: `答えは${sum}。${larger}の次から${smaller}個数えても、${sum}になるね。先に10を作るのが、こつだよ。`,
      },
      mistakes: [
        {
          name: '数えたしのずれ',
          answerText: `${sum - 1}`,
          hint: `${larger}から かぞえはじめたかな。${larger}は あと いくつで 10に なるか、かんがえよう。`,
        },
        {
          name: '分けた数のひき忘れ',
          answerText: `${10 + smaller}`,
          hint: `${smaller}から ${moved}を あげたよ。のこりは いくつかな。`,
        },
        {
          name: '10のまとまりのたし忘れ',
          answerText: `${rest}`,
          hint: 'それは ばらの かずだね。10の まとまりも あわせよう。',
        },
      ],
      simplerExplanations: [
        `たまごが 10こ はいる はこに、${larger}こ はいっているよ。${smaller}こ もらって いれていくと、はいらないのは なんこかな。`,
        `ゆびを ${larger}本 たててみよう。おっている ゆびの かずだけ、${smaller}から もらうと 10だよ。`,
      ],
      alternativeMethod: `${larger}の ほうを わけても いいよ。${smaller}は あと ${10 - smaller}で 10だから、${larger}を ${10 - smaller}と ${rest}に わけよう。`,
    };
  },

  generateSimilarProblems(_addends, random) {
    const pickAddends = () => {
      const larger = random.pickInteger(7, 9);
      return [larger, random.pickInteger(11 - larger, larger - 1)];
    };
    return [
      `$${pickAddends().join('+')}$`,
      `$${pickAddends().reverse().join('+')}$`,
      `$${random.pickInteger(6, 7)}+${random.pickInteger(7, 9)}$`,
    ];
  },
});
