import {buildSignedSum} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {hasLemma, hasTag} from '../../parsing/tokens';
import {findAttribute} from '../mentions';
import {getDirection} from './comparisonPhrases';
import {DESCRIPTIVE_SLOTS, findConflict} from './frames';
import {isGivenEverything} from './ledger';
import {checkAddends} from './proof/checkAddends';
import {checkCloserWords} from './proof/checkCloserWords';
import {checkDisjoint} from './proof/checkDisjoint';
import {checkLaterStates, checkPooling} from './proof/checkPooling';
import {checkTense} from './proof/checkTimeline';
import {checkUnmarkedTotal} from './proof/checkUnmarkedTotal';
import {isMinimalStory} from './redundantMentions';
import {relateBalance} from './relateBalance';
import {selectByEvent} from './selectByEvent';
import {keepTerms, selectTerms} from './selectTerms';
import {
  hasRole,
  isJoint,
  isMoney,
  isOutflow,
  isState,
  type Term,
} from './terms';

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
      !closer.isDerived ||
        all.every(
          term =>
            hasRole(term, 'stock', 'gain') &&
            !(term.clause.isQuestion && getDirection(term) !== 0),
        ),
      'an unstated total includes a removal or the asked change',
    );
    relateBalance(builder, closer, all);
    return;
  }
  const slots = DESCRIPTIVE_SLOTS.filter(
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
        isMinimalStory(story) &&
          !closer.isUnmarked &&
          (all.length < 2 ||
            !all.every(isState) ||
            !findConflict(all[0].frame, all[1].frame, ['item']) ||
            findConflict(all[0].frame, all[1].frame, [
              'party',
              'goal',
              'time',
            ]) !== undefined),
      ),
      story,
    ),
  );
  requireThat(terms.length >= 2, 'a total needs 2 terms');
  checkDisjoint(terms, story);
  checkPooling(closer, terms, story);
  checkLaterStates(closer, terms, story);
  checkCloserWords(closer, terms, story);
  checkAddends(closer, terms, story);
  checkTense(terms, closer);
  if (closer.isUnmarked ?? closer.isDerived) {
    checkUnmarkedTotal(
      closer,
      terms,
      all.filter(term => !terms.includes(term)),
      story,
    );
  }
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
