import {maxBy, meanBy, minBy, range, sortBy, sumBy} from 'es-toolkit';
import {
  getCentroid,
  getDistance,
  getLength,
  getLineDistance,
  getOffsets,
  getPointAt,
  intersectLines,
  isOblique,
  isVertical,
  movePoint,
  shiftLine,
  type Point,
  type Span,
} from '../drawing/geometry';
import {isEvenlySpaced} from '../drawing/grid';
import {
  findBracketedUnit,
  parseValue,
  UNIT_LABEL_PATTERN,
  type Label,
} from '../drawing/labels';
import {hasDot, isDrawn, isTinted, measureCoverage} from '../drawing/marks';
import {
  findPeaks,
  getTickPosition,
  getTickValue,
  readScale,
  snapToHalfTick,
  type Scale,
} from '../drawing/scales';
import {sampleInk} from '../drawing/segments';
import type {Drawing} from '../drawing/traceDrawing';
import {type FigureDescriber} from '../question';
import {describeCategories, describeFrequencies} from './dataText';

interface Chart {
  scale: Scale;
  baseline: Span;
  /** The grid line farthest from the baseline; the two converge in perspective. */
  farLine: Span;
  /** In order along the baseline. */
  names: Label[];
}

function readChart(
  drawing: Drawing,
  axis: Span,
  baselines: Span[],
): Chart | null {
  const {labels, glyphHeight} = drawing;
  const baseline = minBy(baselines, line => getLineDistance(line, axis.from))!;
  const getDepth = (point: Point) =>
    getOffsets(baseline, point).across *
    Math.sign(getOffsets(baseline, axis.to).across);
  const isBesideBaseline = (label: Label) =>
    getDepth(label) < -0.4 * glyphHeight &&
    getOffsets(baseline, label).along > -0.3 * glyphHeight;
  const scale = readScale(
    drawing,
    axis,
    labels.filter(label => !isBesideBaseline(label)),
  );
  const names = sortBy(
    labels.filter(
      label =>
        isBesideBaseline(label) &&
        !label.text.startsWith('(') &&
        (isVertical(baseline) || getDepth(label) > -1.5 * glyphHeight),
    ),
    [label => getOffsets(baseline, label).along],
  );
  const positions = names.map(label => getOffsets(baseline, label).along);
  const maxMargin = 1.3 * (positions[1] - positions[0]);
  if (
    !scale ||
    !isEvenlySpaced(positions) ||
    positions[0] > maxMargin ||
    getLength(baseline) - positions.at(-1)! > maxMargin
  ) {
    return null;
  }
  const farLine = maxBy(baselines, line => getLineDistance(line, axis.from))!;
  return {
    scale,
    baseline,
    names,
    farLine: farLine === baseline ? shiftLine(baseline, axis.to) : farLine,
  };
}

/** Returns the points from the baseline, at `anchor`, to the far end of the chart. */
function listColumnPoints(
  {scale: {axis}, baseline, farLine}: Chart,
  anchor: Point,
): Point[] {
  const from = intersectLines(baseline, shiftLine(axis, anchor));
  const isFullWidth =
    Math.abs(getLength(farLine) / getLength(baseline) - 1) < 0.07;
  const to = isFullWidth
    ? getPointAt(
        farLine,
        (getOffsets(baseline, from).along * getLength(farLine)) /
          getLength(baseline),
      )
    : shiftLine(axis, from).to;
  return range(5, Math.round(getLength(axis)) + 8).map(along =>
    getPointAt({from, to}, along),
  );
}

function measureTicks({scale, baseline, farLine}: Chart, point: Point): number {
  const [start, end] = [baseline, farLine].map(line =>
    intersectLines(line, scale.axis),
  );
  const [nearOffset, farOffset] = [baseline, farLine].map(
    line => getOffsets(line, point).across,
  );
  const span = {from: start, to: end};
  return snapToHalfTick(
    scale,
    getTickPosition(
      scale,
      getPointAt(
        span,
        (getLength(span) * nearOffset) / (nearOffset - farOffset),
      ),
    ),
  );
}

