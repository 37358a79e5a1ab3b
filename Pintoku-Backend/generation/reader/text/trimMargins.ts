import {difference} from 'es-toolkit';
import type {Page} from '../image/page';
import {createLine} from '../layout/lines';
import type {Models} from '../recognition/models';
import {recognizeLine, type RecognizedLine} from '../recognition/recognizeLine';
import {
  createToken,
  joinBestTexts,
  normalizeCandidates,
} from '../recognition/tokens';
import {HIRAGANA_PATTERN} from './characters';
import {isAnnotation, isField} from './fields';
import {findNextLine} from './paragraphs';
import {listSplits, type Split} from './splits';
import {
  endsInAnnotation,
  endsInIllustration,
  isFrameEdge,
  mayBeginNumber,
  startsWithDetachedNumber,
  startsWithFrameEdge,
  startsWithHangingNumber,
} from './marginCues';

/** Stands for any problem number, since parseLine drops it. */
const PROBLEM_NUMBER = '①';
function markFirstDigitUncertain(
  line: RecognizedLine,
  {
    head: {
      characters: [digit],
    },
  }: Split,
): RecognizedLine {
  const candidates = normalizeCandidates([
    ...digit.candidates,
    {text: PROBLEM_NUMBER, probability: 1},
  ]);
  return {
    ...line,
    tokens: line.tokens.map(token =>
      token === digit ? {...token, candidates} : token,
    ),
  };
}

async function trimLine(
  line: RecognizedLine,
  proseLines: RecognizedLine[],
  page: Page,
  models: Models,
): Promise<RecognizedLine> {
  const splits = listSplits(line);
  const proseSplits = proseLines.includes(line) ? splits : [];
  const nextLine = findNextLine(line, proseLines);
  const isContinuation = proseLines.some(
    previous =>
      findNextLine(previous, proseLines) === line &&
      !/[。?]\s*$/.test(joinBestTexts(previous.tokens)),
  );
  const numbered =
    proseSplits.find(
      split =>
        nextLine && !isContinuation && startsWithHangingNumber(split, nextLine),
    ) ??
    splits.find(split => !isContinuation && startsWithDetachedNumber(split));
  if (numbered && mayBeginNumber(numbered)) {
    return markFirstDigitUncertain(line, numbered);
  }
  const start =
    numbered ??
    proseSplits.find(split => startsWithFrameEdge(split, line, proseLines));
  const end =
    splits.find(split => endsInAnnotation(split, !nextLine)) ??
    proseSplits.find(
      split =>
        endsInIllustration(split, line, page) ||
        isFrameEdge(split.tail, split.head.items.slice(-1), line),
    );
  const items = difference(
    end?.head.items ?? line.items,
    start?.head.items ?? [],
  );
  if (items.length === 0 || items.length === line.items.length) {
    return line;
  }
  const trimmed = await recognizeLine(page, createLine(items), models);
  return numbered
    ? {
        ...trimmed,
        left: line.left,
        tokens: [createToken(PROBLEM_NUMBER, NaN), ...trimmed.tokens],
      }
    : trimmed;
}

/**
 * Recognizes each line again without what only shares its row: a problem number,
 * a point value, or the edge of a frame or an illustration.
 */
export function trimMargins(
  lines: RecognizedLine[],
  page: Page,
  models: Models,
): Promise<RecognizedLine[]> {
  const getText = (line: RecognizedLine) => joinBestTexts(line.tokens);
  const annotations = lines.filter(line => isAnnotation(getText(line)));
  const proseLines = difference(lines, annotations).filter(
    line => HIRAGANA_PATTERN.test(getText(line)) && !isField(getText(line)),
  );
  return Promise.all(
    lines.map(line =>
      annotations.includes(line)
        ? line
        : trimLine(line, proseLines, page, models),
    ),
  );
}
