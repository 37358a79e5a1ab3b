import {explainProblem, generateSimilarProblems} from '@pintoku/engine';

/** Explains a unit's examples and the similar problems of the first `sourceCount` of them. */
export function listUnitExplanations(
  {examples, grade},
  sourceCount,
  analyzeMorphemes,
) {
  const explainTexts = texts =>
    texts.flatMap(text => {
      const result = explainProblem({text, grade, analyzeMorphemes});
      return result.status === 'ready' ? [result.explanation] : [];
    });
  const explanations = explainTexts(examples);
  const similarProblems = explanations
    .slice(0, sourceCount)
    .flatMap((explanation, seed) =>
      generateSimilarProblems(explanation, {seed, analyzeMorphemes}),
    );
  return [
    ...explanations,
    ...explainTexts(similarProblems.map(({prompt}) => prompt)),
  ];
}
