import {gradeSchema} from '@pintoku/common';
import type {ExplanationResult} from '@pintoku/engine';
import {z} from 'zod';
import {convertLatexToAscii, isExpectedAnswer} from '../answerValues';
import type {CaseResult} from './suite';

export const problemCaseSchema = z.object({
  grade: gradeSchema,
  kind: z.string().default('problem'),
  answer: z.array(z.string()).optional(),
  ordered: z.boolean().optional(),
  form: z.string().optional(),
  reason: z.string().optional(),
});

/** Scores a `photo` or `text` case. A `reject` case is right when rejected with its reason. */
export function scoreProblemCase(
  testCase: z.infer<typeof problemCaseSchema>,
  result: ExplanationResult,
): CaseResult {
  const {kind, grade, answer, reason} = testCase;
  const isScored = answer !== undefined || kind === 'reject';

  if (result.status === 'rejected') {
    const isExpected =
      kind === 'reject' && (reason ?? result.reason) === result.reason;
    return {
      output: {
        status: 'rejected',
        failureReason: result.reason,
        problemText: result.problemText,
        topic: '',
        answerValues: [],
        slides: [],
        choices: result.choices,
      },
      score: isScored
        ? {
            group: kind,
            verdict: isExpected ? 'right' : 'refused',
            detail: [
              `${grade} ${result.reason} ${JSON.stringify(result.problemText)} expected ${answer}`,
              ...result.diagnostics,
            ].join('\n    '),
          }
        : undefined,
    };
  }

  const {problemText, topic, slides, unitId} = result.explanation;
  const answerValues =
    result.explanation.answer.values.map(convertLatexToAscii);
  const isRight =
    kind !== 'reject' &&
    answer &&
    isExpectedAnswer(answerValues, {...testCase, answer});
  return {
    output: {
      status: 'ready',
      failureReason: null,
      problemText,
      topic,
      answerValues,
      slides,
    },
    score: isScored
      ? {
          group: kind,
          verdict: isRight ? 'right' : 'wrong',
          detail: `${grade} ${unitId} ${JSON.stringify(problemText)} gave ${answerValues}, expected ${answer}`,
        }
      : undefined,
  };
}
