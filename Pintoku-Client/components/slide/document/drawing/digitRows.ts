import type {DigitCell, DigitRow} from '@pintoku/common';
import {clamp, range} from 'es-toolkit';
import {drawStrike} from './annotations';
import type {Drawing} from './Drawing';
import {getInkColor, getLabelStyle, GRID_PAINT, type Paint} from './paints';
import {createBox, RIGHT, type Point} from './vectors';

export const RULE_PAINT: Paint = {stroke: 'text', strokeWidth: 2};
const STRIKE_PAINT: Paint = {stroke: 'primaryInk', strokeWidth: 1.8};
/** The height that carries add above a row, in pitches. */
const CARRY_HEIGHT = 0.5;
const NOTE_STYLE = {...getLabelStyle({tone: 'secondary'}, 14), maxWidth: 120};

function getRowHeight({cells}: DigitRow): number {
  return 1.06 + (cells.some(cell => cell.carry) ? CARRY_HEIGHT : 0);
}

/** Returns the cell size at which `columnCount` columns of `rows` and their notes fit. */
export function getDigitPitch(
  drawing: Drawing,
  rows: DigitRow[],
  columnCount: number,
): number {
  const noteWidth = drawing.measureLabels(
    rows.map(row => row.note),
    NOTE_STYLE,
  ).width;
  const totalHeight = rows.reduce(
    (total, row) => total + getRowHeight(row),
    0.6,
  );
  return Math.floor(
    clamp(
      Math.min(
        (drawing.width - noteWidth - 12) / columnCount,
        drawing.height / totalHeight,
      ),
      23,
      42,
    ),
  );
}

function drawDigitCell(
  drawing: Drawing,
  cell: DigitCell,
  center: Point,
  pitch: number,
): void {
  const [x, y] = center;
  const color = getInkColor(cell);
  if (cell.isHighlighted) {
    drawing.addRect(createBox(center, pitch * 0.92), {fill: 'highlight'}, 6);
  }
  if (cell.digit === '□') {
    drawing.addRect(
      createBox(center, pitch * 0.7),
      {stroke: color, strokeWidth: 1.8, fill: 'surface'},
      3,
    );
  } else {
    drawing.addLabel(
      cell.digit,
      {at: center},
      {
        fontSize: Math.round(pitch * 0.7),
        color: cell.isCrossed ? 'textMuted' : color,
      },
    );
  }
  if (cell.isCrossed) {
    drawStrike(
      drawing,
      createBox(center, pitch * 0.55, pitch * 0.65),
      STRIKE_PAINT,
    );
  }
  drawing.addLabel(
    cell.carry,
    {at: [x, y - pitch * 0.75]},
    {fontSize: Math.max(12, Math.round(pitch * 0.42)), color: 'primaryInk'},
  );
  if (cell.point) {
    const at: Point = [x + pitch / 2, y + pitch * 0.25];
    drawing.addCircle(at, Math.max(2.2, pitch * 0.07), {fill: 'text'});
    if (cell.point === 'crossed') {
      drawStrike(drawing, createBox(at, pitch * 0.3), STRIKE_PAINT);
    }
  }
}

/** Draws `cells` so that they end at `right` and stand on `bottom`. */
export function drawDigits(
  drawing: Drawing,
  cells: DigitCell[],
  [right, bottom]: Point,
  pitch: number,
): void {
  cells.forEach((cell, index) =>
    drawDigitCell(
      drawing,
      cell,
      [right - (cells.length - index - 0.5) * pitch, bottom - pitch * 0.53],
      pitch,
    ),
  );
}

/** Draws `rows` on ruled paper, downward from y = 0 and ending at x = 0. Returns the bottom of each. */
export function drawDigitRows(
  drawing: Drawing,
  rows: DigitRow[],
  columnCount: number,
  pitch: number,
): number[] {
  let bottom = 0;
  const bottoms = rows.map(row => (bottom += getRowHeight(row) * pitch));
  range(columnCount + 1).forEach(index =>
    drawing.addVerticalLine(-index * pitch, 0, bottom, {
      ...GRID_PAINT,
      isDashed: true,
    }),
  );
  rows.forEach(({cells, note}, index) => {
    drawDigits(drawing, cells, [0, bottoms[index]], pitch);
    drawing.placeLabel(
      note,
      [{at: [7, bottoms[index] - pitch / 2], direction: RIGHT}],
      NOTE_STYLE,
    );
  });
  return bottoms;
}
