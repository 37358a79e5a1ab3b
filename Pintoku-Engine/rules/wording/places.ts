import {getPowerOfTen} from '../../math/decimals';

const SMALL_UNITS = ['一', '十', '百', '千'];
const LARGE_UNITS = ['', '万', '億', '兆', '京'];
const ORDINALS = '一二三四五六七八九';

/** The heading of a column: 十, 一万, 1/10. */
export function getPlaceLabel(exponent: number): string {
  return exponent < 0
    ? `$\\frac{1}{${getPowerOfTen(-exponent)}}$`
    : SMALL_UNITS[exponent % 4] + LARGE_UNITS[Math.floor(exponent / 4)];
}

/** 十の位, 小数第一位. */
export function getPlaceName(exponent: number): string {
  return exponent < 0
    ? `小数第${ORDINALS[-exponent - 1]}位`
    : `${getPlaceLabel(exponent)}の位`;
}

/** What a 1 in that column is worth, as textbooks write it: 0.1, 100, 10万. */
export function formatPlaceUnit(exponent: number): string {
  return exponent < 4
    ? `${getPowerOfTen(exponent)}`
    : `${getPowerOfTen(exponent % 4)}${LARGE_UNITS[Math.floor(exponent / 4)]}`;
}

/** A change by 10^`shift`: 100倍, 1/10 or そのまま. */
export function formatScale(shift: number): string {
  return shift > 0
    ? `${getPowerOfTen(shift)}倍`
    : shift < 0
      ? getPlaceLabel(shift)
      : 'そのまま';
}
