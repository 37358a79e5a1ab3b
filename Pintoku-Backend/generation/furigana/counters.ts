export interface Counter {
  reading: string;
  /** The reading after さん, せん, まん and なん: 3本 is さんぼん. */
  afterNasal?: string;
  /** The reading after よん, where it is not `reading`. */
  afterFour?: string;
  /** Other readings of a final digit: 4時 is よじ. */
  digitReadings?: Record<string, string>;
  /** Readings of the number and the counter as one word, by value: 2人 is ふたり. */
  irregularReadings?: Record<string, string>;
  /** 1 and 2 are ひと and ふた. */
  isNative?: boolean;
  /** The number endings that shorten to っ, where the counter's first sound does not decide. */
  geminationPattern?: RegExp;
}

const FOUR_AS_YO = {よん: 'よ'};
const CLOCK_DIGITS = {よん: 'よ', なな: 'しち', きゅう: 'く'};
const NO_GEMINATION = /(?!)/;
const KILO_GEMINATION = /(?:ろく|じゅう|ゃく)$/;

// prettier-ignore
const REGULAR_READINGS = {
  個: 'こ', 枚: 'まい', 冊: 'さつ', 台: 'だい', 回: 'かい', 頭: 'とう', 羽: 'わ', 点: 'てん',
  倍: 'ばい', 度: 'ど', 番: 'ばん', 秒: 'びょう', 週: 'しゅう', 周: 'しゅう', 歳: 'さい', 才: 'さい',
  列: 'れつ', 行: 'ぎょう', 段: 'だん', 割: 'わり', 厘: 'りん', 位: 'い', 乗: 'じょう', 名: 'めい',
  脚: 'きゃく', 着: 'ちゃく', 問: 'もん', 題: 'だい', 曲: 'きょく', 巻: 'かん', 缶: 'かん',
  件: 'けん', 校: 'こう', 社: 'しゃ', 席: 'せき', 隻: 'せき', 両: 'りょう', 輪: 'りん', 色: 'しょく',
  勝: 'しょう', 面: 'めん', 号: 'ごう', 等: 'とう', 通: 'つう', 丁: 'ちょう', 画: 'かく', 数: 'すう',
  式: 'しき', 項: 'こう', 元: 'げん', 角: 'かく', 種: 'しゅ', 機: 'き', 食: 'しょく', 畳: 'じょう',
  回転: 'かいてん', 回戦: 'かいせん', 週間: 'しゅうかん', 種類: 'しゅるい', 番目: 'ばんめ',
  試合: 'しあい', 教科: 'きょうか', 直角: 'ちょっかく', 直線: 'ちょくせん', 世紀: 'せいき',
  角形: 'かくけい', 角柱: 'かくちゅう', 角錐: 'かくすい', 面体: 'めんたい', 等分: 'とうぶん',
  か月: 'かげつ', ヶ月: 'かげつ', ヵ月: 'かげつ', カ月: 'かげつ', か所: 'かしょ', ヶ所: 'かしょ',
  箇所: 'かしょ', センチ: 'せんち', センチメートル: 'せんちめーとる',
  トン: 'とん', ページ: 'ぺーじ', パーセント: 'ぱーせんと',
  パック: 'ぱっく', セット: 'せっと', チーム: 'ちーむ', ポイント: 'ぽいんと',
};

// prettier-ignore
const NATIVE_READINGS = {
  組: 'くみ', 桁: 'けた', 皿: 'さら', 束: 'たば', 粒: 'つぶ', 切れ: 'きれ', 通り: 'とおり',
  目盛: 'めも', 目もり: 'めもり', かご: 'かご', 駅: 'えき',
};

