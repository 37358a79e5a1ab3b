import Fraction from 'fraction.js';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import type {ExplanationDraft} from '../../explanation/types';
import {createNumeral} from '../../math/numeral';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  listRegularVertices,
} from '../../rules/mensuration/drawing';
import {
  countSides,
  formatPolygonName,
  SIDE_COUNT,
} from '../../rules/mensuration/polygonNames';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

type Slides = Pick<ExplanationDraft, 'hints' | 'steps'>;

function buildCentralSlides(shape: string, sideCount: number): Slides {
  const vertices = listRegularVertices(sideCount);
  const figure = buildDrawing(
    {kind: 'circle', center: [0, 0], radius: 5},
    drawPolygon(vertices),
    vertices.map(vertex => drawSegment([0, 0], vertex)),
    {
      kind: 'angle',
      vertex: [0, 0],
      from: vertices[0],
      to: vertices.at(-1)!,
      isHighlighted: true,
    },
  );
  return {
    hints: [
      {
        title: '中心と頂点を結ぼう',
        body: `${shape}の中に、合同な三角形はいくつできるかな。`,
        narration: 'どの三角形も、2つの辺が円の半径になっているね。',
        figure,
      },
      {
        title: '中心のまわり',
        body: '中心のまわりの角を全部合わせると、ひと回りだね。\nひと回りは何度かな。',
        narration: '色のついた角は、ひと回りをいくつに分けた1つ分かな。',
        figure,
      },
    ],
    steps: [
      {
        title: `${sideCount}等分する`,
        body: `三角形はどれも合同だから、中心の角はひと回りを${sideCount}等分しているよ。\n$360÷${sideCount}=□$`,
        narration: `同じ大きさの角が${sideCount}個で、360度になるね。`,
        reason: `${shape}は辺の長さがみな等しいから、中心にできる${sideCount}この角も等しくなるんだ。`,
        figure,
      },
    ],
  };
}

function buildTriangleSlides(): Slides {
  const tones = ['primary', 'secondary', 'accent'] as const;
  const vertices = listRegularVertices(3);
  const angleSumFigure = buildDrawing(
    tones.map((tone, index) => ({
      kind: 'sector',
      center: [0, 0],
      radius: 4,
      startDegrees: index * 60,
      endDegrees: index * 60 + 60,
      tone,
    })),
  );
  return {
    hints: [
      {
        title: '3つの角を集めよう',
        body: '紙の三角形の3つの角を切り取って、1つの点に集めるよ。\nどんな形になりそうかな。',
        narration: '色のついた3つの角を、すきまなく並べてみよう。',
        figure: buildDrawing(
          drawPolygon(vertices, {}),
          vertices.map((vertex, index) => ({
            kind: 'angle',
            vertex,
            from: vertices.at(index - 1)!,
            to: vertices.at(index - 2)!,
            tone: tones[index],
          })),
        ),
      },
      {
        title: '一直線の角',
        body: '3つの角が、一直線にならんだね。\n一直線の角は、直角のいくつ分かな。',
        narration: 'どんな形の三角形でも、必ず一直線になるんだ。',
        figure: angleSumFigure,
      },
    ],
    steps: [
      {
        title: '角の和を求める',
        body: '3つの角を合わせると一直線だから、直角2つ分だよ。\n$90×2=□$',
        narration: '直角は90度だったね。',
        reason:
          '同じ三角形をすきまなくしきつめると、3つの角がいつも一直線にならぶからだよ。',
        figure: angleSumFigure,
      },
    ],
  };
}

function buildSumSlides(shape: string, sideCount: number): Slides {
  const vertices = listRegularVertices(sideCount);
  const figure = buildDrawing(
    vertices.slice(2).map((vertex, index) =>
      drawPolygon([vertices[0], vertices[index + 1], vertex], {
        tone: index % 2 ? 'secondary' : 'primary',
      }),
    ),
  );
  return {
    hints: [
      {
        title: '知っている形に分けよう',
        body: `${shape}に対角線をひいて分けてみよう。\n角の和を知っている形は、何だったかな。`,
        narration: '分度器ではからなくても、計算で求められるよ。',
        figure: buildDrawing(drawPolygon(vertices)),
      },
      {
        title: '三角形はいくつ？',
        body: '1つの頂点から対角線をひいたよ。\n三角形はいくつできたかな。',
        narration: '三角形の角は、どれも、もとの形の角の一部になっているね。',
        figure,
      },
    ],
    steps: [
      {
        title: '角の和を求める',
        body: `${sideCount - 2}この三角形の角を全部合わせると、${shape}の角の和になるよ。三角形1こ分は180°だね。\n$180×${sideCount - 2}=□$`,
        narration: '三角形の数は、辺の数より2だけ少なくなるよ。',
        reason: `対角線で分けた三角形の角は、あまりも重なりもなく、${shape}の${sideCount}この角をつくっているからだよ。`,
        figure,
      },
    ],
  };
}

