import {getResultForm, isWholeNumeral} from '../../math/numeral';
import {INVERSE_OPERATORS} from '../../rules/arithmetic/checks';
import {
  buildFractionSolution,
  recognizeFractionCalculation,
} from '../../rules/fractions/calculation';
import {buildFractionBars} from '../../rules/fractions/figures';
import {
  convertToImproper,
  expandParts,
  getFractionParts,
  joinTerms,
} from '../../rules/fractions/moves';
import {formatUnitFraction} from '../../rules/fractions/steps';
import {listFractionSumMistakes} from '../../rules/fractions/sumMistakes';
import {defineUnit} from '../unit';

export const fractionSums = defineUnit({
  id: 'E3/fractionSums',
  grade: 'E3',
  topic: '分母が同じ分数のたし算・ひき算',
  prerequisiteId: 'E3/unitFractions',
  keywords: ['分数', '帯分数', '分子'],
  examples: [
    '$\\frac{2}{7}+\\frac{3}{7}$',
    '$1-\\frac{3}{8}$',
    '$\\frac{3}{5}+\\frac{2}{5}$',
    '$3\\frac{2}{9}-\\frac{7}{9}$',
    '$1\\frac{4}{5}+2\\frac{3}{5}$',
  ],
  parentGuide: {
    method:
      '分子が1の分数の「いくつ分」かを考えて、整数の計算にもどします。帯分数は、整数の部分と分数の部分に分けて計算します。',
    commonMistake:
      '分母どうしもたしてしまったり、整数の1をくずすときに10として考えたりしがちです。',
    questions: ['「何分の1が、いくつ分？」', '「1は何分の何と同じ？」'],
  },

  recognizeProblem(problem) {
    const calculation = recognizeFractionCalculation(problem, 'sum');
    return calculation?.denominators.length === 1 ? calculation : null;
  },

  buildExplanation(calculation) {
    const {operands, operators, denominators} = calculation;
    const [denominator] = denominators;
    const unit = formatUnitFraction(denominator);
    const terms = operands.map(operand =>
      expandParts(getFractionParts(operand), denominator),
    );
    const counts = terms.map(term => convertToImproper(term).numerator);
    const fraction = operands.find(operand => !isWholeNumeral(operand))!;
    const isMixed = getResultForm(operands) === 'mixed';
    const mixedQuestion =
      operators[0] === '+'
        ? '分数の部分をたすと、1をこえるかな。'
        : '分数の部分は、そのままひけるかな。';
    const properQuestion = operands.some(isWholeNumeral)
      ? `1は、${unit}の何こ分かな。`
      : `${unit}のこ数は、どんな式でもとめられるかな。`;
    return {
      grade: isMixed || counts.some(count => count > denominator) ? 'E4' : 'E3',
      hints: [
        {
          title: '1こ分の大きさ',
          body: `分母は${denominator}だね。\n$${fraction.latex}$は、どんな分数が集まってできているかな。`,
          narration: `分母は、1をいくつに等しく分けたかを表すよ。図の1ます分は、どんな大きさかな。`,
          figure: buildFractionBars([getFractionParts(fraction)]),
        },
        {
          title: isMixed ? '整数と分数に分けよう' : `${unit}で数えよう`,
          body: isMixed
            ? `整数の部分と、${unit}の集まりに分けて見よう。\n${mixedQuestion}`
            : `1ます分は${unit}だね。\n${properQuestion}`,
          narration: `どのますも同じ大きさだから、ますの数で考えられるよ。色のついたますを数えてみよう。`,
          figure: buildFractionBars(terms),
        },
      ],
      ...buildFractionSolution(
        calculation,
        '分母はそのままで、分子を計算しよう。',
      ),
      hintValues: [unit],
      mistakes: listFractionSumMistakes(calculation),
      simplerExplanations: [
        `ピザ1まいを${denominator}切れに分けたと考えよう。$${operands[0].latex}$は${counts[0]}切れ、$${operands[1].latex}$は${counts[1]}切れだね。`,
        `まず$${joinTerms(counts, operators)}$を計算しよう。その数だけ${unit}があるよ。`,
      ],
      alternativeMethod: isMixed
        ? `仮分数になおして、$${joinTerms(
            counts.map(count => `\\frac{${count}}{${denominator}}`),
            operators,
          )}$と計算してもいいよ。`
        : `1めもりが${unit}の数直線をかいて、${counts[0]}めもりのところから動かして考えてもいいよ。`,
    };
  },

  generateSimilarProblems({operands, operators}, random) {
    const isMixed = getResultForm(operands) === 'mixed';
    const pickProblem = (operator: string) => {
      const denominator = random.pickItem([7, 9]);
      const [larger, smaller] = [
        random.pickInteger(3, 4),
        random.pickInteger(1, 2),
      ].map(numerator => `\\frac{${numerator}}{${denominator}}`);
      return isMixed
        ? `$${random.pickInteger(2, 4)}${smaller}${operator}1${larger}$`
        : `$${larger}${operator}${smaller}$`;
    };
    return [
      pickProblem(operators[0]),
      pickProblem(INVERSE_OPERATORS[operators[0]]),
      `$${isMixed ? `${random.pickInteger(3, 5)}-1` : '1-'}\\frac{${random.pickInteger(2, 4)}}{${random.pickItem([5, 7])}}$`,
    ];
  },
});
