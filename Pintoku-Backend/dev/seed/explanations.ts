import {randomUUID} from 'node:crypto';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {stripRuby, type ChildProfile} from '@pintoku/common';
import {noop} from 'es-toolkit';
import type {GenerationResult} from '../../generation/types';
import {getProfile} from '../../services/accounts/profiles';
import {sendChatMessage} from '../../services/chat';
import {getTimestamp, type Context} from '../../services/context';
import {
  getSlideAudioKey,
  insertReadyResult,
  type ReadyResult,
} from '../../services/explanations/results';
import {getExplanationRow} from '../../services/explanations/records';
import {buildImageRow, encodeUpload} from '../../services/images';
import {addMilliseconds, DAY_MS, getUsageMonth} from '../../utils/time';
import {composeSilentResult} from '../composeSilentResult';
import {renderPhoto} from './renderPhoto';

interface PreparedExplanation {
  result: ReadyResult;
  upload: Awaited<ReturnType<typeof encodeUpload>>;
}

export async function prepareExplanation(
  result: GenerationResult,
): Promise<PreparedExplanation> {
  if (result.status !== 'ready') {
    throw new Error(`cannot seed "${result.problemText}": ${result.reason}`);
  }
  return {
    result,
    upload: await encodeUpload(
      await renderPhoto(result.explanation.problemText),
    ),
  };
}

export function backdateContext(context: Context, daysAgo: number): Context {
  const instant = addMilliseconds(context.getCurrentTime(), -daysAgo * DAY_MS);
  return {...context, getCurrentTime: () => instant};
}

/** Inserts a ready explanation with its files, without the queue and without using quota. */
export async function insertExplanation(
  context: Context,
  profile: ChildProfile,
  {result, upload}: PreparedExplanation,
) {
  const {accountId, grade} = profile;
  const id = randomUUID();
  const createdAt = getTimestamp(context);
  const image = buildImageRow(accountId, upload, createdAt);
  await context.database
    .insertInto('images')
    .values({...image, isUsed: 1})
    .execute();
  await context.database
    .insertInto('charges')
    .values({id, imageId: image.id})
    .execute();
  await context.database
    .insertInto('explanations')
    .values({
      id,
      accountId,
      profileId: profile.id,
      imageId: image.id,
      grade,
      createdAt,
      usageMonth: getUsageMonth(context.getCurrentTime()),
      chargeId: id,
    })
    .execute();
  await insertReadyResult(context, id, result);
  const row = await getExplanationRow(context, accountId, id);
  const files = [
    [image.storageKey, upload.photo],
    [image.thumbnailKey, upload.thumbnail],
    ...result.speeches.map(
      ({audio}, index) => [getSlideAudioKey(row, index), audio] as const,
    ),
  ] as const;
  // MediaStore flushes each file to disk, which is too slow for thousands.
  for (const [key, bytes] of files) {
    if (bytes) {
      mkdirSync(path.dirname(context.media.getPath(key)), {recursive: true});
      writeFileSync(context.media.getPath(key), bytes);
    }
  }
  return row;
}

export interface ProfileTarget {
  accountId: string;
  /** The default is the account's first profile. */
  profileId?: string;
}

export interface ExplanationSeed extends ProfileTarget {
  problemText?: string;
  daysAgo?: number;
  chatMessageCount?: number;
  /** Uses the backend's generator, for a real voice; the default is silence. */
  isNarrated?: boolean;
}

/** Adds one ready explanation. The answers are returned as they are accepted in `childAnswer`. */
export async function seedExplanation(context: Context, seed: ExplanationSeed) {
  const {
    accountId,
    problemText = '8+5',
    daysAgo = 0,
    chatMessageCount = 0,
  } = seed;
  const profile = await getProfile(context, accountId, seed.profileId);
  const request = {grade: profile.grade, seed: 0};
  const prepared = await prepareExplanation(
    seed.isNarrated
      ? await context.generator.generateExplanation(
          {...request, source: {problemText}},
          {onProgress: noop, signal: new AbortController().signal},
        )
      : composeSilentResult(context.textAnalyzer, {
          ...request,
          text: problemText,
        }),
  );
  const {id, imageId} = await insertExplanation(
    backdateContext(context, daysAgo),
    profile,
    prepared,
  );
  for (let index = 0; index < chatMessageCount; index++) {
    await sendChatMessage(context, accountId, id, {
      text: index % 2 ? 'もっと かんたんに' : 'なんで そうするの？',
    });
  }
  const {explanation, similarProblems} = prepared.result;
  return {
    explanationId: id,
    imageId,
    topic: stripRuby(explanation.topic),
    slideCount: explanation.slides.length,
    answer: stripRuby(explanation.answer.text),
    similarAnswers: similarProblems.map(problem =>
      stripRuby(problem.answer.text),
    ),
  };
}
