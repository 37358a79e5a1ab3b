import {unwrapGroups, type Expression} from '@pintoku/common';
import {getTrailingExponent} from '../../math/decimals';
import {readNumeral, type Numeral} from '../../math/numeral';
import {readOperation} from '../arithmetic/evaluation';
import {formatValue} from '../wording/answers';
import {countSignificantDigits, findNearRound} from './regrouping';
import type {Shortcut} from './types';

const SHOPPING_SCENE =
  'えん筆と消しゴムを同じ数ずつ買うとき、1組のねだんを先に出しても、べつべつに計算しても代金は同じだね。';

/** 38×26+62×26 becomes (38+62)×26. */
export function collectCommonFactor(expression: Expression): Shortcut | null {
  if (expression.type !== 'binary' || !'+-'.includes(expression.operator)) {
    return null;
  }
  const [first, second] = [expression.left, expression.right].map(node =>
    readOperation(unwrapGroups(node)),
  );
  if (
    !first ||
    first.operator !== second?.operator ||
    '+-'.includes(first.operator)
  ) {
    return null;
  }
  const {operator} = first;
  const [firstPair, secondPair] = [first, second].map(({left, right}) =>
    operator === '×' ? [right, left] : [right],
  );
  const factor = firstPair.find(({value}) =>
    secondPair.some(other => other.value.equals(value)),
  );
  if (!factor) {
    return null;
  }
  const inner = [first, second]
    .map(
      ({left, right}) =>
        (right.value.equals(factor.value) ? left : right).latex,
    )
    .join(expression.operator);
  const common = formatValue(factor.latex);
  const action = operator === '×' ? `${common}をかけて` : `${common}でわって`;
  return {
    rewritten: `(\\markA{${inner}})${operator}\\markB{${factor.latex}}`,
    notice: '前の計算と後ろの計算の、どちらにもある数はどれかな。',
    move: `どちらも${action}いるね。\n（ ）を使って、1回の計算にまとめられないかな。`,
    law: `べつべつに${action}も、まとめてから${action}も答えは同じだよ。`,
    scene: SHOPPING_SCENE,
    takeaway: '同じ数があったら、（ ）でまとめよう。',
    misuse: [
      `(${inner})${operator}${factor.latex}${operator}${factor.latex}`,
      `まとめたあと、${common}を使うのは1回だけだよ。`,
    ],
    family: (inner + factor.latex).includes('frac')
      ? 'fraction'
      : 'distribution',
  };
}

/** (5/6+3/8)×24 and (100−2)×7: each term is multiplied. */
export function distributeFactor(expression: Expression): Shortcut | null {
  if (expression.type !== 'binary' || expression.operator !== '×') {
    return null;
  }
  const sides = [expression.left, expression.right];
  const factor = sides.map(readNumeral).find(Boolean);
  const inner = sides
    .map(node => readOperation(unwrapGroups(node)))
    .find(Boolean);
  if (!factor || !inner || '×÷'.includes(inner.operator)) {
    return null;
  }
  const {left, right, operator} = inner;
  const hasFraction = Boolean(left.parts ?? right.parts ?? factor.parts);
  const total =
    operator === '+'
      ? left.value.add(right.value)
      : left.value.sub(right.value);
  if (!hasFraction && countSignificantDigits(total) === 1) {
    return null;
  }
  const common = formatValue(factor.latex);
  return {
    rewritten: `\\markA{${left.latex}×${factor.latex}}${operator}\\markB{${right.latex}×${factor.latex}}`,
    notice: `（ ）の中の数に1つずつ${common}をかけると、${hasFraction ? '分母はどうなる' : '計算は楽になる'}かな。`,
    move: `（ ）の中を先に計算しなくてもいいんだ。\n（ ）をはずすと、どんな式になるかな。`,
    law: `まとめてかけても、1つずつかけても答えは同じだよ。${hasFraction ? '先に約分できると、通分しなくてすむね。' : ''}`,
    scene: SHOPPING_SCENE,
    takeaway: '（ ）をはずすときは、中のどの数にもかけよう。',
    misuse: [
      `${left.latex}×${factor.latex}${operator}${right.latex}`,
      `後ろの${formatValue(right.latex)}にも${common}をかけたかな。`,
    ],
    family: hasFraction ? 'fraction' : 'distribution',
  };
}

/** Both orders of the factors of a product of two decimals. */
function listFactorOrders(expression: Expression): Numeral[][] {
  const operation = readOperation(expression);
  return operation?.operator === '×' &&
    !operation.left.parts &&
    !operation.right.parts
    ? [
        [operation.left, operation.right],
        [operation.right, operation.left],
      ]
    : [];
}

