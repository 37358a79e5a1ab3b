import {ZERO, type Polynomial} from '../../../math/Polynomial';
import {pickSigned} from '../../../rules/algebra/practice';
import {defineFormulaQuestion} from '../../../rules/formulas/formulaQuestion';
import {
  buildGraph,
  getPosition,
  listStepSegments,
} from '../../../rules/functions/graphFigure';
import {
  formatPoint,
  readPoints,
  type Point,
} from '../../../rules/functions/schoolFunction';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../../rules/questions/problemForms';
import {
  buildAnswer,
  buildChoiceAnswer,
  formatValue,
} from '../../../rules/wording/answers';
import {APPLICATION_MODELS} from './applications';
import {HALF_EQUILATERAL, HALF_SQUARE, RIGHT_TRIANGLE} from './rightTriangles';

const distanceQuestion = defineQuestion<Point[]>({
  trigger: /距離|線分[A-Z]{2}の長さ/,
  readQuestion(reader) {
    const origins = reader
      .takeMatches(/原点O?(?:から)?/)
      .map(() => ({x: ZERO, y: ZERO}));
    const points = [...origins, ...readPoints(reader)];
    reader.takeMatches(
      /座標平面上|(?:[A-Z],?[A-Z])?の?(?:間|まで)?の距離|(?:を結ぶ)?線分(?:[A-Z]{2})?の長さ/,
    );
    return points.length === 2 && points;
  },
  buildExplanation([start, end]) {
    const [run, rise] = [end.x.sub(start.x).abs(), end.y.sub(start.y).abs()];
    const square = run.pow(2).add(rise.pow(2));
    const formatDifference = (axis: 'x' | 'y') => {
      const [smaller, larger] = [start[axis], end[axis]].sort((left, right) =>
        left.compare(right),
      );
      return `$${larger}-${smaller.toOperand()}=${larger.sub(smaller)}$`;
    };
    const buildFigure = (labels?: [string, string]) => ({
      ...buildGraph([], [start, end]),
      segments: [
        {from: getPosition(start), to: getPosition(end), isHighlighted: true},
        ...((labels && listStepSegments(start, end, labels)) ?? []),
      ],
    });
    const figure = buildFigure([`$${run}$`, `$${rise}$`]);
    return {
      topic: '2点間の距離',
      hints: [
        {
          title: '2点を結ぼう',
          body: `${formatPoint(start)}と${formatPoint(end)}を結ぶ線分を斜辺にして、直角三角形を作れないかな。`,
          narration:
            'ななめの長さは数えられないけれど、横と縦なら目もりでわかるね。',
          figure: buildFigure(),
        },
        {
          title: '横と縦の長さ',
          body: '2点は、横にどれだけ、縦にどれだけはなれているかな。',
          narration:
            '軸をまたぐときは、0までの長さと、0からの長さの両方を数えよう。',
          figure: buildFigure(['?', '?']),
        },
      ],
      steps: [
        {
          title: '座標の差をとる',
          body: `軸に平行な線分の長さは、座標の差で求められる。\n横は${formatDifference('x')}、縦は${formatDifference('y')}`,
          narration: '長さだから、大きい座標から小さい座標をひくよ。',
          reason:
            '座標は数直線の目もりだから、ひき算すると2つの目もりの間の長さになるんだ。',
          figure,
        },
        {
          title: '三平方の定理を使う',
          body: `$x$軸と$y$軸は垂直だから、これは直角三角形。2点間の距離は、その斜辺の長さだね。\n$\\sqrt{${run.toBase()}^2+${rise.toBase()}^2}=\\square$`,
          narration: '根号の中を計算したら、できるだけ簡単な形になおそう。',
          reason: `直角をはさむ2辺$${run}$と$${rise}$の2乗の和が、斜辺の2乗に等しいからだよ。`,
          figure,
        },
      ],
      answer: buildAnswer(square.sqrt()),
      conclusion: {
        check: `$${square.sqrt().toBase()}^2=${run.pow(2)}+${rise.pow(2)}$`,
        takeaway: '2点間の距離は、座標の差を2辺とする直角三角形の斜辺。',
        narration: `答えは$${square.sqrt()}$。横や縦だけの長さと、くらべてみよう。`,
      },
      mistakes: [
        {
          name: '平方根のとり忘れ',
          answerText: formatValue(square),
          hint: 'それは距離の2乗だね。長さにもどすには、どうするかな。',
        },
        {
          name: '2辺をそのままたす',
          answerText: formatValue(run.add(rise)),
          hint: 'それは横と縦に回り道をした長さだね。まっすぐ進むとどうかな。',
        },
      ],
      simplerExplanations: [
        `横に$${run}$、縦に$${rise}$の長方形の、対角線の長さを求めるのと同じだよ。`,
        RIGHT_TRIANGLE.simplerExplanation,
      ],
      alternativeMethod:
        '差は2乗するから、負になってもかまわない。$x$座標の差と$y$座標の差をそのまま2乗してたしてもいいよ。',
    };
  },
  generateSimilarProblems(_, random) {
    const pickPoint = (sign: number) =>
      `$(${sign * random.pickInteger(1, 5)},\\ ${sign * random.pickInteger(1, 5)})$`;
    return [
      `2点${pickPoint(1)}，$(${pickSigned(random, 6, 8)},\\ 7)$ の間の距離を求めなさい。`,
      `原点と点${pickPoint(-1)}の間の距離を求めなさい。`,
      `2点${pickPoint(-1)}，${pickPoint(1)}の間の距離を求めなさい。`,
    ];
  },
});

const CONVERSE_CHOICES = ['直角三角形である', '直角三角形ではない'];

