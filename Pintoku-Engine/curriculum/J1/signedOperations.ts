import {formatLatex} from '@pintoku/common';
import {defineUnitFromForms} from '../../rules/questions/problemForms';
import {defineExpressionForm} from '../../rules/rewriting/expressionForm';
import {NUMBER_WORDING} from '../../rules/rewriting/wording/numberWording';

export const signedOperations = defineUnitFromForms({
  id: 'J1/signedOperations',
  grade: 'J1',
  topic: '正負の数の四則計算',
  prerequisiteId: 'J1/signedMultiplication',
  keywords: ['四則', '分配法則', '負の数'],
  examples: [
    '$7-3\\times(-4)$',
    '$-2^2\\times 5-(-3)^3\\div 9$',
    '$20\\div\\{3-(2-9)\\}-6$',
    '$\\left(\\frac{1}{4}-\\frac{5}{6}\\right)\\times(-12)$',
    'くふうして計算しなさい。$17\\times(-6)+83\\times(-6)$',
  ],
  parentGuide: {
    method:
      '累乗とかっこの中、乗除、加減の順に、1行で1種類だけ計算します。途中の式を省かないことが、符号のまちがいを防ぐためです。',
    commonMistake:
      '左から順に計算してしまったり、負の数をひくところで符号を落としたりしがちです。',
    questions: [
      '「最初に計算するのはどこ？」',
      '「この行と次の行で、変わったのはどこ？」',
    ],
  },
  forms: [
    defineExpressionForm({
      kind: 'signedMixed',
      narrations: [
        'いろいろな計算がまじっているね。左から順とは限らないよ。先に計算するところを探そう。',
        '色をつけた部分から始めるよ。ほかの部分は、そのまま書き写しておこう。',
      ],
      reviseDraft(draft, {rewrites: [{ruleName, source}]}) {
        // A shortcut departs from the order of operations on purpose.
        if (!(ruleName in NUMBER_WORDING)) {
          return draft;
        }
        const [observation, suggestion] = draft.hints;
        return {
          ...draft,
          hints: [
            {
              ...observation,
              title: 'どこから計算する？',
              body: '加減と乗除がまじった式には、計算の順序があったね。最初に計算するのは、どの部分かな。',
            },
            {
              ...suggestion,
              body: `先に計算するのは$${formatLatex(source)}$だね。${suggestion.body}`,
            },
          ],
          conclusion: {
            ...draft.conclusion,
            takeaway: '累乗・かっこの中 → 乗除 → 加減の順に計算する。',
          },
        };
      },
      listPractice(random) {
        const [a, b, c, d] = [9, 6, 5, 9].map(max =>
          random.pickInteger(2, max),
        );
        return [
          `${a}-${b}\\times(-${c})`,
          `(${d}-${d + a * b})\\div(-${b})`,
          `(-${c})^2-${b}\\times(${a}-${a + d})`,
        ];
      },
    }),
  ],
});
