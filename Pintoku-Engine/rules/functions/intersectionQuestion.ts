import type {ExplanationDraft} from '../../explanation/types';
import {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {buildEquationFigure, formatEvaluation} from '../algebra/display';
import {
  buildQuadraticSteps,
  listEquationLines,
  solveLinearEquation,
  solveQuadraticEquation,
} from '../equations';
import {defineQuestion} from '../questions/problemForms';
import {buildListAnswer} from '../wording/answers';
import {buildGraph, buildSketch} from './graphFigure';
import {buildSolvingForYSteps} from './graphQuestion';
import {
  buildPointAnswer,
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctions,
  skipFunctionWords,
  type SchoolFunction,
} from './schoolFunction';

interface Intersection {
  /** Two graphs, or one with `axis`. */
  functions: SchoolFunction[];
  axis: string | undefined;
  /** Set when only this coordinate is asked for. */
  askedAxis?: 'x' | 'y';
}

function solveForX({functions: [first, second], axis}: Intersection) {
  const equation =
    axis === 'y' ? 'x=0' : `${first.formula}=${second?.formula ?? 0}`;
  const linear = solveLinearEquation(equation);
  const quadratic = linear ? null : solveQuadraticEquation(equation);
  const roots = (linear ? [linear.value] : (quadratic?.roots ?? [])).toSorted(
    (left, right) => left.compare(right),
  );
  return {equation, linear, quadratic, roots};
}

function buildIntersectionDraft(intersection: Intersection): ExplanationDraft {
  const {functions, axis, askedAxis} = intersection;
  const [first] = functions;
  const {equation, linear, quadratic, roots} = solveForX(intersection);
  const points = roots.map(x => getPoint(first, x));
  const blank = buildPointAnswer(...points);
  const answer = askedAxis
    ? buildListAnswer(points.map(point => point[askedAxis]))
    : blank;
  const hiddenGraph = buildSketch(
    buildGraph(
      functions,
      points.map(point => ({...point, label: '?'})),
    ),
  );
  const zeroAxis = axis === 'x' ? 'y' : 'x';
  const fact = axis
    ? `$${axis}$軸上の点は、$${zeroAxis}$座標が0。`
    : '交点はどちらのグラフの上にもあるから、同じ$x$で$y$の値が等しくなる。';
  return {
    hints: [
      {
        title: '交点はどんな点？',
        body: axis
          ? `$${axis}$軸の上にある点は、座標にどんな特ちょうがあるかな。`
          : `交点の座標は、$${first.source}$と$${functions[1].source}$のどちらを成り立たせるかな。`,
        narration: '交点は、2つの線の両方に乗っている点だね。',
        figure: hiddenGraph,
      },
      {
        title: '式で考えよう',
        body: axis
          ? `$${first.source}$の$${zeroAxis}$に0を入れると、どんな式になるかな。`
          : '2つの式を連立方程式とみよう。$y$を消すと、どんな方程式になるかな。',
        narration: '計算で求めれば、目もりの間にある点でも正確にわかるよ。',
        figure: buildEquationFigure(...functions.map(({source}) => source)),
      },
    ],
    steps: [
      ...functions.flatMap(buildSolvingForYSteps),
      {
        title: '$x$座標の方程式',
        body: `${fact}\n$${equation}$`,
        narration:
          '文字が$x$だけの式になったね。これで、交点の横の位置がわかるよ。',
        reason:
          'グラフは、式を成り立たせる点の集まり。両方に共通な点は、両方の式を同時に成り立たせるんだ。',
        figure: buildEquationFigure(
          equation,
          ...(linear ? listEquationLines(linear) : []),
        ),
      },
      ...(quadratic ? buildQuadraticSteps(quadratic) : []),
      {
        title: '座標にまとめる',
        body: `交点は$y=${first.formula}$の上にあるから、${roots.map(x => `$x=${x}$`).join('と')}を代入すれば$y$座標がわかる。\n${points.map(() => '$(\\square ,\\ \\square )$').join('、')}`,
        narration: '座標は、$x$、$y$の順に、かっこに入れて答えよう。',
        reason: '点の位置は、横と縦の2つの数がそろって初めて決まるからだよ。',
        figure: hiddenGraph,
      },
    ],
    blank,
    answer,
    conclusion: {
      check: `$x=${roots[0]}$のとき $${formatEvaluation(functions.at(-1)!.formula, {x: roots[0]}, points[0].y)}$`,
      takeaway: axis ? fact : '交点の座標は、2つの式の連立方程式の解。',
      narration: `答えは${answer.text}。グラフで交わっている位置と合っているね。`,
      figure: buildGraph(functions, points),
    },
    bindings: functions.flatMap(item => listFunctionBindings(item, points)),
    mistakes: [
      {
        name: '座標の順番の取りちがえ',
        answerText: buildPointAnswer(...points.map(({x, y}) => ({x: y, y: x})))
          .text,
        hint: '座標は、$x$と$y$のどちらを先に書くのだったかな。',
      },
      {
        name: '移項での符号の変え忘れ',
        answerText: buildPointAnswer(
          ...roots.map(x => getPoint(first, x.neg())),
        ).text,
        hint: 'その点は、両方の線の上にあるかな。$x$を求めるときの符号を見直そう。',
      },
    ],
    simplerExplanations: [
      `$y=${first.formula}$のグラフを左から指でたどろう。もう1本の線とぶつかる所では、横の位置も高さも同じだね。`,
      '交差点は、2本の道のどちらの上にもあるね。だから交点の座標は、両方の条件にあてはまるんだ。',
    ],
    alternativeMethod: `方眼紙に$${first.source}$などのグラフを正確にかいて、交点の目もりを読み取ってもいいよ。`,
  };
}

function listPractice(
  hasParabola: boolean,
  random: Random,
): [string, string, string] {
  const x = Polynomial.fromLetter('x');
  const formatProblem = (subject: string) =>
    `${subject}の交点の座標を求めなさい。`;
  if (hasParabola) {
    const formatPair = (a: number) => {
      const parabola = x.pow(2).mul(a);
      const line = parabola.sub(
        x
          .add(random.pickInteger(1, 2))
          .mul(x.sub(random.pickInteger(3, 4)))
          .mul(a),
      );
      return formatProblem(`放物線 $y=${parabola}$ と直線 $y=${line}$ `);
    };
    return [formatPair(1), formatPair(-1), formatPair(2)];
  }
  const line = pickFunction('linear', random);
  const point = getPoint(line, random.pickInteger(1, 4));
  return [
    formatProblem(
      `2直線 $y=${line.formula}$，$y=${x.sub(point.x).add(point.y)}$ `,
    ),
    formatProblem(`直線 $y=${line.formula.sub(point.y)}$ と $x$ 軸と`),
    formatProblem(
      `2直線 $${line.formula.sub(line.b)}-y=${line.b.neg()}$，$x+2y=${point.x.add(point.y.mul(2))}$ `,
    ),
  ];
}

/** Where a line meets an axis, another line or, with `hasParabola`, a parabola. */
export function defineIntersectionQuestion({
  hasParabola,
}: {
  hasParabola: boolean;
}) {
  return defineQuestion<Intersection>({
    trigger: /交点|交わる点/,
    readQuestion(reader) {
      const axis = reader.takeMatch(/([xy])軸と?/)?.[1];
      const functions = readFunctions(reader);
      reader.takeMatch(
        /と?の?(?:2つの)?(?:交点|交わる点)[A-Z]?(?:の座標)?(?:をすべて)?/,
      );
      const askedAxis = reader.takeMatch(
        /([xy])座標/,
      )?.[1] as Intersection['askedAxis'];
      skipFunctionWords(reader);
      const degrees = functions
        .map(({formula}) => formula.degree)
        .sort()
        .join('');
      const isExpected = hasParabola
        ? degrees === '12' && !axis
        : degrees === (axis ? '1' : '11');
      return (
        isExpected &&
        solveForX({functions, axis}).roots.length > 0 && {
          functions,
          axis,
          askedAxis,
        }
      );
    },
    buildExplanation: buildIntersectionDraft,
    generateSimilarProblems: (_, random) => listPractice(hasParabola, random),
  });
}
