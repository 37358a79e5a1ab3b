import {compact, range, uniq} from 'es-toolkit';
import {splitRuns} from '../../image/clusters';
import {
  areParallel,
  getCentroid,
  getDistance,
  getLength,
  getOffsets,
  getPointAt,
  getSpanDistance,
  intersectLines,
  listSides,
  projectPoint,
  type Point,
  type Span,
} from '../drawing/geometry';
import {
  buildGraph,
  findOutline,
  getCornerPoints,
  getLineSpan,
} from '../drawing/graph';
import {assignLengths, type Dimension, type Lengths} from '../drawing/lengths';
import {isDrawn, isRightAngle} from '../drawing/marks';
import type {Drawing} from '../drawing/traceDrawing';
import {findShapeRequest, type FigureDescriber} from '../question';

const POLYGON_NOUNS =
  '(?:直角|二等辺|正)?三角形|長方形|正方形|平行四辺形|台形|ひし形|四角形';

/** Returns the drawn perpendiculars from `tops` to the line of `base`. */
function findHeights(drawing: Drawing, base: Span, tops: Point[]): Span[] {
  return tops
    .map(from => ({from, to: projectPoint(base, from)}))
    .filter(span => isDrawn(drawing, span, 0.08 * getLength(span)));
}

/** The roles are `side0`…, `height0`… onto that side, and `part…` for distances to a height's foot. */
export function listPolygonDimensions(
  drawing: Drawing,
  corners: Point[],
): Dimension[] {
  const sides = listSides(corners);
  const isCorner = (point: Point, span: Span) =>
    corners.some(corner => getDistance(corner, point) < 0.1 * getLength(span));
  return sides.flatMap((side, index) => {
    const opposite = sides[(index + 2) % sides.length];
    const isBetweenParallels =
      sides.length === 4 && index < 2 && areParallel(side, opposite);
    let heights =
      sides.length === 3 ? findHeights(drawing, side, [opposite.from]) : [];
    if (isBetweenParallels) {
      heights = [
        ...findHeights(drawing, side, [opposite.from, opposite.to]),
        ...findHeights(drawing, opposite, [side.from, side.to]),
      ];
    }
    if (isBetweenParallels && heights.length === 0) {
      const inner = findHeights(
        drawing,
        side,
        range(8, Math.floor(getLength(opposite)) - 8, 4).map(along =>
          getPointAt(opposite, along),
        ),
      );
      heights = splitRuns(
        inner,
        9,
        ({from}) => getOffsets(opposite, from).along,
      ).map(run => run[Math.floor(run.length / 2)]);
    }
    return [
      {...side, role: `side${index}`, interior: getCentroid(corners)},
      ...heights
        .filter(
          height =>
            !isCorner(height.to, height) || !isCorner(height.from, height),
        )
        .flatMap(height => [
          {...height, role: `height${index}`},
          ...corners
            .map((from, cornerIndex) => ({
              from,
              to: height.to,
              role: `part${index}${cornerIndex}`,
            }))
            .filter(
              part => !isCorner(part.to, height) && areParallel(part, side),
            ),
        ]),
    ];
  });
}

/** Returns 「底辺6cm、高さ4cmの三角形」 for a triangle with a labelled base and height. */
export function describeTriangle(
  corners: Point[],
  lengths: Lengths,
  isRightAt: (index: number) => boolean,
): string | null {
  const pairs = corners
    .flatMap((_, index) => [
      [lengths[`side${index}`], lengths[`height${index}`]],
      isRightAt(index)
        ? [lengths[`side${index}`], lengths[`side${(index + 2) % 3}`]]
        : [],
    ])
    .flatMap(([base, height]) =>
      base && height ? [{base, height, area: base.value * height.value}] : [],
    );
  return pairs.length > 0 &&
    pairs.every(({area}) => Math.abs(area - pairs[0].area) < 1e-9)
    ? `底辺${pairs[0].base.text}、高さ${pairs[0].height.text}の三角形`
    : null;
}

