import type {FigureOf} from '@pintoku/common';
import {drawBrace} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {getAreaPaint, INK_PAINT} from '../drawing/paints';
import {LEFT, listOffsets, sumValues, UP} from '../drawing/vectors';
import {distributeLength} from '../drawing/layout';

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
    maxWidth / sumValues(listLengths(columns)),
    maxHeight / sumValues(listLengths(rows)),
  );
  const listEdges = (sides: AreaModel['rows'], labelLengths: number[]) =>
    listOffsets(
      distributeLength(
        unitLength * sumValues(listLengths(sides)),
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

  const tiles = rows.flatMap((_row, rowIndex) =>
    columns.map((_column, columnIndex) => ({
      ...cells[rowIndex]?.[columnIndex],
      box: {
        left: xEdges[columnIndex],
        right: xEdges[columnIndex + 1],
        top: yEdges[rowIndex],
        bottom: yEdges[rowIndex + 1],
      },
    })),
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
  columns.forEach(
    ({label}, index) =>
      label &&
      drawBrace(
        drawing,
        [
          [xEdges[index], -2],
          [xEdges[index + 1], -2],
        ],
        UP,
        {label},
      ),
  );
  rows.forEach(
    ({label}, index) =>
      label &&
      drawBrace(
        drawing,
        [
          [-2, yEdges[index]],
          [-2, yEdges[index + 1]],
        ],
        LEFT,
        {label},
      ),
  );
}
