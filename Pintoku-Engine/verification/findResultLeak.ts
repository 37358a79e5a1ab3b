import {normalizeNotation, stripRuby} from '@pintoku/common';
import type {Answer} from '../explanation/types';

/** Numbers that a method mentions whatever the result is: 1つ分, 10のまとまり, 180°. */
const METHOD_NUMBER_PATTERN =
  /^(?:\d|10+|12|24|60|90|180|360|0\.0*1|3\.14|-1|[a-z])$/;
const VALUE_START = String.raw`(?<![\d.a-z{^])`;
// A unit may follow a value; any other letter makes it a coefficient.
const VALUE_END = String.raw`(?:(?=(?:[cmk]?m|[km]?g|[dkm]L|ha)(?![a-z]))|(?![\da-z}^π(\\]|\.\d))`;

function compactNotation(markup: string): string {
  return normalizeNotation(stripRuby(markup)).replace(
    /\$|(?<!\d) | (?!\d)/g,
    '',
  );
}

/**
 * Returns the value of `answer` that `markup` presents, or null. A value may
 * appear when it is in `allowedTexts` (the problem's own numbers), except
 * after 答えは or as the value of the problem's expression or of a letter.
 */
export function findResultLeak(
  markup: string,
  answer: Answer,
  allowedTexts: string[],
): string | null {
  const text = compactNotation(markup);
  const allowedText = allowedTexts.map(compactNotation).join('\n');
  const leakedValue = answer.values.find(latex => {
    const value = compactNotation(latex);
    const source = value.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&') + VALUE_END;
    const valuePattern = new RegExp(VALUE_START + source);
    if (!valuePattern.test(text)) {
      return false;
    }
    const equalities = text.matchAll(
      new RegExp(String.raw`([!-<>-~×÷□]+)=${source}(?![-+×÷])`, 'g'),
    );
    const isStatedAsResult =
      new RegExp(`(?:答え|こたえ)は、?${source}(?![のよとにをか])`).test(
        text,
      ) ||
      Array.from(equalities).some(
        ([equality, left]) =>
          !allowedText.includes(equality) &&
          (/^[a-z□]$/.test(left) ||
            allowedText.split(/[^!-<>-~×÷□]+/).includes(left)),
      );
    const isDistinctive =
      /\d/.test(value) && !METHOD_NUMBER_PATTERN.test(value);
    return (
      isStatedAsResult ||
      (isDistinctive && !answer.choices && !valuePattern.test(allowedText))
    );
  });
  return leakedValue ?? null;
}
