import {requireThat} from '../../../model/ReadingFailure';
import {containsLemma, containsTag, hasTag} from '../../../parsing/tokens';
import {hasMarker} from '../../mentions';
import {findConflict, getStatedFrame, listWords, matchesFrame} from '../frames';
import type {Ledger, Timeline} from '../ledger';
import {listAntecedents} from '../selectTerms';
import {hasRole, isState, type Term} from '../terms';
import {isUnknownWord, sharesWord} from '../wordRelations';

/** Where the story has other holders, a change must name one holder or follow the amount that it changes. */
export function checkHolder(
  term: Term,
  {holders, foreignHolders}: Ledger,
  {terms, excludedTerms}: Timeline,
): void {
  const excludedFrame = excludedTerms.flatMap(other => other.frame);
  const namesOneHolder = listWords(getStatedFrame(term.frame)).some(
    word =>
      sharesWord([word], foreignHolders) ||
      (sharesWord([word], holders) && !matchesFrame(word, excludedFrame)),
  );
  const [antecedent] = listAntecedents(
    term,
    [...terms, ...excludedTerms].sort(
      (left, right) => left.token.offset - right.token.offset,
    ),
  ).slice(-1);
  const isOfThisHolder = excludedTerms.includes(antecedent)
    ? foreignHolders.length === 0 &&
      (antecedent.clause !== term.clause ||
        listWords(term.frame, 'item').length > 0)
    : foreignHolders.length === 0 ||
      antecedent?.clause.sentence === term.clause.sentence;
  requireThat(
    namesOneHolder || isOfThisHolder,
    `"${term.token.surface}" may be of either holder`,
  );
}

/** What is at a place is not reduced by a removal from another. */
export function checkSource(
  term: Term,
  {holders, foreignHolders}: Ledger,
  opening: Term,
): void {
  const hasOtherSource =
    hasMarker(term, 'other') ||
    ((listWords(opening.frame, 'goal').length > 0 ||
      (term.quantity.unit.isCounter &&
        !containsTag(
          listWords(term.frame, 'source'),
          'container',
          'location',
        ))) &&
      listWords(term.frame, 'source').some(
        word =>
          !sharesWord([word], [...holders, ...foreignHolders]) &&
          !hasTag(word, 'pronoun') &&
          !(isUnknownWord(word) && hasTag(term.verb, 'leave')),
      ));
  const isActorsOwn =
    containsLemma(term.before, '自分') &&
    !hasTag(term.verb, 'give', 'receive') &&
    findConflict(term.frame, opening.frame, ['party']);
  requireThat(
    !isActorsOwn &&
      (!hasOtherSource ||
        hasRole(term, 'gain', 'cost') ||
        (hasTag(term.verb, 'put', 'give', 'move') && !isState(term))),
    `"${term.token.surface}" is taken from something else`,
  );
}
