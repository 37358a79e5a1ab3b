import {runTransaction, type Context} from '../context';
import {listPrerequisiteUnits, recordAttempt} from '../family/attempts';
import {markChildAnswer} from '../marking';
import {
  getOwnedProblem,
  parseProblemContent,
  serializeProblem,
  type ProblemRow,
} from './records';

function updateProblem(
  context: Context,
  problemId: string,
  changes: Partial<ProblemRow>,
): Promise<ProblemRow> {
  return context.database
    .updateTable('similarProblems')
    .set(changes)
    .where('id', '=', problemId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function answerProblem(
  context: Context,
  accountId: string,
  problemId: string,
  childAnswer: string,
) {
  const {row, explanation} = await getOwnedProblem(
    context,
    accountId,
    problemId,
  );
  const {correct, outcome, hint, mistakeName} = await markChildAnswer(
    context,
    explanation,
    parseProblemContent(row),
    childAnswer,
  );
  const saveAnswer = async (transaction: Context) => {
    // The right value in the wrong form is not a miss; the child's next try counts.
    if (outcome !== 'wrong_form') {
      await recordAttempt(transaction, explanation, row, {
        isCorrect: correct,
        mistakeName,
      });
    }
    return updateProblem(transaction, problemId, {
      childAnswer,
      correct: Number(correct),
      mistakeHint: hint,
      isRevealed: correct ? 1 : undefined,
    });
  };
  const savedRow =
    outcome === 'unparsable' ? row : await runTransaction(context, saveAnswer);
  const {profileId, unitId, content} = explanation;
  const [prerequisiteUnit = null] =
    outcome === 'incorrect' && unitId
      ? await listPrerequisiteUnits(context, profileId, unitId)
      : [];
  return {
    correct,
    outcome,
    hint,
    problem: serializeProblem(context, content, savedRow),
    prerequisiteUnit,
  };
}

export async function revealSolution(
  context: Context,
  accountId: string,
  problemId: string,
) {
  const {row, explanation} = await getOwnedProblem(
    context,
    accountId,
    problemId,
  );
  const revealedRow = await runTransaction(context, async transaction => {
    await recordAttempt(transaction, explanation, row, {
      isCorrect: false,
      mistakeName: null,
    });
    return updateProblem(transaction, problemId, {isRevealed: 1});
  });
  return serializeProblem(context, explanation.content, revealedRow);
}
