import type {Tag} from '../../../lexicon/lexicon';
import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isPerson,
  listMarkedPhrases,
} from '../../../parsing/tokens';
import type {Clause, Token} from '../../../parsing/types';
import {isAsked} from '../../mentions';
import {listWords, matchesFrame} from '../frames';
import {isGivenEverything} from '../ledger';
import {dependsOnQuestion, isChange, isMoney, isQuestion} from '../terms';
import {coversWord, isSameEvent, isUnknownWord} from '../wordRelations';
import {hasMeaning, type Reading} from './Reading';

// prettier-ignore
const INERT_TAGS: Tag[] = [
  'exist', 'hold', 'copula', 'become', 'ask', 'observe', 'combine', 'do', 'move', 'start', 'finish', 'need', 'suffice', 'result', 'remain', 'cost',
];

/** True when the predicate of `clause` may act on what the terms count. */
function concernsCountedItem(
  {tokens, predicate, sentence}: Clause,
  {terms, model}: Reading,
): boolean {
  const frame = terms.flatMap(term => term.frame);
  const items = listWords(frame, 'item');
  const isCounted = (phrase: Token[]) =>
    items.some(
      item =>
        coversWord(item, phrase.at(-1)!) || coversWord(phrase.at(-1)!, item),
    ) ||
    containsTag(phrase.slice(-1), 'anaphor', 'remainder', 'total', 'money') ||
    (terms.some(term => term.kind === '人') && isPerson(phrase.at(-1)));
  const objects = listMarkedPhrases(tokens, 'を');
  const subjects = listMarkedPhrases(tokens, 'が', 'は', 'も');
  if (
    terms.some(term => isMoney(term.kind)) &&
    hasTag(predicate, 'buy', 'pay', 'sell')
  ) {
    return [...objects, ...listMarkedPhrases(tokens, 'も')].some(
      phrase => isEntity(phrase.at(-1)) && !matchesFrame(phrase.at(-1)!, frame),
    );
  }
  if (hasTag(predicate, 'arrive', 'leave')) {
    return subjects.some(isCounted);
  }
  if (
    objects.length === 0 &&
    isUnknownWord(predicate!) &&
    subjects.length > 0 &&
    !containsLemma(tokens, 'も')
  ) {
    return subjects.some(
      phrase => isCounted(phrase) || matchesFrame(phrase.at(-1)!, frame),
    );
  }
  return objects.length > 0
    ? objects.some(isCounted)
    : subjects.length > 0 ||
        listMarkedPhrases(tokens, 'に').length > 0 ||
        containsTag(tokens, 'total') ||
        model.distractors.some(({clause}) => clause.sentence === sentence);
}

function isHarmless(clause: Clause, reading: Reading): boolean {
  const {predicate, tokens} = clause;
  const {story, terms} = reading;
  // 「何個か食べました」 may be said without 何個か, and the amount of an event may follow it.
  const isAnnouncement = story.mentions.some(
    mention =>
      mention.token.offset > tokens[0].offset &&
      ((matchesFrame(predicate!, mention.frame) &&
        (isAsked(mention) || !containsLemma(tokens, '全部'))) ||
        isGivenEverything(mention)),
  );
  const isReference = hasLemma(
    clause.sentence[clause.sentence.indexOf(predicate!) + 1],
    '前',
    '後',
    'あと',
    'とき',
    'のに',
    'ため',
  );
  const isAskedEvent = terms.some(
    term => dependsOnQuestion(term) && (isChange(term) || term.isProduct),
  );
  return (
    predicate?.kind !== 'verb' ||
    hasTag(predicate, ...INERT_TAGS) ||
    hasInflection(
      predicate,
      'negative',
      'progressive',
      'desire',
      'finishing',
      'starting',
    ) ||
    isAnnouncement ||
    isAskedEvent ||
    (isReference &&
      terms.some(
        ({verb}) =>
          isSameEvent(verb, predicate) || hasTag(verb, 'cost', 'need'),
      )) ||
    !concernsCountedItem(clause, reading)
  );
}

/** In a sum or balance, no clause after the first amount may change the counted item by an amount that it leaves out. */
export function checkClauses(reading: Reading): void {
  const {clauses, mentions} = reading.story;
  // 「次の日も配りました」
  const repetition = clauses.find(
    ({tokens, predicate}) =>
      !tokens.some(token => token.amount) &&
      containsLemma(tokens, 'も', 'また') &&
      reading.terms.some(
        ({token, verb}) =>
          token.offset < tokens[0].offset &&
          !isLightVerb(verb) &&
          isSameEvent(verb, predicate),
      ) &&
      !reading.terms.some(
        term =>
          isQuestion(term) &&
          reading.model.relations.every(({result}) => result !== term.quantity),
      ),
  );
  requireThat(
    !repetition,
    `the repeated event "${repetition?.predicate?.surface}" has no amount`,
  );
  const event = clauses
    .slice(clauses.indexOf(mentions[0].clause))
    .find(
      clause =>
        clause.predicate &&
        !clause.tokens.some(token => token.amount) &&
        !isHarmless(clause, reading),
    );
  requireThat(
    !event || !hasMeaning(reading, 'change', 'combine', 'shortage'),
    `the event "${event?.predicate?.surface}" has no amount`,
  );
}
