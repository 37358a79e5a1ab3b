import type {CurriculumUnit} from '../curriculum/unit';
import type {Problem} from '../problem/types';
import {verifyExplanation} from '../verification/verifyExplanation';
import {addWrittenAnswerHint} from './addWrittenAnswerHint';
import {assembleExplanation} from './assembleExplanation';
import {ProblemRejection} from './ProblemRejection';
import type {Explanation} from './types';

/** Returns null, after adding to `diagnostics`, when `unit` fails or its slides do not verify. */
function explainWithUnit(
  unit: CurriculumUnit,
  problem: Problem,
  diagnostics: string[],
  writtenAnswer?: string | null,
): Explanation | null {
  try {
    const parsed = unit.recognizeProblem(problem);
    if (parsed === null) {
      return null;
    }
    const draft = unit.buildExplanation(parsed, problem);
    const explanation = assembleExplanation(draft, unit, problem);
    const listFaults = (candidate: Explanation) =>
      verifyExplanation(candidate, {
        calculation: problem.calculation,
        hintValues: draft.hintValues,
      });
    const personalized =
      writtenAnswer && addWrittenAnswerHint(explanation, writtenAnswer);
    if (personalized && listFaults(personalized).length === 0) {
      return personalized;
    }
    const faults = listFaults(explanation);
    diagnostics.push(...faults.map(fault => `${unit.id}: ${fault}`));
    return faults.length === 0 ? explanation : null;
  } catch (error) {
    if (error instanceof ProblemRejection) {
      throw error;
    }
    diagnostics.push(`${unit.id}: ${(error as Error).stack}`);
    return null;
  }
}

/** The verified explanation by the first of `units` that has one. A unit may throw ProblemRejection. */
export function findExplanation(
  units: CurriculumUnit[],
  problem: Problem,
  diagnostics: string[] = [],
  writtenAnswer?: string | null,
): Explanation | null {
  for (const unit of units) {
    const explanation = explainWithUnit(
      unit,
      problem,
      diagnostics,
      writtenAnswer,
    );
    if (explanation) {
      return explanation;
    }
  }
  return null;
}
