import type {CurriculumUnit} from '../unit';
import {chartReading} from './chartReading';
import {circleRow} from './circleRow';
import {columnMultiplication} from './columnMultiplication';
import {decimalSums} from './decimalSums';
import {digitCards} from './digitCards';
import {division, divisionWithRemainder} from './division';
import {fractionSums} from './fractionSums';
import {largeNumberArithmetic} from './largeNumberArithmetic';
import {missingDividend} from './missingDividend';
import {missingNumber} from './missingNumber';
import {multiplyingTens} from './multiplyingTens';
import {packedBalls} from './packedBalls';
import {radiusAndDiameter} from './radiusAndDiameter';
import {splitDivision} from './splitDivision';
import {tenths} from './tenths';
import {timesTen} from './timesTen';
import {trailingZeroProduct} from './trailingZeroProduct';
import {unitFractions} from './unitFractions';
import {zero} from './zero';

export const E3_UNITS: CurriculumUnit[] = [
  zero,
  timesTen,
  multiplyingTens,
  division,
  divisionWithRemainder,
  splitDivision,
  trailingZeroProduct,
  columnMultiplication,
  largeNumberArithmetic,
  decimalSums,
  unitFractions,
  tenths,
  fractionSums,
  missingDividend,
  missingNumber,
  radiusAndDiameter,
  digitCards,
  chartReading,
  circleRow,
  packedBalls,
];
