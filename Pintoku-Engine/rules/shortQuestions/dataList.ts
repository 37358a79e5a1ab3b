import type Fraction from 'fraction.js';
import {ANY_UNIT, formatUnit} from '../quantities/quantity';
import {
  DECIMAL,
  parseNumber,
  type ShortQuestionReader,
} from './ShortQuestionReader';

const MAX_VALUE_COUNT = 30;
const ITEM = `${DECIMAL}${ANY_UNIT}?`;
const DATA_WORDS =
  /データ|資料|記録|テスト|得点|点数|結果|重さ|長さ|数量|値|単位/;

const STORY_ITEM = String.raw`${DECIMAL}[a-zL°℃点分秒回冊本個人]{0,2}`;
const DATA_STORY_PATTERN = new RegExp(
  [
    String.raw`^(?<description>.*?(?:は|と|ところ|たら)),?(?<list>${STORY_ITEM}(?:,${STORY_ITEM}){3,})`,
    String.raw`(?:\((?<unit>[^()]{1,3})\))?(?:でした|であった|だった|です|である|[とに]な(?:った|りました))。(?<request>[^。]+)$`,
  ].join(''),
);
/** Numbers that describe the occasion: 1か月, 50m走, 30本ずつ, 10点満点, 6年1組. */
const OCCASION_PATTERN =
  /1(?:か月|週間|日)|\d+m走|\d+[本回]ずつ|\d+点満点|\d年生?(?:\d組)?/g;

/**
 * Rewrites 「7人の握力は、28kg、…であった。中央値を求めなさい」 as the request and
 * the bare list. Returns `sentence` when a number or a comparison in the
 * description, or a qualifier in the request, might select or shift the data.
 */
export function condenseDataStory(sentence: string): string {
  const {description, list, unit, request} =
    DATA_STORY_PATTERN.exec(sentence)?.groups ?? {};
  const units = new Set([
    ...(list?.match(/[^\d.,]+/g) ?? []),
    ...(unit ? [unit] : []),
  ]);
  if (!list || units.size > 1) {
    return sentence;
  }
  const [symbol] = units;
  const count = String.raw`(?<!\d)${list.split(',').length}(?:[人個回]|日間|試合)`;
  const [, subject = '', question] = new RegExp(
    `^(?:この|これらの)?(?:${count}の)?(?:([^のとを,値]+)の)?(.*)`,
  ).exec(request)!;
  const isPlain =
    !/\d|差|基準|より|度数/.test(
      description.replace(new RegExp(count), '').replace(OCCASION_PATTERN, ''),
    ) &&
    (/^(?:データ|記録|)$/.test(subject) ||
      description.replace(/(?:は|を[^を]*)$/, '').endsWith(subject));
  return isPlain
    ? `次のデータの${question.replace(`は何${symbol}ですか`, 'を求めなさい').replace(`は何${symbol}か`, 'を求めなさい')}。${list.replace(/[^\d.,]/g, '')}${symbol ? `(${symbol})` : ''}`
    : sentence;
}

/** Takes a list of values in one unit, and requires that only request wording is left. */
export function takeDataList(
  reader: ShortQuestionReader,
): {values: Fraction[]; unit: string} | null {
  const hasBlankItem = reader.takeMatch(
    `${ITEM}[,と ]□|□${ANY_UNIT}?[,と ]${ITEM}`,
  );
  const list = reader.takeMatch(
    `${ITEM}(?:[,と ]${ITEM}){1,${MAX_VALUE_COUNT - 1}}`,
  )?.[0];
  if (!list || hasBlankItem) {
    return null;
  }
  const values = list
    .split(/[,と ]/)
    .map(item => parseNumber(new RegExp(DECIMAL).exec(item)![0]).value);
  reader.takeMatches(`(?<!\\d)${values.length}(?:つ|こ|人|回|日間)の`);
  const otherUnits = reader
    .takeMatches(`(?:□|\\((?:単位[:は]?)?)(${ANY_UNIT}|冊|本|°C|℃)`)
    .map(match => match[1]);
  const [symbol = '', ...otherSymbols] = new Set([
    ...(list.match(new RegExp(ANY_UNIT, 'g')) ?? []),
    ...otherUnits,
  ]);
  return otherSymbols.length === 0 && reader.isFullyRead(DATA_WORDS)
    ? {values, unit: formatUnit({symbol})}
    : null;
}
