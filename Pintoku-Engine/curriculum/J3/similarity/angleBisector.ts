import {
  assignParts,
  readNamedParts,
  sortLetters,
} from '../../../rules/formulas/namedParts';
import {
  buildAngleMarks,
  buildSegment,
  buildVertexLabels,
  ORIGIN,
  type Position,
} from '../../../rules/formulas/planeFigures';
import type {FormulaModel} from '../../../rules/formulas/types';
import {
  createLengths,
  createProportionRules,
  createSumRules,
  SIMILAR_SIDES,
} from './lengths';

const BASIS = '∠Aの二等分線は、辺BCをAB：ACの比に分ける。';
const REASON =
  'Cを通って二等分線に平行な直線をひき、BAの延長と交わらせると、ACを1辺とする二等辺三角形ができるよ。そこで平行線と比の性質を使うと、この比になるんだ。';

export const ANGLE_BISECTOR: FormulaModel = {
  ...SIMILAR_SIDES,
  topic: '角の二等分線と線分の比',
  trigger: /(?:△|三角形)ABC.*二等分線/,
  subject: /(?:△|三角形)ABC|において/,
  quantities: createLengths('bcpqw'),
  readSpecialParts(reader) {
    const foot = reader.takeMatch(
      /∠(?:A|BAC)の二等分線と,?辺?BCと?の交点を([D-Z])/,
    )?.[1];
    const names = {c: 'AB', b: 'AC', w: 'BC', p: `B${foot}`, q: `${foot}C`};
    const reading =
      foot &&
      assignParts(
        readNamedParts(reader, 'side'),
        name =>
          Object.entries(names).find(
            ([, side]) => sortLetters(side) === sortLetters(name),
          )?.[0],
      );
    return reading
      ? {
          ...reading,
          names: {...names, ...reading.names, vertices: `ABC${foot}`},
        }
      : null;
  },
  isPossible: ({b, c, w}) => Math.abs(b - c) < w && w < b + c,
  rules: [
    ...createProportionRules('cbpq', BASIS, REASON),
    ...createSumRules('wpq'),
    ...['pcb', 'qbc'].map(([target, near, far]) => ({
      target,
      formula: `w×\\frac{${near}}{c+b}`,
      hint: `[p]：[q]は、どの2辺の比と等しいかな。[${target}]は、[w]全体のどれだけにあたるかな。`,
      body: `${BASIS}全体を<c+b>とみると、[${target}]はそのうちの<${near}>にあたる。`,
      narration: '比の2つの数をたすと、辺全体にあたる数になるよ。',
      reason: REASON,
      mistake: {
        formula: `w×${far}÷(c+b)`,
        name: '比の対応のまちがい',
        hint: `[${target}]と同じ側にある辺は、[c]と[b]のどちらかな。`,
      },
    })),
  ],
  buildFigure({sizes: {b, c, p, w}, names, getLabel}) {
    const x = (c ** 2 - b ** 2 + w ** 2) / (2 * w);
    const apex: Position = [x, Math.sqrt(c ** 2 - x ** 2)];
    const [right, foot]: Position[] = [
      [w, 0],
      [p, 0],
    ];
    const wholeLabel = getLabel('w');
    return {
      type: 'geometry',
      elements: [
        buildSegment(apex, ORIGIN, getLabel('c')),
        buildSegment(apex, right, getLabel('b')),
        buildSegment(ORIGIN, foot, getLabel('p')),
        buildSegment(foot, right, getLabel('q')),
        buildSegment(apex, foot),
        ...(wholeLabel
          ? [
              {
                ...buildSegment([0, -w / 4], [w, -w / 4], wholeLabel),
                isDashed: true,
              },
            ]
          : []),
        ...buildAngleMarks(ORIGIN, apex, foot, ''),
        ...buildAngleMarks(foot, apex, right, ''),
        ...buildVertexLabels([apex, ORIGIN, right, foot], names.vertices),
      ],
    };
  },
  observation:
    '∠Aが2等分されているね。このとき、辺BCはどんな比に分けられるかな。',
  takeaway: '角の二等分線は、向かいの辺を、角をはさむ2辺の比に分ける。',
  simplerExplanation:
    '[c]と[b]が同じ長さなら、[w]はちょうど半分に分かれるね。片方の辺が2倍なら、その側も2倍の長さになるんだ。',
  alternativeMethod:
    '2つに分かれた三角形の面積の比を、[c]と[b]を底辺とみる場合と、[p]と[q]を底辺とみる場合でくらべてもいいよ。',
};
