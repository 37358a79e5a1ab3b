import {
  formatLatex,
  normalizeNotation,
  normalizeWidth,
  parseMarkup,
  parseNotation,
  stripRuby,
} from '@pintoku/common';
import {
  createStructure,
  createSymbols,
  parseRow,
  type EditorNode,
  type EditorRow,
  type EditorToken,
} from './editorState';

/** A command name, or one character. */
const LATEX_TOKEN_PATTERN = /\\[a-zA-Z]*|[^]/gu;
/** Text without Japanese characters or line breaks. */
const NOTATION_RUN_PATTERN = /[^\n\u3001-\u30ff\u3400-\u9fff]+/g;
/** The combining mark of a recurring decimal's digit. */
const DOT_ABOVE = '\u0307';
const TRAILING_UNIT_PATTERN = /(?:[cdkm]?[mgL][²³]?)? *$/;

function formatNode(node: EditorNode): string {
  if (node.type === 'symbol') {
    return node.text.endsWith(DOT_ABOVE)
      ? `\\dot{${node.text[0]}}`
      : node.text.replace(/[{}]/, '\\$&');
  }
  const [first, second, third] = node.slots.map(formatRow);
  return {
    fraction: `\\frac{${first}}{${second}}`,
    mixedNumber: `${first}\\frac{${second}}{${third}}`,
    root: `\\sqrt{${first}}`,
    power: `^{${first}}`,
  }[node.type];
}

function formatRow({nodes}: EditorRow): string {
  return nodes.map(formatNode).join('');
}

/** A unit stays outside, where it is not read as a product of letters. */
function wrapNotation(run: string): string {
  const unitIndex = run.search(TRAILING_UNIT_PATTERN);
  return /[\\^]/.test(run)
    ? `$${run.slice(0, unitIndex)}$${run.slice(unitIndex)}`
    : run;
}

/** Returns markup in which only notation that needs LaTeX is inside `$…$`. */
export function formatEditorTokens(tokens: EditorToken[]): string {
  return formatRow(parseRow(tokens))
    .replace(/m\^\{([23])\}/g, (_, exponent) =>
      exponent === '2' ? 'm²' : 'm³',
    )
    .replace(NOTATION_RUN_PATTERN, wrapNotation)
    .trim();
}

/** Consumes `source` up to the brace that closes the current group. */
function readGroup(source: string[]): EditorToken[] {
  const tokens: EditorToken[] = [];
  while (source.length > 0 && source[0] !== '}') {
    tokens.push(...readAtom(source));
  }
  source.shift();
  return tokens;
}

function readArgument(source: string[]): EditorToken[] {
  if (source[0] !== '{') {
    return readAtom(source);
  }
  source.shift();
  return readGroup(source);
}

function readAtom(source: string[]): EditorToken[] {
  const token = source.shift() ?? '';
  switch (token) {
    case '\\frac':
      return createStructure('fraction', [
        readArgument(source),
        readArgument(source),
      ]);
    case '\\sqrt':
      return createStructure('root', [readArgument(source)]);
    case '^':
      return createStructure('power', [readArgument(source)]);
    case '\\dot':
      return [
        {
          type: 'symbol',
          text: formatEditorTokens(readArgument(source)) + DOT_ABOVE,
        },
      ];
    case '\\text':
    case '\\overline':
      return readArgument(source);
    case '{':
      return [
        ...createSymbols('{'),
        ...readGroup(source),
        ...createSymbols('}'),
      ];
    default:
      // A command such as \sin shows as its name.
      return createSymbols(token.replace(/^[\\$]/, ''));
  }
}

function readLatex(latex: string): EditorToken[] {
  const source = [...(latex.match(LATEX_TOKEN_PATTERN) ?? [])];
  const tokens: EditorToken[] = [];
  while (source.length > 0) {
    tokens.push(...readAtom(source));
  }
  return tokens;
}

/** 筆算 becomes one line, and each equation of a system a line of its own. */
function flattenLayout(latex: string): string {
  const notation = parseNotation(latex);
  return normalizeNotation(
    notation?.type === 'column' ? formatLatex(notation.expression) : latex,
  )
    .replace(
      / ?(?:\\begin\{array\}\{\w*\}|\\(?:begin|end)\{\w+\}|\\hline) ?/g,
      '',
    )
    .replace(/ ?\\\\ ?/g, '\n');
}

/** Turns markup into editable symbols and structures, with no LaTeX left to see. */
export function parseEditorTokens(markup: string): EditorToken[] {
  return parseMarkup(stripRuby(markup)).flatMap(token => {
    if (token.type === 'math') {
      return readLatex(flattenLayout(token.latex));
    }
    return readLatex(
      normalizeWidth(token.type === 'text' ? token.text : token.base),
    );
  });
}
