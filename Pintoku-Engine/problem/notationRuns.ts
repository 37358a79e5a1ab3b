import {
  formatLatex,
  hasNodeType,
  parseMarkup,
  parseNotation,
} from '@pintoku/common';

/** A stretch without Japanese text, apart from あまり and the と of a mixed number. */
export const NOTATION_RUN_PATTERN =
  /(?:[^\n\u3001-\u30ff\u3400-\u9fff]|(?<=[\d□])あまり(?=[\d□])|(?<=\d)と(?=\d+\/\d))+/g;

const WORD_PATTERN = /(?<![\\a-zA-Z]|\\(?:begin|end)\{)[a-zA-Z]{4,}/;
const UNIT_PATTERN =
  /(?<=[\d□}] ?)(?:[ckm]m|[km]g|[dkm]?L|[dm]l|ha|cc|g)(?![a-z])/;

/** The grammar would read such letters as a product of variables. */
export function hasWordOrUnit(run: string): boolean {
  return WORD_PATTERN.test(run) || UNIT_PATTERN.test(run);
}

function typesetRun(run: string): string {
  const [, leading, source, equalsSign = '', trailing] =
    /^([\s,]*)(.*?)(\s*=\s*\??)?([\s,.?]*)$/.exec(run)!;
  const notation =
    /[-−+×÷*/=^√\\]/.test(source) &&
    !hasWordOrUnit(source) &&
    !/(?:^[cmk]?|[\d□(] ?[cmk]?)m\b/.test(source)
      ? parseNotation(source)
      : null;
  if (notation && !hasNodeType(notation, 'quantity')) {
    return `${leading}$${formatLatex(notation)}${equalsSign && '='}$${trailing}`;
  }
  return run
    .replace(/\d*\\(?:frac\{[^{}]*\}|sqrt)\{[^{}]*\}/g, '$$$&$$')
    .replace(/\^\{?([23])\}?/g, (_, exponent: string) =>
      exponent === '2' ? '²' : '³',
    );
}

/** Width normalization turns ， into a comma that may start a line. */
const CLAUSE_COMMA_PATTERN = /(?<=[ぁ-んァ-ー一-鿿]), ?/g;

/** Wraps the notation that `text` has outside `$…$`, so that it is displayed typeset. */
export function typesetNotation(text: string): string {
  return parseMarkup(text)
    .map(token => {
      switch (token.type) {
        case 'text':
          return token.text
            .replace(NOTATION_RUN_PATTERN, typesetRun)
            .replace(CLAUSE_COMMA_PATTERN, '、');
        case 'math':
          return `$${token.latex}$`;
        case 'ruby':
          return token.base;
      }
    })
    .join('');
}
