import {defineUnitFromForms} from '../../../rules/questions/problemForms';
import {
  approximationQuestion,
  integerPartQuestion,
  repeatingDecimalQuestion,
} from './decimalValues';
import {
  integerConditionQuestion,
  smallestMultiplierQuestion,
} from './integerConditions';
import {
  irrationalQuestion,
  rootOrderingQuestion,
  singleRootQuestion,
  squareRootQuestion,
} from './meaning';

export const squareRoots = defineUnitFromForms({
  id: 'J3/squareRoots',
  grade: 'J3',
  topic: '平方根',
  prerequisiteId: 'J1/primeFactors',
  keywords: ['平方根', '根号', '無理数', '\\sqrt'],
  examples: [
    '49の平方根を求めなさい。',
    '$3\\sqrt{5}$を$\\sqrt{a}$の形に表しなさい。',
    '$4$，$\\sqrt{15}$の大小を，不等号を使って表しなさい。',
    '$\\sqrt{3}=1.732$として，$\\sqrt{300}$の値を求めなさい。',
    '$\\sqrt{54n}$が自然数となるような，最も小さい自然数$n$を求めなさい。',
    '$2<\\sqrt{a}<3$を満たす自然数$a$をすべて求めなさい。',
    '$\\sqrt{21}$の整数部分を求めなさい。',
    '次の数のうち，無理数をすべて答えなさい。$\\sqrt{6}$，$\\sqrt{25}$，$\\frac{2}{3}$，$\\pi$',
    '循環小数$0.\\dot{2}\\dot{7}$を分数で表しなさい。',
  ],
  parentGuide: {
    method:
      '「2乗するとその数になる数」を、正方形の面積と1辺の関係でとらえます。大きさや条件は、2乗して根号をなくしてから考えます。',
    commonMistake:
      '平方根の負のほうを書き落としたり、根号の中の数と外の数をそのままくらべたりしがちです。',
    questions: [
      '「それを2乗すると、いくつ？」',
      '「どの整数とどの整数の間にある数？」',
    ],
  },
  forms: [
    squareRootQuestion,
    singleRootQuestion,
    rootOrderingQuestion,
    approximationQuestion,
    smallestMultiplierQuestion,
    integerConditionQuestion,
    integerPartQuestion,
    irrationalQuestion,
    repeatingDecimalQuestion,
  ],
});
