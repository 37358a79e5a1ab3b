import {randomUUID} from 'node:crypto';
import {UNFINISHED_STATUSES} from '@pintoku/common';
import {findUnit} from '@pintoku/engine';
import {CONTENT_VERSION, type Row} from '../../db/schema';
import type {GenerationResult} from '../../generation/types';
import {runTransaction, type Context} from '../context';
import {deleteExplanationRows, releaseExplanations} from '../deletion';
import {writeOwnedFiles} from '../ownedMedia';
import {emitStatus, notifyReady} from '../push/notifications';
import {recordUsage} from '../quota';
import {insertProblems} from '../similarProblems/records';
import {buildSearchText} from './history';
import {classifyChoices} from './problemTexts';

type ExplanationRow = Row<'explanations'>;
export type ReadyResult = Extract<GenerationResult, {status: 'ready'}>;

/** Returns undefined when the row has finished or been deleted in the meantime. */
function updateUnfinishedRow(
  context: Context,
  id: string,
  changes: Partial<ExplanationRow>,
): Promise<ExplanationRow | undefined> {
  return context.database
    .updateTable('explanations')
    .set(changes)
    .where('id', '=', id)
    .where('status', 'in', UNFINISHED_STATUSES)
    .returningAll()
    .executeTakeFirst();
}

export async function saveStatus(
  context: Context,
  id: string,
  changes: Partial<ExplanationRow>,
): Promise<void> {
  const row = await updateUnfinishedRow(context, id, changes);
  if (row) {
    emitStatus(context, row);
  }
}

export function saveFailure(context: Context, id: string): Promise<void> {
  return saveStatus(context, id, {
    status: 'failed',
    failureReason: 'generation_failed',
  });
}

export async function saveRejection(
  context: Context,
  {id, imageId, grade}: ExplanationRow,
  {reason, problemText, choices}: Exclude<GenerationResult, ReadyResult>,
): Promise<void> {
  const choiceKind = classifyChoices(problemText, choices, grade);
  if (choiceKind !== 'readings') {
    // Once a story has been counted, another typed story must not share its charge.
    await context.database
      .updateTable('images')
      .set({
        partsJson: JSON.stringify(choices),
        isStory: Number(choiceKind === 'story'),
      })
      .where('id', '=', imageId)
      .where('id', 'not in', build => build.selectFrom('charges').select('id'))
      .execute();
  }
  await saveStatus(context, id, {
    status: 'rejected',
    failureReason: reason,
    problemText,
    choicesJson: JSON.stringify(choices),
  });
}

export function getSlideAudioKey(
  {accountId, id}: ExplanationRow,
  slideIndex: number,
): string {
  return `${accountId}/${id}/slide-${slideIndex}.mp3`;
}

/** Marks the row ready and inserts its content, slides and similar problems. */
export async function insertReadyResult(
  transaction: Context,
  explanationId: string,
  {explanation, speeches, similarProblems}: ReadyResult,
): Promise<ExplanationRow | undefined> {
  const row = await updateUnfinishedRow(transaction, explanationId, {
    status: 'ready',
    problemText: explanation.problemText,
    topic: explanation.topic,
    searchText: buildSearchText(explanation.topic),
    unitId: findUnit(explanation.unitId)?.id,
  });
  if (!row) {
    return undefined;
  }
  await transaction.database
    .insertInto('explanationContents')
    .values({
      explanationId,
      contentVersion: CONTENT_VERSION,
      contentJson: JSON.stringify(explanation),
    })
    .execute();
  const slides = explanation.slides.map((slide, index) => ({
    id: randomUUID(),
    explanationId,
    index,
    stepType: slide.stepType,
    title: slide.title,
    bodyRuby: slide.body,
    figureJson: JSON.stringify(slide.figure ?? null),
    narration: speeches[index].narration,
    narrationSegmentsJson: JSON.stringify(speeches[index].segments),
    audioKey: speeches[index].audio && getSlideAudioKey(row, index),
    durationSec: speeches[index].durationSec,
  }));
  await transaction.database.insertInto('slides').values(slides).execute();
  await insertProblems(transaction, explanationId, 'similar', similarProblems);
  return row;
}

/** Writes the audio, then the slides, the status and the usage in one transaction. */
export async function saveReadyResult(
  context: Context,
  job: ExplanationRow,
  result: ReadyResult,
): Promise<void> {
  await writeOwnedFiles(
    context,
    'explanations',
    job,
    result.speeches.flatMap(({audio}, index) =>
      audio ? [[getSlideAudioKey(job, index), audio]] : [],
    ),
  );
  const saved = await runTransaction(context, async transaction => {
    const row = await insertReadyResult(transaction, job.id, result);
    if (!row) {
      return undefined;
    }
    if (row.isFreeCorrection) {
      await transaction.database
        .updateTable('images')
        .set({isFreeCorrectionUsed: 1})
        .where('id', '=', row.imageId)
        .execute();
    }
    const replacedRows = row.replacesId ? [{...row, id: row.replacesId}] : [];
    await deleteExplanationRows(transaction, replacedRows);
    return {row, replacedRows, isCounted: await recordUsage(transaction, row)};
  });
  if (!saved) {
    return;
  }
  if (saved.isCounted) {
    await context.rateLimiter.refundPoint(
      'uncountedGenerations',
      job.accountId,
    );
  }
  emitStatus(context, saved.row);
  notifyReady(context, saved.row);
  await releaseExplanations(context, saved.replacedRows);
}
