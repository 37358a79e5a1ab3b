import {
  isJuniorHigh,
  MAX_PROBLEM_TEXT_LENGTH,
  type Grade,
  type RejectionReason,
} from '@pintoku/common';
import {CURRICULUM_UNITS} from '../curriculum/registry';
import {canonicalizeSentence} from '../problem/canonicalizeSentence';
import {restoreExponents, splitProblemTexts} from '../problem/cleanText';
import {hasDimensionConflict} from '../problem/dimensionConflicts';
import {typesetNotation} from '../problem/notationRuns';
import {parseProblem} from '../problem/parseProblem';
import {findScopeRejection, hasMathContent} from '../problem/scope';
import {splitCompoundQuestion} from '../problem/splitCompoundQuestion';
import type {MorphemeAnalyzer} from '../problem/types';
import {findExplanation} from './findExplanation';
import {ProblemRejection} from './ProblemRejection';
import type {ExplanationResult, Rejection} from './types';

export interface ExplanationRequest {
  /** As read from a photo or as typed. */
  text: string;
  grade: Grade;
  /** Word problems are `unsupported` without it. */
  analyzeMorphemes?: MorphemeAnalyzer;
  /** The child's own answer on the page, when it was read with confidence. */
  writtenAnswer?: string | null;
}

function explainAsWritten({
  text,
  grade,
  analyzeMorphemes,
  writtenAnswer,
}: ExplanationRequest): ExplanationResult {
  const diagnostics: string[] = [];
  const problemTexts = splitProblemTexts(
    text.slice(0, MAX_PROBLEM_TEXT_LENGTH),
  );
  const buildRejection = (
    reason: RejectionReason,
    choices: string[] = [],
  ): Rejection => ({
    status: 'rejected',
    reason,
    problemText: typesetNotation(
      problemTexts.length === 1
        ? problemTexts[0]
        : text.slice(0, MAX_PROBLEM_TEXT_LENGTH),
    ),
    choices: choices.map(typesetNotation),
    diagnostics,
  });

  if (text.length > MAX_PROBLEM_TEXT_LENGTH) {
    diagnostics.push(
      `text length ${text.length} exceeds ${MAX_PROBLEM_TEXT_LENGTH}`,
    );
    return buildRejection('unsupported');
  }
  const sentence = canonicalizeSentence(problemTexts.join('\n'));
  const scopeRejection = findScopeRejection(sentence);
  if (scopeRejection) {
    return buildRejection(scopeRejection);
  }
  if (problemTexts.length > 1) {
    return hasMathContent(sentence)
      ? buildRejection('needs_confirmation', problemTexts)
      : buildRejection('no_math');
  }
  if (hasDimensionConflict(sentence)) {
    diagnostics.push('a measure has the noun or unit of another dimension');
    return buildRejection('unsupported');
  }

  try {
    const problem = parseProblem(problemTexts[0], grade, analyzeMorphemes);
    const explanation = findExplanation(
      CURRICULUM_UNITS,
      problem,
      diagnostics,
      writtenAnswer,
    );
    if (explanation) {
      return {status: 'ready', explanation};
    }
  } catch (error) {
    if (!(error instanceof ProblemRejection)) {
      throw error;
    }
    diagnostics.push(error.message);
    return buildRejection(error.reason, error.choices);
  }
  return buildRejection(hasMathContent(sentence) ? 'unsupported' : 'no_math');
}

function listExplainedTexts(results: ExplanationResult[]): string[] {
  return results.flatMap(result =>
    result.status === 'ready' ? result.explanation.problemText : [],
  );
}

/** A typed 3x2 may be 3x² or 3×2. Empty unless the reading with exponents can be explained. */
function listExponentReadings(
  request: ExplanationRequest,
  result: ExplanationResult,
): string[] {
  const text = isJuniorHigh(request.grade) && restoreExponents(request.text);
  const powerResult = text && explainAsWritten({...request, text});
  return powerResult && powerResult.status === 'ready'
    ? listExplainedTexts([powerResult, result])
    : [];
}

/** The questions that `text` asks at once. Empty unless each can be explained without the story solver. */
function listSingleQuestions({text, grade}: ExplanationRequest): string[] {
  const isExplained = (question: string) =>
    explainAsWritten({text: question, grade}).status === 'ready';
  const questions = splitCompoundQuestion(splitProblemTexts(text)[0]).find(
    texts => texts.every(isExplained),
  );
  return questions?.map(typesetNotation) ?? [];
}

/** Returns the first verified explanation in registry order, or the reason why there is none. */
export function explainProblem(request: ExplanationRequest): ExplanationResult {
  const result = explainAsWritten(request);
  if (request.text.length > MAX_PROBLEM_TEXT_LENGTH) {
    return result;
  }
  const isUnsupported =
    result.status === 'rejected' && result.reason === 'unsupported';
  const choices = [
    ...listExponentReadings(request, result),
    ...(isUnsupported ? listSingleQuestions(request) : []),
  ];
  return choices.length === 0
    ? result
    : {
        status: 'rejected',
        reason: 'needs_confirmation',
        problemText: request.text,
        choices,
        diagnostics: [],
      };
}
