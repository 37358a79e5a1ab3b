import type {CurriculumUnit} from '../unit';
import {unlikeFractionSums} from './unlikeFractionSums';

export const E5_UNITS: CurriculumUnit[] = [unlikeFractionSums];
