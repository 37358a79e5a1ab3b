import type {CurriculumUnit} from '../unit';
import {additionWithCarry} from './additionWithCarry';

export const E1_UNITS: CurriculumUnit[] = [additionWithCarry];
