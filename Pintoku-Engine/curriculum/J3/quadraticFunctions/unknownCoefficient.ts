import type {ExplanationDraft, StepDraft} from '../../../explanation/types';
import {getValue} from '../../../math/evaluatePolynomial';
import type {Polynomial} from '../../../math/Polynomial';
import {
  buildEquationFigure,
  createLetterAnswer,
} from '../../../rules/algebra/display';
import {listEquationLines, solveLinearEquation} from '../../../rules/equations';
import {buildValueTable} from '../../../rules/functions/graphFigure';
import {
  buildDomainGraph,
  readBounds,
} from '../../../rules/functions/rangeQuestion';
import {readInterval} from '../../../rules/functions/rateQuestion';
import {
  createFunction,
  listFunctionBindings,
  skipFunctionWords,
} from '../../../rules/functions/schoolFunction';
import {defineQuestion} from '../../../rules/questions/problemForms';
import type {QuestionReader} from '../../../rules/questions/QuestionReader';

/** What the problem says about y＝ax², turned into an equation for a. */
interface Condition extends Pick<StepDraft, 'body' | 'reason' | 'figure'> {
  equation: string;
  a: Polynomial;
  hints: [string, string];
  check: string;
}

function getHeight(x: Polynomial): Polynomial {
  return getValue('ax^2').substituteValues({x});
}

function createParabola(a: Polynomial) {
  return createFunction(getValue('ax^2').substituteValues({a}))!;
}

function readRateCondition(reader: QuestionReader): Condition | null {
  const [start, end] = readInterval(reader);
  const rate = reader.takeValue('変化の割合<is><number>');
  if (!end || !rate || rate.isZero || start.abs().equals(end.abs())) {
    return null;
  }
  const a = rate.div(start.add(end));
  const formatQuotient = (lower: Polynomial, upper: Polynomial) =>
    `\\frac{${upper}-${lower.toOperand()}}{${end}-${start.toOperand()}}=${rate}`;
  return {
    a,
    equation: `${getHeight(end).sub(getHeight(start)).div(end.sub(start))}=${rate}`,
    hints: [
      `$x$が$${start}$と$${end}$のときの$y$は、$a$を使うとどう表せるかな。`,
      `変化の割合を$a$の式で表そう。それが$${rate}$に等しいとすると、どんな方程式になるかな。`,
    ],
    body: `$a$がわからなくても、文字のまま増加量を計算できる。$y$の増加量を$x$の増加量でわった値が$${rate}$だから、\n$${formatQuotient(getHeight(start), getHeight(end))}$`,
    reason:
      '変化の割合の求め方は、係数が文字でも同じ。同じ量を2通りに表せたから、等号で結べるんだ。',
    figure: buildValueTable([start, end].map(x => ({x, y: getHeight(x)}))),
    check: `$${formatQuotient(start.pow(2).mul(a), end.pow(2).mul(a))}$`,
  };
}

function readRangeCondition(reader: QuestionReader): Condition | null {
  const [domain, range] = [readBounds(reader, 'x'), readBounds(reader, 'y')];
  if (domain.length === 0 || range.length === 0) {
    return null;
  }
  const [[nearX, farX], [nearY, farY]] = [domain, range].map(bounds =>
    bounds
      .map(({value}) => value)
      .sort((left, right) => left.abs().compare(right.abs())),
  );
  const a = farY.div(farX.pow(2));
  if (!nearY.equals(nearX.mul(farX).hasMinusSign ? 0 : nearX.pow(2).mul(a))) {
    return null;
  }
  return {
    a,
    equation: `a×${farX.toBase()}^2=${farY}`,
    hints: [
      '$y$の変域の符号を見よう。グラフは上と下のどちらに開いているかな。',
      `$y$が$${farY}$になるのは、$x$が$${nearX}$と$${farX}$のどちらのときかな。`,
    ],
    body: `放物線は、$x$の絶対値が大きいほど$x$軸からはなれる。だから$y$が$${farY}$になるのは、$x$が$${farX}$のときだね。`,
    reason: `$x^2$は、$x$が0から遠いほど大きい。変域の中で0からいちばん遠いのが$${farX}$なんだ。`,
    figure: buildDomainGraph(createParabola(a), domain, false),
    check: `$${a}×${farX.toBase()}^2=${farY}$`,
  };
}

