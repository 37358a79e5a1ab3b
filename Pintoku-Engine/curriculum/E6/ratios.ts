import {getGcd, getLcm} from '../../math/integers';
import {isWholeNumeral} from '../../math/numeral';
import type {Random} from '../../math/random';
import {formatFraction} from '../../math/rational';
import type {Problem} from '../../problem/types';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {pickCoprimePair} from '../../rules/arithmetic/variation';
import {readComparables} from '../../rules/comparison/comparables';
import {getFractionParts} from '../../rules/fractions/moves';
import {KNOWN_QUANTITY} from '../../rules/quantities/quantity';
import {
  matchQuestion,
  NUMBER,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import type {FigureOf} from '@pintoku/common';
import type {StepDraft} from '../../explanation/types';
import {defineUnit} from '../unit';

const TERM = `(?:${KNOWN_QUANTITY}|${NUMBER})`;

function readRatio(problem: Problem, request: RegExp) {
  const groups =
    request.test(problem.sentence) &&
    matchQuestion(
      problem,
      `(?<ratio>${TERM}(?::${TERM}){1,2}|${TERM}と${TERM}(?=の比))`,
      `${request.source}|できるだけ|いちばん|等しい|分数で|比`,
    );
  const comparables = groups && readComparables(groups.ratio.split(/[:と]/));
  if (!comparables || comparables.numerals.some(({value}) => value.equals(0))) {
    return null;
  }
  const {numerals} = comparables;
  const multiplier = getLcm(
    ...numerals.map(numeral => getFractionParts(numeral).denominator),
  );
  const wholes = numerals.map(({value}) => Number(value.mul(multiplier)));
  const divisor = getGcd(...wholes);
  return {
    ...comparables,
    latex: numerals.map(({latex}) => latex).join(':'),
    multiplier,
    wholes,
    divisor,
    simplest: wholes.map(whole => whole / divisor),
  };
}
type Ratio = NonNullable<ReturnType<typeof readRatio>>;

function buildRatioTapes(
  {texts, simplest}: Ratio,
  isCut: boolean,
): FigureOf<'tapeDiagram'> {
  const cutsFit = isCut && Math.max(...simplest) <= 16;
  return {
    type: 'tapeDiagram',
    tapes: simplest.map((count, index) => ({
      label: texts[index],
      segments: Array(cutsFit ? count : 1).fill({
        length: cutsFit ? 1 : count,
        tone: index % 2 ? 'secondary' : 'primary',
      }),
    })),
  };
}

/** To one unit, to whole numbers, then to the smallest ones. With `endsInBlank` the last ratio is left open. */
function buildSimplifyingSteps(
  ratio: Ratio,
  endsInBlank: boolean,
): StepDraft[] {
  const {texts, unit, latex, multiplier, wholes, divisor, simplest} = ratio;
  const moves = [
    unit && {
      title: '単位をそろえる',
      note: unit,
      after: latex,
      body: `${texts.join('と')}を、どちらも${unit}で表すと、数だけでくらべられるよ。`,
    },
    multiplier > 1 && {
      title: '整数の比にする',
      note: `×${multiplier}`,
      after: wholes.join(':'),
      body: `どの数にも同じ数をかけても比は等しいから、${multiplier}をかけて整数にしよう。`,
    },
    divisor > 1 && {
      title: '最大公約数でわる',
      note: `÷${divisor}`,
      after: simplest.join(':'),
      body: `どの数も同じ数でわっても比は等しいから、最大公約数の${divisor}でわろう。`,
    },
  ].filter(move => typeof move === 'object');
  return moves.map(({title, note, after, body}, index) => {
    const before = moves[index - 1]?.after ?? latex;
    const shown =
      endsInBlank && index === moves.length - 1
        ? simplest.map(() => '□').join(':')
        : after;
    return {
      title,
      body: `${body}\n$${before === after ? '' : `${before}=`}${shown}$`,
      narration: '比は、1つ分の大きさを変えて数え直しても、同じ割合を表すよ。',
      reason: `${texts.join('と')}を、ちがう大きさの「1つ分」で数えなおしただけだから、割合は変わらないんだ。`,
      figure:
        before === after
          ? buildRatioTapes(ratio, false)
          : buildWorkingFigure(before, [shown, note]),
    };
  });
}

function pickRatio(random: Random, divisor = 1): string {
  const factor = random.pickInteger(2, 8);
  return `$${pickCoprimePair(random)
    .map(term => (term * factor) / divisor)
    .join(':')}$`;
}

export const simplestRatio = defineUnit({
  id: 'E6/simplestRatio',
  grade: 'E6',
  topic: '比を簡単にする',
  prerequisiteId: 'E5/divisors',
  keywords: ['比を簡単に', '整数の比'],
  examples: [
    '$12:18$の比を簡単にしましょう。',
    '次の比を簡単にしましょう。\n$1.5:2.5$',
    '$\\frac{2}{3}:\\frac{3}{4}$を、できるだけ小さい整数の比になおしましょう。',
    '40cm：1.2mを簡単な整数の比で表しましょう。',
  ],
  parentGuide: {
    method:
      '比の両方の数に同じ数をかけても、同じ数でわっても、比は等しいままです。まず整数の比にし、最大公約数でわります。',
    commonMistake:
      '片方の数だけを10倍したり、まだわれるのに止めたりしがちです。',
    questions: ['「両方に同じことをした？」', '「もう、われる数はない？」'],
  },

  recognizeProblem(problem) {
    const ratio = readRatio(
      problem,
      /簡単[にな](?:すると)?|(?:小さ[いな])?整数の比/,
    );
    return ratio && (ratio.unit || ratio.multiplier * ratio.divisor > 1)
      ? ratio
      : null;
  },

  buildExplanation(ratio) {
    const {texts, latex, numerals, wholes, simplest} = ratio;
    const result = simplest.join(':');
    return {
      hints: [
        {
          title: '同じ割合のまま',
          body: `${texts.join('と')}の割合を変えずに、小さい整数にしたいね。\n比の数にどんなことをしても、比は等しいままかな。`,
          narration: '約分のときと、同じような考え方が使えるよ。',
          figure: buildRatioTapes(ratio, false),
        },
        {
          title: 'はじめの一歩',
          body: numerals.every(isWholeNumeral)
            ? `${wholes.join('と')}を、どれもわりきれる数は何かな。`
            : `${texts.join('と')}に何をかけると、どれも整数になるかな。`,
          narration: '片方だけでなく、どの数にも同じことをするのが大切だよ。',
        },
      ],
      steps: buildSimplifyingSteps(ratio, true),
      answer: {text: `$${result}$`, values: simplest.map(String)},
      hintValues: [latex],
      conclusion: {
        result: `$${latex}=${result}$`,
        check: `${simplest.length > 2 ? '前の2つの' : ''}比の値は、どちらも${formatValue(formatFraction(numerals[0].value.div(numerals[1].value)))}`,
        takeaway: '整数の比にしてから、最大公約数でわろう。',
        narration: `答えは$${result}$。比の値が同じだから、等しい比だと確かめられるね。`,
        figure: buildRatioTapes(ratio, true),
      },
      mistakes: [
        {
          name: '簡単にするのを途中でやめる',
          answerText: `$${wholes.join(':')}$`,
          hint: '等しい比だけど、まだ同じ数でわれるよ。',
        },
        {
          name: '比の順序のとりちがえ',
          answerText: `$${simplest.toReversed().join(':')}$`,
          hint: `順番は入れかえられないよ。${texts[0]}にあたる数を前に書こう。`,
        },
      ],
      simplerExplanations: [
        `${texts.join('と')}のテープを、同じ長さのものさしで、あまりなくはかると考えよう。それぞれ何こ分かな。`,
        'コーヒー2はいと牛乳4はいをまぜても、コーヒー1ぱいと牛乳2はいをまぜても、同じ味になるね。',
      ],
      alternativeMethod: `$${numerals[0].latex}÷${numerals[1].latex}$を約分した分数で表すと、その分子と分母からも比がわかるよ。`,
    };
  },

  generateSimilarProblems: (_ratio, random) => [
    `${pickRatio(random)}の比を簡単にしましょう。`,
    `${pickRatio(random)}の比の値を求めましょう。`,
    `${pickRatio(random, 10)}の比を簡単にしましょう。`,
  ],
});

export const ratioValue = defineUnit({
  id: 'E6/ratioValue',
  grade: 'E6',
  topic: '比の値',
  prerequisiteId: 'E5/quotientAsFraction',
  keywords: ['比の値'],
  examples: [
    '$6:8$の比の値を求めましょう。',
    '比の値を求めましょう。\n$1.2:2.8$',
    '$5:3$の比の値を求めましょう。',
  ],
  parentGuide: {
    method:
      '比の値は、後ろの数を1とみたとき、前の数がいくつにあたるかを表します。「前÷後ろ」で求めます。',
    commonMistake: '後ろの数を前の数でわってしまいがちです。',
    questions: [
      '「もとにするのは、どちらの数？」',
      '「答えは1より大きい？ 小さい？」',
    ],
  },

  recognizeProblem(problem) {
    const ratio = readRatio(problem, /比の値/);
    return ratio?.numerals.length === 2 ? ratio : null;
  },

  buildExplanation(ratio) {
    const {texts, numerals, simplest} = ratio;
    const value = numerals[0].value.div(numerals[1].value);
    const result = formatFraction(value);
    return {
      hints: [
        {
          title: 'もとにする数は？',
          body: `比の値は、一方がもう一方の何倍かを表すよ。\n${texts.join('と')}の、どちらを1とみるのかな。`,
          narration: '比の前の数と後ろの数には、それぞれ役目があるよ。',
          figure: buildRatioTapes(ratio, false),
        },
        {
          title: '何倍かを考えよう',
          body: `後ろの${texts[1]}を1とみるよ。\n${texts[0]}がその何倍かは、どんな式で求められるかな。`,
          narration: '比べられる量を、もとにする量で割るんだったね。',
        },
      ],
      steps: [
        ...buildSimplifyingSteps(ratio, false),
        {
          title: '前の数を後ろの数でわる',
          body: `後ろの数の何倍かを求めるから、わり算だよ。商は分数で表せるね。\n$${simplest.join('÷')}=□$`,
          narration: '前の数が分子、後ろの数が分母になるよ。',
          reason: `比の値は、${texts[1]}をもとにしたときの、${texts[0]}の割合のことだからだよ。`,
          figure: buildRatioTapes(ratio, true),
        },
      ],
      answer: buildAnswer(result),
      conclusion: {
        check: `$${numerals[1].latex}×${result}=${numerals[0].latex}$`,
        takeaway: '比の値は「前の数÷後ろの数」だよ。',
        narration: `答えは${formatValue(result)}。後ろの数にかけると、前の数になるね。`,
      },
      mistakes: [
        {
          name: 'わる順序のとりちがえ',
          answerText: formatValue(formatFraction(value.inverse())),
          hint: `もとにするのは後ろの${texts[1]}だよ。どちらでわるのかな。`,
        },
      ],
      simplerExplanations: [
        `${texts[1]}のテープをものさしにして、${texts[0]}のテープをはかると考えよう。`,
        '$6:3$なら、6は3の2倍だから、比の値は2だよ。',
      ],
      alternativeMethod: `比を簡単にせずに、$${numerals.map(({latex}) => latex).join('÷')}$をそのまま計算してもいいよ。`,
    };
  },

  generateSimilarProblems: (_ratio, random) => [
    `${pickRatio(random)}の比の値を求めましょう。`,
    `${pickRatio(random)}の比を簡単にしましょう。`,
    `${pickRatio(random, 10)}の比の値を求めましょう。`,
  ],
});
