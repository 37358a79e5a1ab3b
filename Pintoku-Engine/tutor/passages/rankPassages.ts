import type {Conversation} from '../conversation';
import type {Intent} from '../model/labels';
import {getSimilarity} from '../model/messageModel';
import {
  embedMarkup,
  getNotationOverlap,
  getStepOverlap,
  scoreIntents,
  sortByScore,
} from '../relevance';
import {explainStep, listSteps} from '../stepTexts';
import {listQuestionPassages} from './listQuestionPassages';
import type {Passage, Signals} from './types';

/** In units of similarity. */
const WEIGHTS: Record<keyof Signals, number> = {
  intent: 0.025,
  notationOverlap: 0.1,
  context: 0.18,
  gradeGap: -0.06,
  isStep: 0.2,
  isOfCalculation: -0.15,
  isOfOtherUnit: -0.25,
  hasStep: 0.06,
  lacksStep: -0.06,
};

function listExplanationPassages(conversation: Conversation): Passage[] {
  const {explanation, subject} = conversation;
  const buildTextPassage = (text: string, ...intents: Intent[]): Passage => ({
    similarity: getSimilarity(subject, embedMarkup(text)),
    signals: {
      intent: scoreIntents(conversation, ...intents),
      notationOverlap: getNotationOverlap(conversation, text),
    },
    composeReply: () => text,
  });
  return [
    ...listSteps(conversation).map(step => ({
      similarity: getSimilarity(
        subject,
        embedMarkup(`${step.title}。${step.body}。${step.reason}`),
      ),
      signals: {
        intent: scoreIntents(conversation, 'reason', 'origin'),
        notationOverlap: getStepOverlap(conversation, step),
        isStep: true,
        isOfCalculation: !explanation.slides.includes(step),
      },
      composeReply: () => explainStep(step),
    })),
    ...explanation.simplerExplanations.map(text =>
      buildTextPassage(text, 'confusion', 'illustration'),
    ),
    buildTextPassage(explanation.alternativeMethod, 'otherMethod'),
  ];
}

/** The explanation's own texts and the common questions' replies, the best answer first. */
export function rankPassages(conversation: Conversation): Passage[] {
  return sortByScore(
    [
      ...listExplanationPassages(conversation),
      ...listQuestionPassages(conversation),
    ],
    ({similarity, signals}) =>
      Object.entries(signals).reduce(
        (score, [name, value]) =>
          score + WEIGHTS[name as keyof Signals] * Number(value),
        similarity,
      ),
  );
}
