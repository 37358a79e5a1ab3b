import type {BinaryNode, Expression, Notation} from './types';

const LATEX_BY_SYMBOL: Record<string, string> = {
  '×': '\\times ',
  '÷': '\\div ',
  '±': '\\pm ',
  '≠': '\\neq ',
  '≒': '\\fallingdotseq ',
  '≦': '\\leqq ',
  '≧': '\\geqq ',
  '∠': '\\angle ',
  '△': '\\triangle ',
  '○': '\\bigcirc ',
  ℓ: '\\ell ',
  '%': '\\%',
  '°': '^\\circ ',
};
const BRACKET_PAIRS = {'(': ['(', ')'], '{': ['\\{', '\\}'], '[': ['[', ']']};
const PRECEDENCE = {sum: 1, term: 2, sign: 3, product: 4, fraction: 5, atom: 6};

function formatSymbol(symbol: string): string {
  return LATEX_BY_SYMBOL[symbol] ?? symbol;
}

function formatUnit(unit: string): string {
  return /^[%°]$/.test(unit)
    ? formatSymbol(unit)
    : unit.replace(/^[^^]+/, '\\text{$&}');
}

function getPrecedence(node: Expression): number {
  switch (node.type) {
    case 'binary':
      return '×÷'.includes(node.operator) ? PRECEDENCE.term : PRECEDENCE.sum;
    case 'sign':
      return PRECEDENCE.sign;
    case 'product':
    case 'quantity':
      return PRECEDENCE.product;
    case 'fraction':
    case 'mixed':
    case 'power':
    case 'root':
      return PRECEDENCE.fraction;
    default:
      return PRECEDENCE.atom;
  }
}

function wrapInBrackets(
  latex: string,
  bracket: keyof typeof BRACKET_PAIRS = '(',
): string {
  const [opening, closing] = BRACKET_PAIRS[bracket];
  return latex.includes('\\frac')
    ? `\\left${opening}${latex}\\right${closing}`
    : opening + latex + closing;
}

function formatOperand(node: Expression, minPrecedence: number): string {
  const latex = formatNode(node);
  return getPrecedence(node) < minPrecedence ? wrapInBrackets(latex) : latex;
}

/** School notation never puts two signs side by side: 3×(-4), not 3×-4. */
function formatRightOperand(node: Expression, minPrecedence: number): string {
  const latex = formatOperand(node, minPrecedence);
  return /^([-+]|\\pm)/.test(latex) ? wrapInBrackets(latex) : latex;
}

function formatFactor(node: Expression, index: number): string {
  const latex = formatOperand(
    node,
    index === 0 ? PRECEDENCE.sign : PRECEDENCE.product,
  );
  // Without brackets, 2 and 3 would read as 23, and 2 and 1/3 as a mixed number.
  return index > 0 && /^(\d|\\frac|\\square)/.test(latex)
    ? wrapInBrackets(latex)
    : latex;
}

function listColumnRows(node: Expression): string[] {
  return node.type === 'binary'
    ? [...listColumnRows(node.left), formatNode(node.right)]
    : [formatNode(node)];
}

function formatColumn({operator, left, right}: BinaryNode): string {
  if (operator === '÷') {
    return `${formatNode(right)}\\overline{)${formatNode(left)}}`;
  }
  const rows = [
    ...listColumnRows(left),
    formatSymbol(operator) + formatNode(right),
    '\\hline',
  ];
  return `\\begin{array}{r}${rows.join(' \\\\ ')}\\end{array}`;
}

function formatNode(node: Notation): string {
  switch (node.type) {
    case 'number':
      return node.value;
    case 'variable':
      return (
        node.name.length > 1
          ? node.name.replace(/[A-Z']+/, '\\mathrm{$&}')
          : node.name
      ).replace(/[∠△○ℓ]/, formatSymbol);
    case 'pi':
      return '\\pi ';
    case 'blank':
      return '\\square ';
    case 'fraction':
      return `\\frac{${formatLatex(node.numerator)}}{${formatLatex(node.denominator)}}`;
    case 'mixed':
      return formatNode(node.whole) + formatNode({...node, type: 'fraction'});
    case 'sign':
      return (
        formatSymbol(node.sign) +
        formatRightOperand(node.operand, PRECEDENCE.term)
      );
    case 'binary': {
      const precedence = getPrecedence(node);
      return (
        formatOperand(node.left, precedence) +
        formatSymbol(node.operator) +
        formatRightOperand(node.right, precedence + 1)
      );
    }
    case 'product':
      return node.factors.map(formatFactor).join('');
    case 'power':
      return `${formatOperand(node.base, PRECEDENCE.atom)}^{${formatLatex(node.exponent)}}`;
    case 'root':
      return `\\sqrt{${formatLatex(node.radicand)}}`;
    case 'absolute':
      return `\\left|${formatNode(node.operand)}\\right|`;
    case 'group':
      return wrapInBrackets(formatNode(node.inner), node.bracket);
    case 'quantity':
      return node.parts
        .map(
          ({amount, unit}) =>
            formatOperand(amount, PRECEDENCE.sign) + formatUnit(unit),
        )
        .join('');
    case 'ratio':
      return node.terms.map(formatNode).join(':');
    case 'remainder':
      return `${formatNode(node.quotient)}\\text{ あまり }${formatNode(node.remainder)}`;
    case 'point':
      return (
        (node.name ? `\\mathrm{${node.name}}` : '') +
        wrapInBrackets(node.coordinates.map(formatNode).join(',\\ '))
      );
    case 'relation':
      return node.operands
        .map(
          (operand, index) =>
            formatNode(operand) + formatSymbol(node.operators[index] ?? ''),
        )
        .join('');
    case 'system':
      return `\\begin{cases}${node.relations.map(formatNode).join(' \\\\ ')}\\end{cases}`;
    case 'list':
      return node.items.map(formatNode).join(',\\ ');
    case 'column':
      return formatColumn(node.expression);
    case 'comparison':
      return `${formatNode(node.left)}\\ \\square\\ ${formatNode(node.right)}`;
  }
}

/** Prints `node` as LaTeX, adding the brackets that a constructed tree needs. */
export function formatLatex(node: Notation): string {
  return formatNode(node).trim();
}
