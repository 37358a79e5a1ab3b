import {
  createHypotenuseRule,
  createLegRule,
} from '../../../rules/formulas/pythagoreanRules';
import type {
  FormulaModel,
  FormulaRule,
  Quantity,
  QuantityValues,
} from '../../../rules/formulas/types';
import type {QuestionReader} from '../../../rules/questions/QuestionReader';
import {
  HIGHLIGHTED_PARTS,
  PRISM_RULES,
  PYRAMID_RULES,
  SOLID_QUANTITIES,
  SOLID_WORDS,
} from './sharedRules';

const BASE_QUANTITIES: Record<string, Quantity> = {
  a: {name: '底面の1辺', label: '[1一]辺', unit: 1},
  p: {name: '縦', label: '縦|たて', unit: 1},
  q: {name: '横', label: '横', unit: 1},
  u: {name: '底面の底辺', unit: 1},
  v: {name: '底面の高さ', unit: 1},
  w: {name: '底面の斜辺', unit: 1},
};

const BASE_AREA_RULES = [
  ['a^2', '1辺<a>の正方形'],
  ['p×q', '縦<p>、横<q>の長方形'],
  ['u×v÷2', '底辺<u>、高さ<v>の三角形'],
].map(([formula, shape]): FormulaRule => ({
  target: 'B',
  formula,
  hint: `底面は${shape}だね。その面積は、どんな式になるかな。`,
  body: `体積も表面積も、底面積がもとになる。底面は${shape}だね。`,
  narration:
    '見取図ではゆがんで見えるから、底面だけを真上から見た形で考えよう。',
  reason: '立体の大きさは、底面の広さと高さの2つで決まるからだよ。',
}));

function readTriangleBase(reader: QuestionReader): QuantityValues {
  const [u, v] = reader.takeValues(
    '底辺<is><number>,*高さ<is><number>,?の(?:直角)?三角形|直角をはさむ2辺<is><number>[,と]+<number>,?の直角三角形',
  );
  const sides = reader
    .takeValues('3辺<is><numbers>,?の直角三角形')
    .sort((left, right) => left.compare(right));
  if (sides.length === 3) {
    return {u: sides[0], v: sides[1], w: sides[2]};
  }
  return v ? {u, v} : {};
}

/** True when `sentence` describes a rectangle in a solid whose base is not one. */
function hasLateralRectangle(sentence: string): boolean {
  return (
    /[三五六八]角[柱錐す]/.test(sentence) && /縦|たて|[正長]方形/.test(sentence)
  );
}

function createSideAreaRule(perimeter: string): FormulaRule {
  return {
    target: 'L',
    formula: `${perimeter}×h`,
    hint: '側面を切り開いてつなげると、どんな形になるかな。',
    body: '側面を開くと、1つの長方形になる。横は底面の周の長さ、縦は高さだね。',
    narration: '側面を1枚ずつ計算しなくても、まとめて求められるよ。',
    reason: '側面はどれも高さが同じ長方形だから、横に1列につなげられるんだ。',
  };
}

export const PRISM: FormulaModel = {
  topic: '角柱の体積と表面積',
  trigger: /角柱|[直立]方体/,
  subject: new RegExp(
    `正?[三四五六八]?角柱|[直立]方体|正方形|長方形|${SOLID_WORDS}`,
  ),
  quantities: {...BASE_QUANTITIES, ...SOLID_QUANTITIES},
  readSpecialParts(reader, {sentence}) {
    const edge = reader.takeValue('[1一]辺<is><number>,?の立方体');
    const hasOtherBase =
      /[1一]辺/.test(sentence) && !/正四角柱|正方形|立方体/.test(sentence);
    const isUnevenCube =
      sentence.includes('立方体') && /縦|たて/.test(sentence);
    return hasOtherBase || isUnevenCube || hasLateralRectangle(sentence)
      ? null
      : {givens: edge ? {a: edge, h: edge} : readTriangleBase(reader)};
  },
  rules: [
    ...BASE_AREA_RULES,
    createSideAreaRule('a×4'),
    createSideAreaRule('(p+q)×2'),
    createSideAreaRule('(u+v+w)'),
    ...PRISM_RULES,
  ],
  buildFigure: ({sizes: {a, p, q, u, v, h}, target, getLabel}) => ({
    type: 'solid',
    shape: u ? 'triangularPrism' : 'cuboid',
    width: a ?? q ?? u ?? h ?? 1,
    depth: a ?? p ?? v ?? h,
    height: h,
    widthLabel: getLabel('a') ?? getLabel('q') ?? getLabel('u'),
    depthLabel: getLabel('p') ?? getLabel('v'),
    heightLabel: getLabel('h'),
    highlightedPart: HIGHLIGHTED_PARTS[target],
  }),
  observation:
    '角柱は、2つの底面と側面からできているね。底面は、どんな形かな。',
  takeaway: '柱の体積は底面積×高さ、表面積は展開図で考える。',
  simplerExplanation:
    '箱で考えよう。中に入る量が体積、箱を切り開いた紙の広さが表面積だよ。',
  alternativeMethod: '展開図に長さを全部書きこみ、面を1つずつ調べてもいいよ。',
  listPractice(random) {
    const [side, height] = [random.pickInteger(3, 6), random.pickInteger(5, 9)];
    return [
      `底面の1辺が${side}cm，高さが${height}cmの正四角柱の表面積を求めなさい。`,
      `1辺が${height}cmの立方体の表面積を求めなさい。`,
      `縦${side}cm，横${side + 2}cm，高さ${height}cmの直方体の表面積を求めなさい。`,
    ];
  },
};

