import {isClassifier} from '../../../lexicon/counters';
import {requireThat} from '../../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasTag,
  joinSurfaces,
  listDescriptors,
} from '../../../parsing/tokens';
import type {Frame, Mention, Slot, Story, Token} from '../../../parsing/types';
import {hasMarker, isAsked, isGiven} from '../../mentions';
import {
  areDistinctItems,
  findConflict,
  getStatedFrame,
  isAttested,
  listWords,
  matchesFrame,
  subtractFrame,
} from '../frames';
import {getNounKind} from '../kinds';
import type {RateTerm} from '../relateRates';
import {hasRole, isCloser, isState, type Term} from '../terms';
import {areComplements, coversWord, isSameEvent} from '../wordRelations';

/** Two descriptions of one quantity differ in none of these. */
const IDENTITY_SLOTS: Slot[] = ['party', 'quality', 'time'];
/** Ends the reading unless `frame` may describe the quantity of `term`. */
export function checkSameQuantity(
  term: Term,
  frame: Frame,
  story: Story,
): void {
  const stated = getStatedFrame(frame);
  const [items, termItems] = [stated, term.frame].map(words =>
    listWords(words, 'item'),
  );
  const isOtherItem =
    term.quantity.unit.isCounter &&
    findConflict(term.frame, stated, ['item']) &&
    items.every(item =>
      termItems.every(
        other =>
          !hasTag(item, 'container') &&
          !hasTag(other, 'container') &&
          areDistinctItems(item, other, story),
      ),
    );
  const conflict = isOtherItem
    ? 'item'
    : findConflict(
        getStatedFrame(term.frame),
        stated,
        IDENTITY_SLOTS.filter(
          slot => slot !== 'party' || !hasTag(term.verb, 'give'),
        ),
      );
  requireThat(
    !conflict &&
      !areComplements(
        listWords(subtractFrame(term.frame, stated)),
        listWords(subtractFrame(stated, term.frame)),
      ),
    `"${term.token.surface}" is taken for a quantity of another ${conflict ?? 'kind'}`,
  );
}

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
    (hasTag(count.after[0], 'later') && !unit) ||
    (distributor &&
      !distributor.amount.value?.equals(count.amount.value ?? 0) &&
      distributor.clause !== count.clause);
  requireThat(
    count.isDerived || (isSameUnit && isSameNoun && !isOtherCount),
    `"${count.token.surface}" does not count the denominator of "${term.token.surface}"`,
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

type Side = [term: Term, phrase: Token[]];

/** Each side of `comparison` must be the term that its phrase names, and of the compared event. */
export function checkCompared(
  comparison: Mention,
  subject: Side,
  standard: Side,
  terms: Term[],
  story: Story,
): void {
  for (const [[term, phrase], [, otherPhrase]] of [
    [subject, standard],
    [standard, subject],
  ]) {
    const words = listDescriptors(phrase).filter(
      word =>
        !hasTag(word, 'pronoun') && !containsLemma(otherPhrase, word.lemma),
    );
    const isNamed =
      words.length === 0 ||
      term.isDerived ||
      words[hasRole(term, 'total') ? 'every' : 'some'](
        word =>
          matchesFrame(word, term.frame) ||
          containsLemma(term.descriptors, word.lemma),
      );
    const hasOtherName = subtractFrame(
      getStatedFrame(term.frame),
      comparison.frame,
    ).some(
      ({slot, token}) =>
        !['event', 'measure'].includes(slot) &&
        !containsLemma([...phrase, ...otherPhrase], token.lemma),
    );
    const hasForeignName =
      !term.isDerived &&
      words.some(
        word =>
          hasTag(word, 'name') && !isAttested(word, comparison.clause, story),
      );
    requireThat(
      (isNamed || !hasOtherName) && !hasForeignName,
      `"${joinSurfaces(phrase)}" does not name "${term.token.surface}"`,
    );
    requireThat(
      term.isDerived ||
        !areComplements(
          listWords(subtractFrame(term.frame, comparison.frame)),
          phrase,
        ),
      `"${joinSurfaces(phrase)}" is the complement of "${term.token.surface}"`,
    );
    const [event] = listWords(comparison.frame, 'event').filter(
      verb => verb === comparison.verb,
    );
    requireThat(
      !event ||
        term.isDerived ||
        isState(term) ||
        !terms.some(other => matchesFrame(event, other.frame)) ||
        [event, ...phrase].some(word => isSameEvent(word, term.verb)),
      `"${term.token.surface}" is not of the compared event "${event?.surface}"`,
    );
  }
  requireThat(
    !containsTag(standard[1], 'total') ||
      !findConflict(subject[0].frame, standard[0].frame, ['quality']),
    `"${standard[0].token.surface}" is another part, not the whole`,
  );
  const unexplained = getStatedFrame(comparison.frame).find(
    ({token}) =>
      ![subject, standard].some(([term]) => matchesFrame(token, term.frame)) &&
      terms.some(
        term =>
          isGiven(term) && !isCloser(term) && matchesFrame(token, term.frame),
      ),
  );
  requireThat(
    !unexplained || !isAsked(comparison) || story.hasCarriedResult,
    `"${unexplained?.token.surface}" names an amount outside the comparison`,
  );
}
