import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {z} from 'zod';
import {createProblemRunner} from './problemRunner';
import type {CreateCaseRunner} from './suite';

const caseSchema = z.object({image: z.string()});

export const createCaseRunner: CreateCaseRunner = async casesDirectory =>
  createProblemRunner(async rawCase => ({
    image: await readFile(
      path.resolve(casesDirectory, caseSchema.parse(rawCase).image),
    ),
  }));
