import {defineAreaQuestion} from '../../rules/functions/areaQuestion';
import {extendUnit} from '../../rules/questions/problemForms';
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
import {letterQuantityQuestion} from './letterQuantities';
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
  extendUnit(expressionNotation, {
    forms: [letterQuantityQuestion],
    examples: [
      '$a$円の40%を，文字を使った式で表しなさい。',
      '$x$分は何時間ですか。',
    ],
  }),
  termsAndDegree,
  linearExpressions,
  expressionValues,
  equationSolutions,
  linearEquations,
  proportionEquations,
  equationConstants,
  proportionalFunctions,
  inverseFunctions,
  extendUnit(coordinates, {
    forms: [defineAreaQuestion('J1')],
    examples: [
      '3点A$(2,\\ 5)$，B$(-1,\\ -1)$，C$(4,\\ -1)$を頂点とする△ABCの面積を求めなさい。',
    ],
  }),
  sectors,
  solids,
  constructions,
  dataDistribution,
  frequencyTables,
  pointReading,
];
