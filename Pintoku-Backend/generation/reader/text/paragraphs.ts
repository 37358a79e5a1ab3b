import {minBy} from 'es-toolkit';
import {getHorizontalGap} from '../image/box';
import {findClusters} from '../image/clusters';
import {areOnSameRow} from '../layout/lines';
import type {Line} from '../layout/types';
import {HIRAGANA, JAPANESE} from './characters';
import {isField} from './fields';

const SENTENCE_PATTERN = new RegExp(
  `[${HIRAGANA}][。?]|^(?=.*[をはがにの]).*(?:[${JAPANESE}].*){7}|[a-z]{3} [a-z]`,
);
const PROSE_PATTERN = new RegExp(`[${HIRAGANA}、。]`);

type TextLine = Line & {text: string};

/** True when `line` is where the text of `previous` would wrap to, with or without a hanging indent. */
function isWrappedFrom(previous: Line, line: Line): boolean {
  const {glyphHeight} = previous;
  const leading =
    (line.getAxisY(line.left) - previous.getAxisY(line.left)) / glyphHeight;
  return (
    leading > 1 &&
    leading < 3.2 &&
    Math.abs(line.left - previous.left) < 3.2 * glyphHeight &&
    Math.abs(Math.log(line.glyphHeight / glyphHeight)) < 0.3
  );
}

export const findNextLine = <Candidate extends Line>(
  previous: Line,
  lines: Candidate[],
) =>
  minBy(
    lines.filter(line => isWrappedFrom(previous, line)),
    line => line.top,
  );

function continuesSentence(previous: TextLine, line: TextLine): boolean {
  return (
    !/[。?]$/.test(previous.text) &&
    ((previous.text.length > 5 && isWrappedFrom(previous, line)) ||
      (previous.left < line.left &&
        areOnSameRow(previous, line) &&
        getHorizontalGap(previous, line) < 3 * previous.glyphHeight &&
        line.glyphHeight > 0.85 * previous.glyphHeight))
  );
}

/** Groups the lines over which a sentence wraps, and leaves out those that are not prose. */
export function findParagraphs<Candidate extends TextLine>(
  lines: Candidate[],
): Candidate[][] {
  const isSentence = (line: TextLine) => SENTENCE_PATTERN.test(line.text);
  return findClusters(
    lines.filter(
      line =>
        isSentence(line) ||
        (PROSE_PATTERN.test(line.text) && !isField(line.text)),
    ),
    (first, second) =>
      continuesSentence(first, second) || continuesSentence(second, first),
  ).filter(paragraph => paragraph.some(isSentence));
}
