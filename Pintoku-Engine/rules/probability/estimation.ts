import type {ExplanationDraft} from '../../explanation/types';
import {roundHalfUp} from '../../math/decimals';
import {Polynomial} from '../../math/Polynomial';
import {buildEquationFigure} from '../algebra/display';
import {listEquationLines, solveLinearEquation} from '../equations';
import {buildAnswer} from '../wording/answers';
import type {CountStory} from './countStory';

/** A proportion between a sample and a whole, with one cell of the whole unknown. */
export interface Estimation {
  story: CountStory;
  rowNames: [sample: string, whole: string];
  columnNames: [string, string];
  sample: [number, number];
  whole: [number, 'x'] | ['x', number];
  /** Why the two ratios are nearly equal. */
  basis: string;
}

function solveEstimation({
  sample,
  whole,
  story: {roundingExponent},
}: Estimation) {
  const proportion = `${whole.join(':')}=${sample.join(':')}`;
  const solution = solveLinearEquation(proportion)!;
  const estimate =
    roundingExponent === undefined
      ? solution.value
      : Polynomial.from(
          roundHalfUp(solution.value.coefficient, roundingExponent),
        );
  return {proportion, solution, estimate};
}

/** False when the estimate would need a rounding that the problem does not specify. */
export function hasWholeEstimate(estimation: Estimation): boolean {
  return (
    estimation.sample.every(count => count > 0) &&
    solveEstimation(estimation).estimate.isInteger
  );
}

export function buildEstimationDraft(estimation: Estimation): ExplanationDraft {
  const {story, rowNames, columnNames, sample, whole, basis} = estimation;
  const {counter} = story;
  const {proportion, solution, estimate} = solveEstimation(estimation);
  const share = Polynomial.from(sample[0]).div(sample[1]);
  const [part, base] = whole.map(cell =>
    cell === 'x' ? solution.value : Polynomial.from(cell),
  );
  const buildTable = (unknown: string) => ({
    type: 'table' as const,
    hasHeaderRow: true,
    hasHeaderColumn: true,
    rows: [
      ['', ...columnNames],
      [rowNames[0], ...sample.map(String)],
      [
        rowNames[1],
        ...whole.map(cell =>
          cell === 'x' ? {text: unknown, isHighlighted: true} : `${cell}`,
        ),
      ],
    ],
  });
  const answer = {
    ...buildAnswer(estimate, counter),
    text: `およそ${estimate}${counter}`,
  };
  return {
    hints: [
      {
        title: '調べた結果を見よう',
        body: `${columnNames[1].replace('全部', '調べた')}${sample[1]}${counter}に対して、${columnNames[0]}は${sample[0]}${counter}だったね。その割合は、どれだけかな。`,
        narration: '全部を調べなくても、一部の結果から全体の様子がわかるんだ。',
      },
      {
        title: '割合は変わる？',
        body: `${rowNames[0]}での割合と、${rowNames[1]}での割合には、どんな関係があるかな。`,
        narration: '表にして、どの数とどの数が対応するかを確かめよう。',
        figure: buildTable('?'),
      },
    ],
    hintValues: sample.map(String),
    steps: [
      {
        title: '比例式を作る',
        body: `${basis}求める数を$x$とすると、\n$${proportion}$`,
        narration: '表の2つの行を、同じ順にならべて等号で結ぶよ。',
        reason: `かたよりがなければ、${sample[1]}${counter}ごとにだいたい${sample[0]}${counter}という割合が、どこでも続くと考えられるからだよ。`,
        figure: buildTable('$x$'),
      },
      {
        title: '比例式を解く',
        body: `外側の積と内側の積は等しいから、方程式になおせる。${estimate.equals(solution.value) ? '' : '解を四捨五入しよう。'}推定した値なので「およそ」をつけるよ。\nおよそ □${counter}`,
        narration:
          'ぴったりその数とは限らないけれど、それに近いと考えられるんだね。',
        reason:
          '調べるたびに結果は少しずつ変わるから、わかるのはおよその値なんだ。',
        figure: buildEquationFigure(
          proportion,
          ...listEquationLines(solution, {endsWithBlank: true}),
        ),
      },
    ],
    answer,
    conclusion: {
      check: `割合は $${part}÷${base}=${share}$、$${sample[0]}÷${sample[1]}=${share}$`,
      takeaway: '調べた部分の割合を、全体にあてはめて推定する。',
      narration: `答えは、${answer.text}。2つの割合がそろっているね。`,
    },
    bindings: [{x: `${solution.value}`}],
    mistakes: [
      {
        name: '部分と全体の取りちがえ',
        answerText: `およそ${base.sub(part).abs().coefficient.round()}${counter}`,
        hint: `表の「${columnNames[0]}」と「${columnNames[1]}」の、どちらを求める問題かな。`,
      },
    ],
    simplerExplanations: [
      `${sample[1]}${counter}と${sample[0]}${counter}を1セットと考えよう。${rowNames[1]}は、そのセットのいくつ分かな。`,
      'よく混ぜたスープは、ひと口味見すれば、なべ全体の味がわかるね。それと同じ考え方だよ。',
    ],
    alternativeMethod: `割合$${share}$を先に求めて、${whole[0] === 'x' ? `${whole[1]}にかけて` : `${whole[0]}をその割合でわって`}もいいよ。`,
  };
}
