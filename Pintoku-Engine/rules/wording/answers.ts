import type Fraction from 'fraction.js';
import type {Answer} from '../../explanation/types';
import type {Polynomial} from '../../math/Polynomial';

/** LaTeX, or a value that prints as a terminating decimal. */
export type Printable = string | number | Fraction | Polynomial;

/** Markup for one value: plain digits stay text. */
export function formatValue(value: Printable): string {
  return /^[\d.□]+$/.test(`${value}`) ? `${value}` : `$${value}$`;
}

export function buildAnswer(value: Printable, unit = ''): Answer {
  return {text: formatValue(value) + unit, values: [`${value}`]};
}

export function buildListAnswer(values: Printable[]): Answer {
  return {text: values.map(formatValue).join('、'), values: values.map(String)};
}

/** An answer in several units, such as 3時20分 or 1m5cm. */
export function buildCompoundAnswer(parts: [Printable, string][]): Answer {
  return {
    text: parts.map(([value, unit]) => formatValue(value) + unit).join(''),
    values: parts.map(([value]) => `${value}`),
  };
}

/** A remainder of 0 is not written. */
export function buildQuotientAnswer(
  quotient: Printable,
  remainder: Printable,
): Answer {
  return `${remainder}` === '0'
    ? buildAnswer(quotient)
    : buildCompoundAnswer([
        [quotient, 'あまり'],
        [remainder, ''],
      ]);
}

export function buildChoiceAnswer(choice: string, choices: string[]): Answer {
  return {text: choice, values: [choice], choices};
}
