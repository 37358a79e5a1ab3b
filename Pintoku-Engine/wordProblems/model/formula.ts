import type {Formula, Operation, Quantity, Relation} from './types';

export interface SignedTerm {
  formula: Formula;
  sign: 1 | -1;
}

function createOperator(operator: Operation['operator']) {
  return (...operands: Formula[]): Formula =>
    operands.reduce((left, right) => ({operator, left, right}));
}

export const buildSum = createOperator('+');
export const buildDifference = createOperator('-');
export const buildProduct = createOperator('×');
export const buildQuotient = createOperator('÷');
export const buildLcm = createOperator('lcm');
export const buildGcd = createOperator('gcd');

export function buildSquare(base: Formula): Formula {
  return {operator: 'power', left: base, right: 2};
}

export function buildRoot(radicand: Formula): Formula {
  return {operator: 'root', left: radicand, right: 2};
}

export function isOperation(formula: Formula): formula is Operation {
  return typeof formula !== 'number' && 'operator' in formula;
}

export function isQuantity(formula: Formula): formula is Quantity {
  return typeof formula !== 'number' && 'label' in formula;
}

/** Left to right, with repeats. */
export function listQuantities(formula: Formula): Quantity[] {
  if (isOperation(formula)) {
    return [formula.left, formula.right].flatMap(listQuantities);
  }
  return isQuantity(formula) ? [formula] : [];
}

export function listRelatedQuantities({result, formula}: Relation): Quantity[] {
  return [...listQuantities(formula), result];
}

export function listSignedTerms(
  formula: Formula,
  sign: 1 | -1 = 1,
): SignedTerm[] {
  if (!isOperation(formula) || !['+', '-'].includes(formula.operator)) {
    return [{formula, sign}];
  }
  const isRightPositive = (formula.operator === '+') === (sign === 1);
  return [
    ...listSignedTerms(formula.left, sign),
    ...listSignedTerms(formula.right, isRightPositive ? 1 : -1),
  ];
}

/** Keeps the order of `terms`, except that the first positive one leads. */
export function buildSignedSum(terms: SignedTerm[]): Formula {
  const first = terms.find(term => term.sign === 1);
  return terms
    .filter(term => term !== first)
    .reduce(
      (sum, {formula, sign}) =>
        (sign === 1 ? buildSum : buildDifference)(sum, formula),
      first?.formula ?? 0,
    );
}

/** Solves `value = formula` for `unknown`, which occurs once in `formula`. */
export function isolateQuantity(
  unknown: Quantity,
  formula: Formula,
  value: Formula,
): Formula {
  if (!isOperation(formula)) {
    return value;
  }
  const hasUnknown = (part: Formula) => listQuantities(part).includes(unknown);
  const terms = listSignedTerms(formula);
  if (terms.length > 1) {
    const own = terms.find(term => hasUnknown(term.formula))!;
    const moved: SignedTerm[] = [
      {formula: value, sign: own.sign},
      ...terms
        .filter(term => term !== own)
        .map((term): SignedTerm => ({
          ...term,
          sign: term.sign === own.sign ? -1 : 1,
        })),
    ];
    return isolateQuantity(
      unknown,
      own.formula,
      buildSignedSum(moved.toSorted((left, right) => right.sign - left.sign)),
    );
  }
  const {operator, left, right} = formula;
  if (operator === 'power' || operator === 'root') {
    return isolateQuantity(
      unknown,
      left,
      (operator === 'power' ? buildRoot : buildSquare)(value),
    );
  }
  if (hasUnknown(left)) {
    return isolateQuantity(
      unknown,
      left,
      (operator === '×' ? buildQuotient : buildProduct)(value, right),
    );
  }
  return isolateQuantity(
    unknown,
    right,
    operator === '×' ? buildQuotient(value, left) : buildQuotient(left, value),
  );
}

export function replaceQuantities(
  relation: Relation,
  replacements: Map<Quantity, Quantity>,
): Relation {
  const replaceIn = (formula: Formula): Formula => {
    if (isOperation(formula)) {
      return {
        ...formula,
        left: replaceIn(formula.left),
        right: replaceIn(formula.right),
      };
    }
    return isQuantity(formula)
      ? (replacements.get(formula) ?? formula)
      : formula;
  };
  return {
    ...relation,
    result: replacements.get(relation.result) ?? relation.result,
    formula: replaceIn(relation.formula),
  };
}

/** The two sides of `relation`. A root is removed by squaring both. */
export function listEquationSides({
  formula,
  result,
}: Relation): [Formula, Formula] {
  return isOperation(formula) && formula.operator === 'root'
    ? [formula.left, buildSquare(result)]
    : [formula, result];
}
