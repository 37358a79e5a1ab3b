import {typesetNotation} from '@pintoku/engine';
import type {Models} from '../recognition/models';
import type {RecognizedLine} from '../recognition/recognizeLine';
import type {Scan} from '../scanPhoto';
import {parseLine} from '../text/parseLine';
import {resolveReading} from '../text/resolveReading';
import type {Reading} from '../types';
import {describeFigure} from './describeFigure';
import {traceDrawing} from './drawing/traceDrawing';
import {parseQuestion} from './question';

const FIGURE_REFERENCE_PATTERN =
  /[下右左上次]の(?:図|表(?!面)|ひょう|グラフ|数直線)|(?<![地合縮大開取])図[のでは]|[めの目]もり/;
const TABLE_PATTERN = /(?<![代発])表(?![しすさせわ面])|ひょう/;
const COUNTING_PATTERN = /^\D*(?:いくつ|なんこ|かず|なんばんめ)\D*$/;
/** A lone digit may be a stroke of an illustration. */
const MEASUREMENT_PATTERN = /\d\d|\d(?:[cmk]?m|°|k?g|d?L|円)/;

const getText = (line: RecognizedLine) =>
  parseLine(line.tokens).text.replaceAll(' ', '');
const listNumbers = (text: string): string[] =>
  text.match(/\d+(?:\.\d+)?/g) ?? [];

/** Axis numbers and other labels that stand apart from their figure arrive as problem lines. */
function selectQuestionLines(lines: RecognizedLine[]): RecognizedLine[] {
  return lines
    .slice(
      0,
      lines.findLastIndex(line =>
        /[ぁ-ん][。?]|ですか|なさい|ましょう/.test(getText(line)),
      ) + 1,
    )
    .filter(
      line =>
        /[ぁ-ん。,、=]/.test(getText(line)) ||
        parseLine(line.tokens).hasProblemNumber,
    );
}

/** True when the figure holds data that the text lacks, so that the text alone is another problem. */
function needsFigure({problemLines, figureLines}: Scan): boolean {
  const text = problemLines.map(getText).join('');
  const labels = figureLines
    .filter(line => line.legibility > 0.9)
    .map(line => parseLine(line.tokens).text)
    .filter(label => /\d/.test(label));
  const newLabels = labels.filter(label =>
    listNumbers(label).some(number => !listNumbers(text).includes(number)),
  );
  return FIGURE_REFERENCE_PATTERN.test(text)
    ? newLabels.length > 0 || !/\d|証明|作図/.test(text)
    : /か[。?]|求め/.test(text) &&
        newLabels.some(label => MEASUREMENT_PATTERN.test(label));
}

/** Reads a problem whose data is in a figure. Returns null when the text alone is the problem. */
export async function readFigureProblem(
  scan: Scan,
  models: Models,
): Promise<Reading | null> {
  const questionLines = selectQuestionLines(scan.problemLines);
  const hasFigure =
    scan.graphics.length + scan.figureLines.length > 0 ||
    COUNTING_PATTERN.test(questionLines.map(getText).join(''));
  if (!hasFigure || questionLines.length === 0) {
    return null;
  }
  const reading = resolveReading({...scan, problemLines: questionLines}, true);
  const printedTexts =
    reading.status === 'ambiguous' ? reading.choices : [reading.text];
  const questions = printedTexts.map(parseQuestion);
  const drawing =
    reading.status === 'rejected'
      ? null
      : await traceDrawing(
          scan,
          questionLines,
          TABLE_PATTERN.test(questions[0].text),
          models,
        );
  const descriptions = questions.map(question =>
    drawing ? describeFigure(drawing, question) : [],
  );
  const texts = [...new Set(descriptions.flat())];
  if (texts.length === 0) {
    return needsFigure(scan)
      ? {status: 'rejected', reason: 'unsupported', text: printedTexts[0]}
      : null;
  }
  return texts.length === 1 && descriptions.every(({length}) => length === 1)
    ? {
        status: 'read',
        text: texts[0],
        writtenAnswer: reading.status === 'read' ? reading.writtenAnswer : null,
        hasFigure: true,
      }
    : {status: 'ambiguous', choices: texts.map(text => typesetNotation(text))};
}
