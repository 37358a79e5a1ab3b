import type {FigureOf} from '@pintoku/common';
import {
  drawDigitRows,
  drawDigits,
  getDigitPitch,
  RULE_PAINT,
} from '../drawing/digitRows';
import type {Drawing} from '../drawing/Drawing';
import {findFittingSize} from '../drawing/layout';
import {CAPTION_STYLE} from '../drawing/paints';
import {UP} from '../drawing/vectors';

const OPERATOR_SIGNS = {'+': '＋', '-': '−', '×': '×'};
const MIN_PLACE_FONT_SIZE = 11;

export function drawColumn(
  drawing: Drawing,
  {rows, placeLabels = []}: FigureOf<'column'>,
): void {
  const digitCount = Math.max(
    placeLabels.length,
    ...rows.map(row => row.cells.length),
  );
  // The sign stands just left of the operands, above the longer products.
  const operandRows = rows.slice(0, rows.findIndex(row => row.operator) + 1);
  const operandDigitCount = Math.max(
    0,
    ...[...operandRows, ...rows.filter(row => row.operator)].map(
      ({cells}) =>
        cells.length -
        Math.max(
          0,
          cells.findIndex(cell => cell.digit),
        ),
    ),
  );
  const columnCount = Math.max(digitCount, operandDigitCount + 1);
  const getPlaceWidth = (fontSize: number) =>
    drawing.measureLabels(placeLabels, {fontSize}).width + 3;
  const pitch = Math.max(
    getDigitPitch(drawing, rows, columnCount),
    Math.min(getPlaceWidth(MIN_PLACE_FONT_SIZE), 44),
  );

  drawDigitRows(drawing, rows, digitCount, pitch).forEach((bottom, index) => {
    const {operator, hasRuleBelow} = rows[index];
    if (operator) {
      drawDigits(
        drawing,
        [{digit: OPERATOR_SIGNS[operator]}],
        [-operandDigitCount * pitch, bottom],
        pitch,
      );
    }
    if (hasRuleBelow) {
      drawing.addHorizontalLine(bottom, -columnCount * pitch, 2, RULE_PAINT);
    }
  });
  const fontSize = findFittingSize(
    14,
    MIN_PLACE_FONT_SIZE,
    size => getPlaceWidth(size) <= pitch,
  );
  placeLabels.forEach((label, index) =>
    drawing.placeLabel(
      label,
      [{at: [-(placeLabels.length - index - 0.5) * pitch, 0], direction: UP}],
      {...CAPTION_STYLE, fontSize, maxWidth: pitch - 3},
    ),
  );
}
