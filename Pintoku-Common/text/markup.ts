/**
 * Markup is plain text with two constructs: `｜漢字《かんじ》` for ruby and
 * `$…$` for LaTeX. Anything else, unmatched marks included, is text.
 */
export type MarkupToken =
  | {type: 'text'; text: string}
  | {type: 'ruby'; base: string; reading: string}
  | {type: 'math'; latex: string};

const RUBY_PATTERN = /｜([^｜《》$\n]+)《([^｜《》$\n]+)》/g;
const MATH_PATTERN = /\$([^$]+)\$/g;
const TOKEN_PATTERN = new RegExp(
  `${RUBY_PATTERN.source}|${MATH_PATTERN.source}`,
  'g',
);

export function parseMarkup(markup: string): MarkupToken[] {
  const tokens: MarkupToken[] = [];
  let offset = 0;
  for (const match of markup.matchAll(TOKEN_PATTERN)) {
    const [source, base, reading, latex] = match;
    if (match.index > offset) {
      tokens.push({type: 'text', text: markup.slice(offset, match.index)});
    }
    tokens.push(latex ? {type: 'math', latex} : {type: 'ruby', base, reading});
    offset = match.index + source.length;
  }
  if (offset < markup.length) {
    tokens.push({type: 'text', text: markup.slice(offset)});
  }
  return tokens;
}

export function formatRuby(base: string, reading: string): string {
  return `｜${base}《${reading}》`;
}

/** Removes the readings and keeps the base text and the LaTeX spans. */
export function stripRuby(markup: string): string {
  return markup.replace(RUBY_PATTERN, '$1');
}

/** Replaces each ruby base with its reading. */
export function replaceRubyWithReading(markup: string): string {
  return markup.replace(RUBY_PATTERN, '$2');
}

export function listMathSpans(markup: string): string[] {
  return Array.from(markup.matchAll(MATH_PATTERN), match => match[1]);
}
