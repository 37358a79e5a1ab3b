import Fraction from 'fraction.js';
import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {
  formatFixed,
  getPowerOfTen,
  roundDown,
  roundHalfUp,
} from '../../math/decimals';
import {
  formatDivision,
  formatDivisionCheck,
} from '../../rules/arithmetic/checks';
import {
  recognizeDivision,
  type Division,
} from '../../rules/arithmetic/divisionEnding';
import {
  pickDecimal,
  pickMatching,
  varyDigits,
} from '../../rules/arithmetic/variation';
import {
  buildDivisionHints,
  buildDivisionSteps,
  listDivisionHintValues,
} from '../../rules/columnArithmetic/divisionSteps';
import {
  buildDivisionFigure,
  traceDivision,
  type DivisionTrace,
} from '../../rules/columnArithmetic/divisionTrace';
import {buildQuotientAnswer} from '../../rules/wording/answers';
import {getPlaceName} from '../../rules/wording/places';
import {defineUnit} from '../unit';

function buildShiftSlides(
  trace: DivisionTrace,
): Pick<ExplanationDraft, 'hints' | 'steps'> {
  const {dividend, divisor, shift, wholeDivisor} = trace;
  if (shift === 0) {
    return {hints: buildDivisionHints(trace), steps: []};
  }
  const scale = getPowerOfTen(shift);
  return {
    hints: [
      {
        title: 'わる数を整数に',
        body: `整数でわる計算ならできるね。\nわる数の${divisor}は、何倍すると整数になるかな。`,
        narration:
          '割る数が小数のままだと、商の見当がつけにくいね。整数に直す方法を考えよう。',
        figure: buildDivisionFigure(trace, {roundCount: 0, isShifted: false}),
      },
      {
        title: '商を変えないために',
        body: `${divisor}を${scale}倍すると${wholeDivisor}だね。\n商を変えないためには、${dividend}をどうすればいいかな。`,
        narration:
          '割る数だけを大きくすると、商が変わってしまうよ。わり算のきまりを思い出そう。',
        figure: {
          type: 'table',
          hasHeaderRow: true,
          rows: [
            ['', 'わられる数', 'わる数'],
            ['もとの式', dividend, divisor],
            [`${scale}倍`, {text: '?', isHighlighted: true}, `${wholeDivisor}`],
          ],
        },
      },
    ],
    steps: [
      {
        title: '小数点をうつす',
        body: `両方に同じ数をかけても商は変わらないから、どちらも${scale}倍するよ。\n$${dividend}÷${divisor}=${scale.mul(dividend)}÷${wholeDivisor}$`,
        narration: `割る数の小数点を右へ${shift}けた動かしたら、割られる数の小数点も、同じだけ動かそう。`,
        reason: `${dividend}の中に${divisor}がいくつあるかは、どちらも${getPowerOfTen(-shift)}のこ数で数えても同じだからだよ。`,
        figure: buildDivisionFigure(trace, {roundCount: 0}),
      },
    ],
  };
}

function buildEndingSteps(
  {ending, decimalPlaces, significantDigits}: Division,
  trace: DivisionTrace,
): StepDraft[] {
  const {dividend, divisor, shift, quotient} = trace;
  const figure = buildDivisionFigure(trace);
  const nextPlace = getPlaceName(-decimalPlaces - 1);
  const target = significantDigits
    ? `上から${significantDigits}けた`
    : `${getPlaceName(-decimalPlaces)}まで`;
  return {
    exact: [],
    remainder: [
      {
        title: 'あまりの小数点',
        body: `あまりは${dividend}の残りだから、${shift > 0 ? 'うつす前の' : 'わられる数の'}小数点にそろえて読むよ。\n${formatDivision(dividend, divisor, '□', '□')}`,
        narration: `商は${getPlaceName(-decimalPlaces)}で止めるよ。あまりが${divisor}より小さくなっているかも確かめよう。`,
        reason: `あまりは$${dividend}-${divisor}×${quotient}$のことだから、もとの${dividend}と同じ位で読むんだ。`,
        figure,
      },
    ],
    rounded: [
      {
        title: '四捨五入する',
        body: `${target}のがい数にするから、その1つ下の${nextPlace}を四捨五入するよ。${significantDigits && quotient.lt(1) ? 'はじめの0はけたに数えないよ。' : ''}\n${formatFixed(quotient, decimalPlaces + 1)}…は、約□`,
        narration: `${nextPlace}の数字を見よう。0から4なら切り捨て、5から9なら切り上げだよ。`,
        reason: `どちらの数に近いかは、1つ下の${nextPlace}を見れば決まるよ。だから、その先は計算しなくていいんだ。`,
        figure,
      },
    ],
  }[ending];
}

function formatInstruction({
  ending,
  decimalPlaces,
  significantDigits,
}: Pick<Division, 'ending' | 'decimalPlaces' | 'significantDigits'>): string {
  const place = getPlaceName(-decimalPlaces);
  return {
    exact: 'わりきれるまで計算しましょう。',
    remainder: `商は${place}まで求めて、あまりも出しましょう。`,
    rounded: `商は四捨五入して、${significantDigits ? `上から${significantDigits}けた` : `${place}まで`}のがい数で求めましょう。`,
  }[ending];
}

