import {findUnit} from '../curriculum/registry';
import {createRandom} from '../math/random';
import {parseProblem} from '../problem/parseProblem';
import type {MorphemeAnalyzer} from '../problem/types';
import {explainProblem} from './explainProblem';
import {listWorkingLines} from './listWorkingLines';
import type {Explanation, SimilarProblem} from './types';

export const SIMILAR_PROBLEM_COUNT = 3;
const MAX_ATTEMPT_COUNT = 12;
const SELECTIVE_ATTEMPT_COUNT = 2;

/** True for 7×7 beside 7×6: a child asks that as a what-if, which the tutor would then have to refuse. */
function differsInOneNumber(left: string, right: string): boolean {
  const [leftNumbers, rightNumbers] = [left, right].map(
    text => text.match(/[\d.]+/g) ?? [],
  );
  return (
    leftNumbers.length > 1 &&
    leftNumbers.length === rightNumbers.length &&
    leftNumbers.filter((number, index) => number !== rightNumbers[index])
      .length <= 1
  );
}

function convertToSimilarProblem({
  problemText,
  methodGrade,
  answer,
  slides,
  blank,
  mistakes,
}: Explanation): SimilarProblem {
  return {
    prompt: problemText,
    methodGrade,
    answer,
    hint: slides[0].body,
    solution: [
      ...listWorkingLines({slides, blank}),
      slides[slides.length - 1].body,
    ].join('\n'),
    mistakes,
  };
}

/** Returns up to three verified problems in rising difficulty; the same `seed` gives the same ones. */
export function generateSimilarProblems(
  {
    unitId,
    problemText,
    grade,
  }: Pick<Explanation, 'unitId' | 'problemText' | 'grade'>,
  {seed, analyzeMorphemes}: {seed: number; analyzeMorphemes?: MorphemeAnalyzer},
): SimilarProblem[] {
  const unit = findUnit(unitId);
  const problem = parseProblem(problemText, grade, analyzeMorphemes);
  const parsed = unit?.recognizeProblem(problem) ?? null;
  if (!unit || parsed === null) {
    return [];
  }

  const random = createRandom(seed);
  const getIdentity = (text: string) => {
    const {calculation, sentence} = parseProblem(text, grade);
    return JSON.stringify(calculation?.notation ?? sentence);
  };
  const seenIdentities = new Set([getIdentity(problemText)]);
  const problems = Array<SimilarProblem | null>(SIMILAR_PROBLEM_COUNT).fill(
    null,
  );
  for (
    let attempt = 0;
    attempt < MAX_ATTEMPT_COUNT && problems.includes(null);
    attempt++
  ) {
    unit
      .generateSimilarProblems(parsed, random, problem)
      .forEach((text, index) => {
        const result =
          problems[index] ||
          (attempt < SELECTIVE_ATTEMPT_COUNT &&
            differsInOneNumber(text, problemText))
            ? null
            : explainProblem({text, grade, analyzeMorphemes});
        if (result?.status !== 'ready') {
          return;
        }
        const identity = getIdentity(text);
        if (!seenIdentities.has(identity)) {
          seenIdentities.add(identity);
          problems[index] = convertToSimilarProblem(result.explanation);
        }
      });
  }
  return problems.filter(similarProblem => similarProblem !== null);
}
