import type {CurriculumUnit} from '../unit';
import {columnAddition, columnSubtraction} from './columnSums';
import {mentalSums} from './mentalSums';
import {splitMultiplication} from './splitMultiplication';
import {timesTables} from './timesTables';

export const E2_UNITS: CurriculumUnit[] = [
  mentalSums,
  columnAddition,
  columnSubtraction,
  timesTables,
  splitMultiplication,
];
