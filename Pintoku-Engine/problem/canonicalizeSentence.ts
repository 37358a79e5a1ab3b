import {normalizeNotation} from '@pintoku/common';

/** Canonical spelling, then the variants that workbooks print for it. */
// prettier-ignore
const SPELLINGS: [string, string][] = [
  ['次の', 'つぎの'], ['計算', 'けいさん|計さん|けい算'], ['求め', 'もとめ'], ['答え', 'こたえ'],
  ['筆算', 'ひっさん|ひっ算'], ['暗算', 'あんざん'], ['くふう', '工夫'],
  ['たし算', 'たしざん|足し算'], ['ひき算', 'ひきざん|引き算'],
  ['かけ算', 'かけざん|掛け算'], ['わり算', 'わりざん|割り算'],
  ['あまり', '余り'], ['わりきれ', '割り切れ|わり切れ|割りきれ'],
  ['あてはま', '当てはま'], ['入る', 'はいる'], ['表し', 'あらわし|表わし'], ['表す', 'あらわす|表わす'],
  ['なおし', '直し'], ['なおす', '直す'], ['簡単', 'かんたん|かん単'], ['がい数', '概数|がいすう'],
  ['けた', '桁'], ['数字', 'すうじ'], ['数', 'かず(?=[をはがでにのと,。])'], ['式', 'しき(?=[をはのにで])'],
  ['確かめ', 'たしかめ'], ['使って', 'つかって|用いて|利用して'], ['おうぎ形', '扇形'],
  ['一次', '1次'], ['二次', '2次'],
  ['\\begin{cases}$1\\end{cases}', String.raw`\{\\begin\{array\}\{l+\}(.+?)\\end\{array\}。?`],
  ['[$1]', String.raw`(?<=\(\)(?:内|の中)の文字.*)\(([a-zA-Zℓ])\)$`],
  ['なさい', 'ましょう?|てください|てみ(?:ましょう|よう|なさい)'],
  ['しなさい', 'せよ|しよう(?!と)'],
  ['なさい', '(?<=求め|答え|調べ|ならべ|くらべ)よう?(?=。|$)'],
  ['解きなさい', 'ときなさい|解いなさい|解こう|解け(?=。|$|[^ぁ-ん])'],
  ['書きなさい', '[かが]きなさい|[書か]いなさい|[書か]こう(?=。|$)|[書か]け(?=。|$)'],
];
const SPELLING_PATTERNS = SPELLINGS.map(
  ([spelling, variants]) => [new RegExp(variants, 'g'), spelling] as const,
);

const EQUATION_LINE_BREAK = /(?<==[^\n]*[\da-z)}]) *\n *(?=[ -~×÷]*=)/g;

/** 「58g 62g 55g」, a list that would run together without its spaces. */
const SPACED_AMOUNTS_PATTERN =
  /\d([a-zL]{1,2}|[人点回個円分秒])(?: [\d.]+\1){2,}/g;

/** A comma inside 3,600 has no space after it, and no neighbour that is a short list item. */
const GROUPED_DIGITS_PATTERN =
  /(?<![\d.,(])[1-9]\d{0,2}(?:,\d{3})+(?![\d]|, ?\d)/g;
const LIST_TERM_PATTERN =
  /平均|中央値|最頻値|四分位|公[倍約]数|平方根|絶対値|逆数|素因数/;
const SINGLE_DIGIT_RUN_PATTERN =
  /^(?:第\d|\D)*[\d,]+\s*(?:[のを(](?:第\d|\D)*)?$/;

/** 「120,150,180の平均」 keeps its commas, since a question about a list has no other numbers. */
function removeThousandsSeparators(text: string): string {
  return LIST_TERM_PATTERN.test(text) && SINGLE_DIGIT_RUN_PATTERN.test(text)
    ? text
    : text.replace(GROUPED_DIGITS_PATTERN, digits =>
        digits.replaceAll(',', ''),
      );
}

/**
 * Returns the one spelling that units match against: notation as
 * normalizeNotation leaves it, without `$` or `\text`; "," for every comma and
 * 。 for every full stop, with none at the end; spaces only between two digits;
 * common words in kanji; requests ending in なさい.
 */
export function canonicalizeSentence(text: string): string {
  const normalized = normalizeNotation(text.replaceAll('$', ' '))
    .replace(/\\text\{([^{}]*)\}/g, '$1')
    .replace(EQUATION_LINE_BREAK, ',');
  const compact = removeThousandsSeparators(normalized)
    .replace(/、/g, ',')
    .replace(/(?<!\d)\.|\.(?!\d)|(?<=[ぁ-ん一-鿿]\s*)[?!]/g, '。')
    .replace(/\s+/g, ' ')
    .replace(SPACED_AMOUNTS_PATTERN, list => list.replaceAll(' ', ','))
    .replace(/(?<!\d) | (?!\d)/g, '');
  return SPELLING_PATTERNS.reduce(
    (sentence, [pattern, spelling]) => sentence.replace(pattern, spelling),
    compact,
  ).replace(/。+$/, '');
}
