import {sortBy, uniq} from 'es-toolkit';
import {
  areParallel,
  getAngle,
  getDistance,
  getLength,
  getMidpoint,
  listSides,
  type Point,
  type Span,
} from '../drawing/geometry';
import {
  buildGraph,
  findOutline,
  getCornerPoints,
  getLineSpan,
  nameVertices,
  type Graph,
  type Vertex,
} from '../drawing/graph';
import {assignLengths} from '../drawing/lengths';
import {hasRightAngleMark, isRightAngle} from '../drawing/marks';
import type {Drawing} from '../drawing/traceDrawing';
import type {FigureDescriber} from '../question';

const REQUEST_PATTERN =
  /(?:(?<![xy]、?)(?<letter>[xy])の(?:値|長さ)|(?<![A-Z]、?)(?:線分|辺)?(?<segment>[A-Z]{2})の長さ)(?:を求め(?:なさい|ましょう)|は何c?mですか)。$/;

interface Figure {
  drawing: Drawing;
  graph: Graph;
  corners: Vertex[];
  text: string;
  formatNames(...vertices: Vertex[]): string;
}

const isMidpoint = (point: Point, span: Span) =>
  getDistance(point, getMidpoint(span)) < 0.04 * getLength(span);

function describeRightTriangle({
  drawing,
  graph,
  corners,
  text,
  formatNames,
}: Figure): string | null {
  const rightIndex = corners.findIndex((_, index) => {
    const points = getCornerPoints(corners, index);
    return (
      hasRightAngleMark(drawing, ...points) ||
      (/直角三角形/.test(text) && isRightAngle(...points))
    );
  });
  if (corners.length !== 3 || graph.lines.length !== 3 || rightIndex < 0) {
    return null;
  }
  const angles = drawing.labels
    .filter(label => label.text.endsWith('°'))
    .map(label => {
      const [corner] = sortBy(corners, [point => getDistance(point, label)]);
      return Math.abs(
        getAngle(...getCornerPoints(corners, corners.indexOf(corner))) -
          parseFloat(label.text),
      ) < 7
        ? `、∠${formatNames(corner)}=${label.text}`
        : null;
    });
  return angles.includes(null)
    ? null
    : `∠${formatNames(corners[rightIndex])}=90°${angles.join('')}の直角三角形${[...formatNames(...corners)].sort().join('')}で、`;
}

/** A triangle cut by a line that the question calls parallel to one side. */
function describeCutTriangle({
  graph,
  corners,
  text,
  formatNames,
}: Figure): string | null {
  const cut = graph.lines.find(line =>
    line.every(vertex => !corners.includes(vertex)),
  );
  const base =
    cut && listSides(corners).find(side => areParallel(side, getLineSpan(cut)));
  if (
    corners.length !== 3 ||
    graph.lines.length !== 4 ||
    !base ||
    !/\/\/|∥|平行|中点/.test(text)
  ) {
    return null;
  }
  const apex = corners.find(
    corner => corner !== base.from && corner !== base.to,
  )!;
  const feet = sortBy([base.from, base.to], [formatNames]);
  const ends = feet.map(foot =>
    cut.find(vertex => foot.neighbors.includes(vertex)),
  );
  if (/中点/.test(text)) {
    const isHalved = ends.every(
      (end, index) => end && isMidpoint(end, {from: apex, to: feet[index]}),
    );
    return isHalved
      ? `△${formatNames(apex, ...feet)}の辺${feet.map(foot => formatNames(apex, foot)).join('、')}の中点をそれぞれ${ends.map(end => formatNames(end!)).join('、')}とします。`
      : null;
  }
  return ends[0] && ends[1]
    ? `△${formatNames(apex, ...feet)}の辺${feet.map(foot => formatNames(apex, foot)).join('、')}上にそれぞれ点${formatNames(ends[0])}、${formatNames(ends[1])}があり、${formatNames(ends[0], ends[1])}//${formatNames(...feet)}です。`
    : null;
}

