import type {FigureOf} from '@pintoku/common';
import {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {
  createCircleAreaRule,
  RADIUS_QUANTITIES,
  RADIUS_RULE,
  usesPi,
} from '../../rules/formulas/circleRules';
import {defineFormulaQuestion} from '../../rules/formulas/formulaQuestion';
import {
  buildSegment,
  getPolarPosition,
  ORIGIN,
} from '../../rules/formulas/planeFigures';
import type {FigureContext, FormulaModel} from '../../rules/formulas/types';
import {defineUnitFromForms} from '../../rules/questions/problemForms';

const SHARE_REASON =
  '中心角が2倍、3倍になると、弧の長さも面積も2倍、3倍になる。だから、どれでくらべても円全体に対する割合は同じなんだ。';

function buildSectorFigure({
  sizes: {a = 90},
  target,
  getLabel,
}: FigureContext): FigureOf<'geometry'> {
  const arc = {center: ORIGIN, radius: 1, startDegrees: 0, endDegrees: a};
  return {
    type: 'geometry',
    elements: [
      {kind: 'circle', center: ORIGIN, radius: 1, isDashed: true},
      {kind: 'sector', ...arc, tone: 'primary', isHighlighted: target === 'S'},
      {
        kind: 'arc',
        ...arc,
        label: getLabel('l'),
        isHighlighted: target === 'l',
      },
      buildSegment(ORIGIN, [1, 0], getLabel('r')),
      {
        kind: 'angle',
        vertex: ORIGIN,
        from: [1, 0],
        to: getPolarPosition(1, a),
        isReflex: a > 180,
        label: getLabel('a'),
      },
    ],
  };
}

function listPractice(random: Random): [string, string, string] {
  const radius = random.pickItem([6, 12]);
  const [first, second, third] = [0, 1, 2].map(() =>
    random.pickItem([60, 120, 150, 210, 240]),
  );
  return [
    `半径${radius}cm，中心角${first}°のおうぎ形の弧の長さを求めなさい。`,
    `半径${radius}cm，中心角${second}°のおうぎ形の面積を求めなさい。`,
    `半径${radius}cm，弧の長さ${(radius * third) / 180}πcmのおうぎ形の中心角を求めなさい。`,
  ];
}

const SECTOR: FormulaModel = {
  topic: 'おうぎ形の弧の長さと面積',
  trigger: /おうぎ形|半円/,
  subject: /おうぎ形(?:[A-Z]{3})?/,
  quantities: {
    ...RADIUS_QUANTITIES,
    a: {name: '中心角', label: '中心角', unit: '°'},
    l: {name: '弧の長さ', label: '弧(?:AB)?', unit: 1},
    S: {name: '面積', label: '面積', unit: 2},
    P: {name: '周の長さ', label: '周り?|周囲|まわり', unit: 1},
  },
  readSpecialParts(reader, problem) {
    const isHalf = reader.takeMatches(/半円/).length > 0;
    return usesPi(problem)
      ? {givens: isHalf ? {a: Polynomial.from(180)} : undefined}
      : null;
  },
  isPossible: ({a}) => !(a >= 360),
  rules: [
    RADIUS_RULE,
    {
      target: 'l',
      formula: '2π×r×\\frac{a}{360}',
      hint: '半径<r>の円の円周は、どんな式になるかな。弧は、その何分のいくつかな。',
      body: '弧の長さは中心角に比例する。<a>°は1周の<a÷360>だから、円周にこの割合をかけよう。',
      narration:
        '点線の円を1周する長さのうち、色のついた部分だけを取り出すよ。先に約分すると楽だね。',
      reason: SHARE_REASON,
      mistake: {
        formula: 'π×r×a÷360',
        name: '円周の式で2倍し忘れる',
        hint: '円周は、直径×円周率だよ。半径<r>のままかけていないかな。',
      },
    },
    {
      target: 'S',
      formula: 'π×r^2×\\frac{a}{360}',
      hint: '半径<r>の円の面積は、どんな式になるかな。おうぎ形は、その何分のいくつかな。',
      body: '面積は中心角に比例する。<a>°は1周の<a÷360>だから、円の面積にこの割合をかけよう。',
      narration:
        '点線の円全体のうち、色のついた部分だけを取り出すよ。先に約分すると楽だね。',
      reason: SHARE_REASON,
      mistake: {
        formula: '2π×r×a÷360',
        name: '弧の長さと面積の混同',
        hint: '面積では、半径を2倍するのかな、2乗するのかな。',
      },
    },
    {
      target: 'S',
      formula: '\\frac{1}{2}×l×r',
      hint: 'おうぎ形を細く切ると、三角形の集まりに見えるね。底辺の合計と高さは、何にあたるかな。',
      body: '細く切ると、高さが半径の三角形の集まりとみられる。底辺の合計が弧の長さだから、三角形と同じ式になる。',
      narration:
        '中心角を求めなくても、弧の長さと半径だけで面積がわかるんだね。',
      reason:
        '細い三角形を上下たがいちがいにならべると、縦が半径、横が弧の半分の長方形になるからだよ。',
      mistake: {
        formula: 'l×r',
        name: '2でわり忘れる',
        hint: '三角形の面積と同じ形の式だよ。最後に何をするのかな。',
      },
    },
    {
      target: 'a',
      formula: '360×\\frac{l}{2π×r}',
      hint: '弧の長さ<l>は、半径<r>の円の円周の何分のいくつかな。',
      body: '中心角は弧の長さに比例する。弧は円周<2π×r>の<l÷(2π×r)>だから、中心角も360°の同じ割合になる。',
      narration:
        '長さの割合を、そのまま角度の割合として使うよ。パイは約分で消えるね。',
      reason: SHARE_REASON,
      mistake: {
        formula: '360×l÷(π×r)',
        name: '円周の式で2倍し忘れる',
        hint: '円周は、直径×円周率だよ。半径<r>のままかけていないかな。',
      },
    },
    {
      target: 'a',
      formula: '360×\\frac{S}{π×r^2}',
      hint: '面積<S>は、半径<r>の円の面積の何分のいくつかな。',
      body: '中心角は面積に比例する。面積は円全体<π×r^2>の<S÷(π×r^2)>だから、中心角も360°の同じ割合になる。',
      narration:
        '広さの割合を、そのまま角度の割合として使うよ。パイは約分で消えるね。',
      reason: SHARE_REASON,
    },
    {
      target: 'r',
      formula: 'l×\\frac{360}{a}÷2π',
      hint: '中心角<a>°で弧が<l>なら、360°分の円周はどれだけかな。',
      body: '弧を<360÷a>倍すると円周になる。円周は半径の$2\\pi$倍だから、$2\\pi$でわれば半径がわかる。',
      narration: 'いったん円全体にもどしてから考えるよ。',
      reason: SHARE_REASON,
    },
    {
      target: 'r',
      formula: '\\sqrt{S×\\frac{360}{a}÷π}',
      hint: '中心角<a>°で面積が<S>なら、360°分の円の面積はどれだけかな。',
      body: '面積を<360÷a>倍すると円全体の面積になる。それを$\\pi$でわると、半径の2乗がわかる。',
      narration:
        'いったん円全体にもどしてから、2乗してその数になる長さを探そう。',
      reason: SHARE_REASON,
    },
    {
      target: 'r',
      formula: '2×S÷l',
      hint: 'おうぎ形の面積を、弧の長さと半径で表すと、どんな式になるかな。',
      body: '面積は、弧の長さ×半径÷2。だから面積を2倍して弧の長さでわれば、半径にもどる。',
      narration: '三角形の面積と底辺から、高さを求めるのと同じだね。',
      reason:
        'おうぎ形は、弧を底辺、半径を高さとする三角形と同じ面積だからだよ。',
    },
    {
      target: 'P',
      formula: 'l+r×2',
      hint: 'おうぎ形のまわりを指でなぞろう。弧のほかに、どこを通るかな。',
      body: 'おうぎ形のまわりは、弧と、半径2本でできている。$\\pi$のある項とない項は、まとめられないよ。',
      narration: 'まっすぐな2本を忘れやすいから、図をなぞって確かめよう。',
      reason: '周の長さは、図形をぐるりと1周する線の全部の長さだからだよ。',
      mistake: {
        formula: 'l',
        name: '半径のたし忘れ',
        hint: 'それは弧だけの長さだね。まっすぐな部分も入れたかな。',
      },
    },
  ],
  buildFigure: buildSectorFigure,
  observation:
    'おうぎ形は、点線の円の一部だね。円全体のどれだけにあたるかは、何を見ればわかるかな。',
  takeaway: 'おうぎ形は「円全体の何分のいくつか」で考える。',
  simplerExplanation:
    'ピザを思いうかべよう。90°の1切れなら、みみの長さも広さも、1枚の$\\frac{1}{4}$だね。',
  alternativeMethod:
    '「おうぎ形：円全体＝中心角：360」という比例式を作って解いてもいいよ。',
  listPractice,
};

const CIRCLE: FormulaModel = {
  topic: '円の周の長さと面積',
  trigger: /円の/,
  subject: /円/,
  quantities: {
    ...RADIUS_QUANTITIES,
    l: {name: '円周', label: '円?周(?!率)り?|まわり', unit: 1},
    S: {name: '面積', label: '面積', unit: 2},
  },
  readSpecialParts: (_, problem) => (usesPi(problem) ? {} : null),
  rules: [
    RADIUS_RULE,
    createCircleAreaRule('S'),
    {
      target: 'l',
      formula: '2π×r',
      hint: '円周は、直径の何倍だったかな。半径<r>の円の直径はいくつかな。',
      body: '円周は、どんな円でも直径の$\\pi$倍。直径は半径の2倍だから、半径に$2\\pi$をかけよう。',
      narration: '3.14をかける代わりに、文字のパイをつけておけばいいんだね。',
      reason:
        '円周が直径の何倍かを表す数が円周率で、それを$\\pi$と書くからだよ。',
      mistake: {
        formula: 'π×r',
        name: '円周の式で2倍し忘れる',
        hint: '円周率をかけるのは、半径かな、直径かな。',
      },
    },
    {
      target: 'r',
      formula: 'l÷2π',
      hint: '円周<l>は、半径の何倍にあたるかな。',
      body: '円周は半径の$2\\pi$倍。だから$2\\pi$でわれば、半径にもどる。',
      narration: 'パイも、文字と同じように約分できるよ。',
      reason: '円周を$\\pi$でわると直径になり、その半分が半径だからだよ。',
    },
    {
      target: 'r',
      formula: '\\sqrt{S÷π}',
      hint: '面積<S>を$\\pi$でわると、何がわかるかな。',
      body: '面積は、半径の2乗の$\\pi$倍。$\\pi$でわると半径の2乗になるから、2乗して<S÷π>になる正の数を探そう。',
      narration: '長さだから、正の数のほうだけを答えるよ。',
      reason: '円の面積を求める計算を、後ろから逆にたどっているんだ。',
    },
  ],
  buildFigure: ({target, getLabel}) => ({
    type: 'geometry',
    elements: [
      {
        kind: 'circle',
        center: ORIGIN,
        radius: 1,
        tone: 'primary',
        isHighlighted: target !== 'r',
      },
      {kind: 'point', at: ORIGIN},
      getLabel('r')
        ? buildSegment(ORIGIN, [1, 0], getLabel('r'))
        : buildSegment([-1, 0], [1, 0], getLabel('d')),
    ],
  }),
  observation:
    '中学校では、円周率を$\\pi$で表すよ。円周や面積の公式には、円のどこの長さを使うのかな。',
  takeaway: '円周は$2\\pi r$、面積は$\\pi r^2$。',
  simplerExplanation:
    '小学校の公式と同じだよ。3.14と書いていたところを$\\pi$にして、計算せずに残すだけなんだ。',
  alternativeMethod:
    '$\\pi$を3とみておよその値を出すと、答えの見当がつけられるよ。',
  listPractice,
};

export const sectors = defineUnitFromForms({
  id: 'J1/sectors',
  grade: 'J1',
  topic: '円とおうぎ形',
  keywords: ['おうぎ形', '弧', '中心角', '色をつけた', '円周'],
  examples: [
    '半径9cm，中心角80°のおうぎ形の弧の長さと面積を求めなさい。',
    '半径8cm，弧の長さ$6\\pi$cmのおうぎ形の中心角を求めなさい。',
    '直径10cmの円の面積を求めなさい。ただし，円周率は$\\pi$とします。',
  ],
  parentGuide: {
    method:
      'おうぎ形を円の一部とみて、中心角から「円全体の何分のいくつか」を求めます。円周率は3.14ではなくπで表します。',
    commonMistake:
      '円周と面積の公式を取りちがえたり、πを書き忘れたりしがちです。',
    questions: [
      '「円全体の何分のいくつ？」',
      '「求めるのは、長さと広さのどちら？」',
    ],
  },
  forms: [SECTOR, CIRCLE].map(defineFormulaQuestion),
});
