import {defineConstantMeaningQuestion} from '../../rules/functions/constantMeaningQuestion';
import {defineConstantQuestion} from '../../rules/functions/constantQuestion';
import {listFunctionForms} from '../../rules/functions/functionForms';
import {defineUnitFromForms} from '../../rules/questions/problemForms';

export const proportionalFunctions = defineUnitFromForms({
  id: 'J1/proportionalFunctions',
  grade: 'J1',
  topic: '比例の式とグラフ',
  prerequisiteId: 'J1/expressionValues',
  keywords: ['比例', '比例定数', 'グラフ', '変域'],
  examples: [
    '$y$は$x$に比例し，$x=3$のとき$y=-15$です。$y$を$x$の式で表しなさい。',
    '$y$は$x$に比例し，$x=-4$のとき$y=6$です。$x=10$のときの$y$の値を求めなさい。',
    '$y=-\\frac{2}{3}x$のグラフをかきなさい。',
  ],
  parentGuide: {
    method:
      '比例を式の形でとらえなおし、1組の値を代入して比例定数を求めます。小学校とちがい、比例定数や変数が負の数にもなります。',
    commonMistake:
      '2つの値を逆に代入したり、比例定数だけを答えて式を書き忘れたりしがちです。',
    questions: [
      '「比例の式は、どんな形だった？」',
      '「できた式に最初の値を入れると、合っている？」',
    ],
  },
  forms: [
    defineConstantQuestion('proportional'),
    defineConstantMeaningQuestion('proportional'),
    ...listFunctionForms('proportional'),
  ],
});
