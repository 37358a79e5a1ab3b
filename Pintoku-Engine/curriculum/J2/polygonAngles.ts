import type {FigureOf} from '@pintoku/common';
import {listIntegers} from '../../math/integers';
import {parseJapaneseNumeral} from '../../math/japaneseNumerals';
import {Polynomial} from '../../math/Polynomial';
import {defineFormulaQuestion} from '../../rules/formulas/formulaQuestion';
import {
  buildAngleMarks,
  buildSegment,
  getPolarPosition,
  interpolatePosition,
} from '../../rules/formulas/planeFigures';
import type {FigureContext, FormulaModel} from '../../rules/formulas/types';
import {defineUnitFromForms} from '../../rules/questions/problemForms';

const MAX_DRAWN_SIDE_COUNT = 20;
const WALK_REASON =
  '辺にそって1周歩くと、角ごとに外角の分だけ向きを変え、最後はちょうど1回転してもとの向きにもどるからだよ。';
const TRIANGLE_REASON =
  '1つの頂点から対角線をひくと、その両どなりの2辺を除く辺ごとに三角形ができる。だから三角形は、辺の数より2つ少ないんだ。';
const LINE_REASON =
  '外角は、辺をまっすぐのばしてできる角だから、となりの内角と合わせると一直線になるんだ。';

/** While the number of sides is unknown, only one corner is drawn. */
function buildPolygonFigure({
  sizes: {n},
  target,
  getLabel,
}: FigureContext): FigureOf<'geometry'> {
  const isWhole = /\d/.test(getLabel('n') ?? '') && n <= MAX_DRAWN_SIDE_COUNT;
  const sideCount = Math.min(n, isWhole ? n : 9);
  const points = listIntegers(0, sideCount - 1).map(index =>
    getPolarPosition(1, (360 * index - 180) / sideCount - 90),
  );
  const buildExteriorAngle = (index: number, label: string | undefined) => {
    const [previous, vertex, next] = [0, 1, 2].map(
      offset => points[(index + offset) % sideCount],
    );
    const end = interpolatePosition(
      previous,
      vertex,
      isWhole ? 1 + sideCount / 10 : 2,
    );
    return [
      {...buildSegment(vertex, end), isDashed: true},
      ...buildAngleMarks(end, vertex, next, label),
    ];
  };
  const diagonals = 'SD'.includes(target)
    ? points
        .slice(2, -1)
        .map(point => ({...buildSegment(points[0], point), isDashed: true}))
    : [];
  return {
    type: 'geometry',
    elements: [
      ...(isWhole
        ? [
            {kind: 'polygon' as const, points, tone: 'accent' as const},
            ...diagonals,
          ]
        : [
            buildSegment(points[0], points[1]),
            buildSegment(points[1], points[2]),
          ]),
      ...buildAngleMarks(points[0], points[1], points[2], getLabel('i')),
      ...(target === 'T'
        ? points.flatMap((_, index) => buildExteriorAngle(index, ''))
        : []),
      ...('ien'.includes(target) ? buildExteriorAngle(0, getLabel('e')) : []),
    ],
  };
}

