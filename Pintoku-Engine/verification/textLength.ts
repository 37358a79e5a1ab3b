import {
  isEarlyGrade,
  isJuniorHigh,
  normalizeNotation,
  stripRuby,
  type Grade,
} from '@pintoku/common';

export const MAX_NARRATION_SECONDS = 20;
/** Measured on synthesized narration, pauses included. */
const MORAE_PER_SECOND = {early: 6.1, later: 7.1};

/** Average morae by kind of character; punctuation counts its pause. */
const MORA_WEIGHTS: [RegExp, number][] = [
  [/(?![ゃゅょャュョ])[ぁ-んァ-ー]/g, 1],
  [/[一-鿿]/g, 1.7],
  [/\d/g, 2.4],
  [/[a-zA-Z]/g, 2.5],
  [/[-+×÷=±□^/%]/g, 3],
  [/[、。,?]/g, 2.5],
];

function flattenMarkup(markup: string): string {
  return normalizeNotation(stripRuby(markup))
    .replace(/\\(?:begin|end)\{[a-z]+\}|\\text/g, '')
    .replace(/\\[a-z]+/g, '/')
    .replace(/[\s${}\\]/g, '');
}

export function getMaxBodyLength(grade: Grade): number {
  if (isEarlyGrade(grade)) {
    return 60;
  }
  return isJuniorHigh(grade) ? 140 : 100;
}

/** The displayed width of `markup` in full-width characters. */
export function measureBodyLength(markup: string): number {
  const text = flattenMarkup(markup);
  return text.length - (text.match(/[!-~]/g)?.length ?? 0) / 2;
}

export function estimateNarrationSeconds(markup: string, grade: Grade): number {
  const text = flattenMarkup(markup);
  const moraCount = MORA_WEIGHTS.reduce(
    (sum, [pattern, weight]) =>
      sum + (text.match(pattern)?.length ?? 0) * weight,
    0,
  );
  return moraCount / MORAE_PER_SECOND[isEarlyGrade(grade) ? 'early' : 'later'];
}
