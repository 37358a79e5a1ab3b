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
    .takeMatches(`(?:□|\\((?:単位[:は]?)?)(${ANY_UNIT})`)
    .map(match => match[1]);
  const [symbol = '', ...otherSymbols] = new Set([
    ...(list.match(new RegExp(ANY_UNIT, 'g')) ?? []),
    ...otherUnits,
  ]);
  return otherSymbols.length === 0 && reader.isFullyRead(DATA_WORDS)
    ? {values, unit: formatUnit({symbol})}
    : null;
}
