import Fraction from 'fraction.js';
import type {Mistake, StepDraft} from '../../explanation/types';
import {
  getLeadingExponent,
  getPowerOfTen,
  removeDecimalPoint,
  roundHalfUp,
} from '../../math/decimals';
import {formatPlaceUnit, getPlaceName} from '../wording/places';
import {buildDigitCells, HIGHLIGHT} from './digitCells';
import {
  buildFinishedProductFigure,
  buildPartialRow,
  buildProductFigure,
  type PartialProduct,
  type ProductTrace,
} from './productTrace';

function buildDigitSteps(
  trace: ProductTrace,
  endsInBlank: boolean,
): StepDraft[] {
  const [{digitProducts, multiplierDigit}] = trace.partials;
  return digitProducts.map(({digit, carry, total, digits}, columnIndex) => {
    const isLast = columnIndex === digitProducts.length - 1;
    const isOpen = isLast && endsInBlank;
    const nextCarry = isLast ? 0 : Math.floor(total / 10);
    const unit = formatPlaceUnit(columnIndex);
    const fact = `${multiplierDigit}×${digit}`;
    const carried = carry
      ? `くり上げた${carry}をたして$${total - carry}+${carry}=${total}$。`
      : '';
    const writing = nextCarry
      ? `10こで上の位の1になるから、${total % 10}を書いて${nextCarry}くり上げるよ。`
      : `${unit}が${total}こ分だから、この位に合わせて${total}を書くよ。`;
    const cells = buildDigitCells(
      isOpen
        ? digits.slice(digits.length - columnIndex).padStart(digits.length, '□')
        : digits,
      index =>
        index >= columnIndex && {
          ...HIGHLIGHT,
          ...(carry > 0 && index === columnIndex && {carry: `${carry}`}),
        },
    );
    return {
      title: `${trace.decimalPlaces > 0 ? '' : `${getPlaceName(columnIndex)}の`}${digit}にかける`,
      body: isOpen
        ? `${unit}が$${fact}$こ分${carry ? `と、くり上げた${carry}こ` : ''}だね。\n$${trace.left}×${trace.right}=□$`
        : `$${fact}=${total - carry}$。${carried}\n${writing}`,
      narration: isOpen
        ? `最後は$${fact}$。${carry ? `小さく書いた${carry}を足して、` : ''}答えを完成させよう。`
        : `${multiplierDigit}の段を使うよ。${carry ? `繰り上げた${carry}は、かけた後に足そう。` : ''}${nextCarry ? `${total}になるから、${nextCarry}を左の位に小さく書いておこう。` : `${total}を、そのまま書こう。`}`,
      reason: `この${digit}は${unit}が${digit}こという意味で、それが${multiplierDigit}つ分あるんだ。${carry ? `くり上げた${carry}はもうかけ終わった数だから、かけずにたすよ。` : ''}`,
      figure: buildProductFigure(
        trace,
        [
          {
            cells: nextCarry
              ? [{digit: '', carry: `${nextCarry}`}, ...cells]
              : cells,
          },
        ],
        {leftIndex: columnIndex, rightIndex: 0},
      ),
    };
  });
}

function buildPartialStep(
  trace: ProductTrace,
  partial: PartialProduct,
  rowIndex: number,
): StepDraft {
  const {columnIndex, multiplierDigit, digitProducts, digits} = partial;
  const multiplicand = removeDecimalPoint(trace.left);
  const multiplier = multiplierDigit * 10 ** columnIndex;
  const facts = digitProducts
    .slice(0, 4)
    .map(
      ({digit, carry, total}) =>
        `$${multiplierDigit}×${digit}${carry ? `+${carry}` : ''}=${total}$`,
    );
  const isAfterZero =
    columnIndex > (trace.partials[rowIndex - 1]?.columnIndex ?? -1) + 1;
  const placement =
    columnIndex === 0
      ? `まず${multiplierDigit}こ分を計算するよ。`
      : `この${multiplierDigit}は${multiplier}のことだから、左へ${columnIndex}けたずらして書くよ。`;
  return {
    title: `$${multiplicand}×${multiplier}$`,
    body: `${placement}\n右から、くり上がりもたして${facts.join('、')}${digitProducts.length > facts.length ? '…' : ''}`,
    narration: `${isAfterZero ? '0をかける段は、0になるから省けるよ。' : ''}$${multiplicand}×${multiplierDigit}$は${digits}。${multiplierDigit}の真下から、左へ書いていこう。`,
    reason:
      columnIndex === 0
        ? `かける数を位ごとに分けると、1けたのかけ算になるからだよ。$${multiplicand}×${multiplierDigit}=${digits}$だね。`
        : `本当は$${multiplicand}×${multiplier}=${digits}${'0'.repeat(columnIndex)}$で、終わりの0を書かないでいるから、ずれて見えるんだ。`,
    figure: buildProductFigure(
      trace,
      trace.partials
        .slice(0, rowIndex + 1)
        .map(row => buildPartialRow(trace, row, row === partial)),
      {rightIndex: columnIndex},
    ),
  };
}

