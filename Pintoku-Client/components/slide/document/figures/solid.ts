import type {FigureOf} from '@pintoku/common';
import {clamp} from 'es-toolkit';
import {drawAngle} from '../drawing/angles';
import {drawDot, listAnchorsAlong} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {
  getLabelStyle,
  getStrokePaint,
  INK_PAINT,
  THIN_PAINT,
  type PartStyle,
} from '../drawing/paints';
import {
  getBounds,
  getCenter,
  getSize,
  movePoint,
  RIGHT,
} from '../drawing/vectors';
import {buildSolidModel, type DimensionName} from './solidModels';

type Solid = FigureOf<'solid'>;

const DIMENSION_NAMES: DimensionName[] = [
  'width',
  'depth',
  'slant',
  'radius',
  'height',
  'diagonal',
];

export function drawSolid(drawing: Drawing, solid: Solid): void {
  const {highlightedPart} = solid;
  const unitSize = getSize(
    getBounds(buildSolidModel(solid, 1).visibleEdges.flat()),
  );
  const labelWidth = drawing.measureLabels([
    solid.heightLabel,
    solid.depthLabel,
    solid.slantLabel,
  ]).width;
  const scale = Math.min(
    Math.max(drawing.width - 2 * labelWidth - 10, drawing.width / 2) /
      unitSize.width,
    clamp(drawing.height - 30, 130, 190) / unitSize.height,
  );
  const model = buildSolidModel(solid, scale);

  model.sides.forEach((side, index) =>
    drawing.addPolygon(side, {
      fill: highlightedPart === 'side' ? 'accentSolid' : 'secondarySolid',
      fillOpacity: (highlightedPart === 'side' ? 0.4 : 0.16) + 0.14 * index,
      isBackground: true,
    }),
  );
  drawing.addPolygon(model.top ?? [], {
    fill: 'secondarySolid',
    fillOpacity: 0.08,
    isBackground: true,
  });
  if (highlightedPart === 'base') {
    drawing.addPolygon(model.base, {
      fill: 'accentSolid',
      fillOpacity: 0.65,
      isBackground: true,
    });
  }
  model.gridLines?.forEach(line =>
    drawing.addLine(line, {stroke: 'secondaryInk', strokeWidth: 0.7}),
  );
  if (!model.gridLines) {
    model.hiddenEdges.forEach(edge =>
      drawing.addLine(edge, {
        ...THIN_PAINT,
        stroke: 'textMuted',
        isDashed: true,
      }),
    );
  }
  model.visibleEdges.forEach(edge => drawing.addLine(edge, INK_PAINT));

  const dimensions = DIMENSION_NAMES.flatMap(name => {
    const dimension = model.dimensions[name];
    const label = solid[`${name}Label`];
    const isHighlighted = name === highlightedPart;
    const style: PartStyle = {
      isHighlighted,
      tone: isHighlighted || dimension?.isInterior ? 'primary' : undefined,
    };
    return dimension && (label || isHighlighted)
      ? [{...dimension, name, label, style}]
      : [];
  });
  for (const {name, from, to, isInterior, style} of dimensions) {
    drawing.addLine([from, to], {
      ...getStrokePaint(style),
      strokeWidth: style.isHighlighted ? 3 : 1.8,
    });
    if (isInterior && name === 'height') {
      drawAngle(drawing, {
        vertex: from,
        from: to,
        to: movePoint(from, RIGHT),
        isRight: true,
      });
    } else if (name === 'radius') {
      drawDot(drawing, from, style, 1.8);
    }
  }
  const center = getCenter(drawing.bounds);
  for (const {from, to, label, style} of dimensions) {
    drawing.placeLabel(
      label,
      listAnchorsAlong(from, to, center),
      getLabelStyle(style, 15),
    );
  }
}
