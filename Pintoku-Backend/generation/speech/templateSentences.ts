import {
  explainProblem,
  generateSimilarProblems,
  type Explanation,
  type MorphemeAnalyzer,
  type UnitSummary,
} from '@pintoku/engine';
import {groupBy, range, uniq} from 'es-toolkit';
import type {Sentence} from './sentences';

/** Explains a unit's own examples, and the similar problems that `seedCount` seeds give for each. */
export function listUnitExplanations(
  {examples, grade}: UnitSummary,
  seedCount: number,
  analyzeMorphemes: MorphemeAnalyzer,
): Explanation[] {
  const explainTexts = (texts: string[]) =>
    uniq(texts).flatMap(text => {
      const result = explainProblem({text, grade, analyzeMorphemes});
      return result.status === 'ready' ? [result.explanation] : [];
    });
  const explanations = explainTexts(examples);
  const similarProblems = explanations.flatMap((explanation, index) =>
    range(index * seedCount, (index + 1) * seedCount).flatMap(seed =>
      generateSimilarProblems(explanation, {seed, analyzeMorphemes}),
    ),
  );
  return [
    ...explanations,
    ...explainTexts(similarProblems.map(({prompt}) => prompt)),
  ];
}

/** Keeps the sentences that recur across problems. One with a number may do so twice by chance. */
export function selectTemplateSentences(sentences: Sentence[]): Sentence[] {
  return Object.values(groupBy(sentences, ({spokenMarkup}) => spokenMarkup))
    .filter(group => group.length > (/\d/.test(group[0].spokenMarkup) ? 3 : 1))
    .map(([sentence]) => sentence);
}
