import type {Grade, RejectionReason} from '@pintoku/common';
import type {Row} from '../db/schema';
import {ApiError} from '../utils/ApiError';
import {hashToken} from '../utils/tokens';
import type {Context} from './context';
import {getExplanationRow} from './explanations/records';
import {SHARED_MEDIA_DIRECTORY} from './MediaStore';
import {writeOwnedFiles} from './ownedMedia';
import {getOwnedProblem, serializeProblem} from './similarProblems/records';

/* Each exported function takes a stored id and returns the media key of an MP3 file. */

const REJECTION_NARRATIONS: Record<RejectionReason, string> = {
  no_math: '算数の問題が見つからないよ。式や問題の文が入るように撮ってね。',
  too_advanced:
    '高校で習う問題みたい。説明できるのは、中学までの問題だよ。先生に聞いてみよう。',
  entrance_exam: '入試の問題みたい。教科書やドリルの問題なら、説明できるよ。',
  unreadable: '字がよく読めなかったよ。明るいところで、近づいて撮ってね。',
  needs_confirmation: 'どの問題かな。写真と比べて、1つ選んでね。',
  unsupported:
    'ごめんね、この問題はまだ説明できないよ。写真のせいではないよ。似た問題を見てみよう。',
};

function getFileName(markup: string, grade: Grade): string {
  return `speech-${hashToken(`${grade}:${markup}`).slice(0, 16)}.mp3`;
}

/** Synthesizes once for each `key`, also when a player asks for several byte ranges at once. */
async function prepareSpeech(
  context: Context,
  {accountId, grade}: Row<'explanations'>,
  markup: string,
  key: string,
  saveAudio: (audio: Uint8Array) => Promise<void>,
): Promise<string> {
  const synthesizeFile = async () => {
    await context.rateLimiter.consumePoints('speechRequests', accountId);
    const speech = await context.generator
      .synthesizeSpeech(markup, grade)
      .catch(err => context.logger.warn({err}, 'speech synthesis failed'));
    if (!speech?.audio) {
      throw new ApiError('SERVICE_UNAVAILABLE', 'speech synthesis failed');
    }
    await saveAudio(speech.audio);
  };
  if (!context.media.hasFile(key) && !context.pendingSpeech.has(key)) {
    context.pendingSpeech.set(
      key,
      synthesizeFile().finally(() => context.pendingSpeech.delete(key)),
    );
  }
  await context.pendingSpeech.get(key);
  return key;
}

/** The file sits beside the explanation's narration and is deleted with it. */
function prepareOwnedSpeech(
  context: Context,
  explanation: Row<'explanations'>,
  markup: string,
): Promise<string> {
  const {accountId, id, grade} = explanation;
  const key = `${accountId}/${id}/${getFileName(markup, grade)}`;
  return prepareSpeech(context, explanation, markup, key, audio =>
    writeOwnedFiles(context, 'explanations', explanation, [[key, audio]]),
  );
}

export async function getSlideSpeech(
  context: Context,
  accountId: string,
  slideId: string,
): Promise<string> {
  const {explanationId, audioKey} = await context.database
    .selectFrom('slides')
    .select(['explanationId', 'audioKey'])
    .where('id', '=', slideId)
    .where('audioKey', 'is not', null)
    .$narrowType<{audioKey: string}>()
    .executeTakeFirstOrThrow();
  await getExplanationRow(context, accountId, explanationId);
  return audioKey;
}

export async function getReplySpeech(
  context: Context,
  accountId: string,
  messageId: string,
): Promise<string> {
  const {explanationId, text} = await context.database
    .selectFrom('chatMessages')
    .select(['explanationId', 'text'])
    .where('id', '=', messageId)
    .where('role', '=', 'tutor')
    .executeTakeFirstOrThrow();
  const explanation = await getExplanationRow(
    context,
    accountId,
    explanationId,
  );
  return prepareOwnedSpeech(context, explanation, text);
}

export async function getProblemSpeech(
  part: 'prompt' | 'hint' | 'solution',
  context: Context,
  accountId: string,
  problemId: string,
): Promise<string> {
  const {row, explanation} = await getOwnedProblem(
    context,
    accountId,
    problemId,
  );
  const markup = serializeProblem(context, explanation.content, row)[part];
  if (markup === null) {
    throw new ApiError('NOT_FOUND', `${part} has not been revealed`);
  }
  return prepareOwnedSpeech(context, explanation, markup);
}

export async function getRejectionSpeech(
  context: Context,
  accountId: string,
  explanationId: string,
): Promise<string> {
  const explanation = await getExplanationRow(
    context,
    accountId,
    explanationId,
  );
  const {failureReason, grade} = explanation;
  if (!failureReason || failureReason === 'generation_failed') {
    throw new ApiError('NOT_FOUND', 'the explanation was not rejected');
  }
  const markup = REJECTION_NARRATIONS[failureReason];
  const key = `${SHARED_MEDIA_DIRECTORY}/${getFileName(markup, grade)}`;
  return prepareSpeech(context, explanation, markup, key, audio =>
    context.media.writeFile(key, audio),
  );
}
