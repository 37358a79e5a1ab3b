import type {ExplanationDraft} from '../../explanation/types';
import {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {createBinding} from '../algebra/display';
import {defineQuestion} from '../questions/problemForms';
import {buildAnswer} from '../wording/answers';
import {
  readCoordinateTriangle,
  type CoordinateTriangle,
} from './coordinateTriangle';
import {buildGraph, buildSketch, getPosition} from './graphFigure';
import {formatPoint, listFunctionBindings, type Point} from './schoolFunction';

type AreaGrade = 'J1' | 'J2' | 'J3';

/** The extent of `points` along `axis`, with the subtraction that gives it. */
function measureExtent(points: Point[], axis: keyof Point) {
  const coordinates = points
    .map(point => point[axis])
    .sort((left, right) => left.compare(right));
  const [min, max] = [coordinates[0], coordinates.at(-1)!];
  return {
    value: max.sub(min),
    working: `$${max}-${min.toOperand()}=${max.sub(min)}$`,
  };
}

/** A side parallel to an axis, or else the vertical cut through the middle vertex. */
function findBase(vertices: Point[]): {
  ends: Point[];
  axis: keyof Point;
  isCut: boolean;
} {
  for (const [axis, fixedAxis] of [
    ['x', 'y'],
    ['y', 'x'],
  ] as const) {
    const ends = vertices
      .map((vertex, index) => [vertex, vertices.at(index - 1)!])
      .find(([from, to]) => from[fixedAxis].equals(to[fixedAxis]));
    if (ends) {
      return {ends, axis, isCut: false};
    }
  }
  const [left, middle, right] = vertices.toSorted((first, second) =>
    first.x.compare(second.x),
  );
  const y = right.y
    .sub(left.y)
    .div(right.x.sub(left.x))
    .mul(middle.x.sub(left.x))
    .add(left.y);
  return {ends: [middle, {x: middle.x, y}], axis: 'y', isCut: true};
}

function measureTriangle({vertices}: CoordinateTriangle) {
  const {ends, axis, isCut} = findBase(vertices);
  const heightAxis = axis === 'x' ? 'y' : 'x';
  const base = measureExtent(ends, axis);
  const height = measureExtent(vertices, heightAxis);
  return {
    ends,
    axis,
    heightAxis,
    isCut,
    base,
    height,
    area: base.value.mul(height.value).div(2),
  };
}

function getAreaGrade(triangle: CoordinateTriangle): AreaGrade {
  if (triangle.functions.some(({kind}) => kind === 'quadratic')) {
    return 'J3';
  }
  return triangle.functions.length > 0 || measureTriangle(triangle).isCut
    ? 'J2'
    : 'J1';
}

function buildAreaDraft({
  unit,
  ...triangle
}: CoordinateTriangle & {unit: string}): ExplanationDraft {
  const {vertices, functions, crossings} = triangle;
  const {ends, axis, heightAxis, isCut, base, height, area} =
    measureTriangle(triangle);
  const crossingPoints = crossings.flatMap(({points}) => points);
  const drawTriangle = (hiddenPoints: Point[], showsBase = false) => ({
    ...buildGraph(
      functions,
      vertices.map(point =>
        hiddenPoints.includes(point) ? {...point, label: '?'} : point,
      ),
    ),
    segments: [
      ...vertices.map((vertex, index) => ({
        from: getPosition(vertex),
        to: getPosition(vertices.at(index - 1)!),
        tone: 'accent' as const,
      })),
      ...(showsBase
        ? [
            {
              from: getPosition(ends[0]),
              to: getPosition(ends[1]),
              label: '底辺',
              isHighlighted: true,
            },
          ]
        : []),
    ],
  });
  const figure = drawTriangle([], true);
  const answer = buildAnswer(area, unit);
  return {
    topic: '座標と三角形の面積',
    hints: [
      {
        title: '三角形をかこう',
        body:
          crossings.length > 0
            ? '面積を求めるには、頂点の位置が必要だね。「?」の頂点は、それぞれ何と何の交点かな。'
            : `${vertices.map(formatPoint).join('、')}を結んだよ。座標から長さがすぐわかるのは、どんな向きの線かな。`,
        narration: '式や座標だけで考えずに、まず簡単な図をかこう。',
        figure: buildSketch(drawTriangle(crossingPoints)),
      },
      {
        title: '底辺を決めよう',
        body: `${isCut ? '縦の線で2つの三角形に分けて、その線' : `$${axis}$軸と同じ向きの辺`}を底辺とみよう。高さは、どこの長さになるかな。`,
        narration: '高さは、底辺に垂直な向きに測るんだったね。',
        figure: buildSketch(drawTriangle(crossingPoints, true)),
      },
    ],
    steps: [
      ...crossings.map(({title, method, points}, index) => ({
        title,
        body: `${method}\n${points.map(formatPoint).join('、')}`,
        narration:
          index === 0
            ? '長さを求める準備として、頂点の座標を調べていくよ。'
            : '座標がわかったら、そのたびに図に書きこんでおこう。',
        reason:
          '交点は両方の線の上にあるから、両方の条件を同時に成り立たせるんだ。',
        figure: drawTriangle(
          crossings.slice(index + 1).flatMap(crossing => crossing.points),
        ),
      })),
      {
        title: '底辺と高さ',
        body: isCut
          ? `${formatPoint(ends[0])}を通る縦の線は、向かいの辺と${formatPoint(ends[1])}で交わる。\n共通の底辺は ${base.working}\n左右の高さの和は ${height.working}`
          : `軸と同じ向きの長さは、座標の差で求められる。\n底辺は$${axis}$座標の差で ${base.working}\n高さは$${heightAxis}$座標の差で ${height.working}`,
        narration: `${isCut ? '交わる点は、向かいの辺を通る直線の式からわかるよ。' : ''}長さだから、大きい座標から小さい座標をひこう。`,
        reason:
          'ななめの長さは目もりで数えられないけれど、縦や横の長さなら座標だけでわかるからだよ。',
        figure,
      },
      {
        title: '面積を求める',
        body: `${isCut ? '2つの三角形は底辺が同じだから、高さの和を使ってまとめて計算できる。' : '底辺と高さは垂直だから、三角形の面積の公式が使える。'}\n$\\frac{1}{2}×${base.value}×${height.value}=\\square$`,
        narration: '先に約分できないかを見てから、自分で計算してみよう。',
        reason: `この三角形の面積は、2辺が$${base.value}$と$${height.value}$の長方形のちょうど半分になるからだよ。`,
        figure,
      },
    ],
    answer,
    conclusion: {
      check: `$${area}×2=${base.value}×${height.value}$`,
      takeaway: '座標平面では、軸と同じ向きの線を底辺にする。',
      narration: `答えは${answer.text}。図のます目をだいたい数えて、大きさをくらべてみよう。`,
      figure,
    },
    bindings: [
      ...functions.flatMap(graph => listFunctionBindings(graph)),
      ...vertices.map(createBinding),
    ],
    mistakes: [
      {
        name: '2でわり忘れ',
        answerText: buildAnswer(area.mul(2), unit).text,
        hint: '底辺と高さをかけただけだと、何の面積になるかな。',
      },
    ],
    simplerExplanations: [
      '方眼紙に3つの頂点をとって、底辺と高さのます目を数えてみよう。',
      '数直線で$-2$から3までの長さは、$3-(-2)$で求められるね。座標でも同じだよ。',
    ],
    alternativeMethod:
      '三角形をぴったり囲む長方形をかいて、まわりのよぶんな部分の面積をひいてもいいよ。',
  };
}

function pickTriangleTexts({pickInteger}: Random) {
  const [left, right, low, high] = [
    -pickInteger(1, 3),
    pickInteger(4, 6),
    -pickInteger(1, 4),
    pickInteger(2, 6),
  ];
  const formatLine = (slope: number, intercept: number) =>
    `$y=${Polynomial.fromLetter('x').mul(slope).add(intercept)}$`;
  const formatVertices = (...points: number[][]) =>
    `3点${points.map((point, index) => `${'ABC'[index]}$(${point.join(',\\ ')})$`).join('，')}を頂点とする△ABC`;
  return {
    J1: [
      formatVertices([1, high], [0, 0], [right, 0]),
      formatVertices([2, high], [left, low], [right, low]),
      formatVertices([left, high + 1], [right, high], [right, low]),
    ],
    J2: [
      `直線${formatLine(-high, high * right)}と$x$軸，$y$軸で囲まれた三角形`,
      `2直線${formatLine(1, low)}，${formatLine(-2, low + 3 * high)}と$y$軸で囲まれた三角形`,
      `2直線${formatLine(1, -left)}，${formatLine(-2, 2 * left + 6 * high)}と$x$軸で囲まれた三角形`,
    ],
    J3: [1, -1, 2].map(
      a =>
        `放物線$y=${Polynomial.fromLetter('x').pow(2).mul(a)}$と直線${formatLine(a * (left + 4), -a * left * 4)}の交点をA，Bとするとき，△OAB`,
    ),
  };
}

/** The area of a triangle whose vertices are points or intersections, when its method is `grade`'s. */
export function defineAreaQuestion(grade: AreaGrade) {
  return defineQuestion({
    trigger: /[=(].*面積/,
    readQuestion(reader) {
      const hasScale = reader.takeMatch(
        /(?:座標軸?の)?(?:1目(?:も|盛)り|単位の長さ)[をは]1cm/,
      );
      const triangle =
        reader.takeMatch(/(?<=[A-Z]{3}|形|部分)の面積/) &&
        readCoordinateTriangle(reader);
      return (
        triangle &&
        !measureTriangle(triangle).area.isZero &&
        getAreaGrade(triangle) === grade && {
          ...triangle,
          unit: hasScale ? 'cm²' : '',
        }
      );
    },
    buildExplanation: buildAreaDraft,
    generateSimilarProblems(_triangle, random) {
      const [first, second, third] = pickTriangleTexts(random)[grade].map(
        subject => `${subject}の面積を求めなさい。`,
      );
      return [first, second, third];
    },
  });
}
