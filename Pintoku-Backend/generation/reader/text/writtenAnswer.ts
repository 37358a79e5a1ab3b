import {parseNotation} from '@pintoku/common';
import {areExpressionsEqual} from '@pintoku/engine';
import {uniq} from 'es-toolkit';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {composeProblems} from './composeProblems';
import {findDoubts} from './doubts';
import {ANSWER_FIELD_PATTERN} from './fields';
import {isHandwritten} from './handwriting';
import {parseLine} from './parseLine';

const MIN_ANSWER_CERTAINTY = 0.975;

function findWrittenAnswer(
  problemLines: RecognizedLine[],
  answerLines: RecognizedLine[],
): string | null {
  const parsedLines = answerLines.map(line => ({
    ...parseLine(line.tokens),
    isPen: isHandwritten(line.tokens),
  }));
  const fieldIndex = parsedLines.findIndex(
    line =>
      ANSWER_FIELD_PATTERN.test(line.text) || /^\([^=式]*$/.test(line.text),
  );
  const separateAnswers = (
    fieldIndex < 0
      ? parsedLines.filter(line => line.isPen)
      : parsedLines.slice(fieldIndex)
  )
    .map(
      line =>
        line.writtenAnswers.at(-1) ??
        line.text
          .replace(ANSWER_FIELD_PATTERN, '')
          .replace(/^\((?!.*\).)|(?<!.\(.*)\)$/g, ''),
    )
    .filter(text => /\d/.test(text));
  const answers = uniq([
    ...composeProblems(problemLines).writtenAnswers,
    ...separateAnswers,
  ]);
  return answers.length === 1 &&
    /\d/.test(answers[0]) &&
    parseNotation(answers[0].replace(/[ぁ-龠]+$/, ''))
    ? answers[0]
    : null;
}

/** Returns the child's answer, or null unless there is exactly one and it is beyond doubt. */
export function readWrittenAnswer(
  problemLines: RecognizedLine[],
  answerLines: RecognizedLine[],
): string | null {
  const getAnswer = (lines: RecognizedLine[]) =>
    findWrittenAnswer(
      lines.slice(0, problemLines.length),
      lines.slice(problemLines.length),
    );
  const lines = [...problemLines, ...answerLines];
  const isCertain = findDoubts(lines, getAnswer).every(
    token => token.candidates[0].probability >= MIN_ANSWER_CERTAINTY,
  );
  return isCertain ? getAnswer(lines) : null;
}

/** True when `problem` ends in a calculation whose value is `answer`. */
export const isSolvedBy = (problem: string, answer: string) =>
  areExpressionsEqual(problem.split('\n').at(-1)!.replace(/=$/, ''), answer);