/** A triangle whose height follows from its sides. */
function describeIsoscelesTriangle(
  lengths: Lengths,
  text: string,
): string | null {
  const sides = range(3).flatMap(index => lengths[`side${index}`]?.text ?? []);
  const leg = sides.find((side, index) => sides.indexOf(side) < index);
  const base = sides.find(side => side !== leg);
  if (
    new Set(sides).size === 1 &&
    (sides.length === 3 || /正三角形/.test(text))
  ) {
    return `1辺が${sides[0]}の正三角形`;
  }
  return leg && base ? `AB=AC=${leg}、BC=${base}の二等辺三角形ABC` : null;
}

function describeQuadrilateral(
  corners: Point[],
  lengths: Lengths,
  text: string,
): string | null {
  const sides = listSides(corners);
  const getSide = (index: number) => lengths[`side${index % 4}`];
  const isRightAt = (index: number) =>
    isRightAngle(...getCornerPoints(corners, index % 4));
  const parallelIndexes = [0, 1].filter(index =>
    areParallel(sides[index], sides[index + 2]),
  );
  const [first, second] = [0, 1].map(
    index => getSide(index) ?? getSide(index + 2),
  );
  const hasEqualOpposites = [0, 1].every(
    index =>
      !getSide(index) ||
      !getSide(index + 2) ||
      getSide(index)!.text === getSide(index + 2)!.text,
  );
  if (
    range(4).every(isRightAt) &&
    hasEqualOpposites &&
    !/平行四辺形|台形|ひし形/.test(text)
  ) {
    const [width, height] =
      Math.abs(sides[0].to.x - sides[0].from.x) >
      Math.abs(sides[0].to.y - sides[0].from.y)
        ? [first, second]
        : [second, first];
    if (width && height && width.text !== height.text) {
      return /正方形/.test(text)
        ? null
        : `たて${height.text}、横${width.text}の長方形`;
    }
    return (first ?? second) && ((first && second) || /正方形/.test(text))
      ? `1辺が${(first ?? second)!.text}の正方形`
      : null;
  }
  const descriptions = parallelIndexes.flatMap(index => {
    const height =
      lengths[`height${index}`] ??
      [index + 1, index + 3]
        .filter(leg => isRightAt(leg) && isRightAt(leg + 1))
        .map(getSide)
        .find(Boolean);
    const [upper, lower] = (
      sides[index].from.y < sides[index + 2].from.y
        ? [index, index + 2]
        : [index + 2, index]
    ).map(getSide);
    if (parallelIndexes.length === 2) {
      return height &&
        (upper ?? lower) &&
        hasEqualOpposites &&
        !/台形/.test(text)
        ? `底辺${(upper ?? lower)!.text}、高さ${height.text}の平行四辺形`
        : [];
    }
    return height && upper && lower && !/平行四辺形|ひし形/.test(text)
      ? `上底${upper.text}、下底${lower.text}、高さ${height.text}の台形`
      : [];
  });
  return descriptions[0] ?? null;
}

/** Lists every side, using the equal sides that the shape's name in `text` implies. */
function describeSides(
  corners: Point[],
  lengths: Lengths,
  text: string,
): string | null {
  const sides = listSides(corners);
  const texts = sides.map((_, index) => lengths[`side${index}`]?.text);
  const [first, second, third] = uniq(compact(texts));
  const regularShape = /正三角形|ひし形/.exec(text)?.[0];
  if (regularShape) {
    return first && !second ? `1辺が${first}の${regularShape}` : null;
  }
  if (corners.length === 4) {
    const hasAdjacentSides =
      (texts[0] ?? texts[2]) &&
      (texts[1] ?? texts[3]) &&
      (texts[0] ?? texts[2]) !== (texts[1] ?? texts[3]);
    return /平行四辺形/.test(text) && hasAdjacentSides && !third
      ? `となり合う辺の長さが${first}と${second}の平行四辺形`
      : null;
  }
  const completed = sides.flatMap(
    (side, index) =>
      texts[index] ??
      texts.filter(
        (other, otherIndex) =>
          other &&
          /二等辺/.test(text) &&
          Math.abs(getLength(sides[otherIndex]) / getLength(side) - 1) < 0.1,
      ),
  );
  return completed.length === 3 && compact(texts).length > 1
    ? `3辺が${completed.join('、')}の三角形`
    : null;
}

