import {sortBy, sumBy, uniqBy} from 'es-toolkit';
import {getHeight, getWidth} from '../../image/box';
import {getLength, getOffsets, type Point, type Span} from './geometry';
import type {Label} from './labels';
import type {Drawing} from './traceDrawing';

const LENGTH_PATTERN =
  /^(?<value>(?:0|[1-9]\d*)(?:\.\d+)?|[xy□])(?<unit>[cmk]?m)?$/;
const MAX_LABEL_COUNT = 7;
/** How much the pixels per unit of length may differ between two labelled spans. */
const MAX_SCALE_RATIO = 1.4;
/** In glyph heights. */
const MAX_COST = 3.6;
const MIN_COST_MARGIN = 0.5;

/** A distance in a figure that a label may give. */
export interface Dimension extends Span {
  role: string;
  /** A receding edge of a solid, which is drawn shorter than it is. */
  isForeshortened?: boolean;
  /** For an outline, a point on the side where labels are rarely put. */
  interior?: Point;
}

export interface Length {
  /** With its unit. */
  text: string;
  /** NaN for an unknown. */
  value: number;
}

export type Lengths = Partial<Record<string, Length>>;

interface Pairing extends Length {
  dimension: Dimension;
  cost: number;
}

const MILLIMETERS: Record<string, number> = {mm: 1, cm: 10, m: 1000, km: 1e6};

/** A label stands beside the middle of its span. */
function measureCost(label: Label, span: Dimension): number {
  const {along, across} = getOffsets(span, label);
  const length = getLength(span);
  const halfExtent =
    (getWidth(label) * Math.abs(span.to.y - span.from.y) +
      getHeight(label) * Math.abs(span.to.x - span.from.x)) /
    (2 * length);
  return (
    Math.max(0, Math.abs(across) - halfExtent) +
    0.8 * Math.abs(along - length / 2) +
    (span.interior && getOffsets(span, span.interior).across * across > 0
      ? 1.5 * getHeight(label)
      : 0)
  );
}

/** 1 for a figure drawn exactly to scale. */
function measureScaleRatio(pairings: Pairing[]): number {
  const listScales = (isForeshortened: boolean) =>
    pairings
      .filter(
        ({value, dimension}) =>
          value >= 0 && Boolean(dimension.isForeshortened) === isForeshortened,
      )
      .map(
        ({text, value, dimension}) =>
          getLength(dimension) /
          (value * (MILLIMETERS[text.replace(/[\d.]/g, '')] ?? 1)),
      );
  const scales = listScales(false);
  const maxScale = Math.max(...scales);
  if (scales.length === 0) {
    return 1;
  }
  return listScales(true).every(
    scale => scale > 0.25 * maxScale && scale < 1.2 * maxScale,
  )
    ? maxScale / Math.min(...scales)
    : Infinity;
}

/**
 * Ties every length label to one of `dimensions`, by position and by scale.
 * Returns null when a number is left over or two assignments fit about equally.
 */
export function assignLengths(
  {labels, glyphHeight}: Drawing,
  dimensions: Dimension[],
): Lengths | null {
  // Dashes, their crossings and the centre's O must not count as lengths.
  const unitLabel = labels.find(({text}) => /\d.?m$/.test(text));
  const isNoiseLabel = (label: Label) =>
    unitLabel
      ? /^[^\dxy□]*[01]+[^\dm°]*$/.test(label.text) ||
        (/^\d$/.test(label.text) &&
          getHeight(label) < 0.75 * getHeight(unitLabel))
      : label.text === '0';
  const lengthLabels = labels
    .filter(label => !isNoiseLabel(label))
    .filter(({text}) => LENGTH_PATTERN.test(text) || /\d|.m$/.test(text));
  if (lengthLabels.length === 0 || lengthLabels.length > MAX_LABEL_COUNT) {
    return null;
  }
  let assignments: Pairing[][] = [[]];
  for (const label of lengthLabels) {
    const groups = LENGTH_PATTERN.exec(label.text)?.groups;
    if (!groups) {
      return null;
    }
    const pairings = sortBy(
      dimensions
        .map(dimension => ({
          text: label.text,
          value: Number(groups.value),
          dimension,
          cost: measureCost(label, dimension) / glyphHeight,
        }))
        .filter(({cost}) => cost < MAX_COST),
      ['cost'],
    );
    assignments = assignments.flatMap(assignment =>
      uniqBy(pairings, pairing => pairing.dimension.role)
        .slice(0, 3)
        .filter(({dimension, text}) =>
          assignment.every(
            other =>
              other.dimension.role !== dimension.role ||
              (other.text === text && other.dimension !== dimension),
          ),
        )
        .map(pairing => [...assignment, pairing]),
    );
  }
  const getPositionCost = (assignment: Pairing[]) =>
    sumBy(assignment, ({cost}) => cost);
  const getCost = (assignment: Pairing[]) =>
    getPositionCost(assignment) + 6 * Math.log(measureScaleRatio(assignment));
  const [best, secondBest] = sortBy(
    assignments.filter(
      assignment => measureScaleRatio(assignment) < MAX_SCALE_RATIO,
    ),
    [getCost],
  );
  // In a figure that is not to scale, a distant span may fit a label's value by chance.
  if (
    !best ||
    (secondBest && getCost(secondBest) - getCost(best) < MIN_COST_MARGIN) ||
    getPositionCost(best) > Math.min(...assignments.map(getPositionCost)) + 1.5
  ) {
    return null;
  }
  return Object.fromEntries(
    best.map(({dimension, text, value}) => [dimension.role, {text, value}]),
  );
}
