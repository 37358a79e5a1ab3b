import {isGradeAtLeast} from '@pintoku/common';
import {Polynomial} from '../../math/Polynomial';
import {
  solveLinearEquation,
  solveQuadraticEquation,
  solveSystem,
} from '../../rules/equations';
import {checkPlausibility} from './checkPlausibility';
import {writeAlgebra} from './evaluateFormula';
import {
  listEquationSides,
  listQuantities,
  listRelatedQuantities,
} from './formula';
import {listSolvableSteps} from './listSolvableSteps';
import {catchFailure, ReadingFailure, requireThat} from './ReadingFailure';
import type {Quantity, Relation, Solution, Step, Written} from './types';
import {writeValue} from './writeValues';

export const UNKNOWN_LETTERS = ['x', 'y'];

type Expressions = Map<Quantity, Written>;

/** Prefers a relation read forward, then the shortest expression: 15-x before 1480-120x. */
function findNextStep(
  relations: Relation[],
  expressions: Expressions,
): [Step, Written] | undefined {
  const getCost = ([{quantity, relation}, {latex}]: [Step, Written]) =>
    quantity === relation.result ? 0 : latex.length;
  return listSolvableSteps(relations, expressions)
    .flatMap((step): [Step, Written][] => {
      const written = catchFailure(() =>
        writeAlgebra(step.formula, quantity => expressions.get(quantity)!),
      );
      return written instanceof ReadingFailure ||
        written.value.getDenominator().letters.length > 0
        ? []
        : [[step, written]];
    })
    .sort((left, right) => getCost(left) - getCost(right))[0];
}

function writeEquation(relation: Relation, expressions: Expressions) {
  if (relation.meaning === 'proportion') {
    // d = b × c ÷ a is the proportion a : b = c : d.
    const terms = listRelatedQuantities(relation).map(quantity =>
      expressions.get(quantity)!,
    );
    const [b, c, a, d] = terms.map(({latex, value}) =>
      value.terms.length > 1 ? `(${latex})` : latex,
    );
    const difference = terms[0].value
      .mul(terms[1].value)
      .sub(terms[2].value.mul(terms[3].value));
    return {relation, difference, latex: `${a}:${b}=${c}:${d}`};
  }
  const [left, right] = listEquationSides(relation).map(side =>
    writeAlgebra(side, quantity => expressions.get(quantity)!),
  );
  const difference = left.value.sub(right.value);
  const sides = right.value.letters.length > 0 ? [right, left] : [left, right];
  return {relation, difference, latex: sides.map(side => side.latex).join('=')};
}

function listRoots(
  equations: {latex: string; difference: Polynomial}[],
): Record<string, Polynomial>[] {
  const sources = equations.map(equation => equation.latex);
  if (equations.length === 2) {
    const system = solveSystem(sources);
    return system
      ? [
          Object.fromEntries(
            [system.first, system.second].map(({letter, value}) => [
              letter,
              value,
            ]),
          ),
        ]
      : [];
  }
  const [{difference}] = equations;
  if (difference.degree === 1) {
    const solution = solveLinearEquation(sources[0]);
    return solution ? [{x: solution.value}] : [];
  }
  const [c, b, a] = [0, 1, 2].map(exponent =>
    difference.getCoefficient('x', exponent),
  );
  const hasRealRoots =
    difference.degree === 2 && b.pow(2).compare(a.mul(c).mul(4)) >= 0;
  return hasRealRoots
    ? (solveQuadraticEquation(sources[0])?.roots ?? []).map(x => ({x}))
    : [];
}

function solveForUnknowns(start: Solution, unknowns: Quantity[]): Solution {
  const {model} = start;
  const expressions = new Map(start.values);
  unknowns.forEach((quantity, index) => {
    const letter = UNKNOWN_LETTERS[index];
    expressions.set(quantity, {
      value: Polynomial.fromLetter(letter),
      latex: letter,
    });
  });
  const steps: Step[] = [];
  for (
    let next = findNextStep(model.relations, expressions);
    next;
    next = findNextStep(model.relations, expressions)
  ) {
    steps.push(next[0]);
    expressions.set(next[0].quantity, next[1]);
  }
  const remaining = model.relations.filter(
    relation => !steps.some(step => step.relation === relation),
  );
  requireThat(
    remaining.length === unknowns.length &&
      [
        ...remaining.flatMap(listRelatedQuantities),
        ...model.targets.map(target => target.quantity),
      ].every(quantity => expressions.has(quantity)),
    `${unknowns.length} unknowns leave ${remaining.length} relations`,
  );
  const equations = remaining.map(relation =>
    writeEquation(relation, expressions),
  );
  const candidates = listRoots(equations).map(
    root =>
      new Map(
        Array.from(expressions, ([quantity, written]) => [
          quantity,
          written.value.letters.length > 0
            ? writeValue(written.value.substituteValues(root), model.story)
            : written,
        ]),
      ),
  );
  const [values, alternativeValues] = candidates.filter(
    candidate =>
      (model.allowsNegatives ||
        unknowns.every(quantity => !candidate.get(quantity)!.value.isZero)) &&
      !(
        catchFailure(() =>
          checkPlausibility({...start, values: candidate}),
        ) instanceof ReadingFailure
      ),
  );
  requireThat(
    values,
    `no root of ${equations.map(({latex}) => latex)} fits the story`,
  );
  requireThat(
    !alternativeValues || model.targets.length === 1,
    'two roots fit a question with several targets',
  );
  return {
    ...start,
    values,
    alternativeValues,
    steps,
    algebra: {
      unknowns,
      expressions,
      equations,
      degree: equations[0].difference.degree,
    },
  };
}

function listUnknownChoices({model, values}: Solution): Quantity[][] {
  const results = model.relations.map(relation => relation.result);
  const candidates = [
    ...new Set([
      ...model.preferredUnknowns,
      ...model.targets
        .map(target => target.quantity)
        .filter(quantity => !results.includes(quantity)),
      ...model.relations
        .flatMap(({formula}) => listQuantities(formula))
        .filter(quantity => !results.includes(quantity)),
      ...model.targets.map(target => target.quantity),
    ]),
  ].filter(quantity => !values.has(quantity));
  const singles = candidates.map(quantity => [quantity]);
  const pairs = candidates.length >= 2 ? [candidates.slice(0, 2)] : [];
  const prefersSystem =
    isGradeAtLeast(model.story.grade, 'J2') &&
    Math.max(model.targets.length, model.preferredUnknowns.length) === 2;
  return prefersSystem ? [...pairs, ...singles] : [...singles, ...pairs];
}

/** Calls one or two unknowns x and y, expresses the rest in them, and solves the relations left over. */
export function solveByEquations(start: Solution): Solution {
  requireThat(
    [...start.values.values()].every(({value}) => value.isRational),
    'an equation needs rational given values',
  );
  let failure = new ReadingFailure('the model has no unknown');
  for (const unknowns of listUnknownChoices(start)) {
    const solution = catchFailure(() => solveForUnknowns(start, unknowns));
    if (!(solution instanceof ReadingFailure)) {
      return solution;
    }
    failure = solution;
  }
  throw failure;
}
