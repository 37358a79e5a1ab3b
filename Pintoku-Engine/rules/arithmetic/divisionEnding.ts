import {isGradeAtLeast} from '@pintoku/common';
import type Fraction from 'fraction.js';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import {
  countDecimalPlaces,
  getLeadingExponent,
  isTerminating,
} from '../../math/decimals';
import {formatOperation, type Operation} from '../../math/numeral';
import type {Problem} from '../../problem/types';
import {isWholeOperation, recognizeOperation} from './recognize';

interface DivisionEnding {
  ending: 'exact' | 'remainder' | 'rounded';
  /** Of the answer's quotient; negative when it is rounded to tens or more. */
  decimalPlaces: number;
}

export interface Division extends DivisionEnding {
  dividend: string;
  divisor: string;
  /** Neither the operands nor the quotient have a decimal point. */
  isWhole: boolean;
  isColumn: boolean;
  significantDigits?: number;
}

/** A longer quotient is not what a workbook means without an instruction. */
const MAX_IMPLIED_DECIMAL_PLACES = 4;

/** Returns null where the quotient is a fraction. */
function inferEnding(
  operation: Operation,
  quotient: Fraction,
  {grade, calculation}: Problem,
): DivisionEnding['ending'] | null {
  const {task, method} = calculation!.instruction;
  const isWhole = isWholeOperation(operation);
  const canBeExact = isTerminating(quotient, MAX_IMPLIED_DECIMAL_PLACES);
  const expression = `$${formatOperation(operation)}$`;
  if (isWhole && !isGradeAtLeast(grade, 'E4')) {
    return 'remainder';
  }
  if (canBeExact && (!isWhole || grade !== 'E4' || quotient.lt(1))) {
    return 'exact';
  }
  // E4 workbooks always print わりきれるまで, so any other instruction means a remainder.
  const isRemainderImplied = canBeExact
    ? task !== undefined || method === 'shortcut'
    : grade === 'E4' || method === 'column';
  if (isWhole && isRemainderImplied && quotient.gt(1)) {
    return 'remainder';
  }
  if (
    method !== 'column' &&
    isGradeAtLeast(grade, isWhole && quotient.lt(1) ? 'E5' : 'E6')
  ) {
    return null;
  }
  throw new ProblemRejection(
    'needs_confirmation',
    `${formatOperation(operation)} has no instruction on how the division ends`,
    [
      ...(quotient.gt(1)
        ? ['商は一の位まで求めて、あまりも出しましょう。']
        : []),
      ...(canBeExact
        ? ['わりきれるまで計算しましょう。']
        : [
            '商は四捨五入して、上から2けたのがい数で求めましょう。',
            '商を分数で表しましょう。',
          ]),
    ].map(instruction => `${instruction}\n${expression}`),
  );
}

function findEnding(
  operation: Operation,
  problem: Problem,
): DivisionEnding | null {
  const {division, decimalPlaces, significantDigits} =
    problem.calculation!.instruction;
  const quotient = operation.left.value.div(operation.right.value);
  const exact = isTerminating(quotient)
    ? ({ending: 'exact', decimalPlaces: countDecimalPlaces(quotient)} as const)
    : null;
  const requestedPlaces =
    significantDigits === undefined
      ? decimalPlaces
      : significantDigits - 1 - getLeadingExponent(quotient);
  if (exact && exact.decimalPlaces <= (requestedPlaces ?? 0)) {
    return exact;
  }
  if (requestedPlaces !== undefined) {
    const isRounded =
      division === undefined && /四捨五入|がい数/.test(problem.sentence);
    const hasRemainder =
      division === 'remainder' && significantDigits === undefined;
    return isRounded || hasRemainder
      ? {
          ending: isRounded ? 'rounded' : 'remainder',
          decimalPlaces: requestedPlaces,
        }
      : null;
  }
  const ending = division ?? inferEnding(operation, quotient, problem);
  return ending === 'remainder' ? {ending, decimalPlaces: 0} : ending && exact;
}

/**
 * A division of whole numbers or decimals, with how it ends by its instruction
 * or else by the child's grade. Throws needs_confirmation when neither settles it.
 */
export function recognizeDivision(problem: Problem): Division | null {
  const operation = recognizeOperation(problem, ['÷'], {
    method: ['column'],
    answerForm: ['decimal'],
    division: true,
    decimalPlaces: true,
    significantDigits: true,
  });
  const ending = operation && findEnding(operation, problem);
  if (!operation || !ending) {
    return null;
  }
  const {method, significantDigits} = problem.calculation!.instruction;
  return {
    ...ending,
    dividend: operation.left.latex,
    divisor: operation.right.latex,
    isWhole:
      isWholeOperation(operation) &&
      ending.decimalPlaces === 0 &&
      ending.ending !== 'rounded',
    isColumn: method === 'column',
    significantDigits,
  };
}
