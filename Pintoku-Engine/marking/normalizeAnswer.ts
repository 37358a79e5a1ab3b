import {normalizeNotation, stripRuby} from '@pintoku/common';
import {replaceJapaneseNumerals} from '../math/japaneseNumerals';

/** Symbol, then the ways that children spell it. Longer names come first. */
// prettier-ignore
const SPELLINGS: [string, string][] = [
  ['km', 'キロメートル'], ['cm', 'センチ(?:メートル)?|せんち(?:めーとる)?'], ['mL', 'ミリリットル|みりりっとる|m[lℓ]'],
  ['mg', 'ミリグラム'], ['mm', 'ミリ(?:メートル)?|みり(?:めーとる)?'], ['m', 'メートル|めーとる'],
  ['dL', 'デシリットル|でしりっとる|d[lℓ]'], ['kL', 'キロリットル|kl'], ['L', 'リットル|りっとる'],
  ['kg', 'キログラム|きろぐらむ'], ['g', 'グラム|ぐらむ'], ['t', 'トン'], ['ha', 'ヘクタール'], ['a', 'アール'],
  ['%', 'パーセント|ぱーせんと'], ['±', 'プラスマイナス|プラマイ|ぷらすまいなす|\\+/?[-ー]'],
  ['-', 'マイナス|まいなす|(?<![ぁ-んァ-ン])[ー―─]'], ['+', 'プラス|ぷらす'], ['√', 'ルート|るーと|(?<!\\\\)sqrt'],
  ['π', 'パイ|pi'], ['x', 'エックス|えっくす'], ['y', 'ワイ'], ['=', 'イコール'],
  ['あまり', '余り?|アマリ|…+|(?<=\\d ?)[rR](?= ?\\d)'], [',', '、|または|or|and|&'],
  ['1つ', 'ひとつ'], ['2つ', 'ふたつ'], ['3つ', 'みっつ'], ['4つ', 'よっつ'], ['5つ', 'いつつ'],
  ['6つ', 'むっつ'], ['7つ', 'ななつ'], ['8つ', 'やっつ'], ['9つ', 'ここのつ'], ['1人', 'ひとり'], ['2人', 'ふたり'],
  ['午前', 'ごぜん'], ['午後', 'ごご'], ['時速', 'じそく|毎時'], ['分速', 'ふんそく|毎分'], ['秒速', 'びょうそく|毎秒'],
];

// prettier-ignore
const KANA_NUMERALS = Object.entries({
  〇: 'ぜろ|れい|ゼロ', 一: 'いち', 二: 'に(?!ん|ち)', 三: 'さん', 四: 'よん', 五: 'ご', 六: 'ろく|ろっ',
  七: 'なな|しち', 八: 'はち|はっ', 九: 'きゅう', 十: 'じゅう|じゅっ', 百: '[ひびぴ]ゃく', 千: '[せぜ]ん', 万: 'まん',
});
const KANA_NUMERAL_PATTERN = new RegExp(
  `(?<=^|ぶんの|てん|あまり|-)(?:${KANA_NUMERALS.map(([, source]) => source).join('|')})+`,
  'g',
);

const FRAMING_PATTERN =
  /^(?:(?:たぶん|えっと|じゃあ)[,、 ]*)?(?:(?:答え?|こたえ|解)は?[ :,、.=]*|A[.:] *|=)?(?:約|およそ|やく)?|(?:です|だと(?:思|おも)(?:う|います)|だよ|かな|ですか|になる|になります|くらい|ぐらい)?[。.!? ]*$/g;

const STRUCTURE_REPLACEMENTS: [RegExp, string][] = [
  [/(?:平方|へいほう)([cmk]?m)/g, '$1^2'],
  [/(?:立方|りっぽう)([cmk]?m)/g, '$1^3'],
  [/(?<=[\dπ})] ?[cmk]?m)([23])$/, '^$1'],
  [/([\da-z√]+)(?:分|ぶん)の([\da-zπ√]+|\([^()]*\))/g, '$2/$1'],
  [/の?(\d)(?:乗|じょう)/g, '^$1'],
  [/(?<=\d) ?(?:てん|点|。) ?(?=\d)/g, '.'],
  [/(?<=\d) ?(?:対|たい) ?(?=\d)/g, ':'],
  [/(?<=\d) ?かける ?(?=\d)/g, '×'],
  [/(?<=\d) ?[とか] ?(?=\d+\/\d)/g, ' '],
  [/(?<=\d)と(?=\\frac)/g, ''],
  [/(?<=時間?|じ|じかん)(?:半|はん)/g, '30分'],
  [/(?<=[\d})]) +(?=[a-z] ?=)/g, ','],
  [/^(.+?) ?([ck]?m)\/(?:h|時間?)$/, '時速$1$2'],
  [/^(.+?) ?([ck]?m)\/(?:min|分)$/, '分速$1$2'],
  [/^(.+?) ?([ck]?m)\/(?:s|秒)$/, '秒速$1$2'],
  [/^[¥\\](\d+)$/, '$1円'],
  [/\(([^\d()a-z]+|[cmk]m(?:\^\d)?|k?g|m|[dm]?L)\)$/, '$1'],
];

function replaceKanaNumerals(text: string): string {
  return text.replace(KANA_NUMERAL_PATTERN, numeral =>
    KANA_NUMERALS.reduce(
      (result, [kanji, source]) =>
        result.replace(new RegExp(source, 'g'), kanji),
      numeral,
    ),
  );
}

/** Rewrites a typed or authored answer in digits and symbols, without 「答えは…です」. */
export function normalizeAnswer(answerText: string): string {
  const bare = normalizeNotation(
    stripRuby(answerText)
      .replace(/(?<=\\[a-z]+)\$/g, ' ')
      .replaceAll('$', ''),
  )
    .replace(/\\text\{([^{}]*)\}/g, '$1')
    .replace(FRAMING_PATTERN, '')
    .replace(/[XY]|(?<=\d ?)(?:[CMK][Mm]|K[Gg])/g, letters =>
      letters.toLowerCase(),
    );
  const symbolic = SPELLINGS.reduce(
    (text, [symbol, source]) =>
      text.replace(new RegExp(source, 'g'), symbol === ',' ? ', ' : symbol),
    bare,
  );
  return STRUCTURE_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    replaceJapaneseNumerals(
      /\d/.test(symbolic) ? symbolic : replaceKanaNumerals(symbolic),
    ),
  ).trim();
}
