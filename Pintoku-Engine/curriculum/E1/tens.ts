import {recognizeOperation} from '../../rules/arithmetic/recognize';
import {
  buildUnitCountingDraft,
  findUnitCounting,
} from '../../rules/arithmetic/unitCounting';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

export const tens = defineUnit({
  id: 'E1/tens',
  grade: 'E1',
  topic: 'なん十、なん百の けいさん',
  prerequisiteId: 'E1/placeValue',
  keywords: ['何十', '何百', '10のまとまり'],
  examples: ['$40+30$', '$100-60$', '$700+800$', '$120-50$'],
  parentGuide: {
    method:
      '10や100のまとまりを「1こ」とみて、1けたの計算にもどします。同じ見方を、のちに小数や分数の計算でも使います。',
    commonMistake:
      '「0をとって、あとでつける」と手順だけで覚えると、0の数をまちがえがちです。',
    questions: [
      '「10円玉（100円玉）なら何まい？」',
      '「そのまい数で、何円になる？」',
    ],
  },

  recognizeProblem(problem) {
    const counting = findUnitCounting(recognizeOperation(problem, ['+', '-']));
    return counting && counting.exponent > 0 ? counting : null;
  },

  buildExplanation(counting) {
    const largest =
      Math.max(counting.leftCount, counting.resultCount) *
      10 ** counting.exponent;
    const grade = largest <= 100 ? 'E1' : largest <= 10000 ? 'E2' : 'E3';
    return spellDraftForGrade(grade, {
      ...buildUnitCountingDraft(counting),
      topic: `${['何十', '何百', '何千'][counting.exponent - 1] ?? '大きい 数'}の 計算`,
    });
  },

  generateSimilarProblems({operation, exponent}, random) {
    const unit = 10 ** exponent;
    const [first, second] = [
      random.pickInteger(2, 5) * unit,
      random.pickInteger(2, 4) * unit,
    ];
    const texts = [
      `$${first}+${second}$`,
      `$${random.pickInteger(6, 9) * unit}-${first}$`,
    ];
    const [same, other] =
      operation.operator === '+' ? texts : texts.toReversed();
    return [same, other, `$${10 * unit}-${random.pickInteger(2, 8) * unit}$`];
  },
});
