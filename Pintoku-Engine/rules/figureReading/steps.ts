import type {StepDraft} from '../../explanation/types';

/** A step whose body ends in one calculation. */
export interface CalculationStep extends StepDraft {
  /** LaTeX. */
  expression: string;
  result: string | number;
}

export const SIGNED_DECIMAL = String.raw`-?\d+(?:\.\d+)?`;

/** Removes the binary rounding error from a sum or product of short decimals. */
export const roundDecimal = (value: number) => Number(value.toFixed(8));

/** Appends each calculation to its body, and leaves the last result as □. */
export function buildCalculationSteps(steps: CalculationStep[]): StepDraft[] {
  return steps.map(({expression, result, ...step}, index) => ({
    ...step,
    body: `${step.body}\n$${expression}=${index === steps.length - 1 ? '□' : result}$`,
  }));
}
