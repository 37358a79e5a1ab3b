import {getGap} from '../image/box';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {isHandwritten} from './handwriting';
import {findParagraphs} from './paragraphs';
import {isFormula, parseLine, type ParsedLine} from './parseLine';

export const MIN_LEGIBILITY = 0.75;

export const NUMBER_PATTERN = /^[\d. ]*(?:\d|\\frac\{\d+\}\{\d+\})$/;

export const WRITTEN_METHOD_PATTERN = /\\begin\{array|\\overline/;

export type PageLine = RecognizedLine &
  ParsedLine & {
    /** The text of the line and of those that its sentences wrap over; empty unless it is prose. */
    prose: string;
  };

export function createPageLines(recognizedLines: RecognizedLine[]): PageLine[] {
  const lines = recognizedLines.map(line => ({
    ...line,
    ...parseLine(line.tokens),
    prose: '',
  }));
  for (const paragraph of findParagraphs(lines.filter(isLegible))) {
    const prose = paragraph.map(line => line.text).join('');
    paragraph.forEach(line => (line.prose = prose));
  }
  return lines;
}

export const isLegible = (line: PageLine) => line.legibility >= MIN_LEGIBILITY;
export const isProse = (line: PageLine) => line.prose !== '';
export const isStatement = (line: PageLine) =>
  isProse(line) ||
  (isLegible(line) && (isFormula(line.text) || /\d.*=□/.test(line.text)));

/** A printed number that touches a fraction belongs to it, however small or faint it is. */
export const isLoosePart = (line: PageLine, formula: PageLine) =>
  formula.text.includes('\\frac') &&
  isLegible(line) &&
  NUMBER_PATTERN.test(line.text) &&
  !isHandwritten(line.tokens) &&
  getGap(line, formula) < 0.6 * formula.glyphHeight;
