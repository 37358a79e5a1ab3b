import Fraction from 'fraction.js';
import {formatDivisionCheck} from '../../rules/arithmetic/checks';
import {buildNumberBond} from '../../rules/arithmetic/counterFigures';
import {recognizeDivision} from '../../rules/arithmetic/divisionEnding';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {buildBlocksFigure} from '../../rules/arithmetic/placeValueFigures';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const splitDivision = defineUnit({
  id: 'E3/splitDivision',
  grade: 'E3',
  topic: '大きい数のわり算',
  prerequisiteId: 'E3/division',
  keywords: ['わり算', '位ごと', '暗算'],
  examples: ['$69÷3$', '暗算でしましょう。$72÷4$'],
  parentGuide: {
    method:
      'わられる数を「何十」と残りに分け、それぞれをわってから合わせます。4年生のわり算の筆算のもとになる考え方です。',
    commonMistake: '何十をわった答えを1けたの数のまま合わせてしまいがちです。',
    questions: [
      '「10のたばは、1人に何たば配れる？」',
      '「残りは何こで、1人に何こ？」',
    ],
  },

  recognizeProblem(problem) {
    const division = recognizeDivision(problem);
    if (
      division?.ending !== 'exact' ||
      !division.isWhole ||
      division.isColumn
    ) {
      return null;
    }
    const [dividend, divisor] = [division.dividend, division.divisor].map(
      Number,
    );
    const rest = dividend % (divisor * 10);
    const isMental =
      rest < 10 || problem.calculation?.instruction.method !== undefined;
    return dividend < 100 && rest > 0 && rest < dividend && isMental
      ? {dividend, divisor, rest}
      : null;
  },

  buildExplanation({dividend, divisor, rest}) {
    const tens = dividend - rest;
    const [tensQuotient, onesQuotient, quotient] = [tens, rest, dividend].map(
      value => value / divisor,
    );
    const split = `\\markA{${tens}÷${divisor}}+\\markB{${rest}÷${divisor}}`;
    return {
      hints: [
        {
          title: '10のたばで考えよう',
          body: `${dividend}まいの色紙を${divisor}人で分けると考えよう。\n10のたばは、1人に何たば配れるかな。`,
          narration: `${divisor}の段の九九では、${dividend}まで届かないね。まず、10の束のまま配ってみよう。`,
          figure: buildBlocksFigure([new Fraction(dividend)], 1),
        },
        {
          title: `${dividend}を分けよう`,
          body: `たばのまま配れるのは${tens}まい。\n${dividend}は、${tens}といくつかな。`,
          narration: '束で配る分と、ばらで配る分に分けて考えよう。',
          figure: buildNumberBond([dividend, '÷', divisor], 0, [tens, '?']),
        },
      ],
      steps: [
        {
          title: 'それぞれわる',
          body: `2回に分けて配っても、1人分は同じだよ。\nたばは$${tens}÷${divisor}=${tensQuotient}$、ばらは$${rest}÷${divisor}=${onesQuotient}$`,
          narration: `${tens / 10}束を${divisor}人で分けると、1人${tensQuotient}枚。ばらの${rest}枚は、九九で分けられるね。`,
          reason: `${tens}も${rest}も${divisor}でわりきれるから、べつべつに分けるとかんたんなんだ。`,
          figure: buildWorkingFigure(`${dividend}÷${divisor}`, split),
        },
        {
          title: '1人分を合わせる',
          body: `たばでもらった分と、ばらでもらった分を合わせると1人分だね。\n$${tensQuotient}+${onesQuotient}=□$`,
          narration: `1人がもらったのは、${tensQuotient}枚と${onesQuotient}枚。合わせて何枚かな。`,
          reason: `${tensQuotient}まいも${onesQuotient}まいも、同じ1人がもらった分だからたすんだ。`,
          figure: buildWorkingFigure(
            split,
            `\\markA{${tensQuotient}}+\\markB{${onesQuotient}}`,
          ),
        },
      ],
      answer: buildAnswer(quotient),
      conclusion: {
        result: `$${dividend}÷${divisor}=${quotient}$`,
        check: formatDivisionCheck(dividend, divisor, quotient, 0),
        takeaway: '大きい数は、何十とのこりに分けてわろう。',
        narration: `答えは${quotient}。${divisor}人分を集めると、${dividend}に戻るね。`,
      },
      mistakes: [
        {
          name: 'ばらのわり忘れ',
          answerText: `${tensQuotient + rest}`,
          hint: `ばらの${rest}まいも、${divisor}人で分けたかな。`,
        },
        {
          name: '位のとりちがえ',
          answerText: `${tensQuotient / 10 + onesQuotient}`,
          hint: '1たばは10まいだよ。たばの数を、まい数になおそう。',
        },
      ],
      simplerExplanations: [
        `${dividend}円を10円玉と1円玉で用意して、10円玉から${divisor}人に配ってみよう。`,
        `まず$${tens}÷${divisor}$だけ考えよう。10が${tens / 10}こあるね。`,
      ],
      alternativeMethod: `$${divisor}×10=${divisor * 10}$から${divisor}ずつふやして、${dividend}になるところをさがしてもいいよ。`,
    };
  },

  generateSimilarProblems(_division, random) {
    const divisor = random.pickInteger(2, 3);
    const pickDividend = () =>
      divisor * (random.pickInteger(1, 3) * 10 + random.pickInteger(1, 3));
    return [
      `$${pickDividend()}÷${divisor}$`,
      `$□×${divisor}=${pickDividend()}$`,
      `暗算でしましょう。\n$${divisor * random.pickInteger(15, 19)}÷${divisor}$`,
    ];
  },
});
