import {
  compareGrades,
  isEarlyGrade,
  isGradeAtLeast,
  type Grade,
} from '@pintoku/common';
import type {ExplanationDraft} from '../../explanation/types';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import type {Solution} from '../model/types';
import {explainArithmetic} from './explainArithmetic';
import {explainEquation} from './explainEquation';
import {Presenter} from './Presenter';

/** An older child keeps the wording of their own grade; a younger one gets that of `unitGrade`. */
export function explainStory(
  solution: Solution,
  unitGrade: Grade,
): ExplanationDraft {
  const childGrade = solution.model.story.grade;
  const grade =
    compareGrades(childGrade, unitGrade) > 0 ? childGrade : unitGrade;
  const presenter = new Presenter(solution, grade);
  const draft = solution.algebra
    ? explainEquation(presenter)
    : explainArithmetic(presenter);
  const keepsKana = isEarlyGrade(childGrade) && !isGradeAtLeast(grade, 'E4');
  return {
    ...spellDraftForGrade(keepsKana && grade === 'E3' ? 'E2' : grade, draft),
    grade,
  };
}
