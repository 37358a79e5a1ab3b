import type {CurriculumUnit} from '../unit';
import {cuboidRelations} from './cuboidRelations';
import {cutOutShapes} from './cutOutShapes';
import {decimalDivision} from './decimalDivision';
import {decimalMultiplication} from './decimalMultiplication';
import {estimates} from './estimates';
import {integerRange} from './integerRange';
import {longDivision} from './longDivision';
import {mixedNumbers} from './mixedNumbers';
import {orderOfOperations} from './orderOfOperations';
import {rectangleArea} from './rectangleArea';
import {rounding} from './rounding';
import {roundingRange} from './roundingRange';
import {scaledFacts} from './scaledFacts';
import {substitution} from './substitution';
import {totalsTable} from './totalsTable';
import {trailingZeroDivision} from './trailingZeroDivision';
import {turningAngles} from './turningAngles';

export const E4_UNITS: CurriculumUnit[] = [
  trailingZeroDivision,
  longDivision,
  decimalMultiplication,
  decimalDivision,
  rounding,
  roundingRange,
  integerRange,
  estimates,
  mixedNumbers,
  orderOfOperations,
  rectangleArea,
  turningAngles,
  cuboidRelations,
  scaledFacts,
  substitution,
  totalsTable,
  cutOutShapes,
];
