import {Polynomial, type PolynomialLike} from '../../math/Polynomial';
import {NO_UNIT, type Unit} from '../lexicon/counters';
import type {Mention, Story} from '../parsing/types';
import {listRelatedQuantities} from './formula';
import {requireOne} from './ReadingFailure';
import type {
  Formula,
  Insight,
  Meaning,
  Quantity,
  Relation,
  StoryModel,
} from './types';

/** Collects the quantities and relations of one reading. */
export class ModelBuilder {
  readonly model: StoryModel;

  constructor(readonly story: Story) {
    this.model = {
      story,
      relations: [],
      targets: [],
      distractors: [],
      structuralMentions: [],
      preferredUnknowns: [],
      orderings: [],
      allowsNegatives: false,
      requiresIntegers: false,
    };
  }

  addRelation(
    meaning: Meaning,
    result: Quantity,
    formula: Formula,
    details: Partial<Relation> = {},
  ): Relation {
    const relation = {meaning, result, formula, ...details};
    this.model.relations.push(relation);
    return relation;
  }

  /** Returns a new quantity that equals `formula`. */
  deriveQuantity(
    meaning: Meaning,
    label: string,
    unit: Unit,
    formula: Formula,
    insight?: Insight,
  ): Quantity {
    return this.addRelation(meaning, {label, unit}, formula, {insight}).result;
  }

  listQuantities(): Quantity[] {
    return this.model.relations.flatMap(listRelatedQuantities);
  }

  addTarget(quantity: Quantity, question: Mention, name?: string): void {
    const {unit, printedUnits} = question.amount;
    const isUnitAsked =
      unit !== NO_UNIT && unit.dimension === quantity.unit.dimension;
    // 「どれだけ」 is answered the way the story writes its amounts.
    const compound = this.story.mentions.find(
      ({amount}) =>
        amount.printedUnits.length > 1 &&
        amount.unit.dimension === quantity.unit.dimension,
    );
    this.model.targets.push({
      quantity,
      units: isUnitAsked
        ? printedUnits
        : (compound?.amount.printedUnits ?? [quantity.unit]),
      name,
    });
    this.markStructural(question);
  }

  /** Makes a target of each of `quantities` that the story asks for. */
  addAskedTargets(quantities = this.listQuantities()): void {
    for (const question of this.story.mentions.filter(
      ({amount}) => amount.status === 'asked',
    )) {
      this.addTarget(
        requireOne(
          [...new Set(quantities)].filter(({mention}) => mention === question),
          'asked quantity',
        ),
        question,
      );
    }
  }

  markStructural(...mentions: Mention[]): void {
    this.model.structuralMentions.push(...mentions);
  }

  markDistractor(...mentions: Mention[]): void {
    this.model.distractors.push(...mentions);
  }
}

export function createQuantity(mention: Mention, label: string): Quantity {
  const {unit, perUnit, value} = mention.amount;
  return {label, unit, perUnit, value, mention};
}

/** Gives `quantity` the value and the unit that `mention` states. */
export function assignMention(quantity: Quantity, mention: Mention): Quantity {
  return Object.assign(quantity, createQuantity(mention, quantity.label));
}

/** A value that the story implies without printing it. */
export function createConstant(
  label: string,
  value: PolynomialLike,
  unit = NO_UNIT,
): Quantity {
  return {label, unit, value: Polynomial.from(value)};
}

/** Like createQuantity, with `fallbackUnit` for a question or a listed number that prints no unit. */
export function createMeasure(
  mention: Mention,
  label: string,
  fallbackUnit: Unit,
): Quantity {
  const quantity = createQuantity(mention, label);
  return quantity.unit === NO_UNIT
    ? {...quantity, unit: fallbackUnit}
    : quantity;
}
