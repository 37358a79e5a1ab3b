import {parseExpression} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {joinTerms, type Polynomial} from '../../math/Polynomial';
import {
  describeSubstitution,
  formatSubstitution,
} from '../../rules/algebra/display';
import {formatMultiplier} from '../../rules/algebra/structure';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {buildAreaFigure} from '../../rules/factoring/factorFigures';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {buildValueCheck} from '../../rules/rewriting/rewriteSlides';
import {buildAnswer, formatValue} from '../../rules/wording/answers';

/** target = squareCount × sum² + productCount × product. */
interface SymmetricQuestion {
  target: Polynomial;
  /** x＋y or x−y. */
  sum: Polynomial;
  product: Polynomial;
  values: {s: Polynomial; p: Polynomial};
  squareCount: Polynomial;
  productCount: Polynomial;
}

const symmetricQuestion = defineQuestion<SymmetricQuestion>({
  trigger: /[a-z][-+][a-z]=/,
  readQuestion(reader) {
    const [sum, s] = reader.takeValues(
      '(?<![\\da-z])([a-z][-+][a-z])=<number>',
    );
    const [product, p] = reader.takeValues('(?<![\\da-z])([a-z]{2})=<number>');
    const target = reader.takeValue('<expression>');
    reader.takeMatches(/式|値/);
    if (!s || !p || !target || `${sum.letters}` !== `${product.letters}`) {
      return null;
    }
    const squareCount = target.getCoefficient(sum.letters[0], 2);
    const productCount = target.sub(sum.pow(2).mul(squareCount)).div(product);
    return (
      !squareCount.isZero &&
      squareCount.isRational &&
      productCount.isRational && {
        target,
        sum,
        product,
        values: {s, p},
        squareCount,
        productCount,
      }
    );
  },
  buildExplanation({target, sum, product, values, squareCount, productCount}) {
    const formatWith = (base: string, other: Polynomial) =>
      joinTerms([
        `${formatMultiplier(squareCount)}${base}^2`,
        ...other.mul(productCount).splitTerms(),
      ]);
    const rewritten = formatWith(sum.toBase(), product);
    const substituted = formatSubstitution(
      formatWith('s', getValue('p')),
      values,
    );
    const result = getValue(substituted);
    const figure = buildAreaFigure(sum.splitTerms(), sum.splitTerms());
    return {
      hints: [
        {
          title: 'わかっているのは？',
          body: `わかっているのは、$${sum}$と$${product}$の値だね。この2つだけで、$${target}$を作れないかな。`,
          narration: '文字の値を1つずつ求めなくても、答えは出せるよ。',
        },
        {
          title: '2乗を作ろう',
          body: `$${sum}$を2乗すると、どんな項が出てくるかな。$${target}$とのちがいは何かな。`,
          narration:
            '図の4つの部分のうち、ほしい部分と、よぶんな部分を見分けよう。',
          figure,
        },
      ],
      steps: [
        {
          title: 'わかる形になおす',
          body: `$${sum.toBase()}^2=${sum.pow(2)}$で、求める式とのちがいは$${product}$の項だけ。その分を調整すれば等しくなる。`,
          narration: '展開すると、ちゃんともとの式にもどることを確かめよう。',
          reason: `$${sum}$と$${product}$だけの式にすれば、わかっている値をそのまま入れられるからだよ。`,
          figure: buildWorkingFigure(`${target}`, rewritten),
        },
        {
          title: 'まとまりごと代入する',
          body: `$${sum}$は$${values.s}$、$${product}$は$${values.p}$という1つの数だから、そのままおきかえられる。\n$${substituted}=\\square$`,
          narration: `和と積を、それぞれ1つの文字のように見るよ。${describeSubstitution([values.s, values.p])}`,
          reason:
            '等しいものどうしは、式の中で入れかえても値が変わらないからだよ。',
          figure,
        },
      ],
      answer: buildAnswer(result),
      conclusion: {
        check: buildValueCheck(parseExpression(substituted)!).check,
        takeaway: '値のわかるまとまりで、式を表しなおそう。',
        narration: `答えは$${result}$。乗法公式を、式を変形する道具として使ったね。`,
      },
      mistakes: [
        {
          name: '真ん中の項の書き忘れ',
          answerText: formatValue(values.s.pow(2).mul(squareCount)),
          hint: `$${sum.toBase()}^2$を展開すると、$${product}$の項も出てくるよ。`,
        },
      ],
      simplerExplanations: [
        `まず$${sum.toBase()}^2$の値を求めよう。そこから$${product}$をいくつ分たすか、ひくかを考えるんだ。`,
        '$(10+1)^2$は$10^2+1^2$より、$10×1$の2つ分だけ大きいね。そのずれをなおす計算だよ。',
      ],
      alternativeMethod: `$${sum.toBase()}^2=${sum.pow(2)}$の両辺にわかる値を入れ、方程式のように考えてもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const formatProblem = (sum: string, sign: string, target: string) =>
      `$${sum}=${random.pickInteger(5, 8)}$，$xy=${sign}${random.pickInteger(2, 6)}$ のとき，$${target}$ の値を求めなさい。`;
    return [
      formatProblem('x+y', '', 'x^2+y^2'),
      formatProblem('x-y', '', 'x^2+y^2'),
      formatProblem('x+y', '-', 'x^2-xy+y^2'),
    ];
  },
});

export const symmetricExpressions = defineUnitFromForms({
  id: 'J3/symmetricExpressions',
  grade: 'J3',
  topic: '和と積から求める式の値',
  prerequisiteId: 'J3/expansion',
  keywords: ['式の値', 'xy='],
  examples: ['$x+y=6$，$xy=4$のとき，$x^2+y^2$の値を求めなさい。'],
  parentGuide: {
    method:
      '文字の値を1つずつ求めず、乗法公式を使って、値のわかっている和と積だけの式になおしてから代入します。',
    commonMistake:
      '「2乗の和」と「和の2乗」を、同じものと考えてしまいがちです。',
    questions: [
      '「和を2乗すると、どんな項が出てくる？」',
      '「よぶんなのは、どの部分？」',
    ],
  },
  forms: [symmetricQuestion],
});
