import type {SingleFigure} from '@pintoku/common';
import {listIntegers} from '../../math/integers';
import {getPolarPosition} from '../formulas/planeFigures';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  fitSizes,
  type Point,
} from './drawing';

/** With `marksSides`, equal sides carry the same mark. */
export function buildRectangleFigure(
  sizes: number[],
  [heightLabel, widthLabel]: string[],
  marksSides = false,
): SingleFigure {
  const [height, width] = fitSizes(sizes);
  const [vertical, horizontal] = (['tick', 'doubleTick'] as const).map(mark =>
    marksSides ? {mark, isHighlighted: true} : {},
  );
  return buildDrawing(
    // prettier-ignore
    drawPolygon([[0, 0], [width, 0], [width, height], [0, height]]),
    drawSegment([0, 0], [0, height], heightLabel, vertical),
    drawSegment([0, 0], [width, 0], widthLabel, horizontal),
    marksSides && [
      drawSegment([width, 0], [width, height], undefined, vertical),
      drawSegment([0, height], [width, height], undefined, horizontal),
    ],
  );
}

/** One of `partCount` equal parts of a circle, with its radius or its diameter labelled. */
export function buildCircleFigure(
  partCount: number,
  label: string,
  isDiameter: boolean,
  showsWhole = false,
): SingleFigure {
  const circle = {center: getPolarPosition(0, 0), radius: 5};
  return buildDrawing(
    showsWhole && {kind: 'circle', ...circle, isDashed: true},
    partCount === 1
      ? {kind: 'circle', ...circle, tone: 'primary'}
      : {
          kind: 'sector',
          ...circle,
          startDegrees: 0,
          endDegrees: 360 / partCount,
          tone: 'primary',
        },
    drawSegment([isDiameter ? -5 : 0, 0], [5, 0], label, {isHighlighted: true}),
    {kind: 'point', at: circle.center},
  );
}

/** A see-through prism on a regular base. `highlighted` marks its bases, vertical edges or vertices. */
export function buildPrismFigure(
  sideCount: number,
  {
    baseLabel,
    heightLabel,
    highlighted,
  }: {
    baseLabel?: string;
    heightLabel?: string;
    highlighted?: 'edges' | 'vertices';
  } = {},
): SingleFigure {
  // Turned a little, so that no edge hides another.
  const bottom = listIntegers(0, sideCount - 1)
    .map(index => getPolarPosition(5, (360 * (index + 0.3)) / sideCount))
    .map(([x, y]): Point => [x, y * 0.4]);
  const top = bottom.map(([x, y]): Point => [x, y + 6]);
  return buildDrawing(
    drawPolygon(bottom, {tone: 'primary', isDashed: true}),
    bottom.flatMap((point, index) =>
      point[1] + bottom.at(index - 1)![1] < 0
        ? drawSegment(bottom.at(index - 1)!, point)
        : [],
    ),
    bottom.map((point, index) =>
      drawSegment(point, top[index], index === 0 ? heightLabel : undefined, {
        isHighlighted: highlighted === 'edges',
        isDashed: [index - 1, (index + 1) % sideCount].every(
          other => point[1] + bottom.at(other)![1] >= 0,
        ),
      }),
    ),
    drawPolygon(top, {tone: 'secondary', label: baseLabel}),
    highlighted === 'vertices' &&
      [...bottom, ...top].map(at => ({kind: 'point', at, isHighlighted: true})),
  );
}
