import type {FigureOf} from '@pintoku/common';
import {drawStrike} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {createRowLayout, listCenters, wrapIntoLines} from '../drawing/layout';
import {
  applyDefaultTone,
  getAreaPaint,
  getStrokePaint,
  type Paint,
} from '../drawing/paints';
import {createBox, sampleArc} from '../drawing/vectors';

type Pan = FigureOf<'balance'>['balances'][number]['left'];

const ITEM_GAP = 2;
const PAN_GAP = 22;
const BEAM_Y = 17;
const FRAME_PAINT: Paint = {stroke: 'mutedInk', strokeWidth: 3};
const BODY_PAINT: Paint = {
  stroke: 'mutedInk',
  strokeWidth: 1.6,
  fill: 'mutedSoft',
};

/** Stacks the items upward from the pan's rim at y = 0. */
function drawPan(
  row: Drawing,
  items: Pan,
  centerX: number,
  panWidth: number,
  minItemSize: number,
): void {
  row.addVerticalLine(centerX, 6, BEAM_Y, FRAME_PAINT);
  row.addPolygon(
    sampleArc([centerX, 0], panWidth / 2, 180, 360, 8),
    BODY_PAINT,
  );

  const labelStyle = {fontSize: minItemSize < 30 ? 14 : 17};
  const height = Math.max(
    minItemSize,
    row.measureLabels(
      items.map(item => item.label),
      labelStyle,
    ).height + 6,
  );
  const widths = items.map(({label}) =>
    Math.max(minItemSize, row.measureLabel(label, labelStyle).width + 12),
  );
  wrapIntoLines(widths, panWidth, ITEM_GAP).forEach((indexes, lineIndex) => {
    const centers = listCenters(
      indexes.map(index => widths[index]),
      ITEM_GAP,
    );
    indexes.forEach((index, position) => {
      const isBox = items[index].shape === 'box';
      const item = applyDefaultTone(
        items[index],
        isBox ? 'primary' : 'secondary',
      );
      const box = createBox(
        [
          centerX + centers[position],
          -(lineIndex + 0.5) * (height + ITEM_GAP) - 0.5,
        ],
        widths[index],
        height,
      );
      row.addRect(
        box,
        {
          ...getAreaPaint(item),
          fillOpacity: item.isCrossed ? 0.3 : 1,
          isDashed: item.isCrossed,
        },
        isBox ? 4 : Math.min(height, widths[index]) / 2,
      );
      row.addLabelInBox(item.label, box, labelStyle);
      if (item.isCrossed) {
        drawStrike(row, box, getStrokePaint({tone: 'primary'}));
      }
    });
  });
}

export function drawBalance(
  drawing: Drawing,
  {balances}: FigureOf<'balance'>,
): void {
  const {rowWidth, addRow} = createRowLayout(
    drawing,
    balances.map(balance => balance.label),
    0.12,
  );
  const width = Math.min(rowWidth, 300);
  const panWidth = (width - PAN_GAP) / 2;
  const maxItemCount = Math.max(
    ...balances.flatMap(({left, right}) => [left.length, right.length]),
  );
  const minItemSize = maxItemCount * balances.length > 4 ? 25 : 36;

  for (const {left, right, label} of balances) {
    const row = drawing.createLayer();
    const pivotX = width / 2;
    drawPan(row, left, panWidth / 2, panWidth, minItemSize);
    drawPan(row, right, width - panWidth / 2, panWidth, minItemSize);
    row.addHorizontalLine(
      BEAM_Y,
      panWidth / 2,
      width - panWidth / 2,
      FRAME_PAINT,
    );
    row.addPolygon(
      [
        [pivotX, BEAM_Y],
        [pivotX + 15, BEAM_Y + 20],
        [pivotX - 15, BEAM_Y + 20],
      ],
      BODY_PAINT,
    );
    row.addCircle([pivotX, BEAM_Y], 4, {...BODY_PAINT, fill: 'accentSolid'});
    addRow(row, label, 10);
  }
}
