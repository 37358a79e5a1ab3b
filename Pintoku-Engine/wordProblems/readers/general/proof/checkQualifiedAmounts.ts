import {isQuantity, listSignedTerms} from '../../../model/formula';
import {requireThat} from '../../../model/ReadingFailure';
import type {Relation} from '../../../model/types';
import {
  containsLemma,
  hasInflection,
  hasLemma,
  hasTag,
  isAttribute,
  isParticle,
  joinSurfaces,
} from '../../../parsing/tokens';
import type {Mention} from '../../../parsing/types';
import {
  hasMarker,
  hasValue,
  isAsked,
  isDistributive,
  isGiven,
} from '../../mentions';
import {listRedundantMentions} from '../redundantMentions';
import {isJoint} from '../terms';
import {hasMeaning, type Reading} from './Reading';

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
  const {token, clause, before, after, modified, amount, verb} = addend;
  const previous = story.mentions.findLast(
    other => other.clause === clause && other.token.offset < token.offset,
  );
  if (
    previous &&
    hasValue(previous, 1) &&
    (isDistributive(previous) ||
      (hasTag(previous.after[0], 'per') && hasTag(verb, 'reduce'))) &&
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
    ['length', 'inch'].includes(amount.unit.dimension) &&
    hasLemma(before.at(-1), '下', '地下', '水深')
  ) {
    return 'is below a reference level';
  }
  if (
    after[0]?.surface === '入る' &&
    clause.head.length > 0 &&
    model.relations.some(
      ({meaning, result}) =>
        meaning === 'change' &&
        hasInflection(result.mention?.verb, 'progressive') &&
        hasLemma(result.mention?.verb, '入る'),
    )
  ) {
    return 'is a capacity, not a content';
  }
  if (
    after.length === 1 &&
    isParticle(after[0], 'の') &&
    model.distractors.some(other => other.token.offset === after[0].offset + 1)
  ) {
    return 'counts an item that an unused amount identifies';
  }
  if (
    containsLemma(before, '相手') &&
    story.mentions.some(mention => isAsked(mention) && isJoint(mention))
  ) {
    return 'is of an opponent outside the asked group';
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
  const groupCounts = listRedundantMentions(story);
  requireThat(
    reading.comparisons.length === 0 ||
      hasMeaning(reading, 'combine', 'change', 'groups') ||
      !story.mentions.some(
        mention =>
          isAsked(mention) &&
          hasMarker(mention, 'total') &&
          groupCounts.some(({clause}) => clause === mention.clause),
      ),
    'a total of several groups is asked, but nothing is added',
  );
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
