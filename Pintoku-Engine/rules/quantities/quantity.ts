import Fraction from 'fraction.js';
import {
  findMeasurementUnit,
  MEASUREMENT_UNIT_SOURCE,
  type MeasurementUnit,
} from '../../math/measurementUnits';
import {
  createNumeral,
  type Numeral,
  type NumeralForm,
} from '../../math/numeral';
import {
  NUMBER,
  NUMBER_OR_BLANK,
  parseNumber,
} from '../shortQuestions/ShortQuestionReader';
import {formatValue} from '../wording/answers';

/* Regular expression sources. */
export const UNIT = `${MEASUREMENT_UNIT_SOURCE}(?![a-zL^])`;
export const KNOWN_QUANTITY = `(?:${NUMBER}${UNIT}){1,3}`;
export const QUANTITY = `(?:${NUMBER_OR_BLANK}${UNIT}){1,3}`;
/** A unit of measurement, or a counter. */
export const ANY_UNIT = `(?:${UNIT}|[円人本点回台冊枚羽頭匹]|こ|まい|さつ|ページ)`;

export interface QuantityPart {
  /** Null for a □. */
  amount: Numeral | null;
  unit: MeasurementUnit;
}

/** 1m20cm or □時間□分. */
export interface Quantity {
  parts: QuantityPart[];
  /** The sum of the known parts, in the dimension's base unit. */
  value: Fraction;
}

export function getUnit(symbol: string): MeasurementUnit {
  const unit = findMeasurementUnit(symbol);
  if (!unit) {
    throw new RangeError(`symbol "${symbol}" is not a measurement unit`);
  }
  return unit;
}

export function createQuantity(parts: QuantityPart[]): Quantity {
  return {
    parts,
    value: parts.reduce(
      (sum, {amount, unit}) => sum.add(unit.size.mul(amount?.value ?? 0)),
      new Fraction(0),
    ),
  };
}

/** Parses a match of QUANTITY. */
export function parseQuantity(text: string): Quantity {
  const parts = Array.from(
    text.matchAll(new RegExp(`(${NUMBER_OR_BLANK})(${UNIT})`, 'g')),
    ([, amount, symbol]) => ({
      amount: amount === '□' ? null : parseNumber(amount),
      unit: getUnit(symbol),
    }),
  );
  if (
    parts
      .slice(1)
      .some(
        ({unit}, index) =>
          unit.dimension !== parts[index].unit.dimension ||
          unit.size.gte(parts[index].unit.size),
      )
  ) {
    throw new RangeError(
      `text "${text}" does not list units of one dimension from the largest`,
    );
  }
  return createQuantity(parts);
}

export function hasBlank({parts}: Quantity): boolean {
  return parts.some(part => !part.amount);
}

/** The distinct units of `quantities` from the largest, or null when their dimensions differ. */
export function listUnits(quantities: Quantity[]): MeasurementUnit[] | null {
  const units = [
    ...new Set(quantities.flatMap(({parts}) => parts.map(part => part.unit))),
  ];
  return units.every(unit => unit.dimension === units[0].dimension)
    ? units.sort((left, right) => right.size.compare(left.size))
    : null;
}

/** Fills the □ of `template` so that it equals `value`: whole numbers first, and the rest in the last one. */
export function fillQuantity(
  template: Quantity,
  value: Fraction,
  form?: NumeralForm,
): Quantity {
  const lastBlank = template.parts.findLast(part => !part.amount);
  let rest = value.sub(template.value);
  return createQuantity(
    template.parts.map(part => {
      if (part.amount) {
        return part;
      }
      const exact = rest.div(part.unit.size);
      rest = rest.mod(part.unit.size);
      return {
        unit: part.unit,
        amount: createNumeral(part === lastBlank ? exact : exact.floor(), form),
      };
    }),
  );
}

export function createTemplate(units: MeasurementUnit[]): Quantity {
  return createQuantity(units.map(unit => ({amount: null, unit})));
}

/** A template with those of `units` that `value` needs. */
export function fitTemplate(
  units: MeasurementUnit[],
  value: Fraction,
): Quantity {
  const usedParts = fillQuantity(createTemplate(units), value).parts.filter(
    part => part.amount!.value.gt(0),
  );
  return createTemplate(
    usedParts.length > 0 ? usedParts.map(part => part.unit) : units.slice(-1),
  );
}

export function formatUnit({symbol}: Pick<MeasurementUnit, 'symbol'>): string {
  return symbol.replace('^2', '²').replace('^3', '³');
}

/** Markup. */
export function formatQuantity({parts}: Quantity): string {
  return parts
    .map(
      ({amount, unit}) => formatValue(amount?.latex ?? '□') + formatUnit(unit),
    )
    .join('');
}

/** `filled` as the answer to the □ of `template`. */
export function buildQuantityAnswer(template: Quantity, filled: Quantity) {
  const askedParts = filled.parts.filter(
    (_, index) => !template.parts[index].amount,
  );
  return {
    text: formatQuantity(createQuantity(askedParts)),
    values: askedParts.map(part => part.amount!.latex),
  };
}
