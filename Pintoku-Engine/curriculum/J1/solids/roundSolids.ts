import type {SingleFigure} from '@pintoku/common';
import {
  createCircleAreaRule,
  RADIUS_QUANTITIES,
  RADIUS_RULE,
  usesPi,
} from '../../../rules/formulas/circleRules';
import {
  assignParts,
  readNamedParts,
  sortLetters,
} from '../../../rules/formulas/namedParts';
import {
  buildSegment,
  getPolarPosition,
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
  Reading,
} from '../../../rules/formulas/types';
import {
  HIGHLIGHTED_PARTS,
  PRISM_RULES,
  PYRAMID_RULES,
  SOLID_QUANTITIES,
  SOLID_WORDS,
} from './sharedRules';

function buildRoundSolid(
  shape: 'cylinder' | 'cone',
  {sizes: {r = 1, h = 2 * r}, target, getLabel}: FigureContext,
): SingleFigure {
  return {
    type: 'solid',
    shape,
    width: 2 * r,
    height: h,
    radiusLabel: getLabel('r'),
    widthLabel: getLabel('r') ? undefined : getLabel('d'),
    heightLabel: getLabel('h'),
    slantLabel: getLabel('m'),
    highlightedPart: HIGHLIGHTED_PARTS[target],
  };
}

function buildCylinderNet({getLabel}: FigureContext): SingleFigure {
  const corners: Position[] = [
    [0, 0],
    [6.3, 0],
    [6.3, 2],
    [0, 2],
  ];
  return {
    type: 'geometry',
    elements: [
      {kind: 'polygon', points: corners, tone: 'primary', label: '側面'},
      {kind: 'circle', center: [1.2, 3], radius: 1, tone: 'secondary'},
      {kind: 'circle', center: [1.2, -1], radius: 1, tone: 'secondary'},
      buildSegment([1.2, 3], [2.2, 3], getLabel('r')),
      buildSegment(corners[1], corners[2], getLabel('h')),
      {...buildSegment(corners[0], corners[1], '円周'), isHighlighted: true},
    ],
  };
}

function buildConeNet({
  sizes: {r, m, a},
  getLabel,
}: FigureContext): SingleFigure {
  const center: Position = [m + r, 0];
  const [from, to] = [-a / 2, a / 2].map(degrees =>
    getPolarPosition(m, degrees),
  );
  return {
    type: 'geometry',
    elements: [
      {
        kind: 'sector',
        center: ORIGIN,
        radius: m,
        startDegrees: -a / 2,
        endDegrees: a / 2,
        tone: 'primary',
      },
      {kind: 'circle', center, radius: r, tone: 'secondary'},
      buildSegment(ORIGIN, to, getLabel('m')),
      buildSegment(center, [m + 2 * r, 0], getLabel('r')),
      {
        kind: 'angle',
        vertex: ORIGIN,
        from,
        to,
        isReflex: a > 180,
        label: getLabel('a'),
      },
    ],
  };
}

export const CYLINDER: FormulaModel = {
  topic: '円柱の体積と表面積',
  trigger: /円柱|長方形.*回転/,
  subject: new RegExp(`円柱形?|${SOLID_WORDS}`),
  quantities: {...RADIUS_QUANTITIES, ...SOLID_QUANTITIES},
  readSpecialParts(reader, problem) {
    const axisName = reader.takeMatch(
      /長方形ABCDを,?(?:辺|直線)(AB|BC|CD|DC|AD)を(?=軸|回転の軸)/,
    )?.[1];
    if (axisName) {
      const getDirection = (name: string) =>
        ['AB', 'BC', 'CD', 'AD'].indexOf(sortLetters(name)) % 2;
      const parts = readNamedParts(reader, 'side').filter(
        ({name}) => getDirection(name) >= 0,
      );
      return {
        givens: assignParts(parts, name =>
          getDirection(name) === getDirection(axisName) ? 'h' : 'r',
        )?.givens,
      };
    }
    const sides = reader.takeValues(
      '(?:縦|たて)<is><number>,*横<is><number>,?の長方形',
    );
    const axis = reader.takeMatch(/(縦|たて|横)の辺を/)?.[1];
    const [h, r] = axis === '横' ? sides.reverse() : sides;
    return usesPi(problem) && Boolean(axis) === Boolean(r)
      ? {givens: r && {h, r}}
      : null;
  },
  rules: [
    RADIUS_RULE,
    createCircleAreaRule('B'),
    {
      target: 'L',
      formula: 'h×2π×r',
      hint: '側面を切り開くと、どんな形になるかな。',
      body: '側面を開くと長方形になる。横は底面のまわりに巻きつくから円周と同じ長さで、縦は高さだね。',
      narration: '缶のラベルをはがして、広げたところを思いうかべよう。',
      reason:
        '長方形の横の辺は、組み立てると底面の円周<2π×r>とぴったり重なるからだよ。',
      mistake: {
        formula: 'h×π×r',
        name: '円周の式で2倍し忘れる',
        hint: '側面の横の長さは円周だよ。直径×円周率になっているかな。',
      },
    },
    ...PRISM_RULES,
  ],
  buildFigure: context =>
    'LS'.includes(context.target)
      ? buildCylinderNet(context)
      : buildRoundSolid('cylinder', context),
  observation: '円柱は、底面と側面からできているね。それぞれ、どんな形かな。',
  takeaway: '柱の体積は底面積×高さ、表面積は展開図で考える。',
  simplerExplanation:
    '缶づめで考えよう。中に入る量が体積、ラベルの広さが側面積、ふたと底も合わせた広さが表面積だよ。',
  alternativeMethod:
    '体積は$\\pi r^2h$、表面積は$2\\pi r(r+h)$という1つの式に代入しても求められるよ。',
  listPractice(random) {
    const [radius, height] = [
      random.pickInteger(2, 6),
      random.pickInteger(4, 10),
    ];
    return [
      `底面の半径が${radius}cm，高さが${height}cmの円柱の体積を求めなさい。円周率はπとします。`,
      `底面の直径が${2 * radius}cm，高さが${height + 1}cmの円柱の体積を求めなさい。円周率はπとします。`,
      `底面の半径が${radius + 1}cm，高さが${height}cmの円柱の表面積を求めなさい。円周率はπとします。`,
    ];
  },
};