// prettier-ignore
export const COUNTERS: Record<string, Counter> = {
  ...Object.fromEntries([
    ...Object.entries(REGULAR_READINGS).map(([spelling, reading]) => [spelling, {reading}]),
    ...Object.entries(NATIVE_READINGS).map(([spelling, reading]) => [spelling, {reading, isNative: true}]),
  ]),
  本: {reading: 'ほん', afterNasal: 'ぼん'},
  匹: {reading: 'ひき', afterNasal: 'びき'},
  杯: {reading: 'はい', afterNasal: 'ばい'},
  分: {reading: 'ふん', afterNasal: 'ぷん', afterFour: 'ぷん'},
  分間: {reading: 'ふんかん', afterNasal: 'ぷんかん', afterFour: 'ぷんかん'},
  辺: {reading: 'へん', afterNasal: 'ぺん'},
  歩: {reading: 'ほ', afterNasal: 'ぽ'},
  票: {reading: 'ひょう', afterNasal: 'びょう'},
  泊: {reading: 'はく', afterNasal: 'ぱく'},
  発: {reading: 'はつ', afterNasal: 'ぱつ'},
  敗: {reading: 'はい', afterNasal: 'ぱい'},
  班: {reading: 'はん', afterNasal: 'ぱん'},
  品: {reading: 'ひん', afterNasal: 'ぴん'},
  階: {reading: 'かい', afterNasal: 'がい'},
  軒: {reading: 'けん', afterNasal: 'げん'},
  足: {reading: 'そく', afterNasal: 'ぞく'},
  箱: {reading: 'はこ', isNative: true},
  袋: {reading: 'ふくろ', isNative: true, geminationPattern: /じゅう$/},
  房: {reading: 'ふさ', isNative: true, geminationPattern: NO_GEMINATION},
  部屋: {reading: 'へや', isNative: true, geminationPattern: NO_GEMINATION},
  キロ: {reading: 'きろ', geminationPattern: KILO_GEMINATION},
  キロメートル: {reading: 'きろめーとる', geminationPattern: KILO_GEMINATION},
  対: {reading: 'たい', geminationPattern: /じゅう$/},
  円: {reading: 'えん', digitReadings: FOUR_AS_YO},
  年: {reading: 'ねん', digitReadings: FOUR_AS_YO},
  次: {reading: 'じ', digitReadings: FOUR_AS_YO},
  字: {reading: 'じ', digitReadings: FOUR_AS_YO},
  時: {reading: 'じ', digitReadings: CLOCK_DIGITS},
  時間: {reading: 'じかん', digitReadings: {よん: 'よ', きゅう: 'く'}},
  月: {reading: 'がつ', digitReadings: {...CLOCK_DIGITS, よん: 'し'}},
  人: {reading: 'にん', digitReadings: FOUR_AS_YO, irregularReadings: {いち: 'ひとり', に: 'ふたり'}},
  日: {
    reading: 'にち',
    digitReadings: {なな: 'しち', きゅう: 'く'},
    irregularReadings: {
      に: 'ふつか', さん: 'みっか', よん: 'よっか', ご: 'いつか', ろく: 'むいか', なな: 'なのか',
      はち: 'ようか', きゅう: 'ここのか', じゅう: 'とおか', じゅうよん: 'じゅうよっか',
      にじゅう: 'はつか', にじゅうよん: 'にじゅうよっか',
    },
  },
  つ: {
    reading: 'つ',
    geminationPattern: NO_GEMINATION,
    irregularReadings: {
      いち: 'ひとつ', に: 'ふたつ', さん: 'みっつ', よん: 'よっつ', ご: 'いつつ', ろく: 'むっつ',
      なな: 'ななつ', はち: 'やっつ', きゅう: 'ここのつ',
    },
  },
};

/** Counters as the early grades spell them: a pattern source, then the key in COUNTERS. */
// prettier-ignore
export const KANA_COUNTERS: [string, string][] = [
  ['こ(?!たえ|[れこえ])', '個'], ['[ほぼぽ]ん', '本'], ['[ひびぴ]き(?![算ざま])', '匹'],
  ['[はばぱ]い(?![くるりっられい])', '杯'], ['[ふぷ]ん', '分'], ['[へぺ]ん', '辺'], ['にん', '人'],
  ['にち', '日'], ['がつ', '月'], ['えん', '円'], ['ねん', '年'], ['じかん', '時間'],
  ['じ(?![ゃゅょ])', '時'], ['さつ', '冊'], ['かい(?![てた])', '回'], ['さい', '歳'], ['とう', '頭'],
  ['てん', '点'], ['しゅう', '周'], ['きゃく', '脚'], ['けた', '桁'], ['くみ', '組'], ['さら', '皿'],
  ['たば', '束'], ['[はぱ]こ', '箱'], ['[ふぷ]くろ', '袋'], ['とおり', '通り'], ['めもり', '目もり'],
];
