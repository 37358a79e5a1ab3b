import {difference, partition} from 'es-toolkit';
import {
  containsCenter,
  getCenterY,
  getGap,
  getHeight,
  getHorizontalGap,
  mergeBoxes,
  type Box,
} from '../image/box';
import type {Page} from '../image/page';
import {listGlyphs} from '../layout/lines';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {JAPANESE} from './characters';
import {
  isFormula,
  isHandwritten,
  parseLine,
  type ParsedLine,
} from './parseLine';

export const MIN_LEGIBILITY = 0.75;
export const ANSWER_FIELD_PATTERN =
  /^[([【]?(?:答え?|こたえ|Answer)(?![ぁ-ん]{2}|[はをがもの])[)\]】]?[: ]*/;
const WORKING_FIELD_PATTERN = new RegExp(
  `^[([【]?(?:式|しき)(?![${JAPANESE},])`,
);
const SENTENCE_PATTERN = new RegExp(
  `[ぁ-ん]。|^(?=.*[をはがにの]).*(?:[${JAPANESE}].*){7}|[a-z]{3} [a-z]`,
);
const PICTOGRAM_ROW_PATTERN = /^[○●◎★☆▲△■�↓↑→←・ ]+$/;

export interface LineSelection {
  problemLines: RecognizedLine[];
  /** The 答え field and whatever the child wrote outside the problem's lines. */
  answerLines: RecognizedLine[];
  /** Text in or beside a graphic, and rows of symbols to count. */
  figureLines: RecognizedLine[];
}

type PageLine = RecognizedLine & ParsedLine;

const isLegible = (line: PageLine) => line.legibility >= MIN_LEGIBILITY;
const isSentence = (line: PageLine) =>
  isLegible(line) && SENTENCE_PATTERN.test(line.text);
const isStatement = (line: PageLine) =>
  isSentence(line) || (isLegible(line) && isFormula(line.text));

/** Returns what the crop cut through: slivers of the problems above, below and beside. */
function findSlivers(lines: PageLine[], page: Page): PageLine[] {
  const [cutLines, wholeLines] = partition(lines, line =>
    listGlyphs(line).some(page.touchesEdge),
  );
  const statements = wholeLines.filter(isStatement);
  const tallestHeight = Math.max(
    ...lines.filter(isStatement).map(line => line.glyphHeight),
  );
  return cutLines.filter(line => {
    const glyphs = listGlyphs(line);
    const isCutLengthwise =
      glyphs.filter(page.touchesEdge).length > 0.4 * glyphs.length;
    const isBeside =
      statements.length > 0 &&
      getHorizontalGap(line, mergeBoxes(statements)) > 0;
    const isShort = line.glyphHeight < 0.7 * tallestHeight;
    return (
      isBeside ||
      !isLegible(line) ||
      (isCutLengthwise &&
        (isShort || (statements.length > 0 && line.legibility < 0.97)))
    );
  });
}

function findFigureLines(
  lines: PageLine[],
  graphics: Box[],
  page: Page,
): PageLine[] {
  const sentences = lines.filter(isSentence);
  const isLabelOf = (line: PageLine, graphic: Box) =>
    containsCenter(graphic, line)
      ? !isStatement(line) ||
        (!line.text.includes('。') &&
          sentences.some(sentence => !containsCenter(graphic, sentence)))
      : !isStatement(line) &&
        !ANSWER_FIELD_PATTERN.test(line.text) &&
        getGap(graphic, line) < 1.8 * page.glyphHeight;
  return lines.filter(
    line =>
      PICTOGRAM_ROW_PATTERN.test(line.text) ||
      graphics.some(graphic => isLabelOf(line, graphic)),
  );
}

/** Returns the 式 and 答え fields with what follows them, and handwriting beside a printed problem. */
function findAnswerLines(lines: PageLine[]): PageLine[] {
  const hasPrintedProblem = lines.some(
    line =>
      isLegible(line) &&
      !isHandwritten(line.tokens) &&
      /\d|か。/.test(line.text),
  );
  const fields = lines
    .slice(1)
    .filter(
      ({text}) =>
        ANSWER_FIELD_PATTERN.test(text) || WORKING_FIELD_PATTERN.test(text),
    );
  const isInField = (line: PageLine) =>
    !line.hasProblemNumber &&
    !isSentence(line) &&
    fields.some(field => getCenterY(line) > field.top - 0.3 * getHeight(field));
  return lines.filter(
    line =>
      isInField(line) ||
      (hasPrintedProblem &&
        !line.hasProblemNumber &&
        isHandwritten(line.tokens)),
  );
}

/** Sorts a page's lines by their role, and drops slivers and distant clutter. */
export function selectLines(
  recognizedLines: RecognizedLine[],
  graphics: Box[],
  page: Page,
): LineSelection {
  const allLines = recognizedLines.map(line => ({
    ...line,
    ...parseLine(line.tokens),
  }));
  const wholeLines = difference(allLines, findSlivers(allLines, page));
  const figureLines = findFigureLines(wholeLines, graphics, page);
  const textLines = difference(wholeLines, figureLines);
  const answerLines = findAnswerLines(textLines);
  const remainingLines = difference(textLines, answerLines);

  const statements = remainingLines.filter(isStatement);
  // Illegible ink next to the problem may be part of it, so it stays and makes the problem unreadable.
  const isClutter = (line: PageLine) =>
    (!isLegible(line) || (line.characterCount < 3 && !line.hasProblemNumber)) &&
    !statements.some(
      statement =>
        getGap(statement, line) < 1.2 * statement.glyphHeight &&
        line.glyphHeight > 0.6 * statement.glyphHeight,
    );
  return {
    problemLines: remainingLines.filter(line => !isClutter(line)),
    answerLines,
    figureLines,
  };
}
