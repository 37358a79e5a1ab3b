import {Polynomial} from '../../math/Polynomial';
import {formatEvaluation} from '../algebra/display';
import {defineQuestion} from '../questions/problemForms';
import type {QuestionReader} from '../questions/QuestionReader';
import {buildGraph, buildSketch} from './graphFigure';
import {
  buildFormulaAnswer,
  createFunction,
  formatPoint,
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctions,
  skipFunctionWords,
  type SchoolFunction,
} from './schoolFunction';

interface GraphMove {
  formula: Polynomial;
  /** Where the point above x＝1 goes. */
  imageX: number;
  action: string;
  rule: string;
  takeaway: string;
  mistakenFormula: Polynomial;
}

const X = Polynomial.fromLetter('x');

function readMove(
  reader: QuestionReader,
  {formula}: SchoolFunction,
): GraphMove | null {
  const mirrored = formula.substituteValues({x: X.neg()});
  const axis = reader.takeMatch(
    /([xy])軸(?:について|に関して|を対称の軸として)線?対称(?:な|である|になる|となる)/,
  )?.[1];
  if (axis) {
    const flippedAxis = axis === 'x' ? 'y' : 'x';
    return {
      formula: axis === 'x' ? formula.neg() : mirrored,
      imageX: axis === 'x' ? 1 : -1,
      action: `$${axis}$軸で折り返す`,
      rule:
        axis === 'x'
          ? `同じ$x$に対して$y$の符号だけが反対になるから、$${formula}$の全体に$-1$をかければいい。`
          : `同じ$y$になる$x$の符号が反対になるから、$${formula}$の$x$を$-x$に置きかえればいい。`,
      takeaway: `$${axis}$軸について対称なら、$${flippedAxis}$座標の符号が変わる。`,
      mistakenFormula: axis === 'x' ? mirrored : formula.neg(),
    };
  }
  const shift = reader.takeMatch(
    /(?:y軸の([正負])の(?:方向|向き)|([上下])方?)[にへ],?([1-9]\d?)(?:だけ)?,?平行に?移動(?:した|させた)/,
  );
  if (!shift) {
    return null;
  }
  const isUpward = /[正上]/.test(shift[1] ?? shift[2]);
  const offset = Number(shift[3]) * (isUpward ? 1 : -1);
  return {
    formula: formula.add(offset),
    imageX: 1,
    action: `${isUpward ? '上' : '下'}へ${shift[3]}ずらす`,
    rule: `どの$x$でも、$y$の値が${shift[3]}だけ${isUpward ? '大きく' : '小さく'}なる。傾きはそのままで、切片だけが変わるよ。`,
    takeaway: '平行移動しても、傾きは変わらない。',
    mistakenFormula: formula.add(X.mul(offset)),
  };
}

/** The formula of a graph reflected in an axis, or of a line moved up or down. */
export function defineMovedGraphQuestion({isParabola}: {isParabola: boolean}) {
  return defineQuestion({
    // An equation after the move is the moved graph's.
    trigger: /=[^=]*(?:対称|移動)[^=]*$/,
    readQuestion(reader) {
      const [original, ...others] = readFunctions(reader);
      const move = original && readMove(reader, original);
      const image = move && createFunction(move.formula);
      const request = reader.takeMatch(/(?:直線|放物線|グラフ|関数)の式/);
      skipFunctionWords(reader);
      return (
        image &&
        request &&
        others.length === 0 &&
        (original.kind === 'quadratic') === isParabola &&
        !image.formula.equals(original.formula) && {original, image, move}
      );
    },
    buildExplanation({original, image, move}) {
      const [point, movedPoint] = [
        getPoint(original, 1),
        getPoint(image, move.imageX),
      ];
      const answer = buildFormulaAnswer(image.formula);
      return {
        hints: [
          {
            title: 'グラフを動かそう',
            body: `$${original.source}$のグラフを${move.action}と、どんな形や向きになるかな。`,
            narration:
              '式を考える前に、動かした後のグラフを指でなぞってみよう。',
            figure: buildSketch(buildGraph([original], [point])),
          },
          {
            title: '1つの点を追いかける',
            body: `グラフの上の点${formatPoint(point)}は、どこへうつるかな。`,
            narration: '2つの座標のうち、変わるのは片方だけだよ。',
            figure: buildSketch(
              buildGraph(
                [original, image],
                [point, {...movedPoint, label: '?'}],
              ),
            ),
          },
        ],
        steps: [
          {
            title: '点の動きを式にする',
            body: `${formatPoint(point)}は${formatPoint(movedPoint)}にうつる。${move.rule}\n$y=\\square$`,
            narration:
              '1つの点に起きたことは、ほかのどの点にも同じように起きているよ。',
            reason: `グラフは点の集まりだから、全部の点を${move.action}と、新しいグラフになるんだ。`,
            figure: buildGraph([original, image], [point, movedPoint]),
          },
        ],
        answer,
        conclusion: {
          check: `$x=${movedPoint.x}$のとき $${formatEvaluation(image.formula, {x: movedPoint.x}, movedPoint.y)}$`,
          takeaway: move.takeaway,
          narration: `答えは${answer.text}。うつった点の座標を代入すると、ちゃんと成り立つね。`,
        },
        bindings: [
          ...listFunctionBindings(original),
          ...listFunctionBindings(image, [movedPoint]),
        ],
        mistakes: [
          {
            name: '変わる部分の取りちがえ',
            answerText: buildFormulaAnswer(move.mistakenFormula).text,
            hint: `その式のグラフをかいてみよう。もとのグラフを${move.action}と、重なるかな。`,
          },
        ],
        simplerExplanations: [
          `うすい紙にグラフを写して、${move.action}ところを考えよう。`,
          `$x$が0、1、2の点を表に書いて、1つずつ${move.action}と、どこへいくかな。`,
        ],
        alternativeMethod:
          'うつった後の点をいくつか求めて、その点を通るグラフの式を求めてもいいよ。',
      };
    },
    generateSimilarProblems(_question, random) {
      const formatProblem = (move: string, divisor = 1) =>
        `$y=${pickFunction(isParabola ? 'quadratic' : 'linear', random).formula.div(divisor)}$のグラフ${move}グラフの式を求めなさい。`;
      const reflection = 'と$x$軸について対称な';
      return isParabola
        ? [
            formatProblem(reflection),
            formatProblem(reflection, 12),
            formatProblem(reflection, 5),
          ]
        : [
            formatProblem(
              `を$y$軸の${random.pickItem(['正', '負'])}の方向に${random.pickInteger(2, 7)}だけ平行移動した`,
            ),
            formatProblem('と$y$軸について対称な'),
            formatProblem(reflection),
          ];
    },
  });
}
