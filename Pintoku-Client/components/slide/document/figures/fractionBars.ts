import type {FigureOf} from '@pintoku/common';
import {range} from 'es-toolkit';
import {drawBrace, drawStrike} from '../drawing/annotations';
import {countItems, listRunIndexes} from '../drawing/counterRuns';
import type {Drawing} from '../drawing/Drawing';
import {createRowLayout} from '../drawing/layout';
import {getStrokePaint, INK_PAINT, type Paint} from '../drawing/paints';
import {getBounds, listCorners, padBox, UP, type Box} from '../drawing/vectors';

type Bar = FigureOf<'fractionBars'>['bars'][number];

const WHOLE_GAP = 7;
const MIN_PART_WIDTH = 1.6;

function countWholes({runs, denominator}: Bar): number {
  return Math.max(1, Math.ceil(countItems(runs) / denominator));
}

function drawBar(
  row: Drawing,
  bar: Bar,
  getWholeBox: (index: number) => Box,
): void {
  const {denominator, coarseDenominator, runs} = bar;
  const wholeWidth = getWholeBox(0).right;
  const partWidth = wholeWidth / denominator;
  const getPartBox = (index: number): Box => {
    const whole = getWholeBox(Math.floor(index / denominator));
    const left = whole.left + (index % denominator) * partWidth;
    return {...whole, left, right: left + partWidth};
  };
  const drawCuts = ({left, top, bottom}: Box, count: number, paint: Paint) =>
    range(wholeWidth / count < MIN_PART_WIDTH ? 0 : count)
      .slice(1)
      .forEach(index =>
        row.addVerticalLine(
          left + (index * wholeWidth) / count,
          top,
          bottom,
          paint,
        ),
      );
  const runIndexes = listRunIndexes(runs);

  for (const wholeIndex of range(countWholes(bar))) {
    const whole = getWholeBox(wholeIndex);
    const spans = runs.flatMap(
      ({tone = 'primary', isCrossed, isHighlighted}, runIndex) => {
        const parts = runIndexes[runIndex]
          .filter(index => Math.floor(index / denominator) === wholeIndex)
          .map(getPartBox);
        return parts.length > 0
          ? [
              {
                tone,
                isCrossed,
                isHighlighted,
                parts,
                box: getBounds(parts.flatMap(listCorners)),
              },
            ]
          : [];
      },
    );
    spans.forEach(({box, tone, isCrossed}) =>
      row.addRect(box, {
        fill: `${tone}Solid`,
        fillOpacity: isCrossed ? 0.25 : 0.7,
      }),
    );
    drawCuts(whole, denominator, {
      stroke: 'textMuted',
      strokeWidth: partWidth < 6 ? 0.5 : 1,
      isDashed: !!coarseDenominator && partWidth >= 6,
    });
    drawCuts(whole, coarseDenominator ?? 1, INK_PAINT);
    row.addRect(whole, INK_PAINT);
    for (const span of spans) {
      if (span.isHighlighted) {
        row.addRect(span.box, getStrokePaint(span));
      }
      if (span.isCrossed) {
        (partWidth < 8 ? [span.box] : span.parts).forEach(box =>
          drawStrike(row, padBox(box, -2), {...INK_PAINT, strokeWidth: 1.3}),
        );
      }
    }
  }
}

export function drawFractionBars(
  drawing: Drawing,
  {bars}: FigureOf<'fractionBars'>,
): void {
  const {rowWidth, addRow} = createRowLayout(
    drawing,
    bars.map(bar => bar.label),
  );
  const wholeCount = Math.max(...bars.map(countWholes));
  const columnCount = Math.ceil(
    wholeCount / Math.ceil(wholeCount / (wholeCount > 12 ? 10 : 4)),
  );
  const pitch = (rowWidth + WHOLE_GAP) / columnCount;
  const height = wholeCount > columnCount ? 20 : 32;
  const getWholeBox = (index: number): Box => {
    const left = (index % columnCount) * pitch;
    const top =
      Math.floor(index / columnCount) * (height + WHOLE_GAP) - height / 2;
    return {left, top, right: left + pitch - WHOLE_GAP, bottom: top + height};
  };

  bars.forEach((bar, barIndex) => {
    const row = drawing.createLayer();
    drawBar(row, bar, getWholeBox);
    if (barIndex === 0) {
      const {top, right} = getWholeBox(0);
      drawBrace(
        row,
        [
          [0, top - 2],
          [right, top - 2],
        ],
        UP,
        {label: '1', tone: 'muted'},
      );
    }
    addRow(row, bar.label, 12);
  });
}
