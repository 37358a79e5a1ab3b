import {addBrackets, joinTerms, ONE, Polynomial} from '../../math/Polynomial';

export type FormulaKind =
  | 'commonFactor'
  | 'differenceOfSquares'
  | 'perfectSquare'
  | 'sumAndProduct'
  | 'crossProducts'
  | 'grouping'
  | 'squareGrouping';

export interface Factorization {
  kind: FormulaKind;
  /** Their product is the polynomial. */
  factors: Polynomial[];
  /**
   * The values that fill the formula: [a, b] of a²−b² and (a＋b)², [x, a, b] of
   * (x＋a)(x＋b), or the two groups of terms.
   */
  parts: Polynomial[];
}

/** LaTeX with single terms in front and repeated factors as powers. */
export function formatFactors(factors: Polynomial[]): string {
  const multiplier = Polynomial.product(
    factors.filter(factor => factor.terms.length <= 1),
  );
  const sums = factors
    .filter(factor => factor.terms.length > 1)
    .map(factor =>
      addBrackets(
        factor.hasMinusSign ? joinTerms(factor.splitTerms().reverse()) : factor,
      ),
    );
  const powers = [...new Set(sums)].map(sum => {
    const exponent = sums.filter(other => other === sum).length;
    return exponent > 1 ? `${sum}^{${exponent}}` : sum;
  });
  return `${multiplier}${powers.join('')}`.replace(/^(-?)1(?=\(|\\left)/, '$1');
}

/** The positive term whose square is `value`, or null. */
function findTermRoot(value: Polynomial): Polynomial | null {
  if (value.terms.length !== 1 || value.hasMinusSign || value.hasRoot) {
    return null;
  }
  const [{coefficient, exponents}] = value.terms;
  const root = Polynomial.product([
    Polynomial.from(coefficient).sqrt().withDecimals(value.isDecimal),
    ...Object.entries(exponents).map(([letter, exponent]) =>
      Polynomial.fromLetter(letter).pow(Math.max(0, Math.floor(exponent / 2))),
    ),
  ]);
  return !root.hasRoot && root.pow(2).equals(value) ? root : null;
}

function factorCommonTerm(value: Polynomial): Factorization | null {
  // 9−x² is a difference of squares as it stands.
  const keepsSign =
    value.terms.length === 2 && value.terms[1].coefficient.gt(0);
  const positiveFactor = value.getCommonFactor();
  const common =
    value.hasMinusSign && !(keepsSign && positiveFactor.isRational)
      ? positiveFactor.neg()
      : positiveFactor;
  if (common.equals(1)) {
    return null;
  }
  const factors = [common, value.div(common).withDecimals(false)];
  return {kind: 'commonFactor', factors, parts: factors};
}

function factorDifferenceOfSquares(value: Polynomial): Factorization | null {
  const terms = value.splitTerms();
  if (terms.length !== 2) {
    return null;
  }
  const [minuend, subtrahend] = value.hasMinusSign ? terms.reverse() : terms;
  const [a, b] = [minuend, subtrahend.neg()].map(findTermRoot);
  return (
    a &&
    b && {
      kind: 'differenceOfSquares',
      factors: [a.add(b), a.sub(b)],
      parts: [a, b],
    }
  );
}

/** Splits the middle term into two whose product is that of the outer terms. */
function factorTrinomial(value: Polynomial): Factorization | null {
  if (value.terms.length !== 3 || value.hasMinusSign) {
    return null;
  }
  const [first, middle, last] = value.splitTerms();
  const discriminant = middle.pow(2).sub(first.mul(last).mul(4));
  const root = discriminant.isZero ? discriminant : findTermRoot(discriminant);
  if (!root) {
    return null;
  }
  const halves = [middle.add(root).div(2), middle.sub(root).div(2)];
  if (!last.hasMinusSign && !middle.hasMinusSign) {
    halves.reverse();
  }
  const base = findTermRoot(first);
  const addends = halves.map(half => half.div(base ?? ONE));
  const hasNewFraction =
    value.getDenominator().equals(1) &&
    addends.some(addend => !addend.getDenominator().equals(1));
  if (base && !hasNewFraction) {
    return {
      kind: root.isZero ? 'perfectSquare' : 'sumAndProduct',
      factors: addends.map(addend => base.add(addend)),
      parts: [base, ...addends],
    };
  }
  const partialSum = first.add(halves[0]);
  const factors = [partialSum, first.add(halves[1])].map(sum =>
    sum.div(sum.getCommonFactor()),
  );
  return Polynomial.product(factors).equals(value)
    ? {kind: 'crossProducts', factors, parts: halves}
    : null;
}

/** Every irreducible factor that the formulas find. */
export function listFactors(value: Polynomial): Polynomial[] {
  return findFactorization(value)?.factors.flatMap(listFactors) ?? [value];
}

function findSquareRoot(value: Polynomial): Polynomial | null {
  const factorization = factorTrinomial(value);
  return factorization?.kind === 'perfectSquare'
    ? factorization.factors[0]
    : findTermRoot(value);
}

/** Returns `value` divided by its factor `divisor`, or null when that is not a factor. */
function findCofactor(
  value: Polynomial,
  divisor: Polynomial,
): Polynomial | null {
  const factors = listFactors(value);
  const index = factors.findIndex(factor => factor.abs().equals(divisor.abs()));
  return index < 0
    ? null
    : Polynomial.product(factors.toSpliced(index, 1)).mul(
        factors[index].equals(divisor) ? 1 : -1,
      );
}

function factorGroups(
  left: Polynomial,
  right: Polynomial,
): Factorization | null {
  const [a, b] = [left, right.neg()].map(findSquareRoot);
  if (a && b) {
    const factors = [a.add(b), a.sub(b)];
    return {kind: 'squareGrouping', factors, parts: [a, b]};
  }
  for (const common of listFactors(left).filter(sum => sum.terms.length > 1)) {
    const cofactor = findCofactor(right, common);
    if (cofactor) {
      const factors = [common, cofactor.add(findCofactor(left, common)!)];
      return {kind: 'grouping', factors, parts: [left, right]};
    }
  }
  return null;
}

function factorByGrouping(value: Polynomial): Factorization | null {
  const terms = value.splitTerms();
  if (terms.length < 4 || terms.length > 6) {
    return null;
  }
  const subsets = terms.reduce<Polynomial[][]>(
    (found, term) => [...found, ...found.map(subset => [...subset, term])],
    [[]],
  );
  for (const subset of subsets) {
    const left = Polynomial.sum(subset);
    const isUsable = subset.length <= 3 && terms.length - subset.length <= 3;
    const factorization = isUsable && factorGroups(left, value.sub(left));
    if (factorization) {
      return factorization;
    }
  }
  return null;
}

/** One step of factoring, or null when no formula applies. */
export function findFactorization(value: Polynomial): Factorization | null {
  if (value.terms.length < 2) {
    return null;
  }
  const byFormula = factorDifferenceOfSquares(value) ?? factorTrinomial(value);
  // x²−1/4 fits a formula as it stands; taking out 1/4 first would hide that.
  const hasFraction = !value.getDenominator().equals(1);
  return (
    (hasFraction ? byFormula : null) ??
    factorCommonTerm(value) ??
    byFormula ??
    factorByGrouping(value)
  );
}

/** False when a method beyond junior high might factor `value` further. */
export function isKnownIrreducible(value: Polynomial): boolean {
  const isLinearWithOneTerm = (letter: string) =>
    value.terms.filter(term => letter in term.exponents).length === 1 &&
    !value.getCoefficient(letter).isZero;
  return (
    (value.degree <= 2 && value.terms.length <= 3) ||
    value.terms.length === 1 ||
    value.letters.some(isLinearWithOneTerm)
  );
}
