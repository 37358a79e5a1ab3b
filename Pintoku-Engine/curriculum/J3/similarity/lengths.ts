import type {FigureOf} from '@pintoku/common';
import {Polynomial} from '../../../math/Polynomial';
import type {Random} from '../../../math/random';
import {
  assignParts,
  PARALLEL_SIGN,
  readNamedParts,
  SIMILAR_SIGN,
  sortLetters,
} from '../../../rules/formulas/namedParts';
import {
  buildSegment,
  buildVertexLabels,
  getTrianglePositions,
  interpolatePosition,
  type Position,
} from '../../../rules/formulas/planeFigures';
import type {
  FigureContext,
  FormulaModel,
  FormulaRule,
  Quantity,
} from '../../../rules/formulas/types';

const TRIANGLE = getTrianglePositions(62, 48);

export function createLengths(letters: string): Record<string, Quantity> {
  return Object.fromEntries(
    [...letters].map(letter => [letter, {name: letter, unit: 1}]),
  );
}

/** The four ways to solve a：b＝c：d, given as four letters. */
export function createProportionRules(
  [a, b, c, d]: string,
  basis: string,
  reason: string,
): FormulaRule[] {
  return [
    [a, b, c, d],
    [b, a, d, c],
    [c, d, a, b],
    [d, c, b, a],
  ].map(([target, partner, upper, lower]) => ({
    target,
    formula: `${partner}×\\frac{${upper}}{${lower}}`,
    hint: `[${partner}]と[${target}]の比は、<${lower}>と<${upper}>の比と、どんな関係があるかな。`,
    body: `${basis}[${partner}]：[${target}]は<${lower}>：<${upper}>と等しいから、[${target}]は[${partner}]の<${upper}÷${lower}>倍。`,
    narration: '比を作るときは、対応する順番をそろえよう。',
    reason,
    equation: {
      relation: `${lower}:${upper}=${partner}:${target}`,
      basis,
      reducedSide: `${lower}×${target}`,
      solving:
        '比例式では、外側の項の積と内側の項の積が等しい。できた方程式を解こう。',
    },
    mistake: {
      formula: `${partner}×${lower}÷${upper}`,
      name: '比の対応のまちがい',
      hint: `[${target}]は[${partner}]より長いはずかな、短いはずかな。比の順番を確かめよう。`,
    },
  }));
}

/** The three ways to use whole＝first＋second. */
export function createSumRules([whole, first, second]: string): FormulaRule[] {
  return [
    [whole, `${first}+${second}`],
    [first, `${whole}-${second}`],
    [second, `${whole}-${first}`],
  ].map(([target, formula]) => ({
    target,
    formula,
    hint: `[${first}]と[${second}]を合わせると[${whole}]だね。[${target}]の長さはいくつかな。`,
    body: `[${whole}]は、[${first}]と[${second}]を合わせた長さ。ここから[${target}]がわかる。`,
    narration: '三角形の辺全体なのか、その一部なのかを、図で区別しよう。',
    reason:
      '3つの点が一直線にならんでいるから、長さをそのままたしたりひいたりできるんだ。',
  }));
}

function listPractice(random: Random): [string, string, string] {
  const [first, second] = [random.pickInteger(2, 3), random.pickInteger(4, 6)];
  return [
    `△ABC∽△DEFで，AB＝${2 * first}cm，DE＝${3 * first}cm，BC＝${2 * second}cmのとき，EFの長さを求めなさい。`,
    `△ABCの辺AB，ACの中点をそれぞれM，Nとします。BC＝${2 * (first + second)}cmのとき，MNの長さを求めなさい。`,
    `△ABCの辺AB，AC上にそれぞれ点D，Eがあり，DE//BCです。AD＝${3 * first}cm，DB＝${2 * first}cm，DE＝${3 * second}cmのとき，BCの長さを求めなさい。`,
  ];
}

const CORRESPONDENCE: [string, string] = [
  '相似な図形では、対応する辺の比がすべて等しい。',
  '相似な図形は、一方を拡大や縮小したものだから、どの辺も同じ倍率になるんだ。',
];

