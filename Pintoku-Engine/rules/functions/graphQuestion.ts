import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {listDivisors} from '../../math/integers';
import {buildEquationFigure, formatEvaluation} from '../algebra/display';
import {listEquationLines} from '../equations';
import {isolateLetter} from '../equations/solveLinear';
import {defineQuestion} from '../questions/problemForms';
import {buildGraph, buildValueTable, listStepSegments} from './graphFigure';
import {
  formatPoint,
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctionOfKind,
  type FunctionKind,
  type SchoolFunction,
} from './schoolFunction';

/** The slide that solves an equation such as 2x＋y＝3 for y, when it is not yet. */
export function buildSolvingForYSteps({
  source,
  formula,
}: SchoolFunction): StepDraft[] {
  return source.startsWith('y=')
    ? []
    : [
        {
          title: '$y$について解く',
          body: `「$y$＝〜」の形にすると、どんな関数かがわかる。等式の性質で変形すると$y=${formula}$になるね。`,
          narration:
            '形を変えても、式を成り立たせる点は同じだから、グラフも同じだよ。',
          reason: `$${source}$のままでは、$x$の係数がそのまま傾きや比例定数にはならないからだよ。`,
          figure: buildEquationFigure(
            source,
            ...listEquationLines(isolateLetter(source, 'y')!),
          ),
        },
      ];
}

function describeGraph(schoolFunction: SchoolFunction) {
  const {kind, a, b} = schoolFunction;
  const run = Number(a.coefficient.d);
  if (kind === 'inverse') {
    const divisors = listDivisors(Number(a.coefficient.n));
    const inputs = divisors
      .slice(Math.max(0, divisors.length / 2 - 2))
      .slice(0, 3);
    return {
      inputs: [...inputs.map(x => -x).reverse(), ...inputs],
      shapes: ['右上と左下にある双曲線', '左上と右下にある双曲線'],
      observation: `$x$と$y$の積は、いつも$${a}$だね。点をとりやすい$x$の値はどれかな。`,
      plotting: `グラフは、式を成り立たせる点の集まり。積が$${a}$になる組を、負の側もふくめてとろう。`,
      joining:
        '0でわることはできないから、グラフは軸と交わらない。正の側と負の側を別々に、なめらかに結ぶ。',
    };
  }
  if (kind === 'quadratic') {
    return {
      inputs: [-2, -1, 0, 1, 2].map(x => x * (run === 4 ? 2 : run)),
      shapes: ['上に開いた放物線', '下に開いた放物線'],
      observation: `$x$の符号だけを変えると、$${schoolFunction.formula}$の値は変わるかな。`,
      plotting:
        '2乗すると符号のちがいが消えるから、点は$y$軸について対称にならぶ。原点と、左右の点をとろう。',
      joining:
        '点と点の間の$x$にも$y$の値がある。折れ線にせず、原点のところは丸く、なめらかに結ぶ。',
    };
  }
  const [start, end] = [0, run].map(x =>
    formatPoint(getPoint(schoolFunction, x)),
  );
  return {
    inputs: [0, run],
    shapes: ['右上がりの直線', '右下がりの直線'],
    observation:
      '直線は、2つの点が決まればかけるね。$x$が0のとき、$y$はいくつかな。',
    plotting: `$x$が0のとき$y$は$${b}$だから、${start}を通る。$x$の係数は$${a}$だから、右へ${run}、${a.hasMinusSign ? '下' : '上'}へ${a.coefficient.n}進んだ${end}も通る。`,
    joining:
      'ふえ方がどこでも同じだから、点はまっすぐにならぶ。2点を通る直線を、方眼のはしまでひこう。',
  };
}

