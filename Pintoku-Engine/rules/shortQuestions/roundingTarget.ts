import type {FigureOf} from '@pintoku/common';
import type Fraction from 'fraction.js';
import {getLeadingExponent} from '../../math/decimals';
import {getPlaceName} from '../wording/places';
import {parsePlace, PLACE} from './placeTerms';
import {parseNumber, type ShortQuestionReader} from './ShortQuestionReader';

/** The last place that a がい数 keeps. */
export type RoundingTarget = {exponent: number} | {significantDigits: number};

export const ROUNDING_WORDS =
  '四捨五入(?:して|し(?!な)|すると|したとき|で)?|がい数(?:に(?:して(?:から)?|した|すると)|で表(?:したとき|すと))?|およそ|約(?![数分])';

export function takeRoundingTarget(
  reader: ShortQuestionReader,
): RoundingTarget | null {
  const leading = reader.takeMatch(
    '上から([1-4一二三四])(?:けた|つ)([め目](?:の位)?(?:の数字)?[をで])?(?:まで)?',
  );
  if (leading) {
    return {
      significantDigits:
        Number(parseNumber(leading[1]).value) - (leading[2] ? 1 : 0),
    };
  }
  const place = reader.takeMatch(
    `(${PLACE})(?:(まで|未満を|(?<=位まで.*)[)])|(?:の数字)?[をで](?=四捨五入|切り))`,
  );
  return place && {exponent: parsePlace(place[1]) + (place[2] ? 0 : 1)};
}

export function getKeptExponent(
  target: RoundingTarget,
  value: Fraction,
): number {
  return 'exponent' in target
    ? target.exponent
    : getLeadingExponent(value) - target.significantDigits + 1;
}

/** 千の位まで, 上から2けた. */
export function formatRoundingTarget(target: RoundingTarget): string {
  return 'exponent' in target
    ? `${getPlaceName(target.exponent)}まで`
    : `上から${target.significantDigits}けた`;
}

/** A number line from the first of `ticks` to the last, cut into ten. */
export function buildTickLine(
  ticks: Fraction[],
  extras: Partial<FigureOf<'numberLine'>>,
): FigureOf<'numberLine'> {
  const [low, high] = [ticks[0], ticks.at(-1)!].map(Number);
  const tickStep = (high - low) / (extras.intervals ? 20 : 10);
  return {
    type: 'numberLine',
    range: [low, high],
    tickStep,
    ticks: ticks.map(value => ({value: Number(value), label: `${value}`})),
    ...extras,
  };
}
