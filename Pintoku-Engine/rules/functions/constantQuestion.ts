import type {Answer, StepDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import {
  buildEquationFigure,
  formatEvaluation,
  formatSubstitution,
} from '../algebra/display';
import {listEquationLines, solveLinearEquation} from '../equations';
import {defineQuestion} from '../questions/problemForms';
import {buildAnswer} from '../wording/answers';
import {buildGraph, buildSketch, buildValueTable} from './graphFigure';
import {
  buildFormulaAnswer,
  createFunction,
  formatPoint,
  FUNCTION_KINDS,
  listFunctionBindings,
  readPoints,
  skipFunctionWords,
  type Point,
  type SchoolFunction,
} from './schoolFunction';
import {
  answerValueRequest,
  FORMULA_REQUEST_PATTERN,
  listValuePractice,
  readValueRequest,
  type ValueRequest,
} from './valueQuestions';

export const CONSTANT_WORDING = {
  proportional: {
    pattern:
      /y[はが]xに比例(?:している|していて|しており|します|する|し)|y=ax(?![-+^])|原点を通る直線|(?<!反|乗に|2に)比例の(?=式|グラフ)/,
    otherKindPattern: /反比例|双曲線|放物線/,
    name: '比例',
    property: '$x$が2倍、3倍になると、$y$も2倍、3倍になる',
    invariant: '$y$を$x$でわった商',
    example:
      '1本の値段が決まれば、何本買っても代金がわかるね。その「1本の値段」にあたるのが$a$だよ。',
  },
  inverse: {
    pattern:
      /y[はが]xに反比例(?:している|していて|しており|します|する|し)|y=(?:\\frac\{a\}\{x\}|a\/x)|双曲線|反比例の(?=式|グラフ)/,
    otherKindPattern: /(?<!反)比例(?!定数)|直線|一次関数|放物線/,
    name: '反比例',
    property:
      '$x$が2倍、3倍になると、$y$は$\\frac{1}{2}$倍、$\\frac{1}{3}$倍になる',
    invariant: '$x$と$y$の積',
    example:
      '面積の決まった長方形の、縦と横の関係と同じだよ。その面積にあたるのが$a$なんだ。',
  },
  quadratic: {
    pattern:
      /y[はが]x(?:の2乗|\^2)に比例(?:している|していて|しており|します|する|し)|y=ax\^2(?![-+])|(?:原点を頂点と(?:する|し)|頂点が原点)/,
    otherKindPattern: /比例の|直線|一次関数|双曲線/,
    name: '2乗に比例する関数',
    property: '$x$が2倍、3倍になると、$y$は4倍、9倍になる',
    invariant: '$y$を$x^2$でわった商',
    example:
      '$x^2$をひとまとまりとみれば、ふつうの比例と同じだよ。$y$が$x^2$の何倍かを調べよう。',
  },
};

interface ConstantQuestion {
  schoolFunction: SchoolFunction;
  point: Point;
  asksConstant: boolean;
  asksFormula: boolean;
  request: ValueRequest | null;
}

/** The constant, the formula or another value of y＝ax, a/x or ax², from one pair of values. */
export function defineConstantQuestion(kind: keyof typeof CONSTANT_WORDING) {
  const {pattern, otherKindPattern, name, property, invariant, example} =
    CONSTANT_WORDING[kind];
  const {template} = FUNCTION_KINDS[kind];
  const createFormula = (a: Polynomial) =>
    getValue(template).substituteValues({a});
  return defineQuestion<ConstantQuestion>({
    trigger: pattern,
    readQuestion(reader) {
      reader.takeMatches(pattern);
      if (reader.takeMatch(otherKindPattern)) {
        return null;
      }
      const request = readValueRequest(reader);
      const [point, ...others] = readPoints(reader);
      const asksConstant =
        reader.takeMatches(/比例定数|(?:定数)?a(?:の値|(?=を))/).length > 0;
      const asksFormula =
        reader.takeMatches(FORMULA_REQUEST_PATTERN).length > 0;
      skipFunctionWords(reader);
      if (
        !point ||
        point.x.isZero ||
        others.length > 0 ||
        (asksConstant ? asksFormula : !asksFormula && !request)
      ) {
        return null;
      }
      const a = point.y.div(
        getValue(template).substituteValues({a: 1, x: point.x}),
      );
      const schoolFunction = createFunction(createFormula(a));
      return (
        schoolFunction && {
          schoolFunction,
          point,
          asksConstant,
          asksFormula,
          request,
        }
      );
    },
    buildExplanation({
      schoolFunction,
      point,
      asksConstant,
      asksFormula,
      request,
    }) {
      const {a, formula} = schoolFunction;
      const equation = `${formatSubstitution(template, {x: point.x})}=${point.y}`;
      const requested = request && answerValueRequest(schoolFunction, request);
      const endsAtConstant = asksConstant && !request;
      const answers = [
        asksConstant && buildAnswer(a),
        asksFormula && buildFormulaAnswer(formula),
        requested?.answer,
      ].filter((answer): answer is Answer => Boolean(answer));
      const text = answers.map(answer => answer.text).join('、');
      const graph = buildGraph([schoolFunction], [point]);
      const formulaStep: StepDraft = {
        title: '式を完成させる',
        body: `比例定数は、どの$x$でも同じ値。だから$y=${template}$の$a$を$${a}$におきかえれば、この関数の式になる。\n$y=${request ? formula : '\\square'}$`,
        narration: '1組の値から、すべての$x$に使える式ができたね。',
        reason: `求めたいのは$x$と$y$の関係だから、$x$と$y$は文字のまま残して、$a$だけを$${a}$にするんだ。`,
        figure: graph,
      };
      return {
        hints: [
          {
            title: '式の形を思い出そう',
            body: `${name}では、${property}ね。式は、どんな形だったかな。`,
            narration: '問題の言葉から、式の形が1つに決まるよ。',
            figure: buildValueTable([point]),
          },
          {
            title: '1組の値を使う',
            body: `$y=${template}$の$x$に$${point.x}$、$y$に$${point.y}$を入れると、何が求められるかな。`,
            narration:
              '対応する$x$と$y$の値の組は、必ずその式を成り立たせるよ。グラフでは、この点にあたるね。',
            figure: buildSketch(graph),
          },
        ],
        steps: [
          {
            title: '比例定数を求める',
            body: `${name}の式は$y=${template}$。$x=${point.x}$、$y=${point.y}$もこの式を成り立たせるから、代入すると$a$の方程式になる。\n$a=${endsAtConstant ? '\\square' : a}$`,
            narration:
              '$x$と$y$を入れる場所を、まちがえないようにしよう。わからない文字は$a$だけになるね。',
            reason: `${name}では、${invariant}がいつも同じ値になる。それが$a$だから、1組わかれば決まるんだ。`,
            figure: buildEquationFigure(
              equation,
              ...listEquationLines(solveLinearEquation(equation)!, {
                endsWithBlank: endsAtConstant,
              }),
            ),
          },
          ...(endsAtConstant ? [] : [formulaStep]),
          ...(requested ? [requested.step] : []),
        ],
        blank: answers.at(-1),
        answer: {text, values: answers.flatMap(answer => answer.values)},
        conclusion: {
          check: `$x=${point.x}$のとき $${formatEvaluation(formula, {x: point.x}, point.y)}$`,
          takeaway: '式の形を決めてから、1組の値を代入しよう。',
          narration: `答えは${text}。最初の組を式に入れると、ちゃんと成り立つね。`,
        },
        bindings: [
          ...(requested?.bindings ?? []),
          ...listFunctionBindings(schoolFunction, [
            point,
            ...(requested?.points ?? []),
          ]),
        ],
        mistakes: requested
          ? [requested.mistake]
          : [
              a.neg(),
              kind === 'proportional'
                ? point.x.div(point.y)
                : point.y.div(point.x),
            ].map((mistaken, index) => ({
              name: index
                ? '比例定数の求め方の混同'
                : '比例定数の符号のまちがい',
              answerText: (asksFormula
                ? buildFormulaAnswer(createFormula(mistaken))
                : buildAnswer(mistaken)
              ).text,
              hint: `比例定数は、${invariant}だよ。$x$に$${point.x}$を入れて、$y$が$${point.y}$になるか確かめよう。`,
            })),
        simplerExplanations: [
          `${name}では、${invariant}がいつも同じだよ。$${point.x}$と$${point.y}$で計算してみよう。`,
          example,
        ],
        alternativeMethod: `式に代入せず、${invariant}を直接計算して比例定数を求めてもいいよ。`,
      };
    },
    generateSimilarProblems(_, random) {
      const [same, other, harder] = [0, 1, 2].map(() =>
        listValuePractice(kind, random),
      );
      return [
        `${same.condition}$y$ を $x$ の式で表しなさい。`,
        `関数 $y=${template}$ のグラフが点${formatPoint(other.second)}を通るとき，$a$ の値を求めなさい。`,
        `${harder.condition}$x=${harder.second.x}$ のときの $y$ の値を求めなさい。`,
      ];
    },
  });
}
