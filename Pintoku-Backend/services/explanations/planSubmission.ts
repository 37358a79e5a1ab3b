import {randomUUID} from 'node:crypto';
import type {Row} from '../../db/schema';
import {ApiError} from '../../utils/ApiError';
import {isSameProblemText, isSmallEdit} from './problemTexts';
import {isUnsuccessful} from './records';

type ExplanationRow = Row<'explanations'>;

interface Submission {
  image: Row<'images'>;
  /** The image's explanations, newest first. */
  siblings: ExplanationRow[];
  /** Null to read the photo. */
  sourceText: string | null;
  correctedId?: string | null;
}

function hasText(row: ExplanationRow, text: string): boolean {
  return [row.sourceText, row.problemText].some(
    ownText => ownText && isSameProblemText(ownText, text),
  );
}

function findTextIndex(textsJson: string, text: string): number {
  const texts: string[] = JSON.parse(textsJson);
  return texts.findIndex(candidate => isSameProblemText(candidate, text));
}

function hasChoice(row: ExplanationRow, text: string): boolean {
  return findTextIndex(row.choicesJson, text) >= 0;
}

/** Returns the unfinished or ready explanation that an earlier, equal request created. */
export function findRepeatedExplanation({siblings, sourceText}: Submission) {
  return siblings.find(
    row => !isUnsuccessful(row) && (!sourceText || hasText(row, sourceText)),
  );
}

/** Returns the explanation that the submission retries, answers or corrects. */
function findPredecessor({
  image,
  siblings,
  sourceText,
  correctedId,
}: Submission): ExplanationRow | undefined {
  const corrected = siblings.find(row => row.id === correctedId);
  if (correctedId && !corrected) {
    throw new ApiError('NOT_FOUND', 'correctedId does not belong to imageId');
  }
  if (corrected || !sourceText) {
    return corrected ?? siblings.at(0);
  }
  const isPart = findTextIndex(image.partsJson, sourceText) >= 0;
  return (
    siblings.find(
      row => hasChoice(row, sourceText) || hasText(row, sourceText),
    ) ?? (isPart ? undefined : siblings.at(0))
  );
}

/** Decides what a new explanation supersedes and which unit of quota it belongs to. */
export function planSubmission(submission: Submission) {
  const {image, siblings} = submission;
  const text = submission.sourceText ?? '';
  const predecessor = findPredecessor(submission);
  const discarded = predecessor?.status === 'ready' ? undefined : predecessor;
  const replaced = discarded
    ? siblings.find(row => row.id === discarded.replacesId)
    : predecessor;
  const isOfferedChoice = discarded !== undefined && hasChoice(discarded, text);

  const parts: string[] = JSON.parse(image.partsJson);
  const exactPartIndex = findTextIndex(image.partsJson, text);
  const partIndex =
    exactPartIndex >= 0
      ? exactPartIndex
      : parts.findIndex(
          (part, index) =>
            !replaced &&
            index === discarded?.partIndex &&
            (isOfferedChoice || isSmallEdit(part, text)),
        );

  const isFreeCorrection =
    replaced !== undefined &&
    !image.isFreeCorrectionUsed &&
    // A pending correction of another part holds the image's free one.
    !siblings.some(
      row =>
        row.isFreeCorrection &&
        !isUnsuccessful(row) &&
        row.replacesId !== replaced.id,
    ) &&
    (isSmallEdit(replaced.problemText, text) ||
      (isOfferedChoice && discarded.isFreeCorrection === 1));
  const ownChargeId = image.isStory && partIndex >= 0 ? image.id : randomUUID();

  return {
    /** Deleted at once: the predecessor unless it is ready, and earlier corrections of the replaced one. */
    discardedRows: siblings.filter(
      row => row === discarded || row.replacesId === replaced?.id,
    ),
    columns: {
      replacesId: replaced?.id ?? null,
      partIndex: partIndex >= 0 ? partIndex : (replaced?.partIndex ?? null),
      isFreeCorrection: Number(isFreeCorrection),
      chargeId: isFreeCorrection ? replaced.chargeId : ownChargeId,
    },
  };
}
