import {defineAreaQuestion} from '../../../rules/functions/areaQuestion';
import {defineConstantMeaningQuestion} from '../../../rules/functions/constantMeaningQuestion';
import {defineConstantQuestion} from '../../../rules/functions/constantQuestion';
import {defineFunctionChoiceQuestion} from '../../../rules/functions/functionChoiceQuestion';
import {listFunctionForms} from '../../../rules/functions/functionForms';
import {defineIntersectionQuestion} from '../../../rules/functions/intersectionQuestion';
import {defineMovedGraphQuestion} from '../../../rules/functions/movedGraphQuestion';
import {defineScalingQuestion} from '../../../rules/functions/scalingQuestion';
import {defineUnitFromForms} from '../../../rules/questions/problemForms';
import {unknownCoefficientQuestion} from './unknownCoefficient';

export const quadraticFunctions = defineUnitFromForms({
  id: 'J3/quadraticFunctions',
  grade: 'J3',
  topic: '2乗に比例する関数',
  prerequisiteId: 'J2/linearFunctions',
  keywords: ['2乗に比例', '放物線', 'x^2', '変化の割合', '平均の速さ'],
  examples: [
    '$y$は$x$の2乗に比例し，$x=3$のとき$y=-18$です。$y$を$x$の式で表しなさい。',
    '関数$y=2x^2$で，$x$の変域が$-1\\leqq x\\leqq 3$のとき，$y$の変域を求めなさい。',
    '関数$y=\\frac{1}{2}x^2$で，$x$の値が2から6まで増加するときの変化の割合を求めなさい。',
    '関数$y=ax^2$で，$x$の変域が$-4\\leqq x\\leqq 2$のとき，$y$の変域は$0\\leqq y\\leqq 8$です。$a$の値を求めなさい。',
    '放物線$y=x^2$と直線$y=x+6$の交点の座標を求めなさい。',
    '$y=-\\frac{1}{2}x^2$のグラフをかきなさい。',
    '放物線$y=x^2$と直線$y=x+2$の交点をA，Bとするとき，△OABの面積を求めなさい。',
    '$y=5x^2$のグラフと$x$軸について対称なグラフの式を求めなさい。',
    '関数$y=3x^2$で，$x$の値が4倍になると，$y$の値は何倍になりますか。',
    '次のうち，グラフの開き方がもっとも大きいものを選びなさい。\n$y=2x^2$，$y=-3x^2$，$y=\\frac{1}{2}x^2$',
  ],
  parentGuide: {
    method:
      'グラフが原点で折り返す放物線になることをもとに考えます。一次関数とちがい、変化の割合は区間ごとに計算します。',
    commonMistake:
      '変域を両はしの値だけで答え、途中で0を通ることを見落としがちです。',
    questions: [
      '「簡単なグラフをかくと、どんな形？」',
      '「その範囲に、原点は入っている？」',
    ],
  },
  forms: [
    defineConstantQuestion('quadratic'),
    defineConstantMeaningQuestion('quadratic'),
    ...listFunctionForms('quadratic'),
    unknownCoefficientQuestion,
    defineIntersectionQuestion({hasParabola: true}),
    defineAreaQuestion('J3'),
    defineMovedGraphQuestion({isParabola: true}),
    defineScalingQuestion('quadratic'),
    defineFunctionChoiceQuestion('J3'),
  ],
});
