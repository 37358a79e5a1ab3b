import {isGradeAtLeast, type Grade, type Keypad} from '@pintoku/common';
import {
  buildKeypad,
  markProblem,
  type Answer,
  type Explanation,
  type SimilarProblem,
} from '@pintoku/engine';
import type {Context} from './context';
import type {ReadyExplanation} from './explanations/records';

/** A problem from a later grade needs that grade's keys and answer forms. */
function getAnswerGrade({grade, methodGrade}: Explanation): Grade {
  return isGradeAtLeast(grade, methodGrade) ? grade : methodGrade;
}

export function buildAnnotatedKeypad(
  {textAnalyzer}: Context,
  explanation: Explanation,
  answer: Answer,
): Keypad {
  const keypad = buildKeypad(answer, getAnswerGrade(explanation));
  return {
    ...keypad,
    choices: keypad.choices.map(choice => textAnalyzer.annotateRuby(choice)),
    unitLabel: keypad.unitLabel && textAnalyzer.annotateRuby(keypad.unitLabel),
  };
}

export async function markChildAnswer(
  context: Context,
  {accountId, content}: ReadyExplanation,
  problem: Omit<SimilarProblem, 'solution'>,
  childAnswer: string,
) {
  await context.rateLimiter.consumePoints('answers', accountId);
  const {outcome, hint, mistakeName} = markProblem(
    problem,
    childAnswer,
    getAnswerGrade(content),
  );
  return {
    correct: outcome === 'correct',
    outcome,
    hint: hint && context.textAnalyzer.annotateRuby(hint),
    mistakeName,
  };
}