export const SIMILAR_SIDES: FormulaModel = {
  topic: '相似な図形の辺の長さ',
  trigger: new RegExp(`相似|${SIMILAR_SIGN}`),
  subject: /相似/,
  quantities: {
    ...createLengths('abcd'),
    m: {name: '相似比の前の数', unit: ''},
    n: {name: '相似比の後ろの数', unit: ''},
  },
  readSpecialParts(reader) {
    const [, first, second] =
      reader.takeMatch(
        `(?:△|[三四]角形)([A-Z]{3,4})(?:と|${SIMILAR_SIGN})(?:△|[三四]角形)([A-Z]{3,4})`,
      ) ?? [];
    const [m, n] = reader.takeValues('相似比<is><number>:<number>');
    const parts = first ? readNamedParts(reader, 'side') : [];
    const locateSide = (name: string) => {
      const figureIndex = [first, second].findIndex(figure =>
        [...name].every(letter => figure.includes(letter)),
      );
      return {
        figureIndex,
        edge: [...name]
          .map(letter => [first, second][figureIndex]?.indexOf(letter))
          .sort()
          .join(''),
      };
    };
    const edges = [
      ...new Set(parts.toReversed().map(({name}) => locateSide(name).edge)),
    ];
    const reading = assignParts(
      parts,
      name =>
        ['cd', 'ab'][edges.indexOf(locateSide(name).edge)]?.[
          locateSide(name).figureIndex
        ],
    );
    return (
      reading && {
        ...reading,
        givens: {...reading.givens, ...(n && {m, n})},
        names: {...reading.names, first, second, edges: edges.join('')},
      }
    );
  },
  rules: [
    ...createProportionRules('abcd', ...CORRESPONDENCE),
    ...createProportionRules('mncd', ...CORRESPONDENCE),
  ],
  buildFigure({sizes: {c, d}, names: {first, second, edges}, getLabel}) {
    const shape: Position[] =
      first.length === 3
        ? TRIANGLE
        : [
            [0.2, 0.7],
            [0, 0],
            [1, 0],
            [0.8, 0.6],
          ];
    const scale = Math.min(Math.max(d / c, 0.6), 1.7);
    return {
      type: 'geometry',
      elements: [first, second].flatMap((name, figureIndex) => {
        const points = shape.map(([x, y]): Position =>
          figureIndex ? [1.5 + x * scale, y * scale] : [x, y],
        );
        return [
          {
            kind: 'polygon' as const,
            points,
            tone: figureIndex ? ('secondary' as const) : ('primary' as const),
          },
          ...edges
            .match(/../g)!
            .map(([from, to], edgeIndex) =>
              buildSegment(
                points[Number(from)],
                points[Number(to)],
                getLabel(['cd', 'ab'][edgeIndex][figureIndex]),
              ),
            ),
          ...buildVertexLabels(points, name),
        ];
      }),
    };
  },
  observation:
    '[first]と[second]は、対応する頂点の順に書いてあるよ。[c]に対応する辺はどれかな。',
  takeaway: '相似な図形では、対応する辺の比がすべて等しい。',
  simplerExplanation:
    'コピー機で拡大するのと同じだよ。1つの辺が何倍になったかがわかれば、ほかの辺も同じ倍率だね。',
  alternativeMethod:
    '対応する辺が何倍になっているかを先に求めて、その倍率をかけてもいいよ。',
  listPractice,
};

/** Quantity letters for the segments between the apex (0), the base vertices (1, 2) and the cut points (3, 4). */
const SEGMENT_ENDS: Record<string, [number, number]> = {
  p: [0, 3],
  q: [3, 1],
  r: [0, 1],
  s: [0, 4],
  t: [4, 2],
  u: [0, 2],
  e: [3, 4],
  f: [1, 2],
};
const NESTED: [string, string] = [
  '平行線で切ってできる三角形は、もとの三角形と相似。',
  '平行線の同位角は等しいから、2組の角がそれぞれ等しくなるんだ。',
];

function buildCutTriangle({
  sizes: {p, r, s, u, e, f},
  names,
  getLabel,
}: FigureContext): FigureOf<'geometry'> {
  const ratio = Math.min(Math.max(p / r || s / u || e / f, 0.35), 0.7);
  const points = [
    ...TRIANGLE,
    ...TRIANGLE.slice(1).map(end =>
      interpolatePosition(TRIANGLE[0], end, ratio),
    ),
  ];
  const wholeSides = [...'ru'].flatMap((letter, index) =>
    getLabel(letter)
      ? [
          {
            kind: 'text' as const,
            at: [index * 1.1 - 0.15, 0.72] as Position,
            label: `${names[letter]} ${getLabel(letter)}`,
          },
        ]
      : [],
  );
  return {
    type: 'geometry',
    elements: [
      {
        kind: 'polygon',
        points: [0, 3, 4].map(index => points[index]),
        tone: 'primary',
      },
      ...[...'pqstef'].map(letter => ({
        ...buildSegment(
          points[SEGMENT_ENDS[letter][0]],
          points[SEGMENT_ENDS[letter][1]],
          getLabel(letter),
        ),
        ...('ef'.includes(letter) && {mark: 'parallel' as const}),
      })),
      ...wholeSides,
      ...buildVertexLabels(points, names.vertices),
    ],
  };
}

