import {
  createBinding,
  createLetterAnswer,
} from '../../../rules/algebra/display';
import {pickSigned} from '../../../rules/algebra/practice';
import {buildGraph, getPosition} from '../../../rules/functions/graphFigure';
import {
  formatPoint,
  readPoints,
  type Point,
} from '../../../rules/functions/schoolFunction';
import {defineQuestion} from '../../../rules/questions/problemForms';

const AXES = ['x', 'y'] as const;

/** The lines y＝k and x＝h. */
export const axisParallelLineQuestion = defineQuestion<{
  point: Point;
  fixedAxis: 'x' | 'y';
}>({
  trigger: /直線/,
  readQuestion(reader) {
    const parallelAxis = reader.takeMatch(/([xy])軸[にと]平行な?/)?.[1];
    const [point, other, ...rest] = readPoints(reader);
    reader.takeMatches(/直線|式/);
    const fixedAxes = AXES.filter(axis =>
      other
        ? !parallelAxis && point[axis].equals(other[axis])
        : parallelAxis && axis !== parallelAxis,
    );
    return (
      point &&
      rest.length === 0 &&
      fixedAxes.length === 1 && {point, fixedAxis: fixedAxes[0]}
    );
  },
  buildExplanation({point, fixedAxis}) {
    const freeAxis = fixedAxis === 'x' ? 'y' : 'x';
    const ends = [-4, 4].map(offset => ({
      ...point,
      [freeAxis]: point[freeAxis].add(offset),
      label: '',
    }));
    const figure = {
      ...buildGraph([], [point, ...ends]),
      segments: [
        {
          from: getPosition(ends[0]),
          to: getPosition(ends[1]),
          tone: 'primary' as const,
        },
      ],
    };
    const answer = createLetterAnswer({[fixedAxis]: point[fixedAxis]});
    return {
      hints: [
        {
          title: '直線をかいてみよう',
          body: `${formatPoint(point)}を通るこの直線は、縦と横のどちらにのびるかな。`,
          narration:
            '軸と同じ向きにのびる直線だよ。点の上に、えんぴつを置いてみよう。',
          figure: buildGraph([], [point]),
        },
        {
          title: '変わらない座標は？',
          body: '直線の上を動くとき、変わらないのは$x$座標と$y$座標のどちらかな。',
          narration: '直線の上の点を、いくつか読んでみよう。',
          figure,
        },
      ],
      steps: [
        {
          title: '変わらないことを式にする',
          body: `この直線は$${freeAxis}$軸に平行だから、$${freeAxis}$がどんな値でも$${fixedAxis}$座標は同じ。それが、そのまま直線の式になる。\n$${fixedAxis}=\\square$`,
          narration: `式に$${freeAxis}$が出てこないのは、どんな値でもよいという意味だよ。`,
          reason:
            '直線の式は、その上の点すべてにあてはまり、ほかの点にはあてはまらない条件のことだからだよ。',
          figure,
        },
      ],
      answer,
      conclusion: {
        check: `${formatPoint(ends[1])}も、この式を成り立たせる。`,
        takeaway: '軸に平行な直線は、変わらない座標で表す。',
        narration: `答えは${answer.text}。平行な軸とは反対の文字を使うんだね。`,
      },
      bindings: [createBinding(point)],
      mistakes: [
        {
          name: '軸と座標の取りちがえ',
          answerText: createLetterAnswer({[freeAxis]: point[freeAxis]}).text,
          hint: `直線の上を動くと、$${freeAxis}$座標は変わってしまうよ。`,
        },
      ],
      simplerExplanations: [
        `${[ends[0], point, ends[1]].map(formatPoint).join('、')}は、どれもこの直線の上の点だよ。共通している数は何かな。`,
        'マンションの同じ階の部屋は、どこまで歩いても階数が同じだね。それを式にするんだ。',
      ],
      alternativeMethod: `$${freeAxis}$軸そのものを、${formatPoint(point)}を通るまで平行にずらした直線、と考えてもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const [x, y] = [pickSigned(random, 1, 3), pickSigned(random, 4, 7)];
    return [
      `点$(${x},\\ ${y})$を通り，$x$ 軸に平行な直線の式を求めなさい。`,
      `点$(${y},\\ ${-x})$を通り，$y$ 軸に平行な直線の式を求めなさい。`,
      `2点$(${y},\\ ${x})$，$(${-y},\\ ${x})$を通る直線の式を求めなさい。`,
    ];
  },
});
