import type Fraction from 'fraction.js';
import {getPowerOfTen, getTrailingExponent} from '../../math/decimals';
import {formatWithMyriads} from '../../math/kanjiNumerals';
import {createOperation, formatOperation} from '../../math/numeral';
import {applyOperator, type ArithmeticOperator} from '../../math/rational';
import {
  formatInverseCheck,
  INVERSE_OPERATORS,
} from '../../rules/arithmetic/checks';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
import {
  buildOperationFigure,
  computeOperation,
} from '../../rules/arithmetic/operationFigure';
import {
  matchQuestion,
  NUMBER,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {formatPlaceUnit} from '../../rules/wording/places';
import {defineUnit} from '../unit';

const OPERATOR_BY_RESULT_NAME: Record<string, ArithmeticOperator> = {
  和: '+',
  差: '-',
  積: '×',
  商: '÷',
};
const PATTERNS = [
  `(?<left>${NUMBER})(?<operator>[-+×÷])(?<right>${NUMBER})(?:=□(?<answerUnit>[万億兆]))?`,
  `(?<left>${NUMBER})と(?<right>${NUMBER})の(?<resultName>[和差積])`,
];

/** The largest of 1, 万, 億 and 兆 that divides every value, as a power of ten. */
function getMyriadExponent(...values: Fraction[]): number {
  return Math.min(
    12,
    Math.floor(Math.min(...values.map(getTrailingExponent)) / 4) * 4,
  );
}

export const largeNumberArithmetic = defineUnit({
  id: 'E3/largeNumberArithmetic',
  grade: 'E3',
  topic: '大きい数の計算',
  prerequisiteId: 'E2/countingUnits',
  keywords: ['万', '億', '兆'],
  examples: [
    '25万＋13万',
    '1兆－3000億',
    '32億×4',
    '56万÷8',
    '24万×3万',
    '63万－28万＝□万',
  ],
  parentGuide: {
    method:
      '1万や1億を「1こ」とみて、そのこ数を計算します。0をすべて書かなくても、知っている計算で求められます。',
    commonMistake:
      '万と億のようにちがう単位をそのまま計算したり、答えに万や億をつけ忘れたりしがちです。',
    questions: [
      '「何をもとにすると、かんたんな計算になる？」',
      '「出た数は、何のこ数？」',
    ],
  },

  recognizeProblem(problem) {
    const groups = matchQuestion(problem, PATTERNS, /計算/);
    if (!groups || !/[万億兆]/.test(groups.left + groups.right)) {
      return null;
    }
    const operator =
      OPERATOR_BY_RESULT_NAME[groups.resultName] ?? groups.operator;
    const operands = [groups.left, groups.right].map(
      text => parseNumber(text).value,
    );
    const [left, right] = groups.resultName
      ? operands.sort((first, second) => second.compare(first))
      : operands;
    const result = applyOperator(operator, left, right);
    return [left, right, result].every(
      value => value.d === 1n && value.gt(0),
    ) && result.lt(getPowerOfTen(16))
      ? {left, right, operator, result, answerUnit: groups.answerUnit}
      : null;
  },

  buildExplanation({left, right, operator, result, answerUnit}) {
    const isSum = '+-'.includes(operator);
    const rightExponent = getMyriadExponent(
      ...(isSum ? [left, right] : [right]),
    );
    const leftExponent =
      operator === '÷'
        ? rightExponent + getMyriadExponent(result)
        : isSum
          ? rightExponent
          : getMyriadExponent(left);
    const core = createOperation(
      left.div(getPowerOfTen(leftExponent)),
      operator,
      right.div(getPowerOfTen(rightExponent)),
    );
    const count = computeOperation(core).value;
    const resultUnit = formatWithMyriads(result.div(count));
    const [leftText, rightText, resultText] = [left, right, result].map(
      formatWithMyriads,
    );
    const views = [
      [leftText, formatPlaceUnit(leftExponent), core.left.latex],
      [rightText, formatPlaceUnit(rightExponent), core.right.latex],
    ].filter(
      ([, unit], index) => unit !== '1' || (index === 0 && rightExponent === 0),
    );
    const answerValue = result.div(
      answerUnit ? parseNumber(answerUnit).value : 1,
    );
    const asksCount = Boolean(answerUnit) && answerValue.equals(count);
    const unitNote =
      !isSum && views.length === 2
        ? `${views[0][1]}${operator}${views[1][1]}は${resultUnit}だから、`
        : '';
    const countingStep = {
      title: 'こ数を計算する',
      body: `${views[0][1]}をもとにすると、小さい数の計算になるよ。\n$${formatOperation(core)}=${asksCount ? '□' : count}$`,
      narration: `万や億は後でつけることにして、$${formatOperation(core)}$を計算しよう。`,
      reason: `10や100のまとまりで計算したのと同じで、${views[0][1]}のまとまりの数を計算しているんだ。`,
      figure: buildOperationFigure(core, !asksCount),
    };
    return {
      grade: left.gt(1e8) || result.gt(1e8) ? 'E4' : 'E3',
      hints: [
        {
          title: '何をもとにする？',
          body: `${views[0][0]}は、${views[0][1]}を何こ集めた数かな。`,
          narration: `0を全部書くと大変だね。${views[0][1]}を1個と考えてみよう。`,
          figure: buildArrowFigure(views[0][1], '?こ', views[0][0]),
        },
        {
          title: 'こ数で考えよう',
          body: `${views.map(([text, unit, unitCount]) => `${text}は${unit}が${unitCount}こ`).join('、')}。\nこ数は、どんな式でもとめられるかな。`,
          narration: '個数だけを見れば、もう知っている計算になるよ。',
        },
      ],
      steps: asksCount
        ? [countingStep]
        : [
            countingStep,
            {
              title: 'もとの大きさにもどす',
              body: `${unitNote}${count}は${resultUnit}のこ数だね。\n${resultUnit}が${count}こで□${answerUnit ?? ''}`,
              narration: `${resultUnit}が${count}個集まると、いくつかな。`,
              reason: `${count}のままだと、1が${count}こという意味になってしまうからだよ。`,
              figure: buildArrowFigure(resultUnit, `${count}こ`, '□'),
            },
          ],
      answer: {
        text: answerUnit ? `${answerValue}${answerUnit}` : resultText,
        values: [`${answerValue}`],
      },
      blank: asksCount ? buildAnswer(count) : undefined,
      hintValues: [formatOperation(core)],
      conclusion: {
        check: formatInverseCheck(core, count),
        takeaway: '1万や1億をもとにして、こ数で計算しよう。',
        narration: `答えは${resultText}。大きい数も、まとまりで考えると簡単だね。`,
      },
      mistakes: [
        {
          name: '万や億のつけ忘れ',
          answerText: answerUnit ? `${result}${answerUnit}` : `${count}`,
          hint: `計算した${count}は、何のこ数だったかな。`,
        },
        {
          name: '位のずれ',
          answerText: formatWithMyriads(result.mul(10)),
          hint: '位が1つずれているよ。4けたごとに区切ってたしかめよう。',
        },
      ],
      simplerExplanations: [
        `${views[0][1]}円のたばが${views[0][2]}こあると考えよう。たばの数はどうなるかな。`,
        '20と30をたすときに、10が2こと3こと考えたね。万や億でも同じだよ。',
      ],
      alternativeMethod: `数字だけで$${left}${operator}${right}$と書いて計算しても同じだよ。`,
    };
  },

  generateSimilarProblems({left, operator}, {pickInteger}) {
    const [unit, nextUnit] = left.gte(1e8) ? ['億', '兆'] : ['万', '億'];
    const pickProblem = (chosen: ArithmeticOperator) => {
      const [count, factor] = [pickInteger(41, 79), pickInteger(3, 9)];
      return '+-'.includes(chosen)
        ? `${count}${unit}${chosen === '+' ? '＋' : '－'}${pickInteger(12, 39)}${unit}`
        : `${chosen === '×' ? count : factor * pickInteger(4, 9)}${unit}${chosen}${factor}`;
    };
    return [
      pickProblem(operator),
      pickProblem(INVERSE_OPERATORS[operator]),
      `1${nextUnit}－${pickInteger(2, 8)}000${unit}`,
    ];
  },
});
