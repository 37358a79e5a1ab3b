import Fraction from 'fraction.js';
import {getPowerOfTen, getTrailingExponent} from '../../math/decimals';
import {
  formatDivision,
  formatDivisionCheck,
} from '../../rules/arithmetic/checks';
import {recognizeDivision} from '../../rules/arithmetic/divisionEnding';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {
  buildDivisionFigure,
  traceDivision,
} from '../../rules/columnArithmetic/divisionTrace';
import {buildQuotientAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const trailingZeroDivision = defineUnit({
  id: 'E4/trailingZeroDivision',
  grade: 'E4',
  topic: '終わりに0のある数のわり算',
  prerequisiteId: 'E3/divisionWithRemainder',
  keywords: ['わり算のきまり', '何十でわる'],
  examples: ['$7200÷600$', '$80÷20$', '$170÷30$'],
  parentGuide: {
    method:
      '10や100のたばで数え直すと、小さい数のわり算になります。わられる数とわる数を同じ数でわっても商は変わりませんが、あまりはたばの数なので、もとの大きさにもどします。',
    commonMistake: '0を消したまま、あまりを答えてしまいがちです。',
    questions: [
      '「10円玉（100円玉）で考えると何÷何？」',
      '「そのあまりは、何が何こ？」',
    ],
  },

  recognizeProblem(problem) {
    const division = recognizeDivision(problem);
    if (!division?.isWhole || division.isColumn) {
      return null;
    }
    const [dividend, divisor] = [division.dividend, division.divisor].map(
      text => new Fraction(text),
    );
    const zeroCount = Math.min(...[dividend, divisor].map(getTrailingExponent));
    return zeroCount > 0 ? {dividend, divisor, zeroCount} : null;
  },

  buildExplanation({dividend, divisor, zeroCount}) {
    const unit = getPowerOfTen(zeroCount);
    const trace = traceDivision(
      `${dividend.div(unit)}`,
      `${divisor.div(unit)}`,
      0,
    );
    const {quotient} = trace;
    const remainder = trace.remainder.mul(unit);
    const core = `${trace.dividend}÷${trace.divisor}`;
    const zeros = `\\cancel{${'0'.repeat(zeroCount)}}`;
    const answer = buildQuotientAnswer(quotient, remainder);
    const lastStep = remainder.equals(0)
      ? {
          title: '小さい数でわる',
          body: `商は「いくつ分とれるか」だから、消した0はもどさないよ。\n$${core}=□$`,
          narration: `${trace.dividend}の中に、${trace.divisor}はいくつあるかな。それが、そのまま答えになるよ。`,
          reason: `${unit}のたばで数えても、1ずつ数えても、とれる回数は同じだからだよ。`,
          figure: buildDivisionFigure(trace, {
            roundCount: trace.rounds.length - 1,
            pendingDigit: '□',
          }),
        }
      : {
          title: 'あまりの大きさ',
          body: `${formatDivision(trace.dividend, trace.divisor, quotient, trace.remainder)}。このあまりは、${unit}が${trace.remainder}こという意味だよ。\n${formatDivision(dividend, divisor, '□', '□')}`,
          narration: `商はそのままでいいけれど、余ったのは${unit}の束だね。あまりは、もとの大きさに戻そう。`,
          reason: `${unit}のたばで数えていたから、残ったのもたばだよ。あまりには、消した分の0をつけるんだ。`,
          figure: buildDivisionFigure(trace),
        };
    return {
      hints: [
        {
          title: '終わりの0に注目',
          body: `${dividend}も${divisor}も、終わりに0があるね。\nどちらも何のたばで数えられるかな。`,
          narration:
            'お金で考えてみよう。どちらもぴったり払える、いちばん大きいまとまりは何かな。',
        },
        {
          title: `${unit}のたばで考えよう`,
          body: `${dividend}は、${unit}のたばが${trace.dividend}こ。\n${divisor}は、${unit}のたばが何こかな。`,
          narration: '束の数どうしで考えると、どんなわり算になるかな。',
          figure: {
            type: 'table',
            hasHeaderColumn: true,
            rows: [
              ['もとの数', `${dividend}`, `${divisor}`],
              [
                `${unit}のたば`,
                trace.dividend,
                {text: '?', isHighlighted: true},
              ],
            ],
          },
        },
      ],
      steps: [
        {
          title: '0を同じ数ずつ消す',
          body: `わられる数とわる数を同じ数でわっても、商は変わらないよ。\n両方を${unit}でわって、$${core}$にしよう。`,
          narration: `どちらからも、0を${zeroCount}個ずつ消そう。片方だけ多く消すと、商が変わってしまうよ。`,
          reason: `${dividend}から${divisor}ずつとるのは、${trace.dividend}たばから${trace.divisor}たばずつとるのと同じだからだよ。`,
          figure: buildWorkingFigure(
            `${trace.dividend}${zeros}÷${trace.divisor}${zeros}`,
          ),
        },
        lastStep,
      ],
      answer,
      hintValues: [trace.dividend],
      conclusion: {
        result: formatDivision(dividend, divisor, quotient, remainder),
        check: formatDivisionCheck(dividend, divisor, quotient, remainder),
        takeaway: remainder.equals(0)
          ? '両方を同じ数でわっても、商は変わらないよ。'
          : '商はそのまま、あまりには消した0をつけよう。',
        narration: `答えは${answer.text}。もとの数で確かめの計算をすると、0の数の間違いに気づけるよ。`,
      },
      mistakes: [
        {
          name: 'あまりの0のつけ忘れ',
          answerText: buildQuotientAnswer(quotient, trace.remainder).text,
          hint: `あまりは、${unit}のたばの数になっていないかな。`,
        },
        {
          name: '商に0をつける',
          answerText: buildQuotientAnswer(quotient.mul(unit), remainder).text,
          hint: `${divisor}にその数をかけると、${dividend}をこえてしまうよ。`,
        },
      ],
      simplerExplanations: [
        `${dividend}円で、${divisor}円の品物が何こ買えるかを考えてみよう。`,
        '$6÷2$も$60÷20$も、商は同じだね。10円玉6まいを2まいずつ分けるのと同じだからだよ。',
      ],
      alternativeMethod: `$${divisor}×□$が${dividend}をこえない、いちばん大きい□をさがしてもいいよ。`,
    };
  },

  generateSimilarProblems({zeroCount}, random) {
    const unit = 10 ** Math.min(zeroCount, 3);
    const count = random.pickInteger(3, 9);
    const pickCount = () => count * random.pickInteger(3, 9);
    const leftCount = pickCount();
    return [
      `$${pickCount() * unit}÷${count * unit}$`,
      `$${leftCount * unit}÷${count * unit}=${leftCount}÷□$`,
      `あまりも求めましょう。\n$${(pickCount() + random.pickInteger(1, count - 1)) * unit}÷${count * unit}$`,
    ];
  },
});
