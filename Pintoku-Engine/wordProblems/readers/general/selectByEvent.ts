import {requireThat} from '../../model/ReadingFailure';
import {hasLemma, hasTag} from '../../parsing/tokens';
import type {Story, Token} from '../../parsing/types';
import {listWords} from './frames';
import {isMinimalStory} from './redundantMentions';
import {hasRole, isChange, isOutflow, isState, type Term} from './terms';
import {isSameEvent, isUnknownWord} from './wordRelations';

/** True when `verb` names the event of `term`, or a class of events that has it: 使う for a purchase, 進む for a walk. */
export function coversEvent(verb: Token, term: Term): boolean {
  return (
    listWords(term.frame, 'event').some(event => isSameEvent(verb, event)) ||
    (hasRole(term, 'cost', 'rebate') &&
      !hasLemma(term.verb, 'もどす', '返す', '返品する', '見る') &&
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
export function selectByEvent(
  closer: Term,
  terms: Term[],
  story: Story,
): Term[] {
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
    // 「全部で」 with two amounts leaves an unknown verb nothing else to mean.
    const isParaphrase =
      term.verb &&
      isUnknownWord(term.verb) &&
      !closer.isUnmarked &&
      !closer.isDerived &&
      hasRole(term, 'activity') &&
      isMinimalStory(story);
    if (
      coversEvent(verb, term) ||
      isParaphrase ||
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
      (isState(term) &&
        hasTag(term.verb, 'leave') &&
        hasTag(verb, 'acquire') &&
        !hasLemma(verb, '手に入れる')) ||
      (hasRole(term, 'gain') &&
        terms.some(other => coversEvent(verb, other) && isOutflow(other)));
    requireThat(
      isOtherEvent,
      `"${term.verb?.surface}" may not be the event "${verb.surface}"`,
    );
    return false;
  });
}
