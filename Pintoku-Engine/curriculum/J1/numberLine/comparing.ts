import {formatLatex} from '@pintoku/common';
import {getValue} from '../../../math/evaluatePolynomial';
import {formatList} from '../../../rules/algebra/display';
import {pickDistinct} from '../../../rules/algebra/practice';
import {
  buildOrderingEnd,
  hasRootItem,
  readOrdering,
  type Ordering,
} from '../../../rules/ordering/orderingForms';
import {defineQuestion} from '../../../rules/questions/problemForms';
import {buildNumberLine} from '../../../rules/rewriting/figures';

export const comparingQuestion = defineQuestion<Ordering>({
  trigger: /[-+]/,
  readQuestion(reader) {
    const ordering = readOrdering(reader);
    return ordering && !hasRootItem(ordering) && ordering;
  },
  buildExplanation(ordering) {
    const values = ordering.items.map(getValue);
    const labels = ordering.items.map(item => `$${formatLatex(item)}$`);
    const end = buildOrderingEnd(
      ordering,
      '負の数は、絶対値が大きいほど小さい。',
    );
    return {
      ...end,
      hints: [
        {
          title: '0の右か左か',
          body: `${labels[0]}と${labels[1]}は、数直線で0の右と左のどちらにあるかな。`,
          narration: '数字の大きさだけで決めてはいけないよ。まず符号を見よう。',
        },
        {
          title: '0からの距離',
          body: `数直線に点をとってみよう。${labels[0]}と${labels[1]}では、どちらが0から遠いかな。`,
          narration:
            '0からの距離が絶対値だったね。向きと距離がわかれば、点の位置が決まるよ。',
          figure: buildNumberLine(values),
        },
      ],
      steps: [
        {
          title: '符号と絶対値に分ける',
          body: `符号は0から見た向き、絶対値は0からの距離を表す。絶対値は順に${formatList(values.map(value => value.abs()))}だね。`,
          narration:
            '分数や小数がまじっているときは、同じ形にそろえるとくらべやすいよ。',
          reason:
            '向きと距離の2つがわかれば、数直線の上の位置が1つに決まるからだよ。',
          figure: {
            type: 'table',
            hasHeaderRow: true,
            rows: [
              ['数', '0から見て', '絶対値'],
              ...values.map((value, index) => [
                labels[index],
                ['左', '同じ', '右'][value.compare(0) + 1],
                `$${value.abs()}$`,
              ]),
            ],
          },
        },
        ...end.steps,
      ],
      simplerExplanations: [
        `${labels[0]}と${labels[1]}を気温だと思おう。寒いほうが、小さい数だよ。`,
        '地下5階と地下2階では、数字の大きい地下5階のほうが下にあるね。負の数も同じだよ。',
      ],
      alternativeMethod: `${labels[0]}から${labels[1]}をひいて、差が正なら前の数が大きい、と調べてもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const [a, b, c] = pickDistinct(random, [3, 4, 5, 7, 8, 9], 3);
    return [
      `$-${a}$，$-${b}$ の大小を，不等号を使って表しなさい。`,
      `$-0.${a}$，$0.${b}$，$-1.${c}$，$0$ を，小さい順に並べなさい。`,
      `$-\\frac{${a - 1}}{${a}}$，$-\\frac{${c - 1}}{${c}}$ の大小を，不等号を使って表しなさい。`,
    ];
  },
});
