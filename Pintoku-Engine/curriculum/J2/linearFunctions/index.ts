import {defineAreaQuestion} from '../../../rules/functions/areaQuestion';
import {defineFunctionChoiceQuestion} from '../../../rules/functions/functionChoiceQuestion';
import {listFunctionForms} from '../../../rules/functions/functionForms';
import {
  buildGraph,
  buildSketch,
  buildValueTable,
  listStepSegments,
} from '../../../rules/functions/graphFigure';
import {buildSolvingForYSteps} from '../../../rules/functions/graphQuestion';
import {defineIntersectionQuestion} from '../../../rules/functions/intersectionQuestion';
import {defineMovedGraphQuestion} from '../../../rules/functions/movedGraphQuestion';
import {
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctions,
  skipFunctionWords,
  type SchoolFunction,
} from '../../../rules/functions/schoolFunction';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../../rules/questions/problemForms';
import {axisParallelLineQuestion} from './axisParallelLine';
import {lineFromConditionsQuestion} from './lineFromConditions';

const slopeAndInterceptQuestion = defineQuestion<{
  line: SchoolFunction;
  names: string[];
}>({
  trigger: /傾き|切片/,
  readQuestion(reader) {
    const names = reader.takeMatches(/(傾き|切片)と?/).map(match => match[1]);
    const [line, ...others] = readFunctions(reader);
    skipFunctionWords(reader);
    return line?.formula.degree === 1 && others.length === 0 && {line, names};
  },
  buildExplanation({line, names}) {
    const {a, b, formula} = line;
    const [start, end] = [0, 1].map(x => getPoint(line, x));
    const formatAnswer = (slope: unknown, intercept: unknown) =>
      names
        .map(name => `${name}$${name === '傾き' ? slope : intercept}$`)
        .join('、');
    const figure = {
      ...buildGraph(
        [line],
        [
          {...start, label: '切片'},
          {...end, label: ''},
        ],
      ),
      segments: listStepSegments(start, end, ['', '傾き']),
    };
    return {
      hints: [
        {
          title: 'グラフのどこのこと？',
          body: `$${line.source}$のグラフで、${names.join('と')}は何を表していたかな。`,
          narration: '直線のかたむき方と、$y$軸を横切る場所に注目しよう。',
          figure: buildSketch(figure),
        },
        {
          title: '値を入れてみよう',
          body: '$x$が0のとき、$y$はいくつかな。$x$が1ふえると、$y$はどれだけ変わるかな。',
          narration: '出てきた数が、式のどこにあるかを探してみよう。',
          figure: buildValueTable([0, 1, 2].map(x => ({x, y: '?'}))),
        },
      ],
      steps: [
        ...buildSolvingForYSteps(line),
        {
          title: '$y=ax+b$とくらべる',
          body: `$x$が1ふえると$y$は$a$だけ変わるから、$a$が傾き。$x$が0のとき$b$だけが残るから、$b$が切片だよ。\n${formatAnswer('\\square', '\\square')}`,
          narration: '前についている符号も、いっしょに読み取ろう。',
          reason: `$y=${formula}$で、$x$によって変わるのは$x$の項だけ。数の項は、出発点の高さを表しているんだ。`,
          figure,
        },
      ],
      answer: {
        text: formatAnswer(a, b),
        values: names.map(name => `${name === '傾き' ? a : b}`),
      },
      conclusion: {
        check: `$x$が0、1のとき$y$は$${start.y}$、$${end.y}$で、差は$${a}$`,
        takeaway: '$x$の係数が傾き、数の項が切片。',
        narration: `答えは、${formatAnswer(a, b)}。式を見ただけで、グラフの様子がわかるね。`,
      },
      bindings: listFunctionBindings(line),
      mistakes: [
        {
          name: '傾きと切片の取りちがえ',
          answerText: formatAnswer(b, a),
          hint: '$x$にかけてある数は、傾きと切片のどちらかな。',
        },
        {
          name: '係数の符号の見落とし',
          answerText: formatAnswer(a.abs(), b.abs()),
          hint: '前の−も、傾きや切片の一部だよ。',
        },
      ],
      simplerExplanations: [
        `$y=${formula}$の右辺を、「$x$のついた項」と「数だけの項」に分けてみよう。`,
        '階段なら、1段の高さが傾き、スタートの高さが切片にあたるよ。',
      ],
      alternativeMethod:
        '$x$が0、1、2のときの$y$を表にして、最初の値とふえ方を読み取ってもいいよ。',
    };
  },
  generateSimilarProblems(_, random) {
    const {formula, a, b} = pickFunction('linear', random);
    const formatProblem = (latex: string) =>
      `直線 $${latex}$ の傾きと切片を答えなさい。`;
    return [
      formatProblem(`y=${formula}`),
      formatProblem(`y=${b.abs()}-\\frac{x}{${a.abs()}}`),
      formatProblem(`${a.abs()}x+5y=${b.mul(5)}`),
    ];
  },
});

export const linearFunctions = defineUnitFromForms({
  id: 'J2/linearFunctions',
  grade: 'J2',
  topic: '一次関数',
  prerequisiteId: 'J1/proportionalFunctions',
  keywords: ['一次関数', '直線の式', '傾き', '切片', '交点', 'xの式で'],
  examples: [
    '2点$(-2,\\ 7)$，$(1,\\ 1)$を通る直線の式を求めなさい。',
    '直線$y=3x-1$に平行で，点$(2,\\ 10)$を通る直線の式を求めなさい。',
    '一次関数$y=-2x+5$のグラフの傾きと切片を答えなさい。',
    '一次関数$y=3x-2$で，$x$の増加量が4のときの$y$の増加量を求めなさい。',
    '一次関数$y=-2x+1$で，$x$の変域が$-1\\leqq x\\leqq 3$のとき，$y$の変域を求めなさい。',
    '2直線$y=2x-3$，$y=-x+6$の交点の座標を求めなさい。',
    '方程式$2x+3y=6$のグラフをかきなさい。',
    '点$(2,\\ -3)$を通り，$x$軸に平行な直線の式を求めなさい。',
    '2直線$y=x+1$，$y=-2x+10$と$x$軸で囲まれた三角形の面積を求めなさい。',
    '直線$y=3x-2$と$x$軸について対称な直線の式を求めなさい。',
    '次のうち，グラフが右下がりになるものを選びなさい。\n$y=2x-5$，$y=3-x$，$y=-4x$',
  ],
  parentGuide: {
    method:
      '式、表、グラフを行き来しながら、傾き（変化の割合）と切片の2つで直線が決まることを学びます。交点は連立方程式の解として求めます。',
    commonMistake:
      '傾きの分母と分子を逆にしたり、増加量と値そのものを混同したりしがちです。',
    questions: [
      '「グラフは右上がり？ 右下がり？」',
      '「その式に、通る点を入れると成り立つ？」',
    ],
  },
  forms: [
    ...listFunctionForms('linear'),
    slopeAndInterceptQuestion,
    defineIntersectionQuestion({hasParabola: false}),
    lineFromConditionsQuestion,
    axisParallelLineQuestion,
    defineAreaQuestion('J2'),
    defineMovedGraphQuestion({isParabola: false}),
    defineFunctionChoiceQuestion('J2'),
  ],
});
