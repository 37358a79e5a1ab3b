import {
  formatLatex,
  hasNodeType,
  listNodes,
  type Expression,
} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import {listSummands} from '../algebra/structure';

export interface ChainOperand {
  node: Expression;
  value: Polynomial;
  isDivisor: boolean;
}

function stripSigns(node: Expression): Expression {
  if (node.type === 'group') {
    return stripSigns(node.inner);
  }
  return node.type === 'sign' ? stripSigns(node.operand) : node;
}

/** True for a number or term with nothing left to compute, apart from signs and reducing. */
export function isPlainTerm(node: Expression): boolean {
  const core = stripSigns(node);
  return (
    !hasNodeType(core, 'binary', 'group', 'absolute') &&
    listChain(core).length === 1 &&
    listNodes(core).every(
      child => child.type !== 'power' || child.base.type !== 'number',
    )
  );
}

/** The operands of consecutive × and ÷, including the hidden × of 2(−3) and √2√3. */
export function listChain(node: Expression, isDivisor = false): ChainOperand[] {
  if (node.type === 'binary' && '×÷'.includes(node.operator)) {
    return [
      ...listChain(node.left),
      ...listChain(node.right, node.operator === '÷'),
    ];
  }
  const hasHiddenOperator =
    node.type === 'product' &&
    (node.factors.some(factor => factor.type === 'group') ||
      node.factors.filter(factor => factor.type === 'root').length > 1);
  return hasHiddenOperator
    ? node.factors.flatMap(factor => listChain(factor, isDivisor))
    : [{node, value: getValue(node), isDivisor}];
}

/** Null unless `node` multiplies or divides two or more plain terms. */
export function findPlainChain(node: Expression): ChainOperand[] | null {
  if (node.type !== 'binary' && node.type !== 'product') {
    return null;
  }
  const chain = listChain(node);
  return chain.length > 1 && chain.every(operand => isPlainTerm(operand.node))
    ? chain
    : null;
}

/** The signed terms of `node`, or null unless it is a sum of two or more plain terms. */
export function findPlainTerms(node: Expression): Polynomial[] | null {
  const summands = listSummands(node);
  return summands.length > 1 && summands.every(isPlainTerm)
    ? summands.map(getValue)
    : null;
}

export function formatChain(
  chain: ChainOperand[],
  formatOperand = (operand: ChainOperand) => formatLatex(operand.node),
): string {
  return chain
    .map(operand => (operand.isDivisor ? '÷' : '×') + formatOperand(operand))
    .join('')
    .slice(1);
}

export function formatProduct(factors: Polynomial[]): string {
  return factors.map(factor => factor.toOperand()).join('×');
}

export function isWrittenAs(
  node: Expression,
  ...candidates: string[]
): boolean {
  const removeSpaces = (latex: string) => latex.replaceAll(' ', '');
  return candidates.map(removeSpaces).includes(removeSpaces(formatLatex(node)));
}
