import {isGradeAtLeast, type ENDPOINTS, type RequestOf} from '@pintoku/common';
import {shuffle} from 'es-toolkit';
import {renderWorksheet} from '../../pages/worksheetPage';
import {generateToken} from '../../utils/tokens';
import {getProfile} from '../accounts/profiles';
import type {Context} from '../context';
import {getUnit} from '../units';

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
  const problems = (await context.sheetProblems.takeProblems(unit)).filter(
    ({methodGrade}) =>
      isGradeAtLeast(grade, methodGrade) ||
      isGradeAtLeast(unit.grade, methodGrade),
  );
  const page = renderWorksheet({
    unit,
    problems: shuffle(problems),
    ruby: {grade, furiganaMode, textAnalyzer},
  });
  const token = generateToken();
  context.worksheetPages.set(token, page);
  return token;
}
