import {range, sortBy} from 'es-toolkit';
import {
  getDistance,
  getLength,
  getPointAt,
  movePoint,
} from '../drawing/geometry';
import {assignLengths, type Dimension} from '../drawing/lengths';
import {hasInk} from '../drawing/marks';
import {isPlainSurvey, type FigureDescriber} from '../question';
import {describeCircleSize, isCircle} from './circles';

/** Equal circles that touch in a row, with a line through all of them from end to end. */
export const describeCircleRow: FigureDescriber = (
  drawing,
  {text, request},
) => {
  const circles = sortBy(drawing.arcs, [({center}) => center.x]);
  const [line] = drawing.edges;
  const names = /^直線(.)(.)の長さは何c?mですか。$/.exec(request)?.slice(1);
  if (
    !names ||
    !line ||
    circles.length < 2 ||
    !circles.every(isCircle) ||
    /\d/.test(text.replace(new RegExp(`${circles.length}[つこ個]`), ''))
  ) {
    return null;
  }
  const diameter = getLength(line) / circles.length;
  const isRow = circles.every(
    ({center, radius}, index) =>
      Math.abs((2 * radius) / diameter - 1) < 0.1 &&
      Math.abs(getDistance(line.from, center) / diameter - index - 0.5) < 0.12,
  );
  const isEndToEnd = names.every(name =>
    drawing.labels.some(
      label =>
        label.text === name &&
        [line.from, line.to].some(
          end => getDistance(end, label) < 1.5 * drawing.glyphHeight,
        ),
    ),
  );
  const dimensions = circles.flatMap(({center, getPoint}): Dimension[] => [
    ...[0, 180].map(degrees => ({
      from: center,
      to: getPoint(degrees),
      role: '半径',
    })),
    {from: getPoint(0), to: getPoint(180), role: '直径'},
  ]);
  return isRow && isEndToEnd
    ? describeCircleSize(drawing, dimensions).map(
        size =>
          `${size}の円が${circles.length}こ、一列にぴったりならんでいます。はしからはしまで${request.slice(4)}`,
      )
    : null;
};

/** Equal balls that fill a box, seen from above. The one given length is a label or a phrase of the question. */
export const describePackedBalls: FigureDescriber = (
  drawing,
  {text, request},
) => {
  const {
    grid: {rowLines, columnLines},
    arcs,
  } = drawing;
  const asked = /(半径|直径|たて|横|よこ)(?:の長さ)?は、?何cmですか。$/
    .exec(request)?.[1]
    .replace('よこ', '横');
  const ball = arcs.find(arc => arc.sweepDegrees > 60);
  if (
    !asked ||
    !ball ||
    !/ボール.*(?:ぴったり|きちんと|すき[ま間]なく)/.test(text) ||
    /だん/.test(text) ||
    rowLines.length !== 2 ||
    columnLines.length !== 2
  ) {
    return null;
  }
  const [top] = rowLines;
  const [rowCount, columnCount] = [columnLines[0], top].map(side =>
    Math.round(getLength(side) / (2 * ball.radius)),
  );
  const rims = range(rowCount).flatMap(row =>
    range(columnCount).map(column => {
      const center = getPointAt(
        top,
        ((column + 0.5) * getLength(top)) / columnCount,
        ((row + 0.5) * getLength(columnLines[0])) / rowCount,
      );
      return range(45, 360, 90).every(degrees =>
        range(-12, 13).some(offset =>
          hasInk(drawing, movePoint(center, degrees, ball.radius + offset)),
        ),
      );
    }),
  );
  const stated = /(半径|直径|たて|横)(?:の長さ)?[がは]?(\d+cm)/.exec(text);
  const sides = [
    ...rowLines.map(line => ({...line, role: '横'})),
    ...columnLines.map(line => ({...line, role: 'たて'})),
  ];
  const [given] = stated
    ? [stated.slice(1)]
    : Object.entries(assignLengths(drawing, sides) ?? {}).flatMap(
        ([role, length]) => (length!.value > 0 ? [[role, length!.text]] : []),
      );
  const formatMeasure = (measure: string) =>
    (measure.endsWith('径') ? 'ボールの' : '箱の') + measure;
  return given &&
    rims.every(Boolean) &&
    isPlainSurvey(text.replace(stated?.[0] ?? '', ''), [rims.length])
    ? `箱に、同じボールがたてに${rowCount}こ、横に${columnCount}こ、ぴったり入っています。${formatMeasure(given[0])}は${given[1]}です。${formatMeasure(asked)}は何cmですか。`
    : null;
};
