import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isPredicate,
  listLemmas,
} from '../../../parsing/tokens';
import type {Story} from '../../../parsing/types';
import {
  getParticle,
  hasMarker,
  hasValue,
  isGiven,
  listMentions,
} from '../../mentions';
import {getDirection} from '../comparisonPhrases';
import {
  findConflict,
  getStatedFrame,
  isAttested,
  listWords,
  matchesFrame,
  subtractFrame,
} from '../frames';
import {coversEvent} from '../selectByEvent';
import {
  hasRole,
  isAdditional,
  isAnnounced,
  isJoint,
  isMoney,
  isOutflow,
  isQuestion,
  isState,
  type Term,
} from '../terms';
import {isSameEvent, isUnknownWord} from '../wordRelations';

/** Either every addend has such a property or none has. */
const UNIFORM_PROPERTIES: Record<
  string,
  (term: Term, closer: Term) => boolean
> = {
  capacity: term =>
    hasInflection(term.verb, 'potential') || getParticle(term) === 'まで',
  goal: term => hasRole(term, 'goal'),
  'payment for the goods': (term, closer) =>
    isQuestion(closer) &&
    hasTag(term.verb, 'pay') &&
    getStatedFrame(term.frame).every(
      ({slot}) => slot === 'event' || slot === 'party',
    ),
  'task in hand': term =>
    hasRole(term, 'activity', 'stock') &&
    hasTag(term.verb, 'progress') &&
    (hasInflection(term.verb, 'progressive', 'obligation') ||
      (!hasInflection(term.clause.sentence.findLast(isPredicate), 'past') &&
        term.modified.length > 0 &&
        hasRole(term, 'stock'))),
  'whole of another addend': term => containsTag(term.after, 'among'),
  'part of another addend': (term, closer) =>
    hasRole(term, 'subset') && !isGiven(closer),
  'length of overlap': term =>
    hasLemma(term.verb, '重ねる') &&
    term.kind === 'length' &&
    term.modified.length === 0,
};

/** Amounts add up when they are all held, all spent or all of one event. */
function areParallel(terms: Term[]): boolean {
  const events = terms.filter(
    term => term.verb && !hasTag(term.verb, 'copula'),
  );
  return (
    (events.every(term => isSameEvent(term.verb, events[0].verb)) &&
      terms.every(
        term => hasRole(term, 'subset') === hasRole(terms[0], 'subset'),
      )) ||
    terms.every(term => hasRole(term, 'cost', 'rebate')) ||
    terms.every(term => hasRole(term, 'loss')) ||
    terms.every(
      term => hasRole(term, 'stock', 'gain') || hasLemma(term.verb, '取る'),
    ) ||
    terms.every(
      term => term.kind === 'time' && !hasTag(term.verb, 'exist', 'hold'),
    ) ||
    terms.every(
      term => hasTag(term.verb, 'move') && !term.quantity.unit.isCounter,
    )
  );
}

/** True for 「もとの値段は」 and 「今は」, which give one quantity at another time. */
function isValueAtAnotherTime(term: Term): boolean {
  return (
    isGiven(term) &&
    isState(term) &&
    (hasMarker(term, 'current') ||
      (hasMarker(term, 'initial') && isMoney(term.kind)))
  );
}

function isDistinguished(asked: Term, terms: Term[]): boolean {
  return (
    isAnnounced(asked) ||
    hasMarker(asked, 'initial', 'further', 'other', 'sequence') ||
    terms.every(
      term =>
        term === asked ||
        subtractFrame(getStatedFrame(asked.frame), term.frame).some(
          ({slot}) =>
            slot !== 'measure' || listWords(term.frame, slot).length > 0,
        ),
    )
  );
}

