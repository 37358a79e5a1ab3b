import type {GeometryElement} from '@pintoku/common';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  type Point,
} from '../../rules/mensuration/drawing';
import {getPartCounter} from '../../rules/mensuration/partCounts';
import {matchQuestion} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

/** ABCD is the top and EFGH the bottom. */
// prettier-ignore
const VERTICES: Record<string, Point> = {A: [0, 4], B: [7, 4], C: [9, 6], D: [2, 6], E: [0, 0], F: [7, 0], G: [9, 2], H: [2, 2]};
const [TOP_EDGES, VERTICAL_EDGES, BOTTOM_EDGES] = [
  'AB BC CD DA',
  'AE BF CG DH',
  'EF FG GH HE',
].map(names => names.split(' '));
const REFERENCES: Record<string, string> = {面: 'EFGH', 辺: 'BF'};

const RELATIONS: Record<string, {parts: string[]; explanation: string}> = {
  面平行面: {
    parts: ['ABCD'],
    explanation: 'どこまで広げても交わらないのは、向かい合う面だけだよ。',
  },
  面垂直面: {
    parts: ['DCGH', 'ADHE', 'BCGF', 'ABFE'],
    explanation: 'となり合う面は、どれも直角に交わっているよ。',
  },
  面平行辺: {
    parts: TOP_EDGES,
    explanation: '向かい合う面の辺は、どれものばしても交わらないよ。',
  },
  面垂直辺: {
    parts: VERTICAL_EDGES,
    explanation: '面のかどから、柱のようにまっすぐ立つ辺が垂直だよ。',
  },
  辺平行辺: {
    parts: ['AE', 'CG', 'DH'],
    explanation: '同じ向きの辺が平行だよ。もとの辺は数えないね。',
  },
  辺垂直辺: {
    parts: ['AB', 'BC', 'EF', 'FG'],
    explanation: '両はしの頂点で、それぞれ2本の辺と直角に交わるよ。',
  },
  辺平行面: {
    parts: ['DCGH', 'ADHE'],
    explanation: 'その辺にさわらず、のばしても交わらない面が平行だよ。',
  },
  辺垂直面: {
    parts: ['EFGH', 'ABCD'],
    explanation: '辺の両はしで、まっすぐつきあたる面が垂直だよ。',
  },
};

function drawPart(
  name: string,
  style: {tone?: 'primary' | 'secondary'; isDashed?: boolean},
): GeometryElement {
  const points = Array.from(name, vertex => VERTICES[vertex]);
  return points.length > 2
    ? drawPolygon(points, style)
    : drawSegment(points[0], points[1], undefined, {
        ...style,
        isHighlighted: Boolean(style.tone),
      });
}

export const cuboidRelations = defineUnit({
  id: 'E4/cuboidRelations',
  grade: 'E4',
  topic: '面や辺の垂直と平行',
  prerequisiteId: 'E2/solidFacts',
  keywords: ['垂直', '平行', '直方体'],
  examples: [
    '直方体で、1つの面に垂直な面はいくつありますか。',
    '立方体の1つの辺に平行な辺は何本ありますか。',
  ],
  parentGuide: {
    method:
      '直方体を部屋に見立てると、ゆかと天じょうは平行、ゆかとかべは垂直です。箱に三角定規をあててたしかめます。',
    commonMistake: '見取図の点線（見えない辺や面）を数え落としがちです。',
    questions: [
      '「直角に交わるのはどれ？」',
      '「同じ向きにならんでいるのはどれ？」',
    ],
  },

  recognizeProblem: problem =>
    /[直立]方体/.test(problem.sentence)
      ? matchQuestion(
          problem,
          '1(?:つの)?(?<given>[面辺])[にと](?<relation>垂直|平行)な(?<asked>[面辺])',
          /[直立]方体|□[本つこ]?|全部で/,
        )
      : null,

  buildExplanation({given, relation, asked}) {
    const {parts, explanation} = RELATIONS[given + relation + asked];
    const opposite = relation === '垂直' ? '平行' : '垂直';
    const meaning =
      relation === '垂直' ? '直角に交わる' : '同じ向きで交わらない';
    const buildFigure = (marked: string[]) =>
      buildDrawing(
        [...TOP_EDGES, ...VERTICAL_EDGES, ...BOTTOM_EDGES].map(edge =>
          drawPart(edge, {isDashed: edge.includes('H')}),
        ),
        marked.map(part => drawPart(part, {tone: 'secondary'})),
        drawPart(REFERENCES[given], {tone: 'primary'}),
      );
    const scene = given === '面' ? 'ゆか' : 'かどの柱';
    return {
      hints: [
        {
          title: `${relation}とは？`,
          body: `1つの${given}に色をつけたよ。\nこの${given}と「${relation}」とは、どんな関係のことかな。`,
          narration: '交わるのか、交わらないのかを思い出そう。',
          figure: buildFigure([]),
        },
        {
          title: '部屋で考えよう',
          body: `色のついた${given}を、部屋の${scene}と考えよう。\nそれと${meaning}${asked}はどれかな。`,
          narration: '点線の、向こう側にかくれている所も見てね。',
          figure: buildFigure([]),
        },
      ],
      steps: [
        {
          title: `${relation}な${asked}を数える`,
          body: `${explanation}\nその数は□${getPartCounter(asked)}`,
          narration: `${relation}な${asked}に、別の色をつけたよ。数えてみよう。`,
          reason:
            '直方体や立方体の面は長方形か正方形だから、となり合うものは垂直、向かい合うものは平行になるんだ。',
          figure: buildFigure(parts),
        },
      ],
      answer: buildAnswer(parts.length),
      conclusion: {
        result: `${relation}な${asked}は${parts.length}${getPartCounter(asked)}`,
        check: `ほかの${given}で調べても${parts.length}`,
        takeaway: 'となり合うと垂直、向かい合うと平行だよ。',
        narration: `答えは${parts.length}。どの${given}を選んでも、同じ数になるよ。`,
      },
      mistakes: [
        {
          name: '垂直と平行のとりちがえ',
          answerText: `${RELATIONS[given + opposite + asked].parts.length}`,
          hint: `それは${opposite}な${asked}の数だね。${relation}は、${meaning}ことだよ。`,
        },
        {
          name: '見えない部分の数え落とし',
          answerText: `${parts.length - 1}`,
          hint: '点線でかいた、向こう側も数えたかな。',
        },
      ],
      simplerExplanations: [
        `今いる部屋の${scene}をさわって、それと${meaning}${asked}を指さしてみよう。`,
        'ティッシュの箱を手に持って、しるしをつけながら調べよう。',
      ],
      alternativeMethod: `全部の${asked}から、${relation}でないものを1つずつ消していってもいいよ。`,
    };
  },

  generateSimilarProblems(_parsed, {pickItem}) {
    const pickProblem = (given: string, asked: string) =>
      `${pickItem(['直方体', '立方体'])}で、1つの${given}に${pickItem(['垂直', '平行'])}な${asked}はいくつありますか。`;
    return [
      pickProblem('面', '面'),
      pickProblem('辺', '辺'),
      pickProblem('面', '辺'),
    ];
  },
});
