import {formatLatex, listVariables, type Notation} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {Polynomial} from '../../math/Polynomial';
import {formatLetter} from '../../math/term';
import {
  findSingleBracket,
  hasSum,
  listSummands,
  splitProduct,
} from '../algebra/structure';
import {EquationDerivation, type EquationMove} from './EquationDerivation';

export interface Isolation {
  letter: string;
  moves: EquationMove[];
  /** LaTeX of the right side once `letter` stands alone. */
  resultLatex: string;
}

export interface LinearSolution extends Isolation {
  value: Polynomial;
}

/** True when, cleared of denominators, the equation has `letter` to the first power only. */
function isLinearIn(derivation: EquationDerivation, letter: string): boolean {
  const difference = derivation.getDifference();
  const {terms} = difference.mul(difference.getDenominator());
  return Math.max(...terms.map(term => term.exponents[letter] ?? 0)) === 1;
}

function swapIfOnlyOnRight(derivation: EquationDerivation, letter: string) {
  if (!listVariables(derivation.sides[0]).includes(letter)) {
    derivation.swapSides();
  }
}

/** Divides 300x＝1200(x−3) by 100 or more before anything else. */
function reduceRoundNumbers(derivation: EquationDerivation): void {
  const summands = derivation.sides.flatMap(listSummands);
  const divisor = summands
    .map(summand => splitProduct(summand)?.multiplier ?? getValue(summand))
    .map(multiplier => multiplier.coefficient)
    .reduce((left, right) => left.gcd(right));
  if (summands.length > 2 && divisor.divisible(10)) {
    derivation.divideSides(Polynomial.from(divisor), 'reduce');
  }
}

/** Solves an equation or proportion in one letter. Returns null unless it is linear with one solution. */
export function solveLinearEquation(
  source: Notation | string,
): LinearSolution | null {
  const derivation = EquationDerivation.from(source);
  const letters = new Set(derivation?.sides.flatMap(listVariables));
  const [letter] = letters;
  if (!derivation || letters.size !== 1 || !isLinearIn(derivation, letter)) {
    return null;
  }
  swapIfOnlyOnRight(derivation, letter);
  const [left, right] = derivation.sides;
  const [letterSummand, ...others] = [left, right]
    .flatMap(listSummands)
    .filter(summand => listVariables(summand).length > 0);
  const letterTerm = getValue(letterSummand);
  // x+1/2=3 and (2/3)x=4 take one inverse operation; clearing denominators would only add steps.
  const isOneOperation =
    others.length === 0 &&
    letterTerm.degree === 1 &&
    (!hasSum(left) || letterTerm.equals(Polynomial.fromLetter(letter)));
  if (isOneOperation) {
    derivation.removeBrackets();
  } else {
    reduceRoundNumbers(derivation);
    derivation.simplifySides();
    swapIfOnlyOnRight(derivation, letter);
  }
  derivation.separateLetters(letter);
  derivation.divideSides(getValue(derivation.sides[0]).getCoefficient(letter));
  const value = getValue(derivation.sides[1]);
  return {letter, moves: derivation.moves, value, resultLatex: `${value}`};
}

/** Solves an equation in several letters for `letter`. Returns null unless it is linear in `letter`. */
export function isolateLetter(
  source: Notation | string,
  letter: string,
): Isolation | null {
  const derivation = EquationDerivation.from(source);
  if (!derivation || !isLinearIn(derivation, letter)) {
    return null;
  }
  swapIfOnlyOnRight(derivation, letter);
  derivation.clearDenominators();
  swapIfOnlyOnRight(derivation, letter);
  const [left, right] = derivation.sides;
  const bracket = listSummands(left).length === 1 && findSingleBracket(left);
  const isOnBothSides = listVariables(right).includes(letter);
  if (!bracket || isOnBothSides) {
    derivation.removeBrackets();
  } else if (listVariables(bracket.sum).includes(letter)) {
    derivation.divideSides(bracket.multiplier);
    derivation.removeBrackets();
  }
  derivation.separateLetters(letter);
  const coefficient = getValue(derivation.sides[0]).getCoefficient(letter);
  if (coefficient.terms.length > 1) {
    derivation.divideBySum(formatLetter(letter), coefficient);
  } else {
    derivation.divideSides(coefficient);
  }
  return {
    letter,
    moves: derivation.moves,
    resultLatex: formatLatex(derivation.sides[1]),
  };
}
