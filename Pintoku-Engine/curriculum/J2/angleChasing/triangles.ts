import type {FigureOf, GeometryElement} from '@pintoku/common';
import {Polynomial} from '../../../math/Polynomial';
import type {Random} from '../../../math/random';
import {
  assignParts,
  getAngleVertex,
  readNamedParts,
} from '../../../rules/formulas/namedParts';
import {
  buildAngleMarks,
  buildSegment,
  buildVertexLabels,
  getTrianglePositions,
} from '../../../rules/formulas/planeFigures';
import type {FormulaModel} from '../../../rules/formulas/types';

const SUM_REASON =
  '頂点を通って底辺に平行な直線をひくと、錯角が等しいから、3つの角が一直線にならぶんだ。';
const EXTERIOR_REASON =
  '外角と[c]を合わせると一直線で180°、[a]と[b]と[c]を合わせても180°だね。どちらからも[c]を除くと、残りは等しくなるんだ。';
const BASE_ANGLE_REASON =
  '頂角の二等分線で折ると、左右の三角形がぴったり重なる。だから2つの底角は等しいんだ。';

function buildTriangle(
  baseAngles: [number, number],
  labels: (string | undefined)[],
  vertices: string | undefined,
  isIsosceles = false,
): FigureOf<'geometry'> {
  const points = getTrianglePositions(...baseAngles);
  const [apex, , right] = points;
  const extension: GeometryElement[] = labels[3]
    ? [
        {...buildSegment(right, [1.5, 0]), isDashed: true},
        ...buildAngleMarks([1.5, 0], right, apex, labels[3]),
      ]
    : [];
  return {
    type: 'geometry',
    elements: [
      {kind: 'polygon', points},
      ...(isIsosceles
        ? points.slice(1).map(point => ({
            ...buildSegment(apex, point),
            mark: 'tick' as const,
          }))
        : []),
      ...points.flatMap((point, index) =>
        buildAngleMarks(
          points[(index + 1) % 3],
          point,
          points[(index + 2) % 3],
          labels[index],
        ),
      ),
      ...extension,
      ...buildVertexLabels(points, vertices),
    ],
  };
}

export function listAnglePractice(random: Random): [string, string, string] {
  const [first, second] = [
    random.pickInteger(35, 80),
    random.pickInteger(35, 75),
  ];
  return [
    `△ABCで，∠A＝${first}°，∠B＝${second}°のとき，∠Cの外角の大きさを求めなさい。`,
    `AB＝ACの二等辺三角形ABCで，∠A＝${2 * random.pickInteger(18, 55)}°のとき，∠Bの大きさを求めなさい。`,
    `△ABCで，∠A＝${second}°，∠Cの外角が${first + second + 5}°のとき，∠Bの大きさを求めなさい。`,
  ];
}

export const TRIANGLE: FormulaModel = {
  topic: '三角形の内角と外角',
  trigger: /△|三角形/,
  subject: /三角形/,
  quantities: {
    a: {name: '1つ目の内角', unit: '°'},
    b: {name: '2つ目の内角', unit: '°'},
    c: {
      name: '残りの内角',
      label: '(?:残り|もう1つ)の(?:1つの)?[内鋭]?角(?!の外角)',
      unit: '°',
    },
    e: {
      name: '外角',
      label:
        '(?:(?:残り|もう1つ)の(?:内?角|頂点)の|(?:それら|これら)?ととなり合わない)外角',
      unit: '°',
    },
  },
  readSpecialParts(reader, {sentence}) {
    const [a, b] = reader.takeValues(
      '2つの内?角<is><number>(?:°|度)[,と]<number>(?:°|度)',
    );
    const triangle = reader.takeMatch(/(?:△|三角形)([A-Z]{3})/)?.[1];
    if (!triangle) {
      const acute =
        reader.takeMatch(/直角(?=三角形)/) &&
        reader.takeValue('1つの鋭角<is><number>(?:°|度)');
      const givens = acute ? {a: acute, b: Polynomial.from(90)} : b && {a, b};
      return givens ? {givens} : null;
    }
    const parts = readNamedParts(reader, 'angle');
    const corner = reader.takeMatch(
      /頂点([A-Z])(?:における|の)外角(?:の大きさ)?/,
    )?.[1];
    parts.push(...(corner ? [{name: `${corner}の外角`}] : []));
    const last =
      /([A-Z])(?:における|の)外角/.exec(sentence)?.[1] ??
      getAngleVertex(parts.at(-1)?.name ?? '?', triangle);
    const isGiven = (vertex: string) =>
      parts.some(
        ({name, value}) => value && getAngleVertex(name, triangle) === vertex,
      );
    const vertices =
      [...triangle.replace(last, '')]
        .sort((left, right) => Number(isGiven(right)) - Number(isGiven(left)))
        .join('') + last;
    const reading = assignParts(
      parts,
      name =>
        name === `${last}の外角`
          ? 'e'
          : 'abc'[vertices.indexOf(getAngleVertex(name, triangle))],
      '∠',
    );
    const names = {
      a: `∠${vertices[0]}`,
      b: `∠${vertices[1]}`,
      c: `∠${last}`,
      vertices,
    };
    return reading && !b && vertices.length === 3
      ? {...reading, names: {...names, ...reading.names}}
      : null;
  },
  rules: [
    {
      target: 'c',
      formula: '180-(a+b)',
      hint: '三角形の3つの内角をたすと何度かな。<a>°と<b>°を除くと、どれだけ残るかな。',
      body: '三角形の内角の和は180°。わかっている2つの角をひけば、[c]が残る。',
      narration:
        '3つの角をちぎって集めると、どんな三角形でも一直線になるんだったね。',
      reason: SUM_REASON,
      mistake: {
        formula: 'a+b',
        name: '内角と外角の取りちがえ',
        hint: 'それは2つの角の和だね。3つで180°になっているかな。',
      },
    },
    {
      target: 'e',
      formula: 'a+b',
      hint: '[e]は、はなれた2つの内角<a>°、<b>°と、どんな関係があるかな。',
      body: '外角も、はなれた2つの内角の和も、[c]をたすと180°になる。だから、この2つは等しい。',
      narration:
        '外角は、となり合わない2つの内角の和。この性質を使うと、1回の計算ですむよ。',
      reason: EXTERIOR_REASON,
      mistake: {
        formula: '180-a-b',
        name: '内角と外角の取りちがえ',
        hint: 'それは内側の角だね。辺をのばしてできる外側の角を求めよう。',
      },
    },
    {
      target: 'b',
      formula: 'e-a',
      hint: '外角<e>°は、どの2つの内角の和と等しいかな。',
      body: '外角は、となり合わない2つの内角の和に等しい。だから外角から[a]をひけば、[b]が残る。',
      narration: '外角の中に、2つの内角がちょうど入ると考えよう。',
      reason: EXTERIOR_REASON,
    },
  ],
  buildFigure: ({sizes: {b, c}, names, getLabel}) =>
    buildTriangle([b, c], [...'abce'].map(getLabel), names.vertices),
  observation:
    'わかっている角を図に書きこもう。三角形の角について、いつでも成り立つことは何だったかな。',
  takeaway: '内角の和は180°、外角はとなり合わない内角の和。',
  simplerExplanation:
    '紙の三角形の3つの角をちぎってならべてみよう。ぴったり一直線、つまり180°になるよ。',
  alternativeMethod:
    '内角と外角は、合わせると180°。片方を先に求めてから、180°からひいてもいいよ。',
  listPractice: listAnglePractice,
};

