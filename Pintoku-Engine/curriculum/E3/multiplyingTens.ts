import {recognizeOperation} from '../../rules/arithmetic/recognize';
import {
  buildUnitCountingDraft,
  findUnitCounting,
} from '../../rules/arithmetic/unitCounting';
import {OPERATION_NAMES} from '../../rules/arithmetic/checks';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {getPowerOfTen} from '../../math/decimals';
import {defineUnit} from '../unit';

export const multiplyingTens = defineUnit({
  id: 'E3/multiplyingTens',
  grade: 'E3',
  topic: '九九を使うかけ算・わり算',
  prerequisiteId: 'E2/timesTables',
  keywords: ['何十', '何百', 'をもとに'],
  examples: ['$30×4$', '$600÷3$', '$200÷5$', '$0.3×6$', '$2.4÷8$'],
  parentGuide: {
    method:
      '10や100、0.1を「1こ」とみて九九で計算し、最後にもとの大きさにもどします。',
    commonMistake:
      '九九の答えが0で終わるときに、0の数や小数点の位置をまちがえがちです。',
    questions: ['「何がいくつ分と考えた？」', '「どの九九が使える？」'],
  },

  recognizeProblem(problem) {
    const counting = findUnitCounting(recognizeOperation(problem, ['×', '÷']));
    // Whole operands with a decimal quotient belong to the unit that decides how a division ends.
    return counting &&
      (counting.exponent > 0 || counting.operation.left.latex.includes('.'))
      ? counting
      : null;
  },

  buildExplanation(counting) {
    const isDecimal = counting.exponent < 0;
    return spellDraftForGrade(isDecimal ? 'E4' : 'E3', {
      ...buildUnitCountingDraft(counting),
      topic: `${isDecimal ? '小数' : '何十、何百'}の${OPERATION_NAMES[counting.operation.operator]}`,
    });
  },

  generateSimilarProblems({operation, exponent}, random) {
    const pickProblem = (isProduct: boolean, unitExponent: number) => {
      const value = getPowerOfTen(unitExponent).mul(random.pickInteger(2, 9));
      const factor = random.pickInteger(3, 9);
      const lead =
        unitExponent < 0 && value.mul(factor).d === 1n
          ? 'わりきれるまで計算しましょう。\n'
          : '';
      return isProduct
        ? `$${value}×${factor}$`
        : `${lead}$${value.mul(factor)}÷${factor}$`;
    };
    const isProduct = operation.operator === '×';
    return [
      pickProblem(isProduct, exponent),
      pickProblem(!isProduct, exponent),
      pickProblem(isProduct, exponent + Math.sign(exponent)),
    ];
  },
});
