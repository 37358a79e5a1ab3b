import {formatLatex, listNodes, type Expression} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {addBrackets, joinTerms, ONE, Polynomial} from '../../math/Polynomial';
import {markTerms, type MarkName} from '../algebra/display';
import {
  findSingleBracket,
  formatBracketProduct,
  hasSum,
  listSummands,
  splitProduct,
} from '../algebra/structure';
import {
  findPlainChain,
  findPlainTerms,
  formatProduct,
  isWrittenAs,
  listChain,
} from './operands';
import type {RewriteRule} from './types';

const MAX_WRITTEN_FACTOR_COUNT = 12;

/** The term without its coefficient. */
export function getLetterPart(term: Polynomial): Polynomial {
  return term.isZero ? ONE : term.div(term.coefficient);
}

function hasSumNumerator(node: Expression): boolean {
  return listNodes(node).some(
    child => child.type === 'fraction' && hasSum(child.numerator),
  );
}

/** A multiplier with one bracket whose content is already simplified. */
export function findDistribution(node: Expression) {
  const bracket = findSingleBracket(node);
  const terms = bracket && findPlainTerms(bracket.sum);
  return terms && {...bracket, terms};
}

/** 6a²b gives 6, a, a, b. */
export function listTermFactors(term: Polynomial): Polynomial[] {
  const letters = Object.entries(term.terms[0]?.exponents ?? {}).flatMap(
    ([letter, exponent]) =>
      Array<Polynomial>(exponent).fill(Polynomial.fromLetter(letter)),
  );
  const coefficient = term.div(Polynomial.product(letters));
  return coefficient.equals(1) && letters.length > 0
    ? letters
    : [coefficient, ...letters];
}

/** A fraction of two products, with the letters that cancel, and a single pair of numbers, crossed out. */
function formatCancellation(upper: Polynomial[], lower: Polynomial[]): string {
  const rows = [upper, lower].map(terms => terms.flatMap(listTermFactors));
  if (rows.flat().length > MAX_WRITTEN_FACTOR_COUNT) {
    return `\\frac{${formatProduct(upper) || 1}}{${formatProduct(lower) || 1}}`;
  }
  const numbers = rows.map(row => row.filter(factor => factor.isRational));
  const letters = rows.map(row =>
    row
      .filter(factor => !factor.isRational)
      .map(String)
      .sort(),
  );
  const isIntegerPair = numbers.every(
    row => row.length === 1 && row[0].isInteger,
  );
  const divisor = isIntegerPair
    ? numbers[0][0].coefficient.gcd(numbers[1][0].coefficient)
    : ONE.coefficient;
  const [numerator, denominator] = ['Above', 'Below'].map((side, rowIndex) => {
    const countLetter = (row: string[], letter: string) =>
      row.filter(other => other === letter).length;
    return [
      ...numbers[rowIndex].map(number =>
        divisor.equals(1)
          ? number
          : `\\cancel${side}{${number.div(divisor)}}{${number}}`,
      ),
      ...letters[rowIndex].map((letter, index) =>
        countLetter(letters[rowIndex].slice(0, index), letter) <
        countLetter(letters[1 - rowIndex], letter)
          ? `\\cancel{${letter}}`
          : letter,
      ),
    ].join('×');
  });
  return `\\frac{${numerator || 1}}{${denominator || 1}}`;
}

function groupLikeTerms(terms: Polynomial[]): Polynomial[][] {
  const letterParts = Polynomial.sum(terms.map(getLetterPart)).splitTerms();
  return letterParts.map(part =>
    terms.filter(term => getLetterPart(term).equals(getLetterPart(part))),
  );
}

