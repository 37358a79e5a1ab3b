import type {Answer, StepDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {
  createLetterAnswer,
  describeSubstitution,
  formatEvaluation,
  formatSubstitution,
} from '../algebra/display';
import {solveLinearEquation, solveQuadraticEquation} from '../equations';
import {formatRoots} from '../equations/solveQuadratic';
import {defineQuestion} from '../questions/problemForms';
import type {QuestionReader} from '../questions/QuestionReader';
import {buildGraph, buildSketch, buildValueTable} from './graphFigure';
import {
  FUNCTION_KINDS,
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctionOfKind,
  type FunctionKind,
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
      : `${describeSubstitution([given])}グラフでは、その位置での高さを求めていることになるよ。`,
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

export function listValuePractice(kind: FunctionKind, random: Random) {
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
