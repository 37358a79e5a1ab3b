import type {FigureOf} from '@pintoku/common';
import {drawDot, drawSpanArrows} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {createSpreadScale} from '../drawing/layout';
import {
  CAPTION_STYLE,
  getLabelStyle,
  getStrokePaint,
  INK_PAINT,
} from '../drawing/paints';
import {DOWN, RIGHT, UP} from '../drawing/vectors';

const LINE_OFFSET = 16;

export function drawDoubleNumberLine(
  drawing: Drawing,
  figure: FigureOf<'doubleNumberLine'>,
): void {
  const {topLabel, bottomLabel, arrows = []} = figure;
  const marks = figure.marks.some(mark => mark.position === 0)
    ? figure.marks
    : [{position: 0, top: '0', bottom: '0'}, ...figure.marks];
  const unitStyle = {
    ...CAPTION_STYLE,
    fontSize: 13,
    maxWidth: drawing.width / 4,
  };
  const unitSize = drawing.measureLabels([topLabel, bottomLabel], unitStyle);
  const markWidth = drawing.measureLabels(
    marks.flatMap(mark => [mark.top, mark.bottom]),
  ).width;
  const lineLength = drawing.width - unitSize.width - 12;
  const lineOffset = Math.max(LINE_OFFSET, unitSize.height / 2 + 2);
  const scale = createSpreadScale(
    [
      ...marks.map(mark => mark.position),
      ...arrows.flatMap(({from, to}) => [from, to]),
    ],
    lineLength - Math.max(14, markWidth / 2 + 2),
    Math.max(32, markWidth + 6),
  );

  for (const mark of marks) {
    drawing.addVerticalLine(
      scale(mark.position),
      -lineOffset - 6,
      lineOffset + 6,
      {
        ...getStrokePaint(mark),
        strokeWidth: mark.isHighlighted || mark.position === 0 ? 2 : 1.2,
      },
    );
  }
  for (const [side, direction, unitLabel] of [
    ['top', UP, topLabel],
    ['bottom', DOWN, bottomLabel],
  ] as const) {
    const y = direction[1] * lineOffset;
    drawing.addHorizontalLine(y, 0, lineLength, INK_PAINT);
    const labelEdges = marks.map(mark => {
      const x = scale(mark.position);
      if (mark.tone || mark.isHighlighted) {
        drawDot(drawing, [x, y], mark, 3);
      }
      const at: [number, number] = [x, y + direction[1] * 6];
      return Math.abs(
        drawing.placeLabel(mark[side], [{at, direction}], getLabelStyle(mark))[
          side
        ],
      );
    });
    drawing.placeLabel(
      unitLabel,
      [{at: [lineLength + 2, y], direction: RIGHT}],
      unitStyle,
    );
    drawSpanArrows(
      drawing,
      arrows.map(arrow => ({
        ...arrow,
        from: scale(arrow.from),
        to: scale(arrow.to),
      })),
      direction[1] * (Math.max(...labelEdges) + 2),
      direction,
    );
  }
}
