import {
  assignParts,
  getAngleVertex,
  PARALLEL_SIGN,
  readNamedParts,
} from '../../../rules/formulas/namedParts';
import {
  buildAngleMarks,
  buildSegment,
  buildVertexLabels,
  getPolarPosition,
  interpolatePosition,
  ORIGIN,
  type Position,
} from '../../../rules/formulas/planeFigures';
import type {FormulaModel, FormulaRule} from '../../../rules/formulas/types';
import {listAnglePractice} from './triangles';

function createSupplementRule(
  target: string,
  source: string,
  body: string,
): FormulaRule {
  return {
    target,
    formula: `180-${source}`,
    hint: `<${source}>°の角と[${target}]は、等しいのかな、合わせて180°になるのかな。`,
    body,
    narration:
      'とがった角と開いた角の組は、合わせると一直線になるよ。図の見た目でも確かめよう。',
    reason: `平行線の同位角は等しいから、<${source}>°の角を[${target}]のとなりへ移せるよ。2つならぶと一直線だから、合わせて180°なんだ。`,
    mistake: {
      formula: source,
      name: '等しい角の取りちがえ',
      hint: '図で、その2つの角は同じ開き方に見えるかな。',
    },
  };
}

function createEqualAngleRule(target: string, body: string): FormulaRule {
  return {
    ...createSupplementRule(target, 'a', body),
    formula: 'a',
    narration: '2つの角の開き方が同じであることを、図でも確かめよう。',
    reason:
      'どちらの角も、<180-a>°の角と合わせると180°になるね。だから、2つの角は同じ大きさなんだ。',
    mistake: {
      formula: '180-a',
      name: '等しい角の取りちがえ',
      hint: `それは、となりの角の大きさだね。[${target}]の位置を確かめよう。`,
    },
  };
}

export const PARALLEL_LINES: FormulaModel = {
  topic: '平行線と角',
  trigger: /同位角|錯角|対頂角|同側内角/,
  subject: new RegExp(
    `平行な?|[ℓl]${PARALLEL_SIGN}m|(?:[12]本の|[12]つの|2)?直線(?:[ℓlmn],?)*|交わって(?:できる|います|いる)|交わる`,
  ),
  quantities: {
    v: {name: '対頂角', label: '対頂角', unit: '°'},
    c: {name: '同位角', label: '同位角', unit: '°'},
    z: {name: '錯角', label: '錯角', unit: '°'},
    i: {name: '同じ側の内角', label: '同側内角', unit: '°'},
    a: {name: 'もとの角', label: '角の[1一]つ|[1一]つの角', unit: '°'},
  },
  readSpecialParts(reader, {sentence}) {
    const a = reader.takeValue('<number>(?:°|度)の角');
    reader.takeMatch(/その角/);
    return /平行|\/\/|parallel/.test(sentence) ||
      !/同位角|錯角|同側/.test(sentence)
      ? {givens: a && {a}}
      : null;
  },
  rules: [
    createEqualAngleRule(
      'v',
      '向かい合う2つの角は、どちらも同じとなりの角と合わせて一直線になる。だから対頂角は等しい。',
    ),
    createSupplementRule(
      'i',
      'a',
      '平行線では同位角が等しいから、同じ側の2つの内角は、合わせると一直線になる。',
    ),
    {
      ...createEqualAngleRule(
        'c',
        '平行な2直線は向きが同じだから、ずらすと角がぴったり重なる。だから平行線の同位角は等しい。',
      ),
      reason:
        'もし同位角が<a>°とちがう大きさなら、2直線は向きがちがい、どこかで交わってしまうよ。',
    },
    createEqualAngleRule(
      'z',
      '平行線の同位角は等しく、錯角はその対頂角にあたる。だから平行線の錯角も等しい。',
    ),
  ],
  buildFigure({sizes: {a}, getLabel}) {
    const upper = getPolarPosition(1.6, a);
    const buildMark = (
      letter: string,
      vertex: Position,
      fromDegrees: number,
      toDegrees: number,
    ) =>
      buildAngleMarks(
        getPolarPosition(1, fromDegrees, vertex),
        vertex,
        getPolarPosition(1, toDegrees, vertex),
        getLabel(letter),
      );
    const heights = [...'icz'].some(getLabel) ? [0, upper[1]] : [0];
    return {
      type: 'geometry',
      elements: [
        ...heights.map(y => ({
          ...buildSegment([-2.4, y], [2.4, y]),
          ...(heights.length > 1 && {mark: 'parallel' as const}),
        })),
        buildSegment(
          interpolatePosition(ORIGIN, upper, -0.6),
          interpolatePosition(ORIGIN, upper, 1.6),
        ),
        ...buildMark('a', ORIGIN, 0, a),
        ...buildMark('v', ORIGIN, 180, 180 + a),
        ...buildMark('c', upper, 0, a),
        ...buildMark('z', upper, 180, 180 + a),
        ...buildMark('i', upper, 180 + a, 360),
      ],
    };
  },
  observation: '<a>°の角と求める角は、図のどんな位置にあるかな。',
  takeaway: '対頂角は等しい。平行線の同位角、錯角も等しい。',
  simplerExplanation:
    '図の中に、X、F、Zの字を探そう。Xの向かい合う角が対頂角、Fが同位角、Zが錯角だよ。',
  alternativeMethod:
    '<a>°と等しい角に全部同じ印をつけてから、求める角を探してもいいよ。',
  listPractice: listAnglePractice,
};

