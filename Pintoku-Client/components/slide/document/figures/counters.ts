import type {FigureOf} from '@pintoku/common';
import {range} from 'es-toolkit';
import {drawBrace} from '../drawing/annotations';
import {
  countItems,
  drawCounterRun,
  listRunIndexes,
} from '../drawing/counterRuns';
import type {Drawing} from '../drawing/Drawing';
import {createRowLayout} from '../drawing/layout';
import {applyDefaultTone} from '../drawing/paints';
import {DOWN, type Point} from '../drawing/vectors';

const MAX_UNWRAPPED_COUNT = 20;
/** Extra space after every fifth counter, in pitches, so that a child can count in fives. */
const FIVE_GAP = 0.25;

function getColumnOffset(columnIndex: number): number {
  return columnIndex + Math.floor(columnIndex / 5) * FIVE_GAP;
}

export function drawCounters(
  drawing: Drawing,
  {rows}: FigureOf<'counters'>,
): void {
  const maxCount = Math.max(1, ...rows.map(row => countItems(row.runs)));
  const columnCount = maxCount > MAX_UNWRAPPED_COUNT ? 10 : maxCount;
  const {rowWidth, addRow} = createRowLayout(
    drawing,
    rows.map(row => row.label),
    columnCount > 10 ? 0.1 : 0.25,
  );
  const pitch = Math.min(32, rowWidth / (getColumnOffset(columnCount - 1) + 1));

  for (const {label, runs} of rows) {
    const runIndexes = listRunIndexes(runs);
    const lineCount = Math.max(1, Math.ceil(countItems(runs) / columnCount));
    for (const lineIndex of range(lineCount)) {
      const line = drawing.createLayer();
      const isOnLine = (index: number) =>
        Math.floor(index / columnCount) === lineIndex;
      runs.forEach((run, runIndex) => {
        const indexes = runIndexes[runIndex];
        const centers = indexes
          .filter(isOnLine)
          .map((index): Point => [
            (getColumnOffset(index % columnCount) + 0.5) * pitch,
            0,
          ]);
        drawCounterRun(line, centers, pitch, run);
        if (run.label && isOnLine(indexes[indexes.length - 1])) {
          const y = pitch / 2 + 1;
          const left = centers[0][0] - pitch * 0.4;
          const right = centers[centers.length - 1][0] + pitch * 0.4;
          drawBrace(
            line,
            [
              [left, y],
              [right, y],
            ],
            DOWN,
            applyDefaultTone(run, 'primary'),
          );
        }
      });
      addRow(
        line,
        lineIndex === 0 ? label : undefined,
        lineIndex === 0 ? 12 : 5,
      );
    }
  }
}
