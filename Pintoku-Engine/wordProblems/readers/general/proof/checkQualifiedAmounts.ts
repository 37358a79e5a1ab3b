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

const CHANGE_PATTERN =
  /引|安く|高く|まけ|[上下][げが]|オフ|増|減|ふえ|へ[っり]/;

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
  if (
    amount.perUnit &&
    amount.unit.dimension === 'length' &&
    model.relations.some(({meaning}) => meaning === 'combine')
  ) {
    return 'is a speed whose direction is unread';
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
  const question = story.mentions.find(
    mention =>
      isAsked(mention) && mention.amount.unit.dimension === 'proportion',
  );
  const [{meaning, result}] = model.relations;
  const part = result.mention;
  if (
    question &&
    part &&
    meaning === 'percent' &&
    model.relations.length === 1
  ) {
    const [isChangeGiven, isChangeAsked] = [
      [...part.before, ...part.after],
      question.clause.sentence,
    ].map(tokens => CHANGE_PATTERN.test(joinSurfaces(tokens)));
    requireThat(
      isChangeGiven === isChangeAsked,
      'only one of the part and the asked share is of a change',
    );
  }
  requireThat(
    meaning !== 'speed' ||
      model.relations.length > 1 ||
      !/行(?:き|って),?[^。]*(?:もど|戻|帰)[りるっ]/.test(story.text),
    'a return trip is solved as one way',
  );
}
