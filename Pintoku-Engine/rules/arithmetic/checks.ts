import type {Operation} from '../../math/numeral';
import type {ArithmeticOperator} from '../../math/rational';
import type {Printable} from '../wording/answers';

export const OPERATION_NAMES: Record<ArithmeticOperator, string> = {
  '+': 'たし算',
  '-': 'ひき算',
  '×': 'かけ算',
  '÷': 'わり算',
};

export const INVERSE_OPERATORS: Record<ArithmeticOperator, ArithmeticOperator> =
  {
    '+': '-',
    '-': '+',
    '×': '÷',
    '÷': '×',
  };

/** Markup for たしかめ by the inverse operation; without `knowsDivision`, a product is reversed. */
export function formatInverseCheck(
  {operator, left, right}: Operation,
  result: Printable,
  knowsDivision = true,
): string {
  return operator === '×' && (right.value.equals(0) || !knowsDivision)
    ? `$${right.latex}×${left.latex}=${result}$`
    : `$${result}${INVERSE_OPERATORS[operator]}${right.latex}=${left.latex}$`;
}

/** Markup for わる数×商＋あまり＝わられる数. */
export function formatDivisionCheck(
  dividend: Printable,
  divisor: Printable,
  quotient: Printable,
  remainder: Printable,
): string {
  return `$${divisor}×${quotient}${`${remainder}` === '0' ? '' : `+${remainder}`}=${dividend}$`;
}

/** Markup for a whole division statement; `quotient` and `remainder` may be □. */
export function formatDivision(
  dividend: Printable,
  divisor: Printable,
  quotient: Printable,
  remainder: Printable,
): string {
  const ending = `${remainder}` === '0' ? '' : `\\text{ あまり }${remainder}`;
  return `$${dividend}÷${divisor}=${quotient}${ending}$`;
}
