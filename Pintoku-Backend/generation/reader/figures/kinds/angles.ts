import {listAngleSolutions} from '@pintoku/engine';
import {minBy, sortBy, sumBy, uniq, uniqBy} from 'es-toolkit';
import {assignAngles, type MarkedAngle} from '../drawing/angles';
import {
  areParallel,
  getAngle,
  getDirection,
  getDistance,
  getMidpoint,
  getOffsets,
  listSides,
  SHEAR_TOLERANCE,
} from '../drawing/geometry';
import {
  buildGraph,
  findOutline,
  getCornerPoints,
  getLineSpan,
  isConcave,
  nameVertices,
  type Vertex,
} from '../drawing/graph';
import type {FigureDescriber} from '../question';
import {
  joinPhrases,
  listConditions,
  type AngleFigure,
  type Phrase,
} from './angleConditions';

const REQUEST_PATTERN =
  /(?<![xy㋐-㋔][、と+〜]?∠?)(?:∠(?<points>[A-Z]{3}|[A-Z])|角(?<corner>[A-Z])|∠?(?<name>[a-z㋐-㋔アイウエオあいうえお]))(?:の角度|の角の大きさ|の大きさ|の角|の値)?(?:は、?何度ですか|を、?(?:計算で)?(?:求め|もとめ)(?:なさい|ましょう))/;
const POLYGON_NOUNS = [
  '三角形',
  '四角形',
  '五角形',
  '六角形',
  '七角形',
  '八角形',
];
const MAX_VERTEX_COUNT = 22;

const listPoints = (points: Vertex[]) =>
  joinPhrases(
    points.map(point => [point]),
    '、',
  );
const isVertex = (part: string | Vertex): part is Vertex =>
  typeof part !== 'string';

function describeCircle({
  drawing,
  graph,
  center,
  text,
}: AngleFigure): Phrase | null {
  const [circle] = drawing.arcs.filter(arc => arc.sweepDegrees > 340);
  if (!circle) {
    return null;
  }
  const points = sortBy(
    graph.vertices.filter(
      vertex => circle.getResidual(vertex) < 0.35 * drawing.glyphHeight,
    ),
    [to => -((getDirection({from: circle.center, to}) + 80) % 360)],
  );
  const diameters = graph.lines
    .filter(line => line.includes(center!))
    .map(line => line.filter(vertex => points.includes(vertex)))
    .filter(ends => ends.length === 2);
  const outerPoints = /接[線点し]/.test(text)
    ? graph.vertices.filter(
        vertex =>
          !points.includes(vertex) &&
          vertex.neighbors.length > 1 &&
          getDistance(vertex, circle.center) > circle.radius &&
          !graph.lines.some(
            line => line.includes(vertex) && line.includes(center!),
          ),
      )
    : [];
  return [
    '円',
    ...(center ? [center] : []),
    'の周上に、点',
    ...listPoints(points),
    'がこの順にあります。',
    ...diameters.flatMap(ends => [...ends, 'は直径です。']),
    ...outerPoints.flatMap(point => ['円の外に点', point, 'があります。']),
  ];
}

function describeParallels({
  graph: {lines, vertices},
  text,
}: AngleFigure): Phrase | null {
  const openLines = lines.filter(
    line =>
      line[0].neighbors.length === 1 && line.at(-1)!.neighbors.length === 1,
  );
  const parallels = sortBy(
    openLines.filter(line =>
      openLines.some(
        other =>
          other !== line && areParallel(getLineSpan(line), getLineSpan(other)),
      ),
    ),
    [line => getMidpoint(getLineSpan(line)).y],
  );
  if (parallels.length !== 2 || !/\/\/|∥|平行(?!四辺形)/.test(text)) {
    return null;
  }
  const [upper, lower] = parallels.map(getLineSpan);
  const bends = sortBy(
    vertices.filter(
      vertex =>
        vertex.neighbors.length > 1 &&
        !parallels.flat().includes(vertex) &&
        getOffsets(upper, vertex).across * getOffsets(lower, vertex).across <
          0 &&
        !lines.some(
          line =>
            line.includes(vertex) &&
            parallels.every(parallel =>
              parallel.some(point => line.includes(point)),
            ),
        ),
    ),
    [vertex => Math.abs(getOffsets(upper, vertex).across)],
  );
  return [
    '直線',
    parallels[0][0],
    parallels[0].at(-1)!,
    'と直線',
    parallels[1][0],
    parallels[1].at(-1)!,
    'は平行です。',
    ...(bends.length > 0
      ? ['その間に点', ...listPoints(bends), 'があります。']
      : []),
  ];
}

