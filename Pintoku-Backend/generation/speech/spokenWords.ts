import {formatRuby} from '@pintoku/common';

/*
 * Spoken forms are markup without math. They keep kanji, digits and letters,
 * from which the synthesizer takes the accent, and ruby fixes the reading.
 */

// prettier-ignore
const LETTER_NAMES = [
  'えー', 'びー', 'しー', 'でぃー', 'いー', 'えふ', 'じー', 'えいち', 'あい', 'じぇー', 'けー', 'える', 'えむ',
  'えぬ', 'おー', 'ぴー', 'きゅー', 'あーる', 'えす', 'てぃー', 'ゆー', 'ぶい', 'だぶりゅー', 'えっくす', 'わい', 'ぜっと',
];

// prettier-ignore
const UNIT_NAMES = new Map(Object.entries({
  mm: 'ミリメートル', cm: 'センチメートル', m: 'メートル', km: 'キロメートル',
  mg: 'ミリグラム', g: 'グラム', kg: 'キログラム', t: 'トン', a: 'アール', ha: 'ヘクタール',
  mL: 'ミリリットル', dL: 'デシリットル', L: 'リットル', kL: 'キロリットル', cc: 'シーシー',
  kcal: 'キロカロリー',
}));
const RATE_NAMES = new Map(Object.entries({h: '毎時', min: '毎分', s: '毎秒'}));
const POWER_PREFIXES: Record<string, string> = {2: '平方', 3: '立方'};

/** Pattern source for the unit symbols that cannot be a product of letters. */
export const LONG_UNIT = '(?:[mck]m|[mk]g|[mdk][Llℓ]|ha|cc|kcal)';
/** Pattern source for what may follow a unit symbol: an exponent, then a rate. */
export const UNIT_SUFFIX = String.raw`(?![a-zA-Z])(?:\^[23])?(?:/(?:min|h|s|(?:${LONG_UNIT}|[mgL])(?:\^[23])?))?`;

// prettier-ignore
export const SYMBOL_NAMES = new Map(Object.entries({
  '×': '｜掛ける《かける》', '÷': '｜割る《わる》', '/': '｜割る《わる》', '±': 'プラスマイナス', ':': '｜対《たい》',
  '≠': 'ノットイコール', '≒': '｜は《わ》およそ',
  '<': '｜小《しょう》なり', '>': '｜大《だい》なり', '≦': '｜小《しょう》なりイコール', '≧': '｜大《だい》なりイコール',
  '□': '｜四角《しかく》', '○': '｜丸《まる》', '〇': '｜丸《まる》', '△': '｜三角《さんかく》', '☆': '｜星《ほし》',
  '■': '｜四角《しかく》', '●': '｜丸《まる》', '▲': '｜三角《さんかく》', '★': '｜星《ほし》',
  π: 'パイ', ℓ: 'エル', '%': 'パーセント', '°': '｜度《ど》', "'": 'ダッシュ', '′': 'ダッシュ', '\\prime': 'ダッシュ',
  '∠': '｜角《かく》', '▱': '｜平行四辺形《へいこうしへんけい》',
  '⊥': '｜垂直《すいちょく》', '\\perp': '｜垂直《すいちょく》', '\\bot': '｜垂直《すいちょく》',
  '∥': '｜平行《へいこう》', '//': '｜平行《へいこう》', '\\parallel': '｜平行《へいこう》',
  '≡': '｜合同《ごうどう》', '\\equiv': '｜合同《ごうどう》', '\\cong': '｜合同《ごうどう》',
  '∽': '｜相似《そうじ》', '\\sim': '｜相似《そうじ》', '\\backsim': '｜相似《そうじ》',
  '⌒': '｜弧《こ》', '\\frown': '｜弧《こ》', '\\overarc': '｜弧《こ》', '\\overgroup': '｜弧《こ》',
  '\\overparen': '｜弧《こ》', '\\widehat': '｜弧《こ》', '\\degree': '｜度《ど》',
  '∴': 'よって、', '\\therefore': 'よって、',
  ',': '、', '\\\\': '、', '…': '、', '→': '、', '⇒': '、', '\\to': '、', '\\rightarrow': '、', '\\Rightarrow': '、',
}));

export function spellLetter(letter: string): string {
  return formatRuby(letter, LETTER_NAMES[parseInt(letter, 36) - 10]);
}

/** Speaks `cm^2` or `km/h`. A name that is not a unit symbol, such as 円, stays as it is. */
export function speakUnit(unit: string): string {
  const [measure, rate] = unit.split('/');
  const [symbol, exponent] = measure.split('^');
  const name = UNIT_NAMES.get(symbol.replace(/^(.?)[lℓ]$/, '$1L')) ?? symbol;
  const rateName = rate && (RATE_NAMES.get(rate) ?? `毎${speakUnit(rate)}`);
  return (POWER_PREFIXES[exponent] ?? '') + name + (rateName ?? '');
}
