import type {FigureOf} from '@pintoku/common';
import {clamp} from 'es-toolkit';
import {
  drawArrow,
  drawDot,
  listAnchorsAlong,
  listAnchorsAround,
} from '../drawing/annotations';
import type {Anchor, Drawing} from '../drawing/Drawing';
import {
  createLinearScale,
  formatTick,
  getRoundStep,
  listTicks,
  type Range,
} from '../drawing/layout';
import {
  applyDefaultTone,
  getLabelStyle,
  getStrokePaint,
  GRID_PAINT,
  TICK_STYLE,
  type Paint,
} from '../drawing/paints';
import {
  DOWN,
  getCentroid,
  getUnitVector,
  LEFT,
  RIGHT,
  sampleCurve,
  UP,
  type Point,
} from '../drawing/vectors';

type Plane = FigureOf<'coordinatePlane'>;
type Curve = NonNullable<Plane['curves']>[number];

const AXIS_PAINT: Paint = {stroke: 'textMuted', strokeWidth: 1.5};
const LABEL_FONT_SIZE = 14;
const MIN_GRID_SPACING = 11;
const MAX_ASPECT_RATIO = 1.9;

function evaluateCurve({kind, a, b = 0}: Curve, x: number): number {
  return {line: a * x + b, parabola: a * x * x, hyperbola: a / x}[kind];
}

/** Returns the pieces of `curve` that lie inside the plane, in its coordinates. */
function listVisiblePieces(curve: Curve, {xRange, yRange}: Plane): Point[][] {
  const samples = sampleCurve(ratio => {
    const x = xRange[0] + (xRange[1] - xRange[0]) * ratio;
    return [x, evaluateCurve(curve, x)];
  }, 360);
  const pieces: Point[][] = [[]];
  samples.forEach(([x, y], index) => {
    const isVisible = y >= yRange[0] && y <= yRange[1];
    const crossesAsymptote =
      curve.kind === 'hyperbola' && index > 0 && samples[index - 1][0] * x <= 0;
    if (!isVisible || crossesAsymptote) {
      pieces.push([]);
    }
    if (isVisible) {
      pieces[pieces.length - 1].push([x, y]);
    }
  });
  return pieces.filter(piece => piece.length > 1);
}

/** A curve is named near one of its ends, as in a textbook. */
function listCurveAnchors(piece: Point[], center: Point): Anchor[] {
  return [0.92, 0.8, 0.08, 0.68, 0.2].flatMap(ratio => {
    const index = Math.floor((piece.length - 1) * ratio);
    return listAnchorsAlong(piece[index], piece[index + 1], center, [0.5]);
  });
}

function getPlotSize(
  drawing: Drawing,
  {xRange, yRange, xLabel = '$x$'}: Plane,
): Point {
  const maxWidth =
    drawing.width - 40 - Math.min(drawing.measureLabel(xLabel).width, 50);
  const maxHeight = clamp(drawing.height - 38, 130, 215);
  const [xSpan, ySpan] = [xRange, yRange].map(([min, max]) => max - min || 1);
  const unit = Math.min(maxWidth / xSpan, maxHeight / ySpan);
  // Squares show a slope truthfully, unless they would leave a sliver of a plot.
  return Math.max(xSpan / ySpan, ySpan / xSpan) <= MAX_ASPECT_RATIO
    ? [xSpan * unit, ySpan * unit]
    : [Math.min(maxWidth, maxHeight * 1.25), maxHeight];
}

function listAxisTicks(
  range: Range,
  length: number,
  minSpacing: number,
): number[] {
  const span = range[1] - range[0];
  return listTicks(
    range,
    Math.max(getRoundStep((minSpacing * span) / length), span >= 3 ? 1 : 0),
  );
}

