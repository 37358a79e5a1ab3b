import {requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  isAttribute,
  isEntity,
  isPerson,
  listDescriptors,
  listLemmas,
} from '../../parsing/tokens';
import type {Frame, Mention, Token} from '../../parsing/types';
import {joinName, qualifyNoun} from '../labels';
import {listWords, matchesFrame, overrideFrame} from './frames';
import {compareValues, hasRole, insertTerm, isState, type Term} from './terms';
import {isQuality} from './wordRelations';

/** The words of a phrase that may identify a term. */
export function listKeywords(phrase: Token[]): Token[] {
  return phrase.filter(
    token =>
      (isEntity(token) && !hasTag(token, 'pronoun')) ||
      isAttribute(token) ||
      hasTag(token, 'initial', 'current', 'superlative', 'total') ||
      token.kind === 'adjective' ||
      (token.kind === 'verb' &&
        !hasTag(token, 'copula', 'exist', 'do', 'become', 'equal', 'ask')),
  );
}

function listTermWords(term: Term): Token[] {
  return term.isDerived
    ? term.descriptors
    : listKeywords([
        ...listWords(term.frame, 'item'),
        ...term.descriptors,
        ...term.before,
        ...term.modified,
        ...(term.verb ? [term.verb] : []),
      ]);
}

/** True when `words` and `term` name different people, times or qualities. */
export function contrastsWith(words: Token[], term: Term): boolean {
  const facets = [
    (word: Token) => isPerson(word) && !hasLemma(word, '人'),
    (word: Token) => hasTag(word, 'time', 'label'),
    isQuality,
  ];
  return facets.some(isInFacet => {
    const [named, own] = [words, listTermWords(term)].map(list =>
      listLemmas(list.filter(isInFacet)),
    );
    return (
      named.length > 0 &&
      own.length > 0 &&
      !named.some(lemma => own.includes(lemma))
    );
  });
}

export function findPrecedingTerm(
  mention: Mention,
  terms: Term[],
): Term | undefined {
  return terms.findLast(term => term.token.offset < mention.token.offset);
}

/** Returns the term that `phrase` refers to, going by the words that `otherPhrase` does not share. */
export function findTerm(
  phrase: Token[],
  otherPhrase: Token[],
  terms: Term[],
): Term | undefined {
  if (
    containsTag(phrase, 'anaphor') ||
    (hasLemma(phrase[0], 'その', 'この') && !phrase.some(isEntity))
  ) {
    return terms.findLast(term => term.token.offset < phrase[0].offset);
  }
  const otherLemmas = listLemmas(otherPhrase);
  const words = listKeywords(phrase).filter(
    word => !otherLemmas.includes(word.lemma),
  );
  // 「36mと9mのロープ。長いロープは」
  const size = words.find(word => hasTag(word, 'more', 'less'));
  if (
    size &&
    terms.length === 2 &&
    compareValues(terms[0], terms[1]) &&
    !terms.some(term => listTermWords(term).some(isQuality))
  ) {
    return terms[
      Number(compareValues(terms[0], terms[1]) > 0 !== hasTag(size, 'more'))
    ];
  }
  const getScore = (term: Term) =>
    contrastsWith(words, term)
      ? 0
      : listLemmas(words).filter(lemma =>
          listLemmas(listTermWords(term)).includes(lemma),
        ).length +
        Number(containsTag(words, 'total') && hasRole(term, 'total'));
  // A total that lists both parties is neither of them.
  const candidates = terms.filter(
    term =>
      !hasRole(term, 'total') ||
      containsTag(words, 'total') ||
      otherPhrase.length === 0,
  );
  const bestScore = Math.max(0, ...candidates.map(getScore));
  const tied = candidates.filter(
    term => bestScore > 0 && getScore(term) === bestScore,
  );
  const stating = tied.filter(term =>
    containsLemma(
      [...term.before, ...term.modified],
      ...listLemmas(words.filter(isEntity)),
    ),
  );
  const matches = stating.length === 1 && tied.every(isState) ? stating : tied;
  const isSpecific = words.some(
    word =>
      !isAttribute(word) &&
      matches.some(term =>
        listLemmas(listTermWords(term)).includes(word.lemma),
      ),
  );
  if (
    !isSpecific &&
    (matches.length > 1 || words.some(word => !isAttribute(word)))
  ) {
    return undefined;
  }
  requireThat(
    matches.length <= 1 || containsTag(words, 'total'),
    `"${joinName(words)}" fits ${matches.length} amounts`,
  );
  return matches[0];
}

