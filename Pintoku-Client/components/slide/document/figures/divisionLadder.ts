import type {FigureOf} from '@pintoku/common';
import {clamp} from 'es-toolkit';
import type {Drawing} from '../drawing/Drawing';
import {getLabelStyle, INK_PAINT} from '../drawing/paints';
import {LEFT, sampleCurve} from '../drawing/vectors';

export function drawDivisionLadder(
  drawing: Drawing,
  {rows}: FigureOf<'divisionLadder'>,
): void {
  const fontSize = Math.round(
    clamp(drawing.height / rows.length / 1.6, 16, 23),
  );
  const valueSize = drawing.measureLabels(
    rows.flatMap(row => row.values),
    {fontSize},
  );
  const columnWidth = valueSize.width + 16;
  const rowHeight = valueSize.height + 8;
  const right =
    Math.max(...rows.map(row => row.values.length)) * columnWidth + 8;

  rows.forEach((row, rowIndex) => {
    const y = rowIndex * rowHeight;
    row.values.forEach((value, index) =>
      drawing.addLabel(
        value,
        {at: [(index + 1) * columnWidth + 4, y], direction: LEFT},
        getLabelStyle(row.divisor ? {} : row, fontSize),
      ),
    );
    if (row.divisor) {
      const bracket = sampleCurve(ratio => [
        26 * ratio * (1 - ratio),
        y + rowHeight / 2 - (rowHeight - 4) * (1 - ratio),
      ]);
      drawing.addLine([...bracket, [right, y + rowHeight / 2]], INK_PAINT);
      drawing.addLabel(
        row.divisor,
        {at: [-3, y], direction: LEFT},
        getLabelStyle({...row, tone: row.tone ?? 'primary'}, fontSize),
      );
    }
  });
}
