import {
  formatLatex,
  parseExpression,
  type Expression,
  type FigureOf,
} from '@pintoku/common';
import type {Answer, Binding} from '../../explanation/types';
import {Polynomial, type PolynomialLike} from '../../math/Polynomial';
import {formatLetter} from '../../math/term';
import {createLatexNode, mapChildNodes} from './structure';

export type MarkName = 'A' | 'B' | 'C';
export type LetterValues = Record<string, PolynomialLike>;
/** LaTeX, or LaTeX with the note on the arrow that leads to it. */
export type WorkingLine = string | [latex: string, note: string | undefined];

export function markLatex(
  content: string | number | Polynomial,
  markName: MarkName = 'A',
): string {
  return `\\mark${markName}{${content}}`;
}

/** Joins `terms`, colouring each together with its sign. */
export function markTerms<Item extends string | Polynomial>(
  terms: Item[],
  getMarkName: (term: Item, index: number) => MarkName | null,
): string {
  const markedTerms = terms.map((term, index) => {
    const latex =
      index > 0 && !/^[-+]/.test(`${term}`) ? `+${term}` : `${term}`;
    const markName = getMarkName(term, index);
    return markName ? markLatex(latex, markName) : latex;
  });
  return markedTerms.join('') || '0';
}

/** Whole equations one under another, the last highlighted. */
export function buildEquationFigure(
  ...lines: WorkingLine[]
): FigureOf<'expression'> {
  return {
    type: 'expression',
    lines: lines.map((line, index) => {
      const [latex, note] = typeof line === 'string' ? [line] : line;
      const isHighlighted = index > 0 && index === lines.length - 1;
      return {text: `$${latex}$`, note, isHighlighted};
    }),
  };
}

/** Writes `source` with each letter replaced by its coloured value and every hidden × restored. */
export function formatSubstitution(
  source: Expression | Polynomial | string,
  values: LetterValues,
): string {
  const replaceLetters = (
    node: Expression,
    parent?: Expression,
  ): Expression => {
    if (node.type === 'variable' && node.name in values) {
      const value = Polynomial.from(values[node.name]);
      const isOperand = parent && !['fraction', 'group'].includes(parent.type);
      const operand = isOperand ? value.toOperand() : `${value}`;
      return createLatexNode(
        markLatex(parent?.type === 'power' ? value.toBase() : operand),
      );
    }
    const replaced = mapChildNodes(node, child => replaceLetters(child, node));
    return replaced.type === 'product' &&
      formatLatex(replaced) !== formatLatex(node)
      ? replaced.factors.reduce((left, right) => ({
          type: 'binary',
          operator: '×',
          left,
          right,
        }))
      : replaced;
  };
  const isNode = typeof source === 'object' && 'type' in source;
  return formatLatex(
    replaceLetters(isNode ? source : parseExpression(`${source}`)!),
  );
}

/** Narration that mentions brackets only when one of `values` needs them. */
export function describeSubstitution(values: Polynomial[]): string {
  return values.some(value => value.hasMinusSign)
    ? '負の数には、かっこをつけて代入しよう。'
    : '省かれているかけ算の記号をもどしてから、数を入れよう。';
}

/** `formatSubstitution = value`, or the value alone when nothing is left to compute. */
export function formatEvaluation(
  source: Expression | Polynomial | string,
  values: LetterValues,
  result: Polynomial,
): string {
  const latex = formatSubstitution(source, values);
  return [`${result}`, markLatex(result)].includes(latex)
    ? `${result}`
    : `${latex}=${result}`;
}

/** LaTeX: `x=2,\ y=-1`. */
export function formatAssignments(values: LetterValues): string {
  return Object.entries(createBinding(values))
    .map(([letter, latex]) => `${formatLetter(letter)}=${latex}`)
    .join(',\\ ');
}

export function createBinding(values: LetterValues): Binding {
  return Object.fromEntries(
    Object.entries(values).map(([letter, value]) => [
      letter,
      `${Polynomial.from(value)}`,
    ]),
  );
}

/** An answer that names its letters: x＝2, y＝−1. */
export function createLetterAnswer(values: LetterValues): Answer {
  return {
    text: `$${formatAssignments(values)}$`,
    values: Object.values(createBinding(values)),
  };
}

export function formatList(values: (Polynomial | number | string)[]): string {
  return values.map(value => `$${value}$`).join('、');
}
