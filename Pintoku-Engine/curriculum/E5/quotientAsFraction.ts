import type {Problem} from '../../problem/types';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {recognizeWholeOperands} from '../../rules/arithmetic/recognize';
import {pickCoprimePair} from '../../rules/arithmetic/variation';
import {buildFractionBars} from '../../rules/fractions/figures';
import {formatParts, listFinishingMoves} from '../../rules/fractions/moves';
import {
  buildFractionSteps,
  formatUnitFraction,
} from '../../rules/fractions/steps';
import {matchQuestion} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildListAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const DIVISION = String.raw`(?<dividend>\d+|□)÷(?<divisor>\d+|□)`;
const FRACTION = String.raw`\\frac\{(?<numerator>\d+|□)\}\{(?<denominator>\d+|□)\}`;

/** 5÷9=□/□ or 4/7=4÷□. */
function readEquation(problem: Problem) {
  const groups = matchQuestion(problem, [
    `(?<equation>${DIVISION}=${FRACTION})`,
    `(?<equation>${FRACTION}=${DIVISION})`,
  ]);
  const [left, right] = [
    [groups?.dividend, groups?.numerator],
    [groups?.divisor, groups?.denominator],
  ].map(pair => Number([...new Set(pair)].filter(text => text !== '□').join()));
  const tokens = groups?.equation.match(/\d+|□/g) ?? [];
  const values = tokens.flatMap((token, index) =>
    token === '□' ? [left, right][index % 2] : [],
  );
  return left > 0 && right > 0 && values.length > 0
    ? {left, right, equation: {latex: groups!.equation, values}}
    : null;
}

export const quotientAsFraction = defineUnit({
  id: 'E5/quotientAsFraction',
  grade: 'E5',
  topic: 'わり算と分数',
  prerequisiteId: 'E3/unitFractions',
  keywords: ['商を分数で', 'わり算と分数'],
  examples: [
    '商を分数で表しましょう。\n$2÷3$',
    '商を分数で表しましょう。\n$10÷4$',
    '$\\frac{4}{7}=4÷□$',
  ],
  parentGuide: {
    method:
      '1ずつを等分して集めると考えると、わられる数が分子、わる数が分母になることがわかります。わりきれない商も、分数なら正確に表せます。',
    commonMistake: '小さいほうの数をいつも分子にしてしまいがちです。',
    questions: ['「1を分けると、1人分はいくつ？」', '「それがいくつ分？」'],
  },

  recognizeProblem(problem) {
    const worded = matchQuestion(
      problem,
      String.raw`(?<left>\d+)÷(?<right>\d+)を分数で`,
    );
    const operands = worded
      ? {left: Number(worded.left), right: Number(worded.right)}
      : recognizeWholeOperands(problem, ['÷'], {
          answerForm: ['fraction', 'improperFraction', 'mixedNumber'],
        });
    return operands && operands.left > 0 && operands.right > 1
      ? {...operands, equation: null}
      : readEquation(problem);
  },

  buildExplanation({left, right, equation}, {calculation}) {
    const parts = {whole: 0, numerator: left, denominator: right};
    const fraction = formatParts(parts);
    const unit = formatUnitFraction(right);
    const moves = equation
      ? []
      : listFinishingMoves(parts, {
          reduces: true,
          prefersMixed: calculation?.instruction.answerForm === 'mixedNumber',
        });
    const result = moves.at(-1)?.latex ?? fraction;
    const shares = buildFractionBars(
      Array(Math.min(left, 4)).fill({...parts, numerator: 1}),
    );
    return {
      hints: [
        {
          title: 'まず1を分けよう',
          body: `${left}Lのジュースを${right}人で分けると考えよう。\n1Lだけを${right}人で分けると、1人分は何Lかな。`,
          narration: '全部をいっぺんに分けずに、1リットルずつ分けてみよう。',
          figure: buildFractionBars([{...parts, numerator: 0}]),
        },
        {
          title: 'それがいくつ分？',
          body: `1Lごとに、同じ量ずつもらえるね。\n${left}Lでは、それを何回もらえるかな。`,
          narration: 'どのテープからも、1ますずつもらえるよ。',
          figure: left > 1 ? shares : undefined,
        },
      ],
      steps: [
        {
          title: '商を分数で表す',
          body: `${unit}の${equation ? 'いくつ' : `${left}こ`}分だから、わる数が分母、わられる数が分子になるよ。\n$${equation?.latex ?? `${left}÷${right}=${moves.length > 0 ? fraction : '□'}`}$`,
          narration: '何等分するかが分母、分けるものの量が分子だね。',
          reason: `1を${right}等分すると${unit}。${left}は1が${left}こだから、それが${left}こ集まるんだ。`,
          figure:
            shares ??
            buildWorkingFigure(
              '\\markA{○}÷\\markB{△}',
              '\\frac{\\markA{○}}{\\markB{△}}',
            ),
        },
        ...buildFractionSteps(fraction, moves),
      ],
      answer: buildListAnswer(equation?.values ?? [result]),
      hintValues: [unit],
      conclusion: {
        result: `$${left}÷${right}=${result}$`,
        check: `$${result}×${right}=${left}$`,
        takeaway: 'わられる数が分子、わる数が分母になるよ。',
        narration: `$${left}÷${right}$の商は$${result}$。${right}人分を集めると、${left}に戻るね。`,
      },
      mistakes: [
        {
          name: '分母と分子のとりちがえ',
          answerText: buildListAnswer(
            equation?.values.map(value => left + right - value) ?? [
              `\\frac{${right}}{${left}}`,
            ],
          ).text,
          hint: '「何等分するか」を表すのは、分母と分子のどちらだったかな。',
        },
      ],
      simplerExplanations: [
        `${left}まいのピザを${right}人で分けるよ。1まいずつ${right}等分すると、1人何切れもらえるかな。`,
        '1まいのピザを2人で分けると半分。$1÷2=\\frac{1}{2}$だね。',
      ],
      alternativeMethod: `${right}倍すると${left}になる分数は何かを考えてもいいよ。`,
    };
  },

  generateSimilarProblems(_parsed, random) {
    const [numerator, denominator] = pickCoprimePair(random);
    const factor = random.pickInteger(2, 4);
    return [
      `商を分数で表しましょう。\n$${pickCoprimePair(random).join('÷')}$`,
      `$\\frac{${numerator}}{${denominator}}=□÷${denominator}$`,
      `商を分数で表しましょう。\n$${denominator * factor}÷${numerator * factor}$`,
    ];
  },
});
