import {unwrapGroups, type Expression} from '@pintoku/common';
import type Fraction from 'fraction.js';
import {
  getLeadingExponent,
  getTrailingExponent,
  roundHalfUp,
} from '../../math/decimals';
import {
  createOperation,
  formatOperation,
  readNumeral,
  type Numeral,
  type Operation,
} from '../../math/numeral';
import {applyOperator} from '../../math/rational';
import {INVERSE_OPERATORS} from '../arithmetic/checks';
import {readOperation} from '../arithmetic/evaluation';
import {readChain} from '../arithmetic/recognize';
import {formatValue} from '../wording/answers';
import type {Shortcut} from './types';

/** The operands of nested `operator` nodes, through any brackets. */
function flattenOperands(
  expression: Expression,
  operator: string,
): Expression[] {
  const node = unwrapGroups(expression);
  return node.type === 'binary' && node.operator === operator
    ? [node.left, node.right].flatMap(operand =>
        flattenOperands(operand, operator),
      )
    : [node];
}

export function countSignificantDigits(value: Fraction): number {
  return getLeadingExponent(value) - getTrailingExponent(value) + 1;
}

/** Positive when the result of `operation` is rounder than its operands; larger is better. */
function scorePair({operator, left, right}: Operation): number {
  const result = applyOperator(operator, left.value, right.value);
  if (left.parts || right.parts) {
    const isSimpler =
      operator === '×'
        ? result.d < left.value.d * right.value.d
        : left.value.d === right.value.d;
    return isSimpler ? 1 / Number(result.n * result.d + 1n) : 0;
  }
  const [first, second, outcome] = [left.value, right.value, result].map(
    getTrailingExponent,
  );
  const gain =
    outcome - (operator === '×' ? first + second : Math.min(first, second));
  return result.gt(0) ? gain / countSignificantDigits(result) : 0;
}

function findBestPair(candidates: Operation[]): Operation | undefined {
  return candidates
    .filter(pair => scorePair(pair) > 0)
    .sort((left, right) => scorePair(right) - scorePair(left))[0];
}

/** 27+38+13 and 25×7×4: the pair that makes a round number goes first. */
export function regroupPair(expression: Expression): Shortcut | null {
  const operator =
    expression.type === 'binary' && expression.operator === '×' ? '×' : '+';
  const nodes = flattenOperands(expression, operator);
  const operands = nodes
    .map(readNumeral)
    .filter((operand): operand is Numeral => operand !== null);
  const pair = findBestPair(
    operands.flatMap((left, index) =>
      operands
        .slice(index + 1)
        .map(right => createOperation(left, operator, right)),
    ),
  );
  if (operands.length < 3 || operands.length < nodes.length || !pair) {
    return null;
  }
  const verb = operator === '+' ? 'たす' : 'かける';
  const hasFraction = operands.some(operand => operand.parts);
  return {
    rewritten: operands
      .filter(operand => operand !== pair.right)
      .map(operand =>
        operand === pair.left
          ? `(\\markA{${formatOperation(pair)}})`
          : operand.latex,
      )
      .join(operator),
    notice: `${verb}と ${hasFraction ? 'かんたんな' : 'きりの いい'} 数に なる 2つは、どれと どれかな。`,
    move: `$${formatOperation(pair)}$を 先に したいね。\n${verb} 順番を かえても いいかな。`,
    law: `${verb} 順番を かえても 答えは 同じだから、計算しやすい 2つを （ ）で まとめるよ。`,
    scene:
      operator === '+'
        ? 'かごに 入れる 順番を かえても、かいものの ねだんは ぜんぶで 同じだね。'
        : 'はこに つんだ つみ木は、たて、よこ、高さの どれから 数えても 同じ 数だね。',
    takeaway: 'きりの いい 数に なる 組を さがそう。',
    family: hasFraction ? 'fraction' : operator === '+' ? 'sum' : 'product',
  };
}

