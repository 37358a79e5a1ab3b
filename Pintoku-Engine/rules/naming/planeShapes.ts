import type {GeometryElement, Grade} from '@pintoku/common';
import {
  drawSegment,
  listRegularVertices,
  type Point,
} from '../mensuration/drawing';

interface ShapeFamily {
  grade: Grade;
  criterion: string;
  question: string;
  shapes: Record<string, PlaneShape>;
}

export interface PlaneShape {
  vertices: Point[];
  /** Pattern sources for the conditions that define it, then the noun that they qualify. */
  conditions: string[];
  definition: string;
  /** Narration that points to the name. */
  clue: string;
}

const ALL = '(?:みんな|みな|すべて|全て|どれも|全部|ぜんぶ)?';
const BEING = '(?:になっている|になっていて|である|[でなの])?';
const EQUAL = `${ALL}(?:(?:等|ひと)し(?:い|くて?)|(?:同|おな)じ(?:長さ)?${BEING})`;
const RIGHT_ANGLES = `(?:4つの(?:かど|角)が${ALL}|(?:かど|角)が(?:みんな|すべて))直角${BEING}`;
const OPPOSITE = '(?:(?:向|む)かい(?:合|あ)(?:った|う))';
const formatEqualSides = (count: number) =>
  `${count}(?:つの)?辺(?:の長さ)?[がの]${EQUAL}`;
const formatEnclosure = (count: number) =>
  `${count}本の直線で(?:かこ|囲)まれた`;
const formatParallels = (count: number) =>
  `(?:${OPPOSITE}${count}組の|${count}組の(?:${OPPOSITE}|対))辺が(?:どちらも|それぞれ)?平行${BEING}`;

// prettier-ignore
export const SHAPE_FAMILIES: ShapeFamily[] = [
  {grade: 'E2', criterion: '辺の 数', question: 'まっすぐな 線を なぞろう。\n何本で かこまれて いるかな。', shapes: {
    三角形: {vertices: [[0, 0], [9, 0], [3, 5]], conditions: [formatEnclosure(3), '図?形|かたち'], definition: '3本の 辺で かこまれた 形', clue: 'かどの数も数えてみよう。その数が、名前に入っているよ。'},
    四角形: {vertices: [[0, 0], [9, 0], [7, 6], [1, 4]], conditions: [formatEnclosure(4), '図?形|かたち'], definition: '4本の 辺で かこまれた 形', clue: 'かどの数も数えてみよう。その数が、名前に入っているよ。'},
  }},
  {grade: 'E2', criterion: 'かどと 辺', question: '直角の かどは いくつ あるかな。\n同じ 長さの 辺は あるかな。', shapes: {
    長方形: {vertices: [[-5, -3], [5, -3], [5, 3], [-5, 3]], conditions: [RIGHT_ANGLES, '四角形'], definition: 'かどが みんな 直角の 四角形', clue: 'ノートやドアの形だね。辺の長さは、全部同じでなくてもいいよ。'},
    正方形: {vertices: listRegularVertices(4), conditions: [RIGHT_ANGLES, formatEqualSides(4), '四角形'], definition: 'かどが みんな 直角で、辺も 同じ 長さの 四角形', clue: '折り紙の形だね。かども辺も、全部そろっているよ。'},
    直角三角形: {vertices: [[-3, -2], [5, -2], [-3, 3]], conditions: [`直角(?:の(?:かど|角))?[がの]ある|1つの(?:かど|角)が直角${BEING}`, '三角形'], definition: '直角の かどが ある 三角形', clue: '三角定規の形だね。かどの名前が、そのまま形の名前に入っているよ。'},
  }},
  {grade: 'E3', criterion: '辺の長さ', question: '同じしるしの辺は、長さが等しいよ。\n等しい辺は、いくつあるかな。', shapes: {
    二等辺三角形: {vertices: [[-3, -4], [3, -4], [0, 5]], conditions: [formatEqualSides(2), '三角形'], definition: '2つの辺の長さが等しい三角形', clue: '等しい辺の数が、そのまま名前に入っているよ。'},
    正三角形: {vertices: listRegularVertices(3), conditions: [formatEqualSides(3), '三角形'], definition: '3つの辺の長さがみんな等しい三角形', clue: 'どの辺を下にしても同じ形に見える、特別な三角形だね。'},
  }},
  {grade: 'E4', criterion: '辺の向きと長さ', question: '向かい合った辺を見よう。\n平行な辺は何組あるかな。長さは、みんな等しいかな。', shapes: {
    台形: {vertices: [[-5, -2], [5, -2], [1, 2], [-3.5, 2]], conditions: [formatParallels(1), '四角形'], definition: '向かい合った1組の辺が平行な四角形', clue: 'とび箱やふみ台を、横から見た形だね。'},
    平行四辺形: {vertices: [[-5, -2], [3, -2], [5, 2], [-3, 2]], conditions: [formatParallels(2), '四角形'], definition: '向かい合った2組の辺が平行な四角形', clue: '辺のならび方が、そのまま名前に入っているよ。'},
    ひし形: {vertices: [[5, 0], [0, 3], [-5, 0], [0, -3]], conditions: [`${formatEqualSides(4)}|辺の長さが(?:みんな|すべて)等しい`, '四角形'], definition: '4つの辺の長さがみんな等しい四角形', clue: 'トランプのダイヤの形だね。角は、直角でなくてもいいよ。'},
  }},
];

export const PLANE_SHAPES: Record<string, PlaneShape> = Object.assign(
  {},
  ...SHAPE_FAMILIES.map(family => family.shapes),
);

export function listDefinitions(names: string[]): Record<string, string> {
  return Object.fromEntries(
    names.map(name => [name, PLANE_SHAPES[name].definition]),
  );
}

/** Marks the right angles of a polygon, and either its parallel sides or its equal ones. */
export function drawShapeMarks(
  vertices: Point[],
  marksParallels = false,
): GeometryElement[] {
  const sides = vertices.map((from, index) => {
    const to = vertices[(index + 1) % vertices.length];
    const [x, y] = [to[0] - from[0], to[1] - from[1]];
    const measure = marksParallels
      ? Math.abs(y / x) * Math.sign(x * y || 1)
      : Math.hypot(x, y);
    return {from, to, x, y, key: measure.toFixed(6)};
  });
  const keys = sides.map(side => side.key);
  const sharedKeys = [
    ...new Set(keys.filter((key, index) => keys.indexOf(key) < index)),
  ];
  return sides.flatMap(({from, to, x, y, key}, index): GeometryElement[] => {
    const previous = sides.at(index - 1)!;
    const groupIndex = sharedKeys.indexOf(key);
    // The arrows on parallel sides must point the same way.
    const [start, end] = x + y > 0 ? [from, to] : [to, from];
    const lengthMark = groupIndex ? 'doubleTick' : 'tick';
    return [
      ...(groupIndex < 0
        ? []
        : [
            drawSegment(start, end, undefined, {
              mark: marksParallels ? 'parallel' : lengthMark,
              tone: groupIndex ? 'accent' : 'secondary',
            }),
          ]),
      ...(Math.abs(x * previous.x + y * previous.y) < 1e-6
        ? [
            {
              kind: 'angle',
              vertex: from,
              from: previous.from,
              to,
              isRight: true,
            } as const,
          ]
        : []),
    ];
  });
}
