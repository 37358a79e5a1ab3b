import {
  countDecimalPlaces,
  getPowerOfTen,
  getTrailingExponent,
  isTerminating,
} from '../../math/decimals';
import {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {listRelatedQuantities, replaceQuantities} from '../model/formula';
import {catchFailure, ReadingFailure} from '../model/ReadingFailure';
import {solveModel} from '../model/solveModel';
import type {Quantity, Solution, StoryModel} from '../model/types';
import {formatUnit} from '../teaching/formatAmount';
import {classifySolution} from './classifySolution';

/** An equation is slower to solve and less often comes out whole. */
const TRIAL_COUNTS = {arithmetic: 80, equation: 12};

/** Returns the givens that are printed once as plain digits and are not facts such as 1週間は7日. */
function listFreeGivens({model}: Solution, text: string): Quantity[] {
  const quantities = [
    ...new Set(model.relations.flatMap(listRelatedQuantities)),
  ];
  const impliedDimensions = quantities
    .filter(({value, mention}) => value && !mention)
    .map(({unit}) => unit.dimension);
  return quantities.filter(({mention, value, unit, perUnit}) => {
    const latex = mention?.amount.latex ?? '';
    return (
      /^[\d.]+$/.test(latex) &&
      value!.compare(1) !== 0 &&
      !model.structuralMentions.includes(mention!) &&
      !value!.isZero &&
      ![perUnit?.dimension, ...impliedDimensions].includes(unit.dimension) &&
      !/^(?:玉|札|さつ|硬貨)/.test(mention!.after[0]?.surface ?? '') &&
      !(unit.dimension === 'money' && /^[15]00+$/.test(latex)) &&
      text.split(
        new RegExp(`(?<![\\d.])${latex.replace('.', '\\.')}(?![\\d.])`),
      ).length === 2 &&
      text.includes(latex + unit.spelling)
    );
  });
}

/** A nearby number with as many significant places, which stays under 10 or 100 when the original is. */
function pickNearbyValue({value, unit}: Quantity, random: Random): Polynomial {
  const step = getPowerOfTen(getTrailingExponent(value!.coefficient));
  const count = value!.coefficient.div(step).valueOf();
  const limit = 10 ** `${count}`.length - 1;
  const spread = unit.dimension === 'age' || unit.symbol === '点' ? 0.1 : 0.35;
  const [min, max] = [
    Math.max(2, Math.floor(count * (1 - spread)) - 1),
    Math.min(limit, Math.ceil(count * (1 + spread)) + 1),
  ];
  return Polynomial.from(step.mul(random.pickInteger(min, max))).withDecimals();
}

function replaceValues(
  model: StoryModel,
  values: Map<Quantity, Polynomial>,
): StoryModel {
  const copies = new Map(
    Array.from(values, ([quantity, value]) => [quantity, {...quantity, value}]),
  );
  return {
    ...model,
    relations: model.relations.map(relation =>
      replaceQuantities(relation, copies),
    ),
  };
}

/** Every value found comes out as neatly as the original's did. */
function isAsNeat(variant: Solution, original: Solution): boolean {
  const countPlaces = ({coefficient, isRational}: Polynomial) =>
    isRational && isTerminating(coefficient)
      ? countDecimalPlaces(coefficient)
      : Infinity;
  return (
    classifySolution(variant) === classifySolution(original) &&
    Array.from(original.values).every(([quantity, {value}]) => {
      const other = variant.values.get(quantity)?.value;
      return (
        !other ||
        (other.isZero === value.isZero &&
          countPlaces(other) <= countPlaces(value) &&
          !other.hasRoot)
      );
    })
  );
}

/** Returns the story of `text` with other numbers, or undefined when no trial comes out neatly. */
export function renumberStory(
  solution: Solution,
  text: string,
  random: Random,
): string | undefined {
  const givens = listFreeGivens(solution, text);
  const trialCount =
    givens.length > 0
      ? TRIAL_COUNTS[solution.algebra ? 'equation' : 'arithmetic']
      : 0;
  for (let trial = 0; trial < trialCount; trial++) {
    const values = new Map(
      givens.map(quantity => [quantity, pickNearbyValue(quantity, random)]),
    );
    const variant = catchFailure(() =>
      solveModel(replaceValues(solution.model, values)),
    );
    const isNew =
      givens.some(quantity => !values.get(quantity)!.equals(quantity.value!)) &&
      new Set(Array.from(values.values(), String)).size === givens.length;
    if (
      isNew &&
      !(variant instanceof ReadingFailure) &&
      isAsNeat(variant, solution)
    ) {
      const replacements = new Map(
        givens.map(quantity => [
          quantity.mention!.amount.latex + quantity.unit.spelling,
          `${values.get(quantity)}${formatUnit(quantity.unit, `${values.get(quantity)}`)}`,
        ]),
      );
      const pattern = new RegExp(
        `(?<![\\d.])(?:${[...replacements.keys()].join('|').replaceAll('.', '\\.')})(?!(?<=\\d)[\\d.])`,
        'g',
      );
      return text.replace(pattern, printed => replacements.get(printed)!);
    }
  }
  return undefined;
}
