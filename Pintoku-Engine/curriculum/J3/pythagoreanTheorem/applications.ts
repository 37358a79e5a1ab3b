import {buildSegment} from '../../../rules/formulas/planeFigures';
import {createHypotenuseRule} from '../../../rules/formulas/pythagoreanRules';
import type {
  FormulaModel,
  FormulaRule,
  QuantityValues,
} from '../../../rules/formulas/types';
import {
  buildRightTriangle,
  HALF_SQUARE,
  listTheoremRules,
  RIGHT_TRIANGLE,
} from './rightTriangles';

const APPLICATION = {
  ...RIGHT_TRIANGLE,
  topic: '三平方の定理の利用',
  readSpecialParts: undefined,
  observation:
    '長さを求めるには、直角三角形が手がかりになるよ。図のどこにかくれているかな。',
};

/** Side a is half of the length w. */
function listHalvingRules(basis: string): FormulaRule[] {
  const shared = {
    narration: '左右の直角三角形は合同だね。色のついた片方だけで考えよう。',
    reason:
      '二等辺三角形の頂点から底辺にひいた垂線は、底辺のちょうど真ん中を通るからだよ。',
  };
  return [
    {
      ...shared,
      target: 'a',
      formula: 'w÷2',
      hint: '垂線をひくと、直角三角形ができるね。<w>の[w]は、どのように分けられるかな。',
      body: `${basis}これで、直角三角形の1辺がわかる。`,
      mistake: {
        formula: 'w',
        name: '半分にし忘れる',
        hint: '直角三角形の辺になるのは、[w]の全体かな。',
      },
    },
    {
      ...shared,
      target: 'w',
      formula: 'a×2',
      hint: '[w]は、直角三角形の辺のいくつ分かな。',
      body: `${basis}求めたのは半分だから、2倍しよう。`,
      mistake: {
        formula: 'a',
        name: '2倍し忘れる',
        hint: 'それは[w]の半分の長さだね。',
      },
    },
  ];
}

const RECTANGLE: FormulaModel = {
  ...APPLICATION,
  trigger: /長方形/,
  subject: /長方形/,
  quantities: {
    b: {name: '縦', label: '縦|たて', unit: 1},
    a: {name: '横', label: '横', unit: 1},
    c: {name: '対角線', label: '対角線', unit: 1},
  },
  readSpecialParts(reader) {
    const [b, a] = reader.takeValues(
      '(?:となり合う)?2辺<is><number>[,と]+<number>',
    );
    return {givens: a && {b, a}};
  },
  rules: listTheoremRules(
    '対角線は、縦と横を2辺とする直角三角形の斜辺になる。',
  ),
  buildFigure: context =>
    buildRightTriangle(context, (a, b) => [
      {
        kind: 'polygon',
        points: [
          [-a, 0],
          [0, 0],
          [0, b],
          [-a, b],
        ],
      },
    ]),
};

const SQUARE: FormulaModel = {
  ...APPLICATION,
  trigger: /正方形/,
  subject: /正方形/,
  quantities: {
    a: {name: '1辺', label: '[1一]辺', unit: 1},
    b: {name: 'となりの辺', unit: 1},
    c: RECTANGLE.quantities.c,
    S: {name: '面積', label: '面積', unit: 2},
  },
  rules: [
    ...HALF_SQUARE.rules,
    {
      target: 'a',
      formula: '\\sqrt{S}',
      hint: '1辺を2乗すると<S>になるよ。そんな数は、どんな記号で表せるかな。',
      body: '正方形の面積は1辺の2乗。だから1辺は、面積の正の平方根になる。',
      narration: '根号の中は、できるだけ小さい数にしよう。',
      reason:
        '長さは負にならないから、2つある平方根のうち、正のほうだけが答えになるんだ。',
      mistake: {
        formula: 'S÷2',
        name: '2乗と2倍の混同',
        hint: 'その長さを2乗すると、<S>になるかな。',
      },
    },
  ],
  buildFigure: RECTANGLE.buildFigure,
};

