import {ZERO} from '../../math/Polynomial';
import {pickSigned} from '../../rules/algebra/practice';
import {buildGraph, getPosition} from '../../rules/functions/graphFigure';
import {
  buildPointAnswer,
  formatPoint,
  readPoints,
  type Point,
} from '../../rules/functions/schoolFunction';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import type {QuestionReader} from '../../rules/questions/QuestionReader';

interface Transformation {
  pointCount: number;
  transform(first: Point, second: Point): Point;
  hint: string;
  rule: string;
  describeCheck(first: Point, result: Point): string;
}

function getMidpoint(first: Point, second: Point): Point {
  return {x: first.x.add(second.x).div(2), y: first.y.add(second.y).div(2)};
}

function readTransformation(reader: QuestionReader): Transformation | null {
  const mirror = reader.takeMatch(
    /([xy]軸|原点)O?に(?:ついて|関して|対して)(?:線|点)?対称な点[A-Z]?/,
  )?.[1];
  if (mirror) {
    const name = mirror.replace(/[xy]/, '$$$&$$');
    const changed =
      {
        x軸: '上下だけが反対になるから、$y$座標',
        y軸: '左右だけが反対になるから、$x$座標',
      }[mirror] ?? '上下も左右も反対になるから、両方の座標';
    return {
      pointCount: 1,
      transform: ({x, y}) => ({
        x: mirror === 'x軸' ? x : x.neg(),
        y: mirror === 'y軸' ? y : y.neg(),
      }),
      hint: `${name}をはさんで反対側の、同じ距離にある点だよ。変わるのは、左右と上下のどちらかな。`,
      rule: `対称な点は、${name}からの距離が等しい。${changed}の符号を変えればいい。`,
      describeCheck: (first, result) =>
        `2点の真ん中${formatPoint(getMidpoint(first, result))}は、${name}${mirror === '原点' ? 'と重なる' : '上にある'}。`,
    };
  }
  if (reader.takeMatch(/(?:を結ぶ)?(?:線分(?:AB)?)?の中点[A-Z]?/)) {
    return {
      pointCount: 2,
      transform: getMidpoint,
      hint: '中点は、横も縦もちょうど真ん中にあるね。2つの数の真ん中は、どう計算するのかな。',
      rule: '2つの数の真ん中は、その平均。$x$座標どうし、$y$座標どうしをたして2でわればいい。',
      describeCheck: (first, result) =>
        `どちらの点からも、横に$${result.x.sub(first.x).abs()}$、縦に$${result.y.sub(first.y).abs()}$はなれている。`,
    };
  }
  const [right, left, up, down] = [...'右左上下'].map(
    direction =>
      reader.takeValue(`${direction}[へに]<number>(?:だけ)?`) ?? ZERO,
  );
  const [run, rise] = [right.sub(left), up.sub(down)];
  return (
    reader.takeMatch(/(?:移動(?:した|させた)|進んだ|動かした)点[A-Z]?/) && {
      pointCount: 1,
      transform: ({x, y}) => ({x: x.add(run), y: y.add(rise)}),
      hint: '左右に動くと変わるのは、$x$座標と$y$座標のどちらかな。',
      rule: `右と上が正の向き。だから$x$座標には$${run}$、$y$座標には$${rise}$をたせばいい。`,
      describeCheck: first =>
        `逆向きに動かすと、${formatPoint(first)}にもどる。`,
    }
  );
}

const transformationQuestion = defineQuestion<
  Transformation & {points: Point[]}
