import {isJuniorHigh, type GeometryElement} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {buildVertexLabels} from '../formulas/planeFigures';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  type Point,
} from '../mensuration/drawing';
import {defineQuestion} from '../questions/problemForms';
import {buildAnswer} from '../wording/answers';
import {
  readEqualParts,
  type EqualPartsQuestion,
  type Part,
} from './readEqualParts';

// prettier-ignore
const PROPERTIES: Record<EqualPartsQuestion['property'], {question: string; statement: string; reason: string}> = {
  corresponding: {question: 'とぴったり重なるのは、どこかな。', statement: '合同な図形では、対応する辺や角は等しいよ。', reason: '合同な図形は、ずらしたり裏返したりするとぴったり重なるからだよ。'},
  thirdAngle: {question: 'と同じ三角形の、ほかの2つの角は何度かな。', statement: '対応する角は等しく、三角形の3つの角の和は180°だよ。', reason: 'わかっている角を1つの三角形に集めると、残りの角は1つだけになるからだよ。'},
  opposite: {question: 'の向かい側は、どこかな。', statement: '平行四辺形では、向かい合う辺や角は等しいよ。', reason: '平行四辺形をさかさまに回すと、向かい合う所どうしがぴったり重なるからだよ。'},
  adjacent: {question: 'は、わかっている角の向かいかな、となりかな。', statement: '平行四辺形では、となり合う角の和は180°だよ。', reason: '一方の角を辺にそって平行にずらすと、もう一方とならんで一直線になるからだよ。'},
  diagonal: {question: 'は、対角線のどれだけ分かな。', statement: '平行四辺形の対角線は、それぞれのまん中で交わるよ。', reason: '交わる点を中心にさかさまに回すと、対角線の両側がぴったり重なるからだよ。'},
};

/** Counterclockwise from the top left. A parallelogram leans the way that its given angle requires. */
function layOutVertices({
  polygons,
  center = '',
  givens,
}: EqualPartsQuestion): Record<string, Point> {
  const [first, second] = polygons;
  const leansLeft = [...first].some(
    (vertex, index) =>
      givens.has(vertex) &&
      givens.get(vertex)!.compare(90) < 0 === (index % 2 === 0),
  );
  const shear = leansLeft ? -1.2 : 1.2;
  // prettier-ignore
  const outlines: Record<number, Point[]> = {3: [[2, 6], [0, 0], [7, 0]], 4: [[1, 5], [0, 0], [7, 0], [6, 6.5]]};
  // prettier-ignore
  const points: Point[] = second
    ? [0, 12].flatMap(offset => outlines[first.length].map(([x, y]): Point => [x + offset, y]))
    : [[-4 + shear, 2.5], [-4 - shear, -2.5], [4 - shear, -2.5], [4 + shear, 2.5], [0, 0]];
  return Object.fromEntries(
    [...(polygons.join('') + center)].map((vertex, index) => [
      vertex,
      points[index],
    ]),
  );
}

function drawParts(question: EqualPartsQuestion, askedLabel: string) {
  const {polygons, center, givens, asked, lengthUnit} = question;
  const positions = layOutVertices(question);
  const drawPart = (part: Part, label: string): GeometryElement => {
    const style = {isHighlighted: part === asked};
    // A label at a diagonal's midpoint would read as the length of its half.
    if (
      center &&
      [0, 1].some(
        index =>
          part.includes(polygons[0][index]) &&
          part.includes(polygons[0][index + 2]),
      )
    ) {
      return {
        kind: 'text',
        at: [0, part.includes(polygons[0][0]) ? 3.6 : -3.6],
        label: `${part}は${label}`,
        ...style,
      };
    }
    if (part.length > 1) {
      return drawSegment(positions[part[0]], positions[part[1]], label, style);
    }
    const polygon = polygons.find(name => name.includes(part))!;
    const [from, to] = [-1, 1].map(
      offset =>
        positions[
          polygon.at((polygon.indexOf(part) + offset) % polygon.length)!
        ],
    );
    return {kind: 'angle', vertex: positions[part], from, to, label, ...style};
  };
  return buildDrawing(
    polygons.flatMap(polygon => {
      const points = [...polygon].map(vertex => positions[vertex]);
      const diagonals = center
        ? [0, 1].map(index =>
            drawSegment(points[index], points[index + 2], undefined, {
              isDashed: true,
            }),
          )
        : [];
      return [
        drawPolygon(points),
        ...diagonals,
        ...buildVertexLabels(points, polygon),
      ];
    }),
    center !== undefined && {kind: 'text', at: [0, -0.9], label: center},
    [...givens].map(([part, value]) =>
      drawPart(part, `${value}${part.length > 1 ? lengthUnit : '°'}`),
    ),
    drawPart(asked, askedLabel),
  );
}

