import Fraction from 'fraction.js';
import {ProblemRejection} from '../explanation/ProblemRejection';
import {getGcd, listPrimeFactors} from './integers';
import {formatDecimal, isNegative} from './rational';

export const PI_SYMBOL = 'π';
const MAX_RADICAND = 1e11;

/** coefficient × √radicand × letters. */
export interface Term {
  coefficient: Fraction;
  /** Square-free; 1 without a root. */
  radicand: number;
  /** Nonzero exponent by letter, negative in the denominator. π counts as a letter. */
  exponents: Record<string, number>;
}

/** Splits `value` into outside² × inside, with `inside` square-free. */
export function extractSquareFactor(value: number): {
  outside: number;
  inside: number;
} {
  if (value > MAX_RADICAND) {
    throw new ProblemRejection(
      'unsupported',
      `radicand ${value} exceeds MAX_RADICAND`,
    );
  }
  const inside = listPrimeFactors(value).reduce(
    (product, prime) => (product % prime ? product * prime : product / prime),
    1,
  );
  return {outside: Math.round(Math.sqrt(value / inside)), inside};
}

/** Alphabetical, except that π leads and the h of a formula such as πr²h trails. */
function listTermLetters({exponents}: Term): string[] {
  const getSortKey = (letter: string) =>
    ({[PI_SYMBOL]: ' ', h: 'w'})[letter] ?? letter;
  return Object.keys(exponents).sort((left, right) =>
    getSortKey(left) < getSortKey(right) ? -1 : 1,
  );
}

/** Like terms have equal keys. */
export function getTermKey(term: Term): string {
  const letters = listTermLetters(term).map(
    letter => letter + term.exponents[letter],
  );
  return term.radicand + letters.join('');
}

export function getTermDegree({exponents}: Term): number {
  return Object.entries(exponents).reduce(
    (sum, [letter, exponent]) => (letter === PI_SYMBOL ? sum : sum + exponent),
    0,
  );
}

/** Textbook order: x², xy, y², x, y, the rational constant, then roots. */
export function compareTerms(left: Term, right: Term): number {
  const exponentDifference = Object.keys({
    ...left.exponents,
    ...right.exponents,
  })
    .sort()
    .map(
      letter => (right.exponents[letter] ?? 0) - (left.exponents[letter] ?? 0),
    )
    .find(Boolean);
  return (
    getTermDegree(right) - getTermDegree(left) ||
    exponentDifference ||
    Number(left.radicand > 1) - Number(right.radicand > 1)
  );
}

export function multiplyTerms(left: Term, right: Term): Term {
  const commonFactor = getGcd(left.radicand, right.radicand);
  const exponents = {...left.exponents};
  for (const [letter, exponent] of Object.entries(right.exponents)) {
    exponents[letter] = (exponents[letter] ?? 0) + exponent;
    if (exponents[letter] === 0) {
      delete exponents[letter];
    }
  }
  return {
    coefficient: left.coefficient.mul(right.coefficient).mul(commonFactor),
    radicand: (left.radicand / commonFactor) * (right.radicand / commonFactor),
    exponents,
  };
}

export function invertTerm({coefficient, radicand, exponents}: Term): Term {
  return {
    coefficient: coefficient.mul(radicand).inverse(),
    radicand,
    exponents: Object.fromEntries(
      Object.entries(exponents).map(([letter, power]) => [letter, -power]),
    ),
  };
}

export function formatLetter(letter: string): string {
  return {[PI_SYMBOL]: '\\pi ', ℓ: '\\ell '}[letter] ?? letter;
}

function formatLetters(term: Term, exponentSign: 1 | -1): string {
  return listTermLetters(term)
    .map(letter => [letter, term.exponents[letter] * exponentSign] as const)
    .filter(([, exponent]) => exponent > 0)
    .map(
      ([letter, exponent]) =>
        formatLetter(letter) + (exponent > 1 ? `^{${exponent}}` : ''),
    )
    .join('');
}

/** 'coefficient' prints (2/3)x, 'quotient' prints 2x over 3, and 'decimal' prints 0.5x where it is exact. */
type TermStyle = 'coefficient' | 'quotient' | 'decimal';

export function formatTerm(term: Term, style: TermStyle): string {
  const {coefficient, radicand} = term;
  const sign = isNegative(coefficient) ? '-' : '';
  const upperLetters = formatLetters(term, 1);
  const lowerLetters = formatLetters(term, -1);
  const root = radicand > 1 ? `\\sqrt{${radicand}}` : '';
  const joinFactors = (digits: bigint | string, rest: string) =>
    `${digits}` === '1' && rest ? rest : digits + rest;

  const digits =
    style === 'decimal' || coefficient.d === 1n
      ? formatDecimal(coefficient.abs())
      : null;
  if (digits !== null && !lowerLetters) {
    return sign + joinFactors(digits, root + upperLetters);
  }
  const denominator = joinFactors(coefficient.d, lowerLetters);
  return style === 'quotient' || lowerLetters
    ? `${sign}\\frac{${joinFactors(coefficient.n, root + upperLetters)}}{${denominator}}`
    : `${sign}\\frac{${joinFactors(coefficient.n, root)}}{${denominator}}${upperLetters}`;
}

export function createConstantTerm(value: number | Fraction): Term {
  return {coefficient: new Fraction(value), radicand: 1, exponents: {}};
}
