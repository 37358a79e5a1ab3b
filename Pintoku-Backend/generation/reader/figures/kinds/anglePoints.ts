import {minBy, sortBy} from 'es-toolkit';
import {
  areParallel,
  getDirection,
  getDistance,
  getMidpoint,
  getOffsets,
  listSides,
} from '../drawing/geometry';
import {getLineSpan, isConcave, type Vertex} from '../drawing/graph';
import {joinPhrases, type AngleFigure, type Phrase} from './angleConditions';

const POLYGON_NOUNS = [
  '三角形',
  '四角形',
  '五角形',
  '六角形',
  '七角形',
  '八角形',
];

const listPoints = (points: Vertex[]) =>
  joinPhrases(
    points.map(point => [point]),
    '、',
  );
export const isVertex = (part: string | Vertex): part is Vertex =>
  typeof part !== 'string';

export function describeCircleBase({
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

export function describeParallels({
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

export function describeRays({
  graph: {lines, vertices},
}: AngleFigure): Phrase | null {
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

export function describePolygonBase({
  corners,
  text,
}: AngleFigure): Phrase | null {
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
export function listTriangles({
  graph: {lines, vertices},
}: AngleFigure): Phrase[] {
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
export function describePoints(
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
