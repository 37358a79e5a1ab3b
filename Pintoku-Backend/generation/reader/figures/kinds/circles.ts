import {minBy, range, round, sortBy} from 'es-toolkit';
import {splitRuns} from '../../image/clusters';
import type {Arc} from '../drawing/arcs';
import {
  getCentroid,
  getDirection,
  getDistance,
  getLength,
  getLineDistance,
  getSpanDistance,
  isOblique,
  listSides,
  normalizeDegrees,
  type Point,
} from '../drawing/geometry';
import {buildGraph, findOutline} from '../drawing/graph';
import {assignLengths, type Dimension, type Length} from '../drawing/lengths';
import {hasBrace, isDrawn, isTinted} from '../drawing/marks';
import type {Drawing} from '../drawing/traceDrawing';
import {findShapeRequest, type FigureDescriber} from '../question';

export const isCircle = (arc: Arc) => arc.sweepDegrees > 340;
const listLongEdges = ({edges, glyphHeight}: Drawing) =>
  edges.filter(edge => getLength(edge) > 2.4 * glyphHeight);
const scaleLength = ({text, value}: Length, factor: number) =>
  text.replace(/[\d.]+/, `${round(value * factor, 6)}`);

/** Returns the radii and diameters that are drawn, solid or dashed. */
export function listCircleDimensions(
  drawing: Drawing,
  arc: Arc,
  suffix = '',
): Dimension[] {
  const isRadius = (degrees: number) =>
    isDrawn(drawing, {from: arc.getPoint(degrees), to: arc.center}, 4);
  const start = range(0, 360, 7).find(degrees => !isRadius(degrees)) ?? 0;
  const directions = splitRuns(
    range(start, start + 360, 2).filter(isRadius),
    4,
  ).map(run => (run[0] + run.at(-1)!) / 2);
  return directions.flatMap(degrees => [
    {from: arc.center, to: arc.getPoint(degrees), role: `半径${suffix}`},
    ...(directions.some(other => Math.abs(other - degrees - 180) < 6)
      ? [
          {
            from: arc.getPoint(degrees + 180),
            to: arc.getPoint(degrees),
            role: `直径${suffix}`,
          },
        ]
      : []),
  ]);
}

/** Returns 「半径4cm」 or 「直径8cm」, or both readings for a bare label beside half of a drawn diameter. */
export function describeCircleSize(
  drawing: Drawing,
  dimensions: Dimension[],
): string[] {
  const {半径: radius, 直径: diameter} =
    assignLengths(drawing, dimensions) ?? {};
  if (!radius) {
    return diameter ? [`直径${diameter.text}`] : [];
  }
  const hasDiameter = dimensions.some(({role}) => role === '直径');
  return (
    hasDiameter &&
    !dimensions.some(span => span.role === '半径' && hasBrace(drawing, span))
      ? ['半径', '直径']
      : ['半径']
  ).map(role => role + radius.text);
}

function describeSector(drawing: Drawing, arc: Arc): string[] {
  const edges = listLongEdges(drawing);
  const ends = edges.flatMap(({from, to}) => [from, to]);
  const snapToEnd = (point: Point) =>
    minBy(ends, end => getDistance(end, point))!;
  const angleLabels = drawing.labels.filter(({text}) => /^\d+°$/.test(text));
  if (
    ![1, 2].includes(edges.length) ||
    angleLabels.length > 1 ||
    edges.some(edge => getSpanDistance(edge, arc.center) > 0.15 * arc.radius)
  ) {
    return [];
  }
  const [from, to] = [
    arc.startDegrees,
    arc.startDegrees + arc.sweepDegrees,
  ].map(degrees => snapToEnd(arc.getPoint(degrees)));
  const center =
    edges.length === 2 ? snapToEnd(arc.center) : getCentroid([from, to]);
  const drawnDegrees = normalizeDegrees(
    getDirection({from: center, to}) - getDirection({from: center, to: from}),
  );
  const degrees =
    angleLabels.length > 0
      ? parseFloat(angleLabels[0].text)
      : 90 * Math.round(drawnDegrees / 90);
  if (Math.abs(degrees - drawnDegrees) > (angleLabels.length > 0 ? 12 : 6)) {
    return [];
  }
  const radii = [from, to].map(end => ({from: center, to: end, role: '半径'}));
  const sizes = describeCircleSize(
    {
      ...drawing,
      labels: drawing.labels.filter(label => !angleLabels.includes(label)),
    },
    degrees === 180 ? [...radii, {from, to, role: '直径'}] : radii,
  );
  return sizes.map(size =>
    degrees === 180 ? `${size}の半円` : `${size}、中心角${degrees}°のおうぎ形`,
  );
}

