import {explainProblem} from '@pintoku/engine';
import {z} from 'zod';
import {createTextAnalyzer} from '../../Pintoku-Backend/generation/furigana';
import {problemCaseSchema, scoreProblemCase} from './problemCase';
import type {CreateCaseRunner} from './suite';

const caseSchema = problemCaseSchema.extend({text: z.string()});

export const createCaseRunner: CreateCaseRunner = async () => {
  const {analyzeMorphemes} = await createTextAnalyzer();
  return rawCase => {
    const testCase = caseSchema.parse(rawCase);
    return scoreProblemCase(
      testCase,
      explainProblem({...testCase, analyzeMorphemes}),
    );
  };
};
