import type {Expression} from '@pintoku/common';
import Fraction from 'fraction.js';
import {ProblemRejection} from '../explanation/ProblemRejection';
import {evaluateCompound} from './evaluateCompound';

export const MAX_EXPONENT = 100;
export const MAX_DIGIT_COUNT = 30;
export const MAX_MAGNITUDE = 10n ** BigInt(MAX_DIGIT_COUNT);

export function isInteger(value: Fraction): boolean {
  return value.d === 1n;
}

export function isNegative(value: Fraction): boolean {
  return value.compare(0) < 0;
}

export function divideRationals(
  dividend: Fraction,
  divisor: Fraction,
): Fraction {
  if (divisor.equals(0)) {
    throw new ProblemRejection(
      'unsupported',
      `dividend ${dividend.toFraction()} has divisor 0`,
    );
  }
  return dividend.div(divisor);
}

function raiseRational(base: Fraction, exponent: Fraction): Fraction {
  if (!isInteger(exponent) || exponent.compare(1) < 0) {
    throw new ProblemRejection(
      'too_advanced',
      `exponent ${exponent.toFraction()} is not a natural number`,
    );
  }
  const power = exponent.compare(MAX_EXPONENT) > 0 ? null : base.pow(exponent);
  if (!power || power.n > MAX_MAGNITUDE || power.d > MAX_MAGNITUDE) {
    throw new ProblemRejection(
      'unsupported',
      `exponent ${exponent.toFraction()} exceeds MAX_EXPONENT or MAX_DIGIT_COUNT`,
    );
  }
  return power;
}

const OPERATIONS = {
  '+': (left: Fraction, right: Fraction) => left.add(right),
  '-': (left: Fraction, right: Fraction) => left.sub(right),
  '×': (left: Fraction, right: Fraction) => left.mul(right),
  '÷': divideRationals,
  '^': raiseRational,
};
export type ArithmeticOperator = Exclude<keyof typeof OPERATIONS, '^'>;

export function applyOperator(
  operator: ArithmeticOperator,
  left: Fraction,
  right: Fraction,
): Fraction {
  return OPERATIONS[operator](left, right);
}

/**
 * Returns the exact value, or null when `node` has a root, π, ±, □, a unit or a
 * letter. Division by zero rejects the problem.
 */
export function evaluateRational(node: Expression): Fraction | null {
  switch (node.type) {
    case 'number':
      return new Fraction(node.value);
    case 'absolute':
      return evaluateRational(node.operand)?.abs() ?? null;
    default:
      return evaluateCompound(node, evaluateRational, OPERATIONS);
  }
}

/** LaTeX: an integer or a reduced fraction with its sign in front. */
export function formatFraction(value: Fraction): string {
  const magnitude = isInteger(value)
    ? `${value.n}`
    : `\\frac{${value.n}}{${value.d}}`;
  return isNegative(value) ? `-${magnitude}` : magnitude;
}

/** LaTeX: like formatFraction, with a value above 1 as a mixed number. */
export function formatMixedNumber(value: Fraction): string {
  return isInteger(value) || value.compare(1) < 0
    ? formatFraction(value)
    : `${value.n / value.d}${formatFraction(value.mod(1))}`;
}

/** Returns the exact decimal, or null when it does not terminate. */
export function formatDecimal(value: Fraction): string | null {
  return MAX_MAGNITUDE % value.d === 0n
    ? value.toString(MAX_DIGIT_COUNT)
    : null;
}
