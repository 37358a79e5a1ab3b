import type {Figure} from '@pintoku/common';
import {createOperation, formatOperation} from '../../math/numeral';
import {
  buildNumberBond,
  buildTenFrames,
  type CounterRun,
} from '../../rules/arithmetic/counterFigures';
import {buildPartWholeFigure} from '../../rules/arithmetic/figures';
import {
  buildOperationFigure,
  computeOperation,
} from '../../rules/arithmetic/operationFigure';
import {
  findOnlyBlankIndex,
  matchQuestion,
  NUMBER_OR_BLANK,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const [WHOLE, FIRST, SECOND] = ['whole', 'first', 'second'].map(
  name => `(?<${name}>${NUMBER_OR_BLANK})`,
);
const PATTERNS = [
  `${WHOLE}[はを]${FIRST}と${SECOND}(?:を合わせた|に[わ分]け(?:られます|ます|られる|なさい))?`,
  `${FIRST}と${SECOND}(?:で|を合わせると|を合わせた数は?)${WHOLE}?`,
  `${FIRST}[はに]あと${SECOND}を?(?:で|たすと)${WHOLE}`,
  `あと(?<second>□)で${WHOLE}(?:になりますか|ですか)。${FIRST}`,
  `(?:合わせて)?${WHOLE}になる(?:ように|数を書きなさい)。${FIRST}と${SECOND}`,
];

export const numberBonds = defineUnit({
  id: 'E1/numberBonds',
  grade: 'E1',
  topic: 'いくつと いくつ',
  keywords: ['いくつといくつ', 'あといくつ'],
  examples: [
    '8は 3と □',
    '4と 5で □',
    '□と 6で 10',
    '16は 10と □',
    '97は あと いくつで 100に なりますか。',
  ],
  parentGuide: {
    method:
      '1つの数を2つに分けたり、2つの数を合わせたりする見方を、おはじきやブロックで身につけます。特に10の分け方は、くり上がり・くり下がりの土台です。',
    commonMistake:
      '「8は3といくつ」を、8と3を合わせる問題と読みちがえがちです。',
    questions: [
      '「全部の数はどれ？」',
      '「手の中にかくしたおはじきは、いくつ？」',
    ],
  },

  recognizeProblem(problem) {
    const groups = matchQuestion(problem, PATTERNS);
    const texts = [groups?.whole, groups?.first, groups?.second];
    const blankIndex = findOnlyBlankIndex(texts);
    if (blankIndex === null) {
      return null;
    }
    const [left, right] = texts
      .toSpliced(blankIndex, 1)
      .map(text => parseNumber(text!));
    return blankIndex === 0 || left.value.gte(right.value)
      ? {
          blankIndex,
          operation: createOperation(left, blankIndex === 0 ? '+' : '-', right),
        }
      : null;
  },

  buildExplanation({blankIndex, operation}) {
    const result = computeOperation(operation);
    const numerals = [operation.left, operation.right].toSpliced(
      blankIndex,
      0,
      result,
    );
    const filled = numerals.map(({latex}) => formatValue(latex));
    const [whole, first, second] = filled.with(blankIndex, '□');
    const [wholeCount, firstCount, secondCount] = numerals.map(({value}) =>
      Number(value),
    );
    const grade = getNumberGrade(numerals.map(({value}) => value));
    const isCountable = grade === 'E1' && wholeCount <= 20;
    const isJoining = blankIndex === 0;
    const known = blankIndex === 1 ? second : first;
    const runs: CounterRun[] = [
      {count: firstCount, tone: 'primary', isHighlighted: blankIndex === 1},
      {count: secondCount, tone: 'secondary', isHighlighted: blankIndex === 2},
    ];
    // Empty cells of a ten-frame would suggest making ten, so a part is lined up under its whole.
    const buildCounters = (shownRuns: CounterRun[]): Figure =>
      isJoining
        ? buildTenFrames(...shownRuns)
        : {
            type: 'counters',
            rows: [
              {label: whole, runs: [{count: wholeCount, tone: 'muted'}]},
              {runs: shownRuns},
            ],
          };
    const picture = isCountable
      ? buildCounters(runs)
      : buildOperationFigure(operation, false);
    return spellDraftForGrade(grade, {
      topic: 'いくつと いくつ',
      hints: [
        {
          title: 'ぜんぶの 数は どれ？',
          body: `上が ぜんぶ、下が 分けた 数だよ。\nわからないのは どこかな。`,
          narration:
            '問題を、さくらんぼの図にしたよ。下の2つを合わせると、上の数になるんだ。',
          figure: buildNumberBond([whole], 0, [first, second]),
        },
        {
          title: 'ならべて みよう',
          body: isJoining
            ? `まず ${first}。\nあと ${second} ふえると、どこまで いくかな。`
            : `${known}は もう あるよ。\n${whole}まで、あと どれだけかな。`,
          narration: `${known}の続きから考えてみよう。${isJoining ? 'いくつまで増えるかな。' : 'いくつ増やせばいいかな。'}`,
          figure: isCountable
            ? buildCounters([runs[blankIndex === 1 ? 1 : 0]])
            : buildPartWholeFigure(whole, [
                [firstCount, first],
                [secondCount, second],
              ]),
        },
      ],
      steps: [
        {
          title: isJoining ? 'あわせる' : 'のこりを 見る',
          body: `${isJoining ? '2つを あわせると、ぜんぶの 数に なるよ。' : `ぜんぶの ${whole}から ${known}を とった のこりが □だよ。`}\n${isCountable ? `${first}と ${second}で ${whole}` : `$${formatOperation(operation)}=□$`}`,
          narration: isJoining
            ? '2つを合わせると、全部でいくつになるかな。'
            : `${known}のほかに、いくつあるかな。`,
          reason: `${first}と ${second}に 分けても、ぜんぶの 数は かわらないからだよ。`,
          figure: picture,
        },
      ],
      answer: buildAnswer(result.latex),
      conclusion: {
        check: `${filled[1]}と ${filled[2]}で ${filled[0]}`,
        takeaway: '分けた 2つを あわせると、もとの 数に なるね。',
        narration: `答えは${filled[blankIndex]}。${filled[0]}は、${filled[1]}と${filled[2]}に分けられるね。`,
        figure: buildNumberBond([filled[0]], 0, filled.slice(1)),
      },
      mistakes: [
        ...(isJoining
          ? []
          : [
              {
                name: '全体と部分のとりちがえ',
                answerText: formatValue(
                  computeOperation({...operation, operator: '+'}).latex,
                ),
                hint: `${whole}は ぜんぶの 数だよ。□は ${whole}より 大きく ならないね。`,
              },
            ]),
        ...(isCountable ? [1, -1] : []).map(offset => ({
          name: '数えまちがい',
          answerText: `${result.value.add(offset).abs()}`,
          hint: 'おしいね。○を かいて、1つずつ ゆびで さして 数えよう。',
        })),
      ],
      simplerExplanations: [
        isJoining
          ? `右手に ${first}、左手に ${second} もって いるよ。あわせると いくつかな。`
          : `ぜんぶで ${whole} あって、${known}だけ 見えて いるよ。かくれて いるのは いくつかな。`,
        '小さい 数で やって みよう。ゆび 3本は、1本と 2本に 分けられるね。',
      ],
      alternativeMethod: `数直線で、${known}から ${isJoining ? `${second} すすんでも` : `${whole}まで いくつ すすむかを 見ても`} いいよ。`,
    });
  },

  generateSimilarProblems({operation}, {pickInteger}) {
    if (operation.left.value.gt(20)) {
      return [
        `${pickInteger(91, 98)}は あと □で 100`,
        `${pickInteger(3, 9)}0と ${pickInteger(2, 9)}で □`,
        `100は ${pickInteger(2, 8)}0と □`,
      ];
    }
    return [
      `${pickInteger(6, 9)}は ${pickInteger(2, 5)}と □`,
      `${pickInteger(2, 5)}と ${pickInteger(2, 5)}で □`,
      `□と ${pickInteger(2, 8)}で 10`,
    ];
  },
});
