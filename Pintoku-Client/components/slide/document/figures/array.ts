import type {FigureOf} from '@pintoku/common';
import {clamp, range} from 'es-toolkit';
import {drawStackedBraces} from '../drawing/annotations';
import {getCellCenter} from '../drawing/counterRuns';
import type {Drawing} from '../drawing/Drawing';
import {
  applyDefaultTone,
  getAreaPaint,
  INK_PAINT,
  THIN_PAINT,
} from '../drawing/paints';
import {createBox, doBoxesOverlap, LEFT, padBox, UP} from '../drawing/vectors';

export function drawArray(drawing: Drawing, figure: FigureOf<'array'>): void {
  const {rowCount, columnCount} = figure;
  const measureSideLabels = (key: 'leftLabel' | 'topLabel') =>
    drawing.measureLabels(
      [figure, ...(figure.regions ?? [])].map(part => part[key]),
    );
  const pitch = clamp(
    Math.min(
      (drawing.width - measureSideLabels('leftLabel').width - 16) / columnCount,
      (drawing.height - measureSideLabels('topLabel').height - 10) / rowCount,
    ),
    4,
    32,
  );
  const outline = {
    left: 0,
    top: 0,
    right: columnCount * pitch,
    bottom: rowCount * pitch,
  };
  const regions = (figure.regions ?? []).map(region => ({
    ...applyDefaultTone(region, 'primary'),
    box: {
      left: region.columnIndex * pitch,
      top: region.rowIndex * pitch,
      right: (region.columnIndex + region.columnCount) * pitch,
      bottom: (region.rowIndex + region.rowCount) * pitch,
    },
  }));

  if (figure.cellShape === 'square') {
    const gridPaint = {...THIN_PAINT, strokeWidth: 0.8};
    for (const {box, tone} of regions) {
      drawing.addRect(box, {fill: 'surface'});
      drawing.addRect(box, {fill: `${tone}Solid`, fillOpacity: 0.4});
    }
    range(rowCount).forEach(index =>
      drawing.addHorizontalLine(index * pitch, 0, outline.right, gridPaint),
    );
    range(columnCount).forEach(index =>
      drawing.addVerticalLine(index * pitch, 0, outline.bottom, gridPaint),
    );
    drawing.addRect(outline, INK_PAINT);
    regions.forEach(region =>
      drawing.addRect(region.box, {...getAreaPaint(region), fill: undefined}),
    );
  } else {
    for (const {box, tone} of regions.filter(region => region.isHighlighted)) {
      drawing.addRect(
        padBox(box, -0.5),
        {stroke: `${tone}Ink`, strokeWidth: 1.8, fill: 'highlight'},
        pitch / 2,
      );
    }
    const defaultTone = regions.some(
      region => region.tone === 'primary' && !region.isHighlighted,
    )
      ? 'muted'
      : 'primary';
    for (const index of range(rowCount * columnCount)) {
      const center = getCellCenter(index, columnCount, pitch);
      const region = regions
        .filter(({box}) => doBoxesOverlap(box, createBox(center, 1)))
        .pop();
      drawing.addCircle(center, pitch * 0.35, {
        fill: `${region?.tone ?? defaultTone}Solid`,
        isBackground: true,
      });
    }
  }

  const parts = [{...figure, box: outline}, ...regions];
  drawStackedBraces(
    drawing,
    parts
      .map(({box, topLabel}) => ({
        from: box.left,
        to: box.right,
        label: topLabel,
      }))
      .filter(span => span.label),
    -2,
    UP,
  );
  drawStackedBraces(
    drawing,
    parts
      .map(({box, leftLabel}) => ({
        from: box.top,
        to: box.bottom,
        label: leftLabel,
      }))
      .filter(span => span.label),
    -2,
    LEFT,
  );
}
