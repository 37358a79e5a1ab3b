import {listQuantities} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Meaning, StoryModel} from '../../model/types';
import {
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isPredicate,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention, Token} from '../../parsing/types';
import {getDimension, hasValue, isAsked, isGiven} from '../mentions';

const MAX_AMOUNT_COUNT_WITH_UNKNOWN_WORDS = 3;
const MAX_RELATION_COUNT_WITH_UNKNOWN_WORDS = 2;

/** True for a content word that the analyzer supplied and the lexicon lacks. */
function isUnknownWord(token: Token): boolean {
  return (
    (token.kind === 'noun' || isPredicate(token)) && token.tags.length === 0
  );
}

function hasMeaning({relations}: StoryModel, ...meanings: Meaning[]): boolean {
  return relations.some(({meaning}) => meanings.includes(meaning));
}

/** Each further amount multiplies the readings that units alone cannot exclude, so a longer chain allows fewer inferred words. */
function checkChainLength({story, relations}: StoryModel): void {
  const amountCount = story.mentions.filter(
    mention =>
      isGiven(mention) &&
      !hasValue(mention, 1) &&
      mention.amount.unit.symbol !== '種類',
  ).length;
  const unknown = story.tokens.find(isUnknownWord);
  requireThat(
    !unknown ||
      (amountCount <= MAX_AMOUNT_COUNT_WITH_UNKNOWN_WORDS &&
        relations.length <= MAX_RELATION_COUNT_WITH_UNKNOWN_WORDS),
    `"${unknown?.surface}" is unknown in a story of ${amountCount} amounts`,
  );
  const inferred = story.tokens.find(
    token =>
      (isPredicate(token) && isUnknownWord(token)) ||
      hasLemma(token, '彼', '彼女'),
  );
  requireThat(
    !inferred || relations.length === 1,
    `"${inferred?.surface}" is inferred in a chain of ${relations.length} relations`,
  );
}

/** A word that only the question has may name a subset, another owner or another quantity. */
function checkNewWords(question: Mention, model: StoryModel): void {
  const {story, relations} = model;
  const {before, verb, item, token} = question;
  const isNew = (word: Token) =>
    !story.tokens.some(other => other !== word && other.lemma === word.lemma);
  const noun = listMarkedPhrases(before, 'に', 'は', 'が')
    .map(phrase => phrase.at(-1)!)
    .find(
      word =>
        word !== item && isEntity(word) && isUnknownWord(word) && isNew(word),
    );
  requireThat(
    !noun || !hasMeaning(model, 'combine', 'change'),
    `"${noun?.surface}" appears only in the question`,
  );
  const isBase = relations.some(
    ({meaning, formula}) =>
      ['times', 'percent', 'half'].includes(meaning) &&
      listQuantities(formula).some(({mention}) => mention?.token === token),
  );
  requireThat(
    !isBase ||
      getDimension(question) === 'proportion' ||
      !hasInflection(verb, 'past') ||
      hasTag(verb, 'exist', 'hold', 'copula') ||
      !isNew(verb!),
    `"${verb?.surface}" appears only in the question`,
  );
}

/** Ends the reading when it depends on words whose meaning is not known. */
export function checkVocabulary({story, model}: ModelBuilder): void {
  const questions = story.mentions.filter(isAsked);
  if (!story.hasCarriedResult) {
    checkChainLength(model);
  }
  questions.forEach(question => checkNewWords(question, model));
  const change = story.mentions.find(
    ({verb}, index) =>
      index > 0 &&
      verb &&
      isUnknownWord(verb) &&
      !questions.some(question => question.verb?.lemma === verb.lemma),
  );
  requireThat(
    !change || !hasMeaning(model, 'change'),
    `the verb "${change?.verb?.surface}" of a change is unknown`,
  );
}