function buildGraphDraft(schoolFunction: SchoolFunction): ExplanationDraft {
  const {a, formula} = schoolFunction;
  const {inputs, shapes, observation, plotting, joining} =
    describeGraph(schoolFunction);
  const points = inputs.map(x => getPoint(schoolFunction, x));
  const last = points.at(-1)!;
  const isLine = points.length === 2;
  const graph = buildGraph(
    [schoolFunction],
    points.map(point =>
      isLine || point === last ? point : {...point, label: ''},
    ),
  );
  const [shape, otherShape] = a.hasMinusSign ? shapes.toReversed() : shapes;
  return {
    hints: [
      {
        title: '式の特ちょうは？',
        body: observation,
        narration: 'グラフをかく前に、式からだいたいの形を予想してみよう。',
        figure: buildEquationFigure(schoolFunction.source),
      },
      {
        title: '表を作ろう',
        body: `$x$が$${last.x}$のとき、$y$はいくつかな。ほかの値ではどうかな。`,
        narration: '$y$が整数になる$x$を選ぶと、方眼にぴったり点がとれるよ。',
        figure: buildValueTable(inputs.map(x => ({x, y: '?'}))),
      },
    ],
    steps: [
      ...buildSolvingForYSteps(schoolFunction),
      {
        title: '通る点をとる',
        body: plotting,
        narration:
          '横が$x$、縦が$y$だよ。目もりを数えながら、正確に点をとろう。',
        reason: `${formatPoint(last)}のように、式に入れて成り立つ値の組を座標とみたものが、グラフの点なんだ。`,
        figure: {
          ...graph,
          curves: [],
          ...(isLine && {
            segments: listStepSegments(points[0], last, ['', '']),
          }),
        },
      },
      {
        title: '点を結ぶ',
        body: `${joining}\nどんなグラフになるか選ぼう。`,
        narration: '自分のノートで点を結んでから、答えの図とくらべよう。',
        reason: `整数でない$x$でも$y=${formula}$は成り立つから、点はすきまなく続いて線になるんだ。`,
        figure: {...graph, curves: []},
      },
    ],
    answer: {text: shape, values: [], choices: shapes},
    conclusion: {
      result: `図のような、${shape}`,
      check: `$x=${last.x}$のとき $${formatEvaluation(formula, {x: last.x}, last.y)}$`,
      takeaway: 'グラフは、式を成り立たせる点の集まり。',
      narration: `${shape}になるね。自分のグラフが、同じ点を通っているか確かめよう。`,
      figure: graph,
    },
    bindings: listFunctionBindings(schoolFunction, [last]),
    mistakes: [
      {
        name: '係数の符号の見落とし',
        answerText: otherShape,
        hint: `$${a}$の符号に注目しよう。${formatPoint(last)}を通るのは、どちらの形かな。`,
      },
    ],
    simplerExplanations: [
      `$y=${formula}$の$x$に好きな数を入れて、出てきた組を1つずつ点にしよう。点がふえると形が見えてくるよ。`,
      `${formatPoint(last)}は、原点から横へ$${last.x}$、縦へ$${last.y}$進んだ場所という意味だよ。`,
    ],
    alternativeMethod: isLine
      ? '$x$が0の点と、$y$が0の点を求めて、その2点を結んでもかけるよ。'
      : '$x$が正の側だけ先にかいて、対称になるように反対側へ写してもいいよ。',
  };
}

export function defineGraphQuestion(kind: FunctionKind) {
  return defineQuestion<SchoolFunction>({
    trigger: /グラフ[をに]/,
    readQuestion(reader) {
      reader.takeMatch(/(?:右|下|次)の(?:図|方眼|座標平面)に/);
      return (
        reader.takeMatch(/グラフ(?:を,*[書か描]き|に表し)(?:なさい)?/) &&
        readFunctionOfKind(reader, kind)
      );
    },
    buildExplanation: buildGraphDraft,
    generateSimilarProblems(_, random) {
      const {formula, b} = pickFunction(kind, random);
      const harder =
        kind === 'inverse'
          ? formula.div(3).mul(2)
          : formula
              .sub(b)
              .div(kind === 'quadratic' ? 12 : 5)
              .add(b);
      return [formula, formula.neg(), harder].map(
        value => `$y=${value}$ のグラフをかきなさい。`,
      ) as [string, string, string];
    },
  });
}
