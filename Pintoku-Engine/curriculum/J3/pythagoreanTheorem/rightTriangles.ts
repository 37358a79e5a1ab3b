import type {FigureOf, GeometryElement} from '@pintoku/common';
import {
  assignParts,
  getAngleVertex,
  readNamedParts,
  sortLetters,
} from '../../../rules/formulas/namedParts';
import {
  buildRightAngle,
  buildSegment,
  buildVertexLabels,
  ORIGIN,
  type Position,
} from '../../../rules/formulas/planeFigures';
import {
  createHypotenuseRule,
  createLegRule,
} from '../../../rules/formulas/pythagoreanRules';
import type {
  FigureContext,
  FormulaModel,
  FormulaRule,
} from '../../../rules/formulas/types';
import type {QuestionReader} from '../../../rules/questions/QuestionReader';

/** The right triangle with horizontal leg a, vertical leg b and hypotenuse c, over `listBackground`. */
export function buildRightTriangle(
  {sizes, names, getLabel}: FigureContext,
  listBackground: (a: number, b: number) => GeometryElement[] = () => [],
): FigureOf<'geometry'> {
  // A sliver would leave no room for labels.
  const [a, b] = [
    Math.max(sizes.a, sizes.b / 3),
    Math.max(sizes.b, sizes.a / 3),
  ];
  const points: Position[] = [[-a, 0], ORIGIN, [0, b]];
  return {
    type: 'geometry',
    elements: [
      ...listBackground(a, b),
      {kind: 'polygon', points, tone: 'primary'},
      buildRightAngle(points[0], ORIGIN, points[2]),
      ...points.map((point, index) =>
        buildSegment(point, points[(index + 1) % 3], getLabel('abc'[index])),
      ),
      ...buildVertexLabels(points, names.vertices),
    ],
  };
}

/** The square on each side of the triangle of buildRightTriangle. */
function listSideSquares(a: number, b: number): GeometryElement[] {
  // prettier-ignore
  const squares: Position[][] = [
    [ORIGIN, [-a, 0], [-a, -a], [0, -a]],
    [ORIGIN, [b, 0], [b, b], [0, b]],
    [[-a, 0], [0, b], [-b, a + b], [-a - b, a]],
  ];
  return squares.map((points, index) => ({
    kind: 'polygon',
    points,
    tone: index < 2 ? 'secondary' : 'accent',
  }));
}

/** The three ways to use the theorem on sides a, b and c. */
export function listTheoremRules(setting: string): FormulaRule[] {
  return [
    createHypotenuseRule('c', 'a', 'b', setting),
    createLegRule('b', 'c', 'a', setting),
    createLegRule('a', 'c', 'b', setting),
  ];
}

/** Reads △ABC with a right angle and, with `acuteAngle`, that angle at the far end of side a. */
function readNamedTriangle(
  reader: QuestionReader,
  triangle: string,
  acuteAngle?: number,
) {
  const rightName = reader.takeMatch(
    /∠([A-Z]{3}|[A-Z])(?:が|を)直角(?:とする)?/,
  )?.[1];
  const angles = readNamedParts(reader, 'angle').map(({name, value}) => ({
    vertex: getAngleVertex(name, triangle),
    size: value?.toNumber(),
  }));
  const corner = rightName
    ? getAngleVertex(rightName, triangle)
    : angles.find(({size}) => size === 90)?.vertex;
  const acuteAngles = angles.filter(({vertex}) => vertex !== corner);
  const ends = [...triangle].filter(vertex => vertex !== corner);
  const orientation = [ends, ends.toReversed()].find(([start, end]) =>
    acuteAngles.every(
      ({vertex, size}) =>
        acuteAngle &&
        size === {[start]: acuteAngle, [end]: 90 - acuteAngle}[vertex] &&
        size,
    ),
  );
  if (
    ends.length !== 2 ||
    !orientation ||
    (acuteAngle && acuteAngles.length === 0)
  ) {
    return null;
  }
  const vertices = orientation.join(corner);
  const sides = [
    vertices.slice(0, 2),
    vertices.slice(1),
    orientation.join(''),
  ].map(sortLetters);
  const reading = assignParts(
    readNamedParts(reader, 'side'),
    name => 'abc'[sides.indexOf(sortLetters(name))],
  );
  return (
    reading && {
      ...reading,
      names: {
        a: sides[0],
        b: sides[1],
        c: sides[2],
        ...reading.names,
        vertices,
      },
    }
  );
}

const TRIANGLE_NAME_PATTERN = /(?:△|(?:直角)?三角形)([A-Z]{3})/;

