import path from 'node:path';
import {readFigureProblem} from './figures/readFigureProblem';
import {decodePhoto} from './image/decodePhoto';
import {eraseRulings} from './image/eraseRulings';
import {crossCheckLines} from './recognition/crossCheck';
import {loadModels, type Models} from './recognition/models';
import {scanPhoto} from './scanPhoto';
import {resolveReading} from './text/resolveReading';
import type {Reader, ReaderOptions, Reading} from './types';

export type * from './types';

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
  const checkedScan = {...scan, problemLines: lines, answerLines};
  return (
    (await readFigureProblem(checkedScan, models)) ??
    resolveReading(checkedScan)
  );
}

export async function createReader({
  modelDirectory = path.join(__dirname, 'models'),
  threadCount = 1,
}: ReaderOptions = {}): Promise<Reader> {
  const models = await loadModels(modelDirectory, threadCount);
  return {readImage: image => readImage(image, models)};
}
