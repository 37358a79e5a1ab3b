/** The part of LaTeX that labels and lists typeset natively. Slides use KaTeX. */
export type MathNode =
  | {type: 'symbols' | 'variable'; text: string}
  | {type: 'fraction'; numerator: MathNode[]; denominator: MathNode[]}
  | {type: 'superscript' | 'overline' | 'root'; children: MathNode[]}
  | {type: 'rows'; hasBrace: boolean; rows: MathNode[][]};

const TOKEN_PATTERN = /\\[a-zA-Z]+|\\.|\S/gu;

// prettier-ignore
const SYMBOLS: Record<string, string> = {
  '-': '−', '+': '＋', '=': '＝', ',': ', ', '&': '', '~': ' ', '_': '',
  '\\times': '×', '\\div': '÷', '\\cdot': '·', '\\pm': '±', '\\pi': 'π',
  '\\leqq': '≦', '\\leq': '≦', '\\le': '≦', '\\geqq': '≧', '\\geq': '≧', '\\ge': '≧',
  '\\lt': '<', '\\gt': '>', '\\neq': '≠', '\\fallingdotseq': '≒', '\\equiv': '≡', '\\sim': '∽',
  '\\square': '□', '\\bigcirc': '○', '\\triangle': '△', '\\angle': '∠', '\\circ': '°',
  '\\parallel': '∥', '\\perp': '⊥', '\\ell': 'ℓ', '\\cdots': '…', '\\ldots': '…',
  '\\%': '%', '\\{': '{', '\\}': '}', '\\ ': ' ', '\\,': ' ', '\\;': ' ', '\\quad': '\u3000',
};

const createSymbols = (text: string): MathNode[] =>
  text ? [{type: 'symbols', text}] : [];

function readSequence(tokens: string[], terminators: string[]): MathNode[] {
  const nodes: MathNode[] = [];
  while (tokens.length > 0 && !terminators.includes(tokens[0])) {
    for (const node of readAtom(tokens)) {
      const previous = nodes.at(-1);
      if (node.type === 'symbols' && previous?.type === 'symbols') {
        previous.text += node.text;
      } else {
        nodes.push(node);
      }
    }
  }
  return nodes;
}

function readEnvironment(tokens: string[]): MathNode[] {
  const name = formatMathText(readAtom(tokens));
  if (name === 'array') {
    readAtom(tokens);
  }
  const rows: MathNode[][] = [];
  do {
    rows.push(readSequence(tokens, ['\\\\', '\\end']));
  } while (tokens.shift() === '\\\\');
  readAtom(tokens);
  return [
    {
      type: 'rows',
      hasBrace: name === 'cases',
      rows: rows.filter(row => row.length > 0),
    },
  ];
}

function readAtom(tokens: string[]): MathNode[] {
  const token = tokens.shift() ?? '';
  switch (token) {
    case '{': {
      // "{,}" is a thousands separator, without the space that follows a list's comma.
      const nodes =
        tokens[0] === ',' && tokens[1] === '}'
          ? createSymbols(tokens.splice(0, 1)[0])
          : readSequence(tokens, ['}']);
      tokens.shift();
      return nodes;
    }
    case '\\frac':
    case '\\dfrac':
      return [
        {
          type: 'fraction',
          numerator: readAtom(tokens),
          denominator: readAtom(tokens),
        },
      ];
    case '\\sqrt':
      return [{type: 'root', children: readAtom(tokens)}];
    case '\\overline':
      return [{type: 'overline', children: readAtom(tokens)}];
    case '^': {
      const children = readAtom(tokens);
      return formatMathText(children) === '°'
        ? children
        : [{type: 'superscript', children}];
    }
    case '\\mathrm':
    case '\\text':
      return readAtom(tokens).map(node =>
        node.type === 'variable' ? {...node, type: 'symbols'} : node,
      );
    case '\\begin':
      return readEnvironment(tokens);
    default:
      if (/^[a-z]$/.test(token)) {
        return [{type: 'variable', text: token}];
      }
      // Any other command (\left, \markA) only styles what follows it.
      return createSymbols(
        SYMBOLS[token] ?? (token.startsWith('\\') ? '' : token),
      );
  }
}

export function parseMathNodes(latex: string): MathNode[] {
  return readSequence(latex.match(TOKEN_PATTERN) ?? [], []);
}

/** Linear text in Japanese reading order, for screen readers. */
export function formatMathText(nodes: MathNode[]): string {
  const formatNode = (node: MathNode, index: number) => {
    switch (node.type) {
      case 'symbols':
      case 'variable':
        return node.text;
      case 'fraction': {
        const previous = nodes[index - 1];
        const isMixed =
          previous?.type === 'symbols' && /\d$/.test(previous.text);
        return `${isMixed ? 'と' : ''}${formatMathText(node.denominator)}分の${formatMathText(node.numerator)}`;
      }
      case 'superscript':
        return `の${formatMathText(node.children)}乗`;
      case 'root':
        return `√${formatMathText(node.children)}`;
      case 'overline':
        return formatMathText(node.children);
      case 'rows':
        return node.rows.map(formatMathText).join(node.hasBrace ? '、' : '');
    }
  };
  return nodes.map(formatNode).join('');
}

/** Approximate typeset width, in em. */
export function estimateMathWidth(nodes: MathNode[]): number {
  const estimateNode = (node: MathNode) => {
    switch (node.type) {
      case 'symbols':
      case 'variable':
        return Array.from(node.text).reduce(
          (width, character) => width + (character <= '~' ? 0.55 : 1),
          0,
        );
      case 'fraction':
        return (
          Math.max(
            ...[node.numerator, node.denominator].map(estimateMathWidth),
          ) + 0.4
        );
      case 'rows':
        return Math.max(0, ...node.rows.map(estimateMathWidth)) + 1;
      case 'root':
        return estimateMathWidth(node.children) + 1;
      default:
        return estimateMathWidth(node.children);
    }
  };
  return nodes.reduce((width, node) => width + estimateNode(node), 0);
}
