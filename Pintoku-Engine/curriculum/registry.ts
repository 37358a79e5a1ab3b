import {WORD_PROBLEM_UNITS} from '../wordProblems';
import {addCompoundQuestions} from './compoundQuestions';
import {E1_UNITS} from './E1';
import {E2_UNITS} from './E2';
import {E3_UNITS} from './E3';
import {E4_UNITS} from './E4';
import {E5_UNITS} from './E5';
import {E6_UNITS} from './E6';
import {J1_UNITS} from './J1';
import {J2_UNITS} from './J2';
import {J3_UNITS} from './J3';
import type {CurriculumUnit} from './unit';

/** In the order tried, so a problem gets the method of the first grade that teaches it. */
export const CURRICULUM_UNITS: CurriculumUnit[] = [
  ...addCompoundQuestions([
    ...E1_UNITS,
    ...E2_UNITS,
    ...E3_UNITS,
    ...E4_UNITS,
    ...E5_UNITS,
    ...E6_UNITS,
    ...J1_UNITS,
    ...J2_UNITS,
    ...J3_UNITS,
  ]),
  ...WORD_PROBLEM_UNITS,
];

export function findUnit(unitId: string): CurriculumUnit | undefined {
  return CURRICULUM_UNITS.find(unit => unit.id === unitId);
}
