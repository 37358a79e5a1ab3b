import {Polynomial} from '../../math/Polynomial';
import {defineQuestion} from '../questions/problemForms';
import {buildAnswer, formatValue} from '../wording/answers';
import {buildValueTable} from './graphFigure';
import {FUNCTION_KINDS, readFunctionOfKind} from './schoolFunction';

// prettier-ignore
const RELATIONS = {
  proportional: {name: 'に比例', formula: '決まった数×$x$', rule: '$y÷x$の商はいつも同じだから、$x$と$y$は同じ割合で変わるよ。', scene: '同じおかしを買う数をふやすと、代金はどう変わるかな。', takeaway: '比例では、$x$と$y$は同じ倍率で変わるよ。'},
  inverse: {name: 'に反比例', formula: '決まった数÷$x$', rule: '$x×y$の積はいつも同じだから、$x$にかけた数で$y$をわることになるよ。', scene: '1本のジュースを分ける人数をふやすと、1人分はどう変わるかな。', takeaway: '反比例では、$y$の倍率は$x$の倍率の逆数だよ。'},
  quadratic: {name: 'の2乗に比例', formula: '$a×x×x$', rule: '式の中で$x$を2回かけているから、$x$の倍率も2回かかるよ。', scene: '正方形の1辺をのばすと、面積はどう変わるかな。', takeaway: '2乗に比例する関数では、$y$の倍率は$x$の倍率の2乗。'},
};

/** 「xの値が3倍になると，yの値は何倍になりますか」 */
export function defineScalingQuestion(kind: keyof typeof RELATIONS) {
  const {name, formula, rule, scene, takeaway} = RELATIONS[kind];
  const {exponent} = FUNCTION_KINDS[kind];
  const formatProblem = (factor: string | number) =>
    `$y$が$x$${name}するとき、$x$の値が${formatValue(factor)}倍になると、$y$の値は何倍になりますか。`;
  return defineQuestion({
    trigger: /何倍/,
    readQuestion(reader) {
      const factor = reader.takeValue(
        'x(?:の値)?[がを]<number>倍に?(?:なる|する|なった|した)(?:とき|と)',
      );
      const request = reader.takeMatch(/(?:対応する)?y(?:の値)?は,?何倍/);
      const relation =
        reader.takeMatch(
          `y[はが]x${name}(?:する|して(?:いる|います|いて)|します|し)`,
        ) ?? readFunctionOfKind(reader, kind);
      return (
        request &&
        relation &&
        factor?.isRational &&
        factor.compare(0) > 0 &&
        !factor.equals(1) &&
        factor
      );
    },
    buildExplanation(factor) {
      const reciprocal = Polynomial.from(1).div(factor);
      const result = exponent < 0 ? reciprocal : factor.pow(exponent);
      const sample = result.getDenominator().mul(2);
      const factorText = formatValue(factor);
      const buildTable = (y: Polynomial | '?', label: string) => ({
        ...buildValueTable([
          {x: 1, y: sample},
          {x: factor, y},
        ]),
        arrows: [
          {
            side: 'above' as const,
            fromIndex: 1,
            toIndex: 2,
            label: `${factorText}倍`,
          },
          {side: 'below' as const, fromIndex: 1, toIndex: 2, label},
        ],
      });
      const answer = buildAnswer(result, '倍');
      const scaled = sample.mul(result);
      return {
        hints: [
          {
            title: '式を思い出そう',
            body: `$y$が$x$${name}するとき、$y$はどんな式で求められたかな。`,
            narration: '式がわかれば、変わり方は自分で調べられるよ。',
          },
          {
            title: '数でためそう',
            body: `たとえば、$x$が1のとき$y$が${sample}だとしよう。\n$x$が${factorText}のとき、$y$はいくつかな。`,
            narration: 'はじめの数は、計算しやすい数に決めていいよ。',
            figure: buildTable('?', '?倍'),
          },
        ],
        steps: [
          {
            title: '表でくらべる',
            body: `${rule}$y$は${sample}から${scaled}になるね。\n$${scaled}÷${sample}=□$`,
            narration: '何倍かは、変わった後の値を、もとの値でわって求めるよ。',
            reason: `$y$は「${formula}」で求めるから、はじめの数を変えても、何倍になるかは同じなんだ。`,
            figure: buildTable(scaled, '□倍'),
          },
        ],
        answer,
        conclusion: {
          check: `$${sample}×${result}=${scaled}$`,
          takeaway,
          narration: `答えは${answer.text}。迷ったら、簡単な数で表を作ってみよう。`,
          figure: buildTable(scaled, answer.text),
        },
        mistakes: [factor, reciprocal, factor.mul(2)].map(value => ({
          name: '変わり方の取りちがえ',
          answerText: buildAnswer(value, '倍').text,
          hint: `「${formula}」の$x$に1と${factorText}を入れて、くらべてみよう。`,
        })),
        simplerExplanations: [
          scene,
          '$x$が1、2、3のときの$y$を表に書いて、横に見てみよう。',
        ],
        alternativeMethod: `「${formula}」の$x$を、$x×${factor}$に置きかえて考えてもいいよ。`,
      };
    },
    generateSimilarProblems: (_factor, {pickInteger}) => [
      formatProblem(pickInteger(2, 9)),
      formatProblem(`\\frac{1}{${pickInteger(2, 5)}}`),
      formatProblem(`\\frac{2}{${2 * pickInteger(1, 4) + 1}}`),
    ],
  });
}
