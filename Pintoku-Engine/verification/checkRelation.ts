import {
  isExpression,
  unwrapGroups,
  type Expression,
  type Operand,
  type RelationOperator,
  type RemainderNode,
} from '@pintoku/common';
import {
  Decimal,
  evaluateNumerically,
  isCloseTo,
  type Environment,
} from './evaluateNumerically';

/** How far an estimate such as 14×14≒10×10 may be from the exact value, as a factor. */
const MAX_ESTIMATE_FACTOR = 2.25;

function checkRemainder(
  division: Operand,
  result: RemainderNode,
  environment: Environment,
): boolean {
  const node = isExpression(division) ? unwrapGroups(division) : division;
  if (node.type !== 'binary' || node.operator !== '÷') {
    return false;
  }
  const [dividend, divisor, quotient, remainder] = [
    node.left,
    node.right,
    result.quotient,
    result.remainder,
  ].map(operand => evaluateNumerically(operand, environment));
  const remainderLimit = divisor.div(Decimal.pow(10, quotient.decimalPlaces()));
  return (
    isCloseTo(dividend, divisor.times(quotient).plus(remainder)) &&
    remainder.gte(0) &&
    remainder.lt(remainderLimit)
  );
}

function checkApproximation(
  exact: Decimal,
  approximate: Decimal,
  node: Expression,
): boolean {
  if (node.type === 'binary') {
    const ratio = exact.div(approximate);
    return ratio.lte(MAX_ESTIMATE_FACTOR) && ratio.gte(1 / MAX_ESTIMATE_FACTOR);
  }
  return isCloseTo(
    exact.toSignificantDigits(approximate.precision()),
    approximate,
  );
}

function listComponents(operand: Operand): Expression[] {
  switch (operand.type) {
    case 'ratio':
      return operand.terms;
    case 'point':
      return operand.coordinates;
    case 'remainder':
      return [operand.quotient, operand.remainder];
    default:
      return [operand];
  }
}

function checkCompositeEquality(
  left: Operand,
  right: Operand,
  environment: Environment,
): boolean {
  const [leftValues, rightValues] = [left, right].map(operand =>
    listComponents(operand).map(component =>
      evaluateNumerically(component, environment),
    ),
  );
  return (
    left.type === right.type &&
    leftValues.length === rightValues.length &&
    leftValues.every((value, index) =>
      left.type === 'ratio'
        ? isCloseTo(
            value.times(rightValues[0]),
            rightValues[index].times(leftValues[0]),
          )
        : isCloseTo(value, rightValues[index]),
    )
  );
}

/** Checks one link of a relation by its type: remainder, ratio, point, approximation or order. */
export function checkRelation(
  left: Operand,
  operator: RelationOperator,
  right: Operand,
  environment: Environment,
): boolean {
  if (operator === '≠') {
    return !checkRelation(left, '=', right, environment);
  }
  if (right.type === 'remainder' && left.type !== 'remainder') {
    return operator === '=' && checkRemainder(left, right, environment);
  }
  if (!isExpression(left) || !isExpression(right)) {
    return operator === '=' && checkCompositeEquality(left, right, environment);
  }
  const [leftValue, rightValue] = [left, right].map(operand =>
    evaluateNumerically(operand, environment),
  );
  const isEqual = isCloseTo(leftValue, rightValue);
  switch (operator) {
    case '=':
      return isEqual;
    case '≒':
      return isEqual || checkApproximation(leftValue, rightValue, right);
    case '<':
      return !isEqual && leftValue.lt(rightValue);
    case '>':
      return !isEqual && leftValue.gt(rightValue);
    case '≦':
      return isEqual || leftValue.lt(rightValue);
    case '≧':
      return isEqual || leftValue.gt(rightValue);
  }
}
