import type {Quantity} from '../../model/types';

// prettier-ignore
const COMPARATIVES: [label: RegExp, more: string, less: string][] = [
  [/高さ|たかさ|身長|温/, '高い', 'ひくい'], [/深さ|ふかさ/, 'ふかい', 'あさい'], [/ねだん|値段|代金|定価|売り値/, '高い', 'やすい'],
  [/年[れ齢]|とし$/, '上な', '下な'], [/長さ|ながさ|道のり|時間/, '長い', 'みじかい'], [/重|おもさ/, 'おもい', 'かるい'], [/面積|広さ/, '広い', 'せまい'],
];

/** The word for more or less of `quantity`, in the form that comes before ので. */
export function getComparative(
  {label, unit}: Quantity,
  isMore: boolean,
): string {
  const [, more, less] =
    COMPARATIVES.find(([pattern]) => pattern.test(label)) ??
    (unit.isCounter || ['money', 'volume'].includes(unit.dimension)
      ? [label, '多い', 'すくない']
      : [label, '大きい', '小さい']);
  return isMore ? more : less;
}
