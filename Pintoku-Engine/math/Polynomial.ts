import Fraction from 'fraction.js';
import {ProblemRejection} from '../explanation/ProblemRejection';
import {
  divideRationals,
  isNegative,
  MAX_EXPONENT,
  MAX_MAGNITUDE,
} from './rational';
import {
  compareTerms,
  createConstantTerm,
  extractSquareFactor,
  formatTerm,
  getTermDegree,
  getTermKey,
  invertTerm,
  multiplyTerms,
  PI_SYMBOL,
  type Term,
} from './term';

const MAX_TERM_COUNT = 40;
const SIGNED_TERM_PATTERN = /^(?:\\mark[ABC]\{)?[-+]/;

export type PolynomialLike = Polynomial | Fraction | number;

/** Joins LaTeX terms that carry their own minus signs. */
export function joinTerms(terms: (string | Polynomial | number)[]): string {
  const signedTerms = terms.map((term, index) =>
    index === 0 || SIGNED_TERM_PATTERN.test(`${term}`) ? `${term}` : `+${term}`,
  );
  return signedTerms.join('').trim() || '0';
}

/**
 * An exact, immutable sum of terms: rationals, square roots, multiples of π and
 * polynomials in any letters. In a template string it prints as LaTeX. The
 * arithmetic methods are named as in fraction.js.
 */
export class Polynomial {
  readonly terms: readonly Term[];

  /** With `isDecimal`, which results inherit, terminating coefficients print as decimals. */
  constructor(
    terms: readonly Term[],
    readonly isDecimal = false,
  ) {
    const termsByKey = new Map<string, Term>();
    for (const term of terms) {
      const key = getTermKey(term);
      const coefficient = term.coefficient.add(
        termsByKey.get(key)?.coefficient ?? 0,
      );
      termsByKey.set(key, {...term, coefficient});
      if (
        termsByKey.size > MAX_TERM_COUNT ||
        coefficient.n > MAX_MAGNITUDE ||
        coefficient.d > MAX_MAGNITUDE ||
        getTermDegree(term) > MAX_EXPONENT
      ) {
        throw new ProblemRejection(
          'unsupported',
          'polynomial exceeds MAX_TERM_COUNT, MAX_DIGIT_COUNT or MAX_EXPONENT',
        );
      }
    }
    this.terms = [...termsByKey.values()]
      .filter(term => term.coefficient.n !== 0n)
      .sort(compareTerms);
  }

  static from(value: PolynomialLike): Polynomial {
    return value instanceof Polynomial
      ? value
      : new Polynomial(
          [createConstantTerm(value)],
          typeof value === 'number' && !Number.isInteger(value),
        );
  }

  static fromLetter(letter: string): Polynomial {
    return new Polynomial([
      {...createConstantTerm(1), exponents: {[letter]: 1}},
    ]);
  }

  static sum(values: PolynomialLike[]): Polynomial {
    return values.reduce<Polynomial>((sum, value) => sum.add(value), ZERO);
  }

  static product(values: PolynomialLike[]): Polynomial {
    return values.reduce<Polynomial>((result, value) => result.mul(value), ONE);
  }

  /** Alphabetical, without π. */
  get letters(): string[] {
    const letters = this.terms.flatMap(term => Object.keys(term.exponents));
    return [...new Set(letters)].filter(name => name !== PI_SYMBOL).sort();
  }

  get degree(): number {
    return Math.max(0, ...this.terms.map(getTermDegree));
  }

  /** The rational factor of the first term. */
  get coefficient(): Fraction {
    return this.terms[0]?.coefficient ?? new Fraction(0);
  }

  get isZero(): boolean {
    return this.terms.length === 0;
  }

  get isRational(): boolean {
    return this.terms.every(term => getTermKey(term) === '1');
  }

  get isInteger(): boolean {
    return this.isRational && this.coefficient.d === 1n;
  }

  get hasRoot(): boolean {
    return this.terms.some(term => term.radicand > 1);
  }

  /** True when the first term is negative. */
  get hasMinusSign(): boolean {
    return isNegative(this.coefficient);
  }

  add(addend: PolynomialLike): Polynomial {
    const {terms, isDecimal} = Polynomial.from(addend);
    return new Polynomial(
      [...this.terms, ...terms],
      this.isDecimal || isDecimal,
    );
  }

  sub(subtrahend: PolynomialLike): Polynomial {
    return this.add(Polynomial.from(subtrahend).neg());
  }

  mul(multiplier: PolynomialLike): Polynomial {
    const {terms, isDecimal} = Polynomial.from(multiplier);
    return new Polynomial(
      this.terms.flatMap(left => terms.map(term => multiplyTerms(left, term))),
      this.isDecimal || isDecimal,
    );
  }

  /** `divisor` must be a single term. Division by zero rejects the problem. */
  div(divisor: PolynomialLike): Polynomial {
    const {terms, isDecimal, coefficient} = Polynomial.from(divisor);
    divideRationals(this.coefficient, coefficient);
    if (terms.length > 1) {
      throw new RangeError(`divisor ${divisor} has ${terms.length} terms`);
    }
    return this.mul(new Polynomial(terms.map(invertTerm), isDecimal));
  }

  neg(): Polynomial {
    return this.mul(-1);
  }

  /** Removes the sign of the first term. */
  abs(): Polynomial {
    return this.hasMinusSign ? this.neg() : this;
  }

  pow(exponent: number): Polynomial {
    return Polynomial.product(Array<Polynomial>(exponent).fill(this));
  }

  /** The value must be rational. A negative one rejects the problem. */
  sqrt(): Polynomial {
    if (!this.isRational || this.hasMinusSign) {
      throw new ProblemRejection(
        'too_advanced',
        `radicand ${this} is not a nonnegative rational`,
      );
    }
    const [numerator, denominator] = [
      this.coefficient.n,
      this.coefficient.d,
    ].map(part => {
      const {outside, inside} = extractSquareFactor(Number(part));
      return new Polynomial([
        {...createConstantTerm(outside), radicand: inside},
      ]);
    });
    const root = numerator.div(denominator);
    return root.withDecimals(this.isDecimal && root.isRational);
  }

  equals(other: PolynomialLike): boolean {
    return this.sub(other).isZero;
  }

  /** The sign of the difference between two values without letters. */
  compare(other: PolynomialLike): number {
    return Math.sign(this.sub(other).toNumber());
  }

  withDecimals(isDecimal = true): Polynomial {
    return new Polynomial(this.terms, isDecimal);
  }

  splitTerms(): Polynomial[] {
    return this.terms.map(term => new Polynomial([term], this.isDecimal));
  }

  /** The polynomial that multiplies `letter` to the power `exponent`. */
  getCoefficient(letter: string, exponent = 1): Polynomial {
    const terms = this.terms.flatMap(term => {
      const {[letter]: termExponent = 0, ...exponents} = term.exponents;
      return termExponent === exponent ? [{...term, exponents}] : [];
    });
    return new Polynomial(terms, this.isDecimal);
  }

  /** The positive term that leaves coprime integer coefficients and no common letter. */
  getCommonFactor(): Polynomial {
    const exponents = [...this.letters, PI_SYMBOL]
      .map(letter => [
        letter,
        Math.min(...this.terms.map(term => term.exponents[letter] ?? 0)),
      ])
      .filter(([, exponent]) => exponent !== 0);
    const coefficient = this.terms.reduce(
      (divisor, term) => divisor.gcd(term.coefficient),
      this.coefficient,
    );
    return this.isZero
      ? ONE
      : new Polynomial([
          {coefficient, radicand: 1, exponents: Object.fromEntries(exponents)},
        ]);
  }

  /** The least term whose product with this value has no fraction. */
  getDenominator(): Polynomial {
    const [{coefficient, exponents}] = ONE.div(this.getCommonFactor()).terms;
    return Polynomial.product([
      new Fraction(coefficient.n),
      ...Object.entries(exponents).map(([letter, exponent]) =>
        Polynomial.fromLetter(letter).pow(Math.max(exponent, 0)),
      ),
    ]);
  }

  substituteValues(values: Record<string, PolynomialLike>): Polynomial {
    const terms = this.terms.map(term =>
      Object.entries(term.exponents).reduce(
        (product, [letter, exponent]) => {
          const power = Polynomial.from(
            values[letter] ?? Polynomial.fromLetter(letter),
          ).pow(Math.abs(exponent));
          return exponent > 0 ? product.mul(power) : product.div(power);
        },
        new Polynomial([{...term, exponents: {}}], this.isDecimal),
      ),
    );
    return Polynomial.sum(terms);
  }

  /** For ordering and drawing only. NaN when there is a letter. */
  toNumber(): number {
    return this.terms.reduce(
      (sum, {coefficient, radicand, exponents}) =>
        sum +
        coefficient.valueOf() *
          Math.sqrt(radicand) *
          Math.PI ** (exponents[PI_SYMBOL] ?? 0),
      this.letters.length > 0 ? NaN : 0,
    );
  }

  toString(): string {
    const style = this.isDecimal ? 'decimal' : 'coefficient';
    return joinTerms(this.terms.map(term => formatTerm(term, style)));
  }

  /** LaTeX over one common denominator. */
  toSingleFraction(): string {
    const denominator = this.getDenominator();
    if (denominator.equals(1)) {
      return `${this}`;
    }
    return this.terms.length === 1
      ? formatTerm(this.terms[0], 'quotient')
      : `\\frac{${this.mul(denominator)}}{${denominator}}`;
  }

  /** LaTeX that may follow an operator: in brackets when negative or a sum. */
  toOperand(): string {
    return this.hasMinusSign || this.terms.length > 1
      ? addBrackets(this)
      : `${this}`;
  }

  /** LaTeX that may take an exponent. */
  toBase(): string {
    return /^(?:[\d.]+|[a-zA-Z])$/.test(`${this}`)
      ? `${this}`
      : addBrackets(this);
  }

  /** LaTeX with a leading ＋ or −. */
  toSigned(): string {
    return this.hasMinusSign ? `${this}` : `+${this}`;
  }
}

export function addBrackets(content: string | Polynomial): string {
  return `${content}`.includes('\\frac')
    ? `\\left(${content}\\right)`
    : `(${content})`;
}

export const ZERO = Polynomial.from(0);
export const ONE = Polynomial.from(1);
export const PI = Polynomial.fromLetter(PI_SYMBOL);
