import type {GeometryElement} from '@pintoku/common';
import {Polynomial} from '../../math/Polynomial';
import {defineFormulaQuestion} from '../../rules/formulas/formulaQuestion';
import {
  assignParts,
  readNamedParts,
  sortLetters,
} from '../../rules/formulas/namedParts';
import {
  buildAngleMarks,
  buildSegment,
  buildVertexLabels,
  getPolarPosition,
  ORIGIN,
} from '../../rules/formulas/planeFigures';
import type {FormulaModel, QuantityValues} from '../../rules/formulas/types';
import {defineUnitFromForms} from '../../rules/questions/problemForms';

const THEOREM_REASON =
  '円周上の頂点と中心を結ぶと、半径を2辺とする二等辺三角形ができる。その外角が底角の2倍になるからだよ。';

const INSCRIBED_ANGLE: FormulaModel = {
  topic: '円周角の定理',
  trigger: /円周角|中心角.*円周上/,
  subject:
    /(?:1つの|ある)?円O?(?:において|の?周上に3点A,B,[A-Z])?|(?:同じ|1つの|ある)?(?:弧|\\overset\{\\frown\}|⌒)(?:\{?AB\}?)?に対する/,
  quantities: {
    c: {name: '中心角', label: '中心角(?:∠AOB)?|∠AOB(?=.*に対する)', unit: '°'},
    p: {name: '円周角', label: '円周角(?:∠A[C-NP-Z]B)?', unit: '°'},
    f: {name: '円周に対する弧の割合', unit: ''},
  },
  readSpecialParts(reader) {
    const f = reader.takeMatch(/半円の(?=弧)/)
      ? Polynomial.from(1).div(2)
      : reader.takeValue(
          '(?:長さが)?円周の<number>(?:の長さ)?(?:の|である|にあたる)',
        );
    // On the arc itself the angle would be the supplement.
    const point = reader.takeMatch(
      /弧ABを(?:除|のぞ)(?:く|いた)円周上の点を([C-NP-Z])/,
    )?.[1];
    const asksAngle =
      point && reader.takeMatch(`(?<!円周角)∠A${point}B(?:の大きさ)?(?=を求)`);
    return {givens: f && {f}, asked: asksAngle ? ['p'] : []};
  },
  isPossible: ({c}) => c < 360,
  rules: [
    {
      target: 'p',
      formula: 'c÷2',
      hint: '半径で、二等辺三角形が2つできるね。外角を合わせた<c>°は、円周角の何倍になるかな。',
      body: 'どちらの二等辺三角形でも、外角は底角の2倍。だから円周角は、同じ弧に対する中心角の半分になる。',
      narration:
        '色のついた同じ弧を、中心から見た角と、円周から見た角をくらべているんだね。',
      reason: THEOREM_REASON,
      mistake: {
        formula: 'c×2',
        name: '円周角と中心角の取りちがえ',
        hint: '図で、大きいのは円周角と中心角のどちらかな。',
      },
    },
    {
      target: 'c',
      formula: 'p×2',
      hint: '半径で、二等辺三角形が2つできるね。外角を合わせた中心角は、<p>°の何倍になるかな。',
      body: 'どちらの二等辺三角形でも、外角は底角の2倍。だから中心角は、同じ弧に対する円周角の2倍になる。',
      narration:
        '色のついた同じ弧を、中心から見た角と、円周から見た角をくらべているんだね。',
      reason: THEOREM_REASON,
      mistake: {
        formula: 'p÷2',
        name: '円周角と中心角の取りちがえ',
        hint: '図で、大きいのは円周角と中心角のどちらかな。',
      },
    },
    {
      target: 'c',
      formula: '360×f',
      hint: '弧が円周の<f>のとき、中心角は1回転のどれだけかな。',
      body: '中心角は弧の長さに比例する。弧が円周の<f>なら、中心角も360°の同じ割合になる。',
      narration: '円周角は、中心角がわかれば求められるね。',
      reason: '円周全体に対する中心角が、1回転の360°だからだよ。',
    },
  ],
  buildFigure({sizes: {c}, showsIdea, getLabel}) {
    const [startDegrees, endDegrees] = [270 - c / 2, 270 + c / 2];
    const [from, to, top] = [startDegrees, endDegrees, 90].map(degrees =>
      getPolarPosition(1, degrees),
    );
    const isoscelesTriangles: GeometryElement[] = [
      {kind: 'polygon', points: [top, from, ORIGIN], tone: 'accent'},
      {kind: 'polygon', points: [top, ORIGIN, to], tone: 'accent'},
      {...buildSegment(ORIGIN, [0, -1]), isDashed: true},
    ];
    return {
      type: 'geometry',
      elements: [
        {kind: 'circle', center: ORIGIN, radius: 1},
        {
          kind: 'arc',
          center: ORIGIN,
          radius: 1,
          startDegrees,
          endDegrees,
          tone: 'accent',
          isHighlighted: true,
        },
        ...(showsIdea ? isoscelesTriangles : []),
        ...buildVertexLabels([from, to], 'AB'),
        ...[from, to].flatMap(end => [
          buildSegment(ORIGIN, end),
          buildSegment(top, end),
        ]),
        ...buildAngleMarks(from, top, to, getLabel('p')),
        ...buildAngleMarks(from, ORIGIN, to, getLabel('c')).map(mark => ({
          ...mark,
          isReflex: c > 180,
        })),
      ],
    };
  },
  observation:
    '円周角と中心角は、同じ弧の両はしからできる角だね。頂点は、それぞれどこにあるかな。',
  takeaway: '円周角は、同じ弧に対する中心角の半分。',
  simplerExplanation:
    '同じ黒板を見るとき、教室の真ん中より後ろのかべから見るほうが、せまい角で見えるね。円では、それがちょうど半分になるよ。',
  alternativeMethod:
    '中心と円周上の点を結んで二等辺三角形を作り、底角と外角から求めてもいいよ。',
  listPractice: random => [
    `弧ABに対する中心角が${2 * random.pickInteger(30, 80)}°のとき，円周角の大きさを求めなさい。`,
    `線分ABを直径とする円の周上に点Cがあります。∠CAB＝${random.pickInteger(22, 65)}°のとき，∠CBAの大きさを求めなさい。`,
    `円周の $\\frac{${random.pickInteger(1, 2)}}{${random.pickItem([5, 9])}}$ の弧に対する円周角の大きさを求めなさい。`,
  ],
};

