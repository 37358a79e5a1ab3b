import {replaceRubyWithReading} from '@pintoku/common';
import {z} from 'zod';
import {createTextAnalyzer} from '../../Pintoku-Backend/generation/furigana';
import type {CreateCaseRunner} from './suite';

const caseSchema = z.object({text: z.string(), ruby: z.string().optional()});

/** A sentence is right when all its readings are, however they are divided into words. */
export const createCaseRunner: CreateCaseRunner = async () => {
  const {annotateRuby} = await createTextAnalyzer();
  return rawCase => {
    const {text, ruby: expectedRuby} = caseSchema.parse(rawCase);
    const ruby = annotateRuby(text);
    if (expectedRuby === undefined) {
      return {output: {ruby}};
    }
    const [actual, expected] = [ruby, expectedRuby].map(replaceRubyWithReading);
    return {
      output: {ruby},
      score: {
        group: 'sentence',
        verdict: actual === expected ? 'right' : 'wrong',
        detail: `${text} gave ${actual}, expected ${expected}`,
      },
    };
  };
};
