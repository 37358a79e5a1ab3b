import type {FigureOf} from '@pintoku/common';
import {range} from 'es-toolkit';
import {drawCounterRun, getCellCenter} from '../drawing/counterRuns';
import type {Drawing} from '../drawing/Drawing';
import {findFittingSize, flowLayers} from '../drawing/layout';
import {
  getAreaPaint,
  getLabelStyle,
  THIN_PAINT,
  type Paint,
} from '../drawing/paints';
import {createBox, DOWN, getSize, movePoint, UP} from '../drawing/vectors';

const PLATE_GAP = 8;
const LABEL_FONT_SIZE = 14;
const PLATE_PAINT: Paint = {...THIN_PAINT, fill: 'mutedSoft'};
const HIGHLIGHTED_PLATE_PAINT = getAreaPaint({
  tone: 'accent',
  isHighlighted: true,
});
const REMAINDER_PAINT: Paint = {
  stroke: 'secondaryInk',
  strokeWidth: 1.4,
  isDashed: true,
};

function getGrid(itemCount: number, pitch: number) {
  const fiveColumnCount = itemCount > 40 ? 10 : 5;
  const columnCount =
    itemCount < 10 ? Math.ceil(Math.sqrt(itemCount || 1)) : fiveColumnCount;
  const width = columnCount * pitch;
  const height = Math.ceil((itemCount || 1) / columnCount) * pitch;
  const padding = 4 + pitch / 2;
  return {
    columnCount,
    grid: createBox([0, 0], width, height),
    plate: createBox([0, 0], width + padding, height + padding),
  };
}

function createPlate(
  drawing: Drawing,
  itemCount: number,
  pitch: number,
  paint: Paint,
  label?: string,
): Drawing {
  const layer = drawing.createLayer();
  const tone = paint === REMAINDER_PAINT ? 'secondary' : 'primary';
  const {columnCount, grid, plate} = getGrid(itemCount, pitch);
  layer.addRect(plate, paint, pitch * 0.8);
  const lastLineCount = itemCount % columnCount;
  const getIndent = (index: number) =>
    index >= itemCount - lastLineCount
      ? ((columnCount - lastLineCount) * pitch) / 2
      : 0;
  const centers = range(itemCount).map(index =>
    movePoint(
      [grid.left + getIndent(index), grid.top],
      getCellCenter(index, columnCount, pitch),
    ),
  );
  drawCounterRun(layer, centers, pitch * 1.15, {tone});
  layer.addLabel(
    label,
    {at: [0, plate.bottom], direction: DOWN},
    getLabelStyle({tone}, LABEL_FONT_SIZE),
  );
  return layer;
}

function drawPlates(
  drawing: Drawing,
  figure: FigureOf<'groups'>,
  pitch: number,
): void {
  const {
    groupCount,
    itemCount,
    remainderCount,
    highlightedGroupCount = 0,
    groupLabel,
  } = figure;
  const labelStyle = getLabelStyle({tone: 'primary'}, LABEL_FONT_SIZE);
  const isLabelRepeated =
    drawing.measureLabel(groupLabel, labelStyle).width <=
    getSize(getGrid(itemCount, pitch).plate).width + 4;
  const plates = range(groupCount).map(index =>
    createPlate(
      drawing,
      itemCount,
      pitch,
      index < highlightedGroupCount ? HIGHLIGHTED_PLATE_PAINT : PLATE_PAINT,
      isLabelRepeated ? groupLabel : undefined,
    ),
  );
  if (remainderCount) {
    plates.push(
      createPlate(
        drawing,
        remainderCount,
        pitch,
        REMAINDER_PAINT,
        figure.remainderLabel,
      ),
    );
  }
  flowLayers(drawing, plates, PLATE_GAP);
  if (!isLabelRepeated) {
    drawing.addLabel(
      groupLabel,
      {at: [0, drawing.bounds.top - 3], direction: UP},
      labelStyle,
    );
  }
}

export function drawGroups(drawing: Drawing, figure: FigureOf<'groups'>): void {
  const plateCount = figure.groupCount + (figure.remainderCount ? 1 : 0);
  const labelHeight = figure.groupLabel ? 24 : 0;
  const pitch = findFittingSize(22, 9, size => {
    const {width, height} = getSize(getGrid(figure.itemCount, size).plate);
    const columnCount = Math.floor(
      (drawing.width + PLATE_GAP) / (width + PLATE_GAP),
    );
    return (
      Math.ceil(plateCount / columnCount) *
        (height + labelHeight + PLATE_GAP) <=
      drawing.height
    );
  });
  drawPlates(drawing, figure, pitch);
}
