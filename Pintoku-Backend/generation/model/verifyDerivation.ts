import {
  formatLatex,
  listNodes,
  listVariables,
  normalizeNotation,
  parseNotation,
} from '@pintoku/common';
import {
  areExpressionsEqual,
  verifyStatements,
  type Binding,
} from '@pintoku/engine';
import type {Derivation} from './schemas';

/** Counts, unit factors and the constants of formulas, which a problem need not state. */
const METHOD_NUMBER_PATTERN =
  /^(?:\d|10+|12|24|60|90|180|360|3600|3\.14|0\.0*1)$/;

function listNumbers(text: string): number[] {
  const normalized = normalizeNotation(text);
  // A comma may separate values or thousands.
  const readings = `${normalized} ${normalized.replace(/(?<=\d),(?=\d{3})/g, '')}`;
  return (readings.match(/\d+(?:\.\d+)?/g) ?? []).map(Number);
}

export function areValuesEqual(left: string, right: string): boolean {
  return (
    normalizeNotation(left) === normalizeNotation(right) ||
    areExpressionsEqual(left, right)
  );
}

export function convertBindings({bindings}: Derivation): Binding[] {
  return bindings.map(entries =>
    Object.fromEntries(
      entries.map(({name, value}) => [normalizeNotation(name), value]),
    ),
  );
}

/**
 * Checks that the equations are true, that they start from the problem's own
 * numbers, and that they arrive at each value of the answer.
 */
export function verifyDerivation(
  derivation: Derivation,
  problemText: string,
): string[] {
  const {equations, answer} = derivation;
  const bindings = convertBindings(derivation);
  const faults = verifyStatements(
    equations.map(latex => `$${latex}$`),
    {bindings},
  );
  // 25% and 3割 enter a calculation as 0.25 and 0.3.
  const knownNumbers = new Set(
    listNumbers(problemText).flatMap(value =>
      [0, 1, 2].map(shift => Number(`${value}e-${shift}`)),
    ),
  );
  const results: string[] = [];

  for (const latex of equations) {
    const relation = parseNotation(latex);
    if (relation?.type !== 'relation') {
      faults.push(`equation "${latex}" is not a relation in school notation`);
      continue;
    }
    const unknownNumber = listNumbers(formatLatex(relation.operands[0])).find(
      value =>
        !knownNumbers.has(value) && !METHOD_NUMBER_PATTERN.test(`${value}`),
    );
    if (unknownNumber !== undefined) {
      faults.push(
        `equation "${latex}" uses ${unknownNumber}, which is neither given nor an earlier result`,
      );
    }
    const lastOperand = relation.operands.at(-1)!;
    const isComposite = ['remainder', 'ratio', 'point'].includes(
      lastOperand.type,
    );
    const newResults = [
      ...(isComposite ? listNodes(lastOperand) : [lastOperand]).map(
        formatLatex,
      ),
      ...listVariables(relation).flatMap(name =>
        bindings.flatMap(binding => binding[name] ?? []),
      ),
    ];
    results.push(...newResults);
    newResults.flatMap(listNumbers).forEach(value => knownNumbers.add(value));
  }

  const compactText = (text: string) =>
    normalizeNotation(text).replaceAll(' ', '');
  for (const value of answer.values) {
    if (!results.some(result => areValuesEqual(result, value))) {
      faults.push(`no equation arrives at the answer value ${value}`);
    }
    const answerNumbers = listNumbers(answer.text);
    if (
      !compactText(answer.text).includes(compactText(value)) ||
      !listNumbers(value).every(number => answerNumbers.includes(number))
    ) {
      faults.push(
        `answer.text "${answer.text}" does not show the value ${value}`,
      );
    }
  }
  return faults;
}
