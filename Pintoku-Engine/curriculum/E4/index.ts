import type {CurriculumUnit} from '../unit';

export const E4_UNITS: CurriculumUnit[] = [];
