import {groupBy, uniq} from 'es-toolkit';
import {areParallel, getAngle, getLength, listSides} from '../drawing/geometry';
import {getCornerPoints, type Graph, type Vertex} from '../drawing/graph';
import {assignLengths} from '../drawing/lengths';
import {
  countEqualityTicks,
  hasRightAngleMark,
  isRightAngle,
} from '../drawing/marks';
import type {Drawing} from '../drawing/traceDrawing';

/** Text and the points that it names, in order. */
export type Phrase = (string | Vertex)[];

export interface AngleFigure {
  drawing: Drawing;
  graph: Graph;
  corners: Vertex[];
  /** The marked centre of the circle, if there is one. */
  center?: Vertex;
  printedPoints: Partial<Record<string, Vertex>>;
  text: string;
}

type Side = {from: Vertex; to: Vertex};

export const joinPhrases = (phrases: Phrase[], separator: string): Phrase =>
  phrases.flatMap(phrase => [separator, ...phrase]).slice(1);

const areEqual = (first: Side, second: Side, tolerance = 0.15) =>
  Math.abs(Math.log(getLength(first) / getLength(second))) < tolerance;

/** Returns the chains such as AB=AC=AD in the question, for `relation` "=". */
function findStatedSides(
  {text, printedPoints}: AngleFigure,
  relation: string,
): Side[][] {
  return (
    text.match(
      new RegExp(
        `(?<![A-Z∠弧⌒\\d:])[A-Z]{2}(?:(?:${relation})[A-Z]{2})+(?![A-Z:])`,
        'g',
      ),
    ) ?? []
  )
    .map(chain =>
      chain.match(/[A-Z]{2}/g)!.map(([from, to]) => ({
        from: printedPoints[from]!,
        to: printedPoints[to]!,
      })),
    )
    .filter(sides => sides.every(({from, to}) => from && to));
}

function listEqualSides(figure: AngleFigure): Side[][] {
  const {drawing, graph, corners, text} = figure;
  const sides = listSides(corners);
  const spans = graph.lines.flatMap(line =>
    line.flatMap((from, index) =>
      line.slice(index + 1).map(to => ({from, to})),
    ),
  );
  const isClearOfVertices = ({from, to}: Side) =>
    graph.vertices.every(
      ({x, y}) =>
        Math.hypot(x - (from.x + to.x) / 2, y - (from.y + to.y) / 2) >
        1.5 * drawing.glyphHeight,
    );
  const ticked = groupBy(
    spans.filter(
      span => isClearOfVertices(span) && countEqualityTicks(drawing, span) > 0,
    ),
    span => countEqualityTicks(drawing, span),
  );
  const lengths = assignLengths(
    {
      ...drawing,
      labels: drawing.labels.filter(label => /\dc?m$/.test(label.text)),
    },
    sides.map((side, index) => ({...side, role: `${index}`})),
  );
  const labelled = groupBy(
    sides.filter((_, index) => lengths?.[index]),
    side => lengths![sides.indexOf(side)]!.text,
  );
  const groups = [
    ...findStatedSides(figure, '='),
    ...Object.values(ticked),
    ...Object.values(labelled),
  ].filter(
    group => group.length > 1 && group.every(side => areEqual(side, group[0])),
  );
  if (
    (/正三角形/.test(text) && corners.length === 3) ||
    (/ひし形|正方形/.test(text) && corners.length === 4)
  ) {
    return sides.every(side => areEqual(side, sides[0]))
      ? [sides, ...groups]
      : groups;
  }
  const legs = listSides(corners)
    .map((side, index) => [side, sides[(index + 1) % 3]])
    .filter(([first, second]) => areEqual(first, second, 0.06));
  return groups.length === 0 &&
    /二等辺三角形/.test(text) &&
    corners.length === 3 &&
    legs.length === 1
    ? legs
    : groups;
}

/** The question names the bisected angles, and the drawing shows which line bisects each. */
function listBisectors({text, printedPoints}: AngleFigure): Phrase[] {
  const names = (
    text.match(/(?:∠[A-Z]{1,3}[、と]?)+の(?:それぞれの)?二等分線/g) ?? []
  ).flatMap(phrase => phrase.match(/[A-Z]+/g)!);
  return uniq(names).flatMap(name => {
    const vertex = printedPoints[name[1] ?? name];
    const rays =
      vertex?.neighbors.length === 3
        ? vertex.neighbors.map((_, index) =>
            getCornerPoints(vertex.neighbors, index),
          )
        : [];
    return rays
      .filter(
        ([first, middle, last]) =>
          Math.abs(
            getAngle(first, vertex!, middle) - getAngle(middle, vertex!, last),
          ) < 6 && getAngle(first, vertex!, middle) < 85,
      )
      .map(([first, middle, last]) => [
        '∠',
        first,
        vertex!,
        middle,
        '=∠',
        middle,
        vertex!,
        last,
      ]);
  });
}

function listRightAngles({
  drawing,
  graph,
  center,
  text,
}: AngleFigure): Phrase[] {
  return graph.vertices.flatMap(vertex => {
    const tangentEnd =
      center &&
      /接[線点し]/.test(text) &&
      drawing.arcs[0].getResidual(vertex) < 8 &&
      vertex.neighbors.find(end => isRightAngle(center, vertex, end));
    const arms = tangentEnd
      ? {from: center, to: tangentEnd}
      : listSides(vertex.neighbors).find(pair =>
          hasRightAngleMark(drawing, pair.from, vertex, pair.to),
        );
    return arms ? [['∠', arms.from, vertex, arms.to, '=90°']] : [];
  });
}

/** Returns what the marks and the question state about the figure, apart from the labelled angles. */
export function listConditions(figure: AngleFigure): Phrase[] {
  const formatChain = (sides: Side[], relation: string) =>
    joinPhrases(
      sides.map(({from, to}) => [from, to]),
      relation,
    );
  const statedAngles = (
    figure.text.match(/(?<![\d=+])∠[A-Z]{3}=(?:\d+°|∠[A-Z]{3})(?![=+])/g) ?? []
  ).map(statement =>
    [...statement].map(
      character => figure.printedPoints[character] ?? character,
    ),
  );
  return [
    ...listEqualSides(figure).map(sides => formatChain(sides, '=')),
    ...findStatedSides(figure, '//|∥')
      .filter(([first, second]) => areParallel(first, second))
      .map(sides => formatChain(sides.slice(0, 2), '//')),
    ...listBisectors(figure),
    ...listRightAngles(figure),
    ...statedAngles,
  ];
}
