import {listAngleSolutions} from '@pintoku/engine';
import {minBy, sortBy, sumBy, uniq, uniqBy} from 'es-toolkit';
import {assignAngles, type MarkedAngle} from '../drawing/angles';
import {getAngle, getDistance, SHEAR_TOLERANCE} from '../drawing/geometry';
import {
  buildGraph,
  findOutline,
  getCornerPoints,
  nameVertices,
} from '../drawing/graph';
import type {FigureDescriber} from '../question';
import {
  joinPhrases,
  listConditions,
  type AngleFigure,
  type Phrase,
} from './angleConditions';
import {
  describeCircleBase,
  describePoints,
  describeParallels,
  describePolygonBase,
  describeRays,
  isVertex,
  listTriangles,
} from './anglePoints';

const REQUEST_PATTERN =
  /(?<![xy㋐-㋔][、と+〜]?∠?)(?:∠(?<points>[A-Z]{3}|[A-Z])|角(?<corner>[A-Z])|∠?(?<name>[a-z㋐-㋔アイウエオあいうえお]))(?:の角度|の角の大きさ|の大きさ|の角|の値)?(?:は、?何度ですか|を、?(?:計算で)?(?:求め|もとめ)(?:なさい|ましょう))/;
const MAX_VERTEX_COUNT = 22;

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
    describeCircleBase(figure) ??
    describeParallels(figure) ??
    describeRays(figure) ??
    describePolygonBase(figure);
  for (const base of mainBase
    ? [mainBase]
    : listTriangles(figure).slice(0, 2)) {
    const phrase = describePoints(figure, base, statements);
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
