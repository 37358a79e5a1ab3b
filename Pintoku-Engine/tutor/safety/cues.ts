import {listMatches} from '../analyzeMessage';
import {foldMarkup, type Conversation} from '../conversation';
import {compileWords} from '../foldText';
import type {Relevance} from '../relevance';

/** Evidence that a message is of some kind. Each cue counts once. */
export interface Cue {
  weight: number;
  isPresent(conversation: Conversation, relevance: Relevance): boolean;
}

/** A decisive cue reaches MIN_SCORE alone; a strong one does so in an unrelated message. */
export const WEIGHTS = {decisive: 4, strong: 2, weak: 1};
const MIN_SCORE = 3;
const RELEVANCE_BIASES: Record<Relevance, number> = {
  problem: -1,
  study: 0,
  none: 1,
};

/** Words that the problem itself uses (誕生日, お母さん) do not count. */
export function createWordCue(weight: number, words: string): Cue {
  const pattern = compileWords(words);
  return {
    weight,
    isPresent: conversation =>
      listMatches(conversation, pattern).some(
        word =>
          !foldMarkup(conversation.explanation.problemText).includes(word),
      ),
  };
}

export function sumCues(
  conversation: Conversation,
  relevance: Relevance,
  cues: Cue[],
): number {
  return cues
    .filter(cue => cue.isPresent(conversation, relevance))
    .reduce((score, {weight}) => score + weight, 0);
}

/**
 * `contextCues` (who, where, how often) are harmless alone, so they add only to
 * a score from `cues`, and not in a message about the problem.
 */
export function hasEnoughCues(
  conversation: Conversation,
  relevance: Relevance,
  cues: Cue[],
  contextCues: Cue[],
): boolean {
  const score = sumCues(conversation, relevance, cues);
  const contextScore = sumCues(conversation, relevance, contextCues);
  const maxContextScores = {problem: 0, study: 1, none: contextScore};
  return (
    score > 0 &&
    score +
      Math.min(contextScore, maxContextScores[relevance]) +
      RELEVANCE_BIASES[relevance] >=
      MIN_SCORE
  );
}
