import Fraction from 'fraction.js';
import {countDecimalPlaces, removeDecimalPoint} from '../../math/decimals';
import {getGcd, getLcm, getProduct, getSum} from '../../math/integers';
import {
  getResultForm,
  isWholeNumeral,
  type FractionParts,
  type Numeral,
} from '../../math/numeral';
import type {ArithmeticOperator} from '../../math/rational';

/** A chain of ＋ and −, or of × and ÷. `operators[i]` follows `operands[i]`. */
export interface Chain {
  operands: Numeral[];
  operators: ArithmeticOperator[];
}

/** `latex` is the whole expression after the move. */
export type FractionMove = {latex: string} & (
  | {kind: 'rewrite'; changes: {from: Numeral; to: string}[]}
  | {kind: 'commonDenominator'; from: FractionParts[]; denominator: number}
  | {kind: 'borrow'; from: FractionParts; to: FractionParts; subtrahend: number}
  | {kind: 'combine'; terms: FractionParts[]; operators: ArithmeticOperator[]}
  | {kind: 'reciprocal'; divisors: FractionParts[]}
  | {kind: 'join'; chain: Chain}
  | {
      kind: 'cancel';
      pairs: {numerator: number; denominator: number; divisor: number}[];
    }
  | {kind: 'multiply'; numerators: number[]; denominators: number[]}
  | {kind: 'reduce'; from: FractionParts; divisor: number}
  | {kind: 'carry'; from: FractionParts}
);

export interface FractionOptions {
  /** False before E5, where 約分 is not yet taught. */
  reduces?: boolean;
  /** The default is true when an operand is a mixed number. */
  prefersMixed?: boolean;
}

export function formatParts({
  whole,
  numerator,
  denominator,
}: FractionParts): string {
  return numerator === 0
    ? `${whole}`
    : `${whole || ''}\\frac{${numerator}}{${denominator}}`;
}

export function joinTerms(
  terms: (string | number)[],
  operators: string[],
): string {
  return terms.map((term, index) => term + (operators[index] ?? '')).join('');
}

export function formatChain({operands, operators}: Chain): string {
  return joinTerms(
    operands.map(operand => operand.latex),
    operators,
  );
}

export function convertToImproper({
  whole,
  numerator,
  denominator,
}: FractionParts): FractionParts {
  return {whole: 0, numerator: whole * denominator + numerator, denominator};
}

/** A decimal becomes tenths or hundredths; a whole number has no fractional part. */
export function getFractionParts(numeral: Numeral): FractionParts {
  if (isWholeNumeral(numeral)) {
    return {whole: Number(numeral.latex), numerator: 0, denominator: 1};
  }
  return (
    numeral.parts ?? {
      whole: 0,
      numerator: Number(removeDecimalPoint(numeral.latex)),
      denominator: 10 ** countDecimalPlaces(numeral.latex),
    }
  );
}

export function expandParts(
  parts: FractionParts,
  denominator: number,
): FractionParts {
  const numerator = parts.numerator * (denominator / parts.denominator);
  return {whole: parts.whole, numerator, denominator};
}

export function getPartsValue(parts: FractionParts): Fraction {
  return new Fraction(parts.numerator, parts.denominator).add(parts.whole);
}

function listRewriteMoves(
  {operands, operators}: Chain,
  terms: string[],
): FractionMove[] {
  const changes = operands
    .map((from, index) => ({from, to: terms[index]}))
    .filter(({from, to}) => from.latex !== to);
  return changes.length > 0
    ? [{kind: 'rewrite', changes, latex: joinTerms(terms, operators)}]
    : [];
}

/** 約分, then a mixed number or a whole number. */
export function listFinishingMoves(
  result: FractionParts,
  {reduces, prefersMixed}: Required<FractionOptions>,
): FractionMove[] {
  const moves: FractionMove[] = [];
  let from = result;
  const isWhole = from.numerator % from.denominator === 0;
  const divisor = getGcd(from.numerator, from.denominator);
  if (reduces && !isWhole && divisor > 1) {
    const reduced = {
      whole: from.whole,
      numerator: from.numerator / divisor,
      denominator: from.denominator / divisor,
    };
    moves.push({kind: 'reduce', from, divisor, latex: formatParts(reduced)});
    from = reduced;
  }
  const {whole, numerator, denominator} = from;
  if (numerator >= denominator && (isWhole || prefersMixed)) {
    const latex = formatParts({
      whole: whole + Math.floor(numerator / denominator),
      numerator: numerator % denominator,
      denominator,
    });
    moves.push({kind: 'carry', from, latex});
  }
  return moves;
}