>({
  trigger: /座標/,
  readQuestion(reader) {
    // 「移動した点が(5,6)」 gives the result of the transformation, not its input.
    if (reader.takeMatch(/[ただな中]点[A-Z]?(?:の座標)?[がは,点A-Z]*\(-?\d/)) {
      return null;
    }
    const transformation = readTransformation(reader);
    const points = readPoints(reader);
    reader.takeMatch(/座標/);
    return (
      transformation?.pointCount === points.length && {
        ...transformation,
        points,
      }
    );
  },
  buildExplanation({points, transform, hint, rule, describeCheck}) {
    const [first, second] = points;
    const result = transform(first, second);
    const answer = buildPointAnswer(result);
    const figure = {
      ...buildGraph([], [...points, {...result, label: '?'}]),
      segments: [
        {
          from: getPosition(first),
          to: getPosition(second ?? result),
          isDashed: true,
        },
      ],
    };
    return {
      hints: [
        {
          title: '点をとってみよう',
          body: `${formatPoint(first)}は、原点から横と縦にそれぞれどう進んだ点かな。`,
          narration: 'かっこの左が横の位置、右が縦の位置だったね。',
          figure: buildGraph([], points),
        },
        {
          title: '横と縦に分ける',
          body: hint,
          narration: '横の位置と縦の位置を、別々に考えよう。',
          figure: buildGraph([], points),
        },
      ],
      steps: [
        {
          title: '座標を1つずつ求める',
          body: `${rule}\n$(\\square ,\\ \\square )$`,
          narration: '求めた座標が、図の点の位置と合っているかも見てみよう。',
          reason: `座標の$${first.x}$と$${first.y}$は、符号が向きを、絶対値が軸からの距離を表しているからだよ。`,
          figure,
        },
      ],
      answer,
      conclusion: {
        check: describeCheck(first, result),
        takeaway: '座標は、横と縦を別々に考えよう。',
        narration: `答えは${answer.text}。図にかくと、符号のまちがいにすぐ気づけるよ。`,
      },
      mistakes: [
        {
          name: '座標の順番の取りちがえ',
          answerText: formatPoint({x: result.y, y: result.x}),
          hint: '先に書くのは、横と縦のどちらの位置だったかな。',
        },
        {
          name: '座標の符号のまちがい',
          answerText: formatPoint({x: result.x.neg(), y: result.y.neg()}),
          hint: 'その点を図にとってみよう。思っていた場所にあるかな。',
        },
      ],
      simplerExplanations: [
        `まず横の位置$${first.x}$だけを数直線で考え、次に縦の位置$${first.y}$だけを考えよう。`,
        '座標は、教室の席の「左から何列目、前から何番目」と同じで、2つの数で場所を表しているよ。',
      ],
      alternativeMethod: `方眼紙に${formatPoint(first)}をとり、ます目を数えて読み取ってもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const pickPoint = () =>
      `点$(${pickSigned(random, 1, 6)},\\ ${pickSigned(random, 1, 6)})$`;
    return [
      `${pickPoint()}と $${random.pickItem(['x', 'y'])}$ 軸について対称な点の座標を求めなさい。`,
      `${pickPoint()}を左へ${random.pickInteger(2, 7)}，上へ${random.pickInteger(2, 7)}移動した点の座標を求めなさい。`,
      `${pickPoint()}と原点について対称な点の座標を求めなさい。`,
    ];
  },
});

export const coordinates = defineUnitFromForms({
  id: 'J1/coordinates',
  grade: 'J1',
  topic: '座標',
  prerequisiteId: 'J1/numberLine',
  keywords: ['座標', '原点', '対称な点'],
  examples: [
    '点$(3,\\ -2)$と$y$軸について対称な点の座標を求めなさい。',
    '2点A$(-1,\\ 4)$，B$(5,\\ 2)$を結ぶ線分ABの中点の座標を求めなさい。',
  ],
  parentGuide: {
    method:
      '平面上の点を、横と縦の2本の数直線の目もりで表します。実際に点をとり、横と縦を別々に考えます。',
    commonMistake:
      '横と縦の順番を逆にしたり、対称の軸と同じ名前の座標の符号を変えたりしがちです。',
    questions: [
      '「図にかくと、どのあたり？」',
      '「変わるのは、横と縦のどちら？」',
    ],
  },
  forms: [transformationQuestion],
});
