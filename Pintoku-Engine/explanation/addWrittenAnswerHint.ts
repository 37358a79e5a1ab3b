import {isEarlyGrade} from '@pintoku/common';
import {markAnswer} from '../marking/markAnswer';
import {findMistake} from '../marking/markProblem';
import {typesetNotation} from '../problem/notationRuns';
import type {Explanation} from './types';

/**
 * Returns `explanation` with a first hint that starts from the wrong answer
 * written on the page, or null when that answer is right or unreadable.
 */
export function addWrittenAnswerHint(
  explanation: Explanation,
  writtenAnswer: string,
): Explanation | null {
  const {
    problemText: prompt,
    answer,
    mistakes,
    grade,
    methodGrade,
    slides,
  } = explanation;
  if (
    markAnswer({prompt, expected: answer.text, input: writtenAnswer, grade}) !==
    'incorrect'
  ) {
    return null;
  }
  const written = typesetNotation(writtenAnswer);
  const opening = isEarlyGrade(methodGrade)
    ? `${written}と かいたね。たしかめて みよう。`
    : `${written}と書いたね。いっしょに見直そう。`;
  // A mistake's hint opens with what went wrong; the slide's own question follows.
  const diagnosis =
    findMistake({prompt, answer, mistakes}, writtenAnswer, grade)?.hint.match(
      /^[^。？]*[。？]/,
    )?.[0] ?? '';
  const [firstHint, ...otherSlides] = slides;
  return {
    ...explanation,
    slides: [
      {
        ...firstHint,
        body: `${diagnosis ? opening.replace(/(?<=。).*/, () => diagnosis) : opening}\n${firstHint.body}`,
        narration: `${written}と書いたんだね。${firstHint.narration}`,
      },
      ...otherSlides,
    ],
  };
}
