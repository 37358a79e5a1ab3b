import {getValue} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import {buildAreaFigure} from '../../rules/factoring/factorFigures';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {buildListAnswer} from '../../rules/wording/answers';

const BLANK_SQUARE_PATTERN = /(?<![!-~])x\^2([-+])(\d{0,3})x\+□=\(x\1□\)\^2/;

const blankSquareQuestion = defineQuestion<{sign: string; half: Polynomial}>({
  trigger: BLANK_SQUARE_PATTERN,
  readQuestion(reader) {
    const [, sign, digits] = reader.takeMatch(BLANK_SQUARE_PATTERN)!;
    reader.takeMatches(/□に(?:あてはまる|入る)正の数|式/);
    return (
      Number(digits || 1) > 0 && {sign, half: getValue(digits || '1').div(2)}
    );
  },
  buildExplanation({sign, half}) {
    const coefficient = half.mul(2);
    const base = getValue(`x${sign}${half}`);
    const terms = base.splitTerms();
    const letterTerms = ['x', `${sign}a`].map(getValue);
    return {
      hints: [
        {
          title: '平方の公式を思い出そう',
          body: `$(x${sign}a)^2$を展開すると、$x$の係数と最後の項は、それぞれどうなるかな。`,
          narration: '右辺を展開したつもりになって、左辺とくらべよう。',
        },
        {
          title: '$x$の係数に注目',
          body: `$${coefficient}$は、かっこの中の数の何倍にあたるかな。`,
          narration: '2つある空らんのうち、かっこの中のほうが先に決まるよ。',
          figure: buildAreaFigure(letterTerms, letterTerms, 'cells'),
        },
      ],
      steps: [
        {
          title: '半分にして、2乗する',
          body: `展開すると、$x$の係数はかっこの中の数の2倍、最後の項はその2乗になる。だから$${coefficient}$の半分をもとに考えよう。\n$${base.pow(2).sub(half.pow(2))}+\\square =(x${sign}\\square )^2$`,
          narration:
            '$x$の項を半分ずつ縦と横に置くと、すみに入る数が決まるね。',
          reason: `同じ式どうしの積では、$x$の項が2つできる。合わせて$${coefficient}$になるから、1つ分はその半分なんだ。`,
          figure: buildAreaFigure(letterTerms, letterTerms),
        },
      ],
      answer: buildListAnswer([half.pow(2), half]),
      conclusion: {
        check: `$${base.toBase()}^2=${base.pow(2)}$`,
        takeaway: '係数の半分の2乗をたすと、2乗の形になる。',
        narration: 'この変形は、二次方程式を解くときに使うよ。',
        figure: buildAreaFigure(terms, terms),
      },
      mistakes: [
        {
          name: '半分にし忘れる',
          answerText: buildListAnswer([coefficient.pow(2), coefficient]).text,
          hint: `右辺を展開すると、$x$の係数は$${coefficient}$になるかな。`,
        },
      ],
      simplerExplanations: [
        `同じ数を2つたすと$${coefficient}$になるよ。その数と、その数どうしの積を考えよう。`,
        '$(x+10)^2=x^2+20x+100$では、20の半分が10で、その2乗が100だね。',
      ],
      alternativeMethod: `かっこの中の数を$a$とおいて右辺を展開し、左辺と係数をくらべてもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const formatProblem = (sign: string, parity: number) =>
      `□にあてはまる数を求めなさい。\n$x^2${sign}${2 * random.pickInteger(2, 8) + parity}x+\\square =(x${sign}\\square )^2$`;
    return [
      formatProblem('+', 0),
      formatProblem('-', 0),
      formatProblem('+', 1),
    ];
  },
});

export const completingSquare = defineUnitFromForms({
  id: 'J3/completingSquare',
  grade: 'J3',
  topic: '平方の形をつくる',
  prerequisiteId: 'J3/expansion',
  keywords: ['平方完成', '平方の形'],
  examples: [
    '□にあてはまる数を求めなさい。\n$x^2+10x+\\square =(x+\\square )^2$',
  ],
  parentGuide: {
    method:
      '平方の公式を逆に見て、「係数の半分の2乗」をたすと式が2乗の形になることを学びます。解の公式のもとになる変形です。',
    commonMistake: '係数を半分にせず、そのまま2乗してしまいがちです。',
    questions: [
      '「右辺を展開すると、どうなる？」',
      '「先に決まるのは、どちらの空らん？」',
    ],
  },
  forms: [blankSquareQuestion],
});
