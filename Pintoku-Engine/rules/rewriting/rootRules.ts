import {formatLatex, listNodes, type Expression} from '@pintoku/common';
import Fraction from 'fraction.js';
import {getConjugate, getValue} from '../../math/evaluatePolynomial';
import {addBrackets, ONE, Polynomial} from '../../math/Polynomial';
import {markLatex} from '../algebra/display';
import {formatMultiplier, hasSum, isSum} from '../algebra/structure';
import {
  findPlainChain,
  findPlainTerms,
  isPlainTerm,
  isWrittenAs,
  listChain,
  type ChainOperand,
} from './operands';
import type {Change, RewriteRule} from './types';

function splitFraction({coefficient}: Polynomial): Polynomial[] {
  return [coefficient.n, coefficient.d].map(part =>
    Polynomial.from(new Fraction(part)),
  );
}

/** Reads an operand as outside × √inside, with the root as it is written. */
function splitWrittenRoot({node, value, isDivisor}: ChainOperand) {
  const inside = Polynomial.product(
    listNodes(node).flatMap(child =>
      child.type === 'root' ? [getValue(child.radicand)] : [],
    ),
  );
  return {outside: value.div(inside.sqrt()), inside, isDivisor};
}

function formatRootTerm(outside: Polynomial, inside: Polynomial): string {
  return inside.equals(1)
    ? `${outside}`
    : `${formatMultiplier(outside)}\\sqrt{${inside}}`;
}

/** Multiplies and divides the numbers outside the roots, and those inside, separately. */
function combineRoots(
  node: Expression,
): (Change & {isCancelled: boolean}) | null {
  const chain =
    node.type === 'fraction' && isPlainTerm(node)
      ? [...listChain(node.numerator), ...listChain(node.denominator, true)]
      : findPlainChain(node);
  if (!chain || chain.some(({value}) => value.isZero || value.degree > 0)) {
    return null;
  }
  const parts = chain.map(splitWrittenRoot);
  const [outside, inside] = (['outside', 'inside'] as const).map(key =>
    parts
      .reduce(
        (result, part) =>
          part.isDivisor ? result.div(part[key]) : result.mul(part[key]),
        ONE,
      )
      .withDecimals(false),
  );
  const roots = parts.filter(part => !part.inside.equals(1));
  const [upper, lower] = [false, true].map(isDivisor =>
    roots.filter(part => part.isDivisor === isDivisor).map(part => part.inside),
  );
  const insideParts = splitFraction(inside);
  const isCancelled =
    roots.length > 1 &&
    (inside.sqrt().isInteger ||
      insideParts[1].compare(Polynomial.product(lower)) < 0);
  if (
    roots.length === 0 ||
    !outside.isRational ||
    (node.type === 'fraction' && !isCancelled)
  ) {
    return null;
  }
  const [numerator, denominator] = splitFraction(outside).map((part, index) =>
    formatRootTerm(part, insideParts[index]),
  );
  const radicand =
    lower.length > 0
      ? `\\frac{${upper.join('×') || 1}}{${lower.join('×')}}`
      : upper.join('×');
  return {
    working:
      roots.length > 1
        ? `${formatMultiplier(outside)}\\sqrt{${radicand}}`
        : undefined,
    after:
      (outside.hasMinusSign ? '-' : '') +
      (denominator === '1'
        ? numerator
        : `\\frac{${numerator}}{${denominator}}`),
    mistaken: `${outside.mul(inside)}`,
    values: roots.map(part => part.inside),
    isCancelled,
  };
}

function formatFactor(node: Expression): string {
  return isSum(node) ? addBrackets(formatLatex(node)) : formatLatex(node);
}

export const ROOT_RULES = {
  /** Roots that cancel are combined before any of them is simplified. */
  cancelRoots: {
    level: 'node',
    findChange(node) {
      const change = combineRoots(node);
      return change?.isCancelled ? change : null;
    },
  },

  multiplyRoots: {level: 'node', findChange: combineRoots},

  simplifyRoot: {
    level: 'node',
    findChange(node) {
      const [root, coefficient, ...rest] =
        node.type === 'product' ? node.factors.toReversed() : [node];
      if (
        root.type !== 'root' ||
        rest.length > 0 ||
        !isPlainTerm(node) ||
        isWrittenAs(root, `${getValue(root)}`)
      ) {
        return null;
      }
      const radicand = getValue(root.radicand);
      const prefix = coefficient ? `${formatLatex(coefficient)}×` : '';
      if (!radicand.isInteger && !radicand.isDecimal) {
        const parts = splitFraction(radicand);
        const [working, after] = [
          parts.map(part => `\\sqrt{${part}}`),
          parts.map(part => part.sqrt()),
        ].map(([upper, lower]) => `${prefix}\\frac{${upper}}{${lower}}`);
        return {
          working: working === after ? undefined : working,
          after,
          values: [radicand],
        };
      }
      const outside = Polynomial.from(
        getValue(root).coefficient,
      ).withDecimals();
      const inside = outside.isZero ? ONE : radicand.div(outside.pow(2));
      return {
        working: `${prefix}\\sqrt{${outside}^2${inside.equals(1) ? '' : `×${inside}`}}`,
        after: `${getValue(node)}`,
        mistaken: `${getValue(node).mul(outside)}`,
        values: [radicand],
      };
    },
  },

  rationalize: {
    level: 'node',
    findChange(node) {
      if (node.type !== 'fraction' || !getValue(node.denominator).hasRoot) {
        return null;
      }
      const parts = [node.numerator, node.denominator];
      if (!parts.every(part => isPlainTerm(part) || findPlainTerms(part))) {
        return null;
      }
      const [numerator, denominator] = parts.map(getValue);
      const multiplier =
        hasSum(node.denominator) && denominator.terms.length > 1
          ? getConjugate(denominator)
          : denominator.div(denominator.coefficient);
      const factor = multiplier.mul(denominator.mul(multiplier).compare(0));
      const [upper, lower] = parts.map(
        part => `${formatFactor(part)}×${markLatex(factor.toOperand())}`,
      );
      return {
        working: `\\frac{${upper}}{${lower}}`,
        after: `\\frac{${numerator.mul(factor)}}{${denominator.mul(factor)}}`,
        mistaken: `${numerator.div(denominator.mul(factor))}`,
        values: [factor, denominator],
      };
    },
  },
} satisfies Record<string, RewriteRule>;
