import {minBy} from 'es-toolkit';
import {getCenterY, type Box} from '../image/box';
import {areOnSameRow} from '../layout/lines';
import type {RecognizedLine} from '../recognition/recognizeLine';
import {createToken, joinBestTexts} from '../recognition/tokens';
import {JAPANESE_PATTERN} from './characters';
import {removeAnnotations} from './fields';
import {isHandwritten} from './handwriting';
import {isFormula, parseLine, type ParsedLine} from './parseLine';
import {correctWords} from './spelling';

type TextLine = Box & ParsedLine;

export interface Composition {
  /** One complete text per problem in the crop, each with the instruction that they share. */
  problems: string[];
  writtenAnswers: string[];
}

/** Joins the halves of a formula that a wide gap or a line break has separated. */
function joinBrokenFormulas(lines: RecognizedLine[]): RecognizedLine[] {
  const joined: RecognizedLine[] = [];
  for (const line of lines) {
    const previous = joined.at(-1);
    const {text, hasProblemNumber} = parseLine(line.tokens);
    if (previous && !hasProblemNumber && !JAPANESE_PATTERN.test(text)) {
      const previousText = parseLine(previous.tokens).text;
      const isBrokenAtOperator =
        /[+−×÷]$/.test(previousText) || /^[+×÷=]/.test(text);
      const isRestOfRow =
        areOnSameRow(previous, line) &&
        (text.startsWith('−') ||
          (previousText.endsWith('=') && !isFormula(text)));
      if (
        !JAPANESE_PATTERN.test(previousText) &&
        (isBrokenAtOperator || isRestOfRow)
      ) {
        // Two operators around a gap enclose an underlined blank.
        const blank =
          /[+−×÷]$/.test(previousText) && /^[+×÷=]/.test(text)
            ? [createToken('□', NaN)]
            : [];
        joined[joined.length - 1] = {
          ...previous,
          tokens: [...previous.tokens, ...blank, ...line.tokens],
        };
        continue;
      }
    }
    joined.push(line);
  }
  return joined;
}

/** Wrapped prose continues without a break; a formula or a numbered item has its own line. */
function joinLines(lines: TextLine[]): string {
  const getSeparator = (previous: TextLine, line: TextLine) => {
    const isMidSentence =
      JAPANESE_PATTERN.test(previous.text) && !/[。?)]$/.test(previous.text);
    const splitsDigits = /\d$/.test(previous.text) && /^\d/.test(line.text);
    const isProse =
      JAPANESE_PATTERN.test(line.text) &&
      (isMidSentence || /[ぁ-ん]/.test(line.text));
    return isProse &&
      !isFormula(previous.text) &&
      !line.hasProblemNumber &&
      !splitsDigits
      ? ''
      : '\n';
  };
  const text = lines
    .map(
      (line, index) =>
        (index > 0 ? getSeparator(lines[index - 1], line) : '') + line.text,
    )
    .join('');
  return removeAnnotations(correctWords(text)).replace(/\n+/g, '\n').trim();
}

/** Returns the first line of each problem: the numbered lines, or else the separate formulas. */
function findProblemStarts(lines: TextLine[]): TextLine[] {
  const numbered = lines.filter(line => line.hasProblemNumber);
  // A numbered instruction heads the numbered items below it.
  const hasHeading =
    numbered.length > 1 &&
    !/\d/.test(joinLines(lines.slice(0, lines.indexOf(numbered[1])))) &&
    numbered[0].text !== '';
  const items = hasHeading ? numbered.slice(1) : numbered;
  const formulas = lines.filter(line => isFormula(line.text));
  const isSystem =
    formulas.length === 2 &&
    formulas.every(({text}) => /=./.test(text)) &&
    formulas.some(({text}) => /x.*y|y.*x/.test(text));
  return items.length > 1 || isSystem ? items : formulas;
}

/** A problem number that stands alone beside 筆算. */
const isBoxedNumber = ({tokens}: RecognizedLine) =>
  /^⟦\d{1,2} ?⟧$/.test(joinBestTexts(tokens)) && !isHandwritten(tokens);

export function composeProblems(
  recognizedLines: RecognizedLine[],
): Composition {
  const lines = joinBrokenFormulas(
    recognizedLines.filter((line, index) => index > 0 || !isBoxedNumber(line)),
  ).map(line => ({
    ...line,
    ...parseLine(line.tokens),
  }));
  const starts = findProblemStarts(lines);
  if (starts.length < 2) {
    return {
      problems: [joinLines(lines)],
      writtenAnswers: lines.flatMap(line => line.writtenAnswers),
    };
  }
  // In two columns, a line belongs to the nearest start above it and to its left.
  const owners = lines.map((line, index) =>
    minBy(
      lines
        .slice(0, index + 1)
        .filter(
          other =>
            starts.includes(other) &&
            other.left < line.left + 2 * line.glyphHeight,
        ),
      start =>
        line.left - start.left + Math.abs(getCenterY(line) - getCenterY(start)),
    ),
  );
  const header = lines.slice(0, owners.findIndex(Boolean));
  const bodies = starts
    .map(start => lines.filter((_, index) => owners[index] === start))
    .filter(joinLines);
  return {
    problems: bodies.map(body => joinLines([...header, ...body])),
    writtenAnswers: [],
  };
}
