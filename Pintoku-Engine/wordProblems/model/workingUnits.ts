import {isGradeAtLeast} from '@pintoku/common';
import Fraction from 'fraction.js';
import {isTerminating} from '../../math/decimals';
import {getSum} from '../../math/integers';
import {
  findUnit,
  getUnit,
  PROPORTION_UNIT,
  type Unit,
} from '../lexicon/counters';
import {listRelatedQuantities} from './formula';
import type {Quantity, StoryModel} from './types';

type WorkingUnits = Map<string, Unit>;

export function getWorkingUnit(unit: Unit, workingUnits: WorkingUnits): Unit {
  const workingUnit = workingUnits.get(unit.dimension);
  return !workingUnit || workingUnit.size.equals(unit.size)
    ? unit
    : workingUnit;
}

/** Returns the factor that takes a value in the given units to working units. */
export function getConversionFactor(
  {unit, perUnit}: Pick<Quantity, 'unit' | 'perUnit'>,
  workingUnits: WorkingUnits,
): Fraction {
  const getFactor = (from?: Unit) =>
    from
      ? from.size.div(getWorkingUnit(from, workingUnits).size)
      : new Fraction(1);
  return getFactor(unit).div(getFactor(perUnit));
}

/** Lower is better: few conversions, and whole numbers after them. */
function scoreUnits(
  model: StoryModel,
  givens: Quantity[],
  workingUnits: WorkingUnits,
): number {
  const {grade, directions} = model.story;
  const decimalPenalty = isGradeAtLeast(grade, 'E4') ? 0.8 : 4;
  const fractionPenalty =
    directions.answerForm === 'fraction' || isGradeAtLeast(grade, 'J1')
      ? 0.4
      : 8;
  const givenScores = givens.map(quantity => {
    const factor = getConversionFactor(quantity, workingUnits);
    const {coefficient} = quantity.value!.mul(factor);
    const formPenalty = isTerminating(coefficient)
      ? decimalPenalty
      : fractionPenalty;
    return factor.equals(1)
      ? 0
      : (quantity.perUnit ? 2 : 1) + (coefficient.d === 1n ? 0 : formPenalty);
  });
  const dozenPenalty = [...workingUnits.values()].some(
    unit => unit.symbol === 'ダース',
  )
    ? 10
    : 0;
  const targetScores = model.targets.map(({quantity, units}) =>
    getConversionFactor(
      {...quantity, unit: units.at(-1)!},
      workingUnits,
    ).equals(1)
      ? 0
      : quantity.perUnit
        ? 2.5
        : 1,
  );
  return getSum([...givenScores, ...targetScores, dozenPenalty]);
}

/** A formula for an area or a volume ties its unit to the unit of length. */
function fixDependentUnits(
  {relations}: StoryModel,
  choice: WorkingUnits,
): WorkingUnits {
  const workingUnits = new Map(choice).set('proportion', PROPORTION_UNIT);
  const meanings = relations.map(relation => relation.meaning);
  if (meanings.includes('clock')) {
    workingUnits.set('time', getUnit('分'));
  }
  if (meanings.includes('geometry')) {
    for (const exponent of [2, 3]) {
      const unit = findUnit(`${choice.get('length')?.symbol}^${exponent}`);
      if (unit) {
        workingUnits.set(unit.dimension, unit);
      }
    }
  }
  return workingUnits;
}

/** Chooses one unit per dimension, so that readers never convert. */
export function chooseWorkingUnits(model: StoryModel): WorkingUnits {
  const givens = [
    ...new Set(model.relations.flatMap(listRelatedQuantities)),
  ].filter(quantity => quantity.value);
  const units = [
    ...givens.flatMap(({unit, perUnit}) => [unit, perUnit]),
    ...model.targets.flatMap(target => [
      target.units.at(-1),
      target.quantity.perUnit,
    ]),
  ]
    .filter(unit => unit !== undefined)
    .filter(
      (unit, index, all) =>
        all.findIndex(({symbol}) => symbol === unit.symbol) === index,
    );
  return [...new Set(units.map(unit => unit.dimension))]
    .reduce<WorkingUnits[]>(
      (choices, dimension) =>
        choices.flatMap(choice =>
          units
            .filter(unit => unit.dimension === dimension)
            .map(unit => new Map(choice).set(dimension, unit)),
        ),
      [new Map()],
    )
    .map(choice => fixDependentUnits(model, choice))
    .reduce((best, choice) =>
      scoreUnits(model, givens, choice) < scoreUnits(model, givens, best)
        ? choice
        : best,
    );
}
