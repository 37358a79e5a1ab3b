import {isWholeNumeral} from '../../math/numeral';
import type {Random} from '../../math/random';
import type {Problem} from '../../problem/types';
import {OPERATION_NAMES} from '../../rules/arithmetic/checks';
import {recognizeChain} from '../../rules/arithmetic/recognize';
import {pickMatching, varyDigits} from '../../rules/arithmetic/variation';
import {buildSumDraft} from '../../rules/columnArithmetic/sumDraft';
import {traceSum, type SumTrace} from '../../rules/columnArithmetic/sumTrace';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

function recognizeColumnSum(
  problem: Problem,
  operator: '+' | '-',
): SumTrace | null {
  const chain = recognizeChain(problem, {method: ['column']});
  const maxOperandCount =
    operator === '+' && problem.calculation?.instruction.method === 'column'
      ? 5
      : 2;
  return chain?.operators.every(candidate => candidate === operator) &&
    chain.operands.length <= maxOperandCount &&
    chain.operands.every(isWholeNumeral)
    ? traceSum(
        operator,
        chain.operands.map(operand => operand.latex),
      )
    : null;
}

function buildExplanation(trace: SumTrace) {
  const lengths = trace.operands.map(operand => operand.length);
  const grade =
    Math.max(...lengths) <= 3 && Math.min(...lengths) <= 2 ? 'E2' : 'E3';
  return spellDraftForGrade(grade, {
    ...buildSumDraft(trace),
    topic: `${OPERATION_NAMES[trace.operator]}の 筆算`,
  });
}

function generateSimilarProblems(
  trace: SumTrace,
  random: Random,
): [string, string, string] {
  const {operator} = trace;
  const getRegroupings = ({columns}: SumTrace) =>
    columns.map(column => column.carry).join();
  const pickOperands = (templates: string[]) =>
    templates
      .map(template => varyDigits(template, random))
      .sort((left, right) => Number(right) - Number(left));
  const pickSameShape = () =>
    pickMatching(
      () => pickOperands(trace.operands),
      operands =>
        getRegroupings(traceSum(operator, operands)) === getRegroupings(trace),
    );
  const [larger, smaller] = pickSameShape();
  const digits = larger.slice(0, 4);
  const harder =
    operator === '+'
      ? [`9${digits.slice(1)}`, varyDigits(digits, random)]
      : [
          `${10 ** digits.length + 1}`,
          varyDigits('1'.repeat(digits.length), random),
        ];
  return [
    `ひっ算で しましょう。\n$${pickSameShape().join(operator)}$`,
    `${larger}より ${smaller} ${operator === '+' ? '大きい' : '小さい'} 数は いくつですか。`,
    `ひっ算で しましょう。\n$${harder.join(operator)}$`,
  ];
}

export const columnAddition = defineUnit({
  id: 'E2/columnAddition',
  grade: 'E2',
  topic: 'たし算の ひっ算',
  prerequisiteId: 'E1/additionWithCarry',
  keywords: ['筆算', 'たし算', 'くり上がり'],
  examples: [
    '$38+47$',
    '$76+58$',
    '$2768+5034$',
    '筆算でしましょう。$29+48+17$',
    '筆算でしましょう。$6+53$',
  ],
  parentGuide: {
    method:
      '位を縦にそろえ、一の位から順にたします。「10こ集まったら1つ上の位の1になる」というくり上がりの意味を、ブロックと対応させて教えます。',
    commonMistake:
      'くり上げた1をたし忘れたり、けた数のちがう数を左にそろえて書いたりしがちです。',
    questions: [
      '「この小さい1は、何が1こあるということ？」',
      '「答えはだいたいいくつになりそう？」',
    ],
  },
  recognizeProblem: problem => recognizeColumnSum(problem, '+'),
  buildExplanation,
  generateSimilarProblems,
});

export const columnSubtraction = defineUnit({
  id: 'E2/columnSubtraction',
  grade: 'E2',
  topic: 'ひき算の ひっ算',
  prerequisiteId: 'E1/subtractionWithBorrowing',
  keywords: ['筆算', 'ひき算', 'くり下がり'],
  examples: ['$72-35$', '$103-47$', '$462-37$', '$5004-2768$', '$72-65$'],
  parentGuide: {
    method:
      '一の位から順にひき、ひけないときは上の位の1を10にくずします。10円玉を1円玉10まいに両替する場面で考えると伝わります。',
    commonMistake:
      'ひけないときに下の数から上の数をひいたり、くり下げたあと1減らすのを忘れたりしがちです。',
    questions: [
      '「ひけないとき、どこからもらう？」',
      '「答えとひく数をたすと、もとにもどる？」',
    ],
  },
  recognizeProblem: problem => recognizeColumnSum(problem, '-'),
  buildExplanation,
  generateSimilarProblems,
});
