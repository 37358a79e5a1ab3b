import type {FigureOf} from '@pintoku/common';
import {sum} from 'es-toolkit';
import {drawStackedBraces} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {getAreaPaint, INK_PAINT} from '../drawing/paints';
import {LEFT, listOffsets, UP} from '../drawing/vectors';
import {distributeLength, listGridCells} from '../drawing/layout';

type AreaModel = FigureOf<'areaModel'>;

export function drawAreaModel(
  drawing: Drawing,
  {rows, columns, cells}: AreaModel,
): void {
  const listLabels = (parts: ({label?: string} | undefined)[]) =>
    parts.map(part => part?.label);
  const listLengths = (sides: AreaModel['rows']) =>
    sides.map(side => side.length);
  const maxWidth =
    drawing.width - drawing.measureLabels(listLabels(rows)).width - 14;
  const maxHeight =
    Math.min(drawing.height, 220) -
    drawing.measureLabels(listLabels(columns)).height -
    12;
  // One scale for both sides keeps a square square.
  const unitLength = Math.min(
    maxWidth / sum(listLengths(columns)),
    maxHeight / sum(listLengths(rows)),
  );
  const listEdges = (sides: AreaModel['rows'], labelLengths: number[]) =>
    listOffsets(
      distributeLength(
        unitLength * sum(listLengths(sides)),
        listLengths(sides),
        labelLengths.map((length, index) =>
          Math.max(
            length && length + 12,
            sides[index].length * unitLength * 0.7,
          ),
        ),
      ),
    );
  const xEdges = listEdges(
    columns,
    columns.map(
      (column, index) =>
        drawing.measureLabels(
          listLabels([column, ...cells.map(row => row[index])]),
        ).width,
    ),
  );
  const yEdges = listEdges(
    rows,
    rows.map(
      (row, index) =>
        drawing.measureLabels(listLabels([row, ...(cells[index] ?? [])]))
          .height,
    ),
  );

  const tiles = listGridCells(xEdges, yEdges).map(
    ({rowIndex, columnIndex, box}) => ({
      ...cells[rowIndex]?.[columnIndex],
      box,
    }),
  );
  for (const tile of tiles) {
    drawing.addRect(tile.box, {
      ...INK_PAINT,
      strokeWidth: 1.3,
      fill: getAreaPaint(tile).fill,
    });
    drawing.addLabelInBox(tile.label, tile.box, {
      isHighlighted: tile.isHighlighted,
    });
  }
  for (const tile of tiles.filter(({isHighlighted}) => isHighlighted)) {
    drawing.addRect(tile.box, {...getAreaPaint(tile), fill: undefined});
  }
  for (const [sides, edges, direction] of [
    [columns, xEdges, UP],
    [rows, yEdges, LEFT],
  ] as const) {
    const braces = sides
      .map(({label}, index) => ({
        label,
        from: edges[index],
        to: edges[index + 1],
      }))
      .filter(brace => brace.label);
    drawStackedBraces(drawing, braces, -2, direction);
  }
}
