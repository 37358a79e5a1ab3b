import {getValue} from '../../math/evaluatePolynomial';
import {findMeasurementUnit} from '../../math/measurementUnits';
import {Polynomial} from '../../math/Polynomial';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
import {defineQuestion} from '../../rules/questions/problemForms';
import type {QuestionReader} from '../../rules/questions/QuestionReader';
import {buildAnswer} from '../../rules/wording/answers';

/** A quantity in one letter, and the factor that turns it into the one asked for. */
interface ScaledQuantity {
  letter: string;
  unit: string;
  resultUnit: string;
  factor: Polynomial;
  /** The first hint, and its answer. */
  question: string;
  fact: string;
  mistakenFactor: Polynomial;
}

const MEASURE = '(?:[ckm]?m|[km]?g|[dm]?L|時間|分|秒)(?![Lg])';
const LETTER = '(?<![\\da-z)}])([a-cnpqtx-z])';

function readShare(reader: QuestionReader): ScaledQuantity | null {
  const match = reader.takeMatch(
    `${LETTER}(${MEASURE}|[円人個])の([1-9]\\d?)(%|割)(?:の(?:金額|重さ|人数|長さ|量))?`,
  );
  if (!match) {
    return null;
  }
  const [, letter, unit, amount, rateUnit] = match;
  const [denominator, otherDenominator] =
    rateUnit === '%' ? [100, 10] : [10, 100];
  reader.takeMatch(`何${unit}`);
  return {
    letter,
    unit,
    resultUnit: unit,
    factor: getValue(amount).div(denominator),
    question: `1${rateUnit}は、全体をいくつに分けた1つ分かな。`,
    fact: `${amount}${rateUnit}は全体の$\\frac{${amount}}{${denominator}}$`,
    mistakenFactor: getValue(amount).div(otherDenominator),
  };
}

function readConversion(reader: QuestionReader): ScaledQuantity | null {
  const [, letter, unit = '', resultUnit = ''] =
    reader.takeMatch(
      `${LETTER}(${MEASURE})間?(?:は,?何|を,?)(${MEASURE})(?:の?単位|を単位として)?`,
    ) ?? [];
  const [from, to] = [unit, resultUnit].map(findMeasurementUnit);
  if (!from || from.dimension !== to?.dimension || from === to) {
    return null;
  }
  const factor = Polynomial.from(from.size.div(to.size));
  return {
    letter,
    unit,
    resultUnit,
    factor,
    question: `1${unit}は、何${resultUnit}かな。`,
    fact: `1${unit}は$${factor}$${resultUnit}`,
    mistakenFactor: Polynomial.from(1).div(factor),
  };
}

/** 「x円の30%」 and 「a時間は何分」 */
export const letterQuantityQuestion = defineQuestion({
  trigger: /[a-z](?:[a-zL]|[円人個時分秒])/,
  readQuestion(reader) {
    const quantity = readShare(reader) ?? readConversion(reader);
    reader.takeMatches(
      `数量|(?:(?:文字|${quantity?.letter})を使っ[たて]|文字)式?|式`,
    );
    return quantity;
  },
  buildExplanation({
    letter,
    unit,
    resultUnit,
    factor,
    question,
    fact,
    mistakenFactor,
  }) {
    const buildScaledAnswer = (multiplier: Polynomial) =>
      buildAnswer(Polynomial.fromLetter(letter).mul(multiplier), resultUnit);
    const answer = buildScaledAnswer(factor);
    const sample = factor.getDenominator().mul(factor.isInteger ? 2 : 10);
    return {
      topic: '数量を文字式で表す',
      hints: [
        {
          title: 'もとになる関係',
          body: question,
          narration: '文字のことはいったんおいて、知っている関係から考えよう。',
        },
        {
          title: '数で考えよう',
          body: `もし${sample}${unit}だったら、どんな式で求めるかな。`,
          narration: '答えの数ではなくて、式の形に注目してね。',
          figure: buildArrowFigure(`${sample}${unit}`, '×?', `□${resultUnit}`),
        },
      ],
      steps: [
        {
          title: '数を文字に置きかえる',
          body: `${fact}だから、${sample}${unit}なら$${sample}×${factor}$。文字でも同じ式になるよ。\n$${letter}×${factor}=\\square$`,
          narration: 'かけ算の記号を省いて、数を文字の前に書こう。',
          reason: `$${letter}$は数の代わりだから、どんな数のときも同じ計算で求められるんだ。`,
          figure: buildArrowFigure(
            `$${letter}$${unit}`,
            `×$${factor}$`,
            `□${resultUnit}`,
          ),
        },
      ],
      answer,
      conclusion: {
        check: `${sample}${unit}なら $${factor}×${sample}=${factor.mul(sample)}$（${resultUnit}）`,
        takeaway: '数で式を作ってから、文字に置きかえる。',
        narration: `答えは${answer.text}。文字に簡単な数を入れると、式が合っているか確かめられるよ。`,
      },
      mistakes: [
        {
          name: 'かける数のまちがい',
          answerText: buildScaledAnswer(mistakenFactor).text,
          hint: question,
        },
      ],
      simplerExplanations: [
        `$${letter}$を、数を入れる箱だと思おう。箱に${sample}を入れたときと、同じ計算をするよ。`,
        `${fact}だね。まず、この関係を図にかいてみよう。`,
      ],
      alternativeMethod: `$${letter}$がいくつかの数のときを表にして、いつも同じ計算になる所をさがしてもいいよ。`,
    };
  },
  generateSimilarProblems({unit, resultUnit}, {pickInteger, pickItem}) {
    const formatProblem = (quantity: string) =>
      `${quantity}を，文字を使った式で表しなさい。`;
    return unit === resultUnit
      ? [
          formatProblem(`$a$円の${pickItem([3, 7, 9, 13])}%`),
          formatProblem(`$x$人の${pickInteger(2, 9)}割`),
          formatProblem(`$y$円の${5 * pickInteger(3, 17)}%`),
        ]
      : [
          pickItem(['$x$分は何秒ですか。', '$b$時間は何分ですか。']),
          pickItem(['$a$kgは何gですか。', '$a$mは何cmですか。']),
          pickItem(['$y$分は何時間ですか。', '$y$mは何kmですか。']),
        ];
  },
});
