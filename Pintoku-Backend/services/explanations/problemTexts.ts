import {stripRuby, type Grade} from '@pintoku/common';
import {
  canonicalizeSentence,
  parseProblem,
  splitProblemTexts,
} from '@pintoku/engine';
import {takeWhile} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';

const SMALL_EDIT_MIN_DISTANCE = 3;
const SMALL_EDIT_MAX_DISTANCE = 12;
const SMALL_EDIT_LENGTH_RATIO = 0.2;

/** A fraction or a root counts as the one symbol that the child sees, not as its LaTeX command. */
function normalizeProblemText(text: string): string {
  return canonicalizeSentence(stripRuby(text))
    .replace(/\\frac|\\(?:begin|end)\{\w+\}/g, '')
    .replaceAll('}{', '/')
    .replace(/\\([a-z])[a-z]*/gi, '$1')
    .replace(/[{}]/g, '');
}

export function isSameProblemText(left: string, right: string): boolean {
  return (
    canonicalizeSentence(stripRuby(left)) ===
    canonicalizeSentence(stripRuby(right))
  );
}

/** True for the repair of a few misread characters, false for another problem. */
export function isSmallEdit(original: string, edited: string): boolean {
  const [from, to] = [original, edited].map(normalizeProblemText);
  const maxDistance = Math.min(
    SMALL_EDIT_MAX_DISTANCE,
    Math.max(SMALL_EDIT_MIN_DISTANCE, from.length * SMALL_EDIT_LENGTH_RATIO),
  );
  return distance(from, to) <= maxDistance;
}

/** Only a story has a number in the lines that all of its parts begin with. */
function isStory(parts: string[], grade: Grade): boolean {
  const lineLists = parts.map(text => text.split('\n'));
  const headerLines = takeWhile(lineLists[0], (line, index) =>
    lineLists.every(lines => lines[index] === line),
  );
  return (
    /[\d一二三四五六七八九十百千]/.test(headerLines.join('')) &&
    parts.every(text => !parseProblem(text, grade).calculation)
  );
}

/**
 * Tells what the choices of a `needs_confirmation` are: rival readings of one
 * problem, separate problems, or the sub-questions of a story. `problemText` is
 * empty when the reader, and not the Engine, offered them.
 */
export function classifyChoices(
  problemText: string,
  choices: string[],
  grade: Grade,
): 'readings' | 'problems' | 'story' {
  const isNumbered = splitProblemTexts(problemText).length > 1;
  if (choices.length < 2 || (problemText && !isNumbered)) {
    return 'readings';
  }
  if (isStory(choices.map(stripRuby), grade)) {
    return 'story';
  }
  return isNumbered || choices.some(choice => !isSmallEdit(choices[0], choice))
    ? 'problems'
    : 'readings';
}
