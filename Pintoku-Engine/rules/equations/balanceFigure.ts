import type {FigureOf} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {Polynomial, ZERO} from '../../math/Polynomial';
import {getTermKey} from '../../math/term';
import {hasSum, listSummands} from '../algebra/structure';
import {EquationDerivation} from './EquationDerivation';

const MAX_PAN_ITEM_COUNT = 8;
type Pan = FigureOf<'balance'>['balances'][number]['left'];

function buildPan(content: Polynomial, isCrossed: boolean): Pan {
  return content.splitTerms().flatMap((term): Pan => {
    const [letter] = term.letters;
    if (!letter) {
      return [{label: `$${term}$`, shape: 'weight', tone: 'accent', isCrossed}];
    }
    return Array(term.coefficient.valueOf()).fill({
      label: `$${letter}$`,
      shape: 'box',
      tone: 'yb'.includes(letter) ? 'secondary' : 'primary',
      isCrossed,
    });
  });
}

function getCommonPart(left: Polynomial, right: Polynomial): Polynomial {
  return new Polynomial(
    left.terms.flatMap(term => {
      const other = right.terms.find(
        candidate => getTermKey(candidate) === getTermKey(term),
      );
      if (!other) {
        return [];
      }
      return [other.coefficient.lt(term.coefficient) ? other : term];
    }),
  );
}

/** Null when a pan would hold a negative amount, part of a box or too many items. */
function getPanContents(equation: string): Polynomial[] | null {
  const derivation = EquationDerivation.from(equation);
  if (!derivation || derivation.moves.length > 0) {
    return null;
  }
  const contents = derivation.sides.map(getValue);
  const isDrawable = (content: Polynomial) => {
    const terms = content.splitTerms();
    const itemCounts = terms.map(term =>
      term.isRational ? 1 : term.coefficient.valueOf(),
    );
    return (
      /^[\d.a-z+]+$/.test(`${content}`) &&
      !content.isZero &&
      content.degree <= 1 &&
      itemCounts.every(Number.isInteger) &&
      itemCounts.reduce((sum, count) => sum + count) <= MAX_PAN_ITEM_COUNT
    );
  };
  return !derivation.sides.flatMap(listSummands).some(hasSum) &&
    contents.every(isDrawable)
    ? contents
    : null;
}

/** One balance per LaTeX equation, or undefined when a balance cannot show one of them. */
export function buildBalanceFigure(
  equations: string[],
  {crossesCommonPart = false} = {},
): FigureOf<'balance'> | undefined {
  const contents = equations.map(getPanContents).filter(pans => pans !== null);
  const showsMove = contents.every(
    ([left, right]) => !crossesCommonPart || !getCommonPart(left, right).isZero,
  );
  if (contents.length < equations.length || !showsMove) {
    return undefined;
  }
  return {
    type: 'balance',
    balances: contents.map((pans, index) => {
      const common = crossesCommonPart ? getCommonPart(pans[0], pans[1]) : ZERO;
      const [left, right] = pans.map(content => [
        ...buildPan(content.sub(common), false),
        ...buildPan(common, true),
      ]);
      return {left, right, ...(contents.length > 1 && {label: '①②'[index]})};
    }),
  };
}
