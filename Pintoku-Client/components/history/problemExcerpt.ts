import {formatRuby, listMathSpans, parseMarkup} from '@pintoku/common';
import {estimateMathWidth, parseMathNodes} from '../text/mathNodes';

const MAX_EXCERPT_WIDTH_EM = 12;
const EMPTY_RIGHT_SIDE_PATTERN = /=\s*(\\square)?\s*$/;
const OPERATOR_PATTERN = /.(?:[-+=]|\\times|\\div)/;

const getLatexWidth = (latex: string) =>
  estimateMathWidth(parseMathNodes(latex));

/** Markup of the problem's one expression, if it is no wider than `maxWidthEm`. */
export function findShortNotation(
  problemText: string,
  maxWidthEm: number,
): string | null {
  const spans = listMathSpans(problemText);
  const latex = spans[0]?.replace(EMPTY_RIGHT_SIDE_PATTERN, '');
  return spans.length === 1 &&
    OPERATOR_PATTERN.test(latex) &&
    getLatexWidth(latex) <= maxWidthEm
    ? `$${latex}$`
    : null;
}

/** Markup that tells problems of one topic apart: the expression, else the opening words. */
export function getProblemExcerpt(problemText: string): string {
  const notation = findShortNotation(problemText, MAX_EXCERPT_WIDTH_EM * 2);
  if (notation) {
    return notation;
  }
  const pieces = parseMarkup(problemText.replaceAll('\n', ' ')).flatMap(
    token => {
      switch (token.type) {
        case 'text':
          return Array.from(token.text, markup => ({
            markup,
            width: markup <= '~' ? 0.5 : 1,
          }));
        case 'ruby':
          return {
            markup: formatRuby(token.base, token.reading),
            width: token.base.length,
          };
        case 'math':
          return {
            markup: `$${token.latex}$`,
            width: getLatexWidth(token.latex),
          };
      }
    },
  );
  let totalWidth = 0;
  const keptPieces = pieces.filter(
    ({width}) => (totalWidth += width) <= MAX_EXCERPT_WIDTH_EM,
  );
  return (
    keptPieces.map(({markup}) => markup).join('') +
    (keptPieces.length < pieces.length ? '…' : '')
  );
}
