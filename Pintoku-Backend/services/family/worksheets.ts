import type {ENDPOINTS, RequestOf} from '@pintoku/common';
import type {UnitSummary} from '@pintoku/engine';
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

const MAX_SET_COUNT = 8;

/** Draws on each of the unit's examples in turn. */
async function generateSheetProblems(
  context: Context,
  {id, grade, examples}: UnitSummary,
): Promise<SheetProblem[]> {
  const problems = new Map<string, SheetProblem>();
  for (
    let setIndex = 0;
    setIndex < MAX_SET_COUNT && problems.size < MAX_SHEET_PROBLEM_COUNT;
    setIndex++
  ) {
    const problemText = examples[setIndex % examples.length];
    const set = await generateProblemSet(context, {
      unitId: id,
      grade,
      problemText,
    });
    set.forEach((problem, difficulty) =>
      problems.set(problem.prompt, {...problem, difficulty}),
    );
  }
  return [...problems.values()];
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
    problems: await generateSheetProblems(context, unit),
    ruby: {grade, furiganaMode, textAnalyzer},
  });
  const token = generateToken();
  context.worksheetPages.set(token, page);
  return token;
}
