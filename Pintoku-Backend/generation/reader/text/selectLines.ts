import {difference, sumBy} from 'es-toolkit';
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
import {getQuantile} from '../image/plane';
import {areOnSameRow, listGlyphs} from '../layout/lines';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {JAPANESE} from './characters';
import {isHandwritten} from './handwriting';
import {isFormula, parseLine, type ParsedLine} from './parseLine';

export const MIN_LEGIBILITY = 0.75;
export const ANSWER_FIELD_PATTERN =
  /^[([【]?(?:答え?|こたえ|Answer)(?![ぁ-ん]{2}|[はをがもの])[)\]】]?[: ]*/;
const WORKING_FIELD_PATTERN = new RegExp(
  `^[([【]?(?:式|しき)(?![${JAPANESE},])`,
);
const SENTENCE_PATTERN = new RegExp(
  `[ぁ-ん][。?]|^(?=.*[をはがにの]).*(?:[${JAPANESE}].*){7}|[a-z]{3} [a-z]`,
);
const PICTOGRAM_ROW_PATTERN = /^[○●◎★☆▲△■↓↑→←][○●◎★☆▲△■�・ ]*$/;

const NUMBER_PATTERN = /^[\d. ]*(?:\d|\\frac\{\d+\}\{\d+\})$/;
const WRITTEN_METHOD_PATTERN = /\\begin\{array|\\overline/;
/** Relative to the ink of the printed problem. */
const MAX_PENCIL_INK = 0.75;

export interface LineSelection {
  problemLines: RecognizedLine[];
  /** The 答え field and whatever the child wrote outside the problem's lines. */
  answerLines: RecognizedLine[];
  /** Text in or beside a graphic, and rows of symbols to count. */
  figureLines: RecognizedLine[];
  /** The number of illegible lines outside the problem and its figures; a dense one counts as several. */
  clutterCount: number;
}

type PageLine = RecognizedLine & ParsedLine;

const isLegible = (line: PageLine) => line.legibility >= MIN_LEGIBILITY;
const isSentence = (line: PageLine) =>
  isLegible(line) && SENTENCE_PATTERN.test(line.text);
const isStatement = (line: PageLine) =>
  isSentence(line) || (isLegible(line) && isFormula(line.text));

/** A printed number that touches a fraction belongs to it, however small or faint it is. */
const isLoosePart = (line: PageLine, formula: PageLine) =>
  formula.text.includes('\\frac') &&
  isLegible(line) &&
  NUMBER_PATTERN.test(line.text) &&
  !isHandwritten(line.tokens) &&
  getGap(line, formula) < 0.6 * formula.glyphHeight;

/** Returns what the crop cut through: slivers of the problems above, below and beside. */
function findSlivers(lines: PageLine[], page: Page): PageLine[] {
  const edgeDistances = new Map(
    lines.map(line => [line, listGlyphs(line).map(page.getEdgeDistance)]),
  );
  const countCutGlyphs = (line: PageLine) =>
    edgeDistances.get(line)!.filter(distance => distance < 1.5).length;
  const tallestHeight = Math.max(
    ...lines.filter(isStatement).map(line => line.glyphHeight),
  );
  return lines.filter(line => {
    const distances = edgeDistances.get(line)!;
    const statements = lines.filter(
      other =>
        other !== line && isStatement(other) && countCutGlyphs(other) === 0,
    );
    const isBeside =
      statements.length > 0 &&
      getHorizontalGap(line, mergeBoxes(statements)) > line.glyphHeight;
    const isShort = line.glyphHeight < 0.7 * tallestHeight;
    if (countCutGlyphs(line) === 0) {
      // The edge may pass between two characters, or another sheet may cover the line just inside it.
      const distance = Math.min(...distances) / tallestHeight;
      return (
        (isBeside && line.text !== '' && distance < 0.6) ||
        (isShort && line.legibility < 0.95 && distance < 1.3)
      );
    }
    const isCutLengthwise = countCutGlyphs(line) > 0.4 * distances.length;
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
        (!/[。?]/.test(line.text) &&
          !WRITTEN_METHOD_PATTERN.test(line.text) &&
          sentences.some(sentence => !containsCenter(graphic, sentence)))
      : !isStatement(line) &&
        !line.hasProblemNumber &&
        !ANSWER_FIELD_PATTERN.test(line.text) &&
        getGap(graphic, line) < 1.8 * page.glyphHeight;
  const labels = lines.filter(
    line =>
      PICTOGRAM_ROW_PATTERN.test(line.text) ||
      graphics.some(graphic => isLabelOf(line, graphic)),
  );
  // Dashed lines and axis numbers lie between a figure and its outer labels.
  const figureLines = new Set(labels);
  for (const label of figureLines) {
    lines
      .filter(line => isLabelOf(line, label))
      .forEach(line => figureLines.add(line));
  }
  return lines.filter(line => figureLines.has(line));
}

const getInk = (line: PageLine) =>
  getQuantile(
    listGlyphs(line).map(glyph => glyph.peakInk),
    0.7,
  );

/** Returns the 式 and 答え fields with what follows them, and what the child wrote around the problem. */
function findAnswerLines(lines: PageLine[]): PageLine[] {
  const fields = lines
    .slice(1)
    .filter(
      ({text}) =>
        ANSWER_FIELD_PATTERN.test(text) || WORKING_FIELD_PATTERN.test(text),
    );
  const problem =
    lines.find(line => isStatement(line) && /\d|か[。?]/.test(line.text)) ??
    lines.find(
      line =>
        isLegible(line) && !isHandwritten(line.tokens) && /\d/.test(line.text),
    );
  const isChildsWriting = (line: PageLine) => {
    if (
      !problem ||
      line === problem ||
      isLoosePart(line, problem) ||
      (areOnSameRow(problem, line) && /^[+×÷]/.test(line.text))
    ) {
      return false;
    }
    const isPencil =
      isHandwritten(line.tokens) ||
      getInk(line) < MAX_PENCIL_INK * getInk(problem);
    const isResult =
      NUMBER_PATTERN.test(line.text) &&
      lines.some(
        other => isFormula(other.text) && !NUMBER_PATTERN.test(other.text),
      );
    return (
      (isPencil && !isHandwritten(problem.tokens)) ||
      (isResult &&
        (WRITTEN_METHOD_PATTERN.test(problem.text) ||
          getGap(line, problem) > line.glyphHeight))
    );
  };
  return lines.filter(
    line =>
      !line.hasProblemNumber &&
      !isSentence(line) &&
      (isChildsWriting(line) ||
        fields.some(
          field => getCenterY(line) > field.top - 0.3 * getHeight(field),
        )),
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
        getGap(statement, line) <
          (isLegible(line) ? 1.6 : 1.2) * statement.glyphHeight &&
        (line.glyphHeight > 0.6 * statement.glyphHeight ||
          isLoosePart(line, statement)) &&
        (isLegible(line) || line.characterCount > 1 || !isSentence(statement)),
    );
  const problemLines = remainingLines.filter(line => !isClutter(line));
  const illegibleLines = difference(allLines, [
    ...problemLines,
    ...figureLines,
  ]).filter(line => !isLegible(line));
  const clutterCount = sumBy(illegibleLines, line =>
    Math.ceil(line.items.length / 25),
  );
  return {problemLines, answerLines, figureLines, clutterCount};
}
