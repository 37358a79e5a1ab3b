import type {Expression, Notation} from './types';

const NON_EXPRESSION_TYPES = new Set<Notation['type']>([
  'ratio',
  'remainder',
  'point',
  'relation',
  'system',
  'list',
  'column',
  'comparison',
]);

export function isExpression(node: Notation): node is Expression {
  return !NON_EXPRESSION_TYPES.has(node.type);
}

export function listChildNodes(node: Notation): Notation[] {
  switch (node.type) {
    case 'number':
    case 'variable':
    case 'pi':
    case 'blank':
      return [];
    case 'fraction':
      return [node.numerator, node.denominator];
    case 'mixed':
      return [node.whole, node.numerator, node.denominator];
    case 'sign':
    case 'absolute':
      return [node.operand];
    case 'binary':
    case 'comparison':
      return [node.left, node.right];
    case 'product':
      return node.factors;
    case 'power':
      return [node.base, node.exponent];
    case 'root':
      return [node.radicand];
    case 'group':
      return [node.inner];
    case 'quantity':
      return node.parts.map(part => part.amount);
    case 'ratio':
      return node.terms;
    case 'remainder':
      return [node.quotient, node.remainder];
    case 'point':
      return node.coordinates;
    case 'relation':
      return node.operands;
    case 'system':
      return node.relations;
    case 'list':
      return node.items;
    case 'column':
      return [node.expression];
  }
}

/** Returns `node` and its descendants in pre-order. */
export function listNodes(node: Notation): Notation[] {
  return [node, ...listChildNodes(node).flatMap(listNodes)];
}

export function hasNodeType(
  node: Notation,
  ...types: Notation['type'][]
): boolean {
  return listNodes(node).some(({type}) => types.includes(type));
}

/** Returns the distinct variable names in alphabetical order. */
export function listVariables(node: Notation): string[] {
  const names = listNodes(node).flatMap(child =>
    child.type === 'variable' ? [child.name] : [],
  );
  return [...new Set(names)].sort();
}

export function unwrapGroups(node: Expression): Expression {
  return node.type === 'group' ? unwrapGroups(node.inner) : node;
}
