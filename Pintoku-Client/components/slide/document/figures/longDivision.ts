import type {FigureOf} from '@pintoku/common';
import {
  drawDigitRows,
  drawDigits,
  getDigitPitch,
  RULE_PAINT,
} from '../drawing/digitRows';
import type {Drawing} from '../drawing/Drawing';
import {sampleCurve} from '../drawing/vectors';

type LongDivision = FigureOf<'longDivision'>;

const BRACKET_WIDTH = 9;

export function drawLongDivision(
  drawing: Drawing,
  {divisor, dividend, quotient, rows}: LongDivision,
): void {
  const allRows: LongDivision['rows'] = [
    {cells: quotient},
    {cells: dividend},
    ...rows,
  ];
  const pitch = getDigitPitch(
    drawing,
    allRows,
    divisor.length + dividend.length + 0.5,
  );
  const bottoms = drawDigitRows(drawing, allRows, dividend.length, pitch);
  const [bracketTop, bracketBottom] = bottoms;
  const bracketX = -dividend.length * pitch - BRACKET_WIDTH;

  drawDigits(drawing, divisor, [bracketX + 2, bracketBottom], pitch);
  const bracket = sampleCurve(ratio => [
    bracketX + BRACKET_WIDTH * 3.2 * ratio * (1 - ratio),
    bracketTop + (bracketBottom - bracketTop - 2) * ratio,
  ]);
  drawing.addLine([[2, bracketTop], ...bracket], RULE_PAINT);

  const getLeft = ({cells}: (typeof allRows)[number]) =>
    -(
      cells.length -
      Math.max(
        0,
        cells.findIndex(cell => cell.digit),
      )
    ) * pitch;
  allRows.forEach((row, index) => {
    if (row.hasRuleBelow) {
      drawing.addHorizontalLine(
        bottoms[index],
        Math.min(getLeft(row), getLeft(allRows[index - 1])),
        2,
        RULE_PAINT,
      );
    }
  });
}
