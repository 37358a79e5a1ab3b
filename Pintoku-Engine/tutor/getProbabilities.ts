import {stripRuby} from '@pintoku/common';
import {areUnitsEqual, parseAnswer} from '../marking/parseAnswer';
import type {AnalyzedMessage} from './analyzeMessage';
import type {ChatRequest} from './conversation';
import {foldText} from './foldText';
import {LABELS} from './model/labels';
import {classifyMessage, type LabelProbabilities} from './model/messageModel';
import {STANDARD_QUESTIONS} from './suggestQuestions';

/** True for 「ななこ」 when the answer is in こ: one amount and nothing else. */
function isBareAmount({message, explanation}: ChatRequest): boolean {
  const [offered, expected] = [message, explanation.answer.text].map(
    text => parseAnswer(stripRuby(text), [])?.parts,
  );
  return (
    offered?.length === 1 &&
    offered[0].value.type === 'number' &&
    offered[0].label === '' &&
    expected?.some(
      ({unit}) => unit !== '' && areUnitsEqual(unit, offered[0].unit),
    ) === true
  );
}

/** A suggested question or a bare amount has a certain intent; any other message is classified. */
export function getProbabilities(
  request: ChatRequest,
  message: AnalyzedMessage,
): LabelProbabilities {
  const [certainIntent] = Object.entries(STANDARD_QUESTIONS).find(
    ([, wordings]) => wordings.map(foldText).includes(message.foldedMessage),
  ) ?? [isBareAmount(request) && 'value'];
  return certainIntent
    ? (Object.fromEntries(
        LABELS.map(label => [label, Number(label === certainIntent)]),
      ) as LabelProbabilities)
    : classifyMessage(message, request.explanation);
}
