import type {CurriculumUnit} from '../unit';

export const J2_UNITS: CurriculumUnit[] = [];
