import {isJuniorHigh, type Notation} from '@pintoku/common';
import {isWholeNumeral, readNumeral, type Operation} from '../../math/numeral';
import {
  applyOperator,
  isNegative,
  type ArithmeticOperator,
} from '../../math/rational';
import type {Instruction, Problem} from '../../problem/types';
import type {Chain} from '../fractions/moves';

/** The instruction fields that a unit honours: `true` for any value, or the values. */
export type SupportedInstruction = {
  [Field in keyof Instruction]?: true | Instruction[Field][];
};

export interface WholeOperands {
  left: number;
  right: number;
}

/**
 * Returns the problem's notation if its instruction asks for nothing beyond
 * `supportedInstructions`. くふう and 暗算 pass, since their own units are tried first and
 * the plain method is all that remains.
 */
export function getNotation(
  {calculation, grade}: Problem,
  supportedInstructions: SupportedInstruction = {},
): Notation | null {
  const defaults: unknown[] = [
    'calculate',
    'mental',
    !isJuniorHigh(grade) && 'shortcut',
  ];
  const isHonoured = Object.entries(calculation?.instruction ?? {}).every(
    ([field, value]) => {
      const values: true | unknown[] =
        supportedInstructions[field as keyof Instruction] ?? [];
      return values === true || [...values, ...defaults].includes(value);
    },
  );
  return calculation && isHonoured ? calculation.notation : null;
}

/** Reads numerals joined, without brackets, by ＋ and − only or by × and ÷ only. */
export function readChain(node: Notation | null): Chain | null {
  if (node?.type !== 'binary' || node.operator === '±') {
    const numeral = node && readNumeral(node);
    return numeral && {operands: [numeral], operators: []};
  }
  const head = readChain(node.left);
  const last = readNumeral(node.right);
  const isSum = '+-'.includes(node.operator);
  return head &&
    last &&
    head.operators.every(operator => '+-'.includes(operator) === isSum)
    ? {
        operands: [...head.operands, last],
        operators: [...head.operators, node.operator],
      }
    : null;
}

/** The value after each operand, from left to right. */
export function listRunningValues({operands, operators}: Chain) {
  const values = [operands[0].value];
  operators.forEach((operator, index) =>
    values.push(
      applyOperator(operator, values[index], operands[index + 1].value),
    ),
  );
  return values;
}

/** A chain of two or more numerals that stays non-negative. */
export function recognizeChain(
  problem: Problem,
  supportedInstructions?: SupportedInstruction,
): Chain | null {
  const chain = readChain(getNotation(problem, supportedInstructions));
  return chain?.operators.length && !listRunningValues(chain).some(isNegative)
    ? chain
    : null;
}

/** One of `operators` between two whole numbers or decimals. */
export function recognizeOperation(
  problem: Problem,
  operators: ArithmeticOperator[],
  supportedInstructions?: SupportedInstruction,
): Operation | null {
  const chain = recognizeChain(problem, supportedInstructions);
  if (
    chain?.operators.length !== 1 ||
    !operators.includes(chain.operators[0])
  ) {
    return null;
  }
  const [left, right] = chain.operands;
  return left.parts || right.parts
    ? null
    : {operator: chain.operators[0], left, right};
}

export function isWholeOperation({left, right}: Operation): boolean {
  return isWholeNumeral(left) && isWholeNumeral(right);
}

export function recognizeWholeOperands(
  problem: Problem,
  operators: ArithmeticOperator[],
  supportedInstructions?: SupportedInstruction,
): (WholeOperands & {operator: ArithmeticOperator}) | null {
  const operation = recognizeOperation(
    problem,
    operators,
    supportedInstructions,
  );
  return operation && isWholeOperation(operation)
    ? {
        operator: operation.operator,
        left: operation.left.value.valueOf(),
        right: operation.right.value.valueOf(),
      }
    : null;
}
