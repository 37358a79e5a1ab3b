import type {FigureOf} from '@pintoku/common';
import {clamp, range, sum} from 'es-toolkit';
import {drawSpanArrows} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {
  distributeLength,
  findFittingSize,
  listGridCells,
} from '../drawing/layout';
import {
  getInkColor,
  THIN_PAINT,
  type Color,
  type PartStyle,
} from '../drawing/paints';
import {DOWN, listOffsets, UP} from '../drawing/vectors';

type Cell = PartStyle & {text: string};

const MIN_PADDING = 7;
const MAX_PADDING = 30;

function getCellFill({tone, isHighlighted}: Cell, isHeader?: boolean): Color {
  if (tone) {
    return `${tone}Soft`;
  }
  if (isHighlighted) {
    return 'highlight';
  }
  return isHeader ? 'mutedSoft' : 'surface';
}

/** Shrinks the font first, and wraps cells only when that is not enough. */
function layOutColumns(drawing: Drawing, rows: Cell[][]) {
  const columnIndexes = range(Math.max(0, ...rows.map(row => row.length)));
  const listWidths = (fontSize: number, maxWidth?: number) =>
    columnIndexes.map(
      index =>
        Math.max(
          12,
          drawing.measureLabels(
            rows.map(row => row[index]?.text),
            {fontSize, maxWidth},
          ).width,
        ) + MIN_PADDING,
    );
  const maxFontSize = Math.round(
    clamp(drawing.height / rows.length / 1.9, 14, 18),
  );
  const fontSize = findFittingSize(
    maxFontSize,
    13,
    size =>
      sum(listWidths(size)) + (size - 12) * 2 * columnIndexes.length <=
      drawing.width,
  );
  const naturalWidths = listWidths(fontSize);
  const freeWidth = (drawing.width - sum(naturalWidths)) / columnIndexes.length;
  return {
    fontSize,
    widths:
      freeWidth >= 0
        ? naturalWidths.map(
            width => width + Math.min(freeWidth, MAX_PADDING - MIN_PADDING),
          )
        : distributeLength(
            drawing.width,
            naturalWidths,
            listWidths(fontSize, 0),
          ),
  };
}

export function drawTable(drawing: Drawing, table: FigureOf<'table'>): void {
  const rows = table.rows.map(row =>
    row.map((cell): Cell => (typeof cell === 'string' ? {text: cell} : cell)),
  );
  const {fontSize, widths} = layOutColumns(drawing, rows);
  const getStyle = (columnIndex: number) => ({
    fontSize,
    maxWidth: widths[columnIndex] - MIN_PADDING,
  });
  const textHeights = rows.map(row =>
    Math.max(
      fontSize,
      ...row.map(
        (cell, index) =>
          drawing.measureLabel(cell.text, getStyle(index)).height,
      ),
    ),
  );
  const verticalPadding = clamp(
    (drawing.height - sum(textHeights)) / rows.length,
    5,
    14,
  );
  const xEdges = listOffsets(widths);
  const yEdges = listOffsets(
    textHeights.map(height => height + verticalPadding),
  );

  const cells = listGridCells(xEdges, yEdges).map(
    ({rowIndex, columnIndex, box}) => ({
      ...(rows[rowIndex][columnIndex] ?? {text: ''}),
      columnIndex,
      isHeader:
        (table.hasHeaderRow && rowIndex === 0) ||
        (table.hasHeaderColumn && columnIndex === 0),
      box,
    }),
  );
  for (const cell of cells) {
    drawing.addRect(cell.box, {
      ...THIN_PAINT,
      fill: getCellFill(cell, cell.isHeader),
    });
    drawing.addLabelInBox(cell.text, cell.box, {
      ...getStyle(cell.columnIndex),
      color: getInkColor(cell),
    });
  }
  for (const {box, tone = 'accent'} of cells.filter(
    cell => cell.isHighlighted,
  )) {
    drawing.addRect(box, {stroke: `${tone}Ink`, strokeWidth: 2});
  }

  const getCenterX = (index: number) => xEdges[index] + widths[index] / 2;
  for (const [side, direction, y] of [
    ['above', UP, -3],
    ['below', DOWN, yEdges[rows.length] + 3],
  ] as const) {
    const arrows = (table.arrows ?? [])
      .filter(
        arrow =>
          arrow.side === side &&
          Math.max(arrow.fromIndex, arrow.toIndex) < widths.length,
      )
      .map(({fromIndex, toIndex, label}) => ({
        from: getCenterX(fromIndex),
        to: getCenterX(toIndex),
        label,
      }));
    drawSpanArrows(drawing, arrows, y, direction);
  }
}
