import type {GeometryElement} from '@pintoku/common';
import {
  buildAngleMarks,
  buildRightAngle,
  buildSegment,
  buildVertexLabels,
  getPolarPosition,
  interpolatePosition,
  ORIGIN,
  type Position,
} from '../../../rules/formulas/planeFigures';

interface Stroke {
  title: string;
  body: string;
  narration: string;
  reason: string;
  elements: GeometryElement[];
}

export interface Procedure {
  goal: string;
  given: GeometryElement[];
  hints: [string, string];
  strokes: Stroke[];
  /** Why the construction works; one of PRINCIPLES. */
  principle: string;
  check: string;
  foldingAnalogy: string;
}

export const PRINCIPLES = [
  '2点からの距離が等しい点を結んだ',
  '角の2辺からの距離が等しい点を結んだ',
  '3辺の長さが等しい三角形をつくった',
];

/** Short compass arcs from each of `centers` that cross at `point`. */
function buildCrossingArcs(
  point: Position,
  centers: Position[],
): GeometryElement[] {
  return centers.map(center => {
    const [x, y] = [point[0] - center[0], point[1] - center[1]];
    const degrees = (Math.atan2(y, x) * 180) / Math.PI;
    return {
      kind: 'arc',
      center,
      radius: Math.hypot(x, y),
      startDegrees: degrees - 14,
      endDegrees: degrees + 14,
    };
  });
}

function buildLineThrough(from: Position, to: Position): GeometryElement {
  return buildSegment(
    interpolatePosition(from, to, -0.15),
    interpolatePosition(from, to, 1.15),
  );
}

function createArcStroke(
  centerNames: string,
  elements: GeometryElement[],
): Stroke {
  return {
    title: '同じ半径の円をかく',
    body: `${centerNames}を中心に、等しい半径の円を交わるようにかく。半径が等しいから、交点はどちらの中心からも同じ距離にある。`,
    narration: '2つの円をかき終わるまで、コンパスの幅を変えないようにしよう。',
    reason:
      '円の上の点は、どれも中心から半径の分だけはなれているね。だから半径が等しい2つの円の交点は、どちらの中心からも同じ距離になるんだ。',
    elements,
  };
}

export function createBisectorProcedure(
  [a, b]: string,
  goal: string,
): Procedure {
  const ends: Position[] = [
    [-2, 0],
    [2, 0],
  ];
  const crossings: Position[] = [
    [0, 1.6],
    [0, -1.6],
  ];
  return {
    goal,
    given: [buildSegment(ends[0], ends[1]), ...buildVertexLabels(ends, a + b)],
    hints: [
      `線分${a}${b}の垂直二等分線の上の点は、${a}と${b}からの距離がどうなっているかな。`,
      `${a}と${b}から同じ距離にある点を、コンパスで見つけるには、どうすればいいかな。`,
    ],
    strokes: [
      createArcStroke(
        `${a}と${b}`,
        crossings.flatMap(point => buildCrossingArcs(point, ends)),
      ),
      {
        title: '2つの交点を結ぶ',
        body: `${a}、${b}と2つの交点は、ひし形をつくる。ひし形の対角線だから、この直線は${a}${b}の中点を通り、${a}${b}に垂直になる。`,
        reason: `${a}と${b}から等しい距離にある点は、どれも垂直二等分線の上にあるよ。直線は2点で決まるから、そういう点を2つ結べばいいんだ。`,
        narration: '作図に使った線は、消さずに残しておこう。',
        elements: [
          buildLineThrough(crossings[0], crossings[1]),
          buildRightAngle(ends[1], ORIGIN, crossings[0]),
        ],
      },
    ],
    principle: PRINCIPLES[0],
    check: `交わった点から${a}、${b}までを、コンパスでくらべる。`,
    foldingAnalogy: `紙を折って${a}と${b}をぴったり重ねてみよう。その折り目が、垂直二等分線だよ。`,
  };
}

