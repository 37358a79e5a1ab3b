import type {Story} from '../../parsing/types';
import {defineVocabulary} from '../vocabulary';

const SHAPE_WORD = [
  '直角二等辺三角形|直角三角形|二等辺三角形|平行四辺形|長方形|ちょうほうけい|正方形|せいほうけい',
  '台形|ひし形|おうぎ形|扇形|半円|半球|直方体|立方体|円(?:柱|錐|すい)',
  '正?(?:十[一二五八]?|二十|[三四五六七八九])角(?:形|柱|錐|すい)|角(?:柱|錐|すい)',
  String.raw`(?<![\d何a-z万千百])円(?![周玉]|グラフ)形?|丸太|(?<![野卓電気地])球(?![根場技])`,
].join('|');

// prettier-ignore
const SHAPE_BY_SPELLING: Record<string, string> = {ちょうほうけい: '長方形', せいほうけい: '正方形', 扇形: 'おうぎ形', 円形: '円', 丸太: '円'};

const SIDE = '(?:辺|へん|ぺん)';
/** Where several match at one offset, the first wins. */
const PART_WORDS: Record<string, string> = {
  表面積: '表面|すべての面|全部の面|展開図の面積',
  側面の高さ: '側面[のが](?:[^。,]{0,7}の)?高さ',
  側面積: '側面積|側面(?:全体)?の面積',
  底面積: '底面積|底面?の面積',
  辺の合計: `${SIDE}の長さ(?:の和|の合計|を(?:全部|すべて)?(?:合わせ|あわせ|たす|合計))|${SIDE}に使う`,
  まわり: String.raw`まわり|周り|周囲|円周(?![角率上])|(?<![\d何])周(?=[のがは])|[1一](?:周|しゅう|回転(?!させ))`,
  弧: '弧|曲線',
  中心角: '中心の?角',
  斜辺: '斜辺',
  底辺: '底辺',
  等しい辺: `(?:等しい|同じ長さの)(?:2つの|2)?${SIDE}|(?:残り|のこり|他|ほか)の2(?:つの)?${SIDE}(?=[^。,]*(?:どちらも|ともに))`,
  他の辺: `(?:他|ほか|残り|のこり|もう1つ|もう一方|となり|隣)の1?${SIDE}`,
  短い辺: `(?:最も|もっとも|いちばん)?短い(?:ほうの|方の)?${SIDE}`,
  長い辺: `長い(?:ほうの|方の)?${SIDE}`,
  辺: `(?<![等四])(?:[1-4一](?:つの)?|ひとつの)?${SIDE}`,
  対角線: '対角線',
  母線: '母線',
  半径: '半径|半けい|コンパス',
  直径: '直径|直けい',
  上底: '上底',
  下底: '下底',
  たて: 'たて|縦|南北',
  横: '横(?!切)|よこ|東西',
  高さ: '高さ|深さ|厚さ',
  幅: '幅|はば',
  奥行き: '奥行き?|おくゆき',
};
const PART_PATTERN = new RegExp(
  Object.values(PART_WORDS)
    .map(source => `(${source})`)
    .join('|'),
  'g',
);
const OUTLINE_PATTERN =
  /ひも|針金|はり金|ロープ|ひご|フェンス|さく|柵|ストロー|なわ/;

/** Words that describe a figure or how it is measured, and change no measurement. */
export const FIGURE_WORDS = [
  SHAPE_WORD,
  ...Object.values(PART_WORDS),
  String.raw`[2-4](?:つ|本)の(?=${SIDE}|対角線|等しい)|(?<=${SIDE}の)1つ|直角をはさむ|となり合う|どちらも|ともに|のうち`,
  '内側|内のり|いっぱい|満水|空の|入[っりるれ]|[かえ]が?[きくい]|ひ[きく](?![算ざ])|囲|かこ|まるい|丸い|[折お]り曲げ|曲げ|広げ|開[きくけい]',
];

export const FIGURE_QUESTION_WORDS = defineVocabulary(
  SHAPE_WORD,
  ...Object.values(PART_WORDS),
  '水|底面|側面|切り口|立体|図形|いっぱい|入[るり]|(?:ぬ|塗|は)る部分|ぬる|塗る|はる|使う|でき[るた]|囲んだ|軸|となり合う|(?<=[柱錐球]の|残った|残りの)部分|(?<=側面に使う)紙|最大|[A-Z]',
);

export interface ShapeWord {
  shape: string;
  offset: number;
}

/** The figures that the story names. The face of a solid is left out unless it is its base. */
export function listShapeWords({text}: Story): ShapeWord[] {
  const words = Array.from(
    text.matchAll(new RegExp(SHAPE_WORD, 'g')),
    ({0: word, index}) => ({
      shape: SHAPE_BY_SPELLING[word] ?? word.replace('すい', '錐'),
      offset: index,
    }),
  ).filter(
    ({offset}) =>
      !/側面(?:が[^。,形]*|になる|の)$|底面の$/.test(text.slice(0, offset)),
  );
  const hasRadius =
    /半径|直径|半けい|直けい/.test(text) &&
    !words.some(({shape}) => /円|球|おうぎ/.test(shape));
  if (hasRadius) {
    return [{shape: '円', offset: 0}, ...words];
  }
  const hasSides = [PART_WORDS.たて, PART_WORDS.横].every(source =>
    new RegExp(source).test(text),
  );
  return words.length === 0 && (hasSides || text.includes('底面積'))
    ? [{shape: /高さ|深さ|水面/.test(text) ? '直方体' : '長方形', offset: 0}]
    : words;
}

export function listPartWords(text: string): string[] {
  return Array.from(
    text.matchAll(PART_PATTERN),
    match => Object.keys(PART_WORDS)[match.slice(1).findIndex(Boolean)],
  );
}

/** The word for the part that an amount of `dimension` measures, from the `text` that leads up to it. */
export function findPartWord(
  text: string,
  dimension: string,
  hasSolid: boolean,
): string | undefined {
  const words = listPartWords(text);
  const measure = text.match(/[面体容]積|面せき|広さ|長さ|角/g)?.at(-1) ?? '';
  if (
    dimension === 'volume' ||
    (dimension === 'none' && /[体容]積/.test(measure))
  ) {
    return '体積';
  }
  if (
    dimension === 'area' ||
    (dimension === 'none' && /[面広].{1,2}[をは]?,?$/.test(text))
  ) {
    return words.findLast(word => word.endsWith('面積')) ?? '面積';
  }
  if (dimension === 'angle') {
    return words.length === 0 || words.includes('中心角')
      ? '中心角'
      : undefined;
  }
  const word = words.findLast(name => !name.endsWith('面積'));
  if (!word && OUTLINE_PATTERN.test(text)) {
    return hasSolid ? '辺の合計' : 'まわり';
  }
  return word === 'まわり' && /底面の(?:まわり|周|円周)/.test(text)
    ? '底面のまわり'
    : (word ?? (text.includes('長さ') ? '長さ' : undefined));
}
