import {compareGrades, stripRuby, type Grade} from '@pintoku/common';
import {canonicalizeSentence} from '../problem/canonicalizeSentence';
import {CURRICULUM_UNITS} from './registry';
import type {UnitSummary} from './unit';

const SUGGESTION_COUNT = 3;

/** Ranks units for a problem that none explains, by keywords and then by nearness to `grade`. */
export function suggestUnits(problemText: string, grade: Grade): UnitSummary[] {
  const sentence = canonicalizeSentence(stripRuby(problemText));
  return CURRICULUM_UNITS.map(unit => {
    const matchedLength = unit.keywords
      .filter(keyword => sentence.includes(keyword))
      .join('').length;
    const gradeOffset = compareGrades(unit.grade, grade);
    // A unit from a later grade is less likely than one from an earlier grade.
    const gradeDistance = gradeOffset > 0 ? 2 * gradeOffset : -gradeOffset;
    return {unit, score: (matchedLength + 0.1) / (1 + gradeDistance)};
  })
    .sort((left, right) => right.score - left.score)
    .slice(0, SUGGESTION_COUNT)
    .map(({unit}) => unit);
}
