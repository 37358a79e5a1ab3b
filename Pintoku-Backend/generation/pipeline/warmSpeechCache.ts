import {CURRICULUM_UNITS} from '@pintoku/engine';
import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {CLIP_FILE_PATTERN} from '../speech/SentenceSynthesizer';
import type {Sentence} from '../speech/sentences';
import {selectTemplateSentences} from '../speech/templateSentences';
import type {TaskRunner} from './tasks';

/** Stores each unit's fixed sentences, one task at a time, and removes the clips of older wording. */
export async function warmSpeechCache(
  cacheDirectory: string,
  runTask: TaskRunner,
  unitIds = CURRICULUM_UNITS.map(unit => unit.id),
): Promise<void> {
  await mkdir(cacheDirectory, {recursive: true});
  const unusedFiles = new Set(
    (await readdir(cacheDirectory)).filter(file =>
      CLIP_FILE_PATTERN.test(file),
    ),
  );
  const sentences: Sentence[] = [];
  for (const unitId of unitIds) {
    sentences.push(...(await runTask('listExampleSentences', unitId)));
  }
  for (const sentence of selectTemplateSentences(sentences)) {
    unusedFiles.delete(await runTask('storeSentence', sentence));
  }
  for (const file of unusedFiles) {
    await rm(path.join(cacheDirectory, file));
  }
}
