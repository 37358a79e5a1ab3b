import {
  hasNodeType,
  isExpression,
  listNodes,
  listVariables,
  parseExpression,
  parseNotation,
  type Notation,
} from '@pintoku/common';
import {evaluateRational, isInteger} from '../math/rational';
import {hasWordOrUnit, NOTATION_RUN_PATTERN} from './notationRuns';
import {parseInstruction} from './parseInstruction';
import {hasOtherResultName} from './resultNames';
import type {Calculation} from './types';

const ANSWER_FIELD = String.raw`(?:□|\?|_+|\(\)|\[\])`;
const TRAILING_FIELD_PATTERN = new RegExp(
  `^([^=]*)=${ANSWER_FIELD}?((?:あまり|…)${ANSWER_FIELD}?)?$`,
);
const ASKED_LETTER_PATTERN =
  /[a-z](?=(?:,[a-z])?(?:の値|にあてはまる|に入る|[のが]表す|を求め))/g;
const TARGET_VARIABLE_PATTERN = /\[[a-zA-Zℓ]\]$/;

/** The operation that is done last, or "" when `notation` is not an operation. */
function getLastOperator(notation: Notation): string {
  switch (notation.type) {
    case 'column':
      return getLastOperator(notation.expression);
    case 'binary':
      return notation.operator;
    case 'product':
      return '×';
    default:
      return notation.type === 'fraction' ? '÷' : '';
  }
}

/**
 * On a keyboard "144/12" is a division and "1/2+1/3" has fractions. A slash is
 * ÷ when no slash in `source` makes a fraction that a workbook would print.
 */
function parseSlashAsDivision(
  source: string,
  asFractions: Notation | null,
): Notation | null {
  const asDivision = source.includes('/')
    ? parseExpression(source.replaceAll('/', '÷'))
    : null;
  if (!asDivision || hasNodeType(asDivision, 'variable', 'product')) {
    return null;
  }
  if (!asFractions || !isExpression(asFractions)) {
    return source.includes('÷') ? null : asDivision;
  }
  const hasOnlyQuotients = listNodes(asFractions).every(node => {
    if (node.type !== 'fraction') {
      return true;
    }
    const value = evaluateRational(node);
    const isIntegerRatio = [node.numerator, node.denominator].every(
      part => part.type === 'number' && !part.value.includes('.'),
    );
    return (
      !isIntegerRatio ||
      node === asFractions ||
      (value !== null && isInteger(value))
    );
  });
  const value = evaluateRational(asFractions);
  return hasOnlyQuotients &&
    value &&
    evaluateRational(asDivision)?.equals(value)
    ? asDivision
    : null;
}

function parseRun(run: string, surroundingText: string): Calculation | null {
  const target = TARGET_VARIABLE_PATTERN.exec(run)?.[0] ?? '';
  const instruction = parseInstruction(target + surroundingText);
  if (!instruction || hasWordOrUnit(run)) {
    return null;
  }
  const trimmed = run
    .slice(0, run.length - target.length)
    .replace(/^[,:]+|,+$|(?<=[\da-z)])\?$|(?<==.+),?[a-z]=\?$/g, '');
  const field = TRAILING_FIELD_PATTERN.exec(trimmed);
  const source = (field?.[1] ?? trimmed).replace(
    new RegExp(ANSWER_FIELD, 'g'),
    '□',
  );
  if (field?.[2]) {
    instruction.division = 'remainder';
  }
  const asFractions = parseNotation(source);
  const notation = parseSlashAsDivision(source, asFractions) ?? asFractions;
  if (
    !notation ||
    hasOtherResultName(surroundingText, getLastOperator(notation))
  ) {
    return null;
  }
  if (notation.type === 'column') {
    return {
      notation: notation.expression,
      instruction: {...instruction, method: 'column'},
    };
  }
  // 「2x=6のとき、yの値」 asks for a letter that solving this notation does not give.
  const askedLetters = [...new Set(surroundingText.match(ASKED_LETTER_PATTERN))]
    .sort()
    .join('');
  return listNodes(notation).length > 1 &&
    [listVariables(notation).join(''), ''].includes(askedLetters)
    ? {notation, instruction}
    : null;
}

/** Finds the one run of notation in `sentence` whose surroundings are all instruction. */
export function parseCalculation(sentence: string): Calculation | null {
  for (const {0: run, index} of sentence.matchAll(NOTATION_RUN_PATTERN)) {
    const calculation = parseRun(
      run,
      sentence.slice(0, index) + sentence.slice(index + run.length),
    );
    if (calculation) {
      return calculation;
    }
  }
  return null;
}
