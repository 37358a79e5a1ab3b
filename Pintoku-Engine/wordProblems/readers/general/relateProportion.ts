import {PROPORTION_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
  listQuantities,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {hasTag} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {isAsked} from '../mentions';
import {getDirection} from './comparisonPhrases';

/** Relates `result` to `base` through the multiple, percentage or fraction of `mention`. */
export function relateProportion(
  builder: ModelBuilder,
  mention: Mention,
  base: Quantity,
  result: Quantity,
): void {
  const isTimes = mention.amount.unit.symbol === '倍';
  const share = {
    ...createQuantity(mention, isTimes ? '倍' : '割合'),
    ...(mention.amount.unit.dimension === 'none' && {unit: PROPORTION_UNIT}),
  };
  requireThat(
    !isAsked(mention) ||
      !builder.model.relations.some(
        relation =>
          relation.result === result &&
          listQuantities(relation.formula).includes(base),
      ),
    `"${mention.token.surface}" repeats another proportion`,
  );
  const direction = isTimes ? 0 : getDirection(mention);
  if (isAsked(mention)) {
    builder.addTarget(share, mention);
  }
  if (hasTag(mention.token, 'half')) {
    builder.markStructural(mention);
    builder.addRelation('half', result, buildQuotient(base, 2));
    return;
  }
  const factor = direction
    ? builder.deriveQuantity(
        'percentChange',
        `${result.label}の 割合`,
        PROPORTION_UNIT,
        (direction > 0 ? buildSum : buildDifference)(1, share),
      )
    : share;
  share.label = direction
    ? `${direction > 0 ? 'ふえる' : 'へる'} 割合`
    : share.label;
  builder.addRelation(
    isTimes ? 'times' : 'percent',
    result,
    buildProduct(base, factor),
  );
}
