import {getCenterY, getGap, getHeight} from '../image/box';
import {getQuantile} from '../image/plane';
import {areOnSameRow, listGlyphs} from '../layout/lines';
import {joinBestTexts} from '../recognition/tokens';
import {ANSWER_FIELD_PATTERN, isField} from './fields';
import {isHandwritten} from './handwriting';
import {
  isLegible,
  isLoosePart,
  isProse,
  isStatement,
  NUMBER_PATTERN,
  WRITTEN_METHOD_PATTERN,
  type PageLine,
} from './pageLine';
import {isFormula} from './parseLine';

/** A number and its unit in an unlabelled answer field. */
const BRACKETED_ANSWER_PATTERN = /^\([\d.]+ ?[ぁ-んa-zL一-龠]{1,3}\)$/;
/** Relative to the ink of the printed problem. */
const MAX_PENCIL_INK = 0.75;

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

/** True for a field and for what the child has written in one. */
export const isWorking = (line: PageLine, lines: PageLine[]) =>
  isField(line.text) ||
  (/^\(\d[^,]*$/.test(line.text) && !isStatement(line)) ||
  lines.some(
    field =>
      ANSWER_FIELD_PATTERN.test(field.text) &&
      field.left < line.left &&
      areOnSameRow(field, line) &&
      getGap(field, line) < 5 * field.glyphHeight,
  ) ||
  (isHandwritten(line.tokens) &&
    (/^\(|=./.test(joinBestTexts(line.tokens)) || isInFields(line, lines)));

/** Returns the 式 and 答え fields with what follows them, and what the child wrote around the problem. */
export function findAnswerLines(lines: PageLine[]): PageLine[] {
  const problem =
    lines.find(line => isStatement(line) && /\d|か[。?]/.test(line.text)) ??
    lines.find(
      line =>
        isLegible(line) && !isHandwritten(line.tokens) && /\d/.test(line.text),
    );
  const isHandwrittenLine = (line: PageLine) => {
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
      BRACKETED_ANSWER_PATTERN.test(line.text) ||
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
      (isHandwrittenLine(line) || isInFields(line, lines)),
  );
}
