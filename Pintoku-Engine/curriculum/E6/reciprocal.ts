import {formatFraction, formatMixedNumber} from '../../math/rational';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {pickProperFraction} from '../../rules/arithmetic/variation';
import {
  convertToImproper,
  formatParts,
  getFractionParts,
} from '../../rules/fractions/moves';
import {
  DECIMAL,
  FRACTION,
  matchQuestion,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const reciprocal = defineUnit({
  id: 'E6/reciprocal',
  grade: 'E6',
  topic: '逆数',
  prerequisiteId: 'E6/fractionMultiplication',
  keywords: ['逆数'],
  examples: [
    '$\\frac{3}{7}$の逆数を求めましょう。',
    '次の数の逆数を求めましょう。\n0.35',
    '8の逆数はいくつですか。',
    '$1\\frac{2}{5}$の逆数を求めましょう。',
  ],
  parentGuide: {
    method:
      'かけると1になる相手の数が逆数です。整数・小数・帯分数は、1つの分数になおしてから分母と分子を入れかえます。',
    commonMistake: '帯分数の分数部分だけを入れかえてしまいがちです。',
    questions: ['「分数で書くと、どうなる？」', '「かけると1になる？」'],
  },

  recognizeProblem(problem) {
    const groups =
      problem.sentence.includes('逆数') &&
      matchQuestion(
        problem,
        `(?<number>${FRACTION}|${DECIMAL})`,
        /逆数(?!.*逆数)|になる|[分整]数|小数(?![でに])/,
      );
    const given = groups ? parseNumber(groups.number) : null;
    return given?.value.gt(0) ? given : null;
  },

  buildExplanation(given) {
    const {n: numerator, d: denominator} = given.value;
    const fraction = `\\frac{${numerator}}{${denominator}}`;
    const text = formatValue(given.latex);
    const result = formatFraction(given.value.inverse());
    const parts = getFractionParts(given);
    const rewriting = {
      title: '1つの分数にする',
      body: `分母と分子が見えるように、かんたんな1つの分数になおそう。\n$${given.latex}=${fraction}$`,
      narration:
        '分数の形にすると、どんな数をかければ約分できるかが見えてくるよ。',
      reason: `${text}のままでは、入れかえる分母と分子がはっきりしないからだよ。`,
      figure: buildWorkingFigure(
        ...new Set([
          given.latex,
          formatParts(convertToImproper(parts)),
          fraction,
        ]),
      ),
    };
    return {
      hints: [
        {
          title: '逆数とは？',
          body: `${text}に、その逆数をかけると、積はいくつになるんだったかな。`,
          narration: '逆数は、かけ算の答えで決まる、相手の数だよ。',
        },
        {
          title: '約分して1にするには',
          body: `${text}を分数で考えよう。\nどんな分数をかけると、全部約分できて1になるかな。`,
          narration: '分母と分子が、どちらも約分で消える相手をさがそう。',
          figure: buildWorkingFigure(`${given.latex}×\\markA{□}=1`),
        },
      ],
      steps: [
        ...(given.latex === fraction ? [] : [rewriting]),
        {
          title: '分母と分子を入れかえる',
          body: `入れかえた分数をかけると、分母も分子も$${numerator}×${denominator}$になって、積が1になるよ。\n$${fraction}×□=1$`,
          narration: `上と下を入れかえてみよう。${numerator === 1n ? '分母が1になったら、整数で答えるよ。' : ''}`,
          reason: `${numerator}は${numerator}と、${denominator}は${denominator}と約分できるからだよ。`,
          figure: buildWorkingFigure(
            `\\frac{\\markA{${numerator}}}{\\markB{${denominator}}}×\\frac{\\markB{□}}{\\markA{□}}=1`,
          ),
        },
      ],
      answer: buildAnswer(result),
      conclusion: {
        check: `$${given.latex}×${result}=1$`,
        takeaway: 'かけて1になる相手が、逆数だよ。',
        narration: `答えは${formatValue(result)}。もとの数にかけると、ちゃんと1になるね。`,
      },
      mistakes: [
        {
          name: '入れかえ忘れ',
          answerText: `$${formatFraction(given.value)}$`,
          hint: `それは${text}と同じ大きさだね。分母と分子を入れかえよう。`,
        },
        ...(given.parts?.whole
          ? [
              {
                name: '帯分数のまま入れかえる',
                answerText: `$${parts.whole}\\frac{${parts.denominator}}{${parts.numerator}}$`,
                hint: '先に仮分数になおしてから、入れかえよう。',
              },
            ]
          : []),
      ],
      simplerExplanations: [
        `${text}倍したものを、もとの大きさにもどすには、何倍すればいいかを考えよう。`,
        '2倍したものは、半分にするともとにもどるね。だから、2の逆数は$\\frac{1}{2}$だよ。',
      ],
      alternativeMethod: `$1÷${given.latex}$を計算しても、逆数が求められるよ。`,
    };
  },

  generateSimilarProblems(_given, random) {
    const [first, second, third] = [
      `$${formatFraction(pickProperFraction(random))}$`,
      `0.${random.pickInteger(2, 9)}`,
      `$${formatMixedNumber(pickProperFraction(random).add(2))}$`,
    ].map(text => `${text}の逆数を求めましょう。`);
    return [first, second, third];
  },
});
