import {extendUnit} from '../../rules/questions/problemForms';
import type {CurriculumUnit} from '../unit';
import {average} from './average';
import {circumference} from './circumference';
import {commonDenominator} from './commonDenominator';
import {cuboidVolume} from './cuboidVolume';
import {decimalToFraction} from './decimalToFraction';
import {divisors} from './divisors';
import {equalFractions} from './equalFractions';
import {evenAndOdd} from './evenAndOdd';
import {fractionToDecimal} from './fractionToDecimal';
import {missingAngle} from './missingAngle';
import {multiples} from './multiples';
import {perUnit} from './perUnit';
import {percentNotation} from './percentNotation';
import {percentages} from './percentages';
import {polygonAngles} from './polygonAngles';
import {polygonArea} from './polygonArea';
import {polygonFanQuestion} from './polygonFan';
import {quotientAsFraction} from './quotientAsFraction';
import {reducing} from './reducing';
import {speed} from './speed';
import {speedConversion} from './speedConversion';
import {unlikeFractionSums} from './unlikeFractionSums';

export const E5_UNITS: CurriculumUnit[] = [
  evenAndOdd,
  multiples,
  divisors,
  quotientAsFraction,
  fractionToDecimal,
  decimalToFraction,
  equalFractions,
  reducing,
  commonDenominator,
  unlikeFractionSums,
  percentNotation,
  percentages,
  average,
  speed,
  speedConversion,
  perUnit,
  extendUnit(polygonAngles, {
    forms: [polygonFanQuestion],
    examples: [
      '七角形は、1つの頂点からひいた対角線で、いくつの三角形に分けられますか。',
    ],
  }),
  missingAngle,
  circumference,
  polygonArea,
  cuboidVolume,
];
