import type {CurriculumUnit} from '../unit';

export const E3_UNITS: CurriculumUnit[] = [];
