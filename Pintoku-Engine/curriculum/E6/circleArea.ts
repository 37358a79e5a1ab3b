import {listIntegers} from '../../math/integers';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
} from '../../rules/mensuration/drawing';
import {RADIUS, type Formula} from '../../rules/mensuration/formula';
import {defineFormulaUnit} from '../../rules/mensuration/formulaUnit';
import {buildCircleFigure} from '../../rules/mensuration/shapeFigures';

const WEDGE_COUNT = 12;

/** The circle's wedges, laid alternately up and down into nearly a rectangle. */
// prettier-ignore
function buildWedgeRow(radiusLabel: string) {
  const height = WEDGE_COUNT / Math.PI;
  return buildDrawing(
    listIntegers(0, WEDGE_COUNT - 1).map(index => {
      const [rim, tip] = index % 2 ? [height, 0] : [0, height];
      return drawPolygon([[index, rim], [index + 2, rim], [index + 1, tip]], {tone: index % 2 ? 'secondary' : 'primary'});
    }),
    drawSegment([0, 0], [WEDGE_COUNT, 0], '円周の半分'),
    drawSegment([0, 0], [1, height], radiusLabel),
  );
}

const circle: Formula = {
  shape: '円',
  measure: '面積',
  grade: 'E6',
  dimensions: [RADIUS],
  words: '半径×半径×3.14',
  formatExpression: ([radius]) => `${radius}×${radius}×3.14`,
  describe: ([radius]) => ({
    notice:
      '円をピザのように細かく切って、たがいちがいにならべよう。\nどんな形に近づくかな。',
    question:
      '長方形に近い形になったね。\nたてと横は、もとの円のどこの長さかな。',
    explanation: `たては半径の${radius}、横は円周の半分だよ。円周の半分は「半径×円周率」だから、半径を2回かける式になるんだ。`,
    reason: `切ってならべかえても面積は同じで、細かく切るほど、たて${radius}の長方形に近づくからだよ。`,
    simpler: `1辺が${radius}の正方形を4まいならべると、円がぴったり入るね。円の面積は、その3まい分より少し大きいよ。`,
    alternative: `円周を底辺、半径${radius}を高さとする三角形とみて計算してもいいよ。`,
  }),
  buildFigure: (_sizes, [label], showsIdea) =>
    showsIdea ? buildWedgeRow(label) : buildCircleFigure(1, label, false),
  listMistakes: ([radius]) => [
    [
      '円周とのとりちがえ',
      `${radius}×2×3.14`,
      'それは円周の長さだね。面積は、半径を2回かけるよ。',
    ],
    [
      '直径と半径のとりちがえ',
      `${radius}×${radius}×4×3.14`,
      '直径を2回かけていないかな。使うのは半径だよ。',
    ],
  ],
};

function createPartFormula(
  shape: string,
  partCount: number,
  shapeLabel?: string,
): Formula {
  return {
    ...circle,
    shape,
    shapeLabel,
    words: `${circle.words}÷${partCount}`,
    formatExpression: values =>
      `${circle.formatExpression(values)}÷${partCount}`,
    describe: ([radius]) => ({
      notice: 'この形をいくつ合わせると、1つの円になるかな。',
      question: `半径${radius}の円全体の面積は、どんな式で求められるかな。`,
      explanation: `半径${radius}の円を${partCount}等分した形だね。円全体の面積を求めてから、${partCount}でわるよ。`,
      reason: `同じ形を${partCount}つ合わせると、すきまなく円になるからだよ。`,
      simpler: `丸いピザ1まいを、${partCount}人で分けた1人分と考えよう。`,
      alternative: `半径どうしの積を先に${partCount}でわってから、円周率をかけると楽だよ。`,
    }),
    buildFigure: (_sizes, [label], showsIdea) =>
      buildCircleFigure(partCount, label, false, showsIdea),
    listMistakes: values => [
      [
        '等分のし忘れ',
        circle.formatExpression(values),
        'それは円全体の面積だね。求める形は、そのどれだけかな。',
      ],
    ],
  };
}

export const circleArea = defineFormulaUnit(
  {
    id: 'E6/circleArea',
    grade: 'E6',
    topic: '円の面積',
    prerequisiteId: 'E5/circumference',
    keywords: ['円の面積', '半径', '半円'],
    examples: [
      '半径5cmの円の面積を求めましょう。',
      '直径12cmの円の面積は何cm²ですか。円周率は3.14とします。',
      '円周が18.84cmの円の面積を求めましょう。',
      '半径4cmの半円の面積を求めましょう。',
      '半径6cmの円を4等分した形の面積を求めましょう。',
    ],
    parentGuide: {
      method:
        '円を細かく切ってならべかえると、たてが半径、横が円周の半分の長方形に近づきます。ここから「半径×半径×円周率」を導きます。',
      commonMistake: '円周の式と混同したり、直径をそのまま使ったりしがちです。',
      questions: ['「半径は何cm？」', '「求めるのは、長さ？ 広さ？」'],
    },
  },
  [
    circle,
    createPartFormula('半円', 2),
    createPartFormula(
      '円を4等分した形',
      4,
      String.raw`円を4等分した(?:うちの)?(?:1つ分?の?)?(?:図?形|おうぎ形)?|円の\\frac\{1\}\{4\}|\\frac\{1\}\{4\}の?円|四分円`,
    ),
    ...[3, 4, 5, 6, 8, 12].map(partCount => {
      const angle = `中心角[がは]?${360 / partCount}°`;
      return createPartFormula(
        `中心角${360 / partCount}°のおうぎ形`,
        partCount,
        `${angle}|(?<=${angle}.*)おうぎ形`,
      );
    }),
  ],
);