/** A label beside half a diagonal may mean the half or the whole, so the child is asked. */
function describeRhombus(drawing: Drawing, corners: Point[]): string[] {
  const diagonals = [0, 1].map(index => ({
    from: corners[index],
    to: corners[index + 2],
    role: `whole${index}`,
  }));
  const center = intersectLines(diagonals[0], diagonals[1]);
  const outerSpans = corners.map((corner, index) => {
    const {from, to, role} = diagonals[(index + 1) % 2];
    const [start, end] = [from, to].map(({x, y}) => ({
      x: x + corner.x - center.x,
      y: y + corner.y - center.y,
    }));
    return {from: start, to: end, role};
  });
  const halves = corners.map((to, index) => ({
    from: center,
    to,
    role: `half${index % 2}`,
  }));
  const formatRhombus = (texts: string[]) =>
    `対角線の長さが${texts.join('と')}のひし形`;
  const {whole0, whole1, half0, half1} =
    assignLengths(drawing, [...diagonals, ...outerSpans, ...halves]) ?? {};
  if (half0 && half1) {
    return [1, 2].map(factor =>
      formatRhombus(
        [half0, half1].map(({text, value}) =>
          text.replace(/[\d.]+/, `${factor * value}`),
        ),
      ),
    );
  }
  return whole0 && whole1 ? [formatRhombus([whole0.text, whole1.text])] : [];
}

/** The area or perimeter of one triangle or quadrilateral. */
export const describePolygon: FigureDescriber = (drawing, question) => {
  const request = findShapeRequest(question, POLYGON_NOUNS);
  if (!request || drawing.arcs.some(arc => arc.sweepDegrees > 75)) {
    return null;
  }
  const graph = buildGraph(drawing);
  const corners = findOutline(graph);
  if (
    corners.length === 4 &&
    /ひし形/.test(question.text) &&
    /^面積/.test(request) &&
    [0, 1].every(index =>
      isDrawn(drawing, {from: corners[index], to: corners[index + 2]}),
    )
  ) {
    return describeRhombus(drawing, corners).map(
      shape => `${shape}の${request}`,
    );
  }
  if (
    corners.length !== (/三角形/.test(question.text) ? 3 : 4) &&
    (corners.length !== 3 || /[方辺台し角]形/.test(question.text))
  ) {
    return null;
  }
  const dimensions = listPolygonDimensions(drawing, corners);
  // A solid line inside the outline may bound the part that is meant.
  const knownSpans = /部分|色|かげ|影|斜線/.test(question.text)
    ? listSides(corners)
    : dimensions;
  const hasOtherLines =
    !/^対角線/.test(request) &&
    graph.lines
      .map(getLineSpan)
      .some(
        line =>
          !knownSpans.some(
            span =>
              areParallel(span, line) &&
              getSpanDistance(line, getPointAt(span, getLength(span) / 2)) <
                0.5 * drawing.glyphHeight,
          ),
      );
  const lengths = hasOtherLines ? null : assignLengths(drawing, dimensions);
  if (
    !lengths ||
    Object.values(lengths).some(length => Number.isNaN(length!.value))
  ) {
    return null;
  }
  const shape =
    corners.length === 3
      ? describeTriangle(
          corners,
          lengths,
          index =>
            !Object.keys(lengths).some(role => role.startsWith('height')) &&
            isRightAngle(...getCornerPoints(corners, index)),
        )
      : describeQuadrilateral(corners, lengths, question.text);
  const subject =
    (/^(?:まわり|周)/.test(request)
      ? describeSides(corners, lengths, question.text)
      : null) ??
    shape ??
    (corners.length === 3
      ? describeIsoscelesTriangle(lengths, question.text)
      : null);
  return (
    subject && `${subject}の${request.replace(/^(高さ|対角線)[A-Z]{2}/, '$1')}`
  );
};
