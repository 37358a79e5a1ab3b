import {maxBy} from 'es-toolkit';
import {getHorizontalGap, getWidth, mergeBoxes} from '../image/box';
import type {Page} from '../image/page';
import {getQuantile} from '../image/plane';
import {listGlyphs} from '../layout/lines';
import {isLegible, isStatement, type PageLine} from './pageLine';

/** Returns what the crop cut through: slivers of the problems above, below and beside. */
export function findSlivers(lines: PageLine[], page: Page): PageLine[] {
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
        (isShort && line.legibility < 0.95 && distance < 1.3) ||
        (statements.length > 0 &&
          line.legibility < 0.9 &&
          getQuantile(distances, 0.5) < 0.25 * tallestHeight)
      );
    }
    const isCutLengthwise = countCutGlyphs(line) > 0.4 * distances.length;
    return (
      isBeside ||
      (!isLegible(line) &&
        (statements.length > 0 || line !== maxBy(lines, getWidth))) ||
      (isCutLengthwise &&
        (isShort || (statements.length > 0 && line.legibility < 0.97)))
    );
  });
}
