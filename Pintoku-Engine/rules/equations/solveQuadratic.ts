import {formatLatex, listVariables, type Notation} from '@pintoku/common';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import {getValue} from '../../math/evaluatePolynomial';
import {Polynomial} from '../../math/Polynomial';
import {listSummands, splitProduct} from '../algebra/structure';
import {
  findFactorization,
  type Factorization,
} from '../factoring/factorFormulas';
import {EquationDerivation, type EquationMove} from './EquationDerivation';

export const QUADRATIC_METHODS = [
  'squareRoot',
  'factoring',
  'completingSquare',
  'quadraticFormula',
] as const;
export type QuadraticMethod = (typeof QUADRATIC_METHODS)[number];

type QuadraticPlan =
  /** base² = square. */
  | {method: 'squareRoot'; base: Polynomial; square: Polynomial}
  | {method: 'completingSquare'; base: Polynomial; square: Polynomial}
  /** Without `factorization`, the equation was given as a product. */
  | {method: 'factoring'; factors: Polynomial[]; factorization?: Factorization}
  | {method: 'quadraticFormula'};

export interface QuadraticSolution {
  letter: string;
  /** They lead to `equation`, the LaTeX that `plan` starts from. */
  moves: EquationMove[];
  equation: string;
  /** a, b and c of `equation` with every term on the left. */
  coefficients: Polynomial[];
  plan: QuadraticPlan;
  /** Distinct, in the order in which the answer lists them. */
  roots: Polynomial[];
  /** `x=2,\ x=3` or `x=1±\sqrt{2}`. */
  resultLatex: string;
}

function listCoefficients(value: Polynomial, letter: string): Polynomial[] {
  return [2, 1, 0].map(exponent => value.getCoefficient(letter, exponent));
}

export function getLinearRoot(factor: Polynomial, letter: string): Polynomial {
  return factor
    .getCoefficient(letter, 0)
    .neg()
    .div(factor.getCoefficient(letter));
}

function findGivenFactors({sides}: EquationDerivation): QuadraticPlan | null {
  const product = getValue(sides[1]).isZero && splitProduct(sides[0]);
  const factors = product
    ? [
        product.multiplier,
        ...product.brackets.flatMap(({sum, exponent}) =>
          Array<Polynomial>(exponent).fill(getValue(sum)),
        ),
      ].filter(factor => factor.degree > 0)
    : [];
  return factors.length === 2 ? {method: 'factoring', factors} : null;
}

/** For an equation whose letter stands only inside one square: 2(x−3)²−8＝0. */
function isolateSquare(
  derivation: EquationDerivation,
  letter: string,
): QuadraticPlan | null {
  const [summand, ...others] = derivation.sides
    .flatMap(listSummands)
    .filter(node => listVariables(node).length > 0);
  const product = others.length === 0 && splitProduct(summand);
  if (!product || product.brackets.some(({exponent}) => exponent !== 2)) {
    return null;
  }
  const [bracket] = product.brackets;
  if (listVariables(derivation.sides[0]).length === 0) {
    derivation.swapSides();
  }
  derivation.separateLetters(letter);
  derivation.divideSides(
    product.multiplier.getCoefficient(letter, bracket ? 0 : 2),
  );
  return {
    method: 'squareRoot',
    base: bracket ? getValue(bracket.sum) : Polynomial.fromLetter(letter),
    square: getValue(derivation.sides[1]),
  };
}

