import {parseNotation} from '@pintoku/common';
import {NOT_TEXT} from '../recognition/tokens';
import {JAPANESE_PATTERN} from './characters';
import {isFormula} from './parseLine';

export const UNPAIRED_MARK_PATTERN = new RegExp(`[${NOT_TEXT}√⌉⟦⟧]`);
/** What a lost or invented character leaves in a sentence. */
const BROKEN_PROSE_PATTERN = new RegExp(
  [
    '[ck]mmm|[cm]mcm|kgg|L[dm]L',
    String.raw`[ぁ-ん]\.\d`,
    String.raw`(?:しょう|すか|さい)\d$`,
    String.raw`\d(?:[るんっゃゅょ]|り(?![んょ]))`,
    String.raw`[a-zL]=□\d$`,
    String.raw`\{[①-⑳ぁ-ヶ]?\}`,
    '[回◎][+−×÷=]',
  ].join('|'),
);

function isWellFormedLine(line: string): boolean {
  // Words and units are the Engine's to judge.
  if (
    !isFormula(line) ||
    /[a-zA-Z]{2}|[Lgm]/.test(
      line.replace(/\\(?:begin|end)\{\w+\}|\\[a-z]+|[abcxyz]+/g, ' '),
    )
  ) {
    return (
      !UNPAIRED_MARK_PATTERN.test(line) && !BROKEN_PROSE_PATTERN.test(line)
    );
  }
  // The grammar allows 07 and 3−−2, but no workbook prints them.
  const isImplausible = /(?<![\d.,:])0\d|−[+−]|\+\+/.test(line);
  return (
    !isImplausible &&
    !line.includes('√') &&
    parseNotation(line.replace(/=?\??$/, '').replace('?', '□')) !== null
  );
}

/** False for a reading that no workbook would print. */
export function isWellFormed(problem: string): boolean {
  const lines = problem.split('\n');
  // A number on a line of its own has come loose from a fraction or from 筆算.
  const hasLooseNumber =
    lines.some(line => /^[\d. ]+$/.test(line)) &&
    lines.filter(line => !JAPANESE_PATTERN.test(line)).length > 1;
  return (
    /[^\s=]/.test(problem) && !hasLooseNumber && lines.every(isWellFormedLine)
  );
}
