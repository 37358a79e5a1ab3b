import {buildSignedSum} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {isLightVerb} from '../../parsing/readFrames';
import {hasInflection, hasLemma, hasTag} from '../../parsing/tokens';
import type {Slot, Story, Token} from '../../parsing/types';
import {findAttribute, getParticle, hasMarker, isGiven} from '../mentions';
import {
  getStatedFrame,
  isAttested,
  listWords,
  matchesFrame,
  subtractFrame,
} from './frames';
import {isGivenEverything} from './ledger';
import {checkCloserWords} from './proof/checkCloserWords';
import {checkDisjoint} from './proof/checkDisjoint';
import {checkLaterStates, checkPooling} from './proof/checkPooling';
import {checkTense} from './proof/checkTimeline';
import {isMinimalStory} from './redundantMentions';
import {relateBalance} from './relateBalance';
import {keepTerms, selectTerms} from './selectTerms';
import {
  hasRole,
  isAdditional,
  isChange,
  isJoint,
  isMoney,
  isQuestion,
  isState,
  type Term,
} from './terms';
import {isSameEvent, isUnknownWord} from './wordRelations';

// prettier-ignore
export const TOTAL_SLOTS: Slot[] = ['item', 'quality', 'party', 'goal', 'source', 'setting', 'object', 'time', 'measure'];

function isOutflow(term: Term): boolean {
  return hasRole(term, 'loss', 'cost', 'rebate');
}

/** True when `verb` names the event of `term`, or a class of events that has it: 使う for a purchase, 進む for a walk. */
function coversEvent(verb: Token, term: Term): boolean {
  return (
    listWords(term.frame, 'event').some(event => isSameEvent(verb, event)) ||
    (hasRole(term, 'cost', 'rebate') &&
      (hasTag(verb, 'pay', 'cost', 'buy', 'need') || hasLemma(verb, '使う'))) ||
    (hasTag(verb, 'need', 'cost') &&
      !hasRole(term, 'gain') &&
      !hasTag(term.verb, 'hold')) ||
    (hasLemma(verb, '使う', '使用する') && hasRole(term, 'moved', 'goal')) ||
    (hasLemma(verb, '減る', 'なくなる') && hasRole(term, 'loss')) ||
    (hasLemma(
      verb,
      '増える',
      '手に入れる',
      '得る',
      '稼ぐ',
      '集める',
      '集まる',
    ) &&
      hasRole(term, 'gain')) ||
    (hasLemma(verb, '進む', '移動する', '行く', '動く') &&
      hasTag(term.verb, 'move'))
  );
}

/** 「全部で何個食べましたか」 totals what was eaten, not what was there or was sold. */
function selectByEvent(closer: Term, terms: Term[]): Term[] {
  const [verb] = listWords(closer.frame, 'event').filter(event =>
    terms.some(term => coversEvent(event, term)),
  );
  if (!verb) {
    return terms;
  }
  return terms.filter((term, index) => {
    const isElided =
      !term.verb ||
      hasTag(term.verb, 'copula', 'add', 'do') ||
      (term.isDerived && !isChange(term));
    if (
      coversEvent(verb, term) ||
      isElided ||
      (isState(closer) &&
        verb === closer.verb &&
        !isOutflow(term) &&
        !hasRole(term, 'activity'))
    ) {
      return true;
    }
    // A total of gains keeps no removal apart: 「何個手に入れましたか」 may ask for what is left.
    const isOtherEvent =
      (index === 0 && hasRole(term, 'stock')) ||
      (hasRole(term, 'gain') &&
        terms.some(other => coversEvent(verb, other) && isOutflow(other)));
    requireThat(
      isOtherEvent,
      `"${term.verb?.surface}" may not be the event "${verb.surface}"`,
    );
    return false;
  });
}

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

