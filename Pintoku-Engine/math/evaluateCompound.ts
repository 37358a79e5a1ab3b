import type {Expression} from '@pintoku/common';

export type Operations<Value> = Record<
  '+' | '-' | '×' | '÷' | '^',
  (left: Value, right: Value) => Value | null
>;

const ZERO_NODE: Expression = {type: 'number', value: '0'};

/** Evaluates a node that is made of arithmetic operations. Returns null for ± and for any other node. */
export function evaluateCompound<Value extends object>(
  node: Expression,
  evaluateOperand: (operand: Expression) => Value | null,
  operations: Operations<Value>,
): Value | null {
  const reduceOperands = (
    operator: keyof Operations<Value> | '±',
    operands: Expression[],
  ) =>
    operator === '±'
      ? null
      : operands
          .map(evaluateOperand)
          .reduce(
            (left, right) => left && right && operations[operator](left, right),
          );

  switch (node.type) {
    case 'group':
      return evaluateOperand(node.inner);
    case 'sign':
      return reduceOperands(node.sign, [ZERO_NODE, node.operand]);
    case 'fraction':
      return reduceOperands('÷', [node.numerator, node.denominator]);
    case 'mixed':
      return reduceOperands('+', [node.whole, {...node, type: 'fraction'}]);
    case 'product':
      return reduceOperands('×', node.factors);
    case 'power':
      return reduceOperands('^', [node.base, node.exponent]);
    case 'binary':
      return reduceOperands(node.operator, [node.left, node.right]);
    default:
      return null;
  }
}
