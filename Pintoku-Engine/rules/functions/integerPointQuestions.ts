import {listDivisors, listIntegers} from '../../math/integers';
import {defineQuestion} from '../questions/problemForms';
import {buildAnswer} from '../wording/answers';
import {buildGraph, buildSketch, buildValueTable} from './graphFigure';
import {buildSolvingForYSteps} from './graphQuestion';
import {
  buildPointAnswer,
  formatPoint,
  getPoint,
  listFunctionBindings,
  readFunctionOfKind,
} from './schoolFunction';

/** The columns of a table that fit a phone. */
const MAX_COLUMN_COUNT = 10;
const MAX_CONSTANT = 999;

/** 「y＝6/xのグラフ上で，x座標，y座標がともに整数である点は何個」 */
export const latticePointQuestion = defineQuestion({
  trigger: /整数|自然数/,
  readQuestion(reader) {
    const kind = reader.takeMatch(
      /x座標[,とも]y座標[がもの]?,?(?:ともに|どちらも|両方が)?(整数|自然数)(?:である|となる|になる|の)(?:ような)?点/,
    )?.[1];
    const request = kind && reader.takeMatch(/(?:全部で)?(?:何個|いくつ)|個数/);
    reader.takeMatch(/上にあって/);
    const graph = request && readFunctionOfKind(reader, 'inverse');
    if (
      !graph ||
      !graph.a.isInteger ||
      graph.a.abs().compare(MAX_CONSTANT) > 0
    ) {
      return null;
    }
    const divisors = listDivisors(graph.a.abs().toNumber());
    const hasNegatives = kind === '整数';
    return (
      divisors.length <= MAX_COLUMN_COUNT &&
      (hasNegatives || !graph.a.hasMinusSign) && {graph, divisors, hasNegatives}
    );
  },
  buildExplanation({graph, divisors, hasNegatives}) {
    const points = divisors.map(x => getPoint(graph, x));
    const buildCount = (countsNegatives: boolean) =>
      buildAnswer(divisors.length * (countsNegatives ? 2 : 1), '個');
    const answer = buildCount(hasNegatives);
    return {
      hints: [
        {
          title: '$y$が整数になるのは？',
          body: `$y$は、$${graph.a}$を$x$でわった数だね。わりきれるのは、$x$がどんな数のときかな。`,
          narration: '1から順に、いくつか代入してためしてみよう。',
          figure: buildValueTable([1, 2, 3, 4].map(x => ({x, y: '?'}))),
        },
        {
          title: 'グラフ全体を見よう',
          body: `反比例のグラフは2本の曲線だね。座標が${hasNegatives ? '整数' : '自然数'}の点は、どちらの曲線にもあるかな。`,
          narration: '整数には負の数もあるけれど、自然数は正の数だけだよ。',
          figure: buildSketch(buildGraph([graph], [])),
        },
      ],
      steps: [
        {
          title: '約数を書き出す',
          body: `$x$が正のときは、$${graph.a.abs()}$の約数でだけわりきれる。${hasNegatives ? '両方の符号を反対にした点も、グラフの上にあるよ。' : '負の数は自然数ではないから、数えないよ。'}\n全部で □個`,
          narration: `表の1列が、1つの点を表しているよ。${hasNegatives ? '表にない負の側も、忘れずに数えよう。' : ''}`,
          reason: `$x$と$y$の積はいつも$${graph.a}$だから、かけて$${graph.a}$になる整数の組をさがすのと同じなんだ。`,
          figure: buildValueTable(points),
        },
      ],
      answer,
      conclusion: {
        check: `どの点も、座標の積は$${graph.a}$`,
        takeaway: '座標が整数の点は、比例定数の約数からさがす。',
        narration: `答えは${answer.text}。負の数を入れるかどうかは、問題の言葉で決まるね。`,
      },
      bindings: listFunctionBindings(graph),
      mistakes: [
        {
          name: '負の数のあつかいのまちがい',
          answerText: buildCount(!hasNegatives).text,
          hint: '座標が負の数の点は、この問題の条件にあてはまるかな。',
        },
      ],
      simplerExplanations: [
        `かけて$${graph.a}$になる整数の組を、順に書き出してみよう。`,
        `たとえば${formatPoint(points[0])}は、グラフの上の点だね。$x$を1ずつふやして調べよう。`,
      ],
      alternativeMethod:
        '方眼にグラフをかいて、ます目のかどをちょうど通る点を数えてもいいよ。',
    };
  },
  generateSimilarProblems(_question, {pickItem}) {
    const formatProblem = (sign: string, constants: number[], kind: string) =>
      `$y=${sign}\\frac{${pickItem(constants)}}{x}$のグラフ上で，$x$座標，$y$座標がともに${kind}である点は何個ありますか。`;
    return [
      formatProblem('', [4, 8, 10, 15], '整数'),
      formatProblem('', [12, 18, 20], '自然数'),
      formatProblem('-', [16, 24, 36], '整数'),
    ];
  },
});

