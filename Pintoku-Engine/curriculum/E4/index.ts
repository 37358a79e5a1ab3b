import type {CurriculumUnit} from '../unit';
import {decimalDivision} from './decimalDivision';
import {decimalMultiplication} from './decimalMultiplication';
import {longDivision} from './longDivision';
import {trailingZeroDivision} from './trailingZeroDivision';

export const E4_UNITS: CurriculumUnit[] = [
  trailingZeroDivision,
  longDivision,
  decimalMultiplication,
  decimalDivision,
];
