import type {Grade, ParentGuide} from '@pintoku/common';
import type {ExplanationDraft} from '../explanation/types';
import type {Random} from '../math/random';
import type {Problem} from '../problem/types';

export interface UnitSummary {
  /** Stored with explanations, so it never changes: "E1/additionWithCarry". */
  id: string;
  grade: Grade;
  topic: string;
  /** The unit to offer after repeated misses. */
  prerequisiteId?: string;
  /** Words that suggest this unit for a problem that nothing can explain. */
  keywords: string[];
  /** Problem texts that this unit explains; the first is its worked example. */
  examples: string[];
  parentGuide: ParentGuide;
}

export interface CurriculumUnit<Parsed = unknown> extends UnitSummary {
  /** Returns null unless the whole problem is understood and belongs to this unit. */
  recognizeProblem(problem: Problem): Parsed | null;
  buildExplanation(parsed: Parsed, problem: Problem): ExplanationDraft;
  /**
   * Problem texts: the same shape with other numbers, the same idea in another
   * form, one step harder. The Engine explains each to get its answer, hint,
   * solution and mistakes, and calls again if one is unusable or a repeat.
   */
  generateSimilarProblems(
    parsed: Parsed,
    random: Random,
    problem: Problem,
  ): [string, string, string];
}

/** Infers `Parsed` from `recognizeProblem`, then erases it for the registry. */
export function defineUnit<Parsed>(
  unit: CurriculumUnit<Parsed>,
): CurriculumUnit {
  return unit;
}
