import {escape} from 'es-toolkit';
import katex, {type TrustContext} from 'katex';

const BLANK = String.raw`\html@mathml{\htmlClass{blank}{\rule[-0.1em]{0.9em}{0.9em}}}{\char"25A1}`;

const MACROS = {
  '\\markA': String.raw`\htmlClass{mark markA}{#1}`,
  '\\markB': String.raw`\htmlClass{mark markB}{#1}`,
  '\\markC': String.raw`\htmlClass{mark markC}{#1}`,
  '\\cancelAbove': String.raw`\overset{\htmlClass{markA}{#1}}{\bcancel{#2}}`,
  '\\cancelBelow': String.raw`\underset{\htmlClass{markA}{#1}}{\bcancel{#2}}`,
  // Japanese schools strike from the upper left, and never shrink a fraction.
  '\\cancel': '\\bcancel',
  '\\frac': '\\dfrac',
  '\\square': BLANK,
  '\\Box': BLANK,
  '□': BLANK,
  '○': String.raw`\mathord{\bigcirc}`,
  '△': '\\triangle',
};

const TRUSTED_CLASS_PATTERN = /^(?:(?:mark )?mark[ABC]|blank)$/;

function isTrustedCommand(context: TrustContext): boolean {
  return (
    context.command === '\\htmlClass' &&
    TRUSTED_CLASS_PATTERN.test(context.class)
  );
}

/** A bare percent sign would start a comment, and a leading equals sign could wrap onto a line of its own. */
function prepareLatex(latex: string): string {
  return latex.replace(/\\?%/g, '\\%').replace(/^ *=/, '=\\nobreak ');
}

/** Returns HTML. `latex` that KaTeX cannot typeset is shown as text. */
export function renderLatex(latex: string): string {
  try {
    return katex.renderToString(prepareLatex(latex), {
      // KaTeX writes \gdef definitions into this object.
      macros: {...MACROS},
      trust: isTrustedCommand,
      strict: false,
      minRuleThickness: 0.065,
      maxSize: 10,
    });
  } catch {
    return `<span class="invalidLatex">${escape(latex)}</span>`;
  }
}
