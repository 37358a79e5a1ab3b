import {
  formatLatex,
  listMathSpans,
  listVariables,
  normalizeNotation,
  stripRuby,
  type Expression,
  type Grade,
  type MarkingOutcome,
} from '@pintoku/common';
import {findMeasurementUnit} from '../math/measurementUnits';
import {areExpressionsEqual} from '../verification/environments';
import {checkForm} from './checkForm';
import {normalizeAnswer} from './normalizeAnswer';
import {
  areUnitsEqual,
  parseAnswer,
  type AnswerPart,
  type ParsedAnswer,
} from './parseAnswer';

export interface MarkingRequest {
  /** The problem, as markup; its wording decides which forms are accepted. */
  prompt: string;
  expected: string;
  input: string;
  grade: Grade;
}

/** 歩合 reuses 分, which is otherwise a minute. */
const BUAI_SIZES: Record<string, string> = {
  割: '0.1',
  分: '0.01',
  厘: '0.001',
  '%': '0.01',
  '': '1',
};

function areValuesEqual(left: Expression, right: Expression): boolean {
  return areExpressionsEqual(formatLatex(left), formatLatex(right));
}

export function listVariableNames(markup: string): string[] {
  const notation = listMathSpans(markup).map(normalizeNotation).join(' ');
  return [
    ...new Set(
      notation
        .replace(/\\(?:text|begin|end)(?:\{[^}]*\})+|\\[a-z]+/g, '')
        .match(/[a-zA-Zℓ]/g),
    ),
  ].sort();
}

/** Returns the sum of `parts` in base units as LaTeX, tagged by its dimension. */
function getTotalSize(
  parts: AnswerPart[],
  isProportion: boolean,
): {dimension: string; latex: string} | null {
  const units = parts.map(({unit}) =>
    isProportion
      ? {dimension: 'proportion', size: BUAI_SIZES[unit]}
      : findMeasurementUnit(unit),
  );
  const dimension = units[0]?.dimension;
  if (
    !dimension ||
    units.some(unit => !unit?.size || unit.dimension !== dimension) ||
    new Set(parts.map(part => part.unit)).size < parts.length
  ) {
    return null;
  }
  return {
    dimension,
    latex: parts
      .map(
        (part, index) => `(${formatLatex(part.value)})×${units[index]?.size}`,
      )
      .join('+'),
  };
}

/** True for 120cm against 1m20cm, and for 35% against 3割5分. */
function isSameQuantity(input: AnswerPart[], expected: AnswerPart[]): boolean {
  const isProportion = [...input, ...expected].some(part =>
    /^[割%厘]$/.test(part.unit),
  );
  const [left, right] = [input, expected].map(parts =>
    getTotalSize(parts, isProportion),
  );
  return (
    left !== null &&
    left.dimension === right?.dimension &&
    areExpressionsEqual(left.latex, right.latex)
  );
}

function isSameRatio(input: AnswerPart[], expected: AnswerPart[]): boolean {
  const formatQuotient = (parts: AnswerPart[], index: number) =>
    `(${formatLatex(parts[index].value)})÷(${formatLatex(parts[0].value)})`;
  return (
    input.length === expected.length &&
    input.every((_, index) =>
      areExpressionsEqual(
        formatQuotient(input, index),
        formatQuotient(expected, index),
      ),
    )
  );
}

function isPartMatch(input: AnswerPart, expected: AnswerPart): boolean {
  const isLabelMatch =
    !input.label || !expected.label || input.label === expected.label;
  const isUnitMatch =
    !input.unit ||
    areUnitsEqual(input.unit, expected.unit) ||
    // A counter may follow a bare number, and 「7人」 is enough for 「7人に分けられる」.
    (!findMeasurementUnit(input.unit) &&
      !/^[万億兆]/.test(input.unit) &&
      !expected.unit) ||
    (!findMeasurementUnit(expected.unit) &&
      expected.unit.startsWith(input.unit)) ||
    (input.unit === 'キロ' && expected.unit.startsWith('k'));
  return (
    isLabelMatch && isUnitMatch && areValuesEqual(input.value, expected.value)
  );
}

