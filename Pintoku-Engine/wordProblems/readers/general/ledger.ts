import {requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasTag,
  isPerson,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {isNegated} from '../mentions';
import {getStatedFrame, listWords} from './frames';
import {hasRole, isChange, isJoint, type Term} from './terms';
import {isSameEvent, sharesWord} from './wordRelations';

/** The terms that `closer` is the balance of. */
export interface Timeline {
  closer: Term;
  terms: Term[];
  /** The terms of the same kind that count another item or belong to another holder. */
  excludedTerms: Term[];
  story: Story;
}

/** Who has the amount and where it is, as against the other amounts of the story. */
export interface Ledger {
  parties: Token[];
  /** The parties and places of this amount. */
  holders: Token[];
  /** The parties and places of the stocks outside the balance. */
  foreignHolders: Token[];
}

/** 「BがAに全部あげると、Aは…」 pools what both have. */
export function isGivenEverything({lead, owner}: Mention): boolean {
  return (
    containsLemma(lead, '全部') &&
    containsTag(lead, 'give') &&
    listMarkedPhrases(lead, 'に').some(phrase =>
      containsLemma(phrase, owner?.lemma ?? ''),
    )
  );
}

export function getLedger({closer, terms, excludedTerms}: Timeline): Ledger {
  const [first] = terms;
  const openings = terms.filter(
    term =>
      term === first ||
      hasRole(term, 'stock') ||
      (term.role === first.role && isSameEvent(term.verb, first.verb)),
  );
  const listHolders = ({frame}: Mention) =>
    listWords(frame, 'party', 'goal', 'setting', 'item');
  const owners = openings.flatMap(({frame}) => listWords(frame, 'party'));
  const asked = listWords(closer.frame, 'party').filter(party =>
    sharesWord([party], owners),
  );
  const parties =
    asked.length > 0 &&
    !closer.isDerived &&
    !isJoint(closer) &&
    !isGivenEverything(closer)
      ? asked
      : owners;
  const holders = openings
    .filter(
      ({frame}) =>
        parties === owners ||
        sharesWord(listWords(frame, 'party'), parties) ||
        listWords(frame, 'party').length === 0,
    )
    .flatMap(listHolders);
  const named = closer.isDerived
    ? []
    : listWords(getStatedFrame(closer.frame), 'party', 'goal');
  const recipient = named.find(
    word =>
      !sharesWord([word], holders) &&
      terms.some(term =>
        sharesWord([word], listWords(term.frame, 'goal', 'source')),
      ),
  );
  requireThat(
    !recipient ||
      isNegated(closer) ||
      (sharesWord(named, holders) &&
        !isPerson(recipient) &&
        hasRole(closer, 'remainder')) ||
      (listWords(first.frame, 'party', 'goal').length === 0 &&
        !isPerson(recipient) &&
        !terms.some(
          term =>
            !hasRole(term, 'gain') &&
            sharesWord([recipient], listWords(term.frame, 'goal')),
        )),
    `the holder "${recipient?.surface}" has no initial amount`,
  );
  const actors = terms
    .filter(isChange)
    .map(({frame}) => listWords(getStatedFrame(frame), 'party'))
    .filter(words => words.length > 0);
  requireThat(
    owners.length > 0 ||
      new Set(actors.map(words => sharesWord(words, named))).size <= 1,
    'the question names only one of the parties that act',
  );
  const foreignHolders = excludedTerms
    .filter(
      term =>
        !isChange(term) ||
        (hasRole(term, 'gain') &&
          term.token.offset < terms.at(-1)!.token.offset),
    )
    .flatMap(({frame}) => listWords(frame, 'party', 'goal', 'setting'))
    .concat(
      owners,
      terms.flatMap(({verb, frame}) =>
        hasTag(verb, 'give')
          ? listWords(frame, 'goal').filter(
              word =>
                isPerson(word) &&
                terms.some(other =>
                  sharesWord([word], listWords(other.frame, 'party')),
                ),
            )
          : [],
      ),
    )
    .filter(word => !sharesWord([word], holders));
  return {parties, holders: [...holders, ...named], foreignHolders};
}
