import {minBy, sortBy} from 'es-toolkit';
import {
  areParallel,
  getCentroid,
  getMidpoint,
  getOffsets,
  getSpanDistance,
  isHorizontal,
  isOblique,
  isVertical,
  listSides,
  type Point,
  type Span,
} from '../drawing/geometry';
import {
  buildGraph,
  findOutline,
  getCornerPoints,
  getLineSpan,
} from '../drawing/graph';
import {assignLengths} from '../drawing/lengths';
import {hasCornerMark, isDrawn, isRightAngle} from '../drawing/marks';
import {findShapeRequest, type FigureDescriber} from '../question';
import {describeNotchedRectangle, listSideDimensions} from './compositeShapes';
import {describeTriangle, listPolygonDimensions} from './polygons';
import {
  describeCone,
  describeCylinder,
  describeSphere,
  type SolidDescriber,
} from './roundSolids';

const EDGE_COUNT_PATTERN =
  /^(?:下|右|つぎ|次)の(?:ような)?(?:はこの形|箱の形|直方体)(?:に|で|には)、?((?:長さが)?\d+cmの(?:へん|辺)は(?:いくつ|何本)(?:あります|です)か。)$/;

/** Nine visible edges in three directions. */
const describeCuboid: SolidDescriber = (drawing, graph, text) => {
  const edges = graph.lines.map(getLineSpan);
  const getRole = (edge: Span) =>
    isHorizontal(edge) ? 'width' : isVertical(edge) ? 'height' : 'depth';
  const depthEdges = edges.filter(isOblique);
  const isCuboid =
    findOutline(graph).length === 6 &&
    depthEdges.every(edge => areParallel(edge, depthEdges[0])) &&
    ['width', 'height', 'depth'].every(role =>
      [3, 4].includes(edges.filter(edge => getRole(edge) === role).length),
    );
  const lengths =
    isCuboid &&
    assignLengths(
      drawing,
      edges.map(edge => ({
        ...edge,
        role: getRole(edge),
        isForeshortened: isOblique(edge),
      })),
    );
  if (!lengths) {
    return null;
  }
  const {width, height, depth} = lengths;
  const texts = new Set(Object.values(lengths).map(length => length!.text));
  if (/立方体/.test(text)) {
    return texts.size === 1 ? `1辺が${[...texts][0]}の立方体` : null;
  }
  return width && height && depth
    ? `たて${depth.text}、横${width.text}、高さ${height.text}の直方体`
    : null;
};

/** A block whose front face is a notched rectangle. */
const describeSteppedBlock: SolidDescriber = (drawing, graph) => {
  const depthEdges = graph.lines.filter(line => isOblique(getLineSpan(line)));
  if (
    depthEdges.length < 4 ||
    !depthEdges.every(line =>
      areParallel(getLineSpan(line), getLineSpan(depthEdges[0])),
    )
  ) {
    return null;
  }
  const front = findOutline(
    buildGraph({
      ...drawing,
      edges: drawing.edges.filter(edge => !isOblique(edge)),
    }),
  );
  const [near, far] = sortBy(depthEdges[0], [({y}) => -y]);
  const back = front.map(({x, y}) => ({
    x: x + far.x - near.x,
    y: y + far.y - near.y,
  }));
  const lengths =
    front.length > 4 &&
    assignLengths(drawing, [
      ...listSideDimensions(front),
      ...listSideDimensions(back).filter(side =>
        drawing.edges.some(
          edge => getSpanDistance(edge, getMidpoint(side)) < 6,
        ),
      ),
      ...depthEdges.map(line => ({
        ...getLineSpan(line),
        role: 'depth',
        isForeshortened: true,
      })),
    ]);
  const face =
    lengths && lengths.depth && describeNotchedRectangle(front, lengths);
  return face ? `${face}を底面とする、高さ${lengths.depth!.text}の立体` : null;
};

const describeSquarePyramid: SolidDescriber = (drawing, graph, text) => {
  const outline = findOutline(graph);
  const apex = minBy(outline, ({y}) => y);
  const base = sortBy(
    outline.filter(corner => corner !== apex),
    ['x'],
  );
  if (!apex || base.length !== 3 || !/正四角/.test(text)) {
    return null;
  }
  const baseEdges = listSides(base).slice(0, 2);
  const lengths = assignLengths(drawing, [
    ...baseEdges.map(edge => ({
      ...edge,
      role: '底面の1辺',
      isForeshortened: isOblique(edge),
    })),
    ...base.map(to => ({
      from: apex,
      to,
      role: '他の辺',
      interior: getCentroid([base[0], base[2]]),
    })),
    ...[
      {from: apex, to: getCentroid([base[0], base[2]]), role: '高さ'},
      ...baseEdges.map(edge => ({
        from: apex,
        to: getMidpoint(edge),
        role: '側面の三角形の高さ',
      })),
    ].filter(span => isDrawn(drawing, span, 5)),
  ]);
  const parts = Object.entries(lengths ?? {}).map(
    ([role, length]) => `${role}が${length!.text}`,
  );
  return lengths?.底面の1辺 && parts.length > 1
    ? `${sortBy(
        parts.map(part => ({part})),
        [({part}) => Number(!part.startsWith('底面'))],
      )
        .map(({part}) => part)
        .join('、')}の正四角錐`
    : null;
};

