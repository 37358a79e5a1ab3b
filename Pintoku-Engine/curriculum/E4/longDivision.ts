import {
  formatDivision,
  formatDivisionCheck,
} from '../../rules/arithmetic/checks';
import {recognizeDivision} from '../../rules/arithmetic/divisionEnding';
import {varyDigits} from '../../rules/arithmetic/variation';
import {
  buildDivisionHints,
  buildDivisionSteps,
  listDivisionHintValues,
} from '../../rules/columnArithmetic/divisionSteps';
import {
  buildDivisionFigure,
  traceDivision,
} from '../../rules/columnArithmetic/divisionTrace';
import {buildQuotientAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const longDivision = defineUnit({
  id: 'E4/longDivision',
  grade: 'E4',
  topic: 'わり算の筆算',
  prerequisiteId: 'E3/divisionWithRemainder',
  keywords: ['筆算', 'わり算', '商', 'あまり'],
  examples: [
    '$72÷3$',
    '$745÷7$',
    '$317÷42$',
    '$952÷28$',
    '$87÷17$',
    '$8370÷27$',
  ],
  parentGuide: {
    method:
      '大きい位から「たてる・かける・ひく・おろす」をくり返します。2けたでわるときは、わる数を何十とみて商の見当をつけ、合わなければ1ずつ直します。',
    commonMistake:
      '商のとちゅうや終わりの0を書き忘れたり、あまりがわる数より大きいまま進んだりしがちです。',
    questions: [
      '「商は何の位からたつ？」',
      '「ひいた残りは、わる数より小さい？」',
    ],
  },

  recognizeProblem(problem) {
    const division = recognizeDivision(problem);
    return division?.isWhole
      ? traceDivision(division.dividend, division.divisor, 0)
      : null;
  },

  buildExplanation(trace) {
    const {dividend, divisor, quotient, remainder} = trace;
    const isExact = remainder.equals(0);
    return {
      hints: buildDivisionHints(trace),
      steps: buildDivisionSteps(trace, true),
      answer: buildQuotientAnswer(quotient, remainder),
      hintValues: listDivisionHintValues(trace),
      conclusion: {
        result: formatDivision(dividend, divisor, quotient, remainder),
        check: formatDivisionCheck(dividend, divisor, quotient, remainder),
        takeaway: '大きい位から「たてる・かける・ひく・おろす」をくり返そう。',
        narration: `答えは${buildQuotientAnswer(quotient, remainder).text}。割る数に商をかけ${isExact ? 'る' : 'て、あまりを足す'}と、もとの数に戻るね。`,
        figure: buildDivisionFigure(trace),
      },
      mistakes: [
        {
          name: '商の0の書き忘れ',
          answerText: buildQuotientAnswer(
            `${quotient}`.replace(/(?<=.)0/g, ''),
            remainder,
          ).text,
          hint: '商は何けたになるはずかな。分けられない位にも0をたてよう。',
        },
        {
          name: 'あまりがわる数より大きい',
          answerText: buildQuotientAnswer(
            quotient.sub(1).abs(),
            remainder.add(divisor),
          ).text,
          hint: `あまりの中に、まだ${divisor}が入るね。商を1大きくしてみよう。`,
        },
        {
          name: 'あまりの書き忘れ',
          answerText: `${quotient}`,
          hint: '最後のひき算で残った数も答えよう。',
        },
      ],
      simplerExplanations: [
        `${dividend}円を${divisor}人で分けると考えよう。大きいお金から配って、配れなくなったら両がえするよ。`,
        `右の数字は指でかくして、$${trace.rounds[0].partialDividend}÷${divisor}$だけ考えよう。`,
      ],
      alternativeMethod: `${divisor}の2倍、3倍、…を先に書き出しておいて、ひける数をそこから選んでもいいよ。`,
    };
  },

  generateSimilarProblems({divisor, quotient, remainder}, random) {
    const pickParts = (quotientTemplate: string, hasRemainder: boolean) => {
      const [right, result] = [divisor.slice(0, 3), quotientTemplate].map(
        template => Number(varyDigits(template, random)),
      );
      const rest = hasRemainder ? random.pickInteger(1, right - 1) : 0;
      return {left: right * result + rest, right, result, rest};
    };
    const formatProblem = ({left, right, rest}: ReturnType<typeof pickParts>) =>
      `筆算でしましょう。${rest ? 'あまりも求めましょう。' : ''}\n$${left}÷${right}$`;
    const template = `1${`${quotient}`.slice(1, 4)}`;
    const inverse = pickParts(template, true);
    return [
      formatProblem(pickParts(template, !remainder.equals(0))),
      formatDivision('□', inverse.right, inverse.result, inverse.rest),
      formatProblem(pickParts(template.length === 1 ? '11' : '101', true)),
    ];
  },
});
