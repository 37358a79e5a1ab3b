export function getGcd(...values: number[]): number {
  return values
    .map(Math.abs)
    .reduce((left, right) => (right ? getGcd(right, left % right) : left));
}

export function getLcm(...values: number[]): number {
  return values.reduce((left, right) => (left / getGcd(left, right)) * right);
}

/** Both bounds are inclusive. */
export function listIntegers(min: number, max: number): number[] {
  return Array.from({length: max - min + 1}, (_, index) => min + index);
}

/** In ascending order, with repeats: 12 gives [2, 2, 3]. */
export function listPrimeFactors(value: number): number[] {
  const factors: number[] = [];
  let quotient = value;
  for (let divisor = 2; divisor * divisor <= quotient; divisor++) {
    for (; quotient % divisor === 0; quotient /= divisor) {
      factors.push(divisor);
    }
  }
  return quotient > 1 ? [...factors, quotient] : factors;
}

export function isPrime(value: number): boolean {
  return listPrimeFactors(value).length === 1;
}

/** In ascending order. */
export function listDivisors(value: number): number[] {
  return listPrimeFactors(value)
    .reduce(
      (divisors, prime) => [
        ...new Set([...divisors, ...divisors.map(divisor => divisor * prime)]),
      ],
      [1],
    )
    .sort((left, right) => left - right);
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getProduct(values: number[]): number {
  return values.reduce((product, value) => product * value, 1);
}
