import {
  stripRuby,
  type ExplanationDetail,
  type ExplanationSummary,
  type Slide,
} from '@pintoku/common';
import {suggestUnits, type Explanation} from '@pintoku/engine';
import {pick} from 'es-toolkit';
import type {Row} from '../../db/schema';
import type {Context} from '../context';
import {getImage} from '../images';
import {buildAnnotatedKeypad} from '../marking';
import {serializeUnit} from '../units';
import {getExplanationContent} from './records';

/** Selects the account's rows with the columns that `serializeSummary` needs. */
export function selectSummaries(context: Context, accountId: string) {
  return context.database
    .selectFrom('explanations')
    .selectAll()
    .select(build =>
      build
        .selectFrom('similarProblems')
        .select(build.fn.countAll<number>().as('count'))
        .whereRef('explanationId', '=', 'explanations.id')
        .where('kind', '=', 'similar')
        .where('correct', '=', 1)
        .as('solvedSimilarCount'),
    )
    .where('accountId', '=', accountId);
}

export function serializeSummary(
  row: Row<'explanations'> & {solvedSimilarCount: number | null},
): ExplanationSummary {
  const imageUrl = row.imageId && `/images/${row.imageId}`;
  return {
    ...pick(row, [
      'id',
      'profileId',
      'imageId',
      'status',
      'problemText',
      'topic',
      'unitId',
      'grade',
      'failureReason',
      'maxViewedSlideIndex',
      'createdAt',
    ]),
    imageUrl,
    thumbnailUrl: imageUrl && `${imageUrl}/thumbnail`,
    isExample: row.imageId === null,
    isBlankSolved: row.isBlankSolved === 1,
    solvedSimilarCount: row.solvedSimilarCount ?? 0,
    deletedAt: null,
  };
}

async function listSlides(
  context: Context,
  explanationId: string,
  content: Explanation,
): Promise<Slide[]> {
  const rows = await context.database
    .selectFrom('slides')
    .selectAll()
    .where('explanationId', '=', explanationId)
    .orderBy('index')
    .execute();
  const blankIndex = rows.findLastIndex(row => row.stepType === 'solution');
  return rows.map(({figureJson, narrationSegmentsJson, ...slide}) => ({
    ...slide,
    figure: JSON.parse(figureJson),
    narrationSegments: JSON.parse(narrationSegmentsJson),
    audioUrl:
      slide.audioKey && context.media.hasFile(slide.audioKey)
        ? `/audio/slides/${slide.id}.mp3`
        : null,
    keypad:
      slide.index === blankIndex
        ? buildAnnotatedKeypad(context, content, content.blank)
        : null,
  }));
}

function listOtherParts(image: Row<'images'>, partIndex: number | null) {
  const parts: string[] = JSON.parse(image.partsJson);
  return parts
    .filter((_, index) => partIndex !== null && index !== partIndex)
    .map(problemText => ({problemText, usesQuota: !image.isStory}));
}

export async function getExplanationDetail(
  context: Context,
  accountId: string,
  id: string,
): Promise<ExplanationDetail> {
  const row = await selectSummaries(context, accountId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const {status, failureReason, imageId} = row;
  const isReady = status === 'ready';
  const content = isReady ? await getExplanationContent(context, id) : null;
  const image =
    isReady && imageId ? await getImage(context, accountId, imageId) : null;
  const suggestedUnits =
    failureReason === 'unsupported'
      ? suggestUnits(stripRuby(row.problemText), row.grade)
      : [];
  return {
    ...serializeSummary(row),
    slides: content ? await listSlides(context, id, content) : [],
    parentGuide: content?.parentGuide ?? null,
    isWrittenByAi: content?.isWrittenByAi ?? false,
    choices: JSON.parse(row.choicesJson),
    suggestedUnits: suggestedUnits.map(unit => serializeUnit(context, unit)),
    rejectionAudioUrl:
      status === 'rejected' ? `/audio/rejections/${id}.mp3` : null,
    otherParts: image ? listOtherParts(image, row.partIndex) : [],
    hasFreeCorrection: image?.isFreeCorrectionUsed === 0,
  };
}
