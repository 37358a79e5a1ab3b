import {groupBy, maxBy, sortBy, sumBy} from 'es-toolkit';
import {splitRuns} from '../../image/clusters';
import {
  getLength,
  getLineDistance,
  getMidpoint,
  getOffsets,
  isHorizontal,
  isVertical,
  type Point,
  type Span,
} from './geometry';
import type {Segment} from './segments';

/** The rules of a table or of squared paper, from the top and from the left. */
export interface Grid {
  rowLines: Segment[];
  columnLines: Segment[];
}

/** Joins the pieces of a rule that a label or a bar interrupts; `pieces` come longest first. */
function joinPieces(pieces: Segment[]): Segment[] {
  const groups = groupBy(pieces, piece =>
    pieces.findIndex(longer => getLineDistance(longer, getMidpoint(piece)) < 3),
  );
  return Object.values(groups).map(group => {
    const [from, ...ends] = sortBy(
      group.flatMap(piece => [piece.from, piece.to]),
      [end => getOffsets(group[0], end).along],
    );
    const joined = {...group[0], from, to: ends.at(-1)!};
    return sumBy(group, getLength) > 0.7 * getLength(joined)
      ? joined
      : group[0];
  });
}

function listRules(pieces: Segment[], coordinate: keyof Point): Segment[] {
  const segments = joinPieces(pieces);
  const maxLength = Math.max(...segments.map(getLength));
  const getPosition = (segment: Segment) => getMidpoint(segment)[coordinate];
  const rules = sortBy(
    segments.filter(segment => getLength(segment) > 0.6 * maxLength),
    [getPosition],
  );
  // A double rule counts once.
  return splitRuns(rules, 7, getPosition).map(run => maxBy(run, getLength)!);
}

export function findGrid(segments: Segment[]): Grid {
  return {
    rowLines: listRules(segments.filter(isHorizontal), 'y'),
    columnLines: listRules(segments.filter(isVertical), 'x'),
  };
}

/** Either index is -1, or that of the last line, for a `point` outside the grid. */
export function getCellIndexes({rowLines, columnLines}: Grid, point: Point) {
  const getAcross = (line: Span) => getOffsets(line, point).across;
  return {
    rowIndex: rowLines.findLastIndex(line => getAcross(line) > 0),
    columnIndex: columnLines.findLastIndex(line => getAcross(line) < 0),
  };
}

export function isInsideGrid(grid: Grid, point: Point): boolean {
  const {rowIndex, columnIndex} = getCellIndexes(grid, point);
  return (
    rowIndex >= 0 &&
    columnIndex >= 0 &&
    rowIndex < grid.rowLines.length - 1 &&
    columnIndex < grid.columnLines.length - 1
  );
}

/** Allows for perspective, which changes the spacing gradually, but not for a missing or extra position. */
export function isEvenlySpaced(positions: number[]): boolean {
  const gaps = positions
    .slice(1)
    .map((position, index) => position - positions[index]);
  return (
    gaps.length > 1 &&
    gaps
      .slice(1)
      .every(
        (gap, index) =>
          Math.abs(gap - gaps[index]) <
          1.5 + 0.15 * Math.min(Math.abs(gap), Math.abs(gaps[index])),
      )
  );
}
