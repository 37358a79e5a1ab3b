import type {ModelBuilder} from '../../model/ModelBuilder';
import {isParticle} from '../../parsing/tokens';
import {getDirection} from './comparisonPhrases';
import {relateExcess} from './relateExcess';
import {relateMultiple} from './relateMultiple';
import {describesPart, relatePart} from './relatePart';
import {relatePercentChange} from './relatePercentChange';
import type {Term} from './terms';

/** Relates the amounts that each comparison names, adding to `terms` those that the story does not state. */
export function relateComparisons(
  builder: ModelBuilder,
  comparisons: Term[],
  terms: Term[],
): void {
  comparisons.forEach((comparison, index) => {
    const isStandard = (mention?: Term) =>
      mention?.kind === 'proportion' && isParticle(mention.after[0], 'より');
    if (comparison.kind !== 'proportion') {
      const previous = comparisons[index - 1];
      relateExcess(
        builder,
        comparison,
        isStandard(previous) ? previous : undefined,
        terms,
      );
    } else if (!isStandard(comparison)) {
      const [mention] = comparison.sources;
      if (
        comparison.amount.unit.symbol !== '倍' &&
        getDirection(comparison) !== 0
      ) {
        relatePercentChange(builder, mention, terms);
      } else {
        (describesPart(mention) ? relatePart : relateMultiple)(
          builder,
          mention,
          terms,
        );
      }
    }
  });
}