/** 99×7 becomes 100×7−1×7. */
export function splitNearRound(expression: Expression): Shortcut | null {
  const [best] = listFactorOrders(expression)
    .flatMap(([near, other]) => {
      const nearRound = findNearRound(near.value);
      return nearRound
        ? {near: near.latex, other: other.latex, ...nearRound}
        : [];
    })
    .sort((left, right) =>
      left.gap.div(left.round).compare(right.gap.div(right.round)),
    )
    .sort(
      (left, right) =>
        Number(/^[0.]*1/.test(`${right.round}`)) -
        Number(/^[0.]*1/.test(`${left.round}`)),
    );
  if (!best) {
    return null;
  }
  const {near, other, round, gap, sign} = best;
  return {
    rewritten: `\\markA{${round}}×${other}${sign}\\markB{${gap}}×${other}`,
    notice: `${near}に近い、きりのいい数はいくつかな。`,
    move: `${near}は$${round}${sign}${gap}$とみられるね。\nそれぞれに${other}をかけると、どんな式になるかな。`,
    law: `${other}の${near}倍は、${round}倍より${gap}倍の分だけ${sign === '+' ? '大きい' : '小さい'}ね。分けてかけても答えは同じだよ。`,
    scene: `${near}円の品物を${round}円とみて代金を出し、あとで${gap}円ずつのちがいをなおすのと同じだよ。`,
    takeaway: 'きりのいい数とのちがいに分けてかけよう。',
    misuse: [
      `${round}×${other}${sign}${gap}`,
      `${gap}にも${other}をかけたかな。`,
    ],
    family: 'distribution',
  };
}

/** What 5, 25 or 125, with any decimal point, is multiplied by to make a power of ten. */
function findPartner({value}: Numeral): number | undefined {
  return [2, 4, 8].find(partner => /^[0.]*10*$/.test(`${value.mul(partner)}`));
}

/** 25×36 becomes 25×4×9. */
export function splitFactor(expression: Expression): Shortcut | null {
  for (const [base, other] of listFactorOrders(expression)) {
    const partner = findPartner(base) ?? (base.latex.endsWith('5') ? 2 : 0);
    const rest = partner && other.value.div(partner);
    if (
      rest &&
      !rest.equals(1) &&
      getTrailingExponent(rest) >= Math.min(0, getTrailingExponent(other.value))
    ) {
      return {
        rewritten: `(\\markA{${base.latex}×${partner}})×${rest}`,
        notice: `${base.latex}にいくつをかけると、きりのいい数になるかな。`,
        move: `$${base.latex}×${partner}$を使いたいね。\n${other.latex}は、${partner}にいくつをかけた数かな。`,
        law: `${other.latex}は$${partner}×${rest}$だね。かける順番をかえても答えは同じだから、${partner}を先にかけるよ。`,
        scene: `${other.latex}倍するのは、${partner}倍してから、さらに${rest}倍するのと同じだよ。`,
        takeaway: `$${base.latex}×${partner}=${base.value.mul(partner)}$が使えるように分けよう。`,
        misuse: [
          `${base.latex}×${partner}+${rest}`,
          `${other.latex}はかけ算で分けたね。${rest}は、たすのかな、かけるのかな。`,
        ],
        family: 'product',
      };
    }
  }
  return null;
}

/** 600÷25 becomes 2400÷100. */
export function scaleQuotient(expression: Expression): Shortcut | null {
  const operation = readOperation(expression);
  const partner =
    operation?.operator === '÷' &&
    operation.right.latex.endsWith('5') &&
    findPartner(operation.right);
  if (
    !partner ||
    operation.left.parts ||
    !operation.left.value.divisible(operation.right.value)
  ) {
    return null;
  }
  const [dividend, divisor] = [operation.left.latex, operation.right.latex];
  return {
    rewritten: `(${dividend}×\\markA{${partner}})÷(${divisor}×\\markA{${partner}})`,
    notice: `わる数の${divisor}を何倍すると、きりのいい数になるかな。`,
    move: `${divisor}を${partner}倍しよう。\n商を変えないためには、${dividend}をどうすればいいかな。`,
    law: `わられる数とわる数に同じ数をかけても商は変わらないから、どちらも${partner}倍するよ。`,
    scene: `あめの数も人数も${partner}倍になったら、1人分は変わらないね。`,
    takeaway: '両方に同じ数をかけても、商は変わらないよ。',
    misuse: [
      `${dividend}÷(${divisor}×${partner})`,
      `${dividend}のほうも${partner}倍したかな。`,
    ],
    family: 'quotient',
  };
}
