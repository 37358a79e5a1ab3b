import type {CurriculumUnit} from '../unit';
import {boxEdges} from './boxEdges';
import {calculationLaws} from './calculationLaws';
import {clockShift} from './clockShift';
import {columnAddition, columnSubtraction} from './columnSums';
import {comparing} from './comparing';
import {countingUnits} from './countingUnits';
import {elapsedTime} from './elapsedTime';
import {kanjiNumerals} from './kanjiNumerals';
import {mentalSums} from './mentalSums';
import {missingFactor} from './missingFactor';
import {perimeter} from './perimeter';
import {quantitySums} from './quantitySums';
import {scaleReading} from './scaleReading';
import {shapeFacts} from './shapeFacts';
import {shortcuts} from './shortcuts';
import {simpleFractions} from './simpleFractions';
import {solidFacts} from './solidFacts';
import {splitMultiplication} from './splitMultiplication';
import {timesAsMany} from './timesAsMany';
import {timesTableStep} from './timesTableStep';
import {timesTables} from './timesTables';
import {unitConversion} from './unitConversion';

export const E2_UNITS: CurriculumUnit[] = [
  kanjiNumerals,
  countingUnits,
  comparing,
  shortcuts,
  mentalSums,
  columnAddition,
  columnSubtraction,
  timesTables,
  missingFactor,
  timesTableStep,
  splitMultiplication,
  simpleFractions,
  timesAsMany,
  calculationLaws,
  unitConversion,
  quantitySums,
  clockShift,
  elapsedTime,
  shapeFacts,
  solidFacts,
  perimeter,
  scaleReading,
  boxEdges,
];
