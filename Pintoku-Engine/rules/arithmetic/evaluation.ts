import {
  formatLatex,
  parseExpression,
  type BinaryNode,
  type Expression,
  type Grade,
} from '@pintoku/common';
import {
  isWholeNumeral,
  readNumeral,
  type Numeral,
  type Operation,
} from '../../math/numeral';
import {computeOperation} from './operationFigure';

/** One operation of an expression, in the order that school evaluates it. */
export interface Reduction {
  operation: Operation;
  result: Numeral;
  /** Why it is this operation's turn. */
  rule: 'brackets' | 'precedence' | 'leftToRight' | 'anyOrder' | 'last';
  /** LaTeX of the whole expression with the operation marked, and then with its result marked. */
  before: string;
  after: string;
}

interface Candidate {
  node: BinaryNode;
  depth: number;
  /** The expression or bracket that the node stands in directly. */
  scope: Expression;
}

function listBinaryNodes(
  node: Expression,
  depth = 0,
  scope = node,
): Candidate[] {
  if (node.type === 'group') {
    return listBinaryNodes(node.inner, depth + 1);
  }
  return node.type === 'binary'
    ? [
        ...listBinaryNodes(node.left, depth, scope),
        {node, depth, scope},
        ...listBinaryNodes(node.right, depth, scope),
      ]
    : [];
}

export function readOperation(node: Expression): Operation | null {
  if (node.type !== 'binary' || node.operator === '±') {
    return null;
  }
  const [left, right] = [node.left, node.right].map(readNumeral);
  return left && right && {operator: node.operator, left, right};
}

/** Brackets that held only `target` are dropped unless `keepsBrackets`. */
function replaceNode(
  node: Expression,
  target: Expression,
  replacement: Expression,
  keepsBrackets = false,
): Expression {
  const replaceChild = (child: Expression) =>
    replaceNode(child, target, replacement, keepsBrackets);
  if (node === target) {
    return replacement;
  }
  if (node.type === 'group') {
    const inner = replaceChild(node.inner);
    return inner === replacement && !keepsBrackets ? inner : {...node, inner};
  }
  return node.type === 'binary'
    ? {...node, left: replaceChild(node.left), right: replaceChild(node.right)}
    : node;
}

function isProductNode(node: Expression): boolean {
  return node.type === 'binary' && '×÷'.includes(node.operator);
}

/**
 * Evaluates every operation between numerals; `rest` is what remains, such as a
 * numeral or an expression in □. Returns null when a value would be negative.
 */
export function reduceExpression(
  expression: Expression,
): {reductions: Reduction[]; rest: Expression} | null {
  const reductions: Reduction[] = [];
  let rest = expression;
  for (;;) {
    const candidates = listBinaryNodes(rest);
    const [next] = candidates
      .filter(candidate => readOperation(candidate.node))
      .sort(
        (left, right) =>
          right.depth - left.depth ||
          Number(isProductNode(right.node)) - Number(isProductNode(left.node)),
      );
    if (!next) {
      return {reductions, rest};
    }
    const {node, depth, scope} = next;
    const operation = readOperation(node)!;
    if (
      operation.operator === '-' &&
      operation.left.value.lt(operation.right.value)
    ) {
      return null;
    }
    const result = computeOperation(operation);
    // formatLatex prints a number node's value as it is, which carries the colour through.
    const formatMarked = (latex: string, keepsBrackets: boolean) =>
      formatLatex(
        replaceNode(
          rest,
          node,
          {type: 'number', value: `\\markA{${latex}}`},
          keepsBrackets,
        ),
      );
    const isAssociative = candidates.every(
      candidate =>
        candidate.node.operator === node.operator &&
        '+×'.includes(node.operator),
    );
    const sequenceRule = isAssociative ? 'anyOrder' : 'leftToRight';
    const orderRule =
      isProductNode(node) && !isProductNode(scope)
        ? 'precedence'
        : depth > 0
          ? 'brackets'
          : sequenceRule;
    reductions.push({
      operation,
      result,
      rule: candidates.length === 1 ? 'last' : orderRule,
      before: formatMarked(formatLatex(node), true),
      after: formatMarked(result.latex, false),
    });
    rest = replaceNode(rest, node, parseExpression(result.latex)!);
  }
}

/** The reductions of `latex`, which must be plain arithmetic with at least one operation. */
export function listReductions(latex: string): Reduction[] {
  const expression = parseExpression(latex);
  const reduced = expression && reduceExpression(expression);
  if (!reduced?.reductions.length || !readNumeral(reduced.rest)) {
    throw new RangeError(`latex "${latex}" is not non-negative arithmetic`);
  }
  return reduced.reductions;
}

/** The first grade that can compute all of `operations`. */
export function getOperationsGrade(operations: Operation[]): Grade {
  const years = operations.map(({operator, left, right}) => {
    const hasFraction = Boolean(left.parts ?? right.parts);
    const isWhole = isWholeNumeral(left) && isWholeNumeral(right);
    const largest = Math.max(Number(left.value), Number(right.value));
    if ('+-'.includes(operator)) {
      return isWhole ? 1 + Number(largest > 20) + Number(largest > 1000) : 3;
    }
    if (!isWhole) {
      return hasFraction ? 6 : 5 - Number(isWholeNumeral(right));
    }
    return operator === '×' && largest <= 12 ? 2 : 3;
  });
  return `E${Math.max(...years)}` as Grade;
}

export function evaluateLatex(latex: string): Numeral {
  return listReductions(latex).at(-1)!.result;
}
