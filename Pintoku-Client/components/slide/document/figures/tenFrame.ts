import type {FigureOf} from '@pintoku/common';
import {clamp, range, sum} from 'es-toolkit';
import {drawCurvedArrow} from '../drawing/annotations';
import {
  countItems,
  drawCounterRun,
  getCellCenter,
  listRunIndexes,
} from '../drawing/counterRuns';
import type {Drawing} from '../drawing/Drawing';
import {flowLayers} from '../drawing/layout';
import {THIN_PAINT} from '../drawing/paints';
import {
  createBox,
  DOWN,
  getCentroid,
  movePoint,
  UP,
  type Point,
} from '../drawing/vectors';

type CounterSet = FigureOf<'tenFrame'>['sets'][number];

const COLUMN_COUNT = 5;
const FRAME_CELL_COUNT = 10;
const SET_GAP = 16;
const FRAME_GAP = 8;

/** Two short loose runs get a line each; the highlighted one is below, next to the arrow. */
function listCellIndexes({isFramed, runs}: CounterSet): number[][] {
  const hasLinePerRun =
    !isFramed &&
    runs.length === 2 &&
    runs.every(run => run.count > 0 && run.count <= COLUMN_COUNT);
  if (!hasLinePerRun) {
    return listRunIndexes(runs);
  }
  const lowerRunIndex = runs[0].isHighlighted ? 0 : 1;
  return runs.map((run, runIndex) =>
    range(run.count).map(
      index => index + (runIndex === lowerRunIndex ? COLUMN_COUNT : 0),
    ),
  );
}

function countColumns(set: CounterSet): number {
  return set.isFramed
    ? COLUMN_COUNT
    : Math.max(
        1,
        ...listCellIndexes(set)
          .flat()
          .map(index => (index % COLUMN_COUNT) + 1),
      );
}

/** Returns where an arrow meets the set: below its empty cells or its highlighted run. */
function drawSet(drawing: Drawing, set: CounterSet, pitch: number): Point {
  const getCenter = (index: number) =>
    movePoint(
      getCellCenter(index, COLUMN_COUNT, pitch),
      DOWN,
      Math.floor(index / FRAME_CELL_COUNT) * FRAME_GAP,
    );
  const itemCount = countItems(set.runs);
  const frameCount = set.isFramed
    ? Math.max(1, Math.ceil(itemCount / FRAME_CELL_COUNT))
    : 0;
  const cellCenters = range(frameCount * FRAME_CELL_COUNT).map(getCenter);
  const emptyCenters = cellCenters.slice(itemCount);
  const runCenters = listCellIndexes(set).map(indexes =>
    indexes.map(getCenter),
  );

  cellCenters.forEach(center =>
    drawing.addRect(createBox(center, pitch), THIN_PAINT),
  );
  emptyCenters.forEach(center =>
    drawing.addCircle(center, pitch * 0.32, {
      ...THIN_PAINT,
      strokeWidth: 1.5,
      isDashed: true,
    }),
  );
  set.runs.forEach((run, index) =>
    drawCounterRun(drawing, runCenters[index], pitch, run),
  );

  const topCenter: Point = [(countColumns(set) * pitch) / 2, 0];
  drawing.addLabel(set.label, {at: topCenter, direction: UP}, {fontSize: 20});
  const highlightedCenters = runCenters
    .filter((_, index) => set.runs[index].isHighlighted)
    .flat();
  const targets = [highlightedCenters, emptyCenters].find(
    centers => centers.length > 0,
  ) ?? [topCenter];
  return [getCentroid(targets)[0], drawing.bounds.bottom + 3];
}

export function drawTenFrame(
  drawing: Drawing,
  {sets, arrow}: FigureOf<'tenFrame'>,
): void {
  const pitch = clamp(
    (drawing.width - SET_GAP * (sets.length - 1)) / sum(sets.map(countColumns)),
    19,
    36,
  );
  const layers = sets.map(() => drawing.createLayer());
  const arrowEnds = sets.map((set, index) =>
    drawSet(layers[index], set, pitch),
  );
  const offsets = flowLayers(drawing, layers, SET_GAP);
  if (arrow && sets[arrow.fromIndex] && sets[arrow.toIndex]) {
    const getEnd = (index: number) =>
      movePoint(arrowEnds[index], offsets[index]);
    const [from, to] = [getEnd(arrow.fromIndex), getEnd(arrow.toIndex)];
    drawCurvedArrow(
      drawing,
      [from, to],
      DOWN,
      {},
      14 + Math.abs(to[1] - from[1]) / 3,
    );
  }
}
