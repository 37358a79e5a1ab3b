import type {FigureOf} from '@pintoku/common';
import {clamp, range} from 'es-toolkit';
import {drawArrow} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {flowLayers} from '../drawing/layout';
import {getStrokePaint, INK_PAINT, THIN_PAINT} from '../drawing/paints';
import {
  DOWN,
  getUnitVector,
  movePoint,
  sampleArc,
  type Point,
} from '../drawing/vectors';

type Face = FigureOf<'clock'>['faces'][number];

const CENTER: Point = [0, 0];
const FACE_GAP = 10;

function getMinuteDegrees(minutes: number): number {
  return 90 - minutes * 6;
}

function getDialPoint(minutes: number, radius: number): Point {
  return movePoint(CENTER, getUnitVector(getMinuteDegrees(minutes)), radius);
}

function drawSweep(
  drawing: Drawing,
  {minute, sweepMinutes = 0}: Face,
  radius: number,
): void {
  const sampleSweep = (arcRadius: number) =>
    sampleArc(
      CENTER,
      arcRadius,
      getMinuteDegrees(minute),
      getMinuteDegrees(minute + clamp(sweepMinutes, -60, 60)),
    );
  drawing.addPolygon([CENTER, ...sampleSweep(radius - 1)], {
    fill: 'accentSolid',
    fillOpacity: 0.35,
  });
  drawArrow(
    drawing,
    sampleSweep(radius + 7).slice(Math.abs(sweepMinutes) >= 58 ? 3 : 0),
    getStrokePaint({tone: 'accent'}),
  );
}

function drawFace(drawing: Drawing, face: Face, radius: number): void {
  const hasMinuteNumbers = face.hasMinuteNumbers && !face.sweepMinutes;
  drawing.addCircle(CENTER, radius, {stroke: 'line', strokeWidth: 3});
  if (face.sweepMinutes) {
    drawSweep(drawing, face, radius);
  }
  const fontSize = Math.round(clamp(radius / 5.4, 11, 17));
  for (const minutes of range(60)) {
    const isHourMark = minutes % 5 === 0;
    drawing.addLine(
      [
        getDialPoint(minutes, radius - 2),
        getDialPoint(minutes, radius * (isHourMark ? 0.89 : 0.925)),
      ],
      isHourMark ? INK_PAINT : THIN_PAINT,
    );
    if (isHourMark) {
      drawing.addLabel(
        `${minutes / 5 || 12}`,
        {at: getDialPoint(minutes, radius * 0.75)},
        {fontSize},
      );
    }
    if (isHourMark && hasMinuteNumbers) {
      drawing.addLabel(
        `${minutes}`,
        {at: getDialPoint(minutes, radius + 13)},
        {fontSize: 12, color: 'secondaryInk'},
      );
    }
  }
  drawing.addLine([CENTER, getDialPoint(face.minute, radius * 0.88)], {
    stroke: 'secondarySolid',
    strokeWidth: Math.max(3, radius / 24),
    isHighlighted: face.highlightedHand === 'minute',
  });
  drawing.addLine(
    [CENTER, getDialPoint(face.hour * 5 + face.minute / 12, radius * 0.54)],
    {
      stroke: 'primaryInk',
      strokeWidth: Math.max(4, radius / 17),
      isHighlighted: face.highlightedHand === 'hour',
    },
  );
  drawing.addCircle(CENTER, 4, {fill: 'text'});
  drawing.addLabel(
    face.label,
    {at: [0, radius + (hasMinuteNumbers ? 22 : 10)], direction: DOWN},
    {maxWidth: 2 * radius + 16},
  );
}

export function drawClock(drawing: Drawing, {faces}: FigureOf<'clock'>): void {
  const labelHeight = drawing.measureLabels(
    faces.map(face => face.label),
  ).height;
  const diameter = Math.min(
    (drawing.width - FACE_GAP) / Math.min(faces.length, 2),
    drawing.height - labelHeight,
  );
  const radius = clamp(
    diameter / 2 - (faces.length === 1 ? 20 : 11),
    faces.length === 1 ? 66 : 53,
    96,
  );
  const layers = faces.map(face => {
    const layer = drawing.createLayer();
    drawFace(layer, face, radius);
    return layer;
  });
  flowLayers(drawing, layers, FACE_GAP);
}
