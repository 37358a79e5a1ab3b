import {extendUnit} from '../../rules/questions/problemForms';
import type {CurriculumUnit} from '../unit';
import {cuboidPartQuestion} from './cuboidParts';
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
import {defineResultSizeQuestion} from './resultSize';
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
  extendUnit(decimalMultiplication, {
    forms: [defineResultSizeQuestion('積')],
    examples: ['積が7より小さくなるのはどれですか。\n$7×1.3$、$7×0.8$、$7×1$'],
  }),
  extendUnit(decimalDivision, {
    forms: [defineResultSizeQuestion('商')],
    examples: [
      '商が9より大きくなるのはどれですか。\n$9÷\\frac{3}{2}$、$9÷\\frac{3}{4}$、$9÷1$',
    ],
  }),
  rounding,
  roundingRange,
  integerRange,
  estimates,
  mixedNumbers,
  orderOfOperations,
  rectangleArea,
  turningAngles,
  extendUnit(cuboidRelations, {
    forms: [cuboidPartQuestion],
    examples: [
      '直方体ABCD-EFGHで、辺BCとねじれの位置にある辺をすべて答えなさい。',
    ],
  }),
  scaledFacts,
  substitution,
  totalsTable,
  cutOutShapes,
];
