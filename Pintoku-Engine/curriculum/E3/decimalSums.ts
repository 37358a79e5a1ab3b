import {createOperation} from '../../math/numeral';
import {
  INVERSE_OPERATORS,
  OPERATION_NAMES,
} from '../../rules/arithmetic/checks';
import {recognizeChain} from '../../rules/arithmetic/recognize';
import {
  buildUnitCountingDraft,
  findUnitCounting,
} from '../../rules/arithmetic/unitCounting';
import {varyDigits} from '../../rules/arithmetic/variation';
import {buildSumDraft} from '../../rules/columnArithmetic/sumDraft';
import {traceSum} from '../../rules/columnArithmetic/sumTrace';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

export const decimalSums = defineUnit({
  id: 'E3/decimalSums',
  grade: 'E3',
  topic: '小数のたし算・ひき算',
  prerequisiteId: 'E2/columnAddition',
  keywords: ['小数', 'たし算', 'ひき算', '小数点'],
  examples: ['$7.2-3.8$', '$0.7+0.6$', '$4.68+2.7$', '$5-0.36$', '$2.5+3.5$'],
  parentGuide: {
    method:
      '0.1や0.01のいくつ分かを考えると、整数と同じ計算になります。筆算は右はしではなく、小数点（位）をそろえて書きます。',
    commonMistake:
      'けた数のちがう数を右はしでそろえたり、答えの小数点をうち忘れたりしがちです。',
    questions: ['「0.1が何こ分の数？」', '「一の位どうしがそろっている？」'],
  },

  recognizeProblem(problem) {
    const chain = recognizeChain(problem, {
      method: ['column'],
      answerForm: ['decimal'],
    });
    const operator = chain?.operators[0];
    if (
      !chain ||
      (operator !== '+' && operator !== '-') ||
      chain.operands.some(operand => operand.parts)
    ) {
      return null;
    }
    const {operands, operators} = chain;
    const isColumn = problem.calculation?.instruction.method === 'column';
    if (operands.length > 2 && (!isColumn || operators.includes('-'))) {
      return null;
    }
    return {
      trace: traceSum(
        operator,
        operands.map(operand => operand.latex),
      ),
      counting: isColumn
        ? null
        : findUnitCounting(createOperation(operands[0], operator, operands[1])),
    };
  },

  buildExplanation({trace, counting}) {
    return spellDraftForGrade(trace.decimalPlaces > 1 ? 'E4' : 'E3', {
      ...(counting ? buildUnitCountingDraft(counting) : buildSumDraft(trace)),
      topic: `小数の${OPERATION_NAMES[trace.operator]}`,
    });
  },

  generateSimilarProblems(
    {trace: {operands, operator, decimalPlaces}},
    random,
  ) {
    const pickProblem = (templates: string[], chosen: string) =>
      `$${templates
        .map(template => varyDigits(template, random))
        .sort((left, right) => Number(right) - Number(left))
        .join(chosen)}$`;
    return [
      pickProblem(operands, operator),
      pickProblem(operands.slice(0, 2), INVERSE_OPERATORS[operator]),
      pickProblem(['11', `1.${'1'.repeat(decimalPlaces)}`], operator),
    ];
  },
});
