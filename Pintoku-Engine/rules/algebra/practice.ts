import {getValue} from '../../math/evaluatePolynomial';
import {getGcd} from '../../math/integers';
import type {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {extractSquareFactor} from '../../math/term';
import {catchRejection} from './catchRejection';

const MAX_VARIATION_COUNT = 60;
const SMALL_PRIMES = [2, 3, 5, 7];
const NUMBER_PATTERN = /(\^\{|\\sqrt\{|\}\{)?(\d+)(\.\d+)?/g;

/** An integer of either sign whose absolute value is between `min` and `max`. */
export function pickSigned(random: Random, min: number, max: number): number {
  return random.pickInteger(min, max) * random.pickItem([1, -1]);
}

/** `count` different items in random order. */
export function pickDistinct<Item>(
  random: Random,
  items: readonly Item[],
  count: number,
): Item[] {
  const remaining = [...items];
  return Array.from(
    {length: count},
    () => remaining.splice(random.pickInteger(0, remaining.length - 1), 1)[0],
  );
}

/** A binomial such as 3x−4 or 2a＋5b with coprime coefficients, the first one positive. */
export function pickBinomial(
  random: Random,
  first = 'x',
  second = '',
): Polynomial {
  const [a, b] = [random.pickInteger(1, 5), pickSigned(random, 1, 7)];
  return getValue(`${a}${first}+${b}${second}`).div(getGcd(a, b));
}

function varyOnce(latex: string, random: Random): string {
  const primes = [...pickDistinct(random, SMALL_PRIMES.slice(0, 3), 3), 3];
  const varyDigits = (digits: string) => {
    const [, leading, zeros] = /^(\d+?)(0*)$/.exec(`${Number(digits)}`)!;
    const value = Number(leading);
    return `${random.pickInteger(Math.max(2, value - 3), Math.max(5, value + 3))}${zeros}`;
  };
  return latex.replace(
    NUMBER_PATTERN,
    (match, prefix?: string, whole = '', decimals = '') => {
      if (prefix === '\\sqrt{' && !decimals) {
        const {outside, inside} = extractSquareFactor(Number(whole));
        const swapped = SMALL_PRIMES.reduce(
          (product, prime, index) =>
            inside % prime ? product : (product / prime) * primes[index],
          inside,
        );
        return (
          prefix +
          (inside === 1 ? Number(varyDigits(`${outside}`)) : outside) ** 2 *
            swapped
        );
      }
      const digits = Number(varyDigits(whole + decimals.slice(1)));
      return prefix ? match : `${digits / 10 ** decimals.slice(1).length}`;
    },
  );
}

/**
 * Returns `latex` with other numbers, keeping exponents and denominators, or
 * null when no variation satisfies `isSuitable`.
 */
export function varyNumbers(
  latex: string,
  random: Random,
  isSuitable: (candidate: string) => boolean,
): string | null {
  for (let attempt = 0; attempt < MAX_VARIATION_COUNT; attempt++) {
    const candidate = varyOnce(latex, random);
    const isReduced = [
      ...candidate.matchAll(/\\frac\{(\d+)[a-z]*\}\{(\d+)\}/g),
    ].every(
      ([, numerator, denominator]) =>
        getGcd(Number(numerator), Number(denominator)) === 1,
    );
    if (
      candidate !== latex &&
      isReduced &&
      catchRejection(() => isSuitable(candidate))
    ) {
      return candidate;
    }
  }
  return null;
}

/** True when `candidate` has as many terms as `original` and no larger denominator. */
export function isAsSimple(
  candidate: Polynomial,
  original: Polynomial,
): boolean {
  return (
    candidate.terms.length >= original.terms.length &&
    candidate
      .getDenominator()
      .coefficient.lte(original.getDenominator().coefficient)
  );
}
