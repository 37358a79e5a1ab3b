import {
  formatLatex,
  hasNodeType,
  isJuniorHigh,
  type Grade,
} from '@pintoku/common';
import {canonicalizeSentence} from './canonicalizeSentence';
import {typesetNotation} from './notationRuns';
import {parseCalculation} from './parseCalculation';
import type {MorphemeAnalyzer, Problem} from './types';

const UNIT_LETTER_PATTERN = /(?<=[\d□}])[mat]/g;

/** 300m＋500m adds lengths, except in junior high, where m is a letter unless a □ asks for a conversion. */
function hasOnlyUnitLetters(sentence: string, grade: Grade): boolean {
  const withoutUnits = sentence.replace(UNIT_LETTER_PATTERN, '');
  return (
    withoutUnits !== sentence &&
    !/[a-z]/.test(withoutUnits.replaceAll('\\frac', '')) &&
    (sentence.includes('□') ||
      !(isJuniorHigh(grade) || /=[-\d(]/.test(sentence)))
  );
}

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
  const calculation = hasOnlyUnitLetters(sentence, grade)
    ? null
    : parseCalculation(sentence);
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
