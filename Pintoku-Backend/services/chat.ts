import {randomUUID} from 'node:crypto';
import {
  MAX_CHAT_MESSAGE_COUNT,
  stripRuby,
  type ChatMessage,
  type ENDPOINTS,
  type RequestOf,
} from '@pintoku/common';
import {
  replyToMessage,
  suggestQuestions,
  type ChatReply,
} from '@pintoku/engine/tutor';
import {pick, uniqBy} from 'es-toolkit';
import type {Row} from '../db/schema';
import {ApiError} from '../utils/ApiError';
import {getTimestamp, runTransaction, type Context} from './context';
import {
  getReadyExplanation,
  requireSlideIndex,
  type ReadyExplanation,
} from './explanations/records';
import {
  listRecentProblems,
  parseProblemContent,
  selectProblems,
} from './similarProblems/records';

type MessageRow = Row<'chatMessages'>;
type MessageRequest = RequestOf<typeof ENDPOINTS.sendChatMessage>;

const REMOVED_MESSAGE_TEXT = '（だいじな じょうほうが あったので、けしたよ）';

function listMessages(context: Context, explanationId: string) {
  return context.database
    .selectFrom('chatMessages')
    .selectAll()
    .where('explanationId', '=', explanationId)
    .orderBy('index')
    .execute();
}

function serializeMessage(row: MessageRow): ChatMessage {
  return {
    ...pick(row, [
      'id',
      'explanationId',
      'role',
      'text',
      'outcome',
      'createdAt',
    ]),
    audioUrl: row.role === 'tutor' ? `/audio/chat/${row.id}.mp3` : null,
  };
}

function countRemainingMessages(history: MessageRow[]): number {
  return MAX_CHAT_MESSAGE_COUNT - history.length / 2;
}

function buildChatState(
  {textAnalyzer}: Context,
  {content}: ReadyExplanation,
  history: MessageRow[],
  slideIndex?: number,
) {
  const remainingMessageCount = countRemainingMessages(history);
  const questions =
    remainingMessageCount > 0
      ? suggestQuestions({explanation: content, slideIndex, history})
      : [];
  return {
    remainingMessageCount,
    suggestedQuestions: questions.map(text => textAnalyzer.annotateRuby(text)),
  };
}

/** Returns the index that the child's message has or will have, or throws CHAT_LIMIT_REACHED. */
function getMessageIndex(
  history: MessageRow[],
  {clientMessageId}: MessageRequest,
): number {
  const earlierCopy =
    clientMessageId &&
    history.find(message => message.clientMessageId === clientMessageId);
  if (earlierCopy) {
    return earlierCopy.index;
  }
  if (countRemainingMessages(history) <= 0) {
    throw new ApiError(
      'CHAT_LIMIT_REACHED',
      `an explanation takes ${MAX_CHAT_MESSAGE_COUNT} child messages`,
    );
  }
  return history.length;
}

async function composeReply(
  context: Context,
  {id, content, maxViewedSlideIndex}: ReadyExplanation,
  history: MessageRow[],
  {text, slideIndex}: MessageRequest,
): Promise<ChatReply> {
  const problemRows = [
    ...(await selectProblems(context, id)
      .where('kind', '=', 'similar')
      .execute()),
    ...(await listRecentProblems(context, id)),
  ];
  const request = {
    explanation: content,
    similarProblems: uniqBy(problemRows, row => row.id).map(row => ({
      ...parseProblemContent(row),
      isRevealed: row.isRevealed === 1,
    })),
    message: stripRuby(text),
    slideIndex: slideIndex ?? undefined,
    isAnswerUnlocked: maxViewedSlideIndex >= content.slides.length - 2,
    history: history.map(message => pick(message, ['role', 'text'])),
    analyzeMorphemes: context.textAnalyzer.analyzeMorphemes,
  };
  // The tutor screens the message, so the model sees only what it let through.
  const tutorReply = replyToMessage(request);
  const modelReply =
    !tutorReply.isUnderstood &&
    !tutorReply.hasPersonalInformation &&
    (await context.generator.replyWithModel?.(request));
  return modelReply ? {...tutorReply, reply: modelReply} : tutorReply;
}

/** Stores the message with its reply, unless a parallel copy already has. Returns the message's index. */
function saveExchange(
  context: Context,
  explanationId: string,
  request: MessageRequest,
  {reply, outcome, hasPersonalInformation}: ChatReply,
): Promise<number> {
  const common = {explanationId, createdAt: getTimestamp(context)};
  const childText = hasPersonalInformation
    ? REMOVED_MESSAGE_TEXT
    : stripRuby(request.text);
  const tutorText = context.textAnalyzer.annotateRuby(reply);
  return runTransaction(context, async transaction => {
    const history = await listMessages(transaction, explanationId);
    const index = getMessageIndex(history, request);
    if (index === history.length) {
      await transaction.database
        .insertInto('chatMessages')
        .values([
          {
            ...common,
            id: randomUUID(),
            index,
            role: 'child',
            text: childText,
            clientMessageId: request.clientMessageId,
          },
          {
            ...common,
            id: randomUUID(),
            index: index + 1,
            role: 'tutor',
            text: tutorText,
            outcome,
          },
        ])
        .execute();
    }
    return index;
  });
}

export async function getChat(
  context: Context,
  accountId: string,
  explanationId: string,
  slideIndex?: number,
) {
  const explanation = await getReadyExplanation(
    context,
    accountId,
    explanationId,
  );
  requireSlideIndex(explanation.content, slideIndex ?? 0);
  const history = await listMessages(context, explanationId);
  return {
    messages: history.map(serializeMessage),
    ...buildChatState(context, explanation, history, slideIndex),
  };
}

export async function sendChatMessage(
  context: Context,
  accountId: string,
  explanationId: string,
  request: MessageRequest,
) {
  const slideIndex = request.slideIndex ?? undefined;
  const explanation = await getReadyExplanation(
    context,
    accountId,
    explanationId,
  );
  requireSlideIndex(explanation.content, slideIndex ?? 0);
  await context.rateLimiter.consumePoints('chatMessages', accountId);
  const earlierHistory = await listMessages(context, explanationId);
  let index = getMessageIndex(earlierHistory, request);
  if (index === earlierHistory.length) {
    const reply = await composeReply(
      context,
      explanation,
      earlierHistory,
      request,
    );
    index = await saveExchange(context, explanationId, request, reply);
  }
  const history = await listMessages(context, explanationId);
  return {
    childMessage: serializeMessage(history[index]),
    reply: serializeMessage(history[index + 1]),
    ...buildChatState(context, explanation, history, slideIndex),
  };
}
