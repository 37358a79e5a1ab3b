import {
  formatLatex,
  normalizeNotation,
  parseExpression,
  stripRuby,
  unwrapGroups,
  listNodes,
  type Expression,
} from '@pintoku/common';
import {areExpressionsEqual} from '@pintoku/engine';

export interface ExpectedAnswer {
  answer: string[];
  ordered?: boolean;
  form?: string;
}

function formatOperand(node: Expression): string {
  const text = formatAscii(node);
  return ['number', 'variable', 'pi', 'root', 'group'].includes(node.type)
    ? text
    : `(${text})`;
}

function formatAscii(node: Expression): string {
  switch (node.type) {
    case 'pi':
      return 'pi';
    case 'fraction':
      return `${formatOperand(node.numerator)}/${formatOperand(node.denominator)}`;
    case 'mixed': {
      const [whole, numerator, denominator] = [
        node.whole,
        node.numerator,
        node.denominator,
      ].map(part => BigInt(formatAscii(part)));
      return `${whole * denominator + numerator}/${denominator}`;
    }
    case 'sign':
      return (node.sign === '+' ? '' : node.sign) + formatAscii(node.operand);
    case 'binary':
      return node.operator === '÷'
        ? `${formatAscii(node.left)}/${formatOperand(node.right)}`
        : formatAscii(node.left) +
            node.operator.replace('×', '*') +
            formatAscii(node.right);
    case 'product':
      return node.factors.map(formatAscii).join('*');
    case 'power':
      return `${formatOperand(node.base)}^${formatOperand(node.exponent)}`;
    case 'root':
      return `sqrt(${formatAscii(node.radicand)})`;
    case 'group':
      return `(${formatAscii(node.inner)})`;
    default:
      return formatLatex(node);
  }
}

/** Converts a LaTeX answer value to the ASCII of cases files: `2*sqrt(3)`, `7/3`, `12*pi`. */
export function convertLatexToAscii(latex: string): string {
  const expression = parseExpression(latex);
  return expression
    ? formatAscii(expression)
    : normalizeNotation(stripRuby(latex));
}

function convertAsciiToNotation(ascii: string): string {
  return ascii
    .replaceAll('sqrt', '√')
    .replaceAll('pi', 'π')
    .replaceAll('/', '÷');
}

/** The number of bracketed sums: zero when expanded, and the most when fully factored. */
function countSumFactors(ascii: string): number {
  const expression = parseExpression(
    convertAsciiToNotation(ascii.replace(/^-?\((.*)\)\/\d+$/, '$1')),
  );
  return (expression ? listNodes(expression) : []).filter(node => {
    const inner = node.type === 'group' ? unwrapGroups(node) : null;
    return inner?.type === 'binary' && '+-'.includes(inner.operator);
  }).length;
}

export function isExpectedAnswer(
  values: string[],
  {answer, ordered = true, form}: ExpectedAnswer,
): boolean {
  const isSameValue = (value: string, expected: string) =>
    value === expected ||
    (areExpressionsEqual(
      convertAsciiToNotation(value),
      convertAsciiToNotation(expected),
    ) &&
      (!['factored', 'expanded'].includes(form ?? '') ||
        countSumFactors(value) === countSumFactors(expected)));
  return (
    values.length === answer.length &&
    answer.every((expected, index) =>
      (ordered ? [values[index]] : values).some(value =>
        isSameValue(value, expected),
      ),
    )
  );
}
