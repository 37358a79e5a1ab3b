import {
  formatLatex,
  hasNodeType,
  listNodes,
  type Expression,
} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {addBrackets, joinTerms, ONE, Polynomial} from '../../math/Polynomial';
import {markLatex, markTerms} from '../algebra/display';
import {hasSum, isSum, listSummands} from '../algebra/structure';
import {
  findPlainChain,
  findPlainTerms,
  formatChain,
  formatProduct,
  isPlainTerm,
  isWrittenAs,
  listChain,
} from './operands';
import type {Change, RewriteRule} from './types';

const MAX_WRITTEN_FACTOR_COUNT = 5;

function needsFractions(root: Expression): boolean {
  return listNodes(root).some(
    node =>
      node.type === 'fraction' ||
      node.type === 'mixed' ||
      ((node.type === 'binary' || node.type === 'root') &&
        `${getValue(node)}`.includes('\\frac')),
  );
}

function findPowerChange(node: Expression): Change | null {
  if (
    node.type !== 'power' ||
    ['variable', 'pi'].includes(node.base.type) ||
    !isPlainTerm(node.base)
  ) {
    return null;
  }
  const [base, exponent] = [node.base, node.exponent].map(getValue);
  const factorCount = exponent.toNumber();
  return {
    working:
      factorCount > 1 && factorCount <= MAX_WRITTEN_FACTOR_COUNT
        ? formatProduct(Array(factorCount).fill(base))
        : undefined,
    after: `${getValue(node)}`,
    mistaken: `${base.hasMinusSign ? getValue(node).neg() : base.mul(exponent)}`,
    values: [base, exponent],
  };
}

/** The values of a sum of plain rational numbers. */
function findNumberTerms(node: Expression): Polynomial[] | null {
  const terms = hasNodeType(node, 'root') ? null : findPlainTerms(node);
  return terms?.every(term => term.isRational) ? terms : null;
}

/** Formats values over the denominator that the fractions of `node` share, without reducing. */
export function createUnreducedFormatter(node: Expression) {
  const fraction = listNodes(node).find(child => child.type === 'fraction');
  return (value: Polynomial) =>
    fraction
      ? formatOverDenominator(value, getValue(fraction.denominator))
      : `${value}`;
}

function formatOverDenominator(value: Polynomial, denominator: Polynomial) {
  return `${value.hasMinusSign ? '-' : ''}\\frac{${value.abs().mul(denominator)}}{${denominator}}`;
}

