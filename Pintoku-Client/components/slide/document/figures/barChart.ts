import type {FigureOf} from '@pintoku/common';
import {clamp} from 'es-toolkit';
import type {Drawing} from '../drawing/Drawing';
import {
  createLinearScale,
  findFittingSize,
  formatTick,
  getRoundStep,
  listTicks,
  type Range,
} from '../drawing/layout';
import {
  applyDefaultTone,
  getAreaPaint,
  getLabelStyle,
  getStrokePaint,
  GRID_PAINT,
  INK_PAINT,
  TICK_STYLE,
} from '../drawing/paints';
import {DOWN, LEFT, RIGHT, UP} from '../drawing/vectors';

const MIN_GRID_SPACING = 18;

export function drawBarChart(
  drawing: Drawing,
  {bars, isHistogram, unitLabel, referenceLine}: FigureOf<'barChart'>,
): void {
  const height = clamp(drawing.height - 60, 110, 180);
  const values = [0, referenceLine?.value ?? 0, ...bars.map(bar => bar.value)];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const step = Math.max(
    getRoundStep(((max - min || 1) * MIN_GRID_SPACING) / height),
    values.every(Number.isInteger) ? 1 : 0,
  );
  const range: Range = [
    Math.floor(min / step) * step,
    Math.ceil(max / step) * step,
  ];
  const scale = createLinearScale(range, -height);
  const ticks = listTicks(range, step);

  const reference = referenceLine && applyDefaultTone(referenceLine, 'primary');
  const referenceStyle = {...getLabelStyle(reference ?? {}, 13), maxWidth: 56};
  const sideWidth =
    drawing.measureLabels(ticks.map(formatTick), TICK_STYLE).width +
    drawing.measureLabel(reference?.label, referenceStyle).width;
  const pitch = Math.min(64, (drawing.width - sideWidth - 12) / bars.length);
  const width = pitch * bars.length;
  const getCenterX = (index: number) => (index + 0.5) * pitch;

  for (const tick of ticks) {
    drawing.addHorizontalLine(scale(tick), 0, width, GRID_PAINT);
    drawing.addLabel(
      formatTick(tick),
      {at: [-2, scale(tick)], direction: LEFT},
      TICK_STYLE,
    );
  }
  drawing.placeLabel(
    unitLabel,
    [{at: [-8, -height - 8], direction: UP}],
    TICK_STYLE,
  );
  bars.forEach((bar, index) => {
    const style = applyDefaultTone(bar, 'secondary');
    const halfWidth = pitch * (isHistogram ? 0.5 : 0.31);
    drawing.addRect(
      {
        left: getCenterX(index) - halfWidth,
        right: getCenterX(index) + halfWidth,
        top: scale(Math.max(bar.value, 0)),
        bottom: scale(Math.min(bar.value, 0)),
      },
      {
        ...getAreaPaint(style),
        fill: `${style.tone}Solid`,
        fillOpacity: bar.isHighlighted ? 1 : 0.55,
      },
    );
  });
  drawing.addVerticalLine(0, 0, -height, INK_PAINT);
  drawing.addHorizontalLine(scale(0), 0, width, INK_PAINT);
  if (reference) {
    const y = scale(reference.value);
    drawing.addHorizontalLine(y, 0, width, {
      ...getStrokePaint(reference),
      isDashed: true,
      isBackground: true,
    });
    drawing.placeLabel(
      reference.label,
      [{at: [width + 2, y], direction: RIGHT}],
      referenceStyle,
    );
  }

  const labels = bars.flatMap(bar => [bar.label, bar.valueLabel]);
  const fontSize = findFittingSize(
    14,
    12,
    size => drawing.measureLabels(labels, {fontSize: size}).width + 3 <= pitch,
  );
  bars.forEach((bar, index) => {
    const x = getCenterX(index);
    drawing.placeLabel(bar.label, [{at: [x, 1], direction: DOWN}], {
      fontSize,
      maxWidth: pitch - 4,
    });
    drawing.placeLabel(
      bar.valueLabel,
      [{at: [x, scale(Math.max(bar.value, 0))], direction: UP}],
      {...getLabelStyle(bar, fontSize), hasBackdrop: true},
    );
  });
}
