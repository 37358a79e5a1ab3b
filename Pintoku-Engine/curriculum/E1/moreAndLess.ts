import {createOperation, formatOperation} from '../../math/numeral';
import {formatInverseCheck} from '../../rules/arithmetic/checks';
import {buildJumpFigure} from '../../rules/arithmetic/figures';
import {
  buildOperationFigure,
  computeOperation,
} from '../../rules/arithmetic/operationFigure';
import {pickDecimal} from '../../rules/arithmetic/variation';
import {
  findOnlyBlankIndex,
  matchQuestion,
  NUMBER_OR_BLANK,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const [BASE, GAP, TARGET] = ['base', 'gap', 'target'].map(
  name => `(?<${name}>${NUMBER_OR_BLANK})`,
);
const COMPARISON = `${BASE}より${GAP}(?:つ|だけ)?(?<direction>大きい|多い|小さい|少ない)`;
const PATTERNS = [
  `${TARGET}は${COMPARISON}`,
  `${COMPARISON}数は?${TARGET}?`,
  `${BASE}の(?:${GAP}つ|すぐ)?(?<direction>次|あと|後ろ?|前)の数は?${TARGET}?`,
];

export const moreAndLess = defineUnit({
  id: 'E1/moreAndLess',
  grade: 'E1',
  topic: '大きい かず、小さい かず',
  prerequisiteId: 'E1/sequences',
  keywords: ['より大きい', 'より小さい', '数直線'],
  examples: [
    '7より 2 大きい かずは □',
    '100より 1 小さい かずは いくつですか。',
    '18は 15より □ 大きい',
    '□より 3 小さい かずは 12',
    '59の つぎの かずは □',
    '10000より 100 小さい 数',
  ],
  parentGuide: {
    method:
      '数の線（数直線）で、「大きい」は右へ、「小さい」は左へ進むと考えます。どの数から出発するのかを、はじめにたしかめます。',
    commonMistake:
      '出発する数を1つめと数えたり、100や1000をまたぐところで位をまちがえたりしがちです。',
    questions: ['「どの数から出発する？」', '「右と左、どちらへ進む？」'],
  },

  recognizeProblem(problem) {
    const groups = matchQuestion(problem, PATTERNS);
    const texts = [groups?.base, groups?.gap ?? '1', groups?.target];
    const blankIndex = findOnlyBlankIndex(texts);
    if (!groups || blankIndex === null) {
      return null;
    }
    const isMore = !/小|少|前/.test(groups.direction);
    const [first, second] = texts
      .toSpliced(blankIndex, 1)
      .map(text => parseNumber(text!));
    const operation = [
      createOperation(second, isMore ? '-' : '+', first),
      isMore
        ? createOperation(second, '-', first)
        : createOperation(first, '-', second),
      createOperation(first, isMore ? '+' : '-', second),
    ][blankIndex];
    const isNegative =
      operation.operator === '-' &&
      operation.left.value.lt(operation.right.value);
    return isNegative || first.parts || second.parts
      ? null
      : {blankIndex, isMore, given: [first, second], operation};
  },

  buildExplanation({blankIndex, isMore, given, operation}) {
    const result = computeOperation(operation);
    const values = given
      .toSpliced(blankIndex, 0, result)
      .map(({value}) => value);
    const [base, gap, target] = values.map(String).with(blankIndex, '□');
    const [word, side] = isMore ? ['大きい', '右'] : ['小さい', '左'];
    const line = buildJumpFigure([values[0], values[2]], false);
    line.ticks = line.ticks.map((tick, index) => ({
      ...tick,
      label: [base, target][index],
    }));
    line.arrows![0].label = gap;
    const explanation = [
      `□から ${side}へ ${gap} すすむと ${target}だから、${target}から ぎゃくに もどるよ。`,
      `${base}と ${target}が どれだけ はなれて いるかを 見るよ。`,
      `${gap} ${word} 数だから、${base}から ${side}へ ${gap} すすむよ。`,
    ][blankIndex];
    return spellDraftForGrade(getNumberGrade(values), {
      topic: '大きい 数、小さい 数',
      hints: [
        {
          title: 'どちらへ すすむ？',
          body: `${base}より ${word} 数は、数直線で ${base}の 右に あるかな、左に あるかな。`,
          narration:
            '数の線を思いうかべよう。数は、どちらへ行くほど大きくなるかな。',
          figure: {...line, ticks: line.ticks.slice(0, 1), arrows: []},
        },
        {
          title: '数直線で 見よう',
          body: `${base}から ${side}へ ${gap} すすむと ${target}だね。\n□は 図の どこかな。`,
          narration: '矢印の、出発する所、進む大きさ、着く所を見てみよう。',
          figure: line,
        },
      ],
      steps: [
        {
          title: '□を 求める',
          body: `${explanation}\n$${formatOperation(operation)}=□$`,
          narration: line.tickStep
            ? '目盛りを1つずつ、指でたどってみよう。'
            : 'どの位が変わるかに気をつけて、計算しよう。',
          reason: `数直線は 右へ いくほど 大きく なるから、${base}より ${word} 数は ${side}に あるんだ。`,
          figure: line.tickStep ? line : buildOperationFigure(operation, false),
        },
      ],
      answer: buildAnswer(result.latex),
      hintValues: given.map(({latex}) => latex),
      conclusion: {
        check: formatInverseCheck(operation, result.latex),
        takeaway: '大きい 数は 右へ、小さい 数は 左へ すすもう。',
        narration: `答えは${result.latex}。${values[0]}より${values[1]}${word}数は、${values[2]}だね。`,
        figure: buildJumpFigure([values[0], values[2]], false),
      },
      mistakes: [
        {
          name: '向きのとりちがえ',
          answerText: `${operation.left.value.mul(2).sub(result.value).abs()}`,
          hint: `すすむ むきが ぎゃくだよ。${base}より ${word} 数が ${target}に なるかな。`,
        },
      ],
      simplerExplanations: [
        `すごろくで ${base}の ますから ${gap} ${isMore ? 'すすむ' : 'もどる'}と ${target}に つく、と 考えよう。`,
        `小さい 数で やって みよう。5より 1 ${word} 数は ${isMore ? 6 : 4}だね。`,
      ],
      alternativeMethod:
        blankIndex === 2
          ? `ブロックや お金で ${base}を つくって、${gap}だけ ${isMore ? 'ふやして' : 'へらして'} みても いいよ。`
          : `$${base}${isMore ? '+' : '-'}${gap}=${target}$と 式に して 考えても いいよ。`,
    });
  },

  generateSimilarProblems({operation, isMore}, random) {
    const gap = pickDecimal(operation.right.latex, random);
    const pickBase = () => pickDecimal(operation.left.latex, random).add(gap);
    const [same, other] = isMore ? ['大きい', '小さい'] : ['小さい', '大きい'];
    return [
      `${pickBase()}より ${gap} ${same} かずは □`,
      `${pickBase()}より ${gap} ${other} かずは □`,
      `□より ${gap} ${same} かずは ${pickBase()}`,
    ];
  },
});
