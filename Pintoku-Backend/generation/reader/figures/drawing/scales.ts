import {clamp, maxBy, meanBy, range, round, sortBy, sumBy} from 'es-toolkit';
import {getHeight} from '../../image/box';
import {splitRuns} from '../../image/clusters';
import {getQuantile} from '../../image/plane';
import {
  getLength,
  getOffsets,
  getPointAt,
  intersectLines,
  isHorizontal,
  type Point,
  type Span,
} from './geometry';
import {isEvenlySpaced} from './grid';
import {parseValue, type Label} from './labels';
import {sampleInk} from './segments';
import type {Drawing} from './traceDrawing';

const MIN_TICK_CONTRAST = 0.045;
/** In tick intervals. */
const MAX_TICK_OFFSET = 0.28;
/** Keeps a pointer from snapping to a major tick when the minor ones are too faint to find. */
const MAX_PIXEL_OFFSET = 4.5;
const MARGIN = 10;
const MULTIPLIERS: Record<string, number> = {万: 1e4, 億: 1e8, 兆: 1e12};

/** An axis with evenly spaced ticks, two or more of them numbered. */
export interface Scale {
  axis: Span;
  /** Distances along `axis`. */
  ticks: number[];
  marks: {tickIndex: number; value: number; label: Label}[];
  valuePerTick: number;
}

/** Returns the fractional indexes of the narrow peaks of `profile`. */
export function findPeaks(profile: number[]): number[] {
  const contrasts = profile.map(
    (value, index) =>
      value -
      Math.max(
        Math.min(...profile.slice(Math.max(index - 5, 0), index + 1)),
        Math.min(...profile.slice(index, index + 6)),
      ),
  );
  const threshold = Math.max(
    MIN_TICK_CONTRAST,
    0.2 * getQuantile(contrasts, 0.97),
  );
  const peakIndexes = range(profile.length).filter(
    index =>
      contrasts[index] >
      Math.max(
        threshold,
        0.6 * Math.max(...contrasts.slice(Math.max(index - 2, 0), index + 3)),
      ),
  );
  return splitRuns(peakIndexes, 1).map(
    run =>
      sumBy(run, index => index * contrasts[index]) /
      sumBy(run, index => contrasts[index]),
  );
}

/** Returns the distances along `axis` of the strokes that pass it at a sideways distance of `across` pixels. */
export function findCrossings(
  {page}: Drawing,
  axis: Span,
  across: number,
): number[] {
  const profile = range(-MARGIN, Math.round(getLength(axis)) + MARGIN).map(
    along =>
      meanBy([-1, 0, 1], offset =>
        sampleInk(page.ink, getPointAt(axis, along, across + offset)),
      ),
  );
  return findPeaks(profile).map(index => index - MARGIN);
}

/** Returns the evenly spaced ticks on either side of `axis`. An arrowhead or a frame may add one stroke at each end. */
export function findTicks(drawing: Drawing, axis: Span): number[] {
  const candidates = [-5, 5, -8, 8, -12, 12].flatMap(across => {
    const crossings = findCrossings(drawing, axis, across);
    return [
      crossings,
      crossings.slice(1),
      crossings.slice(0, -1),
      crossings.slice(1, -1),
    ];
  });
  const rules = isHorizontal(axis)
    ? drawing.grid.columnLines
    : drawing.grid.rowLines;
  candidates.push(
    rules
      .map(rule => getOffsets(axis, intersectLines(axis, rule)).along)
      .sort((first, second) => first - second),
  );
  return maxBy(candidates.filter(isEvenlySpaced), ({length}) => length) ?? [];
}

/** Returns the fractional index of `point` among the ticks. */
export function getTickPosition(
  {axis, ticks}: Pick<Scale, 'axis' | 'ticks'>,
  point: Point,
): number {
  const {along} = getOffsets(axis, point);
  const index = clamp(
    ticks.findLastIndex(tick => tick <= along),
    0,
    ticks.length - 2,
  );
  return index + (along - ticks[index]) / (ticks[index + 1] - ticks[index]);
}

/** NaN when `position` lies between two ticks, which are `tickSpacing` pixels apart. */
export function snapToTick(position: number, tickSpacing: number): number {
  const offset = Math.abs(position - Math.round(position));
  return offset < MAX_TICK_OFFSET && offset * tickSpacing < MAX_PIXEL_OFFSET
    ? Math.round(position)
    : NaN;
}

export const getTickSpacing = ({ticks}: Scale) => ticks[1] - ticks[0];
export const findTickIndex = (scale: Scale, point: Point) =>
  snapToTick(getTickPosition(scale, point), getTickSpacing(scale));

export const getTickValue = (
  {marks: [first], valuePerTick}: Scale,
  tickIndex: number,
) => round(first.value + (tickIndex - first.tickIndex) * valuePerTick, 6);

function parseScaleValue(text: string): number {
  const multiplier = MULTIPLIERS[text.at(-1)!];
  return multiplier
    ? parseValue(text.slice(0, -1)) * multiplier
    : parseValue(text.replace(/^[Oo○]$/, '0'));
}

/** Returns null unless every number beside `axis` stands at a tick and all of them increase evenly. */
export function readScale(
  drawing: Drawing,
  axis: Span,
  labels = drawing.labels,
): Scale | null {
  const ticks = findTicks(drawing, axis);
  const getAcross = (label: Label) => getOffsets(axis, label).across;
  const nearLabels = labels.filter(
    label =>
      Math.abs(getAcross(label)) < 2.2 * drawing.glyphHeight &&
      getHeight(label) > 0.42 * drawing.glyphHeight,
  );
  // Loose pieces of grid lines on the other side pass for the digit 1.
  const side = Math.sign(
    sumBy(
      nearLabels.filter(({text}) => /[02-9]/.test(text)),
      label => Math.sign(getAcross(label)),
    ),
  );
  const marks = sortBy(
    nearLabels
      .filter(label => getAcross(label) * side > 0.5 * drawing.glyphHeight)
      .map(label => ({
        label,
        value: parseScaleValue(label.text),
        position: getTickPosition({axis, ticks}, label),
      }))
      .filter(
        ({value, position}) =>
          !Number.isNaN(value) &&
          position > -0.5 &&
          position < ticks.length - 0.5,
      )
      .map(({position, ...mark}) => ({
        ...mark,
        tickIndex: Math.round(position),
      })),
    ['tickIndex'],
  );
  if (marks.length < 2) {
    return null;
  }
  const valuePerTick =
    (marks[1].value - marks[0].value) /
    (marks[1].tickIndex - marks[0].tickIndex);
  const scale = {axis, ticks, marks, valuePerTick};
  return valuePerTick > 0 &&
    marks.every(
      ({tickIndex, value}) => getTickValue(scale, tickIndex) === value,
    )
    ? scale
    : null;
}

/** Whole and half ticks are read; anything between them is NaN. */
export function snapToHalfTick(scale: Scale, position: number): number {
  const partCount = getTickSpacing(scale) > 18 ? 2 : 1;
  return (
    snapToTick(partCount * position, getTickSpacing(scale) / partCount) /
    partCount
  );
}
