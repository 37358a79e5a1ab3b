import {z} from 'zod';
import {figureSchema} from '../figures/figure';
import {gradeSchema} from '../grades';
import {MAX_SEARCH_QUERY_LENGTH} from '../limits';
import {
  keypadSchema,
  MAX_PROBLEM_TEXT_LENGTH,
  parentGuideSchema,
  rejectionReasonSchema,
  stepTypeSchema,
} from '../teaching';
import {stripRuby} from '../text/markup';
import {emptySchema, type Endpoint} from './endpoint';
import {
  createTextSchema,
  idSchema,
  markupSchema,
  mediaUrlSchema,
  timestampSchema,
} from './fields';
import {answerRequestSchema, markingSchema} from './similarProblems';
import {unitSchema} from './units';

/** In the order that an explanation passes through them. */
export const UNFINISHED_STATUSES = [
  'queued',
  'reading',
  'composing',
  'voicing',
] as const;

const statusSchema = z.enum([
  ...UNFINISHED_STATUSES,
  'ready',
  'failed',
  'rejected',
]);
export type ExplanationStatus = z.infer<typeof statusSchema>;

/** The other statuses are final: a retry, choice or correction is a new explanation. */
export function isUnfinished(status: ExplanationStatus): boolean {
  return UNFINISHED_STATUSES.some(unfinished => unfinished === status);
}

const slideSchema = z.object({
  id: idSchema,
  explanationId: idSchema,
  index: z.int(),
  stepType: stepTypeSchema,
  title: markupSchema,
  bodyRuby: markupSchema,
  figure: figureSchema.nullable(),
  /** Plain text. */
  narration: z.string(),
  narrationSegments: z.array(
    z.object({
      textRuby: markupSchema,
      startSec: z.number(),
      endSec: z.number(),
    }),
  ),
  audioKey: z.string().nullable(),
  /** MP3; null for a text-only slide. */
  audioUrl: mediaUrlSchema.nullable(),
  durationSec: z.number(),
  /** Set on the last solution slide, whose □ is marked by `markBlank`. */
  keypad: keypadSchema.nullable(),
});
export type Slide = z.infer<typeof slideSchema>;

const explanationSummarySchema = z.object({
  id: idSchema,
  profileId: idSchema,
  /** Null for a worked example. */
  imageId: idSchema.nullable(),
  imageUrl: mediaUrlSchema.nullable(),
  thumbnailUrl: mediaUrlSchema.nullable(),
  /** A unit's worked example, to be labelled as a similar problem and not the child's own. */
  isExample: z.boolean(),
  status: statusSchema,
  /** Empty until the photo has been read. */
  problemText: markupSchema,
  /** Empty until the explanation is ready. */
  topic: markupSchema,
  /** Null unless a curriculum unit explains the problem. */
  unitId: idSchema.nullable(),
  /** The child's grade when the photo was sent. */
  grade: gradeSchema,
  /** A rejection reason when `rejected`; `generation_failed` when `failed`. */
  failureReason: z
    .enum([...rejectionReasonSchema.options, 'generation_failed'])
    .nullable(),
  /** -1 until a slide has been viewed. */
  maxViewedSlideIndex: z.int(),
  /** The child has filled in the last solution slide's □ correctly. */
  isBlankSolved: z.boolean(),
  /** How many of its three similar problems are answered correctly. */
  solvedSimilarCount: z.int(),
  createdAt: timestampSchema,
  /** Deletion removes the record at once. */
  deletedAt: z.null(),
});
export type ExplanationSummary = z.infer<typeof explanationSummarySchema>;

const explanationDetailSchema = explanationSummarySchema.extend({
  /** Empty unless `ready`. */
  slides: z.array(slideSchema),
  parentGuide: parentGuideSchema.nullable(),
  /** The model server wrote it, and the app labels it so. */
  isWrittenByAi: z.boolean(),
  /** For `needs_confirmation`: send one, unchanged, as `problemText`. */
  choices: z.array(markupSchema),
  /** For `unsupported`: likely units, each for `createExample`. */
  suggestedUnits: z.array(unitSchema),
  /** For `rejected`: the reason and the next step, read aloud. */
  rejectionAudioUrl: mediaUrlSchema.nullable(),
  /** The other numbered problems or sub-questions on the same photo; send one as `problemText`. */
  otherParts: z.array(
    z.object({problemText: markupSchema, usesQuota: z.boolean()}),
  ),
  /** A small edit of `problemText` would use no quota. */
  hasFreeCorrection: z.boolean(),
});
export type ExplanationDetail = z.infer<typeof explanationDetailSchema>;

