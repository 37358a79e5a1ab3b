import {maxBy, minBy, range, sortBy} from 'es-toolkit';
import {
  getDistance,
  getLength,
  getLineDistance,
  getOffsets,
  getSpanDistance,
  intersectLines,
  isHorizontal,
  isOblique,
  isVertical,
  projectPoint,
  type Point,
} from '../drawing/geometry';
import {isEvenlySpaced} from '../drawing/grid';
import {parseValue} from '../drawing/labels';
import {hasDot} from '../drawing/marks';
import {
  findTickIndex,
  getTickValue,
  readScale,
  type Scale,
} from '../drawing/scales';
import type {Segment} from '../drawing/segments';
import type {Drawing} from '../drawing/traceDrawing';
import type {FigureDescriber} from '../question';

/** A crossing of the grid; `column` and `row` are its coordinates. */
interface LatticePoint extends Point {
  column: number;
  row: number;
}

const FORMULA_REQUEST_PATTERN =
  /(?:式を(?:求め|答え|書き)|式[でに]表し)(?:なさい|ましょう)。$/;
const VALUE_REQUEST_PATTERN = /[xy]=[−\d.]+のときの[xy]の値を求めなさい。$/;
/** In cells. */
const MAX_CURVE_DISTANCE = 0.08;

function findAxisIndex(lines: Segment[]): number {
  const [heaviest, next] = sortBy(lines, [line => -line.weight]);
  return heaviest.weight > 1.25 * next.weight ? lines.indexOf(heaviest) : NaN;
}

/** Returns the crossings of a grid with two heavy axes, whose numbers show that a cell is one unit. */
function readLattice({
  grid: {rowLines, columnLines},
  labels,
}: Drawing): LatticePoint[] | null {
  if (
    !isEvenlySpaced(
      rowLines.map(line => intersectLines(line, columnLines[0] ?? line).y),
    ) ||
    !isEvenlySpaced(
      columnLines.map(line => intersectLines(line, rowLines[0]).x),
    )
  ) {
    return null;
  }
  const [xAxisIndex, yAxisIndex] = [rowLines, columnLines].map(findAxisIndex);
  const lattice = rowLines.flatMap((rowLine, rowIndex) =>
    columnLines.map((columnLine, columnIndex) => ({
      ...intersectLines(rowLine, columnLine),
      column: columnIndex - yAxisIndex,
      row: xAxisIndex - rowIndex,
    })),
  );
  const axisPoints = lattice.filter(
    ({column, row}) => column * row === 0 && column !== row,
  );
  // A grid line often hides a minus sign, or passes for the digit 1.
  const agreements = labels
    .filter(({text}) => Math.abs(parseValue(text)) > 1)
    .map(label => {
      const nearest = minBy(axisPoints, point => getDistance(point, label));
      return (
        nearest &&
        Math.abs(nearest.column + nearest.row) ===
          Math.abs(parseValue(label.text))
      );
    });
  return agreements.length > 0 && agreements.every(Boolean) ? lattice : null;
}

/** Returns the fractional coordinates of `point`. */
function locatePoint(lattice: LatticePoint[], point: Point): [number, number] {
  const from = minBy(lattice, crossing => getDistance(crossing, point))!;
  const getOffset = (key: 'column' | 'row', otherKey: 'column' | 'row') => {
    const to = lattice.find(
      other =>
        Math.abs(other[key] - from[key]) === 1 &&
        other[otherKey] === from[otherKey],
    )!;
    return (
      from[key] +
      ((to[key] - from[key]) * getOffsets({from, to}, point).along) /
        getDistance(from, to)
    );
  };
  return [getOffset('column', 'row'), getOffset('row', 'column')];
}

/** Returns a crossing on the curve y = a·x^power that accounts for the drawing's curved and slanted strokes. */
function findCurvePoint(
  drawing: Drawing,
  lattice: LatticePoint[],
  power: number,
): LatticePoint | null {
  const {darkPoints, grid, labels} = drawing;
  const strokes = darkPoints
    .filter(
      (point, index) =>
        index % 4 === 0 &&
        labels.every(
          label => getDistance(label, point) > 0.6 * drawing.glyphHeight,
        ),
    )
    .filter(point =>
      [...grid.rowLines, ...grid.columnLines].every(
        line => getLineDistance(line, point) > 2,
      ),
    )
    .map(point => locatePoint(lattice, point));
  const getConstant = ({column, row}: LatticePoint) => row / column ** power;
  const measureFit = (point: LatticePoint) => {
    const constant = getConstant(point);
    return (
      strokes.filter(
        ([x, y]) =>
          Math.abs(y - constant * x ** power) /
            Math.hypot(1, constant * power * x ** (power - 1)) <
          MAX_CURVE_DISTANCE,
      ).length / strokes.length
    );
  };
  const candidates = sortBy(
    lattice.filter(({column, row}) => column > 0 && row !== 0),
    [({column, row}) => column + Math.abs(row)],
  );
  const best = maxBy(candidates, measureFit);
  return best &&
    strokes.length > 12 &&
    measureFit(best) > 0.6 &&
    candidates.every(
      other =>
        Math.abs(getConstant(other) / getConstant(best) - 1) < 0.05 ||
        measureFit(other) < 0.85 * measureFit(best),
    )
    ? candidates.find(
        other => Math.abs(getConstant(other) / getConstant(best) - 1) < 0.05,
      )!
    : null;
}

