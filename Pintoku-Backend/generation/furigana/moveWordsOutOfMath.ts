import {stripDecorations} from '@pintoku/common';
import {COUNTERS} from './counters';
import {KANJI} from './kana';
import {readNumber} from './numerals';

const KANJI_TEXT_PATTERN = new RegExp(
  String.raw`\\(?:text|mathrm)\{([^{}]*${KANJI}[^{}]*)\}|(${KANJI}+[ぁ-ん]*)`,
);
const FINAL_INTEGER_PATTERN = /(?<![\d.^])(?:\d+|\\mark[ABC]\{\d+\})$/;

function isBalanced(latex: string): boolean {
  const countMatches = (pattern: RegExp) => latex.match(pattern)?.length ?? 0;
  return (
    countMatches(/\{|\\left\b|\\begin\b/g) ===
    countMatches(/\}|\\right\b|\\end\b/g)
  );
}

function formatMath(latex: string): string {
  return latex.trim() ? `$${latex}$` : '';
}

function splitAtKanji(latex: string): string {
  const match = KANJI_TEXT_PATTERN.exec(latex);
  if (!match || !isBalanced(latex.slice(0, match.index))) {
    return formatMath(latex);
  }
  return (
    formatMath(latex.slice(0, match.index)) +
    (match[1] ?? match[2]) +
    splitAtKanji(latex.slice(match.index + match[0].length))
  );
}

/**
 * LaTeX cannot carry ruby. This moves the kanji out of `$3\text{本}$`, and the
 * number out of `$2$人`, whose ruby ふたり covers the number too.
 */
export function moveWordsOutOfMath(markup: string): string {
  return markup
    .replace(
      /\$([^$]+)\$/g,
      (span, latex: string) => splitAtKanji(latex) || span,
    )
    .replace(
      /\$([^$]+)\$([人日]?)/g,
      (
        source,
        latex: string,
        counter: string,
        offset: number,
        text: string,
      ) => {
        const match = counter && FINAL_INTEGER_PATTERN.exec(latex);
        if (!match) {
          return source;
        }
        const digits = stripDecorations(match[0]);
        const isFirstOfMonth = latex === '1' && text[offset - 1] === '月';
        return isFirstOfMonth ||
          COUNTERS[counter].irregularReadings![readNumber(digits)]
          ? formatMath(latex.slice(0, match.index)) + digits + counter
          : source;
      },
    );
}
