import {formatLatex, parseExpression, type Expression} from '@pintoku/common';
import {createNumeral, readNumeral} from '../../math/numeral';
import type {Random} from '../../math/random';
import {evaluateRational} from '../../math/rational';
import {pickMatching, pickProperFraction, varyDigits} from './variation';

/** Returns null where the new numbers give a value that is not positive, or an inexact quotient. */
function varyNode(node: Expression, random: Random): Expression | null {
  const numeral = readNumeral(node);
  if (numeral) {
    return parseExpression(
      numeral.parts
        ? createNumeral(
            pickProperFraction(random).add(numeral.value.floor()),
            'mixed',
          ).latex
        : varyDigits(numeral.latex, random),
    );
  }
  if (node.type === 'group') {
    const inner = varyNode(node.inner, random);
    return inner && {...node, inner};
  }
  if (node.type !== 'binary') {
    return null;
  }
  const [left, right] = [node.left, node.right].map(operand =>
    varyNode(operand, random),
  );
  if (!left || !right || evaluateRational(right)!.equals(0)) {
    return null;
  }
  const varied = {...node, left, right};
  const value = evaluateRational(varied)!;
  if (
    node.operator !== '÷' ||
    value.d === 1n ||
    formatLatex(varied).includes('frac')
  ) {
    return value.gt(0) ? varied : null;
  }
  const dividend = createNumeral(
    evaluateRational(right)!.mul(random.pickInteger(2, 9)),
  );
  return (
    readNumeral(left) && {...varied, left: parseExpression(dividend.latex)!}
  );
}

/** LaTeX of `expression` with other numbers of the same kinds, or as it is when none fit. */
export function varyExpression(expression: Expression, random: Random): string {
  return formatLatex(
    pickMatching(
      () => varyNode(expression, random),
      candidate => candidate !== null,
    ) ?? expression,
  );
}