function listSumMoves(
  chain: Chain,
  options: Required<FractionOptions>,
): FractionMove[] {
  const {operators} = chain;
  const sumTerms = (values: number[]) =>
    getSum(
      values.map((value, index) =>
        operators[index - 1] === '-' ? -value : value,
      ),
    );
  let terms = chain.operands.map(getFractionParts);
  const keepsWholes =
    options.prefersMixed &&
    terms.length === 2 &&
    sumTerms(terms.map(term => term.whole)) >= 0;
  const denominator = getLcm(...terms.map(term => term.denominator));
  terms = terms
    .map(term => (term.numerator === 0 ? {...term, denominator} : term))
    .map(term => (keepsWholes ? term : convertToImproper(term)));
  const formatTerms = () => joinTerms(terms.map(formatParts), operators);
  const moves = listRewriteMoves(chain, terms.map(formatParts));

  if (terms.some(term => term.denominator !== denominator)) {
    const from = terms.filter(term => term.numerator > 0);
    terms = terms.map(term => expandParts(term, denominator));
    moves.push({
      kind: 'commonDenominator',
      from,
      denominator,
      latex: formatTerms(),
    });
  }
  const shortage = -sumTerms(terms.map(term => term.numerator));
  if (shortage > 0) {
    const [from, subtrahend] = terms;
    const borrowed = Math.ceil(shortage / denominator);
    const to = {
      whole: from.whole - borrowed,
      numerator: from.numerator + borrowed * denominator,
      denominator,
    };
    terms = [to, subtrahend];
    moves.push({
      kind: 'borrow',
      from,
      to,
      subtrahend: subtrahend.numerator,
      latex: formatTerms(),
    });
  }
  const result = {
    whole: sumTerms(terms.map(term => term.whole)),
    numerator: sumTerms(terms.map(term => term.numerator)),
    denominator,
  };
  return [
    ...moves,
    {kind: 'combine', terms, operators, latex: formatParts(result)},
    ...listFinishingMoves(result, options),
  ];
}

/** 分数×整数 and 分数÷整数, which are taught before reciprocals. */
export function isScalingByWhole({operands}: Chain): boolean {
  return (
    operands.length === 2 &&
    operands[0].parts !== undefined &&
    isWholeNumeral(operands[1])
  );
}

function listCancellingMoves(
  factors: [numerators: number[], denominators: number[]],
  options: Required<FractionOptions>,
): FractionMove[] {
  const [numerators, denominators] = factors.map(values => [...values]);
  const pairs = numerators.flatMap((_top, topIndex) =>
    denominators.flatMap((_bottom, bottomIndex) => {
      const [numerator, denominator] = [
        numerators[topIndex],
        denominators[bottomIndex],
      ];
      const divisor = getGcd(numerator, denominator);
      numerators[topIndex] /= divisor;
      denominators[bottomIndex] /= divisor;
      return divisor > 1 ? {numerator, denominator, divisor} : [];
    }),
  );
  const formatCancelled = (
    before: number[],
    after: number[],
    command: string,
  ) =>
    before
      .map((value, index) =>
        value === after[index]
          ? value
          : `\\${command}{${after[index]}}{${value}}`,
      )
      .join('×');
  const latex = `\\frac{${formatCancelled(factors[0], numerators, 'cancelAbove')}}{${formatCancelled(factors[1], denominators, 'cancelBelow')}}`;
  const result = {
    whole: 0,
    numerator: getProduct(numerators),
    denominator: getProduct(denominators),
  };
  const isWhole = result.denominator === 1;
  return [
    ...(pairs.length > 0 ? [{kind: 'cancel' as const, pairs, latex}] : []),
    {
      kind: 'multiply',
      numerators,
      denominators,
      latex: isWhole ? `${result.numerator}` : formatParts(result),
    },
    ...(isWhole ? [] : listFinishingMoves(result, options)),
  ];
}

function listProductMoves(
  chain: Chain,
  options: Required<FractionOptions>,
): FractionMove[] {
  const {operands, operators} = chain;
  const isScaling = isScalingByWhole(chain);
  const terms = operands.map(operand =>
    convertToImproper(getFractionParts(operand)),
  );
  const moves = listRewriteMoves(
    chain,
    isScaling
      ? [formatParts(terms[0]), operands[1].latex]
      : terms.map(formatParts),
  );
  const divisors = terms.filter((_, index) => operators[index - 1] === '÷');
  const factors = terms.map(term =>
    divisors.includes(term)
      ? {whole: 0, numerator: term.denominator, denominator: term.numerator}
      : term,
  );
  if (divisors.length > 0 && !isScaling) {
    moves.push({
      kind: 'reciprocal',
      divisors,
      latex: factors.map(formatParts).join('×'),
    });
  }
  const [numerators, denominators] = (
    ['numerator', 'denominator'] as const
  ).map(part =>
    factors
      .map(factor => factor[part])
      .filter((value, index) => !isScaling || index === 0 || value > 1),
  );
  return [
    ...moves,
    {
      kind: 'join',
      chain,
      latex: `\\frac{${numerators.join('×')}}{${denominators.join('×')}}`,
    },
    ...listCancellingMoves([numerators, denominators], options),
  ];
}

/**
 * The textbook working of `chain`, whose value must not be negative and whose
 * factors must not be 0. The last move's `latex` is the result.
 */
export function listFractionMoves(
  chain: Chain,
  {
    reduces = true,
    prefersMixed = getResultForm(chain.operands) === 'mixed',
  }: FractionOptions = {},
): FractionMove[] {
  const listMoves = '+-'.includes(chain.operators[0])
    ? listSumMoves
    : listProductMoves;
  return listMoves(chain, {reduces, prefersMixed});
}
