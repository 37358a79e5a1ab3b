import Fraction from 'fraction.js';
import {MEASUREMENT_UNITS} from '../../math/measurementUnits';

export interface Unit {
  /** The canonical spelling. */
  symbol: string;
  /** The spelling in the story. */
  spelling: string;
  /** Units of one dimension convert into each other. A counter is its own dimension. */
  dimension: string;
  size: Fraction;
  /** Counts whole things. */
  isCounter: boolean;
}

const COUNTERS = `個|こ|つ|コ 人|にん|名 本|ほん|ぼん|ぽん 枚|まい 冊|さつ 匹|ひき|びき|ぴき|尾 頭|とう 羽|わ|ば|ぱ 台|だい 杯|はい|ばい|ぱい
  回|かい 回転|かいてん 周|しゅう 点|てん|ポイント ページ|ぺーじ 箱|はこ|ぱこ|ばこ 袋|ふくろ|ぷくろ 皿|さら 束|たば 列|れつ 組|くみ|ペア 班|はん|ぱん
  脚|きゃく 軒|けん|げん 粒|つぶ 問|もん|題 曲|きょく 着|ちゃく 足|そく 艘|そう|隻|せき 両|りょう 段|だん 字|文字|もじ 試合|しあい 部屋|へや 缶|かん 切れ|きれ
  パック ケース セット グループ チーム クラス カップ ピース シート ロール ゲーム ラウンド ブロック レベル スライス ボトル 席 票 件 通 輪|りん 株|かぶ 玉|たま 機 部 品 種類|しゅるい 色 歩|ぽ 行
  房|ふさ 瓶|びん 鉢|はち 棟 戸 世帯 校 社 体 巻 章 話 語 食 泊 か所|ヶ所|箇所|カ所 人前 通り|とおり 階|がい`;

/** Other spellings of the units in MEASUREMENT_UNITS. */
const MEASUREMENT_SPELLINGS = `mm|ミリメートル cm|センチメートル|センチ m|メートル km|キロメートル mL|ml|ミリリットル dL|dl|デシリットル L|ℓ|l|リットル
  g|グラム kg|キログラム mg|ミリグラム t|トン cm^2|cm2|平方センチメートル m^2|m2|平方メートル km^2|km2|平方キロメートル a|アール ha|ヘクタール
  cm^3|cm3|立方センチメートル m^3|m3|立方メートル 秒|秒間|びょう|びょうかん 分|分間|ふん|ぷん|ふんかん|ぷんかん 時間|じかん 日|日間|にち|にちかん
  週間|週|しゅうかん %|パーセント 割|わり`;

// prettier-ignore
const OTHER_UNITS: [spellings: string, dimension: string, size?: number][] = [
  ['円|えん', 'money'], ['ドル', 'dollar'], ['セント', 'dollar', 0.01],
  ['歳|才|さい', 'age'], ['年|年間|ねん', 'months', 12], ['か月|ヶ月|カ月|ヵ月|ケ月|か月間|ヶ月間|かげつ', 'months'],
  ['°C', 'temperature'], ['キロ', 'kilo'], ['カロリー|kcal', 'energy'],
  ['マイル', 'mile'], ['インチ', 'inch'], ['フィート', 'inch', 12], ['ヤード', 'inch', 36],
  ['ポンド', 'pound'], ['オンス', 'ounce'], ['ガロン', 'gallon'],
  ['倍|ばい', 'proportion'], ['番目|ばんめ|番め|ばん目', 'ordinal'], ['等分|とうぶん', 'parts'],
  ['けた|桁', 'digits'], ['乗', 'exponent'], ['ダース', 'dozen'],
];

function splitWords(table: string): string[][] {
  return table.split(/\s+/).map(word => word.split('|'));
}

function listSpelledUnits(
  spellings: string[],
  dimension: string,
  size: Fraction | number = 1,
): Unit[] {
  return spellings.map(spelling => ({
    symbol: spellings[0],
    spelling,
    dimension,
    size: new Fraction(size),
    isCounter: dimension === spellings[0],
  }));
}

/** Where two units share a spelling, the first is the default reading. */
export const STORY_UNITS: Unit[] = [
  ...OTHER_UNITS.flatMap(([spellings, dimension, size]) =>
    listSpelledUnits(spellings.split('|'), dimension, size),
  ),
  ...MEASUREMENT_UNITS.flatMap(({symbol, dimension, size}) =>
    listSpelledUnits(
      splitWords(MEASUREMENT_SPELLINGS).find(([first]) => first === symbol) ?? [
        symbol,
      ],
      dimension,
      size,
    ),
  ),
  ...splitWords(COUNTERS).flatMap(spellings =>
    listSpelledUnits(spellings, spellings[0]),
  ),
];

/** The unit of a bare number. */
export const [NO_UNIT] = listSpelledUnits([''], 'none');
/** The unit of a proportion written as a decimal or a fraction. */
export const [PROPORTION_UNIT] = listSpelledUnits([''], 'proportion');

export function findUnit(spelling: string): Unit | undefined {
  return STORY_UNITS.find(unit => unit.spelling === spelling);
}

export function getUnit(spelling: string): Unit {
  const unit = findUnit(spelling);
  if (!unit) {
    throw new RangeError(`spelling "${spelling}" is not in STORY_UNITS`);
  }
  return unit;
}

/** Numerals that are one word with their counter, as [value, counter]. */
// prettier-ignore
export const NATIVE_NUMERALS: Record<string, [number, string]> = {
  ひとつ: [1, 'つ'], ふたつ: [2, 'つ'], みっつ: [3, 'つ'], よっつ: [4, 'つ'], いつつ: [5, 'つ'],
  むっつ: [6, 'つ'], ななつ: [7, 'つ'], やっつ: [8, 'つ'], ここのつ: [9, 'つ'],
  ひとり: [1, 'にん'], ふたり: [2, 'にん'], よにん: [4, 'にん'],
  ひと箱: [1, '箱'], ひとはこ: [1, 'はこ'], ひと袋: [1, '袋'], ひとふくろ: [1, 'ふくろ'], ひとさら: [1, 'さら'],
  ひと月: [1, 'か月'], 半年: [6, 'か月'], 半ダース: [0.5, 'ダース'],
};

/** Nouns that a counter of another spelling stands for. */
export const COUNTER_BY_NOUN: Record<string, string> = {
  問題: '問',
  花束: '束',
  ぺーじ: 'ページ',
  ぐるーぷ: 'グループ',
  ちーむ: 'チーム',
  ぱっく: 'パック',
  けーす: 'ケース',
  せっと: 'セット',
  くらす: 'クラス',
  ぽいんと: '点',
  びん: '瓶',
};

export const ANIMAL_COUNTERS = ['匹', '頭', '羽'];
// prettier-ignore
const CLASSIFIERS = [...ANIMAL_COUNTERS, 'none', '個', '本', '枚', '冊', '台', '脚', '粒', '着', '輪', '通', '件', '軒', '艘'];

/** True for a counter that only classifies by shape, so that one noun may take several. */
export function isClassifier({dimension}: Unit): boolean {
  return CLASSIFIERS.includes(dimension);
}

/** True for a day or a longer period. */
export function isCalendarUnit({symbol}: Unit): boolean {
  return ['日', '週間', 'か月', '年'].includes(symbol);
}
