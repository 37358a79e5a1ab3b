import path from 'node:path';
import {decodePhoto} from './image/decodePhoto';
import {eraseRulings} from './image/eraseRulings';
import {crossCheckLines} from './recognition/crossCheck';
import {loadModels, type Models} from './recognition/models';
import {scanPhoto, type Scan} from './scanPhoto';
import {parseLine} from './text/parseLine';
import {resolveReading} from './text/resolveReading';
import type {Reader, ReaderOptions, Reading} from './types';

export type * from './types';

const FIGURE_REFERENCE_PATTERN =
  /[下右左上次]の ?(?:図|表(?!面)|グラフ)|図の|めもり|目もり/;

/** An illustration has no numbers on it, and the problem beside it has its own. */
function hasDataFigure({graphics, figureLines, problemLines}: Scan): boolean {
  const [figureText, problemText] = [figureLines, problemLines].map(lines =>
    lines.map(line => parseLine(line.tokens).text).join(''),
  );
  return (
    graphics.length + figureLines.length > 0 &&
    (/\d/.test(figureText) ||
      !/\d/.test(problemText) ||
      FIGURE_REFERENCE_PATTERN.test(problemText))
  );
}

async function readImage(image: Buffer, models: Models): Promise<Reading> {
  const {grey, ink} = await decodePhoto(image);
  const {scan, hasText} = await scanPhoto(
    {grey, ink: eraseRulings(ink)},
    models,
  );
  if (!scan || scan.problemLines.length === 0) {
    return {
      status: 'rejected',
      reason: hasText ? 'unreadable' : 'no_math',
      text: '',
    };
  }
  const lines = await crossCheckLines(
    [...scan.problemLines, ...scan.answerLines],
    models,
  );
  const answerLines = lines.splice(scan.problemLines.length);
  return resolveReading(
    {problemLines: lines, answerLines},
    hasDataFigure(scan),
  );
}

export async function createReader({
  modelDirectory = path.join(__dirname, 'models'),
  threadCount = 1,
}: ReaderOptions = {}): Promise<Reader> {
  const models = await loadModels(modelDirectory, threadCount);
  return {readImage: image => readImage(image, models)};
}
