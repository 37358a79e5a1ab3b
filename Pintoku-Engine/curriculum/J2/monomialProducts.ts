import {defineUnitFromForms} from '../../rules/questions/problemForms';
import {defineExpressionForm} from '../../rules/rewriting/expressionForm';

export const monomialProducts = defineUnitFromForms({
  id: 'J2/monomialProducts',
  grade: 'J2',
  topic: '単項式の乗法と除法',
  prerequisiteId: 'J1/signedMultiplication',
  keywords: ['単項式', '何倍'],
  examples: [
    '$12ab\\div 4a$',
    '$3x\\times(-5xy)$',
    '$(-2a)^2\\times 3b\\div 6ab$',
    '$8x^2y\\div\\left(-\\frac{4}{3}x\\right)$',
  ],
  parentGuide: {
    method:
      '符号、数、文字の順に分けて計算します。わり算は分数の形になおし、同じ文字を数と同じように約分します。',
    commonMistake:
      '分数の横に書かれた文字を、逆数にするときに分子へ残してしまいがちです。',
    questions: [
      '「分母にくるのはどの式？」',
      '「その文字は、何個かけてある？」',
    ],
  },
  forms: [
    defineExpressionForm({
      kind: 'monomial',
      narrations: [
        '数と文字の間には、かけ算の記号がかくれているよ。式をばらばらにして見てみよう。',
        '符号、数、文字の3つに分けると、1つずつは簡単な計算になるよ。',
      ],
      listPractice(random) {
        const [a, b, c] = [6, 6, 4].map(max => random.pickInteger(2, max));
        return [
          `${a}x\\times(-${b}xy)`,
          `${a * b}a^2b\\div(-${a}ab)`,
          `(-${c}x)^2\\times ${a * b}y\\div ${a * c}xy`,
        ];
      },
    }),
  ],
});