const RHOMBUS: FormulaModel = {
  ...APPLICATION,
  trigger: /ひし形/,
  subject: /ひし形/,
  quantities: {
    p: {name: '横の対角線', unit: 1},
    q: {name: '縦の対角線', unit: 1},
    a: {name: '横の対角線の半分', unit: 1},
    b: {name: '縦の対角線の半分', unit: 1},
    c: SQUARE.quantities.a,
  },
  readSpecialParts(reader) {
    const [p, q] = reader.takeValues(
      '(?:2[本つ]の)?対角線<is><number>[,と]+<number>',
    );
    return {givens: q && {p, q}};
  },
  rules: [
    ...['ap', 'bq'].map(([target, diagonal]) => ({
      target,
      formula: `${diagonal}÷2`,
      hint: 'ひし形の2本の対角線は、どのように交わるかな。',
      body: 'ひし形の対角線は、それぞれの真ん中で垂直に交わる。その半分が、直角三角形の1辺になる。',
      narration: '対角線で、合同な直角三角形が4つできるね。',
      reason: 'ひし形は、どちらの対角線で折ってもぴったり重なるからだよ。',
    })),
    createHypotenuseRule(
      'c',
      'a',
      'b',
      'ひし形の1辺は、直角三角形の斜辺になる。',
    ),
  ],
  buildFigure: context =>
    buildRightTriangle(context, (a, b) => [
      {
        kind: 'polygon',
        points: [
          [-a, 0],
          [0, -b],
          [a, 0],
          [0, b],
        ],
      },
    ]),
};

const ISOSCELES_TRIANGLE: FormulaModel = {
  ...APPLICATION,
  trigger: /(?:正|二等辺)三角形/,
  subject: /(?:正|二等辺)三角形(?:ABC)?|△ABC/,
  quantities: {
    c: {
      name: '等しい辺',
      label: '(?:等しい|他の|残りの)2?(?:つの)?辺|AB=AC',
      unit: 1,
    },
    w: {name: '底辺', label: '底辺(?:BC)?|(?<!A)BC', unit: 1},
    a: {name: '底辺の半分', unit: 1},
    b: {name: '高さ', label: '高さ', unit: 1},
    S: {name: '面積', label: '面積', unit: 2},
  },
  readSpecialParts(reader, {sentence}) {
    const side = sentence.includes('正三角形')
      ? reader.takeValue('[1一]辺<is><number>')
      : undefined;
    const sides = side
      ? [side, side, side]
      : reader
          .takeValues('3辺<is><numbers>')
          .sort((left, right) => left.compare(right));
    const base =
      sides.length === 3 &&
      [0, 2].find(index => sides[2 - index].equals(sides[1]));
    const givens: QuantityValues =
      typeof base === 'number' ? {c: sides[1], w: sides[base]} : {};
    return !side && sentence.includes('正三角形') ? null : {givens};
  },
  rules: [
    ...listHalvingRules('頂点から垂線をひくと、底辺は2等分される。'),
    ...listTheoremRules('高さと底辺の半分は、直角三角形の2辺になる。'),
    {
      target: 'S',
      formula: '\\frac{1}{2}×w×b',
      hint: '三角形の面積は、どんな式で求められたかな。',
      body: '高さがわかれば、底辺×高さ÷2が使える。底辺は、半分ではなく全体の長さだよ。',
      narration: '根号の外の数どうしを計算しよう。',
      reason: '三角形は、底辺と高さが同じ長方形のちょうど半分だからだよ。',
      mistake: {
        formula: 'w×b',
        name: '2でわり忘れる',
        hint: '三角形の面積では、最後に何をするのかな。',
      },
    },
  ],
  buildFigure: context =>
    buildRightTriangle(context, (a, b) => [
      {
        kind: 'polygon',
        points: [
          [-a, 0],
          [a, 0],
          [0, b],
        ],
      },
      buildSegment(
        [-a, 0],
        [a, 0],
        context.getLabel('a') ? undefined : context.getLabel('w'),
      ),
    ]),
};

