import {
  formatLatex,
  hasNodeType,
  isExpression,
  listNodes,
  listVariables,
  type Expression,
  type Notation,
} from '@pintoku/common';
import type {Answer, Binding} from '../explanation/types';
import type {Calculation, Instruction} from '../problem/types';
import {createEnvironment} from './environments';
import {evaluateNumerically} from './evaluateNumerically';
import {verifyStatements} from './verifyStatements';

function formatExpectedValue(
  expression: Expression,
  {decimalPlaces, significantDigits}: Instruction,
): string {
  const value = evaluateNumerically(expression, createEnvironment({}));
  if (significantDigits !== undefined) {
    return value.toSignificantDigits(significantDigits).toFixed();
  }
  return decimalPlaces === undefined
    ? formatLatex(expression)
    : value.toFixed(decimalPlaces);
}

/** Reads the answer's values as the roots of one letter, or as one value for each letter. */
function listSolutions(
  notation: Notation,
  instruction: Instruction,
  values: string[],
): Binding[] {
  const names = instruction.targetVariable
    ? [instruction.targetVariable]
    : listVariables(notation);
  if (names.length === 1) {
    return values.map(value => ({[names[0]]: value}));
  }
  return names.length === values.length
    ? [Object.fromEntries(names.map((name, index) => [name, values[index]]))]
    : [];
}

/** Recomputes a calculation's answer from the problem's own notation, ignoring the slides. */
export function verifyAnswer(
  {notation, instruction}: Calculation,
  {values}: Answer,
): string[] {
  const verifyLatex = (
    latex: string,
    bindings: Binding[] = [],
    blankValues?: string[],
  ) => verifyStatements([`$${latex}$`], {bindings, blankValues});

  if (values.length === 0 || hasNodeType(notation, 'quantity')) {
    return [];
  }
  if (notation.type === 'comparison') {
    return verifyLatex(
      `${formatLatex(notation.left)} ${values[0]} ${formatLatex(notation.right)}`,
    );
  }
  if (isExpression(notation)) {
    return verifyLatex(
      values.length === 2
        ? `${formatLatex(notation)}=${values.join('あまり')}`
        : `${formatExpectedValue(notation, instruction)}=${values[0]}`,
    );
  }
  if (
    listNodes(notation).filter(node => node.type === 'blank').length ===
    values.length
  ) {
    return verifyLatex(formatLatex(notation), [], values);
  }
  return listSolutions(notation, instruction, values).flatMap(solution =>
    verifyLatex(formatLatex(notation), [solution]),
  );
}