/** 「2x＋y＝7を成り立たせる自然数x，yの組」, listed or counted. */
export const naturalSolutionQuestion = defineQuestion({
  trigger: /自然数/,
  readQuestion(reader) {
    const subject = reader.takeMatch(
      /自然数x,y|x,y[がはを](?:ともに|どちらも)?自然数/,
    );
    const noun = reader.takeMatches(
      /(?:x,yの)?(?:値の)?(?<!何)組(?:\(x,y\))?|解/,
    );
    const asksCount =
      reader.takeMatch(/(?:全部で)?(?:何[組個]|いくつ)/) !== null;
    reader.takeMatches(/を(?:成り立たせる|[満み]たす)|すべて|のうち/);
    const line =
      subject && noun.length > 0 && readFunctionOfKind(reader, 'linear');
    const limit =
      line && line.a.hasMinusSign
        ? Math.ceil(line.b.div(line.a.neg()).toNumber())
        : 0;
    if (!line || limit < 2 || limit > MAX_COLUMN_COUNT) {
      return null;
    }
    const candidates = listIntegers(1, limit).map(x => getPoint(line, x));
    const solutions = candidates.filter(
      ({y}) => y.isInteger && y.compare(0) > 0,
    );
    return solutions.length > 0 && {line, candidates, solutions, asksCount};
  },
  buildExplanation({line, candidates, solutions, asksCount}) {
    const buildSolutionAnswer = (points: typeof solutions) =>
      asksCount
        ? buildAnswer(points.length, '組')
        : buildPointAnswer(...points);
    return {
      topic: '二元一次方程式の解',
      hints: [
        {
          title: '自然数という条件',
          body: `$${line.source}$の解は、限りなくあるね。自然数に限ると、$x$はいくつから調べればいいかな。`,
          narration: '自然数は、ものを数えるときに使う数だったね。',
        },
        {
          title: '表を作ろう',
          body: '$x$を1ずつ大きくすると、$y$はどう変わるかな。どこまで調べれば十分かな。',
          narration: '片方の値を決めると、もう片方は式から決まるよ。',
          figure: buildValueTable([1, 2, 3].map(x => ({x, y: '?'}))),
        },
      ],
      steps: [
        ...buildSolvingForYSteps(line),
        {
          title: '条件に合う組を選ぶ',
          body: `$x$がふえると$y$はへるから、$y$が0以下になったら終わり。$y$も自然数になる列を選ぼう。\n${asksCount ? '全部で □組' : '$x$と$y$の組は □'}`,
          narration:
            '表の下の段を見よう。0や負の数、分数は、自然数ではないよ。',
          reason: `$x$が${candidates.length}より大きいと$y$は負の数になるから、この表のほかに答えはないんだ。`,
          figure: buildValueTable(candidates),
        },
      ],
      answer: buildSolutionAnswer(solutions),
      conclusion: {
        check: `${formatPoint(solutions[0])}などを、もとの式に代入する`,
        takeaway: '自然数の解は、1から順に代入してさがす。',
        narration: '順に調べて、終わりの所まで確かめたから、見落としはないね。',
      },
      bindings: listFunctionBindings(line),
      mistakes: [
        {
          name: '0を自然数に入れる',
          answerText: buildSolutionAnswer(
            [getPoint(line, 0), ...candidates].filter(
              ({y}) => y.isInteger && !y.hasMinusSign,
            ),
          ).text,
          hint: '0は、自然数に入るかな。',
        },
      ],
      simplerExplanations: [
        `まず、$${line.source}$の$x$に1を入れて、$y$を求めてみよう。`,
        'たして3になる自然数の組なら、1と2、2と1だね。同じように順にさがそう。',
      ],
      alternativeMethod:
        'グラフをかいて、右上の部分でます目のかどを通る点をさがしてもいいよ。',
    };
  },
  generateSimilarProblems(_question, {pickInteger}) {
    const formatProblem = (left: string, total: number) =>
      `二元一次方程式$${left}=${total}$を成り立たせる自然数$x$，$y$の組は何組ありますか。`;
    return [
      formatProblem('3x+y', pickInteger(8, 16)),
      formatProblem('x+2y', pickInteger(6, 10)),
      formatProblem('3x+2y', pickInteger(17, 25)),
    ];
  },
});
