import {
  assignParts,
  PARALLEL_SIGN,
  readNamedParts,
} from '../../../rules/formulas/namedParts';
import {
  buildSegment,
  buildVertexLabels,
  interpolatePosition,
  type Position,
} from '../../../rules/formulas/planeFigures';
import type {FormulaModel} from '../../../rules/formulas/types';
import {
  createLengths,
  createSumRules,
  POINT_PAIR,
  SIMILAR_SIDES,
} from './lengths';

export const TRAPEZOID_MIDLINE: FormulaModel = {
  ...SIMILAR_SIDES,
  topic: '中点連結定理',
  trigger: /台形ABCD.*中点/,
  subject: /台形ABCD|において/,
  quantities: {
    ...createLengths('abm'),
    p: {name: '対角線より左の部分', unit: 1},
    q: {name: '対角線より右の部分', unit: 1},
  },
  readSpecialParts(reader) {
    const {near, far} =
      reader.takeMatch(`辺AB,(?:DC|CD)の中点を${POINT_PAIR}`)?.groups ?? {};
    const isStandard = near && reader.takeMatch(`AD${PARALLEL_SIGN}BC`);
    const reading =
      isStandard &&
      assignParts(
        readNamedParts(reader, 'side'),
        name => ({AD: 'a', BC: 'b', [near + far]: 'm'})[name],
      );
    return reading
      ? {...reading, names: {...reading.names, vertices: `ABCD${near}${far}`}}
      : null;
  },
  rules: [
    ...[
      ['p', 'b', 'ABC'],
      ['q', 'a', 'CDA'],
    ].map(([target, base, triangle]) => ({
      target,
      formula: `${base}÷2`,
      hint: `対角線ACをひこう。△${triangle}の中にある部分は、[${base}]の何分のいくつかな。`,
      body: `[m]は、対角線ACの中点も通る。△${triangle}で中点連結定理を使うと、この部分は[${base}]の半分になる。`,
      narration: '台形を、2つの三角形に分けて考えるよ。',
      reason:
        '平行な3本の直線は、どの線分も同じ比に分ける。だからACも、ちょうど半分に分けられるんだ。',
    })),
    {
      ...createSumRules('mpq')[0],
      narration: '結局、上底と下底の平均になるんだね。',
      mistake: {
        formula: 'b÷2',
        name: '三角形の定理をそのまま使う',
        hint: '台形では、[a]の分も考える必要があるよ。',
      },
    },
  ],
  buildFigure({names, getLabel}) {
    const points: Position[] = [
      [1, 3],
      [0, 0],
      [6, 0],
      [4.4, 3],
      [0.5, 1.5],
      [5.2, 1.5],
    ];
    const crossing = interpolatePosition(points[0], points[2], 0.5);
    return {
      type: 'geometry',
      elements: [
        {kind: 'polygon', points: points.slice(0, 4)},
        {...buildSegment(points[0], points[2]), isDashed: true},
        buildSegment(points[0], points[3], getLabel('a')),
        buildSegment(points[1], points[2], getLabel('b')),
        buildSegment(points[4], crossing, getLabel('p')),
        buildSegment(crossing, points[5], getLabel('q')),
        ...buildVertexLabels(points, names.vertices),
      ],
    };
  },
  observation:
    '中点連結定理は、三角形の定理だね。どこに線をひけば、台形が三角形に分かれるかな。',
  takeaway: '台形は、対角線で2つの三角形に分けて考える。',
  simplerExplanation:
    '上から下へ、横の長さは同じ調子で変わっていくよ。ちょうど真ん中の高さでは、どうなるかな。',
  alternativeMethod: '[a]と[b]の平均として、1つの式で求めてもいいよ。',
};
