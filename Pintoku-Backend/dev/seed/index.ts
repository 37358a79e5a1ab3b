import {stripRuby} from '@pintoku/common';
import {partial} from 'es-toolkit';
import type {Context} from '../../services/context';
import {saveFailure} from '../../services/explanations/results';
import {parseProblemContent} from '../../services/similarProblems/records';
import {seedAccount, seedInviteCode, setUsage} from './accounts';
import {seedExplanation} from './explanations';
import {
  seedAnsweredExplanation,
  seedHistory,
  seedYearOfActivity,
} from './history';

/** Returns the answer of a similar, practice or review problem, as accepted in `childAnswer`. */
async function getProblemAnswer(
  context: Context,
  problemId: string,
): Promise<string> {
  const row = await context.database
    .selectFrom('similarProblems')
    .select('contentJson')
    .where('id', '=', problemId)
    .executeTakeFirstOrThrow();
  return stripRuby(parseProblemContent(row).answer.text);
}

async function failExplanation(context: Context, id: string): Promise<void> {
  context.queue.cancelJob(id);
  await saveFailure(context, id);
}

export function createSeeders(context: Context) {
  return {
    seedAccount: partial(seedAccount, context),
    seedInviteCode: partial(seedInviteCode, context),
    seedExplanation: partial(seedExplanation, context),
    seedAnsweredExplanation: partial(seedAnsweredExplanation, context),
    seedHistory: partial(seedHistory, context),
    seedYearOfActivity: partial(seedYearOfActivity, context),
    setUsage: partial(setUsage, context),
    failExplanation: partial(failExplanation, context),
    getProblemAnswer: partial(getProblemAnswer, context),
  };
}
