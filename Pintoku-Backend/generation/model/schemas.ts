import {
  figureSchema,
  gradeSchema,
  MAX_PROBLEM_TEXT_LENGTH,
  parentGuideSchema,
} from '@pintoku/common';
import {SIMILAR_PROBLEM_COUNT} from '@pintoku/engine';
import {z} from 'zod';

/** These can draw any problem; all figure types would fill a small model's context. */
const MODEL_FIGURE_TYPES = [
  'expression',
  'table',
  'tapeDiagram',
  'geometry',
  'coordinatePlane',
];
const MAX_CHOICE_COUNT = 6;

const textSchema = z.string().max(MAX_PROBLEM_TEXT_LENGTH);
const textListSchema = z.array(textSchema).max(12);
const answerSchema = z.object({text: textSchema, values: textListSchema});
const SCOPES = [
  'in_scope',
  'no_math',
  'too_advanced',
  'entrance_exam',
] as const;

export const transcriptionSchema = z.object({
  problemTexts: z.array(textSchema).max(MAX_CHOICE_COUNT),
  scope: z.enum([...SCOPES, 'unreadable']),
});

// Models write fields in schema order, so the work comes before the answer and the slides.
const derivationSchema = z.object({
  equations: textListSchema,
  bindings: z
    .array(z.array(z.object({name: textSchema, value: textSchema})).max(12))
    .max(4),
  answer: answerSchema,
});
export type Derivation = z.infer<typeof derivationSchema>;

const lessonSchema = derivationSchema.extend({
  topic: textSchema,
  grade: gradeSchema,
  slides: z
    .array(
      z.object({
        title: textSchema,
        body: textSchema,
        narration: textSchema,
        reason: textSchema,
        figure: z
          .union(
            figureSchema.options.filter(({shape}) =>
              MODEL_FIGURE_TYPES.includes(shape.type.value),
            ),
          )
          .nullable(),
      }),
    )
    .min(3)
    .max(10),
  blank: answerSchema.extend({choices: textListSchema}),
  conclusion: z.object({
    check: textSchema,
    takeaway: textSchema,
    narration: textSchema,
  }),
  mistakes: z
    .array(
      z.object({name: textSchema, answerText: textSchema, hint: textSchema}),
    )
    .max(3),
  simplerExplanations: textListSchema.min(2),
  alternativeMethod: textSchema,
  parentGuide: parentGuideSchema,
  similarProblems: z
    .array(
      z.object({
        prompt: textSchema,
        ...derivationSchema.shape,
        hint: textSchema,
        solution: textSchema,
      }),
    )
    .length(SIMILAR_PROBLEM_COUNT),
});
/** The model's counterpart of an ExplanationDraft, with its similar problems. */
export type Lesson = z.infer<typeof lessonSchema>;

export const lessonReplySchema = z.object({
  scope: z.enum([...SCOPES, 'unsupported']),
  lesson: lessonSchema.nullable(),
});

export const solutionSchema = z.object({
  work: z.string(),
  values: textListSchema,
});

export const reviewSchema = z.object({
  findings: z.string(),
  isCorrect: z.boolean(),
});

export const chatReplySchema = z.object({
  isAboutProblem: z.boolean(),
  reply: z.string().max(MAX_PROBLEM_TEXT_LENGTH),
});
