import type {FigureOf} from '@pintoku/common';
import {clamp, sum} from 'es-toolkit';
import {drawArrow, drawCurvedArrow} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {findFittingSize} from '../drawing/layout';
import {getLabelStyle} from '../drawing/paints';
import {DOWN, getCenter, RIGHT, UP} from '../drawing/vectors';

type Line = FigureOf<'expression'>['lines'][number];

const LINE_GAP = 14;
const NOTE_ARROW_LENGTH = 20;
const SIDE_ARROW_WIDTH = 24;
const SIDE_NOTE_STYLE = {
  ...getLabelStyle({tone: 'secondary'}, 14),
  maxWidth: 100,
};
/** Lines shrink below this size only to fit the width. */
const PREFERRED_MIN_FONT_SIZE = 19;
/** In em, with the space after it. */
const EQUALS_SIGN_WIDTH = 1.24;

/** Arcs from a second term go below the line, as when (a＋b)(c＋d) is expanded. */
function createLine(drawing: Drawing, line: Line, fontSize: number): Drawing {
  const layer = drawing.createLayer();
  const style = getLabelStyle(line, fontSize);
  const {left, top} = layer.addLabel(line.text, {at: [0, 0]}, style);
  const {markBoxes} = layer.measureLabel(line.text, style);
  const arcs = (line.arcs ?? []).filter(
    arc => markBoxes[arc.fromIndex] && markBoxes[arc.toIndex],
  );

  for (const {fromIndex, toIndex} of arcs) {
    const isAbove = fromIndex === arcs[0].fromIndex;
    const [from, to] = [markBoxes[fromIndex], markBoxes[toIndex]].map(
      (box): [number, number] => [
        left + getCenter(box)[0],
        top + (isAbove ? box.top - 1 : box.bottom + 1),
      ],
    );
    const depth =
      clamp(Math.abs(to[0] - from[0]) / 4.5, 9, 26) +
      Math.abs(to[1] - from[1]) / 2;
    drawCurvedArrow(
      layer,
      [from, to],
      isAbove ? UP : DOWN,
      {tone: isAbove ? 'primary' : 'secondary'},
      depth,
    );
  }
  return layer;
}

function createNote(
  drawing: Drawing,
  note: string,
  hasArrow: boolean,
): Drawing {
  const layer = drawing.createLayer();
  if (hasArrow) {
    drawArrow(
      layer,
      [
        [0, -NOTE_ARROW_LENGTH / 2],
        [0, NOTE_ARROW_LENGTH / 2],
      ],
      {stroke: 'secondaryInk', strokeWidth: 2},
    );
  }
  layer.addLabel(
    note,
    {at: [7, 0], direction: RIGHT},
    {...SIDE_NOTE_STYLE, maxWidth: drawing.width - 20},
  );
  return layer;
}

function isContinuation({text}: Line): boolean {
  return /^\$? ?[=＝]/.test(text);
}

/** Lines are centred, unless they continue one calculation: then they share their left edge, as in a notebook. */
function layOutLines(drawing: Drawing, lines: Line[], fontSize: number) {
  const isCalculation = lines.some(isContinuation);
  const sizes = lines.map(line =>
    drawing.measureLabel(line.text, {fontSize, maxWidth: Infinity}),
  );
  const indents = lines.map(line =>
    isCalculation && !isContinuation(line) ? EQUALS_SIGN_WIDTH * fontSize : 0,
  );
  const width = Math.max(
    ...sizes.map((size, index) => size.width + indents[index]),
  );
  return {
    width,
    height: sum(sizes.map(size => size.height + LINE_GAP)),
    centers: sizes.map((size, index) => {
      const freeWidth =
        Math.max(0, Math.min(width, drawing.width) - size.width) / 2;
      return isCalculation
        ? Math.min(indents[index] - freeWidth, freeWidth)
        : 0;
    }),
  };
}

export function drawExpression(
  drawing: Drawing,
  {lines}: FigureOf<'expression'>,
): void {
  const notes = lines.slice(1).flatMap(line => line.note ?? []);
  const noteSize = drawing.measureLabels(notes, SIDE_NOTE_STYLE);
  const doesFit = (size: number, width: number, height: number) => {
    const layout = layOutLines(drawing, lines, size);
    return (
      layout.width <= width &&
      (size <= PREFERRED_MIN_FONT_SIZE || layout.height <= height)
    );
  };
  // Notes beside the lines save height, where the lines leave room for them.
  const narrowWidth = drawing.width - noteSize.width - SIDE_ARROW_WIDTH;
  const hasSideNotes =
    notes.length > 0 && doesFit(PREFERRED_MIN_FONT_SIZE, narrowWidth, 0);
  const fontSize = findFittingSize(26, 15, size =>
    hasSideNotes
      ? doesFit(size, narrowWidth, drawing.height)
      : doesFit(
          size,
          drawing.width - 6,
          drawing.height - notes.length * NOTE_ARROW_LENGTH,
        ),
  );
  const {width, centers} = layOutLines(drawing, lines, fontSize);

  let previousY = 0;
  lines.forEach((line, index) => {
    const isSideNote = hasSideNotes && index > 0;
    if (line.note && !isSideNote) {
      const note = createNote(drawing, line.note, index > 0);
      // The arrow stays under the middle of the line unless the note needs the room.
      const offsetX =
        index > 0
          ? Math.min(0, drawing.width / 2 - note.bounds.right)
          : -getCenter(note.bounds)[0];
      drawing.addLayerBelow(note, 4, offsetX);
    }
    const noteGap = isSideNote
      ? Math.max(LINE_GAP, noteSize.height - fontSize)
      : 6;
    const y = drawing.addLayerBelow(
      createLine(drawing, line, fontSize),
      line.note ? noteGap : LINE_GAP,
      centers[index],
    );
    if (line.note && isSideNote) {
      const x = width / 2 + 9;
      drawCurvedArrow(
        drawing,
        [
          [x, previousY + 3],
          [x, y - 3],
        ],
        RIGHT,
        {},
        8,
      );
      drawing.addLabel(
        line.note,
        {at: [x + 10, (previousY + y) / 2], direction: RIGHT},
        SIDE_NOTE_STYLE,
      );
    }
    previousY = y;
  });
  if (!hasSideNotes) {
    const {left, right, top} = drawing.bounds;
    drawing.extendBounds([
      [-right, top],
      [-left, top],
    ]);
  }
}
