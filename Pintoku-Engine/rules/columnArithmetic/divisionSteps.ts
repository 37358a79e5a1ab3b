import Fraction from 'fraction.js';
import type {SlideDraft, StepDraft} from '../../explanation/types';
import {roundHalfUp} from '../../math/decimals';
import {formatDivision} from '../arithmetic/checks';
import {formatPlaceUnit, getPlaceName} from '../wording/places';
import {
  buildDivisionFigure,
  type DivisionRound,
  type DivisionTrace,
} from './divisionTrace';

/** The divisor to one significant digit, for guessing a quotient digit, unless that would suggest 0 as for 27÷27. */
function roundDivisor(divisor: number, partialDividend: number): number {
  const rounded = roundHalfUp(
    new Fraction(divisor),
    `${divisor}`.length - 1,
  ).valueOf();
  return partialDividend < rounded ? divisor : rounded;
}

function guessDigit(divisor: number, partialDividend: number): number {
  return Math.min(
    9,
    Math.floor(partialDividend / roundDivisor(divisor, partialDividend)),
  );
}

function describeGuess(
  {partialDividend, quotientDigit}: DivisionRound,
  divisor: number,
): string {
  const rounded = roundDivisor(divisor, partialDividend);
  if (rounded === divisor) {
    return `${partialDividend}の中に${divisor}は${quotientDigit}こ入るから、`;
  }
  const guess = guessDigit(divisor, partialDividend);
  const correction =
    guess > quotientDigit
      ? '大きすぎてひけないから、へらして'
      : 'あまりが大きくなるから、ふやして';
  return `${divisor}を${rounded}とみると、見当は${guess}。${guess === quotientDigit ? '' : `${guess}では${correction}`}`;
}

function buildRoundSteps(
  trace: DivisionTrace,
  roundIndex: number,
  isSplit: boolean,
): StepDraft[] {
  const {rounds, digits, wholeDivisor, dividend} = trace;
  const round = rounds[roundIndex];
  const {exponent, partialDividend, quotientDigit, product, remainder} = round;
  const next = rounds.at(roundIndex + 1);
  const place = getPlaceName(exponent);
  const unit = formatPlaceUnit(exponent);
  const isAppended =
    next && next.digitIndex >= dividend.replace('.', '').length;
  const bringDownText = next
    ? `${isAppended ? '0をつけたして' : `${digits[next.digitIndex]}を`}おろして${next.partialDividend}。`
    : '';
  const bringDownReason =
    next && remainder > 0
      ? `残りは${formatPlaceUnit(exponent - 1)}にくずすと${next.partialDividend}こ分になって、また分けられるんだ。`
      : '';
  const pointNote =
    exponent < 0 && roundIndex === 0
      ? '商がたたない位に0を書き、小数点をうとう。'
      : exponent === -1
        ? '商に小数点をうって続けよう。'
        : '';
  const figure = buildDivisionFigure(trace, {roundCount: roundIndex + 1});
  if (quotientDigit === 0) {
    return [
      {
        title: `${place}は0`,
        body: `${pointNote}${partialDividend}は${wholeDivisor}より小さくて分けられないから、${place}に0をたてるよ。${bringDownText}`,
        narration: '分けられない位も、あけたままにしないで、0を書いておこう。',
        reason: `0を書かないと、ほかの数字の位がずれてしまうよ。${unit}は1こも配れない、という意味の0なんだ。`,
        figure,
      },
    ];
  }
  const quotientDigitText = `${pointNote}${describeGuess(round, wholeDivisor)}${place}に${quotientDigit}をたてるよ。`;
  const multiplying = `$${wholeDivisor}×${quotientDigit}=${product}$`;
  const subtracting = `$${partialDividend}-${product}=${remainder}$`;
  const quotientDigitReason = `${unit}が${partialDividend}こあって、${wholeDivisor}等分すると${quotientDigit}こずつ配れるから、${place}に書くよ。`;
  if (!isSplit) {
    return [
      {
        title: `${place}の計算`,
        body: `${quotientDigitText}\n${multiplying}、${subtracting}。${bringDownText}`,
        narration: `${quotientDigit}を立てて、かけて${product}。引くと、${remainder}残るね。${next ? '次の位を下ろして、続けよう。' : ''}`,
        reason: quotientDigitReason + bringDownReason,
        figure,
      },
    ];
  }
  return [
    {
      title: `${place}にたてる`,
      body: quotientDigitText,
      narration: `$${partialDividend}÷${wholeDivisor}$を考えるよ。かけても${partialDividend}をこえない、いちばん大きい数は${quotientDigit}だね。`,
      reason: quotientDigitReason,
      figure: buildDivisionFigure(trace, {
        roundCount: roundIndex,
        pendingDigit: `${quotientDigit}`,
      }),
    },
    {
      title: next ? 'かける・ひく・おろす' : 'かける・ひく',
      body: `配った数は${multiplying}。\n残りは${subtracting}で、${wholeDivisor}より小さいね。${next ? `\n続きを分けるために、${bringDownText}` : ''}`,
      narration: `かけると配った数、引くと残りの数が分かるよ。残りが${wholeDivisor}より小さければ、立てた数は正しいね。`,
      reason: `${quotientDigit}こずつ配ると${product}こ使うから、${partialDividend}からひくよ。${bringDownReason}`,
      figure,
    },
  ];
}

