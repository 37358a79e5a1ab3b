import {clamp} from 'es-toolkit';
import type {Anchor, Drawing} from './Drawing';
import {getInkColor, type Paint, type PartStyle} from './paints';
import {
  getDegrees,
  getDirection,
  getUnitVector,
  movePoint,
  negateVector,
  sampleArc,
  type Point,
} from './vectors';

interface Angle extends PartStyle {
  vertex: Point;
  from: Point;
  to: Point;
  isRight?: boolean;
  isReflex?: boolean;
}

const RIGHT_ANGLE_SIZE = 10;
/** Distances from the arc to the centre of a label inside the angle, in pixels. */
const LABEL_DISTANCES = [11, 15, 19, 24, 30, 37, 45, 54];

/** Marks the angle, and returns the anchors for its label. */
export function drawAngle(drawing: Drawing, angle: Angle): Anchor[] {
  const {vertex, tone, isRight, isReflex = false, isHighlighted} = angle;
  const [first, second] = [angle.from, angle.to].map(point =>
    getDirection(vertex, point),
  );
  const counterclockwiseDegrees =
    (getDegrees(second) - getDegrees(first) + 360) % 360;
  const isCounterclockwise = counterclockwiseDegrees > 180.01 === isReflex;
  const startDegrees = getDegrees(isCounterclockwise ? first : second);
  const sweepDegrees = isCounterclockwise
    ? counterclockwiseDegrees
    : 360 - counterclockwiseDegrees;

  const radius = isRight
    ? RIGHT_ANGLE_SIZE * Math.SQRT2
    : clamp(28 - sweepDegrees / 10, 14, 26);
  const firstCorner = movePoint(vertex, first, RIGHT_ANGLE_SIZE);
  const outline = isRight
    ? [
        firstCorner,
        movePoint(firstCorner, second, RIGHT_ANGLE_SIZE),
        movePoint(vertex, second, RIGHT_ANGLE_SIZE),
      ]
    : sampleArc(vertex, radius, startDegrees, startDegrees + sweepDegrees);
  if (tone || isHighlighted) {
    drawing.addPolygon([vertex, ...outline], {
      fill: `${tone ?? 'accent'}Solid`,
      fillOpacity: isHighlighted ? 0.7 : 0.4,
    });
  }
  const paint: Paint = {
    stroke: getInkColor(angle),
    strokeWidth: isHighlighted ? 2.2 : 1.4,
  };
  drawing.addLine(outline, paint);

  const bisector = getUnitVector(startDegrees + sweepDegrees / 2);
  const arcCenter = movePoint(vertex, bisector, radius);
  const sideways = getUnitVector(startDegrees + sweepDegrees / 2 + 90);
  return [
    ...LABEL_DISTANCES.map(distance => ({
      at: movePoint(arcCenter, bisector, distance),
    })),
    // A label that is outside its angle needs a leader line however near it is.
    ...[sideways, negateVector(sideways), bisector].map(direction => ({
      at: arcCenter,
      direction,
      hasLeader: true,
    })),
  ];
}
