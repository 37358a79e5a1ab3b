import {
  formatLatex,
  unwrapGroups,
  type Expression,
  type SingleFigure,
} from '@pintoku/common';
import type {StepDraft} from '../../explanation/types';
import {
  createOperation,
  formatOperation,
  readNumeral,
  type Numeral,
  type Operation,
} from '../../math/numeral';
import type {ArithmeticOperator} from '../../math/rational';
import {formatValue} from '../wording/answers';
import {INVERSE_OPERATORS, OPERATION_NAMES} from './checks';
import {reduceExpression, type Reduction} from './evaluation';
import {describeWorking} from './evaluationSteps';
import {buildArrowFigure, buildPartWholeFigure} from './figures';
import {
  buildOperationFigure,
  computeOperation,
  isBasicFact,
} from './operationFigure';

/** Undoes one operation of `target operator known = total`, or of `known operator target = total`. */
export interface Unwinding {
  /** LaTeX of the part that holds the unknown. */
  target: string;
  operator: ArithmeticOperator;
  known: Numeral;
  total: Numeral;
  inverse: Operation;
  result: Numeral;
}

export interface UnknownSolution {
  /** The operations without the unknown, which are done first. */
  reductions: Reduction[];
  /** LaTeX of the equation after them. */
  equation: string;
  unwindings: Unwinding[];
  value: Numeral;
}

function unwindOnce(
  node: Expression,
  total: Numeral,
): {unwinding: Unwinding; next: Expression} | null {
  if (node.type !== 'binary' || node.operator === '±') {
    return null;
  }
  const {operator} = node;
  const [left, right] = [node.left, node.right].map(readNumeral);
  const known = left ?? right;
  if (!known) {
    return null;
  }
  const inverse =
    left && '-÷'.includes(operator)
      ? createOperation(known, operator, total)
      : createOperation(total, INVERSE_OPERATORS[operator], known);
  const isUndefined = '×÷'.includes(operator)
    ? known.value.equals(0) || inverse.right.value.equals(0)
    : inverse.operator === '-' && inverse.left.value.lt(inverse.right.value);
  const next = unwrapGroups(left ? node.right : node.left);
  return isUndefined
    ? null
    : {
        next,
        unwinding: {
          target: formatLatex(next),
          operator,
          known,
          total,
          inverse,
          result: computeOperation(inverse),
        },
      };
}

/** Solves `unknownSide = knownSide` by inverse operations. Returns null unless one non-negative value fits. */
export function solveForUnknown(
  unknownSide: Expression,
  knownSide: Expression,
): UnknownSolution | null {
  const [unknown, known] = [unknownSide, knownSide].map(reduceExpression);
  let value = known && readNumeral(known.rest);
  if (!unknown || !known || !value) {
    return null;
  }
  const equation = `${formatLatex(unknown.rest)}=${value.latex}`;
  const unwindings: Unwinding[] = [];
  let node = unwrapGroups(unknown.rest);
  while (node.type !== 'blank' && node.type !== 'variable') {
    const step = unwindOnce(node, value);
    if (!step) {
      return null;
    }
    unwindings.push(step.unwinding);
    node = step.next;
    value = step.unwinding.result;
  }
  return {
    reductions: [...known.reductions, ...unknown.reductions],
    equation,
    unwindings,
    value,
  };
}

/** A tape for ＋ and −, arrows for × and ÷. */
export function buildUnwindingFigure(
  unwinding: Unwinding,
  backwardLabel: string,
): SingleFigure {
  const {operator, known, total, inverse, result} = unwinding;
  const target = formatValue(unwinding.target);
  const getPart = (numeral: Numeral): [number, string] => [
    Number(numeral.value),
    formatValue(numeral.latex),
  ];
  if (inverse.operator === '+') {
    return buildPartWholeFigure(target, [getPart(known), getPart(total)]);
  }
  if (inverse.operator === '-') {
    return buildPartWholeFigure(formatValue(inverse.left.latex), [
      getPart(inverse.right),
      [Number(result.value), target],
    ]);
  }
  return operator === inverse.operator
    ? buildArrowFigure(
        target,
        `$×${total.latex}$`,
        formatValue(known.latex),
        backwardLabel,
      )
    : buildArrowFigure(
        target,
        `$${operator}${known.latex}$`,
        formatValue(total.latex),
        backwardLabel,
      );
}

