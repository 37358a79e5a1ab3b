import {stripRuby} from '@pintoku/common';
import {
  findResultLeak,
  takeSentences,
  verifyStatements,
  type ChatRequest,
} from '@pintoku/engine';
import {KANA_PATTERN} from '../furigana/kana';
import type {ExplanationGenerator} from '../types';
import type {ModelClient} from './ModelClient';
import {buildChatPrompt} from './prompts';
import {chatReplySchema} from './schemas';

/** The app waits 15 seconds for a reply. */
const CHAT_TIMEOUT_MS = 12_000;
const MAX_HISTORY_LENGTH = 10;
const MAX_SENTENCE_COUNT = 3;
const CONTACT_PATTERN =
  /https?:|www\.|@|(?:名前|なまえ|住所|じゅうしょ|電話|でんわ|学校|がっこう|パスワード).{0,8}(?:教えて|おしえて|どこ|\?|？)/;

function isReplyAllowed(
  reply: string,
  request: ChatRequest,
  shownTexts: string[],
): boolean {
  const {explanation, similarProblems, isAnswerUnlocked} = request;
  const {answer, problemText, bindings} = explanation;
  return (
    KANA_PATTERN.test(reply) &&
    !CONTACT_PATTERN.test(reply) &&
    verifyStatements([reply], {bindings}).length === 0 &&
    (isAnswerUnlocked || !findResultLeak(reply, answer, [problemText])) &&
    similarProblems.every(
      problem =>
        problem.isRevealed ||
        !findResultLeak(reply, problem.answer, [problem.prompt, ...shownTexts]),
    )
  );
}

/** Returns null when the message is off topic or the reply is false or gives an answer away. */
export async function replyWithModel(
  model: ModelClient,
  request: ChatRequest,
): Promise<string | null> {
  const {explanation, isAnswerUnlocked, history, message, slideIndex} = request;
  // The model cannot repeat an answer that it is not shown.
  const slides = explanation.slides
    .filter(slide => isAnswerUnlocked || slide.stepType !== 'answer')
    .map(slide => slide.body);
  const conversation = {
    problem: explanation.problemText,
    slides,
    slideIndex,
    history: history
      .slice(-MAX_HISTORY_LENGTH)
      .map(({role, text}) => ({role, text})),
    message,
  };
  const {isAboutProblem, reply} = await model.requestJson({
    name: 'chat_reply',
    schema: chatReplySchema,
    instructions: buildChatPrompt(explanation.grade, isAnswerUnlocked),
    messages: [
      {
        role: 'user',
        content: JSON.stringify(conversation, (_, value: unknown) =>
          typeof value === 'string' ? stripRuby(value) : value,
        ),
      },
    ],
    maxTokenCount: 600,
    timeoutMs: CHAT_TIMEOUT_MS,
  });
  const text = takeSentences(stripRuby(reply), MAX_SENTENCE_COUNT);
  return isAboutProblem &&
    isReplyAllowed(text, request, [explanation.problemText, ...slides])
    ? text
    : null;
}

/** Returns a generator's `replyWithModel`, which is absent without a model server. */
export function createModelReplier(
  model: ModelClient | null,
  onError: (error: unknown) => void,
): ExplanationGenerator['replyWithModel'] {
  return model
    ? request =>
        replyWithModel(model, request).catch(error => {
          onError(error);
          return null;
        })
    : undefined;
}
