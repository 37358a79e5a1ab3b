import {
  formatLatex,
  listNodes,
  type Expression,
  type Notation,
} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {addBrackets, ONE, type Polynomial} from '../../math/Polynomial';

/** multiplier × (sum)^exponent × … */
interface BracketProduct {
  multiplier: Polynomial;
  brackets: {sum: Expression; exponent: number}[];
}

export function isSum(node: Notation): boolean {
  return node.type === 'binary' && '+-'.includes(node.operator);
}

export function hasSum(node: Expression): boolean {
  return listNodes(node).some(isSum);
}

/** A subtracted operand comes back under a minus sign. */
export function listSummands(node: Expression): Expression[] {
  if (node.type !== 'binary' || !isSum(node)) {
    return [node];
  }
  const {operator, left, right} = node;
  return [
    ...listSummands(left),
    operator === '-' ? {type: 'sign', sign: '-', operand: right} : right,
  ];
}

/** Returns null when a sum stands in a divisor, under a root or between bars. */
export function splitProduct(node: Expression): BracketProduct | null {
  if (!hasSum(node)) {
    return {multiplier: getValue(node), brackets: []};
  }
  if (isSum(node)) {
    return {multiplier: ONE, brackets: [{sum: node, exponent: 1}]};
  }
  const mergeFactors = (factors: Expression[], multiplier = ONE) =>
    factors.map(splitProduct).reduce(
      (left, right) =>
        left &&
        right && {
          multiplier: left.multiplier.mul(right.multiplier),
          brackets: [...left.brackets, ...right.brackets],
        },
      {multiplier, brackets: []},
    );
  const splitQuotient = (dividend: Expression, divisor: Expression) =>
    hasSum(divisor)
      ? null
      : mergeFactors([dividend], ONE.div(getValue(divisor)));

  switch (node.type) {
    case 'group':
      return splitProduct(node.inner);
    case 'sign':
      return mergeFactors([node.operand], node.sign === '-' ? ONE.neg() : ONE);
    case 'product':
      return mergeFactors(node.factors);
    case 'fraction':
      return splitQuotient(node.numerator, node.denominator);
    case 'binary':
      return node.operator === '×'
        ? mergeFactors([node.left, node.right])
        : splitQuotient(node.left, node.right);
    case 'power': {
      const base = splitProduct(node.base);
      const power = getValue(node.exponent).toNumber();
      return (
        base && {
          multiplier: base.multiplier.pow(power),
          brackets: base.brackets.map(({sum, exponent}) => ({
            sum,
            exponent: exponent * power,
          })),
        }
      );
    }
    default:
      return null;
  }
}

/** The sum of a product that has exactly one bracket, to the first power. */
export function findSingleBracket(
  node: Expression,
): {multiplier: Polynomial; sum: Expression} | null {
  const product = splitProduct(node);
  return product?.brackets.length === 1 && product.brackets[0].exponent === 1
    ? {multiplier: product.multiplier, sum: product.brackets[0].sum}
    : null;
}

/** The terms after removing every bracket, in written order and not yet combined. */
export function listExpandedTerms(node: Expression): Polynomial[] {
  return listSummands(node).flatMap(summand => {
    const bracket = findSingleBracket(summand);
    return bracket
      ? listExpandedTerms(bracket.sum).flatMap(term =>
          term.mul(bracket.multiplier).splitTerms(),
        )
      : getValue(summand).splitTerms();
  });
}

/** A coefficient as written before a bracket or a letter: nothing for 1, a bare sign for −1. */
export function formatMultiplier(multiplier: Polynomial): string {
  return `${multiplier}`.replace(/^(-?)1$/, '$1');
}

export function formatBracketProduct({
  multiplier,
  brackets,
}: BracketProduct): string {
  const factors = brackets.map(
    ({sum, exponent}) =>
      addBrackets(formatLatex(sum)) + (exponent > 1 ? `^{${exponent}}` : ''),
  );
  return factors.length > 0
    ? formatMultiplier(multiplier) + factors.join('')
    : `${multiplier}`;
}

/** Returns a copy of `node`, which must not be a quantity, with each child transformed. */
export function mapChildNodes(
  node: Expression,
  transform: (child: Expression) => Expression,
): Expression {
  const entries = Object.entries(node).map(([key, value]) => {
    if (Array.isArray(value)) {
      return [key, value.map(child => transform(child))];
    }
    return [key, typeof value === 'object' ? transform(value) : value];
  });
  return Object.fromEntries(entries);
}

/** A leaf that formatLatex prints verbatim and never brackets. */
export function createLatexNode(latex: string): Expression {
  return {type: 'number', value: latex};
}
