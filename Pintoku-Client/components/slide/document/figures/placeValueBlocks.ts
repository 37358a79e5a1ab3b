import type {FigureOf} from '@pintoku/common';
import {clamp, range} from 'es-toolkit';
import {drawStrike} from '../drawing/annotations';
import {
  countItems,
  getCellCenter,
  listRunIndexes,
  type CounterRun,
} from '../drawing/counterRuns';
import type {Drawing} from '../drawing/Drawing';
import {distributeLength} from '../drawing/layout';
import {CAPTION_STYLE, THIN_PAINT, type Paint} from '../drawing/paints';
import {
  createBox,
  getBounds,
  getCenter,
  LEFT,
  listCorners,
  listOffsets,
  movePoint,
  padBox,
  type Box,
  type Point,
  type Size,
} from '../drawing/vectors';

/** A tile is scored into `columnCount` by `rowCount` units; a card shows its value as `text`. */
interface Block extends Size {
  columnCount?: number;
  rowCount?: number;
  text?: string;
}

const BLOCK_GAP = 4;
const CELL_PADDING = 5;
const CARD_STYLE = {fontSize: 11};
const TILES: Record<number, Block> = {
  100: {width: 36, height: 36, columnCount: 10, rowCount: 10},
  10: {width: 8, height: 50, rowCount: 10},
  1: {width: 11, height: 11},
};

function createCard(drawing: Drawing, value: number): Block {
  const text = value >= 1e8 ? `${value / 1e8}｜億《おく》` : String(value);
  const {width, height} = drawing.measureLabel(text, CARD_STYLE);
  return {
    width: Math.max(20, width + 7),
    height: Math.max(20, height + 2),
    text,
  };
}

function drawBlock(
  drawing: Drawing,
  box: Box,
  block: Block,
  {tone = 'primary', isCrossed}: CounterRun,
): void {
  const {width, height, columnCount = 1, rowCount = 1, text} = block;
  const stroke = isCrossed ? 'line' : (`${tone}Ink` as const);
  const scorePaint: Paint = {stroke, strokeWidth: 0.4};
  drawing.addRect(
    box,
    {
      stroke,
      fill: text ? `${tone}Soft` : `${tone}Solid`,
      fillOpacity: isCrossed ? 0.25 : 0.85,
    },
    text ? height / 2 : 1,
  );
  for (const index of range(rowCount).slice(1)) {
    drawing.addHorizontalLine(
      box.top + (index * height) / rowCount,
      box.left,
      box.right,
      scorePaint,
    );
  }
  for (const index of range(columnCount).slice(1)) {
    drawing.addVerticalLine(
      box.left + (index * width) / columnCount,
      box.top,
      box.bottom,
      scorePaint,
    );
  }
  drawing.addLabel(text, {at: getCenter(box)}, CARD_STYLE);
  if (isCrossed) {
    drawStrike(drawing, box);
  }
}

function drawCell(
  drawing: Drawing,
  runs: CounterRun[],
  block: Block,
  topLeft: Point,
  width: number,
): void {
  const pitchX = block.width + BLOCK_GAP;
  const fittingCount = Math.floor((width - 2 * CELL_PADDING + 0.5) / pitchX);
  const maxColumnCount =
    fittingCount >= Math.min(10, countItems(runs)) && block === TILES[10]
      ? 10
      : 5;
  const columnCount = clamp(
    Math.min(fittingCount, countItems(runs)),
    1,
    maxColumnCount,
  );
  const origin = movePoint(topLeft, [
    (width - columnCount * pitchX) / 2,
    CELL_PADDING,
  ]);

  listRunIndexes(runs).forEach((indexes, runIndex) => {
    const run = runs[runIndex];
    const boxes = indexes.map(index =>
      createBox(
        movePoint(
          origin,
          getCellCenter(index, columnCount, pitchX, block.height + BLOCK_GAP),
        ),
        block.width,
        block.height,
      ),
    );
    for (const top of new Set(
      run.isHighlighted ? boxes.map(box => box.top) : [],
    )) {
      const lineBounds = getBounds(
        boxes.filter(box => box.top === top).flatMap(listCorners),
      );
      drawing.addRect(
        padBox(lineBounds, BLOCK_GAP / 2),
        {
          fill: 'highlight',
          stroke: 'accentSolid',
          strokeWidth: 1.4,
          isHighlighted: true,
        },
        4,
      );
    }
    boxes.forEach(box => drawBlock(drawing, box, block, run));
  });
}

export function drawPlaceValueBlocks(
  drawing: Drawing,
  {places, rows}: FigureOf<'placeValueBlocks'>,
): void {
  const hasTiles = places.every(place => place.value in TILES);
  const blocks = places.map(({value}) =>
    hasTiles ? TILES[value] : createCard(drawing, value),
  );
  const rowLabelWidth = drawing.measureLabels(rows.map(row => row.label)).width;
  const widths = distributeLength(
    Math.min(drawing.width - rowLabelWidth - 6, places.length * 150),
    blocks.map(
      (block, index) =>
        (block.width + BLOCK_GAP) *
        clamp(
          Math.max(...rows.map(row => countItems(row.cells[index] ?? []))),
          2,
          block === TILES[10] ? 10 : 5,
        ),
    ),
    places.map(({label, value}, index) =>
      Math.max(
        drawing.measureLabel(label, CAPTION_STYLE).width + 6,
        (blocks[index].width + BLOCK_GAP) * (hasTiles && value < 100 ? 5 : 1) +
          2 * CELL_PADDING,
      ),
    ),
  );
  const offsets = listOffsets(widths);
  const right = offsets[places.length];
  const top =
    -drawing.measureLabels(
      places.map(place => place.label),
      CAPTION_STYLE,
    ).height - 8;

  drawing.addRect(
    {left: 0, top, right, bottom: 0},
    {...THIN_PAINT, fill: 'mutedSoft'},
  );
  places.forEach(({label}, index) =>
    drawing.addLabelInBox(
      label,
      {left: offsets[index], top, right: offsets[index + 1], bottom: 0},
      {fontSize: CAPTION_STYLE.fontSize},
    ),
  );
  let rowTop = 0;
  for (const {label, cells} of rows) {
    for (const [index, block] of blocks.entries()) {
      drawCell(
        drawing,
        cells[index] ?? [],
        block,
        [offsets[index], rowTop],
        widths[index],
      );
    }
    const rowBottom = Math.max(
      drawing.bounds.bottom + CELL_PADDING + 2,
      rowTop + 34,
    );
    drawing.addHorizontalLine(rowBottom, 0, right, THIN_PAINT);
    drawing.placeLabel(label, [
      {at: [-3, (rowTop + rowBottom) / 2], direction: LEFT},
    ]);
    rowTop = rowBottom;
  }
  offsets.forEach(x => drawing.addVerticalLine(x, top, rowTop, THIN_PAINT));
}
