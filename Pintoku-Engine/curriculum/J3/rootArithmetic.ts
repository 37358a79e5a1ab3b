import {pickDistinct} from '../../rules/algebra/practice';
import {defineUnitFromForms} from '../../rules/questions/problemForms';
import {defineExpressionForm} from '../../rules/rewriting/expressionForm';

export const rootArithmetic = defineUnitFromForms({
  id: 'J3/rootArithmetic',
  grade: 'J3',
  topic: '根号をふくむ式の計算',
  prerequisiteId: 'J3/squareRoots',
  keywords: ['根号', '有理化', '\\sqrt'],
  examples: [
    '$\\sqrt{50}-\\sqrt{18}+\\sqrt{2}$',
    '$\\sqrt{72}$を$a\\sqrt{b}$の形に表しなさい。',
    '$\\sqrt{0.49}$',
    '$\\sqrt{6}\\times\\sqrt{10}$',
    '$\\sqrt{21}\\div\\sqrt{6}\\times\\sqrt{2}$',
    '$\\frac{6}{\\sqrt{3}}$の分母を有理化しなさい。',
    '$(\\sqrt{5}+2)^2$',
  ],
  parentGuide: {
    method:
      '根号の中をできるだけ小さくし、同じ根号を文字のようにまとめます。乗除は根号の中どうし、外どうしで計算します。',
    commonMistake:
      'たし算でも根号の中どうしをたしてしまったり、根号の中を小さくし忘れたりしがちです。',
    questions: [
      '「根号の中に、2乗の数はかくれていない？」',
      '「その根号を文字だと思うと、どんな式？」',
    ],
  },
  forms: [
    defineExpressionForm({
      kind: 'roots',
      narrations: [
        '根号のついた数は、2乗すると中の数になるんだったね。根号の中の数に注目しよう。',
        '根号のついた数も、長さを表せるふつうの数だよ。文字式の計算を思い出しながら考えよう。',
      ],
      listPractice(random) {
        const [p, q] = pickDistinct(random, [2, 3, 5], 2);
        const [a, b] = pickDistinct(random, [2, 3, 4], 2);
        return [
          `\\sqrt{${a * a * p}}+\\sqrt{${b * b * p}}`,
          `\\sqrt{${p * q}}\\times\\sqrt{${b * b * p}}`,
          `\\sqrt{${p}}(\\sqrt{${p * q}}+${b})-\\frac{${a * p}}{\\sqrt{${p}}}`,
        ];
      },
    }),
  ],
});
