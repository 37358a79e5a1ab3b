import type {Tag} from '../../lexicon/lexicon';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  listLemmas,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Clause, Token} from '../../parsing/types';
import {hasRole, isChange, isMoney, isQuestion, type Term} from './terms';

// prettier-ignore
const EVENT_TAGS: Tag[] = ['consume', 'give', 'sell', 'acquire', 'receive', 'buy', 'add', 'arrive', 'leave'];

/** True when the predicate of `clause` adds to or removes from what `terms` count. */
function changesCountedItem(
  {tokens, predicate}: Clause,
  terms: Term[],
): boolean {
  const itemLemmas = listLemmas(terms.flatMap(term => term.item ?? []));
  const isCounted = (phrase: Token[]) =>
    containsLemma(phrase.slice(-1), ...itemLemmas) ||
    containsTag(phrase.slice(-1), 'anaphor', 'remainder', 'total');
  if (hasTag(predicate, 'arrive', 'leave')) {
    return listMarkedPhrases(tokens, 'が', 'は', 'も').some(isCounted);
  }
  const objects = listMarkedPhrases(tokens, 'を');
  return objects.length > 0
    ? objects.some(isCounted)
    : listMarkedPhrases(tokens, 'が', 'は', 'も', 'に').length > 0;
}

/** True when voice or an auxiliary may reverse the sign that the verb has alone: 帰ってくる, 貸してもらう, 渡される. */
function mayBeReversed({verb, clause: {sentence}, kind}: Term): boolean {
  const isTransfer = hasTag(verb, 'give', 'divide');
  return (
    (hasTag(verb, 'leave') && hasInflection(verb, 'toward')) ||
    (hasTag(verb, 'arrive') &&
      hasInflection(verb, 'away') &&
      !hasLemma(verb, '増える')) ||
    (isTransfer && /[てで](?:もら|くれ)/.test(verb!.surface)) ||
    ((isTransfer || hasLemma(verb, 'もらう', '借りる', '買う')) &&
      hasInflection(verb, 'passive') &&
      hasInflection(verb, 'past')) ||
    (hasLemma(verb, '上がる') &&
      ['人', '匹', '羽'].includes(kind) &&
      !containsLemma(sentence, 'から')) ||
    (hasLemma(verb, '落ちる') && !hasInflection(verb, 'progressive')) ||
    (!isMoney(kind) &&
      hasTag(verb, 'buy', 'acquire') &&
      hasLemma(sentence[sentence.indexOf(verb!) + 1], 'あげる'))
  );
}

/** Ends the reading when a balance omits an event without an amount, or includes one that did not happen. */
export function checkEvents({story, model}: ModelBuilder, terms: Term[]): void {
  const reversed = terms.slice(1).find(mayBeReversed);
  requireThat(
    !reversed ||
      !terms.some(term => hasRole(term, 'stock')) ||
      !model.relations.some(({meaning}) =>
        ['change', 'combine', 'shortage'].includes(meaning),
      ),
    `the direction of "${reversed?.verb?.surface}" is unknown`,
  );
  const exception = story.clauses.find(
    ({tokens, predicate, isQuestion: isAsked}) =>
      !isAsked &&
      !tokens.some(token => token.amount) &&
      (hasInflection(predicate, 'negative') || hasLemma(predicate, '休む')) &&
      (containsTag(tokens, 'time') ||
        terms.some(({verb}) => verb?.lemma === predicate?.lemma)),
  );
  requireThat(
    !exception || !terms.some(term => term.isProduct),
    `the exception "${exception?.predicate?.surface}" has no amount`,
  );
  if (!model.relations.some(({meaning}) => meaning === 'change')) {
    return;
  }
  const asksChange = terms.some(
    term =>
      isQuestion(term) &&
      (isChange(term) || hasTag(term.verb, ...EVENT_TAGS, 'divide')),
  );
  const asksBalance = model.relations.some(
    ({meaning, result}) =>
      meaning === 'change' &&
      model.targets.some(({quantity}) => quantity === result),
  );
  for (const clause of asksBalance && !asksChange ? story.clauses : []) {
    const {tokens, predicate} = clause;
    const isQuantified = story.mentions.some(
      ({token, verb}) =>
        tokens.includes(token) ||
        (token.offset > tokens[0].offset && verb?.lemma === predicate?.lemma),
    );
    requireThat(
      isQuantified ||
        clause.isQuestion ||
        !hasTag(predicate, ...EVENT_TAGS) ||
        hasInflection(predicate, 'negative', 'progressive', 'desire') ||
        tokens[0].offset < story.mentions[0].token.offset ||
        !changesCountedItem(clause, terms),
      `the event "${predicate?.surface}" has no amount`,
    );
  }
  const attempt = terms.find(({verb}) => hasInflection(verb, 'attempt'));
  requireThat(
    !attempt ||
      !hasInflection(attempt.verb, 'past') ||
      terms.some(term => hasRole(term, 'shortage')),
    `the event "${attempt?.verb?.surface}" may not have happened`,
  );
}
