import {requireThat} from '../../../model/ReadingFailure';
import {containsTag} from '../../../parsing/tokens';
import type {Slot, Story} from '../../../parsing/types';
import {getParticle, hasMarker, isAsked, isGiven} from '../../mentions';
import {
  areDistinctItems,
  DESCRIPTIVE_SLOTS,
  findConflict,
  getStatedFrame,
  isAttested,
  listWords,
  matchesFrame,
} from '../frames';
import {isMinimalStory} from '../redundantMentions';
import {
  dependsOnQuestion,
  hasRole,
  isJoint,
  isMoney,
  isQuestion,
  isState,
  type Term,
} from '../terms';
import {coversWord} from '../wordRelations';

/** The slots in which one of the two says something that the other does not. */
function listDifferingSlots(left: Term, right: Term): Slot[] {
  return DESCRIPTIVE_SLOTS.filter(slot =>
    findConflict(left.frame, right.frame, [slot]),
  );
}

/**
 * A state that a later sentence adds is what a distractor looks like. It is an
 * operand only as the parallel of the first, in a sum that the story asks for.
 */
export function checkLaterStates(
  closer: Term,
  terms: Term[],
  story: Story,
): void {
  const getOffset = ({sources}: Term) =>
    Math.min(...sources.map(({token}) => token.offset));
  const [first, ...others] = terms
    .filter(term => !isQuestion(term) && (!term.isDerived || term.isProduct))
    .sort((left, right) => getOffset(left) - getOffset(right));
  const spansSeveral =
    (closer.isDerived ? story.mentions.filter(isAsked) : [closer]).some(
      mention =>
        containsTag(
          mention.clause.sentence,
          'total',
          'combine',
          'average',
          'everyone',
        ) || isJoint(mention),
    ) || containsTag(story.tokens, 'combine');
  for (const term of others) {
    const isLaterState =
      !dependsOnQuestion(first) &&
      isState(term) &&
      !hasRole(term, 'subset', 'goal') &&
      ![first, ...first.sources].some(
        ({clause}) => clause.sentence === term.clause.sentence,
      );
    const isParallel =
      spansSeveral &&
      (isState(first) || (isMoney(term.kind) && first.role === term.role)) &&
      listDifferingSlots(first, term).length <= 1;
    const isReferredTo = listWords(term.frame, 'item').some(
      item =>
        !matchesFrame(item, first.frame) &&
        isAttested(item, term.clause, story),
    );
    requireThat(
      !isLaterState ||
        isParallel ||
        (isMoney(term.kind) && isReferredTo) ||
        dependsOnQuestion(term) ||
        isMinimalStory(story) ||
        hasMarker(term, 'other', 'loose'),
      `the state "${term.token.surface}" is not shown to belong to the others`,
    );
  }
}

/** Amounts of different items or counters are added only when the story lists them alike and the closer names neither alone. */
export function checkPooling(closer: Term, terms: Term[], story: Story): void {
  const [first, ...others] = terms.filter(
    term => !term.isDerived && isGiven(term) && term.quantity.unit.isCounter,
  );
  for (const term of others) {
    const isOtherItem =
      findConflict(first.frame, term.frame, ['item']) &&
      listWords(term.frame, 'item').some(item =>
        listWords(first.frame, 'item').some(other =>
          areDistinctItems(item, other, story),
        ),
      );
    const isNamed = ({frame}: Term) =>
      listWords(getStatedFrame(closer.frame)).some(word =>
        listWords(frame, 'item').some(item => coversWord(word, item)),
      );
    requireThat(
      !isOtherItem || isNamed(first) === isNamed(term),
      `"${term.token.surface}" counts another item than "${first.token.surface}"`,
    );
    // 「3つの水槽に2つの石」 and 「68個の仮面は4色」 do not list their amounts.
    const isNested =
      (term.item !== undefined &&
        first.modified.includes(term.item) &&
        term.clause === first.clause &&
        term.role === first.role) ||
      (term.clause === first.clause &&
        term.role === first.role &&
        ['に', 'で', 'の'].includes(getParticle(first) ?? '') !==
          ['に', 'で', 'の'].includes(getParticle(term) ?? '') &&
        getParticle(first) !== 'と' &&
        first.after[first.modified.length]?.kind !== 'comma');
    requireThat(
      !isNested,
      `"${term.token.surface}" is not listed with "${first.token.surface}"`,
    );
  }
}
