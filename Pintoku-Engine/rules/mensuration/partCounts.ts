import type {Problem} from '../../problem/types';
import {
  getQuestion,
  ShortQuestionReader,
} from '../shortQuestions/ShortQuestionReader';

/** 底面の辺 is a part of a part, and 面は何ですか asks for a name. */
const OTHER_QUESTION_PATTERN =
  /(?:[面辺点]|かど)(?:の|には?),?(?:[底側]?面|辺|頂点|対角線)|[面辺点]は何です/;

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
    ![problem.sentence, getQuestion(problem)].some(text =>
      OTHER_QUESTION_PATTERN.test(text),
    ) &&
    parts.length > 0 &&
    new Set(parts).size === parts.length &&
    reader.isFullyRead(/□[本こつ]?|全部で|ぜんぶで|ずつ|かど|ひけますか?/)
    ? {shape, parts}
    : null;
}

export function getPartCounter(part: string): string {
  return ['辺', '対角線'].includes(part) ? '本' : 'こ';
}

/** 「辺は 12本」, written for spellDraftForGrade. */
export function formatPartCount(part: string, count: number): string {
  return `${part}は ${count}${getPartCounter(part)}`;
}
