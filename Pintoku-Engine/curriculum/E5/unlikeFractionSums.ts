import {getLcm, getProduct} from '../../math/integers';
import {getResultForm} from '../../math/numeral';
import {formatMixedNumber} from '../../math/rational';
import {INVERSE_OPERATORS} from '../../rules/arithmetic/checks';
import {
  pickMatching,
  pickProperFraction,
} from '../../rules/arithmetic/variation';
import {
  buildFractionSolution,
  recognizeFractionCalculation,
} from '../../rules/fractions/calculation';
import {
  buildFractionBars,
  buildMultiplesTable,
} from '../../rules/fractions/figures';
import {formatParts, getFractionParts} from '../../rules/fractions/moves';
import {listFractionSumMistakes} from '../../rules/fractions/sumMistakes';
import {defineUnit} from '../unit';

export const unlikeFractionSums = defineUnit({
  id: 'E5/unlikeFractionSums',
  grade: 'E5',
  topic: '分母がちがう分数のたし算・ひき算',
  prerequisiteId: 'E5/commonDenominator',
  keywords: ['分数', '通分', '分母'],
  examples: [
    '$\\frac{1}{2}+\\frac{1}{3}$',
    '$\\frac{5}{6}-\\frac{3}{10}$',
    '$3\\frac{1}{4}-1\\frac{2}{3}$',
    '$0.4+\\frac{1}{3}$',
    '$\\frac{1}{2}+\\frac{2}{3}-\\frac{3}{4}$',
  ],
  parentGuide: {
    method:
      '分母がちがうと1こ分の大きさがちがうため、分母を最小公倍数にそろえて（通分して）から分子を計算します。最後に約分できるかをたしかめます。',
    commonMistake:
      '分母どうし、分子どうしをそのままたしたり、通分で分母だけを変えたりしがちです。',
    questions: [
      '「どうして、このままでは計算できないの？」',
      '「答えはもう約分できない？」',
    ],
  },

  recognizeProblem(problem) {
    const calculation = recognizeFractionCalculation(problem, 'sum');
    return calculation && calculation.denominators.length > 1
      ? calculation
      : null;
  },

  buildExplanation(calculation) {
    const {operands, denominators} = calculation;
    const terms = operands
      .map(getFractionParts)
      .filter(term => term.numerator > 0);
    const decimal = operands.find(operand => operand.latex.includes('.'));
    const lead = decimal
      ? `${decimal.latex}は$${formatParts(getFractionParts(decimal))}$と表せるね。`
      : '';
    const denominatorList = denominators.join('と');
    const isCoprime = getProduct(denominators) === getLcm(...denominators);
    return {
      hints: [
        {
          title: '分母をくらべよう',
          body: `${lead}分母が${denominatorList}でちがうよ。\n1こ分の大きさがちがうまま、分子を計算してもいいかな。`,
          narration:
            '分母がちがうと、1ます分の大きさもちがうね。どうすれば、ますの数で計算できるかな。',
          figure: buildFractionBars(terms),
        },
        {
          title: '同じ分母をさがそう',
          body: `分母が同じなら計算できるね。\n${denominatorList}に共通な倍数で、いちばん小さい数はいくつかな。`,
          narration: `大きいほうの${Math.max(...denominators)}の倍数を順に言って、ほかの分母でも割り切れる数をさがそう。`,
          figure: buildMultiplesTable(denominators),
        },
      ],
      ...buildFractionSolution(
        calculation,
        '分母がちがうときは、通分してから計算しよう。',
      ),
      hintValues: [
        ...terms.map(formatParts),
        ...denominators.flatMap(denominator =>
          [1, 2, 3].map(count => `${denominator * count}`),
        ),
      ],
      mistakes: listFractionSumMistakes(calculation),
      simplerExplanations: [
        `${denominators[0]}等分したケーキと${denominators[1]}等分したケーキでは、1切れの大きさがちがうね。どちらも${getLcm(...denominators)}等分に切りなおせば、切れの数で計算できるよ。`,
        '$\\frac{1}{2}$と$\\frac{2}{4}$は同じ大きさだね。細かく切っても量は変わらないから、分母はそろえられるんだ。',
      ],
      alternativeMethod:
        getResultForm(operands) === 'mixed'
          ? '帯分数を仮分数になおしてから通分してもいいよ。くり上がりやくり下がりを考えずにすむね。'
          : `分母どうしの積$${denominators.join('×')}$を共通の分母にしてもいいよ。${isCoprime ? 'この問題では最小公倍数と同じだね。' : 'そのときは、最後に約分しよう。'}`,
    };
  },

  generateSimilarProblems({operands, operators}, random) {
    const isMixed = getResultForm(operands) === 'mixed';
    const pickExpression = (operator: string, hasWholes: boolean) => {
      const [left, right] = pickMatching(
        () => [pickProperFraction(random), pickProperFraction(random)],
        ([first, second]) =>
          first.d !== second.d &&
          getLcm(Number(first.d), Number(second.d)) <= 36 &&
          first.gt(second) !== hasWholes,
      );
      return [
        left.add(hasWholes ? random.pickInteger(2, 3) : 0),
        right.add(Number(hasWholes)),
      ]
        .map(formatMixedNumber)
        .join(operator);
    };
    return [
      `$${pickExpression(operators[0], isMixed)}$`,
      `$${pickExpression(INVERSE_OPERATORS[operators[0]], isMixed)}$`,
      `$${pickExpression(operators[0], true)}${isMixed ? '+\\frac{1}{2}' : ''}$`,
    ];
  },
});