export function drawCoordinatePlane(drawing: Drawing, plane: Plane): void {
  const {xRange, yRange, xLabel = '$x$', yLabel = '$y$'} = plane;
  const [width, height] = getPlotSize(drawing, plane);
  const scaleX = createLinearScale(xRange, width);
  const scaleY = createLinearScale(yRange, -height);
  const projectPoint = ([x, y]: Point): Point => [scaleX(x), scaleY(y)];
  const origin = projectPoint([clamp(0, ...xRange), clamp(0, ...yRange)]);

  if (!plane.isSketch) {
    listAxisTicks(xRange, width, MIN_GRID_SPACING).forEach(x =>
      drawing.addVerticalLine(scaleX(x), 0, -height, GRID_PAINT),
    );
    listAxisTicks(yRange, height, MIN_GRID_SPACING).forEach(y =>
      drawing.addHorizontalLine(scaleY(y), 0, width, GRID_PAINT),
    );
  }
  const xAxisEnd: Point = [width + 10, origin[1]];
  const yAxisEnd: Point = [origin[0], -height - 10];
  drawArrow(drawing, [[0, origin[1]], xAxisEnd], AXIS_PAINT);
  drawArrow(drawing, [[origin[0], 0], yAxisEnd], AXIS_PAINT);
  drawing.addLabel(
    xLabel,
    {at: xAxisEnd, direction: RIGHT},
    {fontSize: LABEL_FONT_SIZE, maxWidth: 56},
  );
  drawing.addLabel(
    yLabel,
    {at: yAxisEnd, direction: UP},
    {fontSize: LABEL_FONT_SIZE},
  );

  const curves = (plane.curves ?? []).map((curve, index) => ({
    ...applyDefaultTone(curve, index % 2 === 0 ? 'primary' : 'secondary'),
    pieces: listVisiblePieces(curve, plane).map(piece =>
      piece.map(projectPoint),
    ),
  }));
  const segments = (plane.segments ?? []).map(segment => ({
    ...applyDefaultTone(segment, 'secondary'),
    from: projectPoint(segment.from),
    to: projectPoint(segment.to),
  }));
  const points = (plane.points ?? []).map(point => ({
    ...point,
    at: projectPoint(point.at),
  }));
  curves.forEach(curve =>
    curve.pieces.forEach(piece =>
      drawing.addLine(piece, getStrokePaint(curve)),
    ),
  );
  segments.forEach(segment =>
    drawing.addLine([segment.from, segment.to], getStrokePaint(segment)),
  );
  points.forEach(point => drawDot(drawing, point.at, point, 3.5));

  const placeLabel = (
    part: Curve | (typeof segments | typeof points)[number],
    anchors: Anchor[],
  ) =>
    drawing.placeLabel(part.label, anchors, {
      ...getLabelStyle(part, LABEL_FONT_SIZE),
      hasBackdrop: true,
    });
  const segmentsCenter = getCentroid(
    segments.flatMap(({from, to}) => [from, to]),
  );
  drawing.placeLabel('O', listAnchorsAround(origin, getUnitVector(225), 0), {
    ...TICK_STYLE,
    fontSize: 13,
  });
  segments.forEach(segment =>
    placeLabel(
      segment,
      listAnchorsAlong(segment.from, segment.to, segmentsCenter),
    ),
  );
  points.forEach(point =>
    placeLabel(point, listAnchorsAround(point.at, getUnitVector(135))),
  );
  for (const curve of curves.filter(({pieces}) => pieces.length > 0)) {
    placeLabel(
      curve,
      listCurveAnchors(curve.pieces[curve.pieces.length - 1], yAxisEnd),
    );
  }

  if (plane.isSketch) {
    return;
  }
  const xTickWidth = drawing.measureLabels(
    xRange.map(x => formatTick(Math.round(x))),
    TICK_STYLE,
  ).width;
  for (const x of listAxisTicks(xRange, width, xTickWidth + 10).filter(
    Boolean,
  )) {
    drawing.addLabelIfFree(
      formatTick(x),
      {at: [scaleX(x), origin[1] - 1], direction: DOWN},
      TICK_STYLE,
    );
  }
  for (const y of listAxisTicks(yRange, height, 20).filter(Boolean)) {
    drawing.addLabelIfFree(
      formatTick(y),
      {at: [origin[0], scaleY(y)], direction: LEFT},
      TICK_STYLE,
    );
  }
}