/** 83−26−14 subtracts both at once; 58+37−18 subtracts first. */
export function regroupSubtraction(expression: Expression): Shortcut | null {
  const chain = readChain(expression);
  if (chain?.operands.length !== 3 || !chain.operators.includes('-')) {
    return null;
  }
  const [first, second, third] = chain.operands;
  if (!chain.operators.includes('+')) {
    return {
      rewritten: `${first.latex}-(\\markA{${second.latex}+${third.latex}})`,
      notice: `${formatValue(second.latex)}と ${formatValue(third.latex)}を ひくね。\nひく 数は、あわせて いくつかな。`,
      move: '2回 ひく かわりに、まとめて 1回で ひけないかな。',
      law: '順に ひいても、まとめて ひいても のこりは 同じだから、ひく 数を 先に たすよ。',
      scene:
        '2つの しなものの お金を 1つずつ はらっても、まとめて はらっても、のこりは 同じだね。',
      takeaway: 'ひく 数は、まとめてから ひけるよ。',
      misuse: [
        `${first.latex}+${third.latex}-${second.latex}`,
        'ひく 数を まとめる ときは、（ ）の 中は たし算だよ。',
      ],
      family: 'sum',
    };
  }
  const [addend, subtrahend] =
    chain.operators[0] === '+' ? [second, third] : [third, second];
  const pair = findBestPair(
    [first, addend].map(left => createOperation(left, '-', subtrahend)),
  );
  return pair
    ? {
        rewritten: `(\\markA{${formatOperation(pair)}})+${(pair.left === first ? addend : first).latex}`,
        notice: `${formatValue(subtrahend.latex)}を どの 数から ひくと、きりの いい 数に なるかな。`,
        move: `$${formatOperation(pair)}$を 先に したいね。\n順番を かえても いいかな。`,
        law: 'ふえる 数と へる 数は かわらないから、ひき算を 先に しても 答えは 同じだよ。',
        scene:
          'お金を もらってから 使っても、使ってから もらっても、のこりは 同じだね。',
        takeaway: 'きりの いい 数に なる 組を さがそう。',
        family: 'sum',
      }
    : null;
}

/** The nearest number with one significant digit, when `value` is within a few of its last digit. */
export function findNearRound(
  value: Fraction,
): {round: Fraction; gap: Fraction; sign: '+' | '-'} | null {
  const round = roundHalfUp(value, getLeadingExponent(value));
  const gap = value.sub(round).abs();
  return gap.gt(0) &&
    countSignificantDigits(gap) === 1 &&
    gap.mul(12).lte(round)
    ? {round, gap, sign: value.gt(round) ? '+' : '-'}
    : null;
}

/** 298+145 and 500−198: compute with the round number, then correct. */
export function compensateSum(expression: Expression): Shortcut | null {
  const operation = readOperation(expression);
  if (
    !operation ||
    '×÷'.includes(operation.operator) ||
    operation.left.parts ||
    operation.right.parts
  ) {
    return null;
  }
  const {operator, left, right} = operation;
  const [other, near] =
    operator === '+' && !findNearRound(right.value)
      ? [right, left]
      : [left, right];
  const nearRound = findNearRound(near.value);
  if (!nearRound || (operator === '-' && other.value.lt(nearRound.round))) {
    return null;
  }
  const {round, gap, sign} = nearRound;
  const correction = sign === '+' ? operator : INVERSE_OPERATORS[operator];
  const verb = operator === '+' ? 'たす' : 'ひく';
  return {
    rewritten: `${other.latex}${operator}\\markA{${round}}${correction}\\markB{${gap}}`,
    notice: `${near.latex}に 近い、きりの いい 数は いくつかな。`,
    move: `${near.latex}の かわりに ${round}を ${verb}と、答えは いくつ ずれるかな。`,
    law: `${round}で 計算すると ${gap} ずれるから、あとで ${gap}を ${correction === '+' ? 'たして' : 'ひいて'} なおすよ。`,
    scene: `${near.latex}円の しなものを ${round}円と 考えて、あとで ${gap}円の ちがいを なおすのと 同じだよ。`,
    takeaway: '近い 数で 計算して、ちがいを なおそう。',
    misuse: [
      `${other.latex}${operator}${round}${INVERSE_OPERATORS[correction]}${gap}`,
      `${round}は ${near.latex}より 大きいかな、小さいかな。なおす むきを たしかめよう。`,
    ],
    family: 'sum',
  };
}
