import type {Problem} from '../../problem/types';
import {
  getQuestion,
  ShortQuestionReader,
} from '../shortQuestions/ShortQuestionReader';

/** "How many faces, edges and vertices does this shape have?", with the parts in the order asked. */
export function readPartCountQuestion(
  problem: Problem,
  shapeSource: string,
  partSource: string,
): {shape: string; parts: string[]} | null {
  const reader = new ShortQuestionReader(problem);
  const shape =
    /□|の数/.test(getQuestion(problem)) && reader.takeMatch(shapeSource)?.[0];
  const parts = shape
    ? reader.takeMatches(partSource).map(([part]) => part)
    : [];
  return shape &&
    parts.length > 0 &&
    new Set(parts).size === parts.length &&
    reader.isFullyRead(/□[本こつ]?|全部で|ぜんぶで|ずつ|かど|ひけますか?/)
    ? {shape, parts}
    : null;
}