export const polygonAngles = defineUnit({
  id: 'E5/polygonAngles',
  grade: 'E5',
  topic: '多角形の角',
  prerequisiteId: 'E4/turningAngles',
  keywords: ['角の大きさの和', '正多角形', '内角'],
  examples: [
    '六角形の角の大きさの和は何度ですか。',
    '三角形の3つの角の大きさの和は何度ですか。',
    '正五角形の1つの角の大きさは何度ですか。',
    '円の中心のまわりの角を等分して正八角形をかきます。何度ずつに分ければよいですか。',
  ],
  parentGuide: {
    method:
      '多角形を三角形に分け、「三角形の角の和は180°」のいくつ分かで考えます。正多角形の中心の角は、360°を等分します。',
    commonMistake: '三角形の数を、辺の数と同じだと考えがちです。',
    questions: ['「三角形はいくつできる？」', '「求める角は、図のどこ？」'],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const shape = reader.takeMatch(`正?${SIDE_COUNT}角形|正方形`)?.[0];
    if (!shape) {
      return null;
    }
    const sideCount = countSides(shape);
    const angleCount =
      /^[^°度]*?(\d+)つの内?角(?:の大きさ)?の和[はを](?!\d)/.exec(
        problem.sentence,
      )?.[1];
    if (angleCount && Number(angleCount) !== sideCount) {
      throw new ProblemRejection(
        'unsupported',
        `angleCount ${angleCount} differs from sideCount ${sideCount}`,
      );
    }
    const isCentral =
      reader.takeMatches(
        /(?:円の)?中心(?:のまわり)?(?:の角|角|にできる角|を|の(?=1つ分?の角))/,
      ).length > 0;
    const isSum =
      !isCentral &&
      reader.takeMatch(
        `(?:${sideCount}[つこ]の)?内?角(?:の大きさ)?(?:の和|の合計|を(?:全部|すべて)?(?:たす|合わせる)と)`,
      );
    const isSingle = !isSum && reader.takeMatch(/1つ分?の内?角/);
    const ignored = isCentral
      ? /円を使って|等分し(?:て|ます)|かきます|かく(?:とき|には)|ずつ|(?:分けれ|すれ|等分すれ)ば(?:よい|いい)|1つ分|□°|大きさ/
      : /□°|大きさ/;
    const kind = isCentral ? 'central' : isSum ? 'sum' : 'single';
    // Undivided, 「中心のまわりの角」 is the full turn.
    const isFullTurn =
      /^[^1]*中心の(?:まわり|周り)の角(?:の大きさ)?(?:は何|を求)(?!.*(?:ずつ|等分))/.test(
        problem.sentence,
      );
    return !isFullTurn &&
      (isSum || ((isCentral || isSingle) && shape.startsWith('正'))) &&
      reader.isFullyRead(ignored)
      ? ({shape, sideCount, kind} as const)
      : null;
  },

  buildExplanation({shape, sideCount, kind}) {
    const sum = 180 * (sideCount - 2);
    const formatResult = (total: number) =>
      createNumeral(new Fraction(total, kind === 'sum' ? 1 : sideCount)).latex;
    const total = kind === 'central' ? 360 : sum;
    const result = formatResult(total);
    const {
      hints,
      steps: [step],
    } =
      kind === 'central'
        ? buildCentralSlides(shape, sideCount)
        : sideCount === 3
          ? buildTriangleSlides()
          : buildSumSlides(shape, sideCount);
    const vertices = listRegularVertices(sideCount);
    const sharingStep = {
      title: `${sideCount}等分する`,
      body: `${shape}の角はどれも同じ大きさだから、和を${sideCount}でわるよ。\n$${sum}÷${sideCount}=□$`,
      narration:
        '正多角形は、辺の長さだけでなく、角の大きさも全部等しいんだったね。',
      reason: `同じ大きさの角が${sideCount}こで、${sum}°になるからだよ。`,
      figure: buildDrawing(
        drawPolygon(vertices),
        vertices.map((vertex, index) => ({
          kind: 'angle',
          vertex,
          from: vertices.at(index - 1)!,
          to: vertices[(index + 1) % sideCount],
          isHighlighted: index === 0,
        })),
      ),
    };
    return {
      hints,
      steps:
        kind === 'single'
          ? [{...step, body: step.body.replace('□', `${sum}`)}, sharingStep]
          : [step],
      answer: buildAnswer(result, '°'),
      conclusion: {
        check:
          kind === 'sum'
            ? `中の1点から分けると$180×${sideCount}-360=${sum}$`
            : `$${result}×${sideCount}=${total}$`,
        takeaway:
          kind === 'central'
            ? '正多角形は、円の中心のまわりを等分するとかけるよ。'
            : '角の和は、三角形の180°をもとに考えよう。',
        narration: `答えは${formatValue(result)}度。辺の数が変わっても、同じ考え方で求められるよ。`,
      },
      mistakes: [
        kind === 'central'
          ? {
              name: '中心の角と頂点の角のとりちがえ',
              answerText: `${formatValue(formatResult(sum))}°`,
              hint: 'それは頂点の所の角だね。求めるのは、円の中心にできる角だよ。',
            }
          : {
              name: '三角形の数のまちがい',
              answerText: `${formatValue(formatResult(180 * sideCount))}°`,
              hint: '1つの頂点から対角線をひくと、三角形はいくつできるかな。',
            },
      ],
      simplerExplanations: [
        kind === 'central'
          ? `丸いケーキを${sideCount}人で等しく分けるときの、1切れの先の角と同じだよ。`
          : '正方形の角は直角が4つだね。ななめに切ると三角形が2つできて、角の和も半分ずつになるよ。',
        `${shape}を紙にかいて、求める角に色をぬってみよう。`,
      ],
      alternativeMethod: `${shape}の中の1点と頂点を結んで、${sideCount}この三角形で考えてもいいよ。まん中に集まる角は、合わせてひと回りだね。`,
    };
  },

  generateSimilarProblems({kind}, {pickInteger, pickItem}) {
    const pickRegular = () =>
      formatPolygonName(pickItem([5, 6, 8, 9, 10, 12]), true);
    const texts = [
      `${formatPolygonName(pickInteger(5, 9))}の角の大きさの和は何度ですか。`,
      `${pickRegular()}の、円の中心のまわりの角の1つ分は何度ですか。`,
    ];
    const [same, other] = kind === 'central' ? texts.toReversed() : texts;
    return [same, other, `${pickRegular()}の1つの角の大きさは何度ですか。`];
  },
});
