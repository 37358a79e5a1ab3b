import type {GeometryElement} from '@pintoku/common';
import type {Problem} from '../../problem/types';
import {pickDistinct} from '../../rules/algebra/practice';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  listRegularVertices,
  type Point,
} from '../../rules/mensuration/drawing';
import {
  countSides,
  formatPolygonName,
  SIDE_COUNT,
} from '../../rules/mensuration/polygonNames';
import {PLANE_SHAPES} from '../../rules/naming/planeShapes';
import {buildSubsetAnswer} from '../../rules/questions/optionQuestion';
import type {ProblemForm} from '../../rules/questions/problemForms';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildChoiceAnswer} from '../../rules/wording/answers';

type SymmetryKind = '線対称' | '点対称';

interface SymmetryQuestion {
  /** One shape to judge, or several to choose from. */
  shapes: string[];
  kinds: SymmetryKind[];
}

const MAX_SHAPE_COUNT = 6;
const SHAPE = `[長正]方形|ひし形|平行四辺形|台形|(?:二等辺|直角)三角形|正${SIDE_COUNT}角形`;
const SYMMETRIC_SHAPES: Record<SymmetryKind, string[]> = {
  線対称: ['長方形', 'ひし形', '二等辺三角形'],
  点対称: ['長方形', 'ひし形', '平行四辺形'],
};
const TESTS: Record<SymmetryKind, string> = {
  線対称: '1本の直線で折る',
  点対称: '1つの点のまわりに180°回す',
};
const VERDICTS = ['いえる', 'いえない'];

function isSymmetric(shape: string, kind: SymmetryKind): boolean {
  return shape.startsWith('正')
    ? kind === '線対称' || countSides(shape) % 2 === 0
    : SYMMETRIC_SHAPES[kind].includes(shape);
}

function selectShapes({shapes, kinds}: SymmetryQuestion): string[] {
  return shapes.filter(shape => kinds.every(kind => isSymmetric(shape, kind)));
}

function readSymmetryQuestion(problem: Problem): SymmetryQuestion | null {
  if (!problem.sentence.includes('対称')) {
    return null;
  }
  const reader = new ShortQuestionReader(problem);
  const kindText = reader.takeMatch(
    '[線点]対称(?:でも(?:あり)?|であり|で)[線点]対称でもある|[線点]対称(?:な|である)?',
  )?.[0];
  const kinds = [...new Set(kindText?.match(/[線点]対称/g))] as SymmetryKind[];
  const shapes = reader.takeMatches(SHAPE).map(([shape]) => shape);
  const request = reader.takeMatch(
    shapes.length > 1
      ? 'どれ|どちら|選(?:びなさい|んで)|答えなさい'
      : 'といえますか|ですか',
  );
  const question = {shapes, kinds};
  return request &&
    kinds.length > 0 &&
    shapes.length <= MAX_SHAPE_COUNT &&
    (shapes.length === 1 || selectShapes(question).length > 0) &&
    reader.isFullyRead('図形|形|もの|うち|中(?:から|で)|から|すべて|全部')
    ? question
    : null;
}

/** The shapes in rows of three, each with its fold line or its half-turned copy. */
function drawShapes(shapes: string[], kind?: SymmetryKind) {
  const columnCount = shapes.length === 4 ? 2 : 3;
  return buildDrawing(
    shapes.flatMap((shape, index): GeometryElement[] => {
      const translatePoint = ([x, y]: Point): Point => [
        x + 14 * (index % columnCount),
        y - 15 * Math.floor(index / columnCount),
      ];
      const vertices =
        PLANE_SHAPES[shape]?.vertices ?? listRegularVertices(countSides(shape));
      const overlays: Record<SymmetryKind, GeometryElement[]> = {
        線対称: [
          drawSegment(
            translatePoint([0, -5.5]),
            translatePoint([0, 5.5]),
            undefined,
            {
              isDashed: true,
              tone: 'secondary',
            },
          ),
        ],
        点対称: [
          drawPolygon(
            vertices.map(([x, y]) => translatePoint([-x, -y])),
            {isDashed: true},
          ),
          {kind: 'point', at: translatePoint([0, 0])},
        ],
      };
      return [
        drawPolygon(vertices.map(translatePoint)),
        ...(kind ? overlays[kind] : []),
        {
          kind: 'text',
          at: translatePoint([
            0,
            Math.min(...vertices.map(([, y]) => -Math.abs(y))) - 2,
          ]),
          label: shape,
        },
      ];
    }),
  );
}