/** `isOnLine` says whether the point lies on the line. */
export function createPerpendicularProcedure(
  point: string,
  isOnLine: boolean,
): Procedure {
  const position: Position = [0, isOnLine ? 0 : 1.5];
  const feet: Position[] = [
    [-1.4, 0],
    [1.4, 0],
  ];
  const crossing: Position = [0, isOnLine ? 2 : -1.5];
  return {
    goal: '垂線',
    given: [
      buildSegment([-3, 0], [3, 0]),
      ...buildVertexLabels([position], point),
    ],
    hints: [
      '垂直な線がひける作図を、もう習っているね。何の作図だったかな。',
      `${point}から同じ距離にある2点を、直線の上にとるには、どうすればいいかな。`,
    ],
    strokes: [
      {
        title: `${point}を中心に円をかく`,
        body: `${point}を中心とする円をかき、直線との交点を2つとる。どちらも半径の分だけはなれているから、${point}からの距離は等しい。`,
        narration: 'この2点を両はしとする線分を、垂直に2等分すればいいんだね。',
        reason: `${point}から等しい距離にある2点をとると、その2点の垂直二等分線が${point}を通るからだよ。`,
        elements: feet.flatMap(foot => buildCrossingArcs(foot, [position])),
      },
      createArcStroke('その2点', buildCrossingArcs(crossing, feet)),
      {
        title: `${point}と交点を結ぶ`,
        body: `${point}も交点も、直線上の2点から等しい距離にある。だから結んだ線は垂直二等分線で、もとの直線に垂直になる。`,
        reason: `直線上の2点から等しい距離にある点は、どれもその垂直二等分線の上にあるよ。${point}と交点がそういう点だから、結べば垂直になるんだ。`,
        narration: '作図に使った線は、消さずに残しておこう。',
        elements: [
          buildLineThrough(position, crossing),
          buildRightAngle(feet[1], ORIGIN, [0, 1]),
        ],
      },
    ],
    principle: PRINCIPLES[0],
    check: '三角定規の直角を当てて、ぴったり合うかを見る。',
    foldingAnalogy: `${point}を通る折り目で、直線が自分自身に重なるように紙を折ってみよう。その折り目が垂線だよ。`,
  };
}

export function createTangentProcedure(point: string): Procedure {
  const procedure = createPerpendicularProcedure(point, true);
  const center: Position = [-1.9, 0];
  return {
    ...procedure,
    goal: '接線',
    given: [
      buildSegment(center, ORIGIN),
      ...buildVertexLabels([ORIGIN], point),
      {kind: 'circle', center, radius: 1.9},
      ...buildVertexLabels([center], 'O'),
    ],
    hints: [
      `円の接線と、接点を通る半径O${point}は、どんな角度で交わるかな。`,
      `半径O${point}をのばした直線に、${point}を通る垂線をひくには、どうすればいいかな。`,
    ],
    strokes: [
      {
        title: `半径O${point}をのばす`,
        body: `接線は、接点を通る半径に垂直。だから半直線O${point}をひいて、${point}を通る垂線を作図すればいい。`,
        narration: '円の外まで、長めにのばしておこう。',
        reason: `垂線の作図では、${point}の両側に点をとるからだよ。半径のままでは、円の外側の点がとれないね。`,
        elements: [buildSegment(ORIGIN, [3, 0])],
      },
      ...procedure.strokes,
    ],
  };
}

/** `names` are the end of the first arm, the vertex and the end of the second arm. */
export function createAngleBisectorProcedure(
  names: string,
  degrees = 64,
): Procedure {
  const vertex = names[1];
  const [upper, lower] = [degrees, 0].map(angle => getPolarPosition(4, angle));
  const marks = [degrees, 0].map(angle => getPolarPosition(1.8, angle));
  const crossing = getPolarPosition(3.2, degrees / 2);
  return {
    goal: '角の二等分線',
    given: [
      buildSegment(ORIGIN, upper),
      buildSegment(ORIGIN, lower),
      ...buildVertexLabels([upper, ORIGIN, lower], names),
    ],
    hints: [
      '角の二等分線で折ると、2つの辺はどうなるかな。',
      `${vertex}から同じ距離にある点を、2つの辺の上にとるには、どうすればいいかな。`,
    ],
    strokes: [
      {
        title: `${vertex}を中心に円をかく`,
        body: `${vertex}を中心とする円をかき、2辺との交点をとる。この2点は、角を半分に折ると重なる点だね。`,
        narration: '半径は、かきやすい大きさでかまわないよ。',
        reason: `${vertex}から同じ距離の点を2辺にとっておくと、二等分線をはさんで左右対称な形が作れるからだよ。`,
        elements: [
          {
            kind: 'arc',
            center: ORIGIN,
            radius: 1.8,
            startDegrees: -10,
            endDegrees: degrees + 10,
          },
        ],
      },
      createArcStroke('その2点', buildCrossingArcs(crossing, marks)),
      {
        title: `${vertex}と交点を結ぶ`,
        body: `ひいた線の両側に、3辺の長さが同じ三角形ができる。2つはぴったり重なるから、${vertex}の角は2等分される。`,
        reason: `ひいた線で折ると、2辺の上にとった点どうしがぴったり重なるよ。だから${vertex}の角は、同じ大きさの2つの角に分かれるんだ。`,
        narration: '作図に使った線は、消さずに残しておこう。',
        elements: [buildSegment(ORIGIN, getPolarPosition(4.2, degrees / 2))],
      },
    ],
    principle: PRINCIPLES[1],
    check: '分度器で、分けた2つの角をくらべる。',
    foldingAnalogy:
      '2つの辺がぴったり重なるように紙を折ってみよう。その折り目が、角の二等分線だよ。',
  };
}

