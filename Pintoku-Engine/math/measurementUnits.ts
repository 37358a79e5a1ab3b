import Fraction from 'fraction.js';

/** Sizes in each dimension's base unit. Exponents are spelled as in normalizeNotation. */
// prettier-ignore
const SIZES_BY_DIMENSION = {
  length: {mm: '0.001', cm: '0.01', m: '1', km: '1000'},
  area: {'mm^2': '0.000001', 'cm^2': '0.0001', 'm^2': '1', a: '100', ha: '10000', 'km^2': '1000000'},
  volume: {'mm^3': '0.000001', 'cm^3': '0.001', mL: '0.001', cc: '0.001', dL: '0.1', L: '1', kL: '1000', 'm^3': '1000'},
  mass: {mg: '0.001', g: '1', kg: '1000', t: '1000000'},
  time: {秒: '1', 分: '60', 時間: '3600', 日: '86400', 週間: '604800'},
  angle: {'°': '1', 度: '1', 直角: '90'},
  proportion: {'%': '0.01', 割: '0.1'},
};

export type Dimension = keyof typeof SIZES_BY_DIMENSION;

export interface MeasurementUnit {
  symbol: string;
  dimension: Dimension;
  size: Fraction;
}

export const MEASUREMENT_UNITS: MeasurementUnit[] = Object.entries(
  SIZES_BY_DIMENSION,
).flatMap(([dimension, sizes]) =>
  Object.entries(sizes).map(([symbol, size]) => ({
    symbol,
    dimension: dimension as Dimension,
    size: new Fraction(size),
  })),
);

/** Regular expression source for any unit symbol, longest first. */
export const MEASUREMENT_UNIT_SOURCE = `(?:${MEASUREMENT_UNITS.map(({symbol}) =>
  symbol.replace('^', '\\^'),
)
  .sort((left, right) => right.length - left.length)
  .join('|')})`;

export function findMeasurementUnit(
  symbol: string,
): MeasurementUnit | undefined {
  return MEASUREMENT_UNITS.find(unit => unit.symbol === symbol);
}
