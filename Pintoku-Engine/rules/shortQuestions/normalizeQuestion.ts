import {replaceJapaneseNumerals} from '../../math/japaneseNumerals';

/** Canonical spelling, then the variants that elementary workbooks print for it. */
// prettier-ignore
const SPELLINGS: [string, string][] = [
  ['大き', 'おおき'], ['小さ', 'ちいさ'], ['多い', 'おおい'], ['少ない', 'すくない'], ['いちばん', '一番|最も|もっとも'],
  ['位', 'くらい'], ['数', 'かず'], ['順', 'じゅん'], ['倍', 'ばい'], ['こ', '個'], ['ほう', '(?<=い)方'],
  ['集め', 'あつめ'], ['合わせ', 'あわせ'], ['単位', 'たんい|たん位'], ['何', 'なん|なに'], ['前', 'まえ'],
  ['時こく', '時刻|じこく'], ['時間', 'じかん'], ['時', '(?<=[\\d何□])じ'], ['分', '(?<=[\\d何□])[ふぷ]ん'],
  ['分', '(?<=[\\d何□こつ])ぶん'], ['半', '(?<=時)はん'], ['秒', 'びょう'], ['長', 'なが(?=[いさ])'], ['短い', 'みじかい'],
  ['はり', '針'], ['たて', '縦'], ['横', 'よこ'], ['まわり', '周り|周囲'], ['辺', 'へん'], ['頂点', 'ちょう点|ちょうてん'],
  ['面', 'めん'], ['箱', 'はこ(?=の形)'], ['奇数', 'き数'], ['偶数', 'ぐう数'], ['道のり', 'きょり|距離'], ['ならべ', '並べ'],
  ['はんい', '範囲'], ['わっ', '割っ'], ['わる', '割る'], ['1辺', '一辺|1つの辺'], ['ひし形', '菱形'], ['選', 'えら(?=[ぶびん])'],
  ['cm', 'センチメートル'], ['mm', 'ミリメートル'], ['km', 'キロメートル'], ['m', 'メートル'], ['kg', 'キログラム'], ['g', 'グラム'],
  ['dL', 'デシリットル'], ['mL', 'ミリリットル'], ['L', 'リットル|ℓ|(?<=[\\d何□][dmk]?)l(?![a-z])'], ['°', '(?<=[\\d何□])度'],
  ['%', 'パーセント'],
];

const REQUEST_VERB =
  '(?:を(?:求め|書き|答え|入れ|いれ)なさい|は(?:いくつ|何)(?:ですか|でしょうか?|かな))?';

/** Rewrites that leave □ as the one way to ask for a value. */
const REWRITES: [RegExp, string][] = [
  ...SPELLINGS.map(([spelling, variants]): [RegExp, string] => [
    new RegExp(variants, 'g'),
    spelling,
  ]),
  [/^数(?:の(?:せん|線)|直線)(?:で|を(?:見|み|使っ)て(?:答えなさい。)?),?/, ''],
  [/[[〔【]/g, '('],
  [/[\]〕】]/g, ')'],
  [/(\d+)分の(\d+)(?![\d.]*(?:分|時間|秒))/g, '\\frac{$2}{$1}'],
  [
    /(?:(\d+)[と ](?=\d+\/\d+(?!.*通分)))?(?<![\d.])(\d+)\/(\d+)(?![\d.])/g,
    '$1\\frac{$2}{$3}',
  ],
  [
    new RegExp(
      String.raw`(?:[□アx]|\(\))(?:の中)?(?:に|の),?(?:あてはまる|入る|あう|表す)?(?:数字|数|値)${REQUEST_VERB}(?=。|$)`,
      'g',
    ),
    '',
  ],
  // An empty answer field, perhaps with its unit, after the question.
  [/(?<=。)\(\)$/g, ''],
  [
    /\(\)(?!の中|内|の単位)|(?<![a-z]|y.*)x(?![a-z]|.*y)|(?<![ァ-ー])ア(?![ァ-ー])|どんな数|いくつ(?!か[のあ])|いくら|どれだけ|何/g,
    '□',
  ],
  [/(?<=[約倍偶奇整]数の)数(?!字)/g, 'こ数'],
  [/(?<=[ぁ-ん]),/g, ''],
  [/(?<=[\d□][分秒])間/g, ''],
  [/^。+|。+$/g, ''],
];

/** Narrows a canonical sentence to the one wording that elementary question patterns expect. */
export function normalizeQuestion(sentence: string): string {
  return REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    sentence.replace(
      /[二三四五六七八九十]分の[一二三四五六七八九]/g,
      replaceJapaneseNumerals,
    ),
  );
}