export const PYRAMID: FormulaModel = {
  topic: '角錐の体積と表面積',
  trigger: /角(?:錐|すい)/,
  subject: new RegExp(
    `正?[三四五六八]?角(?:錐|すい)(?:O-?ABCD)?|正方形|長方形|${SOLID_WORDS}`,
  ),
  quantities: {
    k: {
      name: '側面の高さ',
      label: '側面の(?:(?:二等辺)?三角形の)?高さ',
      unit: 1,
    },
    e: {
      name: '側面の辺',
      label: '(?:他|ほか|側面|残り)の辺(?:の長さ)?(?:[がは]すべて)?',
      unit: 1,
    },
    g: {name: '底面の対角線', unit: 1},
    ...BASE_QUANTITIES,
    ...SOLID_QUANTITIES,
  },
  readSpecialParts(reader, {sentence}) {
    const edge = reader.takeValue('(?:すべて|全て)の辺<is><number>');
    const hasOtherBase =
      /[1一の]辺/.test(sentence) && !/正四角|正方形/.test(sentence);
    return hasOtherBase || hasLateralRectangle(sentence)
      ? null
      : {givens: edge ? {a: edge, e: edge} : readTriangleBase(reader)};
  },
  isPossible: ({g, e}) => !(e <= g / 2),
  rules: [
    ...BASE_AREA_RULES,
    {
      target: 'L',
      formula: 'a×k÷2×4',
      hint: '側面は、どんな形が何枚あるかな。',
      body: '側面は、底辺<a>、高さ<k>の合同な三角形が4枚。1枚の面積を4倍しよう。',
      narration:
        'ここで使うのは、立体の高さではなく、ななめの面にそった高さだよ。',
      reason:
        '底面が正方形で頂点が真ん中の真上にあるから、4つの側面は全部同じ形なんだ。',
      mistake: {
        formula: 'a×k×4',
        name: '2でわり忘れる',
        hint: '側面は三角形だよ。面積の式を確かめよう。',
      },
    },
    ...PYRAMID_RULES,
    createHypotenuseRule(
      'g',
      'a',
      'a',
      '底面の対角線は、正方形を2つの直角三角形に分ける。',
    ),
    createLegRule(
      'h',
      'e',
      '(g÷2)',
      '高さと対角線の半分は、側面の辺を斜辺とする直角三角形をつくる。',
    ),
    createLegRule(
      'k',
      'e',
      '(a÷2)',
      '側面の二等辺三角形は、高さで2つの直角三角形に分かれる。',
    ),
    createHypotenuseRule(
      'k',
      'h',
      '(a÷2)',
      '高さと底面の1辺の半分は、側面の高さを斜辺とする直角三角形をつくる。',
    ),
  ],
  buildFigure: ({sizes: {a, p, q, h}, target, getLabel}) => ({
    type: 'solid',
    shape: 'pyramid',
    width: a ?? q ?? h ?? 1,
    depth: a ?? p ?? h,
    height: h ?? a,
    widthLabel: getLabel('a') ?? getLabel('q'),
    depthLabel: getLabel('p'),
    heightLabel: getLabel('h'),
    slantLabel: getLabel('e'),
    highlightedPart: HIGHLIGHTED_PARTS[target],
  }),
  observation:
    '角錐は、先がとがった立体だね。底面の形と、高さにあたる長さはどれかな。',
  takeaway: '錐の体積は柱の$\\frac{1}{3}$、表面積は展開図で考える。',
  simplerExplanation:
    'ピラミッドがぴったり入る箱を考えよう。ピラミッドの体積は、その箱の$\\frac{1}{3}$だよ。',
  alternativeMethod:
    '同じ底面と高さの角柱や、展開図をかいて、知っている形から順に求めてもいいよ。',
  listPractice(random) {
    const [side, height] = [
      random.pickInteger(4, 8),
      3 * random.pickInteger(2, 4),
    ];
    return [
      `底面の1辺が${side}cm，高さが${height}cmの正四角錐の体積を求めなさい。`,
      `底面が縦${side}cm，横${side + 1}cmの長方形で，高さが${height}cmの四角錐の体積を求めなさい。`,
      `底面の1辺が${side}cm，側面の三角形の高さが${height + 1}cmの正四角錐の表面積を求めなさい。`,
    ];
  },
};
