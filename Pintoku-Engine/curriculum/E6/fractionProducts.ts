import type {FigureOf} from '@pintoku/common';
import type Fraction from 'fraction.js';
import type {Mistake} from '../../explanation/types';
import type {Random} from '../../math/random';
import {formatFraction, formatMixedNumber} from '../../math/rational';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {listRunningValues} from '../../rules/arithmetic/recognize';
import {pickProperFraction} from '../../rules/arithmetic/variation';
import {
  buildFractionSolution,
  recognizeFractionCalculation,
  type FractionCalculation,
} from '../../rules/fractions/calculation';
import {buildFractionBars} from '../../rules/fractions/figures';
import {
  convertToImproper,
  formatChain,
  getFractionParts,
  isScalingByWhole,
  type Chain,
} from '../../rules/fractions/moves';
import {formatUnitFraction} from '../../rules/fractions/steps';
import {formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const MAX_GRID_SIZE = 12;

/** 面積図 of the first operation, for a multiplier or a whole divisor. Undefined when too fine to see. */
function buildAreaGrid({
  operands,
  operators,
}: Chain): FigureOf<'array'> | undefined {
  const [rows, second] = operands.map(operand =>
    convertToImproper(getFractionParts(operand)),
  );
  const columns =
    operators[0] === '×'
      ? second
      : {numerator: 1, denominator: second.numerator};
  const [rowCount, columnCount] = [rows, columns].map(parts =>
    Math.max(parts.numerator, parts.denominator),
  );
  if (Math.max(rowCount, columnCount) > MAX_GRID_SIZE) {
    return undefined;
  }
  const region = {
    rowIndex: rowCount - rows.numerator,
    rowCount: rows.numerator,
    columnIndex: 0,
  };
  return {
    type: 'array',
    cellShape: 'square',
    rowCount,
    columnCount,

    regions: [
      {...region, columnCount: columns.denominator, tone: 'secondary'},
      {
        ...region,
        columnCount: columns.numerator,
        tone: 'primary',
        isHighlighted: true,
        leftLabel: formatValue(operands[0].latex),
        topLabel:
          operators[0] === '×' ? formatValue(operands[1].latex) : '1つ分',
      },
    ],
  };
}

function buildMistake(name: string, value: Fraction, hint: string): Mistake {
  return {name, answerText: formatValue(formatFraction(value)), hint};
}

function listProductMistakes(calculation: FractionCalculation): Mistake[] {
  const {operands, operators} = calculation;
  const value = listRunningValues(calculation).at(-1)!;
  const [first, second] = operands.map(operand => operand.value);
  const candidates: [string, Fraction, string][] =
    operators[0] === '÷'
      ? [
          [
            '逆数にし忘れる',
            value.mul(second).mul(second),
            'かけ算になおすとき、わる数の分母と分子を入れかえたかな。',
          ],
          [
            'わられる数を逆数にする',
            value.inverse(),
            '逆数にするのは、÷のすぐ後ろの数だけだよ。',
          ],
        ]
      : [
          [
            'かける数を逆数にする',
            value.div(second).div(second),
            'かけ算では、分母と分子を入れかえないよ。逆数にするのは、わり算のときだけだね。',
          ],
          [
            '分母と分子の両方にかける',
            isScalingByWhole(calculation) ? value.div(second) : value,
            '分母と分子の両方に同じ数をかけると、大きさが変わらないよ。',
          ],
          [
            '帯分数のままかける',
            first
              .floor()
              .mul(second.floor())
              .add(first.mod(1).mul(second.mod(1))),
            '整数どうし、分数どうしをかけていないかな。先に仮分数になおそう。',
          ],
        ];
  return candidates
    .filter(
      ([, wrongValue]) => !wrongValue.equals(value) && !wrongValue.equals(0),
    )
    .map(candidate => buildMistake(...candidate));
}

function generateSimilarProblems(
  calculation: FractionCalculation,
  random: Random,
): [string, string, string] {
  const [operator] = calculation.operators;
  const pickFraction = () => formatFraction(pickProperFraction(random));
  const pickSecond = () =>
    isScalingByWhole(calculation) ? random.pickInteger(2, 8) : pickFraction();
  const tail = calculation.operators
    .slice(1, 2)
    .map(next => next + pickFraction())
    .join('');
  return [
    `$${pickFraction()}${operator}${pickSecond()}${tail}$`,
    operator === '×'
      ? `$${pickFraction()}$の$${pickSecond()}$倍はいくつですか。`
      : `$□×${pickSecond()}=${pickFraction()}$`,
    `$${formatMixedNumber(pickProperFraction(random).add(random.pickInteger(1, 2)))}${operator}${pickSecond()}${tail}$`,
  ];
}

export const fractionMultiplication = defineUnit({
  id: 'E6/fractionMultiplication',
  grade: 'E6',
  topic: '分数のかけ算',
  prerequisiteId: 'E5/reducing',
  keywords: ['分数', 'かけ算', '約分'],
  examples: [
    '$\\frac{4}{5}×\\frac{2}{3}$',
    '$\\frac{5}{6}×4$',
    '$2\\frac{2}{3}×1\\frac{1}{14}$',
    '$6×\\frac{2}{9}$',
    '$\\frac{3}{4}×\\frac{5}{9}×0.4$',
  ],
  parentGuide: {
    method:
      '面積図で、分母どうしの積が「1を何等分したか」、分子どうしの積が「そのいくつ分か」になることをたしかめます。約分はかける前にします。',
    commonMistake:
      '帯分数を仮分数になおさずにかけたり、整数を分母にもかけたりしがちです。',
    questions: [
      '「答えは、かけられる数より大きい？ 小さい？」',
      '「かける前に約分できるところはある？」',
    ],
  },

  recognizeProblem(problem) {
    const calculation = recognizeFractionCalculation(problem, 'product');
    return calculation?.operators.includes('÷') ? null : calculation;
  },

  buildExplanation(calculation) {
    const {operands} = calculation;
    const [first, second] = operands.map(operand => formatValue(operand.latex));
    const [left, right] = operands.map(operand =>
      convertToImproper(getFractionParts(operand)),
    );
    const unit = formatUnitFraction(left.denominator);
    const meaning =
      right.denominator === 1
        ? `${first}の${right.numerator}こ分`
        : `${first}を${right.denominator}等分した${right.numerator}こ分`;
    return {
      hints: [
        isScalingByWhole(calculation)
          ? {
              title: '1こ分の大きさ',
              body: `${first}は、${unit}の何こ分かな。`,
              narration: `${unit}をもとにして考えると、整数のかけ算にできそうだね。`,
              figure: buildFractionBars([getFractionParts(operands[0])]),
            }
          : {
              title: '積の見当をつけよう',
              body: `${second}を1とくらべよう。\n${first}に${second}をかけると、もとより大きくなるかな、小さくなるかな。`,
              narration:
                '1をかけると、大きさは変わらないね。かける数が1より大きいか小さいかで、積の見当がつくよ。',
              figure: buildWorkingFigure(formatChain(calculation)),
            },
        {
          title: '式の意味を考えよう',
          body: `${second}をかけるのは、${meaning}を求めることだよ。\n分母と分子は、それぞれどうなるかな。`,
          narration:
            '分母は、1ます分の細かさ。分子は、ますの数を表すよ。それぞれ何倍になるかな。',
          figure: buildAreaGrid(calculation),
        },
      ],
      ...buildFractionSolution(
        calculation,
        isScalingByWhole(calculation)
          ? '分数に整数をかけるときは、分子にかけよう。'
          : '分母どうし、分子どうしをかけよう。約分は先にすると楽だよ。',
      ),
      hintValues: [unit, `${right.numerator}`, `${right.denominator}`],
      mistakes: listProductMistakes(calculation),
      simplerExplanations: [
        `1dLで${first}m²ぬれるペンキが${second}dLあると考えよう。ぬれる面積は、${meaning}だね。`,
        '半分のさらに半分は、4等分した1つ分だね。細かく分けると、分母がかけ算でふえるんだ。',
      ],
      alternativeMethod:
        '分母どうし、分子どうしを先にかけてしまって、最後に約分しても同じ答えになるよ。',
    };
  },

  generateSimilarProblems,
});

export const fractionDivision = defineUnit({
  id: 'E6/fractionDivision',
  grade: 'E6',
  topic: '分数のわり算',
  prerequisiteId: 'E6/fractionMultiplication',
  keywords: ['分数', 'わり算', '逆数'],
  examples: [
    '$\\frac{2}{5}÷\\frac{3}{4}$',
    '$\\frac{6}{7}÷4$',
    '$6÷\\frac{4}{7}$',
    '$0.9÷\\frac{3}{4}×\\frac{5}{7}$',
    '$1\\frac{1}{6}÷2\\frac{1}{3}$',
  ],
  parentGuide: {
    method:
      '「両方に同じ数をかけても商は変わらない」というきまりで、わる数を1にすると、逆数をかける式が残ります。ひっくり返す手順だけでなく、この理由を大切にします。',
    commonMistake:
      'わられる数のほうを逆数にしたり、逆数にする前に約分したりしがちです。',
    questions: [
      '「わる数に何をかけると1になる？」',
      '「答えは、わられる数より大きい？ 小さい？」',
    ],
  },

  recognizeProblem(problem) {
    const calculation = recognizeFractionCalculation(problem, 'product');
    return calculation?.operators.includes('÷') ? calculation : null;
  },

  buildExplanation(calculation) {
    const {operands, operators} = calculation;
    const divisorNumeral = operands[operators.indexOf('÷') + 1];
    const [first, divisor] = [operands[0], divisorNumeral].map(operand =>
      formatValue(operand.latex),
    );
    const {numerator, denominator} = convertToImproper(
      getFractionParts(divisorNumeral),
    );
    const isScaling = isScalingByWhole(calculation);
    const unit = formatUnitFraction(getFractionParts(operands[0]).denominator);
    return {
      hints: isScaling
        ? [
            {
              title: '等しく分ける計算',
              body: `${first}を${divisor}等分する計算だね。\n${first}は、${unit}の何こ分かな。`,
              narration: `まず、分けるものの大きさを、${unit}のますの数で見てみよう。`,
              figure: buildFractionBars([getFractionParts(operands[0])]),
            },
            {
              title: '1ますの大きさは？',
              body: `${unit}のますを、どれも${divisor}等分してみよう。\n小さい1ますは、1を何等分した大きさかな。`,
              narration: `全部のますを${divisor}等分して、1つずつ取ればいいね。分母は、どう変わるかな。`,
              figure: buildAreaGrid(calculation),
            },
          ]
        : [
            {
              title: 'わる数が1なら？',
              body: `1でわる計算ならかんたんだね。\nわる数の${divisor}に何をかけると、1になるかな。`,
              narration:
                '分数の形にしたとき、分母と分子がぴったり約分できる数を考えてみよう。',
              figure: buildWorkingFigure(
                `${divisorNumeral.latex}×\\markA{□}=1`,
              ),
            },
            {
              title: 'わり算のきまり',
              body: `わられる数とわる数に同じ数をかけても、商は変わらないよ。\n「÷${divisor}」は、どんなかけ算になおせるかな。`,
              narration:
                '割る数にかけた数を、割られる数にもかけよう。割る数が1になったら、何が残るかな。',
              figure: buildWorkingFigure(`○÷${divisorNumeral.latex}`, [
                `(○×\\markA{□})÷\\left(${divisorNumeral.latex}×\\markA{□}\\right)`,
                '同じ数をかける',
              ]),
            },
          ],
      ...buildFractionSolution(
        calculation,
        isScaling
          ? '分数を整数でわるときは、分母にかけよう。'
          : 'わり算は、わる数の逆数をかける計算になおせるよ。',
      ),
      hintValues: [unit],
      mistakes: listProductMistakes(calculation),
      simplerExplanations: [
        isScaling
          ? `${first}Lのジュースを${divisor}人で分けると考えよう。1人分は、もとより細かいますで数えることになるね。`
          : `${divisor}でわるのは、${divisor}がいくつ分入るかを調べることだよ。1の中には、その逆数の分だけ入るね。`,
        isScaling
          ? '半分のケーキを2人で分けると、1人分は4等分した1つ分だね。分母が2倍になっているよ。'
          : '1mのひもを半分の長さずつ切ると2本とれるね。$\\frac{1}{2}$でわることは、2をかけることと同じなんだ。',
      ],
      alternativeMethod: isScaling
        ? `${divisor}でわるかわりに、逆数の${formatUnitFraction(numerator)}をかけてもいいよ。`
        : `わられる数とわる数の両方に${denominator}をかけて、整数の${numerator}でわる計算にしてもいいよ。`,
    };
  },

  generateSimilarProblems,
});