/** Whether named shapes have line symmetry, point symmetry or both. */
export const symmetryKindQuestion: ProblemForm<SymmetryQuestion> = {
  recognizeProblem: readSymmetryQuestion,

  buildExplanation(question) {
    const {shapes, kinds} = question;
    const selected = selectShapes(question);
    const property =
      kinds.length > 1 ? '線対称でも点対称でもある' : `${kinds[0]}である`;
    const answer =
      shapes.length > 1
        ? buildSubsetAnswer(shapes, selected, {
            rivals: [
              selectShapes({shapes, kinds: ['線対称']}),
              selectShapes({shapes, kinds: ['点対称']}),
            ],
          })
        : buildChoiceAnswer(VERDICTS[1 - selected.length], VERDICTS);
    const goal =
      shapes.length > 1
        ? `${property}のは、どれかな。`
        : `${shapes[0]}は、${property}といえるかな。`;
    return {
      topic: '線対称と点対称',
      hints: [
        {
          title: `${kinds.join('、')}とは？`,
          body: `${kinds[0]}な図形は、どう動かすとぴったり重なる図形だったかな。`,
          narration: '名前の中の、線や点という言葉が手がかりだよ。',
          figure: drawShapes(shapes),
        },
        {
          title: `${shapes[0]}でためそう`,
          body: `${shapes[0]}を、${TESTS[kinds[0]]}よ。\n頂点は、どこへうつるかな。`,
          narration:
            'どの頂点も、頂点のあった場所にうつれば、ぴったり重なるよ。',
          figure: drawShapes(shapes.slice(0, 1)),
        },
      ],
      steps: kinds.map(kind => ({
        title: kind === '線対称' ? '折って調べる' : '180°回して調べる',
        body: `${TESTS[kind]}と、ぴったり重なる図形が${kind}だよ。${kind === kinds.at(-1) ? `\n${goal}` : ''}`,
        narration:
          kind === '線対称'
            ? '点線の左と右をくらべよう。重ならないときは、ほかの向きの折り目もためしてね。'
            : '点線は、さかさまにした形だよ。もとの形から、はみ出していないかな。',
        reason:
          kind === '線対称'
            ? '折って重なるのは、折り目の両側が、鏡にうつしたように同じ形のときだけだからだよ。'
            : '180°回すと、どの頂点も、中心をはさんだ真向かいにうつるね。そこに頂点があれば重なるんだ。',
        figure: drawShapes(shapes, kind),
      })),
      answer,
      conclusion: {
        check: '紙に写し取って、動かしてみる',
        takeaway: '線対称は折って、点対称は180°回して調べよう。',
        narration: `答えは、${answer.text}。整った形に見えても、動かして確かめるのが大切だね。`,
        figure: drawShapes(shapes, kinds.at(-1)),
      },
      mistakes: answer.choices!.map(answerText => ({
        name: '線対称と点対称の見分けまちがい',
        answerText,
        hint: `${kinds.map(kind => `${TESTS[kind]}とき`).join('と、')}に、本当にぴったり重なるかをたしかめよう。`,
      })),
      simplerExplanations: [
        `${shapes[0]}を紙にかいて、${kinds[0] === '線対称' ? '切りぬいてから2つに折って' : '紙をさかさまにして'}みよう。`,
        'アルファベットのAは折ると重なるから線対称、Nはさかさまでも同じだから点対称だよ。',
      ],
      alternativeMethod: kinds.includes('点対称')
        ? '向かい合う頂点を結んだ線が、どれも同じ点で半分に分かれるかを調べてもいいよ。'
        : '図形の上に鏡を立てて、もとと同じ形に見える場所があるかを調べてもいいよ。',
    };
  },

  generateSimilarProblems({kinds}, random) {
    const pickShapes = (symmetricShape: string) =>
      pickDistinct(
        random,
        [
          symmetricShape,
          '平行四辺形',
          random.pickItem(['正三角形', '二等辺三角形', '正五角形']),
        ],
        3,
      ).join('、');
    return [
      `${formatPolygonName(random.pickInteger(3, 8), true)}は、${kinds.at(-1)}な図形といえますか。`,
      `${pickShapes(random.pickItem(['長方形', 'ひし形']))}のうち、${kinds[0]}な図形をすべて選びましょう。`,
      `${pickShapes(random.pickItem(['正六角形', '正八角形']))}のうち、線対称でも点対称でもある図形はどれですか。`,
    ];
  },
};