function describeRays({graph: {lines, vertices}}: AngleFigure): Phrase | null {
  const hubs = vertices.filter(vertex => vertex.neighbors.length > 1);
  if (hubs.length !== 1) {
    return null;
  }
  const [hub] = hubs;
  return [
    '点',
    hub,
    'から、直線',
    ...joinPhrases(
      hub.neighbors.toReversed().map(end => [hub, end]),
      '、',
    ),
    'をこの順にひきます。',
    ...lines
      .filter(line => line.length === 3)
      .flatMap(line => [...listPoints(line), 'は一直線にならんでいます。']),
  ];
}

function describePolygon({corners, text}: AngleFigure): Phrase | null {
  const dents = corners.filter((_, index) => isConcave(corners, index));
  const noun = POLYGON_NOUNS[corners.length - 3];
  if (!noun || dents.length > 1) {
    return null;
  }
  const sides = listSides(corners);
  const isParallelogram =
    /平行|ひし形|[長正]方形/.test(text) &&
    sides.length === 4 &&
    areParallel(sides[0], sides[2]) &&
    areParallel(sides[1], sides[3]);
  const topIndex = corners.indexOf(minBy(corners, ({x, y}) => y + 0.2 * x)!);
  const kind = isParallelogram
    ? /[長正]方形/.test(text)
      ? '長方形'
      : '平行四辺形'
    : text.includes(`正${noun}`) && corners.length > 4
      ? `正${noun}`
      : noun;
  return [
    ...dents.flatMap(dent => ['点', dent, 'でへこんだ']),
    kind,
    ...corners.map((_, index) => corners.at(topIndex - index)!),
    'があります。',
  ];
}

/** Any triangle of the figure; the other points then follow from its sides. */
function listTriangles({graph: {lines, vertices}}: AngleFigure): Phrase[] {
  const areOnLine = (...points: Vertex[]) =>
    lines.some(line => points.every(point => line.includes(point)));
  return vertices.flatMap((first, index) =>
    vertices.slice(index + 1).flatMap((second, offset, rest) =>
      rest
        .slice(offset + 1)
        .filter(
          third =>
            areOnLine(first, second) &&
            areOnLine(second, third) &&
            areOnLine(first, third) &&
            !areOnLine(first, second, third),
        )
        .map(third => ['三角形', first, second, third, 'があります。']),
    ),
  );
}

/** Says how `vertex` lies on the lines through `knownPoints`, or returns null if it lies on none. */
function describePosition(
  vertex: Vertex,
  lines: Vertex[][],
  knownPoints: Vertex[],
): Phrase | null {
  const positions = lines
    .filter(line => line.includes(vertex))
    .map(line =>
      line.filter(point => point === vertex || knownPoints.includes(point)),
    )
    .filter(line => line.length > 2)
    .map((line): Phrase => {
      const index = line.indexOf(vertex);
      if (index === 0 || index === line.length - 1) {
        return [
          ...(index === 0 ? [line[2], line[1]] : line.slice(-3, -1)),
          'の延長',
        ];
      }
      return [line[index - 1], line[index + 1]];
    });
  if (positions.length > 1) {
    return [...joinPhrases(positions, 'と'), 'は点', vertex, 'で交わります。'];
  }
  return positions.length === 1
    ? [...positions[0], '上に点', vertex, 'があります。']
    : null;
}

/** Extends `base` by every crossing, and by the loose ends that an angle needs. Returns null when a needed point cannot be placed. */
function describeFigure(
  {graph: {lines, vertices}}: AngleFigure,
  base: Phrase,
  statements: Phrase,
): Phrase | null {
  const phrase = [...base];
  const addPoints = (candidates: Vertex[]) => {
    for (let length = 0; length < phrase.length;) {
      length = phrase.length;
      const knownPoints = phrase.filter(isVertex);
      const positions = candidates
        .filter(vertex => !knownPoints.includes(vertex))
        .map(vertex => describePosition(vertex, lines, knownPoints))
        .filter(position => position !== null);
      phrase.push(
        ...(minBy(positions, position => Number(position.includes('の延長'))) ??
          []),
      );
    }
  };
  addPoints(vertices.filter(vertex => vertex.neighbors.length > 1));
  addPoints(statements.filter(isVertex));
  return statements.filter(isVertex).every(vertex => phrase.includes(vertex))
    ? [...phrase, ...statements]
    : null;
}

const describeAngle = ({from, vertex, to, degrees}: MarkedAngle): Phrase => [
  degrees > 180 ? '大きいほうの∠' : '∠',
  from,
  vertex,
  to,
];

/** Returns the angle that the question names by its points. */
function findNamedAngle(
  {printedPoints, corners}: AngleFigure,
  name: string,
): MarkedAngle | null {
  const index = corners.indexOf(printedPoints[name]!);
  const [from, vertex, to] =
    index >= 0
      ? getCornerPoints(corners, index)
      : [...name].map(letter => printedPoints[letter]);
  return from && vertex && to
    ? {from, vertex, to, degrees: getAngle(from, vertex, to), value: NaN}
    : null;
}