const NEIGHBOUR_RULE =
  '向かい合う辺が平行だから、となり合う2つの内角は、合わせると180°になる。';

export const PARALLELOGRAM: FormulaModel = {
  topic: '平行四辺形の角',
  trigger: /平行四辺形|ひし形|▱/,
  subject: /において/,
  quantities: {
    a: {name: 'もとの角', unit: '°'},
    b: {name: 'となりの角', unit: '°'},
    c: {name: '向かいの角', unit: '°'},
    d: {name: 'となりの角', unit: '°'},
  },
  readSpecialParts(reader) {
    const polygon =
      reader.takeMatch(/(?:平行四辺形|ひし形|▱)([A-Z]{4})/)?.[1] ?? '';
    const parts = readNamedParts(reader, 'angle');
    const startIndex = polygon.indexOf(
      getAngleVertex(parts[0]?.name ?? '?', polygon),
    );
    const vertices = polygon.slice(startIndex) + polygon.slice(0, startIndex);
    const outline =
      polygon.repeat(2) + '/' + [...polygon.repeat(2)].reverse().join('');
    const reading = assignParts(
      parts,
      name =>
        outline.includes(name)
          ? 'abcd'[vertices.indexOf(getAngleVertex(name, polygon))]
          : undefined,
      '∠',
    );
    return (
      reading && {
        ...reading,
        names: {b: `∠${vertices[1]}`, ...reading.names, vertices},
      }
    );
  },
  rules: [
    createSupplementRule('b', 'a', NEIGHBOUR_RULE),
    createSupplementRule('d', 'a', NEIGHBOUR_RULE),
    createEqualAngleRule(
      'c',
      '平行四辺形は、対角線で合同な2つの三角形に分かれる。だから向かい合う角は等しい。',
    ),
  ],
  buildFigure({sizes: {a}, names, getLabel}) {
    const points: Position[] = [
      ORIGIN,
      [1.6, 0],
      getPolarPosition(1, a, [1.6, 0]),
      getPolarPosition(1, a),
    ];
    return {
      type: 'geometry',
      elements: [
        {kind: 'polygon', points},
        ...points.flatMap((point, index) =>
          buildAngleMarks(
            points[(index + 1) % 4],
            point,
            points[(index + 3) % 4],
            getLabel('abcd'[index]),
          ),
        ),
        ...buildVertexLabels(points, names.vertices),
      ],
    };
  },
  observation: '求める角は、[a]のとなりかな、向かい側かな。',
  takeaway: '平行四辺形では、対角は等しく、となり合う角の和は180°。',
  simplerExplanation:
    '長方形のわくを横におしてみよう。1つの角がせまくなった分だけ、となりの角が広くなるね。',
  alternativeMethod:
    '向かい合う角が等しいことと、四角形の内角の和が360°であることからも求められるよ。',
  listPractice: listAnglePractice,
};
