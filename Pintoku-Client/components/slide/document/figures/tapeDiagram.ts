import type {FigureOf} from '@pintoku/common';
import {drawStackedBraces} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {
  createRowLayout,
  createSpreadScale,
  findFittingSize,
  type Scale,
} from '../drawing/layout';
import {
  getAreaPaint,
  getStrokePaint,
  INK_PAINT,
  THIN_PAINT,
  type LabelStyle,
} from '../drawing/paints';
import {DOWN, listOffsets, UP} from '../drawing/vectors';

type Tape = FigureOf<'tapeDiagram'>['tapes'][number];
type Brace = NonNullable<Tape['braces']>[number];

const MIN_TAPE_HEIGHT = 32;
const MAX_INNER_LABEL_HEIGHT = 46;
const LINE_TICK_HEIGHT = 12;
const MIN_SEGMENT_WIDTH = 14;

function listBoundaries(tape: Tape): number[] {
  return listOffsets(tape.segments.map(segment => segment.length));
}

/** Returns null when `label` cannot be read inside a segment of `width`. */
function findInnerLabelStyle(
  drawing: Drawing,
  label: string | undefined,
  width: number,
): LabelStyle | null {
  const maxWidth = width - 4;
  const doesFit = (fontSize: number) => {
    const size = drawing.measureLabel(label, {fontSize, maxWidth});
    return size.width <= maxWidth + 1 && size.height <= MAX_INNER_LABEL_HEIGHT;
  };
  const fontSize = findFittingSize(15, 13, doesFit);
  return doesFit(fontSize) ? {fontSize, maxWidth} : null;
}

function layOutSegments(
  drawing: Drawing,
  tape: Tape,
  scale: Scale,
  isLine?: boolean,
) {
  const boundaries = listBoundaries(tape);
  return tape.segments.map((segment, index) => {
    const [from, to] = boundaries.slice(index);
    const [left, right] = [scale(from), scale(to)];
    const innerStyle = isLine
      ? null
      : findInnerLabelStyle(drawing, segment.label, right - left);
    return {...segment, from, to, left, right, innerStyle};
  });
}

function drawBraces(
  row: Drawing,
  braces: Brace[],
  scale: Scale,
  offsetY: number,
): void {
  for (const [side, direction] of [
    ['above', UP],
    ['below', DOWN],
  ] as const) {
    const spans = braces
      .filter(brace => brace.side === side)
      .map(brace => ({...brace, from: scale(brace.from), to: scale(brace.to)}));
    drawStackedBraces(row, spans, direction[1] * offsetY, direction);
  }
}

export function drawTapeDiagram(
  drawing: Drawing,
  {tapes, isLine}: FigureOf<'tapeDiagram'>,
): void {
  const {rowWidth, addRow} = createRowLayout(
    drawing,
    tapes.map(tape => tape.label),
  );
  const listStops = (tape: Tape) => [
    ...listBoundaries(tape),
    ...(tape.braces ?? []).flatMap(({from, to}) => [from, to]),
  ];
  const scale = createSpreadScale(
    tapes.flatMap(listStops),
    rowWidth,
    MIN_SEGMENT_WIDTH,
  );
  const segmentRows = tapes.map(tape =>
    layOutSegments(drawing, tape, scale, isLine),
  );
  const labelHeights = segmentRows
    .flat()
    .map(({label, innerStyle}) =>
      innerStyle ? drawing.measureLabel(label, innerStyle).height + 6 : 0,
    );
  const halfHeight =
    (isLine ? LINE_TICK_HEIGHT : Math.max(MIN_TAPE_HEIGHT, ...labelHeights)) /
    2;

  const rowOffsets = tapes.map(({label, braces = []}, tapeIndex) => {
    const row = drawing.createLayer();
    const segments = segmentRows[tapeIndex];
    // A highlighted outline is drawn last, so that its neighbours do not cover it.
    for (const segment of [...segments].sort(
      (left, right) =>
        Number(!!left.isHighlighted) - Number(!!right.isHighlighted),
    )) {
      const {left, right, innerStyle} = segment;
      const box = {left, right, top: -halfHeight, bottom: halfHeight};
      if (isLine) {
        row.addHorizontalLine(0, left, right, {
          ...getStrokePaint(segment),
          strokeWidth: segment.isDashed ? 2 : 3.5,
        });
        [left, right].forEach(x =>
          row.addVerticalLine(x, box.top, box.bottom, INK_PAINT),
        );
      } else {
        row.addRect(box, getAreaPaint(segment));
      }
      if (innerStyle) {
        row.addLabelInBox(segment.label, box, innerStyle);
      }
    }

    const isAboveTaken =
      braces.length > 0
        ? braces.every(brace => brace.side === 'above')
        : tapeIndex > 0 && !isLine;
    const labelBraces = segments
      .filter(segment => segment.label && !segment.innerStyle)
      .map((segment): Brace => ({
        ...segment,
        side: isAboveTaken ? 'below' : 'above',
      }));
    drawBraces(
      row,
      [...labelBraces, ...braces],
      scale,
      isLine ? 3 : halfHeight + 1,
    );
    return addRow(row, label, 12);
  });

  // Guides join the positions that two neighbouring tapes have in common.
  tapes.slice(1).forEach((tape, index) => {
    const upperStops = new Set(listStops(tapes[index]).map(scale));
    for (const x of new Set(listStops(tape).map(scale))) {
      const guide = {
        left: x,
        right: x,
        top: rowOffsets[index] + halfHeight,
        bottom: rowOffsets[index + 1] - halfHeight,
      };
      if (upperStops.has(x) && !drawing.overlapsLabel(guide)) {
        drawing.addVerticalLine(x, guide.top, guide.bottom, {
          ...THIN_PAINT,
          isDashed: true,
        });
      }
    }
  });
}
