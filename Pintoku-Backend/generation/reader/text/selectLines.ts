import {difference, inRange, maxBy, sumBy} from 'es-toolkit';
import {
  containsBox,
  containsCenter,
  getCenterY,
  getGap,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  mergeBoxes,
  type Box,
} from '../image/box';
import {findClusters} from '../image/clusters';
import type {Page} from '../image/page';
import {areOnSameRow} from '../layout/lines';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {findAnswerLines, isWorking} from './answerLines';
import {isAnnotation, isBareScore} from './fields';
import {isHandwritten} from './handwriting';
import {
  createPageLines,
  isLegible,
  isLoosePart,
  isProse,
  isStatement,
  WRITTEN_METHOD_PATTERN,
  type PageLine,
} from './pageLine';
import {isFormula} from './parseLine';
import {findSlivers} from './slivers';

const PICTOGRAM_ROW_PATTERN = /^[○●◎★☆▲△■↓↑→←][○●◎★☆▲△■�・ ]*$/;

export interface LineSelection {
  problemLines: RecognizedLine[];
  /** The 答え field and whatever the child wrote outside the problem's lines. */
  answerLines: RecognizedLine[];
  /** Text in or beside a graphic, and rows of symbols to count. */
  figureLines: RecognizedLine[];
  /** The number of illegible lines outside the problem and its figures; a dense one counts as several. */
  clutterCount: number;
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

/** Returns the graphics that surround the text, alone or as the pieces of a broken frame. */
function findFrames(graphics: Box[], sentences: PageLine[]): Box[] {
  const sentence = maxBy(sentences, getWidth);
  if (!sentence) {
    return [];
  }
  return findClusters(
    graphics,
    (first, second) => getGap(first, second) < 3 * sentence.glyphHeight,
  ).flatMap(cluster => {
    const box = mergeBoxes(cluster);
    const reachesSide = ({left, right}: Box) =>
      Math.min(left - box.left, box.right - right) < 0.5 * sentence.glyphHeight;
    return containsBox(box, sentence)
      ? cluster.filter(
          graphic =>
            reachesSide(graphic) && getWidth(graphic) > 0.2 * getWidth(box),
        )
      : [];
  });
}

function findFigureLines(
  lines: PageLine[],
  graphics: Box[],
  page: Page,
): PageLine[] {
  const sentences = lines.filter(isProse);
  const figures = difference(graphics, findFrames(graphics, sentences));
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

/** An illegible line between two lines of a story is part of it; the others alone would be another story. */
function isLostSentence(line: PageLine, lines: PageLine[]): boolean {
  const sentences = lines.filter(isProse);
  const previous = sentences.findLast(
    sentence => getCenterY(sentence) < line.top,
  );
  const next = sentences.find(sentence => getCenterY(sentence) > line.top);
  return (
    !isLegible(line) &&
    previous !== undefined &&
    next !== undefined &&
    !/[かうい][。?]$/.test(previous.text) &&
    inRange(getVerticalGap(previous, next) / previous.glyphHeight, 1.2, 3.5) &&
    getHorizontalGap(line, previous) < -4 * previous.glyphHeight &&
    getHeight(line) > 0.7 * previous.glyphHeight &&
    line.glyphHeight > 0.55 * previous.glyphHeight
  );
}

/** Sorts a page's lines by their role, and drops slivers and distant clutter. */
export function selectLines(
  recognizedLines: RecognizedLine[],
  graphics: Box[],
  page: Page,
): LineSelection {
  const allLines = createPageLines(recognizedLines);
  const wholeLines = difference(allLines, [
    ...findSlivers(allLines, page),
    ...findAnnotations(allLines),
  ]);
  // A teacher's circle is a graphic, but the answer in it is not its label.
  const figureLines = findFigureLines(
    wholeLines.filter(line => !isWorking(line, wholeLines)),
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
  const isIllustration = (line: PageLine) =>
    line.legibility < 0.5 &&
    statements.some(
      statement =>
        isProse(statement) &&
        areOnSameRow(statement, line) &&
        line.left - statement.right > 1.2 * statement.glyphHeight,
    ) &&
    getWidth(line) < 4 * page.glyphHeight;
  const problemLines = allLines.filter(
    line =>
      (remainingLines.includes(line) &&
        !isClutter(line) &&
        !isIllustration(line)) ||
      isLostSentence(line, allLines),
  );
  const illegibleLines = difference(allLines, [
    ...problemLines,
    ...figureLines,
  ]).filter(line => !isLegible(line));
  const clutterCount = sumBy(illegibleLines, line =>
    Math.ceil(line.items.length / 25),
  );
  return {problemLines, answerLines, figureLines, clutterCount};
}
