import {difference, maxBy, sumBy} from 'es-toolkit';
import {
  containsBox,
  containsCenter,
  getCenterY,
  getGap,
  getHeight,
  getHorizontalGap,
  getWidth,
  mergeBoxes,
  type Box,
} from '../image/box';
import type {Page} from '../image/page';
import {getQuantile} from '../image/plane';
import {areOnSameRow, listGlyphs} from '../layout/lines';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {joinBestTexts} from '../recognition/tokens';
import {
  ANSWER_FIELD_PATTERN,
  isAnnotation,
  isBareScore,
  isField,
} from './fields';
import {isHandwritten} from './handwriting';
import {findParagraphs} from './paragraphs';
import {isFormula, parseLine, type ParsedLine} from './parseLine';

export const MIN_LEGIBILITY = 0.75;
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

type PageLine = RecognizedLine &
  ParsedLine & {
    /** The text of the line and of those that its sentences wrap over; empty unless it is prose. */
    prose: string;
  };

const isLegible = (line: PageLine) => line.legibility >= MIN_LEGIBILITY;
const isProse = (line: PageLine) => line.prose !== '';
const isStatement = (line: PageLine) =>
  isProse(line) || (isLegible(line) && isFormula(line.text));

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

/** Returns point values, and furigana whose line is outside the crop. */
function findAnnotations(lines: PageLine[]): PageLine[] {
  const statements = lines.filter(isStatement);
  const statementHeight = Math.min(...statements.map(line => line.glyphHeight));
  return lines.filter(({text, glyphHeight, prose}) => {
    if (prose || statements.length === 0) {
      return false;
    }
    // A bare score may be data, unless the problem is a formula.
    return isBareScore(text)
      ? statements.some(
          line => isFormula(line.text) && !isHandwritten(line.tokens),
        )
      : isAnnotation(text) ||
          (/^[ぁ-ん ]+$/.test(text) && glyphHeight < 0.6 * statementHeight);
  });
}

function findFigureLines(
  lines: PageLine[],
  graphics: Box[],
  page: Page,
): PageLine[] {
  const sentences = lines.filter(isProse);
  const longestSentence = maxBy(sentences, getWidth);
  const figures = graphics.filter(
    graphic => !longestSentence || !containsBox(graphic, longestSentence),
  );
  const isLabelOf = (line: PageLine, graphic: Box) =>
    containsCenter(graphic, line)
      ? !isStatement(line) ||
        (!/[。?]/.test(line.prose || line.text) &&
          !WRITTEN_METHOD_PATTERN.test(line.text) &&
          sentences.some(sentence => !containsCenter(graphic, sentence)))
      : !isStatement(line) &&
        !line.hasProblemNumber &&
        getGap(graphic, line) < 1.8 * page.glyphHeight;
  const labels = lines.filter(
    line =>
      PICTOGRAM_ROW_PATTERN.test(line.text) ||
      figures.some(figure => isLabelOf(line, figure)),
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

/** True for a 式 or 答え field, and for what stands beside or below one. */
const isInFields = (line: PageLine, lines: PageLine[]) =>
  lines
    .slice(1)
    .some(
      field =>
        isField(field.text) &&
        getCenterY(line) > field.top - 0.3 * getHeight(field),
    );

/** Returns the 式 and 答え fields with what follows them, and what the child wrote around the problem. */
function findAnswerLines(lines: PageLine[]): PageLine[] {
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
      !isProse(line) &&
      (isChildsWriting(line) || isInFields(line, lines)),
  );
}

/** Sorts a page's lines by their role, and drops slivers and distant clutter. */
export function selectLines(
  recognizedLines: RecognizedLine[],
  graphics: Box[],
  page: Page,
): LineSelection {
  const allLines: PageLine[] = recognizedLines.map(line => ({
    ...line,
    ...parseLine(line.tokens),
    prose: '',
  }));
  for (const paragraph of findParagraphs(allLines.filter(isLegible))) {
    const prose = paragraph.map(line => line.text).join('');
    paragraph.forEach(line => (line.prose = prose));
  }
  const wholeLines = difference(allLines, [
    ...findSlivers(allLines, page),
    ...findAnnotations(allLines),
  ]);
  // A teacher's circle is a graphic, but the answer in it is not its label.
  const isWorking = (line: PageLine) =>
    isField(line.text) ||
    wholeLines.some(
      field =>
        ANSWER_FIELD_PATTERN.test(field.text) &&
        field.left < line.left &&
        areOnSameRow(field, line) &&
        getGap(field, line) < 5 * field.glyphHeight,
    ) ||
    (isHandwritten(line.tokens) &&
      (/^\(|=./.test(joinBestTexts(line.tokens)) ||
        isInFields(line, wholeLines)));
  const figureLines = findFigureLines(
    wholeLines.filter(line => !isWorking(line)),
    graphics,
    page,
  );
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
        (isLegible(line) || line.characterCount > 1 || !isProse(statement)),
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
