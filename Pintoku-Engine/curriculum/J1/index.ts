import type {CurriculumUnit} from '../unit';
import {constructions} from './constructions';
import {coordinates} from './coordinates';
import {dataDistribution} from './dataDistribution';
import {equationConstants} from './equationConstants';
import {equationSolutions} from './equationSolutions';
import {expressionNotation} from './expressionNotation';
import {expressionValues} from './expressionValues';
import {frequencyTables} from './frequencyTables';
import {inverseFunctions} from './inverseFunctions';
import {linearEquations} from './linearEquations';
import {linearExpressions} from './linearExpressions';
import {numberLine} from './numberLine';
import {pointReading} from './pointReading';
import {primeFactors} from './primeFactors';
import {proportionEquations} from './proportionEquations';
import {proportionalFunctions} from './proportionalFunctions';
import {sectors} from './sectors';
import {signedAddition} from './signedAddition';
import {signedMultiplication} from './signedMultiplication';
import {signedOperations} from './signedOperations';
import {solids} from './solids';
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
  equationSolutions,
  linearEquations,
  proportionEquations,
  equationConstants,
  proportionalFunctions,
  inverseFunctions,
  coordinates,
  sectors,
  solids,
  constructions,
  dataDistribution,
  frequencyTables,
  pointReading,
];
