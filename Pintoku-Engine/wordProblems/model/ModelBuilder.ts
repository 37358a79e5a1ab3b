import {NO_UNIT, type Unit} from '../lexicon/counters';
import type {Mention, Story} from '../parsing/types';
import {listRelatedQuantities} from './formula';
import type {Formula, Meaning, Quantity, Relation, StoryModel} from './types';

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
  ): Quantity {
    return this.addRelation(meaning, {label, unit}, formula).result;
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