function buildCoefficientDraft({
  a,
  equation,
  hints,
  check,
  ...step
}: Condition): ExplanationDraft {
  const answer = createLetterAnswer({a});
  return {
    hints: [
      {
        title: '条件を読み取ろう',
        body: hints[0],
        narration: '比例定数がわからないときも、いつもと同じ順で考えてみよう。',
      },
      {
        title: '$a$の式を作るには',
        body: hints[1],
        narration: 'わからない文字は1つだから、等式が1つできれば求められるよ。',
        figure: step.figure,
      },
    ],
    steps: [
      {
        ...step,
        title: '条件を式にする',
        narration:
          '表やグラフにすると、どの値とどの値が対応しているかがはっきりするね。',
      },
      {
        title: '$a$の方程式を解く',
        body: `$${equation}$は、$a$についての一次方程式。等式の性質を使って解こう。\n$a=\\square$`,
        narration: '答えが分数になることもあるよ。符号と約分に気をつけよう。',
        reason:
          'この等式を成り立たせる$a$のときだけ、問題の条件に合うグラフになるからだよ。',
        figure: buildEquationFigure(
          equation,
          ...listEquationLines(solveLinearEquation(equation)!, {
            endsWithBlank: true,
          }),
        ),
      },
    ],
    answer,
    conclusion: {
      check,
      takeaway: '条件を$a$の方程式になおして解こう。',
      narration: `答えは${answer.text}。この値で、問題の条件どおりになるね。`,
    },
    bindings: listFunctionBindings(createParabola(a)),
    mistakes: [
      {
        name: '比例定数の符号のまちがい',
        answerText: createLetterAnswer({a: a.neg()}).text,
        hint: '負の数も、2乗すると正になるよ。グラフの開く向きと合っているかな。',
      },
    ],
    simplerExplanations: [
      'ためしに$a$を1として、同じ条件の値を計算してみよう。問題の値は、その何倍になっているかな。',
      `$a$を□だと思えば、$${equation}$の□にあてはまる数を探すだけだよ。`,
    ],
    alternativeMethod:
      '$y$の値も変化の割合も$a$に比例するから、$a$が1のときの値でわって求めてもいいよ。',
  };
}

export const unknownCoefficientQuestion = defineQuestion<Condition>({
  trigger: /y=ax\^2/,
  readQuestion(reader, {sentence}) {
    reader.takeMatch(/y=ax\^2/);
    const condition = (
      sentence.includes('変化の割合') ? readRateCondition : readRangeCondition
    )(reader);
    skipFunctionWords(reader);
    return reader.takeMatch(/(?:定数)?aの値/) && condition;
  },
  buildExplanation: buildCoefficientDraft,
  generateSimilarProblems(_, random, {sentence}) {
    const [a, end] = [random.pickInteger(2, 4), random.pickInteger(3, 5)];
    const formatRange = (min: number, max: number, range: string) =>
      `関数 $y=ax^2$ で，$x$ の変域が $${min}\\leqq x\\leqq ${max}$ のとき，$y$ の変域は $${range}$ です。$a$ の値を求めなさい。`;
    const byRange = formatRange(-1, end, `0\\leqq y\\leqq ${a * end ** 2}`);
    const byRate = `関数 $y=ax^2$ で，$x$ の値が1から${end}まで増加するときの変化の割合が${a * (end + 1)}です。$a$ の値を求めなさい。`;
    const harder = formatRange(-2 * a, 2, `-${4 * a}\\leqq y\\leqq 0`);
    return sentence.includes('変化の割合')
      ? [byRate, byRange, harder]
      : [byRange, byRate, harder];
  },
});
