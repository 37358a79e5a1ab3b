import type {Figure, Grade} from '@pintoku/common';
import Fraction from 'fraction.js';
import {formatDecimal} from '../../math/rational';
import {
  buildCalculationSteps,
  SIGNED_DECIMAL,
} from '../../rules/figureReading/steps';
import {
  buildAnswer,
  buildCompoundAnswer,
  formatValue,
} from '../../rules/wording/answers';
import {
  getLatestGrade,
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const UNIT = '(?:[cmk]?m|[dm]?L|k?g)';
const PATTERN = new RegExp(
  [
    `^(?<instrument>数直線|数の線|ものさし|ます|はかり)で,(?<low>${SIGNED_DECIMAL})(?<unit>${UNIT}?)から(?<high>${SIGNED_DECIMAL})\\k<unit>までが(?<partCount>\\d+)めもりです。`,
    `(?<start>${SIGNED_DECIMAL})\\k<unit>より(?<tickCount>\\d+)めもり(?<direction>大きい|小さい)ところは`,
    `(?:いくつ|(?:何(?<largeUnit>${UNIT}))?何(?<smallUnit>${UNIT}))ですか(?:。(?<form>[仮帯]?分数)で答えなさい)?$`,
  ].join(''),
);
/** In the smallest unit of the same kind. */
const UNIT_SIZES: Record<string, number> = {
  '': 1,
  mm: 1,
  cm: 10,
  m: 1000,
  km: 1e6,
  mL: 1,
  dL: 100,
  L: 1000,
  g: 1,
  kg: 1000,
};
const MAX_TICK_COUNT = 100;

export const scaleReading = defineUnit({
  id: 'E2/scaleReading',
  grade: 'E2',
  topic: 'めもりの よみかた',
  prerequisiteId: 'E1/sequences',
  keywords: ['めもり', '数直線', 'ものさし', 'はかり'],
  examples: [
    '数直線で、4000から5000までが10めもりです。4000より3めもり大きいところはいくつですか。',
    'ますで、2Lから3Lまでが10めもりです。2Lより3めもり大きいところは何L何dLですか。',
    '数直線で、-5から0までが10めもりです。0より7めもり小さいところはいくつですか。',
    '数直線で、1から2までが6めもりです。1より2めもり大きいところはいくつですか。帯分数で答えましょう。',
  ],
  parentGuide: {
    method:
      '数字のあるめもりの間がいくつに分かれているかを数え、先に1めもりの大きさを決めてから読みます。',
    commonMistake: 'いつでも1めもりを1として読んでしまいがちです。',
    questions: [
      '「いちばん小さい1めもりは、いくつ？」',
      '「そのまま数えると、次の数字にぴったり着く？」',
    ],
  },

  recognizeProblem({sentence}) {
    const groups = PATTERN.exec(sentence)?.groups;
    if (!groups) {
      return null;
    }
    const {instrument, form, largeUnit, smallUnit: unit = ''} = groups;
    const [low, high, start] = [groups.low, groups.high, groups.start].map(
      text =>
        new Fraction(text).mul(UNIT_SIZES[groups.unit]).div(UNIT_SIZES[unit]),
    );
    const [partCount, tickCount] = [groups.partCount, groups.tickCount].map(
      Number,
    );
    if (
      Math.min(partCount, tickCount) < 1 ||
      Math.max(partCount, tickCount) > MAX_TICK_COUNT ||
      low.gte(high) ||
      [groups.unit, largeUnit ?? unit].some(
        other => other.at(-1) !== unit.at(-1),
      )
    ) {
      return null;
    }
    const step = high.sub(low).div(partCount);
    const sign = groups.direction === '大きい' ? 1 : -1;
    const value = start.add(step.mul(sign * tickCount));
    const isFractional = Boolean(form) || formatDecimal(step) === null;
    return (isFractional && [low, high, start].some(({d}) => d > 1n)) ||
      (largeUnit && (isFractional || value.lte(0)))
      ? null
      : {
          instrument,
          form,
          isFractional,
          largeUnit,
          unit,
          printedUnit: groups.unit,
          low,
          high,
          start,
          partCount,
          tickCount,
          step,
          sign,
          value,
        };
  },

  buildExplanation({
    instrument,
    form,
    isFractional,
    largeUnit,
    unit,
    printedUnit,
    low,
    high,
    start,
    partCount,
    tickCount,
    step,
    sign,
    value,
  }) {
    const formatNumber = (amount: Fraction) =>
      isFractional && amount.d > 1n
        ? `${amount.lt(0) ? '-' : ''}\\frac{${amount.abs().mul(partCount)}}{${partCount}}`
        : formatDecimal(amount)!;
    const formatAmount = (amount: Fraction) =>
      formatValue(formatNumber(amount)) + unit;
    const formatMark = (amount: Fraction) =>
      formatValue(
        formatNumber(amount.mul(UNIT_SIZES[unit]).div(UNIT_SIZES[printedUnit])),
      ) + printedUnit;
    const span = high.sub(low);
    const distance = step.mul(tickCount);
    const operator = sign > 0 ? '+' : '-';
    const drawFigure = (
      label: string,
      arrow?: [Fraction, Fraction, string],
    ): Figure => ({
      type: 'numberLine',
      range: [Math.min(+low, +value), Math.max(+high, +value)],
      tickStep: +step,
      ticks: [low, high].map(mark => ({value: +mark, label: formatMark(mark)})),
      points: [{value: +value, label, tone: 'primary'}],
      arrows: arrow && [
        {
          from: +arrow[0],
          to: +arrow[1],
          label: arrow[2],
          tone: 'secondary',
          isHighlighted: true,
        },
      ],
    });
    const ratio = UNIT_SIZES[largeUnit ?? unit] / UNIT_SIZES[unit];
    const parts: [string, string][] = [
      [`${value.div(ratio).floor()}`, largeUnit],
      [`${value.mod(ratio)}`, unit],
    ];
    const isMixed = form === '帯分数' && value.gt(1) && value.d > 1n;
    const answer = largeUnit
      ? buildCompoundAnswer(parts.filter(([amount]) => amount !== '0'))
      : buildAnswer(
          isMixed
            ? `${value.floor()}${formatNumber(value.mod(1))}`
            : formatNumber(value),
          unit,
        );
    const [largerUnit, smallerUnit] = [largeUnit ?? printedUnit, unit].sort(
      (first, second) => UNIT_SIZES[second] - UNIT_SIZES[first],
    );
    const conversion =
      largerUnit === smallerUnit
        ? ''
        : `1${largerUnit}は ${UNIT_SIZES[largerUnit] / UNIT_SIZES[smallerUnit]}${smallerUnit}だね。`;
    const kindGrade: Grade =
      isFractional || instrument === 'はかり' ? 'E3' : unit ? 'E2' : 'E1';
    const grade =
      low.lt(0) || value.lt(0)
        ? 'J1'
        : getLatestGrade(
            kindGrade,
            getNumberGrade(isFractional ? [high] : [high, step]),
          );
    return spellDraftForGrade(grade, {
      topic: 'めもりの 読みかた',
      hints: [
        {
          title: '数字の ある めもり',
          body: `${formatMark(low)}から ${formatMark(high)}までは、いくつに 分けて あるかな。`,
          narration: 'めもりを読む前に、数字と数字の間の区切りを数えよう。',
          figure: drawFigure('?'),
        },
        {
          title: '1めもりの 大きさ',
          body: `${partCount}めもりで ${formatMark(span)} ふえるね。\n1めもりでは どれだけ ふえるかな。`,
          narration: '1めもりは、いつも1とはかぎらないよ。',
          figure: drawFigure('?', [low, high, `${partCount}めもり`]),
        },
      ],
      steps: [
        {
          title: '1めもりを きめる',
          body: `${conversion}${formatAmount(span)}を ${partCount}こに 分けて いるから、1めもりは ${formatAmount(step)}だよ。`,
          narration: `同じ大きさに分けた1つ分が、1めもりだよ。${formatAmount(step)}ずつふえていくね。`,
          reason: `${formatAmount(step)}を ${partCount}こ あつめると、ちょうど ${formatAmount(span)}に なるからだよ。`,
          figure: drawFigure('?', [low, low.add(step), formatAmount(step)]),
        },
        ...buildCalculationSteps([
          {
            title: 'めもりを 数える',
            body: `${unit === printedUnit || start.equals(0) ? '' : `${formatMark(start)}は ${formatAmount(start)}。`}${formatAmount(step)}の ${tickCount}こ分だけ、${formatAmount(start)}より ${sign > 0 ? '大きい' : '小さい'}よ。`,
            expression:
              start.equals(0) &&
              grade !== 'E1' &&
              (grade === 'J1' || step.d === 1n)
                ? `${sign > 0 ? '' : '-'}${formatNumber(step)}×${tickCount}`
                : `${formatNumber(start)}${operator}${formatNumber(distance)}`,
            result: formatNumber(value),
            narration: `${formatMark(start)}から、${formatAmount(step)}ずつ${tickCount}めもり進んでみよう。`,
            reason: 'どの 1めもりも、同じ 大きさだからだよ。',
            figure: drawFigure('?', [start, value, `${tickCount}めもり`]),
          },
        ]),
      ],
      blank: buildAnswer(formatNumber(value)),
      answer,
      hintValues: [formatMark(span)],
      conclusion: {
        check: `$${formatNumber(value)}${sign > 0 ? '-' : '+'}${formatNumber(distance)}=${formatNumber(start)}$`,
        takeaway: 'はじめに、1めもりの 大きさを しらべよう。',
        narration: `${largeUnit ? conversion : ''}答えは${answer.text}。1めもりの大きさがわかれば、どこでも読めるね。`,
        figure: drawFigure(answer.text),
      },
      mistakes: [
        {
          name: 'めもりの数えまちがい',
          answerText: formatAmount(value.add(step.mul(sign))),
          hint: '数字の ある めもりは 数えないで、その となりから 1、2と 数えよう。',
        },
        ...(step.equals(1) || (low.gte(0) && start.add(sign * tickCount).lt(0))
          ? []
          : [
              {
                name: '1めもりを1とする',
                answerText: formatAmount(start.add(sign * tickCount)),
                hint: '1めもりは 1かな。次の 数字まで 数えて たしかめよう。',
              },
            ]),
      ],
      simplerExplanations: [
        `${formatMark(start)}に ゆびを おいて、1めもりずつ こえに 出して 数えよう。`,
        'ぜんぶの めもりの 下に、順番に 数を 書いて みよう。',
      ],
      alternativeMethod: 'はんたいがわの 数字から 数えても いいよ。',
    });
  },

  generateSimilarProblems({partCount}, {pickInteger}, {sentence}) {
    const {low, high, unit} = PATTERN.exec(sentence)!.groups!;
    const pickProblem = (start: string, direction: string, extraCount = 0) =>
      `${sentence
        .replace(
          /(?<=です。).*(?=ところは)/,
          `${start}${unit}より${Math.min(extraCount + pickInteger(1, Math.max(partCount - 1, 1)), MAX_TICK_COUNT)}めもり${direction}`,
        )
        .replace(',', '、')
        .replace('なさい', 'ましょう')}。`;
    return [
      pickProblem(low, '大きい'),
      pickProblem(high, '小さい'),
      pickProblem(high, '大きい', 1),
    ];
  },
});
