import {defineConstantMeaningQuestion} from '../../rules/functions/constantMeaningQuestion';
import {defineConstantQuestion} from '../../rules/functions/constantQuestion';
import {defineFunctionChoiceQuestion} from '../../rules/functions/functionChoiceQuestion';
import {listFunctionForms} from '../../rules/functions/functionForms';
import {latticePointQuestion} from '../../rules/functions/integerPointQuestions';
import {defineUnitFromForms} from '../../rules/questions/problemForms';

export const inverseFunctions = defineUnitFromForms({
  id: 'J1/inverseFunctions',
  grade: 'J1',
  topic: '反比例の式とグラフ',
  prerequisiteId: 'J1/proportionalFunctions',
  keywords: ['反比例', '双曲線', '歯車'],
  examples: [
    '$y$は$x$に反比例し，$x=4$のとき$y=-3$です。$y$を$x$の式で表しなさい。',
    '$y=\\frac{18}{x}$で，$x=-6$のときの$y$の値を求めなさい。',
    '$y=\\frac{6}{x}$のグラフをかきなさい。',
    '$y=\\frac{12}{x}$のグラフ上で，$x$座標，$y$座標がともに整数である点は何個ありますか。',
    '次のうち，$y$が$x$に反比例するものを選びなさい。\n$y=\\frac{x}{4}$，$xy=4$，$y=4-x$',
  ],
  parentGuide: {
    method:
      '反比例では2つの値の積がいつも同じで、その積が比例定数になります。グラフは、2本で1組の双曲線です。',
    commonMistake:
      '比例と同じようにわり算で比例定数を求めたり、グラフを折れ線で結んだりしがちです。',
    questions: [
      '「いつも同じになるのは、積と商のどちら？」',
      '「片方が2倍になると、もう片方はどうなる？」',
    ],
  },
  forms: [
    defineConstantQuestion('inverse'),
    defineConstantMeaningQuestion('inverse'),
    ...listFunctionForms('inverse'),
    latticePointQuestion,
    defineFunctionChoiceQuestion('J1'),
  ],
});
