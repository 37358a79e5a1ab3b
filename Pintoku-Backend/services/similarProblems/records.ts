import {randomUUID} from 'node:crypto';
import type {SimilarProblem as SerializedProblem} from '@pintoku/common';
import type {Explanation, SimilarProblem} from '@pintoku/engine';
import {CONTENT_VERSION, type Row} from '../../db/schema';
import {hashToken} from '../../utils/tokens';
import type {Context} from '../context';
import {getReadyExplanation} from '../explanations/records';
import {buildAnnotatedKeypad} from '../marking';

const RECENT_PROBLEM_COUNT = 12;

export type ProblemRow = Row<'similarProblems'>;

export function parseProblemContent(
  row: Pick<ProblemRow, 'contentJson'>,
): SimilarProblem {
  return JSON.parse(row.contentJson);
}

export async function insertProblems(
  context: Context,
  explanationId: string,
  kind: ProblemRow['kind'],
  problems: SimilarProblem[],
  firstIndex = 0,
): Promise<ProblemRow[]> {
  if (problems.length === 0) {
    return [];
  }
  const rows = await context.database
    .insertInto('similarProblems')
    .values(
      problems.map((problem, offset) => ({
        id: randomUUID(),
        explanationId,
        index: firstIndex + offset,
        kind,
        contentVersion: CONTENT_VERSION,
        contentJson: JSON.stringify(problem),
      })),
    )
    .returningAll()
    .execute();
  return rows.toSorted((left, right) => left.index - right.index);
}

/** Selects an explanation's problems of every kind. */
export function selectProblems(context: Context, explanationId: string) {
  return context.database
    .selectFrom('similarProblems')
    .selectAll()
    .where('explanationId', '=', explanationId);
}

export function listRecentProblems(context: Context, explanationId: string) {
  return selectProblems(context, explanationId)
    .orderBy('sequence', 'desc')
    .limit(RECENT_PROBLEM_COUNT)
    .execute();
}

export async function getOwnedProblem(
  context: Context,
  accountId: string,
  problemId: string,
) {
  const row = await context.database
    .selectFrom('similarProblems')
    .selectAll()
    .where('id', '=', problemId)
    .executeTakeFirstOrThrow();
  return {
    row,
    explanation: await getReadyExplanation(
      context,
      accountId,
      row.explanationId,
    ),
  };
}

/** The only way out of the server for `answer` and `solution`. */
export function serializeProblem(
  context: Context,
  explanation: Explanation,
  row: ProblemRow,
): SerializedProblem {
  const {textAnalyzer} = context;
  const {prompt, answer, hint, solution} = parseProblemContent(row);
  const currentHint = row.mistakeHint ?? textAnalyzer.annotateRuby(hint);
  const audioPath = `/audio/similar/${row.id}`;
  return {
    id: row.id,
    explanationId: row.explanationId,
    prompt: textAnalyzer.annotateRuby(prompt),
    keypad: buildAnnotatedKeypad(context, explanation, answer),
    hint: currentHint,
    answer: row.isRevealed ? textAnalyzer.annotateRuby(answer.text) : null,
    solution: row.isRevealed ? textAnalyzer.annotateRuby(solution) : null,
    childAnswer: row.childAnswer,
    correct: row.correct === null ? null : row.correct === 1,
    promptAudioUrl: `${audioPath}/prompt.mp3`,
    // Devices cache audio by its URL, and the hint changes with the child's answer.
    hintAudioUrl: `${audioPath}/hint-${hashToken(currentHint).slice(0, 8)}.mp3`,
    solutionAudioUrl: row.isRevealed ? `${audioPath}/solution.mp3` : null,
  };
}