export const decimalDivision = defineUnit({
  id: 'E4/decimalDivision',
  grade: 'E4',
  topic: '小数のわり算',
  prerequisiteId: 'E4/longDivision',
  keywords: ['小数', 'わり算', 'わりきれるまで', '四捨五入'],
  examples: [
    '$7.2÷3$',
    'わりきれるまで計算しましょう。$18.6÷4$',
    '$7.56÷6.3$',
    '$6÷0.25$',
    '商は一の位まで求めて、あまりも出しましょう。$8.5÷2.3$',
    '商は四捨五入して、上から2けたのがい数で求めましょう。$1.9÷2.7$',
  ],
  parentGuide: {
    method:
      '整数と同じ筆算をして、商の小数点をわられる数にそろえます。わる数が小数のときは、両方を10倍、100倍しても商が変わらないことを使って整数にします。',
    commonMistake:
      '商の小数点は「うつした後」、あまりの小数点は「もとの位置」にそろえるところを取りちがえがちです。',
    questions: [
      '「答えは1より大きくなりそう？」',
      '「わる数×商（＋あまり）で、もとにもどる？」',
    ],
  },

  recognizeProblem(problem) {
    const division = recognizeDivision(problem);
    return division?.isWhole === false ? division : null;
  },

  buildExplanation(division) {
    const {dividend, divisor, ending, decimalPlaces} = division;
    const isRounded = ending === 'rounded';
    const trace = traceDivision(
      dividend,
      divisor,
      Math.max(0, decimalPlaces + Number(isRounded)),
    );
    const {shift, quotient} = trace;
    const value = roundHalfUp(quotient, -decimalPlaces);
    const valueText = isRounded
      ? formatFixed(value, decimalPlaces)
      : `${value}`;
    const remainder = isRounded ? new Fraction(0) : trace.remainder;
    const answer = buildQuotientAnswer(valueText, remainder);
    const {hints, steps} = buildShiftSlides(trace);
    const takeaways = {
      exact:
        shift > 0
          ? 'わる数を整数にしてから計算しよう。'
          : '商の小数点は、わられる数にそろえよう。',
      remainder: 'あまりの小数点は、もとの小数点にそろえよう。',
      rounded: '求める位の1つ下まで計算して、四捨五入しよう。',
    };
    return {
      grade: shift > 0 ? 'E5' : 'E4',
      hints,
      steps: [
        ...steps,
        ...buildDivisionSteps(trace, ending === 'exact'),
        ...buildEndingSteps(division, trace),
      ],
      answer,
      hintValues: listDivisionHintValues(trace),
      conclusion: {
        result: isRounded
          ? `約${valueText}`
          : formatDivision(dividend, divisor, value, remainder),
        check: isRounded
          ? `$${divisor}×${value}=${value.mul(divisor)}$で、${dividend}に近い`
          : formatDivisionCheck(dividend, divisor, value, remainder),
        takeaway: takeaways[ending],
        narration: `答えは${isRounded ? '約' : ''}${answer.text}。かけ算で戻してみると、小数点の位置を確かめられるよ。`,
        figure: buildDivisionFigure(trace, {
          hasRemainderPoint: ending === 'remainder',
        }),
      },
      mistakes: [
        ...[value.mul(10), value.div(10)].map(wrongValue => ({
          name: '商の小数点のずれ',
          answerText: buildQuotientAnswer(wrongValue, remainder).text,
          hint: `その商に${divisor}をかけると、${dividend}に近くなるかな。小数点の位置を見なおそう。`,
        })),
        {
          name: 'あまりの小数点のずれ',
          answerText: buildQuotientAnswer(
            valueText,
            remainder.mul(10 ** Math.max(1, shift)),
          ).text,
          hint: `あまりは、もとの${dividend}の小数点にそろえるよ。`,
        },
        ...(roundDown(quotient, -decimalPlaces).equals(value)
          ? []
          : [
              {
                name: '四捨五入せずに切り捨てる',
                answerText: `${roundDown(quotient, -decimalPlaces)}`,
                hint: '1つ下の位まで計算したかな。その数字が5以上なら切り上げるよ。',
              },
            ]),
      ],
      simplerExplanations: [
        shift > 0
          ? `${dividend}mのひもから${divisor}mずつ切り取ると、何本分になるかを考える計算だよ。`
          : `${dividend}Lのジュースを${divisor}人で分けると考えよう。1Lで配れなくなったら、0.1Lずつに分けて配るよ。`,
        `まず$${trace.rounds[0].partialDividend}÷${trace.wholeDivisor}$だけ考えよう。進め方は、整数の筆算と同じだよ。`,
      ],
      alternativeMethod: `$${divisor}×□=${dividend}$とみて、□がおよそいくつかを先に考えると、小数点の位置を決められるよ。`,
    };
  },

  generateSimilarProblems(division, random) {
    const pickDivisor = () => pickDecimal(division.divisor, random);
    const pickProblem = (ending: Parameters<typeof formatInstruction>[0]) => {
      const divisor = pickDivisor();
      const dividend =
        ending.ending === 'exact'
          ? divisor.mul(varyDigits('1.1', random))
          : pickMatching(
              () =>
                roundHalfUp(divisor.mul(varyDigits('1.11', random)), -1).add(
                  '0.1',
                ),
              candidate => !candidate.mul(100).divisible(divisor),
            );
      return `${formatInstruction(ending)}\n$${dividend}÷${divisor}$`;
    };
    const factor = pickDivisor();
    return [
      pickProblem(division),
      `$□×${factor}=${factor.mul(varyDigits('1.1', random))}$`,
      pickProblem({
        ending: division.ending === 'remainder' ? 'rounded' : 'remainder',
        decimalPlaces: 1,
      }),
    ];
  },
});
