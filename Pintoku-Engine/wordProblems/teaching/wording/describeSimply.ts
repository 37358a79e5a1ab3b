import {Polynomial} from '../../../math/Polynomial';
import {writeArithmetic, writePolynomial} from '../../model/evaluateFormula';
import {
  isOperation,
  listQuantities,
  listSignedTerms,
} from '../../model/formula';
import type {Meaning, Operation, Quantity, Step} from '../../model/types';
import {hasName, type Presenter} from '../Presenter';
import {describeStep} from './describeStep';

const MAX_OPERAND_COUNT = 3;
// prettier-ignore
const SAMPLED_MEANINGS: Meaning[] = ['combine', 'change', 'compare', 'shortage', 'groups', 'perUnit', 'speed', 'times', 'average', 'overlap'];

/** Small values for the operands of `formula`, from which a second set differs in every place. */
function listSampleValues(formula: Operation, variant: number): number[] {
  const operands = listQuantities(formula);
  const [first, second] = operands.map(({unit}) =>
    unit.dimension === 'money' ? 10 : 1,
  );
  if (formula.operator === '×') {
    return [(2 + 2 * variant) * first, 3 - variant];
  }
  if (formula.operator === '÷') {
    return [(6 + 2 * variant) * first, (2 + 2 * variant) * second];
  }
  return [5 + variant, 2 + variant, 1 + variant].map(value => value * first);
}

/** The same step in the story's own words, with numbers that need no working. */
function describeWithSmallNumbers(
  presenter: Presenter,
  {relation, quantity, formula}: Step,
): string[] {
  const operands = listQuantities(formula);
  const isSimple =
    isOperation(formula) &&
    SAMPLED_MEANINGS.includes(relation.meaning) &&
    operands.length <= MAX_OPERAND_COUNT &&
    operands.length === Math.max(listSignedTerms(formula).length, 2) &&
    new Set(operands.map(({label}) => label)).size === operands.length &&
    !(presenter.grade === 'E1' && formula.operator === '×');
  // A constant, such as the 60 seconds of a minute, cannot be supposed to be another number.
  if (!isSimple || operands.some(({value, mention}) => value && !mention)) {
    return [];
  }
  const values = listSampleValues(
    formula,
    Number(presenter.getSize(operands[0]) === listSampleValues(formula, 0)[0]),
  );
  const writeSample = (operand: Quantity) =>
    writePolynomial(Polynomial.from(values[operands.indexOf(operand)]));
  // A name such as 「3mの 代金」 would contradict the new numbers.
  const getName = ({label}: Quantity) =>
    `「${label.replace(/^(?!1(?![\d.])|\d+(?:つ目|回目|年|組|月))[\d$][^ ]*の (?:ときの )?/, '')}」`;
  const conditions = operands.map(
    operand =>
      (hasName(operand) ? `${getName(operand)}が ` : 'その ') +
      presenter.formatValue(operand, writeSample(operand).latex),
  );
  return [
    `もし${conditions.join('で、')}なら、${getName(quantity)}は $${writeArithmetic(formula, writeSample).latex}$だね。お話の 数に もどしても、式の 形は 同じだよ。`,
  ];
}

function describePlan({solution: {steps}}: Presenter): string[] {
  const labels = steps.map(({quantity}) => `「${quantity.label}」`);
  return steps.length > 1
    ? [
        `いっぺんに 考えなくて いいよ。まず${labels[0]}だけを 求めて、${steps.length > 2 ? `次に${labels[1]}、` : ''}さいごに${labels.at(-1)}へ すすもう。`,
      ]
    : [];
}

/** Other ways to see the story, each of which can be read alone. */
export function listSimplerExplanations(presenter: Presenter): string[] {
  const {steps} = presenter.solution;
  const [first, last] = [steps[0], steps.at(-1)!].map(step =>
    describeStep(step, presenter),
  );
  const isOneMeaning =
    steps[0].relation.meaning === steps.at(-1)!.relation.meaning;
  const texts = [
    ...describeWithSmallNumbers(presenter, steps.at(-1)!),
    ...describePlan(presenter),
    ...new Set([
      first.smallExample,
      (isOneMeaning ? first : last).smallExample,
    ]),
  ];
  const givens = presenter
    .listGivens()
    .filter(({mention}) => mention)
    .slice(0, 3)
    .map(given => presenter.formatGiven(given));
  return texts.length > 1
    ? texts
    : [
        ...texts,
        `ノートに 図を かいて、${givens.join('と ') || 'わかって いる こと'}を 書きこもう。「${steps[0].quantity.label}」が 図の どこなのか、ゆびで さして みよう。`,
      ];
}