function planFromStandardForm(
  derivation: EquationDerivation,
  letter: string,
  method?: QuadraticMethod,
): QuadraticPlan | null {
  derivation.simplifySides();
  const [a, b] = listCoefficients(derivation.getDifference(), letter);
  const usesSquare = method
    ? method === 'squareRoot' || method === 'completingSquare'
    : b.isZero;
  if (usesSquare) {
    derivation.separateLetters(letter);
    derivation.divideSides(a);
    const half = b.div(a).div(2);
    return {
      method: b.isZero ? 'squareRoot' : 'completingSquare',
      base: half.add(Polynomial.fromLetter(letter)),
      square: getValue(derivation.sides[1]).add(half.pow(2)),
    };
  }
  derivation.transposeTerms(() => true);
  derivation.combineTerms();
  const {coefficient} = derivation.getDifference().getCommonFactor();
  derivation.divideSides(
    Polynomial.from(a.hasMinusSign ? coefficient.neg() : coefficient),
    'reduce',
  );
  const factorization = findFactorization(derivation.getDifference());
  // Junior high factors 2x²＋5x＋3 only when told to.
  const isFactorable = method
    ? method === 'factoring'
    : factorization?.kind !== 'crossProducts';
  if (factorization && isFactorable) {
    return {method: 'factoring', factors: factorization.factors, factorization};
  }
  return method === 'factoring' ? null : {method: 'quadraticFormula'};
}

/** LaTeX of center ± offset over one denominator. */
function formatPlusMinus(center: Polynomial, offset: Polynomial): string {
  if (center.isZero) {
    return `±${offset}`;
  }
  const denominator = center
    .getDenominator()
    .coefficient.lcm(offset.getDenominator().coefficient);
  const numerator = [center, offset]
    .map(part => part.mul(denominator))
    .join('±');
  return denominator.equals(1)
    ? numerator
    : `\\frac{${numerator}}{${denominator}}`;
}

export function formatRoots(letter: string, roots: Polynomial[]): string {
  const center = Polynomial.sum(roots).div(2);
  return roots.length === 2 && (center.isZero || roots[0].hasRoot)
    ? `${letter}=${formatPlusMinus(center, roots[0].sub(center).abs())}`
    : roots.map(root => `${letter}=${root}`).join(',\\ ');
}

/**
 * Solves a quadratic equation in one letter with rational coefficients, by
 * `method` or else by the textbook's choice. Returns null for any other
 * equation, and rejects the problem when there is no real solution.
 */
export function solveQuadraticEquation(
  source: Notation | string,
  method?: QuadraticMethod,
): QuadraticSolution | null {
  const derivation = EquationDerivation.from(source);
  const difference = derivation?.getDifference();
  if (!derivation || difference?.letters.length !== 1) {
    return null;
  }
  const [letter] = difference.letters;
  const cleared = difference.mul(difference.getDenominator());
  const [a, b, c] = listCoefficients(cleared.withDecimals(false), letter);
  if (cleared.degree !== 2 || ![a, b, c].every(value => value.isRational)) {
    return null;
  }
  const discriminant = b.pow(2).sub(a.mul(c).mul(4));
  if (discriminant.hasMinusSign) {
    throw new ProblemRejection(
      'too_advanced',
      `equation ${derivation} has no real solution`,
    );
  }
  const isAllowed = (candidate: QuadraticMethod) =>
    (method ?? candidate) === candidate;
  const plan =
    (isAllowed('factoring') ? findGivenFactors(derivation) : null) ??
    (isAllowed('squareRoot') ? isolateSquare(derivation, letter) : null) ??
    planFromStandardForm(derivation, letter, method);
  if (!plan) {
    return null;
  }
  const isDecimal =
    plan.method === 'squareRoot' && plan.square.sqrt().isDecimal;
  const offset = discriminant.sqrt().div(a.abs().mul(2));
  const center = b.neg().div(a.mul(2)).withDecimals(isDecimal);
  const roots = (
    plan.method === 'factoring'
      ? plan.factors.map(factor => getLinearRoot(factor, letter))
      : [center.add(offset), center.sub(offset)]
  ).slice(0, discriminant.isZero ? 1 : 2);
  return {
    letter,
    moves: derivation.moves,
    equation: derivation.sides.map(formatLatex).join('='),
    coefficients: listCoefficients(derivation.getDifference(), letter),
    plan,
    roots,
    resultLatex: formatRoots(letter, roots),
  };
}
