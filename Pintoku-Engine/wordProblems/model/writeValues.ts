import {isJuniorHigh} from '@pintoku/common';
import {getLeadingExponent, getPowerOfTen} from '../../math/decimals';
import {Polynomial} from '../../math/Polynomial';
import {formatMixedNumber} from '../../math/rational';
import type {Unit} from '../lexicon/counters';
import {hasTag} from '../parsing/tokens';
import type {Rounding, Story} from '../parsing/types';
import {writePolynomial} from './evaluateFormula';
import {listRelatedQuantities} from './formula';
import type {Quantity, StoryModel, Written} from './types';
import {getConversionFactor} from './workingUnits';

/** Results are written in the form that the directions ask for or the story uses. */
export function getNumberForm({
  directions,
  mentions,
  grade,
}: Story): 'decimal' | 'fraction' | 'mixed' {
  const numerals = mentions.flatMap(({amount, token}) =>
    hasTag(token, 'half') ? [] : (amount.latex ?? []),
  );
  if (directions.answerForm) {
    return directions.answerForm;
  }
  if (numerals.some(latex => /\d\\frac/.test(latex)) && !isJuniorHigh(grade)) {
    return 'mixed';
  }
  // The scale of a map does not make its lengths fractions.
  return numerals.some(latex => /frac\{\d+\}\{\d{1,2}\}/.test(latex))
    ? 'fraction'
    : 'decimal';
}

export function writeValue(value: Polynomial, story: Story): Written {
  if (value.letters.length > 0) {
    return writePolynomial(value);
  }
  const form = getNumberForm(story);
  const styled = value.withDecimals(form === 'decimal' && !value.hasRoot);
  return {
    value: styled,
    latex:
      form === 'mixed' && value.isRational
        ? formatMixedNumber(value.coefficient)
        : `${styled}`,
    operator: value.terms.length > 1 ? '+' : undefined,
  };
}

export function roundValue(
  value: Polynomial,
  {exponent, significantDigits = 1, mode}: Rounding,
): Polynomial {
  const {coefficient} = value;
  if (!value.isRational || value.isZero) {
    return value;
  }
  const step = getPowerOfTen(
    exponent ?? getLeadingExponent(coefficient) - significantDigits + 1,
  );
  return Polynomial.from(
    coefficient.abs().div(step)[mode ?? 'round']().mul(step).mul(coefficient.s),
  ).withDecimals();
}

/** Returns the given values in working units, rounded when the story asks for an estimate. */
export function writeGivenValues(
  {relations, story}: StoryModel,
  workingUnits: Map<string, Unit>,
): Map<Quantity, Written> {
  const {rounding} = story.directions;
  const entries = relations.flatMap(listRelatedQuantities).flatMap(quantity => {
    if (!quantity.value) {
      return [];
    }
    const converted = quantity.value.mul(
      getConversionFactor(quantity, workingUnits),
    );
    const rounded = rounding?.roundsOperands
      ? roundValue(converted, rounding)
      : converted;
    const value = rounded.isZero ? converted : rounded;
    const {value: printedValue, latex} = quantity.mention?.amount ?? {};
    const isDecimalShare =
      quantity.unit.dimension === 'proportion' && value.isRational;
    const decimal = value.withDecimals();
    const rewritten = isDecimalShare
      ? {value: decimal, latex: `${decimal}`}
      : writeValue(value, story);
    return [
      [
        quantity,
        latex && printedValue?.equals(value) && value.terms.length <= 1
          ? {value, latex}
          : rewritten,
      ] as const,
    ];
  });
  return new Map(entries);
}