export function createEquilateralProcedure(
  [a, b]: string,
  goal: string,
): Procedure {
  const ends: Position[] = [ORIGIN, [4, 0]];
  const apex = getPolarPosition(4, 60);
  return {
    goal,
    given: [buildSegment(ends[0], ends[1]), ...buildVertexLabels(ends, a + b)],
    hints: [
      '正三角形の辺の長さと角の大きさは、どうなっているかな。',
      `${a}からも${b}からも、${a}${b}と同じ距離にある点は、どうすれば見つかるかな。`,
    ],
    strokes: [
      {
        ...createArcStroke('', buildCrossingArcs(apex, ends)),
        body: `${a}と${b}を中心に、半径が${a}${b}の円をかく。交点は、どちらの点からも${a}${b}と同じ距離にある。`,
      },
      {
        title: '交点と結ぶ',
        body: `交点を${a}、${b}と結ぶ。3辺が等しいから正三角形で、角は180°を3等分した60°になる。`,
        reason: `どちらの円も半径が${a}${b}だから、結んだ2本の線は${a}${b}と同じ長さになるんだ。`,
        narration: '作図に使った線は、消さずに残しておこう。',
        elements: [
          ...ends.map(end => buildSegment(end, apex)),
          ...buildAngleMarks(ends[1], ORIGIN, apex, ''),
        ],
      },
    ],
    principle: PRINCIPLES[2],
    check: '分度器で測ると60°になる。',
    foldingAnalogy:
      '同じ長さの棒を3本つなぐと、必ず正三角形になるね。コンパスは、その棒の代わりだよ。',
  };
}

/** 30° halves an equilateral triangle's angle, and 45° halves a right angle. */
export function createHalfAngleProcedure(degrees: 30 | 45): Procedure {
  const whole =
    degrees === 30
      ? createEquilateralProcedure('OA', '')
      : createPerpendicularProcedure('O', true);
  const halving = createAngleBisectorProcedure('BOA', 2 * degrees);
  return {
    ...halving,
    goal: `${degrees}°の角`,
    given: whole.given,
    hints: [
      `${degrees}°は、何度の角の半分かな。`,
      `${2 * degrees}°の角は、どんな作図でつくれるかな。`,
    ],
    strokes: [...whole.strokes, ...halving.strokes],
    check: `分度器で測ると${degrees}°になる。`,
  };
}

export function createCenterProcedure(goal: string): Procedure {
  const points = [115, 215, 335].map(degrees => getPolarPosition(2, degrees));
  const createStroke = (index: number, body: string): Stroke => {
    const ends = points.slice(index, index + 2);
    const middle = interpolatePosition(ends[0], ends[1], 0.5);
    const crossings = [-0.45, 2.45].map(ratio =>
      interpolatePosition(ORIGIN, middle, ratio),
    );
    return {
      title: `${['AB', 'BC'][index]}の垂直二等分線`,
      body,
      narration: '両はしを中心に同じ半径の円をかいて、2つの交点を結ぶよ。',
      reason: [
        '円の中心は、円の上のAとBから同じ距離にあるね。そういう点を全部集めた線が、ABの垂直二等分線なんだ。',
        '1本だけでは、中心がその線のどこにあるか決まらないね。もう1本ひくと、交点の1つに決まるんだ。',
      ][index],
      elements: [
        ...crossings.flatMap(point => buildCrossingArcs(point, ends)),
        buildLineThrough(crossings[0], crossings[1]),
      ],
    };
  };
  return {
    ...createBisectorProcedure('AB', goal),
    given: buildVertexLabels(points, 'ABC'),
    hints: [
      '3点A、B、Cを通る円の中心は、3点からの距離がどうなっているかな。',
      'AとBから同じ距離にある点は、どんな線の上にならぶかな。',
    ],
    strokes: [
      createStroke(
        0,
        'AとBから等しい距離にある点は、すべてABの垂直二等分線の上にある。',
      ),
      createStroke(
        1,
        'BとCからも等しい距離にあるはずだから、BCの垂直二等分線もひく。',
      ),
      {
        title: '交点が中心',
        body: '2本の線の交点は、A、B、Cのどれからも等しい距離にある。だから、ここを中心とする円は3点を通る。',
        narration: '3本目の垂直二等分線も、同じ点を通るよ。',
        reason:
          '交点は、Aまでの距離とBまでの距離が等しく、Bまでの距離とCまでの距離も等しいね。だから3つの距離が全部等しくなるんだ。',
        elements: [
          {kind: 'circle', center: ORIGIN, radius: 2},
          {kind: 'point', at: ORIGIN},
        ],
      },
    ],
    check: '交点を中心に円をかくと、3点を通る。',
  };
}
