import type {FigureOf} from '@pintoku/common';
import type {ShortQuestionReader} from './ShortQuestionReader';

const MAX_BASE = 9999;
const BASES = String.raw`\d+(?:[,と ]\d+){0,2}`;

export const NUMBER_SET_WORDS = String.raw`\(\)(?:の中|内)の|各?組|[23]つの|整数|すべて|全部|ぜんぶ|(?:小さい(?:ほうから)?)?順に?|うち|中(?:から|[にで])`;

/** Takes the one to three numbers that `nounSource` (倍数, 公約数) is about, and the noun. */
export function takeBaseNumbers(
  reader: ShortQuestionReader,
  nounSource: string,
): {bases: number[]; noun: string} | null {
  const attached = reader.takeMatch(`\\(?(${BASES})\\)?の(${nounSource})`);
  const noun =
    attached?.[2] ??
    reader.takeMatch(`(?:${nounSource})(?![がは]\\d|と[すし])`)?.[0];
  const list =
    attached?.[1] ?? (noun && reader.takeMatch(`${BASES}(?![\\dつこ番])`)?.[0]);
  const bases = list ? list.split(/[,と ]/).map(Number) : [];
  return noun &&
    bases.length > 0 &&
    noun.includes('公') === bases.length > 1 &&
    bases.every(base => base > 0 && base <= MAX_BASE)
    ? {bases, noun}
    : null;
}

/** `numbers` in one row, or in rows of six when that is too wide, with those that pass `isMarked` highlighted. */
export function buildNumberGrid(
  numbers: (number | string)[],
  isMarked: (value: number, index: number) => boolean = () => false,
): FigureOf<'table'> {
  const cells = numbers.map((value, index) => ({
    text: `${value}`,
    isHighlighted:
      typeof value === 'number' ? isMarked(value, index) : value === '□',
  }));
  const rowLength =
    numbers.length <= 9 && numbers.join('').length <= 18 ? 9 : 6;
  return {
    type: 'table',
    rows: Array.from(
      {length: Math.ceil(cells.length / rowLength)},
      (_, index) => cells.slice(index * rowLength, (index + 1) * rowLength),
    ),
  };
}
