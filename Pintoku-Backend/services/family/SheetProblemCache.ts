import {isGradeAtLeast} from '@pintoku/common';
import {CURRICULUM_UNITS, type UnitSummary} from '@pintoku/engine';
import {noop, sumBy} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import type {
  ExplanationGenerator,
  ProblemGenerator,
} from '../../generation/types';
import {
  MAX_SHEET_PROBLEM_COUNT,
  type SheetProblem,
} from '../../pages/worksheetPage';
import {generateProblemSet} from '../similarProblems/unseenProblems';

const MAX_ROUND_COUNT = 6;

/** Draws on all of the unit's examples. A unit can span grades, so the result fills a sheet for the lowest. */
async function generateSheetProblems(
  generateProblems: ProblemGenerator,
  {id: unitId, grade, examples}: UnitSummary,
): Promise<SheetProblem[]> {
  const problems = new Map<string, SheetProblem>();
  const countProblemsWithinGrade = () =>
    sumBy([...problems.values()], ({methodGrade}) =>
      Number(isGradeAtLeast(grade, methodGrade)),
    );
  for (
    let roundCount = 0;
    roundCount < MAX_ROUND_COUNT &&
    countProblemsWithinGrade() < MAX_SHEET_PROBLEM_COUNT;
    roundCount++
  ) {
    for (const problemText of examples) {
      const set = await generateProblemSet(generateProblems, {
        unitId,
        grade,
        problemText,
      });
      set.forEach(({prompt, answer, methodGrade = grade}, difficulty) =>
        problems.set(prompt, {prompt, answer, methodGrade, difficulty}),
      );
    }
  }
  return [...problems.values()];
}

/** Holds the problems for each unit's next sheet, which belong to no account. */
export class SheetProblemCache {
  private readonly problemsByUnit = new LRUCache<UnitSummary, SheetProblem[]>({
    max: CURRICULUM_UNITS.length,
    allowStale: true,
    ignoreFetchAbort: true,
    fetchMethod: unit =>
      generateSheetProblems(this.generator.generateSimilarProblems, unit),
  });

  constructor(private readonly generator: ExplanationGenerator) {}

  /** Starts to replace the problems that it returns; until then, other calls get the same ones. */
  async takeProblems(unit: UnitSummary): Promise<SheetProblem[]> {
    const problems = await this.problemsByUnit.forceFetch(unit);
    this.problemsByUnit.fetch(unit, {forceRefresh: true}).catch(noop);
    return problems;
  }

  async fillWhenIdle(): Promise<void> {
    const generateProblems = this.generator.generateSimilarProblemsWhenIdle;
    for (const unit of CURRICULUM_UNITS) {
      if (generateProblems && !this.problemsByUnit.has(unit)) {
        this.problemsByUnit.set(
          unit,
          await generateSheetProblems(generateProblems, unit),
        );
      }
    }
  }
}
