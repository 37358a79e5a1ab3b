import {formatLatex, parseExpression, type Expression} from '@pintoku/common';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import {getValue} from '../../math/evaluatePolynomial';
import {joinTerms, Polynomial} from '../../math/Polynomial';
import {markLatex} from '../algebra/display';
import {
  listExpandedTerms,
  listSummands,
  splitProduct,
} from '../algebra/structure';
import type {NamedRewrite} from '../rewriting/rewriteSlides';
import type {Simplification} from '../rewriting/simplifyExpression';
import {
  findFactorization,
  formatFactors,
  isKnownIrreducible,
  listFactors,
  type Factorization,
} from './factorFormulas';

const SUBSTITUTE_LETTERS = ['M', 'N'];

export interface Factoring extends Simplification {
  /** The brackets that M and N stand for. */
  substitutions: Record<string, Polynomial>;
}

/** Writes M and N for the brackets of `source`; null unless the result can be factored. */
export function substituteBrackets(source: Expression) {
  const products = listSummands(source)
    .map(splitProduct)
    .filter(product => product !== null);
  const sums = products.flatMap(({brackets}) =>
    brackets.map(({sum}) => getValue(sum)),
  );
  const distinctSums = sums.filter(
    (sum, index) =>
      sums.findIndex(other => other.abs().equals(sum.abs())) === index,
  );
  const usesLetter = SUBSTITUTE_LETTERS.some(letter =>
    getValue(source).letters.includes(letter),
  );
  if (
    products.length < 2 ||
    sums.length === 0 ||
    distinctSums.length > 2 ||
    usesLetter
  ) {
    return null;
  }
  const substituteSum = (sum: Polynomial) => {
    const index = distinctSums.findIndex(other =>
      other.abs().equals(sum.abs()),
    );
    return Polynomial.fromLetter(SUBSTITUTE_LETTERS[index]).mul(
      distinctSums[index].equals(sum) ? 1 : -1,
    );
  };
  const value = Polynomial.sum(
    products.map(({multiplier, brackets}) =>
      Polynomial.product([
        multiplier,
        ...brackets.map(({sum, exponent}) =>
          substituteSum(getValue(sum)).pow(exponent),
        ),
      ]),
    ),
  );
  const substitutions = Object.fromEntries(
    distinctSums.map((sum, index) => [SUBSTITUTE_LETTERS[index], sum]),
  );
  return listFactors(value).filter(factor => factor.degree > 0).length > 1
    ? {value, substitutions}
    : null;
}

function formatWorking({
  kind,
  parts,
  factors,
}: Factorization): string | undefined {
  const [first, second] = parts;
  switch (kind) {
    case 'commonFactor':
      return factors[1]
        .splitTerms()
        .map(term => `${markLatex(first.toOperand())}×${term.toOperand()}`)
        .join('+');
    case 'differenceOfSquares':
    case 'squareGrouping':
      return `${markLatex(first.toBase())}^2-${markLatex(second.toBase(), 'B')}^2`;
    case 'perfectSquare':
      return `${markLatex(first.toBase())}^2${second.toSigned()[0]}2×${markLatex(first)}×${markLatex(second.abs(), 'B')}+${markLatex(second.abs().toBase(), 'B')}^2`;
    case 'grouping':
      return joinTerms(parts.map(group => formatFactors(listFactors(group))));
    default:
      return undefined;
  }
}

/** The factors with the sign of each last term flipped, which is the usual slip. */
function listMistakenFactors({kind, factors}: Factorization): Polynomial[] {
  return kind === 'differenceOfSquares'
    ? [factors[1], factors[1]]
    : factors.map(factor =>
        factor.terms.length > 1
          ? factor.sub(factor.splitTerms().at(-1)!.mul(2))
          : factor,
      );
}

/** Appends a rewrite for each formula that applies, and returns the final factors. */
function applyFormulas(
  factors: Polynomial[],
  rewrites: NamedRewrite[],
): Polynomial[] {
  const factorizations = factors.map(findFactorization);
  const index = factorizations.findIndex(Boolean);
  const factorization = factorizations[index];
  if (!factorization) {
    return factors;
  }
  const result = factors.toSpliced(index, 1, ...factorization.factors);
  rewrites.push({
    ruleName: factorization.kind,
    before: factors.length > 1 ? formatFactors(factors) : `${factors[0]}`,
    working: factors.length > 1 ? undefined : formatWorking(factorization),
    after: formatFactors(result),
    mistaken: formatFactors(
      factors.toSpliced(index, 1, ...listMistakenFactors(factorization)),
    ),
    source: parseExpression(`${factors[index]}`)!,
    values: factorization.parts,
  });
  return applyFormulas(result, rewrites);
}

/**
 * Factors `source` completely. Returns null when there is nothing to factor,
 * and rejects the problem when a factor may need a method beyond junior high.
 */
export function factorExpression(source: Expression): Factoring | null {
  const rewrites: NamedRewrite[] = [];
  const before = formatLatex(source);
  const substituted = substituteBrackets(source);
  const summands = listSummands(source);
  const product = summands.length === 1 && splitProduct(source);
  let factors = [getValue(source)];
  if (substituted) {
    const {value, substitutions} = substituted;
    const values = Object.values(substitutions);
    rewrites.push({
      ruleName: 'substituteBracket',
      before,
      after: `${value}`,
      source,
      values,
    });
    const substitutedFactors = applyFormulas([value], rewrites);
    // A mistake in terms of M is not an answer that a child would give.
    rewrites.forEach(rewrite => delete rewrite.mistaken);
    factors = substitutedFactors.map(factor =>
      factor.substituteValues(substitutions),
    );
    rewrites.push({
      ruleName: 'restoreBracket',
      before: formatFactors(substitutedFactors),
      after: formatFactors(factors),
      source,
      values,
    });
  } else if (product) {
    factors = [
      product.multiplier,
      ...product.brackets.flatMap(({sum, exponent}) =>
        Array<Polynomial>(exponent).fill(getValue(sum)),
      ),
    ];
  } else if (
    listExpandedTerms(source).length >
    Math.min(summands.length, factors[0].terms.length)
  ) {
    const [working, after] = [
      joinTerms(listExpandedTerms(source)),
      `${factors[0]}`,
    ];
    rewrites.push({
      ruleName: 'expandFirst',
      before,
      working: working === after ? undefined : working,
      after,
      source,
      values: [],
    });
  }
  factors = applyFormulas(factors, rewrites);
  if (!factors.every(isKnownIrreducible)) {
    throw new ProblemRejection(
      'too_advanced',
      `factors ${factors} may need a high-school method`,
    );
  }
  return factors.length > 1 && rewrites.length > 0
    ? {
        rewrites,
        resultLatex: formatFactors(factors),
        substitutions: substituted?.substitutions ?? {},
      }
    : null;
}
