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
  no_math:
    '算数の問題が見つからなかったよ。問題が写るように、もう一度撮ってみよう。',
  too_advanced:
    'これは、中学校より先で習う問題だよ。学校の宿題やドリルの問題を撮ってね。',
  entrance_exam:
    'これは、入学試験の問題みたいだね。学校の宿題やドリルの問題を撮ってね。',
  unreadable:
    '字がうまく読めなかったよ。明るいところで、近づいて、もう一度撮ってみよう。',
  needs_confirmation: 'どの問題かな。写真と見くらべて、1つ選んでね。',
  unsupported:
    'ごめんね。この問題は、まだ説明できないんだ。似ている問題を見てみよう。',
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
  const synthesize = async () => {
    await context.rateLimiter.consumePoint('speechRequests', accountId);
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
      synthesize().finally(() => context.pendingSpeech.delete(key)),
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