/** True when the tint lies just outside `arc` and not inside it. */
function isTintedOutside(
  drawing: Drawing,
  arc: Arc,
  directions: number[],
): boolean {
  return directions.every(degrees =>
    isTinted(
      drawing,
      arc.getPoint(degrees, 1 + 9 / arc.radius),
      arc.getPoint(degrees, 1 - 9 / arc.radius),
    ),
  );
}

function describeRing(drawing: Drawing, [inner, outer]: Arc[]): string[] {
  if (
    getDistance(inner.center, outer.center) > 0.08 * outer.radius ||
    !isTintedOutside(drawing, inner, [70, 160, 250])
  ) {
    return [];
  }
  const dimensions = [inner, outer].flatMap((arc, index) =>
    listCircleDimensions(drawing, arc, `${index}`),
  );
  const widths = dimensions
    .filter(({role}) => role === '半径1')
    .map(span => ({
      from: inner.getPoint(getDirection(span)),
      to: span.to,
      role: 'width',
    }));
  const lengths = assignLengths(drawing, [...dimensions, ...widths]) ?? {};
  const [innerSize, outerSize] = [0, 1].map(
    index =>
      ['半径', '直径'].flatMap(role =>
        lengths[role + index] ? role + lengths[role + index]!.text : [],
      )[0],
  );
  const summedSize =
    lengths.半径0 &&
    lengths.width &&
    `半径${scaleLength(lengths.width, 1 + lengths.半径0.value / lengths.width.value)}`;
  return innerSize && (outerSize ?? summedSize)
    ? [`${outerSize ?? summedSize}の円から、${innerSize}の円を切り取った形`]
    : [];
}

/** A tinted square without its inscribed circle, or without the quarter circle around one corner. */
function describeSquareRemainder(
  drawing: Drawing,
  arc: Arc,
  corners: Point[],
): string[] {
  const sides = listSides(corners);
  const fitsSquare = sides.every(
    side =>
      !isOblique(side) &&
      Math.abs(getLength(side) / arc.radius / (isCircle(arc) ? 2 : 1) - 1) <
        0.12,
  );
  const directions = isCircle(arc)
    ? [45, 135, 225, 315]
    : [getDirection({from: arc.center, to: getCentroid(corners)})];
  const {side} =
    (fitsSquare &&
      isTintedOutside(drawing, arc, directions) &&
      assignLengths(
        drawing,
        sides.map(span => ({...span, role: 'side'})),
      )) ||
    {};
  return side
    ? [
        `1辺が${side.text}の正方形から、${isCircle(arc) ? `直径${side.text}の円` : `半径${side.text}の円を4等分した形`}を切り取った形`,
      ]
    : [];
}

function describeRoundShape(drawing: Drawing, text: string): string[] {
  const arcs = sortBy(drawing.arcs, ['radius']);
  const [arc] = arcs;
  const edges = listLongEdges(drawing);
  // More curved ink than an angle mark has is a boundary that was not recognized.
  if (
    drawing.curvePoints.length >
    (/部分/.test(text) ? 5 : 9) * drawing.glyphHeight
  ) {
    return [];
  }
  if (arcs.length !== 1) {
    return arcs.length === 2 && arcs.every(isCircle) && /部分/.test(text)
      ? describeRing(drawing, arcs)
      : [];
  }
  const corners = findOutline(buildGraph(drawing));
  if (corners.length === 4) {
    return edges.length === 4 && /部分/.test(text)
      ? describeSquareRemainder(drawing, arc, corners)
      : [];
  }
  if (!isCircle(arc)) {
    const isWhollyTinted = [0.15, 0.4, 0.6, 0.85]
      .map(share => arc.startDegrees + share * arc.sweepDegrees)
      .every(
        degrees =>
          isTinted(
            drawing,
            arc.getPoint(degrees, 0.93),
            arc.getPoint(degrees, 1.07),
          ) &&
          !isTinted(
            drawing,
            arc.getPoint(degrees, 0.93),
            arc.getPoint(degrees, 0.5),
          ),
      );
    return isWhollyTinted || !/部分/.test(text)
      ? describeSector(drawing, arc)
      : [];
  }
  return /部分|おうぎ|扇|半円/.test(text) ||
    edges.some(edge => getLineDistance(edge, arc.center) > 0.1 * arc.radius)
    ? []
    : describeCircleSize(drawing, listCircleDimensions(drawing, arc)).map(
        size => `${size}の円`,
      );
}

export const describeCircle: FigureDescriber = (drawing, question) => {
  const request = findShapeRequest(question, '半?円|おうぎ形|扇形');
  return request && !/^(?:体積|表面積)/.test(request)
    ? describeRoundShape(drawing, question.text).map(
        shape => `${shape}の${request}`,
      )
    : null;
};