const converseQuestion = defineQuestion<Polynomial[]>({
  trigger: /直角三角形(?:と|です|である|か)/,
  readQuestion(reader) {
    reader.takeLengthUnit();
    reader.takeMatches(
      /3辺(?:の長さ)?|直角三角形(?:である)?(?:と[い言]え(?:ます|る)か|かどうか|ですか)|三角形/,
    );
    const sides = reader
      .takeValues('<numbers>')
      .sort((left, right) => left.compare(right));
    return (
      sides.length === 3 &&
      sides[0].add(sides[1]).compare(sides[2]) > 0 &&
      sides
    );
  },
  buildExplanation(sides) {
    const [a, b, c] = sides;
    const difference = a.pow(2).add(b.pow(2)).sub(c.pow(2));
    const [result, opposite] = difference.isZero
      ? CONVERSE_CHOICES
      : CONVERSE_CHOICES.toReversed();
    const buildTable = (showsSquares: boolean) => ({
      type: 'table' as const,
      hasHeaderColumn: true,
      rows: [
        ['辺', ...sides.map(formatValue)],
        [
          '2乗',
          ...sides.map(side => (showsSquares ? formatValue(side.pow(2)) : '?')),
        ],
      ],
    });
    return {
      topic: '三平方の定理の逆',
      hints: [
        {
          title: '斜辺になるのは？',
          body: 'もし直角があるなら、斜辺になるのはどの辺かな。',
          narration: '根号のある数は、2乗すると大きさをくらべられるよ。',
        },
        {
          title: '2乗をくらべる',
          body: `$${a}$と$${b}$の2乗の和は、$${c}$の2乗と等しいかな。`,
          narration: '角を測らなくても、辺の長さだけで調べられるよ。',
          figure: buildTable(false),
        },
      ],
      steps: [
        {
          title: '三平方の定理の逆',
          body: `短い2辺の2乗の和が、いちばん長い辺の2乗と等しいときだけ、直角三角形になる。$${a.pow(2)}+${b.pow(2)}$と$${c.pow(2)}$をくらべて選ぼう。`,
          narration: '少しでもちがえば、直角にはならないよ。',
          reason:
            '3辺が決まると三角形の形は1つに決まる。同じ3辺の直角三角形があれば、それと合同になるからだよ。',
          figure: buildTable(true),
        },
      ],
      answer: buildChoiceAnswer(result, CONVERSE_CHOICES),
      conclusion: {
        check: `差は $${a.pow(2)}+${b.pow(2)}-${c.pow(2)}=${difference}$`,
        takeaway: 'いちばん長い辺の2乗と、残りの2乗の和をくらべる。',
        narration: `答えは、${result}。いちばん長い辺を先に決めるのがこつだよ。`,
      },
      mistakes: [
        {
          name: '2乗の計算のまちがい',
          answerText: opposite,
          hint: `$${a}$、$${b}$、$${c}$の2乗を、もう一度計算してみよう。`,
        },
      ],
      simplerExplanations: [
        `1辺が$${a}$と$${b}$の正方形の面積を合わせて、1辺が$${c}$の正方形とくらべよう。`,
        RIGHT_TRIANGLE.simplerExplanation,
      ],
      alternativeMethod: `直角をはさむ2辺が$${a}$、$${b}$のときの斜辺を求めて、$${c}$と同じかを調べてもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const scale = random.pickInteger(2, 4);
    const formatProblem = (...sides: unknown[]) =>
      `3辺の長さが${sides.map(side => `$${side}$cm`).join('，')}の三角形は，直角三角形といえますか。`;
    return [
      formatProblem(3 * scale, 4 * scale, 5 * scale),
      formatProblem(scale + 2, scale + 3, scale + 5),
      formatProblem(scale, '\\sqrt{7}', `\\sqrt{${scale ** 2 + 7}}`),
    ];
  },
});

export const pythagoreanTheorem = defineUnitFromForms({
  id: 'J3/pythagoreanTheorem',
  grade: 'J3',
  topic: '三平方の定理',
  prerequisiteId: 'J3/rootArithmetic',
  keywords: ['三平方', '直角三角形', '斜辺', '対角線', '弦', '距離'],
  examples: [
    '直角をはさむ2辺の長さが4cm，6cmの直角三角形の斜辺の長さを求めなさい。',
    '∠C＝90°の直角三角形ABCで，AB＝13cm，BC＝5cmのとき，ACの長さを求めなさい。',
    '∠A＝30°，∠C＝90°の△ABCで，AB＝8cmのとき，ACの長さを求めなさい。',
    '1辺が6cmの正三角形の高さと面積を求めなさい。',
    '縦2cm，横4cm，高さ4cmの直方体の対角線の長さを求めなさい。',
    '2点$(1,\\ 2)$，$(-3,\\ 4)$の間の距離を求めなさい。',
    '3辺の長さが8cm，15cm，17cmの三角形は，直角三角形といえますか。',
  ],
  parentGuide: {
    method:
      '図の中に直角三角形を見つけ、斜辺の2乗がほかの2辺の2乗の和になることを使います。見つからなければ、垂線や対角線をひいて作ります。',
    commonMistake:
      '斜辺を取りちがえてたし算とひき算を逆にしたり、最後に平方根をとり忘れたりしがちです。',
    questions: ['「直角三角形は、どこにある？」', '「斜辺はどの辺？」'],
  },
  forms: [
    ...[
      RIGHT_TRIANGLE,
      HALF_EQUILATERAL,
      HALF_SQUARE,
      ...APPLICATION_MODELS,
    ].map(defineFormulaQuestion),
    distanceQuestion,
    converseQuestion,
  ],
});
