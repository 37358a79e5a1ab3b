import {formatDivision} from '../../rules/arithmetic/checks';
import {buildWorkingFigure, stackFigures} from '../../rules/arithmetic/figures';
import {pickProperFraction} from '../../rules/arithmetic/variation';
import {
  fitFractionTemplate,
  readConversionQuestion,
} from '../../rules/fractions/conversionQuestion';
import {buildFractionBars} from '../../rules/fractions/figures';
import {convertToImproper, formatParts} from '../../rules/fractions/moves';
import {formatUnitFraction} from '../../rules/fractions/steps';
import {formatFraction, formatMixedNumber} from '../../math/rational';
import {isWholeNumeral} from '../../math/numeral';
import {defineUnit} from '../unit';

export const mixedNumbers = defineUnit({
  id: 'E4/mixedNumbers',
  grade: 'E4',
  topic: '仮分数と帯分数',
  prerequisiteId: 'E3/unitFractions',
  keywords: ['仮分数', '帯分数'],
  examples: [
    '$\\frac{11}{4}$を帯分数になおしましょう。',
    '$2\\frac{3}{5}$を仮分数になおしましょう。',
    '次の仮分数を、帯分数か整数になおしましょう。\n$\\frac{18}{6}$',
    '$1\\frac{2}{7}=\\frac{□}{7}$',
    '$3=\\frac{□}{4}$',
  ],
  parentGuide: {
    method:
      '「分母と同じこ数で1になる」ことをもとに、1のまとまりをつくったり、くずしたりします。わり算やかけ算の式は、その図を表したものです。',
    commonMistake:
      '整数と分子をそのままたしたり、商とあまりを逆に書いたりしがちです。',
    questions: ['「何こ分で1になる？」', '「1のまとまりは、いくつ？」'],
  },

  recognizeProblem(problem) {
    const {given, forms = [], template} = readConversionQuestion(problem) ?? {};
    const denominator =
      given?.parts?.denominator ??
      Number(/\{(\d+)\}$/.exec(template ?? '')?.[1]);
    if (
      !given ||
      !denominator ||
      given.value.lt(1) ||
      !(given.parts || isWholeNumeral(given))
    ) {
      return null;
    }
    const count = Number(given.value.mul(denominator));
    const mixed = {
      whole: Math.floor(count / denominator),
      numerator: count % denominator,
      denominator,
    };
    const toMixed = given.parts?.whole === 0;
    const isAsked = toMixed
      ? forms.includes('帯分数') ||
        (forms.includes('整数') && mixed.numerator === 0)
      : forms.includes('仮分数');
    const result = formatParts(toMixed ? mixed : convertToImproper(mixed));
    const answer = isAsked && fitFractionTemplate(result, template);
    return answer
      ? {
          given: given.latex,
          template: template ?? '□',
          mixed,
          count,
          toMixed,
          result,
          answer,
        }
      : null;
  },

  buildExplanation({given, template, mixed, count, toMixed, result, answer}) {
    const {whole, numerator, denominator} = mixed;
    const unit = formatUnitFraction(denominator);
    const bars = buildFractionBars([
      toMixed ? convertToImproper(mixed) : mixed,
    ]);
    const formatCounting = (total: number | string) =>
      `$${denominator}×${whole}${numerator ? `+${numerator}` : ''}=${total}$`;
    const asksCount = !toMixed && answer.text === `${count}`;
    const grouping = formatDivision(count, denominator, whole, numerator);
    const wrongResult = toMixed
      ? {whole: numerator, numerator: whole, denominator}
      : {whole: 0, numerator: whole + numerator, denominator};
    return {
      hints: [
        {
          title: '1は何こ分？',
          body: `${unit}を何こ集めると、1になるかな。`,
          narration: `テープ1本が1だよ。1本は、何ますに分かれているかな。`,
          figure: buildFractionBars([{whole: 0, numerator: 1, denominator}]),
        },
        {
          title: toMixed ? '1のまとまりをつくろう' : '整数をくずそう',
          body: `${denominator}こで1だね。\n${toMixed ? `${count}この中に、${denominator}このまとまりはいくつあるかな。` : `整数の${whole}は、${unit}の何こ分かな。`}`,
          narration:
            '全部ぬられたテープと、途中までのテープに分けて見てみよう。',
          figure: bars,
        },
      ],
      steps: [
        {
          title: toMixed ? `${denominator}こずつまとめる` : `${unit}で数える`,
          body: toMixed
            ? `${denominator}こずつに分けるから、わり算だよ。\n${grouping}`
            : `${denominator}このまとまりが${whole}つあるから、かけ算だよ。\n${formatCounting(asksCount ? '□' : count)}`,
          narration: `1のまとまりが${whole}個${numerator ? `と、はしたが${numerator}個` : ''}で、全部で${asksCount ? '何個になるかな' : `${count}個だね`}。`,
          reason: `$\\frac{${denominator}}{${denominator}}=1$だから、${unit}が${denominator}こと整数の1は、とりかえられるんだ。`,
          figure: bars,
        },
        {
          title: '書きなおす',
          body: `${toMixed ? `商が整数の部分になるよ。${numerator ? `あまりは${unit}のこ数だから、分子に書こう。` : ''}` : `${unit}が${count}こ分だから、分母は${denominator}のままだよ。`}\n$${given}=${template}$`,
          narration: '大きさは同じままで、書き方だけを変えよう。',
          reason: `1ます分の大きさは${unit}のままで、数え方を変えただけだからだよ。`,
          figure: stackFigures(bars, buildWorkingFigure(given, template)),
        },
      ].slice(0, asksCount ? 1 : 2),
      answer,
      conclusion: {
        result: `$${given}=${result}$`,
        check: toMixed ? formatCounting(count) : grouping,
        takeaway: '分子が分母と同じ数だけ集まると、1になるよ。',
        narration: `$${given}$は、$${result}$と同じ大きさ。逆に直すと、もとに戻るね。`,
      },
      mistakes: [
        {
          name: toMixed ? '商とあまりのとりちがえ' : '整数と分子をたす',
          answerText:
            template === '□'
              ? `$${formatParts(wrongResult)}$`
              : `${wrongResult.numerator}`,
          hint: toMixed
            ? '1のまとまりの数は、商とあまりのどちらかな。'
            : `整数の1は、${unit}が1こではなく${denominator}こ分だよ。`,
        },
      ],
      simplerExplanations: [
        `${denominator}切れで1まいのピザで考えよう。${toMixed ? `${count}切れは、何まいと何切れかな。` : `${whole}まいと${numerator}切れは、全部で何切れかな。`}`,
        '半分のピザが3切れあると、1まいと半分だね。$\\frac{3}{2}=1\\frac{1}{2}$だよ。',
      ],
      alternativeMethod: `1めもりが${unit}の数直線をかいて、$${given}$の場所を読みなおしてもいいよ。`,
    };
  },

  generateSimilarProblems({toMixed}, random) {
    const pickProblem = (asksMixed: boolean, minWhole: number) => {
      const value = pickProperFraction(random).add(
        random.pickInteger(minWhole, minWhole + 2),
      );
      return asksMixed
        ? `$${formatFraction(value)}$を帯分数になおしましょう。`
        : `$${formatMixedNumber(value)}$を仮分数になおしましょう。`;
    };
    return [
      pickProblem(toMixed, 1),
      pickProblem(!toMixed, 1),
      pickProblem(toMixed, 5),
    ];
  },
});
