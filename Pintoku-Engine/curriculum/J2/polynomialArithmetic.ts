import {pickBinomial, pickDistinct} from '../../rules/algebra/practice';
import {defineUnitFromForms} from '../../rules/questions/problemForms';
import {defineExpressionForm} from '../../rules/rewriting/expressionForm';

export const polynomialArithmetic = defineUnitFromForms({
  id: 'J2/polynomialArithmetic',
  grade: 'J2',
  topic: '多項式の計算',
  prerequisiteId: 'J1/linearExpressions',
  keywords: ['多項式', '同類項'],
  examples: [
    '$3(2x-y)-2(x-4y)$',
    '$5a-3b-8a+b$',
    '$(2x^2-3x+4)-(x^2+5x-1)$',
    '$\\frac{3x-y}{2}-\\frac{x+2y}{3}$',
  ],
  parentGuide: {
    method:
      'かっこをはずしてから、文字の部分が同じ「同類項」をまとめます。分数の式は、分子にかっこをつけて通分します。',
    commonMistake:
      'ひく式の後ろの項の符号を変え忘れたり、方程式のように分母をはらったりしがちです。',
    questions: [
      '「同類項はどれとどれ？」',
      '「−の後ろのかっこは、符号が全部変わっている？」',
    ],
  },
  forms: [
    defineExpressionForm({
      kind: 'polynomial',
      narrations: [
        '文字の種類がふえても、計算のしかたは1年生のときと同じだよ。式の形を確かめよう。',
        '最後に同類項をまとめられる形をめざそう。符号は、後ろの項とセットだよ。',
      ],
      listPractice(random) {
        const [a, b] = pickDistinct(random, [2, 3, 4, 5], 2);
        const pickSum = (letters = 'xy') =>
          pickBinomial(random, letters[0], letters[1]);
        return [
          `(${pickSum()})+(${pickSum()})`,
          `${a}(${pickSum('ab')})-${b}(${pickSum('ab')})`,
          `\\frac{${pickSum()}}{${a}}-\\frac{${pickSum()}}{${b}}`,
        ];
      },
    }),
  ],
});