const CHORD: FormulaModel = {
  ...APPLICATION,
  trigger: /弦/,
  subject: /円O?(?:において)?/,
  quantities: {
    b: {
      name: '中心からの距離',
      label: '中心O?(?:から|と),?(?:この)?(?:弦(?:AB)?(?:まで|と)?)?の距離',
      unit: 1,
    },
    c: {name: '半径', label: '半径', unit: 1},
    w: {name: '弦', label: '弦(?:AB)?', unit: 1},
    a: {name: '弦の半分', unit: 1},
  },
  readSpecialParts(reader) {
    const w = reader.takeValue('長さが?<number>,?の弦(?:AB)?');
    const b = reader.takeValue('中心O?から<number>,?の距離にある');
    return {givens: {...(w && {w}), ...(b && {b})}};
  },
  rules: [
    ...listHalvingRules('中心から垂線をひくと、弦は2等分される。'),
    ...listTheoremRules(
      '中心から弦に垂線をひくと、半径を斜辺とする直角三角形ができる。',
    ),
  ],
  buildFigure: context =>
    buildRightTriangle(context, (a, b) => [
      {kind: 'circle', center: [0, b], radius: Math.hypot(a, b)},
      buildSegment(
        [-a, 0],
        [a, 0],
        context.getLabel('a') ? undefined : context.getLabel('w'),
      ),
    ]),
};

const TANGENT: FormulaModel = {
  ...APPLICATION,
  trigger: /接線/,
  subject: /円O?|[ひ引]いた|点[A-Z]?(?:から)?/,
  quantities: {
    c: {name: '中心からの距離', label: '中心O?からの距離', unit: 1},
    b: {name: '半径', label: '半径', unit: 1},
    a: {name: '接線の長さ', label: '接線', unit: 1},
  },
  readSpecialParts(reader) {
    const c = reader.takeValue(
      '中心O?から<number>,?(?:の距離にある|(?:離|はな)れた)',
    );
    return {givens: c && {c}};
  },
  rules: listTheoremRules(
    '接線は、接点を通る半径と垂直だから、直角三角形ができる。',
  ),
  buildFigure: context =>
    buildRightTriangle(context, (_, b) => [
      {kind: 'circle', center: [0, b], radius: b},
    ]),
};

const CUBOID: FormulaModel = {
  ...APPLICATION,
  trigger: /(?:直|(?<!(?:縦|たて).*)立)方体.*対角線/,
  subject: /[直立]方体(?:の箱)?/,
  quantities: {
    p: {name: '縦', label: '縦|たて', unit: 1},
    q: {name: '横', label: '横', unit: 1},
    h: {name: '高さ', label: '高さ', unit: 1},
    f: {name: '底面の対角線', unit: 1},
    d: {name: '対角線', label: '対角線', unit: 1},
  },
  readSpecialParts(reader) {
    const [p, q = p, h = p] = reader.takeValues(
      '[1一]辺<is><number>(?=,?の立方体)|(?:3辺|縦,横,高さ)<is><number>,+<number>,+<number>',
    );
    return {givens: p && {p, q, h}};
  },
  rules: [
    createHypotenuseRule(
      'f',
      'p',
      'q',
      '底面の対角線は、縦と横を2辺とする直角三角形の斜辺になる。',
    ),
    createHypotenuseRule(
      'd',
      'f',
      'h',
      '高さは底面に垂直だから、底面の対角線と高さで、もう1つ直角三角形ができる。',
    ),
  ],
  buildFigure: ({sizes: {p, q, h}, target, getLabel}) => ({
    type: 'solid',
    shape: 'cuboid',
    width: q,
    depth: p,
    height: h,
    widthLabel: getLabel('q'),
    depthLabel: getLabel('p'),
    heightLabel: getLabel('h'),
    diagonalLabel: getLabel('d'),
    highlightedPart: target === 'f' ? 'base' : undefined,
  }),
  alternativeMethod:
    '縦、横、高さをそれぞれ2乗して全部たし、最後に1回だけ平方根をとってもいいよ。',
};

export const APPLICATION_MODELS = [
  RECTANGLE,
  SQUARE,
  RHOMBUS,
  ISOSCELES_TRIANGLE,
  CHORD,
  TANGENT,
  CUBOID,
];
