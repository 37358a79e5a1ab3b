/** Character class sources for regular expressions. */
export const KANJI = '[\\u3400-\\u9fff\\uf900-\\ufaff々]';
export const KANA = '[ぁ-ゔァ-ヴー]';
export const DIGIT = '[0-9０-９]';
export const LETTER = '[a-zA-Zａ-ｚＡ-Ｚℓπ]';

export const KANJI_PATTERN = new RegExp(KANJI);
export const KANA_PATTERN = new RegExp(KANA);

const KATAKANA_OFFSET = 0x60;

// wanakana's converters also rewrite ー and punctuation, which would shift offsets.
export function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヴ]/g, character =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

export function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゔ]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + KATAKANA_OFFSET),
  );
}
