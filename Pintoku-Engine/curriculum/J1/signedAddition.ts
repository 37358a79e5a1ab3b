import {defineUnitFromForms} from '../../rules/questions/problemForms';
import {defineExpressionForm} from '../../rules/rewriting/expressionForm';

export const signedAddition = defineUnitFromForms({
  id: 'J1/signedAddition',
  grade: 'J1',
  topic: '正負の数の加法と減法',
  prerequisiteId: 'J1/numberLine',
  keywords: ['正の数', '負の数', '加法', '減法', '気温', '基準'],
  examples: [
    '$(-7)+(+3)$',
    '$(-2)-(-9)$',
    '$3-8$',
    '$-6-(-11)+5-14$',
    '$-\\frac{2}{3}+\\frac{1}{4}$',
    '$-1.5-2.8$',
  ],
  parentGuide: {
    method:
      '数直線の上の移動として考え、ひき算は「符号を変えた数のたし算」になおします。式を符号つきの「項」の和とみる見方が、文字式や方程式の土台になるためです。',
    commonMistake:
      '負の数をひくときに符号を変え忘れたり、かけ算の符号の決まりをたし算に使ったりしがちです。',
    questions: [
      '「数直線では、どちらへいくつ動く？」',
      '「この式の項は、符号もつけて言うと何と何？」',
    ],
  },
  forms: [
    defineExpressionForm({
      kind: 'signedSum',
      narrations: [
        'プラスやマイナスの記号は、すぐ後ろの数とセットで見よう。どんな数がならんでいるかな。',
        '正の数は右へ、負の数は左へ進む動きだよ。数直線を思いうかべながら、考えてみよう。',
      ],
      listPractice(random) {
        const [a, b, c, d] = [9, 19, 9, 15].map(max =>
          random.pickInteger(2, max),
        );
        return [
          `(-${a})+(+${b})`,
          `${c}-(-${d})`,
          `-${b}+${c}-(-${a})+(-${d})`,
        ];
      },
    }),
  ],
});