/** Words alone may allow a point on either side of a line, so the drawn size is then added as a range. */
function selectDrawnSolution(
  problem: string,
  drawnDegrees: number,
  tolerance: number,
): string | null {
  const getDeviation = ({degrees}: {degrees: number}) =>
    Math.abs(degrees - drawnDegrees);
  const [solution, ...others] = sortBy(listAngleSolutions(problem), [
    getDeviation,
  ]);
  if (
    !solution?.isDeduced ||
    getDeviation(solution) > tolerance ||
    others.some(other => getDeviation(other) <= tolerance)
  ) {
    return null;
  }
  const bounds = [90, 60, 45, 30]
    .map(width =>
      [0, width].map(
        offset => offset + width * Math.floor(solution.degrees / width),
      ),
    )
    .find(
      ([low, high]) =>
        low < solution.degrees &&
        others.every(({degrees}) => degrees < low - 1 || degrees > high + 1),
    );
  return others.length === 0
    ? problem
    : bounds
      ? `${problem}この角は${bounds[0]}°と${bounds[1]}°の間とします。`
      : null;
}

/**
 * Puts any figure of lines, with at most one circle, into words. A description is kept only
 * if the Engine deduces one angle from it, and that angle is about the size that is drawn.
 */
export const describeAngles: FigureDescriber = (drawing, {text, request}) => {
  const asked =
    /角|∠|度/.test(text) ||
    drawing.labels.some(label => label.text.endsWith('°'))
      ? REQUEST_PATTERN.exec(request)?.groups
      : null;
  if (!asked || /和|[+−]/.test(request)) {
    return null;
  }
  const circle = drawing.arcs.find(arc => arc.sweepDegrees > 340);
  const hasCenter =
    circle &&
    (/O|中心|直径/.test(text) ||
      drawing.labels.some(label => /^[Oo0]$/.test(label.text)));
  const graph = buildGraph(drawing, hasCenter ? [circle.center] : []);
  const center = hasCenter
    ? minBy(graph.vertices, vertex => getDistance(vertex, circle.center))
    : undefined;
  const printedNames =
    graph.vertices.length <= MAX_VERTEX_COUNT &&
    nameVertices(drawing, graph.vertices, text);
  const angles = printedNames && assignAngles(drawing, graph, asked.name);
  if (!angles) {
    return null;
  }
  const printedPoints = {
    ...Object.fromEntries(
      [...printedNames].map(([vertex, name]) => [name, vertex]),
    ),
    ...(center && {O: center}),
  };
  const figure = {
    drawing,
    graph,
    center,
    text,
    printedPoints,
    corners: findOutline(graph),
  };
  const unknowns = asked.name
    ? angles.filter(({value}) => Number.isNaN(value))
    : [findNamedAngle(figure, asked.points ?? asked.corner)];
  const [unknown] = unknowns;
  if (!unknown || unknowns.length > 1) {
    return null;
  }
  const givens = [
    ...listConditions(figure),
    ...angles
      .filter(({value}) => value > 0)
      .map(angle => [...describeAngle(angle), `=${angle.value}°`]),
  ];
  const getKey = (phrase: Phrase) =>
    [
      ...phrase
        .map(part => (isVertex(part) ? printedNames.get(part) : part))
        .join(''),
    ]
      .sort()
      .join('') +
    phrase.filter(isVertex).map(part => printedNames.get(part))[
      phrase[0] === '∠' ? 1 : -1
    ];
  const statements = [
    ...joinPhrases(uniqBy(givens, getKey), '、'),
    givens.length > 0 ? 'のとき、' : '',
    ...describeAngle(unknown),
  ];
  const isElementary = !/∠|なさい/.test(text);
  const tolerance =
    SHEAR_TOLERANCE +
    sumBy(angles, ({value, degrees}) => Math.abs(value - degrees) || 0);
  const mainBase =
    describeCircle(figure) ??
    describeParallels(figure) ??
    describeRays(figure) ??
    describePolygon(figure);
  for (const base of mainBase
    ? [mainBase]
    : listTriangles(figure).slice(0, 2)) {
    const phrase = describeFigure(figure, base, statements);
    const names =
      phrase &&
      nameVertices(
        drawing,
        uniq(phrase.filter(isVertex)).filter(vertex => vertex !== center),
        '',
      );
    if (!names) {
      continue;
    }
    const body = phrase
      .map(part => (isVertex(part) ? (names.get(part) ?? 'O') : part))
      .join('');
    const problem = isElementary
      ? `${body.replaceAll('∠', '角')}は何度ですか。`
      : `${body}の大きさを求めなさい。`;
    const settled = selectDrawnSolution(problem, unknown.degrees, tolerance);
    if (settled) {
      return settled;
    }
  }
  return null;
};
