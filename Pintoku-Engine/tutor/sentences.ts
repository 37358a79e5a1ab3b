import {stripRuby} from '@pintoku/common';

export const MAX_SENTENCE_COUNT = 3;

const BLANK_PATTERN = /□|\\square/;
const FORMULA_PATTERN = /^(?:\$[^$]*\$[、 ]*)+(?:（[^（）]*）)?。?$/;
const OPEN_FORMULA_PATTERN = /^\$([^$□]+?)\s*=\s*(?:□|\\square)\s*\$[^$]*$/;
const TRAILING_BLANK_PATTERN =
  /(?:(\s*=\s*)(?:□|\\square)\s*\$|(?<=[、 はで＝])(?:□|\$\\square\$))(?:《[^》]*》|[^$、。ぁ-ん《]|こ|まい){0,6}$/;
const SPOKEN_ENDING_PATTERN =
  /(?:[よねなか？！、]|[おこそとのぼもよろご]う|んだ|です|ます|[てで]ごらん|さい)$/;
const PLAIN_ENDING_PATTERN =
  /(?:[うくぐすむるただ]|(?<!ちが|くら|ば)い|(?<!ん|じょう)ぶ|(?<![\dずく])つ)$/;

export function splitSentences(markup: string): string[] {
  return (
    (
      markup
        // A line that starts with = continues the formula above it.
        .replace(/\$\s*\n\$\s*=/g, '=')
        .replace(/(?<=[、は] ?)\n/g, '')
        .match(/(?:\$[^$]*\$|「[^「」]*」|[^。？！\n])+[。？！]*/g) ?? []
    )
      .map(sentence => sentence.trim())
      .filter(Boolean)
  );
}

export function isQuestion(sentence: string): boolean {
  return /(?:かな|だろう|？)。?$/.test(stripRuby(sentence));
}

export function isFormula(sentence: string): boolean {
  return FORMULA_PATTERN.test(sentence);
}

/** True for 「〜からだよ」, which makes sense only as the answer to a why. */
export function isCause(sentence: string): boolean {
  return /(?:から|ため)(?:だよ|だね|なんだ)?。?$/.test(sentence);
}

/** だから refers to a preceding sentence that a reply does not have. */
export function stripLeadingConnective(markup: string): string {
  return markup.replace(/^だから、?/, '');
}

function completeFormula(formula: string): string {
  if (!BLANK_PATTERN.test(formula)) {
    return formula.includes('=')
      ? `ここでは ${formula} に なるね。`
      : `しきに すると ${formula} だね。`;
  }
  const [, left] = OPEN_FORMULA_PATTERN.exec(formula) ?? [];
  if (!left || /^[\d.]+$/.test(left)) {
    return `${formula} の □に はいる ものを かんがえよう。`;
  }
  return /^[a-z]$/.test(left)
    ? `あとは $${left}$ の 値を 求めよう。`
    : `あとは $${left}$ を かんがえよう。`;
}

/** Slides use note style (「上の 数は 4。」, a bare formula); a reply needs spoken sentences. */
function completeSentence(sentence: string): string {
  const text = sentence.replace(/。$/, '');
  if (isFormula(text)) {
    return completeFormula(text.replace(/^\$\s*=/, '$'));
  }
  if (TRAILING_BLANK_PATTERN.test(text)) {
    return text
      .replace(/＝(?=□[^＝]*$)/, 'は ')
      .replace(
        TRAILING_BLANK_PATTERN,
        (_, equals?: string) => `${equals ? '$ は ' : ''}いくつかな。`,
      );
  }
  const plainText = stripRuby(text);
  if (SPOKEN_ENDING_PATTERN.test(plainText)) {
    return /[？！、]$/.test(text) ? text : `${text}。`;
  }
  return text + (PLAIN_ENDING_PATTERN.test(plainText) ? 'よ。' : 'だよ。');
}

/** Joins the lines of `markup` into the different, complete sentences of one reply. */
export function composeSentences(markup: string): string {
  return [
    ...new Set(
      splitSentences(stripLeadingConnective(markup)).map(completeSentence),
    ),
  ]
    .slice(0, MAX_SENTENCE_COUNT)
    .join('');
}

export function takeSentences(markup: string, maxCount: number): string {
  return splitSentences(markup)
    .slice(0, maxCount)
    .map(sentence => (/[。？！]$/.test(sentence) ? sentence : `${sentence}。`))
    .join('');
}
