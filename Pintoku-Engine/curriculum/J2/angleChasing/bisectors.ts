import {assignParts, readNamedParts} from '../../../rules/formulas/namedParts';
import {
  buildAngleMarks,
  buildSegment,
  buildVertexLabels,
  getTrianglePositions,
} from '../../../rules/formulas/planeFigures';
import type {FormulaModel} from '../../../rules/formulas/types';
import {listAnglePractice} from './triangles';

const WHOLE_TRIANGLE_WORDING = {
  narration: '1つずつの大きさはわからなくても、2つの和がわかれば十分だよ。',
  reason:
    '△ABCの3つの角は、[a]と∠ABCと∠ACBだね。合わせて180°だから、一方がわかれば残りもわかるんだ。',
};
const HALVING_WORDING = {
  hint: 'どちらの角も半分にすると、2つの和はどうなるかな。',
  narration: '同じ大きさの角が2つずつあることを、図で確かめよう。',
  reason:
    '∠ABCと∠ACBがそれぞれ何度でも、半分ずつを合わせた大きさは、いつも和の<s>°の半分になるからだよ。',
};
const INNER_TRIANGLE_WORDING = {
  narration: '2本の二等分線と辺BCでできる、内側の三角形を見よう。',
  reason:
    '内側の三角形の3つの角は、[x]と、半分ずつの2つの角だね。この三角形でも、内角の和は180°なんだ。',
};

/** The angle at which the bisectors of ∠B and ∠C meet. */
export const BISECTOR_CROSSING: FormulaModel = {
  topic: '角の二等分線がつくる角',
  trigger: /(?:△|三角形)ABC.*二等分線/,
  subject: /(?:△|三角形)ABC|において/,
  quantities: {
    a: {name: '∠A', unit: '°'},
    s: {name: '∠Bと∠Cの和', unit: '°'},
    h: {name: '半分ずつの角の和', unit: '°'},
    x: {name: '交点の角', unit: '°'},
  },
  readSpecialParts(reader) {
    const crossing = reader.takeMatch(
      /∠(?:B|ABC)(?:の二等分線)?[と,]∠(?:C|ACB)の(?:それぞれの)?二等分線と?の交点を([D-Z])/,
    )?.[1];
    const letterByName = {A: 'a', BAC: 'a', [`B${crossing}C`]: 'x'};
    const reading =
      crossing &&
      assignParts(
        readNamedParts(reader, 'angle'),
        name => letterByName[name],
        '∠',
      );
    return reading
      ? {...reading, names: {...reading.names, vertices: `ABC${crossing}`}}
      : null;
  },
  rules: [
    {
      ...WHOLE_TRIANGLE_WORDING,
      target: 's',
      formula: '180-a',
      hint: '[a]が<a>°のとき、残りの2つの角は、合わせて何度かな。',
      body: '三角形の内角の和は180°。[a]をひけば、[s]が残る。',
    },
    {
      ...HALVING_WORDING,
      target: 'h',
      formula: 's÷2',
      body: 'どちらの角も2等分されているから、半分ずつを合わせると、和も半分になる。',
      mistake: {
        formula: 's',
        name: '半分にし忘れる',
        hint: '内側の三角形に入っているのは、∠Bと∠Cの全体かな。',
      },
    },
    {
      ...INNER_TRIANGLE_WORDING,
      target: 'x',
      formula: '180-h',
      hint: '内側の三角形で、<h>°を除いた残りはどの角かな。',
      body: '内側の三角形でも、内角の和は180°。[h]をひけば、[x]が残る。',
    },
    {
      ...INNER_TRIANGLE_WORDING,
      target: 'h',
      formula: '180-x',
      hint: '内側の三角形で、<x>°のほかの2つの角は、合わせて何度かな。',
      body: '内側の三角形の内角の和は180°。[x]をひけば、[h]が残る。',
    },
    {
      ...HALVING_WORDING,
      target: 's',
      formula: 'h×2',
      body: 'どちらも半分にした角だから、和を2倍すると、もとの[s]にもどる。',
    },
    {
      ...WHOLE_TRIANGLE_WORDING,
      target: 'a',
      formula: '180-s',
      hint: '△ABCで、<s>°を除いた残りはどの角かな。',
      body: '△ABCの内角の和は180°。[s]をひけば、[a]が残る。',
    },
  ],
  buildFigure({sizes: {s}, names, getLabel}) {
    // Only the sum of the base angles is fixed; unequal ones do not suggest an isosceles triangle.
    const [leftDegrees, rightDegrees] = [0.56 * s, 0.44 * s];
    const points = getTrianglePositions(leftDegrees, rightDegrees);
    const [apex, left, right] = points;
    const [crossing] = getTrianglePositions(leftDegrees / 2, rightDegrees / 2);
    return {
      type: 'geometry',
      elements: [
        {kind: 'polygon', points},
        buildSegment(left, crossing),
        buildSegment(right, crossing),
        ...buildAngleMarks(left, apex, right, getLabel('a')),
        ...buildAngleMarks(left, crossing, right, getLabel('x')),
        ...buildVertexLabels([...points, crossing], names.vertices),
      ],
    };
  },
  observation:
    '図の中には、三角形が2つあるね。2つの三角形のBとCの角には、どんな関係があるかな。',
  takeaway: '1つずつの角がわからないときは、和のまま考える。',
  simplerExplanation:
    '∠Bの半分に○、∠Cの半分に×の印をつけよう。大きい三角形には○と×が2つずつ、内側の三角形には1つずつあるね。',
  alternativeMethod:
    'Aと交点を通る直線をひいて、三角形の外角の性質を2回使ってもいいよ。',
  listPractice: listAnglePractice,
};
