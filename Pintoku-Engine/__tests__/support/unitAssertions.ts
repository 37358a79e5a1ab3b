import {explainProblem, generateSimilarProblems, parseProblem} from '../..';
import {createRandom} from '../../math/random';

/** PROPERTY_SEED_COUNT=200 runs a deeper search than the default. */
const SEED_COUNT = Number(process.env.PROPERTY_SEED_COUNT ?? 4);

/** Returns the verified explanation, or throws with the rejection's diagnostics. */
export function getExplanation(text, grade, analyzeMorphemes?) {
  const result = explainProblem({text, grade, analyzeMorphemes});
  if (result.status !== 'ready') {
    throw new Error(
      `"${text}" at ${grade} is ${result.reason}\n${result.diagnostics.join('\n')}`,
    );
  }
  return result.explanation;
}

/** Declares a table test; each row is [grade, text, unitId, answer values]. */
export function testAnswerTable(rows, getAnalyzer?) {
  it.each(rows)(
    'explains %s %s with %s',
    (grade, text, unitId, expectedValues) => {
      expect(getExplanation(text, grade, getAnalyzer?.())).toMatchObject({
        unitId,
        answer: {values: expectedValues},
      });
    },
  );
}

/** Declares the property tests that every unit must pass. */
export function testUnitProperties(units, getAnalyzer?) {
  describe.each(units)('$id', unit => {
    it.each(unit.examples)(
      'explains %s and every problem generated from it',
      example => {
        const analyzeMorphemes = getAnalyzer?.();
        const explanation = getExplanation(
          example,
          unit.grade,
          analyzeMorphemes,
        );
        expect(explanation.unitId).toBe(unit.id);
        expect(explanation.simplerExplanations.length).toBeGreaterThanOrEqual(
          2,
        );
        expect(
          generateSimilarProblems(explanation, {seed: 0, analyzeMorphemes}),
        ).toHaveLength(3);

        const problem = parseProblem(
          explanation.problemText,
          unit.grade,
          analyzeMorphemes,
        );
        const parsed = unit.recognizeProblem(problem);
        for (let seed = 1; seed <= SEED_COUNT; seed++) {
          for (const text of unit.generateSimilarProblems(
            parsed,
            createRandom(seed),
            problem,
          )) {
            getExplanation(text, unit.grade, analyzeMorphemes);
          }
        }
      },
    );
  });
}
