import type {FigureOf} from '@pintoku/common';
import {range, sum} from 'es-toolkit';
import {drawStrike} from './annotations';
import type {Drawing} from './Drawing';
import {createBox, getBounds, listOffsets, padBox, type Point} from './vectors';

export type CounterRun = FigureOf<'tenFrame'>['sets'][number]['runs'][number];

export function countItems(runs: {count: number}[]): number {
  return sum(runs.map(run => run.count));
}

/** Returns, for each run, the indexes that its items have among all items. */
export function listRunIndexes(runs: {count: number}[]): number[][] {
  const offsets = listOffsets(runs.map(run => run.count));
  return runs.map((run, runIndex) =>
    range(run.count).map(index => offsets[runIndex] + index),
  );
}

/** Returns the centre of a cell in a row-major grid whose top left corner is the origin. */
export function getCellCenter(
  index: number,
  columnCount: number,
  cellWidth: number,
  cellHeight = cellWidth,
): Point {
  return [
    ((index % columnCount) + 0.5) * cellWidth,
    (Math.floor(index / columnCount) + 0.5) * cellHeight,
  ];
}

/** Draws a counter at each centre; each line of a highlighted run is circled. */
export function drawCounterRun(
  drawing: Drawing,
  centers: Point[],
  pitch: number,
  {tone = 'primary', isCrossed, isHighlighted}: Omit<CounterRun, 'count'>,
): void {
  if (isHighlighted) {
    for (const y of new Set(centers.map(center => center[1]))) {
      const bounds = getBounds(centers.filter(center => center[1] === y));
      drawing.addRect(
        padBox(bounds, pitch * 0.48),
        {stroke: `${tone}Ink`, strokeWidth: 1.8, fill: 'highlight'},
        pitch * 0.48,
      );
    }
  }
  for (const center of centers) {
    drawing.addCircle(
      center,
      pitch * 0.35,
      isCrossed
        ? {fill: `${tone}Soft`, stroke: `${tone}Solid`, strokeWidth: 1.4}
        : {fill: `${tone}Solid`},
    );
    if (isCrossed) {
      drawStrike(drawing, createBox(center, pitch * 0.62));
    }
  }
}
