import {chunk, range, sortBy} from 'es-toolkit';
import {
  getLength,
  getPointAt,
  isVertical,
  type Span,
} from '../drawing/geometry';
import {isTinted} from '../drawing/marks';
import {findTicks} from '../drawing/scales';
import type {FigureDescriber} from '../question';
import {describeTick, formatScaleRequest} from './scaleText';

/** Measuring cups (ます) of one size, all full but the last. */
export const describeBeakers: FigureDescriber = (drawing, {text}) => {
  if (
    !/かさ|水.*(?:何|なん)d?L/.test(text) ||
    /\d|あと|ちがい|より|のこり|[めの目]もり/.test(
      text.replace(/1d?Lの?ます/g, ''),
    )
  ) {
    return null;
  }
  const walls = sortBy(drawing.edges.filter(isVertical), [wall => wall.from.x]);
  if (walls.length === 0 || walls.length % 2 === 1) {
    return null;
  }
  const countParts = (wall: Span) =>
    Math.max(findTicks(drawing, wall).length - 1, 1);
  const cups = chunk(walls, 2).map(([left, right]) => {
    const partCount = Math.max(countParts(left), countParts(right));
    const [wall, inward] = countParts(right) > 1 ? [left, -9] : [right, 9];
    // Each part is sampled twice, so that a level between two ticks is noticed.
    const fills = range(partCount)
      .flatMap(index =>
        [0.35, 0.65].map(share => {
          const along = (getLength(wall) * (index + share)) / partCount;
          return Number(
            isTinted(
              drawing,
              getPointAt(wall, along, inward),
              getPointAt(wall, along, -inward),
            ),
          );
        }),
      )
      .join('');
    const label = drawing.labels.find(
      ({x, text: capacity}) =>
        x > left.from.x && x < right.from.x && /^1d?L$/.test(capacity),
    );
    return {
      partCount,
      unit: label?.text.slice(1),
      filledCount: /^(?:00)*(?:11)+$/.test(fills)
        ? fills.replaceAll('0', '').length / 2
        : NaN,
    };
  });
  const {partCount, filledCount, unit} = cups.at(-1)!;
  const fullCups = cups.slice(0, -1);
  if (
    !unit ||
    partCount < 2 ||
    !(filledCount > 0) ||
    fullCups.some(
      cup => cup.unit !== unit || cup.filledCount !== cup.partCount,
    ) ||
    drawing.labels.filter(label => /L/.test(label.text)).length !== cups.length
  ) {
    return null;
  }
  const marks = [0, 1].map(index => ({
    tickIndex: index * partCount,
    value: fullCups.length + index,
  }));
  return (
    describeTick('ます', marks, filledCount, unit) +
    formatScaleRequest(
      text,
      unit === 'L' && !/[分小]数/.test(text) ? '何L何dL' : `何${unit}`,
    )
  );
};
