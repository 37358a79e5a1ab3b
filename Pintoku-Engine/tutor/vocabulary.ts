import {compileWords, joinWords} from './foldText';

export const WHY_PATTERN = compileWords(`
  なんで(?!す|し|も) 何で(?!す|し|も) なにゆえ なぜ ど[うーお]?して(?!も) なんのため 何のため りゆう わけは なぞ(?!なぞ)[?。]*$ [るくす]いみ[はがっ?]*$ いみある
`);

/** What may follow a number in folded text as its unit or counter. */
export const UNIT = joinWords(String.raw`
  (?:[cmk]?m(?:\^?[23](?!\d))?|[km]?g|[dkm]?l|ha|°c?)(?![a-z]) % 時間 通り 番目 [円人個本枚冊匹台羽回杯歳才点頭箱袋皿束組列時分秒日年割度倍]
  けた じかん ばんめ とおり にん えん [ほぼぽ]ん まい さつ さら はこ ふくろ [ひびぴ]き だい かい さい [ふぷ]ん びょう ばい こ(?![たれのと]) つ じ(?!ゃ)
`);

/** Undoes the folding of a unit's symbol: ml becomes mL, and °c becomes ℃. */
export function restoreUnitSymbol(foldedUnit: string): string {
  return foldedUnit.replace('l', 'L').replace('°c', '℃');
}
