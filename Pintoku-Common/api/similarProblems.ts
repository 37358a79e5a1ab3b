import {z} from 'zod';
import {MAX_ANSWER_LENGTH} from '../limits';
import {keypadSchema, markingOutcomeSchema} from '../teaching';
import {stripRuby} from '../text/markup';
import {emptySchema, type Endpoint} from './endpoint';
import {
  createTextSchema,
  idSchema,
  markupSchema,
  mediaUrlSchema,
} from './fields';
import {unitSchema} from './units';

export const similarProblemSchema = z.object({
  id: idSchema,
  explanationId: idSchema,
  prompt: markupSchema,
  keypad: keypadSchema,
  /** After a wrong answer, the hint for that mistake. */
  hint: markupSchema,
  /** `answer` and `solution` are null until a correct answer or a reveal. */
  answer: markupSchema.nullable(),
  solution: markupSchema.nullable(),
  childAnswer: z.string().nullable(),
  correct: z.boolean().nullable(),
  promptAudioUrl: mediaUrlSchema,
  hintAudioUrl: mediaUrlSchema,
  solutionAudioUrl: mediaUrlSchema.nullable(),
});
export type SimilarProblem = z.infer<typeof similarProblemSchema>;

/** As typed, as LaTeX, or one of the keypad's choices. */
export const answerRequestSchema = z.object({
  childAnswer: z
    .string()
    .overwrite(stripRuby)
    .pipe(createTextSchema(MAX_ANSWER_LENGTH)),
});

export const markingSchema = z.object({
  correct: z.boolean(),
  outcome: markingOutcomeSchema,
  hint: markupSchema.nullable(),
});

const problemsResponseSchema = z.object({
  problems: z.array(similarProblemSchema),
});

export const SIMILAR_PROBLEM_ENDPOINTS = {
  /** The explanation's own three problems, with the saved results. */
  listSimilarProblems: {
    method: 'get',
    path: '/explanations/:id/similar',
    access: 'session',
    request: emptySchema,
    response: problemsResponseSchema,
  },
  /** 「もっと れんしゅう」: three more problems with new numbers. */
  createPracticeProblems: {
    method: 'post',
    path: '/explanations/:id/practice',
    access: 'session',
    request: emptySchema,
    response: problemsResponseSchema,
  },
  /** Marks a similar, practice or review problem. An `unparsable` answer is not saved. */
  answerProblem: {
    method: 'put',
    path: '/similar/:id',
    access: 'session',
    request: answerRequestSchema,
    response: markingSchema.extend({
      problem: similarProblemSchema,
      /** After repeated misses in this unit, the unit to go back to. */
      prerequisiteUnit: unitSchema.nullable(),
    }),
  },
  revealSolution: {
    method: 'post',
    path: '/similar/:id/reveal',
    access: 'session',
    request: emptySchema,
    response: z.object({problem: similarProblemSchema}),
  },
} as const satisfies Record<string, Endpoint>;
