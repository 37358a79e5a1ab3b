import type {FigureOf} from '@pintoku/common';
import type {Drawing} from '../drawing/Drawing';
import {listCenters} from '../drawing/layout';
import {getAreaPaint, INK_PAINT} from '../drawing/paints';
import {createBox, type Point} from '../drawing/vectors';

const TERM_STYLE = {fontSize: 26};
const PART_STYLE = {fontSize: 20};
const STEM_LENGTH = 18;

export function drawNumberBond(
  drawing: Drawing,
  {terms, splitIndex, parts}: FigureOf<'numberBond'>,
): void {
  const termCenters = listCenters(
    terms.map(term => drawing.measureLabel(term, TERM_STYLE).width),
    10,
  );
  terms.forEach((term, index) =>
    drawing.addLabel(term, {at: [termCenters[index], 0]}, TERM_STYLE),
  );

  const stemX = termCenters[splitIndex] ?? 0;
  const stemY = drawing.bounds.bottom + 1;
  const labelSize = drawing.measureLabels(
    parts.map(part => part.label),
    PART_STYLE,
  );
  const height = Math.max(40, labelSize.height + 12);
  const width = Math.max(height, labelSize.width + 16);
  listCenters(
    parts.map(() => width),
    14,
  ).forEach((offsetX, index) => {
    const center: Point = [stemX + offsetX, stemY + STEM_LENGTH + height / 2];
    drawing.addLine(
      [[stemX + Math.sign(offsetX) * 3, stemY], center],
      INK_PAINT,
    );
    drawing.addRect(
      createBox(center, width, height),
      getAreaPaint(parts[index]),
      height / 2,
    );
    drawing.addLabel(parts[index].label, {at: center}, PART_STYLE);
  });
}
