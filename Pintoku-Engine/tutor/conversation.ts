import {
  isEarlyGrade,
  replaceRubyWithReading,
  stripRuby,
  type ChatOutcome,
} from '@pintoku/common';
import {explainProblem} from '../explanation/explainProblem';
import type {Explanation, SimilarProblem} from '../explanation/types';
import type {MorphemeAnalyzer} from '../problem/types';
import type {AnalyzedMessage} from './analyzeMessage';
import {foldText} from './foldText';
import type {Embedding, LabelProbabilities} from './model/messageModel';

export interface ChatRequest {
  explanation: Explanation;
  similarProblems: (SimilarProblem & {isRevealed: boolean})[];
  message: string;
  /** The slide that the child was looking at. */
  slideIndex?: number;
  isAnswerUnlocked: boolean;
  /** Earlier messages, oldest first. */
  history: {role: 'child' | 'tutor'; text: string}[];
  analyzeMorphemes: MorphemeAnalyzer;
}

export interface Conversation extends ChatRequest, AnalyzedMessage {
  /** False for a child who is looking at the □, and may still want to fill it in. */
  isAnswerKnown: boolean;
  /** The message's different numbers and expressions. */
  notations: string[];
  probabilities: LabelProbabilities;
  subject: Embedding;
  /** `subject` is that of an earlier message. */
  isFollowUp: boolean;
  /** A story's last expression or its equations, whose working the story's slides leave out. */
  calculation: Explanation | null;
}

/** Replies in order of preference; the first that is new and leaks nothing is sent. */
export interface ReplyCandidates {
  outcome: ChatOutcome;
  texts: string[];
  /** The texts are only near the question, so a model server may do better. */
  isGuess?: boolean;
}

/** Returns null when the message or the problem lacks what the reply needs. */
export type Responder = (conversation: Conversation) => ReplyCandidates | null;

export function buildAnswer(
  ...texts: (string | false | null | undefined)[]
): ReplyCandidates {
  return {
    outcome: 'answer',
    texts: texts.filter((text): text is string => Boolean(text)),
  };
}

export function pickWording<Wording>(
  {explanation}: Pick<ChatRequest, 'explanation'>,
  early: Wording,
  later: Wording,
): Wording {
  return isEarlyGrade(explanation.grade) ? early : later;
}

/** `markup` folded without its ruby readings. */
export function foldBaseText(markup: string): string {
  return foldText(stripRuby(markup));
}

/** Both spellings of `markup`, so that a message in kana matches kanji too. */
export function foldMarkup(markup: string): string {
  return `${foldBaseText(markup)} ${foldText(replaceRubyWithReading(markup))}`;
}

export function explainVariant(
  {explanation, analyzeMorphemes}: ChatRequest,
  text: string,
): Explanation | null {
  const result = explainProblem({
    text,
    grade: explanation.grade,
    analyzeMorphemes,
  });
  return result.status === 'ready' ? result.explanation : null;
}