function describeInverse({
  target,
  operator,
  known,
  total,
  inverse,
}: Unwinding): string {
  const [part, given, outcome] = [target, known.latex, total.latex].map(
    formatValue,
  );
  const isSecondOperand = operator === inverse.operator;
  return {
    '+': `${part}と ${given}で ${outcome}だから、全体から ${given}を ひくと ${part}が のこるよ。`,
    '-': isSecondOperand
      ? `ひいた ${part}と のこりの ${outcome}で ${given}だから、全体から のこりを ひくよ。`
      : `${part}は 全体だから、ひいた ${given}と のこりの ${outcome}を あわせるよ。`,
    '×': `${part}に ${given}を かけて ${outcome}だから、${given}で わると もとに もどるよ。`,
    '÷': isSecondOperand
      ? `わる数の ${part}と ${outcome}を かけると ${given}だから、${given}を ${outcome}で わるよ。`
      : `${part}を ${given}で わって ${outcome}だから、${given}を かけると もとに もどるよ。`,
  }[operator];
}

function explainInverse({target, operator, inverse}: Unwinding): string {
  const [part, left, right] = [
    target,
    inverse.left.latex,
    inverse.right.latex,
  ].map(formatValue);
  return {
    '+': `${part}は、${left}と ${right}に 分ける 前の 全体だよ。全体は、部分を たすと 出るね。`,
    '-': `全体の ${left}は、${right}と ${part}に わかれて いるよ。わからない 部分は、全体から もう 1つの 部分を ひくと 出るね。`,
    '×': `${part}を ${right}で わると ${left}に なるから、${part}は ${left}の ${right}倍の 大きさなんだ。`,
    '÷':
      operator === '÷'
        ? `わり算の 答えの ${right}に、わる数の ${part}を かけると ${left}に もどるね。かける 数を さがす 計算が、わり算なんだ。`
        : `${part}の ${right}倍が ${left}だね。何倍かする 前の 大きさに もどす 計算が、わり算なんだ。`,
  }[inverse.operator];
}

/** The slides of `solution`, written for spellDraftForGrade. The last one stops at a □. */
export function buildUnwindingSteps({
  reductions,
  equation,
  unwindings,
}: UnknownSolution): StepDraft[] {
  const facts = reductions
    .slice(0, 3)
    .map(
      ({operation, result}) =>
        `$${formatOperation(operation)}=${result.latex}$`,
    );
  const simplifyingSteps = reductions.slice(-1).map(({operation}) => ({
    title: 'できる 計算を 先に',
    body: `${facts.join('、')}だから、式が かんたんに なるよ。\n$${equation}$`,
    narration: '数が分かっている所を先に計算すると、式が見やすくなるね。',
    reason: `$${formatOperation(operation)}$は 数だけの 計算だから、1つの 数に おきかえられるんだ。`,
    figure: buildOperationFigure(operation, true),
  }));
  const inverseSteps = unwindings.map((unwinding, index) => {
    const {target, inverse, result} = unwinding;
    const isLast = index === unwindings.length - 1;
    const name = OPERATION_NAMES[inverse.operator];
    return {
      title: `${name}で 求める`,
      body: `${describeInverse(unwinding)}\n$${target === '\\square' ? '' : `${target}=`}${formatOperation(inverse)}=${isLast ? '□' : result.latex}$`,
      narration: isLast
        ? `${name}にすれば、分かっている数だけで計算できるね。${describeWorking(inverse)}`
        : `$${target}$をひとまとまりとみて、先にその大きさを求めよう。`,
      reason: explainInverse(unwinding),
      figure:
        unwindings.length === 1 && !isBasicFact(inverse)
          ? buildOperationFigure(inverse, false)
          : buildUnwindingFigure(
              unwinding,
              `$${inverse.operator}${inverse.right.latex}$`,
            ),
    };
  });
  return [...simplifyingSteps, ...inverseSteps];
}
