import {parseExpression, type Expression} from '@pintoku/common';
import Fraction from 'fraction.js';
import {ProblemRejection} from '../explanation/ProblemRejection';
import {evaluateCompound, type Operations} from './evaluateCompound';
import {PI, Polynomial} from './Polynomial';
import {MAX_EXPONENT} from './rational';

type Operation = (left: Polynomial, right: Polynomial) => Polynomial | null;

/** For a + b, returns a − b: their product has no root. */
export function getConjugate(binomial: Polynomial): Polynomial {
  const [first, second] = binomial.splitTerms();
  return first.sub(second);
}

const dividePolynomials: Operation = (dividend, divisor) => {
  if (divisor.terms.length <= 1) {
    return dividend.div(divisor);
  }
  const conjugate = getConjugate(divisor);
  const norm = divisor.mul(conjugate);
  return norm.isRational ? dividend.mul(conjugate).div(norm) : null;
};

const raisePolynomial: Operation = (base, exponent) => {
  if (!exponent.isInteger || exponent.compare(1) < 0) {
    throw new ProblemRejection(
      'too_advanced',
      `exponent ${exponent} is not a natural number`,
    );
  }
  if (exponent.compare(MAX_EXPONENT) > 0) {
    throw new ProblemRejection(
      'unsupported',
      `exponent ${exponent} exceeds MAX_EXPONENT`,
    );
  }
  return base.pow(exponent.toNumber());
};

const OPERATIONS: Operations<Polynomial> = {
  '+': (left, right) => left.add(right),
  '-': (left, right) => left.sub(right),
  '×': (left, right) => left.mul(right),
  '÷': dividePolynomials,
  '^': raisePolynomial,
};

function computeValue(node: Expression): Polynomial | null {
  switch (node.type) {
    case 'number':
      return Polynomial.from(new Fraction(node.value)).withDecimals(
        node.value.includes('.'),
      );
    case 'variable':
      return /^[a-zA-Zℓ]$/.test(node.name)
        ? Polynomial.fromLetter(node.name)
        : null;
    case 'pi':
      return PI;
    case 'absolute': {
      const value = evaluatePolynomial(node.operand);
      return value?.letters.length === 0 ? value.mul(value.compare(0)) : null;
    }
    case 'root': {
      const radicand = evaluatePolynomial(node.radicand);
      return radicand?.isRational ? radicand.sqrt() : null;
    }
    default:
      return evaluateCompound(node, evaluatePolynomial, OPERATIONS);
  }
}

// Each rewrite rule looks at the values of the same nodes.
const valueByNode = new WeakMap<Expression, Polynomial | null>();

/**
 * Returns the exact value, or null when `node` has ±, □, a unit, a geometry
 * label, a letter under a root or a divisor that is a sum with letters.
 */
export function evaluatePolynomial(node: Expression): Polynomial | null {
  const value = valueByNode.get(node) ?? computeValue(node);
  valueByNode.set(node, value);
  return value;
}

/** Like evaluatePolynomial, from LaTeX or typed notation. */
export function parsePolynomial(source: string): Polynomial | null {
  const expression = parseExpression(source);
  return expression && evaluatePolynomial(expression);
}

/** For notation already known to have a value; throws otherwise. */
export function getValue(source: Expression | string): Polynomial {
  const value =
    typeof source === 'string'
      ? parsePolynomial(source)
      : evaluatePolynomial(source);
  if (!value) {
    throw new TypeError(`source ${JSON.stringify(source)} has no exact value`);
  }
  return value;
}