/** The words of `phrase`, each in the slot that it has among `terms` or else in `mention`. */
function readPhraseFrame(
  phrase: Token[],
  mention: Mention,
  terms: Term[],
): Frame {
  const known = terms.flatMap(term => term.frame);
  return mention.frame
    .filter(({token}) => phrase.includes(token))
    .map(word => ({
      ...word,
      slot:
        known.find(({token}) => token.lemma === word.token.lemma)?.slot ??
        (word.slot === 'standard' && isPerson(word.token)
          ? 'party'
          : word.slot),
    }));
}

/** Adds a term, modelled on `template`, for an amount that the story names by `phrase` but does not state. */
export function insertImpliedTerm(
  terms: Term[],
  template: Term,
  mention: Mention,
  phrase: Token[],
): Term {
  const words = listDescriptors(phrase);
  const {unit} = template.quantity;
  const noun =
    phrase.findLast(isAttribute)?.surface ??
    template.quantity.label.split(' ').at(-1)!;
  const owner = words.find(word => isPerson(word) && unit.symbol !== '人');
  const item = words.findLast(
    word => word !== owner && !isQuality(word) && !hasTag(word, 'time'),
  );
  const term: Term = {
    ...template,
    token: mention.token,
    clause: mention.clause,
    before: phrase,
    after: [],
    modified: [],
    owner: owner ?? template.owner,
    item: item ?? template.item,
    modifiers: words.filter(isQuality),
    descriptors: listKeywords(phrase),
    frame: overrideFrame(
      template.frame,
      readPhraseFrame(phrase, mention, terms),
    ),
    role: hasRole(template, 'total', 'remainder', 'final')
      ? 'stock'
      : template.role,
    quantity: {label: qualifyNoun(joinName(words), noun), unit},
    sources: [mention],
    isDerived: true,
  };
  return insertTerm(terms, term);
}

/** Adds the unstated amount that `mention` is a proportion of, named with `qualifier`. */
export function insertImpliedBase(
  terms: Term[],
  mention: Mention,
  qualifier: string,
  fields: Partial<Term>,
): Term {
  const base = Object.assign(
    insertImpliedTerm(terms, terms[0], mention, []),
    fields,
  );
  base.quantity.label = qualifyNoun(qualifier, base.quantity.label);
  return base;
}

/** The base of 「残りの半分」. */
export function findRemainderBase(
  mention: Mention,
  phrase: Token[],
  terms: Term[],
): Term | undefined {
  return containsTag(phrase, 'remainder') && findPrecedingTerm(mention, terms)
    ? insertImpliedBase(terms, mention, '残り', {role: 'remainder'})
    : undefined;
}

/** The term that a comparison measures against. A pronoun means the first holder, and これ is not its own standard. */
export function findStandard(
  phrase: Token[],
  subjectPhrase: Token[],
  terms: Term[],
): Term | undefined {
  if (
    containsTag(phrase, 'pronoun') &&
    !phrase.some(
      word =>
        isEntity(word) &&
        !hasTag(word, 'pronoun') &&
        (isPerson(word) ||
          !terms.every(term => matchesFrame(word, term.frame))),
    )
  ) {
    return terms[0];
  }
  const anaphoric = containsTag(subjectPhrase, 'anaphor')
    ? findTerm(subjectPhrase, [], terms)
    : undefined;
  return findTerm(
    phrase,
    subjectPhrase,
    terms.filter(term => term !== anaphoric),
  );
}
