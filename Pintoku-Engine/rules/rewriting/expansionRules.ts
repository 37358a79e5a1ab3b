import {formatLatex} from '@pintoku/common';
import {addBrackets, joinTerms, Polynomial} from '../../math/Polynomial';
import {formatMultiplier, splitProduct} from '../algebra/structure';
import {findPlainTerms, formatProduct} from './operands';
import type {Change, RewriteRule} from './types';

type ExpandPair = (left: Polynomial[], right: Polynomial[]) => Change | null;

/** Expands the first two brackets of a summand, and keeps the result in brackets while a factor remains. */
function defineExpansionRule(expandPair: ExpandPair): RewriteRule {
  return {
    level: 'summand',
    findChange(node) {
      const product = splitProduct(node);
      const sums = (product?.brackets ?? []).flatMap(({sum, exponent}) =>
        Array.from({length: exponent}, () => sum),
      );
      const [left, right] = sums.map(findPlainTerms);
      const change = left && right && expandPair(left, right);
      if (!product || !change) {
        return null;
      }
      const prefix = formatMultiplier(product.multiplier);
      const suffix = sums.slice(2).map(formatLatex).map(addBrackets).join('');
      const encloseLatex = (latex: string) =>
        prefix || suffix ? prefix + addBrackets(latex) + suffix : latex;
      return {
        working: change.working && encloseLatex(change.working),
        after: encloseLatex(change.after),
        mistaken: change.mistaken && encloseLatex(change.mistaken),
        values: change.values,
      };
    },
  };
}

/** The terms that both brackets share, and what is left of each. */
function splitCommonPart(left: Polynomial[], right: Polynomial[]) {
  const shared = left.filter(term => right.some(other => other.equals(term)));
  const common = Polynomial.sum(
    shared.length === left.length ? shared.slice(0, -1) : shared,
  );
  const [a, b] = [left, right].map(terms => Polynomial.sum(terms).sub(common));
  return {common, a, b};
}

function defineBinomialRule(
  expand: (x: Polynomial, a: Polynomial, b: Polynomial) => Change | null,
): RewriteRule {
  return defineExpansionRule((left, right) => {
    const {common, a, b} = splitCommonPart(left, right);
    return [common, a, b].every(part => part.terms.length === 1)
      ? expand(common, a, b)
      : null;
  });
}

export const EXPANSION_RULES = {
  squareFormula: defineBinomialRule((x, a, b) => {
    const magnitude = a.abs();
    return a.equals(b)
      ? {
          working: `${x.toBase()}^2${a.toSigned()[0]}2×${formatProduct([x, magnitude])}+${magnitude.toBase()}^2`,
          after: joinTerms([x.pow(2), x.mul(a).mul(2), a.pow(2)]),
          mistaken: joinTerms([x.pow(2), a.pow(2)]),
          values: [x, a],
        }
      : null;
  }),

  sumAndDifference: defineBinomialRule((x, a, b) =>
    a.equals(b.neg())
      ? {
          working: `${x.toBase()}^2-${a.abs().toBase()}^2`,
          after: joinTerms([x.pow(2), a.mul(b)]),
          mistaken: joinTerms([x.pow(2), a.pow(2)]),
          values: [x, a.abs()],
        }
      : null,
  ),

  commonTermFormula: defineBinomialRule((x, a, b) =>
    a.add(b).terms.length === 1
      ? {
          working: `${x.toBase()}^2+${addBrackets(joinTerms([a, b]))}×${x.toOperand()}+${formatProduct([a, b])}`,
          after: joinTerms([x.pow(2), a.add(b).mul(x), a.mul(b)]),
          mistaken: joinTerms([x.pow(2), a.add(b).mul(x), a.mul(b).neg()]),
          values: [x, a, b],
        }
      : null,
  ),

  commonPart: defineExpansionRule((left, right) => {
    const {common, a, b} = splitCommonPart(left, right);
    if (common.terms.length === 1 && a.terms.length > 1 && a.equals(b.neg())) {
      const after = `${common.toBase()}^2-${a.abs().toBase()}^2`;
      return {after, values: [a.abs()]};
    }
    if (common.terms.length < 2 || a.mul(b).terms.length !== 1) {
      return null;
    }
    const middleTerms = a
      .add(b)
      .splitTerms()
      .map(term => formatMultiplier(term) + common.toOperand());
    return {
      after: joinTerms([`${common.toBase()}^2`, ...middleTerms, a.mul(b)]),
      values: [common],
    };
  }),

  expandProduct: defineExpansionRule((left, right) => {
    const pairs = left.flatMap(term => right.map(other => [term, other]));
    const products = pairs.map(Polynomial.product);
    return {
      working: pairs.map(formatProduct).join('+'),
      after: joinTerms(products),
      mistaken: joinTerms([products[0], products.at(-1)!]),
      values: [left, right].map(Polynomial.sum),
    };
  }),
} satisfies Record<string, RewriteRule>;