/** Returns two crossings on the drawing's only slanted line, dotted ones first. */
function findLinePoints(
  drawing: Drawing,
  lattice: LatticePoint[],
): LatticePoint[] {
  const cellSize = getDistance(lattice[0], lattice[1]);
  const lines = drawing.segments.filter(
    segment => isOblique(segment) && getLength(segment) > 2.5 * cellSize,
  );
  const points =
    lines.length === 1
      ? lattice.filter(
          point =>
            getSpanDistance(lines[0], point) <
            Math.max(2, MAX_CURVE_DISTANCE * cellSize),
        )
      : [];
  const [first, second] = sortBy(points, [
    point => Number(!hasDot(drawing, point)),
    ({column}) => Math.abs(column - 0.1),
  ]);
  if (!second) {
    return [];
  }
  const slope = (second.row - first.row) / (second.column - first.column);
  const fitsEnds = [lines[0].from, lines[0].to]
    .map(end => locatePoint(lattice, end))
    .every(
      ([x, y]) =>
        Math.abs(y - first.row - slope * (x - first.column)) /
          Math.hypot(1, slope) <
        1.5 * MAX_CURVE_DISTANCE,
    );
  return fitsEnds ? sortBy([first, second], ['column']) : [];
}

/** Without a grid, a point is given by printed coordinates, or by one number on each axis with the curve passing above both. */
function findLabelledPoints(drawing: Drawing): LatticePoint[] {
  const {labels, segments, glyphHeight} = drawing;
  const [xAxis, yAxis] = [isHorizontal, isVertical].map(hasDirection =>
    segments.find(hasDirection),
  );
  const numbers = labels.filter(({text}) => /[1-9]/.test(text));
  const printed = numbers.flatMap(label => {
    const [column, row] = /^[A-Z]?\(([^,]+),([^,]+)\)$/
      .exec(label.text.replaceAll('−', '-'))
      ?.slice(1)
      .map(parseValue) ?? [NaN];
    return Number.isNaN(column + row)
      ? []
      : {x: label.x, y: label.y, column, row};
  });
  if (!xAxis || !yAxis || printed.length > 0 || numbers.length !== 2) {
    return printed.length === numbers.length ? printed : [];
  }
  const [xLabel, yLabel] = sortBy(numbers, [
    label => getLineDistance(xAxis, label),
  ]);
  const origin = intersectLines(xAxis, yAxis);
  const [xFoot, yFoot] = [
    projectPoint(xAxis, xLabel),
    projectPoint(yAxis, yLabel),
  ];
  const [column, row] = [xLabel, yLabel].map(({text}) => parseValue(text));
  const dot = range(-8, 9, 4)
    .flatMap(xShift =>
      range(-4, 5, 4).map(yShift => ({
        x: xFoot.x + yFoot.x - origin.x + xShift,
        y: xFoot.y + yFoot.y - origin.y + yShift,
      })),
    )
    .find(point => hasDot(drawing, point));
  return dot &&
    column * (xFoot.x - origin.x) > 0 &&
    row * (origin.y - yFoot.y) > 0 &&
    Math.max(getDistance(xFoot, xLabel), getDistance(yFoot, yLabel)) <
      1.5 * glyphHeight
    ? [{...dot, column, row}]
    : [];
}

