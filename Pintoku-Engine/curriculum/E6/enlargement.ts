import {createOperation} from '../../math/numeral';
import {formatInverseCheck} from '../../rules/arithmetic/checks';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {getPolarPosition} from '../../rules/formulas/planeFigures';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  fitSizes,
  type Point,
} from '../../rules/mensuration/drawing';
import {
  DECIMAL,
  FRACTION,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const enlargement = defineUnit({
  id: 'E6/enlargement',
  grade: 'E6',
  topic: '拡大図と縮図',
  prerequisiteId: 'E2/timesAsMany',
  keywords: ['拡大図', '縮図', '対応する'],
  examples: [
    '長さが4cmの辺は、3倍の拡大図では何cmになりますか。',
    '12cmの辺は、$\\frac{1}{3}$の縮図では何cmになりますか。',
    '50°の角は、2倍の拡大図では何度になりますか。',
  ],
  parentGuide: {
    method:
      '拡大図と縮図では、対応する辺の長さはどれも同じ倍率で変わり、対応する角の大きさは変わりません。',
    commonMistake: '角の大きさまで2倍、3倍にしてしまいがちです。',
    questions: [
      '「形が同じだと、変わらないのは何？」',
      '「辺の長さは何倍になる？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    // A measurement that comes after the scale may belong to the new figure instead.
    const given =
      reader.takeMatch(`(${DECIMAL})(mm|cm|m|°)(?=.*[はを].*(?:拡大|縮)図)`) ??
      reader.takeMatch(
        `(?<=図(?:では?|をかくと|をかきます。))(${DECIMAL})(mm|cm|m|°)(?=の[辺角]に対応する)`,
      );
    const factor =
      given &&
      reader.takeMatch(
        `(?:(${FRACTION})倍?|(${DECIMAL})倍)の(?:拡大|縮)図(?!の[^□。]*です。)`,
      );
    const scale = factor && parseNumber(factor[1] ?? factor[2]);
    return scale &&
      scale.value.gt(1) === factor[0].includes('拡大') &&
      reader.isFullyRead(
        `□${given[2]}|対応する|か(?:くと|きます|いた)|${given[2] === '°' ? '角|大きさ' : '辺|長さ'}`,
      )
      ? {
          operation: createOperation(parseNumber(given[1]), '×', scale),
          unit: given[2],
        }
      : null;
  },

  buildExplanation({operation, unit}) {
    const {left, right} = operation;
    const isAngle = unit === '°';
    const scaled = computeOperation(operation);
    const result = isAngle ? left : scaled;
    const factor = formatValue(right.latex);
    const labels = [left.latex + unit, '□'];
    const figure = buildDrawing(
      ...fitSizes([1, Number(right.value)]).map((size, index) => {
        const vertex: Point = [index * 13, 0];
        const [from, to] = [0, isAngle ? Number(left.value) : 55]
          .map(degrees => getPolarPosition(size, degrees))
          .map(([x, y]): Point => [x + vertex[0], y]);
        return [
          drawPolygon([vertex, from, to]),
          isAngle
            ? {kind: 'angle' as const, vertex, from, to, label: labels[index]}
            : drawSegment(vertex, from, labels[index]),
        ];
      }),
    );
    return {
      hints: [
        {
          title: '変わるもの、変わらないもの',
          body: '拡大図や縮図は、もとの図と形が同じだね。\n辺の長さと角の大きさの、どちらが変わるのかな。',
          narration: '左がもとの図、右が新しい図だよ。',
          figure,
        },
        {
          title: '対応する所を見よう',
          body: `${labels[0]}に対応するのが□だね。\n図を${factor}倍にすると、そこはどうなるかな。`,
          narration: '2つの図を、頭の中で重ねてみよう。',
          figure,
        },
      ],
      steps: [
        {
          title: isAngle ? '角は変わらない' : `辺を${factor}倍する`,
          body: isAngle
            ? '角の開き方が変わると、形まで変わってしまうね。\n対応する角は□°'
            : `形を同じにするために、どの辺も${factor}倍するよ。\n$${left.latex}×${right.latex}=□$`,
          narration: '写真を大きくしたり小さくしたりするときと同じだよ。',
          reason: `「${factor}倍」は、対応する辺の長さの割合のことだからだよ。`,
          figure,
        },
      ],
      answer: buildAnswer(result.latex, unit),
      conclusion: {
        check: isAngle
          ? '2つの角を重ねると、ぴったり合う'
          : formatInverseCheck(operation, result.latex),
        takeaway: '辺の長さは同じ割合で変わり、角の大きさは変わらないよ。',
        narration: `答えは${formatValue(result.latex)}${unit}。大きさは変わっても、形は同じだね。`,
      },
      mistakes: [
        isAngle
          ? {
              name: '角も倍にする',
              answerText: formatValue(scaled.latex) + unit,
              hint: '辺が長くなると、角の開き方も変わるかな。',
            }
          : {
              name: '倍の数をたす',
              answerText:
                formatValue(
                  computeOperation({...operation, operator: '+'}).latex,
                ) + unit,
              hint: `${factor}をたすのではなく、${factor}倍するよ。`,
            },
      ],
      simplerExplanations: [
        '虫めがねで三角じょうぎを見ると、辺は長く見えるけれど、直角は直角のままだね。',
        `方眼の1ますの長さを、どこも${factor}倍にしてかきなおすと考えよう。`,
      ],
      alternativeMethod: `${labels[0]}の所がある三角形と、その${factor}倍の図を実際にかいて、はかってもいいよ。`,
    };
  },

  generateSimilarProblems: (_parsed, {pickInteger}) => [
    `${pickInteger(3, 9)}cmの辺は、${pickInteger(2, 4)}倍の拡大図では何cmになりますか。`,
    `${pickInteger(7, 15) * 5}°の角は、2倍の拡大図では何度になりますか。`,
    `${pickInteger(3, 9) * 2}cmの辺は、$\\frac{1}{4}$の縮図では何cmになりますか。`,
  ],
});
