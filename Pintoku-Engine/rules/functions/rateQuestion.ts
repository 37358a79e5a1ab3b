import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {ONE, ZERO, type Polynomial} from '../../math/Polynomial';
import {defineQuestion} from '../questions/problemForms';
import type {QuestionReader} from '../questions/QuestionReader';
import {buildAnswer, formatValue} from '../wording/answers';
import {
  buildGraph,
  buildSketch,
  buildValueTable,
  listStepSegments,
} from './graphFigure';
import {
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctionOfKind,
  type FunctionKind,
  type SchoolFunction,
} from './schoolFunction';

interface RateQuestion {
  schoolFunction: SchoolFunction;
  interval: Polynomial[];
  /** False when the interval is our own example, which a straight line allows. */
  isIntervalGiven: boolean;
  asksRate: boolean;
}

export function readInterval(reader: QuestionReader): Polynomial[] {
  return reader.takeValues(
    'x<is><number>から<number>(?:まで|に)(?:(?:増加|変化)(?:する|した)|増える|ふえる)',
  );
}

function buildRateDraft({
  schoolFunction,
  interval,
  isIntervalGiven,
  asksRate,
}: RateQuestion): ExplanationDraft {
  const {kind, formula} = schoolFunction;
  const [start, end] = interval.map(x => getPoint(schoolFunction, x));
  const [run, rise] = [end.x.sub(start.x), end.y.sub(start.y)];
  const rate = rise.div(run);
  const riseLatex = `${end.y}-${start.y.toOperand()}`;
  const buildFigure = (riseLabel: string) => ({
    ...buildGraph(
      [schoolFunction],
      [start, end].map(point => ({...point, label: ''})),
    ),
    segments: listStepSegments(start, end, [`$${run}$`, riseLabel]),
  });
  const isStraight = kind === 'linear' || kind === 'proportional';
  const rateStep: StepDraft = {
    title: '$x$の増加量でわる',
    body: `変化の割合は、$x$が1ふえるあたりの$y$の増加量。だから$y$の増加量を、$x$の増加量$${run}$でわる。\n$\\frac{${rise}}{${run}}=\\square$`,
    narration: 'グラフでいうと、2つの点を結んだ直線の傾きにあたるよ。',
    reason: `$x$が$${run}$ふえる間の変化を$${run}$でわると、1あたりの変化になる。道のりを時間でわって速さを出すのと同じだよ。`,
    figure: buildFigure(`$${rise}$`),
  };
  const curveMethod =
    kind === 'quadratic'
      ? '$y=ax^2$では、比例定数に$x$の両はしの値の和をかけても、変化の割合が求められるよ。'
      : 'グラフの2点を直線で結び、その傾きを方眼から読み取ってもいいよ。';
  return {
    hints: [
      {
        title: '何と何をくらべる？',
        body: `${isIntervalGiven ? '' : 'たとえば'}$x$が$${start.x}$から$${end.x}$までふえる間に、$y$はいくつからいくつに変わるかな。`,
        narration:
          '増加量は、あとの値から、はじめの値をひいたものだよ。まず両はしを調べよう。',
        figure: buildValueTable(interval.map(x => ({x, y: '?'}))),
      },
      {
        title: 'グラフで見る',
        body: `$y=${formula}$のグラフで右へ$${run}$進むと、上下どちらへどれだけ進むかな。`,
        narration: '下がるときは、増加量を負の数で表すよ。',
        figure: buildSketch(buildFigure('?')),
      },
    ],
    hintValues: [`${run}`, `${formula}`],
    steps: [
      {
        title: '両はしの$y$を求める',
        body: `${isIntervalGiven ? 'どれだけ変わったかを知るには、はじめと終わりの値が必要。' : '直線はどこでも同じふえ方をするから、調べやすい場所を選んでよい。'}$x$に$${start.x}$と$${end.x}$を代入しよう。`,
        narration: '表にすると、ひく順番をまちがえにくくなるよ。',
        reason: `$y$の値は$x$で決まるから、$y=${formula}$に入れれば両はしの高さがわかるんだ。`,
        figure: buildValueTable([start, end]),
      },
      {
        title: '$y$の増加量',
        body: `増加量は「あとの値−はじめの値」。この順でひけば、ふえたときは正、減ったときは負になる。\n$${riseLatex}=${asksRate ? rise : '\\square'}$`,
        narration:
          '大きいほうから小さいほうをひくのではないよ。$x$と同じ向きにひこう。',
        reason: `はじめの$${start.y}$にたすと$${end.y}$になる数が増加量だから、ひき算で求められるんだ。`,
        figure: buildFigure(asksRate ? `$${rise}$` : '?'),
      },
      ...(asksRate ? [rateStep] : []),
    ],
    answer: buildAnswer(asksRate ? rate : rise),
    conclusion: {
      check: `変化の割合×$x$の増加量は $${rate}×${run.toOperand()}=${rise}$`,
      takeaway: isStraight
        ? '直線では、変化の割合は一定で、$x$の係数に等しい。'
        : '曲線では、変化の割合は区間ごとにちがう。',
      narration: `答えは$${asksRate ? rate : rise}$。グラフが${rate.hasMinusSign ? '下がる' : rate.isZero ? '同じ高さにもどる' : '上がる'}ことと、符号が合っているね。`,
    },
    bindings: listFunctionBindings(schoolFunction),
    mistakes: [
      {
        name: '増加量と変化の割合の混同',
        answerText: formatValue(asksRate ? rise : rate),
        hint: '聞かれているのは、$y$の増加量全体かな、$x$が1ふえるあたりの量かな。',
      },
      {
        name: 'ひく順番のまちがい',
        answerText: formatValue((asksRate ? rate : rise).neg()),
        hint: '「あとの値−はじめの値」の順でひいたかな。',
      },
      {
        name: '増加量と値の混同',
        answerText: formatValue(end.y),
        hint: 'それは終わりの$y$の値だね。はじめの値から、どれだけ変わったかな。',
      },
    ],
    simplerExplanations: [
      `グラフを坂道だと思おう。横に$${run}$進む間の高さの変化が増加量、横に1進むあたりの変化が変化の割合だよ。`,
      '身長が2年で10cmのびたら、増加量は10cm、1年あたりでは5cm。この「1あたり」が変化の割合だね。',
    ],
    alternativeMethod: isStraight
      ? '直線の変化の割合は$x$の係数と同じ。それに$x$の増加量をかければ、$y$の増加量もすぐ求められるよ。'
      : curveMethod,
  };
}

