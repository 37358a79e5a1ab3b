import {minBy, sortBy} from 'es-toolkit';
import {
  getLength,
  getLineDistance,
  getMidpoint,
  getPointAt,
  intersectLines,
  isHorizontal,
  isVertical,
  shiftLine,
} from '../drawing/geometry';
import {findBracketedUnit} from '../drawing/labels';
import {measureCoverage} from '../drawing/marks';
import {
  findCrossings,
  getTickPosition,
  getTickValue,
  readScale,
  snapToHalfTick,
} from '../drawing/scales';
import {isPlainSurvey, type FigureDescriber} from '../question';

export const describeBoxPlot: FigureDescriber = (
  drawing,
  {text, context, request},
) => {
  const [axis, ...others] = drawing.edges.filter(isHorizontal);
  const scale =
    axis &&
    /箱ひげ/.test(text) &&
    isPlainSurvey(context.replace(/\d+[人回日個]/g, ''), []) &&
    readScale(drawing, axis);
  if (!scale || others.length < 2) {
    return null;
  }
  const byHeight = sortBy(others, [
    edge => getLineDistance(axis, getMidpoint(edge)),
  ]);
  const [bottom, top] = [byHeight[0], byHeight.at(-1)!];
  const sides = (['from', 'to'] as const).map(end => ({
    from: top[end],
    to: bottom[end],
  }));
  const middle = {from: getMidpoint(sides[0]), to: getMidpoint(sides[1])};
  if (
    !sides.every(isVertical) ||
    byHeight
      .slice(1, -1)
      .some(whisker => getLineDistance(middle, getMidpoint(whisker)) > 5)
  ) {
    return null;
  }
  const findWhiskerEnd = (start: number, step: number) => {
    let along = start;
    while (measureCoverage(drawing, [getPointAt(middle, along + step)])) {
      along += step;
    }
    return along - 2 * step;
  };
  const length = getLength(middle);
  const medians = findCrossings(drawing, middle, 0).filter(
    along =>
      along > 5 &&
      along < length - 5 &&
      measureCoverage(drawing, [getPointAt(middle, along)]),
  );
  const guides = drawing.segments.filter(
    segment =>
      isVertical(segment) && getLength(segment) > 1.3 * getLength(sides[0]),
  );
  const values = [
    findWhiskerEnd(0, -1),
    findWhiskerEnd(length, 1),
    0.5,
    length - 0.5,
    ...medians,
  ].map(along => {
    const point = getPointAt(middle, along);
    const guide = minBy(guides.length > 0 ? guides : sides, line =>
      getLineDistance(line, point),
    )!;
    return getTickValue(
      scale,
      snapToHalfTick(
        scale,
        getTickPosition(scale, intersectLines(axis, shiftLine(guide, point))),
      ),
    );
  });
  const unit = findBracketedUnit(drawing.labels);
  const [minimum, maximum, lower, upper, median] = values.map(
    value => value + unit,
  );
  return values.length === 5 && !values.some(Number.isNaN)
    ? `箱ひげ図で、ひげの両端は${minimum}と${maximum}、箱の両端は${lower}と${upper}、箱の中の線は${median}です。${request}`
    : null;
};
