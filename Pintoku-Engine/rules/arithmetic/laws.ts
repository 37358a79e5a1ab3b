import {
  formatLatex,
  isExpression,
  listNodes,
  parseExpression,
  unwrapGroups,
  type Expression,
  type Notation,
} from '@pintoku/common';
import {readNumeral, type Numeral} from '../../math/numeral';
import {evaluateRational} from '../../math/rational';
import {solveForUnknown} from './unwinding';

const MAX_BLANK_COUNT = 3;

/** An equation whose □ follow from a law of arithmetic, such as 6×5=6×4+□. */
export interface LawEquation {
  law: 'reordering' | 'distribution' | 'quotient';
  /** The side without □. */
  known: Expression;
  /** The first side with □, and that side with its values. */
  open: Expression;
  filled: Expression;
  /** Every □ of the equation, in order. */
  values: string[];
}

/** The numerals of an arithmetic expression, from left to right. */
export function listNumerals(expression: Expression): Numeral[] {
  const node = unwrapGroups(expression);
  return node.type === 'binary'
    ? [node.left, node.right].flatMap(listNumerals)
    : [readNumeral(node) ?? []].flat();
}

/** Replaces each □ of `latex` with the next of `values`. */
export function fillBlanks(latex: string, values: string[]): string {
  const remaining = [...values];
  return latex.replace(/\\square ?|□/g, () => remaining.shift()!);
}

function countBlanks(node: Notation): number {
  return listNodes(node).filter(({type}) => type === 'blank').length;
}

/** Several □ on one side take numbers of the known side, if only one set of them fits. */
function findBlankValues(side: Expression, known: Expression): string[] | null {
  const blankCount = countBlanks(side);
  if (blankCount === 1) {
    const solution = solveForUnknown(side, known);
    return solution && [solution.value.latex];
  }
  const latex = formatLatex(side);
  if (blankCount > MAX_BLANK_COUNT || latex.includes('div')) {
    return null;
  }
  const numbers = listNumerals(known)
    .slice(0, 6)
    .map(numeral => numeral.latex);
  const solutions = Array<string[]>(blankCount)
    .fill(numbers)
    .reduce<string[][]>(
      (heads, choices) =>
        heads.flatMap(head => choices.map(choice => [...head, choice])),
      [[]],
    )
    .filter(values =>
      evaluateRational(parseExpression(fillBlanks(latex, values))!)?.equals(
        evaluateRational(known)!,
      ),
    );
  return new Set(solutions.map(values => values.toSorted().join())).size === 1
    ? solutions[0]
    : null;
}

/** The factor that stands in a product on both sides. */
export function findCommonFactor({
  known,
  filled,
}: Pick<LawEquation, 'known' | 'filled'>): Numeral | undefined {
  const [product, sum] = [known, filled]
    .map(unwrapGroups)
    .toSorted(node =>
      node.type === 'binary' && node.operator === '×' ? -1 : 1,
    );
  if (
    product.type !== 'binary' ||
    product.operator !== '×' ||
    sum.type !== 'binary' ||
    !'+-'.includes(sum.operator)
  ) {
    return undefined;
  }
  return [product.left, product.right]
    .flatMap(node => readNumeral(node) ?? [])
    .find(factor =>
      [sum.left, sum.right].every(
        term =>
          !/[-+]|div/.test(formatLatex(term)) &&
          listNumerals(term).some(({value}) => value.equals(factor.value)),
      ),
    );
}

function classifyLaw(
  known: Expression,
  filled: Expression,
): LawEquation['law'] | null {
  const operators = new Set(
    [known, filled]
      .flatMap(listNodes)
      .flatMap(node => (node.type === 'binary' ? node.operator : [])),
  );
  const [knownNumbers, filledNumbers] = [known, filled].map(side =>
    listNumerals(side).map(({latex}) => latex),
  );
  if (operators.size > 1) {
    return findCommonFactor({known, filled})?.value.gt(0)
      ? 'distribution'
      : null;
  }
  if (operators.has('÷')) {
    return knownNumbers.length === 2 &&
      filledNumbers.length === 2 &&
      !knownNumbers.includes('0')
      ? 'quotient'
      : null;
  }
  return !operators.has('-') &&
    knownNumbers.some(number => filledNumbers.includes(number))
    ? 'reordering'
    : null;
}

export function readLawEquation(notation: Notation | null): LawEquation | null {
  if (
    notation?.type !== 'relation' ||
    notation.operators.some(operator => operator !== '=')
  ) {
    return null;
  }
  const sides = notation.operands.filter(isExpression);
  const known = sides.find(
    side => side.type === 'binary' && evaluateRational(side),
  );
  const open = sides.find(
    side => side.type === 'binary' && countBlanks(side) > 0,
  );
  if (
    !known ||
    !open ||
    sides.length < notation.operands.length ||
    /[a-z](?<!\\[a-z]+)|\^/.test(formatLatex(notation))
  ) {
    return null;
  }
  const valueLists = sides.map(side =>
    side === known ? [] : findBlankValues(side, known),
  );
  if (valueLists.includes(null)) {
    return null;
  }
  const filled = parseExpression(
    fillBlanks(formatLatex(open), valueLists[sides.indexOf(open)]!),
  )!;
  const law = classifyLaw(known, filled);
  return (
    law && {
      law,
      known,
      open,
      filled,
      values: valueLists.flatMap(values => values!),
    }
  );
}
