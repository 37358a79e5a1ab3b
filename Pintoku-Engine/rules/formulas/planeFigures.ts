import type {GeometryElement} from '@pintoku/common';

export type Position = [number, number];
export const ORIGIN: Position = [0, 0];

export function getPolarPosition(
  radius: number,
  degrees: number,
  [x, y] = ORIGIN,
): Position {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

export function interpolatePosition(
  from: Position,
  to: Position,
  ratio: number,
): Position {
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
  ];
}

export function buildSegment(
  from: Position,
  to: Position,
  label?: string,
): Extract<GeometryElement, {kind: 'segment'}> {
  return {kind: 'segment', from, to, label, isHighlighted: label === '?'};
}

/** No mark without a label. */
export function buildAngleMarks(
  from: Position,
  vertex: Position,
  to: Position,
  label: string | undefined,
): GeometryElement[] {
  return label === undefined
    ? []
    : [
        {
          kind: 'angle',
          vertex,
          from,
          to,
          label,
          tone: label === '?' ? 'primary' : 'secondary',
          isHighlighted: label === '?',
        },
      ];
}

export function buildRightAngle(
  from: Position,
  vertex: Position,
  to: Position,
): GeometryElement {
  return {kind: 'angle', vertex, from, to, isRight: true};
}

/** Labels `positions` with the letters of `names`, if there are any. */
export function buildVertexLabels(
  positions: Position[],
  names = '',
): GeometryElement[] {
  return [...names].map((label, index) => ({
    kind: 'point',
    at: positions[index],
    label,
  }));
}

/** The apex and the two base vertices of a triangle with the given base angles. */
export function getTrianglePositions(
  leftDegrees: number,
  rightDegrees: number,
): Position[] {
  const getSine = (degrees: number) => getPolarPosition(1, degrees)[1];
  const side = getSine(rightDegrees) / getSine(leftDegrees + rightDegrees);
  return [getPolarPosition(side, leftDegrees), ORIGIN, [1, 0]];
}
