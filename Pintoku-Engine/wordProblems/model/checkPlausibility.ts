import {isGradeAtLeast} from '@pintoku/common';
import {isTerminating} from '../../math/decimals';
import {isCalendarUnit} from '../lexicon/counters';
import {containsTag} from '../parsing/tokens';
import {writeArithmetic} from './evaluateFormula';
import {requireThat} from './ReadingFailure';
import type {Quantity, Solution, StoryModel} from './types';
import {getConversionFactor} from './workingUnits';
import {getNumberForm} from './writeValues';

/** A school answer is not a fraction with a larger denominator unless the story has fractions. */
const MAX_UNPROMPTED_DENOMINATOR = 20n;

function mustBeWhole(
  quantity: Quantity,
  {story, relations, requiresIntegers}: StoryModel,
): boolean {
  const {unit, perUnit} = quantity;
  if (unit.dimension === 'none') {
    return requiresIntegers;
  }
  const isDivisible = story.mentions.some(
    ({amount}) =>
      amount.unit.dimension === unit.dimension &&
      amount.value?.isRational &&
      !amount.value.isInteger,
  );
  const isMean =
    containsTag(story.tokens, 'average', 'density') ||
    (perUnit !== undefined && (!perUnit.isCounter || !quantity.mention));
  const countsPeriods =
    isCalendarUnit(unit) &&
    !perUnit &&
    relations.every(({meaning}) => meaning === 'groups');
  return (
    (unit.isCounter ||
      countsPeriods ||
      ['money', 'ordinal', 'age', 'months', 'clock'].includes(
        unit.dimension,
      )) &&
    !isDivisible &&
    !isMean &&
    !story.directions.rounding
  );
}

const MAX_CLOCK_MINUTES = 48 * 60;

/** Ends the reading on a negative amount, 2.5 people or a value that no workbook would ask for. */
export function checkPlausibility({
  model,
  values,
  workingUnits,
}: Solution): void {
  const {story} = model;
  for (const [quantity, {value}] of values) {
    if (value.letters.length > 0) {
      continue;
    }
    const description = `"${quantity.label}" is ${value}`;
    requireThat(
      model.allowsNegatives || value.compare(0) >= 0,
      `${description}, which is negative`,
    );
    requireThat(
      value.isInteger || !mustBeWhole(quantity, model),
      `${description}, which is not whole`,
    );
    requireThat(
      quantity.unit.dimension !== 'clock' ||
        value.compare(MAX_CLOCK_MINUTES) <= 0,
      `${description}, which is later than the next day`,
    );
  }
  for (const {quantity, units} of model.targets) {
    const {coefficient, isRational, isZero} = values
      .get(quantity)!
      .value.div(
        getConversionFactor({...quantity, unit: units.at(-1)!}, workingUnits),
      );
    requireThat(
      !isZero ||
        model.allowsNegatives ||
        model.relations.some(relation =>
          [relation.result, relation.remainder].includes(quantity),
        ) ||
        story.mentions.some(({amount}) => amount.value?.isZero),
      `the hidden amount "${quantity.label}" is 0`,
    );
    requireThat(
      !story.directions.asksInteger ||
        story.directions.rounding ||
        coefficient.d === 1n,
      `"${quantity.label}" is ${coefficient}, not the integer asked for`,
    );
    const isFractionExpected =
      getNumberForm(story) !== 'decimal' ||
      (isGradeAtLeast(story.grade, 'E3') &&
        coefficient.d <= MAX_UNPROMPTED_DENOMINATOR &&
        !story.text.includes('.') &&
        !containsTag(story.tokens, 'approximate'));
    requireThat(
      !isRational ||
        isTerminating(coefficient) ||
        isFractionExpected ||
        story.directions.rounding,
      `"${quantity.label}" is ${coefficient}, which does not terminate`,
    );
  }
  for (const ordering of model.orderings) {
    const [lower, upper] = ordering.map(
      formula =>
        writeArithmetic(formula, quantity => values.get(quantity)!).value,
    );
    requireThat(
      lower.letters.length + upper.letters.length > 0 ||
        lower.compare(upper) <= 0,
      `${lower} exceeds its bound ${upper}`,
    );
  }
}
