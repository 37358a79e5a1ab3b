import type {ExplanationSlide} from '../explanation/types';
import {foldBaseText, type Conversation} from './conversation';
import {containsNotation} from './messageNotation';
import type {Intent} from './model/labels';
import {embedTexts, getSimilarity, type Embedding} from './model/messageModel';
import {listStatements} from './slideStatements';

const NOTATION_WEIGHT = 0.25;
/** Keeps a confident mistake of the classifier from ruling a passage out. */
const MIN_INTENT_PROBABILITY = 0.02;

export function embedMarkup(markup: string): Embedding {
  return embedTexts([foldBaseText(markup)]);
}

/** The share of the message's numbers and expressions that `markup` has too. */
export function getNotationOverlap(
  {notations}: Conversation,
  markup: string,
): number {
  const text = foldBaseText(markup.replaceAll('\n', '。'));
  return (
    notations.filter(source => containsNotation(text, source)).length /
    (notations.length || 1)
  );
}

export function getStepOverlap(
  conversation: Conversation,
  step: ExplanationSlide,
): number {
  return getNotationOverlap(
    conversation,
    [...listStatements(step), step.reason].join('。'),
  );
}

export function scoreIntents(
  {probabilities}: Conversation,
  ...intents: Intent[]
): number {
  return Math.log(
    intents.reduce(
      (sum, intent) => sum + probabilities[intent],
      MIN_INTENT_PROBABILITY,
    ),
  );
}

export function scoreRelevance(
  conversation: Conversation,
  markup: string,
): number {
  return (
    getSimilarity(conversation.subject, embedMarkup(markup)) +
    NOTATION_WEIGHT * getNotationOverlap(conversation, markup)
  );
}

/** Highest first; ties keep their order. */
export function sortByScore<Item>(
  items: Item[],
  getScore: (item: Item, index: number) => number,
): Item[] {
  return items
    .map((item, index) => ({item, score: getScore(item, index)}))
    .sort((left, right) => right.score - left.score)
    .map(({item}) => item);
}

export function sortByRelevance(
  conversation: Conversation,
  texts: string[],
): string[] {
  return sortByScore(texts, text => scoreRelevance(conversation, text));
}
