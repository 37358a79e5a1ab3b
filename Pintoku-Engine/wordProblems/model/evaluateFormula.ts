import {addBrackets, Polynomial} from '../../math/Polynomial';
import type {ArithmeticOperator} from '../../math/rational';
import {isOperation} from './formula';
import {requireThat} from './ReadingFailure';
import type {Formula, Operation, Quantity, Written} from './types';

export type GetWritten = (quantity: Quantity) => Written;

/** Simplifying a root tries every divisor. */
const MAX_RADICAND = 10n ** 10n;

function applyOperation(
  operator: Operation['operator'],
  left: Polynomial,
  right: Polynomial,
): Polynomial {
  switch (operator) {
    case '+':
      return left.add(right);
    case '-':
      return left.sub(right);
    case '×':
      return left.mul(right);
    case '÷':
      requireThat(
        right.terms.length === 1,
        `divisor ${right} is zero or a sum`,
      );
      return left.div(right);
    case 'power':
      return left.pow(2);
    case 'root':
      requireThat(
        left.isRational &&
          !left.hasMinusSign &&
          left.coefficient.n * left.coefficient.d <= MAX_RADICAND,
        `radicand ${left} is not a small nonnegative rational`,
      );
      return left.sqrt();
    default:
      requireThat(
        left.isInteger && right.isInteger,
        `${operator} needs integers`,
      );
      return Polynomial.from(left.coefficient[operator](right.coefficient));
  }
}

function foldFormula(
  formula: Formula,
  getWritten: GetWritten,
  join: (
    operator: ArithmeticOperator,
    left: Written,
    right: Written,
    value: Polynomial,
  ) => Written,
): Written {
  if (typeof formula === 'number') {
    return {value: Polynomial.from(formula), latex: `${formula}`};
  }
  if (!isOperation(formula)) {
    return getWritten(formula);
  }
  const {operator} = formula;
  const [left, right] = [formula.left, formula.right].map(part =>
    foldFormula(part, getWritten, join),
  );
  const value = applyOperation(operator, left.value, right.value);
  if (operator === 'root') {
    return {value, latex: `\\sqrt{${left.latex}}`};
  }
  if (operator === 'power') {
    const isAtom = /^(?:[\d.]+|[a-z])$/.test(left.latex);
    return {value, latex: `${isAtom ? left.latex : addBrackets(left.latex)}^2`};
  }
  return operator === 'lcm' || operator === 'gcd'
    ? {value, latex: `${value}`}
    : join(operator, left, right, value);
}

function isSum({operator}: Written): boolean {
  return operator === '+' || operator === '-';
}

function formatOperand(operand: Written, needsBrackets: boolean): string {
  return needsBrackets || operand.latex.startsWith('-')
    ? addBrackets(operand.latex)
    : operand.latex;
}

function joinWithSigns(
  operator: ArithmeticOperator,
  left: Written,
  right: Written,
  value: Polynomial,
): Written {
  const isScaling = operator === '×' || operator === '÷';
  const leftLatex = isScaling ? formatOperand(left, isSum(left)) : left.latex;
  const rightLatex = formatOperand(
    right,
    isSum(right) || (isScaling && /[×÷]/.test(right.latex)),
  );
  return {value, operator, latex: leftLatex + operator + rightLatex};
}

/** Junior-high notation: no ×, the number first, a fraction for ÷ and constants worked out. */
function joinAlgebraically(
  operator: ArithmeticOperator,
  left: Written,
  right: Written,
  value: Polynomial,
): Written {
  const isConstant = (operand: Written) =>
    !/[a-z]/.test(operand.latex.replace(/\\[a-z]+/g, ''));
  if (isConstant(left) && isConstant(right)) {
    return {value, latex: `${value}`};
  }
  if (operator === '÷') {
    return right.value.equals(1) ||
      right.latex.includes('frac') ||
      left.latex.includes('frac')
      ? writePolynomial(value)
      : {value, operator, latex: `\\frac{${left.latex}}{${right.latex}}`};
  }
  if (operator !== '×') {
    return joinWithSigns(operator, left, right, value);
  }
  if (!isSum(left) && !isSum(right) && value.terms.length <= 1) {
    return writePolynomial(value);
  }
  if (left.latex === right.latex) {
    return {value, operator, latex: `${addBrackets(left.latex)}^2`};
  }
  const [first, second] =
    isConstant(right) || (isSum(left) && !isSum(right))
      ? [right, left]
      : [left, right];
  if (first.value.equals(1)) {
    return second;
  }
  const secondLatex = formatOperand(second, isSum(second));
  const firstLatex = isSum(first) ? addBrackets(first.latex) : first.latex;
  return {
    value,
    operator,
    latex:
      firstLatex +
      (/^(?:\d|\\frac)/.test(secondLatex) ? '×' : '') +
      secondLatex,
  };
}

/** A positive constant leads a negative first term: 1000-4a. */
export function writePolynomial(value: Polynomial): Written {
  const terms = value.splitTerms();
  if (terms.length <= 1) {
    const isQuotient =
      value.letters.length > 0 &&
      !value.isDecimal &&
      value.coefficient.n === 1n;
    return {value, latex: isQuotient ? value.toSingleFraction() : `${value}`};
  }
  const isReversed =
    terms.length === 2 && value.hasMinusSign && !terms[1].hasMinusSign;
  return {
    value,
    operator: '+',
    latex: isReversed ? `${terms[1]}${terms[0]}` : `${value}`,
  };
}

/** Writes every operation with its sign, as elementary school does. */
export function writeArithmetic(
  formula: Formula,
  getWritten: GetWritten,
): Written {
  return foldFormula(formula, getWritten, joinWithSigns);
}

export function writeAlgebra(
  formula: Formula,
  getWritten: GetWritten,
): Written {
  return foldFormula(formula, getWritten, joinAlgebraically);
}
