import {getLcm, getProduct} from '../../math/integers';
import {formatFraction} from '../../math/rational';
import {
  pickCoprimePair,
  pickProperFraction,
} from '../../rules/arithmetic/variation';
import {
  buildFractionBars,
  buildMultiplesTable,
} from '../../rules/fractions/figures';
import {expandParts, formatParts} from '../../rules/fractions/moves';
import {
  FRACTION,
  matchQuestion,
  parseNumberList,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildListAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const commonDenominator = defineUnit({
  id: 'E5/commonDenominator',
  grade: 'E5',
  topic: '通分',
  prerequisiteId: 'E5/multiples',
  keywords: ['通分'],
  examples: [
    '$\\frac{3}{4}$と$\\frac{5}{6}$を通分しましょう。',
    '（　）の中の分数を通分しましょう。\n$\\left(\\frac{1}{2},\\ \\frac{2}{3},\\ \\frac{3}{8}\\right)$',
  ],
  parentGuide: {
    method:
      '分母の最小公倍数を共通の分母にし、分母にかけた数と同じ数を分子にもかけます。1こ分の大きさをそろえるための操作です。',
    commonMistake: '分母だけを変えて、分子をそのままにしがちです。',
    questions: [
      '「分母をいくつにそろえる？」',
      '「分母を何倍した？ 分子は？」',
    ],
  },

  recognizeProblem(problem) {
    const groups =
      problem.sentence.includes('通分') &&
      matchQuestion(
        problem,
        `(?<list>${FRACTION}(?:[,と]${FRACTION}){1,3})`,
        /通分(?:すると)?|\(\)(?:の中|内)の|各?組|[23]つの|分数/,
      );
    const terms = groups
      ? parseNumberList(groups.list).map(numeral => numeral.parts!)
      : [];
    return new Set(terms.map(term => term.denominator)).size > 1 ? terms : null;
  },

  buildExplanation(terms) {
    const denominators = terms.map(term => term.denominator);
    const lcm = getLcm(...denominators);
    const buildExpandedAnswer = (denominator: number) =>
      buildListAnswer(
        terms.map(term => formatParts(expandParts(term, denominator))),
      );
    const answer = buildExpandedAnswer(lcm);
    return {
      hints: [
        {
          title: 'ますの大きさをそろえたい',
          body: `通分は、大きさを変えずに分母をそろえることだよ。\n分母の${denominators[0]}は、どんな数に変えられるかな。`,
          narration: '1ますを2つや3つに切ると、分母はどう変わるかな。',
          figure: buildFractionBars(terms),
        },
        {
          title: '同じ分母をさがそう',
          body: `${denominators.join('と')}に共通な倍数で、いちばん小さい数はいくつかな。`,
          narration: '倍数を順に書いていって、同じ数が出てくる所をさがそう。',
          figure: buildMultiplesTable(denominators),
        },
      ],
      steps: [
        {
          title: '分母を決める',
          body: `最小公倍数の${lcm}にすると、いちばん小さい分母でそろうよ。\n${denominators.map(denominator => `$${denominator}×${lcm / denominator}=${lcm}$`).join('、')}`,
          narration: `それぞれの分母を何倍すると${lcm}になるか、確かめておこう。`,
          reason: `${lcm}は${denominators.join('でも')}でもわりきれるから、どの分数も${lcm}等分に切りなおせるんだ。`,
          figure: buildMultiplesTable(denominators),
        },
        {
          title: '分子にも同じ数をかける',
          body: `大きさを変えないために、分母にかけた数を分子にもかけよう。\n通分すると${terms.map(() => '□').join('と')}`,
          narration:
            '色のついた数が、上と下で同じになっているね。計算してみよう。',
          reason: `1ますを${Math.max(...denominators.map(denominator => lcm / denominator))}つに切ると、色のついたますの数も同じだけ倍になるからだよ。`,
          figure: {
            type: 'expression',
            lines: terms.map(({numerator, denominator}) => {
              const factor = `\\markA{×${lcm / denominator}}`;
              return {
                text: `$\\frac{${numerator}}{${denominator}}=\\frac{${numerator}${factor}}{${denominator}${factor}}$`,
              };
            }),
          },
        },
      ],
      answer,
      conclusion: {
        check: `約分すると${buildListAnswer(terms.map(formatParts)).text}`,
        takeaway: '分母の最小公倍数にそろえよう。',
        narration: `答えは${answer.text}。分母がそろうと、分子だけで大きさを比べられるね。`,
        figure: buildFractionBars(terms, lcm),
      },
      mistakes: [
        {
          name: '通分で分子を変え忘れる',
          answerText: buildListAnswer(
            terms.map(term => formatParts({...term, denominator: lcm})),
          ).text,
          hint: '分母だけ変えると、大きさが変わってしまうよ。',
        },
        {
          name: '最小でない分母にそろえる',
          answerText: buildExpandedAnswer(getProduct(denominators)).text,
          hint: '大きさは合っているよ。もっと小さい分母にできないかな。',
        },
      ],
      simplerExplanations: [
        `${denominators.join('等分と')}等分のケーキを、同じ大きさの1切れに切りなおすと考えよう。`,
        '$\\frac{1}{2}$は$\\frac{2}{4}$とも$\\frac{3}{6}$とも書けるね。その中から、分母がそろうものを選ぶんだ。',
      ],
      alternativeMethod: `$${formatParts(terms[0])}$と等しい分数を順に書き出し、ほかの分数でも同じことをして、分母がそろう所をさがしてもいいよ。`,
    };
  },

  generateSimilarProblems(_terms, random) {
    const pickFractions = (denominators: number[]) =>
      denominators.map(
        denominator =>
          `$${formatFraction(pickProperFraction(random, denominator))}$`,
      );
    const pickPair = () =>
      pickFractions(pickCoprimePair(random, 5).map(value => value * 2)).join(
        'と',
      );
    return [
      `${pickPair()}を通分しましょう。`,
      `${pickPair()}の大小を、不等号を使って表しましょう。`,
      `${pickFractions([3, 4, random.pickItem([6, 8, 9])]).join('、')}を通分しましょう。`,
    ];
  },
});