/** 変化の割合, or the increase in y. */
export function defineRateQuestion(kind: FunctionKind) {
  return defineQuestion<RateQuestion>({
    trigger: /変化の割合|増加/,
    readQuestion(reader) {
      const given = readInterval(reader);
      const run =
        reader.takeValue('xの増加量<is><number>') ??
        reader.takeValue(
          'x<is><number>(?:だけ)?(?:増加(?:する|した)|増える|ふえる)(?:と(?!き))?',
        );
      const asksRate = reader.takeMatch(/変化の割合/) !== null;
      const asksRise =
        reader.takeMatch(
          /yの増加量|y(?:の値)?は(?:いくつ|どれだけ|いくら)増加(?:します|する)/,
        ) !== null;
      const schoolFunction = readFunctionOfKind(reader, kind);
      const isIntervalGiven = given.length > 0;
      const interval = isIntervalGiven ? given : [ZERO, run ?? ONE];
      const isDefined =
        interval[0].compare(interval[1]) < 0 &&
        (kind !== 'quadratic' || isIntervalGiven) &&
        (kind !== 'inverse' || interval[0].mul(interval[1]).compare(0) > 0);
      return (
        schoolFunction &&
        isDefined &&
        asksRate !== asksRise &&
        (asksRate || isIntervalGiven || run) && {
          schoolFunction,
          interval,
          isIntervalGiven,
          asksRate,
        }
      );
    },
    buildExplanation: buildRateDraft,
    generateSimilarProblems(_, random) {
      const formatProblem = (from: number, to: number, goal: string) =>
        `関数 $y=${pickFunction(kind, random).formula}$ で，$x$ の値が $${from}$ から $${to}$ まで増加するときの${goal}を求めなさい。`;
      return [
        formatProblem(1, 3, '変化の割合'),
        formatProblem(2, 6, ' $y$ の増加量'),
        formatProblem(-6, -2, '変化の割合'),
      ];
    },
  });
}
