export const KANJI = '一-龠々';
export const HIRAGANA = 'ぁ-ん';
export const KATAKANA = 'ァ-ヶ';
export const JAPANESE = `${KANJI}${HIRAGANA}${KATAKANA}ー、。「」`;
export const JAPANESE_PATTERN = new RegExp(`[${JAPANESE}]`);
export const HIRAGANA_PATTERN = new RegExp(`[${HIRAGANA}]`);