/** Two lines cut by three parallels, or two that cross between two parallels. */
function describeParallelCuts({
  graph: {lines},
  text,
  formatNames,
}: Figure): string | null {
  const listCrossings = (line: Vertex[]) =>
    line.filter(vertex => vertex.neighbors.length > 1);
  const parallels = sortBy(
    lines.filter(line =>
      lines.some(
        other =>
          other !== line && areParallel(getLineSpan(line), getLineSpan(other)),
      ),
    ),
    [line => getMidpoint(getLineSpan(line)).y],
  );
  const transversals = lines
    .filter(line => !parallels.includes(line))
    .map(listCrossings)
    .map(line => (parallels[0]?.includes(line[0]) ? line : line.toReversed()));
  if (
    !/\/\/|∥|平行/.test(text) ||
    transversals.length !== 2 ||
    transversals.some(line => line.length !== 3)
  ) {
    return null;
  }
  const [first, second] = transversals;
  if (parallels.length === 3 && uniq(transversals.flat()).length === 6) {
    if (/中点/.test(text)) {
      const [left, right] = sortBy(transversals, [([top]) => top.x]);
      return transversals.every(([from, point, to]) =>
        isMidpoint(point, {from, to}),
      )
        ? `${formatNames(left[0], right[0])}//${formatNames(left[2], right[2])}の台形${formatNames(left[0], left[2], right[2], right[0])}で、辺${formatNames(left[0], left[2])}、${formatNames(right[0], right[2])}の中点をそれぞれ${formatNames(left[1])}、${formatNames(right[1])}とします。`
        : null;
    }
    return `平行な3直線に、1本の直線が点${[...formatNames(...first)].join('、')}で、もう1本が点${[...formatNames(...second)].join('、')}で交わっています。`;
  }
  return parallels.length === 2 && first[1] === second[1]
    ? `線分${formatNames(first[0], first[2])}と${formatNames(second[0], second[2])}が点${formatNames(first[1])}で交わり、${formatNames(first[0], second[0])}//${formatNames(first[2], second[2])}です。`
    : null;
}

function describeSimilarPair({text}: Figure): string | null {
  const statement = /△[A-Z]{3}∽△[A-Z]{3}|四角形[A-Z]{4}∽四角形[A-Z]{4}/.exec(
    text,
  )?.[0];
  return statement ? `${statement}で、` : null;
}

/** A length to find by 三平方 or by similarity. Each label becomes a statement such as AB=4cm. */
export const describeUnknownLength: FigureDescriber = (
  drawing,
  {text, request},
) => {
  const asked = REQUEST_PATTERN.exec(request)?.groups;
  if (!asked || drawing.arcs.some(arc => arc.sweepDegrees > 75)) {
    return null;
  }
  const graph = buildGraph(drawing);
  const corners = findOutline(graph);
  const points = uniq([
    ...corners,
    ...graph.lines
      .toReversed()
      .flat()
      .filter(vertex => vertex.neighbors.length > 1),
  ]);
  const names = points.length <= 8 ? nameVertices(drawing, points, text) : null;
  if (!names) {
    return null;
  }
  const formatNames = (...vertices: Vertex[]) =>
    vertices.map(vertex => names.get(vertex)).join('');
  const dimensions = graph.lines
    .map(line => line.filter(vertex => names.has(vertex)))
    .flatMap(line =>
      line.flatMap((from, index) =>
        line.slice(index + 1).map(to => ({
          from,
          to,
          role: [...formatNames(from, to)].sort().join(''),
        })),
      ),
    );
  const lengths = Object.entries(
    assignLengths(
      {
        ...drawing,
        labels: drawing.labels.filter(label => !label.text.endsWith('°')),
      },
      dimensions,
    ) ?? {},
  );
  const target =
    asked.segment ??
    lengths.find(([, length]) => length!.text.startsWith(asked.letter))?.[0];
  const givens = lengths
    .filter(([, length]) => length!.value > 0)
    .map(([role, length]) => `${role}=${length!.text}`)
    .sort();
  const figure = {drawing, graph, corners, text, formatNames};
  const setting = [
    describeRightTriangle,
    describeCutTriangle,
    describeParallelCuts,
    describeSimilarPair,
  ]
    .map(describe => describe(figure))
    .find(Boolean);
  return setting && target && givens.length > 0
    ? `${setting}${givens.join('、')}のとき、${target}の長さを求めなさい。`
    : null;
};