export const NUMBER_RULES = {
  asFractions: {
    level: 'node',
    findChange(node, root) {
      const isDecimal = node.type === 'number' && node.value.includes('.');
      return node.type === 'mixed' || (isDecimal && needsFractions(root))
        ? {after: `${getValue(node).withDecimals(false)}`, values: []}
        : null;
    },
  },

  negatedPower: {
    level: 'node',
    findChange(node) {
      const change =
        node.type === 'sign' && node.sign === '-'
          ? findPowerChange(node.operand)
          : null;
      if (!change || change.values[0].hasMinusSign) {
        return null;
      }
      const value = getValue(node);
      return {
        working: change.working && `-${addBrackets(change.working)}`,
        after: `${value}`,
        mistaken: `${value.neg()}`,
        values: change.values,
      };
    },
  },

  power: {level: 'node', findChange: findPowerChange},

  absolute: {
    level: 'node',
    findChange: node =>
      node.type === 'absolute' && isPlainTerm(node.operand)
        ? {
            after: `${getValue(node)}`,
            mistaken: `${getValue(node).neg()}`,
            values: [getValue(node.operand)],
          }
        : null,
  },

  reciprocal: {
    level: 'node',
    findChange(node) {
      const chain = node.type === 'binary' ? listChain(node) : [];
      const divisors = chain.filter(operand => operand.isDivisor);
      const isNumeric = chain.every(operand => operand.value.isRational);
      const isUseful = isNumeric
        ? chain.every(operand => isPlainTerm(operand.node)) &&
          (hasNodeType(node, 'fraction') ||
            (chain.length > 2 && !getValue(node).isDecimal))
        : divisors.some(operand => hasNodeType(operand.node, 'fraction'));
      if (
        !isUseful ||
        divisors.length === 0 ||
        divisors.some(operand => operand.value.hasRoot || hasSum(operand.node))
      ) {
        return null;
      }
      const formatProductWith = (convert: (divisor: Polynomial) => string) =>
        chain
          .map(({node: operand, value, isDivisor}) =>
            isDivisor
              ? markLatex(`×${convert(value)}`)
              : `×${formatLatex(operand)}`,
          )
          .join('')
          .slice(1);
      return {
        after: formatProductWith(divisor => {
          const latex = ONE.div(divisor).withDecimals(false).toSingleFraction();
          return divisor.hasMinusSign ? addBrackets(latex) : latex;
        }),
        mistaken: formatProductWith(divisor => divisor.toOperand()),
        values: [divisors[0].value],
      };
    },
  },

  signedProduct: {
    level: 'node',
    findChange(node, root) {
      const chain = findPlainChain(node);
      if (!chain?.every(operand => operand.value.isRational)) {
        return null;
      }
      const value = getValue(node);
      const values = chain.map(operand => operand.value);
      const magnitudes = formatChain(
        chain,
        operand => `${operand.value.abs()}`,
      );
      const hasSign = !value.isZero && values.some(item => item.hasMinusSign);
      return {
        after: `${value}`,
        ...(hasSign && {
          ...(node === root && {
            before: formatLatex(node).replaceAll('-', markLatex('-')),
            working: markLatex(value.toSigned()[0]) + addBrackets(magnitudes),
          }),
          mistaken: `${value.neg()}`,
        }),
        values,
      };
    },
  },

  innerSum: {
    level: 'sum',
    findChange(node, root) {
      const terms = node === root ? null : findNumberTerms(node);
      if (!terms) {
        return null;
      }
      const denominator = Polynomial.from(
        terms.reduce(
          (multiple, term) => multiple.lcm(term.coefficient.d),
          ONE.coefficient,
        ),
      );
      const working = joinTerms(
        hasNodeType(node, 'fraction')
          ? terms.map(term => formatOverDenominator(term, denominator))
          : terms,
      );
      return {
        working: isWrittenAs(node, working) ? undefined : working,
        after: `${getValue(node)}`,
        values: terms,
      };
    },
  },

  subtractionAsAddition: {
    level: 'sum',
    findChange(node) {
      const terms = findNumberTerms(node);
      if (
        terms?.length !== 2 ||
        node.type !== 'binary' ||
        node.operator !== '-' ||
        node.right.type !== 'group' ||
        terms[1].isZero
      ) {
        return null;
      }
      const left = formatLatex(node.left);
      return {
        before: left + markLatex(`-${formatLatex(node.right)}`),
        after:
          left +
          markLatex(
            node.left.type === 'group'
              ? `+${addBrackets(terms[1].toSigned())}`
              : terms[1].toSigned(),
          ),
        mistaken: `${terms[0].sub(terms[1])}`,
        values: terms,
      };
    },
  },

  listTerms: {
    level: 'sum',
    findChange(node) {
      const terms = findPlainTerms(node);
      if (
        !terms ||
        !hasNodeType(node, 'group') ||
        findNumberTerms(node)?.length === 2
      ) {
        return null;
      }
      const summands = listSummands(node);
      const getMarkName = (_: unknown, index: number) =>
        hasNodeType(summands[index], 'group') ? ('A' as const) : null;
      const isDoubleMinus = (summand: Expression) =>
        /^-(?:\\left)?\(-/.test(formatLatex(summand));
      return {
        before: markTerms(summands.map(formatLatex), getMarkName),
        after: markTerms(terms, getMarkName),
        mistaken: joinTerms(
          terms.map((term, index) =>
            isDoubleMinus(summands[index]) ? term.neg() : term,
          ),
        ),
        values: terms,
      };
    },
  },

  alignDenominators: {
    level: 'sum',
    findChange(node) {
      const terms = hasNodeType(node, 'fraction') && findNumberTerms(node);
      if (!terms || terms.some(term => term.isZero)) {
        return null;
      }
      const denominators = listSummands(node).map(summand => {
        const fraction = listNodes(summand).find(
          child => child.type === 'fraction',
        );
        return getValue(fraction?.denominator ?? '1').coefficient;
      });
      if (denominators.every(value => value.equals(denominators[0]))) {
        return null;
      }
      const common = Polynomial.from(
        denominators.reduce((left, right) => left.lcm(right)),
      );
      return {
        after: joinTerms(
          terms.map(term => formatOverDenominator(term, common)),
        ),
        values: [common],
      };
    },
  },

  gatherSigns: {
    level: 'sum',
    findChange(node) {
      const terms = findNumberTerms(node) ?? [];
      const groups = [false, true].map(isNegative =>
        terms.filter(term => term.hasMinusSign === isNegative),
      );
      if (terms.length < 3 || groups.some(group => group.length === 0)) {
        return null;
      }
      const formatValue = createUnreducedFormatter(node);
      const markBySign = (values: Polynomial[]) =>
        markTerms(values.map(formatValue), latex =>
          latex.startsWith('-') ? 'B' : 'A',
        );
      const [before, working] = [terms, groups.flat()].map(markBySign);
      return {
        before,
        working: working === before ? undefined : working,
        after: markBySign(groups.map(Polynomial.sum)),
        values: terms,
      };
    },
  },

  signedSum: {
    level: 'sum',
    findChange(node) {
      const terms = findNumberTerms(node);
      if (!terms) {
        return null;
      }
      const value = getValue(node);
      const negativeCount = terms.filter(term => term.hasMinusSign).length;
      const isSameSign = negativeCount % terms.length === 0;
      const magnitudes = terms
        .map(term => term.abs())
        .sort((left, right) => (isSameSign ? 0 : right.compare(left)));
      const isArithmetic =
        !value.hasMinusSign && !hasNodeType(node, 'group', 'sign');
      const combined = magnitudes
        .map(createUnreducedFormatter(node))
        .join(isSameSign ? '+' : '-');
      return {
        working:
          isArithmetic || [value, ...terms].some(term => term.isZero)
            ? undefined
            : value.toSigned()[0] + addBrackets(combined),
        after: `${value}`,
        mistaken: `${isSameSign ? value.sub(terms[1].mul(2)) : value.neg()}`,
        values: terms,
      };
    },
  },

  simplestForm: {
    level: 'summand',
    findChange(node) {
      const value = getValue(node);
      return isPlainTerm(node) &&
        !isWrittenAs(node, `${value}`, value.toSingleFraction())
        ? {after: `${value}`, values: [value]}
        : null;
    },
  },

  /** For the rare shape that no other rule fits, such as a quotient of two sums of roots. */
  directEvaluation: {
    level: 'summand',
    findChange(node) {
      const core = node.type === 'sign' ? node.operand : node;
      const isSingleFraction =
        core.type === 'fraction' &&
        isSum(core.numerator) &&
        !hasSum(core.denominator);
      return isPlainTerm(node) || isSingleFraction
        ? null
        : {after: `${getValue(node)}`, values: [getValue(node)]};
    },
  },
} satisfies Record<string, RewriteRule>;
