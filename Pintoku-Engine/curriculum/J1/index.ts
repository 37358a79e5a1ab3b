import type {CurriculumUnit} from '../unit';
import {equationConstants} from './equationConstants';
import {expressionNotation} from './expressionNotation';
import {expressionValues} from './expressionValues';
import {linearEquations} from './linearEquations';
import {linearExpressions} from './linearExpressions';
import {numberLine} from './numberLine';
import {primeFactors} from './primeFactors';
import {proportionEquations} from './proportionEquations';
import {signedAddition} from './signedAddition';
import {signedMultiplication} from './signedMultiplication';
import {signedOperations} from './signedOperations';
import {termsAndDegree} from './termsAndDegree';

export const J1_UNITS: CurriculumUnit[] = [
  numberLine,
  signedAddition,
  signedMultiplication,
  signedOperations,
  primeFactors,
  expressionNotation,
  termsAndDegree,
  linearExpressions,
  expressionValues,
  linearEquations,
  proportionEquations,
  equationConstants,
];