export const RIGHT_TRIANGLE: FormulaModel = {
  topic: '三平方の定理',
  trigger: /直角|90°/,
  subject: /直角三角形|において|斜/,
  quantities: {
    b: {
      name: '残りの辺',
      label: '(?:残り|他|ほか|もう)の?(?:[1一](?:つの)?)?辺|高さ',
      unit: 1,
    },
    a: {name: '1辺', label: '[1一](?:つの)?辺|底辺', unit: 1},
    c: {name: '斜辺', label: '斜辺', unit: 1},
  },
  readSpecialParts(reader) {
    if (
      reader.takeMatch(
        /直角をはさむ2辺(?:の長さ)?をa,b(?:とし)?,斜辺(?:の長さ)?をc/,
      )
    ) {
      const givens = reader.takeAssignments();
      return {
        givens,
        asked: reader.takeMatches(/([abc])(?:の値)?/).map(match => match[1]),
      };
    }
    const triangle = reader.takeMatch(TRIANGLE_NAME_PATTERN)?.[1];
    const [a, b] = reader.takeValues(
      '直角を(?:はさ|挟)む2(?:つの)?辺<is><number>[,と]+<number>|(?:他の|ほかの|直角をはさむ|もう)(?:[1一](?:つの)?)辺<is><number>',
    );
    return triangle
      ? readNamedTriangle(reader, triangle)
      : {givens: {...(a && {a}), ...(b && {b})}};
  },
  rules: listTheoremRules(''),
  buildFigure: context =>
    buildRightTriangle(
      context,
      context.showsIdea ? listSideSquares : undefined,
    ),
  observation:
    '直角に向かい合う、いちばん長い辺が斜辺だね。求める辺は、斜辺かな、それ以外の辺かな。',
  takeaway: '直角三角形を見つけて、どれが斜辺かを先に確かめよう。',
  simplerExplanation:
    '辺が3、4、5の直角三角形でためそう。$3^2+4^2=5^2$で、短い2辺の2乗の和が、斜辺の2乗になるね。',
  alternativeMethod:
    'わかっている2辺を同じ数でわり、小さい相似な直角三角形で計算してから、もとの大きさにもどしてもいいよ。',
  listPractice(random) {
    const [a, b] = [random.pickInteger(2, 5), random.pickInteger(6, 9)];
    return [
      `直角をはさむ2辺の長さが${a}cm，${b}cmの直角三角形の斜辺の長さを求めなさい。`,
      `縦${a + 1}cm，横${b}cmの長方形の対角線の長さを求めなさい。`,
      `半径${b}cmの円で，中心からの距離が${a}cmである弦の長さを求めなさい。`,
    ];
  },
};

function createRatioRules(
  ratios: Record<string, string>,
  reason: string,
): FormulaRule[] {
  // Textbooks write 1:1:√2 and 1:2:√3.
  const ratioText = `$${Object.values(ratios).toSorted().join(':')}$`;
  return Object.keys(ratios).flatMap(target =>
    Object.keys(ratios)
      .filter(source => source !== target)
      .map(source => ({
        target,
        formula:
          `${source}×\\frac{${ratios[target]}}{${ratios[source]}}`.replace(
            /\\frac\{(.*)\}\{1\}$/,
            '$1',
          ),
        hint: `三角定規と同じ形だね。3辺の比の中で、[${source}]と[${target}]はそれぞれいくつにあたるかな。`,
        body: `角が決まると、3辺の比は${ratioText}に決まる。[${source}]が$${ratios[source]}$、[${target}]が$${ratios[target]}$にあたるね。`,
        narration:
          '比の中でいちばん大きい数が、斜辺にあたるよ。分母に根号が残ったら、有理化しよう。',
        reason,
        mistake: {
          formula: `${source}×${ratios[source]}÷${ratios[target]}`,
          name: '辺の比の対応のまちがい',
          hint: `図で、[${target}]は[${source}]より長いかな、短いかな。`,
        },
      })),
  );
}

const SET_SQUARE = {
  ...RIGHT_TRIANGLE,
  buildFigure: buildRightTriangle,
  topic: '特別な直角三角形',
  observation: '角の大きさに注目しよう。どちらの三角定規と同じ形かな。',
  takeaway: '三角定規の辺の比は、$1:1:\\sqrt{2}$と$1:2:\\sqrt{3}$。',
};

export const HALF_EQUILATERAL: FormulaModel = {
  ...SET_SQUARE,
  trigger: /[36]0°/,
  quantities: {
    b: {
      name: 'いちばん短い辺',
      label: '(?:最も|いちばん)短い辺|30°の角(?:に対する|の対|の向かいの)辺',
      unit: 1,
    },
    a: {
      name: '残りの辺',
      label: '60°の角(?:に対する|の対|の向かいの)辺',
      unit: 1,
    },
    c: RIGHT_TRIANGLE.quantities.c,
  },
  readSpecialParts(reader) {
    const triangle = reader.takeMatch(TRIANGLE_NAME_PATTERN)?.[1];
    return triangle
      ? readNamedTriangle(reader, triangle, 30)
      : reader.takeMatch(
          /(?:3つの内?角が)?30°,60°,90°(?:の角をもつ)?|1つの鋭?角が[36]0°|[36]0°の角をもつ/,
        ) && {};
  },
  rules: createRatioRules(
    {a: '\\sqrt{3}', b: '1', c: '2'},
    '正三角形を半分にした形だから、斜辺はいちばん短い辺の2倍。残りの辺は$\\sqrt{2^2-1^2}=\\sqrt{3}$にあたるんだ。',
  ),
};

export const HALF_SQUARE: FormulaModel = {
  ...SET_SQUARE,
  trigger: /45°|直角二等辺/,
  quantities: {
    a: {
      name: '等しい辺',
      label: '(?:直角をはさむ|等しい|他の|残りの)(?:[12](?:つの)?)?辺',
      unit: 1,
    },
    b: {name: 'もう1つの辺', unit: 1},
    c: RIGHT_TRIANGLE.quantities.c,
  },
  readSpecialParts(reader) {
    const triangle = reader.takeMatch(TRIANGLE_NAME_PATTERN)?.[1];
    return triangle
      ? readNamedTriangle(reader, triangle, 45)
      : reader.takeMatch(/直角二等辺三角形/) && {};
  },
  rules: createRatioRules(
    {a: '1', b: '1', c: '\\sqrt{2}'},
    '正方形を半分にした形だから、直角をはさむ2辺は等しい。斜辺は$\\sqrt{1^2+1^2}=\\sqrt{2}$にあたるんだ。',
  ),
};
