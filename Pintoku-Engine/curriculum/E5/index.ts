import type {CurriculumUnit} from '../unit';

export const E5_UNITS: CurriculumUnit[] = [];