const NET_REASON =
  '組み立てると、側面のおうぎ形の弧は、底面の円周<2π×r>とぴったり重なるからだよ。';
const CONE_SECTION = '高さ・半径・母線は、母線を斜辺とする直角三角形をつくる。';

export const CONE: FormulaModel = {
  topic: '円錐の体積と表面積',
  trigger: /円(?:錐|すい)|直角三角形.*回転/,
  subject: new RegExp(
    `円(?:錐|すい)形?|展開図(?:をかくとき)?|側面(?:になる|となる|を表す)?|おうぎ形|${SOLID_WORDS}`,
  ),
  quantities: {
    ...RADIUS_QUANTITIES,
    ...SOLID_QUANTITIES,
    m: {name: '母線', label: '母線', unit: 1},
    a: {name: '側面の中心角', label: '中心角', unit: '°'},
  },
  readSpecialParts(reader): Partial<Reading> | null {
    const m = reader.takeValue(
      '半径<is><number>(?=,*(?:で,?)?中心角[^。の]*のおうぎ形)|おうぎ形の半径<is><number>',
    );
    const legs = reader.takeValues(
      '直角をはさむ2辺<is><number>[,と]+<number>,?(?:の|である)直角三角形',
    );
    const h = reader.takeValue('(?:長さが?)?<number>,?の辺を(?=軸|回転の軸)');
    const axisIndex = legs.findIndex(leg => h?.equals(leg));
    if (h || legs.length > 0) {
      return h && axisIndex >= 0 ? {givens: {h, r: legs[1 - axisIndex]}} : null;
    }
    // These labels would otherwise be read as measures of the whole cone.
    return reader.takeMatch(/おうぎ形の[半直]径|側面の(?:表面積|高さ)/)
      ? null
      : {givens: m && {m}};
  },
  isPossible: ({r, h, m}) => !(m <= r || m <= h),
  rules: [
    RADIUS_RULE,
    createCircleAreaRule('B'),
    {
      target: 'a',
      formula: '360×\\frac{2π×r}{2π×m}',
      hint: '側面のおうぎ形の弧は、底面のどの長さと等しいかな。',
      body: '側面の弧は、底面の円周と等しい。それが半径<m>の円の円周のどれだけかを調べ、360°にかけよう。',
      narration: '展開図では、母線がおうぎ形の半径になるよ。',
      reason: NET_REASON,
    },
    {
      target: 'L',
      formula: 'π×m^2×\\frac{2π×r}{2π×m}',
      hint: '側面を開くと、半径<m>のおうぎ形になるよ。その弧は、底面のどの長さと等しいかな。',
      body: '側面は半径<m>のおうぎ形で、弧は底面の円周と等しい。円全体の面積に、弧の割合をかけよう。',
      narration: '割合の分数は、約分すると、母線ぶんの半径になるね。',
      reason: NET_REASON,
      mistake: {
        formula: 'π×m^2',
        name: 'おうぎ形の割合のかけ忘れ',
        hint: '側面は、円全体ではなく、その一部だよ。',
      },
    },
    {
      target: 'r',
      formula: 'm×\\frac{a}{360}',
      hint: '側面のおうぎ形の弧は、底面のどの長さと等しいかな。',
      body: '底面の円周は、半径<m>の円の円周の<a÷360>。円周と半径は比例するから、半径も同じ割合になる。',
      narration: 'おうぎ形を丸めたとき、弧がそのまま底面のふちになるんだね。',
      reason:
        '側面のおうぎ形の弧と底面の円周は、組み立てるとぴったり重なるからだよ。',
    },
    ...PYRAMID_RULES,
    createLegRule('h', 'm', 'r', CONE_SECTION),
    createLegRule('r', 'm', 'h', CONE_SECTION),
    createHypotenuseRule('m', 'r', 'h', CONE_SECTION),
  ],
  buildFigure: context =>
    context.sizes.a && ('LSa'.includes(context.target) || context.getLabel('a'))
      ? buildConeNet(context)
      : buildRoundSolid('cone', context),
  observation:
    '円錐には、底面の半径、高さ、母線という3つの長さがあるね。この問題で使うのはどれかな。',
  takeaway: '円錐は、体積には高さ、側面には母線を使う。',
  simplerExplanation:
    'とんがりぼうしで考えよう。まっすぐ測ったのが高さ、ななめのふちが母線で、切り開くとおうぎ形になるよ。',
  alternativeMethod:
    '体積は$\\frac{1}{3}\\pi r^2h$、側面積は「母線×半径×円周率」という1つの式に代入しても求められるよ。',
  listPractice(random) {
    const [radius, scale] = [
      random.pickInteger(2, 6),
      random.pickInteger(2, 4),
    ];
    return [
      `底面の半径が${radius}cm，高さが${3 * scale}cmの円錐の体積を求めなさい。`,
      `底面の半径が${radius}cm，母線の長さが${radius * (scale + 1)}cmの円錐の展開図で，側面のおうぎ形の中心角を求めなさい。`,
      `底面の半径が${radius}cm，母線の長さが${radius + scale + 1}cmの円錐の表面積を求めなさい。`,
    ];
  },
};
