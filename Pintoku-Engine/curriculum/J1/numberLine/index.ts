import {defineUnitFromForms} from '../../../rules/questions/problemForms';
import {absoluteValueQuestion, integerRangeQuestion} from './absoluteValue';
import {classifyingQuestion} from './classifying';
import {comparingQuestion} from './comparing';
import {wordedCalculationQuestion} from './wordedCalculation';

export const numberLine = defineUnitFromForms({
  id: 'J1/numberLine',
  grade: 'J1',
  topic: '正負の数の大小と絶対値',
  keywords: ['絶対値', '数直線', '不等号', '負の数'],
  examples: [
    '絶対値が3以下の整数は何個ありますか。',
    '$-8$の絶対値を答えなさい。',
    '絶対値が6である数をすべて答えなさい。',
    '$-5$，$-2$の大小を，不等号を使って表しなさい。',
    '次の数を小さい順に並べなさい。$0.5$，$-3$，$0$，$-\\frac{1}{2}$',
    '$-4$より7大きい数を求めなさい。',
    '次の数の中から，自然数をすべて選びなさい。$-2$，$5$，$0$，$1.5$，$+3$',
  ],
  parentGuide: {
    method:
      '数を数直線の上の点とみて、符号を向き、絶対値を0からの距離として教えます。この見方が、正負の数の計算の土台になります。',
    commonMistake:
      '負の数でも数字が大きいほうを大きいと考えたり、整数を数えるときに0を忘れたりしがちです。',
    questions: [
      '「数直線のどのあたりにある？」',
      '「0からどれだけはなれている？」',
    ],
  },
  forms: [
    absoluteValueQuestion,
    integerRangeQuestion,
    wordedCalculationQuestion,
    comparingQuestion,
    classifyingQuestion,
  ],
});