/** Either lying with a triangle in front, or standing on a right triangle. */
const describeTriangularPrism: SolidDescriber = (drawing, graph, text) => {
  const edges = graph.lines.map(getLineSpan);
  const areJoined = (first: Point, second: Point) =>
    edges.some(
      ({from, to}) =>
        (from === first && to === second) || (from === second && to === first),
    );
  const [triangle] = edges.flatMap(({from, to}) =>
    graph.vertices
      .filter(
        third =>
          areJoined(from, third) &&
          areJoined(to, third) &&
          getOffsets({from, to}, third).across !== 0,
      )
      .map(third => [from, to, third]),
  );
  const rails = triangle
    ? edges
        .filter(
          ({from, to}) => triangle.includes(from) !== triangle.includes(to),
        )
        .filter(
          (edge, _, all) =>
            all.filter(other => areParallel(edge, other)).length > 1,
        )
    : [];
  if (
    rails.length < 2 ||
    edges.length > 10 ||
    !rails.every(rail => areParallel(rail, rails[0]))
  ) {
    return null;
  }
  const isStanding = isVertical(rails[0]);
  const farEdges = edges
    .filter(
      edge => !triangle.includes(edge.from) && !triangle.includes(edge.to),
    )
    .flatMap(edge =>
      listSideDimensions(triangle)
        .filter(side => areParallel(side, edge))
        .map(({role}) => ({...edge, role})),
    );
  const lengths = assignLengths(drawing, [
    ...[...listPolygonDimensions(drawing, triangle), ...farEdges].map(span => ({
      ...span,
      isForeshortened: isStanding && !isHorizontal(span),
    })),
    ...rails.map(rail => ({
      ...rail,
      role: 'rail',
      isForeshortened: !isStanding,
    })),
  ]);
  if (!lengths?.rail) {
    return null;
  }
  const isRightAt = (index: number) => {
    const [first, hypotenuse, second] = [0, 1, 2].map(
      offset => lengths[`side${(index + offset) % 3}`]?.value ?? NaN,
    );
    const corner = getCornerPoints(triangle, index);
    return hypotenuse > 0
      ? Math.hypot(first, second) === hypotenuse
      : isStanding
        ? hasCornerMark(drawing, ...corner)
        : isRightAngle(...corner);
  };
  const sides = [0, 1, 2].flatMap(index => lengths[`side${index}`] ?? []);
  const base =
    /表面積|側面積/.test(text) &&
    sides.length === 3 &&
    [0, 1, 2].some(isRightAt)
      ? `3辺${sortBy(sides, ['value'])
          .map(side => side.text)
          .join('、')}の直角三角形`
      : describeTriangle(triangle, lengths, isRightAt);
  return base && `底面が${base}で、高さが${lengths.rail.text}の三角柱`;
};

const DESCRIBERS: [string, SolidDescriber][] = [
  ['直方体|立方体|四角柱|水そう|入れ物|箱', describeCuboid],
  ['直方体を組み合わせた(?:立体|形)', describeSteppedBlock],
  ['三角柱', describeTriangularPrism],
  ['円柱', describeCylinder],
  ['円錐|円すい', describeCone],
  ['正四角錐|正四角すい', describeSquarePyramid],
  ['半?球', describeSphere],
];

export const describeSolid: FigureDescriber = (drawing, question) => {
  const {text} = question;
  const edgeRequest = EDGE_COUNT_PATTERN.exec(text)?.[1];
  const request = findShapeRequest(
    question,
    `角柱|${DESCRIBERS.map(([nouns]) => nouns)
      .toReversed()
      .join('|')}`,
  );
  if (
    !edgeRequest &&
    !/^(?:体積|容積|[表側]面積|高さ|対角線)/.test(request ?? '')
  ) {
    return null;
  }
  const graph = buildGraph(drawing);
  const named = DESCRIBERS.filter(([nouns]) =>
    new RegExp(nouns).test(text),
  ).map(([, describe]) => describe);
  const shapes = (
    edgeRequest
      ? [describeCuboid]
      : named.length > 0
        ? named
        : DESCRIBERS.map(([, describe]) => describe)
  ).flatMap(describe => describe(drawing, graph, text) ?? []);
  return /部分/.test(text)
    ? null
    : shapes.map(shape =>
        edgeRequest
          ? `${shape.replace('直方体', 'はこの形')}に、${edgeRequest}`
          : `${shape}の${request!.replace(/^対角線(?:AG|BH|CE|DF)/, '対角線')}`,
      );
};
