import {
  countDecimalPlaces,
  formatFixed,
  isTerminating,
  roundHalfUp,
} from '../../math/decimals';
import {formatMixedNumber} from '../../math/rational';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {pickProperFraction} from '../../rules/arithmetic/variation';
import {buildDivisionSteps} from '../../rules/columnArithmetic/divisionSteps';
import {
  buildDivisionFigure,
  traceDivision,
} from '../../rules/columnArithmetic/divisionTrace';
import {readConversionQuestion} from '../../rules/fractions/conversionQuestion';
import {buildFractionBars} from '../../rules/fractions/figures';
import {convertToImproper, formatParts} from '../../rules/fractions/moves';
import {
  getKeptExponent,
  ROUNDING_WORDS,
  takeRoundingTarget,
} from '../../rules/shortQuestions/roundingTarget';
import {
  FRACTION,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {getPlaceName} from '../../rules/wording/places';
import {defineUnit} from '../unit';

export const fractionToDecimal = defineUnit({
  id: 'E5/fractionToDecimal',
  grade: 'E5',
  topic: '分数を小数で表す',
  prerequisiteId: 'E5/quotientAsFraction',
  keywords: ['小数で表', '分数を小数'],
  examples: [
    '$\\frac{3}{4}$を小数で表しましょう。',
    '次の分数を小数か整数で表しましょう。\n$1\\frac{3}{8}$',
    '$\\frac{5}{7}$を、四捨五入して$\\frac{1}{100}$の位までの小数で表しましょう。',
  ],
  parentGuide: {
    method:
      '分数は「分子÷分母」の商を表すので、そのわり算をすれば小数になります。',
    commonMistake: '大きい数を小さい数でわろうとして、分母÷分子にしがちです。',
    questions: [
      '「その分数は1より大きい？ 小さい？」',
      '「わり算にすると、何÷何？」',
    ],
  },

  recognizeProblem(problem) {
    const {given, forms = []} = readConversionQuestion(problem) ?? {};
    if (given?.parts && forms.includes('小数') && isTerminating(given.value)) {
      return {
        given,
        parts: given.parts,
        decimalPlaces: countDecimalPlaces(given.value),
      };
    }
    const reader = new ShortQuestionReader(problem);
    const target =
      /小数[でに]/.test(problem.sentence) &&
      problem.sentence.includes('四捨五入') &&
      takeRoundingTarget(reader);
    const text = target && reader.takeMatch(FRACTION)?.[0];
    if (
      !target ||
      !text ||
      !reader.isFullyRead(`${ROUNDING_WORDS}|[小分]数|わりきれないとき`)
    ) {
      return null;
    }
    const fraction = parseNumber(text);
    const requestedPlaces = Math.max(
      0,
      -getKeptExponent(target, fraction.value),
    );
    return {
      given: fraction,
      parts: fraction.parts!,
      decimalPlaces: isTerminating(fraction.value, requestedPlaces)
        ? countDecimalPlaces(fraction.value)
        : requestedPlaces,
    };
  },

  buildExplanation({given, parts, decimalPlaces}) {
    const improper = convertToImproper(parts);
    const {numerator, denominator} = improper;
    const value = roundHalfUp(given.value, -decimalPlaces);
    const isExact = value.equals(given.value);
    const trace = traceDivision(
      `${numerator}`,
      `${denominator}`,
      decimalPlaces + Number(!isExact),
    );
    const text = formatFixed(value, decimalPlaces);
    const roundingStep = {
      title: '四捨五入する',
      body: `${getPlaceName(-decimalPlaces)}まで求めるから、その1つ下の位を四捨五入するよ。\n${formatFixed(trace.quotient, decimalPlaces + 1)}…は、約□`,
      narration: '最後の数字が、0から4なら切り捨て、5から9なら切り上げだよ。',
      reason: `どちらの数に近いかは、${getPlaceName(-decimalPlaces - 1)}を見れば決まるからだよ。`,
      figure: buildDivisionFigure(trace),
    };
    return {
      hints: [
        {
          title: '大きさの見当',
          body: `$${given.latex}$は、どの整数とどの整数の間にあるかな。`,
          narration: '先におよその大きさをつかんでおくと、間違いに気づけるよ。',
          figure: buildFractionBars([parts]),
        },
        {
          title: '分数はわり算の商',
          body: `分数は、わり算の答えを表しているね。\n$${formatParts(improper)}$は、何を何でわった数かな。`,
          narration:
            '分母は「何等分したか」だったね。割る数になるのは、どちらかな。',
        },
      ],
      steps: [
        {
          title: 'わり算になおす',
          body: `${parts.whole > 0 ? `仮分数になおすと$${given.latex}=${formatParts(improper)}$。` : ''}${numerator}を${denominator}等分した大きさだから、分子を分母でわるよ。`,
          narration: '上の数、割る、下の数。この順番を間違えないようにしよう。',
          reason: `${numerator}Lを${denominator}人で分けると、1人分は$\\frac{1}{${denominator}}$Lの${numerator}こ分になるからだよ。`,
          figure: buildWorkingFigure(
            ...new Set([given.latex, formatParts(improper)]),
            `\\markA{${numerator}}÷\\markB{${denominator}}`,
          ),
        },
        ...buildDivisionSteps(trace, isExact),
        ...(isExact ? [] : [roundingStep]),
      ],
      answer: buildAnswer(text),
      conclusion: {
        result: isExact ? `$${given.latex}=${text}$` : `約${text}`,
        check: `$${text}×${denominator}=${value.mul(denominator)}$`,
        takeaway: '分数を小数にするには、分子を分母でわろう。',
        narration: `答えは${isExact ? '' : '約'}${text}。はじめにつけた見当と、合っているかな。`,
        figure: buildDivisionFigure(trace),
      },
      mistakes: [
        {
          name: '分子と分母をならべて書く',
          answerText: `${numerator}.${denominator}`,
          hint: '分数の線は、小数点ではなくて「わる」という意味だよ。',
        },
        ...(numerator > 0 && isTerminating(given.value.inverse())
          ? [
              {
                name: '分母を分子でわる',
                answerText: `${given.value.inverse()}`,
                hint: 'わる順番がぎゃくだよ。分子÷分母で計算しよう。',
              },
            ]
          : []),
      ],
      simplerExplanations: [
        `${numerator}Lのジュースを${denominator}人で分けると、1人分は何Lかを考えよう。`,
        '$\\frac{1}{2}$は半分で、$1÷2$のことだね。同じようにわり算にしよう。',
      ],
      alternativeMethod: isExact
        ? `分母が${10 ** decimalPlaces}の等しい分数になおしてから、小数にしてもいいよ。`
        : `${denominator}をかけて${numerator}にいちばん近くなる小数をさがしてもいいよ。`,
    };
  },

  generateSimilarProblems(_parsed, random) {
    const pickProblem = (denominator: number, whole: number) =>
      `$${formatMixedNumber(pickProperFraction(random, denominator).add(whole))}$を小数で表しましょう。`;
    return [
      pickProblem(random.pickItem([4, 5, 20]), 0),
      `${pickProperFraction(random, 100)}を分数で表しましょう。`,
      pickProblem(8, random.pickInteger(1, 2)),
    ];
  },
});