export const ISOSCELES_TRIANGLE: FormulaModel = {
  topic: '二等辺三角形の角',
  trigger: /二等辺三角形|[A-Z]{2}=[A-Z]{2}/,
  subject: /二等辺三角形/,
  quantities: {
    a: {name: '頂角', label: '頂角', unit: '°'},
    b: {name: '底角', label: '(?:[1一]つの)?底角', unit: '°'},
  },
  readSpecialParts(reader) {
    const sides = reader.takeMatch(/([A-Z]{2})=([A-Z]{2})/);
    if (!sides) {
      return {};
    }
    const triangle =
      reader.takeMatch(/(?:△|(?:二等辺)?三角形)([A-Z]{3})/)?.[1] ?? '';
    const apex = [...sides[1]].find(letter => sides[2].includes(letter)) ?? '';
    const vertices = apex + triangle.replace(apex, '');
    const reading = assignParts(
      readNamedParts(reader, 'angle'),
      name => 'abb'[vertices.indexOf(getAngleVertex(name, triangle))],
      '∠',
    );
    return reading && apex && new Set(triangle + sides[1] + sides[2]).size === 3
      ? {...reading, names: {...reading.names, vertices}}
      : null;
  },
  rules: [
    {
      target: 'b',
      formula: '(180-a)÷2',
      hint: '180°から頂角<a>°を除いた残りは、2つの底角にどう分けられるかな。',
      body: '二等辺三角形の2つの底角は等しい。内角の和180°から頂角をひいた残りを、2等分しよう。',
      narration: '等しい2辺の間の角が頂角、残りの2つが底角だよ。',
      reason: BASE_ANGLE_REASON,
      mistake: {
        formula: '180-a',
        name: '2でわり忘れる',
        hint: 'それは底角2つ分だね。',
      },
    },
    {
      target: 'a',
      formula: '180-b×2',
      hint: '底角の1つが<b>°なら、もう1つの底角は何度かな。',
      body: '二等辺三角形の2つの底角は等しい。内角の和180°から、底角2つ分をひこう。',
      narration: '等しい2辺の間の角が頂角、残りの2つが底角だよ。',
      reason: BASE_ANGLE_REASON,
      mistake: {
        formula: '180-b',
        name: '底角を1つしかひかない',
        hint: '底角は、いくつあるかな。',
      },
    },
  ],
  buildFigure: ({sizes: {b}, names, getLabel}) =>
    buildTriangle([b, b], [...'abb'].map(getLabel), names.vertices, true),
  observation:
    '等しい2辺に印をつけよう。大きさが等しくなる角は、どれとどれかな。',
  takeaway: '二等辺三角形の2つの底角は等しい。',
  simplerExplanation:
    '紙で二等辺三角形を作って、半分に折ってみよう。重なる2つの角が底角だよ。',
  alternativeMethod:
    '求める角を$x$として、3つの角の和が180°になるという方程式を作ってもいいよ。',
  listPractice: listAnglePractice,
};