const ANGLE_ON_DIAMETER: FormulaModel = {
  ...INSCRIBED_ANGLE,
  trigger: /直径.*∠/,
  subject: /半?円O?|の?周上[にの]|点[A-Z](?:をと[るり]|をとります)?|ある/,
  quantities: {
    a: {name: 'わかっている角', unit: '°'},
    b: {name: '残りの角', unit: '°'},
    p: {name: '円周角', unit: '°'},
    c: {name: '直径のつくる中心角', unit: '°'},
  },
  readSpecialParts(reader) {
    const diameter = reader.takeMatch(
      /(?:線分)?([A-Z]{2})(?:を直径とする|[がは](?:円Oの)?直径)/,
    )?.[1];
    const parts = readNamedParts(reader, 'angle');
    const triangle = parts[0]?.name ?? '';
    const apex = [...triangle].find(letter => !diameter?.includes(letter));
    if (
      !diameter ||
      !apex ||
      apex === 'O' ||
      parts.some(({name}) => sortLetters(name) !== sortLetters(diameter + apex))
    ) {
      return null;
    }
    const ends =
      triangle[1] === diameter[1] ? diameter[1] + diameter[0] : diameter;
    const reading = assignParts(
      parts,
      name => 'abp'[(ends + apex).indexOf(name[1])],
      '∠',
    );
    const givens: QuantityValues = {
      ...reading?.givens,
      c: Polynomial.from(180),
    };
    return (
      reading && {
        ...reading,
        givens,
        names: {
          p: `∠${ends[0]}${apex}${ends[1]}`,
          ...reading.names,
          vertices: ends + apex,
        },
      }
    );
  },
  rules: [
    {
      ...INSCRIBED_ANGLE.rules[0],
      hint: '直径は、中心角が一直線になったものだね。半円の弧に対する円周角は何度かな。',
      mistake: undefined,
    },
    {
      target: 'b',
      formula: '180-(p+a)',
      hint: '三角形の内角の和は何度かな。',
      body: '直径を1辺とする直角三角形ができた。内角の和180°から、わかっている2つの角をひこう。',
      narration: '直径を見たら直角を探す。円の問題の大事な手がかりだよ。',
      reason: '円の中にあっても、三角形の内角の和は180°で変わらないからだよ。',
      mistake: {
        formula: '180-a',
        name: '直径に対する円周角の見落とし',
        hint: '[p]の分もひいたかな。',
      },
    },
  ],
  buildFigure({sizes: {a = 35}, names, getLabel}) {
    const points = [180, 0, 2 * a].map(degrees => getPolarPosition(1, degrees));
    return {
      type: 'geometry',
      elements: [
        {kind: 'circle', center: ORIGIN, radius: 1},
        {kind: 'point', at: ORIGIN},
        {kind: 'polygon', points},
        ...points.flatMap((point, index) =>
          buildAngleMarks(
            points[(index + 1) % 3],
            point,
            points[(index + 2) % 3],
            getLabel('abp'[index]),
          ),
        ),
        ...buildVertexLabels(points, names.vertices),
      ],
    };
  },
  observation:
    '図の中に直径があるね。直径に向かい合う[p]は、どの弧に対する円周角かな。',
  takeaway: '半円の弧に対する円周角は90°。',
};

export const inscribedAngles = defineUnitFromForms({
  id: 'J3/inscribedAngles',
  grade: 'J3',
  topic: '円周角の定理',
  prerequisiteId: 'J2/angleChasing',
  keywords: ['円周角', '円O', '∠x', '円周上'],
  examples: [
    '円Oで，弧ABに対する中心角が130°のとき，円周角の大きさを求めなさい。',
    '線分ABを直径とする円の周上に点Cがあります。∠CAB＝35°のとき，∠CBAの大きさを求めなさい。',
  ],
  parentGuide: {
    method:
      'どの弧に対する角なのかを先に決めて、「円周角は中心角の半分」を使います。直径があれば、直角を探します。',
    commonMistake:
      '2倍と半分を逆にしたり、別の弧に対する角どうしをくらべたりしがちです。',
    questions: ['「その角は、どの弧を見ている？」', '「図の中に直径はある？」'],
  },
  forms: [INSCRIBED_ANGLE, ANGLE_ON_DIAMETER].map(defineFormulaQuestion),
});
