import type {Explanation} from '../explanation/types';
import {foldMarkup} from './conversation';
import {containsNotation} from './messageNotation';
import {describeFigureWorking} from './slideStatements';

interface FoldedExplanation {
  problem: string;
  /** The problem, and each slide's body, reason and figure equations. */
  working: string;
}

const foldedExplanations = new WeakMap<Explanation, FoldedExplanation>();

export function foldExplanation(explanation: Explanation): FoldedExplanation {
  const {problemText, slides} = explanation;
  const folded = foldedExplanations.get(explanation) ?? {
    problem: foldMarkup(problemText),
    working: foldMarkup(
      [
        problemText,
        ...slides.flatMap(slide => [
          slide.body.replaceAll('\n', '。'),
          slide.reason ?? '',
          ...describeFigureWorking(slide),
        ]),
      ].join('。'),
    ),
  };
  foldedExplanations.set(explanation, folded);
  return folded;
}

export function isInExplanation(
  explanation: Explanation,
  source: string,
): boolean {
  return containsNotation(foldExplanation(explanation).working, source);
}

export function isInProblem(explanation: Explanation, source: string): boolean {
  return containsNotation(foldExplanation(explanation).problem, source);
}
