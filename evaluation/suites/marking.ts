import {gradeSchema, markingOutcomeSchema} from '@pintoku/common';
import {markAnswer} from '@pintoku/engine';
import {z} from 'zod';
import type {CreateCaseRunner} from './suite';

const caseSchema = z.object({
  prompt: z.string(),
  expected: z.string(),
  input: z.string(),
  grade: gradeSchema,
  outcome: markingOutcomeSchema.optional(),
});

export const createCaseRunner: CreateCaseRunner = async () => rawCase => {
  const testCase = caseSchema.parse(rawCase);
  const outcome = markAnswer(testCase);
  return {
    output: {outcome},
    score: testCase.outcome && {
      group: testCase.outcome,
      verdict: outcome === testCase.outcome ? 'right' : 'wrong',
      detail: `${testCase.prompt} (${testCase.expected}): "${testCase.input}" gave ${outcome}`,
    },
  };
};
