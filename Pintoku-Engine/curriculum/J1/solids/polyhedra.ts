import type {GeometryElement} from '@pintoku/common';
import {listIntegers} from '../../../math/integers';
import {parseJapaneseNumeral} from '../../../math/japaneseNumerals';
import {Polynomial} from '../../../math/Polynomial';
import {
  buildSegment,
  getPolarPosition,
  type Position,
} from '../../../rules/formulas/planeFigures';
import type {FormulaModel, FormulaRule} from '../../../rules/formulas/types';
import {REGULAR_POLYHEDRA} from '../../../rules/mensuration/polygonNames';

const NUMERAL = '([\\d二三四五六七八九十]+)';

function createCountRules(
  rows: [target: string, formula: string, body: string][],
): FormulaRule[] {
  return rows.map(([target, formula, body]) => ({
    target,
    formula,
    body,
    hint: `[${target}]は、図の<n>角形の辺や頂点の数と、どんな関係があるかな。`,
    narration: '1つずつ数える代わりに、同じ仲間ごとにまとめて数えるよ。',
    reason:
      '<n>角形には辺も頂点も<n>ずつある。それをもとにすれば、見えない側も数え落とさないんだ。',
  }));
}

function buildWireframe(
  sideCount: number,
  getTop: (base: Position) => Position,
): GeometryElement[] {
  const base = listIntegers(1, sideCount).map((index): Position => {
    const [x, y] = getPolarPosition(1, 10 + (360 * index) / sideCount);
    return [x, 0.35 * y];
  });
  return [
    {kind: 'polygon', points: base, tone: 'primary'},
    {kind: 'polygon', points: base.map(getTop), tone: 'primary'},
    ...base.map(position => buildSegment(position, getTop(position))),
  ];
}

function defineCountModel(
  namePattern: string,
  details: Pick<FormulaModel, 'rules' | 'buildFigure'> & {
    getGivens(count: number): Record<string, number> | undefined;
  },
): FormulaModel {
  return {
    ...details,
    topic: '多面体の面・辺・頂点',
    trigger: new RegExp(namePattern),
    subject: /何[個本]/,
    quantities: {
      F: {name: '面の数', label: '面(?:の個?数|は(?:いくつ|何個))', unit: ''},
      E: {name: '辺の数', label: '辺(?:の本?数|は(?:いくつ|何本))', unit: ''},
      V: {
        name: '頂点の数',
        label: '頂点(?:の個?数|は(?:いくつ|何個))',
        unit: '',
      },
      n: {name: 'もとになる面の辺の数', unit: ''},
      k: {name: '1つの頂点に集まる面の数', unit: ''},
    },
    readSpecialParts(reader) {
      const count = parseJapaneseNumeral(reader.takeMatch(namePattern)![1]);
      const givens = count && details.getGivens(count.valueOf());
      const asksName = reader.takeMatch('何面体');
      return givens
        ? {
            asked: asksName ? ['F'] : [],
            givens: Object.fromEntries(
              Object.entries(givens).map(([letter, value]) => [
                letter,
                Polynomial.from(value),
              ]),
            ),
          }
        : null;
    },
    isPossible: ({n}) => n >= 3 && n <= 20,
    observation:
      'この立体は、どんな形の面が、どのように集まってできているかな。',
    takeaway: '面・辺・頂点は、同じ仲間ごとにまとめて数える。',
    simplerExplanation:
      'ストローとねんど玉で作るところを考えよう。ストローが辺、ねんど玉が頂点だよ。',
    alternativeMethod:
      'へこみのない多面体では、頂点の数−辺の数＋面の数が2になる。2つがわかれば、残りも求められるよ。',
    listPractice: random => [
      `${random.pickItem([...'五六七八'])}角柱の辺の数を答えなさい。`,
      `${random.pickItem([...'五六七八'])}角錐の頂点の数を答えなさい。`,
      `正${random.pickItem(['八', '十二', '二十'])}面体の辺の数を答えなさい。`,
    ],
  };
}

export const POLYHEDRON_MODELS = [
  defineCountModel(`正?${NUMERAL}角柱`, {
    getGivens: n => ({n}),
    rules: createCountRules([
      [
        'F',
        'n+2',
        '側面は底面の辺1本につき1つある。それに、上下の底面2つをたそう。',
      ],
      [
        'E',
        'n×3',
        '辺は、上の底面、下の底面、それらをつなぐ柱に、同じ数ずつある。',
      ],
      ['V', 'n×2', '頂点は、上の底面と下の底面に、同じ数ずつある。'],
    ]),
    buildFigure: ({sizes}) => ({
      type: 'geometry',
      elements: buildWireframe(sizes.n, ([x, y]) => [x, y + 1.3]),
    }),
  }),
  defineCountModel(`正?${NUMERAL}角(?:錐|すい)`, {
    getGivens: n => ({n}),
    rules: createCountRules([
      ['F', 'n+1', '側面は底面の辺1本につき1つある。それに、底面1つをたそう。'],
      [
        'E',
        'n×2',
        '辺は、底面のまわりと、てっぺんへ向かうものが、同じ数ずつある。',
      ],
      ['V', 'n+1', '頂点は、底面の頂点と、てっぺんの1つだね。'],
    ]),
    buildFigure: ({sizes}) => ({
      type: 'geometry',
      elements: buildWireframe(sizes.n, () => [0, 1.6]),
    }),
  }),
  defineCountModel(`正${NUMERAL}面体`, {
    getGivens: F =>
      REGULAR_POLYHEDRA[F] && {
        F,
        n: REGULAR_POLYHEDRA[F][0],
        k: REGULAR_POLYHEDRA[F][1],
      },
    rules: createCountRules([
      [
        'E',
        'n×F÷2',
        '面をばらばらにして辺を数える。組み立てると2本ずつ重なるから、2でわろう。',
      ],
      [
        'V',
        'n×F÷k',
        '面をばらばらにして頂点を数える。組み立てると<k>個ずつ重なるから、その数でわろう。',
      ],
    ]),
    buildFigure: ({sizes: {n, F}}) => ({
      type: 'geometry',
      elements: [
        {
          kind: 'polygon',
          points: listIntegers(1, n).map(index =>
            getPolarPosition(1, (360 * index + 180) / n - 90),
          ),
          tone: 'primary',
          label: `${F}枚`,
        },
      ],
    }),
  }),
];