const POLYGON: FormulaModel = {
  topic: '多角形の内角と外角',
  trigger: /角形.*(?:[内外]角|対角線)|[内外]角.*角形/,
  subject: /(?:ある)?正?多角形|正/,
  quantities: {
    S: {name: '内角の和', label: '内角の(?:大きさの)?和', unit: '°'},
    T: {name: '外角の和', label: '外角の(?:大きさの)?和', unit: '°'},
    D: {
      name: '対角線の数',
      label: '対角線(?:の本?数|は,?(?:全部で)?何本(?:ひけますか)?)',
      unit: '本',
    },
    G: {name: 'わかっている外角の和', unit: '°'},
    x: {name: '残りの外角', label: '残りの(?:1つの)?外角', unit: '°'},
    n: {name: '頂点の数', label: '(?:頂点|辺)の数', unit: 1},
  },
  readSpecialParts(reader) {
    const numeral = reader.takeMatch(/([\d一二三四五六七八九十百]+)角形/)?.[1];
    const n = numeral && parseJapaneseNumeral(numeral);
    const angles = reader
      .takeMatch(/[2-9]つの外角(?:の大きさ)?[がは]((?:,?\d+°)+)/)?.[1]
      .match(/\d+/g)
      ?.map(Number);
    if (angles && !(n && n.equals(angles.length + 1))) {
      return null;
    }
    return {
      givens: n
        ? {n: Polynomial.from(n), ...(angles && {G: Polynomial.sum(angles)})}
        : undefined,
      ...(reader.takeMatch(/何角形/) && {asked: ['n'], unit: '角形'}),
    };
  },
  isPossible: ({n}) => Number.isInteger(n) && n >= 3,
  rules: [
    {
      target: 'S',
      formula: '180×(n-2)',
      hint: '1つの頂点から対角線をひくと、<n>角形はいくつの三角形に分かれるかな。',
      body: '1つの頂点から対角線をひくと、<n-2>個の三角形に分かれる。三角形1つの内角の和は180°だね。',
      narration: '三角形の角を全部集めると、ちょうど多角形の内角全部になるよ。',
      reason: TRIANGLE_REASON,
      mistake: {
        formula: '180×n',
        name: '三角形の個数のまちがい',
        hint: '三角形の数は、頂点の数と同じかな。図で数えてみよう。',
      },
    },
    {
      target: 'n',
      formula: 'S÷180+2',
      hint: '内角の和<S>°は、三角形いくつ分かな。',
      body: '内角の和を180°でわると、分けられる三角形の個数がわかる。頂点の数は、それより2多い。',
      narration: '四角形は三角形2つ、五角形は3つだったね。',
      reason: TRIANGLE_REASON,
      mistake: {
        formula: 'S÷180',
        name: '三角形の個数を答える',
        hint: 'それは三角形の個数だね。頂点の数とは、いくつちがうかな。',
      },
    },
    {
      target: 'T',
      formula: '360',
      hint: '<n>角形の辺にそって1周歩くと、体の向きは全部で何回転するかな。',
      body: '外角は、辺にそって歩くときに曲がる角。1周するとちょうど1回転するから、頂点の数には関係しない。',
      narration:
        '多角形をどんどん小さくしていくと、外角が1つの点のまわりに集まるよ。',
      reason:
        'どの頂点でも、内角と外角を合わせると180°だね。その合計から内角の和をひくと、外角の和が残るよ。頂点がいくつでも、残るのは180°の2つ分なんだ。',
      mistake: {
        formula: '180×(n-2)',
        name: '内角の和と外角の和の混同',
        hint: 'それは内角の和だね。外側の角を考えよう。',
      },
    },
    {
      target: 'x',
      formula: '360-G',
      hint: '<n>個の外角を全部たすと、何度になるかな。',
      body: '外角の和は、どんな多角形でも360°。わかっている外角を全部たすと<G>°だから、その残りを求めよう。',
      narration: '頂点がいくつあっても、外角の和は変わらないんだったね。',
      reason: WALK_REASON,
      mistake: {
        formula: '180×(n-2)-G',
        name: '内角の和と外角の和の混同',
        hint: '使うのは、内角の和かな、外角の和かな。',
      },
    },
    {
      target: 'D',
      formula: 'n×(n-3)÷2',
      hint: '<n>角形の1つの頂点からは、対角線が何本ひけるかな。',
      body: 'どの頂点からも、自分と両どなりを除く<n-3>本がひける。1本を両はしで2回数えるから、2でわろう。',
      narration: '同じ線を2回数えていることに気をつけよう。',
      reason: 'となりの頂点と結んだ線は辺だから、対角線には数えないんだ。',
      mistake: {
        formula: 'n×(n-3)',
        name: '重なりの数えすぎ',
        hint: '同じ対角線を2回数えていないかな。',
      },
    },
  ],
  buildFigure: buildPolygonFigure,
  observation:
    '多角形の角には、内角と外角があるね。頂点がふえても和が変わらないのは、どちらかな。',
  takeaway: '内角の和は三角形に分けて考え、外角の和はいつも360°。',
  simplerExplanation:
    '正方形でためそう。三角形2つ分だから内角の和は$180×2$、外角は90°が4つで1回転だね。',
  alternativeMethod:
    '内角の和の式$180(n-2)$を使う方法と、外角の和360°を使う方法の、どちらからでも求められるよ。',
  listPractice(random) {
    const [first, second, third] = [0, 1, 2].map(() =>
      random.pickItem([8, 9, 10, 12, 15, 18]),
    );
    return [
      `正${first}角形の1つの外角の大きさを求めなさい。`,
      `内角の和が${180 * (second - 2)}°である多角形は何角形ですか。`,
      `1つの内角が${180 - 360 / third}°である正多角形は正何角形ですか。`,
    ];
  },
};

