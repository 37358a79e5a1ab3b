import {z} from 'zod';
import {createProblemRunner} from './problemRunner';
import type {CreateCaseRunner} from './suite';

const caseSchema = z.object({text: z.string()});

export const createCaseRunner: CreateCaseRunner = async () =>
  createProblemRunner(async rawCase => ({
    problemText: caseSchema.parse(rawCase).text,
  }));