/** A side or an angle of a parallelogram, or of one of two congruent polygons. */
export const equalPartsQuestion = defineQuestion({
  trigger: /平行四辺形[A-Z]|≡|equiv/,
  readQuestion(reader) {
    const question = readEqualParts(reader);
    const value =
      question &&
      getValue(
        question.expression ?? `${question.givens.get(question.sources[0])}`,
      );
    return (
      value &&
      value.compare(0) > 0 && {...question, value: value.withDecimals()}
    );
  },
  buildExplanation(question, {grade}) {
    const {
      polygons,
      givens,
      asked,
      unit,
      property,
      sources,
      expression,
      value,
    } = question;
    const {question: hint, statement, reason} = PROPERTIES[property];
    const isCongruence = polygons.length > 1;
    const formatPart = (part: Part) =>
      (part.length === 1
        ? isJuniorHigh(grade)
          ? '∠'
          : '角'
        : property === 'diagonal'
          ? ''
          : '辺') + part;
    const answer = buildAnswer(value, unit);
    const figure = drawParts(question, '?');
    return {
      grade: isJuniorHigh(grade) || isCongruence ? 'J2' : 'E4',
      topic: isCongruence ? '合同な図形' : '平行四辺形の性質',
      hints: [
        {
          title: '図に書きこもう',
          body: isCongruence
            ? `${polygons.join('と')}を重ねるよ。\n頂点${polygons[0][0]}は、どの頂点と重なるかな。`
            : `平行四辺形${polygons[0]}の中で、等しいといえる所はどこかな。`,
          narration: isCongruence
            ? '頂点の名前は、重なる順に書いてあるよ。'
            : '図をさかさまにしても、同じ形に見えるね。',
          figure,
        },
        {
          title: `${formatPart(asked)}に注目`,
          body: formatPart(asked) + hint,
          narration: '見た目で決めずに、頂点の名前をたどって確かめよう。',
          figure,
        },
      ],
      steps: [
        {
          title: `${formatPart(asked)}を求める`,
          body: `${statement}\n${expression ? `$${expression}=□$` : `${formatPart(asked)}は□${unit}`}`,
          narration: `使うのは、${sources.map(formatPart).join('と')}だね。図でさがしてみよう。`,
          reason,
          figure,
        },
      ],
      answer,
      conclusion: {
        check: isCongruence
          ? '写し取って、2つを重ねてみる'
          : '写し取って、さかさまに重ねてみる',
        takeaway: statement,
        narration: `答えは${answer.text}。図形の性質を使うと、測らなくても分かるね。`,
        figure: drawParts(question, answer.text),
      },
      mistakes: [...givens]
        .filter(([part]) => part.length === asked.length)
        .map(([part, given]) => ({
          name: '等しくない所を等しいとする',
          answerText: buildAnswer(given, unit).text,
          hint: `それは${formatPart(part)}だね。${formatPart(asked)}とぴったり重なるかな。`,
        })),
      simplerExplanations: [
        isCongruence
          ? '紙を2まい重ねて切ると、合同な形ができるね。重なっていた所どうしをさがそう。'
          : '同じ長さの棒を2本ずつ使って、平行四辺形を作るところを考えよう。',
        `${formatPart(asked)}に色をぬって、ぴったり重なる所にも同じ色をぬってみよう。`,
      ],
      alternativeMethod:
        '図に、等しい所どうしの印を全部つけてから考えてもいいよ。',
    };
  },
  generateSimilarProblems({polygons}, {pickInteger, pickItem}) {
    const sides = `辺ABが${pickInteger(4, 6)}cm、辺BCが${pickInteger(7, 9)}cmのとき、`;
    const angle = `角Bが${5 * pickInteger(9, 16)}°`;
    const [subject, ...requests] =
      polygons.length > 1
        ? [
            '△ABC≡△DEFで、',
            `${sides}辺${pickItem(['DE', 'EF'])}の長さ`,
            `角Aが40°、${angle}のとき、角Eの大きさ`,
            `角Aが${5 * pickInteger(7, 14)}°、${angle}のとき、角Fの大きさ`,
          ]
        : [
            '平行四辺形ABCDで、',
            `${sides}辺${pickItem(['AD', 'CD'])}の長さ`,
            `対角線の交点をOとします。ACが${2 * pickInteger(3, 9)}cmのとき、AOの長さ`,
            `${angle}のとき、角Cの大きさ`,
          ];
    const [first, second, third] = requests.map(
      request => `${subject}${request}を求めましょう。`,
    );
    return [first, second, third];
  },
});
