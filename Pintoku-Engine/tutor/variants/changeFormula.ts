import {listMathSpans} from '@pintoku/common';
import {foldText} from '../foldText';
import {listNotationMentions} from '../messageNotation';
import type {Variant} from './types';

const OPERATOR_PATTERNS = Object.entries({
  '+': 'たす|たし[算ざ]|足し算|ぷらす|\\+',
  '-': 'ひく|ひき[算ざ]|引き算|まいなす|-',
  '\\times ': 'かけ[算ざ]|掛け算|×',
  '\\div ': 'わり[算ざ]|割り算|÷',
}).map(([latex, source]) => ({
  latex,
  pattern: new RegExp(
    `(?:${source})ん?(?:だったら|なら|だと|に(?:し|なっ)たら|の(?:とき|場合|ばあい))`,
  ),
}));

function listTokens(foldedFormula: string): string[] {
  return foldedFormula.match(/[-+]?[\d.]+|[^()]/g) ?? [];
}

/** More than one change makes another problem, whose answer the tutor does not give. */
function isSingleEdit(latex: string, source: string): boolean {
  const [oldTokens, newTokens] = [foldText(latex), source].map(listTokens);
  return (
    oldTokens.length === newTokens.length &&
    (oldTokens.filter((token, index) => token !== newTokens[index]).length <=
      1 ||
      oldTokens.toSorted().join() === newTokens.toSorted().join())
  );
}

function rewriteFormula(
  latex: string,
  foldedMessage: string,
): string | undefined {
  const formula = listNotationMentions(foldedMessage).find(
    ({source}) =>
      listTokens(source).length > 1 &&
      source !== foldText(latex) &&
      isSingleEdit(latex, source),
  );
  if (formula) {
    return formula.markup.slice(1, -1);
  }
  const sum = /[\d.]+[-+][\d.]+/.exec(foldedMessage)?.[0];
  if (sum && /(?:かっこ|括弧).?(?:つ[いけ]|付|あ[っる])/.test(foldedMessage)) {
    return latex.replace(sum, `(${sum})`);
  }
  if (/(?:かっこ|括弧|\(\))が?(?:な|無)/.test(foldedMessage)) {
    return latex
      .replace(/(?<=[\dxy)])(?:\\left)?\(/g, '×')
      .replace(/(?:\\left|\\right)?[()]/g, '');
  }
  const operator = OPERATOR_PATTERNS.find(({pattern}) =>
    pattern.test(foldedMessage),
  );
  const operands = latex.split(/(?<=[\d})a-z])\s*(?:[-+×÷]|\\times|\\div)/);
  return operator && operands.length === 2
    ? operands.join(operator.latex)
    : undefined;
}

/** 「7×7なら」, 「ひき算だったら」, 「かっこがなかったら」 */
export function changeFormula(
  problemText: string,
  foldedMessage: string,
): Variant | null {
  const formulas = listMathSpans(problemText)
    .flatMap(span => span.split(/\\\\|\\(?:begin|end)\{cases\}/))
    .filter(Boolean);
  for (const latex of formulas) {
    const newLatex = rewriteFormula(latex, foldedMessage);
    if (newLatex && newLatex !== latex) {
      return {
        text: problemText.replace(latex, () => newLatex),
        description: `$${newLatex}$`,
      };
    }
  }
  return null;
}