/** A graph of two quantities has a scale of its own on each axis; returns a grid crossing on its line from the origin. */
function findScaledPoints(drawing: Drawing): LatticePoint[] {
  const {
    grid: {rowLines, columnLines},
    edges,
  } = drawing;
  const [line, otherLine] = edges.filter(isOblique);
  const [xScale, yScale] =
    line && !otherLine && Math.min(rowLines.length, columnLines.length) > 3
      ? [
          rowLines.at(-1)!,
          {from: columnLines[0].to, to: columnLines[0].from},
        ].map(axis =>
          readScale(
            drawing,
            axis,
            drawing.labels.filter(
              label =>
                getOffsets(axis, label).along > 0.5 * drawing.glyphHeight,
            ),
          ),
        )
      : [];
  if (!xScale || !yScale) {
    return [];
  }
  const getValue = (scale: Scale, rule: Segment) =>
    getTickValue(scale, findTickIndex(scale, intersectLines(scale.axis, rule)));
  const [origin, ...points] = columnLines
    .flatMap(columnLine =>
      rowLines.map(rowLine => ({
        ...intersectLines(rowLine, columnLine),
        column: getValue(xScale, columnLine),
        row: getValue(yScale, rowLine),
      })),
    )
    .filter(point => getLineDistance(line, point) < 1.5);
  return origin?.column === 0 &&
    origin.row === 0 &&
    points.length > 1 &&
    points.every(
      ({column, row}) =>
        Math.abs(row * points[0].column - column * points[0].row) < 1e-6,
    )
    ? [points[0]]
    : [];
}

function describePoint(
  drawing: Drawing,
  lattice: LatticePoint[],
  name: string,
): string | null {
  const label = drawing.labels.find(({text}) => text.toUpperCase() === name);
  const dots = lattice.filter(
    point =>
      (point.column !== 0 || point.row !== 0) &&
      (!label || getDistance(point, label) < 1.5 * drawing.glyphHeight) &&
      hasDot(drawing, point),
  );
  if (dots.length !== 1) {
    return null;
  }
  const [{column, row}] = dots;
  return `点${name}は、原点から${column < 0 ? '左' : '右'}へ${Math.abs(column)}、${row < 0 ? '下' : '上'}へ${Math.abs(row)}進んだところにあります。点${name}の座標を答えなさい。`;
}

export const describeCoordinateGraph: FigureDescriber = (
  drawing,
  {text, request},
) => {
  if (
    !/グラフ|直線|放物線|双曲線|座標/.test(text) ||
    /平行|垂直|対称|移動|交[点わ]|変域|面積|中点|[①-④㋐-㋓]/.test(text)
  ) {
    return null;
  }
  const lattice = readLattice(drawing);
  const pointName = /^(?:[^\dA-Z]*)点([A-Z])の座標を[^、。]*。$/.exec(
    text,
  )?.[1];
  if (pointName) {
    return lattice && describePoint(drawing, lattice, pointName);
  }
  const isParabola = /放物線|2乗|ax(?:²|\^)/.test(text);
  const valueRequest = VALUE_REQUEST_PATTERN.exec(request)?.[0];
  const constantRequest =
    /(?:aの値|比例定数)を(?:求め|答え)なさい。$/.test(request) &&
    !/b/.test(text)
      ? '比例定数を求めなさい。'
      : undefined;
  const restated =
    valueRequest ??
    constantRequest ??
    (FORMULA_REQUEST_PATTERN.test(request)
      ? `yをxの式で表し${/ましょう/.test(request) ? 'ましょう' : 'なさい'}。`
      : null);
  if (
    !restated ||
    /\d/.test(
      text.replace(VALUE_REQUEST_PATTERN, '').replace(/2乗|\^\{?2|1次/g, ''),
    )
  ) {
    return null;
  }
  if (isParabola || /反比例|双曲線/.test(text)) {
    const [point, ...others] = lattice
      ? [findCurvePoint(drawing, lattice, isParabola ? 2 : -1)]
      : findLabelledPoints(drawing);
    if (others.length > 0 || /直線|(?<!反|乗に)比例の/.test(text)) {
      return null;
    }
    return (
      point &&
      `yはx${isParabola ? 'の2乗に比例' : 'に反比例'}し、x=${point.column}のときy=${point.row}です。${restated}`
    );
  }
  const scaledPoints = lattice ? [] : findScaledPoints(drawing);
  const isProportion = /比例/.test(text) || scaledPoints.length > 0;
  const origin = isProportion ? [{column: 0, row: 0}] : [];
  const points = lattice
    ? findLinePoints(drawing, lattice)
    : [...origin, ...findLabelledPoints(drawing), ...scaledPoints];
  if (points.length !== 2) {
    return null;
  }
  const pairs = points.map(({column, row}) => `x=${column}のときy=${row}`);
  if (isProportion) {
    return points[0].column * points[1].row === points[1].column * points[0].row
      ? `yはxに比例し、${pairs[points[1].column === 0 ? 0 : 1]}です。${restated}`
      : null;
  }
  return valueRequest
    ? `yはxの一次関数で、${pairs.join('、')}です。${valueRequest}`
    : constantRequest
      ? null
      : `2点${points.map(({column, row}) => `(${column}, ${row})`).join('、')}を通る直線の式を求めなさい。`;
};
