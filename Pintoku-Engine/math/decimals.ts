import Fraction from 'fraction.js';

/** The longest decimal that a workbook writes out. */
const MAX_DECIMAL_PLACES = 8;

export function getPowerOfTen(exponent: number): Fraction {
  return new Fraction(10).pow(exponent);
}

export function isTerminating(
  value: Fraction,
  maxDecimalPlaces = MAX_DECIMAL_PLACES,
): boolean {
  return 10n ** BigInt(maxDecimalPlaces) % value.d === 0n;
}

export function countDecimalPlaces(decimal: string | Fraction): number {
  return `${decimal}`.split('.')[1]?.length ?? 0;
}

/** "0.45" gives "45". */
export function removeDecimalPoint(decimal: string): string {
  return `${BigInt(decimal.replace('.', ''))}`;
}

/** The power of ten of the first non-zero digit: 2 for 345, -2 for 0.05, 0 for 0. */
export function getLeadingExponent(value: Fraction): number {
  const exponent = `${value.n}`.length - `${value.d}`.length;
  return value.n > 0n && value.lt(getPowerOfTen(exponent))
    ? exponent - 1
    : exponent;
}

/** The power of ten of the last non-zero digit: 2 for 3400, -2 for 1.05, 0 for 0. */
export function getTrailingExponent(value: Fraction): number {
  return value.d === 1n
    ? (/(?<=[1-9])0*$/.exec(`${value}`)?.[0].length ?? 0)
    : -countDecimalPlaces(value);
}

export function getDigit(value: Fraction, exponent: number): number {
  return Number(value.div(getPowerOfTen(exponent)).floor().n % 10n);
}

/** Cuts off the digits below 10^`exponent`. */
export function roundDown(value: Fraction, exponent: number): Fraction {
  const unit = getPowerOfTen(exponent);
  return value.div(unit).floor().mul(unit);
}

/** 四捨五入 to a multiple of 10^`exponent`. */
export function roundHalfUp(value: Fraction, exponent: number): Fraction {
  return roundDown(value.add(getPowerOfTen(exponent).div(2)), exponent);
}

/** Pads with zeros to at least `decimalPlaces`: 3 to one place is "3.0". */
export function formatFixed(value: Fraction, decimalPlaces: number): string {
  const [whole, decimals = ''] = `${value}`.split('.');
  const padded = decimals.padEnd(decimalPlaces, '0');
  return padded ? `${whole}.${padded}` : whole;
}
