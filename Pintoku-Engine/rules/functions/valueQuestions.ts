import type {Answer, StepDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {
  buildEquationFigure,
  createLetterAnswer,
  formatEvaluation,
  formatSubstitution,
} from '../algebra/display';
import {
  listEquationLines,
  solveLinearEquation,
  solveQuadraticEquation,
} from '../equations';
import {formatRoots} from '../equations/solveQuadratic';
import {defineQuestion} from '../questions/problemForms';
import type {QuestionReader} from '../questions/QuestionReader';
import {buildAnswer} from '../wording/answers';
import {buildGraph, buildSketch, buildValueTable} from './graphFigure';
import {
  buildFormulaAnswer,
  createFunction,
  formatPoint,
  FUNCTION_KINDS,
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctionOfKind,
  readPoints,
  skipFunctionWords,
  type FunctionKind,
  type Point,
  type SchoolFunction,
} from './schoolFunction';

/** One coordinate is given and the other is asked for. */
export interface ValueRequest {
  givenAxis: 'x' | 'y';
  given: Polynomial;
  /** The letter that the problem writes for the unknown coordinate. */
  letter?: string;
}

export const FORMULA_REQUEST_PATTERN =
  /yをxの式で|x[と,]yの関係を,?(?:表す)?式|(?<!方程)式/;

export function readValueRequest(reader: QuestionReader): ValueRequest | null {
  const {xLetter, yLetter, x, y} =
    reader.takeMatch(
      '[A-Z]?\\((?:(?<xLetter>[a-t□]),(?<y><number>)|(?<x><number>),(?<yLetter>[a-t□]))\\)',
    )?.groups ?? {};
  const letter = xLetter ?? yLetter;
  if (letter) {
    reader.takeMatch(`${letter}の値`);
    reader.takeMatches(/2?点|を通(?:る|り|っている)/);
    return {givenAxis: x ? 'x' : 'y', given: getValue(x ?? y), letter};
  }
  for (const [givenAxis, askedAxis] of ['xy', 'yx']) {
    const given = reader.takeValue(
      `${givenAxis}(?:座標)?<is><number>(?:のとき|[とに]なる(?:とき)?|である(?:とき|点)|の点|に対応する)[の,]*${askedAxis}(?:の値|座標|(?=を求))(?![がは]-?\\d)(?:をすべて)?`,
    );
    if (given) {
      return {givenAxis: givenAxis as 'x' | 'y', given};
    }
  }
  return null;
}

/** The points that answer `request`, the answer, and the slide that stops at its □. */
export function answerValueRequest(
  schoolFunction: SchoolFunction,
  {givenAxis, given, letter}: ValueRequest,
) {
  const {formula} = schoolFunction;
  const equation = `${formula}=${given}`;
  const linear = givenAxis === 'y' ? solveLinearEquation(equation) : null;
  const quadratic =
    givenAxis === 'y' && !linear ? solveQuadraticEquation(equation) : null;
  const solution = linear ?? quadratic;
  const inputs = quadratic?.roots ?? [linear?.value ?? given];
  const points = inputs.map(x => getPoint(schoolFunction, x));
  const answer: Answer = solution
    ? {text: `$${formatRoots('x', inputs)}$`, values: inputs.map(String)}
    : createLetterAnswer({y: points[0].y});
  const question = solution
    ? `$${equation}$を解くと $x=\\square$`
    : `$y=${formatSubstitution(formula, {x: given})}=\\square$`;
  const step: StepDraft = {
    title: `$${givenAxis}=${given}$を代入する`,
    body: `対応する$x$と$y$の値は、どの組も$y=${formula}$を成り立たせる。だから、わかっているほうを代入すればいい。\n${question}`,
    narration: solution
      ? '今度は$x$についての方程式になるね。グラフでは、その高さにある点を探していることになるよ。'
      : '負の数には、かっこをつけて代入しよう。グラフでは、その位置での高さを求めていることになるよ。',
    reason: `式は、$x$と$y$の間のきまりを表している。$${givenAxis}$が$${given}$のときも、同じきまりが成り立つんだ。`,
    figure: buildGraph(
      [schoolFunction],
      points.map(point => ({...point, label: '?'})),
    ),
  };
  const mistake = {
    name: '代入したあとの符号のまちがい',
    answerText: createLetterAnswer(
      solution ? {x: inputs[0].neg()} : {y: points[0].y.neg()},
    ).text,
    hint: `$${given}$を符号ごと代入したかな。グラフで、点が軸のどちら側にあるかも確かめよう。`,
  };
  const renameUnknown = (text: string) =>
    letter ? text.replace(/[xy]=/, letter === '□' ? '' : `${letter}=`) : text;
  return {
    points,
    step,
    answer: {...answer, text: renameUnknown(answer.text)},
    mistake: {...mistake, answerText: renameUnknown(mistake.answerText)},
    bindings:
      letter && letter !== '□'
        ? answer.values.map(value => ({[letter]: value}))
        : [],
  };
}

function listValuePractice(kind: FunctionKind, random: Random) {
  const schoolFunction = pickFunction(kind, random);
  const [first, second] = [
    random.pickItem([2, -2]),
    random.pickItem([3, -3, -1]),
  ].map(x => getPoint(schoolFunction, x));
  return {
    first,
    second,
    condition: `${FUNCTION_KINDS[kind].relation}，$x=${first.x}$ のとき $y=${first.y}$ です。`,
    given: `関数 $y=${schoolFunction.formula}$ で，`,
  };
}

/** y from x, or x from y, for a given formula. */
export function defineValueQuestion(kind: FunctionKind) {
  return defineQuestion<{
    schoolFunction: SchoolFunction;
    request: ValueRequest;
  }>({
    trigger: /y=/,
    readQuestion(reader) {
      const request = readValueRequest(reader);
      const schoolFunction = request && readFunctionOfKind(reader, kind);
      return (
        schoolFunction &&
        !(kind === 'inverse' && request.given.isZero) && {
          schoolFunction,
          request,
        }
      );
    },
    buildExplanation({schoolFunction, request}) {
      const {formula} = schoolFunction;
      const {givenAxis, given} = request;
      const {points, answer, step, mistake, bindings} = answerValueRequest(
        schoolFunction,
        request,
      );
      return {
        hints: [
          {
            title: 'わかっているのは？',
            body: `$${given}$は、$x$と$y$のどちらの値かな。`,
            narration:
              '2つの文字のうち、片方が決まると、もう片方も式から求められるよ。',
            figure: buildValueTable([{x: '?', y: '?', [givenAxis]: given}]),
          },
          {
            title: '式に入れてみよう',
            body: `$y=${formula}$の$${givenAxis}$を$${given}$におきかえると、どんな式になるかな。`,
            narration: 'グラフの上の点を見て、答えの符号を予想してみよう。',
            figure: buildSketch(
              buildGraph(
                [schoolFunction],
                points.map(point => ({...point, label: '?'})),
              ),
            ),
          },
        ],
        steps: [step],
        answer,
        conclusion: {
          check: `$${formatEvaluation(formula, {x: points[0].x}, points[0].y)}$`,
          takeaway: '対応する値は、式に代入して求める。',
          narration: `答えは${answer.text}。グラフの点の位置とも合っているね。`,
          figure: buildGraph([schoolFunction], points),
        },
        bindings: [
          ...bindings,
          ...listFunctionBindings(schoolFunction, points),
        ],
        mistakes: [mistake],
        simplerExplanations: [
          `式の$${givenAxis}$を（ ）に書きかえて、中に$${given}$を入れよう。残った文字が、求めるものだよ。`,
          `$y=${formula}$は、$x$を入れると$y$が出てくる機械だと思おう。わかっているのは、入口と出口のどちらかな。`,
        ],
        alternativeMethod: `$x$に整数を順に入れた表を作り、$${givenAxis}$が$${given}$になるところを探してもいいよ。`,
      };
    },
    generateSimilarProblems(_, random) {
      const [same, other] = [0, 1].map(() => listValuePractice(kind, random));
      return [
        `${same.given}$x=${same.second.x}$ のときの $y$ の値を求めなさい。`,
        `${other.given}$y=${other.first.y}$ となる $x$ の値を求めなさい。`,
        `${same.given}$x=-\\frac{1}{2}$ のときの $y$ の値を求めなさい。`,
      ];
    },
  });
}

export const CONSTANT_WORDING = {
  proportional: {
    pattern:
      /y[はが]xに比例(?:している|していて|しており|します|する|し)|y=ax(?![-+^])|原点を通る直線|(?<!反|乗に|2に)比例の(?=式|グラフ)/,
    name: '比例',
    property: '$x$が2倍、3倍になると、$y$も2倍、3倍になる',
    invariant: '$y$を$x$でわった商',
    example:
      '1本の値段が決まれば、何本買っても代金がわかるね。その「1本の値段」にあたるのが$a$だよ。',
  },
  inverse: {
    pattern:
      /y[はが]xに反比例(?:している|していて|しており|します|する|し)|y=(?:\\frac\{a\}\{x\}|a\/x)|双曲線|反比例の(?=式|グラフ)/,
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
  const {pattern, name, property, invariant, example} = CONSTANT_WORDING[kind];
  const {template} = FUNCTION_KINDS[kind];
  const createFormula = (a: Polynomial) =>
    getValue(template).substituteValues({a});
  return defineQuestion<ConstantQuestion>({
    trigger: pattern,
    readQuestion(reader) {
      reader.takeMatches(pattern);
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
            narration: 'グラフが通る点の座標は、必ずその式を成り立たせるよ。',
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
