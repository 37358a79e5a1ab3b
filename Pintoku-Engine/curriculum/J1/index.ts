import type {CurriculumUnit} from '../unit';

export const J1_UNITS: CurriculumUnit[] = [];