/** たてる・かける・ひく・おろす. With `leavesLastDigit` the last round stops at a □ for the whole quotient, and one for any remainder. */
export function buildDivisionSteps(
  trace: DivisionTrace,
  leavesLastDigit: boolean,
): StepDraft[] {
  const {rounds, wholeDivisor, dividend, divisor} = trace;
  const workedRounds = leavesLastDigit ? rounds.slice(0, -1) : rounds;
  const steps = workedRounds.flatMap((_, index) =>
    buildRoundSteps(trace, index, index === 0 && rounds.length <= 3),
  );
  if (!leavesLastDigit) {
    return steps;
  }
  const {exponent, partialDividend, quotientDigit, remainder} = rounds.at(-1)!;
  const place = getPlaceName(exponent);
  const rounded = roundDivisor(wholeDivisor, partialDividend);
  const pointNote =
    exponent < 0 ? '商の小数点は、わられる数の小数点にそろえるよ。' : '';
  const quotientDigitText =
    quotientDigit === 0
      ? `${partialDividend === 0 ? '分ける数はもう0' : `${partialDividend}は${wholeDivisor}より小さい数`}だね。${place}にも、わすれずに数をたてよう。`
      : `${partialDividend}の中に${wholeDivisor}がいくつ入るかで、${place}が決まるね。${rounded === wholeDivisor ? '' : `${wholeDivisor}を${rounded}とみて見当をつけよう。`}`;
  const goal =
    remainder === 0
      ? `${pointNote}\n$${dividend}÷${divisor}=□$`
      : `分けられずに残った数が、あまりだよ。\n${formatDivision(dividend, divisor, '□', '□')}`;
  const needsCorrection =
    guessDigit(wholeDivisor, partialDividend) !== quotientDigit;
  return [
    ...steps,
    {
      title: `${place}にたてる`,
      body: quotientDigitText + goal,
      narration: `${steps.length > 0 ? '最後は' : ''}$${partialDividend}÷${wholeDivisor}$を考えるよ。${needsCorrection ? '見当の数をかけて、引けなければ減らし、残りが多すぎたら増やそう。' : `立てて、かけて、引いてみよう。${remainder === 0 ? 'ぴったり割り切れるよ。' : `残りは${wholeDivisor}より小さくなったかな。`}`}`,
      reason:
        quotientDigit === 0
          ? `${place}をあけたままにすると、ほかの数字の位がずれて、ちがう大きさの数になってしまうからだよ。`
          : `この${partialDividend}は${formatPlaceUnit(exponent)}が${partialDividend}こという意味だから、分けた答えは${place}に書くんだ。`,
      figure: buildDivisionFigure(trace, {
        roundCount: rounds.length - 1,
        pendingDigit: '□',
      }),
    },
  ];
}

/** Where the quotient starts, then its first digit. For a whole divisor. */
export function buildDivisionHints(
  trace: DivisionTrace,
): [SlideDraft, SlideDraft] {
  const {dividend, wholeDivisor, rounds} = trace;
  const [{partialDividend, exponent}] = rounds;
  const rounded = roundDivisor(wholeDivisor, partialDividend);
  return [
    {
      title: '商はどの位から？',
      body: `わり算は大きい位から分けるよ。\n${dividend}を左から見ていくと、どの位ではじめて${wholeDivisor}でわれるかな。`,
      narration: `${dividend}を指でかくして、左から1けたずつ開けていこう。${wholeDivisor}以上になるのは、どこかな。`,
      figure: buildDivisionFigure(trace, {roundCount: 0}),
    },
    {
      title: '見当をつけよう',
      body: `商は${getPlaceName(exponent)}からたつね。\n${rounded === wholeDivisor ? '' : `${wholeDivisor}を${rounded}とみると、`}${partialDividend}の中に${rounded}はいくつ入りそうかな。`,
      narration: `はじめは$${partialDividend}÷${wholeDivisor}$だけを考えよう。四角に立つ数の見当がつくかな。`,
      figure: buildDivisionFigure(trace, {roundCount: 0, pendingDigit: '□'}),
    },
  ];
}

/** The numbers that buildDivisionHints shows besides the problem's own. */
export function listDivisionHintValues({
  rounds,
  wholeDivisor,
}: DivisionTrace): string[] {
  return [
    rounds[0].partialDividend,
    wholeDivisor,
    roundDivisor(wholeDivisor, rounds[0].partialDividend),
  ].map(String);
}
