import type {CurriculumUnit} from '../unit';

export const E6_UNITS: CurriculumUnit[] = [];
