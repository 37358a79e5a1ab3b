import type {FigureOf} from '@pintoku/common';
import type {Drawing} from '../drawing/Drawing';
import {
  createLinearScale,
  formatTick,
  getRoundStep,
  listTicks,
  type Range,
} from '../drawing/layout';
import {
  getLabelStyle,
  getStrokePaint,
  GRID_PAINT,
  INK_PAINT,
  THIN_PAINT,
  TICK_STYLE,
} from '../drawing/paints';
import {DOWN, UP} from '../drawing/vectors';

const BOX_HALF_HEIGHT = 20;
const WHISKER_HALF_HEIGHT = 10;

export function drawBoxPlot(
  drawing: Drawing,
  {marks}: FigureOf<'boxPlot'>,
): void {
  const [min, lowerQuartile, , upperQuartile, max] = marks.map(
    mark => mark.value,
  );
  const step = getRoundStep((max - min || 1) / 8);
  const range: Range = [
    Math.floor(min / step) * step,
    Math.ceil(max / step) * step,
  ];
  const width = drawing.width - 44;
  const scale = createLinearScale(range, width);

  const plot = drawing.createLayer();
  const getHalfHeight = (index: number) =>
    index % 4 === 0 ? WHISKER_HALF_HEIGHT : BOX_HALF_HEIGHT;
  plot.addHorizontalLine(0, scale(min), scale(max), INK_PAINT);
  plot.addRect(
    {
      left: scale(lowerQuartile),
      right: scale(upperQuartile),
      top: -BOX_HALF_HEIGHT,
      bottom: BOX_HALF_HEIGHT,
    },
    {...INK_PAINT, fill: 'secondarySoft'},
  );
  marks.forEach((mark, index) =>
    plot.addVerticalLine(
      scale(mark.value),
      -getHalfHeight(index),
      getHalfHeight(index),
      getStrokePaint(mark),
    ),
  );
  marks.forEach((mark, index) => {
    const sides = index % 2 === 0 ? [UP, DOWN] : [DOWN, UP];
    plot.placeLabel(
      mark.label,
      sides.map(direction => ({
        at: [scale(mark.value), direction[1] * getHalfHeight(index)],
        direction,
      })),
      {...getLabelStyle(mark, 14), hasBackdrop: true},
    );
  });

  const axisY = plot.bounds.bottom + 10;
  for (const tick of listTicks(range, step)) {
    drawing.addVerticalLine(
      scale(tick),
      -BOX_HALF_HEIGHT - 6,
      axisY,
      GRID_PAINT,
    );
    drawing.addLabelIfFree(
      formatTick(tick),
      {at: [scale(tick), axisY], direction: DOWN},
      TICK_STYLE,
    );
  }
  drawing.addHorizontalLine(axisY, -6, width + 6, THIN_PAINT);
  drawing.addLayer(plot, [0, 0]);
}
