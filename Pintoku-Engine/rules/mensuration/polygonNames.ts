import Fraction from 'fraction.js';
import {formatKanjiNumeral} from '../../math/kanjiNumerals';
import {parseNumber} from '../shortQuestions/ShortQuestionReader';

const MAX_SIDE_COUNT = 20;
export const MAX_DRAWN_SIDE_COUNT = 12;

/** Regular expression source for the 六 of 六角形. */
export const SIDE_COUNT = String.raw`(?:二?十[一二三四五六七八九]?|[三四五六七八九]|\d{1,2})`;

/** By face count: the sides of one face, and the faces that meet at a vertex. */
export const REGULAR_POLYHEDRA: Record<string, number[]> = {
  4: [3, 3],
  6: [4, 3],
  8: [3, 4],
  12: [5, 3],
  20: [3, 5],
};

/** The sides of a named polygon, or of a prism's base. Names without a numeral are quadrilaterals. */
export function countSides(name: string): number {
  const numeral = new RegExp(`${SIDE_COUNT}(?=角)`).exec(
    name.replace('直角', ''),
  )?.[0];
  const count = numeral ? Number(parseNumber(numeral).value) : 4;
  if (count < 3 || count > MAX_SIDE_COUNT) {
    throw new RangeError(
      `name "${name}" has ${count} sides, outside 3 to ${MAX_SIDE_COUNT}`,
    );
  }
  return count;
}

export function formatPolygonName(
  sideCount: number,
  isRegular = false,
): string {
  return isRegular && sideCount === 4
    ? '正方形'
    : `${isRegular ? '正' : ''}${formatKanjiNumeral(new Fraction(sideCount))}角形`;
}

/** Three consecutive side counts that include `sideCount`, at no fixed position. */
export function listNeighbourSideCounts(sideCount: number): number[] {
  return [0, 1, 2].map(offset => sideCount - (sideCount % 3) + offset);
}

/** The one spelling of a side or polygon such as BA or CAB. */
export function sortVertexNames(name: string): string {
  return [...name].sort().join('');
}
