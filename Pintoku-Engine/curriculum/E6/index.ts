import type {CurriculumUnit} from '../unit';
import {fractionDivision, fractionMultiplication} from './fractionProducts';

export const E6_UNITS: CurriculumUnit[] = [
  fractionMultiplication,
  fractionDivision,
];
