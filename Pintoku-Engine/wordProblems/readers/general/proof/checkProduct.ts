import {isClassifier} from '../../../lexicon/counters';
import {requireThat} from '../../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  isPerson,
} from '../../../parsing/tokens';
import type {Story} from '../../../parsing/types';
import {
  getParticle,
  hasMarker,
  hasValue,
  isDistributive,
  isGiven,
  listMentions,
} from '../../mentions';
import {getDirection} from '../comparisonPhrases';
import {findConflict, getStatedFrame, listWords} from '../frames';
import {getNounKind, type RateTerm} from '../linkRates';
import {hasRole, isMoney, type Term} from '../terms';
import {areDisjointNouns, coversWord, isSameEvent} from '../wordRelations';

/** `count` must count the things that `rate` is an amount for each of. */
export function checkCount(
  {term, denominator: {noun, unit}}: RateTerm,
  count: Term,
  story: Story,
): void {
  const countUnit = count.quantity.unit;
  const items = listWords(count.frame, 'item');
  const isSameUnit =
    !unit ||
    !unit.isCounter ||
    unit.dimension === countUnit.dimension ||
    (noun && getNounKind(noun) === countUnit.dimension) ||
    items.some(item => getNounKind(item) === unit.dimension) ||
    countUnit.dimension === 'parts' ||
    [unit, countUnit].some(({symbol}) => symbol === '個' || symbol === '') ||
    [unit, countUnit].every(isClassifier);
  const isSameNoun =
    !noun ||
    unit?.isCounter === false ||
    (unit?.symbol === countUnit.symbol &&
      (items.length === 0 || !isClassifier(unit))) ||
    getNounKind(noun) === countUnit.dimension ||
    ((isClassifier(countUnit) || !unit) &&
      (items.length === 0 ||
        listWords(count.frame, 'item', 'quality').some(
          item => coversWord(item, noun) || coversWord(noun, item),
        )));
  // In 「3枚の壁にそれぞれ25枚」 the count is the one before それぞれ.
  const distributor = story.mentions.findLast(
    ({token, clause}) =>
      hasMarker(term, 'each') &&
      !noun &&
      clause === term.clause &&
      token.offset < term.token.offset &&
      token.amount!.unit.isCounter &&
      !token.amount!.value?.equals(1),
  );
  const isOtherCount =
    (noun &&
      isPerson(noun) &&
      items.length > 0 &&
      items.every(
        item => hasLemma(item, '先生', '大人') && areDisjointNouns(noun, item),
      )) ||
    (hasTag(count.after[0], 'later') && !unit) ||
    (distributor &&
      !distributor.amount.value?.equals(count.amount.value ?? 0) &&
      distributor.clause !== count.clause);
  requireThat(
    count.isDerived || (isSameUnit && isSameNoun && !isOtherCount),
    `"${count.token.surface}" does not count the denominator of "${term.token.surface}"`,
  );
}

/** `rate` must apply to all of `count`, and be the only amount that does. */
export function checkProduct(rate: RateTerm, count: Term, story: Story): void {
  const {
    term,
    denominator: {unit},
  } = rate;
  checkCount(rate, count, story);
  requireThat(
    !hasTag(term.after[0], 'discount') &&
      !(
        hasRole(term, 'remainder') &&
        rate.unitMention &&
        rate.unitMention.clause !== term.clause
      ),
    `the rate "${term.token.surface}" is a discount or a remainder`,
  );
  requireThat(
    !isMoney(count.kind) || unit,
    `the rate "${term.token.surface}" is not per unit of money`,
  );
  requireThat(
    count.clause.sentence === term.clause.sentence ||
      !containsLemma(term.after, 'これ') ||
      !listMentions(story, 'proportion').some(
        ({clause}) => clause === term.clause,
      ),
    `"${term.token.surface}" is compared before it is multiplied`,
  );
  requireThat(
    !rate.unitMention ||
      count.kind !== '人' ||
      getParticle(rate.unitMention) !== 'で' ||
      !containsTag(listWords(getStatedFrame(term.frame), 'party'), 'name'),
    `"${term.token.surface}" is of one named person, not of each`,
  );
  // People who act together take no longer than one of them.
  requireThat(
    term.kind !== 'time' ||
      count.kind !== '人' ||
      containsTag(story.tokens, 'distributive', 'per', 'each', 'divide'),
    `"${term.token.surface}" may not be a time for each person`,
  );
  // 「友だち3人をさそって」 leaves out the one who pays too.
  requireThat(
    !(
      isMoney(term.kind) &&
      count.kind === '人' &&
      !count.isDerived &&
      ['を', 'と'].includes(getParticle(count) ?? '') &&
      listMentions(story, '人').filter(other => !hasValue(other, 1)).length ===
        1
    ),
    `"${count.token.surface}" may leave out the subject`,
  );
  const rebate = story.mentions.find(
    other =>
      other.token.offset > term.token.offset &&
      other.token.offset < count.token.offset &&
      getDirection(other) < 0 &&
      other.amount.unit.dimension === term.kind,
  );
  requireThat(
    !rebate || !isMoney(term.kind),
    `"${rebate?.token.surface}" may be off each or off all`,
  );
  // 「毎日4個作り、3個食べます。7日では」
  const follower =
    story.mentions[
      story.mentions.findIndex(({token}) => token === term.token) + 1
    ];
  requireThat(
    !(
      follower &&
      isGiven(follower) &&
      follower.clause !== term.clause &&
      follower.clause.sentence === term.clause.sentence &&
      follower.amount.unit.dimension === term.amount.unit.dimension &&
      count.token.offset > follower.token.offset &&
      !isDistributive(follower) &&
      !follower.amount.perUnit &&
      (isGiven(count) ||
        (isSameEvent(follower.verb, term.verb) &&
          follower.clause.head.length > 0)) &&
      unit?.isCounter === false
    ),
    `"${follower?.token.surface}" may be a rate too`,
  );
  requireThat(
    count.isDerived ||
      count.clause === term.clause ||
      !findConflict(getStatedFrame(term.frame), getStatedFrame(count.frame), [
        'time',
      ]) ||
      story.hasCarriedResult,
    `"${count.token.surface}" and "${term.token.surface}" are of different times`,
  );
}
