import {CURRICULUM_UNITS} from '@pintoku/engine';
import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {isAbortError} from '../../utils/isAbortError';
import {HOUR_MS} from '../../utils/time';
import {CLIP_FILE_PATTERN} from '../speech/SentenceSynthesizer';
import type {Sentence} from '../speech/sentences';
import {selectTemplateSentences} from '../speech/templateSentences';
import type {TaskRunner} from './tasks';

const MIN_RETRY_DELAY_MS = 2000;

/** Returns the sentences that a full cache holds, the most frequent first. */
export async function listTemplateSentences(
  runTask: TaskRunner,
  unitIds = CURRICULUM_UNITS.map(unit => unit.id),
): Promise<Sentence[]> {
  const sentences: Sentence[] = [];
  for (const unitId of unitIds) {
    sentences.push(...(await runTask('listExampleSentences', unitId)));
  }
  return selectTemplateSentences(sentences);
}

/** Stores `sentences`, one task at a time, and removes the clips of older wording. */
async function storeSentences(
  cacheDirectory: string,
  runTask: TaskRunner,
  sentences: Sentence[],
): Promise<void> {
  await mkdir(cacheDirectory, {recursive: true});
  const unusedFiles = new Set(
    (await readdir(cacheDirectory)).filter(file =>
      CLIP_FILE_PATTERN.test(file),
    ),
  );
  for (const sentence of sentences) {
    unusedFiles.delete(await runTask('storeSentence', sentence));
  }
  for (const file of unusedFiles) {
    await rm(path.join(cacheDirectory, file));
  }
}

/** Stores each unit's fixed sentences. After a failure, such as a full disk, it resumes with backoff. */
export async function warmSpeechCache(
  cacheDirectory: string,
  runTask: TaskRunner,
  {onError, unitIds}: {onError(error: unknown): void; unitIds?: string[]},
): Promise<void> {
  const sentences = await listTemplateSentences(runTask, unitIds);
  for (let delayMs = MIN_RETRY_DELAY_MS; ; delayMs *= 2) {
    try {
      return await storeSentences(cacheDirectory, runTask, sentences);
    } catch (error) {
      if (isAbortError(error)) {
        throw error;
      }
      onError(error);
      await setTimeout(Math.min(delayMs, HOUR_MS), null, {ref: false});
    }
  }
}
