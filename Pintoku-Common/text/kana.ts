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
