import {difference, minBy, sortBy, uniq} from 'es-toolkit';
import {findClusters} from '../../image/clusters';
import {
  getAngle,
  getCentroid,
  getDirection,
  getDistance,
  getLength,
  getOffsets,
  getSpanDistance,
  hasOrientation,
  intersectLines,
  normalizeDegrees,
  type Point,
  type Span,
} from './geometry';
import type {Drawing} from './traceDrawing';

/** An end, corner or crossing of a drawing's edges. */
export interface Vertex extends Point {
  /** Clockwise. */
  neighbors: Vertex[];
}

export interface Graph {
  vertices: Vertex[];
  /** The vertices of each straight edge, in order. */
  lines: Vertex[][];
}

export const getLineSpan = (line: Vertex[]): Span => ({
  from: line[0],
  to: line.at(-1)!,
});

/** `markedPoints`, such as a circle's centre, become vertices even where no two edges meet. */
export function buildGraph(
  {edges: allEdges, arcs, glyphHeight}: Drawing,
  markedPoints: Point[] = [],
): Graph {
  const tolerance = 0.45 * glyphHeight;
  // A short stroke is part of an angle mark or a dimension line unless it joins the ends of other edges.
  const edges = allEdges.filter(
    edge =>
      getLength(edge) > 2.4 * glyphHeight ||
      [edge.from, edge.to].every(end =>
        allEdges.some(
          other =>
            other !== edge &&
            Math.min(getDistance(end, other.from), getDistance(end, other.to)) <
              tolerance,
        ),
      ),
  );
  const crossings = edges.flatMap((edge, index) =>
    edges.slice(0, index).flatMap(other => {
      const point = intersectLines(edge, other);
      return !hasOrientation(edge, getDirection(other)) &&
        [edge, other].every(span => getSpanDistance(span, point) < tolerance)
        ? [point]
        : [];
    }),
  );
  // A tangent seems to run on along its circle.
  const getOvershoot = (end: Point) =>
    (arcs.some(arc => arc.getResidual(end) < 5) ? 4 : 2) * tolerance;
  const freeEnds = edges
    .flatMap(({from, to}) => [from, to])
    .filter(end =>
      crossings.every(
        crossing => getDistance(end, crossing) > getOvershoot(end),
      ),
    );
  const vertices = findClusters(
    [...crossings, ...freeEnds, ...markedPoints],
    (first, second) => getDistance(first, second) < tolerance,
  ).map((cluster): Vertex => ({...getCentroid(cluster), neighbors: []}));
  const lines = edges
    .map(edge =>
      sortBy(
        vertices.filter(vertex => getSpanDistance(edge, vertex) < tolerance),
        [vertex => getOffsets(edge, vertex).along],
      ),
    )
    .filter(
      (line, index, all) =>
        line.length > 1 &&
        !all
          .slice(0, index)
          .some(longer => line.every(vertex => longer.includes(vertex))),
    );
  for (const vertex of vertices) {
    const neighbors = lines.flatMap(line =>
      line.filter(
        (_, index) => line[index - 1] === vertex || line[index + 1] === vertex,
      ),
    );
    vertex.neighbors = sortBy(uniq(neighbors), [
      to => getDirection({from: vertex, to}),
    ]);
  }
  return {vertices, lines};
}

/** Returns the corners of the outer boundary clockwise, ignoring lines that stick out, or none unless there is one closed figure. */
export function findOutline({vertices}: Graph): Vertex[] {
  const core = new Set(vertices);
  const listNeighbors = (vertex: Vertex) =>
    vertex.neighbors.filter(neighbor => core.has(neighbor));
  for (let size = Infinity; core.size < size;) {
    size = core.size;
    [...core]
      .filter(vertex => listNeighbors(vertex).length < 2)
      .forEach(vertex => core.delete(vertex));
  }
  if (
    findClusters([...core], (first, second) => first.neighbors.includes(second))
      .length !== 1
  ) {
    return [];
  }
  const boundary: Vertex[] = [];
  let vertex = minBy([...core], ({x}) => x)!;
  let backDirection = 180;
  while (!boundary.includes(vertex)) {
    const from = vertex;
    boundary.push(from);
    vertex = minBy(listNeighbors(from), to =>
      normalizeDegrees(getDirection({from, to}) - backDirection - 1),
    )!;
    backDirection = getDirection({from: vertex, to: from});
  }
  return vertex === boundary[0]
    ? boundary.filter(
        (_, index) => getAngle(...getCornerPoints(boundary, index)) < 172,
      )
    : [];
}

/** Returns corner `index` between its two neighbours. */
export function getCornerPoints<Corner>(
  corners: Corner[],
  index: number,
): [Corner, Corner, Corner] {
  return [
    corners.at(index - 1)!,
    corners[index],
    corners[(index + 1) % corners.length],
  ];
}

/** `corners` run clockwise. */
export function isConcave(corners: Point[], index: number): boolean {
  const [from, to, next] = getCornerPoints(corners, index);
  return getOffsets({from, to}, next).across < 0;
}

/**
 * Names each of `points` by the capital printed beside it, or else by an unused one.
 * Returns null when `text` speaks of a point whose letter was not found.
 */
export function nameVertices<Named extends Point>(
  {labels, glyphHeight}: Drawing,
  points: Named[],
  text: string,
): Map<Named, string> | null {
  const names = new Map<Named, string>();
  for (const label of labels.filter(({text: letter}) =>
    /^[A-Zcop0]$/.test(letter),
  )) {
    const point = minBy(points, candidate => getDistance(candidate, label));
    const name = label.text.toUpperCase().replace('0', 'O');
    if (
      point &&
      getDistance(point, label) < 1.6 * glyphHeight &&
      ![...names.values()].includes(name)
    ) {
      names.set(point, name);
    }
  }
  const printedNames = [...names.values()];
  const unusedNames = difference([...'ABCDEFGHIJKLMNPQRSTUVW'], printedNames);
  if (difference(text.match(/[A-NP-Z]/g) ?? [], printedNames).length > 0) {
    return null;
  }
  return new Map(
    points.map(point => [point, names.get(point) ?? unusedNames.shift()!]),
  );
}