const REGULAR_POLYGON: FormulaModel = {
  ...POLYGON,
  trigger: /正[^方]{1,4}角形/,
  quantities: {
    ...POLYGON.quantities,
    i: {name: '1つの内角', label: '(?:[1一]つの)?内角', unit: '°'},
    e: {name: '1つの外角', label: '(?:[1一]つの)?外角', unit: '°'},
    k: {name: '内角と外角の割合', unit: '倍'},
  },
  readSpecialParts(reader, problem) {
    const k = reader.takeValue(
      '[1一]つの内角<is>(?:その|[1一]つの|それととなり合う)外角(?:の大きさ)?の<number>倍',
    );
    const reading = POLYGON.readSpecialParts!(reader, problem);
    return {
      ...reading,
      answerPrefix: reading?.unit ? '正' : '',
      givens: {...reading?.givens, ...(k && {k})},
    };
  },
  rules: [
    ...POLYGON.rules,
    {
      target: 'e',
      formula: '360÷n',
      hint: '正<n>角形の外角は、全部同じ大きさだね。合わせると何度かな。',
      body: '外角の和は、どんな多角形でも360°。正多角形の外角はすべて等しいから、<n>等分しよう。',
      narration:
        '辺にそって1周歩くと、どの頂点でも同じだけ向きを変えるね。その1回分の角だよ。',
      reason: WALK_REASON,
    },
    {
      target: 'i',
      formula: '180-e',
      hint: '外角<e>°と、そのとなりの内角を合わせると何度かな。',
      body: '内角と、そのとなりの外角を合わせると一直線になる。だから180°から外角をひこう。',
      narration: '図の点線と辺が、まっすぐにつながっているね。',
      reason: LINE_REASON,
      mistake: {
        formula: 'e',
        name: '内角と外角の取りちがえ',
        hint: 'それは外角だね。聞かれているのは、どちらの角かな。',
      },
    },
    {
      target: 'e',
      formula: '180-i',
      hint: '内角が<i>°のとき、そのとなりの外角は何度かな。',
      body: '和が決まっている外角で考えると楽。内角と外角を合わせると一直線だから、180°から内角をひこう。',
      narration: '図の点線と辺が、まっすぐにつながっているね。',
      reason: LINE_REASON,
    },
    {
      target: 'e',
      formula: '180÷(k+1)',
      hint: '内角は外角の<k>つ分だね。2つを合わせた一直線は、外角のいくつ分かな。',
      body: '内角は外角の<k>倍だから、2つを合わせた180°は、外角の<k+1>倍にあたる。',
      narration: '外角を1つ分として、一直線の角を分けて考えよう。',
      reason: LINE_REASON,
    },
    {
      target: 'n',
      formula: '360÷e',
      hint: '<e>°の外角がいくつ集まると、1回転になるかな。',
      body: '外角の和は360°で、どの外角も<e>°。360°の中にいくつあるかが、頂点の数になる。',
      narration: '外角は、1つの頂点に1つずつあるんだね。',
      reason: WALK_REASON,
      mistake: {
        formula: '180÷e',
        name: '外角の和のまちがい',
        hint: '外角の和は、半回転かな、1回転かな。',
      },
    },
  ],
};

export const polygonAngles = defineUnitFromForms({
  id: 'J2/polygonAngles',
  grade: 'J2',
  topic: '多角形の内角と外角',
  keywords: ['多角形', '内角', '外角'],
  examples: [
    '1つの内角が150°である正多角形は正何角形ですか。',
    '正八角形の1つの外角の大きさを求めなさい。',
    '七角形の外角の和を求めなさい。',
  ],
  parentGuide: {
    method:
      '内角の和は三角形に分けて求め、外角の和はいつも360°であることを使います。正多角形は、外角から考えると計算が簡単です。',
    commonMistake:
      '内角と外角を取りちがえたり、三角形の個数をそのまま頂点の数と答えたりしがちです。',
    questions: ['「三角形いくつに分けられる？」', '「外角を全部たすと何度？」'],
  },
  forms: [REGULAR_POLYGON, POLYGON].map(defineFormulaQuestion),
});
