/** Character class sources for regular expressions. */
export const KANJI = '[\\u3400-\\u9fff\\uf900-\\ufaff々]';
export const KANA = '[ぁ-ゔァ-ヴー]';
export const DIGIT = '[0-9０-９]';
export const LETTER = '[a-zA-Zａ-ｚＡ-Ｚℓπ]';

export const KANJI_PATTERN = new RegExp(KANJI);
export const KANA_PATTERN = new RegExp(KANA);
