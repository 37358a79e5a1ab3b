import {range, round, sortBy, uniq} from 'es-toolkit';
import {findClusters} from '../../image/clusters';
import {
  getLength,
  getMidpoint,
  getOffsets,
  getPointAt,
  isHorizontal,
  isOblique,
  isVertical,
  listSides,
  type Point,
  type Span,
} from '../drawing/geometry';
import {buildGraph, findOutline, isConcave} from '../drawing/graph';
import {assignLengths, type Lengths} from '../drawing/lengths';
import {isTinted} from '../drawing/marks';
import type {Drawing} from '../drawing/traceDrawing';
import {findShapeRequest, type FigureDescriber} from '../question';

export const listSideDimensions = (corners: Point[], prefix = 'side') =>
  listSides(corners).map((side, index) => ({
    ...side,
    role: `${prefix}${index}`,
  }));

/** Fills in the one unlabelled side of each direction, since the sides going one way add up to those coming back. */
function completeSides(sides: Span[], lengths: Lengths): number[] {
  const values = sides.map((_, index) => lengths[`side${index}`]?.value ?? NaN);
  const getSign = ({from, to}: Span) =>
    Math.sign(to.x - from.x + to.y - from.y);
  for (const hasDirection of [isHorizontal, isVertical]) {
    const indexes = range(sides.length).filter(index =>
      hasDirection(sides[index]),
    );
    const missing = indexes.filter(index => Number.isNaN(values[index]));
    const excess = round(
      indexes.reduce(
        (total, index) => total + getSign(sides[index]) * (values[index] || 0),
        0,
      ),
      6,
    );
    if (missing.length === 1) {
      values[missing[0]] = -excess * getSign(sides[missing[0]]);
    } else if (missing.length === 0 && excess !== 0) {
      return [];
    }
  }
  return values;
}

function formatCutOut(sizes: number[][], lengths: Lengths): string | null {
  const units = uniq(
    Object.values(lengths).map(length => length!.text.replace(/[\d.]/g, '')),
  );
  const [whole, part] = sizes.map(
    ([height, width]) =>
      `たて${height}${units[0]}、横${width}${units[0]}の長方形`,
  );
  return units.length === 1 && sizes.flat().every(size => size > 0)
    ? `${whole}から、${part}を切り取った形`
    : null;
}

/** Describes a rectangle that lacks a corner or has one notch; `corners` run clockwise. */
export function describeNotchedRectangle(
  corners: Point[],
  lengths: Lengths,
): string | null {
  const sides = listSides(corners);
  const concaveIndexes = range(corners.length).filter(index =>
    isConcave(corners, index),
  );
  const start = concaveIndexes.find(
    index =>
      !concaveIndexes.includes((index + corners.length - 1) % corners.length),
  )!;
  const isNotch =
    corners.length === 8 && concaveIndexes.includes((start + 1) % 8);
  if (sides.some(isOblique) || (corners.length !== 6 && !isNotch)) {
    return null;
  }
  const values = completeSides(sides, lengths);
  const getValue = (offset: number) =>
    values[(start + offset) % corners.length];
  const getEitherLength = (first: number, second: number) => {
    const [firstSide, secondSide] = [first, second].map(offset =>
      getLength(sides[(start + offset) % 8]),
    );
    return Math.abs(getValue(first) - getValue(second)) > 0 ||
      Math.abs(firstSide / secondSide - 1) > 0.08
      ? NaN
      : getValue(first) || getValue(second);
  };
  // Each pair is [along side `start`, across it].
  const sizes = isNotch
    ? [
        [getValue(4), getEitherLength(3, 5)],
        [getValue(0), getEitherLength(1, 7)],
      ]
    : [
        [getValue(2), getValue(3)],
        [getValue(0), getValue(5)],
      ];
  return formatCutOut(
    sizes.map(pair => (isHorizontal(sides[start]) ? pair.toReversed() : pair)),
    lengths,
  );
}

/** A tinted rectangle with an untinted rectangular hole. */
function describeFrame(drawing: Drawing, outlines: Point[][]): string | null {
  const [outer, inner] = sortBy(outlines, [
    corners => Math.min(...corners.map(({x}) => x)),
  ]).map(corners => listSides(corners));
  const isHole = inner.every(
    side =>
      isTinted(
        drawing,
        getPointAt(side, getLength(side) / 4, -8),
        getPointAt(side, getLength(side) / 4, 8),
      ) &&
      outer.every(
        outerSide => getOffsets(outerSide, getMidpoint(side)).across > 0,
      ),
  );
  const lengths =
    isHole &&
    ![...outer, ...inner].some(isOblique) &&
    assignLengths(
      drawing,
      [outer, inner].flatMap((sides, index) =>
        sides.map(side => ({
          ...side,
          role: `${isVertical(side) ? 'height' : 'width'}${index}`,
        })),
      ),
    );
  return lengths
    ? formatCutOut(
        [0, 1].map(index =>
          [`height${index}`, `width${index}`].map(
            role => lengths[role]?.value ?? NaN,
          ),
        ),
        lengths,
      )
    : null;
}

export const describeCompositeShape: FigureDescriber = (drawing, question) => {
  const request = findShapeRequest(question, 'L字形|土地');
  if (
    !request?.startsWith('面積') ||
    drawing.arcs.some(arc => arc.sweepDegrees > 75)
  ) {
    return null;
  }
  const graph = buildGraph(drawing);
  const outlines = findClusters(graph.vertices, (first, second) =>
    first.neighbors.includes(second),
  ).map(vertices => findOutline({...graph, vertices}));
  if (outlines.flat().length !== graph.lines.length) {
    return null;
  }
  const lengths =
    outlines.length === 1 &&
    outlines[0].length > 4 &&
    assignLengths(drawing, listSideDimensions(outlines[0]));
  const shape = lengths
    ? describeNotchedRectangle(outlines[0], lengths)
    : outlines.length === 2 && outlines.every(({length}) => length === 4)
      ? describeFrame(drawing, outlines)
      : null;
  return shape && `${shape}の${request}`;
};
