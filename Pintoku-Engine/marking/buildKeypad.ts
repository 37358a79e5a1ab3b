import {
  isGradeAtLeast,
  isJuniorHigh,
  normalizeNotation,
  parseMarkup,
  stripRuby,
  type Grade,
  type Keypad,
} from '@pintoku/common';
import type {Answer} from '../explanation/types';
import {listVariableNames} from './markAnswer';
import {parseAnswer} from './parseAnswer';

/** Returns the markup, ruby included, that follows the last numeral or LaTeX span. */
function getTrailingMarkup(markup: string): string | null {
  const polygonSuffix = /｜?角形(?:《[^》]*》)?$/.exec(markup)?.[0];
  if (polygonSuffix) {
    return polygonSuffix;
  }
  return parseMarkup(markup).at(-1)?.type === 'math'
    ? null
    : (/(?<=[\d$])[^\d$]+$/.exec(markup)?.[0].trim() ?? null);
}

/**
 * Offers the keys of the answer's whole family (every signed number gets a
 * minus key), so that the keypad says little about the answer itself.
 */
export function buildKeypad(answer: Answer, grade: Grade): Keypad {
  const notation = normalizeNotation(stripRuby(answer.text));
  const valueLetters = listVariableNames(
    answer.values.map(value => `$${value}$`).join(''),
  );
  const isRelation = /[<>≦≧]|[^$a-zA-Z, ∠].*=.*[a-z]|[-+×÷][^,]*=/.test(
    notation.replace(/\\[a-z]+/g, '').split(',')[0],
  );
  const letters = isRelation ? listVariableNames(answer.text) : valueLetters;
  const parts =
    parseAnswer(answer.text, listVariableNames(answer.text))?.parts ?? [];
  const units = [...new Set(parts.map(part => part.unit))];
  const hasRemainder = /あまり\$? ?\d/.test(notation);
  const isCompound =
    !hasRemainder &&
    parts.length > 1 &&
    !/[,、:]/.test(notation) &&
    units.every(Boolean);
  const isAlgebraic = letters.length > 0 || /\\sqrt|π/.test(notation);
  const hasFraction = notation.includes('\\frac');

  const isKeyOffered: Record<Keypad['keys'][number], boolean> = {
    decimalPoint:
      notation.includes('.') || (isGradeAtLeast(grade, 'E3') && !isAlgebraic),
    fraction: hasFraction || isJuniorHigh(grade),
    mixedNumber:
      /\d\\frac/.test(notation) ||
      (hasFraction && !isJuniorHigh(grade) && isGradeAtLeast(grade, 'E4')),
    remainder: hasRemainder,
    plus: isAlgebraic || /\d\+/.test(notation),
    minus: isAlgebraic || isJuniorHigh(grade) || /[-±]/.test(notation),
    plusMinus: notation.includes('±') || (grade === 'J3' && parts.length === 2),
    times: notation.includes('×'),
    divide: notation.includes('÷'),
    equals: isRelation && notation.includes('='),
    brackets: letters.length > 0 || /\([^,]*\)/.test(notation),
    power:
      (letters.length > 0 && isJuniorHigh(grade)) || /(?<!m)\^/.test(notation),
    root:
      notation.includes('\\sqrt') || (grade === 'J3' && letters.length === 0),
    pi: notation.includes('π'),
    colon: notation.includes(':'),
    comma:
      parts.length > 1 &&
      !hasRemainder &&
      !isCompound &&
      !isRelation &&
      !notation.includes(':'),
  };
  const keys = Object.keys(isKeyOffered) as Keypad['keys'];
  const largeNumberUnits = notation.match(/[万億兆]/g)
    ? ['万', '億', '兆']
    : [];
  return {
    keys: answer.choices ? [] : keys.filter(key => isKeyOffered[key]),
    symbols: answer.choices
      ? []
      : [
          ...letters,
          ...(isCompound ? units : []),
          ...largeNumberUnits,
          ...(/[<>≦≧]/.test(notation) ? ['<', '>', '≦', '≧'] : []),
        ],
    choices: answer.choices ?? [],
    unitLabel:
      !answer.choices && parts.length === 1 && largeNumberUnits.length === 0
        ? getTrailingMarkup(answer.text)
        : null,
  };
}
