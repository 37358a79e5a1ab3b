import {
  compareGrades,
  type Grade,
  isEarlyGrade,
  isGradeAtLeast,
} from '@pintoku/common';
import type {ExplanationDraft} from '../../explanation/types';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import type {Solution} from '../model/types';
import {explainArithmetic} from './explainArithmetic';
import {explainEquation} from './explainEquation';
import {Presenter} from './Presenter';
import {refineLabels} from './refineLabels';

/** An older child keeps the wording of their own grade; a younger one gets that of `unitGrade`. */
export function explainStory(
  solution: Solution,
  unitGrade: Grade,
): ExplanationDraft {
  const childGrade = solution.model.story.grade;
  const grade =
    compareGrades(childGrade, unitGrade) > 0 ? childGrade : unitGrade;
  refineLabels(solution);
  const presenter = new Presenter(solution, grade);
  const draft = solution.algebra
    ? explainEquation(presenter)
    : explainArithmetic(presenter);
  const {story, relations} = solution.model;
  const definitions = [
    ...story.tokens
      .filter(token => token.kind === 'equation')
      .map(token => token.surface),
    ...relations.flatMap(
      ({insight}) => insight?.fact?.match(/(?<=\$)y=[^$]+/) ?? [],
    ),
  ];
  const bindings = [
    ...(draft.bindings ?? []),
    ...[...new Set(definitions)].map(definition =>
      Object.fromEntries([definition.split('=')]),
    ),
  ];
  const keepsKana = isEarlyGrade(childGrade) && !isGradeAtLeast(grade, 'E4');
  return {
    ...spellDraftForGrade(keepsKana && grade === 'E3' ? 'E2' : grade, draft),
    grade,
    bindings,
  };
}
