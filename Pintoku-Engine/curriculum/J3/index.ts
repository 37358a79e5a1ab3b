import type {CurriculumUnit} from '../unit';

export const J3_UNITS: CurriculumUnit[] = [];
