import {range, sum} from 'es-toolkit';
import type {Drawing} from './Drawing';
import {getSize, LEFT, listOffsets, RIGHT, type Point} from './vectors';

export type Scale = (value: number) => number;
export type Range = [number, number];

const MAX_TICK_COUNT = 200;

export function createLinearScale([min, max]: Range, length: number): Scale {
  return value => ((value - min) / (max - min || 1)) * length;
}

/** Shares `total` in proportion to `weights`, giving each part at least its minimum. */
export function distributeLength(
  total: number,
  weights: number[],
  minimums: number[],
): number[] {
  let isFixed = weights.map(() => false);
  for (;;) {
    const fixed = isFixed;
    const unitLength =
      (total - sum(minimums.filter((_, index) => fixed[index]))) /
      (sum(weights.filter((_, index) => !fixed[index])) || 1);
    isFixed = weights.map(
      (weight, index) => fixed[index] || weight * unitLength < minimums[index],
    );
    if (isFixed.every((value, index) => value === fixed[index])) {
      return weights.map((weight, index) =>
        fixed[index] ? minimums[index] : weight * unitLength,
      );
    }
  }
}

/** Linear, except that distinct `values` are kept `minGap` pixels apart. Defined on `values` only. */
export function createSpreadScale(
  values: number[],
  length: number,
  minGap: number,
): Scale {
  const roundValue = (value: number) => Number(value.toPrecision(9));
  const stops = [...new Set(values.map(roundValue))].sort(
    (left, right) => left - right,
  );
  const gaps = stops.slice(1).map((stop, index) => stop - stops[index]);
  const offsets = listOffsets(
    distributeLength(
      length,
      gaps,
      gaps.map(() => Math.min(minGap, length / gaps.length)),
    ),
  );
  return value => offsets[stops.indexOf(roundValue(value))];
}

/** Returns the smallest of 1, 2, 5, 10, 20, … (or 0.5, 0.2, …) that is at least `minStep`. */
export function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return (
    magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10)
  );
}

/** Returns the multiples of `step` in the range; none when they exceed MAX_TICK_COUNT. */
export function listTicks([min, max]: Range, step: number): number[] {
  const firstIndex = Math.ceil(min / step - 1e-6);
  const count = Math.floor(max / step + 1e-6) - firstIndex + 1;
  return count <= MAX_TICK_COUNT
    ? range(count).map(index =>
        Number(((firstIndex + index) * step).toPrecision(14)),
      )
    : [];
}

/** Returns the cells between consecutive edges, row by row. */
export function listGridCells(xEdges: number[], yEdges: number[]) {
  return yEdges.slice(1).flatMap((bottom, rowIndex) =>
    xEdges.slice(1).map((right, columnIndex) => ({
      rowIndex,
      columnIndex,
      box: {left: xEdges[columnIndex], right, top: yEdges[rowIndex], bottom},
    })),
  );
}

export function formatTick(value: number): string {
  return String(value).replace('-', '−');
}

/** Returns the largest size from `maxSize` down to `minSize` that fits; else `minSize`. */
export function findFittingSize(
  maxSize: number,
  minSize: number,
  doesFit: (size: number) => boolean,
): number {
  let size = maxSize;
  while (size > minSize && !doesFit(size)) {
    size--;
  }
  return size;
}

/** Groups the indexes of `widths` into lines of at most `maxWidth`. */
export function wrapIntoLines(
  widths: number[],
  maxWidth: number,
  gap: number,
): number[][] {
  const lines: number[][] = [];
  let lineWidth = Infinity;
  widths.forEach((width, index) => {
    if (lineWidth + gap + width > maxWidth + 0.5) {
      lines.push([]);
      lineWidth = -gap;
    }
    lines[lines.length - 1].push(index);
    lineWidth += gap + width;
  });
  return lines;
}

/** Returns the centres of items that stand side by side around x = 0. */
export function listCenters(widths: number[], gap: number): number[] {
  const offsets = listOffsets(widths.map(width => width + gap));
  const left = -(offsets[widths.length] - gap) / 2;
  return widths.map((width, index) => left + offsets[index] + width / 2);
}

/** Adds `layers` in centred lines that share their y = 0, and returns the offset of each. */
export function flowLayers(
  drawing: Drawing,
  layers: Drawing[],
  gap: number,
): Point[] {
  const widths = layers.map(layer => getSize(layer.bounds).width);
  return wrapIntoLines(widths, drawing.width, gap).flatMap(indexes => {
    const line = drawing.createLayer();
    const centers = listCenters(
      indexes.map(index => widths[index]),
      gap,
    );
    const xOffsets = indexes.map((index, position) => {
      const offsetX =
        centers[position] - widths[index] / 2 - layers[index].bounds.left;
      line.addLayer(layers[index], [offsetX, 0]);
      return offsetX;
    });
    const offsetY = drawing.addLayerBelow(line, Math.min(gap, 12));
    return xOffsets.map((offsetX): Point => [offsetX, offsetY]);
  });
}

/**
 * Lays out rows that start at x = 0. Short row labels stand on the left of
 * y = 0; long ones would squeeze the rows, and stand above them.
 */
export function createRowLayout(
  drawing: Drawing,
  labels: (string | undefined)[],
  maxLabelShare = 0.3,
) {
  const style = {fontSize: 15};
  const labelWidth = drawing.measureLabels(labels, style).width;
  const isLabelAbove = labelWidth > drawing.width * maxLabelShare;
  return {
    rowWidth:
      drawing.width - (isLabelAbove || labelWidth === 0 ? 0 : labelWidth + 9),
    /** Returns the row's vertical offset. */
    addRow(row: Drawing, label: string | undefined, gap: number): number {
      const {height, axisOffset} = drawing.measureLabel(label, style);
      row.placeLabel(
        label,
        [
          isLabelAbove
            ? {
                at: [-3, row.bounds.top - height + axisOffset - 3],
                direction: RIGHT,
              }
            : {at: [-6, 0], direction: LEFT},
        ],
        style,
      );
      return drawing.addLayerBelow(row, gap);
    },
  };
}

interface Span {
  from: number;
  to: number;
}

export function doSpansOverlap(first: Span, second: Span): boolean {
  const getStart = (span: Span) => Math.min(span.from, span.to);
  const getEnd = (span: Span) => Math.max(span.from, span.to);
  return (
    Math.min(getEnd(first), getEnd(second)) -
      Math.max(getStart(first), getStart(second)) >
    1e-9
  );
}

/**
 * Calls `drawSpan` for each span, shortest first, with the depth already taken
 * by the spans that it overlaps. `drawSpan` returns the depth that it reached.
 */
export function stackSpans<Item extends Span>(
  spans: Item[],
  drawSpan: (span: Item, clearance: number) => number,
  getOrder = (span: Item) => Math.abs(span.to - span.from),
): void {
  const drawn: {span: Span; depth: number}[] = [];
  for (const span of [...spans].sort(
    (left, right) => getOrder(left) - getOrder(right),
  )) {
    const depths = drawn
      .filter(other => doSpansOverlap(span, other.span))
      .map(other => other.depth);
    drawn.push({span, depth: drawSpan(span, Math.max(0, ...depths))});
  }
}
