/**
 * LaTeX commands that only decorate their last argument. The slide renderer
 * defines the `mark` colours and `\cancelAbove{new}{old}`, `\cancelBelow{new}{old}`.
 */
const DECORATION_PATTERN =
  /\\(?:mark[ABC]|cancel|underline|boxed|mathbf|cancel(?:Above|Below)\{[^{}]*\})\{/;

const SYMBOL_BY_COMMAND = new Map(
  Object.entries({
    times: '×',
    cdot: '×',
    div: '÷',
    pm: '±',
    square: '□',
    Box: '□',
    pi: 'π',
    le: '≦',
    leq: '≦',
    leqq: '≦',
    ge: '≧',
    geq: '≧',
    geqq: '≧',
    lt: '<',
    gt: '>',
    ne: '≠',
    neq: '≠',
    fallingdotseq: '≒',
    approx: '≒',
    angle: '∠',
    triangle: '△',
    bigcirc: '○',
    ell: 'ℓ',
    cdots: '…',
    ldots: '…',
    dots: '…',
    dfrac: '\\frac',
    tfrac: '\\frac',
    left: '',
    right: '',
    displaystyle: '',
    quad: ' ',
    qquad: ' ',
  }),
);

const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/[−–—‐‑]/g, '-'],
  [/[*✕✖⨯∗]/g, '×'],
  [/[☐▢◻⬜]/g, '□'],
  [/◯/g, '○'],
  [/⁄/g, '/'],
  [/≤|<=/g, '≦'],
  [/≥|>=/g, '≧'],
  [/≈/g, '≒'],
  [/√/g, '\\sqrt '],
  [/\\sqrt ?(\d+(?:\.\d+)?|[a-z])/g, '\\sqrt{$1}'],
  [/\\frac ?(\d)(\d)/g, '\\frac{$1}{$2}'],
  [/\^\{\\circ\}|\^\\circ/g, '°'],
  [/\^\{(\d)\}(?!\d)/g, '^$1'],
  [/\\([{}%])/g, '$1'],
  [/\.{3,}|・{3,}/g, '…'],
  [/\\(?:text|mathrm)\{ *(?:あまり|余り) *\}/g, 'あまり'],
  // Upright capitals name points; a lone L is the litre.
  [/\\(?:text|mathrm)\{(?!L\})([A-Z']+)\}/g, '$1'],
  [/\\(?:text|mathrm)\{ *([^{}^]*?) *(\^[23])?\}/g, '\\text{$1}$2'],
  [/[&~]|\{\}/g, ' '],
  [/\{,\}/g, ','],
  [/[ \t]+/g, ' '],
];

function findClosingBrace(text: string, startIndex: number): number {
  let depth = 1;
  for (let index = startIndex; index < text.length; index++) {
    if (text[index] === '\\') {
      index++;
    } else if (text[index] === '{') {
      depth++;
    } else if (text[index] === '}' && --depth === 0) {
      return index;
    }
  }
  return text.length;
}

/** Removes colours and crossings-out, which may span part of a node: `3x\markA{+4}`. */
export function stripDecorations(latex: string): string {
  let result = latex;
  let match = DECORATION_PATTERN.exec(result);
  while (match) {
    const startIndex = match.index + match[0].length;
    const endIndex = findClosingBrace(result, startIndex);
    const prefix = result.slice(0, match.index);
    const separator = /\\[a-zA-Z]+$/.test(prefix) ? ' ' : '';
    result =
      prefix +
      separator +
      result.slice(startIndex, endIndex) +
      result.slice(endIndex + 1);
    match = DECORATION_PATTERN.exec(result);
  }
  return result;
}

/** NFKC, except where it would change a value: 3² is not 32, nor 1½ 11/2, nor ①2 12. */
export function normalizeWidth(text: string): string {
  return text
    .replace(/[⁰¹²³⁴-⁹]+/g, digits => `^{${digits}}`)
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[^ℓ…①-⑳]+/g, run => run.normalize('NFKC'));
}

/**
 * Gives every symbol one spelling, whether it was typed, printed or written in
 * LaTeX. Only `\frac`, `\sqrt`, `\text`, `\overline` and environments remain commands.
 */
export function normalizeNotation(source: string): string {
  const symbolic = stripDecorations(normalizeWidth(source)).replace(
    /\\\\|\\([a-zA-Z]+) ?|\\[,;:! ]/g,
    (command: string, name?: string) => {
      if (name) {
        return SYMBOL_BY_COMMAND.get(name) ?? command;
      }
      return command === '\\\\' ? command : ' ';
    },
  );
  return SPELLING_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    symbolic,
  ).trim();
}
