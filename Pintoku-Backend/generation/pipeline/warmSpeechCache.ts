import {CURRICULUM_UNITS} from '@pintoku/engine';
import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {CLIP_FILE_PATTERN} from '../speech/SentenceSynthesizer';
import type {Sentence} from '../speech/sentences';
import {selectTemplateSentences} from '../speech/templateSentences';
import type {TaskRunner} from './tasks';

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

/** Stores each unit's fixed sentences, one task at a time, and removes the clips of older wording. */
export async function warmSpeechCache(
  cacheDirectory: string,
  runTask: TaskRunner,
  unitIds?: string[],
): Promise<void> {
  await mkdir(cacheDirectory, {recursive: true});
  const unusedFiles = new Set(
    (await readdir(cacheDirectory)).filter(file =>
      CLIP_FILE_PATTERN.test(file),
    ),
  );
  for (const sentence of await listTemplateSentences(runTask, unitIds)) {
    unusedFiles.delete(await runTask('storeSentence', sentence));
  }
  for (const file of unusedFiles) {
    await rm(path.join(cacheDirectory, file));
  }
}
