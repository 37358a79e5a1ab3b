import type {FigureOf} from '@pintoku/common';
import {
  drawArrow,
  drawBrace,
  drawCurvedArrow,
  drawDot,
} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {
  createLinearScale,
  doSpansOverlap,
  findFittingSize,
  listTicks,
  stackSpans,
  type Scale,
} from '../drawing/layout';
import {
  applyDefaultTone,
  getLabelStyle,
  getStrokePaint,
  INK_PAINT,
  THIN_PAINT,
} from '../drawing/paints';
import {DOWN, UP} from '../drawing/vectors';

type NumberLine = FigureOf<'numberLine'>;

const OVERHANG = 10;
const MIN_TICK_SPACING = 2.4;
const MIN_LABEL_SPACING = 20;

function drawAxis(
  drawing: Drawing,
  {range, tickStep, ticks}: NumberLine,
  scale: Scale,
): void {
  if (tickStep && scale(range[0] + tickStep) >= MIN_TICK_SPACING) {
    const origin = ticks[0]?.value ?? range[0];
    const isAlignedWithZero =
      listTicks([range[0], range[0]], tickStep).length > 0;
    const start = isAlignedWithZero ? 0 : origin;
    for (const offset of listTicks(
      [range[0] - start, range[1] - start],
      tickStep,
    )) {
      drawing.addVerticalLine(scale(start + offset), -4.5, 4.5, {
        ...THIN_PAINT,
        stroke: 'textMuted',
      });
    }
  }
  drawing.addHorizontalLine(
    0,
    -OVERHANG,
    scale(range[1]) + OVERHANG,
    INK_PAINT,
  );

  const sortedTicks = [...ticks].sort(
    (left, right) => left.value - right.value,
  );
  const fontSize = findFittingSize(16, 12, size =>
    sortedTicks.slice(1).every((tick, index) => {
      const previous = sortedTicks[index];
      const {width} = drawing.measureLabels([previous.label, tick.label], {
        fontSize: size,
      });
      return scale(tick.value) - scale(previous.value) >= width + 5;
    }),
  );
  sortedTicks.forEach(({value}) =>
    drawing.addVerticalLine(scale(value), -8, 8, INK_PAINT),
  );
  sortedTicks.forEach(({value, label}) =>
    drawing.placeLabel(label, [{at: [scale(value), 8], direction: DOWN}], {
      fontSize,
    }),
  );
}

/** Consecutive moves are hops. Moves that overlap are straight arrows, one above the other in their order. */
function drawMoves(
  drawing: Drawing,
  arrows: NonNullable<NumberLine['arrows']>,
  scale: Scale,
): void {
  const getFreeY = (value: number) =>
    Math.min(
      -9,
      ...drawing.labels
        .filter(
          ({box}) =>
            box.left - 4 < scale(value) && scale(value) < box.right + 4,
        )
        .map(({box}) => box.top - 2),
    );
  const baseY = Math.min(-9, drawing.bounds.top - 2);
  const hasOverlap = arrows.some((arrow, index) =>
    arrows.slice(0, index).some(other => doSpansOverlap(arrow, other)),
  );
  const moves = arrows.map(arrow => ({
    ...applyDefaultTone(arrow, 'secondary'),
    ends: [arrow.from, arrow.to].map(value => ({
      x: scale(value),
      freeY: getFreeY(value),
    })),
  }));

  stackSpans(
    moves,
    (move, clearance) => {
      const [from, to] = move.ends;
      const y = hasOverlap ? baseY - clearance - 9 : baseY;
      for (const {x, freeY} of move.ends.filter(end => end.freeY - y > 2)) {
        drawing.addVerticalLine(x, freeY, y, {
          ...THIN_PAINT,
          isDashed: true,
          isBackground: true,
        });
      }
      if (!hasOverlap) {
        drawCurvedArrow(
          drawing,
          [
            [from.x, y],
            [to.x, y],
          ],
          UP,
          move,
        );
        return 0;
      }
      drawArrow(
        drawing,
        [
          [from.x, y],
          [to.x, y],
        ],
        getStrokePaint(move),
      );
      const labelStyle = {...getLabelStyle(move, 15), hasBackdrop: true};
      return (
        baseY -
        drawing.placeLabel(
          move.label,
          [{at: [(from.x + to.x) / 2, y - 2], direction: UP}],
          labelStyle,
        ).top
      );
    },
    move => moves.indexOf(move),
  );
}

export function drawNumberLine(drawing: Drawing, figure: NumberLine): void {
  const {range, ticks, arrows = []} = figure;
  const points = (figure.points ?? []).map(point =>
    applyDefaultTone(point, 'primary'),
  );
  const intervals = (figure.intervals ?? []).map(interval =>
    applyDefaultTone(interval, 'accent'),
  );
  const endLabels = [...ticks, ...points]
    .filter(({value}) => range.includes(value))
    .map(({label}) => label);
  const margin = Math.max(
    2 * OVERHANG,
    Math.min(drawing.measureLabels(endLabels).width, drawing.width / 3),
  );
  const scale = createLinearScale(range, drawing.width - margin);

  for (const {from, to, tone, isHighlighted} of intervals) {
    const box = {
      left: scale(Math.min(from, to)),
      right: scale(Math.max(from, to)),
      top: -6,
      bottom: 6,
    };
    drawing.addRect(
      box,
      {fill: `${tone}Solid`, fillOpacity: 0.6, isHighlighted},
      2,
    );
  }
  drawAxis(drawing, figure, scale);
  points.forEach(point =>
    drawDot(drawing, [scale(point.value), 0], point, 4.5),
  );
  for (const point of points) {
    // Arrows land on the line from above, so their points are named below it.
    const isBelow =
      arrows.length > 0 &&
      ticks.every(
        tick =>
          Math.abs(scale(tick.value) - scale(point.value)) > MIN_LABEL_SPACING,
      );
    const direction = isBelow ? DOWN : UP;
    drawing.placeLabel(
      point.label,
      [{at: [scale(point.value), 8 * direction[1]], direction}],
      getLabelStyle(point),
    );
  }

  const pointLabelDepth = Math.max(0, -drawing.bounds.top - 8);
  stackSpans(
    intervals.filter(interval => interval.label),
    (interval, clearance) => {
      const y = -8 - pointLabelDepth;
      const ends = [scale(interval.from), scale(interval.to)];
      for (const x of ends.filter(
        end =>
          !drawing.overlapsLabel({left: end, right: end, top: y, bottom: -8}),
      )) {
        drawing.addVerticalLine(x, -8, y, {...THIN_PAINT, isDashed: true});
      }
      return drawBrace(
        drawing,
        [
          [ends[0], y],
          [ends[1], y],
        ],
        UP,
        interval,
        clearance,
      );
    },
  );
  drawMoves(drawing, arrows, scale);
}
