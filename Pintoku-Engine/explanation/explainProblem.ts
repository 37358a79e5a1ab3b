import {
  isJuniorHigh,
  MAX_PROBLEM_TEXT_LENGTH,
  type Grade,
  type RejectionReason,
} from '@pintoku/common';
import {CURRICULUM_UNITS} from '../curriculum/registry';
import type {CurriculumUnit} from '../curriculum/unit';
import {canonicalizeSentence} from '../problem/canonicalizeSentence';
import {restoreExponents, splitProblemTexts} from '../problem/cleanText';
import {typesetNotation} from '../problem/notationRuns';
import {parseProblem} from '../problem/parseProblem';
import {findScopeRejection, hasMathContent} from '../problem/scope';
import type {MorphemeAnalyzer, Problem} from '../problem/types';
import {verifyExplanation} from '../verification/verifyExplanation';
import {addWrittenAnswerHint} from './addWrittenAnswerHint';
import {assembleExplanation} from './assembleExplanation';
import {ProblemRejection} from './ProblemRejection';
import type {Explanation, ExplanationResult, Rejection} from './types';

export interface ExplanationRequest {
  /** As read from a photo or as typed. */
  text: string;
  grade: Grade;
  /** Word problems are `unsupported` without it. */
  analyzeMorphemes?: MorphemeAnalyzer;
  /** The child's own answer on the page, when it was read with confidence. */
  writtenAnswer?: string | null;
}

/** Returns null, after adding to `diagnostics`, when `unit` fails or its slides do not verify. */
function explainWithUnit(
  unit: CurriculumUnit,
  problem: Problem,
  diagnostics: string[],
  writtenAnswer?: string | null,
): Explanation | null {
  try {
    const parsed = unit.recognizeProblem(problem);
    if (parsed === null) {
      return null;
    }
    const draft = unit.buildExplanation(parsed, problem);
    const explanation = assembleExplanation(draft, unit, problem);
    const listFaults = (candidate: Explanation) =>
      verifyExplanation(candidate, {
        calculation: problem.calculation,
        hintValues: draft.hintValues,
      });
    const personalized =
      writtenAnswer && addWrittenAnswerHint(explanation, writtenAnswer);
    if (personalized && listFaults(personalized).length === 0) {
      return personalized;
    }
    const faults = listFaults(explanation);
    diagnostics.push(...faults.map(fault => `${unit.id}: ${fault}`));
    return faults.length === 0 ? explanation : null;
  } catch (error) {
    if (error instanceof ProblemRejection) {
      throw error;
    }
    diagnostics.push(`${unit.id}: ${(error as Error).stack}`);
    return null;
  }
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

  try {
    const problem = parseProblem(problemTexts[0], grade, analyzeMorphemes);
    for (const unit of CURRICULUM_UNITS) {
      const explanation = explainWithUnit(
        unit,
        problem,
        diagnostics,
        writtenAnswer,
      );
      if (explanation) {
        return {status: 'ready', explanation};
      }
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

/** Returns the first verified explanation in registry order, or the reason why there is none. */
export function explainProblem(request: ExplanationRequest): ExplanationResult {
  const result = explainAsWritten(request);
  const powerText =
    isJuniorHigh(request.grade) &&
    request.text.length <= MAX_PROBLEM_TEXT_LENGTH &&
    restoreExponents(request.text);
  const powerResult =
    powerText && explainAsWritten({...request, text: powerText});
  if (!powerResult || powerResult.status !== 'ready') {
    return result;
  }
  // A typed 3x2 may be 3x² or 3×2, so the child confirms the reading.
  return {
    status: 'rejected',
    reason: 'needs_confirmation',
    problemText: request.text,
    choices: [powerResult, result].flatMap(reading =>
      reading.status === 'ready' ? reading.explanation.problemText : [],
    ),
    diagnostics: ['a digit after a letter or bracket may be an exponent'],
  };
}
