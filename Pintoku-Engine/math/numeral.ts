import {
  formatLatex,
  isExpression,
  parseExpression,
  unwrapGroups,
  type Notation,
} from '@pintoku/common';
import Fraction from 'fraction.js';
import {isTerminating} from './decimals';
import {
  evaluateRational,
  formatFraction,
  formatMixedNumber,
  isNegative,
  type ArithmeticOperator,
} from './rational';

/** As written, so not reduced. `whole` is 0 unless it is a mixed number. */
export interface FractionParts {
  whole: number;
  numerator: number;
  denominator: number;
}

/** A non-negative number together with the way that it is written. */
export interface Numeral {
  value: Fraction;
  latex: string;
  /** Absent for a whole number or a decimal. */
  parts?: FractionParts;
}

export type NumeralForm = 'decimal' | 'fraction' | 'mixed';

export interface Operation {
  operator: ArithmeticOperator;
  left: Numeral;
  right: Numeral;
}

const DECIMAL_PATTERN = /^(?:0|[1-9]\d{0,16})(?:\.\d{1,8})?$/;
const FRACTION_PATTERN = /^(\d{1,7})?\\frac\{(\d{1,7})\}\{(\d{1,7})\}$/;

/** Returns null for anything but one number, fraction or mixed number of a size that school uses. */
export function readNumeral(node: Notation): Numeral | null {
  const inner = isExpression(node) ? unwrapGroups(node) : null;
  if (!inner || !['number', 'fraction', 'mixed'].includes(inner.type)) {
    return null;
  }
  const latex = formatLatex(inner);
  const match = FRACTION_PATTERN.exec(latex);
  if (!match) {
    return DECIMAL_PATTERN.test(latex)
      ? {value: new Fraction(latex), latex}
      : null;
  }
  const [whole, numerator, denominator] = match
    .slice(1)
    .map(digits => Number(digits ?? 0));
  return {
    value: evaluateRational(inner)!,
    latex,
    parts: {whole, numerator, denominator},
  };
}

export function parseNumeral(latex: string): Numeral {
  const expression = parseExpression(latex);
  const numeral = expression && readNumeral(expression);
  if (!numeral) {
    throw new RangeError(`latex "${latex}" is not a supported numeral`);
  }
  return numeral;
}

/** A decimal that does not terminate is written as a fraction. */
export function createNumeral(
  input: Fraction | number,
  form: NumeralForm = 'decimal',
): Numeral {
  const value = new Fraction(input);
  if (form === 'decimal' && isTerminating(value) && !isNegative(value)) {
    return {value, latex: `${value}`};
  }
  return parseNumeral(
    form === 'mixed' ? formatMixedNumber(value) : formatFraction(value),
  );
}

export function isWholeNumeral({latex}: Numeral): boolean {
  return /^\d+$/.test(latex);
}

/** The form in which a result computed from `numerals` is written. */
export function getResultForm(numerals: Numeral[]): NumeralForm {
  if (numerals.some(({parts}) => parts?.whole)) {
    return 'mixed';
  }
  return numerals.some(({parts}) => parts) ? 'fraction' : 'decimal';
}

export function createOperation(
  left: Numeral | Fraction | number,
  operator: ArithmeticOperator,
  right: Numeral | Fraction | number,
): Operation {
  const convertToNumeral = (operand: Numeral | Fraction | number) =>
    typeof operand === 'number' || operand instanceof Fraction
      ? createNumeral(operand)
      : operand;
  return {
    operator,
    left: convertToNumeral(left),
    right: convertToNumeral(right),
  };
}

/** LaTeX. */
export function formatOperation({left, operator, right}: Operation): string {
  return left.latex + operator + right.latex;
}
