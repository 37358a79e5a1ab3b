import {
  isGradeAtLeast,
  type ENDPOINTS,
  type Grade,
  type RequestOf,
} from '@pintoku/common';
import type {UnitSummary} from '@pintoku/engine';
import {shuffle} from 'es-toolkit';
import {
  MAX_SHEET_PROBLEM_COUNT,
  renderWorksheet,
  type SheetProblem,
} from '../../pages/worksheetPage';
import {generateToken} from '../../utils/tokens';
import {getProfile} from '../accounts/profiles';
import type {Context} from '../context';
import {generateProblemSet} from '../similarProblems/practice';
import {getUnit} from '../units';

const MAX_ROUND_COUNT = 6;

/** Draws on all of the unit's examples. A unit can span grades, so problems above `grade` are dropped. */
async function generateSheetProblems(
  context: Context,
  unit: UnitSummary,
  grade: Grade,
): Promise<SheetProblem[]> {
  const problems = new Map<string, SheetProblem>();
  for (
    let roundCount = 0;
    roundCount < MAX_ROUND_COUNT && problems.size < MAX_SHEET_PROBLEM_COUNT;
    roundCount++
  ) {
    for (const problemText of unit.examples) {
      const set = await generateProblemSet(context, {
        unitId: unit.id,
        grade,
        problemText,
      });
      set.forEach(({methodGrade = unit.grade, ...problem}, difficulty) => {
        if (isGradeAtLeast(grade, methodGrade)) {
          problems.set(problem.prompt, {...problem, methodGrade, difficulty});
        }
      });
    }
  }
  return shuffle([...problems.values()]);
}

/** Renders a sheet and returns the token of its URL. The sheet holds nothing personal. */
export async function createWorksheet(
  context: Context,
  accountId: string,
  {profileId, unitId}: RequestOf<typeof ENDPOINTS.createWorksheet>,
): Promise<string> {
  const {textAnalyzer} = context;
  const {grade, furiganaMode} = await getProfile(context, accountId, profileId);
  const unit = getUnit(unitId);
  await context.rateLimiter.consumePoints('practiceRequests', accountId);
  const page = renderWorksheet({
    unit,
    problems: await generateSheetProblems(
      context,
      unit,
      isGradeAtLeast(grade, unit.grade) ? grade : unit.grade,
    ),
    ruby: {grade, furiganaMode, textAnalyzer},
  });
  const token = generateToken();
  context.worksheetPages.set(token, page);
  return token;
}