function defineCutModel(
  pointsPattern: string,
  details: Pick<
    FormulaModel,
    'topic' | 'trigger' | 'rules' | 'observation' | 'takeaway'
  >,
): FormulaModel {
  return {
    ...SIMILAR_SIDES,
    ...details,
    subject:
      /△[A-Z]{3}|において|それぞれ|とり(?:ます)?|とる|とし(?=,)|となるように/,
    quantities: {
      ...createLengths('pqrstuef'),
      m: {name: '小さい三角形の比', unit: ''},
      n: {name: '大きい三角形の比', unit: ''},
    },
    readSpecialParts(reader, {sentence}) {
      const {left, right, near, far} =
        reader.takeMatch(pointsPattern)?.groups ?? {};
      const apex = [...(left ?? '')].find(letter => right.includes(letter));
      if (!apex) {
        return null;
      }
      const vertices =
        apex + left.replace(apex, '') + right.replace(apex, '') + near + far;
      const names = Object.fromEntries(
        Object.entries(SEGMENT_ENDS).map(([letter, [from, to]]) => [
          letter,
          vertices[from] + vertices[to],
        ]),
      );
      const getLetter = (name: string) =>
        Object.keys(names).find(
          letter => sortLetters(names[letter]) === sortLetters(name),
        );
      const parallels = reader
        .takeMatch(`([A-Z]{2})${PARALLEL_SIGN}([A-Z]{2})`)
        ?.slice(1)
        .map(getLetter)
        .sort()
        .join('');
      const [upper, lower] = reader.takeValues(
        `(?:${names.p}:${names.q}|${names.s}:${names.t})=<number>:<number>`,
      );
      const reading = assignParts(readNamedParts(reader, 'side'), getLetter);
      return reading &&
        (parallels ?? (sentence.includes('中点') ? 'ef' : '')) === 'ef'
        ? {
            ...reading,
            givens: {
              ...reading.givens,
              ...(lower && {m: upper, n: Polynomial.sum([upper, lower])}),
            },
            names: {...names, ...reading.names, vertices},
          }
        : null;
    },
    buildFigure: buildCutTriangle,
  };
}

const PARALLEL_DETAILS = {
  topic: '平行線と線分の比',
  trigger: new RegExp(PARALLEL_SIGN),
  rules: [
    ...createProportionRules(
      'pqst',
      '平行線は、2つの辺を同じ比に分ける。',
      NESTED[1],
    ),
    ...['prsu', 'pref', 'suef'].flatMap(letters =>
      createProportionRules(letters, ...NESTED),
    ),
    ...['mnef', 'mnpr', 'mnsu'].flatMap(letters =>
      createProportionRules(letters, ...NESTED).slice(2),
    ),
    ...['rpq', 'ust'].flatMap(createSumRules),
  ],
  observation:
    '[e]と[f]は平行だね。図の中で、相似になる三角形はどれとどれかな。',
  takeaway: '平行線があれば、相似な三角形を探そう。',
};
const SIDE_PAIR = '2?辺(?<left>[A-Z]{2})[,と]辺?(?<right>[A-Z]{2})';
export const POINT_PAIR = ',?(?:それぞれ)?,?点?(?<near>[A-Z]),(?<far>[A-Z])';

export const CUT_MODELS = [
  defineCutModel(`${SIDE_PAIR}上[にの]${POINT_PAIR}`, PARALLEL_DETAILS),
  defineCutModel(
    '辺(?<left>[A-Z]{2})上に点(?<near>[A-Z])を?,辺(?<right>[A-Z]{2})上に点(?<far>[A-Z])',
    PARALLEL_DETAILS,
  ),
  defineCutModel(`${SIDE_PAIR}の中点を${POINT_PAIR}`, {
    topic: '中点連結定理',
    trigger: /中点/,
    rules: [
      ['e', 'f÷2', 'f×2'],
      ['f', 'e×2', 'e÷2'],
    ].map(([target, formula, mistaken]) => ({
      target,
      formula,
      hint: '小さい三角形の2辺は、大きい三角形の2辺の半分だね。残りの辺[e]と[f]の比はどうなるかな。',
      body: '2辺の中点を結ぶと、相似比$1:2$の三角形ができる。だから[e]は[f]に平行で、長さは半分になる。',
      narration: 'これを、中点連結定理というよ。',
      reason:
        '2組の辺の比がどちらも$1:2$で、その間の角が共通だから、2つの三角形は相似なんだ。',
      mistake: {
        formula: mistaken,
        name: '比の対応のまちがい',
        hint: '図で、[e]と[f]のどちらが長いかな。',
      },
    })),
    observation:
      '2つの辺の中点を結んでいるね。図の中で、相似になる三角形はどれとどれかな。',
    takeaway: '中点を結ぶ線分は、残りの辺に平行で、長さは半分。',
  }),
];
