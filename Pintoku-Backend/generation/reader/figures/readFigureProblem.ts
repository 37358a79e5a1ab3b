import {typesetNotation} from '@pintoku/engine';
import {difference} from 'es-toolkit';
import type {Models} from '../recognition/models';
import type {RecognizedLine} from '../recognition/recognizeLine';
import type {Scan} from '../scanPhoto';
import {isBareScore} from '../text/fields';
import {isFormula, parseLine} from '../text/parseLine';
import {resolveReading} from '../text/resolveReading';
import type {Reading} from '../types';
import {describeFigure} from './describeFigure';
import {traceDrawing} from './drawing/traceDrawing';
import {dropReference, parseQuestion} from './question';

const FIGURE_REFERENCE_PATTERN =
  /(?:[下右左]の[^。,、\dをはが]{0,5}|[上次]の)(?:図(?![形書])|表(?![面しすさせわ])|ひょう|グラ[フム]|プロット|数直線)|図のよう/;
const TABLE_PATTERN =
  /(?<![代発])表(?![しすさせわ面])|ひょう|^(?!.*(?:グラ[フム]|図|プロット)).*(?:調べ|しらべ|平均|比例|記録)/;
const FIGURE_NOUN_PATTERN =
  /時計|とけい|グラ[フム]|プロット|図[のでは形]|[めの目]もり|ます(?=[にでの])|色を/;
/** Questions that a figure's shape answers, even when it has no number of its own. */
const UNLABELLED_DATA_PATTERN =
  /^\D*$|表[^面しすさ]|グラ[フム]|プロット|数直線|もり|部分|色|斜線|かげ|影/;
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

/** Spares a story with an illustration the cost of tracing. */
function mayUseFigure(
  {figureLines, problemLines}: Scan,
  questionLines: RecognizedLine[],
): boolean {
  const text = questionLines.map(getText).join('');
  return (
    FIGURE_REFERENCE_PATTERN.test(text) ||
    FIGURE_NOUN_PATTERN.test(text) ||
    figureLines.some(line => /\d/.test(getText(line))) ||
    (!/\d/.test(text) && !problemLines.some(line => isFormula(getText(line))))
  );
}

/** True when the figure holds data that the text lacks, so that the text alone is another problem. */
function needsFigure(
  {problemLines, figureLines, graphics}: Scan,
  questionLines: RecognizedLine[],
): boolean {
  const isReferenced = FIGURE_REFERENCE_PATTERN.test(
    questionLines.map(getText).join(''),
  );
  const text = (isReferenced ? questionLines : problemLines)
    .map(getText)
    .join('');
  const labels = [
    ...figureLines,
    ...(isReferenced ? difference(problemLines, questionLines) : []),
  ]
    .filter(line => line.legibility > 0.9)
    .map(line => parseLine(line.tokens).text)
    .filter(label => /\d/.test(label));
  const newLabels = labels.filter(label =>
    listNumbers(label).some(number => !listNumbers(text).includes(number)),
  );
  return isReferenced
    ? newLabels.length > 0 ||
        (!/証明|作図|かきな|かきま/.test(text) &&
          (graphics.length === 0 || UNLABELLED_DATA_PATTERN.test(text)))
    : /か[。?]|求め|もり/.test(text) &&
        newLabels.some(
          label =>
            MEASUREMENT_PATTERN.test(label) &&
            !(labels.length === 1 && isBareScore(label)),
        );
}

/** Reads a problem whose data is in a figure. Returns null when the text alone is the problem. */
export async function readFigureProblem(
  scan: Scan,
  models: Models,
): Promise<Reading | null> {
  const questionLines = selectQuestionLines(scan.problemLines);
  if (questionLines.length === 0 || !mayUseFigure(scan, questionLines)) {
    return null;
  }
  const reading = resolveReading({...scan, problemLines: questionLines});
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
    if (needsFigure(scan, questionLines)) {
      return {
        status: 'rejected',
        reason: reading.status === 'rejected' ? 'unreadable' : 'unsupported',
        text: printedTexts[0],
      };
    }
    return reading.status === 'read' &&
      questionLines.length === scan.problemLines.length
      ? {...reading, text: dropReference(reading.text)}
      : null;
  }
  return texts.length === 1 && descriptions.every(({length}) => length === 1)
    ? {
        status: 'read',
        text: texts[0],
        writtenAnswer: reading.status === 'read' ? reading.writtenAnswer : null,
      }
    : {status: 'ambiguous', choices: texts.map(text => typesetNotation(text))};
}
