import {formatLatex, type Expression} from '@pintoku/common';
import {getLeadingExponent, roundHalfUp} from '../../math/decimals';
import {getValue} from '../../math/evaluatePolynomial';
import {addBrackets, joinTerms, Polynomial} from '../../math/Polynomial';
import {markLatex} from '../algebra/display';
import {listSummands} from '../algebra/structure';
import {findDistribution, LETTER_RULES} from './letterRules';
import {findPlainChain, formatProduct, listChain} from './operands';
import type {RewriteRule} from './types';

/** The nearest number with one significant digit, and the difference from it. */
function splitNearRound(value: Polynomial): [Polynomial, Polynomial] | null {
  if (!/^[\d.]+$/.test(`${value}`)) {
    return null;
  }
  const {coefficient} = value;
  const round = roundHalfUp(coefficient, getLeadingExponent(coefficient));
  const offset = value.sub(round);
  return offset.isZero ? null : [value.sub(offset), offset];
}

function findNumberFactors(node: Expression): Polynomial[] {
  const chain = findPlainChain(node) ?? [];
  return chain.every(({value, isDivisor}) => value.isRational && !isDivisor)
    ? chain.map(operand => operand.value)
    : [];
}

function findSquaredNumber(node: Expression): Polynomial | null {
  return node.type === 'power' &&
    node.base.type === 'number' &&
    getValue(node.exponent).equals(2)
    ? getValue(node.base)
    : null;
}

function removeSign(node: Expression): Expression {
  return node.type === 'sign' ? node.operand : node;
}

export const SHORTCUT_RULES = {
  /** (1/4 − 5/6) × 12 is easier term by term, with or without an instruction. */
  distributeOverFractions: {
    level: 'summand',
    findChange(node) {
      const distribution = findDistribution(node);
      const isUseful =
        distribution?.multiplier.isInteger &&
        distribution.terms.some(term => `${term}`.includes('\\frac')) &&
        distribution.terms.every(
          term => term.mul(distribution.multiplier).isInteger,
        );
      return isUseful ? LETTER_RULES.distribute.findChange(node) : null;
    },
  },

  commonNumber: {
    level: 'sum',
    findChange(node) {
      const summands = listSummands(node);
      const chains = summands.map(summand => listChain(removeSign(summand)));
      const common = chains[0].find(({value}) =>
        chains.every(
          chain =>
            chain.length === 2 &&
            !chain[1].isDivisor &&
            chain.some(operand => operand.value.equals(value)),
        ),
      );
      if (summands.length < 2 || !common || !getValue(node).isRational) {
        return null;
      }
      const cofactors = chains.map(([first, second], index) => {
        const {node: cofactor} = first.value.equals(common.value)
          ? second
          : first;
        const summand = summands[index];
        return formatLatex(
          summand.type === 'sign' ? {...summand, operand: cofactor} : cofactor,
        );
      });
      return {
        after: `${addBrackets(joinTerms(cofactors))}×${markLatex(common.value.toOperand())}`,
        values: [common.value],
      };
    },
  },

  factorSquares: {
    level: 'sum',
    findChange(node) {
      const summands = listSummands(node);
      const [a, b] = summands
        .map(summand => findSquaredNumber(removeSign(summand)))
        .filter(base => base !== null);
      if (!b) {
        return null;
      }
      const candidates =
        summands.length === 2
          ? [`(${a}+${b})×(${a}-${b})`]
          : [`(${a}+${b})^2`, `(${a}-${b})^2`];
      const after = candidates.find(latex =>
        getValue(latex).equals(getValue(node)),
      );
      return after
        ? {after, values: [a, b, Polynomial.from(summands.length)]}
        : null;
    },
  },

  nearRoundProduct: {
    level: 'node',
    findChange(node) {
      const base = findSquaredNumber(node);
      const factors = base ? [base, base] : findNumberFactors(node);
      if (factors.length !== 2 || factors.some(factor => factor.hasMinusSign)) {
        return null;
      }
      const mean = Polynomial.sum(factors).div(2).withDecimals();
      const round = splitNearRound(mean)?.[0] ?? mean;
      const [a, b] = factors.map(factor => factor.sub(round));
      if (
        [a, b].some(
          offset => offset.isZero || offset.abs().mul(5).compare(round) > 0,
        )
      ) {
        return null;
      }
      const [left, right] = [a, b].map(offset =>
        addBrackets(joinTerms([round, offset])),
      );
      return {
        working: a.equals(b) ? `${left}^2` : `${left}×${right}`,
        after: joinTerms(
          [round.pow(2), round.mul(a.add(b)), a.mul(b)].filter(
            term => !term.isZero,
          ),
        ),
        mistaken: joinTerms([round.pow(2), a.mul(b).abs()]),
        values: [round, a, b],
      };
    },
  },

  nearRoundFactor: {
    level: 'node',
    findChange(node) {
      const factors = findNumberFactors(node);
      for (const [index, factor] of factors.length === 2
        ? factors.entries()
        : []) {
        const parts = splitNearRound(factor.abs());
        if (parts && parts[1].abs().mul(20).compare(parts[0]) <= 0) {
          const other = factors[1 - index];
          const terms = parts.map(part => part.mul(factor.compare(0)));
          return {
            working: `${addBrackets(joinTerms(terms))}×${other.toOperand()}`,
            after: joinTerms(terms.map(term => term.mul(other))),
            values: [other, ...terms],
          };
        }
      }
      return null;
    },
  },

  roundPair: {
    level: 'node',
    findChange(node) {
      const factors = findNumberFactors(node);
      const pair = factors
        .flatMap((factor, index) =>
          factors.slice(index + 1).map(other => [factor, other]),
        )
        .find(candidate =>
          /^-?(?:1|\d0+)$/.test(`${Polynomial.product(candidate)}`),
        );
      if (factors.length < 3 || !pair) {
        return null;
      }
      const rest = factors.filter(factor => !pair.includes(factor));
      return {
        working: `${markLatex(formatProduct(pair))}×${formatProduct(rest)}`,
        after: formatProduct([Polynomial.product(pair), ...rest]),
        values: pair,
      };
    },
  },
} satisfies Record<string, RewriteRule>;
