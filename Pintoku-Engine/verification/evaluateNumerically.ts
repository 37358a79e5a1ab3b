import type {Expression, Notation, QuantityNode} from '@pintoku/common';
import DecimalBase from 'decimal.js';
import {findMeasurementUnit} from '../math/measurementUnits';

/*
 * The solver computes with exact fractions. This evaluator shares no arithmetic
 * with it: it recomputes the displayed notation in 50-digit decimals.
 */
export const Decimal = DecimalBase.clone({precision: 50});
export type Decimal = DecimalBase;
const TOLERANCE = new Decimal('1e-35');

export interface Environment {
  getVariable(name: string): Decimal;
  getBlank(node: Notation): Decimal;
  /** The sign that ± takes. */
  plusMinusSign: 1 | -1;
  /** False reads `3×4=12cm²` by its amounts alone. */
  convertsUnits: boolean;
}

export function isCloseTo(left: Decimal, right: Decimal): boolean {
  return (
    left
      .minus(right)
      .abs()
      .lte(TOLERANCE.times(Decimal.max(1, left.abs()))) && left.isFinite()
  );
}

function evaluateQuantity(
  {parts}: QuantityNode,
  environment: Environment,
): Decimal {
  return Decimal.sum(
    ...parts.map(({amount, unit}) => {
      const size = environment.convertsUnits
        ? findMeasurementUnit(unit)?.size.toString()
        : undefined;
      return evaluateNumerically(amount, environment).times(size ?? 1);
    }),
  );
}

/** An undefined value, such as a division by zero, is not finite and equals nothing. */
export function evaluateNumerically(
  node: Expression,
  environment: Environment,
): Decimal {
  const evaluateChild = (child: Expression) =>
    evaluateNumerically(child, environment);
  const signs = {'+': 1, '-': -1, '±': environment.plusMinusSign};
  switch (node.type) {
    case 'number':
      return new Decimal(node.value);
    case 'variable':
      return environment.getVariable(node.name);
    case 'blank':
      return environment.getBlank(node);
    case 'pi':
      return new Decimal(Math.PI);
    case 'group':
      return evaluateChild(node.inner);
    case 'absolute':
      return evaluateChild(node.operand).abs();
    case 'sign':
      return evaluateChild(node.operand).times(signs[node.sign]);
    case 'fraction':
      return evaluateChild(node.numerator).div(evaluateChild(node.denominator));
    case 'mixed':
      return evaluateChild(node.whole).plus(
        evaluateChild({...node, type: 'fraction'}),
      );
    case 'product':
      return node.factors
        .map(evaluateChild)
        .reduce((left, right) => left.times(right));
    case 'power':
      return evaluateChild(node.base).pow(evaluateChild(node.exponent));
    case 'root':
      return evaluateChild(node.radicand).sqrt();
    case 'quantity':
      return evaluateQuantity(node, environment);
    case 'binary': {
      const [left, right] = [node.left, node.right].map(evaluateChild);
      if (node.operator === '×') {
        return left.times(right);
      }
      return node.operator === '÷'
        ? left.div(right)
        : left.plus(right.times(signs[node.operator]));
    }
  }
}
