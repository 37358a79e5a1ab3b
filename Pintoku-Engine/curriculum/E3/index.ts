import type {CurriculumUnit} from '../unit';
import {columnMultiplication} from './columnMultiplication';
import {decimalSums} from './decimalSums';
import {division, divisionWithRemainder} from './division';
import {fractionSums} from './fractionSums';
import {multiplyingTens} from './multiplyingTens';
import {splitDivision} from './splitDivision';
import {trailingZeroProduct} from './trailingZeroProduct';
import {zero} from './zero';

export const E3_UNITS: CurriculumUnit[] = [
  zero,
  multiplyingTens,
  division,
  divisionWithRemainder,
  splitDivision,
  trailingZeroProduct,
  columnMultiplication,
  decimalSums,
  fractionSums,
];
