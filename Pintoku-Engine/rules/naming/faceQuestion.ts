import type {Figure, Grade} from '@pintoku/common';
import {
  buildDrawing,
  drawPolygon,
  listRegularVertices,
} from '../mensuration/drawing';
import {
  countSides,
  formatPolygonName,
  listNeighbourSideCounts,
  REGULAR_POLYHEDRA,
  SIDE_COUNT,
} from '../mensuration/polygonNames';
import {buildPrismFigure} from '../mensuration/shapeFigures';
import type {ProblemForm} from '../questions/problemForms';
import {matchDescription} from './nameRequest';
import {buildNamingDraft} from './namingDraft';
import {listDefinitions} from './planeShapes';

function listPolygonDefinitions(sideCount: number, isRegular = false) {
  return Object.fromEntries(
    listNeighbourSideCounts(sideCount).map(count => [
      formatPolygonName(count, isRegular),
      isRegular
        ? `${count}本の辺も、角もみんな等しい形`
        : `${count}本の直線で囲まれた形`,
    ]),
  );
}

interface NamedFace {
  grade: Grade;
  name: string;
  definitions: Record<string, string>;
  finding: string;
  figure: Figure;
}

const drawRegularPolygon = (sideCount: number) =>
  buildDrawing(drawPolygon(listRegularVertices(sideCount)));
const EQUAL = '(?:みんな|すべて|どれも)等し';

/** Each description's first capture group, if any, is a number of sides or faces. */
const DESCRIPTIONS: [
  source: string,
  describeFace: (count: number) => NamedFace,
][] = [
  [
    String.raw`(\d+)本の直線で(?:かこ|囲)まれた(?:図?形|多角形)`,
    count => ({
      grade: 'E5',
      name: formatPolygonName(count),
      definitions: listPolygonDefinitions(count),
      finding: `辺が${count}本あると、角も同じ数だけできるね。`,
      figure: drawRegularPolygon(count),
    }),
  ],
  [
    String.raw`(\d+)[つ本]の辺の長さが${EQUAL}く(?:\1[つこ]の)?角の大きさ[もが]${EQUAL}い(?:多角形|図形)`,
    count => ({
      grade: 'E5',
      name: formatPolygonName(count, true),
      definitions: listPolygonDefinitions(count, true),
      finding: `辺も角もみんな等しいから正多角形で、辺は${count}本だね。`,
      figure: drawRegularPolygon(count),
    }),
  ],
  [
    `(${SIDE_COUNT})角柱の底面(?:の形)?`,
    count => ({
      grade: 'E5',
      name: formatPolygonName(count),
      definitions: listPolygonDefinitions(count),
      finding: '上と下で向かい合った面が、底面だよ。そのまわりの辺を数えよう。',
      figure: buildPrismFigure(count, {baseLabel: '底面'}),
    }),
  ],
  [
    `(${SIDE_COUNT})?角柱の側面(?:の形)?`,
    count => ({
      grade: 'E5',
      name: '長方形',
      definitions: listDefinitions(['三角形', '長方形', '台形']),
      finding:
        'まわりの面が、側面だよ。たての辺は底面に垂直だから、4つの角は直角だね。',
      figure: buildPrismFigure(count, {highlighted: 'edges'}),
    }),
  ],
  [
    '正(四|六|八|十二|二十)面体の(?:1つの)?面(?:の形)?',
    faceCount => {
      const [sideCount, faceCountAtVertex] = REGULAR_POLYHEDRA[faceCount];
      return {
        grade: 'J1',
        name: formatPolygonName(sideCount, true),
        definitions: listPolygonDefinitions(sideCount, true),
        finding: `図の形の面が${faceCount}枚あって、どの頂点にも${faceCountAtVertex}枚ずつ集まっているよ。`,
        figure: drawRegularPolygon(sideCount),
      };
    },
  ],
  [
    '(?:さいころの形|立方体)の面(?:の形)?',
    () => ({
      grade: 'E2',
      name: '正方形',
      definitions: listDefinitions(['三角形', '正方形', '直角三角形']),
      finding: 'どの 面も、かどは 直角で、辺は みんな 同じ 長さだね。',
      figure: {type: 'solid', shape: 'cuboid', width: 1, depth: 1, height: 1},
    }),
  ],
];

/** The name of a polygon given by its number of sides, or of a solid's face. */
export const faceNameQuestion: ProblemForm<NamedFace> = {
  recognizeProblem(problem) {
    for (const [source, describeFace] of DESCRIPTIONS) {
      const match = matchDescription(problem, source);
      // 「どんな三角形」 asks for more than the number of sides.
      if (match && !/底面.*どんな[三四]角形/.test(problem.sentence)) {
        return describeFace(countSides(`${match[1] ?? 5}角形`));
      }
    }
    return null;
  },

  buildExplanation: face =>
    buildNamingDraft({
      ...face,
      topic: '形の なまえ',
      criterion: 'かどと 辺',
      question: 'きかれて いる 形を、まっすぐ 見よう。\n辺は 何本 あるかな。',
      clue: 'まわりを指でひと回りなぞって、かどと辺を確かめよう。',
      model: 'その 形だけを 紙に うつしとって、かどと 辺を しらべよう。',
    }),

  generateSimilarProblems: ({grade}, {pickInteger, pickItem}) =>
    grade === 'E2'
      ? [
          `さいころの 形の ${pickItem(['面', 'ちょう点'])}は いくつ ありますか。`,
          '4つの かどが みんな 直角な 四角形を 何と いいますか。',
          'さいころの 形の へんは いくつ ありますか。',
        ]
      : [
          `${pickInteger(5, 9)}本の直線で囲まれた図形を何といいますか。`,
          `${pickItem([...'三五六八'])}角柱の底面はどんな形ですか。`,
          `${pickItem([...'三五六'])}角柱の側面はどんな形ですか。`,
        ],
};