/** The working of the digits as whole numbers. With `endsInBlank` the product is left to the child. */
export function buildProductSteps(
  trace: ProductTrace,
  endsInBlank: boolean,
): StepDraft[] {
  const {partials, digits} = trace;
  if (partials.length === 1 && partials[0].columnIndex === 0) {
    return buildDigitSteps(trace, endsInBlank);
  }
  const values = partials.map(
    partial => partial.digits + '0'.repeat(partial.columnIndex),
  );
  const result = endsInBlank ? '□' : digits;
  const figure = buildFinishedProductFigure(
    trace,
    endsInBlank ? '□'.repeat(digits.length) : digits,
  );
  const [{columnIndex, digits: rowDigits}] = partials;
  const lastStep =
    partials.length === 1
      ? {
          title: 'あいた位に0を書く',
          body: `${rowDigits}は${formatPlaceUnit(columnIndex)}のこ数だから、右のあいた位に0を書くよ。\n$${rowDigits}×${10 ** columnIndex}=${result}$`,
          narration: 'ずらしてあいた位には、0を書いて仕上げよう。',
          reason: `0を書かないと、${10 ** columnIndex}倍したことが答えに表れないからだよ。`,
        }
      : {
          title: '合わせる',
          body: `分けてかけた答えをたすと、全部の数になるよ。\n$${values.join('+')}=${result}$`,
          narration:
            'ずらして書いた位置のまま、縦に足そう。あいている所は、0と考えるよ。',
          reason: `${removeDecimalPoint(trace.right)}こ分を位ごとに分けて計算したから、さいごに合わせるんだ。`,
        };
  return [
    ...partials.map((partial, index) =>
      buildPartialStep(trace, partial, index),
    ),
    {...lastStep, figure},
  ];
}

export function listProductMistakes({
  partials,
  decimalPlaces,
}: ProductTrace): Mistake[] {
  const sumRows = (getRow: (partial: PartialProduct) => string) =>
    `${partials.reduce((sum, partial) => sum.add(getRow(partial)), new Fraction(0)).div(getPowerOfTen(decimalPlaces))}`;
  return [
    {
      name: 'くり上がりのたし忘れ',
      answerText: sumRows(
        ({digitProducts, columnIndex}) =>
          digitProducts
            .toReversed()
            .map(({total, carry}, index) =>
              index === 0 ? total - carry : (total - carry) % 10,
            )
            .join('') + '0'.repeat(columnIndex),
      ),
      hint: 'くり上げた数を、次の九九の答えにたしたかな。',
    },
    {
      name: '位のずらし忘れ',
      answerText: sumRows(partial => partial.digits),
      hint: '何十や何百をかけた答えは、左へずらして書くよ。どの位から書き始めるかな。',
    },
    {
      name: '0のだんの分のずらし忘れ',
      answerText: sumRows(
        partial => partial.digits + '0'.repeat(partials.indexOf(partial)),
      ),
      hint: 'かける数に0があるね。かけた数字の真下から書き始めたかな。',
    },
  ];
}

/** Markup: the product of both factors rounded to one significant digit. */
export function formatProductEstimate(left: string, right: string): string {
  const [first, second] = [left, right]
    .map(operand => new Fraction(operand))
    .map(value => roundHalfUp(value, getLeadingExponent(value)));
  return first.equals(left) && second.equals(right)
    ? `入れかえても$${right}×${left}=${first.mul(second)}$`
    : `見当は$${first}×${second}=${first.mul(second)}$`;
}
