import {maxBy, range, sortBy} from 'es-toolkit';
import {
  getCentroid,
  getDistance,
  getLength,
  getMidpoint,
  getPointAt,
  isHorizontal,
  isOblique,
  isVertical,
  movePoint,
  type Point,
} from '../drawing/geometry';
import {type Graph} from '../drawing/graph';
import {assignLengths, type Dimension, type Lengths} from '../drawing/lengths';
import {isDrawn, measureCoverage} from '../drawing/marks';
import type {Drawing} from '../drawing/traceDrawing';
import {describeCircleSize, listCircleDimensions} from './circles';

export type SolidDescriber = (
  drawing: Drawing,
  graph: Graph,
  text: string,
) => string | string[] | null;

function listBaseDimensions(
  drawing: Drawing,
  from: Point,
  to: Point,
): Dimension[] {
  const center = getCentroid([from, to]);
  // A straight side runs on past the end of the ellipse's axis, so the axis is searched for.
  const radii = [from, to].flatMap(
    end =>
      [0, -4, 4, -8, 8, -12, 12]
        .map(offset => ({
          from: {x: center.x, y: center.y + offset},
          to: {x: end.x, y: end.y + offset},
          role: '半径',
        }))
        .find(radius => isDrawn(drawing, radius, 2)) ?? [],
  );
  return radii.length === 1 ? radii : [...radii, {from, to, role: '直径'}];
}

function describeRoundSolid(
  noun: string,
  lengths: Lengths | null,
): string | null {
  const parts = [
    ['半径', '底面の半径'],
    ['直径', '底面の直径'],
    ['height', '高さ'],
    ['slant', '母線の長さ'],
  ].flatMap(([role, name]) =>
    lengths?.[role] && lengths[role].value > 0
      ? `${name}が${lengths[role].text}`
      : [],
  );
  return parts.length >= 2 ? `${parts.join('、')}の${noun}` : null;
}

/** True when half an ellipse joins `from` and `to`, below them for `sign` 1 and above them for -1. */
function hasRim(
  drawing: Drawing,
  from: Point,
  to: Point,
  sign: number,
): boolean {
  const chord = from.x < to.x ? {from, to} : {from: to, to: from};
  const radius = getLength(chord) / 2;
  const directions = range(25, 160, 10).map(degrees =>
    movePoint({x: 0, y: 0}, degrees, 1),
  );
  // A rounder arc is a hemisphere joined to the solid.
  return (
    drawing.arcs.every(arc => arc.sweepDegrees < 130) &&
    range(Math.round(0.12 * radius), Math.round(0.55 * radius), 2).some(depth =>
      range(-14, 15, 2).some(
        offset =>
          measureCoverage(
            drawing,
            directions.map(({x, y}) =>
              getPointAt(chord, radius * (1 + x), offset + sign * depth * y),
            ),
          ) > 0.9,
      ),
    )
  );
}

export const describeCylinder: SolidDescriber = drawing => {
  const walls = sortBy(
    drawing.edges.filter(
      edge => isVertical(edge) && getLength(edge) > 2 * drawing.glyphHeight,
    ),
    [edge => edge.from.x],
  );
  if (
    walls.length !== 2 ||
    !hasRim(drawing, walls[0].from, walls[1].from, -1) ||
    !hasRim(drawing, walls[0].to, walls[1].to, 1) ||
    Math.abs(getLength(walls[0]) / getLength(walls[1]) - 1) > 0.15
  ) {
    return null;
  }
  const [left, right] = walls;
  const axis = {
    from: getCentroid([left.from, right.from]),
    to: getCentroid([left.to, right.to]),
  };
  return describeRoundSolid(
    '円柱',
    assignLengths(drawing, [
      ...[...walls, ...(isDrawn(drawing, axis) ? [axis] : [])].map(span => ({
        ...span,
        role: 'height',
      })),
      ...listBaseDimensions(drawing, left.from, right.from),
      ...listBaseDimensions(drawing, left.to, right.to),
    ]),
  );
};

export const describeCone: SolidDescriber = drawing => {
  const slants = drawing.edges
    .filter(isOblique)
    .slice(0, 2)
    .map(edge =>
      edge.from.y < edge.to.y ? edge : {from: edge.to, to: edge.from},
    );
  if (
    slants.length < 2 ||
    !hasRim(drawing, slants[0].to, slants[1].to, 1) ||
    drawing.edges.some(
      edge =>
        edge.to.y > slants[0].to.y &&
        Math.abs(edge.to.y - edge.from.y) > 2 * drawing.glyphHeight &&
        getMidpoint(edge).y > slants[0].to.y,
    ) ||
    getDistance(slants[0].from, slants[1].from) > 0.6 * drawing.glyphHeight ||
    !isHorizontal({from: slants[0].to, to: slants[1].to})
  ) {
    return null;
  }
  const axis = {
    from: getCentroid(slants.map(({from}) => from)),
    to: getCentroid(slants.map(({to}) => to)),
  };
  return describeRoundSolid(
    '円錐',
    assignLengths(drawing, [
      ...slants.map(span => ({...span, role: 'slant', interior: axis.to})),
      ...(isDrawn(drawing, axis, 6) ? [{...axis, role: 'height'}] : []),
      ...listBaseDimensions(drawing, slants[0].to, slants[1].to),
    ]),
  );
};

export const describeSphere: SolidDescriber = (drawing, _graph, text) => {
  const outline = maxBy(
    drawing.arcs.filter(arc => arc.sweepDegrees > 160),
    arc => arc.radius * arc.sweepDegrees,
  );
  const noun = /半?球/.exec(text)?.[0];
  return outline && noun && (noun === '球') === outline.sweepDegrees > 340
    ? describeCircleSize(drawing, listCircleDimensions(drawing, outline)).map(
        size => `${size}の${noun}`,
      )
    : null;
};
