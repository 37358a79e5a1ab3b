import {listMathSpans, stripRuby} from '@pintoku/common';
import type {Explanation} from '../explanation/types';
import {analyzeMessage} from './analyzeMessage';
import {
  explainVariant,
  type ChatRequest,
  type Conversation,
} from './conversation';
import {findEarlierSubject} from './findSubject';
import {foldText} from './foldText';
import {getProbabilities} from './getProbabilities';
import {listNotationMentions, listNumbers} from './messageNotation';
import {embedTexts} from './model/messageModel';
import {fillBlank} from './stepTexts';

function explainCalculation(request: ChatRequest): Explanation | null {
  const formulas = listMathSpans(request.explanation.expression ?? '');
  if (formulas.length === 0) {
    return null;
  }
  const problem = /[a-z]/.test(foldText(formulas[0]))
    ? formulas.join(', ')
    : formulas[formulas.length - 1].split('=')[0];
  return explainVariant(request, `$${problem}$`);
}

export function buildConversation(request: ChatRequest): Conversation {
  const message = analyzeMessage(
    stripRuby(request.message),
    request.analyzeMorphemes,
  );
  const {explanation, isAnswerUnlocked, slideIndex} = request;
  const isAnswerKnown =
    isAnswerUnlocked && slideIndex !== explanation.slides.length - 2;
  const earlierSubject = findEarlierSubject(request, message);
  return {
    ...request,
    ...message,
    isAnswerKnown,
    notations: [
      ...new Set([
        ...listNotationMentions(message.foldedMessage).map(
          ({source}) => source,
        ),
        ...listNumbers(message.foldedMessage),
      ]),
    ],
    explanation: isAnswerKnown ? fillBlank(explanation) : explanation,
    probabilities: getProbabilities(request, message),
    subject:
      earlierSubject ??
      embedTexts([message.foldedMessage, message.messageReading]),
    isFollowUp: earlierSubject !== null,
    calculation: explainCalculation(request),
  };
}
