import {
  isExpression,
  listMathSpans,
  listNodes,
  listVariables,
  parseNotation,
  formatLatex,
} from '@pintoku/common';
import type {Explanation} from '../../explanation/types';
import {
  evaluatePolynomial,
  parsePolynomial,
} from '../../math/evaluatePolynomial';
import {areExpressionsEqual} from '../../verification/environments';
import type {OfferedValue} from './findOfferedValue';

/** Puts the child's values into the problem's equations, and describes the first that fails. */
export function describeSubstitution(
  {expression, problemText, bindings, answer}: Explanation,
  {parts}: OfferedValue,
): string | undefined {
  // In a story, the letters need not stand for what is asked.
  const letters = answer.values.flatMap(
    value =>
      bindings
        .flatMap(Object.entries<string>)
        .find(([, latex]) => areExpressionsEqual(latex, value))?.[0] ?? [],
  );
  const values = Object.fromEntries(
    parts.flatMap(({source}, index) => {
      const [, letter = letters[index], latex] = /^(?:([a-z])=)?(.*)/.exec(
        source,
      )!;
      const value = parsePolynomial(latex);
      return letter && value?.letters.length === 0
        ? [[letter, value] as const]
        : [];
    }),
  );
  const assignments = Object.entries(values).map(
    ([letter, value]) => `「$${letter}$ が $${value}$」`,
  );
  // A story that prints its own letters may use them otherwise than its 式 does.
  const hasOwnLetters = /\$[a-z]\$/.test(problemText);
  return listMathSpans(
    expression && hasOwnLetters ? '' : (expression ?? problemText),
  )
    .flatMap(latex => parseNotation(latex) ?? [])
    .flatMap(listNodes)
    .flatMap(node => {
      if (
        node.type !== 'relation' ||
        node.operators.join() !== '=' ||
        !listVariables(node).every(letter => letter in values)
      ) {
        return [];
      }
      const [left, right] = node.operands.map(
        side =>
          isExpression(side) &&
          evaluatePolynomial(side)?.substituteValues(values),
      );
      return left && right && !left.equals(right)
        ? [
            `$${formatLatex(node)}$ に${assignments.join('')}を代入すると、左辺は $${left}$、右辺は $${right}$ で、等しくならないよ。`,
          ]
        : [];
    })
    .at(0);
}