/** The event of a total must be that of its parts, and nobody holds a total of losses. */
function checkTotalEvent(closer: Term, terms: Term[], story: Story): void {
  const {verb, isUnmarked} = closer;
  const unknown = terms.find(
    term =>
      term.verb &&
      isUnknownWord(term.verb) &&
      !matchesFrame(term.verb, closer.frame),
  );
  requireThat(
    !unknown || !isUnmarked || !isLightVerb(verb) || isJoint(closer),
    `the effect of "${unknown?.verb?.surface}" is unknown`,
  );
  requireThat(
    !hasLemma(verb, 'いる') || closer.quantity.unit.isCounter,
    'a position is not a sum of distances',
  );
  const isHeld =
    !isGiven(closer) &&
    (hasMarker(closer, 'current', 'initial') || hasTag(verb, 'hold'));
  requireThat(
    !isHeld ||
      !terms.some(
        term => isOutflow(term) && !(hasRole(term, 'cost') && isState(term)),
      ),
    `"${closer.token.surface}" is held, but its parts are spent`,
  );
  if (!verb || closer.isDerived || (isState(closer) && !isUnknownWord(verb))) {
    return;
  }
  // The analyzer gives 降りました and 降った different lemmas.
  const hasNoOtherEvent = (term: Term) =>
    !term.verb ||
    hasTag(term.verb, 'copula') ||
    (isUnknownWord(verb) && term.verb.surface[0] === verb.surface[0]);
  const isParaphrase =
    !isUnmarked &&
    !terms.some(isOutflow) &&
    !hasTag(verb, 'consume', 'give', 'leave', 'contest') &&
    (terms.length === 2 || isAttested(verb, closer.clause, story));
  requireThat(
    terms.some(term => coversEvent(verb, term)) ||
      terms.every(hasNoOtherEvent) ||
      isParaphrase,
    `no part has the event "${verb.surface}"`,
  );
}

/** `terms` must be alike, and `closer` their sum rather than one more of them. */
export function checkAddends(closer: Term, terms: Term[], story: Story): void {
  const isCovered = terms.every(
    term => closer.verb && coversEvent(closer.verb, term),
  );
  const isPartition =
    isGiven(closer) && terms.every(term => hasRole(term, 'stock', 'subset'));
  requireThat(
    isCovered || areParallel(terms) || isPartition,
    'nothing shows that the amounts add up',
  );
  for (const [name, hasProperty] of Object.entries(UNIFORM_PROPERTIES)) {
    requireThat(
      new Set(terms.map(term => hasProperty(term, closer))).size === 1,
      `a ${name} is added to an amount`,
    );
  }
  requireThat(
    !terms.slice(1).some(isValueAtAnotherTime),
    'an earlier or later value is added to another',
  );
  requireThat(
    closer.kind !== 'temperature' &&
      (closer.kind !== 'angle' || story.text.includes('角')),
    'temperatures do not add up',
  );
  // 「去年は35個、今年は49個とれた。何個増えましたか」
  requireThat(
    getDirection(closer) === 0 ||
      closer.isDerived ||
      terms.some(term => getDirection(term) !== 0) ||
      !findConflict(terms[0].frame, terms[1].frame, ['time']) ||
      !closer.isUnmarked,
    'a rise may be a sum or a difference',
  );
  const headcount = listMentions(story, '人').find(
    mention =>
      isGiven(mention) &&
      !hasValue(mention, 1) &&
      mention.clause === closer.clause &&
      mention.token !== closer.token &&
      !closer.isDerived,
  );
  const partyCount = new Set(
    terms.map(({frame}) => listLemmas(listWords(frame, 'party')).join()),
  ).size;
  requireThat(
    !headcount || headcount.amount.value!.compare(partyCount) >= 0,
    `the total is of ${partyCount} parties, not of "${headcount?.token.surface}"`,
  );
  const isAnotherAmount =
    hasMarker(closer, 'other') ||
    (closer.isUnmarked &&
      isQuestion(closer) &&
      (hasMarker(closer, 'initial', 'among') || isAdditional(closer)));
  requireThat(
    closer.isDerived || !isAnotherAmount,
    `"${closer.token.surface}" is another amount, not the total of the given ones`,
  );
  requireThat(
    terms.filter(isQuestion).every(asked => isDistinguished(asked, terms)),
    'the asked part is not told apart from the given ones',
  );
  checkTotalEvent(closer, terms, story);
}
