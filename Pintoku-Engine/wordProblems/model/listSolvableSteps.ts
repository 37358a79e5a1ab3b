import {isolateQuantity, listRelatedQuantities} from './formula';
import type {Meaning, Quantity, Relation, Step} from './types';

const FORWARD_ONLY_MEANINGS: Meaning[] = ['commonMultiple', 'commonDivisor'];

/** Returns a step for each relation in which exactly one operand is not in `known`. */
export function listSolvableSteps(
  relations: Relation[],
  known: Map<Quantity, unknown>,
): Step[] {
  return relations.flatMap(relation => {
    const {result, formula, meaning} = relation;
    const unknowns = listRelatedQuantities(relation).filter(
      quantity => !known.has(quantity),
    );
    const [quantity] = unknowns;
    if (unknowns.length !== 1) {
      return [];
    }
    if (quantity === result) {
      return [{relation, quantity, formula}];
    }
    return FORWARD_ONLY_MEANINGS.includes(meaning)
      ? []
      : [
          {
            relation,
            quantity,
            formula: isolateQuantity(quantity, formula, result),
          },
        ];
  });
}
