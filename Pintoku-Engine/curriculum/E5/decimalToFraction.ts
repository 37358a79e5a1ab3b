import {isGradeAtLeast} from '@pintoku/common';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {buildPlaceChart} from '../../rules/arithmetic/placeValueFigures';
import {varyDigits} from '../../rules/arithmetic/variation';
import {
  fitFractionTemplate,
  readConversionQuestion,
} from '../../rules/fractions/conversionQuestion';
import {
  convertToImproper,
  formatParts,
  getFractionParts,
  listFinishingMoves,
} from '../../rules/fractions/moves';
import {
  buildFractionSteps,
  formatUnitFraction,
} from '../../rules/fractions/steps';
import {defineUnit} from '../unit';

export const decimalToFraction = defineUnit({
  id: 'E5/decimalToFraction',
  grade: 'E5',
  topic: '小数や整数を分数で表す',
  prerequisiteId: 'E2/countingUnits',
  keywords: ['分数で表', '小数を分数'],
  examples: [
    '0.37を分数で表しましょう。',
    '次の小数を分数になおしましょう。\n1.25',
    '$0.7=\\frac{□}{10}$',
    '6を分数で表しましょう。',
  ],
  parentGuide: {
    method:
      '0.1は10分の1、0.01は100分の1であることから、小数を分母が10や100の分数にします。整数は分母を1とします。',
    commonMistake:
      '小数点より下のけた数と、分母の0の数を合わせそこねがちです。',
    questions: ['「いちばん下の位は、何の位？」', '「それが何こ分？」'],
  },

  recognizeProblem(problem) {
    const {given, forms = [], template} = readConversionQuestion(problem) ?? {};
    if (
      !given ||
      given.parts ||
      given.value.equals(0) ||
      !forms.some(form => form.includes('分数'))
    ) {
      return null;
    }
    const parts = convertToImproper(getFractionParts(given));
    const reduces =
      isGradeAtLeast(problem.grade, 'E5') || problem.sentence.includes('約分');
    const moves =
      template || parts.denominator === 1
        ? []
        : listFinishingMoves(parts, {
            reduces,
            prefersMixed: forms.includes('帯分数'),
          });
    const result = moves.at(-1)?.latex ?? formatParts(parts);
    const answer = fitFractionTemplate(result, template);
    return (
      answer && {given, parts, moves, result, answer, template: template ?? '□'}
    );
  },

  buildExplanation({given, parts, moves, result, answer, template}) {
    const {numerator, denominator} = parts;
    const unit = `${given.value.div(numerator)}`;
    const outcome = moves.length > 0 ? formatParts(parts) : template;
    const isLastStep = moves.length === 0;
    const count = isLastStep ? '□' : numerator;
    return {
      grade: denominator === 10 && moves.length === 0 ? 'E3' : 'E5',
      hints: [
        {
          title: '何の何こ分？',
          body: `${given.latex}は、${unit}を何こ集めた数かな。`,
          narration: 'いちばん下の位に目をつけよう。',
          figure: buildPlaceChart([given.value]),
        },
        {
          title: `${unit}を分数にすると`,
          body: `${unit}は、1をいくつでわった大きさかな。`,
          narration:
            '1個分を分数で表せれば、あとはその何個分かを考えるだけだよ。',
        },
      ],
      steps: [
        {
          title: `分母を${denominator}にする`,
          body: `${unit}は${formatUnitFraction(denominator)}と同じ大きさで、${isLastStep ? 'そのこ数が分子になるよ' : `それが${numerator}こ分だね`}。\n$${given.latex}=${outcome}$`,
          narration: `1個分の大きさが分母の${denominator}、個数が分子になるよ。`,
          reason: `${unit}も${formatUnitFraction(denominator)}も、${denominator}こ集めると1になる大きさだからだよ。`,
          figure: buildWorkingFigure(
            given.latex,
            `\\markA{${unit}}×${count}`,
            `\\markA{\\frac{1}{${denominator}}}×${count}`,
          ),
        },
        ...buildFractionSteps(formatParts(parts), moves),
      ],
      answer,
      conclusion: {
        result: `$${given.latex}=${result}$`,
        check: `$${numerator}÷${denominator}=${given.latex}$`,
        takeaway: '小数や整数は、分母が1、10、100などの分数で表せるよ。',
        narration: `${given.latex}は$${result}$。分子を分母で割ると、もとの数に戻るね。`,
      },
      mistakes: [denominator * 10, denominator / 10]
        .filter(wrongDenominator => wrongDenominator > 1)
        .map(wrongDenominator => ({
          name: '分母のけた数のまちがい',
          answerText: `$\\frac{${numerator}}{${wrongDenominator}}$`,
          hint: `${unit}を何こ集めると1になるかな。それが分母だよ。`,
        })),
      simplerExplanations: [
        `1mを${denominator}等分しためもりで、${given.latex}mは何めもりかを考えよう。`,
        '0.1は$\\frac{1}{10}$。それが9こなら、0.9は$\\frac{9}{10}$だね。',
      ],
      alternativeMethod: `${given.latex}は${numerator}を${denominator}でわった数だね。わり算の商を分数で表してもいいよ。`,
    };
  },

  generateSimilarProblems({given}, random) {
    return [
      `${varyDigits(given.latex, random)}を分数で表しましょう。`,
      `$\\frac{${random.pickItem([3, 7, 9])}}{10}$を小数で表しましょう。`,
      `${random.pickInteger(1, 3)}.${given.latex.length > 3 ? '0' : ''}${random.pickItem([3, 7, 9])}を分数で表しましょう。`,
    ];
  },
});
