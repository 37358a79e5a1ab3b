import {requireThat} from '../../../model/ReadingFailure';
import {
  containsLemma,
  hasInflection,
  hasLemma,
  hasTag,
} from '../../../parsing/tokens';
import {getParticle, isGiven} from '../../mentions';
import {isMaterial} from '../getRole';
import {hasRole, isMoney, isState, type Term} from '../terms';
import {getCashDirection, isUnknownWord} from '../wordRelations';

// prettier-ignore
const CHANGE_PARTICLES = ['', 'を', 'が', 'は', 'も', 'と', 'だけ', 'しか', 'ずつ', 'くらい', 'か'];

/** A change has one direction only when its amount is what moves and its verb is in the active voice. */
export function checkChangeForm(term: Term): void {
  const {
    verb,
    clause: {sentence},
    kind,
  } = term;
  const particle = getParticle(term) ?? '';
  requireThat(
    term.isDerived ||
      isMaterial(term) ||
      (particle === 'まで' && hasTag(verb, 'progress')) ||
      CHANGE_PARTICLES.includes(particle) ||
      hasRole(term, 'cost', 'rebate') ||
      (isMoney(kind) && particle === 'で'),
    `"${term.token.surface}${particle}" is not what "${verb?.surface}" moves`,
  );
  requireThat(
    !isGiven(term) ||
      term.isDerived ||
      hasInflection(verb, 'past') ||
      !(
        hasInflection(verb, 'potential') ||
        (hasInflection(verb, 'passive') && isUnknownWord(verb!))
      ),
    `"${verb?.surface}" is a capacity, not a change`,
  );
  requireThat(
    !hasRole(term, 'cost') ||
      isState(term) ||
      getCashDirection(verb) < 0 ||
      hasTag(verb, 'cost', 'need', 'put', 'consume', 'choose') ||
      hasLemma(verb, '注文する', 'ほしい', '借りる', '仕入れる'),
    `"${term.token.surface}" may not have been paid`,
  );
  const mayBeReversed =
    (hasTag(verb, 'leave') && hasInflection(verb, 'toward')) ||
    (hasTag(verb, 'arrive', 'buy', 'acquire') &&
      hasInflection(verb, 'away') &&
      !hasLemma(verb, '増える')) ||
    ((hasTag(verb, 'give', 'divide', 'buy') ||
      hasLemma(verb, 'もらう', '借りる', '摘む', '収穫する')) &&
      !hasTag(verb, 'sell', 'consume') &&
      hasInflection(verb, 'passive') &&
      (isGiven(term) || hasInflection(verb, 'past'))) ||
    (hasLemma(verb, '上がる') &&
      term.quantity.unit.isCounter &&
      kind !== '点' &&
      !containsLemma(sentence, 'から')) ||
    (!isMoney(kind) &&
      hasLemma(sentence[sentence.indexOf(verb!) + 1], 'あげる') &&
      !hasTag(verb, 'give', 'divide'));
  requireThat(!mayBeReversed, `the direction of "${verb?.surface}" is unknown`);
}
