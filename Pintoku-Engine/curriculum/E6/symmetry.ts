import {listIntegers} from '../../math/integers';
import {getPolarPosition} from '../../rules/formulas/planeFigures';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  listRegularVertices,
  type Point,
} from '../../rules/mensuration/drawing';
import {readPartCountQuestion} from '../../rules/mensuration/partCounts';
import {
  countSides,
  formatPolygonName,
  SIDE_COUNT,
} from '../../rules/mensuration/polygonNames';
import {PLANE_SHAPES} from '../../rules/naming/planeShapes';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

interface SymmetricShape {
  vertices: Point[];
  /** The direction of each axis through the origin. */
  axisDegrees: number[];
  description: string;
}

// prettier-ignore
const IRREGULAR_SHAPES: Record<string, SymmetricShape> = {
  長方形: {vertices: PLANE_SHAPES.長方形.vertices, axisDegrees: [90, 0], description: '向かい合う辺のまん中を通る直線で折ると重なるよ。対角線で折ると、ずれてしまうね。'},
  ひし形: {vertices: PLANE_SHAPES.ひし形.vertices, axisDegrees: [90, 0], description: '対角線で折ると重なるよ。辺のまん中を通る直線で折ると、ずれてしまうね。'},
  二等辺三角形: {vertices: PLANE_SHAPES.二等辺三角形.vertices, axisDegrees: [90], description: '等しい2つの辺が重なるように折ったときだけ、ぴったり重なるよ。'},
  平行四辺形: {vertices: PLANE_SHAPES.平行四辺形.vertices, axisDegrees: [], description: '対角線で折っても、辺のまん中を通る直線で折っても、ずれてしまうね。'},
};

function describeRegularPolygon(sideCount: number): SymmetricShape {
  return {
    vertices: listRegularVertices(sideCount),
    axisDegrees: listIntegers(0, sideCount - 1).map(
      index => 90 + (180 * index) / sideCount,
    ),
    description:
      sideCount % 2
        ? '頂点と、向かいの辺のまん中を結ぶ直線で折ると重なるよ。どの頂点からも1本ずつひけるね。'
        : `向かい合う頂点を結ぶ直線が${sideCount / 2}本、向かい合う辺のまん中を結ぶ直線が${sideCount / 2}本あるよ。`,
  };
}

export const symmetry = defineUnit({
  id: 'E6/symmetry',
  grade: 'E6',
  topic: '線対称な図形',
  prerequisiteId: 'E2/shapeFacts',
  keywords: ['対称の軸', '線対称', '点対称'],
  examples: [
    '正六角形の対称の軸は何本ありますか。',
    '正五角形には、対称の軸が何本ありますか。',
    '長方形の対称の軸は何本ですか。',
  ],
  parentGuide: {
    method:
      '折るとぴったり重なる折り目が対称の軸です。「頂点を通る線」と「辺のまん中を通る線」に分けてさがします。',
    commonMistake:
      '長方形の対角線のように、合同な2つに分かれるだけの線も数えがちです。',
    questions: [
      '「その線で折ると、本当に重なる？」',
      '「ほかの向きの折り目はない？」',
    ],
  },

  recognizeProblem: problem =>
    readPartCountQuestion(
      problem,
      `${Object.keys(IRREGULAR_SHAPES).join('|')}|正方形|正${SIDE_COUNT}角形`,
      '(?:は線対称な図形で(?:す。)?)?対称の(?:軸|じく)',
    )?.shape ?? null,

  buildExplanation(shape) {
    const {vertices, axisDegrees, description} =
      IRREGULAR_SHAPES[shape] ?? describeRegularPolygon(countSides(shape));
    const count = axisDegrees.length;
    const buildFigure = (degreesList: number[]) =>
      buildDrawing(
        drawPolygon(vertices),
        degreesList.map(degrees =>
          drawSegment(
            getPolarPosition(6, degrees),
            getPolarPosition(-6, degrees),
            undefined,
            {isDashed: true, tone: 'secondary'},
          ),
        ),
      );
    return {
      hints: [
        {
          title: '対称の軸とは？',
          body: `${shape}の紙を2つに折ると考えよう。\nどうなる折り目を、対称の軸というのかな。`,
          narration: '折った後の、両側の形に目をつけよう。',
          figure: buildFigure([]),
        },
        {
          title: '折り目をさがそう',
          body: 'この線で折ると、両側はぴったり重なるかな。\nほかの向きではどうかな。',
          narration: '頂点を通る線と、辺の真ん中を通る線を、順に試してみよう。',
          figure: buildFigure([90]),
        },
      ],
      steps: [
        {
          title: '重なる折り目を数える',
          body: `${description}\n対称の軸は□本`,
          narration: '図形をつきぬける1本の直線を、1本と数えるよ。',
          reason: `折って重なるには、頂点が頂点に、辺が辺にうつらないといけないね。だから、${shape}の頂点か、辺のまん中を通る線だけを調べればいいんだ。`,
          figure: buildFigure(axisDegrees),
        },
      ],
      answer: buildAnswer(count, '本'),
      conclusion: {
        check: `${shape}を紙で作って折ってみる`,
        takeaway:
          shape in IRREGULAR_SHAPES
            ? '同じ形に分かれても、折って重ならなければ軸ではないよ。'
            : '正多角形の対称の軸は、頂点の数と同じだけあるよ。',
        narration: `答えは${count}本。折ったときに重なるかどうかが、決め手だね。`,
        figure: buildFigure(axisDegrees),
      },
      mistakes: [
        {
          name: '重ならない線も数える',
          answerText: `${Math.max(2, count * 2)}本`,
          hint: 'その線で折ると、本当に重なるかな。同じ線を2回数えていないかも見よう。',
        },
        {
          name: '軸の見落とし',
          answerText: `${Math.ceil(count / 2)}本`,
          hint: '頂点を通る線と、辺のまん中を通る線の、両方を調べたかな。',
        },
      ],
      simplerExplanations: [
        `線の上に鏡を立てたとき、もとの${shape}と同じに見えたら、それが対称の軸だよ。`,
        'ハートの形は、まん中でたてに折ったときだけ重なるね。同じようにためしてみよう。',
      ],
      alternativeMethod:
        '線をはさんで向かい合う頂点を結び、その線と垂直に、同じ長さずつ分かれるかを調べてもいいよ。',
    };
  },

  generateSimilarProblems(_shape, {pickInteger, pickItem}) {
    const formatProblem = (shape: string) =>
      `${shape}の対称の軸は何本ありますか。`;
    return [
      formatProblem(formatPolygonName(pickInteger(3, 6), true)),
      formatProblem(pickItem(['長方形', 'ひし形', '二等辺三角形'])),
      formatProblem(formatPolygonName(pickInteger(7, 10), true)),
    ];
  },
});
