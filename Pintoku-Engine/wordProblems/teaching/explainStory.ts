import {
  compareGrades,
  isEarlyGrade,
  isGradeAtLeast,
  type Grade,
} from '@pintoku/common';
import type {ExplanationDraft} from '../../explanation/types';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {listRelatedQuantities} from '../model/formula';
import type {Solution} from '../model/types';
import {explainArithmetic} from './explainArithmetic';
import {explainEquation} from './explainEquation';
import {Presenter} from './Presenter';

/** Tells apart quantities that the story describes in the same words. */
function numberRepeatedLabels({model}: Solution): void {
  const quantities = [
    ...new Set(model.relations.flatMap(listRelatedQuantities)),
  ].filter(({label}) => label !== 'ちがい' && /[^-\d$.\\{}a-z倍]/.test(label));
  for (const label of new Set(quantities.map(quantity => quantity.label))) {
    const namesakes = quantities.filter(quantity => quantity.label === label);
    namesakes.forEach((quantity, index) => {
      quantity.label =
        namesakes.length > 1 ? `${index + 1}つ目の ${label}` : label;
    });
  }
}

/** An older child keeps the wording of their own grade; a younger one gets that of `unitGrade`. */
export function explainStory(
  solution: Solution,
  unitGrade: Grade,
): ExplanationDraft {
  const childGrade = solution.model.story.grade;
  const grade =
    compareGrades(childGrade, unitGrade) > 0 ? childGrade : unitGrade;
  numberRepeatedLabels(solution);
  const presenter = new Presenter(solution, grade);
  const draft = solution.algebra
    ? explainEquation(presenter)
    : explainArithmetic(presenter);
  const [letter, definition] =
    solution.model.story.tokens
      .find(token => token.kind === 'equation')
      ?.surface.split('=') ?? [];
  const bindings = [
    ...(draft.bindings ?? []),
    ...(definition ? [{[letter]: definition}] : []),
  ];
  const keepsKana = isEarlyGrade(childGrade) && !isGradeAtLeast(grade, 'E4');
  return {
    ...spellDraftForGrade(keepsKana && grade === 'E3' ? 'E2' : grade, draft),
    grade,
    bindings,
  };
}