/** The event of a total must be that of its parts, and nobody holds a total of losses. */
function checkTotalEvent(closer: Term, terms: Term[], story: Story): void {
  const {verb} = closer;
  const isCovered =
    verb !== undefined && terms.every(term => coversEvent(verb, term));
  requireThat(
    isCovered ||
      areParallel(terms) ||
      (isGiven(closer) &&
        terms.every(term => hasRole(term, 'stock', 'subset'))),
    'nothing shows that the amounts add up',
  );
  requireThat(
    !closer.isDerived ||
      isCovered ||
      terms.every(
        term =>
          isSameEvent(term.verb, terms[0].verb) ||
          (isState(term) &&
            isState(terms[0]) &&
            term.clause.sentence === terms[0].clause.sentence),
      ) ||
      terms.every(term => hasRole(term, 'cost', 'rebate')) ||
      terms.some(term => term.isDerived && !term.isProduct),
    'an unstated total adds unlike events',
  );
  requireThat(
    new Set(
      terms.map(
        term =>
          hasInflection(term.verb, 'potential') || getParticle(term) === 'まで',
      ),
    ).size === 1,
    'a capacity is added to an amount',
  );
  requireThat(
    closer.isDerived ||
      !(
        hasMarker(closer, 'other') ||
        (closer.isUnmarked &&
          isQuestion(closer) &&
          (hasMarker(closer, 'initial', 'among') || isAdditional(closer)))
      ),
    `"${closer.token.surface}" is another amount, not the total of the given ones`,
  );
  requireThat(
    [0, terms.length].includes(
      terms.filter(term => hasRole(term, 'goal')).length,
    ),
    'a goal is added to an amount',
  );
  requireThat(
    !terms
      .slice(1)
      .some(
        term =>
          isGiven(term) &&
          isState(term) &&
          hasMarker(term, 'initial', 'current') &&
          (isMoney(term.kind) || hasMarker(term, 'current')),
      ),
    'an earlier or later value is added to another',
  );
  requireThat(
    isGiven(closer) ||
      new Set(terms.map(term => hasRole(term, 'subset'))).size === 1,
    'a part is added to its whole',
  );
  const asked = terms.find(isQuestion);
  requireThat(
    !asked ||
      asked.token !== asked.sources[0].token ||
      hasMarker(asked, 'initial', 'further', 'other', 'sequence') ||
      terms.every(
        term =>
          term === asked ||
          subtractFrame(getStatedFrame(asked.frame), term.frame).some(
            ({slot}) =>
              slot !== 'measure' || listWords(term.frame, slot).length > 0,
          ),
      ),
    'the asked part is not told apart from the given ones',
  );
  requireThat(
    !terms.some(
      term =>
        hasLemma(term.verb, '重ねる') &&
        term.kind === 'length' &&
        !term.modified.length,
    ),
    'an overlap is not added',
  );
  const unknown = terms.find(
    term =>
      term.verb &&
      isUnknownWord(term.verb) &&
      !matchesFrame(term.verb, closer.frame),
  );
  requireThat(
    !unknown || !closer.isUnmarked || !isLightVerb(verb) || isJoint(closer),
    `the effect of "${unknown?.verb?.surface}" is unknown`,
  );
  const isHeld =
    hasMarker(closer, 'current', 'initial') || hasTag(verb, 'hold');
  requireThat(
    !isHeld ||
      !terms.some(
        term => isOutflow(term) && !(hasRole(term, 'cost') && isState(term)),
      ) ||
      isGiven(closer),
    `"${closer.token.surface}" is held, but its parts are spent`,
  );
  requireThat(
    closer.isDerived ||
      isState(closer) ||
      terms.some(term => coversEvent(verb!, term)) ||
      terms.every(
        term =>
          !term.verb ||
          hasTag(term.verb, 'copula') ||
          (isUnknownWord(verb!) && term.verb.surface[0] === verb!.surface[0]),
      ) ||
      (!closer.isUnmarked &&
        !terms.some(isOutflow) &&
        !hasTag(verb, 'consume', 'give', 'leave', 'contest') &&
        (terms.length === 2 || isAttested(verb!, closer.clause, story))),
    `no part has the event "${verb?.surface}"`,
  );
}

/** Relates `closer` to the amounts that it is the sum of. */
export function relateTotal(
  builder: ModelBuilder,
  closer: Term,
  all: Term[],
): void {
  const {story} = builder;
  const isCost =
    isMoney(closer.kind) &&
    !hasTag(closer.verb, 'hold', 'exist', 'acquire') &&
    !hasLemma(findAttribute(closer), '所持金', '貯金') &&
    all.some(term => hasRole(term, 'cost'));
  const removals = all.filter(
    term => isOutflow(term) || hasRole(term, 'subset'),
  );
  const isBalance =
    !isCost &&
    isState(closer) &&
    !hasTag(closer.verb, 'consume', 'give', 'leave', 'pay') &&
    ((removals.length > 0 && !removals.includes(all[0])) ||
      ((hasRole(all[0], 'stock') || all[0].clause.head.length > 0) &&
        all.some(term => hasRole(term, 'gain', 'moved'))));
  if (isBalance) {
    requireThat(
      !closer.isDerived || all.every(term => hasRole(term, 'stock', 'gain')),
      'an unstated total includes a removal',
    );
    relateBalance(builder, closer, all);
    return;
  }
  const slots = TOTAL_SLOTS.filter(
    slot => slot !== 'party' || !(isJoint(closer) || isGivenEverything(closer)),
  );
  const terms = keepTerms(
    builder,
    all,
    selectByEvent(
      closer,
      selectTerms(
        closer.frame,
        all,
        slots,
        story,
        isMinimalStory(story) && !closer.isUnmarked,
      ),
    ),
  );
  requireThat(terms.length >= 2, 'a total needs 2 terms');
  checkDisjoint(terms, story);
  checkPooling(closer, terms, story);
  checkLaterStates(closer, terms, story);
  checkCloserWords(closer, terms, story);
  checkTotalEvent(closer, terms, story);
  checkTense(terms, closer);
  builder.addRelation(
    terms.some(term => hasRole(term, 'rebate')) ? 'change' : 'combine',
    closer.quantity,
    buildSignedSum(
      terms.map(term => ({
        formula: term.quantity,
        sign: hasRole(term, 'rebate') ? -1 : 1,
      })),
    ),
  );
}