const explanationResponseSchema = z.object({
  explanation: explanationDetailSchema,
});

export const EXPLANATION_ENDPOINTS = {
  /** Multipart, with the file in the field `image`. INVALID_IMAGE, PAYLOAD_TOO_LARGE. */
  uploadImage: {
    method: 'post',
    path: '/images',
    access: 'session',
    request: emptySchema,
    response: z.object({imageId: idSchema}),
  },
  /**
   * Repeating a request whose explanation is unfinished or ready returns that
   * one. Otherwise the response has a new id, and the explanation that it
   * supersedes is removed: a ready one when the new one is ready, any other at
   * once. QUOTA_EXCEEDED, QUEUE_FULL, PROFILE_REQUIRED.
   */
  createExplanation: {
    method: 'post',
    path: '/explanations',
    access: 'session',
    request: z.object({
      imageId: idSchema,
      /** The default is the photo's earlier profile, else the account's first. */
      profileId: idSchema.nullish(),
      /** A choice, another part, or text typed in 「なおす」. Ruby is ignored. */
      problemText: z
        .string()
        .overwrite(stripRuby)
        .pipe(createTextSchema(MAX_PROBLEM_TEXT_LENGTH))
        .nullish(),
      /** The explanation that `problemText` corrects; the default is the photo's newest. */
      correctedId: idSchema.nullish(),
    }),
    response: explanationResponseSchema,
  },
  /** Replaces a `failed` explanation with a new one; returns any other unchanged. */
  retryExplanation: {
    method: 'post',
    path: '/explanations/:id/retry',
    access: 'session',
    request: emptySchema,
    response: explanationResponseSchema,
  },
  /**
   * A unit's worked example, as an ordinary explanation that uses no quota. Its
   * similar problems are the unit's practice. Repeating it returns the same one.
   */
  createExample: {
    method: 'post',
    path: '/examples',
    access: 'session',
    request: z.object({profileId: idSchema, unitId: idSchema}),
    response: explanationResponseSchema,
  },
  /** Newest first, in every status. Failed and rejected ones are kept for seven days. */
  listExplanations: {
    method: 'get',
    path: '/explanations',
    access: 'session',
    request: z.object({
      profileId: idSchema.optional(),
      grade: gradeSchema.optional(),
      /** Searches topics; kana finds kanji. */
      query: z.string().max(MAX_SEARCH_QUERY_LENGTH).optional(),
      cursor: z.string().max(100).optional(),
      limit: z.coerce.number<number>().int().min(1).max(100).default(30),
    }),
    response: z.object({
      explanations: z.array(explanationSummarySchema),
      nextCursor: z.string().nullable(),
    }),
  },
  /** Tells a device which of its cached explanations the account no longer has. */
  findDeletedExplanations: {
    method: 'post',
    path: '/explanations/deleted',
    access: 'session',
    request: z.object({ids: z.array(idSchema).max(2000)}),
    response: z.object({deletedIds: z.array(idSchema)}),
  },
  getExplanation: {
    method: 'get',
    path: '/explanations/:id',
    access: 'session',
    request: emptySchema,
    response: explanationResponseSchema,
  },
  deleteExplanation: {
    method: 'delete',
    path: '/explanations/:id',
    access: 'session',
    request: emptySchema,
    response: emptySchema,
  },
  /** The stored index never decreases. */
  saveSlideProgress: {
    method: 'put',
    path: '/explanations/:id/progress',
    access: 'session',
    request: z.object({maxViewedSlideIndex: z.int().min(0)}),
    response: emptySchema,
  },
  /** Marks the □ of the last solution slide. */
  markBlank: {
    method: 'put',
    path: '/explanations/:id/blank',
    access: 'session',
    request: answerRequestSchema,
    response: markingSchema,
  },
} as const satisfies Record<string, Endpoint>;
