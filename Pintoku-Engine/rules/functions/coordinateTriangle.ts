import {Polynomial} from '../../math/Polynomial';
import {solveQuadraticEquation} from '../equations';
import {sortVertexNames} from '../mensuration/polygonNames';
import type {QuestionReader} from '../questions/QuestionReader';
import {
  getPoint,
  readFunctions,
  skipFunctionWords,
  type Point,
  type SchoolFunction,
} from './schoolFunction';

export interface CoordinateTriangle {
  vertices: Point[];
  functions: SchoolFunction[];
  /** How the vertices that the problem does not give are found. */
  crossings: {title: string; method: string; points: Point[]}[];
}
type Crossing = CoordinateTriangle['crossings'][number];

const ORIGIN: Point = {x: Polynomial.from(0), y: Polynomial.from(0)};
const NAMED_TRIANGLE = '(?:△|三角形)([A-Z]{3})';

function crossAxis(line: SchoolFunction, axis: string): Crossing {
  const zeroAxis = axis === 'x' ? 'y' : 'x';
  return {
    title: `$${axis}$軸との交点`,
    method: `$${axis}$軸上では$${zeroAxis}$座標が0だから、$${line.source}$の$${zeroAxis}$に0を代入する。`,
    points: [getPoint(line, axis === 'x' ? line.b.neg().div(line.a) : 0)],
  };
}

function crossGraphs(
  [first, second]: SchoolFunction[],
  roots: Polynomial[],
): Crossing {
  return {
    title: 'グラフどうしの交点',
    method: `交点では$y$の値が等しいから、方程式$${first.formula}=${second.formula}$を解き、その$x$から$y$を求める。`,
    points: roots.map(x => getPoint(first, x)),
  };
}

/** 「3点A(1, 4)，B(…)，C(…)を頂点とする△ABC」, where O is the origin. */
function readVertices(reader: QuestionReader): Point[] | null {
  const pointNames = reader
    .takeMatches(/[A-Z](?=\()/)
    .map(([name]) => name)
    .join('');
  const points = reader
    .takeAllValues('\\(<number>,<number>\\)')
    .map(([x, y]) => ({x, y}));
  const [, triangleName] = reader.takeMatch(`${NAMED_TRIANGLE}|三角形`) ?? [];
  const namesOrigin = reader.takeMatch(/原点(?:を?O)?|O[はを]原点/) !== null;
  const hasOrigin =
    points.length === 2 &&
    (triangleName ? triangleName.includes('O') : namesOrigin);
  const relation = reader.takeMatch(/を頂点と(?:する|した)|を結んでできる/);
  reader.takeMatches(/(?:[23]つの|[23])?点|座標平面上|と(?=,)/);
  const isNamedRightly = triangleName
    ? sortVertexNames(triangleName) ===
      sortVertexNames(pointNames + (hasOrigin ? 'O' : ''))
    : relation;
  return isNamedRightly ? [...points, ...(hasOrigin ? [ORIGIN] : [])] : null;
}

/** A line and both axes, or two lines and one axis. */
function readEnclosure(
  reader: QuestionReader,
  lines: SchoolFunction[],
): Crossing[] | null {
  const axes = new Set(
    reader.takeMatches(/(?:と|および)?([xy])軸と?/).map(match => match[1]),
  );
  const [first, second] = lines;
  if (
    !reader.takeMatch(
      /(?:によって|に|で)(?:囲|かこ)まれ[たる](?:三角形|図形|部分)/,
    ) ||
    lines.length + axes.size !== 3 ||
    axes.size === 0 ||
    second?.a.equals(first.a)
  ) {
    return null;
  }
  return [
    ...lines.flatMap(line => [...axes].map(axis => crossAxis(line, axis))),
    ...(second
      ? [crossGraphs(lines, [second.b.sub(first.b).div(first.a.sub(second.a))])]
      : []),
  ];
}

/** 「放物線と直線の交点をA，Bとするとき，△OAB」 */
function readChord(
  reader: QuestionReader,
  functions: SchoolFunction[],
): Crossing[] | null {
  const ends =
    reader.takeMatch(/(?:2つの)?交点を(?:それぞれ)?([A-Z]),([A-Z])/) ??
    reader.takeMatch(/2点([A-Z]),([A-Z])で交わ(?:っている|っています|る)/);
  const triangleName = reader.takeMatch(NAMED_TRIANGLE)?.[1] ?? '';
  reader.takeMatch(/原点をO|O[はを]原点/);
  const roots =
    functions.length === 2 &&
    ends &&
    sortVertexNames(triangleName) === sortVertexNames(`O${ends[1]}${ends[2]}`)
      ? solveQuadraticEquation(functions.map(({formula}) => formula).join('='))
          ?.roots
      : undefined;
  return roots?.every(root => root.isRational)
    ? [crossGraphs(functions, roots)]
    : null;
}

/** Null unless the wording fixes three vertices. They may still lie on one line. */
export function readCoordinateTriangle(
  reader: QuestionReader,
): CoordinateTriangle | null {
  const functions = readFunctions(reader);
  const kinds = functions.map(({kind}) => kind);
  const readCrossings = kinds.includes('quadratic') ? readChord : readEnclosure;
  const crossings =
    functions.length > 0 ? readCrossings(reader, functions) : [];
  if (!crossings || kinds.includes('inverse')) {
    return null;
  }
  const vertices =
    functions.length > 0
      ? [...crossings.flatMap(({points}) => points), ORIGIN].slice(0, 3)
      : readVertices(reader);
  skipFunctionWords(reader);
  return vertices?.length === 3 ? {vertices, functions, crossings} : null;
}
