import {z} from 'zod';
import {figureSchema} from '../figures/figure';
import {gradeSchema} from '../grades';
import {emptySchema, type Endpoint} from './endpoint';
import {idSchema, markupSchema} from './fields';
import {similarProblemSchema} from './similarProblems';
import {unitSchema} from './units';

const answerPageSchema = z.object({
  problemText: markupSchema,
  /** The 式 of a word problem. */
  expression: markupSchema.nullable(),
  /** The working. The last step stops at a □, which `blank` fills. */
  steps: z.array(
    z.object({
      title: markupSchema,
      body: markupSchema,
      figure: figureSchema.nullable(),
    }),
  ),
  blank: markupSchema,
  answer: markupSchema,
  check: markupSchema,
});
export type AnswerPage = z.infer<typeof answerPageSchema>;

const reviewSchema = z.object({
  id: idSchema,
  explanationId: idSchema,
  topic: markupSchema,
  /** Index into REVIEW_DAYS. */
  stageIndex: z.int(),
  /** In Japan time. */
  dueDate: z.iso.date(),
});
export type Review = z.infer<typeof reviewSchema>;

const activitySchema = z.object({
  explanationCount: z.int(),
  /** Similar, practice and review problems that were answered or revealed. */
  problemCount: z.int(),
  firstTryCorrectCount: z.int(),
});

const learningProgressSchema = z.object({
  /** Seven days in Japan time, oldest first. */
  days: z.array(activitySchema.extend({date: z.iso.date()})),
  /** The last PROGRESS_PERIOD_DAYS days, most recently studied first. */
  units: z.array(activitySchema.extend({unit: unitSchema})),
  /** Mistakes made on two or more problems in that period, most frequent first. */
  recurringMistakes: z.array(
    z.object({name: markupSchema, unit: unitSchema, problemCount: z.int()}),
  ),
  dueReviewCount: z.int(),
  /** `practice`: more of `weakUnit`. `prerequisite`: go back from `weakUnit` to `unit`. */
  nextSteps: z.array(
    z.object({
      kind: z.enum(['practice', 'prerequisite']),
      unit: unitSchema,
      weakUnit: unitSchema,
    }),
  ),
});
export type LearningProgress = z.infer<typeof learningProgressSchema>;

export const FAMILY_ENDPOINTS = {
  /** 式, working and 答え for a parent. The child's lock stays. */
  getAnswerPage: {
    method: 'get',
    path: '/explanations/:id/answer-page',
    access: 'parent',
    request: emptySchema,
    response: z.object({answerPage: answerPageSchema}),
  },
  /** The profile's reviews that are due, oldest first. */
  listReviews: {
    method: 'get',
    path: '/profiles/:id/reviews',
    access: 'session',
    request: emptySchema,
    response: z.object({
      /** At most 20. */
      reviews: z.array(reviewSchema),
      /** Units to go back to after repeated misses. */
      prerequisiteUnits: z.array(unitSchema),
    }),
  },
  /** A due review's problem, with new numbers. Its first answer or reveal moves the review on. */
  openReview: {
    method: 'post',
    path: '/reviews/:id/problem',
    access: 'session',
    request: emptySchema,
    response: z.object({problem: similarProblemSchema}),
  },
  getLearningProgress: {
    method: 'get',
    path: '/profiles/:id/progress',
    access: 'parent',
    request: z.object({
      /** `days` ends this many weeks before today. */
      weeksAgo: z.coerce.number<number>().int().min(0).max(520).default(0),
    }),
    response: z.object({progress: learningProgressSchema}),
  },
  listUnits: {
    method: 'get',
    path: '/units',
    access: 'session',
    request: z.object({grade: gradeSchema}),
    response: z.object({units: z.array(unitSchema)}),
  },
  /** `url` is the path of a printable A4 page that holds its own styles. It is valid for an hour. */
  createWorksheet: {
    method: 'post',
    path: '/worksheets',
    access: 'session',
    request: z.object({profileId: idSchema, unitId: idSchema}),
    response: z.object({url: z.string()}),
  },
} as const satisfies Record<string, Endpoint>;
