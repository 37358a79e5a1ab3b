import {findExplanation} from '../explanation/findExplanation';
import {mergeExplanations} from '../explanation/mergeExplanations';
import type {Explanation} from '../explanation/types';
import {hasDimensionConflict} from '../problem/dimensionConflicts';
import {parseProblem} from '../problem/parseProblem';
import {splitCompoundQuestion} from '../problem/splitCompoundQuestion';
import type {Problem} from '../problem/types';
import {catchRejection} from '../rules/algebra/catchRejection';
import {extendUnit, type ProblemForm} from '../rules/questions/problemForms';
import type {CurriculumUnit} from './unit';

/** False for a drawing, which has no values. */
function includesAnswer(
  whole: Explanation,
  {answer: {values}}: Explanation,
): boolean {
  return (
    values.length > 0 &&
    values.every(value => whole.answer.values.includes(value))
  );
}

/** Null unless `units` explain every question in `problem` alone, and none answers them all together. */
function explainParts(
  units: CurriculumUnit[],
  problem: Problem,
): Explanation[] | null {
  const explanationByText = new Map<string, Explanation | null>();
  const explainText = (text: string) => {
    if (!explanationByText.has(text)) {
      const question = parseProblem(text, problem.grade);
      explanationByText.set(
        text,
        hasDimensionConflict(question.sentence)
          ? null
          : catchRejection(() => findExplanation(units, question)),
      );
    }
    return explanationByText.get(text);
  };
  const parts = splitCompoundQuestion(problem.text)
    .find(texts => texts.every(explainText))
    ?.map(text => explainText(text)!);
  const whole = parts && explainText(problem.text);
  return parts && !(whole && parts.every(part => includesAnswer(whole, part)))
    ? parts
    : null;
}

/** Lets each unit also explain a text of several questions whose first question is its own, and stops it from answering only one. */
export function addCompoundQuestions(
  units: CurriculumUnit[],
): CurriculumUnit[] {
  const partsByProblem = new WeakMap<Problem, Explanation[] | null>();
  const getParts = (problem: Problem) => {
    if (!partsByProblem.has(problem)) {
      partsByProblem.set(problem, explainParts(units, problem));
    }
    return partsByProblem.get(problem);
  };
  const createForm = (unitId: string): ProblemForm<Explanation[]> => ({
    recognizeProblem(problem) {
      const parts = getParts(problem);
      return parts?.[0].unitId === unitId &&
        parts.every(({answer}) => answer.values.length > 0)
        ? parts
        : null;
    },
    buildExplanation: mergeExplanations,
    generateSimilarProblems(parts, random) {
      const [first, last] = [parts[0], parts.at(-1)!].map(part => {
        const unit = units.find(({id}) => id === part.unitId)!;
        const problem = parseProblem(part.problemText, part.grade);
        return unit.generateSimilarProblems(
          unit.recognizeProblem(problem),
          random,
          problem,
        );
      });
      return [first[0], last[0], last[2]];
    },
  });
  return units.map(unit =>
    extendUnit(
      {
        ...unit,
        recognizeProblem: problem =>
          getParts(problem) ? null : unit.recognizeProblem(problem),
      },
      {forms: [createForm(unit.id)]},
    ),
  );
}
