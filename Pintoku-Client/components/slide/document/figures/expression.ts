import type {FigureOf} from '@pintoku/common';
import {drawArrow, drawCurvedArrow} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {findFittingSize} from '../drawing/layout';
import {getLabelStyle} from '../drawing/paints';
import {clamp, DOWN, getCenter, RIGHT, UP} from '../drawing/vectors';

type Line = FigureOf<'expression'>['lines'][number];

const NOTE_ARROW_LENGTH = 20;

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
    {...getLabelStyle({tone: 'secondary'}, 14), maxWidth: drawing.width - 20},
  );
  return layer;
}

export function drawExpression(
  drawing: Drawing,
  {lines}: FigureOf<'expression'>,
): void {
  const texts = lines.map(line => line.text);
  const notesHeight =
    lines.filter(line => line.note).length * (NOTE_ARROW_LENGTH + 8);
  const fontSize = findFittingSize(26, 15, size => {
    const {width, height} = drawing.measureLabels(texts, {
      fontSize: size,
      maxWidth: Infinity,
    });
    return (
      width <= drawing.width &&
      (size <= 19 ||
        (height + 8) * lines.length + notesHeight <= drawing.height)
    );
  });

  lines.forEach((line, index) => {
    if (line.note) {
      const note = createNote(drawing, line.note, index > 0);
      // The arrow stays under the middle of the line unless the note needs the room.
      const offsetX =
        index > 0
          ? Math.min(0, drawing.width / 2 - note.bounds.right)
          : -getCenter(note.bounds)[0];
      drawing.addLayerBelow(note, 4, offsetX);
    }
    drawing.addLayerBelow(
      createLine(drawing, line, fontSize),
      line.note ? 4 : 10,
    );
  });
  const {left, right, top} = drawing.bounds;
  drawing.extendBounds([
    [-right, top],
    [-left, top],
  ]);
}
