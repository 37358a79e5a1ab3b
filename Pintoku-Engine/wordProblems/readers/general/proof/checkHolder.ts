import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {containsLemma, containsTag, hasTag} from '../../../parsing/tokens';
import {hasMarker, isNegated} from '../../mentions';
import {findConflict, getStatedFrame, listWords, matchesFrame} from '../frames';
import type {Ledger, Timeline} from '../ledger';
import {listAntecedents} from '../selectTerms';
import {hasRole, isChange, isState, type Term} from '../terms';
import {isSameEvent, isUnknownWord, sharesWord} from '../wordRelations';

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
    (findConflict(term.frame, opening.frame, ['party']) ??
      (listWords(opening.frame, 'goal').length > 0 &&
        listWords(term.frame, 'party').some(
          actor => !sharesWord([actor], holders),
        )));
  requireThat(
    !isActorsOwn &&
      (!hasOtherSource ||
        hasRole(term, 'gain', 'cost') ||
        (hasTag(term.verb, 'put', 'give', 'move') && !isState(term))),
    `"${term.token.surface}" is taken from something else`,
  );
}

/** A total that names no party may include both the giver and the recipient of `term`. */
export function checkInternalTransfer(
  term: Term,
  {parties}: Ledger,
  {terms}: Timeline,
): void {
  requireThat(
    parties.length > 0 ||
      !hasMarker(terms[0], 'total') ||
      !hasTag(term.verb, 'give') ||
      listWords(term.frame, 'party').length === 0 ||
      listWords(term.frame, 'goal').length === 0,
    `"${term.token.surface}" may stay inside the total`,
  );
}

/** `term` must count some of the opening amount. In 「6台直し、4台は直せなかった」 the two are disjoint. */
export function checkSubset(
  term: Term,
  {terms: [opening], story}: Timeline,
): void {
  const isContrasted =
    isNegated(term) &&
    !containsTag(story.tokens, 'among') &&
    (containsLemma(term.before.slice(-1), 'あと') ||
      (!isLightVerb(opening.verb) &&
        !hasRole(opening, 'goal') &&
        opening.clause !== term.clause &&
        (isSameEvent(term.verb, opening.verb) ||
          (isChange(opening) &&
            opening.clause.sentence === term.clause.sentence &&
            !containsLemma(opening.clause.tokens.slice(-2), 'が')))));
  requireThat(
    !hasMarker(term, 'other') && !isContrasted,
    `"${term.token.surface}" is outside the whole`,
  );
}