export const LETTER_RULES = {
  monomialQuotient: {
    level: 'node',
    findChange(node) {
      const chain = findPlainChain(node);
      const hasQuotient = chain?.some(
        ({value, isDivisor}) => isDivisor || !value.getDenominator().isRational,
      );
      if (!chain || !hasQuotient) {
        return null;
      }
      const value = getValue(node);
      const [upper, lower] = [false, true].map(isLower =>
        chain
          .map(({value: operand, isDivisor}) => {
            const denominator = operand.isDecimal
              ? ONE
              : operand.getDenominator();
            return isDivisor === isLower
              ? operand.abs().mul(denominator)
              : denominator;
          })
          .filter(factor => !factor.equals(1)),
      );
      return {
        working:
          (value.hasMinusSign ? '-' : '') + formatCancellation(upper, lower),
        after: value.isDecimal ? `${value}` : value.toSingleFraction(),
        mistaken: `${value.neg()}`,
        values: [Polynomial.product(lower)],
      };
    },
  },

  monomialProduct: {
    level: 'node',
    findChange(node) {
      const values = findPlainChain(node)?.map(operand => operand.value);
      if (!values) {
        return null;
      }
      const letterParts = values.map(getLetterPart);
      const coefficients = values.map((value, index) =>
        value.div(letterParts[index]),
      );
      const working = formatProduct(
        [...coefficients, ...letterParts].filter(factor => !factor.equals(1)),
      );
      return {
        working:
          working.includes('×') && working !== formatProduct(values)
            ? working
            : undefined,
        after: `${getValue(node)}`,
        mistaken: `${getValue(node).neg()}`,
        values,
      };
    },
  },

  divideTerms: {
    level: 'summand',
    findChange(node) {
      const distribution = findDistribution(node);
      const chain = listChain(node);
      const isQuotient =
        node.type === 'fraction'
          ? getValue(node).getDenominator().equals(1)
          : chain.length === 2 &&
            chain[0].node.type === 'group' &&
            chain[1].isDivisor;
      if (!distribution || !isQuotient || distribution.multiplier.isZero) {
        return null;
      }
      const {terms, multiplier} = distribution;
      const divisor = ONE.div(multiplier);
      const quotients = terms.map(term => term.div(divisor));
      return {
        working: terms
          .map(term => `\\frac{${term}}{\\markA{${divisor}}}`)
          .join('+'),
        after: joinTerms(quotients),
        mistaken: joinTerms([quotients[0], ...terms.slice(1)]),
        values: [divisor, ...terms],
      };
    },
  },

  cancelDenominator: {
    level: 'summand',
    findChange(node) {
      const distribution = hasSumNumerator(node) && findDistribution(node);
      if (
        !distribution ||
        !distribution.multiplier.getDenominator().equals(1)
      ) {
        return null;
      }
      const fraction = listNodes(node).find(child => child.type === 'fraction');
      return {
        after: formatBracketProduct(splitProduct(node)!),
        values: [getValue(fraction!.denominator), getValue(distribution.sum)],
      };
    },
  },

  distribute: {
    level: 'summand',
    findChange(node) {
      const distribution = !hasSumNumerator(node) && findDistribution(node);
      if (!distribution) {
        return null;
      }
      const {terms, multiplier} = distribution;
      const products = terms.map(term => term.mul(multiplier));
      const restMultiplier = multiplier.hasMinusSign ? multiplier.abs() : ONE;
      return {
        working: multiplier.abs().equals(1)
          ? undefined
          : terms.map(term => formatProduct([multiplier, term])).join('+'),
        after: joinTerms(products),
        mistaken: joinTerms([
          products[0],
          ...terms.slice(1).map(term => term.mul(restMultiplier)),
        ]),
        values: [multiplier, ...terms],
      };
    },
  },

  commonDenominator: {
    level: 'sum',
    findChange(node) {
      const summands = listSummands(node);
      const products = summands.map(splitProduct).filter(item => item !== null);
      const denominator = products.reduce(
        (factor, {multiplier}) =>
          factor.mul(multiplier.mul(factor).getDenominator()),
        ONE,
      );
      if (
        summands.length < 2 ||
        products.length < summands.length ||
        !hasSumNumerator(node)
      ) {
        return null;
      }
      const numerators = products.map(({multiplier, brackets}) =>
        formatBracketProduct({
          multiplier: multiplier.mul(denominator),
          brackets,
        }),
      );
      return {
        working: joinTerms(
          numerators.map(latex =>
            latex.replace(/^(-?)(.*)/, `$1\\frac{$2}{${denominator}}`),
          ),
        ),
        after: `\\frac{${joinTerms(numerators)}}{${denominator}}`,
        mistaken: joinTerms(numerators),
        values: [denominator],
      };
    },
  },

  reduceFraction: {
    level: 'summand',
    findChange(node) {
      const distribution = hasSumNumerator(node) && findDistribution(node);
      if (!distribution) {
        return null;
      }
      const value = getValue(node);
      const reduced = `\\frac{${formatLatex(distribution.sum)}}{${value.getDenominator()}}`;
      return isWrittenAs(node, reduced, `-${reduced}`)
        ? null
        : {after: value.toSingleFraction(), values: distribution.terms};
    },
  },

  combineLikeTerms: {
    level: 'sum',
    findChange(node) {
      const terms = findPlainTerms(node) ?? [];
      const groups = groupLikeTerms(terms);
      if (groups.length === terms.length && !terms.some(term => term.isZero)) {
        return null;
      }
      const getMarkName = (groupIndex: number) =>
        'ABC'[groupIndex % 3] as MarkName;
      const formatGroup = (group: Polynomial[]) => {
        const letterPart = getLetterPart(group[0]);
        return group.length === 1 || letterPart.equals(1)
          ? joinTerms(group)
          : addBrackets(joinTerms(group.map(term => term.div(letterPart)))) +
              letterPart;
      };
      const sums = groups.map(Polynomial.sum);
      const likeTerms = groups.find(group => group.length > 1) ?? terms;
      return {
        before: markTerms(listSummands(node).map(formatLatex), (_, index) =>
          getMarkName(groups.findIndex(group => group.includes(terms[index]))),
        ),
        working: markTerms(groups.map(formatGroup), (_, index) =>
          getMarkName(index),
        ),
        after: markTerms(
          sums.filter(sum => !sum.isZero),
          sum => getMarkName(sums.indexOf(sum)),
        ),
        mistaken: `${getValue(node).sub(likeTerms[1].mul(2))}`,
        values: likeTerms,
      };
    },
  },
} satisfies Record<string, RewriteRule>;