/** The end of a bar is the dark stroke across its column where the tint stops. */
function measureBar(drawing: Drawing, chart: Chart, anchor: Point): number {
  const listCrossPoints = (point: Point) =>
    range(-8, 9, 2).map(along =>
      getPointAt(shiftLine(chart.baseline, point), along),
    );
  const column = listColumnPoints(chart, anchor);
  const inks = column.map(point =>
    meanBy(listCrossPoints(point), sample =>
      sampleInk(drawing.page.ink, sample),
    ),
  );
  const strokes = findPeaks(inks)
    .map(index => column[Math.round(index)])
    .filter(point => measureCoverage(drawing, listCrossPoints(point)) === 1);
  const tintSteps = strokes.filter(point => {
    const [before, after] = [-7, 7].map(along =>
      getPointAt(shiftLine(chart.scale.axis, point), along),
    );
    return isTinted(drawing, before, after) || isTinted(drawing, after, before);
  });
  // A stacked bar has a second step.
  const ends =
    tintSteps.length > 0
      ? tintSteps
      : strokes.filter(point => getLineDistance(chart.farLine, point) > 4);
  return ends.length === 1 ? measureTicks(chart, ends[0]) : NaN;
}

function measureDots(drawing: Drawing, chart: Chart): number[] {
  const measureInk = (point: Point) =>
    sumBy(range(0, 360, 45), degrees =>
      sumBy([2, 4], radius =>
        sampleInk(drawing.page.ink, movePoint(point, degrees, radius)),
      ),
    );
  const columns = chart.names.map(name =>
    listColumnPoints(chart, name)
      .flatMap(point =>
        range(-6, 7, 2).map(offset => movePoint(point, 0, offset)),
      )
      .map(point => ({...point, ink: measureInk(point)})),
  );
  const dots = columns.map(column => maxBy(column, ({ink}) => ink)!);
  const hasSecondSeries =
    columns.filter((column, index) =>
      column.some(
        point =>
          point.ink > 0.85 * dots[index].ink &&
          getDistance(point, dots[index]) > 12,
      ),
    ).length > 1;
  return dots.map((dot, index) =>
    !hasSecondSeries &&
    hasDot(drawing, dot) &&
    (index === 0 || isDrawn(drawing, {from: dots[index - 1], to: dot}))
      ? measureTicks(chart, dot)
      : NaN,
  );
}

/** Bar charts either way up, histograms and line graphs. */
export const describeChart: FigureDescriber = (drawing, question) => {
  const {
    grid: {rowLines, columnLines},
    labels,
    edges,
  } = drawing;
  if (
    !/グラフ|ヒストグラム/.test(question.text) ||
    rowLines.length === 0 ||
    columnLines.length === 0
  ) {
    return null;
  }
  const chart =
    readChart(
      drawing,
      {from: columnLines[0].to, to: columnLines[0].from},
      rowLines,
    ) ??
    readChart(drawing, rowLines[0], columnLines) ??
    readChart(drawing, rowLines.at(-1)!, columnLines);
  if (!chart || labels.some(({text}) => /^\([十百千万億]/.test(text))) {
    return null;
  }
  const {scale, names, baseline} = chart;
  const nameUnit = findBracketedUnit(
    labels.filter(
      label => getLineDistance(baseline, label) < 3 * drawing.glyphHeight,
    ),
  );
  const texts = names.map(({text}) => text.replace(UNIT_LABEL_PATTERN, ''));
  if (/ヒストグラム|柱状/.test(question.text)) {
    const classes = names.slice(1).map((name, index) => ({
      low: parseValue(texts[index]),
      high: parseValue(texts[index + 1]),
      count: getTickValue(
        scale,
        measureBar(drawing, chart, getCentroid([names[index], name])),
      ),
    }));
    return describeFrequencies(classes, question, nameUnit);
  }
  const slopes = edges.filter(isOblique);
  // Two series would cover the width twice.
  if (
    sumBy(slopes, ({from, to}) => Math.abs(to.x - from.x)) >
    1.1 * getLength(baseline)
  ) {
    return null;
  }
  const tickCounts =
    slopes.length > 0
      ? measureDots(drawing, chart)
      : names.map(name => measureBar(drawing, chart, name));
  const startsAtZero = getTickValue(scale, 0) === 0;
  const categories = tickCounts.map((tickCount, index) => ({
    name:
      texts[index] +
      (/\d$/.test(texts[index])
        ? nameUnit || (/\d([時月日])/.exec(question.request)?.[1] ?? '')
        : ''),
    value: getTickValue(scale, tickCount),
    shownText: startsAtZero
      ? `${tickCount}めもり`
      : `${getTickValue(scale, tickCount)}`,
  }));
  const mark = scale.marks.find(({value}) => value > 0)!;
  return describeCategories(
    categories,
    question,
    startsAtZero
      ? `${mark.tickIndex}めもりが${mark.value}を表すグラフで`
      : 'グラフで',
  );
};
