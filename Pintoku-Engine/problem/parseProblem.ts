import {formatLatex, hasNodeType, type Grade} from '@pintoku/common';
import {canonicalizeSentence} from './canonicalizeSentence';
import {typesetNotation} from './notationRuns';
import {parseCalculation} from './parseCalculation';
import type {MorphemeAnalyzer, Problem} from './types';

/**
 * Parses one text from splitProblemTexts. Throws ProblemRejection for a
 * division by zero written with a slash.
 */
export function parseProblem(
  text: string,
  grade: Grade,
  analyzeMorphemes?: MorphemeAnalyzer,
): Problem {
  const sentence = canonicalizeSentence(text);
  const calculation = parseCalculation(sentence);
  const isSlashDivision =
    calculation !== null &&
    !hasNodeType(calculation.notation, 'fraction', 'mixed') &&
    !sentence.includes('÷') &&
    formatLatex(calculation.notation).includes('\\div') &&
    calculation.instruction.method !== 'column';
  return {
    text: typesetNotation(isSlashDivision ? text.replaceAll('/', '÷') : text),
    sentence,
    calculation,
    grade,
    analyzeMorphemes,
  };
}
