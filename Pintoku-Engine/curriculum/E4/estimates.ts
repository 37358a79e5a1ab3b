import Fraction from 'fraction.js';
import {
  getLeadingExponent,
  isTerminating,
  roundDown,
  roundHalfUp,
} from '../../math/decimals';
import {hasOtherResultName} from '../../problem/resultNames';
import {evaluateLatex} from '../../rules/arithmetic/evaluation';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {buildPlaceChart} from '../../rules/arithmetic/placeValueFigures';
import {varyDigits} from '../../rules/arithmetic/variation';
import {
  formatRoundingTarget,
  getKeptExponent,
  ROUNDING_WORDS,
  takeRoundingTarget,
  type RoundingTarget,
} from '../../rules/shortQuestions/roundingTarget';
import {
  DECIMAL,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {getPlaceName} from '../../rules/wording/places';
import {defineUnit} from '../unit';

function roundOperands(expression: string, target: RoundingTarget): string {
  return expression.replace(
    /[\d.]+/g,
    text =>
      `${roundHalfUp(new Fraction(text), getKeptExponent(target, new Fraction(text)))}`,
  );
}

export const estimates = defineUnit({
  id: 'E4/estimates',
  grade: 'E4',
  topic: 'がい数を使った見積もり',
  prerequisiteId: 'E4/rounding',
  keywords: ['見積も', 'がい算', 'がい数'],
  examples: [
    '四捨五入して千の位までのがい数にして、和を見積もりましょう。\n$3820+5190$',
    '上から1けたのがい数にして、積を見積もりましょう。\n$412×78$',
    '上から1けたのがい数にして、商を見積もりましょう。\n$5932÷29$',
  ],
  parentGuide: {
    method:
      '計算する前にそれぞれの数をがい数にして、暗算でおよその答えを出します。買い物や、筆算の答えのたしかめに役立ちます。',
    commonMistake: '先に正確に計算してから、答えを四捨五入してしまいがちです。',
    questions: [
      '「それぞれ、およそいくつ？」',
      '「本当の答えは、見積もりより大きそう？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const target =
      problem.sentence.includes('がい数') && takeRoundingTarget(reader);
    const expression =
      target &&
      reader.takeMatch(
        String.raw`${DECIMAL}(?:[-+×÷](?:${DECIMAL}|\([-+\d]+\))){1,3}`,
      )?.[0];
    // 和を四捨五入する rounds the result instead, as does がい数で求める for a product or quotient.
    const roundsFirst =
      /見[積つ]も|[が概]い?算|がい数にして/.test(problem.sentence) ||
      !/[×÷]|(?:[和差]|答え)を,?(?:四捨五入|[^。]*がい数にし)/.test(
        problem.sentence,
      );
    if (
      !target ||
      !expression ||
      !roundsFirst ||
      hasOtherResultName(problem.sentence, expression) ||
      !reader.isFullyRead(
        `${ROUNDING_WORDS}|見[積つ]も(?:りなさい|ると|り)|[が概]い?算|計算|[和差積商式や]`,
      )
    ) {
      return null;
    }
    const rounded = roundOperands(expression, target);
    return isTerminating(evaluateLatex(rounded).value, 3)
      ? {expression, target, rounded}
      : null;
  },

  buildExplanation({expression, target, rounded}) {
    const [operands, roundedOperands] = [expression, rounded].map(latex =>
      latex.match(/[\d.]+/g)!,
    );
    const first = new Fraction(operands[0]);
    const checkedExponent = getKeptExponent(target, first) - 1;
    const [exact, estimate] = [expression, rounded].map(
      latex => evaluateLatex(latex).value,
    );
    const exactText = isTerminating(exact)
      ? `${exact}`
      : `${roundDown(exact, Math.min(-1, getLeadingExponent(exact) - 1))}…`;
    return {
      hints: [
        {
          title: '計算する前に',
          body: `$${expression}$のおよその答えを、楽に出したいね。\nがい数にするのは、計算の前かな、後かな。`,
          narration: '見積もりは、暗算でさっと出すためのものだよ。',
        },
        {
          title: 'がい数にしよう',
          body: `${formatRoundingTarget(target)}のがい数にするよ。\n${first}の${getPlaceName(checkedExponent)}は、切り上げかな、切り捨てかな。`,
          narration: '残す位の1つ下の数字を見るんだったね。',
          figure: buildPlaceChart([first], [checkedExponent]),
        },
      ],
      steps: [
        {
          title: 'それぞれがい数にする',
          body: `先に四捨五入すると、暗算できる数になるよ。\n${operands.map((operand, index) => `${operand}は約${roundedOperands[index]}`).join('、')}`,
          narration: 'どの数も、同じやり方でがい数にしよう。',
          reason: `${operands[0]}と${roundedOperands[0]}のように近い数で計算すれば、答えも本当の答えに近くなるからだよ。`,
          figure: {
            type: 'table',
            hasHeaderColumn: true,
            rows: [
              ['もとの数', ...operands],
              [
                'がい数',
                ...roundedOperands.map(text => ({text, isHighlighted: true})),
              ],
            ],
          },
        },
        {
          title: 'がい数で計算する',
          body: `終わりの0はまとまりと考えると、かんたんに計算できるね。\n$${rounded}=□$`,
          narration: '0の数に気をつけて、暗算してみよう。',
          reason: `求めるのはおよその答えだから、$${expression}$のかわりに$${rounded}$を計算すればいいんだ。`,
          figure: buildWorkingFigure(
            rounded.replace(/(?<=\d)0+(?![\d.])/g, '\\markB{$&}'),
            '□',
          ),
        },
      ],
      answer: buildAnswer(estimate),
      conclusion: {
        result: `約${estimate}`,
        check: `本当の答えは${exactText}`,
        takeaway: '見積もりは、先にがい数にしてから計算しよう。',
        narration: `答えは、約${estimate}。細かく計算しなくても、およその大きさが分かったね。`,
      },
      mistakes: [
        ...(isTerminating(exact)
          ? [
              {
                name: 'がい数にせずに計算する',
                answerText: `${exact}`,
                hint: 'それは正確な答えだね。先にがい数にしてから計算しよう。',
              },
            ]
          : []),
        ...[estimate.mul(10), estimate.div(10)].map(value => ({
          name: '0の数のまちがい',
          answerText: `${value}`,
          hint: `$${rounded}$の、0の数を数えなおそう。`,
        })),
      ],
      simplerExplanations: [
        '198円と305円の品物なら、だいたい200円と300円と考えるね。それと同じだよ。',
        `まず${first}だけを、${formatRoundingTarget(target)}のがい数にしてみよう。`,
      ],
      alternativeMethod: `数直線で、${first}がどのがい数に近いかを見てから計算してもいいよ。`,
    };
  },

  generateSimilarProblems({target}, random) {
    const formatProblem = (chosen: RoundingTarget, expression: string) =>
      `四捨五入して${formatRoundingTarget(chosen)}のがい数にして、答えを見積もりましょう。\n$${expression}$`;
    const pickTail = (length: number) => varyDigits('1'.repeat(length), random);
    if ('significantDigits' in target) {
      const leading = {significantDigits: 1};
      return [
        formatProblem(leading, `${pickTail(3)}×${pickTail(2)}`),
        formatProblem(
          leading,
          `61${pickTail(2)}÷${random.pickItem([19, 21, 28, 32])}`,
        ),
        formatProblem(leading, `${pickTail(4)}×${pickTail(3)}`),
      ];
    }
    const exponent = Math.max(1, target.exponent);
    const [first, second, third] = [
      exponent + 1,
      exponent + 1,
      exponent + 2,
    ].map(pickTail);
    return [
      formatProblem({exponent}, `${first}+${second}`),
      formatProblem({exponent}, `${third}-${first}`),
      formatProblem({exponent}, `${third}-${second}+${first}`),
    ];
  },
});