/** Returns the input's part for each expected part, or null when they do not pair up. */
function pairParts(
  input: ParsedAnswer,
  expected: ParsedAnswer,
  prompt: string,
): AnswerPart[] | null {
  const labels = new Set(
    expected.parts.map(part => part.label).filter(Boolean),
  );
  const isSet =
    expected.structure === 'list' &&
    labels.size <= 1 &&
    (/^[a-z]$/.test(expected.parts[0].label) ||
      (/すべて|全て|全部|ぜんぶ|平方根|[約倍]数|絶対値|方程式|2つの/.test(
        prompt,
      ) &&
        !/順|じゅん|あまり/.test(prompt) &&
        new Set(expected.parts.map(part => part.unit)).size === 1));
  const unusedParts = new Set(input.parts);
  const pairedParts = expected.parts.flatMap((expectedPart, index) => {
    const match = [...unusedParts].find(
      part =>
        (isSet ||
          part === input.parts[index] ||
          (part.label && part.label === expectedPart.label)) &&
        isPartMatch(part, expectedPart),
    );
    return match && unusedParts.delete(match) ? [match] : [];
  });
  return pairedParts.length === expected.parts.length && unusedParts.size === 0
    ? pairedParts
    : null;
}

function isStructureCompatible(
  input: ParsedAnswer,
  expected: ParsedAnswer,
): boolean {
  // "3:20" is a time when the answer is one.
  const isClockTime =
    input.structure === 'ratio' &&
    expected.parts[0].unit.match(/^(?:時|じ)$/) !== null;
  const [inputStructure, expectedStructure] = [input, expected].map(
    ({structure}) => structure.replace('point', 'list'),
  );
  return isClockTime || inputStructure === expectedStructure;
}

/** Checks the value first and the form second. Input that cannot be read is not a wrong answer. */
export function markAnswer(request: MarkingRequest): MarkingOutcome {
  const prompt = stripRuby(request.prompt);
  const [inputText, expectedText] = [request.input, request.expected].map(
    normalizeAnswer,
  );
  // Under 「□万」 or 「何万」 the count alone is the answer.
  const askedMultiplier =
    /(?:[□何]|\\square\s*\$?)([万億兆])/.exec(prompt)?.[1] ?? '';
  if (
    [inputText, normalizeAnswer(request.input + askedMultiplier)].includes(
      expectedText,
    )
  ) {
    return 'correct';
  }
  const variableNames = listVariableNames(prompt + request.expected);
  const expected = parseAnswer(request.expected, variableNames);
  // Where several values are asked for, 600,350 is two of them.
  const isList =
    expected && expected.parts.length > 1 && !/, |、/.test(request.input);
  const input = parseAnswer(
    isList ? request.input.replace(/[,，]/g, ', ') : request.input,
    variableNames,
  );
  if (!expected) {
    return inputText ? 'incorrect' : 'unparsable';
  }
  const countVariables = ({parts}: ParsedAnswer) =>
    new Set(parts.flatMap(part => listVariables(part.value))).size;
  const isStrayText =
    input &&
    countVariables(input) > 0 &&
    countVariables(expected) + variableNames.length === 0;
  if (!input || isStrayText || /\/0(?![\d.])|□|あまり$/.test(inputText)) {
    return 'unparsable';
  }
  if (!isStructureCompatible(input, expected)) {
    return 'incorrect';
  }

  const pairedParts = pairParts(input, expected, prompt);
  if (pairedParts) {
    const hasExpectedForm = pairedParts.every((part, index) =>
      checkForm(part.value, expected.parts[index].value, prompt, request.grade),
    );
    return hasExpectedForm ? 'correct' : 'wrong_form';
  }
  if (expected.structure === 'ratio') {
    return isSameRatio(input.parts, expected.parts)
      ? 'wrong_form'
      : 'incorrect';
  }
  const [{label: inputLabel}] = input.parts;
  if (
    (!inputLabel || inputLabel === expected.parts[0].label) &&
    isSameQuantity(input.parts, expected.parts)
  ) {
    const namesUnit = /[何□]|なん|\\square|歩合|百分率|小数で|単位/.test(
      prompt,
    );
    return namesUnit ? 'wrong_form' : 'correct';
  }
  return 'incorrect';
}
