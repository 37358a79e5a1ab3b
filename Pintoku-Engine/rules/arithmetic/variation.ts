import Fraction from 'fraction.js';
import {getGcd} from '../../math/integers';
import type {Random} from '../../math/random';

const MAX_ATTEMPT_COUNT = 400;

/** Returns the first accepted candidate, or the last one tried. */
export function pickMatching<Candidate>(
  pickCandidate: () => Candidate,
  isAccepted: (candidate: Candidate) => boolean,
): Candidate {
  let candidate = pickCandidate();
  for (
    let attempt = 1;
    attempt < MAX_ATTEMPT_COUNT && !isAccepted(candidate);
    attempt++
  ) {
    candidate = pickCandidate();
  }
  return candidate;
}

/** Replaces every non-zero digit but an exponent, so that zeros and the decimal point keep their columns. */
export function varyDigits(text: string, random: Random): string {
  return text.replace(/(?<!\^)[1-9]/g, () => `${random.pickInteger(2, 9)}`);
}

/** A decimal with the digit pattern of `template`, such as "1.1" or "0.11". */
export function pickDecimal(template: string, random: Random): Fraction {
  return new Fraction(varyDigits(template, random));
}

/** A reduced proper fraction. */
export function pickProperFraction(
  random: Random,
  denominator = random.pickItem([3, 4, 5, 6, 7, 8, 9, 10, 12]),
): Fraction {
  const numerator = pickMatching(
    () => random.pickInteger(1, denominator - 1),
    candidate => getGcd(candidate, denominator) === 1,
  );
  return new Fraction(numerator, denominator);
}

/** Two different coprime numbers from 2 to `max`. */
export function pickCoprimePair(random: Random, max = 9): number[] {
  return pickMatching(
    () => [random.pickInteger(2, max), random.pickInteger(2, max)],
    pair => getGcd(...pair) === 1,
  );
}
