import {isJuniorHigh} from '@pintoku/common';
import {Polynomial, ZERO} from '../../math/Polynomial';
import {checkPlausibility} from './checkPlausibility';
import {writeArithmetic} from './evaluateFormula';
import {
  buildDifference,
  isOperation,
  listQuantities,
  listRelatedQuantities,
} from './formula';
import {listSolvableSteps} from './listSolvableSteps';
import {catchFailure, ReadingFailure, requireThat} from './ReadingFailure';
import {solveByEquations} from './solveByEquations';
import type {Quantity, Solution, Step, StoryModel, Written} from './types';
import {chooseWorkingUnits} from './workingUnits';
import {writeGivenValues, writeValue} from './writeValues';

/** Computes `step` into `values`, splitting off a remainder where the story has one. */
function computeStep(
  step: Step,
  values: Map<Quantity, Written>,
  model: StoryModel,
): Step {
  const {story} = model;
  const {relation, quantity, formula} = step;
  const getWritten = (operand: Quantity) => values.get(operand)!;
  const written = writeArithmetic(formula, getWritten);
  const {value} = written;
  if (value.letters.length > 0 && !isJuniorHigh(story.grade)) {
    // Sixth grade keeps every sign: x×4+200.
    values.set(quantity, written);
    return step;
  }
  if (
    relation.isUnordered &&
    value.hasMinusSign &&
    value.isRational &&
    isOperation(formula)
  ) {
    relation.formula = buildDifference(formula.right, formula.left);
    return computeStep({...step, formula: relation.formula}, values, model);
  }
  const setValue = (target: Quantity | undefined, result: Polynomial) =>
    target && values.set(target, writeValue(result, story));
  const isInexact =
    relation.quotientRounding &&
    quantity !== relation.result &&
    value.isRational &&
    !value.isInteger;
  if (!isInexact || !isOperation(formula)) {
    setValue(quantity, value);
    setValue(relation.remainder, ZERO);
    return step;
  }
  const quotient = Polynomial.from(value.coefficient.floor());
  const divisor = writeArithmetic(formula.right, getWritten).value;
  const remainder = writeValue(value.sub(quotient).mul(divisor), story).value;
  setValue(quantity, quotient.add(relation.quotientRounding === 'up' ? 1 : 0));
  setValue(relation.remainder, remainder);
  return {...step, division: {quotient, remainder}};
}

function listNeededSteps(steps: Step[], {targets}: StoryModel): Step[] {
  const needed = new Set<Quantity | undefined>(
    targets.map(target => target.quantity),
  );
  return steps.reduceRight<Step[]>((kept, step) => {
    if (!needed.has(step.quantity) && !needed.has(step.relation.remainder)) {
      return kept;
    }
    listQuantities(step.formula).forEach(quantity => needed.add(quantity));
    return [step, ...kept];
  }, []);
}

/** Solves one relation at a time. Returns null when a target needs an equation. */
function solveByArithmetic(start: Solution): Solution | null {
  const {model} = start;
  const values = new Map(start.values);
  const steps: Step[] = [];
  for (
    let [step] = listSolvableSteps(model.relations, values);
    step;
    [step] = listSolvableSteps(model.relations, values)
  ) {
    steps.push(computeStep(step, values, model));
  }
  if (!model.targets.every(({quantity}) => values.has(quantity))) {
    return null;
  }
  for (const relation of model.relations) {
    const isRedundant =
      !steps.some(step => step.relation === relation) &&
      listRelatedQuantities(relation).every(quantity => values.has(quantity));
    requireThat(
      !isRedundant ||
        writeArithmetic(relation.formula, quantity =>
          values.get(quantity)!,
        ).value.equals(values.get(relation.result)!.value),
      `the ${relation.meaning} relation of "${relation.result.label}" contradicts the others`,
    );
  }
  checkPlausibility({...start, values});
  return {...start, values, steps: listNeededSteps(steps, model)};
}

/** Junior high solves for a hidden quantity with an equation rather than by working backward. */
function prefersEquation({model: {story}, steps, values}: Solution): boolean {
  const hasLetters = [...values.values()].some(
    ({value}) => value.letters.length > 0,
  );
  const isBackward = steps.some(
    step => step.quantity !== step.relation.result && !step.division,
  );
  const operandCount = steps.flatMap(step =>
    listQuantities(step.formula),
  ).length;
  const isProportion = steps.some(
    step => step.relation.meaning === 'proportion',
  );
  const asksHiddenQuantity =
    steps.at(-1)!.quantity !== steps.at(-1)!.relation.result;
  return (
    !hasLetters &&
    (isProportion ||
      story.directions.usesEquation === true ||
      (isJuniorHigh(story.grade) &&
        isBackward &&
        asksHiddenQuantity &&
        operandCount > 2))
  );
}

/** A comparison that is understood but leads to someone who is not asked about is a distractor. */
function markUnneededComparisons({model, steps, algebra}: Solution): void {
  if (
    algebra ||
    !model.relations.every(
      ({meaning}) => meaning === 'compare' || meaning === 'times',
    )
  ) {
    return;
  }
  const needed = steps.flatMap(({relation}) => listRelatedQuantities(relation));
  const unneeded = model.relations
    .flatMap(listRelatedQuantities)
    .filter(quantity => !needed.includes(quantity));
  model.distractors.push(...unneeded.flatMap(({mention}) => mention ?? []));
}

/** Every amount of the story is used, only shapes a relation, or is a distractor. */
function checkCoverage({model, steps, algebra}: Solution): void {
  const usedRelations = [...steps, ...(algebra?.equations ?? [])].map(
    ({relation}) => relation,
  );
  requireThat(
    model.relations.every(
      relation =>
        relation.meaning !== 'half' || usedRelations.includes(relation),
    ) || model.story.hasCarriedResult,
    'a half is not accounted for',
  );
  const usedTokens = (
    model.story.hasCarriedResult ? model.relations : usedRelations
  )
    .flatMap(listRelatedQuantities)
    .map(quantity => quantity.mention?.token);
  const ignoredTokens = [...model.structuralMentions, ...model.distractors].map(
    mention => mention.token,
  );
  for (const {token} of model.story.mentions) {
    requireThat(
      usedTokens.includes(token) || ignoredTokens.includes(token),
      `amount "${token.surface}" is not accounted for`,
    );
  }
}

/** Throws ReadingFailure unless the relations determine every target sensibly. */
export function solveModel(model: StoryModel): Solution {
  requireThat(
    model.targets.length > 0 &&
      model.targets.every(({quantity}) => !quantity.value),
    'the model has no unknown target',
  );
  const workingUnits = chooseWorkingUnits(model);
  const start: Solution = {
    model,
    workingUnits,
    values: writeGivenValues(model, workingUnits),
    steps: [],
  };
  const arithmetic = solveByArithmetic(start);
  const algebraic =
    !arithmetic || prefersEquation(arithmetic)
      ? catchFailure(() => solveByEquations(start))
      : arithmetic;
  const solution = algebraic instanceof ReadingFailure ? arithmetic : algebraic;
  if (!solution) {
    throw algebraic;
  }
  markUnneededComparisons(solution);
  checkCoverage(solution);
  return solution;
}
