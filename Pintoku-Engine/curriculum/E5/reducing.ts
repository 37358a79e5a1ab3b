import {getGcd, listDivisors} from '../../math/integers';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {pickProperFraction} from '../../rules/arithmetic/variation';
import {buildFractionBars} from '../../rules/fractions/figures';
import {formatParts, listFinishingMoves} from '../../rules/fractions/moves';
import {buildFractionSteps} from '../../rules/fractions/steps';
import {
  FRACTION,
  matchQuestion,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const reducing = defineUnit({
  id: 'E5/reducing',
  grade: 'E5',
  topic: '約分',
  prerequisiteId: 'E5/divisors',
  keywords: ['約分'],
  examples: [
    '$\\frac{18}{24}$を約分しましょう。',
    '次の分数を約分しましょう。\n$2\\frac{10}{15}$',
  ],
  parentGuide: {
    method:
      '分母と分子を同じ数でわっても大きさは変わりません。最大公約数でわると1回ですみますが、小さい数で何回かわってもかまいません。',
    commonMistake: '1回わっただけで、まだ約分できるのに止めてしまいがちです。',
    questions: ['「両方をわりきれる数は？」', '「もう、われる数はない？」'],
  },

  recognizeProblem(problem) {
    const groups =
      problem.sentence.includes('約分') &&
      matchQuestion(
        problem,
        `(?<fraction>${FRACTION})`,
        /約分(?:すると(?!,で)|して)?|(?:できるだけ|いちばん)簡単な|分数/,
      );
    const parts = groups ? parseNumber(groups.fraction).parts : null;
    return parts &&
      parts.numerator > 0 &&
      getGcd(parts.numerator, parts.denominator) > 1
      ? parts
      : null;
  },

  buildExplanation(parts) {
    const {whole, numerator, denominator} = parts;
    const given = formatParts(parts);
    const gcd = getGcd(numerator, denominator);
    const divideParts = (divisor: number) => ({
      whole,
      numerator: numerator / divisor,
      denominator: denominator / divisor,
    });
    const moves = listFinishingMoves(parts, {
      reduces: true,
      prefersMixed: false,
    });
    const result = moves.at(-1)!.latex;
    return {
      hints: [
        {
          title: 'ますをまとめよう',
          body: `約分は、大きさを変えずに分母を小さくすることだよ。\n${numerator}と${denominator}を、どちらもわりきれる数はあるかな。`,
          narration:
            '細かいますを、いくつかずつまとめて、大きいますにできないかな。',
          figure: buildFractionBars([parts]),
        },
        {
          title: 'できるだけ大きい数で',
          body: `大きい数でわるほど、分母は小さくなるね。\n${numerator}と${denominator}の最大公約数はいくつかな。`,
          narration: `${Math.min(numerator, denominator)}の約数を、大きいほうから試してみよう。`,
        },
      ],
      steps: [
        {
          title: '最大公約数を見つける',
          body: `${numerator}と${denominator}の公約数で、いちばん大きいのは${gcd}だね。これでわると、1回で約分が終わるよ。`,
          narration: `分母にも分子にも、${gcd}がかくれているね。`,
          reason: `${gcd}でわったあとの${numerator / gcd}と${denominator / gcd}には、1のほかに公約数がないからだよ。`,
          figure: buildWorkingFigure(
            formatParts({...parts, whole: 0}),
            `\\frac{${numerator / gcd}×\\markA{${gcd}}}{${denominator / gcd}×\\markA{${gcd}}}`,
          ),
        },
        ...buildFractionSteps(given, moves),
      ],
      answer: buildAnswer(result),
      conclusion: {
        result: `$${given}=${result}$`,
        check: `$${numerator / gcd}×${gcd}=${numerator}$、$${denominator / gcd}×${gcd}=${denominator}$`,
        takeaway: '公約数が1だけになるまで約分しよう。',
        narration: `答えは$${result}$。ますは大きくなったけれど、量は同じだね。`,
        figure: buildFractionBars([parts, divideParts(gcd)]),
      },
      mistakes: [
        ...listDivisors(gcd)
          .slice(1, -1)
          .map(divisor => ({
            name: '約分を途中でやめる',
            answerText: `$${formatParts(divideParts(divisor))}$`,
            hint: '大きさは合っているよ。分母と分子をわれる数が、まだないかな。',
          })),
        {
          name: '分母だけをわる',
          answerText: `$${formatParts({...parts, denominator: denominator / gcd})}$`,
          hint: '分母をわったら、分子も同じ数でわるよ。',
        },
      ],
      simplerExplanations: [
        `${denominator}このチョコのうちの${numerator}こを、同じ数ずつふくろに入れると考えよう。何ふくろのうちの何ふくろかな。`,
        '4切れのうちの2切れは、ちょうど半分だね。$\\frac{2}{4}$の分母と分子を2でわったんだ。',
      ],
      alternativeMethod: `まず${listDivisors(gcd)[1]}でわって、われなくなるまでくり返してもいいよ。`,
    };
  },

  generateSimilarProblems(_parts, random) {
    const pickFraction = (factor: number) => {
      const {n: numerator, d: denominator} = pickProperFraction(random);
      return {
        latex: `\\frac{${Number(numerator) * factor}}{${Number(denominator) * factor}}`,
        denominator,
      };
    };
    const second = pickFraction(random.pickInteger(2, 5));
    return [
      `$${pickFraction(random.pickInteger(2, 6)).latex}$を約分しましょう。`,
      `$${second.latex}=\\frac{□}{${second.denominator}}$`,
      `$${pickFraction(random.pickItem([8, 12, 14])).latex}$を約分しましょう。`,
    ];
  },
});
