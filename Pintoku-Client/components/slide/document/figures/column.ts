import type {FigureOf} from '@pintoku/common';
import {
  drawDigitRows,
  drawDigits,
  getDigitPitch,
  RULE_PAINT,
} from '../drawing/digitRows';
import type {Drawing} from '../drawing/Drawing';
import {findFittingSize} from '../drawing/layout';
import {THIN_PAINT} from '../drawing/paints';
import {createBox} from '../drawing/vectors';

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
  const getPlaceWidth = (size: number, isRotated: boolean) =>
    drawing.measureLabels(placeLabels, {
      fontSize: size,
      maxWidth: isRotated ? undefined : 0,
      isVertical: isRotated,
    }).width + 2;
  // A table of large numbers names its places in vertical writing, as textbooks do.
  const isVertical =
    getPlaceWidth(MIN_PLACE_FONT_SIZE, false) * digitCount > drawing.width &&
    !placeLabels.some(label => label.includes('$'));
  const pitch = Math.max(
    getDigitPitch(drawing, rows, columnCount),
    getPlaceWidth(MIN_PLACE_FONT_SIZE, isVertical),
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
    size => getPlaceWidth(size, isVertical) <= pitch,
  );
  const placeStyle = {
    fontSize,
    isVertical,
    maxWidth: isVertical ? undefined : pitch - 3,
  };
  const headerHeight =
    drawing.measureLabels(placeLabels, placeStyle).height + 5;
  // Without a header cell around them, 十 and 一 would read as a plus and a minus sign.
  placeLabels.forEach((label, index) => {
    const box = createBox(
      [-(placeLabels.length - index - 0.5) * pitch, -headerHeight / 2 - 2],
      pitch,
      headerHeight,
    );
    drawing.addRect(box, {...THIN_PAINT, strokeWidth: 0.8, fill: 'mutedSoft'});
    drawing.addLabelInBox(label, box, placeStyle);
  });
}
