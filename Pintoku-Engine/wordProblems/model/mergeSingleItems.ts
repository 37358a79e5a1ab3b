import {isOperation, listQuantities, listRelatedQuantities} from './formula';
import type {Quantity, StoryModel} from './types';

/** The cost of 「40円のテープを1こ」 is its price, so `model` needs no step 40×1. */
export function mergeSingleItems(model: StoryModel): void {
  const countUses = (quantity: Quantity) =>
    model.relations.filter(relation =>
      listRelatedQuantities(relation).includes(quantity),
    ).length;
  model.relations = model.relations.filter(({meaning, result, formula}) => {
    const [rate, count] = listQuantities(formula);
    const isSingleItem =
      meaning === 'groups' &&
      isOperation(formula) &&
      formula.operator === '×' &&
      formula.left === rate &&
      formula.right === count &&
      count.unit.isCounter &&
      count.value?.equals(1) &&
      rate.value?.isRational &&
      rate.unit.symbol === result.unit.symbol &&
      rate.unit.dimension === 'money' &&
      [undefined, count.unit.symbol].includes(rate.perUnit?.symbol) &&
      !result.value &&
      !result.mention &&
      model.targets.every(({quantity}) => quantity !== result) &&
      countUses(rate) === 1 &&
      countUses(count) === 1 &&
      countUses(result) > 1;
    if (isSingleItem) {
      Object.assign(result, {value: rate.value, mention: rate.mention});
      model.structuralMentions.push(...(count.mention ? [count.mention] : []));
    }
    return !isSingleItem;
  });
}
