import {isQuantity, listSignedTerms} from '../../../model/formula';
import {requireThat} from '../../../model/ReadingFailure';
import type {Relation} from '../../../model/types';
import {
  hasLemma,
  hasTag,
  isAttribute,
  joinSurfaces,
} from '../../../parsing/tokens';
import type {Mention} from '../../../parsing/types';
import {hasValue, isAsked, isDistributive, isGiven} from '../../mentions';
import type {Reading} from './Reading';

const REDUCTION_PATTERN = /引|安|まけ|下げ|オフ/;

function listGivenAddends({formula}: Relation): Mention[] {
  const terms = listSignedTerms(formula);
  return terms
    .flatMap(term =>
      terms.length > 1 && isQuantity(term.formula)
        ? (term.formula.mention ?? [])
        : [],
    )
    .filter(isGiven);
}

/** Returns why `addend` is not a plain amount that can be added once. */
function findQualifier(
  addend: Mention,
  {story, model}: Reading,
): string | undefined {
  const {token, clause, before, after, modified, amount} = addend;
  const previous = story.mentions.findLast(
    other => other.clause === clause && other.token.offset < token.offset,
  );
  if (
    previous &&
    hasValue(previous, 1) &&
    isDistributive(previous) &&
    previous.after.length === 1
  ) {
    return 'applies to each item';
  }
  if (amount.unit.dimension === 'time' && hasTag(after[0], 'every')) {
    return 'is a period';
  }
  if (
    amount.unit.dimension === 'length' &&
    hasLemma(before.at(-1), '下', '地下', '水深')
  ) {
    return 'is below a reference level';
  }
  return modified.some(isAttribute) &&
    model.distractors.some(other => other.clause === clause)
    ? 'only defines a rate'
    : undefined;
}

/** The words attached to an amount must allow the role that its relation gives it. */
export function checkQualifiedAmounts(reading: Reading): void {
  const {story, model} = reading;
  for (const addend of model.relations.flatMap(listGivenAddends)) {
    const qualifier = findQualifier(addend, reading);
    requireThat(!qualifier, `"${addend.token.surface}" ${qualifier}`);
  }
  const isShareOfDiscount = model.relations.some(
    ({meaning, result}) =>
      meaning === 'percent' &&
      result.value &&
      hasTag(result.mention?.after[0], 'discount'),
  );
  requireThat(
    !isShareOfDiscount ||
      story.mentions
        .filter(isAsked)
        .every(
          ({amount, clause}) =>
            amount.unit.dimension !== 'proportion' ||
            REDUCTION_PATTERN.test(joinSurfaces(clause.sentence)),
        ),
    'the share of the discount is solved, but that of the price is asked',
  );
}
