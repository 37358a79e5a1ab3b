import {getUnit} from '../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
  isOperation,
  isQuantity,
  listQuantities,
} from './formula';
import type {Quantity, Relation, StoryModel} from './types';

/**
 * 和差算 and 分配算: two unknown parts of a known total, one given in terms of
 * the other. Counting both in terms of that other part avoids an equation.
 */
export function equalizeParts(model: StoryModel): StoryModel {
  const link = model.relations.find(
    ({meaning, result}) =>
      ['compare', 'times'].includes(meaning) && !result.value,
  );
  const formula = link?.formula;
  if (
    !link ||
    !formula ||
    !isOperation(formula) ||
    !isQuantity(formula.left) ||
    formula.left.value
  ) {
    return model;
  }
  const {left: part, right: amount, operator} = formula;
  const total = model.relations.find(relation => {
    const parts = listQuantities(relation.formula);
    return (
      relation.meaning === 'combine' &&
      relation.result.value &&
      parts.length === 2 &&
      parts.includes(part) &&
      parts.includes(link.result)
    );
  });
  if (!total) {
    return model;
  }
  const multiple: Quantity = {label: '全体の 倍の 数', unit: getUnit('倍')};
  const doubled: Quantity = {label: `${part.label}の 2つ分`, unit: part.unit};
  const replacements: Relation[] =
    operator === '×'
      ? [
          {meaning: 'equalize', result: multiple, formula: buildSum(amount, 1)},
          {
            meaning: 'times',
            result: total.result,
            formula: buildProduct(part, multiple),
          },
        ]
      : [
          {
            meaning: 'equalize',
            result: doubled,
            formula: (operator === '+' ? buildDifference : buildSum)(
              total.result,
              amount,
            ),
          },
          {meaning: 'half', result: part, formula: buildQuotient(doubled, 2)},
        ];
  return {
    ...model,
    relations: [
      ...replacements,
      ...model.relations.filter(relation => relation !== total),
    ],
  };
}
