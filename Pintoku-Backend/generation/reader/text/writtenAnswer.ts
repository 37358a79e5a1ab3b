import {parseNotation} from '@pintoku/common';
import {areExpressionsEqual} from '@pintoku/engine';
import {uniq} from 'es-toolkit';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {normalizeCandidates, type Candidate} from '../recognition/tokens';
import {composeProblems} from './composeProblems';
import {findDoubts} from './doubts';
import {ANSWER_FIELD_PATTERN} from './fields';
import {isHandwritten} from './handwriting';
import {parseLine} from './parseLine';

const MIN_ANSWER_CERTAINTY = 0.975;
/** A child's answer rarely solves a misreading by chance. */
const SOLVED_READING_WEIGHT = 30;
/** Against a point that neither recognizer saw; with or without that weight, the child is asked. */
const LOST_POINT_ODDS = 5;

/** Returns the likeliest reading of the child's answer, or null unless there is exactly one answer. */
export function findWrittenAnswer(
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

/** Returns the child's answer, or null unless it is beyond doubt. */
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
const isSolvedBy = (problem: string, answer: string) =>
  areExpressionsEqual(problem.split('\n').at(-1)!.replace(/=$/, ''), answer);

/** Returns `text` with a decimal point put between each two digits in turn. */
const listDecimalVariants = (text: string) =>
  Array.from(
    text.matchAll(/(?<=\d)(?=\d)/g),
    ({index}) => `${text.slice(0, index)}.${text.slice(index)}`,
  );

/** Favours a reading that `answer` solves. A decimal answer to whole numbers may show where a point was lost. */
export function weighByAnswer(
  readings: Candidate[],
  answer: string | null,
): Candidate[] {
  if (!answer || readings.length === 0) {
    return readings;
  }
  const [best] = readings;
  const hasLostPoint = /^[\d+−×()]+=$/.test(best.text) && answer.includes('.');
  const variants = hasLostPoint ? listDecimalVariants(best.text) : [];
  return normalizeCandidates(
    [
      ...readings,
      ...variants.map(text => ({
        text,
        probability: best.probability / LOST_POINT_ODDS,
      })),
    ].map(({text, probability}) => ({
      text,
      probability:
        probability * (isSolvedBy(text, answer) ? SOLVED_READING_WEIGHT : 1),
    })),
  );
}
