import type {Figure} from '@pintoku/common';
import Fraction from 'fraction.js';
import type {ExplanationDraft} from '../../explanation/types';
import {getPowerOfTen, getTrailingExponent} from '../../math/decimals';
import {
  formatOperation,
  isWholeNumeral,
  type Operation,
} from '../../math/numeral';
import {applyOperator, isInteger} from '../../math/rational';
import {buildAnswer} from '../wording/answers';
import {formatPlaceUnit} from '../wording/places';
import {formatInverseCheck} from './checks';
import type {CounterRun} from './counterFigures';

/** An operation seen as a known fact about tens, hundreds or tenths: 40+30 as 4+3. */
export interface UnitCounting {
  operation: Operation;
  exponent: number;
  leftCount: number;
  /** For × and ÷ this is the right operand itself. */
  rightCount: number;
  resultCount: number;
}

function isKnownFact({
  operation,
  leftCount,
  rightCount,
  resultCount,
}: UnitCounting): boolean {
  return {
    '+': Math.max(leftCount, rightCount) <= 10,
    '-': leftCount < 20 && rightCount <= 10,
    '×': Math.max(leftCount, rightCount) <= 9,
    '÷': Math.max(rightCount, resultCount) <= 9,
  }[operation.operator];
}

/** Returns null unless counting in some unit other than 1 leaves a one-digit fact. */
export function findUnitCounting(
  operation: Operation | null,
): UnitCounting | null {
  if (
    !operation ||
    operation.left.value.equals(0) ||
    operation.right.value.equals(0)
  ) {
    return null;
  }
  const {operator, left, right} = operation;
  const isSum = '+-'.includes(operator);
  const result = applyOperator(operator, left.value, right.value);
  const second = {
    '+': right.value,
    '-': right.value,
    '×': left.value,
    '÷': result,
  }[operator];
  const exponent = Math.min(...[left.value, second].map(getTrailingExponent));
  const unit = getPowerOfTen(exponent);
  const counting = {
    operation,
    exponent,
    leftCount: left.value.div(unit).valueOf(),
    rightCount: right.value.div(isSum ? unit : 1).valueOf(),
    resultCount: result.div(unit).valueOf(),
  };
  return exponent !== 0 &&
    (isSum || isWholeNumeral(right)) &&
    isInteger(result.div(unit)) &&
    isKnownFact(counting)
    ? counting
    : null;
}

function buildUnitFigure(counting: UnitCounting): Figure {
  const {operation, exponent, leftCount, rightCount, resultCount} = counting;
  const {operator} = operation;
  const unit = formatPlaceUnit(exponent);
  if ('×÷'.includes(operator)) {
    return {
      type: 'groups',
      groupCount: rightCount,
      itemCount: operator === '×' ? leftCount : resultCount,
      groupLabel: operator === '×' ? operation.left.latex : undefined,
    };
  }
  const runs: CounterRun[] = [
    {count: Math.min(leftCount, resultCount), tone: 'primary'},
    {
      count: rightCount,
      tone: 'secondary',
      isCrossed: operator === '-',
      isHighlighted: true,
    },
  ];
  return {
    type: 'placeValueBlocks',
    places: [{value: getPowerOfTen(exponent).valueOf(), label: unit}],
    rows: [{cells: [runs]}],
  };
}

/** Written for spellDraftForGrade. */
export function buildUnitCountingDraft(
  counting: UnitCounting,
): ExplanationDraft {
  const {operation, exponent, leftCount, rightCount, resultCount} = counting;
  const {operator, left, right} = operation;
  const isSum = '+-'.includes(operator);
  const unit = formatPlaceUnit(exponent);
  const result = getPowerOfTen(exponent).mul(resultCount);
  const expression = formatOperation(operation);
  const fact = `${leftCount}${operator}${rightCount}`;
  const action = {
    '+': `${rightCount}こ あわせる`,
    '-': `${rightCount}こ とる`,
    '×': `${rightCount}倍する`,
    '÷': `${rightCount}等分する`,
  }[operator];
  const object = exponent > 0 ? `${unit}円の お金` : `${unit}Lの ます`;
  const figure = buildUnitFigure(counting);
  return {
    hints: [
      {
        title: `${unit}が いくつ？`,
        body: `${left.latex}は、${unit}が いくつ あつまった 数かな。`,
        narration: `${left.latex}を、${unit}の集まりだと考えてみよう。何個分になるかな。`,
        figure: {
          type: 'placeValueBlocks',
          places: [{value: getPowerOfTen(exponent).valueOf(), label: unit}],
          rows: [
            {label: left.latex, cells: [[{count: leftCount, tone: 'primary'}]]},
          ],
        },
      },
      {
        title: `${unit}の 数で 考えよう`,
        body: `${left.latex}は ${unit}が ${leftCount}こ${isSum ? `、${right.latex}は ${unit}が ${rightCount}こ` : ''}。\n${action}と、${unit}は 何こかな。`,
        narration: `${unit}の個数だけを考えれば、もう知っている計算になるよ。どんな式になるかな。`,
        figure: operator === '÷' ? undefined : figure,
      },
    ],
    steps: [
      {
        title: `${unit}を 数える`,
        body: `${unit}を 1こと みると、しっている 計算に なるよ。\n$${fact}=${resultCount}$`,
        narration: `${unit}が${leftCount}個あって、${action}から、${unit}は${resultCount}個になるね。`,
        reason: `1こ分の 大きさは ${unit}の まま かわらないから、いくつ あるかだけ 計算すれば いいんだ。`,
        figure,
      },
      {
        title: 'もとの 大きさに もどす',
        body: `${resultCount}は、${unit}が ${resultCount}こ という いみだね。\n$${expression}=□$`,
        narration: `数えていたのは、1ではなくて${unit}の個数だったね。${unit}が${resultCount}個で、いくつかな。`,
        reason: `${resultCount}の ままだと、1が ${resultCount}こに なって しまうよ。${unit}が ${resultCount}こ分の 大きさで 書こう。`,
        figure,
      },
    ],
    answer: buildAnswer(result),
    hintValues: [unit, `${leftCount}`],
    conclusion: {
      result: `$${expression}=${result}$`,
      check: formatInverseCheck(operation, result),
      takeaway: `${unit}が いくつ あるかで 考えよう。`,
      narration: `${unit}が${resultCount}個だから、答えは${result}。${unit}をもとにすると、$${fact}$で計算できたね。`,
    },
    mistakes: [
      {
        name: 'もとの大きさへのもどし忘れ',
        answerText: `${resultCount}`,
        hint: `それは ${unit}が いくつ あるかの 数だね。ぜんぶで どんな 大きさかな。`,
      },
      ...[10, new Fraction(1, 10)].map(factor => ({
        name: '位のずれ',
        answerText: `${result.mul(factor)}`,
        hint: `位が 1つ ずれているよ。数えていたのは ${unit}だね。`,
      })),
    ],
    simplerExplanations: [
      `${object}が ${leftCount}こ あると 考えよう。${action}と、どうなるかな。`,
      `まず $${fact}$を やってみよう。その 答えの 数だけ ${unit}が あるよ。`,
    ],
    alternativeMethod: {
      '+': `${left.latex}から ${unit}ずつ、${rightCount}かい ふやして 数えても いいよ。`,
      '-': `${left.latex}から ${unit}ずつ、${rightCount}かい へらして 数えても いいよ。`,
      '×': `${left.latex}を ${rightCount}こ たしても 同じだよ。`,
      '÷': `$□×${rightCount}=${left.latex}$の □を さがしても いいよ。`,
    }[operator],
  };
}
