import {z} from 'zod';

export const MAX_PROBLEM_TEXT_LENGTH = 1000;

export const stepTypeSchema = z.enum(['hint', 'solution', 'answer']);
export type StepType = z.infer<typeof stepTypeSchema>;

export const rejectionReasonSchema = z.enum([
  'no_math',
  'too_advanced',
  'entrance_exam',
  'unreadable',
  'needs_confirmation',
  'unsupported',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const markingOutcomeSchema = z.enum([
  'correct',
  'incorrect',
  'wrong_form',
  'unparsable',
]);
export type MarkingOutcome = z.infer<typeof markingOutcomeSchema>;

export const chatOutcomeSchema = z.enum([
  'answer',
  'refuse_personal',
  'refuse_bare_answer',
  'redirect',
  'support',
]);
export type ChatOutcome = z.infer<typeof chatOutcomeSchema>;

/** What an answer field offers besides the digits. It never reveals the answer. */
export const keypadSchema = z.object({
  keys: z.array(
    z.enum([
      'decimalPoint',
      'fraction',
      'mixedNumber',
      'remainder',
      'plus',
      'minus',
      'plusMinus',
      'times',
      'divide',
      'equals',
      'brackets',
      'power',
      'root',
      'pi',
      'colon',
      'comma',
    ]),
  ),
  /** Keys that type their own label: letters, units (時, 分, cm) and inequality signs. */
  symbols: z.array(z.string()),
  /** When not empty, the child taps one of these instead of typing. Markup. */
  choices: z.array(z.string()),
  /** Markup shown after the field, such as 円. */
  unitLabel: z.string().nullable(),
});
export type Keypad = z.infer<typeof keypadSchema>;

/** 「おうちの方へ」, in polite Japanese. It does not contain the answer. */
export const parentGuideSchema = z.object({
  /** The method that school teaches now, and why. */
  method: z.string(),
  commonMistake: z.string(),
  /** Two questions to ask the child. */
  questions: z.array(z.string()).length(2),
});
export type ParentGuide = z.infer<typeof parentGuideSchema>;
